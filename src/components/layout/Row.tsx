import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import Tap from '@/components/buttons/Tap';
import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';

type RowProps = Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint'
> & {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** Sets the title like the label of a form's field. */
  isLabel?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export default function Row({
  title,
  detail,
  icon,
  iconColor,
  isLabel,
  trailing,
  ...rest
}: RowProps): ReactNode {
  const hasRoom = useTextScale() < 1.5;
  const Container = rest.onPress ? Tap : View;
  return (
    <Container
      aria-label={rest.onPress && [title, detail].filter(Boolean).join(', ')}
      className="shrink grow flex-row items-center gap-3 px-4 py-3"
      {...rest}
    >
      {icon && <Icon name={icon} size={isLabel ? 20 : 22} tone="accent" color={iconColor} />}
      <View className="flex-1">
        <AppText variant={isLabel ? 'control' : 'body'}>{title}</AppText>
        {!!detail && (
          <AppText variant="caption" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {trailing !== undefined
        ? trailing
        : rest.onPress && hasRoom && <Icon name="chevron-right" tone="quiet" />}
    </Container>
  );
}
