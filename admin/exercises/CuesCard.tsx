import { useRef } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Page';
import { NumberField } from '../forms/controls';
import { useFieldError, type Fields } from '../forms/Field';
import { Translations } from '../forms/Translations';

/** Typical spoken duration of a cue. */
const CUE_GAP_SEC = 8;

export function CuesCard() {
  const { getValues } = useFormContext<Fields>();
  const { fields, append, remove } = useFieldArray<Fields, 'cues'>({ name: 'cues' });
  const errorMessage = useFieldError('cues');
  const addButton = useRef<HTMLButtonElement>(null);

  function addCue() {
    const last = getValues('cues').at(-1);
    append(
      { atSec: last ? last.atSec + CUE_GAP_SEC : 0, text: { en: '' } },
      { focusName: `cues.${fields.length}.text.en` },
    );
  }

  function removeCue(index: number) {
    remove(index);
    addButton.current?.focus({ preventScroll: true });
  }

  return (
    <Card title="Cues" description="What the teacher says, and when. Learners also see these as captions.">
      {fields.map(({ id }, index) => (
        <div key={id} className="cue" role="group" aria-label={`Cue ${index + 1}`}>
          <NumberField name={`cues.${index}.atSec`} label="At second" />
          <Translations name={`cues.${index}.text`} label={`Cue ${index + 1}`} multiline />
          <IconButton icon="remove" label={`Remove cue ${index + 1}`} onClick={() => removeCue(index)} />
        </div>
      ))}
      {errorMessage && <p className="error-text">{errorMessage}</p>}
      <Button ref={addButton} icon="add" onClick={addCue}>
        Add a cue
      </Button>
    </Card>
  );
}
