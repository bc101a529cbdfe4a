// Explains that photo access is off, and leads to the system settings.
import { openSettings } from 'expo-linking';
import { useTask } from '../hooks/useTask';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

export function AccessDenied({ onRetry }) {
  const { run } = useTask();
  return (
    <EmptyState
      icon="image-off-outline"
      title="Photo access is off"
      message="To choose an image, allow photo access in the system settings. Your photos stay on this device."
      actionLabel="Settings"
      onAction={() => run(openSettings, { failure: 'Could not open the settings.' })}
    >
      <ActionButton label="Try again" kind="quiet" onPress={onRetry} />
    </EmptyState>
  );
}
