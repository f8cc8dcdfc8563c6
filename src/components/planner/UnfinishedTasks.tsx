import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import RoundButton from '@/components/buttons/RoundButton';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTaskActions } from '@/hooks/planner/useTaskActions';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import type { Task } from '@/lib/records/planner';
import type { UnfinishedSummary } from '@/rules/planner/dayList';

import ListRow from './ListRow';
import TaskRow from './TaskRow';

type UnfinishedHeadingProps = UnfinishedSummary & { isOpen: boolean; onToggle: () => void };
type EarlierTaskRowProps = { task: Task; isLeaving: boolean };

export function UnfinishedHeading({
  count,
  titles,
  isOpen,
  onToggle
}: UnfinishedHeadingProps): ReactNode {
  const label = `Unfinished earlier · ${count}`;
  return (
    <ListRow
      aria-label={label}
      aria-expanded={isOpen}
      accessibilityHint={titles.join(', ')}
      mark={<Icon name="history" tone="warning" />}
      trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />}
      onPress={onToggle}
    >
      <AppText variant="control" tone="warning">
        {label}
      </AppText>
      {!isOpen && (
        <AppText variant="small" tone="quiet" numberOfLines={1}>
          {titles.join(', ')}
        </AppText>
      )}
    </ListRow>
  );
}

export function MoveAllRow(): ReactNode {
  const { moveAllToToday } = useTaskActions();
  return (
    <ListRow
      aria-label="Move all to today"
      mark={<Icon name="arrow-collapse-down" size={18} tone="accent" />}
      onPress={() => moveAllToToday()}
    >
      <AppText variant="control" tone="accent">
        Move all to today
      </AppText>
    </ListRow>
  );
}

export function EarlierTaskRow({ task, isLeaving }: EarlierTaskRowProps): ReactNode {
  const palette = usePalette();
  const today = useToday();
  const { edit, moveToToday, skip } = useTaskActions();
  // A tick takes the task out of this list, so the row must remember it while it leaves.
  const [wasTicked, setWasTicked] = useState(false);

  return (
    <TaskRow
      task={isLeaving && wasTicked ? { ...task, done: true } : task}
      detail={formatDate(task.date, 'short', today)}
      action={
        <>
          <View className="flex-row gap-1.5 pl-2">
            {!!task.seriesId && (
              <Chip label="Skip" aria-label={`Skip ${task.title}`} onPress={() => skip(task)} />
            )}
            <Chip
              label="Today"
              aria-label={`Move to today: ${task.title}`}
              color={palette.accent}
              onPress={() => moveToToday(task)}
            />
          </View>
          <RoundButton
            icon="dots-horizontal"
            look="bare"
            label={`Edit ${task.title}`}
            onPress={() => edit(task)}
          />
        </>
      }
      onTick={setWasTicked}
    />
  );
}
