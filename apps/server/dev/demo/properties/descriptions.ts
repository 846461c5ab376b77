import type { SimpleFaker } from '@faker-js/faker';
import type { DealType, PropertyType } from '@realtor/domain/properties/property';

const FEATURES: Record<PropertyType, string[]> = {
  flat: [
    'Windows face a quiet green courtyard.',
    'Renovated last year, with oak floors and a fitted kitchen.',
    'Ceilings are 3.1 m high, and the living room gets the evening sun.',
    'A school and a kindergarten are within a five-minute walk.',
    'The building has a concierge and underground parking.',
    'There is a walk-in wardrobe and a glazed balcony.',
    'A park with running paths is across the street.',
    'Air conditioning in every room and a heated bathroom floor.',
  ],
  house: [
    'Mains gas, water and 15 kW of electricity are connected.',
    'The gated community has its own security and a playground.',
    'The terrace faces south, over a garden with mature pines.',
    'There is a garage for two cars and a separate sauna.',
    'The road is cleared all winter; the ring road is 20 minutes away.',
  ],
  room: [
    'A bright room in a tidy flat with one neighbour.',
    'The shared kitchen and bathroom were renovated this spring.',
    'The window faces the courtyard.',
    'Furnished, with fast internet already connected.',
  ],
  commercial: [
    'Open-plan office with two meeting rooms and a kitchenette.',
    'Separate entrance from the street, with space for a sign.',
    'Supply ventilation, air conditioning and fibre internet.',
    'Round-the-clock access and four parking spaces.',
  ],
  land: [
    'A level rectangular plot zoned for a private house.',
    'Electricity and gas run along the boundary.',
    'A lake and a forest are a short walk away.',
    'The boundaries are surveyed, and the access road is paved.',
  ],
};

const TERMS: Record<DealType, string[]> = {
  sale: [
    'One adult owner, and the documents are ready.',
    'No encumbrances; a mortgage is possible.',
    'Owned for over five years. The seller is open to offers.',
  ],
  rent: [
    'Available now for a long let, with a deposit of one month.',
    'Let for 11 months or more; utilities are paid by meter.',
    'The deposit can be split into two payments.',
  ],
};

export function createDescription(random: SimpleFaker, type: PropertyType, dealType: DealType): string {
  const features = random.helpers.arrayElements(FEATURES[type], { min: 2, max: 3 });
  return `${features.join(' ')}\n\n${random.helpers.arrayElement(TERMS[dealType])}`;
}
