import type { PropertyFilter } from '@realtor/domain/search/filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistrictsField } from '../../features/districts/district-fields.tsx';
import { FilterActions } from '../../features/search/filter-actions.tsx';
import { FilterFields } from '../../features/search/filter-fields.tsx';
import type { FilterForm } from '../../features/search/use-filter-form.ts';
import { ScrollContent } from '../../ui/scroll-content.tsx';

export function FilterContent({
  form,
  onFind,
}: {
  form: FilterForm;
  onFind: (filter: PropertyFilter) => void;
}): ReactNode {
  const { t } = useTranslation('search');
  return (
    <ScrollContent footer={<FilterActions form={form} onFind={onFind} />}>
      <FilterFields
        form={form}
        districtField={
          <DistrictsField
            label={t('filter.district')}
            value={form.values.districtIds ?? []}
            onChange={(districtIds) => form.update({ districtIds })}
          />
        }
      />
    </ScrollContent>
  );
}
