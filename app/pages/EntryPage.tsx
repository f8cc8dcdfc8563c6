import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import BadAddress from '@/components/feedback/BadAddress';
import BackfilledBadge from '@/components/journal/BackfilledBadge';
import DayRecap from '@/components/journal/DayRecap';
import DictationTip from '@/components/journal/DictationTip';
import EntryFields from '@/components/journal/EntryFields';
import EntryPlans from '@/components/journal/EntryPlans';
import KeyboardBar from '@/components/journal/KeyboardBar';
import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import WritingHeader from '@/components/layout/WritingHeader';
import JournalReminderOffer from '@/components/reminders/JournalReminderOffer';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useEntryOutline } from '@/hooks/journal/useDayJournal';
import { type EntryOpening, useEntryEditor, useEntryOpening } from '@/hooks/journal/useEntryEditor';
import { useIsPainted } from '@/hooks/useIsPainted';
import { useToday } from '@/hooks/useToday';
import { sessionLabels } from '@/lib/labels/journal';
import { type EntrySlot, sessionSchema } from '@/lib/records/journal';
import { navigation, type ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';

type EntryHeadingProps = { slot: EntrySlot; isBackfilled: boolean };
type EntryProps = { slot: EntrySlot; opening: EntryOpening };

function EntryHeading({ slot, isBackfilled }: EntryHeadingProps): ReactNode {
  const today = useToday();
  return (
    <View>
      <Heading title={sessionLabels[slot.session].title} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="caption" tone="quiet">
          {formatDate(slot.date, 'long', today)}
        </AppText>
        {isBackfilled && <BackfilledBadge />}
      </View>
    </View>
  );
}

function Entry({ slot, opening }: EntryProps): ReactNode {
  const editor = useEntryEditor(slot, opening.text);
  const stored = useEntryOutline(slot);
  // The prompts are drawn first, and everything under them a frame later.
  const isPainted = useIsPainted();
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
        <EntryHeading slot={slot} isBackfilled={!!stored?.backfilled} />
        {slot.session === 'evening' && (
          <DayRecap date={slot.date} morningAnswers={opening.morningAnswers} />
        )}
        <EntryFields editor={editor} opening={opening.text} />
        {isPainted && (
          <>
            <DictationTip />
            {stored && <JournalReminderOffer />}
            <EntryPlans slot={slot} />
          </>
        )}
      </Screen>
      {isPainted && <KeyboardBar />}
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
