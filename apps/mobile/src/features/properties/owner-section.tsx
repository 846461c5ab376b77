import { formatPhone } from '@realtor/domain/formats/phone';
import type { PropertyDetail } from '@realtor/domain/properties/property-detail';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { useExternalApps } from '../../ui/use-external-apps.ts';
import { ROW_ICON_SIZE } from './detail-rows.tsx';

interface OwnerSectionProps {
  privateDetails: NonNullable<PropertyDetail['privateDetails']>;
  onEdit: () => void;
  onRequestRedraw: () => void;
}

/** What only the listing's own agent sees and does. */
export function OwnerSection({ privateDetails, onEdit, onRequestRedraw }: OwnerSectionProps): ReactNode {
  const { t } = useTranslation('properties');
  const { callPhone } = useExternalApps();
  const { sellerPhone, accessNotes } = privateDetails;
  return (
    <Section title={t('ownerOnly')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Pencil} size={ROW_ICON_SIZE} />}
          title={t('editListing')}
          onPress={onEdit}
        />
        <ListRow
          leading={<IconTile icon={PencilRuler} size={ROW_ICON_SIZE} />}
          title={t('requestRedraw')}
          onPress={onRequestRedraw}
        />
        {sellerPhone !== null && (
          <ListRow
            leading={<IconTile icon={UserRound} tone="neutral" size={ROW_ICON_SIZE} />}
            title={formatPhone(sellerPhone)}
            subtitle={t('sellerPhone')}
            action={
              <IconButton
                variant="secondary"
                icon={Phone}
                label={t('callSeller')}
                onPress={() => callPhone(sellerPhone)}
              />
            }
          />
        )}
        {accessNotes !== '' && (
          <ListRow
            leading={<IconTile icon={KeyRound} tone="neutral" size={ROW_ICON_SIZE} />}
            title={accessNotes}
            subtitle={t('accessNotes')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
