import type { OutgoingFile, ShareSheet } from '../../src/services/files/share-sheet.ts';

const PRINT_FRAME_ID = 'print-frame';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function downloadFile({ fileName, mimeType, content }: OutgoingFile): Promise<void> {
  downloadBlob(fileName, new Blob([content.slice()], { type: mimeType }));
}

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Downloads text and files. A PDF opens the browser's print dialog, which can save it. */
export const shareSheet: ShareSheet = {
  shareText: (text) => downloadFile({ fileName: 'message.txt', mimeType: 'text/plain', content: text }),
  shareFile: downloadFile,
  async shareStream({ fileName, mimeType, writeContent }) {
    const parts: Blob[] = [];
    await writeContent(async (bytes) => void parts.push(new Blob([bytes.slice()])));
    downloadBlob(fileName, new Blob(parts, { type: mimeType }));
  },
  async sharePdf(fileName, html) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, srcdoc: html, hidden: true });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
  deleteSharedFiles: removePrintFrame,
};
