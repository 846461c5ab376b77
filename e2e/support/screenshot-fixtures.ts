import { basename, join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from './contact-sheets.ts';
import { expect, test as base } from './fixtures.ts';
import { getButton, pressButton } from './locators.ts';

const SETTLE_DURATION_MS = 400;
/** Together they cover both themes and both languages. */
const ACCESSIBILITY_VARIANTS = ['light-en', 'dark-ru'];

type Name = string | RegExp;

interface ScreenshotFixtures {
  /** Picks the text of the current variant's language, for locators. */
  localize: <Text>(english: Text, russian: Text) => Text;
  /** A string must be the whole accessible name. `russian` defaults to `english`, for demo data. */
  getButton: (english: Name, russian?: Name) => Locator;
  pressButton: (english: Name, russian?: Name) => Promise<void>;
  /** Presses the first control of `role` with the name. */
  pressControl: (role: Parameters<Page['getByRole']>[0], english: Name, russian?: Name) => Promise<void>;
  /** Saves `screenshots/<variant>/<spec file>/<name>.png`, and in `ACCESSIBILITY_VARIANTS` checks accessibility. */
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
  getButton: ({ page, localize }, provide) =>
    provide((english, russian = english) => getButton(page, localize(english, russian))),
  pressButton: ({ page, localize }, provide) =>
    provide((english, russian = english) => pressButton(page, localize(english, russian))),
  pressControl: ({ page, localize }, provide) =>
    provide((role, english, russian = english) =>
      page
        .getByRole(role, { name: localize(english, russian), exact: true })
        .first()
        .click(),
    ),
  capture: ({ page }, provide, { project, file }) =>
    provide(async (name, otherPage = page) => {
      await waitForImages(otherPage);
      await otherPage.screenshot({
        path: join(SCREENSHOT_DIRECTORY, project.name, basename(file, '.spec.ts'), `${name}.png`),
      });
      if (ACCESSIBILITY_VARIANTS.includes(project.name)) {
        expect.soft(await findSeriousViolations(otherPage), `accessibility of ${name}`).toEqual([]);
      }
    }),
});
