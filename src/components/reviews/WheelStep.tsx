import type { ReactNode } from 'react';

import RoundButton from '@/components/buttons/RoundButton';
import FieldRow from '@/components/form/FieldRow';
import NumberInput from '@/components/form/NumberInput';
import Group from '@/components/layout/Group';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { useScoreField, useWheels } from '@/hooks/reviews/useWheel';
import { MAX_SCORE } from '@/lib/limits';
import { type Review, type WheelArea, wheelAreaSchema } from '@/lib/records/reviews';
import { joinParts } from '@/utils/words';

import WheelChart from './WheelChart';

type ScoreRowProps = { reviewId: string; area: WheelArea; stored?: number; earlier?: number };

const MIDDLE_SCORE = 5;
const LEGEND = 'The dashed shape is your last wheel.';

function ScoreRow({ reviewId, area, stored, earlier }: ScoreRowProps): ReactNode {
  const { text, score, error, onType, onSet } = useScoreField(reviewId, area, stored);

  function handleStep(by: number): void {
    onSet(score ? score + by : (earlier ?? MIDDLE_SCORE));
  }

  return (
    <FieldRow label={earlier ? `${area} (was ${earlier})` : area} error={error}>
      <RoundButton
        icon="minus"
        look="bare"
        label={`Lower ${area}`}
        disabled={score === 1}
        onPress={() => handleStep(-1)}
      />
      <NumberInput label={area} text={text} width={48} onChange={onType} />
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

export function FinishedWheel({ review }: { review: Review }): ReactNode {
  const wheels = useWheels(review.id);
  if (!wheels) return null;
  const { wheel, earlier } = wheels;
  const scores = wheelAreaSchema.options.map((area) => `${area}\u00a0${wheel[area] ?? '–'}`);
  return (
    <Section title="Wheel of Life">
      <WheelChart wheel={wheel} earlier={earlier} />
      <Hint>{joinParts(...scores)}</Hint>
      {earlier && <Hint>{LEGEND}</Hint>}
    </Section>
  );
}

export default function WheelStep({ review }: { review: Review }): ReactNode {
  const wheels = useWheels(review.id);
  if (!wheels) return null;
  const { wheel, earlier } = wheels;
  return (
    <Section title="How does each part of life feel?">
      <WheelChart wheel={wheel} earlier={earlier} />
      <Hint>Score each from 1 to 10. {earlier && LEGEND}</Hint>
      <Group>
        {wheelAreaSchema.options.map((area) => (
          <ScoreRow
            key={area}
            reviewId={review.id}
            area={area}
            stored={wheel[area]}
            earlier={earlier?.[area]}
          />
        ))}
      </Group>
    </Section>
  );
}
