import { registerApp } from './src/register-app.tsx';
import { about } from './src/services/about/native-about.ts';
import { appState } from './src/services/app-state.ts';
import { createAudio } from './src/services/audio/audio.ts';
import { createNativeAudioDriver } from './src/services/audio/native-audio-driver.ts';
import { createHttpBackend } from './src/services/backend/backend-http.ts';
import { createHttpLyrics } from './src/services/backend/lyrics.ts';
import { clipboard } from './src/services/clipboard.ts';
import { connectivity } from './src/services/connectivity.ts';
import { datePicker } from './src/services/date-picker.tsx';
import { deviceLocale } from './src/services/device-locale.ts';
import { filePicker } from './src/services/files/file-picker.ts';
import { incomingShares } from './src/services/files/incoming-shares.ts';
import { pageStore } from './src/services/files/page-store.ts';
import { shareSheet } from './src/services/files/share-sheet.ts';
import { haptics } from './src/services/haptics.ts';
import { hardwareKeys } from './src/services/hardware-keys.ts';
import { hashing } from './src/services/hashing.ts';
import { ids } from './src/services/ids.ts';
import { createImageEncoder } from './src/services/images/image-encoder.ts';
import { photoPicker } from './src/services/images/photo-picker.ts';
import { temporaryFiles } from './src/services/images/temporary-files.ts';
import { keepAwake } from './src/services/keep-awake.ts';
import { createSentryMonitoring } from './src/services/monitoring/monitoring-sentry.ts';
import { pdfReader } from './src/services/pdf/web-view-pdf-reader.tsx';
import { secureStorage } from './src/services/secure-storage.ts';
import { sqlite } from './src/services/sqlite.ts';
import { systemBars } from './src/services/system-bars.ts';
import { WebView } from './src/services/web-view.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is built");

registerApp({
  about,
  appState,
  audio: createAudio(createNativeAudioDriver(), appState),
  backend: createHttpBackend(apiUrl),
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
  lyrics: createHttpLyrics(apiUrl),
  monitoring: createSentryMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN),
  pageStore,
  pdfReader,
  photoPicker,
  secureStorage,
  shareSheet,
  sqlite,
  systemBars,
  WebView,
});
