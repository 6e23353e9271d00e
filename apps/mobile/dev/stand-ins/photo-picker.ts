import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '../../src/services/files/file-picker.ts';
import type { PhotoPicker } from '../../src/services/images/photo-picker.ts';
import { convertToPickedFile } from './file-picker.ts';

async function pickImages(maxCount: number): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ type: 'image/*', multiple: maxCount > 1, base64: false });
  return Array.from(output ?? [], convertToPickedFile).slice(0, maxCount);
}

/** Both sources open the browser's file dialog. The camera is denied if the browser blocks it for this site. */
export const photoPicker: PhotoPicker = {
  canUseCamera: true,
  pickPhotos: pickImages,
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? 'denied' : pickImages(1);
  },
  openSettings: async () => alert("Allow the camera in the browser's site settings."),
};
