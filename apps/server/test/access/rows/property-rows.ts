import { randomUUID } from 'node:crypto';
import * as developments from '@realtor/domain/developments/endpoints';
import * as myProperties from '@realtor/domain/my-properties/endpoints';
import type { Listing } from '@realtor/domain/my-properties/listing';
import { getPropertyEndpoint } from '@realtor/domain/properties/property-detail';
import * as search from '@realtor/domain/search/endpoints';
import type { PropertyFilter } from '@realtor/domain/search/filter';
import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import { AGENTS_ONLY, ALL_STAFF, defineRow, PAGE } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';
import { createImage, createImageUpload } from '../scenario-files.ts';

/** Everyone reads a listing, so a refused change is a 403. */
const LISTING_OWNER_ONLY = { owner: 200, others: 403 };

export function createListing({ districtId }: Scenario): Listing {
  return {
    districtId,
    status: 'active',
    dealType: 'sale',
    type: 'flat',
    address: '5 Arbat St',
    price: 20_000_000,
    rooms: 2,
    area: 60,
    floor: 3,
    floorsTotal: 9,
    description: 'Quiet yard',
    metroStation: 'Smolenskaya',
    metroWalkMinutes: 5,
    sellerPhone: '+79165550100',
    accessNotes: 'Ring twice',
  };
}

function createFilter({ districtId }: Scenario): PropertyFilter {
  return {
    dealType: 'sale',
    type: 'flat',
    districtIds: [districtId],
    rooms: [2],
    priceMin: 1,
    priceMax: 90_000_000,
    areaMin: 1,
    areaMax: 900,
    floorMin: 1,
    floorMax: 90,
    newBuildOnly: true,
  };
}

export const PROPERTY_ROWS = [
  defineRow(search.searchPropertiesEndpoint, ALL_STAFF, (scenario) => ({
    ...createFilter(scenario),
    ...PAGE,
    sortOrder: 'price_asc' as const,
  })),
  defineRow(search.countPropertiesEndpoint, ALL_STAFF, createFilter),
  defineRow(search.lookUpPropertiesEndpoint, ALL_STAFF, () => ({ ...PAGE, query: 'Usacheva' })),
  defineRow(search.saveSearchEndpoint, ALL_STAFF, (scenario) => ({ filter: createFilter(scenario) })),
  defineRow(search.listSearchHistoryEndpoint, ALL_STAFF, () => PAGE),
  defineRow(search.clearSearchHistoryEndpoint, ALL_STAFF, () => ({})),
  defineRow(getPropertyEndpoint, ALL_STAFF, ({ propertyId }) => ({ id: propertyId })),
  defineRow(developments.getDevelopmentEndpoint, ALL_STAFF, ({ developmentId }) => ({ id: developmentId })),
  defineRow(developments.listDevelopmentPropertiesEndpoint, ALL_STAFF, ({ developmentId }) => ({
    ...PAGE,
    id: developmentId,
  })),
  defineRow(myProperties.listMyPropertiesEndpoint, ALL_STAFF, () => ({
    ...PAGE,
    status: 'active' as const,
    query: 'Usacheva',
  })),
  defineRow(myProperties.createPropertyEndpoint, AGENTS_ONLY, (scenario) => ({
    ...createListing(scenario),
    id: randomUUID(),
  })),
  defineRow(
    myProperties.createPropertyEndpoint,
    { owner: 200, otherAgent: 404, admin: 404, others: 403 },
    (scenario) => ({
      ...createListing(scenario),
      id: randomUUID(),
      requestId: scenario.privateClient.requestId,
    }),
    'from a request',
  ),
  defineRow(myProperties.updatePropertyEndpoint, LISTING_OWNER_ONLY, (scenario) => ({
    ...createListing(scenario),
    id: scenario.propertyId,
  })),
  defineRow(
    signUploadEndpoint,
    LISTING_OWNER_ONLY,
    ({ propertyId }) => ({ target: 'property', targetId: propertyId, contentType: 'image/jpeg' }) as const,
    'listing',
  ),
  defineRow(myProperties.attachMediaEndpoint, LISTING_OWNER_ONLY, async (scenario) => ({
    id: scenario.propertyId,
    uploadId: await createImageUpload(scenario, 'owner', 'property', scenario.propertyId),
    kind: 'photo' as const,
  })),
  defineRow(myProperties.moveMediaEndpoint, LISTING_OWNER_ONLY, async (scenario) => ({
    id: scenario.propertyId,
    mediaId: (await createImage(scenario, 'photo')).id,
    toIndex: 0,
  })),
  defineRow(myProperties.deleteMediaEndpoint, LISTING_OWNER_ONLY, async (scenario) => ({
    id: scenario.propertyId,
    mediaId: (await createImage(scenario, 'photo')).id,
  })),
];
