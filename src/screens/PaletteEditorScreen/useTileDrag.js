// Moves a swatch with the finger while it is dragged, and glides it to its cell otherwise.
import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDrag } from './useStableHandlers';

const GLIDE = { duration: 160 };

const buildGesture = (on) =>
  Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((touch) => on.move(touch))
    .onEnd((touch) => on.drop(touch));

export function useTileDrag({ swatchKey, index, cell, grid, onHover, onDrop }) {
  const rest = grid.pointOf(cell);
  const x = useSharedValue(rest.x);
  const y = useSharedValue(rest.y);
  const [isHeld, setHeld] = useState(false);

  useEffect(() => {
    if (isHeld) return;
    x.set(withTiming(rest.x, GLIDE));
    y.set(withTiming(rest.y, GLIDE));
  }, [isHeld, rest.x, rest.y, x, y]);

  const pointUnder = ({ translationX, translationY }) => [
    grid.pointOf(index).x + translationX,
    grid.pointOf(index).y + translationY,
  ];

  const gesture = useDrag(buildGesture, {
    move(touch) {
      const point = pointUnder(touch);
      setHeld(true);
      x.set(point[0]);
      y.set(point[1]);
      onHover(swatchKey, grid.indexAt(...point));
    },
    drop(touch) {
      setHeld(false);
      onDrop(swatchKey, grid.indexAt(...pointUnder(touch)));
    },
  });

  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }));
  return { gesture, position, isHeld };
}
