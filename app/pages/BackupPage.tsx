import type { ReactNode } from 'react';
import { View } from 'react-native';

import BackupPreview from '@/components/backup/BackupPreview';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import Page from '@/components/layout/Page';
import Section from '@/components/layout/Section';
import Hint from '@/components/text/Hint';
import { formatDate, formatMoment } from '@/device/formats';
import { useBackup } from '@/hooks/backup/useBackup';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { useConfirm } from '@/hooks/useAsk';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useAction } from '@/hooks/useWrite';
import { deleteSafetyCopy, getSafetyCopyDate } from '@/storage/backup/replace';

function SafetyCopy({ onRestore }: { onRestore: () => void }): ReactNode {
  const act = useAction();
  const confirm = useConfirm();
  const madeAt = useRead(getSafetyCopyDate);

  async function handleRemove(): Promise<void> {
    if (await confirm('Remove the safety copy?', 'What it holds can’t be brought back.', 'Remove'))
      await act(deleteSafetyCopy);
  }

  return (
    !!madeAt && (
      <Section title="Safety copy">
        <Hint>
          Everything as it was on {formatMoment(madeAt)}, just before it was replaced. Restoring
          swaps it with what is here now.
        </Hint>
        <TextButton icon="backup-restore" label="Restore the safety copy" onPress={onRestore} />
        <TextButton
          icon="trash-can-outline"
          tone="quiet"
          label="Remove the safety copy"
          onPress={() => void handleRemove()}
        />
      </Section>
    )
  );
}

export default function BackupPage(): ReactNode {
  const today = useToday();
  const last = useLastBackup();
  const { phase, onExport, onChoose, onReplace, onCancel, onRestoreSafetyCopy } = useBackup();

  return (
    <Page
      title="Backup"
      subtitle={
        last &&
        (last.date
          ? `Last exported on ${formatDate(last.date, 'dayMonth', today)}`
          : 'Never exported')
      }
    >
      {phase.kind === 'working' ? (
        <Section title={phase.label}>
          <View
            accessible
            role="progressbar"
            aria-label={phase.label}
            aria-valuenow={Math.round(phase.fraction * 100)}
            aria-valuemin={0}
            aria-valuemax={100}
            className="h-2 overflow-hidden rounded-full bg-card"
          >
            <View
              className="h-2 min-w-2 rounded-full bg-accent"
              style={{ width: `${phase.fraction * 100}%` }}
            />
          </View>
        </Section>
      ) : phase.kind === 'preview' ? (
        <BackupPreview
          backup={phase.backup}
          onReplace={() => onReplace(phase.backup)}
          onCancel={onCancel}
        />
      ) : (
        <>
          {phase.kind === 'done' && <Banner icon="check-circle-outline" message={phase.message} />}
          {phase.kind === 'failed' && (
            <Banner icon="alert-circle-outline" tone="danger" message={phase.message} />
          )}
          <Hint>
            Nothing here goes to a cloud. If this phone is lost, so is everything since your last
            export.
          </Hint>
          <TextButton
            look="filled"
            icon="export-variant"
            label="Export backup"
            onPress={onExport}
          />
          <TextButton look="card" icon="import" label="Import backup" onPress={onChoose} />
          <Hint>The file is not encrypted: anyone who has it can read your journal.</Hint>
          <SafetyCopy onRestore={onRestoreSafetyCopy} />
        </>
      )}
    </Page>
  );
}
