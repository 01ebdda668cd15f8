import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useEntitlement } from '../../hooks/subscription/useEntitlement';
import { signIn } from '../../state/actions/account';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/selectors/learner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { LinkRow } from '../settings/LinkRow';
import { SubscriptionRow } from './SubscriptionRow';

/** Who is signed in, or the way to sign in, and the state of the subscription. */
export function AccountCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { manageSubscription } = useServices().links;
  const account = useAppSelector(selectAccount);
  const hasEverSubscribed = useEntitlement({ refetchOnMount: true }).status !== 'none';
  const { data: result, isPending, mutate } = useMutation({ mutationFn: () => dispatch(signIn()) });

  return (
    <>
      {result?.ok === false && result.failure !== 'cancelled' && !account && (
        <Notice tone="danger" message={t(`account.signIn.${result.failure}`)} />
      )}
      <ListGroup>
        {account ? (
          <ListRow
            icon="person"
            title={account.displayName ?? t('account.signedIn')}
            subtitle={account.email ?? undefined}
          />
        ) : (
          <ListRow
            icon="logo-google"
            title={t('account.signIn.title')}
            subtitle={t('account.signIn.hint')}
            trailing={isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : undefined}
            disabled={isPending}
            onPress={mutate}
          />
        )}
        <SubscriptionRow />
        {hasEverSubscribed && manageSubscription ? (
          <LinkRow
            icon="card-outline"
            tone="premium"
            title={t('account.subscription.manage')}
            url={manageSubscription}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
