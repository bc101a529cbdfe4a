// One swatch: a drag handle, its hex (which opens the panel) and its lock.
// A drag on the wheel recolors twelve of these each frame, so only the fill and the hex read the color.
import { createContext, memo, use } from 'react';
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

const HexContext = createContext(null);

function Fill({ children }) {
  const styles = useStyles();
  return (
    <View testID="swatch" style={[styles.fill, { backgroundColor: use(HexContext) }]}>
      {children}
    </View>
  );
}

const Hex = () => use(HexContext);

const Frame = memo(function Frame({ caption, locked, ink, isChosen, onOpen, actions, ...placing }) {
  const styles = useStyles();
  const { swatchKey, index, grid } = placing;
  const { gesture, position, isHeld } = useTileDrag(placing);
  const grip = adjustable({
    label: `Reorder color ${index + 1}`,
    min: 1,
    max: grid.count,
    now: index + 1,
    text: `Position ${index + 1} of ${grid.count}`,
    onStep: (steps) => actions.stroke(null, moveSwatch, swatchKey, index + steps),
  });

  function onLock() {
    lightTap();
    actions.edit(toggleLock, swatchKey);
  }

  const size = { width: grid.tileWidth, height: grid.tileHeight };
  return (
    <Animated.View style={[styles.frame, size, isHeld && styles.held, isChosen && styles.chosen, position]}>
      <Fill>
        <View style={styles.edge} />
        <GestureDetector gesture={gesture}>
          <View {...grip} style={styles.target}>
            <Icon name="drag-horizontal" color={ink} />
          </View>
        </GestureDetector>
        <Tap
          testID={`edit-color-${index + 1}`}
          accessibilityHint="Edits this color"
          aria-haspopup="dialog"
          onPress={() => onOpen(swatchKey)}
          style={styles.words}
        >
          <AppText
            variant={grid.tileWidth < ROOMY_WIDTH ? 'smallHex' : 'hex'}
            color={ink}
            tight
            maxFontSizeMultiplier={1.1}
          >
            <Hex />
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
        <Tap
          role="switch"
          aria-label={`Lock color ${index + 1}`}
          aria-checked={locked}
          onPress={onLock}
          style={styles.target}
        >
          <View style={[styles.lock, locked && { backgroundColor: ink }]}>
            <Icon name={locked ? 'lock' : 'lock-open-variant-outline'} size={18} color={locked ? inkOn(ink) : ink} />
          </View>
        </Tap>
      </Fill>
    </Animated.View>
  );
});

export function SwatchTile({ swatch: { key, hex, name, locked }, isBase, ...rest }) {
  return (
    <HexContext value={hex}>
      <Frame swatchKey={key} caption={name.trim() || (isBase && 'Base')} locked={locked} ink={inkOn(hex)} {...rest} />
    </HexContext>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { position: 'absolute', borderRadius: RADIUS.control },
  held: { zIndex: 1, boxShadow: `0 6px 16px ${theme.scrim}` },
  chosen: { boxShadow: `0 0 0 1.5px ${theme.ground}, 0 0 0 3.5px ${theme.text}` },
  fill: { flex: 1, borderRadius: RADIUS.control },
  edge: { ...FILL, ...edgeOf(theme), borderRadius: RADIUS.control, pointerEvents: 'none' },
  target: { ...CENTERED, height: TOUCH },
  words: { ...CENTERED, flex: 1 },
  caption: { justifyContent: 'center', maxWidth: '100%', height: 18, paddingHorizontal: 4 },
  lock: { ...CENTERED, width: 30, height: 30, borderRadius: RADIUS.round },
}));
