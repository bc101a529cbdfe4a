// Asks before something that cannot be undone. The Modal around it holds focus and takes Back and Escape.
import { Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { cardOf } from './surfaces';

export function ConfirmDialog({ visible, title, message, cancelLabel = 'Cancel', confirmLabel, onCancel, onConfirm }) {
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView style={styles.words} contentContainerStyle={styles.wordsContent}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText tone="muted">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          <ActionButton label={cancelLabel} grow onPress={onCancel} />
          <ActionButton label={confirmLabel} kind="primary" grow onPress={onConfirm} />
        </View>
      </Dialog>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  dialog: { ...cardOf(theme), alignSelf: 'center', width: '88%', maxWidth: 400, borderRadius: RADIUS.card + 5 },
  words: { maxHeight: 320 },
  wordsContent: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, padding: SPACE.lg, paddingTop: 0 },
}));
