import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { QueryProvider } from '../../api/query-provider.tsx';
import { UserScopeContext } from '../../api/user-scope.ts';
import { useSession } from '../../features/auth/session-context.ts';
import { ReadMarker } from '../../features/notifications/read-marker.tsx';
import { CommentDraftProvider } from '../../ui/comment-draft.tsx';
import { CallerIdUpdater } from './caller-id-updater.tsx';
import { RemindersRoot } from './reminders-root.tsx';
import { SelectionsRoot } from './selections-root.tsx';
import { StackLayout } from './stack-layout.tsx';
import { SyncRoot } from './sync-root.tsx';
import { UploadsRoot } from './uploads-root.tsx';

/** Everything below is created for one session and dropped when it ends. */
export const SignedInLayout = observer(function SignedInLayout(): ReactNode {
  const { scope } = useSession();
  if (!scope) {
    return null;
  }
  return (
    <UserScopeContext value={scope}>
      <QueryProvider>
        <SyncRoot>
          <CallerIdUpdater />
          <ReadMarker />
          <UploadsRoot>
            <SelectionsRoot>
              <RemindersRoot>
                <CommentDraftProvider>
                  <StackLayout />
                </CommentDraftProvider>
              </RemindersRoot>
            </SelectionsRoot>
          </UploadsRoot>
        </SyncRoot>
      </QueryProvider>
    </UserScopeContext>
  );
});
