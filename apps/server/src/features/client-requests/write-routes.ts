import {
  completeRequestEndpoint,
  createRequestEndpoint,
  editRequestEndpoint,
  postponeRequestEndpoint,
  refuseRequestEndpoint,
  resumeRequestEndpoint,
  transferRequestEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import { createRefusedFields, DONE_FIELDS } from '@realtor/domain/client-requests/status-transitions';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { FieldConflict } from '@realtor/domain/sync/merge-edit';
import { getEditTime } from '@realtor/domain/sync/queued-mutation';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { readRequestReply } from './request-records.ts';
import { createRequest, editRequest, type RequestWrite, transferRequest } from './request-writes.ts';
import { closeRequest, postponeRequest, resumeRequest } from './status-changes.ts';

interface RequestCall {
  input: { id: string; ageMs: number };
  user: StaffMember;
}

export function addRequestWriteRoutes(router: Router, dependencies: Dependencies): void {
  function toWrite({ input, user, transaction }: RequestCall & { transaction: Database }): RequestWrite {
    return {
      transaction,
      user,
      requestId: input.id,
      editedAt: getEditTime(dependencies.getNow(), input.ageMs),
    };
  }

  const respond = ({ input, user }: RequestCall) => readRequestReply(dependencies, user, input.id);

  const respondWithConflicts = ({ input, user, outcome }: RequestCall & { outcome: FieldConflict[] }) =>
    readRequestReply(dependencies, user, input.id, outcome);

  router.addWriteRoute(createRequestEndpoint, {
    apply: (call) => {
      const { id: _id, ageMs: _ageMs, ...fields } = call.input;
      return createRequest(toWrite(call), fields);
    },
    respond,
  });

  router.addWriteRoute(editRequestEndpoint, {
    apply: (call) => editRequest(toWrite(call), call.input),
    respond: respondWithConflicts,
  });

  router.addWriteRoute(postponeRequestEndpoint, {
    apply: (call) => postponeRequest(toWrite(call), call.input, call.input.previousDate),
    respond: respondWithConflicts,
  });

  router.addWriteRoute(resumeRequestEndpoint, {
    apply: (call) => resumeRequest(toWrite(call), call.input.previousDate),
    respond: respondWithConflicts,
  });

  router.addWriteRoute(refuseRequestEndpoint, {
    apply: (call) => closeRequest(toWrite(call), createRefusedFields(call.input.reason, call.input.note)),
    respond,
  });

  router.addWriteRoute(completeRequestEndpoint, {
    apply: (call) => closeRequest(toWrite(call), DONE_FIELDS),
    respond,
  });

  router.addWriteRoute(transferRequestEndpoint, {
    apply: (call) => transferRequest(toWrite(call), call.input.toId),
    respond,
  });
}
