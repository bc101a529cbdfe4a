// Drives the whole app as a user would.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import App from '../../../App';
import { storedText } from '../../support/records';

// A tab finishes switching on a timer.
const TRANSITION_MS = 60;

configure({ asyncUtilTimeout: 20_000 });

export async function launch(collections = {}) {
  await AsyncStorage.multiSet(Object.entries(collections).map(([key, data]) => [key, storedText(data)]));
  render(<App />);
  await screen.findByLabelText('Settings');
}

/** Presses each control in turn, found by its label or else its text. */
export async function tap(...names) {
  for (const name of names) {
    const control = await waitFor(() => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1));
    await act(async () => {
      fireEvent.press(control);
    });
    await act(() => new Promise((resolve) => setTimeout(resolve, TRANSITION_MS)));
  }
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const sees = async (text) => expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);

export const stored = async (key) => JSON.parse(await AsyncStorage.getItem(key))?.data;

export const willPick = (bytes) =>
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: `data:,${bytes.toString('base64')}` }],
  });

/** The file that was last handed to the share sheet. */
export async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  shareAsync.mockClear();
  return { ...options, uri, text: await new File(uri).text() };
}
