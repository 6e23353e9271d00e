import type { Page } from '@playwright/test';
import type { Account } from './support/account.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { swipeElement } from './support/gestures.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';
import { getCurrentPage } from './support/session.ts';

const RAIN_ROAD = { title: 'Rain Road', originalKey: 'G', body: 'G D/F# Em7 C(add9)' };
const RAIN_ROAD_CHORDS = ['G', 'D/F#', 'Em7', 'C(add9)'];
const BACKGROUND_COLORS = { dark: 'rgb(18, 16, 14)', light: 'rgb(250, 247, 242)' };
/** Longer than the animation of a page turn. */
const PAGE_TURN_TIMEOUT_MS = 1000;

/** Adds two users: `ana`, who owns the songs and the band, and `bruno`. */
const test = baseTest.extend<{ ana: Account; bruno: Account }>({
  ana: async ({ createAccount }, provideFixture) => provideFixture(await createAccount('Ana')),
  bruno: async ({ createAccount }, provideFixture) => provideFixture(await createAccount('Bruno')),
});

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getChords(page: Page) {
  return page.getByTestId('sheet-chord').filter({ visible: true });
}

/** Returns the background color that is painted behind the screen's title. */
function getBackgroundColor(page: Page) {
  return page
    .getByRole('heading')
    .first()
    .evaluate((heading) => {
      let element: Element = heading;
      while (getComputedStyle(element).backgroundColor === 'rgba(0, 0, 0, 0)')
        element = element.parentElement!;
      return getComputedStyle(element).backgroundColor;
    });
}

/** Sorted by position: the list recycles its rows, so their order in the document differs. */
function getScoreLabels(page: Page) {
  return page
    .getByLabel(/^Score of /)
    .evaluateAll((scores) =>
      scores
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((score) => score.ariaLabel),
    );
}

/** Expects the open repertoire of each of `pages` to list `expectedRows`, written as "title: score". */
async function expectRepertoire(pages: Page[], expectedRows: string[]) {
  for (const page of pages) {
    await expect.poll(() => getScoreLabels(page)).toEqual(expectedRows.map((row) => `Score of ${row}`));
  }
}

test('1. a fresh library is empty, and a new song appears in it with no flagged chords', async ({
  ana,
  openDevice,
}) => {
  const { page } = await openDevice({ account: ana });
  await expect(getHeading(page, 'Add your first song')).toBeVisible();

  await getButton(page, 'New song').last().click();
  await getField(page, 'Title').fill(RAIN_ROAD.title);
  await getButton(page, 'Key').click();
  await page.getByRole('radio', { name: 'G', exact: true }).click();
  await getField(page, 'Chords and lyrics').fill(RAIN_ROAD.body);
  await getButton(page, 'Preview').click();
  await expect(getChords(page)).toHaveText(RAIN_ROAD_CHORDS);
  await expect(page.getByTestId('sheet-flag')).toHaveCount(0);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^G Rain Road/)).toBeVisible();
});

test('2. transposing up twice shows the song in A', async ({ ana, openDevice }) => {
  const { page } = await openDevice({ account: ana, path: `/songs/${await seedSong(ana, RAIN_ROAD)}` });

  await getButton(page, 'Transpose up').click();
  await getButton(page, 'Transpose up').click();

  await expect(getChords(page)).toHaveText(['A', 'E/G#', 'F#m7', 'D(add9)']);
  await expect(getButton(page, 'Key A, +2')).toBeVisible();
});

test('3. the degree toggle shows the chords as degrees', async ({ ana, openDevice }) => {
  const { page } = await openDevice({ account: ana, path: `/songs/${await seedSong(ana, RAIN_ROAD)}` });

  await page.getByRole('switch', { name: 'Degrees' }).click();

  await expect(getChords(page)).toHaveText(['1', '5/7', '6m7', '4(add9)']);
});

test('4. a song in F transposed by +1 and then −2 is spelled with flats', async ({ ana, openDevice }) => {
  const songId = await seedSong(ana, { originalKey: 'F', body: 'F Bb C7 Dm' });
  const { page } = await openDevice({ account: ana, path: `/songs/${songId}` });

  await getButton(page, 'Transpose up').click();
  await expect(getChords(page)).toHaveText(['Gb', 'B', 'Db7', 'Ebm']);

  // From +1 to −2, which is Eb. A net shift of −1 would be E, a key without flats.
  for (let tapCount = 0; tapCount < 3; tapCount++) await getButton(page, 'Transpose down').click();
  await expect(getChords(page)).toHaveText(['Eb', 'Ab', 'Bb7', 'Cm']);
  await expect(page.getByText('D#')).toHaveCount(0);
});

test('5. an offline lyrics lookup says so and keeps the artist and title', async ({ ana, openDevice }) => {
  const { page, setOffline } = await openDevice({ account: ana, path: '/import' });
  await getButton(page, /Look up lyrics/).click();
  await setOffline(true);

  await getField(page, 'Artist').fill('The Lanterns');
  await getField(page, 'Title').fill('Rain Road');
  await getButton(page, 'Find lyrics').click();

  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(getField(page, 'Artist')).toHaveValue('The Lanterns');
  await expect(getField(page, 'Title')).toHaveValue('Rain Road');
});

test('6. a member who joined by code sees a song that the owner adds from its sheet', async ({
  ana,
  bruno,
  openDevice,
}) => {
  await seedSong(ana, RAIN_ROAD);
  const { page: anaPage } = await openDevice({ account: ana, path: '/bands' });
  const { page: brunoPage } = await openDevice({ account: bruno, path: '/bands' });
  await getButton(anaPage, 'Create a band').click();
  await getField(anaPage, 'Band name').fill('North');
  await getButton(anaPage, 'Create').click();
  await getButton(anaPage, 'Invite').click();
  const inviteCode = await anaPage.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await getButton(anaPage, 'Close').click();

  await getButton(brunoPage, 'Join with a code').click();
  await getField(brunoPage, 'Invite code').fill(inviteCode);
  await getButton(brunoPage, 'Join').click();
  await getButton(brunoPage, /^Repertoire/).click();
  await expect(getHeading(brunoPage, 'No songs yet')).toBeVisible();
  await expect(getButton(anaPage, /^2 members/)).toBeVisible();

  await getButton(anaPage, 'Back').click();
  await anaPage.getByRole('tab', { name: 'Library' }).click();
  await getButton(anaPage, /^G Rain Road/).click();
  await getButton(anaPage, 'Add to band repertoire').click();
  await getButton(anaPage, /^North/).click();

  await getButton(brunoPage, /^G Rain Road/).click();
  await expect(getChords(brunoPage)).toHaveText(RAIN_ROAD_CHORDS);
});

test('7. opposite votes cancel out, and a second tap makes a vote neutral', async ({
  ana,
  bruno,
  openDevice,
}) => {
  const { bandId } = await seedBand(ana, { members: [bruno], songIds: [await seedSong(ana, RAIN_ROAD)] });
  const path = `/bands/${bandId}/repertoire`;
  const { page: anaPage } = await openDevice({ account: ana, path });
  const { page: brunoPage } = await openDevice({ account: bruno, path });
  const voteAgainstButton = getButton(brunoPage, 'Vote against Rain Road');

  await getButton(anaPage, 'Vote for Rain Road').click();
  await expectRepertoire([anaPage, brunoPage], ['Rain Road: 1']);

  await voteAgainstButton.click();
  await expectRepertoire([anaPage, brunoPage], ['Rain Road: 0']);
  await expect(voteAgainstButton).toHaveAttribute('aria-pressed', 'true');

  await voteAgainstButton.click();
  await expectRepertoire([anaPage, brunoPage], ['Rain Road: 1']);
  await expect(voteAgainstButton).toHaveAttribute('aria-pressed', 'false');
  await expect(getButton(brunoPage, 'Vote for Rain Road')).toHaveAttribute('aria-pressed', 'false');
});

test('8. sorting by most votes orders equal scores by title', async ({ ana, bruno, openDevice }) => {
  const songIds = await Promise.all(
    ['Zebra Waltz', 'Autumn', 'água viva'].map((title) => seedSong(ana, { title })),
  );
  const { bandId } = await seedBand(ana, { members: [bruno], songIds });
  const path = `/bands/${bandId}/repertoire`;
  const { page: anaPage } = await openDevice({ account: ana, path });
  const { page: brunoPage } = await openDevice({ account: bruno, path });
  const pages = [anaPage, brunoPage];

  for (const page of pages) {
    await getButton(page, /^Sort by/).click();
    await page.getByRole('radio', { name: 'Title Z–A' }).click();
    await expect.poll(async () => (await getScoreLabels(page)).at(-1)).toContain('água viva');
    await getButton(page, 'Vote for Zebra Waltz').click();
    await getButton(page, 'Vote for água viva').click();
  }
  await expectRepertoire(pages, ['Zebra Waltz: 2', 'Autumn: 0', 'água viva: 2']);

  for (const page of pages) {
    await getButton(page, /^Sort by/).click();
    await page.getByRole('radio', { name: 'Most votes' }).click();
  }
  await expectRepertoire(pages, ['água viva: 2', 'Zebra Waltz: 2', 'Autumn: 0']);
});

test('9. two swipes reach 3/3 in a session, and a third does not move', async ({ ana, openDevice }) => {
  const songIds = await Promise.all(['First', 'Second', 'Third'].map((title) => seedSong(ana, { title })));
  const { page } = await openDevice({
    account: ana,
    path: `/setlists/${await seedSetlist(ana, { songIds })}`,
  });
  await getButton(page, 'Start session').click();

  for (const position of ['1/3', '2/3', '3/3']) {
    await expect(page.getByText(position, { exact: true })).toBeVisible();
    await expect(getCurrentPage(page)).toBeInViewport({ ratio: 1 });
    await swipeElement(getCurrentPage(page), 'left');
  }
  await page.waitForTimeout(PAGE_TURN_TIMEOUT_MS);

  await expect(page.getByText('3/3', { exact: true })).toBeVisible();
  await expect(getHeading(page, 'Third · G')).toBeVisible();
  await expect(getCurrentPage(page)).toBeInViewport({ ratio: 1 });
});

test('10. only the owner can delete a band, which disappears for both and leaves the songs', async ({
  ana,
  bruno,
  openDevice,
}) => {
  await seedBand(ana, { members: [bruno], songIds: [await seedSong(ana, RAIN_ROAD)] });
  const { page: anaPage } = await openDevice({ account: ana, path: '/bands' });
  const { page: brunoPage } = await openDevice({ account: bruno, path: '/bands' });
  for (const page of [anaPage, brunoPage]) {
    await getButton(page, /^North/).click();
    await getButton(page, 'Band settings').click();
  }
  await expect(getButton(brunoPage, /^Leave band/)).toBeVisible();
  await expect(getButton(brunoPage, /Delete/)).toHaveCount(0);

  await getButton(anaPage, 'Delete band').click();
  await expect(getButton(anaPage, 'Delete')).toBeDisabled();
  await getField(anaPage, 'Type “North” to confirm').fill('North');
  await getButton(anaPage, 'Delete').click();

  await expect(getHeading(brunoPage, 'You no longer have access')).toBeVisible();
  await getButton(brunoPage, 'Go to Bands').click();
  for (const page of [anaPage, brunoPage]) {
    await expect(getButton(page, 'Create a band')).toBeVisible();
    await expect(getButton(page, /^North/)).toHaveCount(0);
  }
  await anaPage.getByRole('tab', { name: 'Library' }).click();
  await expect(getButton(anaPage, /^G Rain Road/)).toBeVisible();
});

test('11. Portuguese changes the tabs and buttons, and not the song text', async ({ ana, openDevice }) => {
  await seedSong(ana, { ...RAIN_ROAD, body: `${RAIN_ROAD.body}\n\nWalking down the quiet road` });
  const { page } = await openDevice({ account: ana });
  await expect(getButton(page, /^G Rain Road/)).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Português' }).click();

  await expect(page.getByRole('tab')).toHaveText(['Biblioteca', 'Setlists', 'Bandas', 'Ajustes']);
  await page.getByRole('tab', { name: 'Biblioteca' }).click();
  await expect(getButton(page, 'Nova música')).toBeVisible();
  await getButton(page, /^G Rain Road/).click();
  await expect(getButton(page, 'Subir meio tom')).toBeVisible();
  await expect(getChords(page)).toHaveText(RAIN_ROAD_CHORDS);
  await expect(page.getByText('Walking down the quiet road')).toBeVisible();
});

test('12. the theme follows a dark system until it is set to light', async ({ ana, openDevice }) => {
  const { page } = await openDevice({ account: ana, colorScheme: 'dark' });
  await expect(getHeading(page, 'Add your first song')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  const themeOptions = page.getByRole('radiogroup', { name: 'Theme' });
  await expect(themeOptions.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(await getBackgroundColor(page)).toBe(BACKGROUND_COLORS.dark);

  await themeOptions.getByRole('radio', { name: 'Light' }).click();

  await expect.poll(() => getBackgroundColor(page)).toBe(BACKGROUND_COLORS.light);
});
