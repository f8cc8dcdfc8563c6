import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';

import Chip from '@/components/buttons/Chip';
import RoundButton from '@/components/buttons/RoundButton';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTaskActions } from '@/hooks/planner/useTaskActions';
import { useInstantValue } from '@/hooks/useInstantValue';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import type { DayKind, Task } from '@/lib/records/planner';
import { navigation } from '@/lib/routes';
import { getFlag } from '@/rules/planner/taskFlags';
import { updateTask } from '@/storage/planner/tasks';

import ListRow from './ListRow';

/** Without the day's kind, the task is one that was left unfinished on an earlier day. */
type TaskRowProps = { task: Task; dayKind?: DayKind };

function TaskRow({ task, dayKind }: TaskRowProps): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const { moveToMatchingDay, moveToToday } = useTaskActions();
  const [isDone, setIsDone] = useInstantValue(task.done, (db, done) =>
    updateTask(db, task, { done })
  );

  const flag = dayKind && getFlag({ tag: task.tag, done: isDone }, dayKind);
  const earlierDate = !dayKind && formatDate(task.date, 'short', today);
  const name = [task.title, task.seriesId && 'repeats', flag, earlierDate]
    .filter(Boolean)
    .join(', ');

  const actions = (
    <>
      {!!flag && (
        <Chip
          label="Move"
          accessibilityHint={`Moves ${task.title} to the next day that suits it`}
          color={palette.accent}
          onPress={() => moveToMatchingDay(task)}
        />
      )}
      {!dayKind && (
        <Chip
          label="Today"
          aria-label={`Move to today: ${task.title}`}
          color={palette.accent}
          onPress={() => moveToToday(task)}
        />
      )}
      <RoundButton
        icon="dots-horizontal"
        look="bare"
        label={`Edit ${task.title}`}
        onPress={() => navigation.navigate('Task', { date: task.date, id: task.id })}
      />
    </>
  );

  return (
    <ListRow
      role="checkbox"
      aria-checked={isDone}
      aria-label={name}
      mark={
        <Icon
          name={isDone ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          tone={isDone ? 'accent' : 'quiet'}
        />
      }
      actions={actions}
      onPress={() => setIsDone(!isDone)}
    >
      <AppText tone={isDone ? 'quiet' : 'text'}>
        <AppText tone={isDone ? 'quiet' : 'text'} className={isDone ? 'line-through' : ''}>
          {task.title}
        </AppText>
        {!!task.seriesId && (
          <>
            {' '}
            <Icon name="repeat" size={14} tone="quiet" />
          </>
        )}
      </AppText>
      {!!(flag || earlierDate) && (
        <AppText variant="small" tone={flag ? 'warning' : 'quiet'}>
          {flag ? `⚠\ufe0e ${flag}` : earlierDate}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(TaskRow, dequal);
