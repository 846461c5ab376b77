import { getInternalRequestsTopic } from '@realtor/domain/internal-requests/internal-request';
import { getApplicationsTopic } from '@realtor/domain/mortgages/application';
import type { StaffMember } from '@realtor/domain/staff/staff-member';

/** An announcement has no content, but its timing would still reveal other people's work. */
export function canSubscribe(user: StaffMember, topic: string): boolean {
  return (
    topic.startsWith('news:') ||
    topic === getInternalRequestsTopic(user) ||
    topic === getApplicationsTopic(user)
  );
}
