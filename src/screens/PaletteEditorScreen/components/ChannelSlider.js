// The slider for hue, saturation or brightness, whose track shows where it leads.
import { hsbToHex } from '../../../utils/color';
import { Slider } from './Slider';

const RAINBOW = [0, 60, 120, 180, 240, 300, 360].map((h) => hsbToHex({ h, s: 100, b: 100 }));

const CHANNELS = {
  h: { label: 'Hue', unit: '°', max: 360 },
  s: { label: 'Saturation', unit: '%', max: 100 },
  b: { label: 'Brightness', unit: '%', max: 100 },
};

/** `onChange(hsb, gesture)` gets the whole color. */
export function ChannelSlider({ channel, hsb, prefix, onChange, onSettle }) {
  const { label, unit, max } = CHANNELS[channel];
  const isHue = channel === 'h';
  return (
    <Slider
      label={prefix ? `${prefix} ${label.toLowerCase()}` : label}
      unit={unit}
      max={max}
      value={hsb[channel]}
      track={isHue ? RAINBOW : [0, 100].map((end) => hsbToHex({ ...hsb, [channel]: end }))}
      thumb={hsbToHex(isHue ? { h: hsb.h, s: 100, b: 100 } : hsb)}
      onChange={(value, gesture) => onChange({ ...hsb, [channel]: value }, gesture)}
      onSettle={onSettle}
    />
  );
}
