import type { Page } from '@playwright/test';
import type { TestBackend } from '@realtor/server/test/test-backend';
import { expect, navigateTo, submitSignInForm } from './fixtures.ts';

// Each function works in either language.

/** Opens the Sync screen and waits until every collection has been pulled. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await navigateTo(page, '/sync');
  await expect(page.getByText(/^(Last synced|Обновлено):/)).toBeVisible();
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

/** Ends the session on the server, and opens the cache after a sign-in that cannot reach it. */
export async function enterReadOnlyMode(page: Page, backend: TestBackend): Promise<void> {
  await backend.database.updateTable('sessions').set({ isRevoked: true }).execute();
  await expect(page.getByRole('textbox', { name: /^(Password|Пароль)$/ })).toBeVisible();
  await page.context().setOffline(true);
  await submitSignInForm(page, 'agent');
  await page.getByRole('button', { name: /^(View saved data|Открыть сохранённые данные)$/ }).click();
}
