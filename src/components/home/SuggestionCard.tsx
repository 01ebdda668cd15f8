import { useTranslation } from 'react-i18next';
import type { ClassRequest } from '../../domain/classes/request';
import { localize } from '../../domain/language';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useClassLength } from '../../hooks/classes/useClassLength';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useEntitlement } from '../../hooks/subscription/useEntitlement';
import { useLanguage } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectIsSuggestionDue, selectSuggestion } from '../../state/selectors/progress';
import { Card } from '../common/Card';
import { ExercisePicture } from '../common/ExercisePicture';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/windowLayout';

const PICTURE_SIZE = 68;

/** One optional class after today's goal day. */
export function SuggestionCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const formatLength = useClassLength();
  const catalogue = useCatalogue();
  const entitlement = useEntitlement();
  const isLargeText = useIsLargeText();
  const suggestion = useAppSelector((state) =>
    selectIsSuggestionDue(state) ? selectSuggestion(state, catalogue, entitlement) : undefined,
  );
  if (!suggestion) return null;

  const { special, exercises, featuredExercise, bodyPart, focus, timeOfDay } = suggestion;
  const title = special ? localize(special.title, language) : t(`builder.focuses.${focus}`);
  const request: ClassRequest = special
    ? { source: 'special', programmeId: special.id }
    : { source: 'custom', name: title, exerciseIds: exercises.map(({ id }) => id) };
  return (
    <Card onPress={() => navigation.navigate('ClassPreview', { request })}>
      <Row>
        {!isLargeText && <ExercisePicture exercise={featuredExercise} size={PICTURE_SIZE} />}
        <Column gap="xxs" fill>
          <Text preset="overline" color="accent">
            {t(`home.suggestion.${timeOfDay}`)}
          </Text>
          <Text preset="strong">{title}</Text>
          <Text preset="caption" color="muted">
            {formatLength(exercises)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="sm" color="muted" />
      </Row>
      <Text preset="caption" color="muted">
        {t(`home.suggestion.reason.${bodyPart}`)}
      </Text>
    </Card>
  );
}
