import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { RequestTimeline } from '../../features/client-requests/request-timeline.tsx';
import type { QueuedMutation } from '../../offline/collection-definition.ts';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { RequestDocumentsTab } from '../documents/request-documents-tab.tsx';
import { RequestSelectionsTab } from '../selections/request-selections-tab.tsx';
import { RequestShowingsTab } from '../showings/request-showings-tab.tsx';

const TABS = ['comments', 'documents', 'selections', 'showings'] as const;
type Tab = (typeof TABS)[number];

/** The tab is part of the URL, so that an update can open the one that it is about. */
export function useRequestTab(): Tab {
  const params = useLocalSearchParams<{ tab?: string }>();
  return TABS.find((tab) => tab === params.tab) ?? 'comments';
}

interface RequestTabsProps {
  request: ClientRequest;
  mutations: QueuedMutation<RequestChange>[];
  isReadOnly: boolean;
  /** Asks to scroll to the tabs, which start `offset` points down the content. */
  onReveal: (offset: number) => void;
}

export function RequestTabs({ request, mutations, isReadOnly, onReveal }: RequestTabsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const tab = useRequestTab();
  const revealedTab = useRef<Tab>('comments');

  // The content of a newly chosen tab would otherwise start below the visible area.
  function revealNewTab({ nativeEvent }: LayoutChangeEvent): void {
    if (revealedTab.current !== tab) {
      revealedTab.current = tab;
      onReveal(nativeEvent.layout.y);
    }
  }

  return (
    <View onLayout={revealNewTab} style={styles.tabs}>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
      {tab === 'comments' && <RequestTimeline request={request} mutations={mutations} />}
      {tab === 'documents' && <RequestDocumentsTab request={request} isReadOnly={isReadOnly} />}
      {tab === 'selections' && <RequestSelectionsTab request={request} isReadOnly={isReadOnly} />}
      {tab === 'showings' && <RequestShowingsTab request={request} isReadOnly={isReadOnly} />}
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { gap: SPACING.md } });
