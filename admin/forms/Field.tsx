import { createContext, use, useId, type ReactNode } from 'react';
import { useFormContext, useFormState, type FieldPath, type FieldPathByValue } from 'react-hook-form';
import type { Item } from '../../src/domain/admin/draft';
import type { FieldProblem } from '../../src/domain/admin/problems';

/** The fields of both forms, which share their controls. */
export type Fields = Omit<Item<'exercises'>, 'kind'> & Omit<Item<'programmes'>, 'kind'> & Pick<Item, 'kind'>;
export type PathTo<Value> = FieldPathByValue<Fields, Value>;

/** Publish validation results for the open item. Unlike form errors, they do not block saving. */
export const ProblemsContext = createContext<readonly FieldProblem[]>([]);

export function useFieldError(name: FieldPath<Fields>): string | undefined {
  const { error } = useFormContext<Fields>().getFieldState(name, useFormState<Fields>({ name }));
  return error?.message ?? use(ProblemsContext).find(({ field }) => field === name)?.message;
}

export interface LabelProps {
  label: ReactNode;
  hint?: string;
}

interface FieldProps extends LabelProps {
  name: FieldPath<Fields>;
  children: (control: { id: string; 'aria-invalid': boolean; 'aria-describedby': string }) => ReactNode;
}

export function Field({ name, label, hint, children }: FieldProps) {
  const [id, noteId] = [useId(), useId()];
  const errorMessage = useFieldError(name);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-invalid': errorMessage !== undefined, 'aria-describedby': noteId })}
      <p id={noteId} className={errorMessage ? 'error-text' : 'hint'}>
        {errorMessage ?? hint}
      </p>
    </div>
  );
}
