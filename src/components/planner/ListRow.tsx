import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import { useTextScale } from '@/device/textScale';

type ListRowProps = Omit<PressableProps, 'children'> & {
  /** 24 points wide. */
  mark: ReactNode;
  /** At the right, or under the title where large text needs the width. */
  time?: ReactNode;
  /** Inside the tapped area. */
  trailing?: ReactNode;
  /** Controls of their own, beside the tapped area. */
  actions?: ReactNode;
  children: ReactNode;
};

/** A hairline row of the day's list. */
export default function ListRow({
  mark,
  time,
  trailing,
  actions,
  children,
  ...rest
}: ListRowProps): ReactNode {
  const isLarge = useTextScale() > 1.2;
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-divider">
      <Tap
        className={`min-h-12 grow flex-row items-center gap-3 py-1 ${isLarge ? 'basis-4/5' : 'basis-1/2'}`}
        {...rest}
      >
        {mark}
        <View className="flex-1">
          {children}
          {isLarge && time}
        </View>
        {!isLarge && time}
        {trailing}
      </Tap>
      {actions}
    </View>
  );
}
