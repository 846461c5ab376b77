import { ApiError, createDuplicateIdError, createNotFoundError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import {
  type decideApplicationEndpoint,
  MAX_APPLICATIONS_PER_REQUEST,
  type submitApplicationEndpoint,
} from '@realtor/domain/mortgages/endpoints';
import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import { findMismatches } from '@realtor/domain/mortgages/program-matching';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import { lockEditableRequest, lockRequest } from '../client-requests/request-access.ts';
import { selectActivePrograms } from './programs.ts';
import { findApplication } from './read-applications.ts';

type Submission = ParsedInput<typeof submitApplicationEndpoint>;

export async function submitApplication(
  transaction: Database,
  user: StaffMember,
  submission: Submission,
  now: Date,
): Promise<void> {
  const { id, requestId, programId, price, downPayment, termYears, borrowerCategory } = submission;
  await lockEditableRequest(transaction, user, requestId);
  await assertBelowApplicationLimit(transaction, requestId);
  const { bank, name, rate } = await getMatchingProgram(transaction, submission);

  await transaction
    .insertInto('mortgageApplications')
    .values({
      id,
      requestId,
      authorId: user.id,
      programId,
      bank,
      programName: name,
      rate,
      price,
      downPayment,
      termYears,
      borrowerCategory,
      createdAt: now.toISOString(),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createDuplicateIdError('Application', id));
}

async function assertBelowApplicationLimit(transaction: Database, requestId: string): Promise<void> {
  const applicationCount = await countRows(
    transaction.selectFrom('mortgageApplications').where('requestId', '=', requestId),
  );
  if (applicationCount >= MAX_APPLICATIONS_PER_REQUEST) {
    throw new ApiError(
      409,
      'too_many_applications',
      `Request ${requestId} has the maximum of ${MAX_APPLICATIONS_PER_REQUEST} applications`,
    );
  }
}

/** The phone quotes from its own copy of the programs, which may be out of date. */
async function getMatchingProgram(transaction: Database, submission: Submission): Promise<MortgageProgram> {
  const { programId, quotedRate } = submission;
  const program = await selectActivePrograms(transaction).where('id', '=', programId).executeTakeFirst();
  if (!program) {
    throw new ApiError(409, 'program_unavailable', `Program ${programId} does not exist or is inactive`);
  }
  if (quotedRate !== undefined && quotedRate !== program.rate) {
    throw new ApiError(409, 'rate_changed', `quotedRate is ${quotedRate}, but the rate is ${program.rate}`);
  }
  const brokenLimits = findMismatches(program, submission).map(({ kind }) => kind);
  if (brokenLimits.length > 0) {
    throw new ApiError(
      422,
      'program_mismatch',
      `The terms break these limits of program ${programId}: ${brokenLimits.join(', ')}`,
    );
  }
  return program;
}

export async function decideApplication(
  transaction: Database,
  user: StaffMember,
  { id, status, note }: ParsedInput<typeof decideApplicationEndpoint>,
  now: Date,
): Promise<void> {
  const application = await findApplication(transaction, user, id);
  if (!application) {
    throw createNotFoundError('Application', id);
  }
  if (user.officeRole !== 'broker') {
    throw new ApiError(403, 'not_broker', `Only a broker may decide application ${id}`);
  }
  await lockRequest(transaction, application.requestId);
  await assertApplicationWaiting(transaction, id);
  await transaction
    .updateTable('mortgageApplications')
    .set({ status, decisionNote: note, decidedById: user.id, decidedAt: now.toISOString() })
    .where('id', '=', id)
    .execute();
}

async function assertApplicationWaiting(transaction: Database, applicationId: string): Promise<void> {
  const { status } = await transaction
    .selectFrom('mortgageApplications')
    .select('status')
    .where('id', '=', applicationId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Application', applicationId));
  if (status === 'withdrawn') {
    throw new ApiError(409, 'application_withdrawn', `The request of application ${applicationId} is closed`);
  }
  if (status !== 'submitted') {
    throw new ApiError(409, 'already_decided', `Application ${applicationId} already has a decision`);
  }
}
