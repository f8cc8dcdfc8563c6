import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isSmallHoursAtom } from '@/atoms/clock';
import Tap from '@/components/buttons/Tap';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTextScale } from '@/device/textScale';
import type { EntryPreview } from '@/hooks/journal/useDayJournal';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { sessionLabels } from '@/lib/labels/journal';
import { navigation } from '@/lib/routes';
import { getEntry } from '@/storage/journal/entries';
import { addDays } from '@/utils/dates';

type EntryCardsProps = { date: string; previews: EntryPreview[] };

function LastNightOffer({ today }: { today: string }): ReactNode {
  const slot = { date: addDays(today, -1), session: 'evening' } as const;
  if (useRead(getEntry, slot) !== null) return null;
  return (
    <Banner icon="weather-night" message="Still up? Last night’s reflection is unwritten.">
      <TextButton
        label="Reflect on last night"
        onPress={() => navigation.navigate('Entry', slot)}
      />
    </Banner>
  );
}

function EntryCards({ date, previews }: EntryCardsProps): ReactNode {
  const today = useToday();
  const isSmallHours = useAtomValue(isSmallHoursAtom);
  const isStacked = useTextScale() > 1.3;
  return (
    <View className="gap-2">
      {isSmallHours && date === today && <LastNightOffer today={today} />}
      <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
        {previews.map(({ session, text, isWritten }) => {
          const { name, title, icon, tone } = sessionLabels[session];
          const handleOpen = (): void => navigation.navigate('Entry', { date, session });
          return (
            // The whole card takes a tap, while a screen reader meets a button and then the words.
            <Tap
              key={session}
              role="none"
              accessible={false}
              tabIndex={-1}
              className={`rounded-lg bg-card ${isStacked ? '' : 'flex-1'}`}
              onPress={handleOpen}
            >
              <Tap
                aria-label={isWritten ? `${title}, written` : title}
                className="flex-row items-center gap-1.5 px-3"
                onPress={handleOpen}
              >
                <Icon name={icon} size={20} tone={tone} />
                <AppText variant="strong" className="flex-1" numberOfLines={1}>
                  {name}
                </AppText>
                {isWritten && <Icon name="check-circle" size={18} tone="accent" />}
              </Tap>
              <AppText
                variant="caption"
                tone="quiet"
                numberOfLines={2}
                className="mx-3 -mt-1.5 mb-3 min-h-10"
              >
                {text}
              </AppText>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

export default memo(EntryCards);
