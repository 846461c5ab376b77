import { type } from 'arktype';
import type { RequestStatus } from './client-request.ts';

export const STATUS_GROUPS = ['active', 'postponed', 'closed'] as const;
export const statusGroupSchema = type.enumerated(...STATUS_GROUPS);
export type StatusGroup = typeof statusGroupSchema.infer;

export const STATUSES_BY_GROUP: Record<StatusGroup, RequestStatus[]> = {
  active: ['active'],
  postponed: ['postponed'],
  closed: ['refused', 'done'],
};

export function getStatusGroup(status: RequestStatus): StatusGroup {
  return status === 'active' || status === 'postponed' ? status : 'closed';
}
