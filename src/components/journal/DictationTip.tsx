import type { ReactNode } from 'react';

import RoundButton from '@/components/buttons/RoundButton';
import Banner from '@/components/feedback/Banner';
import { setPreference } from '@/device/preferences';
import { usePreference } from '@/hooks/usePreference';

export default function DictationTip(): ReactNode {
  if (usePreference('dictationTipDismissed')) return null;
  return (
    <Banner
      icon="microphone-outline"
      message="Rather talk? Tap the microphone on your keyboard to dictate."
      trailing={
        <RoundButton
          icon="close"
          look="bare"
          label="Dismiss tip"
          onPress={() => setPreference('dictationTipDismissed', true)}
        />
      }
    />
  );
}
