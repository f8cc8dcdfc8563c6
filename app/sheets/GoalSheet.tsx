import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import ChoiceField from '@/components/form/ChoiceField';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import { useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { goalStatusLabels } from '@/lib/labels/reviews';
import type { Habit } from '@/lib/records/planner';
import { type Goal, goalSchema } from '@/lib/records/reviews';
import type { ScreenProps } from '@/lib/routes';
import { isBlank } from '@/rules/journal/entryText';
import { getAllHabits } from '@/storage/planner/habits';
import {
  getGoals,
  type GoalForm,
  goalFormSchema,
  NEW_HABIT,
  saveGoal
} from '@/storage/reviews/goals';

type GoalEditorProps = { reviewId: string; goal?: Goal; habits: Habit[] };

const BLANK: GoalForm = {
  title: '',
  plan: '',
  system: '',
  linkedHabitId: null,
  habitName: '',
  status: 'active'
};
const STATUSES = goalSchema.shape.status.options.map((value) => ({
  value,
  label: goalStatusLabels[value].name
}));

function GoalEditor({ reviewId, goal, habits }: GoalEditorProps): ReactNode {
  const write = useWrite();
  const {
    form: { control },
    failure,
    onSave
  } = useEditor(goalFormSchema, { ...BLANK, ...goal }, (values) =>
    write((db) => saveGoal(db, { reviewId, id: goal?.id }, values, new Date()))
  );
  const [linkedHabitId, ...required] = useWatch({
    control,
    name: ['linkedHabitId', 'title', 'plan', 'system']
  });

  const habitChoices = [
    { value: null, label: 'None' },
    ...habits
      .filter(({ id, archived }) => !archived || id === goal?.linkedHabitId)
      .map(({ id, name }) => ({ value: id, label: name })),
    { value: NEW_HABIT, label: 'New habit' }
  ];

  return (
    <Sheet
      title={goal ? 'Edit goal' : 'New goal'}
      failure={failure}
      canSave={!required.some(isBlank)}
      onSave={onSave}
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
      {linkedHabitId === NEW_HABIT && (
        <TextField
          control={control}
          name="habitName"
          label="Name"
          placeholder="The habit’s name"
          autoFocus
        />
      )}
    </Sheet>
  );
}

export default function GoalSheet({ route: { params } }: ScreenProps<'Goal'>): ReactNode {
  const goals = useSnapshot(getGoals);
  const habits = useSnapshot(getAllHabits);
  return (
    goals &&
    habits && (
      <GoalEditor
        reviewId={params.reviewId}
        goal={goals.find(({ id }) => id === params.id)}
        habits={habits}
      />
    )
  );
}
