import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { formatMoment } from '@/device/formats';
import type { Backup, Comparison } from '@/lib/records/backup';
import { listImportWarnings } from '@/rules/backup/warnings';

import CountsTable from './CountsTable';
import Warnings from './Warnings';

type BackupPreviewProps = {
  backup: Backup;
  /** Absent when the app's own data can't be read. */
  comparison?: Comparison;
  onReplace: () => void;
  onCancel: () => void;
};

export default function BackupPreview({
  backup,
  comparison,
  onReplace,
  onCancel
}: BackupPreviewProps): ReactNode {
  const noun = backup.source === 'file' ? 'Backup' : 'Safety copy';
  return (
    <Section title={`${noun} of ${formatMoment(backup.exportedAt)}`}>
      {comparison && <Warnings messages={listImportWarnings(comparison)} />}
      <CountsTable backup={backup} here={comparison?.counts} />
      {comparison?.isEmpty === false && (
        <Hint>This replaces everything in the app. What is here now is kept as a safety copy.</Hint>
      )}
      <TextButton look="filled" label="Replace all data" onPress={onReplace} />
      <TextButton look="card" label="Cancel" onPress={onCancel} />
    </Section>
  );
}
