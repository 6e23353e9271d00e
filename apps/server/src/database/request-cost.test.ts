import {
  createLibrary,
  MEASURED_REQUESTS,
  type Library,
  type RequestName,
} from '../../test/cost-scenario.ts';
import { measureDatabaseCost } from '../../test/database-cost.ts';
import { insertOtherUsers } from '../../test/other-users.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();
let smallLibrary: Library;
let largeLibrary: Library;

beforeAll(async () => {
  smallLibrary = await createLibrary(testServer, 20);
  largeLibrary = await createLibrary(testServer, 20);
  await testServer.queryRows(
    `insert into songs select (jsonb_populate_record(songs, jsonb_build_object('id', gen_random_uuid()))).*
     from songs, generate_series(1, 2000) where id = $1`,
    [largeLibrary.songId],
  );
  await insertOtherUsers(testServer, 2_000);
});

async function measureRequest(name: RequestName, library: Library) {
  return measureDatabaseCost(testServer, await MEASURED_REQUESTS[name](library));
}

test.each(['Manifest, unchanged', 'Saving a note'] as const)(
  '%s reads as many buffers with 2,000 songs as with 20',
  async (name) => {
    const small = await measureRequest(name, smallLibrary);

    const large = await measureRequest(name, largeLibrary);

    expect(large.bufferCount / small.bufferCount).toBeLessThanOrEqual(1.5);
  },
);

test.each(Object.keys(MEASURED_REQUESTS) as RequestName[])(
  '%s scans no table of 2,000 other users',
  async (name) => {
    expect((await measureRequest(name, smallLibrary)).scannedTableNames).toEqual([]);
  },
);
