import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Prevents the screen from sleeping while any `tag`, or the default one, is between `activate` and `deactivate`. */
export interface KeepAwake {
  activate(tag?: string): Promise<void>;
  deactivate(tag?: string): Promise<void>;
}

export const keepAwake: KeepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag),
  deactivate: (tag) => deactivateKeepAwake(tag),
};
