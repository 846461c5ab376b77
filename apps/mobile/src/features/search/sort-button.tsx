import { SORT_ORDERS, type SortOrder } from '@realtor/domain/search/filter';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';

export function SortButton({
  value,
  onChange,
}: {
  value: SortOrder;
  onChange: (value: SortOrder) => void;
}): ReactNode {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);

  function selectOrder(sortOrder: SortOrder): void {
    onChange(sortOrder);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={`${t('sort.title')}: ${t(`sort.${value}`)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('sort.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {SORT_ORDERS.map((sortOrder) => (
            <OptionRow
              key={sortOrder}
              label={t(`sort.${sortOrder}`)}
              isSelected={sortOrder === value}
              onPress={() => selectOrder(sortOrder)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
