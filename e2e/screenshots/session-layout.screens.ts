import { readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSetlist, seedSong } from '../support/seed.ts';
import { buildVerses, getCurrentPage } from '../support/session.ts';

const BARS_AND_TABLATURE = `[Intro]
| G | D/F# | Em7 | C | (2x)
|: Am7 | C D | G | % | Am7 | C | D | D7 :|

[Riff]
    G             C             D             G
e|--3-----3----|--0-----0----|--2-----2----|--3----------|
B|----0-----0--|----1-----1--|----3-----3--|--0----------|
G|-------------|-------------|-------------|--0----------|

e|--3--5--7h8--7--5--3-----3--5--7h8--10--12--10--8--7--5--3--|
B|----------------------5-------------------------------------|
G|------------------------------------------------------------|

[Verse]
[G]Walking down the [D]quiet road, [Em]under the falling [C]rain
[G]Every light [D]along the way is [Em]calling me home [C]again`;

defineScreenshots('fitted songs', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, tapButton, captureScreen } = scenario;
  const bodies = {
    'Rain Road': readDemoSheet('Rain Road'),
    Riff: BARS_AND_TABLATURE,
    Ballad: buildVerses(10),
  };
  const songIds = await Promise.all(
    Object.entries(bodies).map(([title, body]) => seedSong(account, { title, body })),
  );

  async function captureSong(name: string) {
    await getCurrentPage(page).getByTestId('sheet-row').first().waitFor();
    await captureScreen(name);
  }

  await device.restartApp(`/session?setlistId=${await seedSetlist(account, { songIds })}`);
  await captureSong('whole-song');
  await tapButton('session.nextSong');
  await captureSong('bars-and-tablature');
  await tapButton('session.nextSong');
  await captureSong('long-song');
  await tapButton('session.scroll.start');
  await captureSong('one-column');
  await tapButton('session.options');
  await captureScreen('options');
  await tapButton('sheet.fontSize.larger');
  await captureScreen('own-size');
});
