import type { Page } from '@playwright/test';
import { DEMO_PASSWORD, type DemoAccountName, getDemoEmail } from '@realtor/server/dev/demo/accounts';
import type { TestBackend } from '@realtor/server/test/test-backend';
import { expect, navigateTo } from './fixtures.ts';

// Each function works in either language.

/** Opens the Sync screen and waits until every collection has been pulled. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await navigateTo(page, '/sync');
  await expect(page.getByText(/^(Last synced|Обновлено):/)).toBeVisible();
}

export async function findRequestId(backend: TestBackend, clientName: string): Promise<string> {
  const query = backend.database.selectFrom('clientRequests').where('clientName', '=', clientName);
  return (await query.select('id').executeTakeFirstOrThrow()).id;
}

/** Comments on the request that `page` shows. */
export async function addComment(page: Page, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: /^(Add a comment|Добавить комментарий)$/ });
  await input.fill(text);
  await page.getByRole('button', { name: /^(Send comment|Отправить комментарий)$/ }).click();
  await expect(input).toHaveValue('');
}

export async function editNotes(page: Page, requestId: string, notes: string): Promise<void> {
  await navigateTo(page, `/requests/${requestId}`);
  await page.getByRole('button', { name: /^(Edit|Править)$/ }).click();
  const input = page.getByRole('textbox', { name: /^(Notes|Заметки)/ });
  await input.fill(notes);
  await page.getByRole('button', { name: /^(Save|Сохранить)$/ }).click();
  await expect(input).toBeHidden();
}

/** Fills in and submits the sign-in form that `page` shows, without reloading the app. */
export async function submitSignInForm(page: Page, account: DemoAccountName): Promise<void> {
  await page.getByRole('textbox', { name: /^(E-mail|Эл\. почта)$/ }).fill(getDemoEmail(account));
  await page.getByRole('textbox', { name: /^(Password|Пароль)$/ }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: /^(Sign in|Войти)$/ }).click();
}

/** Ends the session on the server, and opens the cache after a sign-in that cannot reach it. */
export async function enterReadOnlyMode(page: Page, backend: TestBackend): Promise<void> {
  await backend.database.updateTable('sessions').set({ isRevoked: true }).execute();
  await expect(page.getByRole('textbox', { name: /^(Password|Пароль)$/ })).toBeVisible();
  await page.context().setOffline(true);
  await submitSignInForm(page, 'agent');
  await page.getByRole('button', { name: /^(View saved data|Открыть сохранённые данные)$/ }).click();
}
