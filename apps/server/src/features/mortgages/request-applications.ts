import type { MortgageApplication } from '@realtor/domain/mortgages/application';
import { type Expression, expressionBuilder, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../database/generated-types.ts';

/** The columns of `MortgageApplication`. */
export const APPLICATION_COLUMNS = [
  'mortgageApplications.id',
  'mortgageApplications.status',
  'mortgageApplications.bank',
  'mortgageApplications.programName',
  'mortgageApplications.rate',
  'mortgageApplications.price',
  'mortgageApplications.downPayment',
  'mortgageApplications.termYears',
  'mortgageApplications.borrowerCategory',
  'mortgageApplications.decisionNote',
  'mortgageApplications.createdAt',
  'mortgageApplications.decidedAt',
] as const;

/** A JSON subquery for the applications of one client request, newest first. */
export function selectRequestApplications(requestId: Expression<string>): RawBuilder<MortgageApplication[]> {
  return jsonArrayFrom(
    expressionBuilder<DB, never>()
      .selectFrom('mortgageApplications')
      .select(APPLICATION_COLUMNS)
      .where('mortgageApplications.requestId', '=', requestId)
      .orderBy('mortgageApplications.createdAt', 'desc'),
  );
}
