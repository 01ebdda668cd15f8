import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SAVED_CLASSES } from '../../domain/classes/saved';
import type { SavedClass } from '../../domain/records/personalRecords';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { useClassPlan } from '../../hooks/classes/useClassPlan';
import { useNewClass } from '../../hooks/classes/useNewClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import { getCoverExercise } from '../classes/coverExercise';
import { VariantPicture } from '../classes/VariantPicture';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { DownloadBadge } from '../downloads/DownloadBadge';
import { THUMBNAIL_SIZE } from '../library/ExerciseRow';

export function MyClasses() {
  const { t } = useTranslation();
  const openNewClass = useNewClass();
  const collator = new Intl.Collator(useLanguage(), { numeric: true });
  const classes = [...useAppSelector(selectSavedClasses)].sort((a, b) => collator.compare(a.name, b.name));
  return (
    <>
      <SectionHeader
        title={t('saved.myClasses')}
        subtitle={
          classes.length > 0
            ? t('saved.count', { saved: classes.length, limit: MAX_SAVED_CLASSES })
            : t('saved.noClasses')
        }
      />
      {classes.length > 0 && (
        <ListGroup>
          {classes.map((saved) => (
            <MyClassRow key={saved.id} saved={saved} />
          ))}
        </ListGroup>
      )}
      <Button label={t('saved.newClass')} icon="add" variant="secondary" compact onPress={() => openNewClass([])} />
    </>
  );
}

function MyClassRow({ saved }: { saved: SavedClass }) {
  const navigation = useAppNavigation();
  const formatLength = useClassLength();
  const { exerciseIds } = saved;
  const planned = useClassPlan(useMemo(() => ({ source: 'custom', exerciseIds }), [exerciseIds]));
  const exercises = planned.status === 'gone' ? [] : planned.plan.exercises;
  const coverExercise = getCoverExercise(exercises);
  return (
    <ListRow
      title={saved.name}
      subtitle={formatLength(exercises)}
      note={<DownloadBadge target={{ kind: 'savedClass', id: saved.id }} />}
      icon="albums-outline"
      leading={coverExercise && <VariantPicture exercise={coverExercise} size={THUMBNAIL_SIZE} />}
      onPress={() => navigation.navigate('SavedClass', { classId: saved.id })}
    />
  );
}
