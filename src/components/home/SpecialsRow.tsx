import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { space } from '../../theme/tokens';
import { SectionHeader } from '../common/SectionHeader';
import { SpecialCard } from '../specials/SpecialCard';

const TILE_WIDTH = 208;
/** Keeps part of the next tile visible at any font scale. */
const MAX_WINDOW_WIDTH_FRACTION = 0.8;
const INITIAL_TILE_COUNT = 3;

export function SpecialsRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { specials } = useCatalogue();
  const { width, fontScale } = useWindowDimensions();
  if (specials.length === 0) return null;

  const tile = { width: Math.min(TILE_WIDTH * fontScale, width * MAX_WINDOW_WIDTH_FRACTION) };
  return (
    <>
      <SectionHeader
        title={t('specials.title')}
        action={{ label: t('common.actions.seeAll'), onPress: () => navigation.navigate('Specials') }}
      />
      <FlatList
        horizontal
        data={specials}
        initialNumToRender={INITIAL_TILE_COUNT}
        renderItem={({ item }) => (
          <View style={[styles.tile, tile]}>
            <SpecialCard special={item} compact />
          </View>
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.tiles}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The row runs to the screen's edges, and leaves its tiles room for their shadows.
  list: { flexGrow: 0, margin: -space.lg, marginTop: -space.xs },
  tiles: { padding: space.lg, paddingTop: space.xs, paddingRight: space.xs },
  tile: { marginRight: space.md },
});
