import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import Tap from '@/components/buttons/Tap';

type ListRowProps = Omit<PressableProps, 'children'> & {
  mark: ReactNode;
  /** Inside the tapped area. */
  trailing?: ReactNode;
  /** Controls of their own, beside it. */
  actions?: ReactNode;
  children: ReactNode;
};

/** A hairline row of the day's list. */
export default function ListRow({
  mark,
  trailing,
  actions,
  children,
  ...rest
}: ListRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-divider">
      <Tap className="min-h-12 grow basis-1/2 flex-row items-center gap-3 py-2" {...rest}>
        <View className="w-6 items-center">{mark}</View>
        <View className="flex-1">{children}</View>
        {trailing}
      </Tap>
      {!!actions && <View className="-mr-2 flex-row items-center pl-2">{actions}</View>}
    </View>
  );
}
