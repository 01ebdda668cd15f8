import { useTranslation } from 'react-i18next';
import { classSeconds, planClass } from '../domain/classes/plan';
import type { ClassRequest } from '../domain/classes/request';
import { useFormats } from '../i18n/I18nProvider';
import { useAppSelector } from '../state/hooks';
import { selectRestSec } from '../state/selectors/classes';
import { useCircumstances } from './useClassPlan';

/** A class's length and number of exercises, in words, as it would play for this learner. */
export function useClassFacts(request: ClassRequest): string[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const restSec = useAppSelector(selectRestSec);
  const planned = planClass(request, useCircumstances());
  if (planned.status === 'gone') return [];
  const { exercises } = planned.plan;
  return [formats.duration(classSeconds(exercises, restSec)), t('common.exercises', { count: exercises.length })];
}
