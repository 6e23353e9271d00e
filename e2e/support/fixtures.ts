import { test as baseTest, expect } from '@playwright/test';
import { createAccount, signInAccount, type Account } from './account.ts';
import { launchDevice, type Device, type DeviceOptions } from './device.ts';
import { startPreviewServer } from './preview-server.ts';
import { startTestServer, type TestServer } from './test-server.ts';

export interface Fixtures {
  shouldSeedDemoData: boolean;
  /** This test's own server and database. */
  server: TestServer;
  createAccount(displayName?: string): Promise<Account>;
  /** Opens a new device, signed in as `account` if one is given. An uncaught error in its page fails the test. */
  openDevice(options?: DeviceOptions & { account?: Account }): Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  shouldSeedDemoData: [false, { option: true }],

  server: async ({ shouldSeedDemoData }, provideFixture) => {
    const server = await startTestServer({ shouldSeedDemoData });
    await provideFixture(server);
    await server.close();
  },

  createAccount: async ({ server }, provideFixture) => {
    await provideFixture((displayName = 'Ana') => createAccount(server, displayName));
  },

  openDevice: async ({ browser, server }, provideFixture) => {
    const previewServer = await startPreviewServer();
    const devices: Device[] = [];

    await provideFixture(async ({ account, ...options } = {}) => {
      // Each device has its own auth token, so that signing out on one leaves the others signed in.
      const credential = account && (await signInAccount(server, account.credential.email)).credential;
      const device = await launchDevice(browser, {
        ...options,
        credential,
        previewUrl: previewServer.url,
        serverPort: server.port,
      });
      devices.push(device);
      return device;
    });

    await Promise.all(devices.map((device) => device.close()));
    previewServer.close();
    const pageErrors = devices.flatMap((device) => device.pageErrors);
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught errors in the app',
    ).toEqual([]);
  },
});

export { expect };
