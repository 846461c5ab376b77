import {
  cancelShowingEndpoint,
  createShowingEndpoint,
  editShowingEndpoint,
  recordShowingResultEndpoint,
  showingsContract,
} from '@realtor/domain/showings/endpoints';
import type { Showing, ShowingProperty } from '@realtor/domain/showings/showing';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';
import { describeShowingChange, describeShowingConflict } from './change-descriptions.ts';
import { applyShowingChange, type ShowingChange } from './showing-changes.ts';

/** What cards and reminders need of a showing. */
export type ShowingSummary = Pick<
  Showing,
  'id' | 'status' | 'startsAt' | 'address' | 'reminderMin' | 'outcome' | 'resultNote' | 'requestId' | 'client'
> & { property: Pick<ShowingProperty, 'photo' | 'thumbhash'> | null };

const ENDPOINTS = {
  create: createShowingEndpoint,
  edit: editShowingEndpoint,
  cancel: cancelShowingEndpoint,
  result: recordShowingResultEndpoint,
};

function summarizeShowing(showing: Showing): ShowingSummary {
  const { id, status, startsAt, address, reminderMin, outcome, resultNote, requestId, client } = showing;
  const property = showing.property && {
    photo: showing.property.photo,
    thumbhash: showing.property.thumbhash,
  };
  return { id, status, startsAt, address, reminderMin, outcome, resultNote, requestId, client, property };
}

/** The user's own showings, the earliest first. */
export const showingsCollection: CollectionDefinition<Showing, ShowingSummary, ShowingChange> = {
  contract: showingsContract,
  summarize: (showing) => ({ summary: summarizeShowing(showing), searchText: '', sortKey: showing.startsAt }),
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
