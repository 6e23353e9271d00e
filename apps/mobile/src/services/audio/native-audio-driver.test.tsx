import { AudioManager } from 'react-native-audio-api';

import { ClickPlayer } from '../../components/click/click-player.ts';
import { playChord } from '../../components/click/play-chord.ts';
import { createAudio } from './audio.ts';
import { createNativeAudioDriver } from './native-audio-driver.ts';

// The library's own mock. Its AudioManager lacks the session methods and sends no events.
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('react-native-audio-api/mock'),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

const appState = { subscribe: () => () => {} };

async function startClick() {
  const player = new ClickPlayer(createAudio(createNativeAudioDriver(), appState));
  player.setOptions({ bpm: 120, beatsPerBar: 4, mode: 'continuous', volume: 8, channel: 'left' });
  player.start();
  await jest.advanceTimersByTimeAsync(1000);
  return player;
}

async function emitSystemEvent(eventName, event) {
  const [, listener] = AudioManager.addSystemEventListener.mock.calls.find(([name]) => name === eventName);
  listener(event);
  await jest.advanceTimersByTimeAsync(0);
}

test('the click plays in a session that mixes with other apps', async () => {
  const player = await startClick();

  expect(player.getIsPlaying()).toBe(true);
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosCategory: 'playback', iosOptions: ['mixWithOthers'] }),
  );
  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([['gainTransientMayDuck']]);
});

test('an interruption stops the click and releases the audio focus', async () => {
  const player = await startClick();

  await emitSystemEvent('interruption', { type: 'began', shouldResume: false });

  expect(player.getIsPlaying()).toBe(false);
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
});

test('the end of an interruption does not restart the click', async () => {
  const player = await startClick();
  await emitSystemEvent('interruption', { type: 'began', shouldResume: false });

  await emitSystemEvent('interruption', { type: 'ended', shouldResume: true });

  expect(player.getIsPlaying()).toBe(false);
});

test.each([
  ['OldDeviceUnavailable', false],
  ['NewDeviceAvailable', true],
  ['CategoryChange', true],
])('after the route change %s, isPlaying is %s', async (reason, expectedIsPlaying) => {
  const player = await startClick();

  await emitSystemEvent('routeChange', { reason });

  expect(player.getIsPlaying()).toBe(expectedIsPlaying);
});

test('deactivate suspends the context, and activate resumes the same one', async () => {
  const driver = createNativeAudioDriver();
  const context = await driver.activate();

  await driver.deactivate();
  expect(context.state).toBe('suspended');

  expect(await driver.activate()).toBe(context);
  expect(context.state).toBe('running');
});

test('a chord plays without an error, and then releases the audio focus', async () => {
  const onError = jest.fn();

  playChord(createAudio(createNativeAudioDriver(), appState), [60, 64, 67], onError);
  await jest.advanceTimersByTimeAsync(5000);

  expect(onError).not.toHaveBeenCalled();
  expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
});
