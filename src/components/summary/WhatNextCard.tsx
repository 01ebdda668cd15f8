import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Programme } from '../../domain/catalogue/programme';
import { localize } from '../../domain/language';
import { nextGoals } from '../../domain/player/nextGoals';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useEnrollments } from '../../hooks/goals/useGoals';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { radius } from '../../theme/tokens';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ProgrammeCover } from '../common/ProgrammeCover';

export function WhatNextCard({ finished }: { finished: Programme }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { level } = useAppSelector(selectPreferences);
  const suggestions = nextGoals(useCatalogue().goals, useEnrollments(), level);
  const open = ({ id }: Programme) => navigation.popTo('GoalDetail', { programmeId: id });
  return (
    <ListGroup title={t('summary.next.title')}>
      {suggestions.map((goal) => (
        <ListRow
          key={goal.id}
          leading={<ProgrammeCover programme={goal} style={styles.cover} />}
          title={localize(goal.title, language)}
          subtitle={t('common.days', { count: goal.days })}
          onPress={() => open(goal)}
        />
      ))}
      <ListRow icon="repeat" title={t('summary.next.again')} onPress={() => open(finished)} />
      <ListRow icon="options-outline" title={t('summary.next.build')} onPress={() => navigation.popTo('Builder')} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ cover: { width: 72, borderRadius: radius.sm } });
