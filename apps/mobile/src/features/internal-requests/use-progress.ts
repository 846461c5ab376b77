import type { InternalRequestHeader } from '@realtor/domain/internal-requests/internal-request';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';

interface Progress {
  icon: LucideIcon;
  tone: 'warning' | 'accent' | 'success';
  text: string;
}

/** Describes the status of a request together with the person or role that has it. */
export function useProgress({ status, assignee, assigneeRole }: InternalRequestHeader): Progress {
  const { t } = useTranslation('internalRequests');
  const { user } = useUserScope();
  if (assignee === null) {
    return { icon: Clock, tone: 'warning', text: t(`waitingFor.${assigneeRole}`) };
  }
  const isOwn = assignee.id === user.id;
  const name = assignee.fullName;
  return status === 'done'
    ? { icon: CircleCheck, tone: 'success', text: isOwn ? t('finishedByYou') : t('finishedBy', { name }) }
    : { icon: UserRound, tone: 'accent', text: isOwn ? t('takenByYou') : t('takenBy', { name }) };
}
