import { test } from '../support/browserUser';

// With nothing written, the next step's buttons come up on the same spot.
for (const step of ['wentWell', 'improve', 'goals']) {
  test(`a double tap on “Mark step done” finishes ${step} alone`, async ({ user, page }) => {
    await user.launch(`/reviews/2027-03?step=${step}`);
    const button = page.getByRole('button', { name: 'Mark step done' });
    await page.waitForTimeout(500);
    const { x, y, width, height } = await button.boundingBox();
    const input = await page.context().newCDPSession(page);
    const click = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
    // The taps carry their own times, so a slow machine cannot stretch the gap between them.
    const start = Date.now() / 1000;
    for (const timestamp of [start, start + 0.3]) {
      for (const type of ['mousePressed', 'mouseReleased'])
        await input.send('Input.dispatchMouseEvent', { type, timestamp, ...click });
      await page.waitForTimeout(600);
    }
    await user.launch('/reviews');
    await user.counts('button', /^March review, 1 of 3 steps · Next/, 1);
  });
}
