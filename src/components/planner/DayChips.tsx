import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import AnniversaryChip from '@/components/anniversaries/AnniversaryChip';
import Chip from '@/components/buttons/Chip';
import EventChip from '@/components/calendar/EventChip';
import Eased from '@/components/layout/Eased';
import { useTextScale } from '@/device/textScale';
import type { Day } from '@/hooks/planner/useDay';
import { useSlots } from '@/hooks/useSlots';
import { dayKindLabels } from '@/lib/labels/planner';
import { navigation } from '@/lib/routes';
import { textVariants } from '@/lib/theme';
import { chipHasIcon, getChipLabel, isChipOn } from '@/rules/calendar/eventDay';
import { CHIP_GAP, countFittingChips } from '@/rules/planner/chipLines';
import { estimateTextWidth } from '@/utils/textWidth';

type DayChipsProps = Pick<Day, 'date' | 'kind' | 'label' | 'events' | 'anniversaries'>;

type SizedChip = { key: string; width: number; chip: ReactNode };

type EasedChipsProps = { chips: SizedChip[]; date: string; isUnfolded: boolean };

const PAGE_MARGINS = 32;
const CHIP_PADDING = 22;
const CHIP_ICON = 20;
const LONGEST_LABEL = 150;

function EasedChips({ chips, date, isUnfolded }: EasedChipsProps): ReactNode {
  const lineWidth = useWindowDimensions().width - PAGE_MARGINS;
  return useSlots(chips, date).map(({ key, item, phase }) => (
    <Eased key={key} phase={phase} maxWidth={isUnfolded ? lineWidth : item.width}>
      {item.chip}
    </Eased>
  ));
}

/** The day's type, label, all-day events and anniversaries: two lines, and the rest on request. */
export default function DayChips({
  date,
  kind,
  label,
  events,
  anniversaries
}: DayChipsProps): ReactNode {
  const lineWidth = useWindowDimensions().width - PAGE_MARGINS;
  const scale = Math.min(useTextScale(), textVariants.caption.maxScale);
  const [unfoldedOn, setUnfoldedOn] = useState<string | null>(null);

  const moreWidth = estimateTextWidth('+99', textVariants.caption.size * scale) + CHIP_PADDING;

  function measure(text: string, hasIcon: boolean): number {
    const textWidth = estimateTextWidth(text, textVariants.caption.size);
    const frame = CHIP_PADDING + (hasIcon ? CHIP_ICON : 0);
    return Math.min(
      lineWidth - moreWidth - CHIP_GAP,
      Math.min(textWidth, LONGEST_LABEL) * scale + frame
    );
  }

  function toAnniversaryChip(announced: Day['anniversaries'][number]): SizedChip {
    return {
      key: announced.id,
      width: measure(announced.label, true),
      chip: <AnniversaryChip announced={announced} />
    };
  }

  const { day, icon } = dayKindLabels[kind];
  const chips: SizedChip[] = [
    {
      key: 'type',
      width: measure(day, true),
      chip: (
        <Chip
          icon={icon}
          label={day}
          aria-label={`Day type: ${day}`}
          onPress={() => navigation.navigate('DayType', { date })}
        />
      )
    },
    {
      key: 'label',
      width: measure(label || 'Label', true),
      chip: (
        <Chip
          icon={label ? 'tag-outline' : 'tag-plus-outline'}
          label={label || 'Label'}
          aria-label={label ? `Day label: ${label}` : 'Add day label'}
          isQuiet={!label}
          onPress={() => navigation.navigate('DayLabel', { date })}
        />
      )
    },
    ...anniversaries.filter((each) => each.isOnTheDay).map(toAnniversaryChip),
    ...events
      .filter((event) => isChipOn(event, date))
      .map((event) => ({
        key: event.id,
        width: measure(getChipLabel(event, date), chipHasIcon(event)),
        chip: <EventChip event={event} date={date} />
      })),
    ...anniversaries.filter((each) => !each.isOnTheDay).map(toAnniversaryChip)
  ];
  const isUnfolded = unfoldedOn === date;
  const count = isUnfolded
    ? chips.length
    : countFittingChips(
        chips.map(({ width }) => width),
        lineWidth,
        moreWidth
      );

  return (
    <View className="flex-row flex-wrap" style={{ columnGap: CHIP_GAP }}>
      <EasedChips chips={chips.slice(0, count)} date={date} isUnfolded={isUnfolded} />
      {count < chips.length && (
        <Chip
          label={`+${chips.length - count}`}
          aria-label={`+${chips.length - count} more`}
          onPress={() => setUnfoldedOn(date)}
        />
      )}
    </View>
  );
}
