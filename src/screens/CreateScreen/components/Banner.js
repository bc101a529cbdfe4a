// The ad banner. It takes no space until an ad has loaded, and none if that is slow or refused.
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED } from '../../../components/surfaces';
import { themedStyles } from '../../../hooks/themedStyles';
import { adSlot } from '../../../services/adapters';
import { BANNER_WAIT_MS } from '../constants';

const HEIGHT = 50;

export function Banner() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [banner, setBanner] = useState(null);

  useEffect(() => {
    // An ad that comes late would move the menu under the user's finger.
    const deadline = Date.now() + BANNER_WAIT_MS;
    adSlot?.loadBanner().then((loaded) => Date.now() < deadline && setBanner(loaded), noop);
  }, []);

  if (!banner) return null;
  return (
    <View
      testID="banner"
      role="complementary"
      aria-label="Advertisement"
      style={[styles.slot, { minHeight: HEIGHT + bottom, paddingBottom: bottom }]}
    >
      <banner.Content textStyle={styles.text} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  slot: { ...CENTERED, borderTopWidth: 1, borderTopColor: theme.line, backgroundColor: theme.card },
  text: { padding: 8, color: theme.muted, fontSize: 13, textAlign: 'center' },
}));
