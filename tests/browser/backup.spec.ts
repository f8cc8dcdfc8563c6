import { expect } from '@playwright/test';

import { PROMPT, restoreFile, writeEvening } from '../journeys/steps/backup';
import { test } from '../support/browserUser';

const WORDS = 'Leo swam a length.';

/**
 * Runs in the page. Zeroes the header of the database that holds the words, or the page that they
 * are on. Answers with the name of the stored file.
 */
async function damageDatabase([part, words]) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const text = new TextDecoder('latin1').decode(bytes);
    const start = text.indexOf('SQLite format 3');
    if (start < 0 || !text.includes(words)) continue;
    const size = new DataView(bytes.buffer).getUint16(start + 16);
    const page = start + Math.floor((text.indexOf(words) - start) / size) * size;
    if (part === 'header') bytes.fill(0, start, start + 100);
    else bytes.fill(0, page, page + size);
    const writable = await handle.createWritable();
    await writable.write(bytes);
    await writable.close();
    return handle.name;
  }
  throw new Error('No stored file holds the words.');
}

/** Runs in the page. */
async function readStoredFile(name) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  return (await (await folder.getFileHandle(name)).getFile()).text();
}

for (const part of ['header', 'page']) {
  test(`with a zeroed ${part}, a backup is imported and the damaged file stays`, async ({
    user,
    page
  }) => {
    await writeEvening(user, '2027-03-10', WORDS);
    await user.launch('/settings/backup');
    const backup = await user.exportBackup();

    let name;
    await page.goto('/metadata.json');
    // The app's worker takes a moment to let go of the file.
    await user.eventually(async () => (name = await page.evaluate(damageDatabase, [part, WORDS])));
    const damaged = await page.evaluate(readStoredFile, name);

    await user.launch('/journal/2027-03-10/evening');
    await user.sees('Your journal’s file is damaged');
    await restoreFile(user, backup);
    await user.tap('Open your journal');
    await user.seesValue(PROMPT, WORDS);
    await user.launch('/journal/2027-03-10/evening');
    await user.seesValue(PROMPT, WORDS);

    await page.goto('/metadata.json');
    expect((await page.evaluate(readStoredFile, name)) === damaged).toBe(true);
  });
}

test('a double tap on a safety copy only opens its preview', async ({ user, page }) => {
  await user.launch('/settings/backup');
  const empty = await user.exportBackup();
  await writeEvening(user, '2027-03-10', WORDS);
  await user.launch('/settings/backup');
  await restoreFile(user, empty);

  for (const name of [/^Restore/, 'Replace all data']) {
    const { x, y, width, height } = await page.getByRole('button', { name }).boundingBox();
    for (const pause of [450, 250]) {
      await page.waitForTimeout(pause);
      await page.mouse.click(x + width / 2, y + height / 2);
    }
    await user.sees(name === 'Replace all data' ? 'Backup restored' : 'Safety copy of 10 March');
  }
  await user.counts('button', /^Restore/, 1);
  await user.launch('/journal/2027-03-10/evening');
  await user.seesValue(PROMPT, WORDS);
});
