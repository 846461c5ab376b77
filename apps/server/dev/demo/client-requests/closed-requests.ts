import type { RequestType } from '@realtor/domain/client-requests/client-request';
import type { DemoRequest } from './demo-request.ts';

const FIRST_NAMES = ['Alexei', 'Boris', 'Dmitri', 'Fyodor', 'Grigori', 'Ilya', 'Leonid'];
const LAST_NAMES = ['Zimin', 'Tarasov', 'Nazarov', 'Kovalev', 'Safonov', 'Yudin'];
const DISTRICT_NAMES = ['Sokol', 'Basmanny', 'Ramenki', 'Tagansky', 'Danilovsky'];
const TYPES: RequestType[] = ['buy', 'rent', 'buy', 'sell', 'let'];
const OUTCOMES = ['done', 'changed_mind', 'done', 'unreachable', 'done', 'other_agency', 'done'] as const;

const NAMES = LAST_NAMES.flatMap((_, round) =>
  FIRST_NAMES.map((firstName, index) => `${firstName} ${LAST_NAMES[(round + index) % LAST_NAMES.length]}`),
);

/** The agent's past year, oldest first. */
export const AGENT_CLOSED_REQUESTS: DemoRequest[] = NAMES.slice(1).map((clientName, index) => {
  const type = TYPES[index % TYPES.length] ?? 'buy';
  const rooms = 1 + (index % 3);
  const isRental = type === 'rent' || type === 'let';
  const districtIndex = (index * 2) % DISTRICT_NAMES.length;
  return {
    number: 10 + index * 2,
    type,
    clientName,
    clientPhone: `+7916555${3000 + index * 37}`,
    budget: isRental ? 35_000 + rooms * 20_000 : 6_500_000 + rooms * 3_500_000,
    rooms: [rooms],
    districtNames: DISTRICT_NAMES.slice(districtIndex, districtIndex + 1),
    createdDaysAgo: 340 - index * 7,
    closedAs: OUTCOMES[index % OUTCOMES.length],
  };
});
