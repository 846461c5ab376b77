import { updatePropertyEndpoint } from '@realtor/domain/my-properties/endpoints';
import { getPropertyValues } from '@realtor/domain/my-properties/listing-form';
import type { PropertyDetail } from '@realtor/domain/properties/property-detail';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { useListingDraft } from '../../features/my-properties/listing-draft.ts';
import { useEditedProperty } from '../../features/my-properties/queries.ts';
import { ListingFormSkeleton } from '../../features/my-properties/skeletons.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/go-back.ts';
import { Header } from '../../ui/header.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ListingForm } from './listing-form.tsx';

export function EditPropertyScreen(): ReactNode {
  const { t } = useTranslation(['myProperties', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useUserScope();
  const propertyQuery = useEditedProperty(id);
  return (
    <Screen>
      <Header title={t('form.editTitle')} subtitle={propertyQuery.data?.address} />
      <QueryContent query={propertyQuery} skeleton={<ListingFormSkeleton />}>
        {(property) =>
          property.owner?.id === user.id ? (
            <EditPropertyForm key={property.id} property={property} />
          ) : (
            <EmptyState
              icon={Lock}
              tone="neutral"
              title={t('form.notOwner')}
              message={t('errors.not_owner')}
              action={{ label: t('common:goBack'), onPress: goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function EditPropertyForm({ property }: { property: PropertyDetail }): ReactNode {
  const { api } = useUserScope();
  const draftQuery = useListingDraft({ propertyId: property.id });
  return (
    <QueryContent query={draftQuery} skeleton={<ListingFormSkeleton />}>
      {(draft) => (
        <ListingForm
          draft={draft}
          initialValues={getPropertyValues(property)}
          gallery={property.gallery}
          saveListing={(listing) => api.call(updatePropertyEndpoint, { ...listing, id: property.id })}
          onSaved={goBack}
        />
      )}
    </QueryContent>
  );
}
