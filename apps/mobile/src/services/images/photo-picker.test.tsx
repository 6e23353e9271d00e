import { getNativeModuleMock, writeNativeFile } from '../../../test/native-modules.ts';
import { photoPicker } from './photo-picker.ts';

const nativeModule = getNativeModuleMock('ExponentImagePicker');

function buildResult(...fileNames: (string | null)[]) {
  const assets = fileNames.map((fileName, index) => ({
    fileName,
    uri: writeNativeFile(`file:///mock/cache/ImagePicker/${index}.jpg`, 'JFIF'),
  }));
  return { canceled: false, assets };
}

beforeEach(() => jest.clearAllMocks());

test('photos are picked in order, up to the given count', async () => {
  nativeModule.launchImageLibraryAsync.mockResolvedValue(buildResult('IMG_2.jpg', 'IMG_1.jpg'));

  expect(await photoPicker.pickPhotos(5)).toMatchObject([
    { fileName: 'IMG_2.jpg' },
    { fileName: 'IMG_1.jpg' },
  ]);
  expect(nativeModule.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ orderedSelection: true, selectionLimit: 5 }),
  );
});

test('picking photos requests no permission', async () => {
  nativeModule.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(5)).toEqual([]);
  expect(nativeModule.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(nativeModule.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a photo from the camera, which has no name, takes that of its file', async () => {
  nativeModule.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.launchCameraAsync.mockResolvedValue(buildResult(null));

  expect(await photoPicker.takePhoto()).toMatchObject([{ fileName: '0.jpg', byteCount: 4 }]);
});

test('the camera does not open when its permission is denied', async () => {
  nativeModule.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toBe('denied');
  expect(nativeModule.launchCameraAsync).not.toHaveBeenCalled();
});
