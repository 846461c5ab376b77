import { normalizeSearchText, splitSearchWords } from '@realtor/domain/formats/search-text';
import {
  createChoiceFromCard,
  createChoiceFromSelection,
  createChoiceFromShowing,
  type PropertyChoice,
} from '@realtor/domain/showings/property-choice';
import { useMemo } from 'react';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { useRecentProperties } from '../../features/properties/use-recent-properties.ts';
import { useShowings } from '../../features/showings/use-showings.ts';

/**
 * Returns the listings that the phone holds, the likeliest first: those sent to the client of `requestId`
 * and not turned down, then those opened lately, then those on other showings.
 */
export function useKnownProperties(requestId: string | null): PropertyChoice[] {
  const { request } = useRequest(requestId);
  const { data: recentCards } = useRecentProperties();
  const { showings } = useShowings();
  return useMemo(() => {
    const sentItems = request?.selections.flatMap(({ items }) => items) ?? [];
    const sentProperties = [
      ...sentItems.filter(({ reaction }) => reaction === 'liked'),
      ...sentItems.filter(({ reaction }) => reaction === null),
    ].map(({ property }) => createChoiceFromSelection(property));
    const choicesById = new Map<string, PropertyChoice>();
    for (const choice of [
      ...sentProperties,
      ...(recentCards ?? []).map(createChoiceFromCard),
      ...showings.map(createChoiceFromShowing).reverse(),
    ]) {
      if (choice && !choicesById.has(choice.id)) {
        choicesById.set(choice.id, choice);
      }
    }
    return [...choicesById.values()];
  }, [request, recentCards, showings]);
}

/** Returns the choices whose address or metro station contains every word of `query`. */
export function searchChoices(choices: PropertyChoice[], query: string): PropertyChoice[] {
  const words = splitSearchWords(query);
  return choices.filter(({ address, property }) => {
    const searchText = normalizeSearchText(`${address} ${property.metroStation ?? ''}`);
    return words.every((word) => searchText.includes(word));
  });
}
