import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { type Habit, habitSchema } from '@/lib/records/planner';
import type { ScreenProps } from '@/lib/routes';
import { archiveHabit, createHabit, getAllHabits, renameHabit } from '@/storage/planner/habits';
import { replaceHabit } from '@/storage/reviews/habitChoices';

const FORM = habitSchema.pick({ name: true });

/** With a review's id, the habit is not edited but replaced by a new one. */
type HabitEditorProps = { opened?: Habit; replaceIn?: string };

function HabitEditor({ opened, replaceIn }: HabitEditorProps): ReactNode {
  const write = useWrite();
  const habit = replaceIn ? undefined : opened;
  const { form, failure, onSave, finishWith } = useEditor(
    FORM,
    { name: habit?.name ?? '' },
    ({ name }) =>
      write<unknown>((db) => {
        if (!opened) return createHabit(db, name, new Date());
        return replaceIn
          ? replaceHabit(db, replaceIn, opened.id, name, new Date())
          : renameHabit(db, opened.id, name);
      })
  );
  return (
    <Sheet
      title={habit ? 'Edit habit' : opened ? `Replace ${opened.name}` : 'New habit'}
      failure={failure}
      onSave={onSave}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!habit}
        onSubmit={onSave}
      />
      <Hint>
        {habit
          ? 'Renaming or archiving keeps every past tick.'
          : 'Small is best: “Walk”, “Read a page”.'}
      </Hint>
      {habit && (
        <TextButton
          icon="archive-outline"
          label="Archive"
          onPress={() => finishWith(() => write((db) => archiveHabit(db, habit.id)))}
        />
      )}
    </Sheet>
  );
}

export default function HabitSheet({ route }: ScreenProps<'Habit'>): ReactNode {
  const habits = useSnapshot(getAllHabits);
  return (
    habits && (
      <HabitEditor
        opened={habits.find(({ id }) => id === route.params?.id)}
        replaceIn={route.params?.replaceIn}
      />
    )
  );
}
