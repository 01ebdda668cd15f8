import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../domain/language';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useFormatBytes } from '../../hooks/downloads/useFormatBytes';
import { useLanguage } from '../../i18n/I18nProvider';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { chooseLanguage } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectDownloadedBytes } from '../../state/selectors/downloads';
import { selectSettings } from '../../state/selectors/learner';
import { settingsChanged, THEME_PREFERENCES } from '../../state/slices/settings';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ChoiceRow } from './ChoiceRow';

export function AppSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const settings = useAppSelector(selectSettings);
  const downloadedBytes = useAppSelector(selectDownloadedBytes);
  const formatBytes = useFormatBytes();
  return (
    <ListGroup title={t('settings.groups.app')}>
      <ChoiceRow
        icon="language-outline"
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={(value) => dispatch(chooseLanguage(value))}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => dispatch(settingsChanged({ theme }))}
      />
      <ListRow
        icon="download-outline"
        title={t('downloads.title')}
        value={downloadedBytes > 0 ? formatBytes(downloadedBytes) : undefined}
        onPress={() => navigation.navigate('Downloads')}
      />
    </ListGroup>
  );
}
