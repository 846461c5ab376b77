import type { DemoContext } from './demo-context.ts';

export async function seedProperties(_context: DemoContext): Promise<void> {}
