import type { PickedFile } from '../src/services/files/file-picker.ts';
import type { EncodeOptions, ImageEncoder } from '../src/services/images/image-encoder.ts';
import { limitPixelCount } from '../src/services/images/image-size.ts';

const SIGNATURES = { jpeg: [0xff, 0xd8, 0xff, 0xe0], png: [0x89, 0x50, 0x4e, 0x47] };
const SIGNATURE_LENGTH = 4;

interface FakeImage {
  /** Distinguishes the bytes of two images. */
  name: string;
  format: EncodeOptions['format'];
  width: number;
  height: number;
  /** The size of the image when it is encoded at full quality. */
  encodedByteCount: number;
}

/** Returns the content of a file that the fake encoder decodes. */
export function buildFakeImage(image: Partial<FakeImage> = {}): Uint8Array {
  const fields = {
    name: '',
    format: 'jpeg' as const,
    width: 600,
    height: 800,
    encodedByteCount: 0,
    ...image,
  };
  return Uint8Array.of(...SIGNATURES[fields.format], ...new TextEncoder().encode(JSON.stringify(fields)));
}

/** Decodes the files of `buildFakeImage`, and no others. */
export const fakeImageEncoder: ImageEncoder = {
  async encodeImage(sourceBytes, { format, quality, maxPixelCount }) {
    const json = new TextDecoder().decode(sourceBytes.subarray(SIGNATURE_LENGTH));
    if (!json.startsWith('{"name"')) return null;
    const source: FakeImage = JSON.parse(json);
    const size = limitPixelCount(source, maxPixelCount);
    const content = buildFakeImage({ name: source.name, format, ...size });
    const bytes = new Uint8Array(Math.max(content.length, Math.round(source.encodedByteCount * quality)));
    bytes.set(content);
    return { bytes, ...size };
  },
};

/** Both sources return `photos`. */
export function createFakePhotoPicker() {
  const photoPicker = {
    photos: [] as PickedFile[],
    canUseCamera: true,
    isCameraDenied: false,
    hasOpenedSettings: false,
    pickPhotos: async (maxCount: number) => photoPicker.photos.slice(0, maxCount),
    takePhoto: async () => (photoPicker.isCameraDenied ? ('denied' as const) : photoPicker.photos),
    async openSettings() {
      photoPicker.hasOpenedSettings = true;
    },
  };
  return photoPicker;
}
