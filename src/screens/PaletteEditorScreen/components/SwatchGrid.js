// Lays the swatches out in even rows, and makes room for one as it is dragged.
import clamp from 'lodash/clamp';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { lightTap } from '../../../services/device/haptics';
import { moveSwatch } from '../../../utils/draft/edits';
import { showsBase } from '../../../utils/draft/slots';
import { columnsFor } from '../../../utils/grid';
import { TILE } from '../constants';
import { SwatchTile } from './SwatchTile';

function gridOf(count, width, isAlone) {
  const columns = columnsFor(count, width + TILE.gap, TILE.minWidth);
  const rows = Math.ceil(count / columns);
  const stepX = (width + TILE.gap) / columns;
  const tileHeight = isAlone && rows === 1 ? TILE.tallHeight : TILE.height;
  const stepY = tileHeight + TILE.gap;
  return {
    count,
    tileHeight,
    tileWidth: stepX - TILE.gap,
    height: rows * stepY - TILE.gap,
    pointOf: (index) => ({ x: (index % columns) * stepX, y: Math.floor(index / columns) * stepY }),
    indexAt: (x, y) =>
      Math.min(
        count - 1,
        clamp(Math.round(y / stepY), 0, rows - 1) * columns + clamp(Math.round(x / stepX), 0, columns - 1),
      ),
  };
}

export function SwatchGrid({ draft, chosenKey, onOpen, actions }) {
  const width = useColumnWidth();
  const count = draft.swatches.length;
  // With no wheel or sliders to share the screen with, the swatches take the room.
  const isAlone = !draft.base && draft.source !== 'manual';
  const grid = useMemo(() => gridOf(count, width, isAlone), [count, width, isAlone]);
  const [hover, setHover] = useState(null);
  const shown = hover ? moveSwatch(draft, hover.key, hover.index).swatches : draft.swatches;

  const onHover = useCallback((key, index) => setHover((last) => (last?.index === index ? last : { key, index })), []);
  const onDrop = useCallback(
    (key, index) => {
      setHover(null);
      actions.edit(moveSwatch, key, index);
      lightTap();
    },
    [actions],
  );

  return (
    <View style={{ height: grid.height, zIndex: 1 }}>
      {draft.swatches.map((swatch, index) => (
        <SwatchTile
          key={swatch.key}
          swatch={swatch}
          index={index}
          cell={shown.indexOf(swatch)}
          grid={grid}
          isBase={showsBase(draft, swatch)}
          isChosen={swatch.key === chosenKey}
          onOpen={onOpen}
          onHover={onHover}
          onDrop={onDrop}
          actions={actions}
        />
      ))}
    </View>
  );
}
