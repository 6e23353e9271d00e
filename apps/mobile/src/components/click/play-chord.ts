import { parseKey } from '@setlist/chords';

import type { Audio } from '../../services/audio/audio.ts';
import type { SoundContext } from '../../services/audio/sound-context.ts';

const A4 = { pitch: 69, frequency: 440 };
const C3_PITCH = 48;
/** The root in two octaves, then the third and the fifth. */
const KEY_CHORD_INTERVALS = { major: [0, 12, 16, 19], minor: [0, 12, 15, 19] };

const STRUM_INTERVAL_SECONDS = 0.04;
const ATTACK_SECONDS = 0.01;
const NOTE_SECONDS = 3;
/** An exponential ramp cannot start or end at 0. */
const SILENT_GAIN = 0.001;

/** Returns the MIDI note numbers of the tonic chord of `keyName`, or none if that is not a key. */
export function getKeyChordPitches(keyName: string): number[] {
  const key = parseKey(keyName);
  return key ? KEY_CHORD_INTERVALS[key.mode].map((interval) => C3_PITCH + key.tonic + interval) : [];
}

/** Returns the function that silences the chord. */
function scheduleChord(context: SoundContext, pitches: readonly number[]): () => void {
  const output = context.createGain();
  output.gain.value = 1 / pitches.length;
  output.connect(context.destination);
  pitches.forEach((pitch, noteIndex) => {
    const startTime = context.currentTime + (noteIndex + 1) * STRUM_INTERVAL_SECONDS;
    const envelope = context.createGain();
    envelope.gain.setValueAtTime(SILENT_GAIN, startTime);
    envelope.gain.exponentialRampToValueAtTime(1, startTime + ATTACK_SECONDS);
    envelope.gain.exponentialRampToValueAtTime(SILENT_GAIN, startTime + NOTE_SECONDS);
    envelope.connect(output);
    const oscillator = context.createOscillator();
    oscillator.type = 'triangle';
    oscillator.frequency.value = A4.frequency * 2 ** ((pitch - A4.pitch) / 12);
    oscillator.connect(envelope);
    oscillator.start(startTime);
    oscillator.stop(startTime + NOTE_SECONDS);
  });
  return () => {
    output.gain.value = 0;
  };
}

/** Strums the MIDI note numbers `pitches` once. Returns the function that stops the chord early. */
export function playChord(audio: Audio, pitches: readonly number[], onError: () => void): () => void {
  let muteChord: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const releaseOutput = audio.acquireOutput({
    onReady(context) {
      muteChord = scheduleChord(context, pitches);
      timer = setTimeout(stopChord, NOTE_SECONDS * 1000);
    },
    onInterruption: stopChord,
    onError,
  });

  function stopChord(): void {
    clearTimeout(timer);
    muteChord?.();
    releaseOutput();
  }

  return stopChord;
}
