import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/selectors/learner';
import { settingsChanged } from '../../state/slices/settings';
import { SwitchRow } from '../common/SwitchRow';

interface SoundSwitchProps {
  setting: 'ownMusic' | 'phoneVoice';
  hint: string;
  isAvailable?: boolean;
}

export function SoundSwitch({ setting, hint, isAvailable = true }: SoundSwitchProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SwitchRow
      title={t(`sound.${setting}`)}
      subtitle={hint}
      value={isAvailable && settings[setting]}
      disabled={!isAvailable}
      onChange={(on) => dispatch(settingsChanged({ [setting]: on }))}
    />
  );
}
