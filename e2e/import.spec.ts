import type { Page } from '@playwright/test';
import { createHttpLyrics } from '../apps/mobile/src/services/backend/lyrics.ts';
import type { Account } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import {
  buildFile,
  buildZipFile,
  expectSelectedSongs,
  pickFiles,
  receiveSharedFile,
  shareText,
} from './support/import.ts';
import { seedSetlist, seedSong } from './support/seed.ts';

const SHEET = 'G          D/F#\nWalking down the road\nC          G\nUnder the rain';
const TITLED_SHEET = `Rain Road\nThe Lanterns\n\n${SHEET}`;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

test('an offline lyrics lookup shows an offline message and keeps the form filled', async ({
  createAccount,
  openDevice,
}) => {
  const { page, setOffline } = await openDevice({ account: await createAccount(), path: '/import' });
  await getButton(page, /^Look up lyrics/).tap();
  await setOffline(true);

  await getTextbox(page, 'Artist').fill('The Lanterns');
  await getTextbox(page, 'Title').fill('Rain Road');
  await getButton(page, 'Find lyrics').tap();

  await expect(page.getByRole('alert')).toHaveText(/^Offline/);
  await expect(getTextbox(page, 'Artist')).toHaveValue('The Lanterns');
  await expect(getTextbox(page, 'Title')).toHaveValue('Rain Road');
});

test.describe('the real lyrics client', () => {
  test.describe('with lyrics in the store', () => {
    test.use({ shouldSeedDemoData: true });

    test('finds them in any case, accents and punctuation', async ({ server, createAccount }) => {
      const { authToken } = (await createAccount()).credential;

      const lyrics = await createHttpLyrics(server.url).findLyrics(authToken, {
        artist: 'TRIO MARÉ',
        title: '#vento, sul?',
      });

      expect(lyrics).toMatch(/^O vento sul chegou mais cedo\n/);
    });
  });

  const query = { artist: 'The Lanterns', title: 'Paper Moon' };

  test('resolves with null for a miss', async ({ server, createAccount }) => {
    const { authToken } = (await createAccount()).credential;

    expect(await createHttpLyrics(server.url).findLyrics(authToken, query)).toBeNull();
  });

  test('rejects an unknown auth token', async ({ server }) => {
    await expect(createHttpLyrics(server.url).findLyrics('unknown', query)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('reports a stopped server as offline', async ({ server }) => {
    await server.stop();

    await expect(createHttpLyrics(server.url).findLyrics('token', query)).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

test('a pasted sheet is saved with its detected key', async ({ createAccount, openDevice }) => {
  const { page, restartApp } = await openDevice({ account: await createAccount(), path: '/import' });
  await page.evaluate((text) => navigator.clipboard.writeText(text), TITLED_SHEET);

  await getButton(page, /^Paste a chord sheet/).tap();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Transpose up').waitFor();
  await restartApp();

  await expect(getButton(page, /^G Rain Road The Lanterns/)).toBeVisible();
});

test.describe('picked files', () => {
  async function openReview(account: Account, openDevice) {
    await seedSong(account, { title: 'Rain Road' });
    const { page } = await openDevice({ account });
    await page.getByText('Rain Road').waitFor();
    await getButton(page, 'Import').tap();
    await pickFiles(getButton(page, 'Choose files'), [
      buildFile('Canção.txt', Buffer.from(`Canção\n\n${SHEET}`, 'latin1')),
      buildFile('Rain Road.txt', SHEET),
      buildZipFile('songs.zip', {
        'Slow River.txt': SHEET,
        'train.CHO': '{title: Last Train}\r\n[C]Platform two',
      }),
    ]);
    return page;
  }

  test('that are new are selected and saved', async ({ createAccount, openDevice }) => {
    const page = await openReview(await createAccount(), openDevice);
    await expectSelectedSongs(page, ['Slow River', 'Last Train']);

    await getButton(page, 'Import 2 songs').tap();

    for (const name of ['All 3', 'C Last Train', 'G Slow River']) {
      await expect(getButton(page, name)).toBeVisible();
    }
  });

  test('that are in the library are not selected', async ({ createAccount, openDevice }) => {
    const page = await openReview(await createAccount(), openDevice);

    await page.getByRole('tab', { name: '1 Duplicates' }).tap();

    await expect(page.getByRole('checkbox', { name: 'Rain Road' })).not.toBeChecked();
  });

  test('that fail are listed with their cause', async ({ createAccount, openDevice }) => {
    const page = await openReview(await createAccount(), openDevice);

    await page.getByRole('tab', { name: '1 Failed' }).tap();

    await expect(page.getByText(/Canção\.txt.*UTF-8/)).toBeVisible();
  });
});

test('the in-app browser imports the sheet of the page that is open', async ({
  createAccount,
  openDevice,
}) => {
  const { page } = await openDevice({ account: await createAccount(), path: '/import/web' });
  await page.getByRole('searchbox').fill('last train');
  await page.keyboard.press('Enter');

  await page.frameLocator('iframe').getByRole('link', { name: 'Last Train' }).tap();
  await expect(page.getByRole('searchbox')).toHaveValue('chords.example/the-lanterns/last-train');
  await getButton(page, 'Import this song').tap();

  await expect(getTextbox(page, 'Title')).toHaveValue('Last Train');
  await expect(getTextbox(page, 'Chords and lyrics')).toHaveValue(/C +G\/B\nPlatform two is empty now/);
});

test('a second share replaces the first', async ({ createAccount, openDevice }) => {
  const { page } = await openDevice({ account: await createAccount() });
  await page.getByText('Add your first song').waitFor();
  await shareText(page, 'https://chords.example/the-lanterns/last-train');
  await getButton(page, 'Import this song').waitFor();

  await shareText(page, 'https://cifras.example/trio-mare/vento-sul');

  await expect(page.getByRole('searchbox')).toHaveValue('cifras.example/trio-mare/vento-sul');
});

test('text shared while signed out opens after sign-in', async ({ server, createAccount, openDevice }) => {
  const { email } = (await createAccount()).credential;
  const { page } = await openDevice({ path: `/import/share?${new URLSearchParams({ text: TITLED_SHEET })}` });

  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send me a code').tap();
  await getTextbox(page, 'Code').waitFor();
  await getTextbox(page, 'Code').fill(server.getSignInCode(email));

  await expect(getTextbox(page, 'Chord sheet')).toHaveValue(TITLED_SHEET);
});

test('a song is exported as ChordPro in the key on screen', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice({ account, path: `/songs/${await seedSong(account, { body: SHEET })}` });
  await getButton(page, 'Transpose up').tap();

  await getButton(page, 'More options').tap();
  await getButton(page, 'Share or export').tap();
  const file = await receiveSharedFile(getButton(page, /^ChordPro file/));

  expect(file.name).toBe('Rain Road.cho');
  expect(file.buffer.toString()).toContain('[Ab]Walking dow[Eb/G]n the road');
});

test('"Export everything" restores the songs and setlists in another account', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ana');
  const songIds = [
    await seedSong(account, { title: 'Slow River' }),
    await seedSong(account, { title: 'Rain Road' }),
  ];
  await seedSetlist(account, { name: 'Friday Show', songIds });
  const { page: sourcePage } = await openDevice({ account, path: '/setlists' });
  await sourcePage.getByText('Friday Show').waitFor();
  await sourcePage.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(sourcePage, /^Export everything/).tap();
  const backup = await receiveSharedFile(getButton(sourcePage, 'Export ZIP'));

  const { page } = await openDevice({ account: await createAccount('Bruno'), path: '/import' });
  await pickFiles(getButton(page, 'Choose files'), [backup]);
  await getButton(page, 'Import 2 songs and 1 setlist').tap();
  await page.getByRole('tab', { name: 'Setlists' }).tap();
  await getButton(page, /Friday Show/)
    .first()
    .tap();

  await expect(page.getByText(/Slow River.*Rain Road/).filter({ visible: true })).toBeVisible();
});
