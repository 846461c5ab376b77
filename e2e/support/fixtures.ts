import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';
import { DEMO_PASSWORD, type DemoAccountName, getDemoEmail } from '@realtor/server/dev/demo/accounts';
import { TestBackend } from '@realtor/server/test/test-backend';

export { expect };

/** The browser logs these for requests that a test fails on purpose; the app has handled them. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export interface DeviceOptions {
  /** The phone's text size setting. Any value but 1 needs `isMobile`. */
  fontScale: number;
}

interface Fixtures {
  /** The real server on a fresh copy of the demo data. */
  backend: TestBackend;
  /** Errors that any device logged. The test fails unless this stays empty. */
  loggedErrors: string[];
  /** Opens the preview on another device, with its own storage. */
  openDevice: () => Promise<Page>;
}

async function connectDevice(
  context: BrowserContext,
  backend: TestBackend,
  loggedErrors: string[],
  fontScale: number,
): Promise<void> {
  await context.addInitScript(`if (location.protocol === 'http:') {
    localStorage.setItem('api-url', '${backend.url}');
    localStorage.setItem('font-scale', '${fontScale}');
  }`);
  context.on('weberror', (event) => loggedErrors.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      loggedErrors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures & DeviceOptions>({
  fontScale: [1, { option: true }],
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  backend: async ({}, provide) => {
    const backend = new TestBackend();
    await backend.start(JSON.parse(process.env.BACKEND_TEMPLATE ?? ''));
    await provide(backend);
    await backend.stop();
  },
  // oxlint-disable-next-line no-empty-pattern -- as above
  loggedErrors: async ({}, provide) => {
    const loggedErrors: string[] = [];
    await provide(loggedErrors);
    expect(loggedErrors).toEqual([]);
  },
  // oxlint-disable-next-line no-empty-pattern -- as above
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),
  context: async ({ backend, loggedErrors, fontScale, context }, provide) => {
    await connectDevice(context, backend, loggedErrors, fontScale);
    await provide(context);
    await context.close();
  },
  openDevice: async ({ backend, loggedErrors, fontScale, browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await connectDevice(context, backend, loggedErrors, fontScale);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fills in and submits the sign-in form that `page` shows, without reloading the app. */
export async function submitSignInForm(page: Page, account: DemoAccountName): Promise<void> {
  await page.getByRole('textbox', { name: /^(E-mail|Эл\. почта)$/ }).fill(getDemoEmail(account));
  await page.getByRole('textbox', { name: /^(Password|Пароль)$/ }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: /^(Sign in|Войти)$/ }).click();
}

/** Signs in through the form, in either language, and waits for the tab bar. */
export async function signIn(page: Page, account: DemoAccountName = 'agent'): Promise<void> {
  await page.goto('/sign-in');
  await submitSignInForm(page, account);
  await expect(page.getByRole('tab', { name: /^(More|Ещё)$/ })).toBeVisible();
}

/** Closes the pushed screens and opens `path`, without restarting the app or its session. */
export async function navigateTo(page: Page, path: string): Promise<void> {
  await page.evaluate((link) => postMessage({ link }), path);
  await page.waitForURL(({ pathname }) => pathname === path.split('?')[0]);
}
