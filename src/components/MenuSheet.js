// A sheet of rows. Choosing one closes it.
import { FlatList } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Each of `rows` has a `key` and the props of a ListRow. */
export function MenuSheet({ title, rows, header, onClose }) {
  const renderRow = ({ item: { key: _key, onPress, ...row } }) => (
    <ListRow
      {...row}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {header}
      <FlatList data={rows} renderItem={renderRow} keyboardShouldPersistTaps="handled" initialNumToRender={14} />
    </Sheet>
  );
}
