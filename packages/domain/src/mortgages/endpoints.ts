import { type Traversal, type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { staffSummarySchema } from '../staff/staff-summary.ts';
import { createTextSchema, emptySchema, idInputSchema, idSchema } from '../validation/field-schemas.ts';
import { applicationStatusSchema, mortgageApplicationSchema } from './application.ts';
import { checkDownPayment, loanTermsFields } from './loan-terms.ts';

export const MAX_APPLICATIONS_PER_REQUEST = 50;
export const MAX_DECISION_NOTE_LENGTH = 2000;

/** An application with the people around it. */
export const applicationDetailSchema = mortgageApplicationSchema.merge({
  requestId: 'string',
  requestNumber: 'number',
  /** Null for a broker once no open work refers to the request. */
  clientName: 'string | null',
  /** The current owner of the request. */
  agent: staffSummarySchema,
  decidedBy: staffSummarySchema.or('null'),
});
export type ApplicationDetail = typeof applicationDetailSchema.infer;

export const submitApplicationEndpoint = {
  method: 'POST',
  path: '/mortgage-applications',
  summary: "Apply for a program on behalf of the client of one of the caller's requests",
  input: type({
    id: idSchema,
    requestId: idSchema,
    programId: idSchema,
    ...loanTermsFields,
    /** The rate that the client saw. The application is refused if the program's rate differs. */
    'quotedRate?': '0 <= number <= 100',
    '+': 'reject',
  }).narrow(checkDownPayment),
  output: applicationDetailSchema.or('null'),
} satisfies Endpoint;

export const listApplicationsEndpoint = {
  method: 'GET',
  path: '/mortgage-applications',
  summary: "List the applications on the caller's requests, or all of them for brokers and managers",
  input: type({ status: applicationStatusSchema.default('submitted'), ...pageFields, '+': 'reject' }),
  output: type({ items: applicationDetailSchema.array(), totalCount: 'number' }),
} satisfies Endpoint;

export const countApplicationsEndpoint = {
  method: 'GET',
  path: '/mortgage-applications/counts',
  summary: 'Count the applications that the caller can list, by status',
  input: emptySchema,
  output: type({ submitted: 'number', approved: 'number', rejected: 'number', withdrawn: 'number' }),
} satisfies Endpoint;

export const getApplicationEndpoint = {
  method: 'GET',
  path: '/mortgage-applications/:id',
  summary: 'Read one application',
  input: idInputSchema,
  output: applicationDetailSchema,
} satisfies Endpoint;

const decisionFields = {
  status: "'approved' | 'rejected'",
  note: createTextSchema(MAX_DECISION_NOTE_LENGTH).default(''),
} as const;

function checkRejectionNote({ status, note }: { status: string; note: string }, context: Traversal): boolean {
  return (
    status === 'approved' ||
    note !== '' ||
    context.reject({ path: ['note'], message: 'required', expected: 'non-empty for a rejection' })
  );
}

export const decisionSchema = type(decisionFields).narrow(checkRejectionNote);
export type Decision = typeof decisionSchema.infer;

export const decideApplicationEndpoint = {
  method: 'POST',
  path: '/mortgage-applications/:id/decision',
  summary: 'Approve or reject an application as a broker',
  input: type({ id: idSchema, ...decisionFields, '+': 'reject' }).narrow(checkRejectionNote),
  output: applicationDetailSchema.or('null'),
} satisfies Endpoint;
