import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import PersonCalendarFields from '@/components/calendar/PersonCalendarFields';
import ChoiceField from '@/components/form/ChoiceField';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useHouseholdSnapshot } from '@/hooks/calendar/useOpenedEvent';
import { usePersonEditor } from '@/hooks/calendar/usePersonEditor';
import { useInk } from '@/hooks/useInk';
import type { ScreenProps } from '@/lib/routes';
import { personColors } from '@/lib/theme';
import type { Household } from '@/rules/calendar/shownEvents';

type PersonEditorProps = { id?: string; household: Household };

const COLORS = personColors.map(({ name, hex }) => ({ value: hex, label: name, color: hex }));

function PersonEditor({ id, household }: PersonEditorProps): ReactNode {
  const ink = useInk();
  const person = household.people.find((each) => each.id === id);
  const { form, failure, onSave, onDelete } = usePersonEditor(person, household);
  const { control } = form;
  const tint = ink(useWatch({ control, name: 'color' }));

  return (
    <Sheet
      title={person ? 'Edit person' : 'New person'}
      tint={tint}
      failure={failure}
      onSave={onSave}
      onDelete={onDelete}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!person} onSubmit={onSave} />
      {!person && <Hint>Use the name that family uses. “Me” would match everyone.</Hint>}
      <ChoiceField control={control} name="color" label="Colour" choices={COLORS} />
      <PersonCalendarFields control={control} person={person} household={household} tint={tint} />
    </Sheet>
  );
}

export default function PersonSheet({ route }: ScreenProps<'Person'>): ReactNode {
  const household = useHouseholdSnapshot();
  return household && <PersonEditor id={route.params?.id} household={household} />;
}
