import { formatInitials } from '@realtor/domain/formats/initials';
import type { Language } from '@realtor/domain/formats/language';
import { formatPhone } from '@realtor/domain/formats/phone';
import {
  formatMetro,
  formatPrice,
  formatPricePerArea,
  formatPropertySummary,
} from '@realtor/domain/properties/property-formats';
import { getStatusLabelKey } from '@realtor/domain/properties/property-labels';
import { isListingAvailable } from '@realtor/domain/selections/selection';
import { formatSelectionTitle } from '@realtor/domain/selections/selection-formats';
import { CLIENT_MESSAGES } from './client-messages.ts';
import type { PublicListing, PublicSelection } from './public-selection.ts';
import { getImagePath, getPagePath } from './selection-links.ts';

export type SelectionView = ReturnType<typeof createSelectionView>;

/** The formatted text and the paths that the page and the e-mail share. */
export function createSelectionView({ token, language, message, agent, listings }: PublicSelection) {
  return {
    language,
    messages: CLIENT_MESSAGES[language],
    title: formatSelectionTitle(listings, language),
    message,
    pagePath: getPagePath(token),
    // The contacts of someone who has left the agency are no longer the agency's to show.
    agent: agent.isActive
      ? { ...agent, initials: formatInitials(agent.fullName), phoneText: formatPhone(agent.phone) }
      : null,
    listings: listings.map((listing) => createListingView(listing, token, language)),
  };
}

export function getListingAnchor(listingNumber: number): string {
  return `listing-${listingNumber}`;
}

function createListingView(listing: PublicListing, token: string, language: Language) {
  const images = listing.media.map((image) => ({
    ...image,
    cardPath: getImagePath(token, image.id, 'card'),
    fullPath: getImagePath(token, image.id, 'full'),
  }));
  return {
    ...listing,
    anchor: getListingAnchor(listing.number),
    priceText: formatPrice(listing, language),
    pricePerAreaText: listing.dealType === 'sale' ? formatPricePerArea(listing, language) : null,
    summary: formatPropertySummary(listing, language),
    metroText: formatMetro(listing, language),
    isAvailable: isListingAvailable(listing),
    statusText: formatStatus(listing, language),
    photos: images.filter(({ kind }) => kind === 'photo'),
    plans: images.filter(({ kind }) => kind === 'plan'),
  };
}

function formatStatus(listing: PublicListing, language: Language): string | null {
  const labelKey = getStatusLabelKey(listing);
  return labelKey === 'active' ? null : CLIENT_MESSAGES[language].statuses[labelKey];
}
