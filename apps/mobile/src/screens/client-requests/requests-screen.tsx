import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { UpdatesBell } from '../../features/notifications/updates-bell.tsx';
import { Chip } from '../../ui/chip.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { OfficeQueue } from '../internal-requests/office-queue.tsx';
import { OwnRequestList } from './own-request-list.tsx';

/** Below this width, divided by the text scale, a labelled link would squeeze the title. */
const MIN_WIDTH_FOR_LABEL = 370;

/** Agents open on their client requests, and office staff on the internal ones. */
export function RequestsScreen(): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { user, isReadOnly } = useUserScope();
  const isAgent = hasAgentRights(user);
  return (
    <Screen>
      <TabHeader title={t('list.title')}>
        {isAgent && <OtherListLink icon={Building} label={t('list.internal')} path="/internal-requests" />}
        {user.officeRole === 'manager' && (
          <OtherListLink icon={UsersRound} label={t('list.clients')} path="/agency-requests" />
        )}
        <UpdatesBell />
        {!isReadOnly && (
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('form.newTitle')}
            onPress={() => router.push(isAgent ? '/requests/new' : '/internal-requests/new')}
          />
        )}
      </TabHeader>
      {isAgent ? <OwnRequestList /> : <OfficeQueue />}
    </Screen>
  );
}

function OtherListLink({ icon, label, path }: { icon: LucideIcon; label: string; path: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const openList = (): void => router.push(path);
  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
    <IconButton icon={icon} variant="surface" label={label} onPress={openList} />
  ) : (
    <Chip label={label} onPress={openList} />
  );
}
