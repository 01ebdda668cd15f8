import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '../../domain/catalogue/exercise';
import { getVariantKey } from '../../domain/catalogue/variant';
import { localize } from '../../domain/language';
import { useResolvedVariant } from '../../hooks/classes/useResolvedVariant';
import { useFormats, useLanguage } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectDownloadedKeys } from '../../state/selectors/downloads';
import { space } from '../../theme/tokens';
import { VariantPicture } from '../classes/VariantPicture';
import { LockBadge } from '../common/Badge';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { ReadyOfflineBadge } from '../downloads/DownloadBadge';

export const THUMBNAIL_SIZE = 64;

interface ExerciseRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  exercise: Exercise;
  locked?: boolean;
}

export function ExerciseRow({ exercise, locked, ...row }: ExerciseRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { variant } = useResolvedVariant(exercise);
  const isDownloaded = useAppSelector((state) => selectDownloadedKeys(state).has(getVariantKey(exercise.id, variant)));
  return (
    <ListRow
      title={localize(exercise.title, useLanguage())}
      subtitle={joinFacts([
        ...(exercise.kind === 'drill' ? [] : [t(`library.kinds.${exercise.kind}`)]),
        formats.clock(exercise.durationSec),
        t(`common.levels.${exercise.level}`),
        ...exercise.bodyParts.slice(0, 1).map((part) => t(`common.bodyParts.${part}`)),
      ])}
      leading={
        <View>
          <VariantPicture exercise={exercise} size={THUMBNAIL_SIZE} />
          {(locked || isDownloaded) && (
            <View style={styles.badge}>{locked ? <LockBadge iconOnly /> : <ReadyOfflineBadge iconOnly />}</View>
          )}
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', right: -space.sm, bottom: -space.sm } });
