import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../../services/toast';

/** Opens `url` outside the app. Shows the address when no app handles it, as with `mailto:` and no mail app. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => showToast(t('settings.linkFailed', { address: url.replace('mailto:', '') })));
  };
}
