import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Exercise } from '../../domain/catalogue/exercise';
import type { Variant } from '../../domain/catalogue/variant';
import { useAppSelector } from '../../state/hooks';
import { selectVariantChoices } from '../../state/selectors/learner';
import type { RenditionToggleState } from './useRenditionControls';

/** Switches the paused class to the variant that the learner chooses on the Practice screen above it. */
export function useFollowPracticeChoice(exercise: Exercise, easier: RenditionToggleState): void {
  const isFocused = useIsFocused();
  const choice = useAppSelector((state) => selectVariantChoices(state).get(exercise.id));
  const applyChoice = useEffectEvent((variant: Variant) => {
    if (!isFocused && easier.isOn !== (variant === 'easier')) easier.onToggle();
  });
  useEffect(() => choice && applyChoice(choice), [choice]);
}
