import { trigger } from 'react-native-haptic-feedback';

export type HapticEffect = 'selection' | 'impactLight';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export const haptics: Haptics = { playEffect: (effect) => trigger(effect) };
