// The exported file as it will be written, under its name.
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorBar } from '../../../components/ColorBar';
import { Card } from '../../../components/Section';
import { ROW } from '../../../components/surfaces';
import { SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../hooks/themedStyles';

export function CodePreview({ file, hexes }) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {file.fileName}
        </AppText>
        <ColorBar hexes={hexes} width={96} height={20} radius={6} />
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.body}>
        <AppText testID="code" variant="hex" selectable style={styles.code}>
          {file.text.trimEnd()}
        </AppText>
      </ScrollView>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  header: {
    ...ROW,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.line,
  },
  name: { flex: 1 },
  body: { padding: SPACE.lg },
  code: { fontSize: 12 },
}));
