import type { DemoContext } from './demo-context.ts';

export async function seedRatings(_context: DemoContext): Promise<void> {}
