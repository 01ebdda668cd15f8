import { useTranslation } from 'react-i18next';
import { CancelInStoreNotice } from '../components/account/CancelInStoreNotice';
import { Screen } from '../components/common/Screen';
import { WelcomeActions } from '../components/welcome/WelcomeActions';
import { WelcomeChoices } from '../components/welcome/WelcomeChoices';
import { WelcomeHero } from '../components/welcome/WelcomeHero';
import { useAppSelector } from '../state/hooks';
import { selectSettings } from '../state/selectors/learner';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { accountDeleted } = useAppSelector(selectSettings);
  return (
    <Screen footer={<WelcomeActions />}>
      {accountDeleted && <CancelInStoreNotice title={t('account.delete.done')} />}
      <WelcomeHero />
      <WelcomeChoices />
    </Screen>
  );
}
