import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Dependencies } from '../../dependencies.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { assertAgentRights } from '../staff/assert-agent-rights.ts';

/** Far above what typing requests needs, and too low to enumerate the agency's clients. */
export const KNOWN_CLIENT_LIMIT: RateLimit = { name: 'known-client', maxCount: 120, windowSeconds: 3600 };

/** Returns the names of the other agents who have an open request with `phone`. */
export async function findColleaguesOfClient(
  { database, rateLimiter }: Dependencies,
  user: StaffMember,
  phone: string,
): Promise<string[]> {
  assertAgentRights(user);
  await rateLimiter.consume(KNOWN_CLIENT_LIMIT, user.id);
  const colleagues = await database
    .selectFrom('clientRequests')
    .innerJoin('staff', 'staff.id', 'clientRequests.ownerId')
    .select('staff.fullName')
    .distinct()
    .where('clientPhone', '=', phone)
    .where('status', 'in', ['active', 'postponed'])
    .where('ownerId', '!=', user.id)
    .orderBy('staff.fullName')
    .execute();
  return colleagues.map(({ fullName }) => fullName);
}
