import { createJpeg } from '@realtor/server/test/factories/properties';
import { createRotatedPhotoWithGps } from '@realtor/server/test/factories/uploads';
import sharp from 'sharp';
import { chooseFiles, getDemoImagePath } from '../support/choose-files.ts';
import { expect, navigateTo, signIn, test } from '../support/fixtures.ts';
import { getButton, pressButton } from '../support/locators.ts';
import { dropRequests, holdRequests } from '../support/network-faults.ts';

const FRAME_DURATION_MS = 16;
/** `pauseAt` rejects a time that the running clock has already passed. */
const PAUSE_MARGIN_MS = 30_000;

async function openEditor(page, address) {
  await signIn(page);
  await navigateTo(page, '/my-properties');
  await pressButton(page, `Edit ${address}`);
}

async function addPhotos(page, files) {
  await pressButton(page, 'Add photos');
  await chooseFiles(getButton(page, 'Choose from library'), files);
}

async function deletePhoto(page, name) {
  await pressButton(page, name);
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog').filter({ hasText: 'Delete this photo?' }), 'Delete');
}

/** Adds one photo, and returns the body that the app uploaded. */
async function uploadPhoto(page, buffer) {
  const upload = page.waitForRequest((request) => request.method() === 'PUT');
  const attachment = page.waitForResponse((response) => response.url().endsWith('/media') && response.ok());
  await addPhotos(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await attachment;
  return (await upload).postDataBuffer();
}

/** Waits until `tile` has grown larger than the second photo, which rests. */
async function waitUntilLifted(page, tile) {
  const getWidth = async (locator) => (await locator.boundingBox()).width;
  await expect
    .poll(async () => (await getWidth(tile)) - (await getWidth(getButton(page, 'Photo 2'))))
    .toBeGreaterThan(1);
}

/** Presses `tile` once, and leaves the mouse button down. */
async function liftTile(page, tile) {
  await tile.hover();
  await page.mouse.down();
  await waitUntilLifted(page, tile);
}

/** Returns the paths of a listing's stored photos, the main one first. */
async function listPhotoPaths({ database, dependencies }, address) {
  const photos = await database
    .selectFrom('media')
    .innerJoin('properties', 'properties.id', 'media.propertyId')
    .innerJoin('staff', 'staff.id', 'properties.ownerId')
    .select('objectKey')
    .where((builder) => builder.and({ address, kind: 'photo', email: 'agent@example.com' }))
    .orderBy('media.position')
    .execute();
  return photos.map(({ objectKey }) => dependencies.mediaStorage.getPath(objectKey));
}

test('acceptance check 10: a 6000 px photo is stored at 2048 px and can be set as main', async ({
  page,
  backend,
}) => {
  await openEditor(page, '10 Efremova St');

  const uploadedBody = await uploadPhoto(page, await createJpeg(6000, 4000));

  const photoPaths = await listPhotoPaths(backend, '10 Efremova St');
  expect(await sharp(uploadedBody).metadata()).toMatchObject({ width: 2048, height: 1365 });
  expect(await sharp(photoPaths.at(-1)).metadata()).toMatchObject({ width: 2048, height: 1365 });

  await expect(page.getByRole('progressbar')).toBeHidden();
  await pressButton(page, `Photo ${photoPaths.length}`);
  await pressButton(page, 'Set as main');

  await expect.poll(async () => (await listPhotoPaths(backend, '10 Efremova St'))[0]).toBe(photoPaths.at(-1));
});

test('a photo with orientation 6 and GPS tags leaves the phone upright and without them', async ({
  page,
}) => {
  await openEditor(page, '9 Mytnaya St');

  const uploadedBody = await uploadPhoto(page, await createRotatedPhotoWithGps());

  const { width, height, exif } = await sharp(uploadedBody).metadata();
  expect({ width, height, exif }).toEqual({ width: 200, height: 400, exif: undefined });
});

test('a failed upload stays in the grid until Retry sends it', async ({ page, backend }) => {
  await openEditor(page, '9 Mytnaya St');
  const restoreNetwork = await dropRequests(page, /^\/media\/properties\//);
  await addPhotos(page, getDemoImagePath('photos/kitchen-01.jpg'));
  await expect(page.getByText('Upload failed')).toBeVisible();

  await restoreNetwork();
  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Photo 1, Main')).toBeVisible();
  expect(await listPhotoPaths(backend, '9 Mytnaya St')).toHaveLength(1);
});

test('an upload that failed offline is sent when the connection returns', async ({ page, context }) => {
  await openEditor(page, '9 Mytnaya St');
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await context.setOffline(true);
  await addPhotos(page, getDemoImagePath('photos/kitchen-01.jpg'));
  await expect(page.getByText('Upload failed')).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, 'Photo 1, Main')).toBeVisible();
});

test('the menu of a failed upload offers Retry', async ({ page }) => {
  await openEditor(page, '9 Mytnaya St');
  const restoreNetwork = await dropRequests(page, /^\/media\/properties\//);
  await addPhotos(page, getDemoImagePath('photos/kitchen-01.jpg'));
  await expect(page.getByText('Upload failed')).toBeVisible();
  await restoreNetwork();

  await getButton(page, 'Photo 1').press('Enter');
  await pressButton(page.getByRole('dialog'), 'Retry');

  await expect(getButton(page, 'Photo 1, Main')).toBeVisible();
});

test('a damaged image offers Remove on its tile', async ({ page }) => {
  await openEditor(page, '9 Mytnaya St');
  await addPhotos(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });

  await pressButton(page, 'Remove');

  await expect(page.getByText('0 of 20')).toBeVisible();
});

test("a photo's menu stays open when its upload finishes", async ({ page }) => {
  await openEditor(page, '10 Efremova St');
  const releaseAttachment = await holdRequests(page, /\/media$/);
  await addPhotos(page, getDemoImagePath('photos/kitchen-01.jpg'));
  await pressButton(page, 'Photo 6');
  await expect(getButton(page, 'Remove')).toBeVisible();

  await releaseAttachment();

  await expect(getButton(page, 'Set as main')).toBeVisible();
});

test('two deletions show while the first is still in flight', async ({ page }) => {
  await openEditor(page, '10 Efremova St');
  await holdRequests(page, /\/media\/[\w-]{36}$/);

  await deletePhoto(page, 'Photo 5');
  await deletePhoto(page, 'Photo 2');

  await expect(page.getByText('3 of 20')).toBeVisible();
});

test('dragging a photo changes the order', async ({ page, backend }) => {
  const [first, second, third, ...others] = await listPhotoPaths(backend, '10 Efremova St');
  await openEditor(page, '10 Efremova St');
  const { x, y, width, height } = await getButton(page, 'Photo 1, Main').boundingBox();

  await liftTile(page, getButton(page, 'Photo 3'));
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() => listPhotoPaths(backend, '10 Efremova St'))
    .toEqual([third, first, second, ...others]);
});

test('a photo can be lifted from the moment it appears', async ({ page }) => {
  await page.clock.install();
  await signIn(page);
  await navigateTo(page, '/my-properties');
  await expect(getButton(page, 'Edit 10 Efremova St')).toBeVisible();
  // The clock advances frame by frame, so the press falls in the first frame that shows the tile.
  await page.clock.pauseAt(Date.now() + PAUSE_MARGIN_MS);
  await pressButton(page, 'Edit 10 Efremova St');
  const tile = getButton(page, 'Photo 3');
  while (!(await tile.isVisible())) {
    await page.clock.runFor(FRAME_DURATION_MS);
  }
  const { x, y, width, height } = await tile.boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.clock.resume();

  await waitUntilLifted(page, tile);
});

test('dragging a photo to the bottom edge scrolls to the last of 20', async ({ page }) => {
  await signIn(page);
  await navigateTo(page, '/properties/new');
  await addPhotos(page, Array(20).fill(getDemoImagePath('photos/kitchen-01.jpg')));
  const lastTile = getButton(page, 'Photo 20');
  await expect(lastTile).toBeAttached();
  await expect(lastTile).not.toBeInViewport();
  const { x, y } = await getButton(page, 'Publish').boundingBox();

  await liftTile(page, getButton(page, 'Photo 1, Main'));
  await page.mouse.move(x, y, { steps: 20 });

  await expect(lastTile).toBeInViewport({ ratio: 1 });
});

test('a colleague finds a new listing with its photos in Search', async ({ page, openDevice }) => {
  await signIn(page, 'new-agent');
  await navigateTo(page, '/my-properties');
  await expect(page.getByText('No properties yet')).toBeVisible();
  await pressButton(page, 'Add a property');
  await addPhotos(page, ['photos/living-room-01.jpg', 'photos/kitchen-01.jpg'].map(getDemoImagePath));
  const fields = { Price: '2 942 775 500 ₽', Rooms: '2', Area: '54,3', Address: '77 Testovaya St' };
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await pressButton(page, 'District: Choose');
  await page.getByRole('radio', { name: 'Arbat' }).click();
  await pressButton(page, 'Publish');
  await expect(page.getByText('2 of 20 · hold to reorder')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Edit property' })).toBeVisible();
  await expect(page.getByText(/^(Waiting|\d+%)$/)).toHaveCount(0);

  const colleaguePage = await openDevice();
  await signIn(colleaguePage, 'colleague');
  await navigateTo(colleaguePage, '/results?dealType=sale&priceMin=2942775500&priceMax=2942775500');

  await expect(colleaguePage.getByText('77 Testovaya St')).toBeVisible();
  await expect(colleaguePage.getByText('2 rooms · 54.3 m²')).toBeVisible();
  await expect(colleaguePage.getByText('1 / 2')).toBeVisible();
});

test('a listing made from a sell request is linked to it', async ({ page, backend }) => {
  const requestQuery = backend.database
    .selectFrom('clientRequests')
    .selectAll()
    .where('clientName', '=', 'Pyotr Lebedev');
  const { id, address } = await requestQuery.executeTakeFirstOrThrow();
  await signIn(page);
  await navigateTo(page, `/properties/new?requestId=${id}`);
  await expect(page.getByRole('textbox', { name: 'Address', exact: true })).toHaveValue(address);

  await page.getByRole('textbox', { name: 'Area', exact: true }).fill('82.6');
  await pressButton(page, 'Publish');

  await expect(page.getByText('Listing published')).toBeVisible();
  const { propertyId } = await requestQuery.executeTakeFirstOrThrow();
  await expect(page).toHaveURL(`/properties/${propertyId}`);
});
