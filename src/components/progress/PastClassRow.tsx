import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findSavedClass } from '../../domain/classes/editing';
import { localize } from '../../domain/language';
import { resolvePastClass, type PastClass } from '../../domain/progress/pastClass';
import { getLocalStartTime, type SessionLog } from '../../domain/records/sessionLog';
import { useCatalogue, useCatalogueQuery } from '../../hooks/catalogue/useCatalogue';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useFormats, useLanguage } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import { space } from '../../theme/tokens';
import { getCoverExercise } from '../classes/coverExercise';
import { Badge } from '../common/Badge';
import { ExercisePicture } from '../common/ExercisePicture';
import { IconButton } from '../common/IconButton';
import { IconChip } from '../common/IconChip';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { RemoveClassButton } from './RemoveClassButton';

const PICTURE_SIZE = 52;

export function PastClassRow({ log, isEditing }: { log: SessionLog; isEditing: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const savedClasses = useAppSelector(selectSavedClasses);
  const startClass = useStartClass();
  const catalogue = useCatalogue();
  // Before the first catalogue arrives every id is unknown, which does not mean that it was unpublished.
  const isCatalogueLoaded = useCatalogueQuery().data !== undefined;

  const pastClass = resolvePastClass(log, catalogue);
  const { exercises } = pastClass;
  const savedName =
    log.source === 'custom' ? (log.name ?? findSavedClass(savedClasses, log.exerciseIds)?.name) : undefined;
  const repeatRequest =
    pastClass.repeatRequest?.source === 'custom'
      ? { ...pastClass.repeatRequest, name: savedName }
      : pastClass.repeatRequest;
  const coverExercise = getCoverExercise(exercises);
  const programme = log.programmeId === null ? undefined : catalogue.getProgramme(log.programmeId);
  const titles = (log.source === 'single' ? coverExercise : programme)?.title;
  const title = titles ? localize(titles, language) : (savedName ?? t(`progress.pastClass.sources.${log.source}`));
  const goalDay = log.dayIndex === null ? [] : [t('common.day', { day: log.dayIndex })];

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinFacts([...goalDay, formats.time(getLocalStartTime(log)), formats.duration(log.durationSec)])}
        leading={
          coverExercise ? (
            <ExercisePicture exercise={coverExercise} size={PICTURE_SIZE} />
          ) : (
            <IconChip icon="musical-notes-outline" tone="muted" size="lg" />
          )
        }
        note={!log.completed && <Badge label={t('progress.pastClass.incomplete')} tone="muted" />}
        onPress={repeatRequest ? () => navigation.navigate('ClassPreview', { request: repeatRequest }) : undefined}
        accessory={
          isEditing ? (
            <RemoveClassButton log={log} title={title} />
          ) : (
            repeatRequest && (
              <IconButton
                icon="repeat"
                variant="tinted"
                label={t('progress.pastClass.repeat', { title })}
                onPress={() => startClass(repeatRequest)}
              />
            )
          )
        }
      />
      {isCatalogueLoaded && <RemovalNote pastClass={pastClass} />}
    </>
  );
}

function RemovalNote({
  pastClass: { repeatRequest, isProgrammeRemoved, removedExerciseCount },
}: {
  pastClass: PastClass;
}) {
  const { t } = useTranslation();
  const removals = [
    isProgrammeRemoved && t('progress.pastClass.programmeRemoved'),
    removedExerciseCount > 0 && t('progress.pastClass.exercisesRemoved', { count: removedExerciseCount }),
  ].filter(Boolean);
  if (removals.length === 0) return null;
  return (
    <Text preset="caption" color="muted" style={styles.removalNote}>
      {repeatRequest ? removals.join(' ') : t('progress.pastClass.gone')}
    </Text>
  );
}

const styles = StyleSheet.create({
  removalNote: { marginTop: -space.xs, marginBottom: space.md, marginHorizontal: space.lg },
});
