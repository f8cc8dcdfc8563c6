import { useAsk } from '@/hooks/useAsk';
import type { CalendarRow } from '@/lib/records/calendar';
import { getCalendarChoices, THIS_PHONE_CHOICE } from '@/rules/calendar/calendarNames';
import type { OpenedEvent } from '@/rules/calendar/openedEvent';

type Deletion = 'date' | 'onward' | 'series' | 'handOver';

/** Each answers undefined when the user backs out. */
type EventQuestions = {
  askCalendar: (usable: CalendarRow[]) => Promise<string | undefined>;
  askEditScope: () => Promise<'date' | 'series' | undefined>;
  askToShareSeries: (calendar: CalendarRow) => Promise<boolean | undefined>;
  askDeletion: (opened: OpenedEvent, canSkipOrEnd: boolean) => Promise<Deletion | undefined>;
};

const ALL_DATES = { label: 'All dates', value: 'series' } as const;
const THIS_DATE = { label: 'This date only', value: 'date' } as const;
const LATER_DATES = { label: 'This and later dates', value: 'onward' } as const;

function describeReach({ event, isOnPhone }: OpenedEvent): string {
  const [calendar] = event.calendars;
  return isOnPhone && calendar
    ? `It will be deleted from ${calendar.title} for everyone who shares that calendar.`
    : 'It will be deleted from this phone.';
}

export function useEventQuestions(): EventQuestions {
  const ask = useAsk();
  return {
    askCalendar: (usable) =>
      ask({
        title: 'Which calendar?',
        message: 'Everyone who shares that calendar can see the event.',
        options: [...getCalendarChoices(usable), THIS_PHONE_CHOICE]
      }),
    askEditScope: () => ask({ title: 'Change which dates?', options: [THIS_DATE, ALL_DATES] }),
    askToShareSeries: ({ title }) =>
      ask({
        title: 'This series can’t be shared as it is',
        message: `In ${title} it would fall on every date again, the skipped ones too. Dates that you changed would stay on this phone as events of their own.`,
        options: [
          { label: 'Share every date', value: true },
          { label: 'Keep on this phone', value: false }
        ]
      }),
    askDeletion(opened, canSkipOrEnd) {
      const title = `Delete “${opened.event.title}”?`;
      const message = describeReach(opened);
      if (opened.event.repeats && !canSkipOrEnd) {
        return ask<Deletion>({
          title,
          message: `${message} To skip one date or end it here, use the phone’s calendar: only it can do that safely.`,
          options: [
            { label: 'Open in Calendar', value: 'handOver' },
            { ...ALL_DATES, isDestructive: true }
          ]
        });
      }
      const options = opened.event.repeats
        ? [THIS_DATE, LATER_DATES, ALL_DATES]
        : [{ ...ALL_DATES, label: 'Delete' }];
      return ask<Deletion>({
        title,
        message,
        options: options.map((option) => ({ ...option, isDestructive: true }))
      });
    }
  };
}
