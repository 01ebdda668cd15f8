import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '../../domain/adaptation/adaptClass';
import { localize } from '../../domain/language';
import { useConcernNames } from '../../hooks/classes/useConcernNames';
import { useLanguage } from '../../i18n/I18nProvider';
import { Badge } from '../common/Badge';
import { ExerciseRow } from '../library/ExerciseRow';

type SlotRowProps = { slot: Slot } & Omit<ComponentProps<typeof ExerciseRow>, 'exercise'>;

/** An exercise of a class, with what it stands in for or why it needs care. */
export function SlotRow({ slot, ...row }: SlotRowProps) {
  return <ExerciseRow exercise={slot.exercise} note={slot.change !== 'none' && <ChangeBadge {...slot} />} {...row} />;
}

function ChangeBadge({ original, change, concerns, avoidedConcerns }: Slot) {
  const { t } = useTranslation();
  const language = useLanguage();
  const namesOf = useConcernNames();
  if (change === 'unsuited') {
    return concerns.length > 0 ? (
      <Badge tone="danger" label={t('classes.changes.takeCare', { concerns: namesOf(concerns) })} />
    ) : (
      <Badge tone="muted" label={t('classes.changes.hidden')} />
    );
  }
  const insteadOf = t('classes.changes.insteadOf', { name: localize(original.title, language) });
  return (
    <Badge
      tone="success"
      label={avoidedConcerns.length > 0 ? `${insteadOf} (${namesOf(avoidedConcerns)})` : insteadOf}
    />
  );
}
