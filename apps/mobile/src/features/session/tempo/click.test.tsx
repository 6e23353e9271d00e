import { screen } from '@testing-library/react-native';

import { advanceTime, buildShow, findTitle, renderSession } from '../../../../test/render-session.ts';

/** Starts the click in a show whose songs have 120 BPM, 60 BPM and none. */
async function startClick() {
  const show = buildShow({ bpm: 120 });
  show.songs[1].bpm = 60;
  const session = await renderSession(show);
  await session.pressButton('Click, 120 BPM');
  await advanceTime(300);
  return session;
}

test('a playing click takes the tempo of the next song', async () => {
  const { services, pressButton } = await startClick();

  await pressButton('Next song');
  await findTitle('Slow River · C');

  expect(await screen.findByRole('button', { name: 'Click, 60 BPM' })).toBeSelected();
  const [firstTimeMs, secondTimeMs] = services.audio.getBeatTimesMs();
  expect(secondTimeMs - firstTimeMs).toBe(1000);
});

test('the click stops at a song with no BPM, and stays off on the way back', async () => {
  const { services, pressButton } = await startClick();
  await pressButton('Next song');
  await pressButton('Next song');
  await findTitle('Winter Radio · D');

  await pressButton('Previous song');

  expect(await screen.findByRole('button', { name: 'Click, 60 BPM' })).not.toBeSelected();
  expect(services.audio.getBeatTimesMs()).toEqual([]);
});

test('exiting the session stops the click and lets the screen sleep', async () => {
  const { services, pressButton } = await startClick();

  await pressButton('Exit session');
  await advanceTime(500);
  await pressButton(/exit/i);
  await advanceTime(500);

  expect(services.audio.driver.isActive).toBe(false);
  expect(services.keepAwake.isActive).toBe(false);
});

test('the key picker sounds the chord of the current key', async () => {
  const { services, pressButton } = await renderSession();

  await pressButton('Key G, change it');
  await pressButton('Hear the key G');

  expect(services.audio.getNoteFrequencies()).toEqual([196, 392, 494, 587]);
});
