// A bundled file in base64.
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

export async function base64OfAsset(module) {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`Could not load ${response.url}`);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}
