import type { Page } from '@realtor/domain/api/pagination';
import { listMyPropertiesEndpoint } from '@realtor/domain/my-properties/endpoints';
import type { PropertyCard } from '@realtor/domain/properties/property';
import { lookUpPropertiesEndpoint } from '@realtor/domain/search/endpoints';
import Building from 'lucide-react-native/icons/building';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { PropertyRow } from '../../features/properties/property-row.tsx';
import { useProperty } from '../../features/properties/use-property.ts';
import { RowGroup, RowGroupItem } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Field } from '../../ui/field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useErrorText } from '../../ui/use-error-text.ts';

interface PropertyFieldProps {
  /** A property id. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Offers only the user's own listings. Otherwise a search covers every listing. */
  isOwnOnly: boolean;
  error?: string;
}

export function PropertyField({ value, onChange, isOwnOnly, error }: PropertyFieldProps): ReactNode {
  const { t } = useTranslation('internalRequests');
  const [isOpen, setIsOpen] = useState(false);

  function pickProperty(propertyId: string): void {
    onChange(propertyId);
    setIsOpen(false);
  }

  return (
    <>
      {value === null ? (
        <PickerField
          label={t('form.property')}
          icon={Building}
          valueText={null}
          placeholder={t(isOwnOnly ? 'picker.title' : 'picker.none')}
          error={error}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <ChosenProperty id={value} onPress={() => setIsOpen(true)} onRemove={() => onChange(null)} />
      )}
      <Sheet isTall isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('picker.title')}>
        <PropertyOptions isOwnOnly={isOwnOnly} onPick={pickProperty} />
      </Sheet>
    </>
  );
}

function ChosenProperty({
  id,
  onPress,
  onRemove,
}: {
  id: string;
  onPress: () => void;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation(['internalRequests', 'common']);
  const { translateError } = useErrorText();
  const { data: property, error } = useProperty(id);
  const action = <IconButton icon={X} variant="subtle" label={t('picker.remove')} onPress={onRemove} />;
  return (
    <Field label={t('form.property')}>
      <RowGroup>
        {property ? (
          <PropertyRow property={property} onPress={onPress} action={action} />
        ) : (
          <ListRow title={error ? translateError(error) : t('common:loading')} action={action} />
        )}
      </RowGroup>
    </Field>
  );
}

function PropertyOptions({
  isOwnOnly,
  onPick,
}: {
  isOwnOnly: boolean;
  onPick: (id: string) => void;
}): ReactNode {
  const { t } = useTranslation(['internalRequests', 'common']);
  const { api } = useUserScope();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const listings = usePagedQuery<Page<PropertyCard>>({
    queryKey: ['properties', 'internal-request-options', isOwnOnly, query],
    fetchPage: (offset) =>
      isOwnOnly || query === ''
        ? api.call(listMyPropertiesEndpoint, { query, offset })
        : api.call(lookUpPropertiesEndpoint, { query, offset }),
    keepsPreviousData: true,
  });
  const emptyTexts =
    query === ''
      ? { title: t('picker.emptyTitle'), message: t(isOwnOnly ? 'picker.ownOnly' : 'picker.anyListing') }
      : { title: t('common:noResults.title'), message: t('common:noResults.message') };

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('picker.search')} value={text} onChange={setText} />
      </Toolbar>
      <QueryContent query={listings} skeleton={<CardListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Building} tone="neutral" {...emptyTexts} />
          ) : (
            <PagedList
              query={listings}
              hasGaps={false}
              renderItem={({ item, index }) => (
                <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                  <PropertyRow property={item} onPress={() => onPick(item.id)} />
                </RowGroupItem>
              )}
            />
          )
        }
      </QueryContent>
    </>
  );
}
