import { randomUUID } from 'node:crypto';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { sql } from 'kysely';
import { beforeAll } from 'vitest';
import { createDevelopment } from '../factories/developments.ts';
import { createInternalRequest } from '../factories/internal-requests.ts';
import { createProgram } from '../factories/mortgages.ts';
import { createProperty } from '../factories/properties.ts';
import { createShowing } from '../factories/showings.ts';
import { setUpTestApi } from '../test-api.ts';
import type { TestBackend } from '../test-backend.ts';
import { createWriteLog } from '../write-log.ts';
import { createClientRecords } from './client-records.ts';
import { PRIVATE_MARKERS, REFERRED_MARKERS, SELLER_MARKERS } from './markers.ts';
import { createStaffByRole, type Role } from './roles.ts';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Runs a backend with a write log and one staff member of each role for the calling test file. */
export function setUpScenarios(): { api: TestBackend; resetScenario: () => Promise<Scenario> } {
  const api = setUpTestApi();
  let staff: Record<Role, StaffMember>;
  beforeAll(async () => {
    staff = await createStaffByRole(api);
    await createWriteLog(api);
  });

  async function resetScenario(): Promise<Scenario> {
    await sql`
      DELETE FROM showings; DELETE FROM selections; DELETE FROM internal_requests; DELETE FROM client_requests;
      DELETE FROM properties; DELETE FROM developments; DELETE FROM mortgage_programs; DELETE FROM news;
      DELETE FROM feedback; DELETE FROM rate_limits;
    `.execute(api.database);
    return createScenario(api, staff);
  }
  return { api, resetScenario };
}

/** Creates the owner's listing and two clients, and the records through which others come close to them. */
async function createScenario(api: TestBackend, staff: Record<Role, StaffMember>) {
  const ownerId = staff.owner.id;
  const developmentId = (await createDevelopment(api)).id;
  const property = await createProperty(api, { ...SELLER_MARKERS, ownerId, developmentId });
  const propertyId = property.id;
  const privateClient = await createClientRecords(api, {
    staff,
    propertyId,
    markers: PRIVATE_MARKERS,
    isOfficeWorkOpen: false,
  });
  const referredClient = await createClientRecords(api, {
    staff,
    propertyId,
    markers: REFERRED_MARKERS,
    isOfficeWorkOpen: true,
  });
  // Open work for a drafter gives no access to the request that it names.
  const { requestId } = privateClient;
  await createInternalRequest(api, { authorId: ownerId, kind: 'other', assigneeRole: 'drafter', requestId });
  const otherShowing = await createShowing(api, { ownerId: staff.otherAgent.id, propertyId });
  const articleId = randomUUID();
  await api.database.insertInto('news').values({ id: articleId, title: 'Title', body: 'Body' }).execute();

  return {
    api,
    staff,
    privateClient,
    referredClient,
    propertyId,
    listingNumber: property.number,
    districtId: property.districtId,
    developmentId,
    otherShowingId: otherShowing.id,
    programId: (await createProgram(api)).id,
    articleId,
  };
}
