import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createProperty } from '../../test/factories/properties.ts';
import { createStaff } from '../../test/factories/staff.ts';
import { setUpTestApi } from '../../test/test-api.ts';

const PAGE_URL = new URL('../../../../docs/administration.md', import.meta.url);

const api = setUpTestApi();

function readStatements(): string[] {
  const blocks = readFileSync(PAGE_URL, 'utf8').match(/(?<=^```sql\n).*?(?=^```$)/gms) ?? [];
  return blocks.flatMap((block) => block.split(/;$/m)).filter((statement) => statement.trim() !== '');
}

/** Creates the rows that the page's examples name but do not insert themselves. */
async function createExampleRows() {
  const formerAgent = await createStaff(api, { email: 'pavel.orlov@example.com' });
  await createProperty(api, { ownerId: formerAgent.id });
  const { id: newsId } = await api.database
    .insertInto('news')
    .values({ title: 'Summer party', body: 'On Friday' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await api.database
    .insertInto('newsComments')
    .values({ newsId, authorId: formerAgent.id, text: 'Off topic' })
    .execute();
  await api.database
    .insertInto('feedback')
    .values({ userId: formerAgent.id, category: 'idea', text: 'Add a map', appVersion: '1.0.0' })
    .execute();
}

test('every statement of the administration page runs, in order, and changes or returns a row', async () => {
  await createExampleRows();
  const statements = readStatements();
  expect(statements).not.toEqual([]);

  for (const statement of statements) {
    const { rows, numAffectedRows = 0n } = await sql.raw(statement).execute(api.database);
    expect(rows.length + Number(numAffectedRows), statement).toBeGreaterThan(0);
  }
});
