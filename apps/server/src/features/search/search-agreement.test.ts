import { REQUEST_TYPES } from '@realtor/domain/client-requests/client-request';
import { DEAL_TYPES, PROPERTY_TYPES, ROOM_OPTIONS } from '@realtor/domain/properties/property';
import { findReversedRanges, matchesFilter, SORT_ORDERS } from '@realtor/domain/search/filter';
import { createRequestFilter, fitsRequest } from '@realtor/domain/search/matching';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { createDevelopment } from '../../../test/factories/developments.ts';
import { createDistrict } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';
import { MAX_SORTED_MATCH_COUNT, searchPropertyIds } from './search-properties.ts';

const api = setUpTestApi();
const SEED = 7;
const DISTRICT_IDS = [1, 2, 3, 4];

// Few distinct values, so that ties and values exactly on a bound are common.
const price = fc.constantFrom(40_000, 9_000_000, 9_000_001, 18_000_000, 2_942_775_500);
const area = fc.constantFrom(18, 54.29, 54.3, 120.75);
const floor = fc.constantFrom(-1, 0, 1, 2, 17);
const dealType = fc.constantFrom(...DEAL_TYPES);
const propertyType = fc.constantFrom(...PROPERTY_TYPES);
const rooms = fc.subarray([...ROOM_OPTIONS]);
const districtIds = fc.subarray(DISTRICT_IDS);

let properties;

beforeAll(async () => {
  const owner = await createStaff(api);
  const development = await createDevelopment(api);
  await Promise.all(DISTRICT_IDS.map(() => createDistrict(api)));
  const row = fc.record({
    status: fc.constantFrom('active', 'active', 'active', 'reserved'),
    dealType,
    type: propertyType,
    districtId: fc.constantFrom(...DISTRICT_IDS),
    developmentId: fc.constantFrom(null, development.id),
    rooms: fc.option(fc.integer({ min: 0, max: 6 })),
    price,
    area,
    floor: fc.option(floor),
    createdAt: fc.constantFrom('2027-01-01T10:00:00Z', '2027-01-02T10:00:00Z'),
  });
  const rows = fc.sample(row, { seed: SEED, numRuns: MAX_SORTED_MATCH_COUNT * 3, unbiased: true });
  for (let start = 0; start < rows.length; start += 1000) {
    const batch = rows
      .slice(start, start + 1000)
      .map((fields) => ({ ...fields, ownerId: owner.id, address: 'A' }));
    await api.database.insertInto('properties').values(batch).execute();
  }
  properties = await api.database.selectFrom('properties').selectAll().orderBy('id').execute();
});

test('a request finds exactly the listings that fit it', async () => {
  const request = fc.record({
    type: fc.constantFrom(...REQUEST_TYPES),
    propertyType,
    budget: fc.option(price),
    rooms,
    districtIds,
  });

  await fc.assert(
    fc.asyncProperty(request, async (criteria) => {
      const filter = createRequestFilter(criteria);
      const page = { sortOrder: 'newest', limit: properties.length, offset: 0 };

      const foundIds = filter ? (await searchPropertyIds(api.database, filter, page)).ids : [];

      const fittingIds = properties.filter((property) => fitsRequest(property, criteria)).map(({ id }) => id);
      expect(foundIds.sort()).toEqual(fittingIds);
    }),
    { seed: SEED, numRuns: 150 },
  );
});

const SORT_VALUES = {
  newest: ({ createdAt }) => Date.parse(createdAt),
  price: (property) => property.price,
  area: (property) => property.area,
};

/** `properties` is ordered by id, and the sort is stable. */
function listExpectedIds(filter, sortOrder) {
  const [key, direction] = sortOrder.split('_');
  const ids = properties
    .filter((property) => matchesFilter(property, filter))
    .sort((first, second) => SORT_VALUES[key](first) - SORT_VALUES[key](second))
    .map(({ id }) => id);
  return direction === 'asc' ? ids : ids.reverse();
}

const filterFields = {
  dealType,
  type: propertyType,
  districtIds,
  rooms,
  priceMin: price,
  priceMax: price,
  areaMin: area,
  areaMax: area,
  floorMin: floor,
  floorMax: floor,
  newBuildOnly: fc.boolean(),
};

function createFilterArbitrary(maxFieldCount) {
  const fieldNames = fc.subarray(Object.keys(filterFields), { maxLength: maxFieldCount });
  return fieldNames
    .chain((names) => fc.record(Object.fromEntries(names.map((name) => [name, filterFields[name]]))))
    .filter((filter) => findReversedRanges(filter).length === 0);
}

test.each([
  ['broad', 1],
  ['narrow', 6],
])('a page of a %s search equals filtering and sorting in memory', async (_breadth, maxFieldCount) => {
  const page = fc.record({
    sortOrder: fc.constantFrom(...SORT_ORDERS),
    offset: fc.constantFrom(0, 20, 3000),
  });

  await fc.assert(
    fc.asyncProperty(createFilterArbitrary(maxFieldCount), page, async (filter, { sortOrder, offset }) => {
      const result = await searchPropertyIds(api.database, filter, { sortOrder, offset, limit: 20 });

      const expectedIds = listExpectedIds(filter, sortOrder);
      expect(result).toEqual({ ids: expectedIds.slice(offset, offset + 20), totalCount: expectedIds.length });
    }),
    { seed: SEED, numRuns: 80 },
  );
});
