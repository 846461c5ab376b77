import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestTimeline } from '../../features/client-requests/request-timeline.tsx';
import type { QueuedMutation } from '../../offline/collection-definition.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { RequestDocumentsTab } from '../documents/request-documents-tab.tsx';
import { RequestSelectionsTab } from '../selections/request-selections-tab.tsx';
import { RequestShowingsTab } from '../showings/request-showings-tab.tsx';

const TABS = ['comments', 'documents', 'selections', 'showings'] as const;

/** The tab is part of the URL, so that an update can open the one that it is about. */
export function useRequestTab(): (typeof TABS)[number] {
  const params = useLocalSearchParams<{ tab?: string }>();
  return TABS.find((tab) => tab === params.tab) ?? 'comments';
}

interface RequestTabsProps {
  request: ClientRequest;
  mutations: QueuedMutation<RequestChange>[];
  isReadOnly: boolean;
}

export function RequestTabs({ request, mutations, isReadOnly }: RequestTabsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const tab = useRequestTab();
  return (
    <>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
      {tab === 'comments' && <RequestTimeline request={request} mutations={mutations} />}
      {tab === 'documents' && <RequestDocumentsTab request={request} isReadOnly={isReadOnly} />}
      {tab === 'selections' && <RequestSelectionsTab request={request} isReadOnly={isReadOnly} />}
      {tab === 'showings' && <RequestShowingsTab request={request} isReadOnly={isReadOnly} />}
    </>
  );
}
