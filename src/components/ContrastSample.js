// "Aa" in one color on another.
import { View } from 'react-native';
import { RADIUS, TOUCH } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { AppText } from './AppText';
import { CENTERED, edgeOf } from './surfaces';

export function ContrastSample({ text, ground }) {
  const styles = useStyles();
  return (
    <View testID="contrast-sample" aria-hidden style={[styles.sample, { backgroundColor: ground }]}>
      <AppText variant="title" color={text} tight>
        Aa
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  sample: { ...CENTERED, ...edgeOf(theme), width: TOUCH, height: TOUCH, borderRadius: RADIUS.control },
}));
