// One color by hex field and HSB sliders. The sliders keep their own fractions, and the hue of a gray.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorBar } from '../../../components/ColorBar';
import { SPACE, TOUCH } from '../../../constants/metrics';
import { baseOfHex, baseOfHsb } from '../../../utils/draft/base';
import { ChannelSlider } from './ChannelSlider';
import { HexField } from './HexField';

/** `change(draft, hex)` is the edit to make. */
export function ColorEntry({ label, prefix, hex, change, actions }) {
  const [slid, setSlid] = useState();
  const color = baseOfHex(hex, slid);
  if (color !== slid) setSlid(color);

  const apply = (next, gesture) => actions.stroke(gesture, change, next);

  function slide(hsb, gesture) {
    const next = baseOfHsb(hsb);
    setSlid(next);
    apply(next.hex, gesture);
  }

  return (
    <View style={styles.stack}>
      <HexField label={label} hex={hex} onChange={apply} actions={actions}>
        <ColorBar hexes={[hex]} height={TOUCH} />
      </HexField>
      {['h', 's', 'b'].map((channel) => (
        <ChannelSlider
          key={channel}
          channel={channel}
          prefix={prefix}
          hsb={color.hsb}
          onChange={slide}
          onSettle={actions.settle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
