// The colors as a gradient, with its direction switch.
import { useState } from 'react';
import { DIRECTION_LABELS, GradientBox } from '../../../components/GradientBox';
import { Segmented } from '../../../components/Segmented';
import { RADIUS } from '../../../constants/metrics';
import { hexesOf } from '../../../utils/records/palette';

export function GradientView({ colors }) {
  const [direction, setDirection] = useState('horizontal');
  return (
    <>
      <GradientBox hexes={hexesOf(colors)} direction={direction} height={320} radius={RADIUS.card} />
      <Segmented label="Direction" options={DIRECTION_LABELS} value={direction} onChange={setDirection} />
    </>
  );
}
