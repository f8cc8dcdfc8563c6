import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import Hint from '@/components/text/Hint';
import { useInk } from '@/hooks/useInk';

export type Choice<Value> = { value: Value; label: string; color?: string };

type ChoicesProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  /** Shows the label above the choices. */
  hasCaption?: boolean;
  onChange: (value: Value) => void;
};

export default function Choices<Value>({
  label,
  choices,
  value,
  hasCaption,
  onChange
}: ChoicesProps<Value>): ReactNode {
  const ink = useInk();
  return (
    <View>
      {hasCaption && <Hint>{label}</Hint>}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          return (
            <Chip
              key={String(choice.value)}
              role="radio"
              aria-checked={isChosen}
              label={choice.label}
              icon={isChosen ? 'check' : choice.color ? 'circle' : undefined}
              iconColor={choice.color && ink(choice.color)}
              color={isChosen ? ink(choice.color ?? null) : undefined}
              onPress={() => onChange(choice.value)}
            />
          );
        })}
      </View>
    </View>
  );
}
