// A bundled file in base64.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function base64OfAsset(module) {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri).base64();
}
