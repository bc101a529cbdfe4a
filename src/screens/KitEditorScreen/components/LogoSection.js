// The kit's logo and where it sits.
import { StyleSheet, View } from 'react-native';
import { AccessDenied } from '../../../components/AccessDenied';
import { ActionButton } from '../../../components/ActionButton';
import { Drawing } from '../../../components/drawing/Drawing';
import { Problem } from '../../../components/Problem';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { PLACEMENT_LABELS } from '../../../constants/labels';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { useImageChoice } from '../../../hooks/useImageChoice';
import { useKitFonts } from '../../../hooks/useKitFonts';
import { logoFromImage } from '../../../services/logo';
import { brandOf } from '../../../utils/drawing/mockups/brand';

export function LogoSection({ kit, logo, onLogo, onChange }) {
  const width = useColumnWidth();
  const { fonts } = useKitFonts(kit.headingFont, kit.bodyFont);
  const { status, problem, choose } = useImageChoice(logoFromImage, onLogo);
  const drawing = { width, height: 96, shapes: brandOf(kit, logo).markIn([20, 20, width - 40, 56]) };
  return (
    <Section title="Logo">
      <Drawing
        label={logo ? 'The logo' : 'Initials in place of a logo'}
        {...{ drawing, width, fonts, logo }}
        ground={kit.roles.background}
        radius={RADIUS.card}
      />
      <Segmented
        label="Logo placement"
        options={PLACEMENT_LABELS}
        value={kit.logoPlacement}
        onChange={(logoPlacement) => onChange({ logoPlacement })}
      />
      <View style={styles.buttons}>
        <ActionButton
          label={logo ? 'Change logo' : 'Choose logo'}
          grow
          loading={status === 'reading'}
          onPress={choose}
        />
        {logo && <ActionButton label="Remove logo" grow onPress={() => onLogo(null)} />}
      </View>
      <Problem message={problem} />
      {status === 'denied' && <AccessDenied onRetry={choose} />}
    </Section>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
