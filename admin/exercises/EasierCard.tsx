import { useFormContext, useWatch } from 'react-hook-form';
import { EXERCISE_FIELDS as FIELDS } from '../../src/domain/admin/fields';
import { isExercise } from '../../src/domain/admin/item';
import { Button } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { Card } from '../components/Page';
import { EMPTY_VARIANT } from '../editing/formValues';
import { ChipsField, SelectField } from '../forms/controls';
import { useEditorState } from '../forms/editorContext';
import type { FormValues } from '../forms/Field';
import { Translations } from '../forms/Translations';
import { CueList } from './CueList';
import { VariantMedia } from './VariantMedia';

function VariantFields() {
  return (
    <>
      <Translations name="easierVariant.setup" {...FIELDS.setup} multiline />
      <CueList prefix="easierVariant." />
      <VariantMedia prefix="easierVariant." />
      <div className="columns">
        <SelectField name="easierVariant.position" {...FIELDS.position} />
      </div>
      <ChipsField
        name="easierVariant.cautions"
        {...FIELDS.cautions}
        hint="Untick a caution only when the variant really takes that load away."
      />
    </>
  );
}

export function EasierCard() {
  const { item } = useEditorState();
  const { setValue } = useFormContext<FormValues>();
  const hasVariant = useWatch<FormValues, 'easierVariant'>({ name: 'easierVariant' }) !== null;

  function addVariant() {
    if (!item || !isExercise(item)) return;
    const { setup, cues, position, cautions } = item;
    setValue('easierVariant', { ...EMPTY_VARIANT, setup, cues, position, cautions });
  }

  const removeButton = (
    <ConfirmButton
      variant="danger"
      icon="bin"
      dialogTitle="Remove the easier variant?"
      message="Its cues and its choice of video and sound go with it, once you save."
      confirmLabel="Remove variant"
      onConfirm={() => setValue('easierVariant', null, { shouldValidate: true })}
    >
      Remove the variant
    </ConfirmButton>
  );
  return (
    <Card
      title={FIELDS.easierVariant.label}
      description="The same step with less load. It shares the exercise’s length, timing and piano, so learners can switch at any moment."
      actions={hasVariant && removeButton}
    >
      <Translations name="easier" {...FIELDS.easier} multiline />
      {hasVariant ? (
        <VariantFields />
      ) : (
        <Button icon="add" onClick={addVariant}>
          Give it its own video and cues
        </Button>
      )}
    </Card>
  );
}
