import type { ReactNode } from 'react';

import BadAddress from '@/components/feedback/BadAddress';
import DayScreen from '@/components/planner/DayScreen';
import WeekStrip from '@/components/planner/WeekStrip';
import { useChosenDay } from '@/hooks/planner/useChosenDay';
import type { ScreenProps } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';

function ChosenDay({ addressed }: { addressed?: string }): ReactNode {
  const date = useChosenDay(addressed);
  return <DayScreen date={date} header={<WeekStrip />} canTurn />;
}

export default function TodayTab({ route }: ScreenProps<'Today'>): ReactNode {
  const addressed = route.params?.date;
  const fault = addressed && getDateFault(addressed);
  return fault ? <BadAddress reason={fault} /> : <ChosenDay addressed={addressed} />;
}
