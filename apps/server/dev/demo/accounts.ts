export const DEMO_PASSWORD = 'demo-password';

export const DEMO_ACCOUNT_NAMES = [
  'agent',
  'colleague',
  'new-agent',
  'drafter',
  'broker',
  'lawyer',
  'manager',
] as const;
export type DemoAccountName = (typeof DEMO_ACCOUNT_NAMES)[number];

export function getDemoEmail(accountName: DemoAccountName): string {
  return `${accountName}@example.com`;
}
