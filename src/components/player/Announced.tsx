import { View, type ViewProps } from 'react-native';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAnnouncement } from '../common/useAnnouncement';

/** Content that a screen reader reads out when it appears or changes: by its role in a browser, by request on a phone. */
export function Announced({ message, ...props }: ViewProps & { role: 'alert' | 'status'; message: string }) {
  useAnnouncement(message);
  return <View accessible aria-label={message} accessibilityLanguage={useLanguage()} {...props} />;
}
