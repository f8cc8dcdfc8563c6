import type { ReactNode } from 'react';

import DatedLine from '@/components/calendar/DatedLine';
import { formatDate } from '@/device/formats';
import { navigation } from '@/lib/routes';
import { anniversaryColor } from '@/lib/theme';
import { type DatedAnniversary, getAnniversaryTitle } from '@/rules/anniversaries/yearlyDates';

type AnniversaryLineProps = DatedAnniversary & { detail: string | null };

export default function AnniversaryLine({
  anniversary,
  date,
  detail
}: AnniversaryLineProps): ReactNode {
  return (
    <DatedLine
      title={getAnniversaryTitle(anniversary)}
      detail={detail ?? ''}
      spokenDate={formatDate(date, 'dayMonth')}
      color={anniversaryColor}
      onPress={() => navigation.navigate('Anniversary', { id: anniversary.id })}
    />
  );
}
