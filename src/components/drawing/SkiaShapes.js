// A drawing's shapes on a Skia canvas.
import { Canvas, Picture, createPicture } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { paintShapes } from './paintShapes';

export const SkiaShapes = memo(function SkiaShapes({ drawing }) {
  const { width, height, shapes } = drawing;
  const picture = useMemo(() => createPicture((canvas) => paintShapes(canvas, shapes)), [shapes]);
  return (
    <Canvas colorSpace="srgb" pointerEvents="none" style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
});
