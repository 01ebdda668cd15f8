import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClassTitle } from '../../hooks/classes/useClassTitle';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useInterruptedClass } from '../../hooks/player/useInterruptedClass';
import { endAttempt } from '../../state/actions/attempts';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ExercisePicture } from '../common/ExercisePicture';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/windowLayout';

const PICTURE_SIZE = 64;

/** Offers to go on with a class that was cut off. Under another screen the attempt is a class in progress, and is left alone. */
export function ResumeClassPrompt() {
  return useIsFocused() && <Offer />;
}

function Offer() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const getClassTitle = useClassTitle();
  const isLargeText = useIsLargeText();
  const interrupted = useInterruptedClass();
  if (!interrupted) return null;

  const { plan, attempt } = interrupted;
  const exercise = plan.exercises[attempt.stepIndex];
  return (
    <Card>
      <Row>
        {exercise && !isLargeText && <ExercisePicture exercise={exercise} size={PICTURE_SIZE} />}
        <Column gap="xxs" fill>
          <Text preset="strong" role="heading">
            {t('player.interrupted.title')}
          </Text>
          <Text preset="caption" color="muted">
            {getClassTitle(plan)}
          </Text>
          <Text preset="caption" color="muted">
            {t('player.position', { number: attempt.stepIndex + 1, total: attempt.steps.length })}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Button
          label={t('player.interrupted.resume')}
          icon="play"
          compact
          grow
          onPress={() => navigation.navigate('Player', interrupted)}
        />
        <Button
          label={t('player.interrupted.end')}
          variant="secondary"
          compact
          grow
          onPress={() => dispatch(endAttempt(attempt))}
        />
      </Row>
    </Card>
  );
}
