import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
import { Button } from '../components/common/Button';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useIsLargeText } from '../components/common/windowLayout';
import { ExerciseRow } from '../components/library/ExerciseRow';
import { RowList } from '../components/library/RowList';
import type { Exercise } from '../domain/catalogue/exercise';
import { localize } from '../domain/language';
import { useMark, useMarkedExercises } from '../hooks/library/useMark';
import { useLanguage } from '../i18n/I18nProvider';
import { showToast } from '../services/toast';
import { useAppSelector } from '../state/hooks';
import { selectIsHistoryLoaded } from '../state/selectors/sync';

export function HiddenExercisesScreen() {
  const { t } = useTranslation();
  const hidden = useMarkedExercises('hiddenExercises');
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  return (
    <Screen exit="back" title={t('classes.hidden.title')} scroll={hidden.length === 0 || !isHistoryLoaded}>
      <CatalogueGate>
        <HistoryGate>
          {hidden.length === 0 ? (
            <EmptyState
              icon="eye-outline"
              title={t('classes.hidden.emptyTitle')}
              message={t('classes.hidden.emptyMessage')}
            />
          ) : (
            <RowList
              header={<Text color="muted">{t('classes.hidden.explanation')}</Text>}
              data={hidden}
              renderItem={({ item }) => <ExerciseRow exercise={item} accessory={<RestoreButton exercise={item} />} />}
            />
          )}
        </HistoryGate>
      </CatalogueGate>
    </Screen>
  );
}

function RestoreButton({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const [, setHidden] = useMark('hiddenExercises', exercise.id);
  const isLargeText = useIsLargeText();
  const name = localize(exercise.title, useLanguage());

  function restoreExercise() {
    setHidden(false);
    showToast(t('classes.hidden.restored', { name }));
  }

  const accessibleLabel = t('classes.hidden.restoreNamed', { name });
  if (isLargeText)
    return <IconButton icon="arrow-undo" variant="tinted" label={accessibleLabel} onPress={restoreExercise} />;
  return (
    <Button
      label={t('classes.hidden.restore')}
      aria-label={accessibleLabel}
      variant="text"
      compact
      onPress={restoreExercise}
    />
  );
}
