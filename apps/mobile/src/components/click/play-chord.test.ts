import { createFakeAudio } from '../../../test/fake-audio.ts';
import { createEmitter } from '../../services/emitter.ts';
import { ClickPlayer } from './click-player.ts';
import { getKeyChordPitches, playChord } from './play-chord.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startChord(pitches) {
  const audio = createFakeAudio(createEmitter());
  playChord(audio, pitches, () => {});
  await jest.advanceTimersByTimeAsync(0);
  return audio;
}

test.each([
  ['C', [48, 60, 64, 67]],
  ['Bbm', [58, 70, 73, 77]],
])('the chord of the key %s is %j', (keyName, expectedPitches) => {
  expect(getKeyChordPitches(keyName)).toEqual(expectedPitches);
});

test('notes are tuned to A at 440 Hz', async () => {
  const audio = await startChord([57, 60, 69]);

  expect(audio.getNoteFrequencies()).toEqual([220, 262, 440]);
});

test('an interruption silences the chord', async () => {
  const audio = await startChord([69]);

  audio.interrupt();

  expect(audio.getNoteFrequencies()).toEqual([]);
});

test('the end of a chord leaves the output active for a playing click', async () => {
  const audio = await startChord([69]);
  const player = new ClickPlayer(audio);
  player.setOptions({ bpm: 120, beatsPerBar: 4, mode: 'continuous', volume: 10, channel: 'both' });
  player.start();

  await jest.advanceTimersByTimeAsync(5000);

  expect(audio.driver.isActive).toBe(true);
});
