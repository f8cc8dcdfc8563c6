import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { isBlank } from '@/rules/journal/entryText';

type PassageProps = { prompt: string; text: string };

/** A prompt and what was written under it, to read or copy. */
export default function Passage({ prompt, text }: PassageProps): ReactNode {
  return (
    !isBlank(text) && (
      <View className="gap-1 rounded-lg bg-card px-4 py-3">
        <AppText variant="caption" tone="quiet">
          {prompt}
        </AppText>
        <AppText selectable>{text}</AppText>
      </View>
    )
  );
}
