/**
 * A request's matches have routes outside the tabs. Pushing a route of the Search tab
 * over the request would mount a second tab navigator, whose Search tab has no way to its root.
 */
export function getSearchPaths(requestId: string | undefined): { results: string; filter: string } {
  return requestId
    ? { results: '/matches', filter: '/matches/filter' }
    : { results: '/results', filter: '/filter' };
}
