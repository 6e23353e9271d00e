import { File } from 'expo-file-system';

/** Returns jest-expo's mock of a native module. The preset's own `requireNativeModule` gives each caller a new wrapper. */
export function getNativeModuleMock(moduleName: string) {
  return jest.requireActual('expo-modules-core').requireNativeModule(moduleName);
}

/** Writes a file to expo-file-system's in-memory mock, as a native picker does, and returns `uri`. */
export function writeNativeFile(uri: string, content: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return uri;
}
