import type { DemoContext } from './demo-context.ts';

export async function seedSearchHistory(_context: DemoContext): Promise<void> {}
