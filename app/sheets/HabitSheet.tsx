import type { ReactNode } from 'react';

import TextButton from '@/components/buttons/TextButton';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useEditor } from '@/hooks/useEditor';
import { useSnapshot } from '@/hooks/useQuery';
import { useWrite } from '@/hooks/useWrite';
import { type Habit, habitSchema } from '@/lib/records/planner';
import type { ScreenProps } from '@/lib/routes';
import { archiveHabit, createHabit, getActiveHabits, renameHabit } from '@/storage/planner/habits';

const FORM = habitSchema.pick({ name: true });

function HabitEditor({ habit }: { habit?: Habit }): ReactNode {
  const write = useWrite();
  const { form, failure, onSave, finishWith } = useEditor(
    FORM,
    { name: habit?.name ?? '' },
    ({ name }) =>
      write<unknown>((db) =>
        habit ? renameHabit(db, habit.id, name) : createHabit(db, name, new Date())
      )
  );
  return (
    <Sheet title={habit ? 'Edit habit' : 'New habit'} failure={failure} onSave={onSave}>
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
  const habits = useSnapshot(getActiveHabits);
  return habits && <HabitEditor habit={habits.find(({ id }) => id === route.params?.id)} />;
}
