// Starts the app on a phone. The splash stays until the first themed screen is ready.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';

preventAutoHideAsync();
registerRootComponent(App);
