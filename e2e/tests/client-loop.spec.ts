import { expect, signIn, test } from '../support/fixtures.ts';
import { getButton, getVisibleText, pressButton } from '../support/locators.ts';
import { extractLink, pressSelectionBar, selectListings } from '../support/selections.ts';

const TWO_DAYS_MS = 2 * 24 * 3_600_000;

test('a request goes from matches to an e-mail, a Like, a showing, its result and a closed deal', async ({
  page,
  backend,
  browser,
}) => {
  const clientPage = await browser.newPage({ javaScriptEnabled: false });
  await page.clock.install();
  await signIn(page, 'new-agent');

  await test.step('create the request', async () => {
    await page.getByRole('tab', { name: 'Requests' }).click();
    await pressButton(page, 'New request');
    await page.getByRole('textbox', { name: 'Client name' }).fill('Vera Panina');
    await page.getByRole('textbox', { name: 'Phone' }).fill('8 (912) 345-67-89');
    await page.getByRole('textbox', { name: 'E-mail' }).fill('vera@example.com');
    await page.getByRole('textbox', { name: 'Budget, up to' }).fill('18000000');
    await pressButton(page, 'Create request');
  });

  await test.step('e-mail three matches', async () => {
    await pressButton(page, 'Matches');
    await selectListings(page, 3);
    await pressSelectionBar(page);
    await pressButton(page, 'Send to client by e-mail');
    await expect(getVisibleText(page, 'Sent by e-mail')).toBeVisible();
  });

  await test.step('the client likes a listing, without JavaScript', async () => {
    await clientPage.goto(extractLink((await backend.smtp.waitForMail('vera@example.com')).text));
    await clientPage.getByRole('article').nth(1).getByRole('button', { name: 'Like' }).click();
    await expect(clientPage.getByRole('button', { name: 'Liked', pressed: true })).toBeInViewport();
    await clientPage.close();
  });

  await test.step("the reaction and an update reach the agent's phone", async () => {
    await expect(getVisibleText(page, 'Liked')).toBeVisible();
    await pressButton(page, 'Back');
    await pressButton(page, 'Updates, 1 unread');
    await pressButton(page, /Vera Panina liked a listing/);
  });

  await test.step('book the showing', async () => {
    await pressButton(page, 'Book a showing');
    await pressButton(page, 'Book showing');
    await expect(getButton(page, 'Share confirmation')).toBeVisible();
  });

  await test.step('record the result', async () => {
    backend.advanceClock(TWO_DAYS_MS);
    await page.clock.fastForward(TWO_DAYS_MS);
    await pressButton(page, 'Record result');
    await page.getByRole('radio', { name: 'Offer made' }).click();
    await pressButton(page, 'Save result');
    await pressButton(page, 'Not now');
    await pressButton(page, 'Back');
  });

  await test.step('close the deal', async () => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Mark as done');
    await expect(page.getByRole('heading', { name: 'Mark the request as done?' })).toBeVisible();
    await pressButton(page, 'Mark as done');
  });

  const deal = backend.database
    .selectFrom('clientRequests')
    .innerJoin('showings', 'showings.requestId', 'clientRequests.id')
    .innerJoin('selections', 'selections.requestId', 'clientRequests.id')
    .innerJoin('selectionItems', 'selectionItems.selectionId', 'selections.id')
    .select(['clientRequests.status', 'outcome', 'reaction'])
    .where('clientName', '=', 'Vera Panina')
    .whereRef('selectionItems.propertyId', '=', 'showings.propertyId');
  await expect
    .poll(() => deal.execute())
    .toEqual([{ status: 'done', outcome: 'offer_made', reaction: 'liked' }]);
});
