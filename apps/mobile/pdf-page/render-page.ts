import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { EncodedImage, RenderOptions } from '../src/services/pdf/page-protocol.ts';

/** The area is capped, and not the long side, so that a page as long as a scroll stays readable. */
const MAX_PIXEL_COUNT = 4_000_000;
const DEFAULT_JPEG_QUALITY = 0.8;

/** Returns `page` as a JPEG on a white background. */
export async function renderPage(
  page: PDFPageProxy,
  { width, quality = DEFAULT_JPEG_QUALITY }: RenderOptions,
): Promise<EncodedImage> {
  const pageSize = page.getViewport({ scale: 1 });
  const scale = Math.min(
    width / pageSize.width,
    Math.sqrt(MAX_PIXEL_COUNT / (pageSize.width * pageSize.height)),
  );
  const viewport = page.getViewport({ scale });
  const size = {
    width: Math.max(1, Math.round(viewport.width)),
    height: Math.max(1, Math.round(viewport.height)),
  };
  const canvas = Object.assign(document.createElement('canvas'), size);
  try {
    // The default intent waits for animation frames, which a hidden view does not get.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    const dataUrl = canvas.toDataURL('image/jpeg', quality);
    return { ...size, base64: dataUrl.slice(dataUrl.indexOf(',') + 1) };
  } finally {
    // WebKit frees the pixels of a canvas late unless it is emptied.
    canvas.width = canvas.height = 0;
    page.cleanup();
  }
}
