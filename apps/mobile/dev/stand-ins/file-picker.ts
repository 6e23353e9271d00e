import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker, PickedFile } from '../../src/services/files/file-picker.ts';

export function convertToPickedFile(file: File): PickedFile {
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** expo-document-picker works in a browser, but expo-file-system, which reads its files on a phone, does not. */
export const filePicker: FilePicker = {
  async pickFiles() {
    const { output } = await getDocumentAsync({ multiple: true, base64: false });
    return Array.from(output ?? [], convertToPickedFile);
  },
  async pickPdf() {
    const { output } = await getDocumentAsync({ type: 'application/pdf', base64: false });
    return Array.from(output ?? [], convertToPickedFile)[0];
  },
};
