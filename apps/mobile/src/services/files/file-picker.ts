import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

/** A file that the user picked or shared, and that has not been read yet. */
export interface PickedFile {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Reads up to `end` or the end of the file. Absent if the source has no random access. */
  readRange?: (start: number, end: number) => Uint8Array;
}

export interface FilePicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Resolves with undefined when the user cancels. */
  pickPdf(): Promise<PickedFile | undefined>;
}

function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytesSync(Math.max(0, Math.min(end, file.size) - start));
  } finally {
    handle.close();
  }
}

export function createPickedFile(uri: string, fileName: string | null): PickedFile {
  const file = new File(uri);
  return {
    fileName: fileName ?? file.name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    // An Android content provider may offer only a stream.
    readRange: uri.startsWith('file:') ? (start, end) => readRange(file, start, end) : undefined,
  };
}

export const filePicker: FilePicker = {
  async pickFiles() {
    // ChordPro, OnSong and SongbookPro have no registered MIME type, so a type filter would hide them.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name }) => createPickedFile(uri, name));
  },
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf' });
    const asset = assets?.[0];
    return asset && createPickedFile(asset.uri, asset.name);
  },
};
