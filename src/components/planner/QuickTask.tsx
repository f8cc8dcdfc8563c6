import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Input from '@/components/form/Input';
import Icon from '@/components/Icon';
import ErrorText from '@/components/text/ErrorText';
import { useWrite } from '@/hooks/useWrite';
import { getSaveMessage, isRefusal } from '@/lib/errors';
import { isBlank } from '@/rules/journal/entryText';
import { createTask } from '@/storage/planner/tasks';

function QuickTask({ date }: { date: string }): ReactNode {
  const write = useWrite();
  const [title, setTitle] = useState('');
  const [error, setError] = useState<unknown>(null);

  // The row empties at once, so that the next task can be typed while this one is saved.
  async function handleAdd(): Promise<void> {
    setTitle('');
    setError(null);
    try {
      await write((db) => createTask(db, { title, date, tag: null }));
    } catch (cause) {
      setTitle((typedSince) => `${title} ${typedSince}`.trim());
      setError(cause);
    }
  }

  function handleBlur(): void {
    if (!error && !isBlank(title)) void handleAdd();
    else if (isBlank(title)) setError(null);
  }

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <Icon name="plus" size={24} tone="quiet" />
        <Input
          label="New task"
          placeholder="Add a task"
          value={title}
          returnKeyType="next"
          submitBehavior="submit"
          // The browser build knows only the older name for staying in the field.
          blurOnSubmit={false}
          className="min-h-12 flex-1 px-0"
          onChangeText={setTitle}
          onSubmitEditing={handleAdd}
          onBlur={handleBlur}
        />
      </View>
      {!!error && <ErrorText message={getSaveMessage(error)} />}
      {!!error && !isRefusal(error) && <TextButton label="Retry" onPress={handleAdd} />}
    </View>
  );
}

export default memo(QuickTask);
