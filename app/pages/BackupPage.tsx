import type { ReactNode } from 'react';

import BackupPreview from '@/components/backup/BackupPreview';
import BackupProgress from '@/components/backup/BackupProgress';
import ExportResult from '@/components/backup/ExportResult';
import SafetyCopies from '@/components/backup/SafetyCopies';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import Page from '@/components/layout/Page';
import Hint from '@/components/text/Hint';
import { formatDate } from '@/device/formats';
import { useBackup } from '@/hooks/backup/useBackup';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { useToday } from '@/hooks/useToday';

export default function BackupPage(): ReactNode {
  const today = useToday();
  const last = useLastBackup();
  const {
    progress,
    result,
    failure,
    onExport,
    onSaved,
    onChooseFile,
    onChooseCopy,
    onReplace,
    onCancel
  } = useBackup();

  const undated = last?.exists
    ? 'Last exported while the phone’s date was wrong'
    : 'Never exported';
  const subtitle = last?.date
    ? `Last exported on ${formatDate(last.date, 'dayMonth', today)}`
    : undated;

  return (
    <Page title="Backup" subtitle={last && subtitle}>
      {progress ? (
        <BackupProgress {...progress} />
      ) : result?.kind === 'preview' ? (
        <BackupPreview
          backup={result.backup}
          comparison={result.comparison}
          onReplace={() => onReplace(result.backup)}
          onCancel={onCancel}
        />
      ) : (
        <>
          {!!failure && <Banner icon="alert-circle-outline" tone="danger" message={failure} />}
          {result?.kind === 'done' && (
            <Banner icon="check-circle-outline" message={result.message} />
          )}
          {result?.kind === 'exported' && (
            <ExportResult outcome={result.outcome} onSaved={onSaved} onNotSaved={onCancel} />
          )}
          <Hint>
            Nothing here goes to a cloud, and the phone’s own backup does not cover this app. If the
            phone is lost, so is everything since your last export.
          </Hint>
          <TextButton
            look="filled"
            icon="export-variant"
            label="Export backup"
            onPress={onExport}
          />
          <TextButton look="card" icon="import" label="Import backup" onPress={onChooseFile} />
          <Hint>The file is not encrypted: anyone who has it can read your journal.</Hint>
          <SafetyCopies onChoose={onChooseCopy} />
        </>
      )}
    </Page>
  );
}
