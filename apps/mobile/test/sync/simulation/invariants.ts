import { isDeepStrictEqual } from 'node:util';
import type { Database } from '@realtor/server/src/database/database';
import type { TestBackend } from '@realtor/server/test/test-backend';
import { sql } from 'kysely';
import { getSendableMutations } from '../../../src/offline/mutation-queue.ts';
import { AGENT_COLLECTIONS, listIds } from '../device-actions.ts';
import type { TestDevice } from '../test-device.ts';
import type { AcceptedChange, Simulation } from './simulation.ts';

/** Logs each value that an UPDATE writes to an edited field, since the tables keep only the last one. */
export async function createEditLog(database: Database): Promise<void> {
  await sql`
    CREATE TABLE edit_log (value text NOT NULL);
    CREATE INDEX ON edit_log (value);
    CREATE FUNCTION log_edit() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO edit_log SELECT to_jsonb(NEW) ->> field FROM unnest(ARRAY['notes', 'client_name']) field
      WHERE to_jsonb(NEW) -> field <> to_jsonb(OLD) -> field;
      RETURN NULL;
    END $$;
    CREATE TRIGGER log_edit AFTER UPDATE ON client_requests FOR EACH ROW EXECUTE FUNCTION log_edit();
    CREATE TRIGGER log_edit AFTER UPDATE ON showings FOR EACH ROW EXECUTE FUNCTION log_edit();
  `.execute(database);
}

/** Describes each way in which a device differs from the server. */
export async function findDivergences(backend: TestBackend, devices: TestDevice[]): Promise<string[]> {
  const divergences: string[] = [];
  for (const [index, device] of devices.entries()) {
    if (device.sessionEndReason !== null || device.offline.loop.lastError !== null) {
      divergences.push(
        `Device ${index} did not sync: ${device.sessionEndReason ?? String(device.offline.loop.lastError)}`,
      );
    }
    if (getSendableMutations(device.offline.queue.mutations).length > 0) {
      divergences.push(`Device ${index} has undelivered mutations`);
    }
    for (const definition of AGENT_COLLECTIONS) {
      const { name, manifestEndpoint, batchEndpoint } = definition.contract;
      const manifest = await backend.callAs(device.user, manifestEndpoint, {});
      const ids = (manifest.body?.entries ?? []).map(({ id }) => String(id));
      const records = (await backend.callAs(device.user, batchEndpoint, { ids })).body?.records ?? [];
      const store = device.offline.getStore(definition);

      if (!isDeepStrictEqual(new Set(await listIds(device, definition)), new Set(ids))) {
        divergences.push(`Device ${index} lists other ${name} than the server`);
      }
      for (const record of records) {
        const entry = store.entries?.find(({ id }) => id === record.id);
        const expectedEntry = store.cache.createEntry(record);
        if (!isDeepStrictEqual([await store.loadRecord(record.id), entry], [record, expectedEntry])) {
          divergences.push(`Device ${index} differs in ${name} ${record.id}`);
        }
      }
    }
  }
  return divergences;
}

function getEditedValue({ change }: AcceptedChange): unknown {
  return 'changes' in change.input ? Object.values(Object(change.input.changes))[0] : undefined;
}

async function countApplications(database: Database, accepted: AcceptedChange): Promise<number> {
  const { kind, recordId, input } = accepted.change;
  const queries = {
    create: sql`SELECT id FROM client_requests WHERE id = ${recordId} UNION ALL SELECT id FROM showings WHERE id = ${recordId}`,
    edit: sql`SELECT value FROM edit_log WHERE value = ${getEditedValue(accepted)}`,
    comment: sql`SELECT id FROM request_comments WHERE request_id = ${recordId} AND text = ${'text' in input && input.text}`,
    // Two devices may each close a request, so the event alone does not tell which of them did.
    complete: sql`
      SELECT key FROM request_events JOIN idempotency_keys ON user_id = actor_id AND key = ${accepted.id}
      WHERE request_id = ${recordId} AND kind = 'done'`,
  };
  return (await queries[kind].execute(database)).rows.length;
}

/** Describes each accepted change that is neither applied exactly once nor listed on its device. */
export async function findViolations(database: Database, simulation: Simulation): Promise<string[]> {
  const changes = [...simulation.acceptedChanges.values()];
  const listedIds = new Set(
    simulation.devices.flatMap(({ offline }) => offline.queue.mutations.map(({ id }) => id)),
  );
  const reports = simulation.devices.flatMap(({ offline }) => offline.conflictLog.reports);
  const violations: string[] = [];

  for (const accepted of changes) {
    const conflict = reports.find(({ mutationId }) => mutationId === accepted.id)?.conflicts[0];
    const hasLost = conflict?.winner === 'stored' && conflict.losingValue === getEditedValue(accepted);
    const expectedCount = listedIds.has(accepted.id) || hasLost ? 0 : 1;
    const applicationCount = await countApplications(database, accepted);
    if (applicationCount !== expectedCount) {
      violations.push(
        `Applied ${applicationCount} times, expected ${expectedCount}: ${JSON.stringify(accepted)}`,
      );
    }

    const competingEdits = changes.filter(
      (other) =>
        other !== accepted &&
        other.change.kind === 'edit' &&
        other.change.recordId === accepted.change.recordId,
    );
    if (hasLost && competingEdits.every((edit) => edit.stepIndex < accepted.stepIndex)) {
      violations.push(`Lost to an earlier edit: ${JSON.stringify(accepted)}`);
    }
    const replaced =
      conflict?.winner === 'incoming' &&
      competingEdits.find((edit) => getEditedValue(edit) === conflict.losingValue);
    if (replaced && replaced.stepIndex > accepted.stepIndex) {
      violations.push(`Replaced a later edit: ${JSON.stringify(accepted)}`);
    }
  }
  return violations;
}
