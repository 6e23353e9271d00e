// The browser preview's entry point. It uses the real adapters that work in a browser, and stand-ins for the rest.
import '@expo/metro-runtime';
import { registerApp } from '../src/register-app.tsx';
import { appState } from '../src/services/app-state.ts';
import { createAudio } from '../src/services/audio/audio.ts';
import { createHttpBackend } from '../src/services/backend/backend-http.ts';
import { clipboard } from '../src/services/clipboard.ts';
import { deviceLocale } from '../src/services/device-locale.ts';
import { hashing } from '../src/services/hashing.ts';
import { ids } from '../src/services/ids.ts';
import { createImageEncoder } from '../src/services/images/image-encoder.ts';
import { disabledMonitoring } from '../src/services/monitoring/monitoring.ts';
import { API_URL } from './api-url.ts';
import { preserveCoveredScreenLayout } from './covered-screen-layout.ts';
import { preventClickAfterLongPress } from './long-press-click.ts';
import { restoreReorderableListScroll } from './reorderable-list-scroll.ts';
import { about } from './stand-ins/about.ts';
import { audioDriver } from './stand-ins/audio-driver.ts';
import { connectivity } from './stand-ins/connectivity.ts';
import { datePicker } from './stand-ins/date-picker.tsx';
import { filePicker } from './stand-ins/file-picker.ts';
import { hardwareKeys } from './stand-ins/hardware-keys.ts';
import { incomingShares } from './stand-ins/incoming-shares.ts';
import { lyrics } from './stand-ins/lyrics.ts';
import { haptics, keepAwake, systemBars } from './stand-ins/no-op-services.ts';
import { pageStore } from './stand-ins/page-store.ts';
import { pdfReader } from './stand-ins/pdf-reader.tsx';
import { photoPicker } from './stand-ins/photo-picker.ts';
import { secureStorage } from './stand-ins/secure-storage.ts';
import { shareSheet } from './stand-ins/share-sheet.ts';
import { sqlite } from './stand-ins/sqlite.ts';
import { temporaryFiles } from './stand-ins/temporary-files.ts';
import { WebView } from './stand-ins/WebView.tsx';

preserveCoveredScreenLayout();
preventClickAfterLongPress();
restoreReorderableListScroll();
registerApp({
  about,
  appState,
  audio: createAudio(audioDriver, appState),
  backend: createHttpBackend(API_URL),
  clipboard,
  connectivity,
  datePicker,
  deviceLocale,
  filePicker,
  haptics,
  hardwareKeys,
  hashing,
  ids,
  imageEncoder: createImageEncoder(temporaryFiles),
  incomingShares,
  keepAwake,
  lyrics,
  monitoring: disabledMonitoring,
  pageStore,
  pdfReader,
  photoPicker,
  secureStorage,
  shareSheet,
  sqlite,
  systemBars,
  WebView,
});
