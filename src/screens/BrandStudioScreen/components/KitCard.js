// One kit in the list: its initials on its colors, its name, and a menu.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorFrame } from '../../../components/ColorBar';
import { IconTap } from '../../../components/IconTap';
import { Card } from '../../../components/Section';
import { CENTERED } from '../../../components/surfaces';
import { Tap } from '../../../components/Tap';
import { SPACE } from '../../../constants/metrics';
import { readableOn } from '../../../utils/color';
import { initialsOf } from '../../../utils/records/kit';

export function KitCard({ kit, onOpen, onMenu }) {
  const { primary, secondary, accent, background, text } = kit.roles;
  const ink = readableOn(primary, [background, text]);
  return (
    <Card>
      <Tap onPress={onOpen} style={styles.open}>
        <ColorFrame>
          <View style={[styles.face, { backgroundColor: primary }]}>
            <AppText variant="figure" color={ink} tight>
              {initialsOf(kit)}
            </AppText>
          </View>
          <View style={styles.strip}>
            {[secondary, accent, background, text].map((hex, index) => (
              <View key={index} style={[styles.chip, { backgroundColor: hex }]} />
            ))}
          </View>
        </ColorFrame>
        <View style={styles.words}>
          <AppText variant="heading" numberOfLines={1}>
            {kit.name}
          </AppText>
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {kit.headingFont}
          </AppText>
        </View>
      </Tap>
      <View style={styles.menu}>
        <IconTap icon="dots-vertical" tone="muted" label={`More for ${kit.name}`} onPress={() => onMenu(kit)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  open: { gap: SPACE.sm, padding: SPACE.sm },
  face: { ...CENTERED, height: 104 },
  strip: { flexDirection: 'row', height: 32 },
  chip: { flex: 1 },
  words: { paddingLeft: SPACE.xs, paddingRight: SPACE.xl },
  menu: { position: 'absolute', right: 0, bottom: 6 },
});
