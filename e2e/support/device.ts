import type { Browser } from '@playwright/test';
import type { Credential, Language } from '@setlist/protocol';
import { startApiProxy } from './api-proxy.ts';
import { getCdpSession } from './cdp-session.ts';

const CREDENTIAL_STORAGE_KEY = 'credential';
const LOCALES = { en: 'en-US', pt: 'pt-BR' };

export const DEVICE_SIZES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  portrait: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  mini: { viewport: { width: 744, height: 1133 }, insets: { top: 24, bottom: 20 } },
};

export interface DeviceOptions {
  /** The route to open, as a deep link would. */
  path?: string;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  size?: keyof typeof DEVICE_SIZES;
  deviceScaleFactor?: number;
}

interface LaunchOptions extends DeviceOptions {
  previewUrl: string;
  serverPort: number;
  /** Without a credential the app starts signed out. */
  credential?: Credential;
}

/** Runs in the page. Playwright's own offline mode would also prevent the app's bundle from loading. */
function overrideOnlineStatus() {
  Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem('isOffline') !== 'true' });
}

/** Opens the app as a fresh installation, in a browser context with its own storage and database. */
export async function launchDevice(browser: Pick<Browser, 'newContext'>, options: LaunchOptions) {
  const { previewUrl, serverPort, credential, path = '/', language = 'en', size = 'phone' } = options;
  const apiProxy = await startApiProxy(serverPort);
  const storageItems = [{ name: 'apiUrl', value: apiProxy.url }];
  if (credential) storageItems.push({ name: CREDENTIAL_STORAGE_KEY, value: JSON.stringify(credential) });

  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: DEVICE_SIZES[size].viewport,
    deviceScaleFactor: options.deviceScaleFactor,
    colorScheme: options.colorScheme,
    locale: LOCALES[language],
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage: storageItems }] },
  });
  await context.addInitScript(overrideOnlineStatus);

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const cdpSession = await getCdpSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICE_SIZES[size].insets });
  await page.goto(path);

  return {
    page,
    pageErrors,
    /** Kills the app and starts it at `startPath`. Its database and secure storage are kept. */
    async restartApp(startPath = '/') {
      await page.goto('about:blank');
      await page.goto(startPath);
    },
    /** While false, this device's requests fail although it reports a connection. */
    setServerReachable: (isReachable: boolean) => apiProxy.setBlocked(!isReachable),
    /** While true, this device reports no connection and its requests fail. Lasts through `restartApp`. */
    async setOffline(isOffline: boolean) {
      apiProxy.setBlocked(isOffline);
      await page.evaluate((value) => {
        localStorage.setItem('isOffline', String(value));
        window.dispatchEvent(new Event(value ? 'offline' : 'online'));
      }, isOffline);
    },
    async close() {
      await context.close();
      apiProxy.close();
    },
  };
}

export type Device = Awaited<ReturnType<typeof launchDevice>>;
