import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Programme } from '../../domain/catalogue/programme';
import { localize } from '../../domain/language';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useProposedGoals } from '../../hooks/goals/useGoals';
import { useLanguage } from '../../i18n/I18nProvider';
import { radius } from '../../theme/tokens';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { GoalFacts } from '../goals/GoalFacts';

const MAX_PROPOSAL_COUNT = 2;

export function WhatNextCard({ finished }: { finished: Programme }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const proposedGoals = useProposedGoals().slice(0, MAX_PROPOSAL_COUNT);
  const openGoal = ({ id }: Programme) => navigation.popTo('GoalDetail', { programmeId: id });
  return (
    <ListGroup title={t('summary.next.title')}>
      {proposedGoals.map((goal) => (
        <ListRow
          key={goal.id}
          leading={<ProgrammeCover programme={goal} style={styles.cover} />}
          title={localize(goal.title, language)}
          note={<GoalFacts goal={goal} />}
          onPress={() => openGoal(goal)}
        />
      ))}
      <ListRow icon="repeat" title={t('summary.next.again')} onPress={() => openGoal(finished)} />
      <ListRow icon="options-outline" title={t('summary.next.build')} onPress={() => navigation.popTo('Builder')} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ cover: { width: 72, borderRadius: radius.sm } });
