// What a user does with tasks, played on a fresh database without the screens.
import { generateTaskForm, toTaskForm } from '@/rules/planner/taskForm';
import { getMissedRange, listMissed } from '@/rules/planner/unfinished';
import { openDatabase } from '@/storage/database';
import { addTask, deleteTask, editTask } from '@/storage/planner/taskEdits';
import { moveTasks } from '@/storage/planner/taskMoves';
import { reorderTask } from '@/storage/planner/taskOrder';
import { getSeriesParts, getTasksIn, updateTask } from '@/storage/planner/tasks';
import { getTaskInSeries } from '@/storage/planner/taskSeries';
import { getTaskWeek } from '@/storage/planner/taskWeek';

export const app = { db: null, today: '' };

beforeEach(async () => {
  Object.assign(app, { db: await openDatabase('journal.db'), today: '2027-01-01' });
});

/** Dates are in 2027 unless they say otherwise. */
export const full = (date) => (date.length > 5 ? date : `2027-${date}`);
export const between = (from, to = from) => getTasksIn(app.db, { from: full(from), to: full(to) });
export const on = async (date, index = 0) => (await between(date))[index];
export const toLines = (tasks) =>
  tasks.map(({ date, title, done }) => `${date.slice(5)} ${title}${done ? ' ✓' : ''}`).join(', ');
export const list = async (from, to) => toLines(await between(from, to));
export const titles = async (date) => (await between(date)).map(({ title }) => title).join(' ');
export const open = async (date) => getTaskInSeries(app.db, await on(date), app.today);

export const add = (title, date, fields = {}) =>
  addTask(app.db, { ...generateTaskForm(full(date)), title, ...fields }, app.today);
export const tick = async (date, done = true) => updateTask(app.db, await on(date), { done });
export const move = async (from, to) => moveTasks(app.db, [await on(from)], full(to));
export const remove = async (date, scope) => deleteTask(app.db, await on(date), scope, app.today);

export async function edit(date, changes, scope = 'future') {
  const opened = await open(date);
  await editTask(app.db, opened.task, { ...toTaskForm(opened), ...changes }, scope, app.today);
}

export async function drag(date, from, to) {
  const tasks = (await between(date)).filter(({ time }) => !time);
  tasks.splice(to, 0, ...tasks.splice(from, 1));
  await reorderTask(app.db, tasks[to], tasks);
}

export async function missedOn(date) {
  app.today = full(date);
  const parts = await getSeriesParts(app.db, getMissedRange(app.today));
  const { tasks } = await getTaskWeek(app.db, { from: app.today, to: app.today }, app.today);
  return toLines(listMissed({ parts, tasks }, app.today));
}
