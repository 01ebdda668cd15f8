import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedbackOffer } from '../../domain/classes/feedback';
import type { ClassPlan } from '../../domain/classes/request';
import { localize, type Language } from '../../domain/language';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { applyAdjustment } from '../../state/actions/feedback';
import { useAppDispatch } from '../../state/hooks';
import { Notice } from '../common/Notice';
import { ScrollIntoView } from '../common/ScrollIntoView';

interface OfferNoticeProps {
  plan: ClassPlan;
  offer: FeedbackOffer | null;
  /** Shown when `offer` is null. */
  fallbackMessage: string;
}

export function OfferNotice(props: OfferNoticeProps) {
  return (
    <ScrollIntoView>
      <OfferContent {...props} />
    </ScrollIntoView>
  );
}

function OfferContent({ plan, offer, fallbackMessage }: OfferNoticeProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isAccepted, setIsAccepted] = useState(false);
  if (isAccepted) return <Notice tone="success" message={t('feedback.accepted')} />;
  if (!offer) return <Notice message={fallbackMessage} />;

  const acceptOffer = () => {
    if (offer.type === 'course') return navigation.popTo('GoalDetail', { programmeId: offer.programme.id });
    dispatch(applyAdjustment(offer, plan));
    setIsAccepted(true);
  };
  const { message, label } = getOfferTexts(offer, t, language);
  return <Notice message={message} action={{ label, onPress: acceptOffer }} />;
}

function getOfferTexts(offer: FeedbackOffer, t: TFunction, language: Language): { message: string; label: string } {
  const translateOffer = (key: 'easier' | 'standard' | 'level' | 'course' | 'goEasy', name = '') => ({
    message: t(`feedback.offers.${key}.message`, { name }),
    label: t(`feedback.offers.${key}.label`),
  });
  switch (offer.type) {
    case 'variant':
      return translateOffer(offer.variant);
    case 'level':
      return translateOffer('level', t(`common.levels.${offer.level}`));
    case 'course':
      return translateOffer('course', localize(offer.programme.title, language));
    case 'goEasy':
      return translateOffer('goEasy', t(`goEasy.choices.${offer.concern}`));
  }
}
