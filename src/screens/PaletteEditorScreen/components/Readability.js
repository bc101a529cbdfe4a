// A sample of the palette's most readable pair, with a way to get one where none reaches AA.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ContrastSample } from '../../../components/ContrastSample';
import { Card } from '../../../components/Section';
import { ROW } from '../../../components/surfaces';
import { SPACE } from '../../../constants/metrics';
import { AA, AAA, formatRatio, strongestPair } from '../../../utils/color';
import { addNeutrals, canAddNeutrals } from '../../../utils/draft/neutrals';
import { hexesOf } from '../../../utils/records/palette';

const AddNeutrals = memo(function AddNeutrals({ actions }) {
  return <ActionButton label="Add neutrals" compact onPress={() => actions.edit(addNeutrals)} />;
});

export function Readability({ draft, actions }) {
  const { light, dark, ratio } = strongestPair(hexesOf(draft.swatches));
  const passes = ratio >= AA;
  const level = ratio >= AAA ? 'AAA' : 'AA';
  return (
    <Card testID="readability" style={styles.card}>
      <ContrastSample text={dark} ground={light} />
      <View style={styles.words}>
        <AppText variant="label">{passes ? `${formatRatio(ratio)}:1 · ${level}` : 'No pair reaches AA'}</AppText>
        <AppText variant="small" tone="muted">
          {passes ? `${dark} on ${light}` : `Best is ${formatRatio(ratio)}:1`}
        </AppText>
      </View>
      {!passes && canAddNeutrals(draft) && <AddNeutrals actions={actions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...ROW, gap: SPACE.sm, padding: SPACE.sm },
  words: { flex: 1 },
});
