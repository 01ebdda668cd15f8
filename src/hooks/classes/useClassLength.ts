import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { getClassDurationSec } from '../../domain/classes/plan';
import { useFormats } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectRestSec } from '../../state/selectors/classes';

/** Formats a class's duration, including the learner's rests, and its exercise count: ["10 min", "9 exercises"]. */
export function useClassLengthParts(): (exercises: readonly Exercise[]) => string[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const restSec = useAppSelector(selectRestSec);
  return (exercises) => [
    formats.duration(getClassDurationSec(exercises, restSec)),
    t('common.exercises', { count: exercises.length }),
  ];
}

/** Formats a class's length on one line: "10 min · 9 exercises". */
export function useClassLength(): (exercises: readonly Exercise[]) => string {
  const formatParts = useClassLengthParts();
  return (exercises) => joinFacts(formatParts(exercises));
}
