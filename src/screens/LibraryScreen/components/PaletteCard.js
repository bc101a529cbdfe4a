// One palette in the Library, in any of the four views.
import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorBar } from '../../../components/ColorBar';
import { GradientBox } from '../../../components/GradientBox';
import { Icon } from '../../../components/Icon';
import { Pie } from '../../../components/Pie';
import { Card } from '../../../components/Section';
import { CENTERED, ROW } from '../../../components/surfaces';
import { Tap } from '../../../components/Tap';
import { SPACE, TIGHT_TEXT_SCALE, TOUCH } from '../../../constants/metrics';
import { useCopy } from '../../../hooks/useCopy';
import { columnsFor } from '../../../utils/grid';
import { hexesOf, summaryOf } from '../../../utils/records/palette';

const PADDING = SPACE.sm;
const MIN_HEX_WIDTH = 56;

function Colors({ palette: { colors }, view, width, columns }) {
  const hexes = hexesOf(colors);
  if (view === 'gradient') return <GradientBox hexes={hexes} direction="horizontal" height={96} />;
  if (view === 'grid') return <ColorBar hexes={hexes} columns={Math.ceil(Math.sqrt(hexes.length))} height={width} />;
  if (view === 'card') return <ColorBar hexes={hexes} columns={columns} height={columns < hexes.length ? 128 : 104} />;
  return (
    <View style={styles.pie}>
      <Pie colors={colors} size={Math.floor(width) - 2 * PADDING} />
    </View>
  );
}

/** The hexes stand in the same rows and columns as the colors above them. */
function HexButtons({ colors, columns }) {
  const copy = useCopy();
  const inLastRow = colors.length % columns || columns;
  return (
    <View style={styles.hexes}>
      {colors.map(({ hex }, index) => {
        const share = index < colors.length - inLastRow ? columns : inLastRow;
        return (
          <Tap
            key={index}
            aria-label={`Copy ${hex}`}
            onPress={() => copy(hex)}
            style={[styles.hex, { width: `${99.9 / share}%` }]}
          >
            <AppText variant="smallHex" tone="muted" tight>
              {hex}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

export const PaletteCard = memo(function PaletteCard({ palette, view, width, onOpen }) {
  const { id, name, favorite, colors } = palette;
  const inner = width - 2 * PADDING;
  const columns = columnsFor(
    colors.length,
    inner,
    MIN_HEX_WIDTH * Math.min(TIGHT_TEXT_SCALE, PixelRatio.getFontScale()),
  );
  const isCompact = view === 'grid';
  const title = (
    <View style={styles.title}>
      <View style={ROW}>
        <AppText testID="card-name" variant={isCompact ? 'label' : 'heading'} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {favorite && (
          <View role="img" aria-label="Favorite">
            <Icon name="heart" size={isCompact ? 14 : 18} tone="accent" />
          </View>
        )}
      </View>
      {!isCompact && (
        <AppText variant="small" tone="muted" numberOfLines={1}>
          {summaryOf(palette)}
        </AppText>
      )}
    </View>
  );
  return (
    <Card testID="palette-card">
      <Tap onPress={() => onOpen(id)} style={[styles.open, view === 'card' && styles.openAboveHexes]}>
        {view === 'card' && title}
        <Colors palette={palette} view={view} width={inner} columns={columns} />
        {view !== 'card' && title}
      </Tap>
      {view === 'card' && <HexButtons colors={colors} columns={columns} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  open: { gap: SPACE.sm, padding: PADDING },
  openAboveHexes: { paddingTop: SPACE.md, paddingBottom: 0 },
  title: { paddingHorizontal: SPACE.xs },
  name: { flex: 1 },
  pie: { alignItems: 'center', paddingTop: PADDING },
  hexes: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: PADDING },
  hex: { ...CENTERED, height: TOUCH },
});
