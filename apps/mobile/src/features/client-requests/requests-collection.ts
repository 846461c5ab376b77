import type { Endpoint } from '@realtor/domain/api/endpoint';
import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import {
  clientRequestsContract,
  completeRequestEndpoint,
  createRequestEndpoint,
  editRequestEndpoint,
  postponeRequestEndpoint,
  refuseRequestEndpoint,
  resumeRequestEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import { applyRequestChange, type RequestChange } from '@realtor/domain/client-requests/request-changes';
import { type RequestSummary, summarizeRequest } from '@realtor/domain/client-requests/request-summary';
import { addRequestCommentEndpoint } from '@realtor/domain/comments/endpoints';
import { normalizeSearchText } from '@realtor/domain/formats/search-text';
import type { CollectionDefinition } from '../../offline/collection-definition.ts';
import { describeRequestChange, describeRequestConflict } from './change-descriptions.ts';

const BATCH_SIZE = 100;

const ENDPOINTS_BY_KIND: Record<RequestChange['kind'], Endpoint> = {
  create: createRequestEndpoint,
  edit: editRequestEndpoint,
  postpone: postponeRequestEndpoint,
  resume: resumeRequestEndpoint,
  refuse: refuseRequestEndpoint,
  complete: completeRequestEndpoint,
  comment: addRequestCommentEndpoint,
};

/** The user's own client requests, newest first. */
export const requestsCollection: CollectionDefinition<ClientRequest, RequestSummary, RequestChange> = {
  contract: clientRequestsContract,
  summarize: (request) => ({
    summary: summarizeRequest(request),
    searchText: normalizeSearchText(`${request.clientName} ${request.address}`),
    phone: request.clientPhone,
    number: request.number,
    sortKey: request.createdAt,
  }),
  sortOrder: 'descending',
  batchSize: BATCH_SIZE,
  mutations: {
    getEndpoint: ({ kind }) => ENDPOINTS_BY_KIND[kind],
    applyMutation: applyRequestChange,
    getTitle: ({ clientName }) => clientName,
    describeMutation: describeRequestChange,
    describeConflict: describeRequestConflict,
  },
};
