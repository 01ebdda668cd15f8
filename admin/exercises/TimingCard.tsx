import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { EXERCISE_FIELDS as FIELDS } from '../../src/domain/admin/fields';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Page';
import { CheckField, NumberField, SelectField } from '../forms/controls';
import type { FormValues } from '../forms/Field';

function Sides() {
  const { getValues } = useFormContext<FormValues>();
  const { fields, append, remove } = useFieldArray<FormValues, 'sides'>({ name: 'sides' });
  const sideCount = useWatch<FormValues, 'twoSided'>({ name: 'twoSided' }) ? 2 : 1;
  const addSide = () => append({ fromSec: getValues('sides').at(-1)?.toSec ?? 0, toSec: getValues('durationSec') });
  return (
    <>
      <div>
        <h3>{FIELDS.sides.label}</h3>
        <p className="hint">Optional. From count 1 to the end of each side, so that the app can show the count.</p>
      </div>
      {fields.map(({ id }, index) => (
        <div key={id} className="columns side">
          <NumberField name={`sides.${index}.fromSec`} label={`Side ${index + 1} starts at second`} />
          <NumberField name={`sides.${index}.toSec`} label={`Side ${index + 1} ends at second`} />
          <IconButton icon="remove" label={`Remove the timing of side ${index + 1}`} onClick={() => remove(index)} />
        </div>
      ))}
      {fields.length < sideCount && (
        <Button icon="add" onClick={addSide}>
          Time side {fields.length + 1}
        </Button>
      )}
    </>
  );
}

export function TimingCard() {
  return (
    <Card title="Timing">
      <div className="columns">
        <NumberField name="durationSec" {...FIELDS.durationSec} hint="With the preparation and both sides." />
        <SelectField name="metre" {...FIELDS.metre} />
        <NumberField name="tempoBpm" {...FIELDS.tempoBpm} hint="The tempo of the piano track." />
      </div>
      <CheckField name="twoSided" {...FIELDS.twoSided} />
      <Sides />
    </Card>
  );
}
