import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { createSearch } from '../../domain/search/search';
import { useCatalogue } from '../catalogue/useCatalogue';

/** The exercises that match. They follow the text when there is time, so typing is never held up. */
export function useExerciseSearch(text: string): readonly Exercise[] {
  const { t } = useTranslation();
  const { exercises } = useCatalogue();
  const search = useMemo(() => createSearch(exercises, (part) => t(`common.bodyParts.${part}`)), [exercises, t]);
  const settledText = useDeferredValue(text);
  return useMemo(() => search(settledText), [search, settledText]);
}
