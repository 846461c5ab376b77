import type { DemoContext } from './demo-context.ts';

export async function seedNews(_context: DemoContext): Promise<void> {}
