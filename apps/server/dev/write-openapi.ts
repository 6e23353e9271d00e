import { writeFile } from 'node:fs/promises';

import { systemClock } from '../src/clock.ts';
import { closeDatabase, openDatabase } from '../src/database/database.ts';
import { DEFAULT_RATE_LIMITS } from '../src/http/rate-limits.ts';
import { createServer } from '../src/server.ts';
import { createTemporaryDatabase } from '../test/temporary-database.ts';
import { DEV_AUTH_SECRET } from './dev-server.ts';
import { createInMemoryMailer } from './in-memory-mailer.ts';
import { OPENAPI_FILE_URL } from './openapi-file.ts';

// The description is generated from the registered routes, and registering the live route needs a database.
const temporaryDatabase = await createTemporaryDatabase();
const database = openDatabase(temporaryDatabase.databaseUrl);
const server = await createServer({
  database,
  mailer: createInMemoryMailer(),
  clock: systemClock,
  authSecret: DEV_AUTH_SECRET,
  rateLimits: DEFAULT_RATE_LIMITS,
  trustedProxies: [],
  logging: { level: 'silent' },
});
try {
  await server.ready();
  await writeFile(OPENAPI_FILE_URL, JSON.stringify(server.swagger()));
} finally {
  await server.close();
  await closeDatabase(database);
  await temporaryDatabase.drop();
}
