import { open } from 'node:fs/promises';
import { extname } from 'node:path';
import { createNotFoundError } from '@realtor/domain/api/api-error';
import type { FastifyReply } from 'fastify';
import type { MediaStorage } from './media-storage.ts';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.pdf': 'application/pdf',
};

/** Streams the file at `objectKey`. The caller has checked access. */
export async function sendObject(
  reply: FastifyReply,
  storage: MediaStorage,
  objectKey: string,
): Promise<FastifyReply> {
  const file = await open(storage.getPath(objectKey)).catch(async (error: NodeJS.ErrnoException) => {
    await storage.assertAvailable();
    throw error.code === 'ENOENT' ? createNotFoundError('File', objectKey) : error;
  });
  const { size } = await file.stat();
  return reply
    .type(CONTENT_TYPES[extname(objectKey)] ?? 'application/octet-stream')
    .headers({ 'content-length': size, 'cache-control': 'private, max-age=3600' })
    .send(file.createReadStream());
}
