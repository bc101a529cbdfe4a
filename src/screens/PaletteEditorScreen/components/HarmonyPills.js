// The six harmonies, each showing its colors for the current base.
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, memo, use } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tap } from '../../../components/Tap';
import { HARMONY_LABELS } from '../../../constants/labels';
import { RADIUS, SPACE, TOUCH } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';
import { previewsOf, setHarmonyType } from '../../../utils/draft/edits';
import { RIGHTWARD } from '../constants';

// The two long names share a column, so that all six fit at 320 points.
const COLUMNS = [
  ['complementary', 'split-complementary'],
  ['analogous', 'tetradic'],
  ['triadic', 'square'],
];

const PreviewsContext = createContext(null);

// A drag redraws these each frame, so each is one view: a gradient with hard stops.
function Preview({ type }) {
  const styles = useStyles();
  const hexes = use(PreviewsContext)[type];
  return (
    <LinearGradient
      colors={hexes.flatMap((hex) => [hex, hex])}
      locations={hexes.flatMap((_, index) => [index / hexes.length, (index + 1) / hexes.length])}
      {...RIGHTWARD}
      style={styles.preview}
    />
  );
}

const PillGrid = memo(function PillGrid({ chosen, actions }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Harmony type" style={styles.group}>
      {COLUMNS.map((types) => (
        <View key={types[0]} style={styles.column}>
          {types.map((type) => (
            <Tap
              key={type}
              role="radio"
              aria-checked={type === chosen}
              onPress={() => actions.edit(setHarmonyType, type)}
              style={[styles.pill, type === chosen && styles.chosen]}
            >
              <AppText variant="label" tone={type === chosen ? 'text' : 'muted'} centered tight style={styles.label}>
                {HARMONY_LABELS[type]}
              </AppText>
              <Preview type={type} />
            </Tap>
          ))}
        </View>
      ))}
    </View>
  );
});

export function HarmonyPills({ draft, actions }) {
  return (
    <PreviewsContext value={previewsOf(draft)}>
      <PillGrid chosen={draft.harmonyType} actions={actions} />
    </PreviewsContext>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', gap: 6 },
  column: { flexGrow: 1, flexShrink: 1, gap: 6 },
  pill: {
    gap: 2,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.xs,
    paddingTop: 5,
    paddingBottom: 7,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.text, boxShadow: `0 0 0 1px ${theme.text}` },
  label: { fontSize: 12 },
  preview: { height: 10, marginHorizontal: SPACE.sm, borderRadius: 5, boxShadow: `0 0 0 0.5px ${theme.swatchEdge}` },
}));
