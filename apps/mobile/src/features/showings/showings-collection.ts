import {
  cancelShowingEndpoint,
  createShowingEndpoint,
  editShowingEndpoint,
  recordShowingResultEndpoint,
  showingsContract,
} from '@realtor/domain/showings/endpoints';
import type { Showing } from '@realtor/domain/showings/showing';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';
import { describeShowingChange, describeShowingConflict } from './change-descriptions.ts';
import { applyShowingChange, type ShowingChange } from './showing-changes.ts';

export type ShowingSummary = Omit<Showing, 'revision' | 'notes'>;

const ENDPOINTS = {
  create: createShowingEndpoint,
  edit: editShowingEndpoint,
  cancel: cancelShowingEndpoint,
  result: recordShowingResultEndpoint,
};

/** The user's own showings, the earliest first. */
export const showingsCollection: CollectionDefinition<Showing, ShowingSummary, ShowingChange> = {
  contract: showingsContract,
  summarize: ({ revision: _revision, notes: _notes, ...summary }) => ({
    summary,
    searchText: '',
    sortKey: summary.startsAt,
  }),
  sortOrder: 'ascending',
  batchSize: 200,
  mutations: {
    getEndpoint: ({ kind }) => ENDPOINTS[kind],
    applyMutation: applyShowingChange,
    getTitle: ({ address }) => address,
    describeMutation: describeShowingChange,
    describeConflict: describeShowingConflict,
  },
};
