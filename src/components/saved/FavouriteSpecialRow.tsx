import { StyleSheet } from 'react-native';
import type { Programme } from '../../domain/catalogue/programme';
import { localize } from '../../domain/language';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { radius } from '../../theme/tokens';
import { FavouriteButton } from '../classes/FavouriteButton';
import { ListRow } from '../common/ListRow';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { DownloadBadge } from '../downloads/DownloadBadge';
import { THUMBNAIL_SIZE } from '../library/ExerciseRow';

export function FavouriteSpecialRow({ special }: { special: Programme }) {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const lengthOf = useClassLength();
  const title = localize(special.title, useLanguage());
  return (
    <ListRow
      title={title}
      subtitle={lengthOf(catalogue.getDayExercises(special.id, 1))}
      note={<DownloadBadge target={{ kind: 'special', id: special.id }} />}
      leading={<ProgrammeCover programme={special} style={styles.thumbnail} />}
      onPress={() => navigation.navigate('ClassPreview', { request: { source: 'special', programmeId: special.id } })}
      accessory={<FavouriteButton kind="favouriteSpecials" id={special.id} name={title} />}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radius.md } });
