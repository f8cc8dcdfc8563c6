import { type ReactNode, useState } from 'react';

import Chip from '@/components/buttons/Chip';
import { useInk } from '@/hooks/useInk';
import { anniversaryKindLabels } from '@/lib/labels/anniversaries';
import { navigation } from '@/lib/routes';
import { anniversaryColor } from '@/lib/theme';
import {
  type DatedAnniversary,
  getAgeLabel,
  getAnniversaryTitle
} from '@/rules/anniversaries/yearlyDates';
import { getDaysBetween } from '@/utils/dates';
import { countOf, joinParts } from '@/utils/words';

type AnniversaryChipsProps = { date: string; announced: DatedAnniversary[] };

const MOST_AHEAD = 3;

/** The day's own are all shown. Of those still to come, the soonest are, and the rest on request. */
export default function AnniversaryChips({ date, announced }: AnniversaryChipsProps): ReactNode {
  const ink = useInk();
  const [unfoldedOn, setUnfoldedOn] = useState<string | null>(null);
  const shown =
    unfoldedOn === date
      ? announced
      : announced.slice(0, announced.filter((dated) => dated.date === date).length + MOST_AHEAD);
  return (
    <>
      {shown.map((dated) => {
        const { anniversary } = dated;
        const daysAway = getDaysBetween(date, dated.date);
        return (
          <Chip
            key={anniversary.id}
            icon={anniversaryKindLabels[anniversary.kind].icon}
            label={joinParts(
              getAnniversaryTitle(anniversary),
              daysAway > 0 && `in ${countOf(daysAway, 'day')}`,
              getAgeLabel(dated)
            )}
            color={ink(anniversaryColor)}
            onPress={() => navigation.navigate('Anniversary', { id: anniversary.id })}
          />
        );
      })}
      {shown.length < announced.length && (
        <Chip
          isQuiet
          label={`${announced.length - shown.length} more coming`}
          onPress={() => setUnfoldedOn(date)}
        />
      )}
    </>
  );
}
