import { expect, test } from 'vitest';
import { BLANK_LISTING_VALUES, getRequestValues, listingFormSchema } from './listing-form.ts';

const values = {
  ...BLANK_LISTING_VALUES,
  price: 9_000_000,
  rooms: 1,
  area: 40,
  districtId: 1,
  address: 'Arbat St',
};

const request = {
  type: 'let',
  propertyType: 'flat',
  budget: 60_000,
  rooms: [0],
  districtIds: [7],
  address: '3 Taganskaya St',
  clientPhone: '+79123456789',
};

function listIssues(formValues) {
  const { issues } = listingFormSchema(formValues);
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test('saves blank optional text as null', () => {
  expect(listingFormSchema.assert({ ...values, sellerPhone: ' ' })).toMatchObject({
    sellerPhone: null,
    metroStation: null,
  });
});

test('ignores an invalid floor that the type hides', () => {
  expect(listingFormSchema.assert({ ...values, type: 'land', floor: 999 }).floor).toBeNull();
});

test('reports every empty required field at once', () => {
  expect(Object.keys(listIssues(BLANK_LISTING_VALUES)).sort()).toEqual([
    'address',
    'area',
    'districtId',
    'price',
  ]);
});

test('reports an invalid phone on its field', () => {
  expect(listIssues({ ...values, sellerPhone: '12345' })).toEqual({ sellerPhone: 'invalid_phone' });
});

test('starts a rental from a let request', () => {
  expect(getRequestValues(request)).toMatchObject({
    dealType: 'rent',
    price: 60_000,
    rooms: 0,
    districtId: 7,
    address: '3 Taganskaya St',
    sellerPhone: '+7 912 345-67-89',
  });
});

test.each([{ rooms: [2, 3] }, { rooms: [4] }])(
  'leaves rooms empty for the inexact options $rooms',
  ({ rooms }) => {
    expect(getRequestValues({ ...request, rooms }).rooms).toBeNull();
  },
);
