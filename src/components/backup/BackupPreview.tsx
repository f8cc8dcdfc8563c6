import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import Section from '@/components/layout/Section';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { formatMoment } from '@/device/formats';
import type { Backup, TableName } from '@/lib/records/tables';

type BackupPreviewProps = { backup: Backup; onReplace: () => void; onCancel: () => void };

const COUNTED: [TableName, string][] = [
  ['journalEntries', 'Journal entries'],
  ['freeWrites', 'Free writes'],
  ['habits', 'Habits'],
  ['tasks', 'Tasks'],
  ['events', 'Events'],
  ['anniversaries', 'Anniversaries'],
  ['reviews', 'Reviews']
];

export default function BackupPreview({
  backup,
  onReplace,
  onCancel
}: BackupPreviewProps): ReactNode {
  return (
    <Section title={`Backup of ${formatMoment(backup.exportedAt)}`}>
      <Group>
        {COUNTED.map(([table, title]) => (
          <Row
            key={table}
            title={title}
            trailing={<AppText variant="strong">{backup.tables[table].count}</AppText>}
          />
        ))}
      </Group>
      <Hint>
        This takes the place of everything in the app. What is here now becomes the safety copy,
        which one tap brings back.
      </Hint>
      <TextButton look="filled" label="Replace all data" onPress={onReplace} />
      <TextButton look="card" label="Cancel" onPress={onCancel} />
    </Section>
  );
}
