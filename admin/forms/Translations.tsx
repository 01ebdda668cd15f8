import type { RefCallback } from 'react';
import { get, useController } from 'react-hook-form';
import type { DraftText } from '../../src/domain/admin/draftSchemas';
import { confirmTranslation, setText } from '../../src/domain/admin/translations';
import { LANGUAGE_NAMES } from '../../src/domain/admin/valueNames';
import { LANGUAGES } from '../../src/domain/language';
import { Button } from '../components/Button';
import { EMPTY_TEXT } from '../editing/formValues';
import { formatFieldLabel } from '../formats';
import { useEditorState } from './editorContext';
import { Field, type FormValues, type PathTo } from './Field';

interface TranslationsProps {
  name: PathTo<DraftText | null>;
  label: string;
  multiline?: boolean;
}

interface TranslationInputsProps extends TranslationsProps {
  value: DraftText;
  onChange: (value: DraftText) => void;
  onBlur?: () => void;
  /** Receives the English input. */
  ref?: RefCallback<HTMLElement>;
}

/** One text in the three languages, side by side. */
export function TranslationInputs({ name, label, multiline, value, onChange, onBlur, ref }: TranslationInputsProps) {
  const trackedText: DraftText | undefined = get(useEditorState().item, name);
  const Input = multiline ? 'textarea' : 'input';
  return (
    <div className="columns">
      {LANGUAGES.map((language) => (
        <div key={language} className="translation">
          <Field
            name={`${name}.${language}`}
            label={
              <>
                {label} <span className="muted">in {LANGUAGE_NAMES[language]}</span>
              </>
            }
          >
            {(control) => (
              <Input
                {...control}
                ref={language === 'en' ? ref : null}
                lang={language}
                autoComplete="off"
                value={value[language] ?? ''}
                onChange={({ target }) => onChange(setText(value, language, target.value))}
                onBlur={onBlur}
              />
            )}
          </Field>
          {language !== 'en' && trackedText?.translatedFrom?.[language] !== undefined && (
            <div className="outdated" data-tone="premium">
              <p>
                <strong>Outdated.</strong> The English was: {trackedText.translatedFrom[language]}
              </p>
              <Button
                variant="text"
                icon="done"
                aria-label={`Still correct: ${formatFieldLabel({ label, language })}`}
                onClick={() => onChange(confirmTranslation(value, language))}
              >
                Still correct
              </Button>
            </div>
          )}
        </div>
      ))}
    </div>
  );
}

/** The whole text is one form field, because a translation and its `translatedFrom` change together. */
export function Translations({ name, label, multiline }: TranslationsProps) {
  const { field } = useController<FormValues, typeof name>({ name });
  return <TranslationInputs {...field} value={field.value ?? EMPTY_TEXT} label={label} multiline={multiline} />;
}
