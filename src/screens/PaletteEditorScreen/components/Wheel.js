// The hue disc in its rim, with a handle for each color of the rule.
import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SkiaShapes } from '../../../components/drawing/SkiaShapes';
import { CENTERED, cardOf } from '../../../components/surfaces';
import { FIXED_COLORS } from '../../../config/themes';
import { RADIUS } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';
import { handlesOf } from '../../../utils/draft/handles';
import { discOf } from '../../../utils/drawing/wheel';
import { WHEEL } from '../constants';
import { useWheelDrag } from '../useWheelDrag';
import { Spoke, WheelHandle } from './WheelHandle';

// The disc dims with the base, but never so far that its hues are lost.
const MOST_DIMMING = 0.4;

export function Wheel({ draft, size, isLinked, actions }) {
  const styles = useStyles();
  const radius = size / 2 - WHEEL.rim;
  const disc = useMemo(() => discOf(draft.wheel, radius), [draft.wheel, radius]);
  const handles = handlesOf(draft);
  const { gesture, heldKey, nudge } = useWheelDrag({ handles, radius, isLinked, actions });
  const opacity = MOST_DIMMING * (1 - draft.base.hsb.b / 100);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="wheel" style={[styles.rim, { width: size, height: size }]}>
        <SkiaShapes drawing={disc} />
        <View style={[styles.dimmer, { width: 2 * radius, height: 2 * radius, opacity }]} />
        {handles.map((handle) => (
          <Spoke key={handle.key} handle={handle} radius={radius} />
        ))}
        {handles.map((handle) => (
          <WheelHandle
            key={handle.key}
            handle={handle}
            radius={radius}
            isHeld={handle.key === heldKey}
            onNudge={nudge}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((theme) => ({
  rim: { ...CENTERED, ...cardOf(theme), alignSelf: 'center', borderRadius: RADIUS.round },
  dimmer: {
    position: 'absolute',
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.dimmer,
    pointerEvents: 'none',
  },
}));
