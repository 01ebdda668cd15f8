import { useWatch } from 'react-hook-form';
import { TERM_FIELDS as FIELDS } from '../../src/domain/admin/fields';
import { isExercise } from '../../src/domain/admin/item';
import { Card } from '../components/Page';
import { useDraftIndex } from '../draftIndex';
import { ItemEditor, type EditorProps } from '../editing/ItemEditor';
import { AliasesField, NumberField, SelectField, TextField } from '../forms/controls';
import type { FormValues } from '../forms/Field';
import { MediaField } from '../forms/MediaField';
import { MediaPreview } from '../forms/MediaPreview';
import { ReferenceField, TermsField } from '../forms/referenceFields';
import { Translations } from '../forms/Translations';
import { useEntryQuery } from '../queries';
import { buildHref } from '../route';

function LessonPreview({ lessonId }: { lessonId: string }) {
  const lesson = useEntryQuery({ kind: 'exercises', id: lessonId }).data?.item;
  return (
    <>
      <div className="preview video">
        {lesson && isExercise(lesson) && (
          <MediaPreview mediaId={lesson.videoId} mediaType="video" label={FIELDS.lessonId.label} />
        )}
      </div>
      <a href={buildHref('exercises', lessonId)}>Open the lesson</a>
    </>
  );
}

function TeachingCard() {
  const lessons = useDraftIndex().exercises.filter(({ kind }) => kind === 'lesson');
  const lessonId = useWatch<FormValues, 'lessonId'>({ name: 'lessonId' });
  return (
    <Card title="Teaching it" description="Positions and arm shapes need no lesson.">
      <div className="columns">
        <div className="media">
          <ReferenceField name="lessonId" {...FIELDS.lessonId} candidates={lessons} />
          {lessonId && <LessonPreview lessonId={lessonId} />}
        </div>
        <div className="double-column">
          <TermsField name="prerequisiteIds" {...FIELDS.prerequisiteIds} hint="The steps that this one builds on." />
        </div>
      </div>
    </Card>
  );
}

export function TermEditor(props: EditorProps) {
  return (
    <ItemEditor kind="terms" removalWarning="Once you publish, it leaves the glossary." {...props}>
      <Card title="What it is" description="Where a translation is missing, learners read the English.">
        <Translations name="name" {...FIELDS.name} />
        <Translations name="meaning" {...FIELDS.meaning} multiline />
        <AliasesField {...FIELDS.aliases} />
      </Card>
      <Card
        title="How to say it"
        description="For a French term. Respell it for each language, with the stressed syllable in capitals."
      >
        <div className="columns">
          <TextField name="french" {...FIELDS.french} />
        </div>
        <Translations name="pronunciation" {...FIELDS.pronunciation} />
      </Card>
      <TeachingCard />
      <Card title="In the glossary">
        <div className="columns">
          <MediaField name="pictureId" {...FIELDS.pictureId} />
          <SelectField name="section" {...FIELDS.section} />
          <NumberField name="rank" {...FIELDS.rank} hint="Lower numbers come first." />
        </div>
      </Card>
    </ItemEditor>
  );
}
