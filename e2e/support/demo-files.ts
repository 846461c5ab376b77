import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';

export function getDemoPlanPath(fileName: string): string {
  return fileURLToPath(new URL(`../../apps/server/dev/demo/media/plans/${fileName}`, import.meta.url));
}

/** Presses the button `sourceLabel` of the open file source sheet, and picks the file at `path`. */
export async function chooseFile(page: Page, sourceLabel: string, path: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceLabel }).click();
  await (await chooser).setFiles(path);
}
