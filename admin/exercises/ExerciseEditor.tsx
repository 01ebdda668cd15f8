import { useWatch } from 'react-hook-form';
import { EXERCISE_FIELDS as FIELDS } from '../../src/domain/admin/fields';
import { Card } from '../components/Page';
import { ItemEditor, type EditorProps } from '../editing/ItemEditor';
import { AliasesField, CheckField, ChipsField, SelectField } from '../forms/controls';
import type { FormValues } from '../forms/Field';
import { MediaField } from '../forms/MediaField';
import { TermsField } from '../forms/referenceFields';
import { Translations } from '../forms/Translations';
import { CueList } from './CueList';
import { EasierCard } from './EasierCard';
import { TimingCard } from './TimingCard';
import { VariantMedia } from './VariantMedia';

function WordsCard() {
  const [kind, mistake] = useWatch<FormValues, ['kind', 'mistake']>({ name: ['kind', 'mistake'] });
  return (
    <Card title="What it is" description="Where a translation is missing, learners read the English.">
      <Translations name="title" {...FIELDS.title} />
      <div className="columns">
        <SelectField name="kind" {...FIELDS.kind} hint="Link a lesson from its term." />
        <SelectField name="level" {...FIELDS.level} />
        <SelectField name="phase" {...FIELDS.phase} />
      </div>
      <Translations name="setup" {...FIELDS.setup} multiline />
      {(kind === 'lesson' || mistake) && <Translations name="mistake" {...FIELDS.mistake} multiline />}
      <AliasesField {...FIELDS.aliases} />
      <TermsField name="termIds" {...FIELDS.termIds} hint="The ballet terms that the app explains beside it." />
    </Card>
  );
}

function AudienceCard() {
  return (
    <Card title="Who it is for" description="The class builder and the library’s filters go by these.">
      <div className="columns">
        <SelectField name="position" {...FIELDS.position} />
      </div>
      <ChipsField name="bodyParts" {...FIELDS.bodyParts} hint="Choose the part that works hardest first." isRanked />
      <ChipsField
        name="cautions"
        {...FIELDS.cautions}
        hint="Learners who go easy on one of these get the easier variant, if it lacks that caution, or another exercise."
      />
      <CheckField name="usesBarre" {...FIELDS.usesBarre} />
      <CheckField
        name="isFree"
        {...FIELDS.isFree}
        hint="Otherwise it needs a subscription, except inside a free class."
      />
    </Card>
  );
}

export function ExerciseEditor(props: EditorProps) {
  return (
    <ItemEditor
      kind="exercises"
      removalWarning="Once you publish, it leaves the library and learners’ saved classes. Their history stays."
      {...props}
    >
      <WordsCard />
      <Card
        title={FIELDS.cues.label}
        description="What the teacher says, and when. Learners also see these as captions."
      >
        <CueList prefix="" />
      </Card>
      <Card
        title="Video and sound"
        description="Type an id, or pick one that is already in use. A language without a voice plays the English one."
      >
        <VariantMedia prefix="" />
        <div className="columns">
          <MediaField name="musicTrackId" {...FIELDS.musicTrackId} />
        </div>
      </Card>
      <TimingCard />
      <AudienceCard />
      <EasierCard />
    </ItemEditor>
  );
}
