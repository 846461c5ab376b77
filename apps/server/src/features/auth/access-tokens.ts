import { ApiError } from '@realtor/domain/api/api-error';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies.ts';

const ALGORITHM = 'HS256';
export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

type TokenDependencies = Pick<Dependencies, 'configuration' | 'getNow'>;

export function signAccessToken(
  { configuration, getNow }: TokenDependencies,
  user: StaffMember,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ role: user.role, sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(user.id)
    .setExpirationTime(new Date(getNow().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(configuration.jwtSecret));
}

/** Returns the session id of a valid, unexpired token, and throws a 401 error for any other. */
export async function verifyAccessToken(
  { configuration, getNow }: TokenDependencies,
  token: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, Buffer.from(configuration.jwtSecret), {
      algorithms: [ALGORITHM],
      currentDate: getNow(),
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError(401, 'unauthenticated', 'The access token is missing, invalid or expired');
    }
    throw error;
  }
}
