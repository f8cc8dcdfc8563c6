// These functions run in the page.

/** Installs `window.watch`, before the app starts. */
export function watchTaps() {
  const CONTROLS =
    'button, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=menuitem]';
  let [unanswered, transactions] = [0, 0];
  let held = null;
  let tapTime = null;

  const post = Worker.prototype.postMessage;
  const noteAnswer = ({ data }) => data.id !== undefined && unanswered--;
  Worker.prototype.postMessage = function (message) {
    this.addEventListener('message', noteAnswer);
    if (message.id !== undefined) unanswered++;
    if (message.data?.source === 'commit') transactions++;
    post.call(this, message);
  };

  const wait = window.setTimeout;
  for (const name of ['setTimeout', 'requestAnimationFrame']) {
    const schedule = window[name];
    window[name] = (work, ...rest) =>
      schedule((...args) => (held ? held.push(() => work(...args)) : work(...args)), ...rest);
  }

  // The taps carry their own times, so a slow machine cannot stretch the gap between them.
  Object.defineProperty(MouseEvent.prototype, 'timeStamp', {
    get: () => tapTime ?? performance.now()
  });

  async function untilDatabaseRests() {
    for (let quiet = 0; quiet < 3; quiet = unanswered ? 0 : quiet + 1)
      await new Promise((resolve) => wait(resolve, 5));
  }

  const nameOf = (control) => (control.ariaLabel ?? control.textContent).split(', ')[0];
  const controlAt = ({ x, y }) => document.elementFromPoint(x, y)?.closest(CONTROLS);
  function listControls() {
    const scope = document.querySelector('[role=menu]') ?? document;
    return [...scope.querySelectorAll(CONTROLS)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden=true], [aria-disabled=true]')
    );
  }

  let first;
  window.watch = {
    untilDatabaseRests,
    listNames: () => listControls().map(nameOf),
    /** Answers with a spot on that control, or null if it can't be tapped now. */
    aim(name, nth) {
      const control = listControls().filter((each) => nameOf(each) === name)[nth];
      if (!control) return null;
      control.scrollIntoViewIfNeeded();
      const { left, top, width, height } = control.getBoundingClientRect();
      const spots = [0.5, 0.1, 0.9].map((part) => ({
        x: left + width * part,
        y: top + height * part
      }));
      first = { control, name };
      tapTime = (tapTime ?? performance.now()) + 5000;
      return spots.find((spot) => controlAt(spot) === control) ?? null;
    },
    /** Holds all timers, so that whatever is written next comes from the second tap alone. */
    async beforeSecond(spot, gapMs) {
      held = [];
      await untilDatabaseRests();
      tapTime += gapMs;
      transactions = 0;
      const control = controlAt(spot);
      const name = control && nameOf(control);
      return {
        name,
        role: control?.role,
        isSame: control === first.control && name === first.name
      };
    },
    async afterSecond() {
      await untilDatabaseRests();
      const [hasWritten, due] = [transactions > 0, held];
      held = null;
      due.forEach((work) => work());
      return hasWritten;
    },
    leave() {
      const ways = listControls().filter((each) => /^(Back|Close|Cancel)$/.test(nameOf(each)));
      ways.at(-1)?.click();
    }
  };
}

/** Copies the database and the simulated phone aside, or back, while the app is closed. */
export async function copyStorage(isBack) {
  const root = await navigator.storage.getDirectory();
  const folders = ['expo-sqlite', 'aside'].map((name) =>
    root.getDirectoryHandle(name, { create: true })
  );
  const [from, to] = await Promise.all(isBack ? folders.reverse() : folders);
  for await (const [name, file] of from) {
    const copy = await to.getFileHandle(name, { create: true });
    await (await file.getFile()).stream().pipeTo(await copy.createWritable());
  }
  if (!isBack) return sessionStorage.setItem('aside', JSON.stringify(localStorage));
  localStorage.clear();
  Object.assign(localStorage, JSON.parse(sessionStorage.getItem('aside')));
}
