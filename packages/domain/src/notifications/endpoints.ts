import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { defineCollection } from '../sync/collection.ts';
import { createMutationReplySchema, queuedFields } from '../sync/queued-mutation.ts';
import { idSchema } from '../validation/field-schemas.ts';
import { notificationSchema } from './notification.ts';

export const notificationsContract = defineCollection('notifications', idSchema, notificationSchema);

export const markNotificationReadEndpoint = {
  method: 'POST',
  path: '/notifications/:id/read',
  summary: 'Mark a notification as read; succeeds with a null record when it no longer exists',
  input: type({ id: idSchema, ...queuedFields, '+': 'reject' }),
  output: createMutationReplySchema(notificationSchema),
} satisfies Endpoint;
