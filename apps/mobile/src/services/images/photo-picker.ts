import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createPickedFile, type PickedFile } from '../files/file-picker.ts';

const ANDROID_10_API_LEVEL = 29;

/** Each picker resolves with an empty array when the user cancels. */
export interface PhotoPicker {
  canUseCamera: boolean;
  /** Opens the system's photo picker, which needs no permission. The files are in the order of selection. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Asks for the camera permission first, if the system still allows asking. */
  takePhoto(): Promise<PickedFile[] | 'denied'>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}

function convertToPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => createPickedFile(uri, fileName ?? null));
}

export const photoPicker: PhotoPicker = {
  // Before Android 10, expo-image-picker also requires WRITE_EXTERNAL_STORAGE, which app.json blocks.
  canUseCamera: Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL,
  async pickPhotos(maxCount) {
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: maxCount };
    return convertToPickedFiles(await launchImageLibraryAsync(options));
  },
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? convertToPickedFiles(await launchCameraAsync()) : 'denied';
  },
  openSettings,
};
