import type { ServerDependencies } from '../src/server.ts';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database.ts';
import { TestServer } from './test-server.ts';

/** Returns a server with its own database, which runs for the tests of the enclosing file or `describe`. */
export function setUpTestServer(overrides?: Partial<ServerDependencies>) {
  const testServer = new TestServer();
  let temporaryDatabase: TemporaryDatabase;
  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    await testServer.start(temporaryDatabase.databaseUrl, overrides);
  });
  afterAll(async () => {
    await testServer.close();
    await temporaryDatabase.drop();
  });
  return testServer;
}
