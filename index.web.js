// Starts the app in a browser. Skia has to be loaded before anything that imports it.
import '@expo/metro-runtime';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

function showFailure(message) {
  document.getElementById('failure-message').textContent = message;
  document.getElementById('failure').hidden = false;
}

if (window.isSecureContext) {
  Promise.all([LoadSkiaWeb({ locateFile: (file) => `/${file}` }), MaterialCommunityIcons.loadFont()]).then(
    () => registerRootComponent(require('./App').default),
    () => showFailure('Part of the app could not be loaded. Your saved palettes and kits are safe.'),
  );
} else {
  // Browsers offer ids, locks and the clipboard only to secure pages.
  showFailure('Open this page over HTTPS or on localhost.');
}
