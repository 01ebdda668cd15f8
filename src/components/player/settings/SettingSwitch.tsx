import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/selectors/learner';
import { settingsChanged } from '../../../state/slices/settings';
import { SwitchRow } from '../../common/SwitchRow';

interface SettingSwitchProps {
  setting: 'ownMusic' | 'phoneVoice' | 'showCaptions' | 'showCount';
  hint?: string;
}

export function SettingSwitch({ setting, hint }: SettingSwitchProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SwitchRow
      title={t(`sound.${setting}`)}
      subtitle={hint}
      value={settings[setting]}
      onChange={(isOn) => dispatch(settingsChanged({ [setting]: isOn }))}
    />
  );
}
