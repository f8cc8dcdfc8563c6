import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isSmallHoursAtom } from '@/atoms/clock';
import CoverTap from '@/components/buttons/CoverTap';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';
import { type EntryPreview, useEntryOutline } from '@/hooks/journal/useDayJournal';
import { useToday } from '@/hooks/useToday';
import { sessionLabels } from '@/lib/labels/journal';
import { addDays } from '@/utils/dates';

import { openEntry } from './openWriting';

type EntryCardProps = EntryPreview & { date: string; isStacked: boolean };
type EntryCardsProps = { date: string; previews: EntryPreview[] };

function LastNightOffer({ today }: { today: string }): ReactNode {
  const slot = { date: addDays(today, -1), session: 'evening' } as const;
  if (useEntryOutline(slot) !== null) return null;
  return (
    <Banner icon="weather-night" message="Still up? Last night’s reflection is unwritten.">
      <TextButton label="Reflect on last night" onPress={() => openEntry(slot)} />
    </Banner>
  );
}

function EntryCard({ date, session, text, isWritten, isStacked }: EntryCardProps): ReactNode {
  const { name, title, icon, tone } = sessionLabels[session];
  return (
    <View className={`rounded-lg bg-card px-3 py-2 ${isStacked ? '' : 'flex-1'}`}>
      <CoverTap
        aria-label={isWritten ? `${title}, written` : title}
        ground="card"
        onPress={() => openEntry({ date, session })}
      />
      <View aria-hidden className="flex-row items-center gap-1.5">
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="strong" className="flex-1" numberOfLines={1}>
          {name}
        </AppText>
        {isWritten && <Icon name="check-circle" size={16} tone="accent" />}
      </View>
      <AppText variant="small" tone="quiet" numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}

export default function EntryCards({ date, previews }: EntryCardsProps): ReactNode {
  const today = useToday();
  const isSmallHours = useAtomValue(isSmallHoursAtom);
  const isStacked = useTextScale() > 1.3;
  return (
    <View className="gap-2">
      {isSmallHours && date === today && <LastNightOffer today={today} />}
      <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
        {previews.map((preview) => (
          <EntryCard key={preview.session} date={date} isStacked={isStacked} {...preview} />
        ))}
      </View>
    </View>
  );
}
