// Shows the current toast above the footer or the tab bar. It never takes a touch.
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS } from '../constants/metrics';
import { useCurrentToast, useToast } from '../contexts/ToastContext';
import { themedStyles } from '../hooks/themedStyles';
import { useColumnWidth } from '../hooks/useColumnWidth';
import { useAnnouncement } from './Problem';
import { FILL } from './surfaces';

const ABOVE_BARS = 64;

const readingTimeOf = (message) => 2000 + 50 * message.length;

export function Toast() {
  const styles = useStyles();
  const { message, serial } = useCurrentToast();
  const show = useToast();
  const width = useColumnWidth();
  useAnnouncement(message);
  return (
    <View pointerEvents="none" aria-live="polite" style={styles.layer}>
      {message ? (
        <Snackbar
          key={serial}
          visible
          duration={readingTimeOf(message)}
          onDismiss={() => show(null)}
          wrapperStyle={styles.wrapper}
          style={[styles.toast, { width }]}
        >
          {message}
        </Snackbar>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  layer: { ...FILL, bottom: ABOVE_BARS },
  wrapper: { alignItems: 'center' },
  toast: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.outline,
    pointerEvents: 'none',
  },
}));
