// A row with an icon, a label and something at its end: a chevron, a value, a tick or a spinner.
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACE } from '../constants/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ROW } from './surfaces';
import { Tap } from './Tap';
import { Toggle } from './Toggle';

function Ending({ role, checked, busy }) {
  if (busy) return <ActivityIndicator size={22} aria-label="Working" />;
  if (role === 'switch') return <Toggle isOn={checked} />;
  if (role === 'radio')
    return <Icon name={checked ? 'radiobox-marked' : 'radiobox-blank'} tone={checked ? 'accent' : 'muted'} />;
  return <Icon name="chevron-right" tone="muted" />;
}

/** With `role` radio or switch, the row shows `checked`. Without `onPress` it is plain text. */
export function ListRow({ icon, leading, label, detail, value, tone, role, checked, busy, onPress, ...rest }) {
  const content = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'muted'} /> : leading}
      <View style={styles.words}>
        <AppText tone={tone} numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? <AppText tone="muted">{value}</AppText> : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap role={role} aria-checked={checked} aria-busy={busy} onPress={onPress} style={styles.row} {...rest}>
      {content}
      <Ending role={role} checked={checked} busy={busy} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, gap: SPACE.md, minHeight: 52, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
