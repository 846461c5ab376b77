import { glob, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

export const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

const COLUMN_COUNT = 5;
const TILES_PER_SHEET = 10;
const TILE = { width: 390, height: 844, margin: 16, captionHeight: 28 };
const SHEET_BACKGROUND = '#DDDEDA';

/** Writes `<variant>/<area>-N.png` for each `<variant>/<area>/` that has gained a screenshot since `since`. */
export async function createContactSheets(since: Date): Promise<void> {
  for await (const entry of glob('*/*', { cwd: SCREENSHOT_DIRECTORY, withFileTypes: true })) {
    const directory = join(entry.parentPath, entry.name);
    if (!entry.isDirectory()) {
      continue;
    }
    const names = (await readdir(directory)).sort();
    const statistics = await Promise.all(names.map((name) => stat(join(directory, name))));
    if (statistics.every(({ mtime }) => mtime < since)) {
      continue;
    }
    for (let start = 0; start < names.length; start += TILES_PER_SHEET) {
      const sheet = await drawSheet(directory, names.slice(start, start + TILES_PER_SHEET));
      await writeFile(`${directory}-${start / TILES_PER_SHEET + 1}.png`, sheet);
    }
  }
}

async function drawSheet(directory: string, names: string[]): Promise<Buffer> {
  const cellWidth = TILE.width + TILE.margin;
  const cellHeight = TILE.height + TILE.captionHeight + TILE.margin;
  const layers = [];
  for (const [index, name] of names.entries()) {
    const left = TILE.margin + (index % COLUMN_COUNT) * cellWidth;
    const top = TILE.margin + Math.floor(index / COLUMN_COUNT) * cellHeight;
    const image = sharp(join(directory, name)).resize(TILE.width, TILE.height, { fit: 'inside' });
    layers.push(
      { input: { text: { text: name.replace('.png', ''), dpi: 96, rgba: true } }, left, top },
      { input: await image.toBuffer(), left, top: top + TILE.captionHeight },
    );
  }
  const width = TILE.margin + Math.min(names.length, COLUMN_COUNT) * cellWidth;
  const height = TILE.margin + Math.ceil(names.length / COLUMN_COUNT) * cellHeight;
  return sharp({ create: { width, height, channels: 3, background: SHEET_BACKGROUND } })
    .composite(layers)
    .png()
    .toBuffer();
}
