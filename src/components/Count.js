// "n / limit" for a collection, in the header. A collection that could not be read has no count.
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/metrics';
import { useCollection } from '../contexts/DataContext';
import { AppText } from './AppText';

export function Count({ collection, limit }) {
  const { status, data } = useCollection(collection);
  if (status !== 'ready') return null;
  return <AppText variant="small" tone="muted" tight style={styles.count}>{`${data.length} / ${limit}`}</AppText>;
}

const styles = StyleSheet.create({ count: { marginRight: SPACE.lg, fontVariant: ['tabular-nums'] } });
