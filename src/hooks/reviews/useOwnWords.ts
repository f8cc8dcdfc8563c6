import { useEffect, useState } from 'react';

import { useRead, useSteadyRead } from '@/hooks/useRead';
import type { DateRange } from '@/lib/records/fields';
import { listWordRows, type WordGroup, type WordRow } from '@/rules/reviews/ownWords';
import { getReviewedRange, type ReviewPeriod } from '@/rules/reviews/periods';
import { getWholeGroups, getWordGroups, LABELS_KEY } from '@/storage/reviews/ownWords';
import type { Db } from '@/storage/schema';
import { afterPaint } from '@/utils/afterPaint';

type OwnWords = { rows: WordRow[]; onToggle: (groupKey: string) => void };

async function getGroupsIn(db: Db, range: DateRange | null): Promise<WordGroup[]> {
  return range ? getWordGroups(db, range) : [];
}

/** What the user wrote in the period that the review looks back on. */
export function useOwnWords(review: ReviewPeriod, hasLabels: boolean): OwnWords {
  const [isPainted, setIsPainted] = useState(false);
  const [unfoldedKeys, setUnfoldedKeys] = useState<string[]>([]);
  const range = getReviewedRange(review);
  // The question and its field are drawn first, since a year's answers take a while to sort.
  const groups = useRead(getGroupsIn, isPainted ? range : null) ?? [];
  const unfolded = useSteadyRead(getWholeGroups, range, unfoldedKeys) ?? [];

  useEffect(() => afterPaint(() => setIsPainted(true)), []);

  return {
    rows: listWordRows(
      groups.filter(({ key }) => hasLabels || key !== LABELS_KEY),
      unfolded
    ),
    onToggle: (key) =>
      setUnfoldedKeys((keys) =>
        keys.includes(key) ? keys.filter((each) => each !== key) : [...keys, key]
      )
  };
}
