// A slider with a number field. It takes sideways drags and taps, and lets the page scroll through it.
import { LinearGradient } from 'expo-linear-gradient';
import clamp from 'lodash/clamp';
import { memo, useId, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FieldLabel, Input } from '../../../components/Field';
import { FILL } from '../../../components/surfaces';
import { FIXED_COLORS } from '../../../config/themes';
import { RADIUS, SPACE, TOUCH } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';
import { adjustable } from '../adjustable';
import { DRAG, RIGHTWARD } from '../constants';
import { useStableHandlers } from '../useStableHandlers';
import { useTypedText } from '../useTypedText';

const THUMB = 26;

const buildGesture = (on) =>
  Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-3, 3])
      .failOffsetY([-10, 10])
      .onStart(() => Keyboard.dismiss())
      .onUpdate(({ x }) => on.slide(x))
      .onEnd(() => on.release()),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onEnd(({ x }, isTap) => {
        if (isTap) on.slide(x);
        on.release();
      }),
  );

const Track = memo(function Track({ colors }) {
  const styles = useStyles();
  return colors ? (
    <LinearGradient colors={colors.split(',')} {...RIGHTWARD} style={styles.track} />
  ) : (
    <View style={styles.track} />
  );
});

const TouchLayer = memo(function TouchLayer({ on }) {
  const gesture = useMemo(() => buildGesture(on), [on]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={FILL} onLayout={on.measure} />
    </GestureDetector>
  );
});

const NumberField = memo(function NumberField({ label, value, onChange, onSettle }) {
  const styles = useStyles();
  const [typed, type, forget] = useTypedText(value);
  const gesture = useId();

  function onChangeText(text) {
    const number = Number.parseFloat(text.replace(',', '.'));
    const next = Number.isNaN(number) ? value : onChange(number, gesture);
    type(text, next);
  }

  return (
    <Input
      label={`${label} value`}
      value={typed ?? String(Math.round(value))}
      inputMode="decimal"
      selectTextOnFocus
      maxFontSizeMultiplier={1.2}
      onChangeText={onChangeText}
      onBlur={() => {
        forget();
        onSettle(gesture);
      }}
      style={styles.number}
    />
  );
});

/** `onChange(value, gesture)` is followed by `onSettle(gesture)` when the drag or the typing ends. */
export function Slider({ label, unit, value, min = 0, max, whole, track, thumb, onChange, onSettle }) {
  const styles = useStyles();
  const [length, setLength] = useState(0);
  const drag = `${DRAG} ${useId()}`;

  function change(wanted, gesture) {
    const next = clamp(whole ? Math.round(wanted) : wanted, min, max);
    onChange(next, gesture);
    return next;
  }

  const on = useStableHandlers({
    change,
    measure: ({ nativeEvent }) => setLength(nativeEvent.layout.width - THUMB),
    slide: (x) => change(min + ((max - min) * (x - THUMB / 2)) / length, drag),
    release: () => onSettle(drag),
  });
  const now = Math.round(value);
  const onStep = (steps) => change(now + steps, null);

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <FieldLabel>{label}</FieldLabel>
        <View
          {...adjustable({ label, min, max, now, text: `${now}${unit}`, swipeSteps: 5, onStep })}
          style={styles.target}
        >
          <Track colors={track?.join()} />
          <View
            style={[
              styles.thumb,
              thumb && { backgroundColor: thumb },
              { transform: [{ translateX: (length * (value - min)) / (max - min) }] },
            ]}
          />
          <TouchLayer on={on} />
        </View>
      </View>
      <NumberField label={label} value={value} onChange={on.change} onSettle={onSettle} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  main: { flex: 1, gap: SPACE.xs },
  target: { height: TOUCH, justifyContent: 'center' },
  track: { height: 14, borderRadius: 7, backgroundColor: theme.raised, boxShadow: `0 0 0 1px ${theme.swatchEdge}` },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderWidth: 3,
    borderColor: FIXED_COLORS.handleRing,
    borderRadius: RADIUS.round,
    backgroundColor: theme.accent,
    boxShadow: `0 1px 4px ${FIXED_COLORS.handleShadow}`,
    pointerEvents: 'none',
  },
  number: { width: 52, paddingHorizontal: 0, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
