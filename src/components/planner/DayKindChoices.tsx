import type { ReactNode } from 'react';
import { View } from 'react-native';

import Icon from '@/components/Icon';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import { dayKindLabels } from '@/lib/labels/planner';
import { type DayKind, dayKindSchema } from '@/lib/records/planner';

type DayKindChoicesProps = { value: DayKind; onChange: (kind: DayKind) => void };

/** The four day types, each with what it means. */
export default function DayKindChoices({ value, onChange }: DayKindChoicesProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Day type">
      <Group>
        {dayKindSchema.options.map((kind) => {
          const { name, meaning, icon } = dayKindLabels[kind];
          return (
            <Row
              key={kind}
              role="radio"
              aria-label={name}
              aria-checked={kind === value}
              accessibilityHint={meaning}
              icon={icon}
              title={name}
              detail={meaning}
              trailing={kind === value && <Icon name="check" tone="accent" />}
              onPress={() => onChange(kind)}
            />
          );
        })}
      </Group>
    </View>
  );
}
