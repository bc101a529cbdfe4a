// Link and Reset, in the corners that the wheel leaves free.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CaptionedTap } from '../../../components/CaptionedTap';
import { resetColors } from '../../../utils/draft/edits';

export const WheelButtons = memo(function WheelButtons({ isLinked, onLink, actions }) {
  return (
    <>
      <CaptionedTap
        style={styles.left}
        role="switch"
        aria-label="Linked"
        aria-checked={isLinked}
        icon={isLinked ? 'link-variant' : 'link-variant-off'}
        caption={isLinked ? 'Linked' : 'Unlinked'}
        tone={isLinked ? 'text' : 'accent'}
        onPress={() => onLink(!isLinked)}
      />
      <CaptionedTap style={styles.right} icon="restore" caption="Reset" onPress={() => actions.edit(resetColors)} />
    </>
  );
});

const styles = StyleSheet.create({
  left: { position: 'absolute', top: 0, left: 0 },
  right: { position: 'absolute', top: 0, right: 0 },
});
