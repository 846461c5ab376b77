import type { PropertyDetail } from '@realtor/domain/properties/property-detail';
import { formatPrice } from '@realtor/domain/properties/property-formats';
import { isListingAvailable } from '@realtor/domain/selections/selection';
import { router, useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../api/failures.ts';
import { DevelopmentRow } from '../../features/developments/development-row.tsx';
import { LowestPaymentRow } from '../../features/mortgages/lowest-payment-row.tsx';
import { DETAIL_HEADER_HEIGHT, DetailHeader } from '../../features/properties/detail-header.tsx';
import { DetailHeading } from '../../features/properties/detail-heading.tsx';
import { DETAIL_PHOTO_HEIGHT, DetailPhotos } from '../../features/properties/detail-photos.tsx';
import { AgentRow, Characteristics, MapRow } from '../../features/properties/detail-rows.tsx';
import { KeyFacts } from '../../features/properties/key-facts.tsx';
import { OwnerSection } from '../../features/properties/owner-section.tsx';
import { useProperty } from '../../features/properties/use-property.ts';
import { ListingMarkBadge } from '../../features/selections/listing-mark-badge.tsx';
import { SharePropertyButton } from '../../features/selections/share-property-button.tsx';
import { Banner } from '../../ui/banner.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useRefreshControl } from '../../ui/use-refresh-control.tsx';
import { useRequestSelection } from '../selections/use-request-selection.ts';
import { FittingRequests } from './fitting-requests.tsx';
import { PropertyActions } from './property-actions.tsx';
import { PropertyFallback } from './property-fallback.tsx';

/** With `requestId`, the selection, the showing and the mortgage that start here belong to that request. */
export function PropertyScreen(): ReactNode {
  const { id, requestId } = useLocalSearchParams<{ id: string; requestId?: string }>();
  return <PropertyContent key={id} id={id} requestId={requestId} />;
}

function PropertyContent({ id, requestId }: { id: string; requestId: string | undefined }): ReactNode {
  const { t } = useTranslation('properties');
  const language = useLanguage();
  const query = useProperty(id);
  const refreshControl = useRefreshControl(query.refetch);
  const mark = useRequestSelection(requestId).marks.get(id);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const property = query.data;
  if (!property || getErrorCode(query.error) === 'not_found') {
    return <PropertyFallback query={query} />;
  }
  const { gallery, privateDetails, description } = property;
  return (
    <Screen isEdgeToEdge>
      <DetailHeader
        title={formatPrice(property, language)}
        isOpaque={isHeaderOpaque}
        action={<SharePropertyButton propertyId={id} />}
      />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > DETAIL_PHOTO_HEIGHT - DETAIL_HEADER_HEIGHT)
        }
      >
        <DetailPhotos
          gallery={gallery}
          onOpen={(imageId) => router.push({ pathname: `/properties/${id}/gallery`, params: { imageId } })}
        />
        <View style={styles.content}>
          {query.error !== null && <Banner icon={CloudOff} text={t('savedCopy')} />}
          <DetailHeading property={property} badge={<ListingMarkBadge mark={mark} />} />
          <KeyFacts property={property} />
          <PropertyLinks property={property} requestId={requestId} />
          {description !== '' && (
            <Text selectable style={styles.description}>
              {description}
            </Text>
          )}
          {privateDetails && (
            <OwnerSection
              privateDetails={privateDetails}
              onEdit={() => router.push(`/properties/${id}/edit`)}
              onRequestRedraw={() =>
                router.push({
                  pathname: '/internal-requests/new',
                  params: { kind: 'plan_redraw', propertyId: id },
                })
              }
            />
          )}
          <FittingRequests property={property} />
          <Characteristics property={property} />
        </View>
      </ScrollView>
      <PropertyActions property={property} requestId={requestId} />
    </Screen>
  );
}

function PropertyLinks({
  property,
  requestId,
}: {
  property: PropertyDetail;
  requestId: string | undefined;
}): ReactNode {
  const { dealType, price, development, owner, privateDetails } = property;
  const isOwnListing = privateDetails !== null;
  return (
    <RowGroup>
      {dealType === 'sale' && isListingAvailable(property) && (
        <LowestPaymentRow price={price} requestId={requestId} />
      )}
      {development && (
        <DevelopmentRow
          development={development}
          onPress={() => router.push({ pathname: `/developments/${development.id}`, params: { requestId } })}
        />
      )}
      {owner && !isOwnListing && <AgentRow agent={owner} onPress={() => router.push(`/staff/${owner.id}`)} />}
      <MapRow property={property} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  description: { lineHeight: 22 },
});
