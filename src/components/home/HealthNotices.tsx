import { useTranslation } from 'react-i18next';
import { retryRefused } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRefused } from '../../state/selectors/learner';
import { healthChanged } from '../../state/slices/health';
import { Notice } from '../common/Notice';

/** Trouble with saving, syncing or the sign-in. */
export function HealthNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const health = useAppSelector((state) => state.health);
  const refusedCount = useAppSelector((state) => selectRefused(state).length);
  const words = (trouble: keyof typeof health) => ({
    title: t(`home.notices.${trouble}.title`),
    message: t(`home.notices.${trouble}.message`),
  });
  return (
    <>
      {health.saveFailed && <Notice tone="danger" {...words('saveFailed')} />}
      {health.damageFound && (
        <Notice
          tone="danger"
          {...words('damageFound')}
          onDismiss={() => dispatch(healthChanged({ damageFound: false }))}
        />
      )}
      {health.signInEnded && (
        <Notice {...words('signInEnded')} onDismiss={() => dispatch(healthChanged({ signInEnded: false }))} />
      )}
      {refusedCount > 0 && (
        <Notice
          icon="sync"
          title={t('home.notices.refused.title', { count: refusedCount })}
          message={t('home.notices.refused.message')}
          action={{ label: t('common.actions.retry'), onPress: () => dispatch(retryRefused()) }}
        />
      )}
    </>
  );
}
