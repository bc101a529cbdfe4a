// A palette as a gradient, in one of three directions.
import { LinearGradient } from 'expo-linear-gradient';
import { ColorFrame } from './ColorBar';
import { FILL } from './surfaces';

export const DIRECTION_LABELS = { horizontal: 'Horizontal', vertical: 'Vertical', diagonal: 'Diagonal' };

const START = { x: 0, y: 0 };
const ENDS = { horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };

export function GradientBox({ hexes, direction, height, radius }) {
  return (
    <ColorFrame radius={radius} style={{ height }}>
      <LinearGradient testID="gradient" colors={hexes} start={START} end={ENDS[direction]} style={FILL} />
    </ColorFrame>
  );
}
