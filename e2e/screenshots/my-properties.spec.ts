import { chooseFiles, getDemoImagePath } from '../support/choose-files.ts';
import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

const UPLOAD_PATH = /^\/media\/properties\/[^.]+\.jpg$/;

test('the list', async ({ page, capture, localize, getButton, pressButton }) => {
  await signIn(page);
  const restoreFromDrop = await dropRequests(page, /^\/my-properties/);
  await navigateTo(page, '/my-properties');
  await expect(getButton('Try again', 'Повторить')).toBeVisible();
  await capture('01-list-offline');
  await restoreFromDrop();

  const restoreFromFailure = await failRequests(page, /^\/my-properties/);
  await pressButton('Try again', 'Повторить');
  await expect(page.getByText(localize('Couldn’t load this', 'Не удалось загрузить'))).toBeVisible();
  await capture('02-list-error');
  await restoreFromFailure();

  const release = await holdRequests(page, /^\/my-properties/);
  await pressButton('Try again', 'Повторить');
  await capture('03-list-loading');
  await release();
  await expect(page.getByText('10 Efremova St')).toBeVisible();
  await capture('04-list');

  await page.getByRole('radio', { name: localize('Reserved', 'Бронь') }).click();
  await expect(page.getByText('10 Efremova St')).toBeHidden();
  await capture('05-list-filtered');
  await page.getByRole('searchbox').last().fill('Tverskaya');
  await expect(getButton('Show all', 'Показать все')).toBeVisible();
  await capture('06-list-no-results');
});

test('a new listing', async ({ page, capture, localize, getButton, pressButton }) => {
  await signIn(page, 'new-agent');
  await navigateTo(page, '/my-properties');
  await expect(page.getByText(localize('No properties yet', 'Объектов пока нет'))).toBeVisible();
  await capture('07-list-empty');

  await pressButton('Add a property', 'Добавить объект');
  await capture('08-new');
  await pressButton('Add photos', 'Добавить фото');
  await capture('09-photo-source');

  await page.context().grantPermissions([]);
  await pressButton('Take a photo', 'Сделать фото');
  await expect(page.getByText(localize('Camera access is off', 'Нет доступа к камере'))).toBeVisible();
  await capture('10-camera-denied');
  await page.keyboard.press('Escape');

  await pressButton('Publish', 'Опубликовать');
  await page.getByRole('textbox', { name: localize('Metro station', 'Метро') }).scrollIntoViewIfNeeded();
  await capture('11-new-invalid');

  await page.getByRole('textbox', { name: localize('Price', 'Цена'), exact: true }).fill('9000000');
  await getButton('Add photos', 'Добавить фото').scrollIntoViewIfNeeded();
  await page.reload();
  await expect(page.getByRole('status')).toBeVisible();
  await capture('12-new-restored');
});

test('a full listing', async ({ page, capture, localize, getButton, pressButton }) => {
  await signIn(page);
  await navigateTo(page, '/my-properties');
  await pressButton('Edit 10 Efremova St', 'Изменить 10 Efremova St');
  await pressButton(/Floor plans/, /Планировки/);
  await pressButton('Add floor plans', 'Добавить планировки');
  const damagedFile = { name: 'plan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
  await chooseFiles(getButton('Choose from library', 'Выбрать из галереи'), Array(5).fill(damagedFile));
  await expect(getButton('Remove', 'Убрать')).toHaveCount(4);
  await page.getByText(localize(/holds up to 5/, /может быть до 5/)).scrollIntoViewIfNeeded();
  await capture('23-edit-limit');
});

test('editing', async ({ page, capture, localize, getButton, backend, pressButton }) => {
  const getField = (english, russian) =>
    page.getByRole('textbox', { name: localize(english, russian), exact: true });
  await signIn(page);
  await navigateTo(page, '/my-properties');
  const releaseProperty = await holdRequests(page, /^\/properties\/[\w-]{36}$/);
  await pressButton('Edit 10 Efremova St', 'Изменить 10 Efremova St');
  await capture('13-edit-loading');
  await releaseProperty();
  await expect(getButton('Photo 2', 'Фото 2')).toBeVisible();
  await capture('14-edit');

  await pressButton('Photo 2', 'Фото 2');
  await capture('15-photo-actions');
  await pressButton('Delete', 'Удалить');
  await expect(page.getByText(localize('Delete this photo?', 'Удалить фото?'))).toBeVisible();
  await capture('16-photo-delete');
  await pressButton('Delete', 'Удалить');

  const restoreUploads = await dropRequests(page, UPLOAD_PATH);
  await pressButton('Add photos', 'Добавить фото');
  await chooseFiles(
    getButton('Choose from library', 'Выбрать из галереи'),
    getDemoImagePath('photos/building-02.jpg'),
  );
  await expect(getButton('Retry', 'Повторить')).toBeVisible();
  await restoreUploads();
  const releaseUploads = await holdRequests(page, /\/media$/);
  await pressButton('Add photos', 'Добавить фото');
  const photoPaths = ['photos/bedroom-02.jpg', 'photos/kitchen-04.jpg'].map(getDemoImagePath);
  await chooseFiles(getButton('Choose from library', 'Выбрать из галереи'), photoPaths);
  await expect(page.getByText('100%')).toBeVisible();
  await capture('17-edit-uploading');
  await releaseUploads();

  await pressButton(/Floor plans/, /Планировки/);
  await getButton('Add floor plans', 'Добавить планировки').scrollIntoViewIfNeeded();
  await capture('18-edit-plans');

  await getField('Floor', 'Этаж').fill('99');
  await pressButton('Save', 'Сохранить');
  await getField('Description', 'Описание').scrollIntoViewIfNeeded();
  await capture('19-edit-invalid');

  await getField('Floor', 'Этаж').fill('3');
  const restoreSaving = await dropRequests(page, /^\/properties\//);
  await pressButton('Save', 'Сохранить');
  await getField('Access notes', 'Как попасть').scrollIntoViewIfNeeded();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture('20-edit-save-failed');
  await restoreSaving();

  await pressButton('Save', 'Сохранить');
  await expect(page.getByText(localize('1 image not uploaded', '1 фото не загружено'))).toBeVisible();
  await capture('21-list-failed-upload');

  const newBuild = await backend.database
    .selectFrom('properties')
    .select('id')
    .where('developmentId', 'is not', null)
    .executeTakeFirstOrThrow();
  await navigateTo(page, `/properties/${newBuild.id}/edit`);
  await expect(getButton('Go back', 'Вернуться')).toBeVisible();
  await capture('22-edit-not-owner');
});
