import { findRequestId } from '../support/demo-records.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';
import { dropRequests } from '../support/network-faults.ts';

function countActiveFlatsForSale({ database }, rooms) {
  return database
    .selectFrom('properties')
    .select('id')
    .where((builder) => builder.and({ status: 'active', dealType: 'sale', type: 'flat', rooms }))
    .execute()
    .then((rows) => rows.length);
}

test('acceptance check 7: rerunning a search from History returns the same count', async ({
  page,
  backend,
}) => {
  const expectedCount = await countActiveFlatsForSale(backend, 2);
  const resultsHeading = page.getByRole('heading', { name: `${expectedCount} properties` });
  await signIn(page, 'new-agent');
  await page.getByRole('checkbox', { name: '2', exact: true }).click();
  await page.getByRole('button', { name: `Find · ${expectedCount}` }).click();
  await expect(resultsHeading).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await page.getByRole('button', { name: new RegExp(`2 rooms.*${expectedCount} properties`) }).click();

  await expect(resultsHeading).toBeVisible();
});

test('an agent searches, opens a listing and its development, and shares a link that opens signed out', async ({
  page,
  openDevice,
}) => {
  await signIn(page, 'new-agent');
  await pressButton(page, /^District/);
  await page.getByRole('searchbox', { name: 'District name' }).fill('KHAM');
  await page.getByRole('checkbox', { name: 'Khamovniki' }).click();
  await page.getByRole('button', { name: 'Done · 1' }).click();
  await page.getByRole('switch', { name: 'New-build only' }).click();
  await pressButton(page, /^Find/);

  await page
    .getByRole('button', { name: /11 Usacheva St/ })
    .first()
    .click();
  await pressButton(page, /River Park/);
  await page
    .getByRole('button', { name: /^Floor .* Available, / })
    .first()
    .click();
  const price = await page.getByRole('heading', { name: /₽/ }).textContent();
  await pressButton(page, 'Add to selection');
  await page.getByRole('button', { name: 'Selection (1)' }).click();
  await pressButton(page, /messenger/i);
  const [link] = (await page.getByRole('dialog').innerText()).match(/http\S+/);

  const clientPage = await openDevice();
  await clientPage.goto(link);
  await expect(clientPage.getByText(price).first()).toBeVisible();
});

test('scrolling the results shows no listing twice when one is added meanwhile', async ({
  page,
  backend,
}) => {
  await signIn(page);
  await navigateTo(page, '/results?dealType=sale&type=flat');
  const cards = getButton(page, /₽\/m²/);
  await expect(cards.first()).toBeVisible();
  await backend.database
    .updateTable('properties')
    .set({ status: 'active', createdAt: new Date().toISOString() })
    .where('address', '=', '2 Stromynka St')
    .execute();

  const secondPage = page.waitForResponse(/offset=20/);
  const drawnCardLists = [];
  await cards.first().hover();
  for (let step = 0; step < 16; step += 1) {
    await page.mouse.wheel(0, 500);
    await page.waitForTimeout(100);
    drawnCardLists.push(await cards.allTextContents());
  }
  await secondPage;

  expect(new Set(drawnCardLists.flat()).size).toBeGreaterThan(21);
  expect(drawnCardLists.filter((texts) => new Set(texts).size < texts.length)).toEqual([]);
});

test('a listing that was opened once opens again after a restart with no connection', async ({ page }) => {
  await signIn(page);
  await page.getByRole('searchbox').fill('10 efremova');
  await pressButton(page, /10 Efremova St/);
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await page.getByRole('tab', { name: 'Opened listings' }).click();
  const savedListing = getButton(page, /10 Efremova St/);
  await expect(savedListing).toBeVisible();

  await dropRequests(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Opened listings' }).click();
  await savedListing.click();

  await expect(page.getByRole('heading', { name: '14 900 000 ₽' })).toBeVisible();
  await expect(page.getByText('Saved copy')).toBeVisible();
});

test("changing the filter of a request's matches keeps that request, and Back returns to it", async ({
  page,
  backend,
}) => {
  const requestId = await findRequestId(backend, 'Maria Kuznetsova');
  await signIn(page);
  await navigateTo(page, `/requests/${requestId}`);
  await getButton(page, /match/i).first().click();

  await page.getByRole('button', { name: 'Change the filter' }).click();
  await page.getByRole('checkbox', { name: '3', exact: true }).click();
  await pressButton(page, /^Find/);

  await expect(getButton(page, '2 rooms')).toBeVisible();
  await expect(page.getByText('For Maria Kuznetsova').first()).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page).toHaveURL(new RegExp(`/requests/${requestId}`));
});

test('a search that was started with no connection is in History once its results load', async ({ page }) => {
  await signIn(page, 'new-agent');
  const restoreNetwork = await dropRequests(page);
  await page.getByRole('checkbox', { name: '2', exact: true }).click();
  await pressButton(page, /^Find/);
  await expect(getButton(page, 'Try again')).toBeVisible();

  await restoreNetwork();
  await pressButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: /\d+ properties/ })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'History');

  await expect(getButton(page, /2 rooms.*properties/)).toBeVisible();
});
