// The harmony's finer controls: spread, hue and saturation, and which wheel it turns on.
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldLabel } from '../../../components/Field';
import { Segmented } from '../../../components/Segmented';
import { SPACE } from '../../../constants/metrics';
import { HARMONIES } from '../../../utils/color';
import { configure } from '../../../utils/draft/edits';
import { turnTo } from '../../../utils/draft/handles';
import { WHEEL_HINTS, WHEEL_LABELS } from '../constants';
import { ChannelSlider } from './ChannelSlider';
import { Slider } from './Slider';

export const HarmonyTuning = memo(function HarmonyTuning({ draft, actions }) {
  const range = HARMONIES[draft.harmonyType].spread;
  const onWheel = useCallback((wheel) => actions.edit(configure, { wheel }), [actions]);
  const onColor = (hsb, gesture) => actions.stroke(gesture, turnTo, hsb);
  return (
    <>
      {range && (
        <Slider
          label="Spread"
          unit="°"
          whole
          min={range.min}
          max={range.max}
          value={draft.spread}
          onChange={(spread, gesture) => actions.stroke(gesture, configure, { spread })}
          onSettle={actions.settle}
        />
      )}
      <View style={styles.wheels}>
        <FieldLabel>Wheel</FieldLabel>
        <Segmented label="Wheel" options={WHEEL_LABELS} value={draft.wheel} onChange={onWheel} />
        <AppText variant="small" tone="muted">
          {WHEEL_HINTS[draft.wheel]}
        </AppText>
      </View>
      <ChannelSlider channel="h" hsb={draft.base.hsb} onChange={onColor} onSettle={actions.settle} />
      <ChannelSlider channel="s" hsb={draft.base.hsb} onChange={onColor} onSettle={actions.settle} />
    </>
  );
});

const styles = StyleSheet.create({ wheels: { gap: SPACE.xs } });
