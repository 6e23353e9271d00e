import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A file that the user picked or shared, and that has not been read yet. */
export interface PickedFile {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export function createPickedFile(uri: string, fileName: string | null): PickedFile {
  const file = new File(uri);
  return { fileName: fileName ?? file.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export const filePicker: FilePicker = {
  async pickFiles() {
    // ChordPro, OnSong and SongbookPro have no registered MIME type, so a type filter would hide them.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name }) => createPickedFile(uri, name));
  },
};
