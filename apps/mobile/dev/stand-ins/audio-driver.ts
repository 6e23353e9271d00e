import type { AudioDriver } from '../../src/services/audio/audio.ts';

let context: AudioContext | undefined;

/** Plays through the browser's Web Audio. A desktop browser has no calls to interrupt it. */
export const audioDriver: AudioDriver = {
  async activate() {
    context ??= new AudioContext();
    await context.resume();
    return context;
  },
  deactivate: async () => context?.suspend(),
  subscribeToInterruptions: () => {},
};
