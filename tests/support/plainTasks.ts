// A second opinion on the planner: every task and occurrence is written out in one plain list.
// It shares no code with the app.
const DAY_MS = 86_400_000;
const DETAILS = ['title', 'tag', 'time'];

const weekdayOf = (date) => new Date(date).getUTCDay();
const dayOf = (date) => new Date(date).getUTCDate();
const monthOf = (date) => new Date(date).getUTCFullYear() * 12 + new Date(date).getUTCMonth();
const shift = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const fallsOnDay = (date, day) =>
  dayOf(date) === day || (dayOf(date) < day && dayOf(shift(date, 1)) === 1);
const isUnedited = (task) => !task.done && !task.own.length;
const isUntouched = (task) => isUnedited(task) && task.date === task.due;

function isDue({ unit, interval, weekdays, from, day }, date) {
  const days = (Date.parse(date) - Date.parse(from)) / DAY_MS;
  if (days < 0) return false;
  if (unit === 'day') return days % interval === 0;
  if (unit === 'month')
    return (monthOf(date) - monthOf(from)) % interval === 0 && fallsOnDay(date, day);
  const named = weekdays.length ? weekdays : [weekdayOf(from)];
  return Math.floor(days / 7) % interval === 0 && named.includes(weekdayOf(date));
}

export class PlainTasks {
  dates: string[];
  /** `due` is the date that an occurrence was first due on, and `own` what was changed for it alone. */
  tasks = [];
  /** For each series: its end, its deleted dates, and what it is like on each date since it began. */
  series = [];
  /** Pairs of places, such as "3<5", whose order the user has settled. */
  above = new Set<string>();
  placeCount = 0;

  constructor(dates: string[]) {
    this.dates = dates;
  }

  newPlace(upper?: number[], lower: number[] = []) {
    const place = this.placeCount++;
    const all = [...Array(place).keys()];
    const isFirst = upper?.length === 0;
    for (const other of isFirst ? [] : lower.length ? upper : all)
      this.above.add(`${other}<${place}`);
    for (const other of isFirst ? all : lower) this.above.add(`${place}<${other}`);
    return place;
  }

  siblings(task) {
    return this.tasks.filter((other) => other !== task && other.series === task.series);
  }

  drop(...tasks) {
    this.tasks = this.tasks.filter((task) => !tasks.includes(task));
  }

  /** Writes out whatever is due and not in the list yet. */
  fill() {
    for (const [series, { days, end, deleted, place }] of this.series.entries()) {
      const own = this.tasks.filter((task) => task.series === series);
      // If its end is lifted, a series goes on as it was on its last day.
      for (const date in days) if (days[end] && date > end) days[date] = { ...days[end] };
      const dueDates = Object.keys(days).filter(
        (date) => (!end || date <= end) && isDue(days[date], date)
      );
      if (end && !dueDates.length)
        for (const task of own) Object.assign(task, { series: null, due: null, own: [] });
      for (const date of dueDates) {
        if (deleted.includes(date) || own.some(({ due }) => due === date)) continue;
        const { title, tag, time } = days[date];
        this.tasks.push({ title, tag, time, date, due: date, done: false, own: [], series, place });
      }
    }
  }

  add({ date, endDate, ...rest }, place = this.newPlace()) {
    const { title, tag, time, unit } = rest;
    if (!unit)
      return this.tasks.push({
        title,
        tag,
        time,
        date,
        due: null,
        done: false,
        own: [],
        series: null,
        place
      });
    const later = this.dates.filter((each) => each >= date);
    const days = Object.fromEntries(
      later.map((each) => [each, { ...rest, from: date, day: dayOf(date) }])
    );
    this.series.push({ days, end: endDate, deleted: [], place });
  }

  /** What the task's series is like on its date. */
  getUsual(task) {
    const { days } = this.series[task.series];
    return days[task.date] ?? days[Object.keys(days).sort()[0]];
  }

  getForm(task) {
    const { title, tag, time, date } = task;
    const {
      unit = null,
      interval = 1,
      weekdays = []
    } = task.series === null ? {} : this.getUsual(task);
    return {
      title,
      tag,
      time,
      date,
      unit,
      interval,
      weekdays,
      endDate: this.series[task.series]?.end ?? null
    };
  }

  skip(task) {
    this.series[task.series]?.deleted.push(task.due);
    this.drop(task);
  }

  move(task, date) {
    if (task.series === null) task.place = this.newPlace();
    else if (isUnedited(task) && this.siblings(task).some((other) => other.date === date))
      this.skip(task);
    task.date = date;
  }

  reorder(task, list) {
    const places = list.map(({ place }) => place);
    const index = list.indexOf(task);
    const place = this.newPlace(places.slice(0, index), places.slice(index + 1));
    task.place = place;
    if (task.date !== task.due) return;
    this.series[task.series].place = place;
    for (const other of this.siblings(task)) if (other.date === other.due) other.place = place;
  }

  endBefore(task) {
    const series = this.series[task.series];
    if (!series.end || series.end >= task.date) series.end = shift(task.date, -1);
  }

  deleteFuture(task) {
    const later = this.siblings(task).filter(({ date, done }) => date >= task.date && !done);
    for (const each of [task, ...later]) if (each.due < task.date) this.skip(each);
    this.drop(task, ...later);
    this.endBefore(task);
  }

  editOne(task, form) {
    for (const name of DETAILS.filter((each) => form[each] !== task[each])) {
      task[name] = form[name];
      task.own = task.own.filter((each) => each !== name);
      if (task.series !== null && form[name] !== this.getUsual(task)[name]) task.own.push(name);
    }
    if (form.date !== task.date) this.move(task, form.date);
  }

  startRepeating(task, form) {
    const { title, tag, time, date } = form;
    if (task.done)
      Object.assign(task, { title, tag, time, date, due: date, series: this.series.length });
    else this.drop(task);
    this.add(form, task.place);
  }

  stopRepeating(task, { title, tag, time, date }) {
    this.endBefore(task);
    const { end, deleted } = this.series[task.series];
    this.drop(...this.siblings(task).filter((other) => other.date > end && isUntouched(other)));
    deleted.push(task.due);
    Object.assign(task, { title, tag, time, date, series: null, due: null, own: [] });
  }

  editFuture(task, form) {
    if (!form.unit) return this.stopRepeating(task, form);
    const before = this.getForm(task);
    const series = this.series[task.series];
    for (const name of DETAILS.filter((each) => form[each] !== task[each])) {
      task[name] = form[name];
      task.own = task.own.filter((each) => each !== name);
      for (const date in series.days) if (date >= task.date) series.days[date][name] = form[name];
      for (const other of this.siblings(task))
        if (other.date >= task.date && !other.done && !other.own.includes(name))
          other[name] = form[name];
    }
    const isNewSchedule = ['unit', 'interval', 'weekdays'].some(
      (name) => `${form[name]}` !== `${before[name]}`
    );
    if (isNewSchedule || form.date !== task.date) this.reschedule(task, form, isNewSchedule);
    if (form.endDate === before.endDate) return;
    series.end = form.endDate;
    const all = [task, ...this.siblings(task)];
    if (series.end) this.drop(...all.filter((each) => each.date > series.end && isUntouched(each)));
  }

  reschedule(task, { date, unit, interval, weekdays }, isNewSchedule) {
    const series = this.series[task.series];
    const usual = this.getUsual(task);
    const keepsItsDay = date === task.date && unit === usual.unit;
    const from = keepsItsDay ? task.due : date;
    const rule = {
      from,
      day: keepsItsDay && fallsOnDay(from, usual.day) ? usual.day : dayOf(from)
    };
    if (isNewSchedule) Object.assign(rule, { unit, interval, weekdays });
    else if (weekdays.length === 1) Object.assign(rule, { weekdays: [weekdayOf(date)] });
    for (const each of this.dates.filter((day) => day >= date || day >= task.date))
      series.days[each] = { ...((each >= task.date && series.days[each]) || usual), ...rule };

    this.drop(
      ...this.siblings(task).filter((other) => other.date >= task.date && isUntouched(other))
    );
    if (date === task.date && isUntouched(task)) return this.drop(task);
    if (from !== date) return;
    const rival = this.siblings(task).find(({ due }) => due === date);
    const givesWay = rival?.date === date && isUnedited(task);
    if ((!rival || givesWay) && task.date !== task.due) series.deleted.push(task.due);
    if (givesWay) this.drop(task);
    if (!rival) {
      series.deleted = series.deleted.filter((each) => each !== date);
      task.due = date;
    }
    task.date = date;
  }
}
