import { type Favourite, favouritesContract, setFavouriteEndpoint } from '@realtor/domain/staff/favourites';
import { MAX_BATCH_SIZE } from '@realtor/domain/sync/collection';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';
import { staffMessages } from './messages.ts';

interface FavouriteChange {
  kind: 'set';
  recordId: string;
  input: { id: string; isFavourite: boolean };
  fullName: string;
}

export const favouritesCollection: CollectionDefinition<Favourite, null, FavouriteChange> = {
  contract: favouritesContract,
  summarize: ({ id }) => ({ summary: null, searchText: '', sortKey: id }),
  sortOrder: 'ascending',
  batchSize: MAX_BATCH_SIZE,
  mutations: {
    getEndpoint: () => setFavouriteEndpoint,
    applyMutation: (record, { input, fullName }) =>
      input.isFavourite ? (record ?? { id: input.id, revision: 0, fullName }) : null,
    getTitle: ({ fullName }) => fullName,
    describeMutation: ({ input }, { language }) => ({
      label: staffMessages[language][input.isFavourite ? 'starred' : 'unstarred'],
      text: '',
    }),
  },
};
