// Undo and redo, in the header.
import { StyleSheet, View } from 'react-native';
import { IconTap } from '../../../components/IconTap';
import { ROW } from '../../../components/surfaces';

export function UndoButtons({ canUndo, canRedo, actions }) {
  return (
    <View style={styles.row}>
      <IconTap icon="undo" label="Undo" disabled={!canUndo} onPress={actions.undo} />
      <IconTap icon="redo" label="Redo" disabled={!canRedo} onPress={actions.redo} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...ROW, paddingHorizontal: 4 } });
