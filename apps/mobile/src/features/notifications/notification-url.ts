import type { Notification } from '@realtor/domain/notifications/notification';

/** Returns the app URL of the most specific record that `notification` is about. */
export function getNotificationUrl({
  internalRequestId,
  applicationId,
  requestId,
  propertyId,
}: Notification): string {
  if (internalRequestId !== null) {
    return `/internal-requests/${internalRequestId}`;
  }
  if (applicationId !== null) {
    return `/mortgage/applications/${applicationId}`;
  }
  if (requestId === null) {
    return '/selections';
  }
  return propertyId === null ? `/requests/${requestId}` : `/requests/${requestId}?tab=selections`;
}
