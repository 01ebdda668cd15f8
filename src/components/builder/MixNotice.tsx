import { useTranslation } from 'react-i18next';
import type { Mix } from '../../domain/builder/build';
import { usePlanningContext } from '../../hooks/classes/useClassPlan';
import { Notice } from '../common/Notice';

function relaxationOf({ relaxedLevel, relaxedFocus }: Mix) {
  if (relaxedLevel) return relaxedFocus ? 'both' : 'level';
  return relaxedFocus ? 'focus' : null;
}

/** Says where a built class had to depart from what was asked, and why. */
export function MixNotice({ mix, minutes }: { mix: Mix; minutes: number }) {
  const { t } = useTranslation();
  const { premium, offlineKeys } = usePlanningContext();
  const relaxation = relaxationOf(mix);
  if (mix.filled && !relaxation) return null;

  const onlyFree = !premium && mix.exercises.every(({ isFree }) => isFree);
  const causeWhenOnline = onlyFree ? 'tooFewFree' : 'tooFew';
  const sentences = [
    t(`builder.relaxed.${offlineKeys ? 'tooFewDownloaded' : causeWhenOnline}`, {
      length: t('common.minutes', { count: minutes }),
    }),
    relaxation && t(`builder.relaxed.${relaxation}`),
    !mix.filled && t('builder.short'),
  ];
  return <Notice message={sentences.filter(Boolean).join(' ')} />;
}
