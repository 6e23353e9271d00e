import type { About } from './about/about.ts';
import type { AppState } from './app-state.ts';
import type { Audio } from './audio/audio.ts';
import type { Backend } from './backend/backend.ts';
import type { Lyrics } from './backend/lyrics.ts';
import type { Clipboard } from './clipboard.ts';
import type { Connectivity } from './connectivity.ts';
import type { DatePicker } from './date-picker.tsx';
import type { DeviceLocale } from './device-locale.ts';
import type { FilePicker } from './files/file-picker.ts';
import type { IncomingShares } from './files/incoming-shares.ts';
import type { PageStore } from './files/page-store.ts';
import type { ShareSheet } from './files/share-sheet.ts';
import type { Haptics } from './haptics.ts';
import type { HardwareKeys } from './hardware-keys.ts';
import type { Hashing } from './hashing.ts';
import type { Ids } from './ids.ts';
import type { ImageEncoder } from './images/image-encoder.ts';
import type { PhotoPicker } from './images/photo-picker.ts';
import type { KeepAwake } from './keep-awake.ts';
import type { Monitoring } from './monitoring/monitoring.ts';
import type { PdfReader } from './pdf/pdf-reader.ts';
import type { SecureStorage } from './secure-storage.ts';
import type { Sqlite } from './sqlite.ts';
import type { SystemBars } from './system-bars.ts';
import type { WebViewComponent } from './web-view.tsx';

/**
 * The device and network capabilities of the app. An adapter's file loads its native module, so only an
 * entry point imports the adapter; all other code uses `import type` and `useServices()`.
 */
export interface Services {
  about: About;
  appState: AppState;
  audio: Audio;
  backend: Backend;
  clipboard: Clipboard;
  connectivity: Connectivity;
  datePicker: DatePicker;
  deviceLocale: DeviceLocale;
  filePicker: FilePicker;
  haptics: Haptics;
  hardwareKeys: HardwareKeys;
  hashing: Hashing;
  ids: Ids;
  imageEncoder: ImageEncoder;
  incomingShares: IncomingShares;
  keepAwake: KeepAwake;
  lyrics: Lyrics;
  monitoring: Monitoring;
  pageStore: PageStore;
  pdfReader: PdfReader;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  sqlite: Sqlite;
  systemBars: SystemBars;
  WebView: WebViewComponent;
}
