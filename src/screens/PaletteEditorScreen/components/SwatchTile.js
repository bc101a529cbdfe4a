// One swatch: a drag handle, its hex (which opens the panel) and its lock.
// The frame and the controls are apart from the color, so that a drag on the wheel redraws little.
import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { CENTERED, FILL, edgeOf } from '../../../components/surfaces';
import { Tap } from '../../../components/Tap';
import { RADIUS, TOUCH } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';
import { lightTap } from '../../../services/device/haptics';
import { inkOn } from '../../../utils/color';
import { moveSwatch, toggleLock } from '../../../utils/draft/edits';
import { adjustable } from '../adjustable';
import { useTileDrag } from '../useTileDrag';

const ROOMY_WIDTH = 80;

const Grip = memo(function Grip({ swatchKey, index, count, ink, gesture, actions }) {
  const styles = useStyles();
  const access = adjustable({
    label: `Reorder color ${index + 1}`,
    min: 1,
    max: count,
    now: index + 1,
    text: `Position ${index + 1} of ${count}`,
    onStep: (steps) => actions.stroke(null, moveSwatch, swatchKey, index + steps),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...access} style={styles.target}>
        <Icon name="drag-horizontal" color={ink} />
      </View>
    </GestureDetector>
  );
});

const Lock = memo(function Lock({ swatchKey, index, locked, ink, actions }) {
  const styles = useStyles();
  function onPress() {
    lightTap();
    actions.edit(toggleLock, swatchKey);
  }
  return (
    <Tap
      role="switch"
      aria-label={`Lock color ${index + 1}`}
      aria-checked={locked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.lock, locked && { backgroundColor: ink }]}>
        <Icon name={locked ? 'lock' : 'lock-open-variant-outline'} size={18} color={locked ? inkOn(ink) : ink} />
      </View>
    </Tap>
  );
});

export const SwatchTile = memo(function SwatchTile({ swatch, isBase, isChosen, onOpen, actions, ...placing }) {
  const styles = useStyles();
  const { key: swatchKey, hex, name, locked } = swatch;
  const { index, grid } = placing;
  const { gesture, position, isHeld } = useTileDrag({ swatchKey, ...placing });
  const ink = inkOn(hex);
  const caption = name.trim() || (isBase && 'Base');
  return (
    <Animated.View
      style={[
        styles.frame,
        { width: grid.tileWidth, height: grid.tileHeight },
        isHeld && styles.held,
        isChosen && styles.chosen,
        position,
      ]}
    >
      <View testID="swatch" style={[styles.color, { backgroundColor: hex }]}>
        <View style={styles.edge} />
        <Grip swatchKey={swatchKey} index={index} count={grid.count} ink={ink} gesture={gesture} actions={actions} />
        <Tap
          aria-label={`Edit color ${index + 1}, ${hex}${caption ? `, ${caption}` : ''}`}
          onPress={() => onOpen(swatchKey)}
          style={styles.words}
        >
          <AppText
            variant={grid.tileWidth < ROOMY_WIDTH ? 'smallHex' : 'hex'}
            color={ink}
            tight
            maxFontSizeMultiplier={1.1}
          >
            {hex}
          </AppText>
          <View style={styles.caption}>
            {caption ? (
              <AppText variant="tiny" color={ink} tight>
                {caption}
              </AppText>
            ) : (
              <Icon name="pencil-outline" size={13} color={ink} />
            )}
          </View>
        </Tap>
        <Lock swatchKey={swatchKey} index={index} locked={locked} ink={ink} actions={actions} />
      </View>
    </Animated.View>
  );
});

const useStyles = themedStyles((theme) => ({
  frame: { position: 'absolute', borderRadius: RADIUS.control },
  held: { zIndex: 1, boxShadow: `0 6px 16px ${theme.scrim}` },
  chosen: { boxShadow: `0 0 0 1.5px ${theme.ground}, 0 0 0 3.5px ${theme.text}` },
  color: { flex: 1, borderRadius: RADIUS.control },
  edge: { ...FILL, ...edgeOf(theme), borderRadius: RADIUS.control, pointerEvents: 'none' },
  target: { ...CENTERED, height: TOUCH },
  words: { ...CENTERED, flex: 1 },
  caption: { justifyContent: 'center', maxWidth: '100%', height: 18, paddingHorizontal: 4 },
  lock: { ...CENTERED, width: 30, height: 30, borderRadius: RADIUS.round },
}));
