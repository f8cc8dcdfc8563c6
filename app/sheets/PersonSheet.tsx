import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getCalendarChoices } from '@/components/calendar/choices';
import ChoiceField from '@/components/form/ChoiceField';
import TextField from '@/components/form/TextField';
import Sheet from '@/components/layout/Sheet';
import Hint from '@/components/text/Hint';
import { useConfirm } from '@/hooks/useAsk';
import { useEditor } from '@/hooks/useEditor';
import { useInk } from '@/hooks/useInk';
import { useSnapshot } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { type Person, personSchema } from '@/lib/records/calendar';
import type { ScreenProps } from '@/lib/routes';
import { personColors } from '@/lib/theme';
import type { Household } from '@/rules/calendar/shownEvents';
import { deletePerson, getHousehold, savePerson } from '@/storage/calendar/people';

type PersonEditorProps = Household & { person?: Person };

const FORM = personSchema.omit({ id: true });
const COLORS = personColors.map(({ name, hex }) => ({ value: hex, label: name, color: hex }));

function PersonEditor({ person, people, calendars }: PersonEditorProps): ReactNode {
  const ink = useInk();
  const write = useWrite();
  const confirm = useConfirm();
  const freeColor =
    personColors.find(({ hex }) => people.every(({ color }) => color !== hex)) ?? personColors[0];
  const {
    form: { control },
    failure,
    onSave,
    finishWith
  } = useEditor(
    FORM,
    {
      name: person?.name ?? '',
      color: person?.color ?? freeColor.hex,
      deviceCalendarId: person?.deviceCalendarId ?? null
    },
    (values) => write((db) => savePerson(db, values, person?.id))
  );
  const color = useWatch({ control, name: 'color' });

  const calendarChoices = getCalendarChoices(calendars, person?.deviceCalendarId ?? null);

  async function remove({ id, name }: Person): Promise<unknown> {
    return (
      (await confirm(
        `Delete ${name}?`,
        'Their events stay, here and in the phone’s calendar.',
        'Delete'
      )) && write((db) => deletePerson(db, id))
    );
  }

  return (
    <Sheet
      title={person ? 'Edit person' : 'New person'}
      tint={ink(color)}
      failure={failure}
      onSave={onSave}
      onDelete={person && (() => void finishWith(() => remove(person)))}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!person} onSubmit={onSave} />
      <ChoiceField control={control} name="color" label="Colour" choices={COLORS} />
      {calendarChoices.length > 0 && (
        <>
          <ChoiceField
            control={control}
            name="deviceCalendarId"
            label="Calendar"
            choices={[...calendarChoices, { value: null, label: 'None' }]}
          />
          <Hint>Their new events go to this calendar. Several people can share one.</Hint>
        </>
      )}
    </Sheet>
  );
}

export default function PersonSheet({ route }: ScreenProps<'Person'>): ReactNode {
  const household = useSnapshot(getHousehold);
  return (
    household && (
      <PersonEditor
        {...household}
        person={household.people.find(({ id }) => id === route.params?.id)}
      />
    )
  );
}
