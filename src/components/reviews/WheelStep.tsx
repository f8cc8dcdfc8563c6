import { type ReactNode, useState } from 'react';

import RoundButton from '@/components/buttons/RoundButton';
import FieldRow from '@/components/form/FieldRow';
import NumberInput from '@/components/form/NumberInput';
import Group from '@/components/layout/Group';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { MAX_SCORE } from '@/lib/limits';
import {
  type Review,
  type WheelArea,
  wheelAreaSchema,
  wheelScoreSchema
} from '@/lib/records/reviews';
import { updateReview } from '@/storage/reviews/reviews';
import { getEarlierWheel, getWheel, setWheelScore } from '@/storage/reviews/wheel';

import WheelChart from './WheelChart';

type ScoreRowProps = { reviewId: string; area: WheelArea; stored?: number; earlier?: number };

const MIDDLE_SCORE = 5;

function ScoreRow({ reviewId, area, stored, earlier }: ScoreRowProps): ReactNode {
  const act = useAction();
  const [text, setText] = useState(String(stored ?? ''));
  const { data: score, error } = wheelScoreSchema.shape.score.safeParse(Number(text));

  function handleChange(typed: string): void {
    setText(typed);
    const next = wheelScoreSchema.shape.score.safeParse(Number(typed)).data;
    if (!next) return;
    void act(async (db) => {
      await setWheelScore(db, reviewId, area, next);
      await updateReview(db, reviewId, () => ({}));
    });
  }

  function handleStep(by: number): void {
    handleChange(String(score ? score + by : (stored ?? earlier ?? MIDDLE_SCORE)));
  }

  const kept = stored ? ` It stays at ${stored} for now.` : '';
  return (
    <FieldRow
      label={earlier ? `${area} (was ${earlier})` : area}
      error={text && error ? `${error.issues[0]?.message}${kept}` : undefined}
    >
      <RoundButton
        icon="minus"
        look="bare"
        label={`Lower ${area}`}
        disabled={score === 1}
        onPress={() => handleStep(-1)}
      />
      <NumberInput label={area} text={text} width={48} onChange={handleChange} />
      <RoundButton
        icon="plus"
        look="bare"
        label={`Raise ${area}`}
        disabled={score === MAX_SCORE}
        onPress={() => handleStep(1)}
      />
    </FieldRow>
  );
}

export default function WheelStep({ review }: { review: Review }): ReactNode {
  const { id, period, periodKey } = review;
  const wheel = useRead(getWheel, id);
  const earlier = useRead(getEarlierWheel, { period, periodKey });
  return (
    wheel &&
    earlier !== undefined && (
      <Section title="How does each part of life feel?">
        <WheelChart wheel={wheel} earlier={earlier} />
        <Hint>Score each from 1 to 10.{earlier && ' The dashed shape is your last wheel.'}</Hint>
        <Group>
          {wheelAreaSchema.options.map((area) => (
            <ScoreRow
              key={area}
              reviewId={id}
              area={area}
              stored={wheel[area]}
              earlier={earlier?.[area]}
            />
          ))}
        </Group>
      </Section>
    )
  );
}
