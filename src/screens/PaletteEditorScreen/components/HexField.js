// A field for a hex color. Valid text applies at once; other text says why it is not, and holds Save back.
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel, Input } from '../../../components/Field';
import { Problem } from '../../../components/Problem';
import { MONOSPACE } from '../../../components/surfaces';
import { SPACE } from '../../../constants/metrics';
import { hexProblem, parseHex } from '../../../utils/color';
import { useTypedText } from '../useTypedText';

/** `children` sit beside the field. `onChange(hex, gesture)` and `actions.settle` frame one undo step. */
export function HexField({ label, hex, onChange, actions, children }) {
  const gesture = useId();
  const [typed, type, forget] = useTypedText(hex);
  const problem = typed === null ? null : hexProblem(typed);
  const isInvalid = problem !== null;

  useEffect(() => {
    if (!isInvalid) return undefined;
    actions.countInvalid(1);
    return () => actions.countInvalid(-1);
  }, [isInvalid, actions]);

  function onChangeText(text) {
    const parsed = parseHex(text);
    type(text, parsed ?? hex);
    if (parsed) onChange(parsed, gesture);
  }

  function onBlur() {
    if (!isInvalid) forget();
    actions.settle(gesture);
  }

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <View style={styles.field}>
          <FieldLabel>{label}</FieldLabel>
          <Input
            label={label}
            value={typed ?? hex}
            invalid={isInvalid}
            onChangeText={onChangeText}
            onBlur={onBlur}
            selectTextOnFocus
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            spellCheck={false}
            maxFontSizeMultiplier={1.2}
            style={styles.input}
          />
        </View>
        <View style={styles.beside}>{children}</View>
      </View>
      <Problem message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.md },
  field: { width: 108, gap: SPACE.xs },
  input: { fontFamily: MONOSPACE },
  beside: { flex: 1 },
});
