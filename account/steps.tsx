import { useEffect, useRef, useTransition, type ReactNode } from 'react';
import { AuthPage } from '../admin/components/AuthPage';
import { Button } from '../admin/components/Button';
import { Notice } from '../admin/components/Notice';
import { STORE_SUBSCRIPTION_URLS } from '../src/services/storeUrls';
import type { DeletionState } from './deletion';
import { useStrings } from './usePageLanguage';

type StepState<Step> = Extract<DeletionState, { step: Step }>;

function StepCard({ title, children }: { title: string; children: ReactNode }) {
  const container = useRef<HTMLDivElement>(null);
  // A new step replaces the focused button, so the focus and the viewport move to its start.
  useEffect(() => {
    container.current?.focus();
    scrollTo(0, 0);
  }, []);
  return (
    <div ref={container} tabIndex={-1}>
      <title>{`${title} · Aplomb`}</title>
      <AuthPage title={title}>{children}</AuthPage>
    </div>
  );
}

function SubscriptionNotice() {
  const storeLinks = (
    <>
      <a href={STORE_SUBSCRIPTION_URLS.ios} target="_blank" rel="noreferrer">
        App Store
      </a>
      <a href={STORE_SUBSCRIPTION_URLS.android} target="_blank" rel="noreferrer">
        Google Play
      </a>
    </>
  );
  return (
    <Notice tone="premium" actions={storeLinks}>
      {useStrings().subscription}
    </Notice>
  );
}

export function SignInStep({ error, email, onSignIn }: StepState<'signIn'> & { onSignIn: () => void }) {
  const strings = useStrings();
  return (
    <StepCard title={strings.title}>
      {error && (
        <Notice tone="danger">
          {email && <strong>{email}</strong>}
          <p>{strings.errors[error]}</p>
        </Notice>
      )}
      <p>{strings.intro}</p>
      <Button variant="primary" onClick={onSignIn}>
        {strings.signIn}
      </Button>
      <p className="muted">{strings.scope}</p>
      <SubscriptionNotice />
    </StepCard>
  );
}

interface ConfirmStepProps extends StepState<'confirm'> {
  onDelete: () => Promise<void>;
  onCancel: () => void;
}

export function ConfirmStep({ user, error, onDelete, onCancel }: ConfirmStepProps) {
  const strings = useStrings();
  const [isDeleting, startDeleting] = useTransition();
  return (
    <StepCard title={strings.confirmTitle}>
      <p>
        {strings.signedInAs} <strong>{user.email}</strong>
      </p>
      <p className="muted">{strings.scope}</p>
      <p>{strings.irreversible}</p>
      <SubscriptionNotice />
      {error && !isDeleting && <Notice tone="danger">{strings.errors[error]}</Notice>}
      <Button variant="primary" busy={isDeleting} onClick={() => startDeleting(onDelete)}>
        {isDeleting ? strings.deleting : strings.confirm}
      </Button>
      <Button disabled={isDeleting} onClick={onCancel}>
        {strings.cancel}
      </Button>
    </StepCard>
  );
}

export function DeletedStep() {
  const strings = useStrings();
  return (
    <StepCard title={strings.deletedTitle}>
      <p>{strings.deleted}</p>
      <SubscriptionNotice />
    </StepCard>
  );
}

export function UnavailableStep() {
  const strings = useStrings();
  return (
    <StepCard title={strings.title}>
      <p>{strings.unavailable}</p>
    </StepCard>
  );
}
