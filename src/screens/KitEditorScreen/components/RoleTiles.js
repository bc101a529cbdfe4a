// The five roles, each in its color. The chosen one is the one being set.
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { edgeOf } from '../../../components/surfaces';
import { Tap } from '../../../components/Tap';
import { ROLE_LABELS } from '../../../constants/labels';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';

export function RoleTiles({ roles, chosen, onChoose }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Roles" style={styles.row}>
      {Object.entries(ROLE_LABELS).map(([role, label]) => (
        <Tap
          key={role}
          role="tab"
          aria-label={`${label}, ${roles[role]}`}
          aria-selected={role === chosen}
          onPress={() => onChoose(role)}
          style={[styles.role, role === chosen && styles.chosen]}
        >
          <View style={[styles.tile, { backgroundColor: roles[role] }]} />
          <AppText variant="tiny" tone={role === chosen ? 'text' : 'muted'} centered tight maxFontSizeMultiplier={1}>
            {label}
          </AppText>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  role: {
    flexGrow: 1,
    minWidth: '17%',
    gap: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 2,
    borderBottomColor: theme.line,
  },
  chosen: { borderBottomColor: theme.text },
  tile: { ...edgeOf(theme), height: 64, borderRadius: RADIUS.control },
}));
