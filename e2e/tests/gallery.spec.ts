import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';

const PULL_STEP_COUNT = 80;
const PULL_STEP_DISTANCE = 4;
const PULL_STEP_SECONDS = 0.01;

/** The gallery reads a pull's direction from its velocity, so each event carries a timestamp that load cannot delay. */
async function pullDown(page) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const sendEvent = (type, step) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: 200,
      y: 350 + step * PULL_STEP_DISTANCE,
      timestamp: startSeconds + step * PULL_STEP_SECONDS,
    });
  await sendEvent('mousePressed', 0);
  for (let step = 1; step <= PULL_STEP_COUNT; step += 1) {
    await sendEvent('mouseMoved', step);
  }
  await sendEvent('mouseReleased', PULL_STEP_COUNT);
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with reduced motion set to ${reducedMotion}`, () => {
    test.use({ reducedMotion });

    test('pulling a photo down closes the gallery and no other screen', async ({ page }) => {
      await signIn(page);
      await navigateTo(page, '/my-properties');
      await page.getByText('10 Efremova St').click();
      await pressButton(page, 'Photo 1 of 5');
      await expect(page.getByRole('img', { name: 'Photo 1 of 5' })).toBeVisible();

      await pullDown(page);

      await expect(page).not.toHaveURL(/gallery/);
      await getButton(page, 'Photo 1 of 5').hover();
      await expect(page).toHaveURL(/\/properties\/[\w-]{36}$/);
    });
  });
}
