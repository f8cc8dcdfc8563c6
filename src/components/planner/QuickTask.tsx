import type { ReactNode } from 'react';
import { View } from 'react-native';

import TextButton from '@/components/buttons/TextButton';
import Input from '@/components/form/Input';
import Icon from '@/components/Icon';
import ErrorText from '@/components/text/ErrorText';
import { useQuickTask } from '@/hooks/planner/useQuickTask';

type QuickTaskProps = {
  date: string;
  label?: string;
  placeholder?: string;
  /** Stands at the end of the row while it is empty. */
  aside?: ReactNode;
  onTypingChange?: (isTyping: boolean) => void;
};

/** The last row of a list of tasks: type a title, and Return starts the next. */
export default function QuickTask({
  date,
  label = 'New task',
  placeholder = 'Add a task',
  aside,
  onTypingChange
}: QuickTaskProps): ReactNode {
  const { text, fault, failure, onType, onAdd } = useQuickTask(date);

  function handleType(typed: string): void {
    onTypingChange?.(true);
    onType(typed);
  }

  function handleBlur(): void {
    onTypingChange?.(false);
    if (!failure) onAdd();
  }

  return (
    <View>
      <View className="flex-row items-center gap-3 border-b border-divider">
        <Icon name="plus" size={24} tone="quiet" />
        <Input
          label={label}
          placeholder={placeholder}
          value={text}
          returnKeyType="next"
          submitBehavior="submit"
          // The browser build knows only the older name for staying in the field.
          blurOnSubmit={false}
          className="min-h-12 flex-1 px-0"
          onChangeText={handleType}
          onSubmitEditing={onAdd}
          onFocus={() => onTypingChange?.(true)}
          onBlur={handleBlur}
        />
        {!text && aside}
      </View>
      <ErrorText message={fault ?? failure} />
      {!!failure && <TextButton label="Retry" onPress={onAdd} />}
    </View>
  );
}
