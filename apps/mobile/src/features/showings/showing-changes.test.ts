import { describeShowingChange } from './change-descriptions.ts';
import { applyShowingChange, createBooking, createEdit } from './showing-changes.ts';

const context = { user: { id: 'agent' } };
const client = { name: 'Maria Kuznetsova', phone: '+79165550142', requestNumber: null };
const noParts = { client: null, property: null, doorContact: null };
const fields = {
  requestId: 'request',
  propertyId: null,
  startsAt: new Date('2027-01-11T14:30').toISOString(),
  address: '11 Usacheva St',
  reminderMin: 60,
  notes: 'Second entrance',
};
const booking = createBooking('showing', fields, { ...noParts, client });
const showing = applyShowingChange(null, booking, context);

test('a booking waits for its request, which may have been created offline too', () => {
  expect(booking.dependsOn).toEqual(['request']);
});

test("a booking whose response was lost keeps the server's record", () => {
  const serverRecord = { ...showing, revision: 7 };

  expect(applyShowingChange(serverRecord, booking, context)).toBe(serverRecord);
});

test('an edit that leaves the request alone keeps the client', () => {
  const edit = createEdit('showing', { changes: { notes: '' }, previous: {} }, noParts);

  expect(applyShowingChange(showing, edit, context)).toMatchObject({ notes: '', client });
});

test('a pending result does not reopen a showing that another phone cancelled', () => {
  const result = {
    kind: 'result',
    recordId: 'showing',
    input: { id: 'showing', outcome: 'liked', resultNote: '' },
  };

  expect(applyShowingChange({ ...showing, status: 'cancelled' }, result, context)).toMatchObject({
    status: 'cancelled',
    outcome: null,
  });
});

test('the description of a booking holds what the user entered', () => {
  expect(describeShowingChange(booking, { language: 'en' }).text).toBe(
    'Maria Kuznetsova\n11 January, 14:30\n11 Usacheva St\nSecond entrance',
  );
});
