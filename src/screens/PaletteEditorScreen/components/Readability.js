// A sample of the palette's most readable pair. Where none reaches AA, a tap adds neutrals that do.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContrastSample } from '../../../components/ContrastSample';
import { ROW } from '../../../components/surfaces';
import { Tap } from '../../../components/Tap';
import { SPACE } from '../../../constants/metrics';
import { AA, AAA, formatRatio, strongestPair } from '../../../utils/color';
import { addNeutrals, canAddNeutrals } from '../../../utils/draft/neutrals';
import { hexesOf } from '../../../utils/records/palette';

export function Readability({ draft, actions }) {
  const { light, dark, ratio } = strongestPair(hexesOf(draft.swatches));
  const level = ratio >= AAA ? 'AAA' : ratio >= AA ? 'AA' : 'below AA';
  const canMend = ratio < AA && canAddNeutrals(draft);
  const verdict = `${formatRatio(ratio)}:1 · ${level}`;
  const content = (
    <>
      <ContrastSample text={dark} ground={light} />
      <View style={styles.words}>
        <AppText variant="label" tight>
          {verdict}
        </AppText>
        <AppText variant={canMend ? 'label' : 'small'} tone={canMend ? 'accent' : 'muted'} tight>
          {canMend ? 'Add neutrals' : 'Best pair for text'}
        </AppText>
      </View>
    </>
  );
  return canMend ? (
    <Tap testID="readability" onPress={() => actions.edit(addNeutrals)} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View testID="readability" accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...ROW, flex: 1, gap: SPACE.sm }, words: { flex: 1 } });
