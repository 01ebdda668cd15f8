import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '../../domain/adaptation/adaptClass';
import { localize } from '../../domain/language';
import { useConcernNames } from '../../hooks/classes/useConcernNames';
import { useLanguage } from '../../i18n/I18nProvider';
import { Badge } from '../common/Badge';
import { ExerciseRow } from '../library/ExerciseRow';
import { HiddenBadge } from '../library/HiddenBadge';
import { VariantBadges } from './VariantBadges';

type SlotRowProps = { slot: Slot } & Omit<ComponentProps<typeof ExerciseRow>, 'exercise'>;

/** An exercise of a class, with its variant, the exercise that it replaces, or the reason that it is unsuited. */
export function SlotRow({ slot, ...rowProps }: SlotRowProps) {
  const badges = (
    <>
      {slot.exercise !== slot.original && <ReplacementBadge slot={slot} />}
      {slot.change === 'unsuited' && slot.concerns.length === 0 && <HiddenBadge />}
      <VariantBadges resolved={slot} />
    </>
  );
  return <ExerciseRow exercise={slot.exercise} note={badges} {...rowProps} />;
}

function ReplacementBadge({ slot: { original, avoidedConcerns } }: { slot: Slot }) {
  const { t } = useTranslation();
  const formatConcerns = useConcernNames();
  const label = t('classes.changes.insteadOf', { name: localize(original.title, useLanguage()) });
  return (
    <Badge
      tone="success"
      label={avoidedConcerns.length > 0 ? `${label} (${formatConcerns(avoidedConcerns)})` : label}
    />
  );
}
