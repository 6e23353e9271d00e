import type { Page } from '@playwright/test';
import { API_PATHS, buildShareLinkPath, shareLinkSchema, type Language } from '@setlist/protocol';

import { UNLIMITED_RATE_LIMITS, type DevServerOptions } from '../../apps/server/dev/dev-server.ts';
import { MINUTE_MS } from '../../apps/server/src/clock.ts';
import { DELETION_MESSAGES } from '../../apps/server/src/web/delete-account/deletion-messages.ts';
import { REPORT_MESSAGES } from '../../apps/server/src/web/report/report-messages.ts';
import type { Account } from './account.ts';
import { seedSetlist, seedSong } from './seed.ts';
import type { TestServer } from './test-server.ts';

const EXHAUSTED_LIMIT = { maxCount: 0, windowSeconds: 900 };

const RATE_LIMITED = {
  rateLimits: { ...UNLIMITED_RATE_LIMITS, signInCodesPerIp: EXHAUSTED_LIMIT, reportsPerIp: EXHAUSTED_LIMIT },
};

function refuseMail() {
  throw new Error('SMTP refused the message');
}

const FAILING_MAIL = { onCode: refuseMail, onReport: refuseMail, logLevel: 'silent' } as const;

interface PageTour {
  page: Page;
  server: TestServer;
  account: Account;
  language: Language;
  /** Called while the page shows each state. */
  onState(stateName: string): Promise<void>;
}

export async function restartServer(server: TestServer, options?: Partial<DevServerOptions>) {
  await server.stop();
  await server.start(options);
}

/** Shares a setlist of one song, and returns its id and its page's URL. */
export async function seedSharedPage(server: TestServer, account: Account) {
  const setlistId = await seedSetlist(account, {
    name: 'Harbor Festival',
    songIds: [await seedSong(account)],
  });
  const { token } = shareLinkSchema.parse(await account.postRequest(API_PATHS.shareLinks, { setlistId }));
  return { setlistId, url: server.url + buildShareLinkPath(token) };
}

async function submitForm(page: Page, buttonName: string) {
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: buttonName }).click()]);
}

/** Opens every state of the deletion page, and ends with `account` deleted. */
export async function visitDeletionStates({ page, server, account, language, onState }: PageTour) {
  const messages = DELETION_MESSAGES[language];
  const { email } = account.credential;
  const emailField = page.getByRole('textbox', { name: messages.email });

  async function showState(stateName: string, buttonName: string) {
    await submitForm(page, buttonName);
    await onState(`deletion-${stateName}`);
  }

  async function submitCode(stateName: string, code: string) {
    await page.getByRole('textbox', { name: messages.code }).fill(code);
    await showState(stateName, messages.deleteAccount);
  }

  await page.goto(`${server.url}/delete-account`);
  await onState('deletion-email');
  await emailField.fill('ana@example');
  await showState('invalid-email', messages.sendCode);
  await emailField.fill(email);
  await restartServer(server, FAILING_MAIL);
  await showState('mail-failure', messages.sendCode);
  await restartServer(server);
  await showState('code', messages.sendCode);
  await submitCode('wrong-code', 'AAAA 1111');
  server.advanceClock(10 * MINUTE_MS);
  await submitCode('expired-code', server.getSignInCode(email));
  await restartServer(server, RATE_LIMITED);
  await showState('rate-limited', messages.resendCode);
  await restartServer(server);
  await showState('resent', messages.resendCode);
  await submitCode('done', server.getSignInCode(email));
}

/** Opens every state of the form that reports a shared page. */
export async function visitReportStates({ page, server, account, language, onState }: PageTour) {
  const messages = REPORT_MESSAGES[language];
  const emailField = page.getByRole('textbox', { name: messages.email });

  async function showState(stateName: string, serverOptions?: Partial<DevServerOptions>) {
    await restartServer(server, serverOptions);
    await submitForm(page, messages.send);
    await onState(`report-${stateName}`);
  }

  await page.goto((await seedSharedPage(server, account)).url);
  await page.getByRole('link', { name: messages.title }).click();
  await page.getByRole('radio', { name: messages.reasons.copyright }).waitFor();
  await onState('report-form');
  await page.getByRole('radio', { name: messages.reasons.copyright }).check();
  await page.getByRole('textbox', { name: messages.details }).fill('Rain Road');
  await emailField.fill('bia@example');
  await showState('invalid-email');
  await emailField.fill('bia@example.com');
  await showState('mail-failure', FAILING_MAIL);
  await showState('rate-limited', RATE_LIMITED);
  await showState('sent');
}
