export const first =
  (name, role = 'button') =>
  (user) =>
    user.press(user.page.getByRole(role, { name }).first());

export const radio = (name) => first(name, 'radio');

export const type = (name, text) => (user) => user.type(name, text);

export const phone =
  (...call) =>
  (user) =>
    user.phone(...call);

/** Scrolls to a row of a long list, which mounts only the rows in view. */
export const inList = (name) => async (user) => {
  const { page } = user;
  const row = page.getByRole('button', { name }).first();
  const bottom = page.viewportSize().height - 100;
  const isInView = () =>
    row.evaluateAll(([found], y) => found?.getBoundingClientRect().top < y, bottom);
  await page.mouse.move(200, bottom);
  await row.waitFor({ timeout: 1500 }).catch(() => undefined);
  for (let turns = 0; turns < 60 && !(await isInView()); turns++) {
    await page.mouse.wheel(0, 150);
    await page.waitForTimeout(100);
  }
  await user.press(row);
};
