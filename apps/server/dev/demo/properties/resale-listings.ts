import type { SimpleFaker } from '@faker-js/faker';
import type { DealType, PropertyStatus, PropertyType } from '@realtor/domain/properties/property';
import { type DemoListing, PLAN_AREAS, type PlanRoomCount, roundToStep } from './demo-listing.ts';
import { createDescription } from './descriptions.ts';
import { CITY_DISTRICTS, SUBURBAN_DISTRICTS } from './districts.ts';

/** `priceFactor` scales the district's price per square metre of a flat. */
const LISTING_GROUPS: { type: PropertyType; dealType: DealType; count: number; priceFactor: number }[] = [
  { type: 'flat', dealType: 'sale', count: 170, priceFactor: 1 },
  { type: 'flat', dealType: 'rent', count: 70, priceFactor: 0.0055 },
  { type: 'house', dealType: 'sale', count: 16, priceFactor: 1.1 },
  { type: 'house', dealType: 'rent', count: 6, priceFactor: 0.007 },
  { type: 'room', dealType: 'sale', count: 10, priceFactor: 1.05 },
  { type: 'room', dealType: 'rent', count: 10, priceFactor: 0.007 },
  { type: 'commercial', dealType: 'sale', count: 9, priceFactor: 1.15 },
  { type: 'commercial', dealType: 'rent', count: 12, priceFactor: 0.009 },
  { type: 'land', dealType: 'sale', count: 8, priceFactor: 0.045 },
  { type: 'land', dealType: 'rent', count: 2, priceFactor: 0.0003 },
];

const STATUS_WEIGHTS: { value: PropertyStatus; weight: number }[] = [
  { value: 'active', weight: 88 },
  { value: 'reserved', weight: 6 },
  { value: 'sold', weight: 5 },
  { value: 'archived', weight: 1 },
];

const ROOM_COUNTS: PlanRoomCount[] = [0, 1, 1, 2, 2, 2, 3, 3, 4];
const BUILDING_HEIGHTS = [5, 7, 9, 12, 14, 17, 22];
const PRICE_STEPS: Record<DealType, number> = { sale: 50_000, rent: 1_000 };

function createDimensions(random: SimpleFaker, type: PropertyType) {
  const floorsTotal = random.helpers.arrayElement(BUILDING_HEIGHTS);
  const floor = random.number.int({ min: 1, max: floorsTotal });
  const pickArea = (min: number, max: number): number => random.number.float({ min, max, fractionDigits: 1 });
  switch (type) {
    case 'flat': {
      const rooms = random.helpers.arrayElement(ROOM_COUNTS);
      return { rooms, area: pickArea(PLAN_AREAS[rooms] * 0.92, PLAN_AREAS[rooms] * 1.1), floor, floorsTotal };
    }
    case 'house': {
      const rooms = random.number.int({ min: 4, max: 7 });
      return { rooms, area: Math.round(pickArea(rooms * 34, rooms * 46)), floorsTotal: 2 };
    }
    case 'room':
      return { area: pickArea(13, 23), floor, floorsTotal };
    case 'commercial':
      return { area: pickArea(60, 320), floor: Math.min(floor, 3), floorsTotal };
    case 'land':
      return { area: random.number.int({ min: 6, max: 20 }) * 100 };
  }
}

/** Returns listings outside developments, of every type and both deal types. */
export function createResaleListings(random: SimpleFaker, ownerIds: string[]): DemoListing[] {
  return LISTING_GROUPS.flatMap(({ type, dealType, count, priceFactor }) =>
    Array.from({ length: count }, () => {
      const districts = type === 'house' || type === 'land' ? SUBURBAN_DISTRICTS : CITY_DISTRICTS;
      // Picking a street first gives central districts, which list more streets, more listings.
      const { district, street, metroStation } = random.helpers.arrayElement(
        districts.flatMap((district) =>
          district.streets.map(([street, metroStation]) => ({ district, street, metroStation })),
        ),
      );
      const dimensions = createDimensions(random, type);
      const typicalPrice = dimensions.area * district.pricePerArea * priceFactor;
      return {
        ...dimensions,
        id: random.string.uuid(),
        ownerId: random.helpers.arrayElement(ownerIds),
        status: random.helpers.weightedArrayElement(STATUS_WEIGHTS),
        dealType,
        type,
        districtName: district.name,
        address: `${random.number.int({ min: 12, max: 58 })} ${street}`,
        price: roundToStep(
          typicalPrice * random.number.float({ min: 0.86, max: 1.14 }),
          PRICE_STEPS[dealType],
        ),
        description: createDescription(random, type, dealType),
        metroStation,
        metroWalkMinutes: metroStation === null ? null : random.number.int({ min: 2, max: 16 }),
      };
    }),
  );
}
