import type { ShowingFields, ShowingResult } from '@realtor/domain/showings/endpoints';
import type { Showing } from '@realtor/domain/showings/showing';
import type { FieldEdit } from '@realtor/domain/sync/merge-edit';
import type { MutationContext } from '../../offline/collection-definition.ts';

/** The parts that the server derives from `requestId` and `propertyId`. The phone supplies them until it syncs. */
export type LinkedParts = Pick<Showing, 'client' | 'property' | 'doorContact'>;

export type ShowingChange = { recordId: string; dependsOn?: string[] } & (
  | { kind: 'create'; input: ShowingFields & { id: string }; linkedParts: LinkedParts }
  | { kind: 'edit'; input: FieldEdit<ShowingFields> & { id: string }; linkedParts: Partial<LinkedParts> }
  | { kind: 'cancel'; input: { id: string } }
  | { kind: 'result'; input: ShowingResult & { id: string } }
);

export function createBooking(id: string, fields: ShowingFields, linkedParts: LinkedParts): ShowingChange {
  const dependsOn = fields.requestId ? [fields.requestId] : [];
  return { kind: 'create', recordId: id, input: { ...fields, id }, linkedParts, dependsOn };
}

export function createEdit(id: string, edit: FieldEdit<ShowingFields>, parts: LinkedParts): ShowingChange {
  const { requestId, propertyId } = edit.changes;
  const linkedParts = {
    ...(requestId !== undefined && { client: parts.client }),
    ...(propertyId !== undefined && { property: parts.property, doorContact: parts.doorContact }),
  };
  return {
    kind: 'edit',
    recordId: id,
    input: { ...edit, id },
    linkedParts,
    dependsOn: requestId ? [requestId] : [],
  };
}

export function applyShowingChange(
  showing: Showing | null,
  change: ShowingChange,
  { user }: Pick<MutationContext, 'user'>,
): Showing | null {
  if (change.kind === 'create') {
    const initialState = {
      revision: 0,
      ownerId: user.id,
      status: 'scheduled',
      outcome: null,
      resultNote: '',
    } as const;
    return showing ?? { ...initialState, ...change.input, ...change.linkedParts };
  }
  if (showing?.status !== 'scheduled') {
    return showing;
  }
  switch (change.kind) {
    case 'edit':
      return { ...showing, ...change.input.changes, ...change.linkedParts };
    case 'cancel':
      return { ...showing, status: 'cancelled' };
    case 'result':
      return { ...showing, ...change.input, status: 'done' };
  }
}
