import { formatInteger } from '@realtor/domain/formats/numbers';
import { randomUUID } from 'node:crypto';
import {
  createPropertyEndpoint,
  listMyPropertiesEndpoint,
  updatePropertyEndpoint,
} from '@realtor/domain/my-properties/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClientRequest } from '../../../test/factories/client-requests.ts';
import { createDistrict, createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();
let agent;
let listing;

beforeEach(async () => {
  agent = await createStaff(api);
  listing = {
    id: randomUUID(),
    status: 'active',
    dealType: 'sale',
    type: 'flat',
    districtId: (await createDistrict(api)).id,
    address: '10 Efremova St',
    price: 14_900_000,
    rooms: 2,
    area: 54.3,
    floor: 7,
    floorsTotal: 17,
    description: '',
    metroStation: null,
    metroWalkMinutes: null,
    sellerPhone: null,
    accessNotes: '',
  };
});

function createListing(overrides = {}, user = agent) {
  return api.callAs(user, createPropertyEndpoint, { ...listing, ...overrides });
}

describe('creating', () => {
  test('makes the caller the owner', async () => {
    expect((await createListing()).body?.owner?.id).toBe(agent.id);
  });

  test('saves a price above 2^31', async () => {
    expect((await createListing({ price: 2_942_775_500 })).body?.price).toBe(2_942_775_500);
  });

  test("stores the seller's phone in E.164", async () => {
    const { body } = await createListing({ sellerPhone: '8 (912) 345-67-89' });

    expect(body?.privateDetails?.sellerPhone).toBe('+79123456789');
  });

  test('drops the rooms and floors of land', async () => {
    const { body } = await createListing({ type: 'land' });

    expect(body).toMatchObject({ rooms: null, floor: null, floorsTotal: null });
  });

  test('refuses a floor above the top floor', async () => {
    const { error } = await createListing({ floor: 19, floorsTotal: 17 });

    expect(error?.fieldErrors).toEqual({ floor: 'floor_above_total' });
  });

  test('refuses an unknown district', async () => {
    expect((await createListing({ districtId: 999_999 })).error?.code).toBe('unknown_district');
  });

  test('refuses a field that the owner may not set', async () => {
    expect((await createListing({ externalId: 'feed-1' })).status).toBe(400);
  });

  test('refuses office staff', async () => {
    const drafter = await createStaff(api, { role: 'staff', officeRole: 'drafter' });

    expect((await createListing({}, drafter)).error?.code).toBe('not_agent');
  });

  test('applies the later values when the same id is created twice', async () => {
    const first = await createListing({ price: 100 });

    const second = await createListing({ price: 200 });

    expect(second.body).toMatchObject({ number: first.body?.number, price: 200 });
  });

  test("refuses the id of a colleague's listing", async () => {
    await createListing();

    expect((await createListing({}, await createStaff(api))).error?.code).toBe('not_owner');
  });
});

describe('creating from a request', () => {
  test('links a sell request to the listing', async () => {
    const request = await createClientRequest(api, { ownerId: agent.id, type: 'sell' });

    await createListing({ requestId: request.id });

    const linkedRequests = await api.database
      .selectFrom('clientRequests')
      .select('id')
      .where('propertyId', '=', listing.id)
      .execute();
    expect(linkedRequests).toEqual([{ id: request.id }]);
  });

  test('refuses a buy request', async () => {
    const request = await createClientRequest(api, { ownerId: agent.id, type: 'buy' });

    expect((await createListing({ requestId: request.id })).error?.code).toBe('request_not_offering');
  });

  test('refuses a request that has a listing', async () => {
    const request = await createClientRequest(api, { ownerId: agent.id, type: 'let' });
    await createListing({ requestId: request.id });

    const { error } = await createListing({ id: randomUUID(), requestId: request.id });

    expect(error?.code).toBe('request_has_listing');
  });

  test("refuses a colleague's request", async () => {
    const request = await createClientRequest(api, { type: 'sell' });

    expect((await createListing({ requestId: request.id })).status).toBe(404);
  });
});

describe('editing', () => {
  test('changes the status', async () => {
    await createListing();

    const { body } = await api.callAs(agent, updatePropertyEndpoint, { ...listing, status: 'reserved' });

    expect(body?.status).toBe('reserved');
  });

  test('refuses a manager', async () => {
    await createListing();
    const manager = await createStaff(api, { role: 'staff', officeRole: 'manager' });

    expect((await api.callAs(manager, updatePropertyEndpoint, listing)).error?.code).toBe('not_owner');
  });
});

describe('listing', () => {
  async function listAddresses(input) {
    const { body } = await api.callAs(agent, listMyPropertiesEndpoint, input);
    return body?.items.map(({ address }) => address);
  }

  beforeEach(async () => {
    await createProperty(api, { ownerId: agent.id, address: 'ул. Фёдорова, 1', status: 'sold' });
    await createProperty(api, { ownerId: agent.id, address: '2 Lesnaya St', status: 'active' });
    await createProperty(api, { address: "A colleague's flat" });
  });

  test("returns only the caller's listings, newest first", async () => {
    expect(await listAddresses({})).toEqual(['2 Lesnaya St', 'ул. Фёдорова, 1']);
  });

  test('counts every status while one is filtered', async () => {
    const { body } = await api.callAs(agent, listMyPropertiesEndpoint, { status: 'sold' });

    expect(body).toMatchObject({
      items: [{ status: 'sold' }],
      totalCount: 1,
      statusCounts: { active: 1, reserved: 0, sold: 1, archived: 0 },
    });
  });

  test('finds an address in any case', async () => {
    expect(await listAddresses({ query: 'ФЕДОРОВА' })).toEqual(['ул. Фёдорова, 1']);
  });

  test('finds an address by an abbreviation with a dot', async () => {
    await createProperty(api, { ownerId: agent.id, address: 'улица Усачёва, 11' });

    expect(await listAddresses({ query: 'ул. Усачёва' })).toEqual(['улица Усачёва, 11']);
  });

  test('finds a listing by its number as the app prints it', async () => {
    const { number } = await createProperty(api, { ownerId: agent.id, address: 'Arbat St' });

    expect(await listAddresses({ query: `№ ${formatInteger(number)}` })).toEqual(['Arbat St']);
  });
});
