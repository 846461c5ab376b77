import { findRequestId, UNKNOWN_ID } from '../support/demo-records.ts';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test as base } from '../support/screenshot-fixtures.ts';

const test = base.extend({
  /** Captures the loading, error and offline states of the screen at `url`, whose data comes from `apiPattern`. */
  captureFailures: ({ page, capture, localize, getButton }, provide) =>
    provide(async (name, url, apiPattern) => {
      const retryButton = getButton('Try again', 'Повторить');
      const stopFailing = await failRequests(page, apiPattern);
      const release = await holdRequests(page, apiPattern);
      await navigateTo(page, url);
      await capture(`${name}-loading`);
      await release();
      await expect(retryButton).toBeVisible();
      await capture(`${name}-error`);
      await stopFailing();
      const reconnect = await dropRequests(page);
      await retryButton.click();
      await expect(page.getByRole('heading', { name: localize('You’re offline', 'Нет сети') })).toBeVisible();
      await capture(`${name}-offline`);
      await reconnect();
    }),
});

async function findId({ database }, table, column, value) {
  return (await database.selectFrom(table).select('id').where(column, '=', value).executeTakeFirstOrThrow())
    .id;
}

test('filter and results', async ({ page, capture, captureFailures, backend, getButton, pressControl }) => {
  const bounds = page.getByRole('textbox');
  await signIn(page);
  await pressControl('checkbox', /^2$/);
  await pressControl('checkbox', /^3$/);
  await pressControl('button', /^District/, /^Район/);
  for (const name of ['Khamovniki', 'Danilovsky', 'Dorogomilovo']) {
    await pressControl('checkbox', name);
  }
  await capture('02-districts');
  await pressControl('button', /^Done/, /^Готово/);
  await bounds.nth(0).fill('19000000');
  await bounds.nth(1).fill('18000000');
  await bounds.nth(2).fill('45');
  await bounds.nth(4).fill('2');
  await capture('03-filter-invalid');
  await bounds.nth(0).fill('9000000');
  await bounds.nth(0).blur();
  await expect(page.getByRole('button', { name: /^(Find|Найти) ·/ })).toBeVisible();
  await capture('01-filter');

  await pressControl('button', /^Find/, /^Найти/);
  await page.getByRole('checkbox').first().click();
  await capture('04-results');
  await getButton(/Photo 1/, /Фото 1/)
    .first()
    .hover();
  await page.mouse.wheel(300, 0);
  await pressControl('button', /^Sort/, /^Сортировка/);
  await capture('05-results-sort');
  await pressControl('radio', /Lowest/, /дешевле/);
  await pressControl('button', /Change the filter/, /Изменить фильтр/);
  await pressControl('radio', /Land/, /Участок/);
  await capture('06-change-filter');
  await pressControl('button', /^Find/, /^Найти/);
  await capture('07-results-empty');

  const requestId = await findRequestId(backend, 'Maria Kuznetsova');
  const likedIds = backend.database
    .selectFrom('selectionItems')
    .select('propertyId')
    .where('reaction', '=', 'liked');
  await backend.database
    .updateTable('properties')
    .set({ createdAt: new Date().toISOString() })
    .where('id', 'in', likedIds)
    .execute();
  await navigateTo(page, `/requests/${requestId}`);
  await pressControl('button', /^Matches/, /^Подб/);
  await page.getByRole('checkbox').first().click();
  await capture('08-results-for-request');
  await captureFailures(
    '09-results',
    '/results?dealType=rent&type=flat&rooms=0,1&priceMax=90000',
    /^\/properties$/,
  );
});

test('lookup and history', async ({ page, capture, captureFailures, pressControl }) => {
  const lookupField = page.getByRole('searchbox');
  await signIn(page);
  await lookupField.fill('ri');
  await capture('10-lookup-short');
  await lookupField.fill('river');
  await capture('11-lookup');
  await lookupField.fill('2 stromynka');
  await expect(page.getByRole('button', { name: /Stromynka/ }).first()).toBeVisible();
  await capture('12-lookup-sold');
  await lookupField.fill('nowhere');
  await expect(page.getByRole('button', { name: /Stromynka/ })).toHaveCount(0);
  await capture('13-lookup-no-results');

  await captureFailures('14-history', '/history', /^\/search-history$/);
  await pressControl('button', /Try again/, /Повторить/);
  await capture('15-history');
  await pressControl('button', /Clear search history/, /Очистить историю/);
  await pressControl('button', /^Clear$/, /^Очистить$/);
  await capture('16-history-empty');
  await pressControl('tab', /Opened/, /Просмотренные/);
  await capture('17-opened-empty');
});

test('property detail', async ({ page, capture, captureFailures, backend, pressControl }) => {
  const openAddress = async (address) =>
    navigateTo(page, `/properties/${await findId(backend, 'properties', 'address', address)}`);
  await signIn(page);
  await navigateTo(page, '/results?dealType=sale&type=flat&rooms=2&newBuildOnly=true&priceMax=18000000');
  await pressControl('button', /Usacheva St ·/);
  await expect(page.getByRole('button', { name: /₽ (a month|в месяц)/ })).toBeVisible();
  await capture('20-detail');
  await pressControl('button', /Add to selection/, /В подборку/);
  await pressControl('tab', /Plans/, /Планировки/);
  await capture('21-detail-plan-selected');
  await pressControl('button', /^Plan 1/, /^Планировка 1/);
  await capture('22-gallery-plan');
  await pressControl('tab', /Photos/, /Фото/);
  await capture('23-gallery-photo');
  await page.mouse.dblclick(160, 320, { delay: 30 });
  await capture('24-gallery-zoomed');
  await pressControl('button', /Close/, /Закрыть/);
  await expect(page).not.toHaveURL(/gallery/);

  await openAddress('10 Efremova St');
  await expect(page.getByRole('button', { name: /Maria Kuznetsova/ })).toBeAttached();
  await page
    .getByRole('heading', { name: /Only you|только вам/ })
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await capture('25-detail-own');
  const studioId = await findId(backend, 'properties', 'address', '9 Mytnaya St');
  await backend.database.deleteFrom('media').where('propertyId', '=', studioId).execute();
  await openAddress('9 Mytnaya St');
  await capture('26-detail-no-photos');
  await openAddress('2 Stromynka St');
  await capture('27-detail-sold');
  await navigateTo(page, `/properties/${UNKNOWN_ID}`);
  await capture('28-detail-not-found');
  await captureFailures(
    '29-detail',
    `/properties/${await findId(backend, 'properties', 'address', '4 Sosnovaya St')}`,
    /^\/properties\//,
  );

  await dropRequests(page, /^\/properties/);
  await navigateTo(page, '/history');
  await pressControl('tab', /Opened/, /Просмотренные/);
  await capture('30-opened');
  await pressControl('button', /Efremova/);
  await expect(page.getByRole('status')).toBeVisible();
  await capture('31-detail-saved-copy');
});

test('development', async ({ page, capture, captureFailures, backend, pressControl }) => {
  const getUrl = async (name) => `/developments/${await findId(backend, 'developments', 'name', name)}`;
  await signIn(page);
  await navigateTo(page, await getUrl('River Park'));
  await capture('40-development');
  await pressControl('radio', /^2$/);
  await capture('41-development-two-rooms');

  await navigateTo(page, await getUrl('Presnya Towers'));
  await page.getByRole('button', { name: /^(Floor|Этаж) 40, \S+ 2,/ }).hover();
  await page.mouse.wheel(0, 600);
  await page.waitForTimeout(300);
  await page.mouse.wheel(500, 0);
  await capture('42-development-large');
  await pressControl('button', /Available$/, /Своб\.$/);
  await capture('43-unit-without-listing');
  await pressControl('button', /^Close/, /^Закрыть/);

  await backend.database.deleteFrom('units').execute();
  await captureFailures('44-development', await getUrl('Foundry Quarter'), /^\/developments\//);
  await pressControl('button', /Try again/, /Повторить/);
  await capture('45-development-without-units');
  await navigateTo(page, `/developments/${UNKNOWN_ID}`);
  await capture('46-development-not-found');
});
