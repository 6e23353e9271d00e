import { defineScreenshots } from '../support/screenshots.ts';
import { seedSong } from '../support/seed.ts';

const LONGEST_CHORD = 'C7(b9,#11,13)';

defineScreenshots('diagrams', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, translate, tapButton, captureScreen } = scenario;
  const pressChord = (name: string) => page.getByRole('button', { name, exact: true }).first().click();
  const pressRadio = (name: string) => page.getByRole('radio', { name }).click();
  const songId = await seedSong(account, { originalKey: 'A', body: `A Bm7 ${LONGEST_CHORD}` });
  await device.restartApp(`/songs/${songId}`);

  await pressChord('Bm7');
  await captureScreen('guitar');
  for (let tapCount = 0; tapCount < 3; tapCount++) await tapButton('diagrams.nextShape');
  await page.getByRole('switch', { name: translate('diagrams.leftHanded') }).click();
  await captureScreen('left-handed');
  await pressRadio(translate('diagrams.instrument.cavaquinho'));
  await captureScreen('cavaquinho');
  await pressRadio(translate('diagrams.instrument.piano'));
  await captureScreen('piano');
  await tapButton('common.close');

  await pressChord(LONGEST_CHORD);
  await captureScreen('piano-longest');
  await pressRadio(translate('diagrams.instrument.ukulele'));
  await captureScreen('no-shape');
});
