import type { ReactNode } from 'react';
import { View } from 'react-native';

import SaveFailure from '@/components/feedback/SaveFailure';
import SaveState from '@/components/feedback/SaveState';
import { useSaveStatus } from '@/hooks/useSaveStatus';

import Heading from './Heading';
import PageHeader from './PageHeader';
import Screen from './Screen';

type WritingPageProps = {
  draftKey: string;
  title?: string;
  subtitle?: string;
  /** Beside the save state. */
  controls?: ReactNode;
  /** A line under the controls. */
  status?: ReactNode;
  /** Leaves out "Saving…" and "Saved". A failure always shows. */
  hidesSaveState?: boolean;
  children: ReactNode;
};

function DraftFailure({ draftKey }: { draftKey: string }): ReactNode {
  const { failure, onRetry } = useSaveStatus(draftKey);
  return !!failure && <SaveFailure message={failure} onRetry={onRetry} />;
}

/** A page of long text. Whether that text is saved stays in view, however far it is scrolled. */
export default function WritingPage({
  draftKey,
  title,
  subtitle,
  controls,
  status,
  hidesSaveState,
  children
}: WritingPageProps): ReactNode {
  const header = (
    <View className="gap-2">
      <PageHeader>
        <View className="shrink flex-row flex-wrap items-center justify-end gap-x-2">
          <SaveState key={draftKey} draftKey={draftKey} isHidden={hidesSaveState} />
          {controls}
        </View>
      </PageHeader>
      {status}
      <DraftFailure draftKey={draftKey} />
    </View>
  );
  return (
    <Screen header={header}>
      {!!title && <Heading title={title} subtitle={subtitle} />}
      {children}
    </Screen>
  );
}
