// Asks for photo access and lets the user choose one image.
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

/** `status` is `picked` (with a `uri`), `cancelled` or `denied`. */
export async function pickImage() {
  // The picker itself checks no permission. Limited access on iOS counts as granted.
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
  return canceled ? { status: 'cancelled' } : { status: 'picked', uri: assets[0].uri };
}
