import { emailSelectionEndpoint, revokeSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import { STAFF_COLUMNS } from '@realtor/server/src/features/staff/staff-columns';
import { createSelection } from '@realtor/server/test/factories/selections';
import { findRequestId } from '../support/demo-records.ts';
import { test } from '../support/screenshot-fixtures.ts';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test.use({ hasTouch: true });

test("the client's page and e-mail", async ({ page, backend, capture, localize }) => {
  const { database } = backend;
  const phoneViewport = page.viewportSize();
  const requestId = await findRequestId(backend, 'Maria Kuznetsova');
  const agent = await database
    .selectFrom('staff')
    .select(STAFF_COLUMNS)
    .where('email', '=', 'agent@example.com')
    .executeTakeFirstOrThrow();
  const items = await database
    .selectFrom('selectionItems')
    .innerJoin('selections', 'selections.id', 'selectionId')
    .select('propertyId')
    .where('requestId', '=', requestId)
    .orderBy('position')
    .execute();
  const { id, url } = await createSelection(backend, agent, {
    requestId,
    propertyIds: items.map(({ propertyId }) => propertyId),
    language: localize('en', 'ru'),
    message: localize(
      'Maria, here are three flats close to the school. Mark the ones you would like to see.',
      'Мария, вот три квартиры рядом со школой. Отметьте те, что хотите посмотреть.',
    ),
  });
  const listing = page.getByRole('article').first();

  await page.goto(url);
  await capture('01-page');

  await listing.getByRole('button', { name: localize('Like', 'Нравится') }).click();
  await listing.getByText(localize('Add a note', 'Заметка'), { exact: true }).click();
  await listing
    .getByRole('textbox')
    .fill(localize('Could we see it on Saturday?', 'Можно посмотреть в субботу?'));
  await capture('02-page-note');

  await listing.getByRole('button', { name: localize('Send note', 'Отправить заметку') }).click();
  await listing.getByText(localize('Details and floor plan', 'Описание и план')).click();
  await page.mouse.wheel(0, 260);
  await capture('03-page-details');

  await database
    .updateTable('properties')
    .set({ status: 'sold' })
    .where('id', '=', items[1].propertyId)
    .execute();
  await page.goto(url);
  await page
    .getByRole('article')
    .nth(1)
    .evaluate((article) => article.scrollIntoView());
  await capture('04-page-sold');

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.evaluate(() => scrollTo(0, 0));
  await capture('05-page-desktop');

  await backend.callAs(agent, emailSelectionEndpoint, { id });
  await page.setContent((await backend.smtp.waitForMail('maria.kuznetsova@example.com')).html);
  await capture('06-mail-desktop');
  await page.setViewportSize(phoneViewport);
  await capture('07-mail');

  await backend.callAs(agent, revokeSelectionEndpoint, { id });
  await page.goto(url);
  await capture('08-page-revoked');

  await page.goto(url.slice(0, -1));
  await capture('09-page-unknown');
});
