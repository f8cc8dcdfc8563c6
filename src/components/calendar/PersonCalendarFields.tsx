import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import ChoiceField from '@/components/form/ChoiceField';
import SwitchRow from '@/components/form/SwitchRow';
import Group from '@/components/layout/Group';
import Hint from '@/components/text/Hint';
import type { Person, PersonForm } from '@/lib/records/calendar';
import { getCalendarChoices } from '@/rules/calendar/calendarNames';
import type { Household } from '@/rules/calendar/shownEvents';

type PersonCalendarFieldsProps = {
  control: Control<PersonForm>;
  person?: Person;
  household: Household;
  tint: string;
};

/** A person's calendar, which they can own while nobody else is mapped to it. */
export default function PersonCalendarFields({
  control,
  person,
  household: { people, calendars },
  tint
}: PersonCalendarFieldsProps): ReactNode {
  const calendarId = useWatch({ control, name: 'deviceCalendarId' });
  const owns = useController({ control, name: 'ownsCalendar' }).field;

  const offered = calendars.filter(
    ({ id, shown, present }) => (shown && present) || id === person?.deviceCalendarId
  );
  const calendar = offered.find(({ id }) => id === calendarId);
  const getSharers = (id: string | null): Person[] =>
    people.filter((other) => other.id !== person?.id && other.deviceCalendarId === id);
  const sharers = getSharers(calendarId).map(({ name }) => name);

  function handleChosen(id: string | null): void {
    const isUnchanged = person && id === person.deviceCalendarId;
    owns.onChange(isUnchanged ? person.ownsCalendar : !!id && !getSharers(id).length);
  }

  if (!offered.length) return null;
  return (
    <>
      <ChoiceField
        control={control}
        name="deviceCalendarId"
        label="Calendar"
        choices={[...getCalendarChoices(offered), { value: null, label: 'None' }]}
        onChosen={handleChosen}
      />
      {calendar && (
        <Hint>
          {calendar.writable
            ? `Their new events go to ${calendar.title}.`
            : `${calendar.title} is read-only, so it takes no new events.`}
          {sharers.length > 0 && ` They share it with ${sharers.join(', ')}.`}
        </Hint>
      )}
      {calendar && !sharers.length && (
        <Group>
          <SwitchRow
            title="It’s their own calendar"
            detail="Events in it that name nobody are theirs."
            value={owns.value}
            tint={tint}
            onChange={owns.onChange}
          />
        </Group>
      )}
    </>
  );
}
