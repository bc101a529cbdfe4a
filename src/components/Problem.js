// Says what went wrong, to the eye and to a screen reader.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from './AppText';

/** iOS has no live regions, so there a message is announced. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function Problem({ message, ...rest }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="small" tone="accent" role="alert" aria-live="polite" {...rest}>
      {message}
    </AppText>
  );
}
