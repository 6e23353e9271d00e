/** The part of the Web Audio API that the app uses. The browser's and react-native-audio-api's contexts both fit it. */
export interface SoundContext {
  /** Seconds of audio rendered so far. It does not advance while the context is suspended. */
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: SoundNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): SoundBuffer;
  createBufferSource(): SourceNode & { buffer: SoundBuffer | null };
  createGain(): SoundNode & { readonly gain: SoundParameter };
  createOscillator(): SourceNode & { type: string; readonly frequency: SoundParameter };
  createStereoPanner(): SoundNode & { readonly pan: SoundParameter };
}

export interface SoundBuffer {
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

export interface SoundNode {
  connect(destination: SoundNode): unknown;
}

interface SourceNode extends SoundNode {
  start(time: number): void;
  stop(time: number): void;
}

export interface SoundParameter {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  exponentialRampToValueAtTime(value: number, endTime: number): unknown;
}
