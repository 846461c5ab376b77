import { expect, test } from 'vitest';
import { CSV_HEADER, setUpImportTests } from '../../../../test/property-import.ts';

const { runImport, readListings } = setUpImportTests();

const ROW = 'A1,sale,flat,Арбат,"Поварская, 8",14900000,2,64.2,7,17';
const LISTING = {
  externalId: 'A1',
  dealType: 'sale',
  type: 'flat',
  district: 'Арбат',
  address: 'Поварская, 8',
  price: 14_900_000,
  rooms: 2,
  area: 64.2,
  floor: 7,
  floorsTotal: 17,
};
const SEMICOLON_HEADER = CSV_HEADER.replaceAll(',', ';');

test.each([
  ['a clean file', `${CSV_HEADER}\n${ROW}\n`],
  [
    'a file as Excel saves it',
    `\ufeff${SEMICOLON_HEADER}\r\nA1;sale;flat;Арбат;Поварская, 8;14\u00a0900\u00a0000,00 ₽;2;64,2;7;17\r\n`,
  ],
  [
    'tabs',
    `${CSV_HEADER.replaceAll(',', '\t')}\nA1\tsale\tflat\tАрбат\tПоварская, 8\t14900000\t2\t64.2\t7\t17`,
  ],
  ['title lines above the header', `sep=,\n"Listings, January"\n\n${CSV_HEADER}\n${ROW}`],
  ['blank rows', `${CSV_HEADER}\n\n${ROW}\n,,,,,,,,,\n`],
  ['capitals and spaces in the header', `${CSV_HEADER.toUpperCase().replaceAll('_', ' ')}\n${ROW}`],
  [
    'spaces after the delimiters',
    `${CSV_HEADER}\nA1, sale, flat, Арбат, "Поварская, 8", 14900000, 2, 64.2, 7, 17`,
  ],
  ['Russian type names', `${CSV_HEADER}\n${ROW.replace('sale,flat', 'Продажа,Квартира')}`],
  ['a row without its empty last cells', `${CSV_HEADER},development,completion\n${ROW}`],
])('reads %s', async (_name, content) => {
  const { problems } = await runImport('listings.csv', content);

  expect(problems).toEqual([]);
  expect(await readListings()).toMatchObject([LISTING]);
});

const WINDOWS_1251_FILE = Buffer.from(
  `${CSV_HEADER}\nA1,sale,flat,\xc0\xf0\xe1\xe0\xf2,8 Main St,100,2,64,7,17`,
  'latin1',
);

test('refuses bytes that are not UTF-8, and names the option', async () => {
  const { isComplete, problems } = await runImport('listings.csv', WINDOWS_1251_FILE);

  expect(isComplete).toBe(false);
  expect(problems).toEqual([expect.stringContaining('--encoding')]);
  expect(await readListings()).toEqual([]);
});

test('decodes the encoding that is named', async () => {
  await runImport('listings.csv', WINDOWS_1251_FILE, { encoding: 'windows-1251' });

  expect(await readListings()).toMatchObject([{ district: 'Арбат' }]);
});

test('counts title lines, blank lines and line breaks inside cells in line numbers', async () => {
  const lines = [
    'Title',
    `${CSV_HEADER},description`,
    `${ROW},"First`,
    'second"',
    '',
    'A2,sale,flat,Арбат,,100,2,64,7,17,',
  ];

  const { problems } = await runImport('listings.csv', lines.join('\r\n'));

  expect(problems).toEqual(['line 6: address is empty']);
});

test('keeps quotes inside an unquoted cell', async () => {
  await runImport('listings.csv', `${CSV_HEADER}\nA1,sale,flat,Арбат,ЖК "Ривер",100,2,64,7,17`);

  expect(await readListings()).toMatchObject([{ address: 'ЖК "Ривер"' }]);
});

test.each([
  [
    'an unquoted decimal comma',
    ROW.replace('64.2', '64,2'),
    'line 2: the row has 11 cells, but the header has 10',
  ],
  ['missing cells', ROW.replace(',7,17', ''), 'line 2: the row has 8 cells, but the header has 10'],
  [
    'an unclosed quote',
    'A1,sale,flat,Арбат,"First St,100,2,64,7,17\nA2,sale,flat,Арбат,"Second St",200,2,64,7,17',
    'line 2: a quote is not closed, so the row runs to line 3',
  ],
])('rejects a row with %s', async (_name, rows, expectedProblem) => {
  const { problems } = await runImport('listings.csv', `${CSV_HEADER}\n${rows}`);

  expect(problems).toEqual([expectedProblem]);
});

test('imports the rows before a quote that is never closed', async () => {
  const { problems } = await runImport('listings.csv', `${CSV_HEADER}\n${ROW}\nA2,sale,flat,"Арбат`);

  expect(problems).toEqual([expect.stringContaining('line 3: a quote is not closed')]);
  expect(await readListings()).toMatchObject([LISTING]);
});

test.each([
  ['no content', '', 'no header row'],
  ['a missing column', CSV_HEADER.replace('price,', ''), 'lacks the columns price'],
  ['a repeated column', `${CSV_HEADER},price`, 'names the column price twice'],
  ['a row past the size limit', `${CSV_HEADER}\n${'x'.repeat(1_100_000)}`, 'exceeds 1000000'],
])('refuses a file with %s', async (_name, content, cause) => {
  const { isComplete, problems } = await runImport('listings.csv', content);

  expect(isComplete).toBe(false);
  expect(problems).toEqual([expect.stringContaining(cause)]);
});

test('warns about a column that it does not know', async () => {
  const { isComplete, problems } = await runImport('listings.csv', `${CSV_HEADER},metro\n${ROW},Арбатская`);

  expect(isComplete).toBe(true);
  expect(problems).toEqual(['line 1: ignoring the columns "metro"']);
});
