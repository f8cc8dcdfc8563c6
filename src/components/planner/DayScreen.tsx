import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import Frame from '@/components/layout/Frame';
import { useDay } from '@/hooks/planner/useDay';

import DayPlan from './DayPlan';

type DayScreenProps = {
  date: string;
  header: ReactNode;
  /** Whether the heading leads to other days. */
  canTurn?: boolean;
};

/** While a distant day is being read, the last one stays drawn and takes no tap. */
function LastDrawn({ children }: { children: ReactNode }): ReactNode {
  const [last, setLast] = useState(children);
  if (children && children !== last) setLast(children);
  return (
    <View collapsable={false} style={{ flex: 1, pointerEvents: children ? 'auto' : 'none' }}>
      {last}
    </View>
  );
}

export default function DayScreen({ date, header, canTurn = false }: DayScreenProps): ReactNode {
  const day = useDay(date);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Frame header={header}>
        <LastDrawn>{day && <DayPlan day={day} canTurn={canTurn} />}</LastDrawn>
      </Frame>
    </KeyboardAvoidingView>
  );
}
