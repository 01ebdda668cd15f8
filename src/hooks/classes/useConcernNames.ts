import { useTranslation } from 'react-i18next';
import type { Concern } from '../../domain/catalogue/vocabulary';

/** Lists concerns for the middle of a sentence: "knees, floor work". */
export function useConcernNames(): (concerns: readonly Concern[]) => string {
  const { t } = useTranslation();
  return (concerns) => concerns.map((concern) => t(`common.cautions.${concern}`).toLowerCase()).join(', ');
}
