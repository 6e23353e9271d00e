import { Asset } from 'expo-asset';

/** Returns the address of the page that pdf-page/build-page.cjs generates. It is a file on a phone. */
export async function getPageUri(): Promise<string> {
  // The type checker can run before the asset exists, so this is not an import.
  const asset = await Asset.fromModule(require('../../../pdf-page/dist/pdf-page.html')).downloadAsync();
  return asset.localUri ?? asset.uri;
}
