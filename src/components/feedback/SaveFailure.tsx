import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import AppText from '@/components/text/AppText';

type SaveFailureProps = { message: string; onRetry: () => void };

/** It stays above the writing, so its text grows only a little and leaves room to write. */
export default function SaveFailure({ message, onRetry }: SaveFailureProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-card px-3 py-1.5">
      <AppText
        variant="caption"
        tone="danger"
        role="alert"
        aria-live="polite"
        maxScale={1.2}
        className="flex-1"
      >
        {message}
      </AppText>
      <View>
        <TextButton label="Retry" onPress={onRetry} />
      </View>
    </View>
  );
}
