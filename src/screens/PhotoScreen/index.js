// Photo Extract: the photo, large, over a bar of its colors.
import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AccessDenied } from '../../components/AccessDenied';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ColorBar } from '../../components/ColorBar';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Card } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { PHOTO_COLORS } from '../../constants/limits';
import { RADIUS, SPACE } from '../../constants/metrics';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { hexesOf } from '../../utils/records/palette';
import { countOf } from '../../utils/text';
import { usePhotoColors } from './usePhotoColors';

export function PhotoScreen({ navigation }) {
  const { photo, colors, count, setCount, status, problem, choose } = usePhotoColors();
  const width = useColumnWidth();
  const tallest = useWindowDimensions().height / 2;

  if (status === 'denied') return <AccessDenied onRetry={choose} />;
  if (status === 'reading')
    return <ActivityIndicator size="large" aria-label="Reading the photo" style={styles.spinner} />;
  if (!photo) {
    const title = problem ? 'Could not read that file' : 'Start from a picture';
    const message = problem ?? 'Its main colors become a palette. The photo stays on this device.';
    return (
      <EmptyState icon="image-outline" title={title} message={message} actionLabel="Choose photo" onAction={choose} />
    );
  }

  const actions = (
    <>
      <ActionButton label="Change photo" grow onPress={choose} />
      <ActionButton
        label="Use colors"
        kind="primary"
        grow
        onPress={() => navigation.navigate('PaletteEditor', { source: 'photo', colors })}
      />
    </>
  );
  const height = Math.min(tallest, width / photo.aspectRatio);
  return (
    <Page actions={actions} problem={problem}>
      <Image
        accessible
        aria-label="The chosen photo"
        source={{ uri: photo.uri }}
        style={[styles.photo, { width: height * photo.aspectRatio, height }]}
      />
      <Card padded>
        <View accessible role="img" aria-label={`Colors found: ${hexesOf(colors).join(', ')}`}>
          <ColorBar hexes={hexesOf(colors)} height={72} />
        </View>
        <Stepper noun="colors" value={count} range={PHOTO_COLORS} onChange={setCount} />
        {colors.length < count && (
          <AppText variant="small" tone="muted">{`This image has only ${countOf(colors.length, 'color')}.`}</AppText>
        )}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  photo: { alignSelf: 'center', minWidth: SPACE.xs, minHeight: SPACE.xs, borderRadius: RADIUS.card },
});
