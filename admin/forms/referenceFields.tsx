import { useController, useWatch } from 'react-hook-form';
import type { ItemKind } from '../../src/domain/admin/item';
import type { ItemSummary } from '../../src/domain/admin/overview';
import { TERM_SECTION_NAMES } from '../../src/domain/admin/valueNames';
import { IconButton } from '../components/Button';
import { useDraftIndex } from '../draftIndex';
import { buildHref } from '../route';
import { SelectField, type ControlProps } from './controls';
import { FieldNote, useErrorLookup, type FormValues } from './Field';
import { ItemPicker } from './ItemPicker';

interface ReferenceFieldProps extends ControlProps<string | null> {
  target: ItemKind;
  candidates: readonly ItemSummary[];
}

export function ReferenceField({ name, label, hint, target, candidates }: ReferenceFieldProps) {
  const { getTitle } = useDraftIndex();
  const selectedId = useWatch<FormValues, typeof name>({ name });
  const names = Object.fromEntries(candidates.map(({ id, title }) => [id, title]));
  // A broken reference stays visible, so that the editor sees what to replace.
  if (selectedId) names[selectedId] ??= getTitle({ kind: target, id: selectedId });
  return <SelectField name={name} label={label} hint={hint} names={names} nullLabel="None" />;
}

export function TermsField({ name, label, hint }: ControlProps<string[]>) {
  const { terms, getTitle } = useDraftIndex();
  const { field } = useController<FormValues, typeof name>({ name });
  const selectedIds: string[] = field.value;
  const errorMessage = useErrorLookup()(name);
  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <ul className="chips">
        {selectedIds.map((id) => {
          const title = getTitle({ kind: 'terms', id });
          const removeTerm = () => field.onChange(selectedIds.filter((other) => other !== id));
          return (
            <li key={id} className="chip removable">
              <a href={buildHref('terms', id)}>{title}</a>
              <IconButton icon="remove" label={`Take out ${title}`} onClick={removeTerm} />
            </li>
          );
        })}
      </ul>
      <div className="term-picker">
        <ItemPicker
          searchLabel="Find a term to add"
          name={name}
          summaries={terms.filter(({ id }) => !selectedIds.includes(id))}
          getDescription={({ section }) => TERM_SECTION_NAMES[section]}
          isCompact
          onPick={(id) => field.onChange([...selectedIds, id])}
        />
      </div>
      <FieldNote errorMessage={errorMessage} hint={hint} />
    </fieldset>
  );
}
