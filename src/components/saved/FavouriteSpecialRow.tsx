import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Programme } from '../../domain/catalogue/programme';
import { localize } from '../../domain/language';
import { useClassFacts } from '../../hooks/classes/useClassFacts';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { radius } from '../../theme/tokens';
import { FavouriteButton } from '../classes/FavouriteButton';
import { ListRow } from '../common/ListRow';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { DownloadBadge } from '../downloads/DownloadBadge';
import { THUMBNAIL_SIZE } from '../library/ExerciseRow';

export function FavouriteSpecialRow({ special }: { special: Programme }) {
  const navigation = useAppNavigation();
  const facts = useClassFacts(useMemo(() => ({ source: 'special', programmeId: special.id }), [special.id]));
  const title = localize(special.title, useLanguage());
  return (
    <ListRow
      title={title}
      subtitle={joinFacts(facts)}
      note={<DownloadBadge target={{ kind: 'special', id: special.id }} />}
      leading={<ProgrammeCover programme={special} style={styles.thumbnail} />}
      onPress={() => navigation.navigate('ClassPreview', { request: { source: 'special', programmeId: special.id } })}
      accessory={<FavouriteButton kind="favouriteSpecials" id={special.id} name={title} />}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { width: THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radius.md } });
