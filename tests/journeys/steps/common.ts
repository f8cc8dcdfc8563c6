export async function save(user) {
  await user.tap('Save');
  await user.counts('button', 'Save', 0);
}

export async function discard(user) {
  await user.tap('Close');
  await user.tap('Discard');
  await user.counts('button', 'Save', 0);
}

/** An assertion that works under both test runners. */
export function check(actual, expected) {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value));
  if (got !== wanted) throw new Error(`Expected ${wanted}, got ${got}`);
}

export async function storedTables(user) {
  await user.launch('/settings/backup');
  return JSON.parse(await user.exportBackup()).tables;
}
