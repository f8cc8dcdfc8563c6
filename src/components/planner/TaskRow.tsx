import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import Tap from '@/components/buttons/Tap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatTime } from '@/device/formats';
import { useTaskActions, useTaskDone } from '@/hooks/planner/useTaskActions';
import { usePalette } from '@/hooks/usePalette';
import { dayKindLabels } from '@/lib/labels/planner';
import type { DayKind, Task } from '@/lib/records/planner';
import { getFlag } from '@/rules/planner/taskFlags';
import { joinParts } from '@/utils/words';

import ListRow from './ListRow';
import TickMark from './TickMark';

type TaskRowProps = Omit<PressableProps, 'children'> & {
  task: Task;
  /** With it, a task that doesn't suit the day is flagged. */
  dayKind?: DayKind;
  detail?: string;
  /** Takes the place of the button that opens the editor. */
  action?: ReactNode;
  onTick?: (isDone: boolean) => void;
};

export function EditButton({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  return (
    <Tap
      aria-label={`Edit ${title}`}
      className="-mr-2 items-center justify-center"
      onPress={onPress}
    >
      <Icon name="dots-horizontal" tone="quiet" />
    </Tap>
  );
}

export default function TaskRow({
  task,
  dayKind,
  detail,
  action,
  onTick,
  ...rest
}: TaskRowProps): ReactNode {
  const palette = usePalette();
  const { edit, moveToMatchingDay } = useTaskActions();
  const [isDone, setIsDone] = useTaskDone(task);

  const tone = isDone ? 'quiet' : 'text';
  const flag = dayKind && getFlag({ tag: task.tag, done: isDone }, dayKind);
  const tag = task.tag && dayKindLabels[task.tag].name;
  const time = task.time && formatTime(task.time);
  const caption = joinParts(detail, flag ? `⚠\ufe0e ${flag}` : tag);
  const name = [task.title, time, task.seriesId && 'repeats', flag || tag, detail];

  const title = (
    <AppText tone={tone} className={isDone ? 'line-through' : undefined}>
      {task.title}
    </AppText>
  );

  const editButton = <EditButton title={task.title} onPress={() => edit(task)} />;

  function handleTick(): void {
    setIsDone(!isDone);
    onTick?.(!isDone);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isDone}
      aria-label={name.filter(Boolean).join(', ')}
      mark={<TickMark subject={task.id} isDone={isDone} size={24} />}
      time={
        time && (
          <AppText variant="strong" tone={isDone ? 'quiet' : 'accent'}>
            {time}
          </AppText>
        )
      }
      actions={
        action ??
        (flag ? (
          <View className="flex-row">
            <Chip
              label="Move"
              accessibilityHint={`Moves ${task.title} to the next day that suits it`}
              color={palette.accent}
              onPress={() => moveToMatchingDay(task)}
            />
            {editButton}
          </View>
        ) : (
          editButton
        ))
      }
      onPress={handleTick}
      {...rest}
    >
      {task.seriesId ? (
        <AppText>
          {title} <Icon name="repeat" size={14} tone="quiet" />
        </AppText>
      ) : (
        title
      )}
      {!!caption && (
        <AppText variant="small" tone={flag ? 'warning' : 'quiet'}>
          {caption}
        </AppText>
      )}
    </ListRow>
  );
}
