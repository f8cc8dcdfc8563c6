import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import SaveState from '@/components/feedback/SaveState';
import LongText from '@/components/form/LongText';
import Countdown from '@/components/journal/Countdown';
import Page from '@/components/layout/Page';
import Section from '@/components/layout/Section';
import KeepAwake from '@/device/KeepAwake';
import {
  FREE_WRITE_DRAFT,
  type FreeWriteOpening,
  useFreeWrite,
  useFreeWriteOpening
} from '@/hooks/journal/useFreeWrite';
import { FREE_WRITE_SECONDS } from '@/lib/limits';
import type { ScreenProps } from '@/lib/routes';
import { formatSeconds } from '@/rules/journal/freeWriteClock';

type SessionProps = { opening: FreeWriteOpening; resumes: boolean };

function Session({ opening, resumes }: SessionProps): ReactNode {
  const {
    phase,
    stopwatch,
    promptText,
    hasTyped,
    isTooLong,
    onType,
    onNewPrompt,
    onPause,
    onResume,
    onFinish
  } = useFreeWrite(opening, resumes);
  const seconds = Math.floor(stopwatch.bankedMs / 1000);

  const controls = (
    <View className="flex-row items-center gap-2">
      <Countdown stopwatch={stopwatch} />
      {phase === 'running' && <RoundButton icon="pause" label="Pause" onPress={onPause} />}
      {phase === 'paused' && (
        <RoundButton icon="play" look="filled" label="Resume" onPress={onResume} />
      )}
      {phase !== 'finished' && <TextButton label="Finish" onPress={onFinish} />}
    </View>
  );

  return (
    <Page corner={controls}>
      {phase === 'running' && <KeepAwake />}
      {phase === 'paused' && (
        <Banner icon="timer-pause-outline" message="Paused. The clock waits for you." />
      )}
      {phase === 'finished' && (
        <Banner
          icon="lock-outline"
          message={
            seconds === FREE_WRITE_SECONDS
              ? 'Time’s up: the full twenty minutes. The text is locked.'
              : `Finished after ${formatSeconds(seconds)}. ${hasTyped ? 'The text is locked.' : 'Nothing was written.'}`
          }
        />
      )}
      <SaveState draftKey={FREE_WRITE_DRAFT} isQuiet={phase === 'running' || !hasTyped} />
      <Section title={promptText}>
        <LongText
          label={promptText}
          initialText={opening.session.body}
          minHeight={200}
          autoFocus={phase === 'running'}
          readOnly={phase !== 'running' && !isTooLong}
          onChange={onType}
        />
        {!hasTyped && phase !== 'finished' && (
          <TextButton icon="shuffle-variant" label="New prompt" onPress={onNewPrompt} />
        )}
      </Section>
    </Page>
  );
}

export default function FreeWritePage({ route: { params } }: ScreenProps<'FreeWrite'>): ReactNode {
  const opening = useFreeWriteOpening(params?.id);
  return opening && <Session opening={opening} resumes={params?.resumes === true} />;
}
