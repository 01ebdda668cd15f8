import { useRef } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { MAX_CUES } from '../../src/domain/admin/draftSchemas';
import { EXERCISE_FIELDS } from '../../src/domain/admin/fields';
import { Button, IconButton } from '../components/Button';
import { EMPTY_TEXT } from '../editing/formValues';
import { NumberField } from '../forms/controls';
import { FieldNote, useErrorLookup, type FormValues } from '../forms/Field';
import { Translations } from '../forms/Translations';
import { createRandomKey } from '../randomKey';
import type { VariantPrefix } from './variantPrefix';

/** Typical spoken duration of a cue. */
const CUE_GAP_SEC = 8;

export function CueList({ prefix }: { prefix: VariantPrefix }) {
  const name = `${prefix}cues` as const;
  const { getValues } = useFormContext<FormValues>();
  const { fields, append, remove } = useFieldArray<FormValues, typeof name>({ name });
  const getErrorMessage = useErrorLookup();
  const addButton = useRef<HTMLButtonElement>(null);

  function addCue() {
    const lastCue = getValues(name).at(-1);
    append(
      { atSec: lastCue ? Math.round(lastCue.atSec + CUE_GAP_SEC) : 0, text: EMPTY_TEXT, key: createRandomKey() },
      { focusName: `${name}.${fields.length}.text` },
    );
  }

  function removeCue(index: number) {
    remove(index);
    addButton.current?.focus({ preventScroll: true });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <div key={id} className="cue" role="group" aria-label={`Cue ${index + 1}`}>
          <NumberField name={`${name}.${index}.atSec`} {...EXERCISE_FIELDS.cues.fields.atSec} />
          <Translations name={`${name}.${index}.text`} label={`Cue ${index + 1}`} multiline />
          <IconButton icon="remove" label={`Remove cue ${index + 1}`} onClick={() => removeCue(index)} />
        </div>
      ))}
      {fields.length > MAX_CUES && <FieldNote errorMessage={getErrorMessage(name)} />}
      <Button ref={addButton} icon="add" disabled={fields.length >= MAX_CUES} onClick={addCue}>
        Add a cue
      </Button>
    </>
  );
}
