import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { limitPixelCount } from './image-size.ts';

/** A larger image is downsampled while it is decoded, so a 48-megapixel photo is never in memory. */
const DECODE_BOUNDS = { maxWidth: 4096, maxHeight: 4096 };

export interface EncodeOptions {
  format: 'jpeg' | 'png';
  /** From 0 to 1. A PNG ignores it. */
  quality: number;
  maxPixelCount: number;
}

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /**
   * Decodes `bytes` in any format that the system reads, and encodes the upright pixels again. Only pixels reach the
   * encoder, so the result has none of the source's metadata. Resolves with null if `bytes` cannot be decoded.
   */
  encodeImage(bytes: Uint8Array, options: EncodeOptions): Promise<EncodedImage | null>;
}

/** expo-image-manipulator reads and writes only URIs. */
export interface TemporaryFiles {
  /** Resolves with the URI of a new file. */
  writeFile(bytes: Uint8Array): Promise<string>;
  readFile(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): void;
}

export function createImageEncoder(files: TemporaryFiles): ImageEncoder {
  return {
    async encodeImage(bytes, { format, quality, maxPixelCount }) {
      const sourceUri = await files.writeFile(bytes);
      const context = ImageManipulator.manipulate(sourceUri, DECODE_BOUNDS);
      const uris = [sourceUri];
      // Each holds a bitmap of up to 64 MB, which must not wait for the garbage collector.
      const nativeObjects: { release(): void }[] = [context];
      try {
        const source = await context.renderAsync().catch(() => null);
        if (!source) return null;
        nativeObjects.push(source);
        const image = await context.resize(limitPixelCount(source, maxPixelCount)).renderAsync();
        nativeObjects.push(image);
        const { uri, width, height } = await image.saveAsync({
          format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
          compress: quality,
        });
        uris.push(uri);
        return { bytes: await files.readFile(uri), width, height };
      } finally {
        for (const nativeObject of nativeObjects) nativeObject.release();
        for (const uri of uris) files.deleteFile(uri);
      }
    },
  };
}
