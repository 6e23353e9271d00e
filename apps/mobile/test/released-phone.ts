import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import responses from '../../server/test/fixtures/released-responses.json' with { type: 'json' };
import { createNodeSqlite } from './node-sqlite.ts';

/** Relative to the workspace root, because both CommonJS and ES module tests load this file. */
const FIXTURE_PATH = 'apps/mobile/test/fixtures/released-phone.sqlite.gz';

export const RELEASED_CREDENTIAL = responses.users[0].credential;
export const RELEASED_FILE_NAME = `user-${RELEASED_CREDENTIAL.userId}.sqlite`;

/** Returns a phone's storage that holds a new copy of the first release's file in each test; see fixtures/README.md. */
export function setUpReleasedPhone() {
  let filePath: string;
  const phone = { sqlite: createNodeSqlite() };
  beforeEach(() => {
    filePath = path.join(mkdtempSync(path.join(tmpdir(), 'released-phone-')), 'phone.sqlite');
    writeFileSync(filePath, gunzipSync(readFileSync(FIXTURE_PATH)));
    phone.sqlite = createNodeSqlite({ [RELEASED_FILE_NAME]: filePath });
  });
  afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));
  return phone;
}
