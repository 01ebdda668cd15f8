import { useWatch } from 'react-hook-form';
import { PROGRAMME_FIELDS as FIELDS } from '../../src/domain/admin/fields';
import { Card } from '../components/Page';
import { useDraftIndex } from '../draftIndex';
import { ItemEditor, type EditorProps } from '../editing/ItemEditor';
import { CheckField, NumberField, SelectField } from '../forms/controls';
import { useErrorLookup, type FormValues } from '../forms/Field';
import { MediaField } from '../forms/MediaField';
import { ReferenceField } from '../forms/referenceFields';
import { Translations } from '../forms/Translations';
import { PlanCard } from './PlanCard';

function GoalFields({ id }: { id: string }) {
  const otherGoals = useDraftIndex().programmes.filter((other) => other.kind === 'goal' && other.id !== id);
  return (
    <>
      <NumberField name="daysPerWeek" {...FIELDS.daysPerWeek} hint="7 for a daily goal. Fewer is advice, not a lock." />
      <ReferenceField name="nextProgrammeId" {...FIELDS.nextProgrammeId} candidates={otherGoals} />
      <SelectField name="interest" {...FIELDS.interest} nullLabel="No interest in particular" />
      <SelectField name="split" {...FIELDS.split} nullLabel="None" />
    </>
  );
}

function ListingCard({ id }: { id: string }) {
  const isGoal = useWatch<FormValues, 'kind'>({ name: 'kind' }) === 'goal';
  const getErrorMessage = useErrorLookup();
  // A goal that became a special must not hide an invalid field.
  const hasGoalError = ['daysPerWeek', 'nextProgrammeId'].some(getErrorMessage);
  return (
    <Card title="In the app">
      <div className="columns">
        <MediaField name="coverId" {...FIELDS.coverId} />
        <div className="stack">
          {!isGoal && <SelectField name="timeOfDay" {...FIELDS.timeOfDay} nullLabel="Any time of day" />}
          {(isGoal || hasGoalError) && <GoalFields id={id} />}
        </div>
        <div className="stack">
          <NumberField name="rank" {...FIELDS.rank} hint="Lower numbers come first." />
          <CheckField
            name="isFree"
            {...FIELDS.isFree}
            hint={isGoal ? 'Day 1 is free either way.' : 'Otherwise it needs a subscription.'}
          />
          <CheckField name="published" {...FIELDS.published} hint="Hidden, it may stay unfinished." />
        </div>
      </div>
    </Card>
  );
}

export function ProgrammeEditor(props: EditorProps) {
  return (
    <ItemEditor
      kind="programmes"
      removalWarning={`Once you publish, learners can no longer follow it. Their history stays. To withdraw it for a while, untick “${FIELDS.published.label}” instead.`}
      {...props}
    >
      <Card title="What it is" description="Where a translation is missing, learners read the English.">
        <Translations name="title" {...FIELDS.title} />
        <div className="columns">
          <SelectField name="kind" {...FIELDS.kind} hint="A goal runs over days. A special is one class." />
          <SelectField name="level" {...FIELDS.level} />
        </div>
        <Translations name="description" {...FIELDS.description} multiline />
      </Card>
      <PlanCard focusedField={props.focusedField} />
      <ListingCard id={props.id} />
    </ItemEditor>
  );
}
