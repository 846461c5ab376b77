import type { InternalRequestKind } from '@realtor/domain/internal-requests/internal-request';
import type { DemoAccountName } from '../accounts.ts';

export interface DemoInternalRequest {
  kind: InternalRequestKind;
  author: DemoAccountName;
  text: string;
  hoursAgo: number;
  /** The address of one of the author's listings. */
  address?: string;
  clientName?: string;
  /** A file name in `media/plans`. */
  sourcePlan?: string;
  takenHoursAgo?: number;
  result?: { hoursAgo: number; note: string; plan?: string };
  comments?: [hoursAgo: number, author: DemoAccountName, text: string][];
}

/** Oldest first. Each is addressed to the default role of its kind. */
export const DEMO_INTERNAL_REQUESTS: DemoInternalRequest[] = [
  {
    kind: 'other',
    author: 'agent',
    text: 'Please approve a paid promotion of this house for two weeks. It has had no calls since the holidays.',
    hoursAgo: 170,
    address: '4 Sosnovaya St',
    takenHoursAgo: 166,
    result: { hoursAgo: 165, note: 'Approved. Marketing starts it on Monday.' },
  },
  {
    kind: 'plan_redraw',
    author: 'agent',
    text: 'The owner drew this by hand. Please redraw it to scale, with the area of each room.',
    hoursAgo: 52,
    address: '10 Efremova St',
    sourcePlan: 'plan-sketch.png',
    takenHoursAgo: 48,
    comments: [
      [47, 'drafter', 'Is the wall between the kitchen and the hall load-bearing?'],
      [46, 'agent', 'No, it is a partition.'],
    ],
    result: { hoursAgo: 3, note: 'Redrawn to scale. The total is 59.2\u00a0m².', plan: 'plan-2-rooms.png' },
  },
  {
    kind: 'legal_check',
    author: 'agent',
    text: 'The flat was inherited two years ago. Please check for other heirs before we take a deposit.',
    hoursAgo: 29,
    clientName: 'Pyotr Lebedev',
    takenHoursAgo: 25,
    comments: [
      [24, 'lawyer', 'I need the certificate of inheritance. Can you add it to the documents?'],
      [22, 'agent', 'He will bring it when we sign the agreement.'],
    ],
  },
  {
    kind: 'legal_check',
    author: 'colleague',
    text: 'The client wants to use maternity capital. What does the contract have to say?',
    hoursAgo: 23,
    clientName: 'Svetlana Gracheva',
  },
  {
    kind: 'plan_redraw',
    author: 'agent',
    text: 'The second bathroom is now a dressing room. Please update the plan.',
    hoursAgo: 19,
    address: '8 Mantulinskaya St',
    sourcePlan: 'plan-3-rooms.png',
  },
  {
    kind: 'other',
    author: 'agent',
    text: 'The client asks for a lower commission, since he both sells and buys through us. Can we offer 2%?',
    hoursAgo: 5,
    clientName: 'Sergei Antonov',
  },
];
