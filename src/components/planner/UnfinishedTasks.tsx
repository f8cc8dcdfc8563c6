import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Icon from '@/components/Icon';
import AppText from '@/components/text/AppText';
import { useTaskActions } from '@/hooks/planner/useTaskActions';
import { useRead } from '@/hooks/useRead';
import { countUnfinishedTasks, getUnfinishedTasks } from '@/storage/planner/tasks';

import ListRow from './ListRow';
import TaskRow from './TaskRow';

type UnfinishedListProps = { today: string; count: number };

const PAGE_SIZE = 20;

function UnfinishedList({ today, count }: UnfinishedListProps): ReactNode {
  const { moveAllToToday } = useTaskActions();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const tasks = useRead(getUnfinishedTasks, today, limit);
  return (
    <>
      {tasks?.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      <View className="flex-row flex-wrap justify-between">
        <TextButton label="Move all to today" onPress={moveAllToToday} />
        {count > limit && (
          <TextButton label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
        )}
      </View>
    </>
  );
}

function UnfinishedTasks({ today }: { today: string }): ReactNode {
  const count = useRead(countUnfinishedTasks, today);
  const [isOpen, setIsOpen] = useState(false);
  if (!count) return null;
  return (
    <View>
      <ListRow
        aria-label={`Unfinished earlier · ${count}`}
        aria-expanded={isOpen}
        mark={<Icon name={isOpen ? 'chevron-down' : 'chevron-right'} tone="quiet" />}
        onPress={() => setIsOpen(!isOpen)}
      >
        <AppText variant="control" tone="quiet">
          Unfinished earlier · {count}
        </AppText>
      </ListRow>
      {isOpen && <UnfinishedList today={today} count={count} />}
    </View>
  );
}

export default memo(UnfinishedTasks);
