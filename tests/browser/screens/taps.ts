// A screen is an address, or some taps on from the screen before it.
export const first =
  (name, role = 'button') =>
  (page) =>
    page.getByRole(role, { name }).first().click();
export const radio = (name) => first(name, 'radio');
