import { useTranslation } from 'react-i18next';
import type { Mix } from '../../domain/builder/build';
import { getClassDurationSec } from '../../domain/classes/plan';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectRestSec } from '../../state/selectors/classes';
import { Notice } from '../common/Notice';

interface FreeClassOfferProps {
  free: Mix;
  /** The free class is the one on show. */
  taken: boolean;
  onChange: (taken: boolean) => void;
}

/** Switches between a class that needs a subscription and the longest one that does not. */
export function FreeClassOffer({ free, taken, onChange }: FreeClassOfferProps) {
  const { t } = useTranslation();
  const length = useFormats().duration(getClassDurationSec(free.exercises, useAppSelector(selectRestSec)));
  if (free.exercises.length === 0) return null;
  return (
    <Notice
      tone="premium"
      title={t('builder.free.title')}
      message={t('builder.free.offer', { length })}
      action={{ label: t(taken ? 'builder.free.leave' : 'builder.free.take'), onPress: () => onChange(!taken) }}
    />
  );
}
