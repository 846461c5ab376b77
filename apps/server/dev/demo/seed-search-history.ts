import type { PropertyFilter } from '@realtor/domain/search/filter';
import { saveSearch } from '../../src/features/search/search-history.ts';
import type { DemoContext } from './demo-context.ts';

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

export async function seedSearchHistory({ database, staffIds, now }: DemoContext): Promise<void> {
  const districts = await database.selectFrom('districts').select(['id', 'name']).execute();
  for (const { hoursAgo, filter, districtNames = [] } of SEARCHES) {
    const districtIds = districts.filter(({ name }) => districtNames.includes(name)).map(({ id }) => id);
    const searchTime = new Date(now.getTime() - hoursAgo * 3_600_000);
    await saveSearch(database, staffIds.agent, { ...filter, districtIds }, searchTime);
  }
}
