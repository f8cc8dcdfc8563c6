export const PROMPT = 'What went well today?';

export async function writeEvening(user, date, text) {
  await user.launch(`/journal/${date}/evening`);
  await user.type(PROMPT, text);
  await user.sees('Saved');
}

export async function saveBackup(user) {
  const text = await user.exportBackup();
  await user.tap('Yes, it’s saved');
  await user.sees('Keep the file somewhere');
  return text;
}

export async function replaceAll(user) {
  await user.tap('Replace all data');
  await user.sees('Backup restored');
}

export async function restoreFile(user, text) {
  await user.importBackup(text);
  await replaceAll(user);
}
