import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import LongText from '@/components/form/LongText';
import Section from '@/components/layout/Section';
import type { EntryEditor } from '@/hooks/journal/useEntryEditor';
import type { EntryText } from '@/lib/records/journal';

type EntryFieldsProps = { editor: EntryEditor; opening: EntryText };

export default function EntryFields({ editor, opening }: EntryFieldsProps): ReactNode {
  const { onAnswer, onNotes } = editor;
  const [wantsNotes, setWantsNotes] = useState(false);
  return (
    <>
      {opening.answers.map(({ promptId, promptText, answer }, index) => (
        <Section key={promptId} title={promptText}>
          <LongText
            label={promptText}
            initialText={answer}
            onChange={(text) => onAnswer(index, text)}
          />
        </Section>
      ))}
      {wantsNotes || opening.notes ? (
        <Section title="Notes">
          <LongText
            label="Notes"
            initialText={opening.notes ?? ''}
            autoFocus={wantsNotes}
            onChange={onNotes}
          />
        </Section>
      ) : (
        <View className="-my-2.5">
          <TextButton icon="plus" label="Add notes" onPress={() => setWantsNotes(true)} />
        </View>
      )}
    </>
  );
}
