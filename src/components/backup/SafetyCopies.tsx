import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { formatMoment } from '@/device/formats';
import { useSafetyCopies } from '@/hooks/backup/useSafetyCopies';
import type { Counts } from '@/lib/records/backup';
import { countOf, joinParts } from '@/utils/words';

function describeCounts({ journalEntries, freeWrites, tasks, events }: Counts): string {
  return joinParts(
    countOf(journalEntries, 'entry', 'entries'),
    freeWrites > 0 && countOf(freeWrites, 'free write'),
    tasks > 0 && countOf(tasks, 'task'),
    events > 0 && countOf(events, 'event')
  );
}

export default function SafetyCopies({ onChoose }: { onChoose: (id: number) => void }): ReactNode {
  const { copies, onRemove } = useSafetyCopies();

  if (!copies.length) return null;
  return (
    <Section title="Safety copies">
      <Hint>What the app held just before each import. Tap one to see it and restore it.</Hint>
      <Group>
        {copies.map(({ id, madeAt, counts }) => {
          const [moment, detail] = [formatMoment(madeAt), describeCounts(counts)];
          return (
            <View key={id} className="flex-row items-center pr-1">
              <Row
                title={moment}
                detail={detail}
                aria-label={`Restore the copy of ${moment}, ${detail}`}
                trailing={null}
                onPress={() => onChoose(id)}
              />
              <RoundButton
                icon="trash-can-outline"
                look="bare"
                label={`Remove the copy of ${moment}`}
                onPress={() => void onRemove(id)}
              />
            </View>
          );
        })}
      </Group>
    </Section>
  );
}
