import { formatPhone } from '@realtor/domain/formats/phone';
import type { PropertyDetail } from '@realtor/domain/properties/property-detail';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../ui/call-button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';

interface OwnerSectionProps {
  privateDetails: NonNullable<PropertyDetail['privateDetails']>;
  onEdit: () => void;
  onRequestRedraw: () => void;
}

/** What only the listing's own agent sees and does. */
export function OwnerSection({ privateDetails, onEdit, onRequestRedraw }: OwnerSectionProps): ReactNode {
  const { t } = useTranslation('properties');

  const { sellerPhone, accessNotes } = privateDetails;
  return (
    <Section title={t('ownerOnly')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Pencil} size={ROW_LEADING_SIZE} />}
          title={t('editListing')}
          onPress={onEdit}
        />
        <ListRow
          leading={<IconTile icon={PencilRuler} size={ROW_LEADING_SIZE} />}
          title={t('requestRedraw')}
          onPress={onRequestRedraw}
        />
        {sellerPhone !== null && (
          <ListRow
            leading={<IconTile icon={UserRound} tone="neutral" size={ROW_LEADING_SIZE} />}
            title={formatPhone(sellerPhone)}
            subtitle={t('sellerPhone')}
            action={<CallButton label={t('callSeller')} phone={sellerPhone} />}
          />
        )}
        {accessNotes !== '' && (
          <ListRow
            leading={<IconTile icon={KeyRound} tone="neutral" size={ROW_LEADING_SIZE} />}
            title={accessNotes}
            subtitle={t('accessNotes')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
