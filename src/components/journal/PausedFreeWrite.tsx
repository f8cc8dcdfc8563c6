import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { useFreeWriteActions, usePausedFreeWrite } from '@/hooks/journal/useFreeWriteActions';
import { FREE_WRITE_SECONDS } from '@/lib/limits';
import { formatSeconds } from '@/rules/journal/freeWriteClock';

import { openFreeWrite } from './openWriting';

export default function PausedFreeWrite(): ReactNode {
  const session = usePausedFreeWrite();
  const { finish } = useFreeWriteActions();
  if (!session) return null;
  return (
    <Banner
      icon="timer-pause-outline"
      message={`A free write is paused with ${formatSeconds(FREE_WRITE_SECONDS - session.durationSec)} left.`}
    >
      <TextButton label="Resume" onPress={() => openFreeWrite({ id: session.id, resumes: true })} />
      <TextButton label="Finish" onPress={() => void finish(session)} />
    </Banner>
  );
}
