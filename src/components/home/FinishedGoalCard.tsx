import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import type { Enrollment } from '../../domain/goals/enrollment';
import { localize } from '../../domain/language';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectIsShortened } from '../../state/selectors/goals';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function FinishedGoalCard({ goal, enrollment }: { goal: Programme; enrollment: Enrollment }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const isShortened = useAppSelector((state) => selectIsShortened(state, enrollment));
  return (
    <ListGroup>
      <ListRow
        icon="ribbon"
        tone="success"
        title={t('home.finished.title', { title: localize(goal.title, language) })}
        subtitle={t(isShortened ? 'home.finished.shortened' : 'home.finished.message')}
        onPress={() => navigation.navigate('GoalDetail', { programmeId: goal.id })}
      />
    </ListGroup>
  );
}
