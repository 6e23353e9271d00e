import { PRINT_MARGIN } from '@setlist/song-formats/writers';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** In points. */
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX'];
const PAGE_MARGINS = { top: PRINT_MARGIN, right: PRINT_MARGIN, bottom: PRINT_MARGIN, left: PRINT_MARGIN };
/** In percent. Android's web view otherwise scales a PDF's text by the system's font size, past its computed layout. */
const TEXT_ZOOM = 100;

export interface OutgoingFile {
  fileName: string;
  /** iOS appends this type's extension to a `fileName` that has another one. */
  mimeType: string;
  content: string | Uint8Array;
}

/** A file that is too large for memory. */
export interface OutgoingStream extends Omit<OutgoingFile, 'content'> {
  writeContent: (appendBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>;
}

/** The system's share sheet. Each call also resolves when the user dismisses it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
  shareStream(stream: OutgoingStream): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Deletes the app's copies, which stay after a share because the receiving app may read them later. */
  deleteSharedFiles(): void;
}

function getPaperSize(): typeof A4_SIZE {
  return LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '') ? LETTER_SIZE : A4_SIZE;
}

function createExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

/** `new File(directory, fileName)` leaves `[`, `]` and `|` unescaped, which Android's `URI.create` refuses. */
function getExportFile(fileName: string): File {
  return new File(`${createExportDirectory().uri}/${encodeURIComponent(fileName)}`);
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareStream({ fileName, mimeType, writeContent }) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    try {
      await writeContent((bytes) => file.write(bytes, { append: true }));
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({
      html,
      margins: PAGE_MARGINS,
      textZoom: TEXT_ZOOM,
      ...getPaperSize(),
    });
    const file = getExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  deleteSharedFiles: () => createExportDirectory().delete(),
};
