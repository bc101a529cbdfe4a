// A card of rows with hairlines between them.
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../hooks/themedStyles';
import { Card } from './Section';

export function RowGroup({ children, ...rest }) {
  const styles = useStyles();
  return (
    <Card {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({ line: { height: 1, marginLeft: SPACE.lg, backgroundColor: theme.line } }));
