import { useConfirm } from '@/hooks/useAsk';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { useNotices, useWrite } from '@/hooks/useWrite';
import { type Person, type PersonForm, personFormSchema } from '@/lib/records/calendar';
import { personColors } from '@/lib/theme';
import type { Household } from '@/rules/calendar/shownEvents';
import { deletePerson, savePerson } from '@/storage/calendar/people';

type PersonEditor = Editor<PersonForm> & { onDelete?: () => void };

function toForm(person: Person | undefined, people: Person[]): PersonForm {
  const free = personColors.find(({ hex }) => people.every(({ color }) => color !== hex));
  return {
    name: person?.name ?? '',
    color: person?.color ?? (free ?? personColors[0]).hex,
    deviceCalendarId: person?.deviceCalendarId ?? null,
    ownsCalendar: person?.ownsCalendar ?? false
  };
}

export function usePersonEditor(
  person: Person | undefined,
  { people, calendars }: Household
): PersonEditor {
  const write = useWrite();
  const confirm = useConfirm();
  const notices = useNotices();

  const editor = useEditor(personFormSchema, toForm(person, people), async (values) => {
    const formerOwner = await write((db) => savePerson(db, values, person?.id));
    const calendar = calendars.find(({ id }) => id === values.deviceCalendarId);
    if (formerOwner && calendar) {
      notices.show(
        `${calendar.title} is shared now. Its events that name nobody are no longer ${formerOwner.name}’s.`
      );
    }
  });

  async function remove({ id, name }: Person): Promise<boolean> {
    const outcome = 'Their events stay, here and in the phone’s calendar, and go to no one else.';
    if (!(await confirm(`Delete ${name}?`, outcome, 'Delete'))) return false;
    await write((db) => deletePerson(db, id));
    notices.show(`Deleted ${name}.`);
    return true;
  }

  return { ...editor, onDelete: person && (() => void editor.finishWith(() => remove(person))) };
}
