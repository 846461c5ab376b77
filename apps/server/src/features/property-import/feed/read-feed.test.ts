import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { createStaff } from '../../../../test/factories/staff.ts';
import {
  createFeed,
  createOffer,
  setUpImportTests,
  writeTemporaryFile,
} from '../../../../test/property-import.ts';

const { api, runImport, readListings } = setUpImportTests();

const ADDRESS = '<address>Main St</address>';

test.each([
  [
    'a flat for sale',
    {},
    {
      externalId: '1',
      dealType: 'sale',
      type: 'flat',
      address: 'улица Усачёва, 11',
      price: 14_900_000,
      area: 64.2,
      rooms: 2,
    },
  ],
  ['the currency RUR', { price: '<value>100</value><currency>RUR</currency>' }, { price: 100 }],
  ['the currency rub', { price: '<value>100</value><currency>rub</currency>' }, { price: 100 }],
  ['the unit кв.м', { area: '<value>63.000</value><unit>кв.м</unit>' }, { area: 63 }],
  ['a studio without rooms', { rooms: undefined, studio: 'true' }, { rooms: 0 }],
  ['floor 0', { floor: '0', 'floors-total': '5' }, { floor: 0, floorsTotal: 5 }],
  [
    'a monthly rent',
    { type: 'аренда', price: '<value>75000</value><period>месяц</period>' },
    { dealType: 'rent', price: 75_000 },
  ],
  [
    'a yearly rent for a square metre',
    {
      type: 'rent',
      category: 'commercial',
      area: '<value>100</value>',
      price: '<value>24000</value><period>year</period><unit>sq. m</unit>',
    },
    { type: 'commercial', price: 200_000 },
  ],
  [
    'a plot',
    { category: 'участок', area: undefined, 'lot-area': '<value>12</value><unit>сотка</unit>' },
    { type: 'land', area: 1200 },
  ],
  [
    'a room by its own area',
    { category: 'комната', 'room-space': '<value>15</value>' },
    { type: 'room', area: 15 },
  ],
  [
    'a district',
    { location: `${ADDRESS}<sub-locality-name>B</sub-locality-name><district>A</district>` },
    { district: 'A' },
  ],
  [
    'a sub-locality as the district',
    { location: `${ADDRESS}<locality-name>C</locality-name><sub-locality-name>B</sub-locality-name>` },
    { district: 'B' },
  ],
  [
    'a locality as the district',
    { location: `${ADDRESS}<locality-name>C</locality-name>` },
    { district: 'C' },
  ],
  [
    'the first metro station with its own walking time',
    {
      location: `${ADDRESS}<district>A</district><metro><name>Сокол</name></metro><metro><name>Аэропорт</name><time-on-foot>9</time-on-foot></metro>`,
    },
    { metroStation: 'Сокол', metroWalkMinutes: null },
  ],
  [
    'a new-build',
    { 'new-flat': '1', 'building-name': 'Ривер Парк', 'ready-quarter': '3', 'built-year': '2028' },
    { development: 'Ривер Парк', completion: '3 кв. 2028' },
  ],
  ['a resale flat in a named building', { 'building-name': 'Ривер Парк' }, { development: null }],
  [
    'markup in a description',
    { description: '<![CDATA[A & B]]><br/>&laquo;C&raquo;' },
    { description: 'A & B\n«C»' },
  ],
])('reads %s', async (_name, elements, expected) => {
  const { problems } = await runImport('feed.xml', createFeed(createOffer('1', elements)));

  expect(problems).toEqual([]);
  expect(await readListings()).toMatchObject([expected]);
});

test.each([
  [
    'a foreign currency',
    { price: '<value>100</value><currency>USD</currency>' },
    '<price> must have RUB in <currency>, not "USD"',
  ],
  [
    'a daily rent',
    { type: 'аренда', price: '<value>100</value><period>день</period>' },
    'in <period>, not "день"',
  ],
  ['no price', { price: undefined }, 'the offer has no <price>'],
  ['a garage', { category: 'гараж' }, 'not "гараж"'],
  ['a floor above the building', { floor: '6', 'floors-total': '5' }, 'floor must be at most'],
])('rejects an offer with %s and imports the next', async (_name, elements, cause) => {
  const { problems } = await runImport('feed.xml', createFeed(createOffer('1', elements), createOffer('2')));

  expect(problems).toEqual([expect.stringMatching(`^line 2: .*${cause}`)]);
  expect(await readListings()).toMatchObject([{ externalId: '2' }]);
});

test('gives an offer to its sales agent when that is an agent of the company', async () => {
  const [defaultOwner, agent] = [await createStaff(api), await createStaff(api)];
  const offers = [agent.email, 'office@example.com'].map((email) =>
    createOffer(email, { 'sales-agent': `<email>${email}</email>` }),
  );

  await runImport('feed.xml', createFeed(...offers), { ownerEmail: defaultOwner.email });

  expect(await readListings()).toMatchObject([{ ownerId: agent.id }, { ownerId: defaultOwner.id }]);
});

test('does not resolve an external entity', async () => {
  const fileUrl = pathToFileURL(await writeTemporaryFile('entity.txt', 'file content'));
  const doctype = `<!DOCTYPE realty-feed [<!ENTITY external SYSTEM "${fileUrl.href}">]>`;

  await runImport('feed.xml', doctype + createFeed(createOffer('1', { description: '&external;' })));

  expect(await readListings()).toMatchObject([{ description: '&external;' }]);
});

test.each([
  ['is cut off', '<offer internal-id="2"><type>прод', 'line 3: the XML is malformed'],
  ['has a mismatched tag', createOffer('2').replace('</rooms>', '</room>'), 'line 3: the XML is malformed'],
  [
    'has a wrong closing tag of an offer',
    createOffer('2').replace('</offer>', '</realty-feed>'),
    'line 3: the XML is malformed',
  ],
  ['nests too deeply', '<a>'.repeat(40), 'nested more than 32 deep'],
  [
    'has an oversized offer',
    createOffer('2', { description: 'x'.repeat(1_200_000) }),
    'no offer ends within 1000000',
  ],
])('keeps the earlier offers of a feed that %s', async (_name, ending, cause) => {
  const { isComplete, problems } = await runImport(
    'feed.xml',
    `<realty-feed>\n${createOffer('1')}\n${ending}`,
  );

  expect(isComplete).toBe(false);
  expect(problems).toEqual([expect.stringContaining(cause)]);
  expect((await readListings())[0]).toMatchObject({ externalId: '1' });
});

test('refuses XML of another format', async () => {
  const { problems } = await runImport('feed.xml', '<Ads></Ads>');

  expect(problems).toEqual([expect.stringContaining('the root element must be <realty-feed>, not <Ads>')]);
});
