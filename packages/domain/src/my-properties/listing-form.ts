import { type } from 'arktype';
import { DEAL_TYPE_BY_REQUEST_TYPE, type RequestHeader } from '../client-requests/client-request.ts';
import { formatPhone } from '../formats/phone.ts';
import { clearAbsentFields } from '../properties/characteristics.ts';
import type { PropertyDetail } from '../properties/property-detail.ts';
import {
  dealTypeSchema,
  MAX_ROOM_OPTION,
  propertyStatusSchema,
  propertyTypeSchema,
} from '../properties/property.ts';
import { listingSchema } from './listing.ts';

/** What the form's controls hold, valid or not. */
export const listingValuesSchema = type({
  status: propertyStatusSchema,
  dealType: dealTypeSchema,
  type: propertyTypeSchema,
  price: 'number | null',
  rooms: 'number | null',
  area: 'number | null',
  floor: 'number | null',
  floorsTotal: 'number | null',
  description: 'string',
  districtId: 'number | null',
  address: 'string',
  metroStation: 'string',
  metroWalkMinutes: 'number | null',
  sellerPhone: 'string',
  accessNotes: 'string',
  '+': 'delete',
});
export type ListingValues = typeof listingValuesSchema.infer;

/** Turns form values into a `Listing`. A field that the form hides is emptied first, so it cannot block saving. */
export const listingFormSchema = listingValuesSchema
  .pipe((values) => {
    return { ...clearAbsentFields(values), sellerPhone: values.sellerPhone.trim() || null };
  })
  .pipe((fields) => listingSchema(fields));

export const BLANK_LISTING_VALUES: ListingValues = {
  status: 'active',
  dealType: 'sale',
  type: 'flat',
  price: null,
  rooms: null,
  area: null,
  floor: null,
  floorsTotal: null,
  description: '',
  districtId: null,
  address: '',
  metroStation: '',
  metroWalkMinutes: null,
  sellerPhone: '',
  accessNotes: '',
};

export function getPropertyValues({ privateDetails, ...property }: PropertyDetail): ListingValues {
  return listingValuesSchema.assert({
    ...property,
    metroStation: property.metroStation ?? '',
    sellerPhone: privateDetails?.sellerPhone ? formatPhone(privateDetails.sellerPhone) : '',
    accessNotes: privateDetails?.accessNotes ?? '',
  });
}

/** Takes what a sell or let request states exactly. Its notes are private, so they stay out of the description. */
export function getRequestValues(request: RequestHeader): ListingValues {
  const rooms = getOnlyItem(request.rooms);
  return {
    ...BLANK_LISTING_VALUES,
    dealType: DEAL_TYPE_BY_REQUEST_TYPE[request.type],
    type: request.propertyType,
    price: request.budget,
    rooms: rooms === MAX_ROOM_OPTION ? null : rooms,
    districtId: getOnlyItem(request.districtIds),
    address: request.address,
    sellerPhone: formatPhone(request.clientPhone),
  };
}

function getOnlyItem([first, ...others]: number[]): number | null {
  return others.length === 0 ? (first ?? null) : null;
}
