import { type } from 'arktype';
import type { StaffMember } from '../staff/staff-member.ts';
import { borrowerCategorySchema } from './program.ts';

/** `withdrawn`: the request was closed before a broker decided. */
export const APPLICATION_STATUSES = ['submitted', 'approved', 'rejected', 'withdrawn'] as const;
export const applicationStatusSchema = type.enumerated(...APPLICATION_STATUSES);
export type ApplicationStatus = typeof applicationStatusSchema.infer;

/** An application as its client request holds it. The bank, name and rate are those at submission. */
export const mortgageApplicationSchema = type({
  id: 'string',
  status: applicationStatusSchema,
  bank: 'string',
  programName: 'string',
  rate: 'number',
  price: 'number',
  downPayment: 'number',
  termYears: 'number',
  borrowerCategory: borrowerCategorySchema,
  decisionNote: 'string',
  createdAt: 'string',
  /** The time of the decision or of the withdrawal. */
  decidedAt: 'string | null',
});
export type MortgageApplication = typeof mortgageApplicationSchema.infer;

/** Predicts what the database does to an application when its request is closed at `closedAt`. */
export function withdrawIfSubmitted(application: MortgageApplication, closedAt: string): MortgageApplication {
  return application.status === 'submitted'
    ? { ...application, status: 'withdrawn', decidedAt: closedAt }
    : application;
}

/** The live topic on which the trigger announces the applications that `user` may list. */
export function getApplicationsTopic({ id, officeRole }: StaffMember): string {
  return `mortgage-applications:${officeRole === 'broker' || officeRole === 'manager' ? 'office' : id}`;
}
