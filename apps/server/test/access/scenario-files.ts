import { randomUUID } from 'node:crypto';
import type { UploadTarget } from '@realtor/domain/uploads/upload';
import { createPropertyImageKey, storeImage } from '../../src/features/media/stored-images.ts';
import { createObjectKey } from '../../src/features/uploads/object-keys.ts';
import { createJpeg } from '../factories/properties.ts';
import type { Role } from './roles.ts';
import type { Scenario } from './scenario.ts';

// Rows need hundreds of files, so these skip the image pipeline that the factories run.
const CONTENT = await createJpeg(8, 8);
const IMAGE_DETAILS = { width: 8, height: 8, thumbhash: 'AAAA' };

export function storeSmallImage({ api }: Scenario, objectKey: string): Promise<void> {
  return storeImage(api.dependencies.mediaStorage, objectKey, {
    ...IMAGE_DETAILS,
    full: CONTENT,
    card: CONTENT,
  });
}

/** Adds a photo or plan to the owner's listing. */
export async function createImage(
  scenario: Scenario,
  kind: 'photo' | 'plan',
): Promise<{ id: string; objectKey: string }> {
  const { api, propertyId } = scenario;
  const id = randomUUID();
  const objectKey = createPropertyImageKey(propertyId, id);
  await storeSmallImage(scenario, objectKey);
  await api.database
    .insertInto('media')
    .values({ ...IMAGE_DETAILS, id, objectKey, propertyId, kind, position: 0 })
    .execute();
  return { id, objectKey };
}

/** Returns the id of a finished upload that is ready to attach. */
export async function createImageUpload(
  scenario: Scenario,
  uploader: Role,
  target: UploadTarget,
  targetId: string,
): Promise<string> {
  const upload = { id: randomUUID(), target, targetId, contentType: 'image/jpeg' } as const;
  const objectKey = createObjectKey(upload);
  await storeSmallImage(scenario, objectKey);
  await scenario.api.database
    .insertInto('uploads')
    .values({
      ...upload,
      ...IMAGE_DETAILS,
      objectKey,
      uploaderId: scenario.staff[uploader].id,
      size: CONTENT.length,
      createdAt: new Date().toISOString(),
    })
    .execute();
  return upload.id;
}
