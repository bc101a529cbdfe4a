// The colors as a matrix of tiles. A tap copies the hex.
import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorFrame } from '../../../components/ColorBar';
import { Tap } from '../../../components/Tap';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { useCopy } from '../../../hooks/useCopy';
import { inkOn } from '../../../utils/color';

export function GridView({ colors }) {
  const copy = useCopy();
  const rows = chunk(colors, colors.length > 4 ? 3 : 2);
  return (
    <ColorFrame radius={RADIUS.card}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rows.length > 2 ? 104 : 160 }]}>
          {row.map(({ hex }, index) => (
            <Tap
              key={index}
              aria-label={`Copy ${hex}`}
              onPress={() => copy(hex)}
              style={[styles.tile, { backgroundColor: hex }]}
            >
              <AppText variant="hex" color={inkOn(hex)} tight>
                {hex}
              </AppText>
            </Tap>
          ))}
        </View>
      ))}
    </ColorFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: SPACE.md },
});
