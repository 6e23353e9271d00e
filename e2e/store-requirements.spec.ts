import type { ReportMessage } from '../apps/server/src/auth/mailer.ts';
import { findAccessibilityViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { seedBand, seedSong } from './support/seed.ts';
import {
  restartServer,
  seedSharedPage,
  visitDeletionStates,
  visitReportStates,
} from './support/store-pages.ts';
import type { TestServer } from './support/test-server.ts';

async function recordReports(server: TestServer) {
  const reports: ReportMessage[] = [];
  await restartServer(server, { onReport: (report) => reports.push(report) });
  return reports;
}

test('sign-in opens the privacy policy', async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.context().route('https://example.com/privacy', (route) => route.fulfill({ body: 'The policy' }));
  const policyRequest = page
    .context()
    .waitForEvent(
      'request',
      (request) => request.isNavigationRequest() && request.url().endsWith('/privacy'),
    );

  await page.getByRole('button', { name: 'Privacy policy' }).tap();

  expect((await policyRequest).url()).toBe('https://example.com/privacy');
});

test("with no account and no server, Settings shows a package's license", async ({ openDevice }) => {
  const { page, setOffline } = await openDevice();
  await setOffline(true);
  await page.getByRole('button', { name: 'Continue without an account' }).tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();

  await page.getByRole('button', { name: 'Open-source licenses' }).tap();
  await page.getByRole('button', { name: /^async-mutex/ }).tap();

  await expect(page.getByText(/^Permission is hereby granted/)).toBeVisible();
});

test("a report of a bandmate's song survives being offline, and reaches the operator", async ({
  server,
  createAccount,
  openDevice,
}) => {
  const reports = await recordReports(server);
  const [owner, member] = [await createAccount('Ana'), await createAccount('Bia')];
  const songId = await seedSong(owner);
  await seedBand(owner, { members: [member], songIds: [songId] });
  const { page, setOffline } = await openDevice({ account: member, path: `/songs/${songId}` });
  await page.getByRole('button', { name: 'More options', exact: true }).tap();
  await page.getByRole('button', { name: 'Report song' }).tap();
  await page.getByRole('radio', { name: 'It is spam or a scam' }).tap();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill('Only an advert');
  await setOffline(true);
  await page.getByRole('button', { name: 'Send report' }).tap();
  await expect(page.getByText('No connection. Check your internet')).toBeVisible();

  await setOffline(false);
  await page.getByRole('button', { name: 'Send report' }).tap();

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  expect(reports).toMatchObject([{ text: expect.stringMatching(`^Song: ${songId}\n[^]*> Only an advert$`) }]);
});

for (const [width, colorScheme] of [
  [320, 'light'],
  [1280, 'dark'],
] as const) {
  test.describe(`pages at ${width} pixels`, () => {
    test.use({ viewport: { width, height: 720 }, colorScheme });

    test.describe('without JavaScript', () => {
      test.use({ javaScriptEnabled: false });

      test('an emailed code deletes the account, and no URL holds it or the address', async ({
        page,
        server,
        createAccount,
      }) => {
        const account = await createAccount();
        const { email } = account.credential;
        const urls = new Set<string>();
        page.on('request', (request) => request.isNavigationRequest() && urls.add(request.url()));
        await page.goto(`${server.url}/delete-account`);

        await page.getByLabel('Email').fill(email);
        await page.keyboard.press('Enter');
        await page.getByRole('heading', { name: 'Check your email' }).waitFor();
        await page.getByLabel('Code').fill(server.getSignInCode(email));
        await page.keyboard.press('Enter');

        await expect(page.getByRole('heading', { name: 'Deletion complete' })).toBeVisible();
        await expect(account.fetchContent('profile', account.credential.userId)).rejects.toThrow('401');
        expect([...urls]).toEqual([`${server.url}/delete-account`]);
      });

      test('a guest reports a shared page from its footer, and returns to it', async ({
        page,
        server,
        createAccount,
      }) => {
        const reports = await recordReports(server);
        const { setlistId, url } = await seedSharedPage(server, await createAccount());
        await page.goto(url);

        await page.getByRole('link', { name: 'Report this page' }).click();
        await page.getByRole('radio', { name: 'It infringes copyright' }).check();
        await page.getByRole('button', { name: 'Send report' }).click();
        await page.getByRole('heading', { name: 'Report sent' }).waitFor();
        await page.getByRole('link', { name: 'Back to the setlist' }).click();

        await expect(page).toHaveURL(url);
        expect(reports).toMatchObject([{ subject: `Report (copyright): Shared setlist ${setlistId}` }]);
      });
    });

    test.describe('in Portuguese', () => {
      test.use({ locale: 'pt-BR' });

      test('every state passes axe and fits the width', async ({ page, server, createAccount }) => {
        async function checkState(stateName: string) {
          expect.soft(await findAccessibilityViolations(page), stateName).toEqual([]);
          expect
            .soft(await page.evaluate('document.documentElement.scrollWidth'), stateName)
            .toBeLessThanOrEqual(width);
        }
        const tour = {
          page,
          server,
          account: await createAccount(),
          language: 'pt',
          onState: checkState,
        } as const;

        await visitReportStates(tour);
        await visitDeletionStates(tour);
      });
    });
  });
}
