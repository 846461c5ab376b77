import type { Unit } from '@realtor/domain/developments/development';
import { formatRooms } from '@realtor/domain/properties/property-formats';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useLanguage } from '../../ui/use-language.ts';

/** What is known about a unit that has no listing. It opens when mounted. */
export function UnlistedUnitSheet({ unit, onClose }: { unit: Unit; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['developments', 'common']);
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(true);
  const { floor, unitNo, rooms, status } = unit;
  const facts = [rooms !== null && formatRooms(rooms, language), t(`status.${status}`)];
  return (
    <Sheet
      title={t('unit', { floor, unitNo })}
      subtitle={facts.filter(Boolean).join(' · ')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <Text>{t('noListing')}</Text>
      <Button variant="muted" label={t('common:close')} onPress={() => setIsOpen(false)} />
    </Sheet>
  );
}
