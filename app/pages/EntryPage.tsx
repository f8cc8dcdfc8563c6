import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import BadAddress from '@/components/feedback/BadAddress';
import DictationTip from '@/components/journal/DictationTip';
import EntryFields from '@/components/journal/EntryFields';
import KeyboardBar from '@/components/journal/KeyboardBar';
import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import WritingHeader from '@/components/layout/WritingHeader';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useEntryOutline } from '@/hooks/journal/useDayJournal';
import { type EntryOpening, useEntryEditor, useEntryOpening } from '@/hooks/journal/useEntryEditor';
import { useToday } from '@/hooks/useToday';
import { sessionLabels } from '@/lib/labels/journal';
import { type EntrySlot, sessionSchema } from '@/lib/records/journal';
import { navigation, type ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';

type EntryProps = { slot: EntrySlot; opening: EntryOpening };

function EntryHeading({ slot }: { slot: EntrySlot }): ReactNode {
  const today = useToday();
  const isBackfilled = useEntryOutline(slot)?.backfilled;
  return (
    <View>
      <Heading title={sessionLabels[slot.session].title} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="caption" tone="quiet">
          {formatDate(slot.date, 'long', today)}
        </AppText>
        {/* No taller than the date, so that the prompts stay still when it appears. */}
        {isBackfilled && (
          <View className="rounded-full bg-card px-2">
            <AppText variant="caption">Backfilled</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

function Entry({ slot, opening }: EntryProps): ReactNode {
  const editor = useEntryEditor(slot, opening.text);
  return (
    <>
      <Screen
        header={
          <WritingHeader
            draftKey={editor.draftKey}
            hidesSaveState={editor.isBlank}
            controls={<TextButton look="filled" label="Done" onPress={() => navigation.goBack()} />}
          />
        }
      >
        <EntryHeading slot={slot} />
        <DictationTip />
        <EntryFields editor={editor} opening={opening.text} />
      </Screen>
      <KeyboardBar />
    </>
  );
}

function OpenedEntry({ slot }: { slot: EntrySlot }): ReactNode {
  const opening = useEntryOpening(slot);
  return opening && <Entry slot={slot} opening={opening} />;
}

export default function EntryPage({ route }: ScreenProps<'Entry'>): ReactNode {
  const { date, session } = route.params;
  const fault = sessionSchema.safeParse(session).success
    ? getDateFault(date)
    : 'A journal entry is either “morning” or “evening”.';
  if (fault) return <BadAddress reason={fault} />;
  return <OpenedEntry slot={{ date, session }} />;
}
