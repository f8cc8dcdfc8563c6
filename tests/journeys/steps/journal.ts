/** `slot` is such as "2027-03-10/morning", and `answers` is keyed by prompt. */
export async function writeEntry(user, slot, answers) {
  await user.launch(`/journal/${slot}`);
  for (const [prompt, answer] of Object.entries(answers)) await user.type(prompt, answer);
  await user.sees('Saved');
}

export async function openPrompts(user, session) {
  await user.launch('/settings/prompts');
  await user.tap(session, 'radio');
}

export async function finishEarly(user) {
  await user.tap('Finish');
  await user.sees('Finish early?');
  await user.tap('Finish');
}
