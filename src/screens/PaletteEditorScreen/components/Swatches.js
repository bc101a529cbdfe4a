// The swatches, the button that adds one, and the panel that edits one.
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { ROW } from '../../../components/surfaces';
import { MAX_COLORS } from '../../../constants/limits';
import { SPACE } from '../../../constants/metrics';
import { addSwatch } from '../../../utils/draft/edits';
import { SwatchGrid } from './SwatchGrid';
import { SwatchPanel } from './SwatchPanel';

const AddRow = memo(function AddRow({ count, actions }) {
  return (
    <View style={styles.addRow}>
      <AppText
        variant="small"
        tone="muted"
        style={styles.count}
      >{`${count} of ${MAX_COLORS}. Tap a hex to edit it.`}</AppText>
      <ActionButton
        label="Add color"
        icon="plus"
        kind="quiet"
        compact
        disabled={count >= MAX_COLORS}
        onPress={() => actions.edit(addSwatch, Math.random)}
      />
    </View>
  );
});

/** In a manual palette the panel is always open, and it turns to a color as that is added. */
export function Swatches({ draft, actions }) {
  const { swatches } = draft;
  const isManual = draft.source === 'manual';
  const [openKey, setOpenKey] = useState(null);
  const [count, setCount] = useState(swatches.length);
  if (count !== swatches.length) {
    setCount(swatches.length);
    setOpenKey(isManual && swatches.length > count ? swatches.at(-1).key : null);
  }
  const open = swatches.find((swatch) => swatch.key === openKey) ?? (isManual ? swatches[0] : null);
  const title = `Color ${swatches.indexOf(open) + 1}`;
  const panel = open && (
    <SwatchPanel key={open.key} draft={draft} swatch={open} actions={actions} onDone={() => setOpenKey(null)} />
  );
  return (
    <View>
      <SwatchGrid draft={draft} chosenKey={isManual ? open.key : null} onOpen={setOpenKey} actions={actions} />
      <AddRow count={swatches.length} actions={actions} />
      {isManual && <Section title={title}>{panel}</Section>}
      {!isManual && open && (
        <Sheet title={title} closeLabel="Done" onClose={() => setOpenKey(null)}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheet}>
            {panel}
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addRow: { ...ROW, marginTop: SPACE.xs },
  count: { flex: 1 },
  sheet: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
