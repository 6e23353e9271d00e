import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from sleeping between `activate` and `deactivate`. */
export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export const keepAwake: KeepAwake = {
  activate: () => activateKeepAwakeAsync(),
  deactivate: () => deactivateKeepAwake(),
};
