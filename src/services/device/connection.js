// Whether the device has a connection.
import NetInfo from '@react-native-community/netinfo';

export async function isOnline() {
  // Left on, the library pings an outside host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return Boolean((await NetInfo.fetch()).isConnected);
}
