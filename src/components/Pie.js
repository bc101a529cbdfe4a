// A palette as a pie of its colors' shares.
import { useMemo } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import { pieOf } from '../utils/drawing/pie';
import { SkiaShapes } from './drawing/SkiaShapes';

export function Pie({ colors, size }) {
  const { swatchEdge } = useTheme();
  const drawing = useMemo(() => pieOf(colors, size, swatchEdge), [colors, size, swatchEdge]);
  return <SkiaShapes drawing={drawing} />;
}
