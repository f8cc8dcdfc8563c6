import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import AppText from '@/components/text/AppText';
import type { Tone } from '@/lib/theme';

type BannerProps = {
  icon: IconName;
  message: string;
  tone?: Tone;
  trailing?: ReactNode;
  /** Buttons, under the message. */
  children?: ReactNode;
};

export default function Banner({
  icon,
  message,
  tone = 'accent',
  trailing,
  children
}: BannerProps): ReactNode {
  return (
    <View className="rounded-lg bg-card pl-3">
      <View
        className={`flex-row items-center gap-3 ${trailing ? '' : 'pr-3'} ${children ? 'pt-3' : ''}`}
      >
        <Icon name={icon} tone={tone} />
        <AppText
          variant="caption"
          tone={tone === 'accent' ? 'quiet' : tone}
          role={tone === 'danger' ? 'alert' : undefined}
          className={`flex-1 ${children ? '' : 'py-3'}`}
        >
          {message}
        </AppText>
        {trailing}
      </View>
      {!!children && <View className="flex-row flex-wrap gap-x-4 pl-7 pr-3">{children}</View>}
    </View>
  );
}
