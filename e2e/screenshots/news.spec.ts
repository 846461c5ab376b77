import { expect, navigateTo, signIn } from '../support/fixtures.ts';
import { dropRequests, failRequests, holdRequests } from '../support/network-faults.ts';
import { test } from '../support/screenshot-fixtures.ts';

test('news list', async ({ page, capture, localize, backend }) => {
  const search = page.getByRole('searchbox', { name: localize('Search news', 'Поиск по новостям') });
  await signIn(page);
  const releaseRequests = await holdRequests(page, /^\/news$/);
  await navigateTo(page, '/news');
  await capture('01-loading');
  await releaseRequests();
  await expect(page.getByText('River Park raises')).toBeVisible();
  await capture('02-list');

  await search.fill('penthouse');
  await expect(page.getByText(localize('Nothing found', 'Ничего не найдено'))).toBeVisible();
  await capture('03-no-results');

  const restoreServer = await failRequests(page, /^\/news$/);
  await search.fill('mortgage');
  await expect(page.getByText(localize('Couldn’t load', 'Не удалось загрузить'))).toBeVisible();
  await capture('04-error');
  await restoreServer();

  const restoreNetwork = await dropRequests(page, /^\/news$/);
  await search.fill('plans');
  await expect(page.getByRole('heading', { name: localize('You’re offline', 'Нет сети') })).toBeVisible();
  await capture('05-offline');
  await restoreNetwork();

  await backend.database.deleteFrom('news').execute();
  await search.fill('');
  await expect(page.getByText(localize('No news yet', 'Новостей пока нет'))).toBeVisible();
  await capture('06-empty');
});

test('article', async ({ page, capture, localize, backend, getButton }) => {
  const goBack = () => getButton('Back', 'Назад').last().click();
  await signIn(page);
  await navigateTo(page, '/news');
  const releaseRequests = await holdRequests(page, /^\/news\/[\da-f-]{36}$/);
  await page.getByRole('button', { name: /^River Park/ }).click();
  await capture('07-article-loading');
  await releaseRequests();
  await expect(page.getByText('The family mortgage is approved')).toBeVisible();
  await capture('08-article');
  await goBack();

  const restoreServer = await failRequests(page, /^\/news\/.*\/comments$/);
  await page.getByRole('button', { name: /^Family mortgage/ }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('09-comments-error');
  await restoreServer();
  await goBack();

  await backend.database.deleteFrom('newsComments').execute();
  await page.getByRole('button', { name: /^Floor plans/ }).click();
  await expect(page.getByText(localize('No comments yet', 'Комментариев пока нет'))).toBeVisible();
  await capture('10-no-comments');

  const restoreNetwork = await dropRequests(page, /^\/news/);
  await page.getByRole('textbox').fill('Can you redraw plans of houses too?');
  const sendButton = getButton(/Send/, /Отправить/);
  await sendButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('11-comment-offline');
  await restoreNetwork();
  await sendButton.click();
  await expect(page.getByText(localize('Comment added', 'Комментарий добавлен'))).toBeVisible();
  await capture('12-comment-added');
  await goBack();

  await backend.database.deleteFrom('news').execute();
  await page.getByRole('button', { name: /^Check the seller/ }).click();
  await expect(page.getByText(localize('has been removed', 'новость удалили'))).toBeVisible();
  await capture('13-article-not-found');
});
