import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../common/ListGroup';
import { Sheet, type SheetProps } from '../../common/Sheet';
import { MirrorSwitch } from './MirrorSwitch';
import { SettingSwitch } from './SettingSwitch';
import { SoundSettings } from './SoundSettings';

export function PlayerSettings() {
  return (
    <>
      <ListGroup>
        <MirrorSwitch />
        <SettingSwitch setting="showCaptions" />
        <SettingSwitch setting="showCount" />
      </ListGroup>
      <SoundSettings />
    </>
  );
}

export function PlayerSettingsSheet(props: Pick<SheetProps, 'visible' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sound.title')} {...props}>
      <PlayerSettings />
    </Sheet>
  );
}
