import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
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

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('button', { name: new RegExp(`2 rooms.*${expectedCount} properties`) }).click();

  await expect(resultsHeading).toBeVisible();
});

test('an agent searches, opens a listing and its development, and shares a link that opens signed out', async ({
  page,
  openDevice,
}) => {
  await signIn(page, 'new-agent');
  await page.getByRole('button', { name: /^District/ }).click();
  await page.getByRole('searchbox', { name: 'District name' }).fill('KHAM');
  await page.getByRole('checkbox', { name: 'Khamovniki' }).click();
  await page.getByRole('button', { name: 'Done · 1' }).click();
  await page.getByRole('switch', { name: 'New-build only' }).click();
  await page.getByRole('button', { name: /^Find/ }).click();

  await page
    .getByRole('button', { name: /11 Usacheva St/ })
    .first()
    .click();
  await page.getByRole('button', { name: /River Park/ }).click();
  await page
    .getByRole('button', { name: /^Floor .* Available, / })
    .first()
    .click();
  const price = await page.getByRole('heading', { name: /₽/ }).textContent();
  await page.getByRole('button', { name: 'Add to selection' }).click();
  await page.getByRole('button', { name: 'Selection (1)' }).click();
  await page.getByRole('button', { name: /messenger/i }).click();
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
  const cards = page.getByRole('button', { name: /₽\/m²/ });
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
  await page.getByRole('button', { name: /10 Efremova St/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('tab', { name: 'Opened listings' }).click();
  const savedListing = page.getByRole('button', { name: /10 Efremova St/ });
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
  const request = await backend.database
    .selectFrom('clientRequests')
    .select('id')
    .where('clientName', '=', 'Maria Kuznetsova')
    .executeTakeFirstOrThrow();
  await signIn(page);
  await navigateTo(page, `/requests/${request.id}`);
  await page.getByRole('button', { name: /match/i }).first().click();

  await page.getByRole('button', { name: 'Change the filter' }).click();
  await page.getByRole('checkbox', { name: '3', exact: true }).click();
  await page.getByRole('button', { name: /^Find/ }).click();

  await expect(page.getByRole('button', { name: '2 rooms', exact: true })).toBeVisible();
  await expect(page.getByText('For Maria Kuznetsova').first()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(new RegExp(`/requests/${request.id}`));
});
