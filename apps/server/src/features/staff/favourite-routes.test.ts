import { randomUUID } from 'node:crypto';
import { favouritesContract, setFavouriteEndpoint } from '@realtor/domain/staff/favourites';
import { expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const api = setUpTestApi();

const setFavourite = (user, id, isFavourite) => api.callAs(user, setFavouriteEndpoint, { id, isFavourite });

async function listFavouriteIds(user) {
  const { body } = await api.callAs(user, favouritesContract.manifestEndpoint, {});
  return body.entries.map(({ id }) => id);
}

test('lists a contact once after two stars', async () => {
  const [user, contact] = [await createStaff(api), await createStaff(api)];

  await setFavourite(user, contact.id, true);
  await setFavourite(user, contact.id, true);

  expect(await listFavouriteIds(user)).toEqual([contact.id]);
});

test("removes only the caller's star", async () => {
  const [user, colleague, contact] = [await createStaff(api), await createStaff(api), await createStaff(api)];
  await setFavourite(user, contact.id, true);
  await setFavourite(colleague, contact.id, true);

  await setFavourite(user, contact.id, false);

  expect([await listFavouriteIds(user), await listFavouriteIds(colleague)]).toEqual([[], [contact.id]]);
});

test('refuses to star an unknown staff member', async () => {
  expect((await setFavourite(await createStaff(api), randomUUID(), true)).status).toBe(404);
});
