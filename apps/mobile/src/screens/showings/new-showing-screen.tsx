import {
  type ClientRequest,
  isRequestClosed,
  isSearchRequest,
} from '@realtor/domain/client-requests/client-request';
import type { ShowingFields } from '@realtor/domain/showings/endpoints';
import { createChoiceFromCard, type PropertyChoice } from '@realtor/domain/showings/property-choice';
import { suggestStartTime } from '@realtor/domain/showings/schedule';
import { DEFAULT_REMINDER_MIN } from '@realtor/domain/showings/showing';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { useProperty } from '../../features/properties/use-property.ts';
import { createBooking } from '../../features/showings/showing-changes.ts';
import { showingsCollection } from '../../features/showings/showings-collection.ts';
import { useOffline } from '../../offline/hooks.ts';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { ShowingForm } from './showing-form.tsx';
import { useKnownProperties } from './use-known-properties.ts';

export function NewShowingScreen(): ReactNode {
  const { t } = useTranslation('showings');
  const params = useLocalSearchParams<{ requestId?: string; propertyId?: string }>();
  const { request, status } = useRequest(params.requestId || null);
  const openRequest = request && !isRequestClosed(request) ? request : null;
  const propertyId = params.propertyId || (openRequest?.propertyId ?? null);
  return (
    <Screen>
      <Header title={t('form.createTitle')} />
      {status === 'loading' && <CardListSkeleton cardCount={3} />}
      {status !== 'loading' && propertyId === null && <BookingForm request={openRequest} choice={null} />}
      {status !== 'loading' && propertyId !== null && (
        <PropertyBooking request={openRequest} propertyId={propertyId} />
      )}
    </Screen>
  );
}

/** Waits for the server only when the phone knows nothing of the listing. Without it, the form takes an address. */
function PropertyBooking({
  request,
  propertyId,
}: {
  request: ClientRequest | null;
  propertyId: string;
}): ReactNode {
  const { data: detail, error } = useProperty(propertyId);
  const knownChoice = useKnownProperties(request?.id ?? null).find(({ id }) => id === propertyId);
  const choice = detail ? createChoiceFromCard(detail) : knownChoice;
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && (choice || error)) {
    setHasSettled(true);
  }
  return hasSettled ? (
    <BookingForm request={request} choice={choice ?? null} />
  ) : (
    <CardListSkeleton cardCount={3} />
  );
}

function BookingForm({
  request,
  choice,
}: {
  request: ClientRequest | null;
  choice: PropertyChoice | null;
}): ReactNode {
  const { t } = useTranslation('showings');
  const { createId } = useAdapters();
  const offline = useOffline();
  const [id] = useState(createId);
  const [initialFields] = useState<ShowingFields>(() => ({
    requestId: request?.id ?? null,
    propertyId: choice?.id ?? null,
    address: choice?.address ?? (request && !isSearchRequest(request) ? request.address : ''),
    startsAt: suggestStartTime(new Date()).toISOString(),
    reminderMin: DEFAULT_REMINDER_MIN,
    notes: '',
  }));
  return (
    <ShowingForm
      showingId={null}
      initialFields={initialFields}
      initialProperty={choice}
      onSave={(fields, linkedParts) =>
        offline.enqueue(showingsCollection, createBooking(id, fields, linkedParts))
      }
      onSaved={() => {
        showSuccessToast(t('form.booked'));
        router.replace(`/showings/${id}`);
      }}
    />
  );
}
