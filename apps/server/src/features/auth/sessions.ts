import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '@realtor/domain/api/api-error';
import type { Session } from '@realtor/domain/auth/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { STAFF_COLUMNS } from '../staff/staff-columns.ts';
import { signAccessToken } from './access-tokens.ts';
import { createDeactivatedError } from './authenticate.ts';

/** Counted from the last refresh. */
export const SESSION_LIFETIME_MS = 90 * 24 * 3_600_000;

function hashToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}

function getSessionExpiry(now: Date): string {
  return new Date(now.getTime() + SESSION_LIFETIME_MS).toISOString();
}

async function issueRefreshToken(
  database: Database,
  sessionId: string,
  parentHash: string | null,
): Promise<string> {
  const refreshToken = randomBytes(32).toString('base64url');
  await database
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refreshToken), sessionId, parentHash })
    .execute();
  return refreshToken;
}

export async function startSession(dependencies: Dependencies, user: StaffMember): Promise<Session> {
  const { database, getNow } = dependencies;
  const session = await database
    .insertInto('sessions')
    .values({ staffId: user.id, expiresAt: getSessionExpiry(getNow()) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const refreshToken = await issueRefreshToken(database, session.id, null);
  return { user, refreshToken, accessToken: await signAccessToken(dependencies, user, session.id) };
}

/**
 * Accepts the last presented token (a retry after a lost response) or any of its successors.
 * Any other token of the session is a replay, and revokes the session.
 */
export async function refreshSession(dependencies: Dependencies, refreshToken: string): Promise<Session> {
  const now = dependencies.getNow();
  const tokenHash = hashToken(refreshToken);

  const session = await dependencies.database.transaction().execute(async (transaction) => {
    const row = await lockSessionOfToken(transaction, tokenHash);
    if (row && !row.isActive) {
      throw createDeactivatedError();
    }
    if (!row || row.isRevoked || new Date(row.expiresAt) <= now) {
      return null;
    }
    const updateSession = transaction.updateTable('sessions').where('id', '=', row.sessionId);
    if (row.presentedTokenHash !== tokenHash && row.presentedTokenHash !== row.parentHash) {
      await updateSession.set({ isRevoked: true }).execute();
      return null;
    }
    await updateSession.set({ presentedTokenHash: tokenHash, expiresAt: getSessionExpiry(now) }).execute();
    return {
      user: row,
      refreshToken: await issueRefreshToken(transaction, row.sessionId, tokenHash),
      accessToken: await signAccessToken(dependencies, row, row.sessionId),
    };
  });

  // Thrown after the commit, which must keep a revocation.
  if (!session) {
    throw new ApiError(401, 'session_ended', 'refreshToken is unknown, expired or revoked');
  }
  return session;
}

function lockSessionOfToken(transaction: Database, tokenHash: string) {
  return transaction
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('staff', 'staff.id', 'sessions.staffId')
    .select([
      ...STAFF_COLUMNS,
      'isActive',
      'sessionId',
      'parentHash',
      'presentedTokenHash',
      'isRevoked',
      'expiresAt',
    ])
    .where('refreshTokens.hash', '=', tokenHash)
    .forUpdate('sessions')
    .executeTakeFirst();
}

export async function endSession(database: Database, refreshToken: string): Promise<void> {
  const sessionId = database
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('hash', '=', hashToken(refreshToken));
  await database.updateTable('sessions').set({ isRevoked: true }).where('id', '=', sessionId).execute();
}
