import { useTranslation } from 'react-i18next';
import { CONCERNS } from '../../domain/catalogue/vocabulary';
import { setPreferences } from '../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectConcerns } from '../../state/selectors/classes';
import { MultiChoiceChips } from '../common/Chips';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

/** Reads and saves the learner's concerns by itself. `untitled` suits a sheet, which has its own title. */
export function GoEasyPicker({ untitled }: { untitled?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const concerns = useAppSelector(selectConcerns);
  return (
    <Column>
      <Column gap="xxs">
        {!untitled && (
          <Text preset="heading" role="heading">
            {t('goEasy.title')}
          </Text>
        )}
        <Text preset="caption" color="muted">
          {t('goEasy.explanation')}
        </Text>
      </Column>
      <MultiChoiceChips
        label={t('goEasy.title')}
        options={CONCERNS.map((concern) => ({ value: concern, label: t(`goEasy.choices.${concern}`) }))}
        values={concerns}
        onChange={(chosen) => dispatch(setPreferences({ goEasyOn: CONCERNS.filter((one) => chosen.includes(one)) }))}
      />
    </Column>
  );
}
