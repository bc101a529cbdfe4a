// A round button that shows only an icon.
import { RADIUS, TOUCH } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { Icon } from './Icon';
import { CENTERED } from './surfaces';
import { Tap } from './Tap';

export function IconTap({ icon, label, tone, filled, ...rest }) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} style={[styles.button, filled && styles.filled]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}

const useStyles = themedStyles((theme) => ({
  button: { ...CENTERED, width: TOUCH, height: TOUCH, borderRadius: RADIUS.round },
  filled: { backgroundColor: theme.raised },
}));
