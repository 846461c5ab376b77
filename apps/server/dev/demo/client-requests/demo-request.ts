import type { RefuseReason, RequestType } from '@realtor/domain/client-requests/client-request';
import type { PropertyType } from '@realtor/domain/properties/property';
import type { DemoAccountName } from '../accounts.ts';

export interface DemoRequest {
  /** Defaults to the creator's next number. */
  number?: number;
  type: RequestType;
  propertyType?: PropertyType;
  clientName: string;
  clientPhone: string;
  clientEmail?: string;
  budget?: number;
  rooms?: number[];
  districtNames?: string[];
  /** The listing at this address, if the owner has one, is linked to the request. */
  address?: string;
  notes?: string;
  createdDaysAgo: number;
  comments?: [hoursAgo: number, text: string, author?: DemoAccountName][];
  followUp?: { inDays: number; hour: number; text: string };
  transfer?: { from: DemoAccountName; daysAgo: number };
  postponedForDays?: number;
  /** Closed ten days after its creation: `done`, or refused for that reason. */
  closedAs?: 'done' | RefuseReason;
}
