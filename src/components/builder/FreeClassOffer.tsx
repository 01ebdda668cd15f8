import { useTranslation } from 'react-i18next';
import type { BuiltClass } from '../../domain/builder/builtClass';
import { getClassDurationSec } from '../../domain/classes/plan';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectRestSec } from '../../state/selectors/classes';
import { Notice } from '../common/Notice';

interface FreeClassOfferProps {
  freeClass: BuiltClass;
  isFreeShown: boolean;
  onChange: (isFreeShown: boolean) => void;
}

/** Switches between the class that needs a subscription and the closest one that does not. */
export function FreeClassOffer({ freeClass, isFreeShown, onChange }: FreeClassOfferProps) {
  const { t } = useTranslation();
  const length = useFormats().duration(getClassDurationSec(freeClass.exercises, useAppSelector(selectRestSec)));
  if (freeClass.exercises.length === 0) return null;
  return (
    <Notice
      tone="premium"
      title={t('builder.free.title')}
      message={freeClass.isFilled ? t('builder.free.simpler') : t('builder.free.shorter', { length })}
      action={{
        label: t(isFreeShown ? 'builder.free.showFull' : 'builder.free.showFree'),
        onPress: () => onChange(!isFreeShown),
      }}
    />
  );
}
