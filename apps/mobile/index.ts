import { registerApp } from './src/register-app.tsx';
import { appState } from './src/services/app-state.ts';
import { clipboard } from './src/services/clipboard.ts';
import { connectivity } from './src/services/connectivity.ts';
import { deviceLocale } from './src/services/device-locale.ts';
import { haptics } from './src/services/haptics.ts';
import { ids } from './src/services/ids.ts';
import { keepAwake } from './src/services/keep-awake.ts';
import { secureStorage } from './src/services/secure-storage.ts';
import { sqlite } from './src/services/sqlite.ts';
import { systemBars } from './src/services/system-bars.ts';

registerApp({
  appState,
  clipboard,
  connectivity,
  deviceLocale,
  haptics,
  ids,
  keepAwake,
  secureStorage,
  sqlite,
  systemBars,
});
