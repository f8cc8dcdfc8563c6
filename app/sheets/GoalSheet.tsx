import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import ChoiceField from '@/components/form/ChoiceField';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { type OpenedGoal, useGoalEditor, useOpenedGoal } from '@/hooks/reviews/useGoalEditor';
import { goalStatusLabels } from '@/lib/labels/reviews';
import { MAX_HABITS } from '@/lib/limits';
import { goalSchema } from '@/lib/records/reviews';
import type { ScreenProps } from '@/lib/routes';
import { isBlank } from '@/rules/journal/entryText';
import { NEW_HABIT } from '@/rules/reviews/goals';

type GoalEditorProps = OpenedGoal & { reviewId: string };

const STATUSES = goalSchema.shape.status.options.map((value) => ({
  value,
  label: goalStatusLabels[value].name
}));

function GoalEditor({ reviewId, goal, habits }: GoalEditorProps): ReactNode {
  const {
    form: { control },
    failure,
    onSave,
    onDelete
  } = useGoalEditor(reviewId, goal);
  const [linkedHabitId, ...required] = useWatch({
    control,
    name: ['linkedHabitId', 'title', 'plan', 'system']
  });

  const isFull = habits.filter(({ archived }) => !archived).length >= MAX_HABITS;
  const habitChoices = [
    { value: null, label: 'None' },
    ...habits.map(({ id, name, archived }) => ({
      value: id,
      label: archived ? `${name} (archived)` : name
    })),
    { value: NEW_HABIT, label: 'New habit' }
  ];

  return (
    <Sheet
      title={goal ? 'Edit goal' : 'New goal'}
      failure={failure}
      canSave={!required.some(isBlank)}
      onSave={onSave}
      onDelete={onDelete}
    >
      {goal && <ChoiceField control={control} name="status" label="Status" choices={STATUSES} />}
      <TextField control={control} name="title" label="Title" autoFocus={!goal} />
      <TextField
        control={control}
        name="plan"
        label="Plan"
        placeholder="The route there"
        hasCaption
        multiline
      />
      <TextField
        control={control}
        name="system"
        label="System"
        placeholder="What you will do again and again"
        hasCaption
        multiline
      />
      <ChoiceField
        control={control}
        name="linkedHabitId"
        label="Daily habit that carries it"
        choices={habitChoices}
      />
      {linkedHabitId === NEW_HABIT && isFull && (
        <Hint>All five habits are in use. Choose one of them, or archive one in Settings.</Hint>
      )}
      {linkedHabitId === NEW_HABIT && (
        <TextField
          control={control}
          name="habitName"
          label="Name"
          placeholder="The habit’s name"
          autoFocus={!isFull}
        />
      )}
    </Sheet>
  );
}

export default function GoalSheet({ route: { params } }: ScreenProps<'Goal'>): ReactNode {
  const opened = useOpenedGoal(params.id);
  return opened && <GoalEditor reviewId={params.reviewId} {...opened} />;
}
