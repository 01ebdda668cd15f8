import { titleOf } from '../../src/domain/admin/draft';
import { exerciseProblems } from '../../src/domain/admin/problems';
import type { AuthoredExercise } from '../../src/domain/catalogue/exercise';
import { Card } from '../components/Page';
import { formatList } from '../formats';
import { CheckField, ChipsField, NamesField, SelectField } from '../forms/controls';
import { ItemEditor, type EditorProps } from '../forms/ItemEditor';
import { Translations } from '../forms/Translations';
import { BODY_PART_NAMES, CAUTION_NAMES, FIELD_NAMES, LEVEL_NAMES, PHASE_NAMES, POSITION_NAMES } from '../labels';
import type { Draft } from '../queries';
import { CuesCard } from './CuesCard';
import { MediaCard } from './MediaCard';
import { TimingCard } from './TimingCard';

const EMPTY_ITEM: AuthoredExercise = {
  id: 'untitled',
  title: { en: '' },
  kind: 'drill',
  aliases: [],
  termIds: [],
  usesBarre: false,
  alternateVideoId: null,
  mistake: null,
  easierVariant: null,
  setup: { en: '' },
  easier: { en: '' },
  cues: [],
  bodyParts: ['legs'],
  level: 'beginner',
  phase: 'warmUp',
  position: 'standing',
  cautions: [],
  durationSec: 60,
  twoSided: false,
  sides: [],
  metre: '4/4',
  tempoBpm: 72,
  videoId: '',
  posterId: '',
  voiceTrackIds: { en: '' },
  musicTrackId: '',
  isFree: false,
};

function getRemovalWarning(id: string, { programmes }: Draft): string {
  const programmeTitles = programmes
    .filter(({ item }) => item.plan.flat().includes(id))
    .map(({ item }) => `“${titleOf(item)}”`);
  return programmeTitles.length > 0
    ? `It is part of ${formatList(programmeTitles)}. You will have to take it out of there before you can publish.`
    : 'Once you publish, it leaves the library and learners’ saved classes. Their history stays.';
}

export function ExerciseEditor({ id, focus, draft }: EditorProps) {
  return (
    <ItemEditor
      kind="exercises"
      id={id}
      focus={focus}
      entries={draft.exercises}
      emptyItem={EMPTY_ITEM}
      findProblems={(values) => ('cues' in values ? exerciseProblems(values) : [])}
      removalWarning={getRemovalWarning(id, draft)}
    >
      <Card title="Words" description="Where a translation is missing, learners read the English.">
        <Translations name="title" label={FIELD_NAMES.title} />
        <Translations name="setup" label={FIELD_NAMES.setup} multiline />
        <Translations name="easier" label={FIELD_NAMES.easier} multiline />
        <NamesField name="aliases" hint="What else a learner might search for, in any language, with commas between." />
      </Card>
      <CuesCard />
      <MediaCard id={id} entries={draft.exercises} />
      <TimingCard />
      <Card title="Who it is for" description="The class builder and the library’s filters go by these.">
        <div className="columns">
          <SelectField name="level" options={LEVEL_NAMES} />
          <SelectField name="phase" options={PHASE_NAMES} />
          <SelectField name="position" options={POSITION_NAMES} />
        </div>
        <ChipsField
          name="bodyParts"
          options={BODY_PART_NAMES}
          hint="Choose the part that works hardest first."
          ranked
        />
        <ChipsField
          name="cautions"
          options={CAUTION_NAMES}
          hint="Learners who go easy on one of these get another exercise instead."
        />
        <CheckField name="isFree" hint="Otherwise it needs a subscription, except inside a free class." />
      </Card>
    </ItemEditor>
  );
}
