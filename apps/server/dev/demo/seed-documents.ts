import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createObjectKey } from '../../src/features/uploads/object-keys.ts';
import { createTextPdf } from './create-text-pdf.ts';
import type { DemoContext } from './demo-context.ts';
import { getRequestByClient } from './lookups.ts';

/** A document without `mediaPath` is a generated PDF. */
const DOCUMENTS = [
  { clientName: 'Maria Kuznetsova', name: 'Agency agreement.pdf' },
  { clientName: 'Maria Kuznetsova', name: 'Mortgage pre-approval.pdf' },
  { clientName: 'Maria Kuznetsova', name: 'Preferred layout.png', mediaPath: 'plans/plan-3-rooms.png' },
  { clientName: 'Pyotr Lebedev', name: 'Ownership certificate.pdf' },
  { clientName: 'Tamara Isaeva', name: 'Exclusive listing agreement.pdf' },
  { clientName: 'Tamara Isaeva', name: 'Sketch from the owner.png', mediaPath: 'plans/plan-sketch.png' },
  { clientName: 'Kirill Yermakov', name: 'Income statement.pdf' },
  { clientName: 'Kirill Yermakov', name: 'Employment certificate.pdf' },
];

export async function seedDocuments(context: DemoContext): Promise<void> {
  const { database, mediaStorage, now } = context;
  for (const [index, { clientName, name, mediaPath }] of DOCUMENTS.entries()) {
    const request = await getRequestByClient(context, clientName);
    const mime = mediaPath ? 'image/png' : 'application/pdf';
    const content = mediaPath
      ? await readFile(join(import.meta.dirname, 'media', mediaPath))
      : createTextPdf(name.replace('.pdf', ''), [`Client: ${clientName}`, 'A sample with no legal force.']);

    const id = randomUUID();
    const objectKey = createObjectKey({
      id,
      target: 'client_request',
      targetId: request.id,
      contentType: mime,
    });
    await mediaStorage.writeObject(objectKey, content);

    // Spreads the documents between the creation of the request and now.
    const requestAgeMs = now.getTime() - Date.parse(request.createdAt);
    const createdAt = new Date(now.getTime() - requestAgeMs / (index + 2)).toISOString();
    await database
      .insertInto('documents')
      .values({
        id,
        requestId: request.id,
        uploaderId: request.ownerId,
        name,
        objectKey,
        mime,
        size: content.length,
        createdAt,
      })
      .execute();
  }
}
