import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openNotificationSettings } from '../../services/notificationSettings';
import { Notice } from '../common/Notice';

/** Offers the system settings, and gives instructions where they cannot be opened, as in a browser. */
export function PermissionNotice({ onRecheck }: { onRecheck: () => void }) {
  const { t } = useTranslation();
  const [openFailed, setOpenFailed] = useState(false);
  const openSettings = () => void openNotificationSettings().catch(() => setOpenFailed(true));
  return (
    <Notice
      tone="danger"
      icon="notifications-off"
      title={t('reminders.denied.title')}
      message={t(openFailed ? 'reminders.denied.manual' : 'reminders.denied.message')}
      action={
        openFailed
          ? { label: t('reminders.denied.checkAgain'), onPress: onRecheck }
          : { label: t('reminders.denied.action'), onPress: openSettings }
      }
    />
  );
}
