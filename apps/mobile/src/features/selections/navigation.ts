import { router } from 'expo-router';

function createRequestParams(requestId: string | null): { requestId?: string } {
  return requestId === null ? {} : { requestId };
}

export function openDraft(requestId: string | null): void {
  router.push({ pathname: '/selection', params: createRequestParams(requestId) });
}

export function openProperty(propertyId: string, requestId: string | null): void {
  router.push({ pathname: `/properties/${propertyId}`, params: createRequestParams(requestId) });
}

export function openNewShowing(propertyId: string, requestId: string | null): void {
  router.push({ pathname: '/showings/new', params: { propertyId, ...createRequestParams(requestId) } });
}
