import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInFailure } from '../../services/auth/AuthService';
import { signIn } from '../../state/actions/account';
import { useAppDispatch } from '../../state/hooks';
import { settingsChanged } from '../../state/slices/settings';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Row } from '../common/Stack';

export function WelcomeActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signInState, setSignInState] = useState<'idle' | 'busy' | SignInFailure>('idle');
  const enter = () => dispatch(settingsChanged({ welcomed: true }));

  async function continueWithGoogle() {
    setSignInState('busy');
    const result = await dispatch(signIn());
    if (result.ok) enter();
    else setSignInState(result.failure);
  }

  return (
    <>
      {(signInState === 'failed' || signInState === 'unavailable') && (
        <Notice tone="danger" message={t(`welcome.signIn.${signInState}`)} />
      )}
      <Row gap="xxs" wrap>
        <Button
          label={t('welcome.google')}
          icon="logo-google"
          grow
          busy={signInState === 'busy'}
          onPress={() => void continueWithGoogle()}
        />
        <Button label={t('welcome.skip')} variant="text" grow onPress={enter} />
      </Row>
    </>
  );
}
