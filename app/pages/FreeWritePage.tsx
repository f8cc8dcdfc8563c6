import type { ReactNode } from 'react';
import { View } from 'react-native';

import RoundButton from '@/components/buttons/RoundButton';
import TextButton from '@/components/buttons/TextButton';
import LongText from '@/components/form/LongText';
import Icon from '@/components/Icon';
import Countdown from '@/components/journal/Countdown';
import Screen from '@/components/layout/Screen';
import Section from '@/components/layout/Section';
import WritingHeader from '@/components/layout/WritingHeader';
import AppText from '@/components/text/AppText';
import KeepAwake from '@/device/KeepAwake';
import { type FreeWriteControls, useFreeWrite } from '@/hooks/journal/useFreeWrite';
import {
  FREE_WRITE_DRAFT,
  type FreeWriteOpening,
  useFreeWriteOpening
} from '@/hooks/journal/useFreeWriteOpening';
import { FREE_WRITE_SECONDS } from '@/lib/limits';
import type { ScreenProps } from '@/lib/routes';
import { formatSeconds } from '@/rules/journal/freeWriteClock';

type SessionProps = { opening: FreeWriteOpening; resumes: boolean };
type StoppedLineProps = { writing: FreeWriteControls; hasText: boolean };

function Controls({ writing }: { writing: FreeWriteControls }): ReactNode {
  const { phase, stopwatch, onPause, onResume, onFinish } = writing;
  return (
    <View className="flex-row items-center gap-2">
      <Countdown stopwatch={stopwatch} />
      {phase === 'running' && <RoundButton icon="pause" label="Pause" onPress={onPause} />}
      {phase === 'paused' && (
        <RoundButton icon="play" look="filled" label="Resume" onPress={onResume} />
      )}
      {phase !== 'finished' && <TextButton label="Finish" onPress={onFinish} />}
    </View>
  );
}

/** Says why the text takes no typing. */
function StoppedLine({ writing, hasText }: StoppedLineProps): ReactNode {
  const isPaused = writing.phase === 'paused';
  const seconds = Math.floor(writing.stopwatch.bankedMs / 1000);
  const isFull = seconds === FREE_WRITE_SECONDS;
  const ending = isFull
    ? 'Time’s up: the full twenty minutes.'
    : `Finished after ${formatSeconds(seconds)}.`;
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-lg bg-card pl-3">
      <Icon name={isPaused ? 'timer-pause-outline' : 'lock-outline'} size={20} tone="accent" />
      <AppText
        variant="caption"
        tone="quiet"
        aria-live="polite"
        maxScale={1.3}
        className="flex-1 py-1.5"
      >
        {isPaused
          ? 'Paused. The clock waits for you.'
          : `${ending} ${hasText ? 'The text is locked.' : 'Nothing was written.'}`}
      </AppText>
      {(hasText || isFull) && (
        <RoundButton
          icon="trash-can-outline"
          look="bare"
          label="Delete"
          onPress={writing.onDelete}
        />
      )}
    </View>
  );
}

function Session({ opening, resumes }: SessionProps): ReactNode {
  const writing = useFreeWrite(opening, resumes);

  const { phase, promptText, bodyState } = writing;
  const isRunning = phase === 'running';
  const hasText = bodyState === 'written' || bodyState === 'tooLong';

  return (
    <Screen
      header={
        <WritingHeader
          draftKey={FREE_WRITE_DRAFT}
          controls={<Controls writing={writing} />}
          status={!isRunning && <StoppedLine writing={writing} hasText={hasText} />}
          hidesSaveState={isRunning || !hasText}
        />
      }
    >
      {isRunning && <KeepAwake />}
      <Section title={promptText}>
        <LongText
          label={promptText}
          initialText={opening.session.body}
          minHeight={200}
          autoFocus={isRunning}
          // Text that is too long to save stays editable, so that it can be shortened.
          readOnly={!isRunning && bodyState !== 'tooLong'}
          onChange={writing.onType}
        />
        {bodyState === 'untouched' && phase !== 'finished' && (
          <TextButton icon="shuffle-variant" label="New prompt" onPress={writing.onNewPrompt} />
        )}
      </Section>
    </Screen>
  );
}

export default function FreeWritePage({ route: { params } }: ScreenProps<'FreeWrite'>): ReactNode {
  const opening = useFreeWriteOpening(params?.id);
  return opening && <Session opening={opening} resumes={params?.resumes === true} />;
}
