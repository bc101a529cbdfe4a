// One handle of the wheel, filled with its color and joined to the center.
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { CENTERED } from '../../../components/surfaces';
import { FIXED_COLORS } from '../../../config/themes';
import { RADIUS } from '../../../constants/metrics';
import { inkOn } from '../../../utils/color';
import { pointOf } from '../../../utils/drawing/wheel';
import { adjustable } from '../adjustable';
import { WHEEL } from '../constants';

export function Spoke({ handle: { angle, saturation }, radius }) {
  const length = (radius * saturation) / 100;
  const transform = [{ rotate: `${angle}deg` }, { translateY: -length / 2 }, { scaleY: saturation / 100 || 0.001 }];
  return <View testID="spoke" style={[styles.spoke, { height: radius, transform }]} />;
}

/** Left and right turn it, and up and down change its saturation. */
export function WheelHandle({ handle, radius, isHeld, onNudge }) {
  const { slot, hex, locked, angle, saturation } = handle;
  const { x, y } = pointOf(handle, radius);
  const isBase = slot === 0;
  const now = Math.round(angle) % 360;
  const access = adjustable({
    label: isBase ? 'Base handle' : `Handle ${slot + 1}`,
    min: 0,
    max: 360,
    now,
    text: `${hex}, ${now} degrees, saturation ${Math.round(saturation)}%${locked ? ', locked' : ''}`,
    swipeSteps: 10,
    onStep(steps, key) {
      const isRadial = key === 'ArrowUp' || key === 'ArrowDown';
      onNudge(handle, { angle: isRadial ? 0 : steps, saturation: isRadial ? steps : 0 });
    },
  });
  const transform = [{ translateX: x }, { translateY: y }, { scale: isHeld ? 1.2 : 1 }];
  return (
    <View {...access} style={[styles.handle, isBase && styles.base, { backgroundColor: hex, transform }]}>
      {locked && <Icon name="lock" size={13} color={inkOn(hex)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  spoke: {
    position: 'absolute',
    width: 2,
    backgroundColor: FIXED_COLORS.spoke,
    boxShadow: `0 0 1.5px ${FIXED_COLORS.handleShadow}`,
    pointerEvents: 'none',
  },
  handle: {
    ...CENTERED,
    position: 'absolute',
    width: WHEEL.handle,
    height: WHEEL.handle,
    borderWidth: 3,
    borderColor: FIXED_COLORS.handleRing,
    borderRadius: RADIUS.round,
    boxShadow: `0 1px 5px ${FIXED_COLORS.handleShadow}`,
  },
  base: { zIndex: 1, width: WHEEL.baseHandle, height: WHEEL.baseHandle, borderWidth: 4 },
});
