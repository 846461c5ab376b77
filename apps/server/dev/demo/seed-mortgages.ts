import type { LoanTerms } from '@realtor/domain/mortgages/loan-terms';
import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import type { DemoContext } from './demo-context.ts';
import { getTimeHoursAgo, getRequestByClient } from './lookups.ts';

type DemoProgram = Omit<MortgageProgram, 'id' | 'revision' | 'categories'> & Partial<MortgageProgram>;

interface DemoApplication {
  clientName: string;
  programName: string;
  terms: LoanTerms;
  hoursAgo: number;
  decision?: { status: 'approved' | 'rejected'; note: string; hoursAgo: number };
}

const USUAL_LIMITS = { minDownPct: 20, maxTermYears: 30, maxAmount: 30_000_000 };

const PROGRAMS: DemoProgram[] = [
  { ...USUAL_LIMITS, bank: 'Northern Bank', name: 'Standard', rate: 12 },
  { ...USUAL_LIMITS, bank: 'Meridian Bank', name: 'Ready home', rate: 12.6, maxTermYears: 25 },
  { ...USUAL_LIMITS, bank: 'Volga Credit', name: 'First key', rate: 13.2, minDownPct: 15 },
  { ...USUAL_LIMITS, bank: 'Capital Savings', name: 'Large loan', rate: 13.5, maxAmount: 100_000_000 },
  { ...USUAL_LIMITS, bank: 'Meridian Bank', name: 'Two documents', rate: 14.1, maxAmount: 15_000_000 },
  {
    ...USUAL_LIMITS,
    bank: 'Volga Credit',
    name: 'Easy start',
    rate: 14.9,
    minDownPct: 10,
    maxAmount: 12_000_000,
  },
  { ...USUAL_LIMITS, bank: 'Capital Savings', name: 'Low rate', rate: 10.9, minDownPct: 30 },
  { ...USUAL_LIMITS, bank: 'Northern Bank', name: 'Short term', rate: 11.2, maxTermYears: 10 },
  {
    ...USUAL_LIMITS,
    bank: 'Northern Bank',
    name: 'Family',
    rate: 6,
    minDownPct: 20.1,
    maxAmount: 12_000_000,
    categories: ['family'],
  },
  {
    ...USUAL_LIMITS,
    bank: 'Meridian Bank',
    name: 'IT specialist',
    rate: 5.95,
    maxAmount: 9_000_000,
    categories: ['it'],
  },
  {
    bank: 'Volga Credit',
    name: 'Military',
    rate: 9.5,
    minDownPct: 15,
    maxTermYears: 25,
    maxAmount: 5_000_000,
    categories: ['military'],
  },
];

const APPLICATIONS: DemoApplication[] = [
  {
    clientName: 'Daria Belova',
    programName: 'Easy start',
    terms: { price: 13_000_000, downPayment: 1_300_000, termYears: 25, borrowerCategory: 'standard' },
    hoursAgo: 190,
    decision: {
      status: 'rejected',
      note: 'The payment is over half of her confirmed income. With a co-borrower we can try again.',
      hoursAgo: 145,
    },
  },
  {
    clientName: 'Maria Kuznetsova',
    programName: 'Standard',
    terms: { price: 17_000_000, downPayment: 5_000_000, termYears: 20, borrowerCategory: 'standard' },
    hoursAgo: 50,
    decision: { status: 'approved', note: 'Approved in full. The offer is valid for 90 days.', hoursAgo: 2 },
  },
  {
    clientName: 'Kirill Yermakov',
    programName: 'IT specialist',
    terms: { price: 11_600_000, downPayment: 2_900_000, termYears: 25, borrowerCategory: 'it' },
    hoursAgo: 27,
  },
  {
    clientName: 'Svetlana Gracheva',
    programName: 'Family',
    terms: { price: 15_500_000, downPayment: 4_000_000, termYears: 30, borrowerCategory: 'family' },
    hoursAgo: 21,
  },
  {
    clientName: 'Sergei Antonov',
    programName: 'Low rate',
    terms: { price: 25_000_000, downPayment: 10_000_000, termYears: 15, borrowerCategory: 'standard' },
    hoursAgo: 4,
  },
];

export async function seedMortgages(context: DemoContext): Promise<void> {
  await context.database.insertInto('mortgagePrograms').values(PROGRAMS).execute();
  for (const application of APPLICATIONS) {
    await insertApplication(context, application);
  }
}

async function insertApplication(
  context: DemoContext,
  { clientName, programName, terms, hoursAgo, decision }: DemoApplication,
): Promise<void> {
  const request = await getRequestByClient(context, clientName);
  const program = await context.database
    .selectFrom('mortgagePrograms')
    .select(['id as programId', 'bank', 'name as programName', 'rate'])
    .where('name', '=', programName)
    .executeTakeFirstOrThrow();
  const decisionFields = decision && {
    status: decision.status,
    decisionNote: decision.note,
    decidedById: context.staffIds.broker,
    decidedAt: getTimeHoursAgo(context, decision.hoursAgo),
  };
  await context.database
    .insertInto('mortgageApplications')
    .values({
      ...program,
      ...terms,
      ...decisionFields,
      requestId: request.id,
      authorId: request.ownerId,
      createdAt: getTimeHoursAgo(context, hoursAgo),
    })
    .execute();
}
