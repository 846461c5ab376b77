import { listSelectionsEndpoint, revokeSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import { expect, test } from 'vitest';
import { createProperty } from '../../../../test/factories/properties.ts';
import { createSelection, postReaction } from '../../../../test/factories/selections.ts';
import { createStaff } from '../../../../test/factories/staff.ts';
import { setUpTestApi } from '../../../../test/test-api.ts';
import { REACTION_LIMIT_PER_LINK } from './reactions.ts';

const api = setUpTestApi();

async function createPage(propertyOverrides = {}) {
  const agent = await createStaff(api);
  const property = await createProperty(api, propertyOverrides);
  const selection = await createSelection(api, agent, { propertyIds: [property.id] });
  const readSelection = async () => (await api.callAs(agent, listSelectionsEndpoint, {})).body?.items[0];
  return {
    agent,
    property,
    selection,
    readSelection,
    readItem: async () => (await readSelection())?.items[0],
    submitForm: (fields) => postReaction(selection.url, property.number, fields),
  };
}

test.each(['liked', 'declined'])('records the reaction %s', async (reaction) => {
  const { submitForm, readItem } = await createPage();

  await submitForm({ reaction });

  expect(await readItem()).toMatchObject({ reaction, reactedAt: expect.any(String) });
});

test('redirects back to the listing', async () => {
  const { submitForm, selection, property } = await createPage();

  const response = await submitForm({ reaction: 'liked' });

  expect(api.url + response.headers.get('location')).toBe(`${selection.url}#listing-${property.number}`);
});

test('clears a reaction', async () => {
  const { submitForm, readItem } = await createPage();
  await submitForm({ reaction: 'liked' });

  await submitForm({ reaction: 'none' });

  expect((await readItem())?.reaction).toBeNull();
});

test('keeps the reaction when a note is added', async () => {
  const { submitForm, readItem } = await createPage();
  await submitForm({ reaction: 'liked' });

  await submitForm({ note: 'Можно в субботу?' });

  expect(await readItem()).toMatchObject({ reaction: 'liked', note: 'Можно в субботу?' });
});

test('counts a line break in a note as one character', async () => {
  const { submitForm } = await createPage();

  expect((await submitForm({ note: `${'a'.repeat(498)}\r\nb` })).status).toBe(303);
});

test('shows a note that is too long again, with the limit', async () => {
  const { submitForm } = await createPage();
  const note = 'a'.repeat(501);

  const html = await (await submitForm({ note })).text();

  expect(html).toContain('up to 500 characters');
  expect(html).toContain(`${note}</textarea>`);
});

test('records nothing for a GET', async () => {
  const { selection, property, readSelection } = await createPage();

  await fetch(`${selection.url}?listingNumber=${property.number}&reaction=liked`);

  expect(await readSelection()).toMatchObject(selection);
});

test('marks an unsent selection as sent when its client reacts', async () => {
  const { submitForm, readSelection, selection } = await createPage();

  await submitForm({ reaction: 'liked' });

  expect((await readSelection())?.sentAt).toBe(selection.createdAt);
});

test('ignores a reaction to a sold listing', async () => {
  const { submitForm, readItem } = await createPage({ status: 'sold' });

  await submitForm({ reaction: 'liked' });

  expect((await readItem())?.reaction).toBeNull();
});

test('ignores a reaction through a revoked link', async () => {
  const { submitForm, readItem, agent, selection } = await createPage();
  await api.callAs(agent, revokeSelectionEndpoint, { id: selection.id });

  await submitForm({ reaction: 'liked' });

  expect((await readItem())?.reaction).toBeNull();
});

test('refuses an unknown reaction', async () => {
  const { submitForm } = await createPage();

  expect((await submitForm({ reaction: 'loved' })).status).toBe(400);
});

test('refuses reactions past the rate limit and keeps the typed note on the page', async () => {
  const { submitForm } = await createPage();
  for (let count = 0; count < REACTION_LIMIT_PER_LINK.maxCount; count += 1) {
    await submitForm({ reaction: 'liked' });
  }

  const response = await submitForm({ note: 'Saturday?' });

  expect(response.status).toBe(429);
  expect(await response.text()).toContain('Saturday?</textarea>');
});
