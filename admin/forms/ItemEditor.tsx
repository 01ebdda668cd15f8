import { useEffect, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { titleOf, type Item } from '../../src/domain/admin/draft';
import type { FieldProblem } from '../../src/domain/admin/problems';
import { ConfirmButton } from '../components/ConfirmButton';
import { EmptyCard, Page } from '../components/Page';
import { formatDateTime } from '../formats';
import { ITEM_NAMES } from '../labels';
import type { Draft } from '../queries';
import { NEW_ITEM } from '../route';
import { ProblemsContext } from './Field';
import { SaveBar } from './SaveBar';
import { useItemEditing, type EditTarget } from './useItemEditing';

export interface EditorProps {
  id: string;
  /** Name of the form field to focus. */
  focus: string | undefined;
  draft: Draft;
}

interface ItemEditorProps extends EditTarget, Pick<EditorProps, 'focus'> {
  findProblems: (values: Item) => FieldProblem[];
  removalWarning: string;
  children: ReactNode;
}

export function ItemEditor({ focus, findProblems, removalWarning, children, ...target }: ItemEditorProps) {
  const editing = useItemEditing(target);
  const { form, values, base, latest } = editing;
  const noun = ITEM_NAMES[target.kind];
  // Publish validation starts after the first save.
  const problems = base ? findProblems(values) : [];

  useEffect(() => {
    if (focus) document.getElementsByName(focus)[0]?.focus();
  }, [focus]);

  if (target.id !== NEW_ITEM && !base && !editing.isChanged) {
    return (
      <Page title={`No such ${noun}`} parent={target.kind}>
        <EmptyCard
          icon="search"
          title="It is not in the draft"
          description="It may have been removed. Look for it in the list."
        />
      </Page>
    );
  }

  const remove = latest && (
    <ConfirmButton
      variant="danger"
      icon="bin"
      dialogTitle={`Remove “${titleOf(latest.item)}”?`}
      message={removalWarning}
      confirmLabel={`Remove ${noun}`}
      disabled={editing.isBusy}
      onConfirm={editing.remove}
    >
      Remove
    </ConfirmButton>
  );
  return (
    <Page
      title={base ? titleOf(base.item) : `New ${noun}`}
      description={
        latest
          ? `${latest.item.id} · saved by ${latest.updatedBy} on ${formatDateTime(latest.updatedAt)}`
          : 'You can save it unfinished. Learners see nothing until you publish.'
      }
      parent={target.kind}
      actions={remove}
    >
      <FormProvider {...form}>
        <ProblemsContext value={problems}>
          <form className="stack" noValidate onSubmit={(event) => void editing.save(event)}>
            {children}
            <SaveBar editing={editing} problems={problems} />
          </form>
        </ProblemsContext>
      </FormProvider>
    </Page>
  );
}
