import type { DemoContext } from './demo-context.ts';

export async function seedNotifications(_context: DemoContext): Promise<void> {}
