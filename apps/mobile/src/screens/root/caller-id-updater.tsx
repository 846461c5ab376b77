import { toStaffCaller } from '@realtor/domain/caller-id/entries';
import { isRequestClosed } from '@realtor/domain/client-requests/client-request';
import { formatClientLabel } from '@realtor/domain/client-requests/request-formats';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';
import { useCallerId } from '../../features/caller-id/caller-id-store.ts';
import { requestsCollection } from '../../features/client-requests/requests-collection.ts';
import { usePreferences } from '../../features/settings/preferences-store.ts';
import { staffCollection } from '../../features/staff/staff-collection.ts';
import { useEntries } from '../../offline/hooks.ts';

/** A pull changes the lists once per batch, and each reload is costly for the system. */
const UPDATE_DELAY_MS = 1000;

/** Keeps the system's caller ID in step with the cached directory and the user's open requests. */
export const CallerIdUpdater = observer(function CallerIdUpdater(): ReactNode {
  const { identifiesStaff, identifiesClients } = usePreferences().values;
  if (!identifiesStaff && !identifiesClients) {
    return <EmptyCallerList />;
  }
  return <CachedCallerList identifiesStaff={identifiesStaff} identifiesClients={identifiesClients} />;
});

/** A separate component, so that the directory is not loaded while caller ID is off. */
function EmptyCallerList(): null {
  const callerId = useCallerId();
  useEffect(() => void callerId.replaceCallers([]), [callerId]);
  return null;
}

function CachedCallerList({
  identifiesStaff,
  identifiesClients,
}: {
  identifiesStaff: boolean;
  identifiesClients: boolean;
}): null {
  const callerId = useCallerId();
  // SQLite reads run in order, so the directory comes second and does not delay the list of requests.
  const requests = useEntries(requestsCollection);
  const staff = useEntries(staffCollection);
  const isLoading = staff.status === 'loading' || requests.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const colleagues = staff.entries.map(({ summary }) => toStaffCaller(summary));
      const clients = requests.entries
        .filter(({ summary }) => !isRequestClosed(summary))
        .map(({ summary }) => ({ phone: summary.clientPhone, label: formatClientLabel(summary) }));
      void callerId.replaceCallers([
        ...(identifiesStaff ? colleagues : []),
        ...(identifiesClients ? clients : []),
      ]);
    }, UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [callerId, isLoading, staff.entries, requests.entries, identifiesStaff, identifiesClients]);
  return null;
}
