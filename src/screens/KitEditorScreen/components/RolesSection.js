// The linked palette, and which of its colors plays each role.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorBar } from '../../../components/ColorBar';
import { ColorChoice } from '../../../components/ColorChoice';
import { ListRow } from '../../../components/ListRow';
import { Card, Section } from '../../../components/Section';
import { ROLE_LABELS } from '../../../constants/labels';
import { SPACE } from '../../../constants/metrics';
import { AA, contrastOf, formatRatio } from '../../../utils/color';
import { hexesOf } from '../../../utils/records/palette';
import { PalettePicker } from './PalettePicker';
import { RoleTiles } from './RoleTiles';

export function RolesSection({ editor: { kit, change, palette, palettes, link, roleChoices } }) {
  const [isPicking, setPicking] = useState(false);
  const [role, setRole] = useState('primary');
  const { roles } = kit;
  const ratio = contrastOf(roles.text, roles.background);
  return (
    <Section title="Colors">
      <Card>
        <ListRow
          label={palette?.name ?? 'No linked palette'}
          detail={
            palettes.length ? (palette ? 'Linked palette' : 'Choose one') : 'Save one in the Library to use its colors.'
          }
          leading={palette && <ColorBar hexes={hexesOf(palette.colors)} width={56} height={36} />}
          onPress={palettes.length ? () => setPicking(true) : undefined}
        />
      </Card>
      <Card padded style={styles.roles}>
        <RoleTiles roles={roles} chosen={role} onChoose={setRole} />
        <ColorChoice
          label={ROLE_LABELS[role]}
          hexes={roleChoices}
          value={roles[role]}
          onChange={(hex) => change({ roles: { ...roles, [role]: hex } })}
        />
        <AppText variant="small" tone={ratio < AA ? 'accent' : 'muted'}>
          {`Text on background is ${formatRatio(ratio)}:1`}
          {ratio < AA ? ', below AA. Mockups use black or white text instead.' : '.'}
        </AppText>
      </Card>
      {isPicking && (
        <PalettePicker palettes={palettes} chosenId={kit.paletteId} onPick={link} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ roles: { padding: SPACE.md } });
