import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import * as Sentry from '@sentry/react-native';
import { sql } from 'drizzle-orm';

import { USER_ID } from '../../../test/builders.ts';
import { createNodeSqlite } from '../../../test/node-sqlite.ts';
import { openDatabase } from '../../database/database.ts';
import { createSentryMonitoring } from './monitoring-sentry.ts';

const PRIVATE_VALUES = {
  title: 'Harborlights',
  lyric: 'Midnight',
  email: 'ana@example.com',
  code: 'K7QD4XNP',
  authToken: 'tokenQ3xW9vLm',
};
const { title, lyric, email, code, authToken } = PRIVATE_VALUES;

// The preset replaces fetch with a native one. Without the native SDK, Sentry sends through this global.
globalThis.fetch = runInThisContext('fetch');

// In development Sentry asks Metro to symbolicate each stack. This tests what a release build sends.
Object.assign(globalThis, { __DEV__: false });

// Sentry wraps the global handler once, at its first start, so this must precede every test.
const defaultErrorHandler = jest.fn();
ErrorUtils.setGlobalHandler(defaultErrorHandler);

let requests: { url?: string; headers: unknown; body: string }[];
let receiver: ReturnType<typeof createServer>;

beforeEach(async () => {
  requests = [];
  receiver = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await readText(request) });
    response.setHeader('connection', 'close').end('{}');
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  await Sentry.close();
  receiver.close();
});

function startMonitoring() {
  return createSentryMonitoring(`http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`);
}

async function readEvents() {
  await Sentry.flush();
  return requests.map(({ body }) => JSON.parse(body.split('\n').at(-1)!));
}

async function expectOneEventWithoutPrivateValues() {
  expect(await readEvents()).toHaveLength(1);
  const sentText = JSON.stringify(requests);
  expect(Object.values(PRIVATE_VALUES).filter((value) => sentText.includes(value))).toEqual([]);
}

test('without a DSN, Sentry is not started', () => {
  const previousClient = Sentry.getClient();

  createSentryMonitoring(undefined);

  expect(Sentry.getClient()).toBe(previousClient);
});

test('an error is sent with its type and its stack', async () => {
  function transposeSong() {
    return new RangeError('semitones must be an integer');
  }

  startMonitoring().reportError(transposeSong());

  const [event] = await readEvents();
  const [exception] = event.exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames.at(-1)).toMatchObject({
    function: 'transposeSong',
    lineno: expect.any(Number),
  });
});

test('an unrecognized chord is sent as its token', async () => {
  startMonitoring().reportUnrecognizedChord('Cx9');

  expect(await readEvents()).toMatchObject([{ message: 'Unrecognized chord: Cx9', level: 'info' }]);
});

test('an event that is neither an error nor a chord is not sent', async () => {
  startMonitoring();

  Sentry.captureEvent({ message: title });

  expect(await readEvents()).toEqual([]);
});

test('the parameters of a failed query are not sent', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);
  const error = await database
    .write((executor) => executor.run(sql`insert into missing values ${Object.values(PRIVATE_VALUES)}`))
    .catch((cause) => cause);
  expect(error.message).toContain(title);

  startMonitoring().reportError(error);

  await expectOneEventWithoutPrivateValues();
});

test.each<[string, unknown]>([
  [
    'lyrics that parse as stack frames',
    new Error(`params:\n  at ${lyric} (${title}:1:2)\n  at ${title}\n${email}/${code}.js:3:4`),
  ],
  [
    'the end of a long message',
    new Error(`${'la '.repeat(300)}\n`.repeat(20) + `  at ${lyric} (${title}:1:2)`),
  ],
  ['the message of a cause', new Error('failed', { cause: new Error(authToken) })],
  ['the properties of an error', Object.assign(new Error('failed'), PRIVATE_VALUES)],
  ['a thrown string', `${title} ${email}`],
  ['a thrown object', { ...PRIVATE_VALUES, name: title, [lyric]: true }],
])('nothing of %s is sent', async (_description, error) => {
  startMonitoring().reportError(error);

  await expectOneEventWithoutPrivateValues();
});

test('an uncaught error is sent without its message', async () => {
  const defaultHandlerCall = new Promise((resolve) => defaultErrorHandler.mockImplementation(resolve));
  startMonitoring();

  ErrorUtils.getGlobalHandler()(new TypeError(title), true);

  await defaultHandlerCall;
  await expectOneEventWithoutPrivateValues();
});

test('breadcrumbs, URLs and scope data are not sent', async () => {
  const monitoring = startMonitoring();
  Sentry.addBreadcrumb({ type: 'http', data: { url: `/api/lyrics?title=${title}` } });
  Sentry.setUser({ email });
  Sentry.setContext('route', { path: `/bands/join?code=${code}` });
  Sentry.setContext('device', { name: email });
  Sentry.setExtra('authToken', authToken);
  Sentry.setTag('title', title);

  monitoring.reportError(new Error('failed'));

  await expectOneEventWithoutPrivateValues();
});

test('an unreachable Sentry raises no error and logs nothing', async () => {
  const monitoring = startMonitoring();
  const refusedConnection = once(
    receiver.on('connection', (socket) => socket.destroy()),
    'connection',
  );
  const logError = jest.spyOn(console, 'error');

  monitoring.reportError(new Error('failed'));
  await refusedConnection;

  expect(await readEvents()).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
