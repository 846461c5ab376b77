import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters.ts';
import type { NotificationPermissions } from '../../adapters/notifications.ts';

const PERMISSIONS_KEY = ['notification-permissions'];

interface ReminderPermission {
  /** Undefined until the first check has finished. */
  permissions: NotificationPermissions | undefined;
  /** Changes with each check: on mounting, on foregrounding and after a request. */
  checkedAt: number;
  /** Shows the system prompt, unless the user has given a final answer. Call it after saving a reminder. */
  requestIfAskable: () => void;
  /** Opens the prompt or the settings page that grants the first missing permission. */
  requestMissingPermission: () => void;
}

export function useReminderPermission(): ReminderPermission {
  const { notifications, linking } = useAdapters();
  const query = useQuery({ queryKey: PERMISSIONS_KEY, queryFn: notifications.getPermissions });
  const queryClient = useQueryClient();
  const { mutate: runRequest } = useMutation({
    mutationFn: (request: () => Promise<void>) => request(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSIONS_KEY }),
  });
  const requestsByStatus = {
    askable: notifications.requestPermission,
    denied: linking.openSettings,
    granted: notifications.openExactAlarmSettings,
  };
  const status = query.data?.status;
  return {
    permissions: query.data,
    checkedAt: query.dataUpdatedAt,
    requestIfAskable: () => status === 'askable' && runRequest(requestsByStatus.askable),
    requestMissingPermission: () => status && runRequest(requestsByStatus[status]),
  };
}
