import { expect, test } from 'vitest';
import { hasAgentRights } from './staff-member.ts';

test.each([
  ['agent', true],
  ['admin', true],
  ['staff', false],
] as const)("role %s has an agent's rights: %s", (role, expected) => {
  expect(hasAgentRights({ role })).toBe(expected);
});
