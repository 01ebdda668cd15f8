import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { Names } from '../../src/domain/admin/valueNames';
import { Select } from '../components/Select';
import { Field, FieldNote, useErrorLookup, type FormValues, type LabelProps, type PathTo } from './Field';

export interface ControlProps<Value> extends LabelProps {
  name: PathTo<Value>;
}

export function NumberField({ name, label, hint }: ControlProps<number>) {
  const { register } = useFormContext<FormValues>();
  return (
    <Field name={name} label={label} hint={hint}>
      {(control) => (
        <input type="number" min={0} step="any" {...control} {...register(name, { valueAsNumber: true })} />
      )}
    </Field>
  );
}

export function TextField({ name, label, hint }: ControlProps<string>) {
  const { register } = useFormContext<FormValues>();
  return (
    <Field name={name} label={label} hint={hint}>
      {(control) => <input autoComplete="off" {...control} {...register(name)} />}
    </Field>
  );
}

export function SelectField(props: ControlProps<string | null> & { names: Names; nullLabel?: string }) {
  const { name, label, hint, names, nullLabel } = props;
  const { field } = useController<FormValues, typeof name>({ name });
  return (
    <Field name={name} label={label} hint={hint}>
      {(control) => <Select {...control} {...field} options={names} nullLabel={nullLabel} />}
    </Field>
  );
}

export function CheckField({ name, label, hint }: ControlProps<boolean>) {
  const { register } = useFormContext<FormValues>();
  return (
    <div className="check">
      <Field name={name} label={label} hint={hint}>
        {(control) => <input type="checkbox" {...control} {...register(name)} />}
      </Field>
    </div>
  );
}

/** Preserves selection order, and displays it if `isRanked` is set. */
export function ChipsField(props: ControlProps<string[]> & { names: Names; isRanked?: boolean }) {
  const { name, label, hint, names, isRanked } = props;
  const { value, onChange, ref } = useController<FormValues, typeof name>({ name }).field;
  const selected: string[] = value;
  const errorMessage = useErrorLookup()(name);
  const toggleOption = (option: string) =>
    onChange(selected.includes(option) ? selected.filter((other) => other !== option) : [...selected, option]);
  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <div className="chips">
        {Object.entries(names).map(([option, text], index) => (
          <label key={option} className="chip">
            <input
              type="checkbox"
              ref={index === 0 ? ref : null}
              checked={selected.includes(option)}
              onChange={() => toggleOption(option)}
            />
            {text}
            {isRanked && selected.includes(option) && <span className="count">{selected.indexOf(option) + 1}</span>}
          </label>
        ))}
      </div>
      <FieldNote errorMessage={errorMessage} hint={hint} />
    </fieldset>
  );
}

function parseAliases(text: string): string[] {
  return text
    .split(',')
    .map((alias) => alias.trim())
    .filter(Boolean);
}

/** Edits `aliases` as comma-separated text. */
export function AliasesField({ label }: LabelProps) {
  const { field } = useController<FormValues, 'aliases'>({ name: 'aliases' });
  const [typedText, setTypedText] = useState('');
  const joinedText = field.value.join(', ');
  function handleTextChange(text: string) {
    setTypedText(text);
    field.onChange(parseAliases(text));
  }
  return (
    <Field
      name="aliases"
      label={label}
      hint="What else a learner might search for, in any language, with commas between."
    >
      {(control) => (
        <input
          {...control}
          {...field}
          value={parseAliases(typedText).join(', ') === joinedText ? typedText : joinedText}
          onChange={({ target }) => handleTextChange(target.value)}
        />
      )}
    </Field>
  );
}
