import type { ReactNode } from 'react';

import Frame from '@/components/layout/Frame';
import Heading from '@/components/layout/Heading';
import OverviewList from '@/components/reviews/OverviewList';
import { formatDate } from '@/device/formats';
import { useReviewsOverview } from '@/hooks/reviews/useReviewsOverview';
import { useToday } from '@/hooks/useToday';
import { addMonths } from '@/utils/dates';

export default function ReviewsTab(): ReactNode {
  const today = useToday();
  const overview = useReviewsOverview();
  const nextStart = formatDate(`${addMonths(today, 1)}-01`, 'dayMonth');
  return (
    <Frame header={<Heading title="Reviews" subtitle={`The next starts on ${nextStart}`} />}>
      {overview && <OverviewList overview={overview} />}
    </Frame>
  );
}
