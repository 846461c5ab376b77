import { ApiError } from '@realtor/domain/api/api-error';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { STAFF_COLUMNS } from '../staff/staff-columns.ts';
import { verifyAccessToken } from './access-tokens.ts';

export interface AuthenticatedUser extends StaffMember {
  sessionId: string;
}

export function createDeactivatedError(): ApiError {
  return new ApiError(401, 'account_deactivated', 'The account has been deactivated');
}

export function authenticateRequest(
  dependencies: Dependencies,
  request: FastifyRequest,
): Promise<AuthenticatedUser> {
  return authenticateToken(dependencies, request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

/** Reads the session on every call, so sign-out, deactivation and role changes apply at once. */
export async function authenticateToken(
  dependencies: Dependencies,
  accessToken: string,
): Promise<AuthenticatedUser> {
  const sessionId = await verifyAccessToken(dependencies, accessToken);
  const row = await dependencies.database
    .selectFrom('sessions')
    .innerJoin('staff', 'staff.id', 'sessions.staffId')
    .select([...STAFF_COLUMNS, 'staff.isActive', 'sessions.isRevoked'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (row && !row.isActive) {
    throw createDeactivatedError();
  }
  if (!row || row.isRevoked) {
    throw new ApiError(401, 'unauthenticated', 'The session has ended');
  }
  return { ...row, sessionId };
}
