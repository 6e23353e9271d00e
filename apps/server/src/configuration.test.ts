import { readConfiguration } from './configuration.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/setlist',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'codes@example.com',
  APP_IDENTIFIER: 'org.example.setlist',
};

test('fingerprints are a list in either case', () => {
  const ANDROID_FINGERPRINTS = `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`;

  expect(readConfiguration({ ...REQUIRED_VARIABLES, ANDROID_FINGERPRINTS })).toMatchObject({
    ANDROID_FINGERPRINTS: [FINGERPRINT, FINGERPRINT],
  });
});

test.each([
  ['ANDROID_FINGERPRINTS', { ANDROID_FINGERPRINTS: 'AB:CD' }],
  ['APPLE_TEAM_ID', { APPLE_TEAM_ID: 'My Team' }],
  ['APP_STORE_URL', { APP_STORE_URL: 'javascript:void(0)' }],
  ['APP_IDENTIFIER', { APPLE_TEAM_ID: 'ABCDE12345', APP_IDENTIFIER: '' }],
])('%s is named as the fault of %j', (name, variables) => {
  expect(() => readConfiguration({ ...REQUIRED_VARIABLES, ...variables })).toThrow(`${name}: `);
});
