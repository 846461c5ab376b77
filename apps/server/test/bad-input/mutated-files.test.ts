import { existsSync, readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { crc32 } from 'node:zlib';
import type { UploadContentType, UploadTarget } from '@realtor/domain/uploads/upload';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createClientRequest } from '../factories/client-requests.ts';
import { createJpeg, createProperty } from '../factories/properties.ts';
import { createStaff } from '../factories/staff.ts';
import { createPdf, putFile, signUpload } from '../factories/uploads.ts';
import { setUpTestApi } from '../test-api.ts';
import { CASE_COUNT, generateValue } from './fuzz-settings.ts';

const api = setUpTestApi();

function createPng(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

/** Returns a PNG of a few hundred bytes whose header declares the given size. */
async function createPngBomb(width: number, height: number, bitDepth = 8): Promise<Buffer> {
  const png = await createPng(8, 8);
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt8(bitDepth, 24);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function createJpegBomb(side: number): Promise<Buffer> {
  const jpeg = await createJpeg(8, 8);
  const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(side, frameHeaderIndex + 5);
  jpeg.writeUInt16BE(side, frameHeaderIndex + 7);
  return jpeg;
}

/** Overwrites a few bytes, and may cut off the end. */
function createCorruptions(content: Buffer): fc.Arbitrary<Buffer> {
  const index = fc.integer({ min: 1, max: content.length - 1 });
  const edits = fc.array(fc.tuple(index, fc.nat(255)), { maxLength: 4 });
  return fc.tuple(edits, fc.oneof(index, fc.constant(content.length))).map(([byteEdits, byteCount]) => {
    const copy = Buffer.from(content);
    byteEdits.forEach(([byteIndex, value]) => copy.writeUInt8(value, byteIndex));
    return copy.subarray(0, byteCount);
  });
}

async function uploadFile(target: UploadTarget, contentType: UploadContentType, content: Buffer) {
  const owner = await createStaff(api);
  const createTarget = target === 'property' ? createProperty : createClientRequest;
  const { id: targetId } = await createTarget(api, { ownerId: owner.id });
  const { uploadUrl, objectKey } = await signUpload(api, owner, { target, targetId, contentType });
  const response = await putFile(uploadUrl, content);
  const directory = dirname(api.dependencies.mediaStorage.getPath(objectKey));
  const text = await response.text();
  return { status: response.status, text, fileNames: existsSync(directory) ? readdirSync(directory) : [] };
}

describe.for(['property', 'client_request'] as const)('an image for a %s', (target) => {
  test.for([
    ['a PNG of 10 gigapixels', () => createPngBomb(100_000, 100_000)],
    ['a PNG of the largest possible size', () => createPngBomb(2 ** 31 - 1, 2 ** 31 - 1)],
    ['a PNG without pixels', () => createPngBomb(0, 0)],
    ['a JPEG of 4 gigapixels', () => createJpegBomb(65_000)],
  ] as const)('is refused when it claims to be %s', async ([, createBomb]) => {
    const { status, fileNames } = await uploadFile(target, 'image/jpeg', await createBomb());

    expect({ status, fileNames }).toEqual({ status: 422, fileNames: [] });
  });

  test('is refused when a side is too long', async () => {
    const { text } = await uploadFile(target, 'image/png', await createPng(1, 30_001));

    expect(text).toContain('side limit of 30000 px');
  });

  test('is refused at half the pixels when it has 16 bits a channel', async () => {
    const { text } = await uploadFile(target, 'image/png', await createPngBomb(6_000, 6_000, 16));

    expect(text).toContain('pixel limit is 25 megapixels');
  });

  test.for([
    [1, 1],
    [10_000, 1],
    [1, 10_000],
  ] as const)('is stored at %i × %i px', async ([width, height]) => {
    const { status } = await uploadFile(target, 'image/png', await createPng(width, height));

    expect(status).toBe(204);
  });
});

test.for([
  ['property', 'image/jpeg', () => createJpeg(64, 64)],
  ['property', 'image/png', () => createPng(64, 64)],
  ['client_request', 'image/jpeg', () => createJpeg(64, 64)],
  ['client_request', 'image/png', () => createPng(64, 64)],
  ['client_request', 'application/pdf', async () => createPdf(20)],
] as const)('a corrupted file for a %s, declared as %s, is stored or leaves nothing', async (testCase) => {
  const [target, contentType, createContent] = testCase;
  const corruptions = createCorruptions(await createContent());

  for (let caseIndex = 0; caseIndex < CASE_COUNT; caseIndex++) {
    const content = await generateValue(corruptions, `${target} ${contentType} ${caseIndex}`);
    const { status, text, fileNames } = await uploadFile(target, contentType, content);

    expect(status, content.toString('base64')).toBeOneOf([204, 415, 422]);
    expect(fileNames.length > 0).toBe(status === 204);
    expect(text).not.toContain(api.dependencies.configuration.mediaDirectory);
  }
});
