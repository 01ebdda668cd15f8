import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FIELD_NAMES, type Names } from '../labels';
import { Field, useFieldError, type Fields, type LabelProps, type PathTo } from './Field';

export function NumberField({ name, ...labels }: LabelProps & { name: PathTo<number> }) {
  const { register } = useFormContext<Fields>();
  return (
    <Field name={name} {...labels}>
      {(control) => (
        <input type="number" min={0} step="any" {...control} {...register(name, { valueAsNumber: true })} />
      )}
    </Field>
  );
}

interface Choice<Value> {
  name: PathTo<Value> & keyof Fields;
  hint?: string;
}

/** `none` is the label of the null option of a nullable field. */
export function SelectField({ name, hint, options, none }: Choice<string | null> & { options: Names; none?: string }) {
  const { field } = useController<Fields, typeof name>({ name });
  return (
    <Field name={name} label={FIELD_NAMES[name]} hint={hint}>
      {(control) => (
        <select
          {...control}
          {...field}
          value={field.value ?? ''}
          onChange={({ target }) => field.onChange(target.value || null)}
        >
          {none && <option value="">{none}</option>}
          {Object.entries(options).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

export function CheckField({ name, hint }: Choice<boolean>) {
  const { register } = useFormContext<Fields>();
  return (
    <div className="check">
      <Field name={name} label={FIELD_NAMES[name]} hint={hint}>
        {(control) => <input type="checkbox" {...control} {...register(name)} />}
      </Field>
    </div>
  );
}

/** Preserves selection order, and displays it if `ranked` is set. */
export function ChipsField({ name, hint, options, ranked }: Choice<string[]> & { options: Names; ranked?: boolean }) {
  const { value, onChange, ref } = useController<Fields, typeof name>({ name }).field;
  const selected: string[] = value;
  const errorMessage = useFieldError(name);
  const toggleOption = (option: string) =>
    onChange(selected.includes(option) ? selected.filter((other) => other !== option) : [...selected, option]);
  return (
    <fieldset className="field">
      <legend>{FIELD_NAMES[name]}</legend>
      <div className="chips">
        {Object.entries(options).map(([option, text], index) => (
          <label key={option} className="chip">
            <input
              type="checkbox"
              ref={index === 0 ? ref : null}
              checked={selected.includes(option)}
              onChange={() => toggleOption(option)}
            />
            {text}
            {ranked && selected.includes(option) && <span className="count">{selected.indexOf(option) + 1}</span>}
          </label>
        ))}
      </div>
      <p className={errorMessage ? 'error-text' : 'hint'}>{errorMessage ?? hint}</p>
    </fieldset>
  );
}

/** Edits a string array as comma-separated text. */
export function NamesField({ name, hint }: Choice<string[]>) {
  const { field } = useController<Fields, typeof name>({ name });
  const [typed, setTyped] = useState('');
  const parseNames = (text: string) =>
    text
      .split(',')
      .map((part) => part.trim())
      .filter(Boolean);
  const joined = field.value.join(', ');
  function handleTextChange(text: string) {
    setTyped(text);
    field.onChange(parseNames(text));
  }
  return (
    <Field name={name} label={FIELD_NAMES[name]} hint={hint}>
      {(control) => (
        <input
          {...control}
          {...field}
          value={parseNames(typed).join(', ') === joined ? typed : joined}
          onChange={({ target }) => handleTextChange(target.value)}
        />
      )}
    </Field>
  );
}
