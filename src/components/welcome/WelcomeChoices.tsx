import { useTranslation } from 'react-i18next';
import { INTERESTS } from '../../domain/catalogue/programme';
import { LEVELS } from '../../domain/catalogue/vocabulary';
import { LANGUAGES } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { chooseLanguage, setPreferences } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { ChoiceChips } from '../common/Chips';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

/** Each choice is saved as it is made, so it holds whether the learner then signs in or skips. */
export function WelcomeChoices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { level, interest } = useAppSelector(selectPreferences);
  return (
    <Column gap="lg">
      <SegmentedControl
        label={t('welcome.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={(chosen) => dispatch(chooseLanguage(chosen))}
      />
      <Column gap="sm">
        <Text preset="strong">{t('welcome.level')}</Text>
        <SegmentedControl
          label={t('welcome.level')}
          options={LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
          value={level}
          onChange={(chosen) => dispatch(setPreferences({ level: chosen }))}
        />
        <Text preset="caption" color="muted">
          {t(`welcome.levelHints.${level}`)}
        </Text>
      </Column>
      <Column gap="sm">
        <Text preset="strong">{t('welcome.interest')}</Text>
        <ChoiceChips
          label={t('welcome.interest')}
          options={INTERESTS.map((value) => ({ value, label: t(`welcome.interests.${value}`) }))}
          value={interest}
          onChange={(chosen) => dispatch(setPreferences({ interest: chosen }))}
        />
      </Column>
    </Column>
  );
}
