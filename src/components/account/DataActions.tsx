import { useTranslation } from 'react-i18next';
import { deleteAccount, signOut } from '../../state/actions/account';
import { eraseSignedOutAccounts } from '../../state/actions/erasure';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectUid } from '../../state/selectors/learner';
import { selectSignedOutRecordCount, selectUnsyncedChangeCount } from '../../state/selectors/sync';
import { ListGroup } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { CancelInStoreNotice } from './CancelInStoreNotice';
import { ConfirmedActionRow } from './ConfirmedActionRow';
import { ExportRow } from './ExportRow';

export function DataActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUid) !== null;
  const leftoverCount = useAppSelector(selectSignedOutRecordCount);
  return (
    <ListGroup title={t('settings.groups.data')}>
      <ExportRow />
      {leftoverCount > 0 && (
        <ConfirmedActionRow
          stringsKey="account.leftovers"
          icon="cloud-offline-outline"
          subtitle={t('account.leftovers.hint', { count: leftoverCount })}
          destructive
          runAction={() => dispatch(eraseSignedOutAccounts())}
        />
      )}
      {isSignedIn && (
        <ConfirmedActionRow stringsKey="account.signOut" icon="log-out-outline" runAction={() => dispatch(signOut())}>
          <UnsyncedChangesNotice />
        </ConfirmedActionRow>
      )}
      {isSignedIn && (
        <ConfirmedActionRow
          stringsKey="account.delete"
          icon="trash-outline"
          destructive
          runAction={() => dispatch(deleteAccount())}
        >
          <CancelInStoreNotice />
        </ConfirmedActionRow>
      )}
    </ListGroup>
  );
}

function UnsyncedChangesNotice() {
  const { t } = useTranslation();
  const count = useAppSelector(selectUnsyncedChangeCount);
  if (count === 0) return null;
  return (
    <Notice
      icon="cloud-offline"
      title={t('account.signOut.unsynced.title', { count })}
      message={t('account.signOut.unsynced.message')}
    />
  );
}
