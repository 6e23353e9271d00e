import { randomUUID } from 'node:crypto';
import { LIMITS } from '@setlist/protocol';
import { deriveDemoId } from '../../apps/server/dev/demo/mutations.ts';
import { readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSong } from '../support/seed.ts';

const RAIN_ROAD = readDemoSheet('Rain Road');

defineScreenshots(
  'reading',
  { user: 'new', isMainScreen: true },
  async ({ page, device, account, translate, captureScreen }) => {
    const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).first().click();
    const closeBottomSheet = () =>
      page
        .getByRole('dialog')
        .getByRole('button', { name: translate('common.close') })
        .click();
    const artistId = randomUUID();
    await account.sendMutations([{ name: 'createArtist', artistId, fields: { name: 'The Lanterns' } }]);
    const songId = await seedSong(account, {
      artistId,
      body: RAIN_ROAD,
      bpm: 92,
      durationSeconds: 215,
      tags: ['Acoustic'],
      referenceUrl: 'https://example.com/rain-road',
    });
    await device.restartApp(`/songs/${songId}`);

    await pressButton(translate('sheet.transposeUp'));
    await pressButton(translate('sheet.transposeUp'));
    await captureScreen('chords');
    await pressButton(translate('diagrams.strip.show'));
    await page.getByRole('button', { name: 'D(add9)', exact: true }).locator('svg').waitFor();
    await captureScreen('diagram-strip');
    await pressButton('A');
    await captureScreen('diagram');
    await closeBottomSheet();
    await pressButton(`${translate('sheet.key.current', { key: 'A' })}, +2`);
    await captureScreen('key-picker');
    await pressButton(translate('sheet.capo.withShapes', { capo: 2, shapeKey: 'G' }));
    await closeBottomSheet();
    await page.getByRole('switch').click();
    await captureScreen('degrees');
    await pressButton(translate('common.moreOptions'));
    await captureScreen('menu');
    await pressButton(translate('sheet.note.add'));
    await page.getByRole('textbox').fill('Come in on the second verse. Hold the last chord.');
    await captureScreen('note-form');
    await pressButton(translate('common.save'));
    await pressButton(translate('sheet.display'));
    await page.getByRole('radio', { name: translate('sheet.notation.lyrics') }).click();
    await captureScreen('display');
    await closeBottomSheet();
    await captureScreen('lyrics-and-note');
    await pressButton(translate('sheet.lyricsOnly'));
    await pressButton(translate('sheet.transposeUp'));
    await page.getByRole('button', { name: translate('sheet.accidentals') }).click();
    await captureScreen('flat-key');
  },
);

defineScreenshots(
  'states',
  { user: 'new', isMainScreen: true },
  async ({ page, device, account, createAccount, translate, captureScreen }) => {
    async function captureSong(songId: string, expectedText: string, stateName: string) {
      await device.restartApp(`/songs/${songId}`);
      await page.getByText(expectedText).first().waitFor();
      await captureScreen(stateName);
    }

    const owner = await createAccount('Bruno');
    const sharedSongId = await seedSong(owner, { body: RAIN_ROAD, originalKey: null });
    const { bandId } = await seedBand(owner, { members: [account], songIds: [sharedSongId] });
    await captureSong(sharedSongId, 'Rain Road', 'shared-no-key');
    await page.getByRole('button', { name: translate('sheet.key'), exact: true }).click();
    await captureScreen('key-picker-no-key');
    await page.getByRole('button', { name: translate('sheet.originalKey.set') }).click();
    await captureScreen('key-question');
    await owner.sendMutations([{ name: 'deleteBand', bandId }]);
    await page.getByRole('heading', { name: translate('common.error.accessLost') }).waitFor();
    await captureScreen('access-lost');

    const emptySongId = await seedSong(account, { body: '' });
    await captureSong(emptySongId, translate('sheet.empty.title'), 'empty');
    await account.sendMutations([{ name: 'deleteSong', songId: emptySongId }]);
    await page.getByText(translate('sheet.removed.title')).waitFor();
    await captureScreen('removed');

    const title = 'Beira de Estrada';
    const tablatureSongId = await seedSong(account, { title, originalKey: 'E', body: readDemoSheet(title) });
    await captureSong(tablatureSongId, title, 'tablature');

    await device.restartApp(`/songs/${await seedSong(account)}`);
    await page.getByRole('button', { name: translate('sheet.display') }).click();
    await page.getByRole('radio', { name: translate('sheet.notation.lyrics') }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: translate('common.close') })
      .click();
    await captureScreen('no-lyrics');

    const longSongId = await seedSong(account, {
      title: 'The Long Road Home Through the Rain '.repeat(6).slice(0, LIMITS.songTitleLength),
      body: RAIN_ROAD.repeat(200).slice(0, LIMITS.songBodyLength),
      originalKey: 'G#m',
      writtenCapoFret: 4,
      bpm: 120,
      timeSignature: '12/8',
    });
    const text = { value: 'Watch the drummer for the stop. '.repeat(60), base: '' };
    await account.sendMutations([{ name: 'updateSongNote', songId: longSongId, changes: { text } }]);
    await captureSong(longSongId, 'Watch the drummer', 'longest');
  },
);

defineScreenshots('bars and simplified chords', { isMainScreen: true }, async (scenario) => {
  const { page, device, translate, getButton, tapButton, captureScreen } = scenario;
  await device.restartApp(`/songs/${deriveDemoId('song', 'Night Shift Blues')}`);
  await getButton('sheet.action.addToBand').waitFor();
  await captureScreen('bars');

  await tapButton('sheet.display');
  await page.getByRole('switch', { name: translate('sheet.simplify') }).tap();
  await tapButton('common.close');
  await captureScreen('simplified');
});
