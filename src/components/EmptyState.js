// What a screen shows in place of content, with the next thing to do.
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CENTERED } from './surfaces';

export function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.ground} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.badge}>
        <Icon name={icon} size={40} tone="muted" />
      </View>
      <AppText variant="title" role="heading" aria-level={2} centered>
        {title}
      </AppText>
      <AppText tone="muted" centered style={styles.message}>
        {message}
      </AppText>
      <ActionButton label={actionLabel} kind="primary" onPress={onAction} />
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  ground: { backgroundColor: theme.ground },
  content: { ...CENTERED, flexGrow: 1, gap: SPACE.sm, padding: SPACE.xl },
  badge: {
    ...CENTERED,
    width: 88,
    height: 88,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: theme.raised,
  },
  message: { maxWidth: 300, marginBottom: SPACE.md },
}));
