import { useTranslation } from 'react-i18next';
import { LEVELS } from '../../domain/catalogue/vocabulary';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useReminderSummary } from '../../hooks/reminders/useReminderSummary';
import { setPreferences } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { GoEasyRow } from '../classes/GoEasyRow';
import { HiddenLink } from '../classes/HiddenLink';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ChoiceRow } from './ChoiceRow';

export function ClassSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const preferences = useAppSelector(selectPreferences);
  const reminderSummary = useReminderSummary();
  return (
    <ListGroup title={t('settings.groups.classes')}>
      <ChoiceRow
        icon="ribbon-outline"
        title={t('common.level')}
        options={LEVELS.map((value) => ({
          value,
          label: t(`common.levels.${value}`),
          hint: t(`welcome.levelHints.${value}`),
        }))}
        value={preferences.level}
        onChange={(level) => dispatch(setPreferences({ level }))}
      />
      <ListRow
        icon="notifications-outline"
        title={t('reminders.title')}
        value={reminderSummary}
        onPress={() => navigation.navigate('ReminderSetup')}
      />
      <ListRow icon="musical-notes-outline" title={t('sound.title')} onPress={() => navigation.navigate('Sound')} />
      <GoEasyRow />
      <HiddenLink />
    </ListGroup>
  );
}
