import { useState } from 'react';

import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { type Wheel, type WheelArea, wheelScoreSchema } from '@/lib/records/reviews';
import { isSecondTap } from '@/rules/secondTap';
import { getEarlierWheel, getWheel, setWheelScore } from '@/storage/reviews/wheel';

type ScoreField = {
  text: string;
  score: number | undefined;
  error: string | undefined;
  onType: (text: string) => void;
  onSet: (score: number) => void;
};

function parseScore(text: string): ReturnType<typeof wheelScoreSchema.shape.score.safeParse> {
  return wheelScoreSchema.shape.score.safeParse(Number(text));
}

export function useWheels(reviewId: string): { wheel: Wheel; earlier: Wheel | null } | undefined {
  const wheel = useRead(getWheel, reviewId);
  const earlier = useRead(getEarlierWheel, reviewId);
  return wheel && earlier !== undefined ? { wheel, earlier } : undefined;
}

/**
 * A score is saved as it is typed. The first digit of "11" looks like a score, so the one that it
 * replaced is remembered, and is put back if the number turns out wrong.
 */
export function useScoreField(reviewId: string, area: WheelArea, stored?: number): ScoreField {
  const act = useAction();
  const asStored = { text: String(stored ?? ''), replaced: stored };
  const [{ text, replaced }, setField] = useState(asStored);
  const { data: score = replaced, error } = parseScore(text);

  async function change(field: typeof asStored): Promise<void> {
    if (isSecondTap()) return;
    setField(field);
    const next = parseScore(field.text).data ?? field.replaced;
    if (!(await act((db) => setWheelScore(db, reviewId, area, next)))) setField(asStored);
  }

  const kept = score ? ` It stays at ${score} for now.` : '';
  return {
    text,
    score,
    error: text && error ? `${error.issues[0]?.message}${kept}` : undefined,
    onType(typed) {
      const isSameNumber = !!text && typed.startsWith(text);
      void change({ text: typed, replaced: isSameNumber ? replaced : score });
    },
    onSet: (next) => void change({ text: String(next), replaced: next })
  };
}
