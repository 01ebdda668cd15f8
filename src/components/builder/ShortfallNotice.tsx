import { useTranslation } from 'react-i18next';
import { matchesChoice, type BuiltClass } from '../../domain/builder/builtClass';
import type { ClassChoice } from '../../domain/builder/choice';
import { Notice } from '../common/Notice';

interface ShortfallNoticeProps {
  built: BuiltClass;
  choice: ClassChoice;
  /** The exercises that `built` was selected from. */
  pool: 'all' | 'free' | 'downloaded';
}

/** Says how a built class differs from the choice, and why. */
export function ShortfallNotice({ built, choice, pool }: ShortfallNoticeProps) {
  const { t } = useTranslation();
  if (matchesChoice(built, choice)) return null;

  const sentences = [
    t(`builder.shortfall.causes.${pool}`),
    built.level !== choice.level && t('builder.shortfall.lowerLevel', { level: t(`common.levels.${built.level}`) }),
    built.hasHarderWork && t('builder.shortfall.harderWork'),
    built.hasOtherWork &&
      t(choice.type === 'workout' ? 'builder.shortfall.otherParts' : 'builder.shortfall.otherBallet'),
    built.isSplitMissing && t('builder.shortfall.noSplit'),
    !built.isFilled && t('builder.shortfall.tooShort'),
  ];
  return <Notice message={sentences.filter(Boolean).join(' ')} />;
}
