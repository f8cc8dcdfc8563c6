import type { ReactNode } from 'react';

import Banner from '@/components/feedback/Banner';
import ChoiceField from '@/components/form/ChoiceField';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import RepeatFields from '@/components/planner/RepeatFields';
import RepeatSummary from '@/components/planner/RepeatSummary';
import TaskWhenFields from '@/components/planner/TaskWhenFields';
import { useOpenedTask, useTaskEditor } from '@/hooks/planner/useTaskEditor';
import { getKindChoices } from '@/lib/labels/planner';
import { tagSchema } from '@/lib/records/planner';
import type { ScreenProps, StackRoutes } from '@/lib/routes';
import type { TaskInSeries } from '@/rules/planner/taskForm';

type TaskEditorProps = StackRoutes['Task'] & { opened: TaskInSeries | null };

const TAGS = [{ value: null, label: 'None' }, ...getKindChoices(tagSchema.options)];

function TaskEditor({ date, needsDate, opened }: TaskEditorProps): ReactNode {
  const { form, failure, onSave, onDelete } = useTaskEditor(date, opened);
  const { control } = form;
  return (
    <Sheet
      title={opened ? 'Edit task' : 'Add a task'}
      failure={failure}
      onSave={onSave}
      onDelete={onDelete}
    >
      {needsDate && (
        <Banner
          icon="alert-outline"
          tone="warning"
          message="No day in the next year suits this task. Choose a date for it."
        />
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!opened}
        onSubmit={onSave}
      />
      <TaskWhenFields control={control} needsDate={needsDate} />
      <ChoiceField control={control} name="tag" label="Tag" choices={TAGS} />
      <RepeatFields form={form} />
      <RepeatSummary control={control} opened={opened} />
    </Sheet>
  );
}

export default function TaskSheet({ route: { params } }: ScreenProps<'Task'>): ReactNode {
  const opened = useOpenedTask(params.date, params.id);
  return opened !== undefined && <TaskEditor {...params} opened={opened} />;
}
