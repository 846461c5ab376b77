import type { StaffMember } from '@realtor/domain/staff/staff-member';

/** An announcement has no content, but its timing would still reveal other people's work. */
export function canSubscribe(user: StaffMember, topic: string): boolean {
  return (
    topic.startsWith('news:') ||
    topic === `internal-requests:${user.officeRole ?? user.id}` ||
    topic === `mortgage-applications:${user.id}` ||
    (topic === 'mortgage-applications:office' &&
      (user.officeRole === 'broker' || user.officeRole === 'manager'))
  );
}
