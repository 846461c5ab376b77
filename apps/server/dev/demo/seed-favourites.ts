import type { DemoContext } from './demo-context.ts';

export async function seedFavourites({ database, staffIds }: DemoContext): Promise<void> {
  const rows = [staffIds.colleague, staffIds.lawyer].map((staffId) => ({ userId: staffIds.agent, staffId }));
  await database.insertInto('favourites').values(rows).execute();
}
