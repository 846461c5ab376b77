import type { DemoContext } from './demo-context.ts';

export async function seedShowings(_context: DemoContext): Promise<void> {}
