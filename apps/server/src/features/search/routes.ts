import {
  clearSearchHistoryEndpoint,
  countPropertiesEndpoint,
  listSearchHistoryEndpoint,
  lookUpPropertiesEndpoint,
  saveSearchEndpoint,
  searchPropertiesEndpoint,
} from '@realtor/domain/search/endpoints';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { readPropertyCards } from '../properties/property-cards.ts';
import { lookUpProperties } from './look-up-properties.ts';
import { clearSearchHistory, listSearchHistory, saveSearch } from './search-history.ts';
import { countProperties, searchPropertyIds } from './search-properties.ts';

export function registerSearchRoutes(router: Router, dependencies: Dependencies): void {
  const { database, getNow } = dependencies;

  router.addRoute(searchPropertiesEndpoint, async ({ input: { sortOrder, limit, offset, ...filter } }) => {
    const { ids, totalCount } = await searchPropertyIds(database, filter, { sortOrder, limit, offset });
    return { items: await readPropertyCards(dependencies, ids), totalCount };
  });

  router.addRoute(countPropertiesEndpoint, async ({ input }) => ({
    totalCount: await countProperties(database, input),
  }));

  router.addRoute(lookUpPropertiesEndpoint, async ({ input: { query, limit, offset } }) => {
    const { propertyIds, developments } = await lookUpProperties(database, query);
    const items = await readPropertyCards(dependencies, propertyIds.slice(offset, offset + limit));
    return { items, totalCount: propertyIds.length, developments };
  });

  router.addRoute(listSearchHistoryEndpoint, ({ input, user }) =>
    listSearchHistory(database, user.id, input),
  );

  router.addRoute(saveSearchEndpoint, ({ input, user }) =>
    saveSearch(database, user.id, input.filter, getNow()),
  );

  router.addRoute(clearSearchHistoryEndpoint, async ({ user }) => {
    await clearSearchHistory(database, user.id);
    return {};
  });
}
