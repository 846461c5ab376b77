import { createPdf } from '@realtor/server/test/factories/uploads';
import { chooseFiles } from '../support/choose-files.ts';
import { expect, signIn } from '../support/fixtures.ts';
import { holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

test('documents', async ({ page, capture, localize, backend, getButton, pressButton }) => {
  const addButton = getButton('Add a document', 'Добавить документ');

  async function openDocuments(column, value) {
    const request = await backend.database
      .selectFrom('clientRequests')
      .innerJoin('staff', 'staff.id', 'clientRequests.ownerId')
      .select('clientRequests.id')
      .where((builder) => builder.and({ [column]: value, email: 'agent@example.com' }))
      .executeTakeFirstOrThrow();
    await page.goto(`/requests/${request.id}?tab=documents`);
  }

  async function captureAtEnd(name) {
    await page
      .getByRole('tab', { name: localize('Documents', 'Документы') })
      .last()
      .evaluate((tab) => tab.scrollIntoView({ block: 'start' }));
    await capture(name);
  }

  function chooseFile(name, mimeType) {
    return chooseFiles(getButton('Choose a file', 'Выбрать файл'), { name, mimeType, buffer: createPdf() });
  }

  await signIn(page);
  await openDocuments('status', 'done');
  await captureAtEnd('01-read-only-empty');
  await openDocuments('clientName', 'Elena Volkova');
  await captureAtEnd('02-empty');
  await openDocuments('clientName', 'Maria Kuznetsova');
  await captureAtEnd('03-list');

  await addButton.click();
  await capture('04-source');
  await chooseFile('Offer.docx', 'application/msword');

  await page.context().setOffline(true);
  await addButton.click();
  await capture('05-source-offline');
  await chooseFile('Договор №5.pdf', 'application/pdf');
  await expect(getButton('Retry', 'Повторить')).toBeVisible();
  await captureAtEnd('06-failed');

  const release = await holdRequests(page, /\/documents$/);
  await page.context().setOffline(false);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await captureAtEnd('07-uploading');
  await release();

  await pressButton('Delete Agency agreement.pdf', 'Удалить Agency agreement.pdf');
  await capture('08-delete-question');
  await pressButton('Delete', 'Удалить');
  await expect(page.getByRole('button', { name: /^Agency agreement/ })).toBeHidden();
});
