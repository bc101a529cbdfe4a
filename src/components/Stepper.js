// A count with round minus and plus buttons.
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/metrics';
import { AppText } from './AppText';
import { IconTap } from './IconTap';
import { ROW } from './surfaces';

/** `noun` is a plural, such as "steps". */
export function Stepper({ noun, value, range, onChange }) {
  return (
    <View style={styles.row}>
      <AppText variant="heading" aria-live="polite" style={styles.value}>{`${value} ${noun}`}</AppText>
      <IconTap
        icon="minus"
        label={`Fewer ${noun}`}
        filled
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <IconTap
        icon="plus"
        label={`More ${noun}`}
        filled
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...ROW, gap: SPACE.sm }, value: { flex: 1 } });
