import type { DemoListing } from './demo-listing.ts';

/** Photos that pass as one home, the main one first. Consecutive sets differ in colour and room. */
const INTERIOR_SETS = [
  ['living-room-01', 'kitchen-01', 'bedroom-01', 'bathroom-02'],
  ['kitchen-03', 'living-room-08', 'bedroom-03'],
  ['living-room-04', 'kitchen-04', 'bedroom-02', 'bathroom-01'],
  ['living-room-06', 'kitchen-02', 'bedroom-03'],
  ['kitchen-01', 'living-room-01', 'bedroom-01', 'bathroom-02'],
  ['living-room-08', 'kitchen-03', 'bedroom-03'],
  ['living-room-05', 'kitchen-02', 'bedroom-04', 'bathroom-02'],
  ['living-room-02', 'kitchen-01', 'bedroom-03', 'bathroom-01'],
  ['living-room-03', 'kitchen-03', 'bedroom-03'],
  ['kitchen-04', 'living-room-04', 'bedroom-02', 'bathroom-01'],
  ['living-room-07', 'kitchen-02', 'bedroom-04'],
];
const BUILDING_PHOTOS = ['building-04', 'building-02', 'building-01', 'building-03'];
const HOUSE_PHOTOS = ['house-01', 'house-02'];
const ROOM_PHOTOS = ['bedroom-02', 'bedroom-01', 'bedroom-04', 'bedroom-03'];
const OFFICE_PHOTOS = ['office-01', 'office-02'];
const PLAN_NAMES_BY_ROOM_COUNT = [
  'plan-studio',
  'plan-1-room',
  'plan-2-rooms',
  'plan-3-rooms',
  'plan-4-rooms',
];

const EXTERIOR_FIRST_INTERVAL = 4;
const NO_PHOTO_INTERVAL = 37;

/** Returns `items` starting at `index`, wrapping around. */
function rotateItems<Item>(items: Item[], index: number): Item[] {
  const start = index % items.length;
  return [...items.slice(start), ...items.slice(0, start)];
}

function pickFlatPhotoNames({ exteriorPhotoName, rooms }: DemoListing, index: number): string[] {
  const [interiors = []] = rotateItems(INTERIOR_SETS, index);
  const roomPhotos = rooms === 0 ? interiors.filter((name) => !name.startsWith('bedroom')) : interiors;
  if (exteriorPhotoName === undefined) {
    return [...roomPhotos, ...rotateItems(BUILDING_PHOTOS, index).slice(0, 1)];
  }
  return index % EXTERIOR_FIRST_INTERVAL === 2
    ? [exteriorPhotoName, ...roomPhotos]
    : [...roomPhotos, exteriorPhotoName];
}

/** `index` is the listing's position among those of its type and deal type, so that neighbouring cards differ. */
export function pickPhotoNames(listing: DemoListing, index: number): string[] {
  if (listing.photoNames) {
    return listing.photoNames;
  }
  if ((index + 1) % NO_PHOTO_INTERVAL === 0) {
    return [];
  }
  const [interiors = []] = rotateItems(INTERIOR_SETS, index);
  switch (listing.type) {
    case 'flat':
      return pickFlatPhotoNames(listing, index);
    case 'house':
      return [...rotateItems(HOUSE_PHOTOS, index).slice(0, 1), ...interiors];
    case 'room':
      return [
        ...rotateItems(ROOM_PHOTOS, index).slice(0, 1),
        ...interiors.filter((name) => name.startsWith('kitchen')),
      ];
    case 'commercial':
      return rotateItems(OFFICE_PHOTOS, index);
    case 'land':
      return ['land-01'];
  }
}

export function pickPlanNames({ type, rooms }: DemoListing): string[] {
  return type === 'flat' ? PLAN_NAMES_BY_ROOM_COUNT.filter((_name, roomCount) => roomCount === rooms) : [];
}
