import type { Page } from '@playwright/test';
import { DEVICE_SIZES } from './support/device.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { seedShow } from './support/seed-show.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';

const PORTRAIT = DEVICE_SIZES.portrait.viewport;
const SCROLL_EVENT_DELAY_MS = 300;
const SPLIT_SCREEN = { width: 400, height: 820 };

const test = baseTest.extend<{ openTablet: (path?: string) => Promise<Page> }>({
  /** Opens a library with the songs of a band's show. */
  openTablet: async ({ createAccount, openDevice }, provideFixture) => {
    const account = await createAccount();
    await seedShow(account);
    await provideFixture(async (path) => (await openDevice({ account, size: 'tablet', path })).page);
  },
});

/** The name of a setlist's row starts with the song's number. */
function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^(\\d+ )?(\\S+ )?${title}`) }).first();
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

test.describe('the Library', () => {
  test('shows the selected song beside the list, and marks its row', async ({ openTablet }) => {
    const page = await openTablet();
    await expect(getHeading(page, 'Choose a song')).toBeVisible();

    await getRow(page, 'Rain Road').tap();

    await expect(getHeading(page, 'Rain Road')).toBeVisible();
    await expect(getHeading(page, 'Library')).toBeVisible();
    await expect(page.getByRole('button', { pressed: true, name: 'Rain Road' })).toBeVisible();
  });

  test('keeps one sheet mounted when songs are selected in turn', async ({ openTablet }) => {
    const page = await openTablet();

    for (const title of ['Rain Road', 'Slow River', 'Compass Rose']) {
      await getRow(page, title).tap();
      await expect(getHeading(page, title)).toBeVisible();
    }

    await expect(page.getByTestId('chord-sheet')).toHaveCount(1);
    await page.setViewportSize(SPLIT_SCREEN);
    await getButton(page, 'Back').tap();
    await expect(getHeading(page, 'Library')).toBeVisible();
  });

  test('hides the list and shows it again', async ({ openTablet }) => {
    const page = await openTablet();
    await getRow(page, 'Rain Road').tap();

    await getButton(page, 'Hide the list').tap();
    await expect(getHeading(page, 'Library')).toBeHidden();

    await getButton(page, 'Show the list').tap();
    await expect(getHeading(page, 'Library')).toBeVisible();
  });

  test('has one pane while it is empty', async ({ createAccount, openDevice }) => {
    const { page } = await openDevice({ account: await createAccount(), size: 'tablet' });

    await expect(page.getByRole('textbox', { name: 'Which song?' })).toBeVisible();
    await expect(getHeading(page, 'Choose a song')).toBeHidden();
  });

  test('says that the selected song was deleted on another device', async ({ createAccount, openDevice }) => {
    const account = await createAccount();
    const songId = await seedSong(account);
    const { page } = await openDevice({ account, size: 'tablet', path: `/songs/${songId}` });
    await expect(getHeading(page, 'Rain Road')).toBeVisible();

    await account.sendMutations([{ name: 'deleteSong', songId }]);

    await expect(getButton(page, 'Restore song')).toBeVisible();
  });
});

test.describe('a setlist', () => {
  test('opens beside Setlists from a deep link', async ({ createAccount, openDevice }) => {
    const account = await createAccount();
    const setlistId = await seedSetlist(account);

    const { page } = await openDevice({ account, size: 'tablet', path: `/setlists/${setlistId}` });

    await expect(getHeading(page, 'Friday Show')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Setlists', selected: true })).toBeVisible();
  });

  test("moves beside its song, which is in the item's key", async ({ openTablet }) => {
    const page = await openTablet('/setlists');
    await page.getByText('Harbor Festival').tap();

    await getRow(page, 'Rain Road').tap();

    await expect(getHeading(page, 'Harbor Festival')).toBeVisible();
    await expect(getHeading(page, 'Setlists')).toBeHidden();
    await expect(page.getByRole('toolbar').getByRole('button', { name: '+2' })).toBeVisible();
  });

  test("keeps the item's key after its song is edited", async ({ openTablet }) => {
    const page = await openTablet('/setlists');
    await page.getByText('Harbor Festival').tap();
    await getRow(page, 'Rain Road').tap();

    await getButton(page, 'Edit').tap();
    await page.getByRole('textbox', { name: 'Chords and lyrics' }).fill('[G]Homeward');
    await getButton(page, 'Save').tap();

    await expect(page.getByTestId('sheet-row').filter({ hasText: 'Homeward' })).toBeVisible();
    await expect(page.getByRole('toolbar').getByRole('button', { name: '+2' })).toBeVisible();
  });

  test('closes with its song', async ({ openTablet }) => {
    const page = await openTablet('/setlists');
    await page.getByText('Harbor Festival').tap();
    await getRow(page, 'Rain Road').tap();

    await getButton(page, 'Back').tap();

    await expect(getHeading(page, 'Choose a setlist')).toBeVisible();
  });

  test('starts a session that fills the window', async ({ openTablet }) => {
    const page = await openTablet('/setlists');
    await page.getByText('Harbor Festival').tap();

    await getButton(page, 'Start session').tap();

    await expect(page.getByTestId('current-page')).toBeVisible();
    await expect(page.getByRole('tablist')).toBeHidden();
  });
});

test('a band and its repertoire open beside Bands', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  await seedBand(account, { songIds: [await seedSong(account)] });
  const { page } = await openDevice({ account, size: 'tablet', path: '/bands' });

  await page.getByText('North').tap();
  await getRow(page, 'Repertoire').tap();

  await expect(getHeading(page, 'Repertoire')).toBeVisible();
  await expect(getHeading(page, 'Bands')).toBeVisible();
});

test('a settings screen replaces the previous one beside Settings', async ({ openTablet }) => {
  const page = await openTablet('/settings');
  await getRow(page, 'Unsent changes').tap();

  await getRow(page, 'Recently deleted').tap();

  await expect(getHeading(page, 'Recently deleted')).toBeVisible();
  await expect(getHeading(page, 'Settings')).toBeVisible();
  await expect(getButton(page, 'Back')).toBeHidden();
});

test.describe('typed text', () => {
  async function typeSetlistName(page: Page) {
    await getButton(page, 'New setlist').tap();
    const nameField = page.getByRole('textbox', { name: 'Name' });
    await nameField.fill('Spring tour');
    return nameField;
  }

  test('stays through a rotation and a split screen', async ({ openTablet }) => {
    const page = await openTablet('/setlists');
    const nameField = await typeSetlistName(page);

    await page.setViewportSize(PORTRAIT);
    await page.setViewportSize(SPLIT_SCREEN);
    await expect(getHeading(page, 'Setlists')).toBeHidden();

    await expect(nameField).toHaveValue('Spring tour');
  });

  test('is discarded for another row only after a confirmation', async ({ openTablet }) => {
    const page = await openTablet('/setlists');
    await typeSetlistName(page);

    await page.getByText('Harbor Festival').tap();
    await getButton(page, 'Discard').tap();

    await expect(getHeading(page, 'Harbor Festival')).toBeVisible();
  });

  test('stays when the user declines to leave for another tab', async ({ openTablet }) => {
    const page = await openTablet('/setlists');
    const nameField = await typeSetlistName(page);

    await page.getByRole('tab', { name: 'Bands' }).tap();
    await getButton(page, 'Keep editing').tap();

    await expect(nameField).toHaveValue('Spring tour');
    await expect(page.getByRole('tab', { name: 'Setlists', selected: true })).toBeVisible();
  });
});

test.describe('a sheet', () => {
  const sheetTest = baseTest.extend<{ openSheet: (lineCount: number) => Promise<Page> }>({
    openSheet: async ({ createAccount, openDevice }, provideFixture) => {
      await provideFixture(async (lineCount) => {
        const account = await createAccount();
        const body = Array.from({ length: lineCount }, (_, index) => `[G]Line${index + 1} goes on`).join(
          '\n',
        );
        const path = `/songs/${await seedSong(account, { body })}`;
        const { page } = await openDevice({ account, size: 'tablet', path });
        await expect(getLine(page, 1)).toBeVisible();
        return page;
      });
    },
  });

  function getLine(page: Page, lineNumber: number) {
    return page.getByTestId('sheet-row').filter({ hasText: new RegExp(`Line${lineNumber}\\D`) });
  }

  async function scrollToLine(page: Page, lineNumber: number) {
    const sheet = page.getByTestId('chord-sheet');
    await expect(async () => {
      await sheet.evaluate((element) => element.scrollBy(0, 300));
      await expect(getLine(page, lineNumber)).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await getLine(page, lineNumber).evaluate((element) => element.scrollIntoView());
    await page.waitForTimeout(SCROLL_EVENT_DELAY_MS);
  }

  async function resizeWindow(page: Page, size: typeof PORTRAIT) {
    const getSheetWidth = async () => (await page.getByTestId('chord-sheet').boundingBox())?.width;
    const previousWidth = await getSheetWidth();
    await page.setViewportSize(size);
    await expect.poll(getSheetWidth).not.toBe(previousWidth);
  }

  sheetTest('that is longer than the pane shows whole, in two columns', async ({ openSheet }) => {
    const page = await openSheet(16);

    await expect(getLine(page, 16)).toBeInViewport({ ratio: 1 });
  });

  for (const lineCount of [24, 120]) {
    sheetTest(`of ${lineCount} lines keeps its top line in columns and back`, async ({ openSheet }) => {
      const lineNumber = lineCount / 2;
      const page = await openSheet(lineCount);
      await resizeWindow(page, SPLIT_SCREEN);
      await scrollToLine(page, lineNumber);

      await resizeWindow(page, DEVICE_SIZES.tablet.viewport);
      await expect(getLine(page, lineNumber)).toBeInViewport();
      await resizeWindow(page, SPLIT_SCREEN);

      await expect(getLine(page, lineNumber)).toBeInViewport();
      await expect(getLine(page, lineNumber - 2)).not.toBeInViewport();
    });
  }
});

test('the list keeps its scroll position under a song in a split screen', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  for (let number = 10; number < 40; number++) await seedSong(account, { title: `Song ${number}` });
  const { page } = await openDevice({ account, size: 'tablet' });
  await getRow(page, 'Song 20').evaluate((element) => element.scrollIntoView());
  await getRow(page, 'Song 25').tap();

  await page.setViewportSize(SPLIT_SCREEN);
  await getButton(page, 'Back').tap();

  await expect(getRow(page, 'Song 25')).toBeInViewport();
});

test('a split screen has the tab bar, and keeps the search', async ({ openTablet }) => {
  const page = await openTablet();
  await page.getByRole('searchbox').fill('rain');

  await page.setViewportSize(SPLIT_SCREEN);

  await expect
    .poll(async () => (await page.getByRole('tablist').boundingBox())?.width)
    .toBe(SPLIT_SCREEN.width);
  await expect(page.getByRole('searchbox')).toHaveValue('rain');
});
