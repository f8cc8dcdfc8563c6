import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { useFreeWriteActions, usePausedFreeWrite } from '@/hooks/journal/useFreeWriteActions';
import { FREE_WRITE_SECONDS } from '@/lib/limits';
import { navigation } from '@/lib/routes';
import { formatSeconds } from '@/rules/journal/freeWriteClock';

export default function PausedFreeWrite(): ReactNode {
  const session = usePausedFreeWrite();
  const { finish } = useFreeWriteActions();
  if (!session) return null;
  return (
    <Banner
      icon="timer-pause-outline"
      message={`A free write is paused with ${formatSeconds(FREE_WRITE_SECONDS - session.durationSec)} left.`}
    >
      <TextButton
        label="Resume"
        onPress={() => navigation.navigate('FreeWrite', { id: session.id, resumes: true })}
      />
      <TextButton label="Finish" onPress={() => void finish(session)} />
    </Banner>
  );
}
