import type { DemoContext } from './demo-context.ts';

export async function seedInternalRequests(_context: DemoContext): Promise<void> {}
