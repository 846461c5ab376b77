import type { Page } from '@playwright/test';

/** The browser's time zone in playwright.config.ts. */
const TIME_ZONE = 'Europe/Moscow';

/** Sets the date and time of the open showing form, in either language. */
export async function pickShowingStart(page: Page, start: Date): Promise<void> {
  const [date = '', time = ''] = start
    .toLocaleString('sv-SE', { timeZone: TIME_ZONE })
    .slice(0, 16)
    .split(' ');
  await pickValue(page, /^(Date|Дата)/, date);
  await pickValue(page, /^(Time|Время)/, time);
}

async function pickValue(page: Page, label: RegExp, value: string): Promise<void> {
  const field = page.getByRole('button', { name: label });
  await field.click();
  await page.getByRole('textbox', { name: label }).fill(value);
  await field.click();
}
