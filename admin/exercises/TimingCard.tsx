import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Page';
import { CheckField, NumberField, SelectField } from '../forms/controls';
import type { Fields } from '../forms/Field';
import { FIELD_NAMES, METRE_NAMES } from '../labels';

function Sides() {
  const { getValues } = useFormContext<Fields>();
  const { fields, append, remove } = useFieldArray<Fields, 'sides'>({ name: 'sides' });
  const sides = useWatch<Fields, 'twoSided'>({ name: 'twoSided' }) ? 2 : 1;
  const addSide = () => append({ fromSec: getValues('sides').at(-1)?.toSec ?? 0, toSec: getValues('durationSec') });
  return (
    <>
      <div>
        <h3>{FIELD_NAMES.sides}</h3>
        <p className="hint">Optional. From count 1 to the end of each side, so that the app can show the count.</p>
      </div>
      {fields.map(({ id }, index) => (
        <div key={id} className="columns side">
          <NumberField name={`sides.${index}.fromSec`} label={`Side ${index + 1} starts at second`} />
          <NumberField name={`sides.${index}.toSec`} label={`Side ${index + 1} ends at second`} />
          <IconButton icon="remove" label={`Remove the timing of side ${index + 1}`} onClick={() => remove(index)} />
        </div>
      ))}
      {fields.length < sides && (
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
        <NumberField name="durationSec" label={FIELD_NAMES.durationSec} hint="With the preparation and both sides." />
        <SelectField name="metre" options={METRE_NAMES} />
        <NumberField name="tempoBpm" label={FIELD_NAMES.tempoBpm} hint="The tempo of the piano track." />
      </div>
      <CheckField name="twoSided" />
      <Sides />
    </Card>
  );
}
