// Shows a drawing at a given width. Skia paints the shapes. The system sets the text above them,
// because only it has fonts for every script.
import { useMemo } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { placed } from '../../utils/drawing/shapes';
import { ColorFrame } from '../ColorBar';
import { MONOSPACE } from '../surfaces';
import { SkiaShapes } from './SkiaShapes';

const positionOf = ([left, top, width, height]) => [styles.box, { left, top, width, height }];

function Words({ shape: { box, content, font, color, align, size, lineHeight, lines }, fonts }) {
  const fontFamily = font === 'mono' ? MONOSPACE : fonts?.[font];
  const fontWeight = font === 'heading' && !fonts ? '700' : undefined;
  return (
    <View testID="text-box" style={positionOf(box)}>
      <Text
        allowFontScaling={false}
        numberOfLines={lines}
        style={{ color, textAlign: align, fontSize: size, lineHeight, fontFamily, fontWeight }}
      >
        {content}
      </Text>
    </View>
  );
}

export function Drawing({ drawing, width, label, fonts, logo, ground, radius }) {
  const scaled = useMemo(() => {
    const scale = width / drawing.width;
    return { width, height: Math.round(drawing.height * scale), shapes: placed(drawing, 0, 0, scale) };
  }, [drawing, width]);
  return (
    <View accessible role="img" aria-label={label} style={styles.drawing}>
      <ColorFrame radius={radius} style={{ backgroundColor: ground }}>
        <SkiaShapes drawing={scaled} />
        {scaled.shapes.map((shape, index) => {
          if (shape.kind === 'text') return <Words key={index} shape={shape} fonts={fonts} />;
          return (
            shape.kind === 'logo' && (
              <Image key={index} alt="" source={{ uri: logo.uri }} style={positionOf(shape.box)} />
            )
          );
        })}
      </ColorFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'center' },
  box: { position: 'absolute', justifyContent: 'center' },
});
