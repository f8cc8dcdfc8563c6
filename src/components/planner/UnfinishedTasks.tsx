import { type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import Chip from '@/components/buttons/Chip';
import CoverTap from '@/components/buttons/CoverTap';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { formatDate } from '@/device/formats';
import { useTaskActions } from '@/hooks/planner/useTaskActions';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import type { Task } from '@/lib/records/planner';
import type { UnfinishedSummary } from '@/rules/planner/dayList';

import { PhaseContext } from './DayListSlot';
import ListRow from './ListRow';
import TaskRow, { EditButton } from './TaskRow';

type UnfinishedHeadingProps = UnfinishedSummary & { isOpen: boolean; onToggle: () => void };

export function UnfinishedHeading({
  count,
  titles,
  isOpen,
  onToggle
}: UnfinishedHeadingProps): ReactNode {
  const label = `Unfinished earlier · ${count}`;
  return (
    <View className="min-h-12 flex-row items-center gap-3 border-b border-divider py-1">
      <CoverTap ground="page" aria-label={label} aria-expanded={isOpen} onPress={onToggle} />
      <Icon name="history" size={24} tone="warning" />
      <View className="flex-1">
        <AppText variant="control" tone="warning">
          {label}
        </AppText>
        {!isOpen && (
          <AppText variant="small" tone="quiet" numberOfLines={1}>
            {titles.join(', ')}
          </AppText>
        )}
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" />
    </View>
  );
}

export function MoveAllRow(): ReactNode {
  const { moveAllToToday } = useTaskActions();
  return (
    <ListRow
      aria-label="Move all to today"
      mark={<Icon name="arrow-down-thin" size={24} tone="accent" />}
      onPress={() => moveAllToToday()}
    >
      <AppText variant="control" tone="accent">
        Move all to today
      </AppText>
    </ListRow>
  );
}

export function EarlierTaskRow({ task }: { task: Task }): ReactNode {
  const isLeaving = useContext(PhaseContext) === 'leaving';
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
        <View className="flex-row gap-1 pl-2">
          {!!task.seriesId && (
            <Chip
              label="Skip"
              aria-label={`Skip ${task.title}`}
              color={palette.quiet}
              onPress={() => skip(task)}
            />
          )}
          <Chip
            label="Today"
            aria-label={`Move to today: ${task.title}`}
            color={palette.accent}
            onPress={() => moveToToday(task)}
          />
          <EditButton title={task.title} onPress={() => edit(task)} />
        </View>
      }
      onTick={setWasTicked}
    />
  );
}
