import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

interface ConfirmedActionRowProps {
  stringsKey: 'account.signOut' | 'account.delete' | 'account.leftovers';
  icon: IconName;
  subtitle?: string;
  destructive?: boolean;
  /** Resolves to whether the action succeeded. Success unmounts the row. */
  runAction: () => Promise<boolean>;
  /** Shown in the sheet, above its buttons. */
  children?: ReactNode;
}

export function ConfirmedActionRow({
  stringsKey,
  icon,
  subtitle,
  destructive,
  runAction,
  children,
}: ConfirmedActionRowProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const mutation = useMutation({ mutationFn: runAction });
  const failed = mutation.isError || mutation.data === false;

  function closeSheet() {
    setOpen(false);
    if (failed) mutation.reset();
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={destructive ? 'danger' : undefined}
        title={t(`${stringsKey}.title`)}
        subtitle={subtitle}
        trailing={null}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        // A failure reopens a sheet that was closed while the action was pending.
        visible={open || failed}
        onClose={closeSheet}
        title={t(`${stringsKey}.question`)}
        message={t(`${stringsKey}.message`)}
        confirmLabel={t(`${stringsKey}.confirm`)}
        cancelLabel={mutation.isPending ? t('common.actions.close') : undefined}
        onConfirm={mutation.mutate}
        destructive={destructive}
        busy={mutation.isPending}
      >
        {children}
        {failed && <Notice tone="danger" message={t(`${stringsKey}.failed`)} />}
      </ConfirmSheet>
    </>
  );
}
