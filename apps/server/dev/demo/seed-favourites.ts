import type { DemoContext } from './demo-context.ts';

export async function seedFavourites(_context: DemoContext): Promise<void> {}
