import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import AppText from '@/components/text/AppText';
import Hint from '@/components/text/Hint';
import { useRecovery } from '@/hooks/backup/useRecovery';
import type { Backup } from '@/lib/records/backup';
import type { DatabaseFailure } from '@/providers/DatabaseProvider';

import BackupPreview from './BackupPreview';
import BackupProgress from './BackupProgress';

type DamageRecoveryProps = Omit<DatabaseFailure, 'stage'> & { chosen: Backup | null };

export default function DamageRecovery({
  chosen,
  isOpen,
  onContinue,
  onSetAside
}: DamageRecoveryProps): ReactNode {
  const { progress, failure, backup, onChooseFile, onReplace, onCancel, onStartAfresh } =
    useRecovery(chosen, onSetAside);

  return (
    <Screen>
      <Heading title="Your journal’s file is damaged" subtitle="Nothing has been deleted." />
      {progress ? (
        <BackupProgress {...progress} />
      ) : backup ? (
        <>
          <AppText>
            The damaged file will be set aside, and this backup will take its place.
          </AppText>
          <BackupPreview backup={backup} onReplace={onReplace} onCancel={onCancel} />
        </>
      ) : (
        <>
          {!!failure && <Banner icon="alert-circle-outline" tone="danger" message={failure} />}
          <AppText>
            Import your latest backup, or start with an empty journal. Either way, the damaged file
            is set aside and stays on this phone.
          </AppText>
          <TextButton look="filled" icon="import" label="Import backup" onPress={onChooseFile} />
          <TextButton look="card" label="Start afresh" onPress={onStartAfresh} />
          <TextButton
            look="card"
            label={isOpen ? 'Carry on for now' : 'Try again'}
            onPress={onContinue}
          />
          {isOpen && (
            <Hint>
              Some of it may still open. Carry on first if there is recent or unsaved writing that
              you want to copy.
            </Hint>
          )}
        </>
      )}
    </Screen>
  );
}
