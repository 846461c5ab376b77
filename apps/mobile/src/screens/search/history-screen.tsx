import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/header.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { OpenedListings } from './opened-listings.tsx';
import { PastSearches } from './past-searches.tsx';

const TABS = ['searches', 'opened'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('search');
  const [tab, setTab] = useState<(typeof TABS)[number]>('searches');
  return (
    <Screen>
      <Header title={t('history.title')} />
      <Toolbar>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`history.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Toolbar>
      {tab === 'searches' ? <PastSearches /> : <OpenedListings />}
    </Screen>
  );
}
