import { type ReactNode, useState } from 'react';

import TextButton from '@/components/buttons/TextButton';
import Banner from '@/components/feedback/Banner';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import HabitRows from '@/components/planner/HabitRows';
import GoalWarning from '@/components/reviews/GoalWarning';
import Hint from '@/components/text/Hint';
import { useHabitEditor } from '@/hooks/planner/useHabitEditor';
import { useHabits } from '@/hooks/planner/useHabits';
import type { Habit } from '@/lib/records/planner';
import type { ScreenProps } from '@/lib/routes';
import { hasFreeSlot } from '@/rules/planner/habits';

type HabitEditorProps = { habits: Habit[]; id?: string; replaceIn?: string };

function HabitEditor({ habits, id, replaceIn }: HabitEditorProps): ReactNode {
  const opened = habits.find((habit) => habit.id === id);
  const { form, failure, onSave, onArchive, onMakeRoom } = useHabitEditor(opened, replaceIn);
  // Saving a fifth habit must not raise the warning while the sheet closes.
  const [hadFreeSlot, setHadFreeSlot] = useState(hasFreeSlot(habits));
  if (!hadFreeSlot && hasFreeSlot(habits)) setHadFreeSlot(true);

  const edited = replaceIn ? undefined : opened;
  const isFull = !opened && !hadFreeSlot;

  return (
    <Sheet
      title={edited ? 'Edit habit' : opened ? `Replace ${opened.name}` : 'New habit'}
      failure={failure}
      onSave={onSave}
    >
      {isFull && (
        <>
          <Banner
            icon="information-outline"
            message="Five habits is the most at a time. Archive one to make room; it keeps its ticks."
          />
          <HabitRows
            habits={habits.filter(({ archived }) => !archived)}
            action="Archive"
            onPress={onMakeRoom}
          />
        </>
      )}
      {opened && !edited && <GoalWarning habitId={opened.id} />}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!edited && !isFull}
        onSubmit={onSave}
      />
      <Hint>
        {edited
          ? 'Renaming or archiving keeps every past tick.'
          : 'Small is best: “Walk”, “Read a page”.'}
      </Hint>
      {edited && (
        <TextButton icon="archive-outline" label="Archive" onPress={() => onArchive(edited)} />
      )}
    </Sheet>
  );
}

export default function HabitSheet({ route }: ScreenProps<'Habit'>): ReactNode {
  const habits = useHabits();
  return habits && <HabitEditor habits={habits} {...route.params} />;
}
