// The top of the harmony editor: the pills, the wheel, and the base color with its brightness.
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { SPACE } from '../../../constants/metrics';
import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { isNearGray } from '../../../utils/color';
import { setBaseHex } from '../../../utils/draft/edits';
import { turnTo } from '../../../utils/draft/handles';
import { HARMONY_HINTS, HEIGHT_AROUND_WHEEL, WHEEL } from '../constants';
import { ChannelSlider } from './ChannelSlider';
import { HarmonyPills } from './HarmonyPills';
import { HexField } from './HexField';
import { Wheel } from './Wheel';
import { WheelButtons } from './WheelButtons';

const CORNER_ROOM = 52;

function useWheelSize() {
  const { top, bottom } = useSafeAreaInsets();
  const room = Math.min(
    useWindowDimensions().height - top - bottom - HEIGHT_AROUND_WHEEL,
    useColumnWidth() - CORNER_ROOM,
  );
  return 2 * Math.floor(clamp(room, WHEEL.min, WHEEL.max) / 2);
}

export function HarmonyStage({ draft, actions }) {
  const [isLinked, setLinked] = useState(true);
  const size = useWheelSize();
  const { hex, hsb } = draft.base;
  return (
    <View style={styles.stack}>
      <HarmonyPills draft={draft} actions={actions} />
      <AppText variant="small" tone="muted" centered tight>
        {isNearGray(hex) ? 'Gray has no hue, so its colors look alike.' : HARMONY_HINTS[draft.harmonyType]}
      </AppText>
      <View>
        <Wheel draft={draft} size={size} isLinked={isLinked} actions={actions} />
        <WheelButtons isLinked={isLinked} onLink={setLinked} actions={actions} />
      </View>
      <HexField
        label="Base color"
        hex={hex}
        onChange={(next, gesture) => actions.stroke(gesture, setBaseHex, next)}
        actions={actions}
      >
        <ChannelSlider
          channel="b"
          hsb={hsb}
          onChange={(next, gesture) => actions.stroke(gesture, turnTo, next)}
          onSettle={actions.settle}
        />
      </HexField>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
