import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { type ExportOutcome, listExportWarnings } from '@/rules/backup/warnings';

import Warnings from './Warnings';

type ExportResultProps = { outcome: ExportOutcome; onSaved: () => void; onNotSaved: () => void };

/** A phone does not say whether a share was cancelled, so the user is asked. */
export default function ExportResult({
  outcome,
  onSaved,
  onNotSaved
}: ExportResultProps): ReactNode {
  return (
    <>
      {!outcome.fault && (
        <Banner
          icon="help-circle-outline"
          tone="text"
          message="Your backup was made. Did you save the file?"
        >
          <TextButton label="Yes, it’s saved" onPress={onSaved} />
          <TextButton label="No" onPress={onNotSaved} />
        </Banner>
      )}
      <Warnings messages={listExportWarnings(outcome)} />
    </>
  );
}
