import type { PropertyFilter } from '@realtor/domain/search/filter';
import { saveSearch } from '../../src/features/search/search-history.ts';
import type { DemoContext } from './demo-context.ts';
import { getTimeHoursAgo, readDistrictIds } from './lookups.ts';

interface DemoSearch {
  hoursAgo: number;
  filter: PropertyFilter;
  districtNames?: string[];
}

const FLATS_FOR_SALE = { dealType: 'sale', type: 'flat' } as const;

const SEARCHES: DemoSearch[] = [
  {
    hoursAgo: 1,
    filter: {
      ...FLATS_FOR_SALE,
      rooms: [2, 3],
      priceMin: 9_000_000,
      priceMax: 18_000_000,
      areaMin: 45,
      floorMin: 2,
    },
    districtNames: ['Khamovniki', 'Presnensky', 'Ramenki'],
  },
  { hoursAgo: 3, filter: { dealType: 'rent', type: 'flat', rooms: [0, 1], priceMax: 90_000 } },
  { hoursAgo: 22, filter: { ...FLATS_FOR_SALE, rooms: [0], newBuildOnly: true } },
  {
    hoursAgo: 27,
    filter: { dealType: 'sale', type: 'house', areaMin: 120 },
    districtNames: ['Vnukovo', 'Troitsk'],
  },
  { hoursAgo: 51, filter: { ...FLATS_FOR_SALE, rooms: [3, 4], floorMin: 5 }, districtNames: ['Presnensky'] },
  { hoursAgo: 98, filter: { dealType: 'rent', type: 'commercial' } },
];

export async function seedSearchHistory(context: DemoContext): Promise<void> {
  for (const { hoursAgo, filter, districtNames = [] } of SEARCHES) {
    const districtIds = await readDistrictIds(context, districtNames);
    const searchTime = new Date(getTimeHoursAgo(context, hoursAgo));
    await saveSearch(context.database, context.staffIds.agent, { ...filter, districtIds }, searchTime);
  }
}
