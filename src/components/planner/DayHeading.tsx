import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { chosenDayAtom } from '@/atoms/chosenDay';
import RoundButton from '@/components/buttons/RoundButton';
import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTextScale } from '@/device/textScale';
import { useToday } from '@/hooks/useToday';
import { navigation } from '@/lib/routes';
import { textVariants } from '@/lib/theme';
import { estimateTextWidth } from '@/utils/textWidth';
import { getRelativeLabel, joinParts } from '@/utils/words';

type DayHeadingProps = { date: string; canTurn: boolean };

const MARGINS_AND_BUTTONS = 130;
const TODAY_BUTTON = 72;

export default function DayHeading({ date, canTurn }: DayHeadingProps): ReactNode {
  const today = useToday();
  const choose = useSetAtom(chosenDayAtom);
  const { width } = useWindowDimensions();
  const scale = Math.min(useTextScale(), textVariants.title.maxScale);

  const isAway = canTurn && date !== today;
  const room = width - MARGINS_AND_BUTTONS - (isAway ? TODAY_BUTTON * scale : 0);
  const weekday = formatDate(date, 'weekday');
  const fits = estimateTextWidth(weekday, textVariants.title.size * scale) <= room;
  const when = joinParts(formatDate(date, 'dayMonth', today), getRelativeLabel(date, today));
  const subtitle = (
    <AppText variant="caption" tone="quiet" maxScale={1.5} className="shrink">
      {when}
    </AppText>
  );

  return (
    <View className="items-start">
      <AppText variant="title" role="heading" aria-label={weekday} className="pt-0.5">
        {fits ? weekday : formatDate(date, 'weekdayShort')}
      </AppText>
      {canTurn ? (
        // It reaches up over the weekday, to be tall enough for a thumb.
        <Tap
          aria-label={`Jump to a day, ${when}`}
          className="-mt-7 max-w-full flex-row items-center gap-1 pt-7"
          onPress={() => navigation.navigate('GoToDate', { date })}
        >
          {subtitle}
          <Icon name="chevron-down" size={16} tone="quiet" />
        </Tap>
      ) : (
        subtitle
      )}
      <View className="absolute right-0 top-0 flex-row gap-2">
        {isAway && (
          <Tap
            aria-label="Back to today"
            className="justify-center rounded-full bg-card px-3"
            onPress={() => choose(null)}
          >
            <AppText variant="caption" tone="accent" maxScale={textVariants.title.maxScale}>
              Today
            </AppText>
          </Tap>
        )}
        {canTurn && (
          <RoundButton
            icon="timer-edit-outline"
            label="Free write"
            onPress={() => navigation.navigate('FreeWrite')}
          />
        )}
        <RoundButton
          icon="plus"
          look="filled"
          label="Add task"
          onPress={() => navigation.navigate('Task', { date })}
        />
      </View>
    </View>
  );
}
