import type { ReactNode } from 'react';

import Row from '@/components/layout/Row';
import { useHandOver } from '@/hooks/calendar/useOpenedEvent';
import type { ShownEvent } from '@/rules/calendar/shownEvents';

type HandOverRowProps = { event: ShownEvent; title: string; reason: string };

/** One tap to the phone's own editor, with the reason why the change is made there. */
export default function HandOverRow({ event, title, reason }: HandOverRowProps): ReactNode {
  const handOver = useHandOver();
  return (
    <Row
      icon="open-in-new"
      title={title}
      detail={reason}
      isLabel
      trailing={null}
      onPress={() => handOver(event)}
    />
  );
}
