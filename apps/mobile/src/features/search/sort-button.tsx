import { SORT_ORDERS, type SortOrder } from '@realtor/domain/search/filter';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';
import { OptionSheet } from '../../ui/option-sheet.tsx';

export function SortButton({
  value,
  onChange,
}: {
  value: SortOrder;
  onChange: (value: SortOrder) => void;
}): ReactNode {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={`${t('sort.title')}: ${t(`sort.${value}`)}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('sort.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={SORT_ORDERS}
        getOptionLabel={(sortOrder) => t(`sort.${sortOrder}`)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
