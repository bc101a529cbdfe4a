// The six harmonies, each showing its colors for the current base.
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tap } from '../../../components/Tap';
import { HARMONY_LABELS } from '../../../constants/labels';
import { RADIUS, SPACE, TOUCH } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';
import { previewsOf, setHarmonyType } from '../../../utils/draft/edits';

// The two long names share a column, so that all six fit at 320 points.
const COLUMNS = [
  ['complementary', 'split-complementary'],
  ['analogous', 'tetradic'],
  ['triadic', 'square'],
];

const PillFace = memo(function PillFace({ type, isChosen, actions }) {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      onPress={() => actions.edit(setHarmonyType, type)}
      style={[styles.pill, isChosen && styles.chosen]}
    >
      <AppText variant="label" tone={isChosen ? 'text' : 'muted'} tight style={styles.label}>
        {HARMONY_LABELS[type]}
      </AppText>
    </Tap>
  );
});

export function HarmonyPills({ draft, actions }) {
  const styles = useStyles();
  const previews = previewsOf(draft);
  return (
    <View role="radiogroup" aria-label="Harmony type" style={styles.group}>
      {COLUMNS.map((types) => (
        <View key={types[0]} style={styles.column}>
          {types.map((type) => (
            <View key={type}>
              <PillFace type={type} isChosen={type === draft.harmonyType} actions={actions} />
              <View testID={`preview-${type}`} style={styles.preview}>
                {previews[type].map((hex, index) => (
                  <View key={index} style={[styles.chip, { backgroundColor: hex }]} />
                ))}
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', gap: 6 },
  column: { flexGrow: 1, flexShrink: 1, gap: 6 },
  pill: {
    alignItems: 'center',
    minHeight: TOUCH,
    paddingHorizontal: SPACE.xs,
    paddingTop: 5,
    paddingBottom: 19,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.text, boxShadow: `0 0 0 1px ${theme.text}` },
  label: { fontSize: 12 },
  preview: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.sm,
    left: SPACE.md,
    flexDirection: 'row',
    height: 10,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    boxShadow: `0 0 0 0.5px ${theme.swatchEdge}`,
    pointerEvents: 'none',
  },
  chip: { flex: 1 },
}));
