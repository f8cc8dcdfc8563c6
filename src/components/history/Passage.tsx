import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/text/AppText';
import { findMatches, markText } from '@/rules/history/marks';
import type { Term } from '@/rules/history/query';
import { isBlank } from '@/rules/journal/entryText';

import Marked from './Marked';

type PassageProps = { prompt: string; text: string; terms: Term[] };

/** A prompt and what was written under it, to read or copy. */
export default function Passage({ prompt, text, terms }: PassageProps): ReactNode {
  return (
    !isBlank(text) && (
      <View className="gap-1 rounded-lg bg-card px-4 py-3">
        <AppText variant="caption" tone="quiet">
          {prompt}
        </AppText>
        <AppText selectable>
          <Marked pieces={markText(text, findMatches(text, terms))} />
        </AppText>
      </View>
    )
  );
}
