import { fileURLToPath } from 'node:url';
import type { FileChooser, Locator } from '@playwright/test';

/** Presses `button`, and answers the picker that it opens with `files`. */
export async function chooseFiles(
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Returns the path of a demo image, such as `photos/kitchen-01.jpg`. */
export function getDemoImagePath(name: string): string {
  return fileURLToPath(new URL(`../../apps/server/dev/demo/media/${name}`, import.meta.url));
}
