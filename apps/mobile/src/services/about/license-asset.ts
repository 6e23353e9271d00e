import { Asset } from 'expo-asset';

/** Returns the address of the JSON that licenses/build-licenses.cjs generates. It is a file on a phone. */
export async function getLicensesUri(): Promise<string> {
  // The type checker can run before the asset exists, so this is not an import.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The rule allows only the default asset extensions.
  const asset = await Asset.fromModule(require('../../../licenses/dist/licenses.txt')).downloadAsync();
  return asset.localUri ?? asset.uri;
}
