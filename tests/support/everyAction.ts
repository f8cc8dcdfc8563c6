// Everything that a user can store, with awkward input. All names and text are made up.
import { generateId } from '@/device/ids';
import { FIRST_DATE, LAST_DATE } from '@/lib/limits';
import { THIS_PHONE } from '@/lib/records/calendar';
import { dayKindSchema, tagSchema } from '@/lib/records/planner';
import { wheelAreaSchema } from '@/lib/records/reviews';
import { getEventFormSchema } from '@/rules/calendar/eventForm';
import { getAbilities } from '@/rules/calendar/openedEvent';
import { NEW_HABIT } from '@/rules/reviews/goals';
import { deleteAnniversary, saveAnniversary } from '@/storage/anniversaries/anniversaries';
import { updateCalendar } from '@/storage/calendar/calendars';
import { createEvent, deleteEvent, editEvent } from '@/storage/calendar/eventEdits';
import { deletePerson, savePerson } from '@/storage/calendar/people';
import { getOpenedEvent } from '@/storage/calendar/visibleEvents';
import { saveEntry } from '@/storage/journal/entries';
import { deleteFreeWrite, saveFreeWrite } from '@/storage/journal/freeWrites';
import * as prompts from '@/storage/journal/prompts';
import { setDayLabel, setDaySpan, setWeekdayKind } from '@/storage/planner/days';
import * as habits from '@/storage/planner/habits';
import { addTask, deleteTask, editTask } from '@/storage/planner/taskEdits';
import { moveTasks, moveUnfinishedTasks } from '@/storage/planner/taskMoves';
import { reorderTask } from '@/storage/planner/taskOrder';
import { createTask, findMoveDate, updateTask } from '@/storage/planner/tasks';
import { deleteGoal, saveGoal } from '@/storage/reviews/goals';
import { keepHabit, removeHabit, replaceHabit } from '@/storage/reviews/habitChoices';
import { updateReview } from '@/storage/reviews/reviews';
import { finishStep, reopenStep } from '@/storage/reviews/steps';
import { setWheelScore } from '@/storage/reviews/wheel';
import { updateSettings } from '@/storage/settings';
import { addDays, listDates } from '@/utils/dates';

import { NOW } from './backups';

const TODAY = '2027-03-10';
export const DATES = [
  FIRST_DATE,
  '2027-01-31',
  ...listDates('2027-03-09', 3),
  '2027-03-28',
  '2999-12-30',
  LAST_DATE
];
const TEXTS = [
  'Swim',
  'Café “Noir”',
  ' padded\n',
  'a\0b',
  'half \ud83c',
  '\ufeff"},\\[',
  'Mia, Leo',
  '你好',
  '🎂'.repeat(40),
  'ß'.repeat(120),
  ' '
];

/** Each action picks its input by `random`. One that can be undone answers with the way to do so. */
export function createActions(db, random, shown) {
  const pick = (list) => list[random(list.length)];
  const [flag, date, text] = [[true, false], DATES, TEXTS].map((list) => () => pick(list));
  const time = () => pick(['00:00', '02:30', '23:59']);
  const orNull = (value) => pick([value, null]);
  const span = () => [date(), date()].sort();
  const someIds = (rows) => rows.filter(flag).map(({ id }) => id);
  const session = pick(['morning', 'evening']);
  const inSession = shown.prompts.filter((each) => each.active && each.session === session);
  const [prompt, habit, task, review, goal, person, event] = [
    inSession,
    shown.habits,
    shown.tasks,
    shown.reviews,
    shown.goals,
    shown.people,
    shown.events
  ].map(pick);
  const familyEvent = shown.events.find(({ row }) => row.origin === 'phone');

  function fillTask() {
    const [first, last] = span();
    const unit = pick([null, 'day', 'week', 'month']);
    const weekdays = unit === 'week' ? [0, 1, 5].filter(flag) : [];
    const details = { title: text(), tag: orNull(pick(tagSchema.options)), time: orNull(time()) };
    return {
      ...details,
      date: first,
      unit,
      interval: pick([1, 52]),
      weekdays,
      endDate: unit && orNull(last)
    };
  }

  function fillEvent(opened) {
    const [startDate, until] = span();
    const [startTime, endTime] = [time(), time()].sort();
    const filled = {
      ...{ title: text(), place: text(), notes: text(), personIds: someIds(shown.people) },
      ...{ allDay: flag(), startDate, endDate: startDate, startTime, endTime, alert: orNull(30) },
      ...{
        repeatUnit: orNull(pick(['week', 'month', 'year'])),
        repeatInterval: pick([1, 2]),
        repeatUntil: orNull(until)
      },
      calendarId: pick([THIS_PHONE, ...shown.calendars.map(({ id }) => id)])
    };
    const changes = Object.fromEntries(Object.entries(filled).filter(() => !opened || !random(3)));
    return getEventFormSchema(opened).parse({ ...opened, ...changes });
  }

  return {
    settings: () => updateSettings(db, { morningReminder: flag(), eveningTime: time() }),
    entry() {
      const answers = inSession.map((each) => ({
        promptId: each.id,
        promptText: each.text,
        answer: text()
      }));
      return saveEntry(db, { date: date(), session }, { answers, notes: orNull(text()) }, NOW);
    },
    freeWrite() {
      const state = { durationSec: pick([0, 1200]), completed: flag(), draft: flag() };
      const words = { promptText: text(), body: text() };
      return saveFreeWrite(db, {
        id: generateId(),
        date: date(),
        startedAt: NOW.toISOString(),
        ...words,
        ...state
      });
    },
    deleteFreeWrite: shown.freeWrites[0] && (() => deleteFreeWrite(db, shown.freeWrites[0].id)),
    addPrompt: () => prompts.createPrompt(db, session, text()),
    rewordPrompt: () => prompts.rewordPrompt(db, prompt, text()),
    deletePrompt: () => prompts.deletePrompt(db, prompt),
    defaultPrompts: () => prompts.restoreDefaultPrompts(db, session),

    addHabit: () => habits.createHabit(db, text(), NOW),
    tickHabit: habit && (() => habits.setHabitDone(db, { id: habit.id, date: date() }, flag())),
    renameHabit: habit && (() => habits.renameHabit(db, habit.id, text())),
    archiveHabit:
      habit && (() => (habit.archived ? habits.unarchiveHabit : habits.archiveHabit)(db, habit.id)),
    label: () => setDayLabel(db, date(), text()),
    weekday: () => setWeekdayKind(db, String(random(7)), pick(dayKindSchema.options)),
    override() {
      const from = date();
      return setDaySpan(db, {
        from,
        to: addDays(from, random(3)),
        type: pick(dayKindSchema.options)
      });
    },

    quickTask: () => createTask(db, { title: text(), date: addDays(date(), random(2)) }),
    addTask: () => addTask(db, fillTask(), TODAY),
    editTask: task && (() => editTask(db, task, fillTask(), pick(['this', 'future']), TODAY)),
    tickTask: task && (() => updateTask(db, task, { done: !task.done })),
    dragTask:
      task &&
      (() =>
        reorderTask(db, task, shown.tasks.filter((each) => each.date === task.date).reverse())),
    postponeTask: task && (() => moveTasks(db, [task], addDays(task.date, 1))),
    moveTask:
      task && (async () => moveTasks(db, [task], (await findMoveDate(db, task, TODAY)) ?? date())),
    moveUnfinished: () => moveUnfinishedTasks(db, TODAY),
    deleteTask: task && (() => deleteTask(db, task, pick(['this', 'future']), TODAY)),

    answerReview: () =>
      updateReview(db, review.id, () => ({ wentWell: text(), improve: text(), setAside: flag() })),
    finishStep: () => finishStep(db, review.id, pick(review.steps).key, TODAY),
    reopenStep: () => reopenStep(db, review.id, pick(review.steps).key),
    score: () =>
      setWheelScore(db, review.id, pick(wheelAreaSchema.options), pick([1, 10, 11, undefined])),
    goal() {
      const words = {
        title: text(),
        plan: text(),
        system: text(),
        status: pick(['active', 'achieved', 'dropped'])
      };
      const carrier = { habitName: text(), linkedHabitId: pick([NEW_HABIT, habit?.id ?? null]) };
      return saveGoal(db, orNull(goal) ?? { reviewId: review.id }, { ...words, ...carrier }, NOW);
    },
    deleteGoal: goal && (() => deleteGoal(db, goal.id)),
    reviewHabit:
      habit &&
      (() => pick([keepHabit, removeHabit, replaceHabit])(db, review.id, habit.id, text(), NOW)),
    anniversary() {
      const when = { month: pick([2, 12]), day: pick([1, 29, 31]), year: pick([null, 1600, 2999]) };
      return saveAnniversary(db, {
        id: generateId(),
        name: text(),
        kind: 'other',
        ...when,
        leadDays: 60,
        notificationIds: []
      });
    },
    deleteAnniversary:
      shown.anniversaries[0] && (() => deleteAnniversary(db, shown.anniversaries[0].id)),

    showCalendar: () => updateCalendar(db, pick(shown.calendars).id, { shown: flag() }),
    person() {
      const calendar = { deviceCalendarId: orNull(pick(shown.calendars).id), ownsCalendar: flag() };
      return savePerson(db, { name: text(), color: '#8133B8', ...calendar }, orNull(person)?.id);
    },
    deletePerson: person && (() => deletePerson(db, person.id)),
    addEvent: () => createEvent(db, fillEvent(null), flag(), shown.calendars),
    editEvent:
      event &&
      (async () => {
        const opened = await getOpenedEvent(db, event.id);
        const { editTimes, editOneDate, changeCalendar, keepOnPhone } = getAbilities(opened, false);
        const form = editTimes ? fillEvent(opened.form) : { ...opened.form, place: text() };
        if (!(form.calendarId === THIS_PHONE ? keepOnPhone : changeCalendar))
          form.calendarId = opened.form.calendarId;
        await editEvent(db, opened, form, editOneDate && flag() ? 'date' : 'series');
      }),
    choosePeople:
      familyEvent &&
      (async () => {
        const opened = await getOpenedEvent(db, familyEvent.id);
        await editEvent(db, opened, { ...opened.form, personIds: someIds(shown.people) });
      }),
    deleteEvent:
      event &&
      (async () => {
        const opened = await getOpenedEvent(db, event.id);
        await deleteEvent(
          db,
          opened,
          getAbilities(opened, false).skipOrEnd ? pick(['date', 'onward', 'series']) : 'series'
        );
      })
  };
}
