import type { DemoContext } from './demo-context.ts';

export async function seedClientRequests(_context: DemoContext): Promise<void> {}
