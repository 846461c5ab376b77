import type { DemoContext } from './demo-context.ts';

export async function seedSelections(_context: DemoContext): Promise<void> {}
