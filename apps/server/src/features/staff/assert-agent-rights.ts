import { ApiError } from '@realtor/domain/api/api-error';
import { hasAgentRights, type StaffMember } from '@realtor/domain/staff/staff-member';

export function assertAgentRights(user: StaffMember): void {
  if (!hasAgentRights(user)) {
    throw new ApiError(403, 'not_agent', `The caller is a ${user.officeRole}, not an agent`);
  }
}
