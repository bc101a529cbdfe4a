// Everything that can be done to one swatch.
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { IconTap } from '../../../components/IconTap';
import { ROW } from '../../../components/surfaces';
import { SPACE } from '../../../constants/metrics';
import {
  canRemove,
  makeBase,
  moveSwatch,
  nameSwatch,
  recolor,
  removeSwatch,
  toggleLock,
} from '../../../utils/draft/edits';
import { showsBase } from '../../../utils/draft/slots';
import { colorNameProblem } from '../../../utils/records/palette';
import { ColorEntry } from './ColorEntry';

export function SwatchPanel({ draft, swatch, actions, onDone }) {
  const { key, hex, name, locked } = swatch;
  const index = draft.swatches.indexOf(swatch);
  const isBase = showsBase(draft, swatch);

  function onMakeBase() {
    actions.edit(makeBase, key);
    onDone();
  }

  return (
    <View style={styles.stack}>
      {locked ? (
        <View style={styles.row}>
          <AppText style={styles.grow}>{hex} is locked, so it cannot be changed or removed.</AppText>
          <ActionButton label="Unlock" onPress={() => actions.edit(toggleLock, key)} />
        </View>
      ) : (
        <ColorEntry label="Hex" hex={hex} change={(current, next) => recolor(current, key, next)} actions={actions} />
      )}
      <Field
        label="Color name"
        value={name}
        placeholder="Optional. Exports use it."
        autoCapitalize="none"
        problem={colorNameProblem(name)}
        onChangeText={(text) => actions.stroke(`name ${key}`, nameSwatch, key, text)}
        onBlur={() => actions.settle(`name ${key}`)}
      />
      <View style={styles.row}>
        <IconTap
          icon="arrow-left"
          label="Move earlier"
          filled
          disabled={index === 0}
          onPress={() => actions.edit(moveSwatch, key, index - 1)}
        />
        <IconTap
          icon="arrow-right"
          label="Move later"
          filled
          disabled={swatch === draft.swatches.at(-1)}
          onPress={() => actions.edit(moveSwatch, key, index + 1)}
        />
        <View style={styles.grow}>
          {draft.base && <ActionButton label="Make base" compact disabled={isBase} onPress={onMakeBase} />}
        </View>
        <IconTap
          icon="trash-can-outline"
          label="Remove color"
          tone="accent"
          filled
          disabled={!canRemove(draft, key)}
          onPress={() => actions.edit(removeSwatch, key)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md }, row: { ...ROW, gap: SPACE.sm }, grow: { flex: 1 } });
