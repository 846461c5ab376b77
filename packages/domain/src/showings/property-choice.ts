import type { PropertyDetail } from '../properties/property-detail.ts';
import type { PropertyCard } from '../properties/property.ts';
import type { SelectedProperty } from '../selections/selection.ts';
import type { DoorContact, Showing, ShowingProperty } from './showing.ts';

/** A listing as the showing form holds it, from whichever record the phone has of it. */
export interface PropertyChoice {
  id: string;
  address: string;
  property: ShowingProperty;
  /** Null when that record does not name one. */
  doorContact: DoorContact | null;
}

export function createChoiceFromCard(card: PropertyCard): PropertyChoice {
  const { id, address, status, dealType, type, price, rooms, area, floor, floorsTotal } = card;
  const { metroStation, metroWalkMinutes, thumbhash, photos } = card;
  const property = {
    status,
    dealType,
    type,
    price,
    rooms,
    area,
    floor,
    floorsTotal,
    metroStation,
    metroWalkMinutes,
    thumbhash,
    photo: photos[0] ?? null,
  };
  return { id, address, property, doorContact: null };
}

export function createChoiceFromSelection({ id, address, ...summary }: SelectedProperty): PropertyChoice {
  const missingFields = {
    floor: null,
    floorsTotal: null,
    metroStation: null,
    metroWalkMinutes: null,
    thumbhash: null,
  };
  return { id, address, property: { ...summary, ...missingFields }, doorContact: null };
}

export function createChoiceFromShowing({
  propertyId,
  address,
  property,
  doorContact,
}: Pick<Showing, 'propertyId' | 'address' | 'property' | 'doorContact'>): PropertyChoice | null {
  return propertyId !== null && property ? { id: propertyId, address, property, doorContact } : null;
}

/** Only a listing's owner receives its `privateDetails`. */
export function getDoorContact({ privateDetails, owner }: PropertyDetail): DoorContact | null {
  if (privateDetails) {
    return { kind: 'seller', phone: privateDetails.sellerPhone, accessNotes: privateDetails.accessNotes };
  }
  return owner && { kind: 'agent', name: owner.fullName, phone: owner.phone };
}
