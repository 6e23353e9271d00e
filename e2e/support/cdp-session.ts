import type { CDPSession, Page } from '@playwright/test';

const sessionsByPage = new WeakMap<Page, Promise<CDPSession>>();

/** Returns the one DevTools session of `page`. A second one would reset the safe-area insets on navigation. */
export function getCdpSession(page: Page) {
  const session = sessionsByPage.get(page) ?? page.context().newCDPSession(page);
  sessionsByPage.set(page, session);
  return session;
}
