// The kit's font pair, with a sample. Only the chosen pair is loaded.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { MenuSheet } from '../../../components/MenuSheet';
import { Problem } from '../../../components/Problem';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { FONT_PAIRS } from '../../../config/fonts';
import { SPACE } from '../../../constants/metrics';
import { useKitFonts } from '../../../hooks/useKitFonts';
import { pairNameOf } from '../../../utils/records/kit';

export function TypeSection({ kit: { headingFont, bodyFont }, onChange }) {
  const [isPicking, setPicking] = useState(false);
  const { fonts, problem } = useKitFonts(headingFont, bodyFont);
  const rows = FONT_PAIRS.map(({ heading, body, mood }) => ({
    key: heading,
    label: pairNameOf(heading, body),
    detail: mood,
    role: 'radio',
    checked: heading === headingFont && body === bodyFont,
    onPress: () => onChange({ headingFont: heading, bodyFont: body }),
  }));
  return (
    <Section title="Type">
      <RowGroup>
        <ListRow
          icon="format-font"
          label={pairNameOf(headingFont, bodyFont)}
          detail="Heading and body fonts"
          onPress={() => setPicking(true)}
        />
        <View style={styles.sample}>
          <AppText style={[styles.heading, { fontFamily: fonts?.heading }]}>A clear headline</AppText>
          <AppText tone="muted" style={{ fontFamily: fonts?.body }}>
            Body text carries the detail, and should be easy to read at length.
          </AppText>
        </View>
      </RowGroup>
      <Problem message={problem} />
      {isPicking && <MenuSheet title="Font pair" rows={rows} onClose={() => setPicking(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  sample: { gap: SPACE.xs, padding: SPACE.lg },
  heading: { fontSize: 26, lineHeight: 34 },
});
