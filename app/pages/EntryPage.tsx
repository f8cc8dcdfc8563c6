import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import BadAddress from '@/components/feedback/BadAddress';
import SaveState from '@/components/feedback/SaveState';
import DictationTip from '@/components/journal/DictationTip';
import EntryFields from '@/components/journal/EntryFields';
import Heading from '@/components/layout/Heading';
import Page from '@/components/layout/Page';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { getEntryDraftKey, useOpeningText } from '@/hooks/journal/useEntryEditor';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { sessionLabels } from '@/lib/labels/journal';
import type { EntrySlot } from '@/lib/records/journal';
import { sessionSchema } from '@/lib/records/journal';
import type { ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';
import { getEntry } from '@/storage/journal/entries';

function EntryDate({ slot }: { slot: EntrySlot }): ReactNode {
  const today = useToday();
  const isBackfilled = useRead(getEntry, slot)?.backfilled;
  return (
    <View className="min-h-9 flex-row flex-wrap items-center gap-x-2">
      <AppText variant="caption" tone="quiet">
        {formatDate(slot.date, 'long', today)}
      </AppText>
      {isBackfilled && <Chip icon="history" label="Backfilled" />}
    </View>
  );
}

function Entry({ slot }: { slot: EntrySlot }): ReactNode {
  const opening = useOpeningText(slot);
  return (
    <Page corner={<SaveState draftKey={getEntryDraftKey(slot)} />}>
      <View className="-mb-2">
        <Heading title={sessionLabels[slot.session].title} />
        <EntryDate slot={slot} />
      </View>
      <DictationTip />
      {opening && <EntryFields slot={slot} opening={opening} />}
    </Page>
  );
}

export default function EntryPage({ route }: ScreenProps<'Entry'>): ReactNode {
  const { date, session } = route.params;
  const fault = sessionSchema.safeParse(session).success
    ? getDateFault(date)
    : 'A journal entry is either “morning” or “evening”.';
  if (fault) return <BadAddress reason={fault} />;
  return <Entry slot={{ date, session }} />;
}
