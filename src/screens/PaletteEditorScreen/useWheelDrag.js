// Turns touches on the wheel into edits. A drag moves things by as much as the finger moves, so nothing jumps.
import minBy from 'lodash/minBy';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, State } from 'react-native-gesture-handler';
import { lightTap } from '../../services/device/haptics';
import { moveAlone, placeBase, turnBy } from '../../utils/draft/handles';
import { placeOf, pointOf } from '../../utils/drawing/wheel';
import { WHEEL, WHEEL_DRAG } from './constants';
import { useDrag } from './useStableHandlers';

// A finger that moves less than this has tapped.
const TAP_SLOP = 3;

// With no minimum distance the wheel claims the touch before the page can scroll.
const buildGesture = (on) =>
  Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => on.press(touch))
    .onUpdate((touch) => on.move(touch))
    .onFinalize(({ state }) => on.release(state === State.CANCELLED));

export function useWheelDrag({ handles, radius, isLinked, actions }) {
  const grip = useRef(null);
  const [heldKey, setHeldKey] = useState(null);

  const moveBy = (handle, change, gesture = null) =>
    isLinked
      ? actions.stroke(gesture, turnBy, change)
      : handle && actions.stroke(gesture, moveAlone, handle.key, change);

  const gesture = useDrag(buildGesture, {
    press({ x, y }) {
      Keyboard.dismiss();
      const touch = { x: x - radius - WHEEL.rim, y: y - radius - WHEEL.rim };
      const distanceTo = (handle) =>
        Math.hypot(pointOf(handle, radius).x - touch.x, pointOf(handle, radius).y - touch.y);
      // Where handles lie on each other, the base is on top.
      const nearest = minBy(handles, (handle) => distanceTo(handle) - (handle.slot === 0 ? 2 : 0));
      const handle = nearest && distanceTo(nearest) <= WHEEL.reach ? nearest : null;
      const place = handle ?? placeOf(touch, radius);
      const isOffWheel = !handle && Math.hypot(touch.x, touch.y) > radius + WHEEL.rim;
      grip.current = isOffWheel ? null : { handle, place, x, y, hasMoved: false };
      setHeldKey(handle?.key ?? null);
    },

    move({ x, y }) {
      const start = grip.current;
      if (!start || (!start.hasMoved && Math.hypot(x - start.x, y - start.y) < TAP_SLOP)) return;
      start.hasMoved = true;
      const from = pointOf(start.place, radius);
      const to = placeOf({ x: from.x + x - start.x, y: from.y + y - start.y }, radius);
      // Away from the handles, a drag only turns the set.
      const saturation = start.handle ? to.saturation - start.place.saturation : 0;
      moveBy(start.handle, { angle: to.angle - start.place.angle, saturation }, WHEEL_DRAG);
    },

    release(wasCancelled) {
      const start = grip.current;
      grip.current = null;
      setHeldKey(null);
      if (start?.hasMoved) {
        actions.settle(WHEEL_DRAG);
        lightTap();
      } else if (start && !start.handle && isLinked && !wasCancelled) {
        actions.edit(placeBase, start.place);
      }
    },
  });

  return { gesture, heldKey, nudge: moveBy };
}
