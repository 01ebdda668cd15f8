import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getEasierOffer, getHarderOffer, RATINGS, type Rating } from '../../domain/classes/feedback';
import type { ClassPlan } from '../../domain/classes/request';
import { usePlanningContext } from '../../hooks/classes/useClassPlan';
import { rateClass } from '../../state/actions/feedback';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { Card } from '../common/Card';
import { ChoiceChips } from '../common/Chips';
import { Text } from '../common/Text';
import { OfferNotice } from './OfferNotice';
import { PainQuestion } from './PainQuestion';

/** Asks how the class felt, and offers the change that suits the answer. */
export function FeedbackCard({ plan, attemptId }: { plan: ClassPlan; attemptId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const context = usePlanningContext();
  const { tooEasyAttemptId } = useAppSelector(selectPreferences);
  // Read once, because rating this class overwrites it.
  const [wasPreviousTooEasy] = useState(tooEasyAttemptId !== null && tooEasyAttemptId !== attemptId);
  const [rating, setRating] = useState<Rating | null>(null);

  function handleChange(value: Rating) {
    setRating(value);
    dispatch(rateClass(attemptId, value));
  }

  return (
    <Card>
      <Text preset="strong" role="heading">
        {t('feedback.question')}
      </Text>
      <ChoiceChips
        label={t('feedback.question')}
        options={RATINGS.map((value) => ({ value, label: t(`feedback.ratings.${value}`) }))}
        value={rating}
        onChange={handleChange}
      />
      {rating === 'tooEasy' && (
        <OfferNotice
          plan={plan}
          offer={wasPreviousTooEasy ? getHarderOffer(plan, context) : null}
          fallbackMessage={t(wasPreviousTooEasy ? 'feedback.replies.hardest' : 'feedback.replies.tooEasyOnce')}
        />
      )}
      {rating === 'tooHard' && (
        <OfferNotice
          plan={plan}
          offer={getEasierOffer(plan, context)}
          fallbackMessage={t('feedback.replies.easiest')}
        />
      )}
      {rating === 'pain' && <PainQuestion plan={plan} />}
    </Card>
  );
}
