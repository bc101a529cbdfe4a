// The score with its two parts, and the suggestions that would raise it most.
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Card, Section } from '../../../components/Section';
import { ROW } from '../../../components/surfaces';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';
import { CONTRAST_POINTS, VISION_POINTS, scorePalette, suggestionsFor } from '../../../utils/color';
import { hexesOf } from '../../../utils/records/palette';
import { countOf } from '../../../utils/text';
import { FIRST_SUGGESTIONS } from '../constants';
import { Suggestion } from './Suggestion';

function Part({ label, passing, pairs, points, rule }) {
  const styles = useStyles();
  return (
    <View style={styles.part}>
      <View style={styles.spread}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label">{`${Number(((points * passing) / pairs).toFixed(1))} of ${points}`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * passing) / pairs}%` }]} />
      </View>
      <AppText variant="small" tone="muted">{`${rule}: ${passing} of ${countOf(pairs, 'pair')}`}</AppText>
    </View>
  );
}

export function ScoreTab({ colors, onApply }) {
  const styles = useStyles();
  const [limit, setLimit] = useState(FIRST_SUGGESTIONS);
  const { hexes, result, suggestions } = useMemo(() => {
    const list = hexesOf(colors);
    const locks = colors.map((color) => color.locked);
    return { hexes: list, result: scorePalette(list), suggestions: suggestionsFor(list, locks) };
  }, [colors]);
  const { score, ceiling, pairs, readable, distinct } = result;
  const whyNone =
    readable === pairs ? 'Every pair reaches 4.5:1.' : 'The failing pairs are locked. Unlock a color in Edit.';
  return (
    <>
      <Card padded>
        <View accessible style={styles.score}>
          <AppText testID="score" variant="figure">
            {score}
          </AppText>
          <AppText tone="muted">out of 100</AppText>
        </View>
        <Part label="Contrast" passing={readable} pairs={pairs} points={CONTRAST_POINTS} rule="At least 4.5:1" />
        <Part
          label="Color vision"
          passing={distinct}
          pairs={pairs}
          points={VISION_POINTS}
          rule="Distinct for protan, deutan and tritan"
        />
        {ceiling < 100 && (
          <AppText variant="small">{`With ${hexes.length} colors the score can be at most ${ceiling}, because no four colors can all be 4.5:1 apart.`}</AppText>
        )}
      </Card>
      <Section title="Suggestions" note={suggestions.length ? null : whyNone}>
        {suggestions.slice(0, limit).map((suggestion) => (
          <Suggestion
            key={`${suggestion.index} ${suggestion.against}`}
            suggestion={suggestion}
            hexes={hexes}
            score={score}
            onApply={onApply}
          />
        ))}
        {suggestions.length > limit && (
          <ActionButton label="Show more" kind="quiet" onPress={() => setLimit(limit + 2 * FIRST_SUGGESTIONS)} />
        )}
      </Section>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  score: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  part: { gap: SPACE.xs },
  spread: { ...ROW, justifyContent: 'space-between' },
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: theme.raised },
  fill: { height: 6, backgroundColor: theme.text },
}));
