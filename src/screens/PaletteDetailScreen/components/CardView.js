// Each color with its hex, RGB and HSL. A tap copies the hex.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CaptionedTap } from '../../../components/CaptionedTap';
import { ColorFrame } from '../../../components/ColorBar';
import { Icon } from '../../../components/Icon';
import { ROW } from '../../../components/surfaces';
import { Tap } from '../../../components/Tap';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { useCopy } from '../../../hooks/useCopy';
import { inkOn, valueLinesOf } from '../../../utils/color';

export function CardView({ colors, onHarmony }) {
  const copy = useCopy();
  return (
    <ColorFrame radius={RADIUS.card}>
      {colors.map(({ hex, name }, index) => {
        const ink = inkOn(hex);
        const lines = valueLinesOf(hex);
        return (
          <View key={index} style={[ROW, { backgroundColor: hex }]}>
            <Tap accessibilityHint="Copies the hex" onPress={() => copy(hex)} style={styles.values}>
              {name ? (
                <AppText variant="label" color={ink}>
                  {name}
                </AppText>
              ) : null}
              <View style={styles.hexRow}>
                <AppText variant="hex" color={ink} style={styles.hex}>
                  {hex}
                </AppText>
                <Icon name="content-copy" size={15} color={ink} />
              </View>
              {lines.map((line) => (
                <AppText key={line} variant="small" color={ink}>
                  {line}
                </AppText>
              ))}
            </Tap>
            <CaptionedTap
              icon="palette-outline"
              caption="Harmony"
              aria-label={`Start a harmony from ${hex}`}
              color={ink}
              onPress={() => onHarmony(hex)}
              style={styles.harmony}
            />
          </View>
        );
      })}
    </ColorFrame>
  );
}

const styles = StyleSheet.create({
  values: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
  hexRow: { ...ROW, gap: SPACE.sm },
  hex: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  harmony: { marginHorizontal: SPACE.md },
});
