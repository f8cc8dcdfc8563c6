import { type ReactNode, useEffect } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Overlays from '@/components/feedback/Overlays';
import Recovery from '@/components/feedback/Recovery';
import Heading from '@/components/layout/Heading';
import Screen from '@/components/layout/Screen';
import { hideSplash } from '@/device/splash';
import { useReminderAccess } from '@/hooks/reminders/useReminderAccess';
import type { DatabaseFailure } from '@/providers/DatabaseProvider';

import DamageRecovery from './DamageRecovery';

function Restored({ onContinue }: Pick<DatabaseFailure, 'onContinue'>): ReactNode {
  const { askIfNeeded } = useReminderAccess();
  return (
    <Screen>
      <Heading title="Backup restored" subtitle="The damaged file has been set aside." />
      <TextButton
        look="filled"
        label="Open your journal"
        onPress={() => void askIfNeeded().then(onContinue)}
      />
    </Screen>
  );
}

/** Stands in for the whole app while its database can't be used. */
export default function DatabaseRecovery({ stage, ...rest }: DatabaseFailure): ReactNode {
  useEffect(() => hideSplash(), []);

  if (stage.kind === 'unopened')
    return (
      <Recovery title="Your journal didn’t open" cause={stage.cause} onRetry={rest.onContinue} />
    );
  if (stage.kind === 'restored') return <Restored onContinue={rest.onContinue} />;
  return (
    <Overlays>
      {/* An import hands on its backup a moment after the damage is first reported. */}
      <DamageRecovery key={stage.chosen?.exportedAt} chosen={stage.chosen} {...rest} />
    </Overlays>
  );
}
