import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import type { RawInput, Output } from '@realtor/domain/api/endpoint';
import sharp from 'sharp';
import type { TestBackend } from '../test-backend.ts';

type SignInput = RawInput<typeof signUploadEndpoint>;
type SignedUpload = Output<typeof signUploadEndpoint>;

/** Returns bytes that pass the content check for PDF, padded to `byteCount`. */
export function createPdf(byteCount = 100): Buffer<ArrayBuffer> {
  const content = Buffer.alloc(byteCount, ' ');
  content.write('%PDF-1.4\n');
  return content;
}

/** Returns a photo as a phone held upright saves it: 400 × 200 pixels, EXIF orientation 6 and GPS tags. */
export function createRotatedPhotoWithGps(format: 'jpeg' | 'png' = 'jpeg'): Promise<Buffer> {
  return sharp({ create: { width: 200, height: 200, channels: 3, background: 'red' } })
    .extend({ right: 200, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 43/1 30/1' } })
    .toFormat(format)
    .toBuffer();
}

export async function signUpload(
  backend: TestBackend,
  user: StaffMember,
  input: SignInput,
): Promise<SignedUpload> {
  const { body, error } = await backend.callAs(user, signUploadEndpoint, input);
  if (!body) {
    throw new Error(`Signing failed: ${error?.message}`);
  }
  return body;
}

export function putFile(uploadUrl: string, content: Buffer): Promise<Response> {
  return fetch(uploadUrl, { method: 'PUT', body: new Uint8Array(content) });
}

/** Signs and uploads `content`, leaving it ready to attach. */
export async function createUpload(
  backend: TestBackend,
  user: StaffMember,
  { content, ...input }: SignInput & { content: Buffer },
): Promise<SignedUpload> {
  const upload = await signUpload(backend, user, input);
  const response = await putFile(upload.uploadUrl, content);
  if (!response.ok) {
    throw new Error(`Upload failed: ${await response.text()}`);
  }
  return upload;
}
