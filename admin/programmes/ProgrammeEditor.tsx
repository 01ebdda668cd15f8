import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { byId } from '../../src/domain/admin/draft';
import { programmeProblems } from '../../src/domain/admin/problems';
import type { AuthoredProgramme } from '../../src/domain/catalogue/programme';
import { Card } from '../components/Page';
import { CheckField, NumberField, SelectField } from '../forms/controls';
import type { Fields } from '../forms/Field';
import { ItemEditor, type EditorProps } from '../forms/ItemEditor';
import { getUniqueIds, MediaField } from '../forms/MediaField';
import { Translations } from '../forms/Translations';
import { FIELD_NAMES, INTEREST_NAMES, KIND_NAMES, LEVEL_NAMES, SPLIT_NAMES, TIME_OF_DAY_NAMES } from '../labels';
import { PlanCard } from './PlanCard';

const EMPTY_ITEM: AuthoredProgramme = {
  id: 'untitled',
  kind: 'special',
  title: { en: '' },
  description: { en: '' },
  coverId: '',
  level: 'beginner',
  days: 1,
  minutesPerDay: 1,
  rank: 1000,
  interest: null,
  split: null,
  timeOfDay: null,
  isFree: false,
  published: true,
  plan: [[]],
  dayTitles: [],
  daysPerWeek: 7,
  nextProgrammeId: null,
};

function ListingCard({ covers }: { covers: string[] }) {
  const isGoal = useWatch<Fields, 'kind'>({ name: 'kind' }) === 'goal';
  return (
    <Card title="In the app">
      <div className="columns">
        <MediaField name="coverId" label={FIELD_NAMES.coverId} type="picture" suggestedIds={covers} />
        <div className="stack">
          <NumberField
            name="minutesPerDay"
            label={isGoal ? FIELD_NAMES.minutesPerDay : 'Minutes'}
            hint="Shown on its card. Follows the plan."
          />
          {isGoal ? (
            <>
              <SelectField name="interest" options={INTEREST_NAMES} none="No interest in particular" />
              <SelectField name="split" options={SPLIT_NAMES} none="None" />
            </>
          ) : (
            <SelectField name="timeOfDay" options={TIME_OF_DAY_NAMES} none="Any time of day" />
          )}
        </div>
        <div className="stack">
          <NumberField name="rank" label={FIELD_NAMES.rank} hint="Lower numbers come first." />
          <CheckField
            name="isFree"
            hint={isGoal ? 'Day 1 is free either way.' : 'Otherwise it needs a subscription.'}
          />
          <CheckField name="published" hint="Hidden, it may stay unfinished." />
        </div>
      </div>
    </Card>
  );
}

export function ProgrammeEditor({ id, focus, draft }: EditorProps) {
  const exercises = useMemo(() => byId(draft.exercises.map(({ item }) => item)), [draft.exercises]);
  const covers = useMemo(
    () =>
      getUniqueIds([
        ...draft.programmes.map(({ item }) => item.coverId),
        ...draft.exercises.map(({ item }) => item.posterId),
      ]),
    [draft],
  );
  return (
    <ItemEditor
      kind="programmes"
      id={id}
      focus={focus}
      entries={draft.programmes}
      emptyItem={EMPTY_ITEM}
      findProblems={(values) => ('plan' in values ? programmeProblems(values, exercises) : [])}
      removalWarning={`Once you publish, learners can no longer follow it. Their history stays. To withdraw it for a while, untick “${FIELD_NAMES.published}” instead.`}
    >
      <Card title="What it is" description="Where a translation is missing, learners read the English.">
        <div className="columns">
          <SelectField name="kind" options={KIND_NAMES} hint="A goal runs over days. A special is one class." />
          <SelectField name="level" options={LEVEL_NAMES} />
        </div>
        <Translations name="title" label={FIELD_NAMES.title} />
        <Translations name="description" label={FIELD_NAMES.description} multiline />
      </Card>
      <PlanCard entries={draft.exercises} exercises={exercises} />
      <ListingCard covers={covers} />
    </ItemEditor>
  );
}
