import type { ReactNode } from 'react';

import RoundButton from '@/components/buttons/RoundButton';
import Banner from '@/components/feedback/Banner';
import { setFlagValue } from '@/device/flags';
import { useFlag } from '@/hooks/useFlag';

export default function DictationTip(): ReactNode {
  if (useFlag('dictationTipDismissed')) return null;
  return (
    <Banner
      icon="microphone-outline"
      message="Rather talk? Tap the microphone on your keyboard to dictate."
      trailing={
        <RoundButton
          icon="close"
          look="bare"
          label="Dismiss tip"
          onPress={() => setFlagValue('dictationTipDismissed', true)}
        />
      }
    />
  );
}
