import type { RequestDocument } from '@realtor/domain/documents/document';
import { type Expression, expressionBuilder, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../database/generated-types.ts';
import { selectStaffSummary } from '../staff/select-staff-summary.ts';

/** A JSON subquery for the documents of the request `requestId`, newest first. */
export function selectDocuments(requestId: Expression<string>): RawBuilder<RequestDocument[]> {
  return jsonArrayFrom(
    expressionBuilder<DB, never>()
      .selectFrom('documents')
      .select(['documents.id', 'documents.name', 'documents.mime', 'documents.size', 'documents.createdAt'])
      .select((builder) => selectStaffSummary(builder.ref('documents.uploaderId')).as('uploader'))
      .where('documents.requestId', '=', requestId)
      .orderBy('documents.createdAt', 'desc')
      .orderBy('documents.id'),
  );
}
