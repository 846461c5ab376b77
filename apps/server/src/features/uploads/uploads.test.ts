import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import { MAX_UPLOAD_BYTES } from '@realtor/domain/uploads/upload';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { createJpeg, createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import {
  createPdf,
  createRotatedPhotoWithGps,
  createUpload,
  putFile,
  signUpload,
} from '../../../test/factories/uploads.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { getImageSizeKey } from '../media/stored-images.ts';
import { claimUpload } from './claim-upload.ts';
import { deleteUnusedFilesJob } from './jobs.ts';

const api = setUpTestApi();
const attachmentTarget = { target: 'internal_request', targetId: randomUUID() } as const;
const pdfInput = { ...attachmentTarget, contentType: 'application/pdf' } as const;
let agent;
let photoInput;

beforeAll(async () => {
  agent = await createStaff(api);
  const property = await createProperty(api, { ownerId: agent.id });
  photoInput = { target: 'property', targetId: property.id, contentType: 'image/jpeg' };
});

async function readRefusalCode(input, content) {
  const { uploadUrl } = await signUpload(api, agent, input);
  return (await (await putFile(uploadUrl, content)).json()).code;
}

async function uploadAndDownload(input, content) {
  const { downloadUrl } = await createUpload(api, agent, { ...input, content });
  return Buffer.from(await (await fetch(downloadUrl)).bytes());
}

function isStored(objectKey) {
  return existsSync(api.dependencies.mediaStorage.getPath(objectKey));
}

describe('signing', () => {
  test("keys a photo under its property's id", async () => {
    const { objectKey, uploadId } = await signUpload(api, agent, photoInput);

    expect(objectKey).toBe(`properties/${photoInput.targetId}/${uploadId}.jpg`);
  });

  test("refuses a colleague's property", async () => {
    const response = await api.callAs(await createStaff(api), signUploadEndpoint, photoInput);

    expect(response.error?.code).toBe('not_owner');
  });

  test('refuses a PDF for a property', async () => {
    const input = { ...photoInput, contentType: 'application/pdf' };

    expect((await api.callAs(agent, signUploadEndpoint, input)).error?.code).toBe('unsupported_file_type');
  });
});

describe('the upload URL', () => {
  test('expires within 10 minutes', async () => {
    const { uploadUrl } = await signUpload(api, agent, pdfInput);
    api.advanceClock(10 * 60_000);

    expect((await putFile(uploadUrl, createPdf())).status).toBe(403);
  });

  test('cannot replace the file that it stored', async () => {
    const { uploadUrl, downloadUrl } = await createUpload(api, agent, {
      ...pdfInput,
      content: createPdf(100),
    });

    const response = await putFile(uploadUrl, createPdf(200));

    expect(response.status).toBe(403);
    expect(await (await fetch(downloadUrl)).bytes()).toHaveLength(100);
  });

  test('differs from the download URL in its signature', async () => {
    const { downloadUrl } = await signUpload(api, agent, pdfInput);

    expect((await putFile(downloadUrl, createPdf())).status).toBe(403);
  });
});

describe('checks', () => {
  test('stores a PDF of exactly the size limit unchanged', async () => {
    const content = createPdf(MAX_UPLOAD_BYTES);

    expect((await uploadAndDownload(pdfInput, content)).equals(content)).toBe(true);
  });

  test('refuses a file one byte over the size limit', async () => {
    expect(await readRefusalCode(pdfInput, createPdf(MAX_UPLOAD_BYTES + 1))).toBe('file_too_large');
  });

  test('refuses a body of undeclared length', async () => {
    const { uploadUrl } = await signUpload(api, agent, pdfInput);
    const body = new Blob([createPdf()]).stream();

    expect((await fetch(uploadUrl, { method: 'PUT', body, duplex: 'half' })).status).toBe(411);
  });

  test('refuses an empty file', async () => {
    expect(await readRefusalCode(pdfInput, Buffer.alloc(0))).toBe('empty_file');
  });

  test('refuses text that is declared as a PDF', async () => {
    expect(await readRefusalCode(pdfInput, Buffer.from('<html>Contract</html>'))).toBe(
      'unsupported_file_type',
    );
  });

  test('refuses a truncated photo', async () => {
    const photo = await createJpeg(1200, 800);

    expect(await readRefusalCode(photoInput, photo.subarray(0, photo.length / 2))).toBe('invalid_image');
  });

  test('refuses a photo over 50 megapixels', async () => {
    expect(await readRefusalCode(photoInput, await createJpeg(7200, 7000))).toBe('too_many_pixels');
  });
});

describe('stored images', () => {
  test.each([
    { width: 3000, expectedWidth: 2048 },
    { width: 900, expectedWidth: 900 },
  ])('stores a photo $width px wide at $expectedWidth px', async ({ width, expectedWidth }) => {
    const stored = await uploadAndDownload(photoInput, await createJpeg(width, 600));

    expect((await sharp(stored).metadata()).width).toBe(expectedWidth);
  });

  test('stores a photo with orientation 6 and GPS tags upright and without EXIF', async () => {
    const stored = sharp(await uploadAndDownload(photoInput, await createRotatedPhotoWithGps()));

    const { width, height, exif } = await stored.metadata();
    const [topLeftRed] = await stored.raw().toBuffer();
    expect({ width, height, exif }).toEqual({ width: 200, height: 400, exif: undefined });
    expect(topLeftRed).toBeGreaterThan(200);
  });

  test.each(['jpeg', 'png'] as const)('stores a %s attachment in its format without EXIF', async (format) => {
    const input = { ...attachmentTarget, contentType: `image/${format}` };

    const stored = await sharp(
      await uploadAndDownload(input, await createRotatedPhotoWithGps(format)),
    ).metadata();

    expect([stored.format, stored.height, stored.exif]).toEqual([format, 400, undefined]);
  });
});

describe('claiming', () => {
  test('refuses an upload whose file has not arrived', async () => {
    const { uploadId } = await signUpload(api, agent, pdfInput);

    const claim = claimUpload(api.database, { ...attachmentTarget, id: uploadId, uploaderId: agent.id });

    await expect(claim).rejects.toMatchObject({ code: 'upload_not_found' });
  });

  test.each(['uploaderId', 'targetId'])('refuses an upload with another %s', async (field) => {
    const { uploadId } = await createUpload(api, agent, { ...pdfInput, content: createPdf() });
    const claim = { ...attachmentTarget, id: uploadId, uploaderId: agent.id, [field]: randomUUID() };

    await expect(claimUpload(api.database, claim)).rejects.toMatchObject({ code: 'upload_not_found' });
  });
});

describe('the cleanup job', () => {
  test.each([
    { hourCount: 23, isKept: true },
    { hourCount: 25, isKept: false },
  ])('keeps an unattached file after $hourCount hours: $isKept', async ({ hourCount, isKept }) => {
    const { objectKey } = await createUpload(api, agent, { ...pdfInput, content: createPdf() });
    api.advanceClock(hourCount * 3_600_000);

    await deleteUnusedFilesJob.run(api.dependencies, null);

    expect(isStored(objectKey)).toBe(isKept);
  });

  test('keeps an attached file', async () => {
    const { objectKey, uploadId } = await createUpload(api, agent, { ...pdfInput, content: createPdf() });
    await claimUpload(api.database, { ...attachmentTarget, id: uploadId, uploaderId: agent.id });
    api.advanceClock(25 * 3_600_000);

    await deleteUnusedFilesJob.run(api.dependencies, null);

    expect(isStored(objectKey)).toBe(true);
  });

  test('removes both sizes of a photo whose property was deleted in SQL', async () => {
    const property = await createProperty(api);
    const { objectKey } = await createMedia(api, { propertyId: property.id });
    await api.database.deleteFrom('properties').where('id', '=', property.id).execute();

    await deleteUnusedFilesJob.run(api.dependencies, null);

    expect([objectKey, getImageSizeKey(objectKey, 'card')].filter(isStored)).toEqual([]);
  });
});
