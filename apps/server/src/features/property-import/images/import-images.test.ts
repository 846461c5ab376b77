import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createJpeg, createMedia } from '../../../../test/factories/properties.ts';
import { startImageServer } from '../../../../test/image-server.ts';
import { createFeed, createOffer, setUpImportTests } from '../../../../test/property-import.ts';

const { api, runImport, readListings } = setUpImportTests();

/** Serves a JPEG at every path, except that `faults` maps a path to a status or to another body. */
async function startPhotoServer(faults = new Map<string | undefined, number | string>(), width = 60) {
  const jpeg = await createJpeg(width, 40);
  const server = await startImageServer((request, response) => {
    const fault = faults.get(request.url);
    return typeof fault === 'number' ? response.writeHead(fault).end() : response.end(fault ?? jpeg);
  });
  const createImages = (...paths: string[]) =>
    paths.map((path) => `<image>${server.origin}${path}</image>`).join('');
  return { ...server, createImages };
}

function importOffers(...imagesOfOffers: string[]) {
  const offers = imagesOfOffers.map((images, index) => createOffer(String(index + 1), {}, images));
  return runImport('feed.xml', createFeed(...offers), { allowedHosts: ['127.0.0.1'] });
}

async function readMedia() {
  const media = await api.database.selectFrom('media').selectAll().orderBy('position').execute();
  return media.map((row) => ({ ...row, path: URL.parse(row.sourceUrl ?? '')?.pathname }));
}

test('attaches photos and plans in the order of the feed', async () => {
  const server = await startPhotoServer();

  await importOffers(`${server.createImages('/z', '/a')}<image tag="plan">${server.origin}/m</image>`);

  expect(await readMedia()).toMatchObject([
    { path: '/z', kind: 'photo' },
    { path: '/a', kind: 'photo' },
    { path: '/m', kind: 'plan' },
  ]);
});

test('stores a large photo at 2048 px', async () => {
  const server = await startPhotoServer(new Map(), 3000);

  await importOffers(server.createImages('/a'));

  const [media] = await readMedia();
  const { width } = await sharp(api.dependencies.mediaStorage.getPath(media?.objectKey ?? '')).metadata();
  expect(width).toBe(2048);
});

test('downloads a URL once, however many offers and imports list it', async () => {
  const server = await startPhotoServer();
  const images = server.createImages('/a', '/a');

  await importOffers(images, images);
  await importOffers(images, images, images);

  expect(server.requestedPaths).toEqual(['/a']);
  expect(await readMedia()).toHaveLength(3);
});

test.each([
  ['is missing', 404, 'status 404'],
  ['is not an image', '<html></html>', 'cannot be used'],
])('reports a photo that %s, and imports everything else', async (_name, fault, cause) => {
  const server = await startPhotoServer(new Map([['/bad', fault]]));

  const { isComplete, problems } = await importOffers(server.createImages('/bad', '/good'));

  expect(isComplete).toBe(true);
  expect(problems).toEqual([expect.stringMatching(`^offer "1": image .*/bad" failed: .*${cause}`)]);
  expect(await readMedia()).toMatchObject([{ path: '/good' }]);
});

test('reports a URL that is too long to store', async () => {
  const server = await startPhotoServer();

  const { problems } = await importOffers(server.createImages(`/${'я'.repeat(5000)}`));

  expect(problems).toEqual([expect.stringContaining('at most 2000 bytes')]);
});

test('attaches a failed photo at its position on the next import', async () => {
  const faults = new Map([['/first', 503]]);
  const server = await startPhotoServer(faults);
  await importOffers(server.createImages('/first', '/second'));
  faults.clear();

  await importOffers(server.createImages('/first', '/second'));

  expect(await readMedia()).toMatchObject([{ path: '/first' }, { path: '/second' }]);
});

test('does not bring back a photo that the owner deleted', async () => {
  const server = await startPhotoServer();
  await importOffers(server.createImages('/a'));
  await api.database.deleteFrom('media').execute();

  await importOffers(server.createImages('/a'));

  expect(await readMedia()).toEqual([]);
});

test('stops at 20 photos, counting those that the owner added', async () => {
  const server = await startPhotoServer();
  await importOffers('');
  const [listing] = await readListings();
  await createMedia(api, { propertyId: listing?.id ?? '' });

  await importOffers(server.createImages(...Array.from({ length: 25 }, (_, index) => `/${index}`)));

  expect(await readMedia()).toHaveLength(20);
});
