import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPainOffer, PAIN_AREAS, type PainArea } from '../../domain/classes/feedback';
import type { ClassPlan } from '../../domain/classes/request';
import { usePlanningContext } from '../../hooks/classes/useClassPlan';
import { ChoiceChips } from '../common/Chips';
import { Notice } from '../common/Notice';
import { ScrollIntoView } from '../common/ScrollIntoView';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { OfferNotice } from './OfferNotice';

export function PainQuestion({ plan }: { plan: ClassPlan }) {
  const { t } = useTranslation();
  const context = usePlanningContext();
  const [area, setArea] = useState<PainArea | null>(null);
  return (
    <>
      <ScrollIntoView>
        <Column>
          <Notice tone="danger" icon="medkit" message={t('feedback.pain.advice')} />
          <Text preset="strong" role="heading">
            {t('feedback.pain.question')}
          </Text>
          <ChoiceChips
            label={t('feedback.pain.question')}
            options={PAIN_AREAS.map((value) => ({ value, label: t(`feedback.pain.areas.${value}`) }))}
            value={area}
            onChange={setArea}
          />
        </Column>
      </ScrollIntoView>
      {area && (
        <OfferNotice
          key={area}
          plan={plan}
          offer={getPainOffer(area, context)}
          fallbackMessage={t('feedback.replies.hideExercise')}
        />
      )}
    </>
  );
}
