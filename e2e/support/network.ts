import type { Page, Route } from '@playwright/test';
import { getServerUrl } from './server';

/** Returns the function that removes the interception. */
async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handleRoute: (route: Route) => unknown,
) {
  const matchesUrl = (url: URL) => url.origin === getServerUrl() && pathPattern.test(url.pathname);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** Fails the matching API requests, until the returned function is called. */
export function failRequests(page: Page, pathPattern: RegExp) {
  return interceptRequests(page, pathPattern, (route) => route.abort());
}

/** Delays the matching API requests, until the returned function is called. */
export async function delayRequests(page: Page, pathPattern: RegExp) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, pathPattern, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

/** Lets the server process the matching POST requests, but fails their responses. */
export function dropPostResponses(page: Page, pathPattern: RegExp) {
  return interceptRequests(page, pathPattern, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  });
}
