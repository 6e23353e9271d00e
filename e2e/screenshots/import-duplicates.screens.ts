import { defineScreenshots } from '../support/screenshots.ts';

const SHEET =
  'A Ponte\nTrio Maré\nTom: G\n\nG           D\nBarco lento na lagoa\nC           G\nVento leva a minha proa';

defineScreenshots('paste of a song in the library', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { device, getField, tapButton, waitForMessage, captureScreen, page } = scenario;
  await device.restartApp('/import/paste');
  await getField('import.paste.label').fill(SHEET);
  await tapButton('common.continue');
  await tapButton('common.save');
  await page.waitForURL(/\/songs\/(?!new)/);

  await device.restartApp('/import/paste');
  await getField('import.paste.label').fill(SHEET);
  await waitForMessage('import.paste.duplicate');
  await captureScreen('same-song');
  await getField('import.paste.label').fill(`${SHEET}\nVou remando sem parar`);
  await waitForMessage('import.paste.otherVersion');
  await captureScreen('other-version');
});
