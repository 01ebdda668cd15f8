import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { Notice } from '../common/Notice';

/** Says what the learner misses if `lesson` is swapped or left out. */
export function LessonNotice({ lesson }: { lesson: Exercise }) {
  const { t } = useTranslation();
  const name = localize(lesson.title, useLanguage());
  return <Notice icon="school" message={t('classes.changes.missedLesson', { name })} />;
}
