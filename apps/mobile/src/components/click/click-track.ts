import type {
  SoundBuffer,
  SoundContext,
  SoundNode,
  SoundParameter,
} from '../../services/audio/sound-context.ts';

export const CLICK_MODES = ['continuous', 'countIn'] as const;
export const CLICK_CHANNELS = ['left', 'both', 'right'] as const;
export const VOLUME_RANGE = { min: 1, max: 10 };

const COUNT_IN_BAR_COUNT = 2;
/** JavaScript can block for nearly this long without a missed beat. */
const LOOKAHEAD_SECONDS = 2;
/** Lets the first beat reach the audio thread before it is due. */
const START_DELAY_SECONDS = 0.1;
const CHANNEL_PANS = { left: -1, both: 0, right: 1 };

const CLICK_DURATION_SECONDS = 0.04;
const CLICK_DECAY_SECONDS = 0.007;
const ACCENT_TONE = { frequency: 1760, amplitude: 1 };
const BEAT_TONE = { frequency: 1175, amplitude: 0.6 };

export interface ClickPattern {
  bpm: number;
  beatsPerBar: number;
  mode: (typeof CLICK_MODES)[number];
}

export interface ClickMix {
  /** Within `VOLUME_RANGE`. */
  volume: number;
  channel: (typeof CLICK_CHANNELS)[number];
}

function createClickBuffer(context: SoundContext, { frequency, amplitude }: typeof BEAT_TONE): SoundBuffer {
  const { sampleRate } = context;
  const samples = new Float32Array(Math.round(CLICK_DURATION_SECONDS * sampleRate)).map((_, frameIndex) => {
    const time = frameIndex / sampleRate;
    return amplitude * Math.sin(2 * Math.PI * frequency * time) * Math.exp(-time / CLICK_DECAY_SECONDS);
  });
  const buffer = context.createBuffer(1, samples.length, sampleRate);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/**
 * Schedules the beats of one pattern on the clock of an audio context. Each beat's time comes from its index,
 * so neither a late call of `scheduleBeats` nor rounding moves it.
 */
export class ClickTrack {
  private readonly context: SoundContext;
  private readonly input: SoundNode & { gain: SoundParameter };
  private readonly pan: SoundParameter;
  private readonly accentBuffer: SoundBuffer;
  private readonly beatBuffer: SoundBuffer;
  private readonly startTime: number;
  private readonly beatSeconds: number;
  private readonly beatsPerBar: number;
  private readonly beatCount: number;
  private nextBeatIndex = 0;

  constructor(context: SoundContext, options: ClickPattern & ClickMix) {
    const panner = context.createStereoPanner();
    this.context = context;
    this.pan = panner.pan;
    this.input = context.createGain();
    this.input.connect(panner);
    panner.connect(context.destination);
    this.setMix(options);
    this.accentBuffer = createClickBuffer(context, ACCENT_TONE);
    this.beatBuffer = createClickBuffer(context, BEAT_TONE);
    this.beatSeconds = 60 / options.bpm;
    this.beatsPerBar = options.beatsPerBar;
    this.beatCount = options.mode === 'countIn' ? COUNT_IN_BAR_COUNT * options.beatsPerBar : Infinity;
    this.startTime = context.currentTime + START_DELAY_SECONDS;
  }

  /** Returns the time since the first beat, which is negative before it. */
  getElapsedSeconds(): number {
    return this.context.currentTime - this.startTime;
  }

  /** Returns true once the last bar of a count-in is over. */
  hasEnded(): boolean {
    return this.getElapsedSeconds() >= this.beatCount * this.beatSeconds;
  }

  /** Schedules the beats of the next `LOOKAHEAD_SECONDS`. A beat whose time has passed is skipped. */
  scheduleBeats(): void {
    const elapsedSeconds = this.getElapsedSeconds();
    const firstIndex = Math.max(this.nextBeatIndex, Math.ceil(elapsedSeconds / this.beatSeconds));
    const endIndex = Math.min(
      this.beatCount,
      Math.ceil((elapsedSeconds + LOOKAHEAD_SECONDS) / this.beatSeconds),
    );
    for (let beatIndex = firstIndex; beatIndex < endIndex; beatIndex++) {
      const source = this.context.createBufferSource();
      source.buffer = beatIndex % this.beatsPerBar === 0 ? this.accentBuffer : this.beatBuffer;
      source.connect(this.input);
      source.start(this.startTime + beatIndex * this.beatSeconds);
    }
    this.nextBeatIndex = endIndex;
  }

  /** Also applies to the beats that are already scheduled. */
  setMix({ volume, channel }: ClickMix): void {
    // Squared, so that the steps sound about equal.
    this.input.gain.value = (volume / VOLUME_RANGE.max) ** 2;
    this.pan.value = CHANNEL_PANS[channel];
  }

  /** Silences the scheduled beats. They stay connected, because a source is freed only after it has played. */
  mute(): void {
    this.input.gain.value = 0;
  }
}
