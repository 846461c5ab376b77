import { formatDay } from '@realtor/domain/formats/dates';
import type { PropertyDetail } from '@realtor/domain/properties/property-detail';
import { formatMetro, formatPricePerArea } from '@realtor/domain/properties/property-formats';
import { DEAL_TYPE_LABELS, PROPERTY_TYPE_LABELS } from '@realtor/domain/properties/property-labels';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../ui/avatar.tsx';
import { CallButton } from '../../ui/call-button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';
import { useExternalApps } from '../../ui/use-external-apps.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

export function AgentRow({ agent, onPress }: { agent: StaffMember; onPress: () => void }): ReactNode {
  const { t } = useTranslation('properties');

  const { fullName, avatarUrl, phone } = agent;
  return (
    <ListRow
      leading={<Avatar fullName={fullName} avatarUrl={avatarUrl} size={ROW_LEADING_SIZE} />}
      title={fullName}
      subtitle={t('agent')}
      onPress={onPress}
      action={<CallButton label={t('callAgent', { fullName })} phone={phone} />}
    />
  );
}

export function MapRow({ property }: { property: PropertyDetail }): ReactNode {
  const { t } = useTranslation('properties');
  const { openMap } = useExternalApps();
  const metro = formatMetro(property, useLanguage());
  return (
    <ListRow
      leading={<IconTile icon={MapPin} size={ROW_LEADING_SIZE} />}
      title={t('openMap')}
      subtitle={metro ?? property.address}
      onPress={() => openMap(`${property.address}, ${property.districtName}`)}
    />
  );
}

export function Characteristics({ property }: { property: PropertyDetail }): ReactNode {
  const { t } = useTranslation('properties');
  const language = useLanguage();
  const now = useNow();
  return (
    <Section title={t('details')}>
      <RowGroup>
        <ValueRow label={t('propertyType')} value={PROPERTY_TYPE_LABELS[language][property.type]} />
        <ValueRow label={t('dealType')} value={DEAL_TYPE_LABELS[language][property.dealType]} />
        <ValueRow label={t('district')} value={property.districtName} />
        <ValueRow label={t('pricePerArea')} value={formatPricePerArea(property, language)} />
        <ValueRow label={t('updated')} value={formatDay(property.updatedAt, now, language)} />
      </RowGroup>
    </Section>
  );
}
