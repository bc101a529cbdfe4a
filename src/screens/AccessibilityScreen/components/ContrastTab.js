// Checks one text color on one background.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ColorFrame } from '../../../components/ColorBar';
import { ColorChoice } from '../../../components/ColorChoice';
import { Icon } from '../../../components/Icon';
import { Card } from '../../../components/Section';
import { ROW } from '../../../components/surfaces';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { BLACK, CONTRAST_LEVELS, WHITE, contrastOf, formatRatio, strongestPair } from '../../../utils/color';

function Verdict({ label, passes }) {
  const word = passes ? 'Pass' : 'Fail';
  const tone = passes ? 'pass' : 'accent';
  return (
    <View accessible testID={label} style={styles.verdict}>
      <Icon name={passes ? 'check-circle' : 'close-circle-outline'} size={26} tone={tone} />
      <View>
        <AppText variant="small" tone="muted">
          {label}
        </AppText>
        <AppText variant="label" tone={tone}>
          {word}
        </AppText>
      </View>
    </View>
  );
}

export function ContrastTab({ hexes }) {
  const [{ dark: text, light: ground }, setPair] = useState(() => strongestPair(hexes));
  const choose = (nextText, nextGround) => setPair({ dark: nextText, light: nextGround });
  const choices = [...hexes, WHITE, BLACK];
  const ratio = contrastOf(text, ground);
  return (
    <>
      <ColorFrame radius={RADIUS.card} style={{ backgroundColor: ground }}>
        <View testID="contrast-sample" style={styles.sample}>
          <AppText variant="title" color={text} style={styles.large}>
            Large text
          </AppText>
          <AppText color={text}>Normal text is set at about this size.</AppText>
        </View>
      </ColorFrame>
      <Card padded>
        <View style={styles.ratio}>
          <AppText variant="figure" tight aria-live="polite">{`${formatRatio(ratio)}:1`}</AppText>
          <ActionButton label="Swap" icon="swap-vertical" onPress={() => choose(ground, text)} />
        </View>
        <View style={styles.verdicts}>
          {CONTRAST_LEVELS.map(({ label, minimum }) => (
            <Verdict key={label} label={label} passes={ratio >= minimum} />
          ))}
        </View>
      </Card>
      <ColorChoice label="Foreground" hexes={choices} value={text} onChange={(hex) => choose(hex, ground)} />
      <ColorChoice label="Background" hexes={choices} value={ground} onChange={(hex) => choose(text, hex)} />
    </>
  );
}

const styles = StyleSheet.create({
  sample: { gap: SPACE.xs, padding: SPACE.xl },
  large: { fontSize: 24, lineHeight: 30 },
  ratio: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between' },
  verdicts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  verdict: { ...ROW, gap: SPACE.sm, minWidth: '50%' },
});
