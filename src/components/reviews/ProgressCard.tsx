import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import { type Progress, PROGRESS_DAYS } from '@/rules/reviews/figures';
import { getDaysBetween } from '@/utils/dates';

type StripProps = { name: string; dates: string[]; color: string };

const DAY_WIDTH = 11.4;
const WEEK_GAP = 3;
const WIDTH = 326;
const HEIGHT = 12;
const PLACES = Array.from({ length: PROGRESS_DAYS }, (_, place) => place);

/** A small rounded bar for each day. One path is far less to draw than a view for each. */
function drawDays(places: number[]): string {
  return places
    .map((place) => {
      const left = place * DAY_WIDTH + Math.floor(place / 7) * WEEK_GAP;
      return `M${left.toFixed(1)} 3q0-3 3-3h3q3 0 3 3v6q0 3-3 3h-3q-3 0-3-3z`;
    })
    .join('');
}

function Strip({ name, dates, color }: StripProps): ReactNode {
  const today = useToday();
  const { well } = usePalette();
  const filled = dates.map((date) => PROGRESS_DAYS - 1 - getDaysBetween(date, today));
  const count = `${dates.length} of ${PROGRESS_DAYS}`;
  return (
    <View accessible role="img" aria-label={`${name}, ${count} days`} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="caption" className="shrink">
          {name}
        </AppText>
        <AppText variant="small" tone="quiet">
          {count}
        </AppText>
      </View>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={drawDays(PLACES)} fill={well} />
        {filled.length > 0 && <Path d={drawDays(filled)} fill={color} />}
      </Svg>
    </View>
  );
}

/** The journal and each active habit over the last four weeks, with today on the right. */
export default function ProgressCard({ progress }: { progress: Progress }): ReactNode {
  const { accent, warning } = usePalette();
  const habits = progress.habits.filter(({ archived }) => !archived);
  if (!habits.length && !progress.journalDates.length)
    return <Hint>The days on which you write or tick a habit will show here.</Hint>;
  return (
    <View className="gap-2 rounded-lg bg-card px-4 pb-4 pt-3">
      <Strip name="Journal" dates={progress.journalDates} color={warning} />
      {habits.map(({ id, name, dates }) => (
        <Strip key={id} name={name} dates={dates} color={accent} />
      ))}
    </View>
  );
}
