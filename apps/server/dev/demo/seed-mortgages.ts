import type { DemoContext } from './demo-context.ts';

export async function seedMortgages(_context: DemoContext): Promise<void> {}
