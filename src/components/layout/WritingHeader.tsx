import type { ReactNode } from 'react';
import { View } from 'react-native';

import SaveFailure from '@/components/feedback/SaveFailure';
import SaveState from '@/components/feedback/SaveState';
import { useSaveStatus } from '@/hooks/useSaveStatus';

import PageHeader from './PageHeader';

type WritingHeaderProps = {
  draftKey: string;
  /** Beside the save state. */
  controls?: ReactNode;
  /** A line under the controls. */
  status?: ReactNode;
  /** Leaves out "Saving…" and "Saved". A failure always shows. */
  hidesSaveState?: boolean;
};

/** Heads a page of long text, so that whether it is saved stays in view however far it scrolls. */
export default function WritingHeader({
  draftKey,
  controls,
  status,
  hidesSaveState
}: WritingHeaderProps): ReactNode {
  const { failure, onRetry } = useSaveStatus(draftKey);
  return (
    <View className="gap-2">
      <PageHeader>
        <View className="shrink flex-row flex-wrap items-center justify-end gap-x-2">
          <SaveState key={draftKey} draftKey={draftKey} isHidden={hidesSaveState} />
          {controls}
        </View>
      </PageHeader>
      {status}
      {!!failure && <SaveFailure message={failure} onRetry={onRetry} />}
    </View>
  );
}
