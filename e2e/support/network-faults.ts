import type { Page } from '@playwright/test';

type RestoreNetwork = () => Promise<void>;

function matchApiPath(page: Page, pathPattern: RegExp): (url: URL) => boolean {
  const previewOrigin = new URL(process.env.PREVIEW_URL ?? page.url()).origin;
  return (url) => url.origin !== previewOrigin && pathPattern.test(url.pathname);
}

/** Leaves matching API requests unanswered, which shows a loading state for the 10 s of the client's timeout. */
export async function holdRequests(page: Page, pathPattern: RegExp): Promise<RestoreNetwork> {
  const { promise: release, resolve } = Promise.withResolvers<void>();
  await page.route(matchApiPath(page, pathPattern), (route) => release.then(() => route.fallback()));
  return async () => resolve();
}

/** Answers matching API requests with status 500. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<RestoreNetwork> {
  const matcher = matchApiPath(page, pathPattern);
  const json = { code: 'internal_error', message: 'Failed by the test' };
  await page.route(matcher, (route) =>
    route.fulfill({ status: 500, json, headers: { 'access-control-allow-origin': '*' } }),
  );
  return () => page.unroute(matcher);
}

/** Drops matching API requests, all by default. Unlike `context.setOffline`, the preview itself can still load. */
export async function dropRequests(page: Page, pathPattern = /./): Promise<RestoreNetwork> {
  const matcher = matchApiPath(page, pathPattern);
  await page.route(matcher, (route) => route.abort());
  return () => page.unroute(matcher);
}
