import type { Audio } from '../../services/audio/audio.ts';
import type { SoundContext } from '../../services/audio/sound-context.ts';
import { createEmitter } from '../../services/emitter.ts';
import { ClickTrack, type ClickMix, type ClickPattern } from './click-track.ts';

const SCHEDULE_INTERVAL_MS = 250;

type ClickOptions = ClickPattern & ClickMix;

function isSamePattern(a: ClickPattern, b: ClickPattern): boolean {
  return a.bpm === b.bpm && a.beatsPerBar === b.beatsPerBar && a.mode === b.mode;
}

/** Plays the click of one screen. Only `start` makes a stopped click sound. */
export class ClickPlayer {
  readonly playingChanges = createEmitter<boolean>();
  readonly errors = createEmitter<unknown>();

  private readonly audio: Audio;
  private readonly clockTicks = createEmitter<number>();
  private options: ClickOptions | null = null;
  /** Defined from `start` until `stop`. */
  private releaseOutput: (() => void) | undefined;
  /** Defined from when the output is ready until `stop`. */
  private playback: { context: SoundContext; track: ClickTrack } | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(audio: Audio) {
    this.audio = audio;
  }

  getIsPlaying = (): boolean => this.releaseOutput !== undefined;

  /** While the click plays, reports the seconds since its first beat by the audio clock: at once, then periodically. */
  subscribeToClock(listener: (elapsedSeconds: number) => void): () => void {
    if (this.playback) listener(this.playback.track.getElapsedSeconds());
    return this.clockTicks.subscribe(listener);
  }

  /** A playing click starts a new bar for another pattern, and stops for null, which means that there is no tempo. */
  setOptions(options: ClickOptions | null): void {
    const previousOptions = this.options;
    this.options = options;
    if (!options) return this.stop();
    if (!this.playback) return;
    if (previousOptions && isSamePattern(previousOptions, options)) this.playback.track.setMix(options);
    else this.startTrack(this.playback.context);
  }

  start(): void {
    if (this.getIsPlaying() || !this.options) return;
    this.releaseOutput = this.audio.acquireOutput({
      onReady: (context) => this.startTrack(context),
      onInterruption: () => this.stop(),
      onError: (error) => {
        this.stop();
        this.errors.emit(error);
      },
    });
    this.playingChanges.emit(true);
  }

  stop(): void {
    if (!this.releaseOutput) return;
    this.stopTrack();
    this.releaseOutput();
    this.releaseOutput = undefined;
    this.playingChanges.emit(false);
  }

  toggle(): void {
    if (this.getIsPlaying()) this.stop();
    else this.start();
  }

  private startTrack(context: SoundContext): void {
    this.stopTrack();
    if (!this.options) return;
    this.playback = { context, track: new ClickTrack(context, this.options) };
    this.advanceTrack(this.playback.track);
  }

  private advanceTrack(track: ClickTrack): void {
    if (track.hasEnded()) return this.stop();
    track.scheduleBeats();
    this.clockTicks.emit(track.getElapsedSeconds());
    this.timer = setTimeout(() => this.advanceTrack(track), SCHEDULE_INTERVAL_MS);
  }

  private stopTrack(): void {
    clearTimeout(this.timer);
    this.playback?.track.mute();
    this.playback = undefined;
  }
}
