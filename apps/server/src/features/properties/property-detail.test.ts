import { randomUUID } from 'node:crypto';
import { getPropertyEndpoint } from '@realtor/domain/properties/property-detail';
import { expect, test } from 'vitest';
import { createMedia, createProperty } from '../../../test/factories/properties.ts';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();
const privateDetails = { sellerPhone: '+79123456789', accessNotes: 'Entry code 4471' };

test("shows the seller's phone and access notes to the owner", async () => {
  const owner = await createStaff(api);
  const { id } = await createProperty(api, { ownerId: owner.id, ...privateDetails });

  const { body } = await api.callAs(owner, getPropertyEndpoint, { id });

  expect(body.privateDetails).toEqual(privateDetails);
});

test.each([{ role: 'agent' }, { role: 'admin' }, { role: 'staff', officeRole: 'manager' }])(
  "hides the seller's phone and access notes from a colleague with %j",
  async (roleFields) => {
    const { id } = await createProperty(api, privateDetails);

    const { body } = await api.callAs(await createStaff(api, roleFields), getPropertyEndpoint, { id });

    expect(body.privateDetails).toBeNull();
    expect(JSON.stringify(body)).not.toMatch(/79123456789|Entry code/);
  },
);

test('lists photos by position, then plans', async () => {
  const { id: propertyId } = await createProperty(api);
  const plan = await createMedia(api, { propertyId, kind: 'plan', position: 0 });
  const secondPhoto = await createMedia(api, { propertyId, position: 2 });
  const mainPhoto = await createMedia(api, { propertyId, position: 1 });

  const { body } = await api.callAs(await createStaff(api), getPropertyEndpoint, { id: propertyId });

  expect(body.gallery.map(({ id }) => id)).toEqual([mainPhoto.id, secondPhoto.id, plan.id]);
});

test('omits an owner who has been deactivated', async () => {
  const owner = await createStaff(api, { isActive: false });
  const { id } = await createProperty(api, { ownerId: owner.id });

  const { body } = await api.callAs(await createStaff(api), getPropertyEndpoint, { id });

  expect(body.owner).toBeNull();
});

test('answers 404 for an unknown id', async () => {
  const { status } = await api.callAs(await createStaff(api), getPropertyEndpoint, { id: randomUUID() });

  expect(status).toBe(404);
});
