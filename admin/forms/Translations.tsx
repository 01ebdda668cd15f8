import { useController } from 'react-hook-form';
import { LANGUAGES, type Language, type LocalizedText } from '../../src/domain/language';
import { LANGUAGE_NAMES } from '../labels';
import { Field, type Fields, type PathTo } from './Field';

interface TranslationsProps {
  name: PathTo<LocalizedText>;
  label: string;
  multiline?: boolean;
}

function Translation({ name, label, multiline, language }: TranslationsProps & { language: Language }) {
  const path = `${name}.${language}` as const;
  const { field } = useController<Fields, typeof path>({ name: path });
  const Box = multiline ? 'textarea' : 'input';
  return (
    <Field
      name={path}
      label={
        <>
          {label} <span className="muted">in {LANGUAGE_NAMES[language]}</span>
        </>
      }
    >
      {(control) => <Box lang={language} autoComplete="off" {...control} {...field} value={field.value ?? ''} />}
    </Field>
  );
}

/** One text in the three languages, side by side. */
export function Translations(props: TranslationsProps) {
  return (
    <div className="columns">
      {LANGUAGES.map((language) => (
        <Translation key={language} language={language} {...props} />
      ))}
    </div>
  );
}
