import { expect, test } from 'vitest';
import { formatConfirmation } from './confirmation.ts';

const agent = { fullName: 'Anna Petrova', phone: '+79161234567' };
const showing = {
  startsAt: new Date('2027-01-11T14:30').toISOString(),
  address: '11 Usacheva St',
  property: null,
};

test('confirms the day, time, address and agent', () => {
  expect(formatConfirmation(showing, agent, 'en').split('\n')).toEqual([
    'Your showing is booked for Monday, 11 January at 14:30.',
    'Address: 11 Usacheva St',
    'Your agent: Anna Petrova, +7 916 123-45-67',
  ]);
});

test('declines the month in Russian', () => {
  expect(formatConfirmation(showing, agent, 'ru')).toContain('понедельник, 11 января, в 14:30');
});
