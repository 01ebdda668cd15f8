import { useId, type ReactNode } from 'react';
import { get, useFormState, type FieldPathByValue } from 'react-hook-form';
import type { DraftExercise, DraftProgramme, DraftTerm } from '../../src/domain/admin/draftSchemas';
import { useEditorState } from './editorContext';

/** The fields of all three forms, which share their controls. */
export type FormValues = Omit<DraftExercise, 'kind'> & Omit<DraftProgramme, 'kind'> & DraftTerm & { kind: string };
export type PathTo<Value> = FieldPathByValue<FormValues, Value>;

/** The error of a list member is nested under its index. */
function findErrorMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  return 'message' in error ? String(error.message) : Object.values(error).map(findErrorMessage).find(Boolean);
}

/** Returns a look-up of a field's form error, or else its publishing problem, including those of nested fields. */
export function useErrorLookup(): (name: string) => string | undefined {
  const { errors } = useFormState();
  const { problems } = useEditorState();
  return (name) =>
    findErrorMessage(get(errors, name)) ?? problems.find(({ field }) => `${field}.`.startsWith(`${name}.`))?.message;
}

export interface LabelProps {
  label: ReactNode;
  hint?: string;
}

export function FieldNote({ id, errorMessage, hint }: { id?: string; errorMessage?: string; hint?: string }) {
  return (
    <p id={id} className={errorMessage ? 'error-text' : 'hint'}>
      {errorMessage ?? hint}
    </p>
  );
}

interface FieldProps extends LabelProps {
  name: string;
  children: (control: { id: string; name: string; 'aria-invalid': boolean; 'aria-describedby': string }) => ReactNode;
}

export function Field({ name, label, hint, children }: FieldProps) {
  const [id, noteId] = [useId(), useId()];
  const errorMessage = useErrorLookup()(name);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, name, 'aria-invalid': errorMessage !== undefined, 'aria-describedby': noteId })}
      <FieldNote id={noteId} errorMessage={errorMessage} hint={hint} />
    </div>
  );
}
