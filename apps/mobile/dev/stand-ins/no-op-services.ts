import type { Haptics } from '../../src/services/haptics.ts';
import type { KeepAwake } from '../../src/services/keep-awake.ts';
import type { SystemBars } from '../../src/services/system-bars.ts';

export const haptics: Haptics = { playEffect: () => {} };

export const keepAwake: KeepAwake = { activate: async () => {}, deactivate: async () => {} };

export const systemBars: SystemBars = { followTheme: () => () => {}, hideNavigationBar: () => () => {} };
