import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallerIdStatus } from '../../features/caller-id/caller-id-status.tsx';
import { usePreferences } from '../../features/settings/preferences-store.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { Switch } from '../../ui/switch.tsx';

export const CallerIdSection = observer(function CallerIdSection(): ReactNode {
  const { t } = useTranslation('callerId');
  const preferences = usePreferences();
  const { identifiesStaff, identifiesClients } = preferences.values;
  return (
    <Section title={t('title')}>
      <RowGroup>
        <ListRow
          title={t('staff')}
          subtitle={t('staffHint')}
          detail={
            <Switch
              label={t('staff')}
              isOn={identifiesStaff}
              onChange={(isOn) => preferences.update({ identifiesStaff: isOn })}
            />
          }
        />
        <ListRow
          title={t('clients')}
          subtitle={t('clientsHint')}
          detail={
            <Switch
              label={t('clients')}
              isOn={identifiesClients}
              onChange={(isOn) => preferences.update({ identifiesClients: isOn })}
            />
          }
        />
      </RowGroup>
      {(identifiesStaff || identifiesClients) && <CallerIdStatus />}
    </Section>
  );
});
