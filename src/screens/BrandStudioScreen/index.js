// Brand Studio: the kits, two to a row.
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/CardList';
import { ColorBar } from '../../components/ColorBar';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { MenuSheet } from '../../components/MenuSheet';
import { WhenLoaded } from '../../components/WhenLoaded';
import { BLANK_TEMPLATE, TEMPLATES } from '../../config/templates';
import { SPACE } from '../../constants/metrics';
import { pairNameOf } from '../../utils/records/kit';
import { KitCard } from './components/KitCard';
import { useBrandStudio } from './useBrandStudio';

export function BrandStudioScreen({ navigation }) {
  const { kits, openMenu, menu, deleteDialog } = useBrandStudio();
  const [isStarting, setStarting] = useState(false);
  const start = () => setStarting(true);
  const renderCard = useCallback(
    (kit) => <KitCard kit={kit} onOpen={() => navigation.navigate('Mockups', { id: kit.id })} onMenu={openMenu} />,
    [navigation, openMenu],
  );
  const templateRows = [BLANK_TEMPLATE, ...TEMPLATES].map(({ id, name, colors, defaultFonts }) => ({
    key: name,
    label: name,
    detail: pairNameOf(defaultFonts.heading, defaultFonts.body),
    leading: <ColorBar hexes={colors} width={56} height={40} />,
    onPress: () => navigation.navigate('KitEditor', { templateId: id }),
  }));

  return (
    <WhenLoaded collection="kits">
      {kits.length ? (
        <View style={styles.list}>
          <CardList records={kits} columns={2} renderCard={renderCard} addLabel="New kit" onAdd={start} />
        </View>
      ) : (
        <EmptyState
          icon="briefcase-variant-outline"
          title="No brand kits yet"
          message="Give a palette fonts and a logo, see it on mockups, and export a PDF."
          actionLabel="New kit"
          onAction={start}
        />
      )}
      {isStarting && <MenuSheet title="Start from" rows={templateRows} onClose={() => setStarting(false)} />}
      {menu && <MenuSheet {...menu} />}
      <ConfirmDialog {...deleteDialog} />
    </WhenLoaded>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, paddingTop: SPACE.sm } });
