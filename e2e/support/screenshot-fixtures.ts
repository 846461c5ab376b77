import { basename, join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from './contact-sheets.ts';
import { test as base, expect } from './fixtures.ts';

const SETTLE_DURATION_MS = 400;

interface ScreenshotFixtures {
  /** Picks the text of the current variant's language, for locators. */
  localize: (english: string, russian: string) => string;
  /** Saves `screenshots/<variant>/<spec file>/<name>.png`, and in the first variant checks accessibility. */
  capture: (name: string, otherPage?: Page) => Promise<void>;
}

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // A phone scrolls by touch, so the rule about scrolling with a keyboard does not apply.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

export const test = base.extend<ScreenshotFixtures>({
  localize: ({ locale }, provide) => provide((english, russian) => (locale === 'ru-RU' ? russian : english)),
  capture: ({ page }, provide, { project, file }) =>
    provide(async (name, otherPage = page) => {
      await waitForImages(otherPage);
      await otherPage.screenshot({
        path: join(SCREENSHOT_DIRECTORY, project.name, basename(file, '.spec.ts'), `${name}.png`),
      });
      if (project.name === 'light-en') {
        expect.soft(await findSeriousViolations(otherPage), `accessibility of ${name}`).toEqual([]);
      }
    }),
});
