import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { exportJsonFile } from '../../services/fileExport';
import { showToast } from '../../services/toast';
import { deleteAccount, signOut } from '../../state/actions/account';
import { createDataExport } from '../../state/actions/dataExport';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectUid } from '../../state/selectors/learner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { CancelInStoreNotice } from './CancelInStoreNotice';
import { ConfirmedActionRow } from './ConfirmedActionRow';

export function DataActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUid) !== null;
  return (
    <ListGroup title={t('settings.groups.data')}>
      <ExportRow />
      {isSignedIn && (
        <ConfirmedActionRow stringsKey="account.signOut" icon="log-out-outline" runAction={() => dispatch(signOut())} />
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

function ExportRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPending, mutate } = useMutation({
    mutationFn() {
      const { fileName, json } = dispatch(createDataExport());
      return exportJsonFile(fileName, json);
    },
    onError: () => showToast(t('account.export.failed')),
  });
  return (
    <ListRow
      icon="share-outline"
      title={t('account.export.title')}
      subtitle={t('account.export.hint')}
      trailing={null}
      disabled={isPending}
      onPress={mutate}
    />
  );
}
