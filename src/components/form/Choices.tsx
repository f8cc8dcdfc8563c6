import type { ReactNode } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import { usePalette } from '@/hooks/usePalette';

export type Choice<Value> = { value: Value; label: string; color?: string };

type ChoicesProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export default function Choices<Value>({
  label,
  choices,
  value,
  onChange
}: ChoicesProps<Value>): ReactNode {
  const palette = usePalette();
  return (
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
            iconColor={choice.color}
            color={isChosen ? (choice.color ?? palette.accent) : undefined}
            onPress={() => onChange(choice.value)}
          />
        );
      })}
    </View>
  );
}
