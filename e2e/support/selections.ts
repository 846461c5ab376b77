import type { Page } from '@playwright/test';

/** Ticks the first `count` unticked listings of Results, with one tap each. */
export async function selectListings(page: Page, count: number): Promise<void> {
  const name = /^(Add to selection|Добавить в подборку)/;
  for (let index = 0; index < count; index += 1) {
    await page.getByRole('checkbox', { name, checked: false }).first().click();
  }
}

export function pressSelectionBar(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^(Selection|Подборка) \(\d+\)/ }).click();
}

export function extractLink(text: string | null | undefined): string {
  const [link] = text?.match(/http\S+\/s\/[0-9a-f]{32}/) ?? [];
  if (!link) {
    throw new Error(`text has no selection link: ${text}`);
  }
  return link;
}
