import { createFakeAudio } from '../../../test/fake-audio.ts';
import { createEmitter } from '../../services/emitter.ts';
import { ClickPlayer } from './click-player.ts';

const OPTIONS = { bpm: 120, beatsPerBar: 4, mode: 'continuous', volume: 10, channel: 'both' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPlayer(options = {}) {
  const appState = createEmitter();
  const audio = createFakeAudio(appState);
  const player = new ClickPlayer(audio);
  player.setOptions({ ...OPTIONS, ...options });
  return { player, audio, appState };
}

async function startPlayer(options = {}) {
  const setup = createPlayer(options);
  setup.player.start();
  await jest.advanceTimersByTimeAsync(0);
  return setup;
}

test('setting a tempo does not start the click', async () => {
  const { audio } = createPlayer();

  await jest.advanceTimersByTimeAsync(5000);

  expect(audio.driver.isActive).toBe(false);
  expect(audio.getBeatTimesMs()).toEqual([]);
});

test('beats are scheduled two seconds ahead, each once', async () => {
  const { audio } = await startPlayer();

  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.getBeatTimesMs()).toEqual([100, 600, 1100, 1600, 2100, 2600]);
});

test('the first beat of each bar has the accented sound', async () => {
  const { audio } = await startPlayer({ bpm: 210, beatsPerBar: 3 });

  const accents = audio.beats.map(({ buffer }) => buffer === audio.beats[0].buffer);

  expect(accents).toEqual([true, false, false, true, false, false, true]);
});

test('a count-in plays two bars, then releases the output', async () => {
  const { player, audio } = await startPlayer({ mode: 'countIn', beatsPerBar: 3 });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(audio.beats.length).toBe(6);
  expect(player.getIsPlaying()).toBe(false);
  expect(audio.driver.isActive).toBe(false);
});

test('stop silences the beats that are already scheduled', async () => {
  const { player, audio } = await startPlayer();

  player.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.getBeatTimesMs()).toEqual([]);
});

test('a stop before the output is ready plays nothing', async () => {
  const { player, audio } = createPlayer();

  player.start();
  player.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.beats).toEqual([]);
  expect(audio.driver.isActive).toBe(false);
});

test('a stop and an immediate start leave the output active', async () => {
  const { player, audio } = await startPlayer();

  player.stop();
  player.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(audio.driver.isActive).toBe(true);
  expect(audio.getBeatTimesMs()).toEqual([100, 600, 1100, 1600]);
});

test('a new tempo replaces the scheduled beats', async () => {
  const { player, audio } = await startPlayer();
  await jest.advanceTimersByTimeAsync(1000);

  player.setOptions({ ...OPTIONS, bpm: 60 });

  expect(audio.getBeatTimesMs()).toEqual([1100, 2100]);
});

test('a new volume applies to the scheduled beats without moving them', async () => {
  const { player, audio } = await startPlayer();

  player.setOptions({ ...OPTIONS, volume: 5 });

  expect(audio.beats.map((beat) => beat.getTotalGain())).toEqual([0.25, 0.25, 0.25, 0.25]);
});

test('a song with no tempo stops the click, and the next tempo does not restart it', async () => {
  const { player, audio } = await startPlayer();

  player.setOptions(null);
  player.setOptions(OPTIONS);
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.getBeatTimesMs()).toEqual([]);
});

test('the background stops the click, and the foreground does not restart it', async () => {
  const { audio, appState } = await startPlayer();

  appState.emit(false);
  appState.emit(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.getBeatTimesMs()).toEqual([]);
  expect(audio.driver.isActive).toBe(false);
});

test('a refused output is reported, and leaves the click stopped', async () => {
  const { player, audio } = createPlayer();
  const errors = [];
  player.errors.subscribe((error) => errors.push(error));
  audio.driver.isRefusing = true;

  player.start();
  await jest.advanceTimersByTimeAsync(0);

  expect(errors.length).toBe(1);
  expect(player.getIsPlaying()).toBe(false);
});

test('the clock reports the time since the first beat, from the moment of subscribing', async () => {
  const { player } = await startPlayer();
  await jest.advanceTimersByTimeAsync(600);
  const elapsedTimesMs = [];

  player.subscribeToClock((elapsedSeconds) => elapsedTimesMs.push(Math.round(elapsedSeconds * 1000)));
  await jest.advanceTimersByTimeAsync(400);

  expect(elapsedTimesMs).toEqual([500, 650, 900]);
});
