import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { AudioDriver } from './audio.ts';

export function createNativeAudioDriver(): AudioDriver {
  // Created on first use, because a context opens the output and starts a worklet runtime.
  let context: AudioContext | undefined;

  return {
    async activate() {
      // `playback` sounds with the silent switch on, and stops other apps' audio unless it has this option.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosOptions: ['mixWithOthers'],
      });
      context ??= new AudioContext();
      await context.resume();
      // Android reports a call only to the holder of the audio focus. Other apps keep playing under this type alone.
      AudioManager.observeAudioInterruptions('gainTransientMayDuck');
      return context;
    },

    async deactivate() {
      AudioManager.observeAudioInterruptions(false);
      await context?.suspend();
    },

    subscribeToInterruptions(listener) {
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') listener();
      });
      // Without this, sound meant for unplugged headphones would move to the speaker. Only iOS sends the event.
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') listener();
      });
    },
  };
}
