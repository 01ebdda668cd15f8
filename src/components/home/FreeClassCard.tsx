import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { ClassRequest } from '../../domain/classes/request';
import { findFreeSpecial } from '../../domain/goals/proposals';
import { localize } from '../../domain/language';
import { timeOfDayAt } from '../../domain/timeOfDay';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useClassFacts } from '../../hooks/classes/useClassFacts';
import { useStartClass } from '../../hooks/classes/useStartClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectWallClock } from '../../state/selectors/deviceStatus';
import { Button } from '../common/Button';
import { Facts } from '../common/Facts';
import { HeroCard } from './HeroCard';

/** Leads Home while the goal's next day is locked: a free special, or else the goal's own free day. */
export function FreeClassCard({ goal }: { goal: Programme }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const startClass = useStartClass();
  const timeOfDay = useAppSelector((state) => timeOfDayAt(selectWallClock(state).time));
  const special = findFreeSpecial(useCatalogue().specials, timeOfDay);
  const programme = special ?? goal;
  const request: ClassRequest = special
    ? { source: 'special', programmeId: special.id }
    : { source: 'goal', programmeId: goal.id, dayIndex: 1 };
  const facts = useClassFacts(request);
  return (
    <HeroCard
      programme={programme}
      overline={t('home.locked.lead')}
      summary={<Facts of={facts} />}
      details={{
        label: t('specials.details', { title: localize(programme.title, language) }),
        onPress: () => navigation.navigate('ClassPreview', { request }),
      }}
    >
      <Button
        label={special ? t('common.actions.start') : t('goals.repeat', { day: 1 })}
        icon="play"
        onPress={() => startClass(request)}
      />
    </HeroCard>
  );
}
