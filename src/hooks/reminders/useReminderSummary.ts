import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectReminder } from '../../state/selectors/learner';
import { selectNotificationPermission } from '../../state/selectors/notifications';

/** The reminder's time, or the reason that none will arrive on this device. */
export function useReminderSummary(): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const { push } = useServices();
  const reminder = useAppSelector(selectReminder);
  const permission = useAppSelector(selectNotificationPermission);
  if (!push) return t('reminders.summary.unavailable');
  if (!reminder?.enabled) return t('reminders.summary.off');
  return permission === 'denied' ? t('reminders.summary.blocked') : formats.localTime(reminder.localTime);
}
