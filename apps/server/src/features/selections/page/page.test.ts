import { revokeSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import { expect, test } from 'vitest';
import { createClientRequest } from '../../../../test/factories/client-requests.ts';
import { createMedia, createProperty } from '../../../../test/factories/properties.ts';
import { createSelection } from '../../../../test/factories/selections.ts';
import { createStaff } from '../../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../../test/test-api.ts';

const api = setUpTestApi();

async function createPage(selectionOverrides = {}, propertyOverrides = {}) {
  const agent = await createStaff(api, { fullName: 'Anna Petrova', phone: '+79161112233' });
  const property = await createProperty(api, propertyOverrides);
  const selection = await createSelection(api, agent, { propertyIds: [property.id], ...selectionOverrides });
  return { agent, property, url: selection.url, selectionId: selection.id };
}

async function fetchHtml(url) {
  return (await fetch(url)).text();
}

function updateProperty(id, changes) {
  return api.database.updateTable('properties').set(changes).where('id', '=', id).execute();
}

test('shows markup in the message as typed', async () => {
  const { url } = await createPage({ message: '<b>Hi</b> & "bye"' });

  expect(await fetchHtml(url)).toContain('&lt;b&gt;Hi&lt;/b&gt; &amp; &quot;bye&quot;');
});

test("writes in the sender's language", async () => {
  const { url } = await createPage({ language: 'ru' });

  expect(await fetchHtml(url)).toContain('<h1>1 вариант для вас</h1>');
});

test('shows the current price', async () => {
  const { url, property } = await createPage();

  await updateProperty(property.id, { price: 13_500_000 });

  expect(await fetchHtml(url)).toMatch(/13\s500\s000\s₽/);
});

test('marks a listing that was sold since', async () => {
  const { url, property } = await createPage();
  await updateProperty(property.id, { status: 'sold' });

  expect(await fetchHtml(url)).toContain('>Sold<');
});

test('offers no reaction to a sold listing', async () => {
  const { url } = await createPage({}, { status: 'sold' });

  expect(await fetchHtml(url)).not.toContain('<form');
});

test('shows every photo and plan', async () => {
  const { url, property } = await createPage();
  for (const [position, kind] of [...Array(6).fill('photo'), 'plan'].entries()) {
    await createMedia(api, { propertyId: property.id, kind, position });
  }

  expect((await fetchHtml(url)).match(/<img src=/g)).toHaveLength(7);
});

test('gives messengers a preview image', async () => {
  const { url, property } = await createPage();
  await createMedia(api, { propertyId: property.id });

  const imageUrl = /"og:image" content="([^"]+)"/.exec(await fetchHtml(url))?.[1] ?? '';

  expect((await fetch(imageUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('shows nothing of the client, the seller or the listing agent', async () => {
  const agent = await createStaff(api);
  const listingAgent = await createStaff(api, { fullName: 'Olga Sokolova', phone: '+79167778899' });
  const request = await createClientRequest(api, { ownerId: agent.id, clientName: 'Maria Kuznetsova' });
  const property = await createProperty(api, {
    ownerId: listingAgent.id,
    sellerPhone: '+79164445566',
    accessNotes: 'Entry code',
    description: 'Call 8 916 777-88-99',
  });
  const { url } = await createSelection(api, agent, { requestId: request.id, propertyIds: [property.id] });

  expect(await fetchHtml(url)).not.toMatch(
    /Kuznetsova|Sokolova|79167778899|777-88-99|79164445566|Entry code/,
  );
});

test('hides the contacts of a deactivated agent', async () => {
  const { url, agent } = await createPage();
  expect(await fetchHtml(url)).toContain('tel:+79161112233');

  await api.database.updateTable('staff').set({ isActive: false }).where('id', '=', agent.id).execute();

  expect(await fetchHtml(url)).not.toContain('tel:');
});

test('answers a revoked link with a notice', async () => {
  const { url, agent, selectionId } = await createPage();
  await api.callAs(agent, revokeSelectionEndpoint, { id: selectionId });

  const response = await fetch(url);

  expect(response.status).toBe(410);
  expect(await response.text()).toContain('This link is no longer active');
});

test('stops serving photos when the link is revoked', async () => {
  const { url, agent, selectionId, property } = await createPage();
  const photo = await createMedia(api, { propertyId: property.id });
  const photoUrl = `${url}/images/${photo.id}/full.jpg`;
  expect((await fetch(photoUrl, { method: 'HEAD' })).status).toBe(200);

  await api.callAs(agent, revokeSelectionEndpoint, { id: selectionId });

  expect((await fetch(photoUrl)).status).toBe(404);
});

test('serves no photo of a listing outside the selection', async () => {
  const { url } = await createPage();
  const photo = await createMedia(api, { propertyId: (await createProperty(api)).id });

  expect((await fetch(`${url}/images/${photo.id}/card.jpg`)).status).toBe(404);
});

test.each(['0'.repeat(32), 'abc', '%00', '', 'abc/def'])(
  "answers the unknown link /s/%s with a notice in the browser's language",
  async (token) => {
    const response = await fetch(`${api.url}/s/${token}`, { headers: { 'accept-language': 'ru-RU,ru' } });

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('Подборка не найдена');
  },
);

test('keeps the token out of referrers and caches', async () => {
  const { headers } = await fetch((await createPage()).url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

test('keeps the token out of the log', async () => {
  const { url } = await createPage();

  await fetchHtml(url);
  await fetchHtml(`${url}/unknown`);

  expect(api.readLog()).toContain('/s/:token');
  expect(api.readLog()).not.toContain(url.split('/').at(-1));
});
