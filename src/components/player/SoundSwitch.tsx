import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/selectors/learner';
import { settingsChanged } from '../../state/slices/settings';
import { SwitchRow } from '../common/SwitchRow';

export function SoundSwitch({ setting, hint }: { setting: 'ownMusic' | 'phoneVoice'; hint: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SwitchRow
      title={t(`sound.${setting}`)}
      subtitle={hint}
      value={settings[setting]}
      onChange={(on) => dispatch(settingsChanged({ [setting]: on }))}
    />
  );
}
