import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';
import { getCurrentPage } from './support/session.ts';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function closeBottomSheet(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

/** What each member chooses on the song sheet, and the chords that they then read in the setlist. */
const PLAYERS = [
  {
    name: 'Guitarist',
    expectedChords: ['G', 'D/F#'],
    async chooseView(page: Page) {
      await pressButton(page, 'Key G');
      await pressButton(page, 'Capo one fret higher');
      await pressButton(page, 'Capo one fret higher');
      await closeBottomSheet(page);
    },
  },
  {
    name: 'Keyboardist',
    expectedChords: ['A', 'E/G#'],
    // A setlist ignores the sheet's own transposition.
    chooseView: (page: Page) => pressButton(page, 'Transpose down'),
  },
  {
    name: 'Bassist',
    expectedChords: ['1', '5/7'],
    chooseView: (page: Page) => page.getByRole('switch', { name: 'Degrees' }).click(),
  },
  {
    name: 'Singer',
    expectedChords: [],
    async chooseView(page: Page) {
      await pressButton(page, 'View');
      await page.getByRole('radio', { name: 'Lyrics' }).click();
      await closeBottomSheet(page);
    },
  },
];

for (const { name, chooseView, expectedChords } of PLAYERS) {
  test(`a ${name.toLowerCase()} reads a setlist item in its key, in their own notation`, async ({
    createAccount,
    openDevice,
  }) => {
    const [owner, member] = [await createAccount('Ana'), await createAccount(name)];
    const songIds = [
      await seedSong(owner, { originalKey: 'G', body: '[G]Walking down the [D/F#]quiet road' }),
    ];
    const { bandId } = await seedBand(owner, { members: [member], songIds });
    const setlistId = await seedSetlist(owner, { bandId, songIds });
    const itemId = (await owner.fetchContent('setlist', setlistId))!.items[0]!.id;
    await owner.sendMutations([
      { name: 'updateSetlistItem', setlistId, itemId, changes: { keyOverride: { value: 2, base: 0 } } },
    ]);

    const { page } = await openDevice({ account: member, path: `/songs/${songIds[0]}` });
    await chooseView(page);
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Setlists' }).click();
    await page
      .getByRole('button', { name: /Friday Show/ })
      .first()
      .click();
    await pressButton(page, 'Start session');

    await expect(page.getByRole('heading', { name: 'Rain Road · A', exact: true })).toBeVisible();
    await expect(getCurrentPage(page).getByText('quiet road')).toBeVisible();
    await expect(getCurrentPage(page).getByTestId('sheet-chord')).toHaveText(expectedChords);
  });
}
