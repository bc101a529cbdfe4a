// Colors side by side, or in rows, inside one rounded hairline.
import chunk from 'lodash/chunk';
import { View } from 'react-native';
import { RADIUS } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { FILL, edgeOf } from './surfaces';

/** Rounds and outlines whatever colors it is given, without tinting them. */
export function ColorFrame({ radius = RADIUS.control, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { borderRadius: radius }, style]}>
      {children}
      <View style={[styles.edge, { borderRadius: radius }]} />
    </View>
  );
}

export function ColorBar({ hexes, columns = hexes.length, width, height, radius }) {
  const styles = useStyles();
  return (
    <ColorFrame radius={radius} style={{ width, height }}>
      {chunk(hexes, columns).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((hex, index) => (
            <View key={index} style={[styles.cell, { backgroundColor: hex }]} />
          ))}
        </View>
      ))}
    </ColorFrame>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { overflow: 'hidden' },
  edge: { ...FILL, ...edgeOf(theme), pointerEvents: 'none' },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
}));
