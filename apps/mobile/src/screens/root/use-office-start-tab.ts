import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useUserScope } from '../../api/user-scope.ts';

/** Starts office staff on their queue instead of Search, unless a link launched the app on another screen. */
export function useOfficeStartTab(): void {
  const { user } = useUserScope();
  const pathname = usePathname();
  const openStartTab = useEffectEvent(() => {
    if (!hasAgentRights(user) && (pathname === '/' || pathname === '/sign-in')) {
      router.navigate('/requests');
    }
  });
  useEffect(() => openStartTab(), []);
}
