import { getArticleTopic } from '@realtor/domain/news/article';
import {
  addNewsCommentEndpoint,
  countNewArticlesEndpoint,
  getArticleEndpoint,
  listNewsCommentsEndpoint,
  listNewsEndpoint,
  markArticleReadEndpoint,
} from '@realtor/domain/news/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { createStaff } from '../../../test/factories/staff.ts';
import { openAuthenticatedSocket } from '../../../test/live-socket.ts';
import { setUpTestApi } from '../../../test/test-api.ts';

const DAY_MS = 86_400_000;

const api = setUpTestApi();

beforeEach(() => api.database.deleteFrom('news').execute());

function createArticle({ title = 'Title', body = 'Body', ageDays = 1 } = {}) {
  const publishedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return api.database
    .insertInto('news')
    .values({ title, body, publishedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function listTitles(input = {}) {
  const { body } = await api.callAs(await createStaff(api), listNewsEndpoint, input);
  return body?.items.map(({ title }) => title);
}

test('lists articles in pages, the latest first', async () => {
  for (const ageDays of [2, 1, 3]) {
    await createArticle({ title: `${ageDays} days old`, ageDays });
  }

  expect(await listTitles({ limit: 2, offset: 1 })).toEqual(['2 days old', '3 days old']);
});

test('hides an article until its publication time', async () => {
  const { id } = await createArticle({ ageDays: -1 });
  const user = await createStaff(api);

  expect(await listTitles()).toEqual([]);
  expect((await api.callAs(user, getArticleEndpoint, { id })).status).toBe(404);
  expect((await api.callAs(user, addNewsCommentEndpoint, { newsId: id, text: 'Early' })).status).toBe(404);
});

test.each(['ФЕДОРОВ', 'сделки фёдоров', '100%'])(
  'finds an article by %s in its title or body',
  async (query) => {
    await createArticle({ title: 'Рекорд: Фёдоров', body: 'Сделки выросли на 100%' });
    await createArticle({ title: 'Другое', body: '100 сделок' });

    expect(await listTitles({ query })).toEqual(['Рекорд: Фёдоров']);
  },
);

test('counts an unread article as new for 14 days', async () => {
  await createArticle({ ageDays: 13.9 });
  await createArticle({ ageDays: 14.1 });

  const { body } = await api.callAs(await createStaff(api), countNewArticlesEndpoint, {});

  expect(body).toEqual({ totalCount: 1 });
});

test('marks an article as read for its reader only', async () => {
  const { id } = await createArticle();
  const [reader, colleague] = [await createStaff(api), await createStaff(api)];

  await api.callAs(reader, markArticleReadEndpoint, { id });

  expect((await api.callAs(reader, listNewsEndpoint, {})).body?.items).toMatchObject([{ isNew: false }]);
  expect((await api.callAs(colleague, listNewsEndpoint, {})).body?.items).toMatchObject([{ isNew: true }]);
});

test('lists comments with their authors, the latest first', async () => {
  const { id: newsId } = await createArticle();
  const author = await createStaff(api, { fullName: 'Olga Sokolova' });
  await api.callAs(author, addNewsCommentEndpoint, { newsId, text: 'First' });
  api.advanceClock(1000);
  await api.callAs(author, addNewsCommentEndpoint, { newsId, text: ' Second ' });

  const { body } = await api.callAs(await createStaff(api), listNewsCommentsEndpoint, { newsId });

  expect(body).toMatchObject({
    totalCount: 2,
    items: [{ text: 'Second', author: { fullName: 'Olga Sokolova' } }, { text: 'First' }],
  });
});

test.each([
  [' ', 'required'],
  ['x'.repeat(2001), 'too_long'],
])('rejects a comment outside 1 to 2000 characters', async (text, code) => {
  const { id: newsId } = await createArticle();

  const { error } = await api.callAs(await createStaff(api), addNewsCommentEndpoint, { newsId, text });

  expect(error?.fieldErrors).toEqual({ text: code });
});

test('announces a comment to those who view the article', async () => {
  const { id: newsId } = await createArticle();
  const topic = getArticleTopic(newsId);
  const reader = await openAuthenticatedSocket(api, await api.getAccessToken(await createStaff(api)));
  await reader.send({ type: 'subscribe', topics: [topic] });

  await api.callAs(await createStaff(api), addNewsCommentEndpoint, { newsId, text: 'Hello' });

  await expect.poll(() => reader.messages).toEqual([{ type: 'topic', topic }]);
});
