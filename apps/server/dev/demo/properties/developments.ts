import type { SimpleFaker } from '@faker-js/faker';
import type { Insertable } from 'kysely';
import type { Developments, Units, UnitStatus } from '../../../src/database/generated-types.ts';
import { type DemoListing, PLAN_AREAS, type PlanRoomCount, roundToStep } from './demo-listing.ts';

interface DevelopmentPlan {
  name: string;
  address: string;
  districtName: string;
  metroStation: string;
  metroWalkMinutes: number;
  completion: { quarter: number; yearOffset: number };
  floors: number;
  /** The room count of each unit of a floor. */
  unitRoomCounts: PlanRoomCount[];
  pricePerArea: number;
  soldShare: number;
  /** The share of unsold units that the agency lists. */
  listedShare: number;
  exteriorPhotoName: string;
  description: string;
}

const PLANS: DevelopmentPlan[] = [
  {
    name: 'River Park',
    address: '11 Usacheva St',
    districtName: 'Khamovniki',
    metroStation: 'Sportivnaya',
    metroWalkMinutes: 6,
    completion: { quarter: 4, yearOffset: 0 },
    floors: 17,
    unitRoomCounts: [0, 1, 2, 3, 2],
    pricePerArea: 238_000,
    soldShare: 0.45,
    listedShare: 1,
    exteriorPhotoName: 'building-01',
    description:
      'Handed over with full finishing. The courtyard is closed to cars and opens onto the embankment.',
  },
  {
    name: 'Foundry Quarter',
    address: '7 Avtozavodskaya St',
    districtName: 'Danilovsky',
    metroStation: 'Avtozavodskaya',
    metroWalkMinutes: 8,
    completion: { quarter: 2, yearOffset: 1 },
    floors: 8,
    unitRoomCounts: [1, 2, 3, 4, 2, 0],
    pricePerArea: 214_000,
    soldShare: 0.4,
    listedShare: 1,
    exteriorPhotoName: 'building-02',
    description: 'A low-rise brick quarter with 3.3 m ceilings, storerooms and cafés on the ground floor.',
  },
  {
    name: 'Presnya Towers',
    address: '3 Shmitovsky Dr',
    districtName: 'Presnensky',
    metroStation: 'Vystavochnaya',
    metroWalkMinutes: 4,
    completion: { quarter: 3, yearOffset: 2 },
    floors: 40,
    unitRoomCounts: [3, 2, 1, 0, 0, 1, 2, 2, 1, 4, 4, 1, 2, 2, 1, 0, 0, 1, 2, 3],
    pricePerArea: 262_000,
    soldShare: 0.7,
    listedShare: 0.35,
    exteriorPhotoName: 'building-03',
    description:
      'Panoramic windows, a residents’ pool and a lobby with a concierge. Instalments are available.',
  },
];

const RESERVED_SHARE = 0.18;
const PRICE_RISE_PER_FLOOR = 0.008;

export interface DemoDevelopment {
  development: Insertable<Developments>;
  units: Insertable<Units>[];
  listings: DemoListing[];
}

function pickUnitStatus(random: SimpleFaker, soldShare: number): UnitStatus {
  if (random.datatype.boolean(soldShare)) {
    return 'sold';
  }
  return random.datatype.boolean(RESERVED_SHARE) ? 'reserved' : 'available';
}

function createDevelopment(
  random: SimpleFaker,
  plan: DevelopmentPlan,
  ownerIds: string[],
  now: Date,
): DemoDevelopment {
  const {
    name,
    address,
    districtName,
    metroStation,
    metroWalkMinutes,
    floors,
    exteriorPhotoName,
    description,
  } = plan;
  const developmentId = random.string.uuid();
  const units: Insertable<Units>[] = [];
  const listings: DemoListing[] = [];

  for (let floor = 1; floor <= floors; floor += 1) {
    for (const [unitIndex, rooms] of plan.unitRoomCounts.entries()) {
      const status = pickUnitStatus(random, plan.soldShare);
      const isListed = status !== 'sold' && random.datatype.boolean(plan.listedShare);
      const propertyId = isListed ? random.string.uuid() : null;
      units.push({ developmentId, floor, unitNo: unitIndex + 1, rooms, status, propertyId });
      if (propertyId !== null) {
        const area = PLAN_AREAS[rooms];
        listings.push({
          id: propertyId,
          ownerId: random.helpers.arrayElement(ownerIds),
          status: status === 'available' ? 'active' : status,
          dealType: 'sale',
          type: 'flat',
          price: roundToStep(area * plan.pricePerArea * (1 + floor * PRICE_RISE_PER_FLOOR), 50_000),
          floorsTotal: floors,
          developmentId,
          districtName,
          address,
          rooms,
          area,
          floor,
          metroStation,
          metroWalkMinutes,
          description,
          exteriorPhotoName,
        });
      }
    }
  }

  const completion = `Q${plan.completion.quarter} ${now.getUTCFullYear() + plan.completion.yearOffset}`;
  const unitsPerFloor = plan.unitRoomCounts.length;
  return {
    development: { id: developmentId, name, address, completion, floors, unitsPerFloor },
    units,
    listings,
  };
}

export function createDevelopments(random: SimpleFaker, ownerIds: string[], now: Date): DemoDevelopment[] {
  return PLANS.map((plan) => createDevelopment(random, plan, ownerIds, now));
}
