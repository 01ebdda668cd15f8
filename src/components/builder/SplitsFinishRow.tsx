import { useTranslation } from 'react-i18next';
import { hasSplitsFinish, MIN_STRENUOUS_MINUTES, type ClassChoice } from '../../domain/builder/choice';
import { SwitchRow } from '../common/SwitchRow';

export function SplitsFinishRow({
  choice,
  onChange,
}: {
  choice: ClassChoice;
  onChange: (choice: ClassChoice) => void;
}) {
  const { t } = useTranslation();
  const isTooShort = choice.minutes < MIN_STRENUOUS_MINUTES;
  const minLength = t('common.minutes', { count: MIN_STRENUOUS_MINUTES });
  return (
    <SwitchRow
      icon="body-outline"
      title={t('builder.splits.title')}
      subtitle={isTooShort ? t('builder.splits.tooShort', { length: minLength }) : t('builder.splits.hint')}
      value={hasSplitsFinish(choice)}
      disabled={isTooShort}
      onChange={(splitsFinish) => onChange({ ...choice, splitsFinish })}
    />
  );
}
