import type { ReactNode } from 'react';

import PageHeader from '@/components/layout/PageHeader';
import DayScreen from '@/components/planner/DayScreen';
import type { ScreenProps } from '@/lib/routes';

/** One day's planner, opened over History. The Today tab keeps its own day. */
export default function PlannerDayPage({ route }: ScreenProps<'PlannerDay'>): ReactNode {
  return <DayScreen date={route.params.date} header={<PageHeader />} />;
}
