import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ConnectionState } from './use-sync-status.ts';

export const CONNECTION_ICONS: Record<ConnectionState, LucideIcon> = {
  readOnly: Lock,
  offline: CloudOff,
  error: CloudAlert,
  online: CloudCheck,
};
