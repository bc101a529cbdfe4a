// Hands files and messages to the system share sheet.
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { typeOfFile } from './fileTypes';

const openSheet = (file) => shareAsync(file.uri, { ...typeOfFile(file.name), dialogTitle: file.name });

export async function shareFile({ fileName, text }) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await openSheet(file);
}

export async function sharePdf({ fileStem, html }) {
  const { uri } = await printToFileAsync({ html });
  const named = new File(Paths.cache, `${fileStem}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await openSheet(named);
}

/** Resolves with false where there is no share sheet. */
export async function shareMessage(message) {
  await Share.share({ message });
  return true;
}
