import type { OutgoingFile, ShareSheet } from '../../src/services/share-sheet.ts';

const PRINT_FRAME_ID = 'print-frame';

async function downloadFile({ fileName, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Downloads text and files. A PDF opens the browser's print dialog, which can save it. */
export const shareSheet: ShareSheet = {
  shareText: (text) => downloadFile({ fileName: 'message.txt', mimeType: 'text/plain', content: text }),
  shareFile: downloadFile,
  async sharePdf(fileName, html) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, srcdoc: html, hidden: true });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
  deleteSharedFiles: removePrintFrame,
};
