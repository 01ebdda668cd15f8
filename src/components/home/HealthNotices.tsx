import { useTranslation } from 'react-i18next';
import { retryRefusedRecords } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRefusedRecords } from '../../state/selectors/sync';
import { healthChanged } from '../../state/slices/health';
import { Notice } from '../common/Notice';
import { SaveFailedNotice } from './SaveFailedNotice';

/** Reports failures of saving, syncing and the sign-in. */
export function HealthNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { damageFound, signInEnded } = useAppSelector((state) => state.health);
  const refusedRecords = useAppSelector(selectRefusedRecords);
  const isOverQuota = refusedRecords.some(({ status }) => status === 'overQuota');
  const getNoticeProps = (flag: 'damageFound' | 'signInEnded') => ({
    title: t(`home.notices.${flag}.title`),
    message: t(`home.notices.${flag}.message`),
    onDismiss: () => dispatch(healthChanged({ [flag]: false })),
  });
  return (
    <>
      <SaveFailedNotice />
      {damageFound && <Notice tone="danger" {...getNoticeProps('damageFound')} />}
      {signInEnded && <Notice {...getNoticeProps('signInEnded')} />}
      {refusedRecords.length > 0 && (
        <Notice
          icon="sync"
          title={t('home.notices.refused.title', { count: refusedRecords.length })}
          message={t(isOverQuota ? 'home.notices.refused.overQuota' : 'home.notices.refused.message')}
          action={{ label: t('common.actions.retry'), onPress: () => dispatch(retryRefusedRecords()) }}
        />
      )}
    </>
  );
}
