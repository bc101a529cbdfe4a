// A button with its icon over a small caption.
import { StyleSheet } from 'react-native';
import { TOUCH } from '../constants/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { CENTERED } from './surfaces';
import { Tap } from './Tap';

export function CaptionedTap({ icon, caption, tone = 'text', color, style, ...rest }) {
  return (
    <Tap aria-label={caption} style={[styles.button, style]} {...rest}>
      <Icon name={icon} tone={tone} color={color} />
      <AppText variant="tiny" tone={tone} color={color} tight>
        {caption}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { ...CENTERED, gap: 2, minWidth: TOUCH + 6, minHeight: TOUCH } });
