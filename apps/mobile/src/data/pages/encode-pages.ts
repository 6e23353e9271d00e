import { LIMITS } from '@setlist/protocol';
import { IMPORT_LIMITS, ImportError } from '@setlist/song-formats';

import type { PickedFile } from '../../services/files/file-picker.ts';
import type { EncodedImage, ImageEncoder } from '../../services/images/image-encoder.ts';
import type { PdfDocument, PdfReader } from '../../services/pdf/pdf-reader.ts';

/** About 200 dots per inch on A4 paper, which keeps staff notation sharp on a tablet. */
const MAX_PIXEL_COUNT = 4_000_000;
/** The width of landscape A4 paper at `MAX_PIXEL_COUNT`. The PDF reader limits the area of other formats. */
const PDF_PAGE_WIDTH = 2400;
/** Tried in order, until the image is within `LIMITS.pageBytes`. */
const JPEG_QUALITIES = [0.8, 0.5, 0.2];
const JPEG_ENCODINGS = JPEG_QUALITIES.map((quality) => ({ format: 'jpeg', quality }) as const);
/** A PNG stays one if it fits, because Android encodes transparent pixels as black in a JPEG. */
const PNG_ENCODINGS = [{ format: 'png', quality: 1 } as const, ...JPEG_ENCODINGS];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

function isWithinPageLimits({ bytes, width, height }: EncodedImage): boolean {
  return bytes.length <= LIMITS.pageBytes && Math.max(width, height) <= LIMITS.pageSidePixels;
}

async function loadBytes({ fileName, byteCount, readBytes }: PickedFile, limit: number): Promise<Uint8Array> {
  if (byteCount > limit) throw new ImportError('tooLarge', fileName, { limit });
  return readBytes().catch((cause: unknown) => {
    throw new ImportError('unreadable', fileName, { cause });
  });
}

/**
 * Returns the image `file` scaled to the size of a page, upright and without its metadata.
 * @throws ImportError with code `tooLarge`, `unreadable` or `imageUndecodable`.
 */
export async function encodeImageFile(file: PickedFile, imageEncoder: ImageEncoder): Promise<EncodedImage> {
  const bytes = await loadBytes(file, IMPORT_LIMITS.fileBytes);
  const isPng = PNG_SIGNATURE.every((byte, index) => bytes[index] === byte);
  for (const encoding of isPng ? PNG_ENCODINGS : JPEG_ENCODINGS) {
    const image = await imageEncoder.encodeImage(bytes, { ...encoding, maxPixelCount: MAX_PIXEL_COUNT });
    if (!image) throw new ImportError('imageUndecodable', file.fileName);
    if (isWithinPageLimits(image)) return image;
  }
  throw new ImportError('tooLarge', file.fileName, { limit: LIMITS.pageBytes });
}

/** Loads and opens `file`. The caller closes the document. Rejects as `pdfReader.openDocument` does. */
export async function openPdfFile(
  file: PickedFile,
  pdfReader: PdfReader,
  signal: AbortSignal,
): Promise<PdfDocument> {
  const bytes = await loadBytes(file, IMPORT_LIMITS.pdfBytes);
  return pdfReader.openDocument({ fileName: file.fileName, bytes }, signal);
}

/** Returns page `pageIndex` of `document`, which was opened from `fileName`, at the size of a song's page. */
export async function encodePdfPage(
  document: PdfDocument,
  pageIndex: number,
  fileName: string,
): Promise<EncodedImage> {
  for (const quality of JPEG_QUALITIES) {
    const image = await document.renderPage(pageIndex, { width: PDF_PAGE_WIDTH, quality });
    if (isWithinPageLimits(image)) return image;
  }
  throw new ImportError('tooLarge', fileName, { limit: LIMITS.pageBytes });
}
