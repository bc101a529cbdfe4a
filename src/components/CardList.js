// A long list of cards in the screen's column, with the round "+" over its bottom right.
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { ADD_BUTTON, RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { useColumnWidth } from '../hooks/useColumnWidth';
import { useListPlace } from '../hooks/useListPlace';
import { Icon } from './Icon';
import { CENTERED } from './surfaces';
import { Tap } from './Tap';

const GAP = SPACE.md;

const idOf = (record) => record.id;

// Left on, the list would keep a newly saved first card just out of sight.
const KEEP_POSITION = { disabled: true };

/** `renderCard(record, width)` should keep its identity between renders. A new `order` starts the list at its top. */
export function CardList({ records, columns, renderCard, addLabel, onAdd, order }) {
  const styles = useStyles();
  const [isShown, placeProps] = useListPlace(`${order} ${records[0].id}`);
  const columnWidth = useColumnWidth();
  const margin = (useWindowDimensions().width - columnWidth - GAP) / 2;
  const cardWidth = (columnWidth + GAP) / columns - GAP;
  const renderItem = useCallback(
    ({ item }) => <View style={styles.cell}>{renderCard(item, cardWidth)}</View>,
    [styles, renderCard, cardWidth],
  );
  return (
    <View style={styles.frame}>
      {isShown && (
        <FlashList
          {...placeProps}
          testID="card-list"
          data={records}
          numColumns={columns}
          renderItem={renderItem}
          keyExtractor={idOf}
          maintainVisibleContentPosition={KEEP_POSITION}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: ADD_BUTTON + SPACE.xxl }}
        />
      )}
      <Tap aria-label={addLabel} onPress={onAdd} style={styles.add}>
        <Icon name="plus" size={30} tone="onAccent" />
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { flex: 1 },
  cell: { padding: GAP / 2 },
  add: {
    ...CENTERED,
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: ADD_BUTTON,
    height: ADD_BUTTON,
    borderRadius: RADIUS.round,
    backgroundColor: theme.accent,
    boxShadow: `0 4px 12px ${theme.scrim}`,
  },
}));
