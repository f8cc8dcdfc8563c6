// Random actions are played on the real tables and on a plain list, and every day must agree.
import * as fc from 'fast-check';

import { generateFormSchema } from '@/rules/planner/repeatPreview';
import { getEditScopes, toTaskForm } from '@/rules/planner/taskForm';
import { openDatabase } from '@/storage/database';
import { addTask, deleteTask, editTask } from '@/storage/planner/taskEdits';
import { moveTasks } from '@/storage/planner/taskMoves';
import { reorderTask } from '@/storage/planner/taskOrder';
import { getTasksIn, updateTask } from '@/storage/planner/tasks';
import { getTaskInSeries } from '@/storage/planner/taskSeries';
import { listDates } from '@/utils/dates';

import { exportText, importFile } from '../support/backups';
import { PlainTasks } from '../support/plainTasks';
import { sampling } from '../support/property';
import { disk } from '../support/sqlite';

const DATES = listDates('2027-01-27', 66);
const ACTED_ON = DATES.slice(0, 34);
const TODAY = DATES[5];

const anyDay = fc.oneof(fc.constantFrom(...DATES.slice(0, 10)), fc.constantFrom(...ACTED_ON));
const schedules = fc.oneof(
  fc.record({
    unit: fc.constantFrom('day', 'week', 'month'),
    interval: fc.integer({ min: 1, max: 3 }),
    weekdays: fc.constant([])
  }),
  fc.record({
    unit: fc.constant('week'),
    interval: fc.integer({ min: 1, max: 2 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 3 })
  })
);
const sometimes = (changes, weight = 1) =>
  fc.oneof({ arbitrary: fc.constant({}), weight }, { arbitrary: changes, weight: 1 });
const changes = fc
  .tuple(
    sometimes(fc.record({ title: fc.constantFrom('Swim', 'Gala', 'Piano', 'Rent') })),
    sometimes(fc.record({ tag: fc.constantFrom(null, 'work') }), 4),
    sometimes(fc.record({ time: fc.constantFrom(null, '08:25', '17:00') }), 4),
    sometimes(fc.record({ date: anyDay }), 3),
    sometimes(schedules, 3),
    sometimes(fc.record({ endDate: fc.option(anyDay, { freq: 2 }) }), 3),
    sometimes(fc.constant({ unit: null }), 12)
  )
  .map((parts) => Object.assign({}, ...parts));
const steps = fc.record({
  action: fc.constantFrom(
    'tick',
    'add',
    'move',
    'skip',
    'reorder',
    'this',
    'future',
    'future',
    'deleteFuture'
  ),
  day: anyDay,
  pick: fc.nat(5),
  target: anyDay,
  place: fc.nat(5),
  changes,
  isUndone: fc.boolean()
});

const toLine = ({ date, time, title, tag, done }, due) =>
  [date, time, title, tag, done, due].join(' ');
const blank = (title, date) => ({
  title,
  date,
  tag: null,
  time: null,
  unit: null,
  interval: 1,
  weekdays: [],
  endDate: null
});
const fillIn = (form, edits) => {
  const filled = { ...form, ...edits };
  return filled.unit ? filled : { ...filled, interval: 1, weekdays: [], endDate: null };
};

/** Checks that both hold the same tasks in a fitting order, and pairs them up. */
async function compare(db, plain: PlainTasks) {
  plain.fill();
  const shown = await getTasksIn(db, { from: DATES[0], to: DATES.at(-1) });
  const lines = shown.map((task) => toLine(task, task.occurrenceDate));
  const unpaired = plain.tasks.map((twin) => ({ twin, line: toLine(twin, twin.due) }));
  expect([...lines].sort()).toEqual(unpaired.map(({ line }) => line).sort());
  expect(new Set(shown.map(({ id }) => id)).size).toBe(shown.length);

  const owners = new Set(shown.map(({ id, seriesId }) => seriesId ?? id));
  const pairs = shown.map((task, index) => {
    const alike = unpaired.filter(({ line }) => line === lines[index]);
    const owner = task.seriesId ?? task.id;
    const getKnown = (twin) => plain.series[twin.series] ?? twin;
    const match =
      alike.find(({ twin }) => getKnown(twin).id === owner) ??
      alike.find(({ twin }) => !owners.has(getKnown(twin).id));
    unpaired.splice(unpaired.indexOf(match), 1);
    match.twin.id = task.id;
    getKnown(match.twin).id = owner;
    return { task, twin: match.twin };
  });
  const isOutOfOrder = (upper, lower) =>
    upper.time === lower.time
      ? plain.above.has(`${lower.place}<${upper.place}`)
      : (upper.time ?? 'last') > (lower.time ?? 'last');
  const misplaced = pairs.filter(({ twin }, index) =>
    pairs
      .slice(index + 1)
      .some((later) => later.twin.date === twin.date && isOutOfOrder(twin, later.twin))
  );
  expect(misplaced).toEqual([]);
  return pairs;
}

async function edit(db, plain, { task, twin }, step) {
  const opened = await getTaskInSeries(db, task, TODAY);
  const before = toTaskForm(opened);
  expect(before).toEqual(plain.getForm(twin));
  const form = fillIn(before, step.changes);
  if (!generateFormSchema(opened).safeParse(form).success) return;
  const scopes = getEditScopes(before, form);
  const scope = scopes.includes(step.action) ? step.action : scopes[0];
  await editTask(db, task, form, scope, TODAY);
  if (!task.seriesId && form.unit) plain.startRepeating(twin, form);
  else if (task.seriesId && scope === 'future') plain.editFuture(twin, form);
  else plain.editOne(twin, form);
}

/** Plays one action on both, and answers with its Undo if it has one. */
async function play(db, plain, pairs, step) {
  const inReach = pairs.filter(({ task }) => task.date >= step.day && ACTED_ON.includes(task.date));
  const pair = inReach[step.pick % inReach.length];
  if (!pair || step.action === 'add') {
    const form = fillIn(blank('', step.day), {
      ...step.changes,
      title: `Task ${plain.placeCount}`
    });
    if (!generateFormSchema(null).safeParse(form).success) return;
    plain.add(form);
    return void (await addTask(db, form, TODAY));
  }
  const { task, twin } = pair;
  switch (step.action) {
    case 'tick':
      twin.done = !twin.done;
      return void (await updateTask(db, task, { done: !task.done }));
    case 'move':
      plain.move(twin, step.target);
      return (await moveTasks(db, [task], step.target)).undo;
    case 'skip':
      plain.skip(twin);
      return deleteTask(db, task, 'this', TODAY);
    case 'deleteFuture':
      if (task.seriesId) plain.deleteFuture(twin);
      else plain.skip(twin);
      return deleteTask(db, task, 'future', TODAY);
    case 'reorder': {
      if (task.time) return;
      const list = pairs.filter(
        (each) => each !== pair && each.task.date === task.date && !each.task.time
      );
      list.splice(step.place % (list.length + 1), 0, pair);
      plain.reorder(
        twin,
        list.map((each) => each.twin)
      );
      return void (await reorderTask(
        db,
        task,
        list.map((each) => each.task)
      ));
    }
    default:
      return edit(db, plain, pair, step);
  }
}

test('after any actions and Undos, every day holds what a plain list of dated tasks does', async () => {
  const starts = fc.array(fc.tuple(fc.constantFrom(...DATES.slice(0, 8)), schedules), {
    minLength: 1,
    maxLength: 3
  });
  await fc.assert(
    fc.asyncProperty(
      starts,
      fc.array(steps, { maxLength: 30, size: 'max' }),
      async (first, story) => {
        disk.wipe();
        const db = await openDatabase('journal.db');
        const plain = new PlainTasks(DATES);
        for (const [index, [date, schedule]] of first.entries()) {
          const form = { ...blank(`Series ${index}`, date), ...schedule };
          plain.add(form);
          await addTask(db, form, TODAY);
        }
        let pairs = await compare(db, plain);
        for (const step of story) {
          const before = JSON.stringify({ tasks: plain.tasks, series: plain.series });
          const undo = await play(db, plain, pairs, step);
          const listBefore = pairs.map(({ task }) => task);
          pairs = await compare(db, plain);
          if (!undo || !step.isUndone) continue;
          await undo(db);
          Object.assign(plain, JSON.parse(before));
          pairs = await compare(db, plain);
          expect(pairs.map(({ task }) => task)).toEqual(listBefore);
        }
        await importFile(db, await exportText(db));
        await compare(db, plain);
      }
    ),
    sampling(40)
  );
}, 600_000);
