import type { ReactNode } from 'react';

import Chip from '@/components/buttons/Chip';
import { useInk } from '@/hooks/useInk';
import { anniversaryKindLabels } from '@/lib/labels/anniversaries';
import { navigation } from '@/lib/routes';
import { anniversaryColor } from '@/lib/theme';
import type { DayAnniversary } from '@/rules/anniversaries/yearlyDates';

export default function AnniversaryChip({ announced }: { announced: DayAnniversary }): ReactNode {
  const ink = useInk();
  const { id, kind, label, spoken } = announced;
  return (
    <Chip
      icon={anniversaryKindLabels[kind].icon}
      label={label}
      aria-label={spoken}
      color={ink(anniversaryColor)}
      onPress={() => navigation.navigate('Anniversary', { id })}
    />
  );
}
