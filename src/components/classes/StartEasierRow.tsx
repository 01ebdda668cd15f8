import { useTranslation } from 'react-i18next';
import { setPreferences } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { SwitchRow } from '../common/SwitchRow';

export function StartEasierRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      icon="leaf-outline"
      title={t('goEasy.startEasier')}
      subtitle={t('goEasy.startEasierHint')}
      value={useAppSelector(selectPreferences).startEasier}
      onChange={(startEasier) => dispatch(setPreferences({ startEasier }))}
    />
  );
}
