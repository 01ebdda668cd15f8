import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectUid } from '../../state/selectors/learner';
import { Notice } from '../common/Notice';

/** Shows for as long as the device's storage refuses a write. */
export function SaveFailedNotice() {
  const { t } = useTranslation();
  const status = useAppSelector((state) => state.health.saveStatus);
  const isGuest = useAppSelector(selectUid) === null;
  if (status === 'saved' || (status === 'historyUnsaved' && isGuest)) return null;
  const key = status === 'failed' ? 'saveFailed' : 'historyUnsaved';
  return (
    <Notice
      tone={status === 'failed' ? 'danger' : 'muted'}
      title={t(`home.notices.${key}.title`)}
      message={t(`home.notices.${key}.message`)}
    />
  );
}
