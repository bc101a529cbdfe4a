// The swatches, how readable they are, the button that adds one, and the panel that edits one.
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { ROW } from '../../../components/surfaces';
import { SPACE } from '../../../constants/metrics';
import { addSwatch, canAdd } from '../../../utils/draft/edits';
import { Readability } from './Readability';
import { SwatchGrid } from './SwatchGrid';
import { SwatchPanel } from './SwatchPanel';

const AddButton = memo(function AddButton({ isEnabled, actions }) {
  return (
    <ActionButton
      label="Add color"
      compact
      disabled={!isEnabled}
      onPress={() => actions.edit(addSwatch, Math.random)}
    />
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
    <View style={styles.stack}>
      <SwatchGrid draft={draft} chosenKey={isManual ? open.key : null} onOpen={setOpenKey} actions={actions} />
      <View style={styles.below}>
        <Readability draft={draft} actions={actions} />
        <AddButton isEnabled={canAdd(draft)} actions={actions} />
      </View>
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
  stack: { gap: SPACE.sm },
  below: { ...ROW, gap: SPACE.xs },
  sheet: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
