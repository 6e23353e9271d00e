import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { formerMemberships, memberships } from '../database/schema.ts';
import { tableSummaries } from '../database/table-summaries.ts';

/**
 * Returns a digest that changes whenever the manifest of `userId` does, and reads no document. It covers the
 * summaries of every scope that can hold a readable row: the user, their bands, and those bands' present and
 * former members. It grants no access, and it also changes after a bandmate's private edit.
 */
export async function readManifestFingerprint(executor: Executor, userId: string): Promise<string> {
  const bandIds = sql`array(select ${memberships.bandId} from ${memberships} where ${eq(memberships.userId, userId)})`;
  const memberIds = [memberships, formerMemberships].map(
    (table) => sql`array(select ${table.userId} from ${table} where ${table.bandId} = any(${bandIds}))`,
  );
  const scopeIds = sql.join([sql`array[${userId}::uuid]`, bandIds, ...memberIds], sql` || `);
  const { scopeId, version } = tableSummaries;
  const [row] = await executor
    .select({
      digest: sql<string>`encode(sha256(string_agg(uuid_send(${version}), '' order by ${version})), 'hex')`,
    })
    .from(tableSummaries)
    .where(sql`${scopeId} = any(${scopeIds})`);
  if (!row) throw new TypeError('aggregate query returned no row');
  return row.digest;
}
