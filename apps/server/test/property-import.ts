import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, onTestFinished } from 'vitest';
import { type FileImport, importFile } from '../src/features/property-import/import-file.ts';
import { createImportReporter } from '../src/features/property-import/import-reporter.ts';
import { createStaff } from './factories/staff.ts';
import { setUpTestApi } from './test-api.ts';

export const CSV_HEADER = 'external_id,deal_type,type,district,address,price,rooms,area,floor,floors_total';

const OFFER_ELEMENTS = {
  type: 'продажа',
  category: 'квартира',
  location: '<locality-name>Москва</locality-name><address>улица Усачёва, 11</address>',
  price: '<value>14900000</value><currency>RUB</currency>',
  area: '<value>64.20</value><unit>кв. м</unit>',
  rooms: '2',
};

/** Returns an `<offer>` on one line. An element that is set to undefined is left out. */
export function createOffer(
  id: string,
  elements: Record<string, string | undefined> = {},
  extraXml = '',
): string {
  const xml = Object.entries<string | undefined>({ ...OFFER_ELEMENTS, ...elements })
    .map(([name, content]) => (content === undefined ? '' : `<${name}>${content}</${name}>`))
    .join('');
  return `<offer internal-id="${id}">${xml}${extraXml}</offer>`;
}

/** The first offer is on line 2. */
export function createFeed(...offers: string[]): string {
  return [
    '<realty-feed xmlns="http://webmaster.yandex.ru/schemas/feed/realty/2010-06">',
    ...offers,
    '</realty-feed>',
  ].join('\n');
}

/** Writes a file that is deleted when the current test ends, and returns its path. */
export async function writeTemporaryFile(name: string, content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'realtor-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, name), content);
  return join(directory, name);
}

/** Runs a backend whose listings are deleted before each test of the calling file. */
export function setUpImportTests() {
  const api = setUpTestApi();
  beforeEach(async () => {
    for (const table of ['properties', 'developments', 'districts'] as const) {
      await api.database.deleteFrom(table).execute();
    }
  });

  async function runImport(fileName: string, content: string | Buffer, options: Partial<FileImport> = {}) {
    const messages: string[] = [];
    const problems: string[] = [];
    const isComplete = await importFile({
      path: await writeTemporaryFile(fileName, content),
      encoding: 'utf-8',
      ownerEmail: (await createStaff(api)).email,
      allowedHosts: [],
      database: api.database,
      openMediaStorage: () => api.dependencies.mediaStorage,
      reporter: createImportReporter({
        log: (line) => messages.push(line),
        error: (line) => problems.push(line),
      }),
      ...options,
    });
    return { isComplete, messages, problems };
  }

  function readListings() {
    return api.database
      .selectFrom('properties')
      .innerJoin('districts', 'districts.id', 'districtId')
      .leftJoin('developments', 'developments.id', 'developmentId')
      .selectAll('properties')
      .select(['districts.name as district', 'developments.name as development', 'completion'])
      .orderBy('number')
      .execute();
  }

  return { api, runImport, readListings };
}
