import { memo, type ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import { useRead } from '@/hooks/useRead';
import { useAction } from '@/hooks/useWrite';
import { FREE_WRITE_SECONDS } from '@/lib/limits';
import { navigation } from '@/lib/routes';
import { formatSeconds } from '@/rules/journal/freeWriteClock';
import { finishFreeWrite, getFreeWrite } from '@/storage/journal/freeWrites';

function PausedFreeWrite(): ReactNode {
  const act = useAction();
  const session = useRead(getFreeWrite);
  return (
    session && (
      <Banner
        icon="timer-pause-outline"
        message={`A free write is paused with ${formatSeconds(FREE_WRITE_SECONDS - session.durationSec)} left.`}
      >
        <TextButton
          label="Resume"
          onPress={() => navigation.navigate('FreeWrite', { id: session.id, resumes: true })}
        />
        <TextButton
          label="Finish"
          onPress={() => void act((db) => finishFreeWrite(db, session.id))}
        />
      </Banner>
    )
  );
}

export default memo(PausedFreeWrite);
