import { StyleSheet } from 'react-native';
import type { ClassRequest } from '../../domain/classes/request';
import { localize } from '../../domain/language';
import { useClassPlan } from '../../hooks/classes/useClassPlan';
import { useFormats, useLanguage } from '../../i18n/I18nProvider';
import { size, space } from '../../theme/tokens';
import { ExercisePicture } from '../common/ExercisePicture';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/windowLayout';

export function DayExercises({ request }: { request: ClassRequest }) {
  const language = useLanguage();
  const formats = useFormats();
  const isLargeText = useIsLargeText();
  const planned = useClassPlan(request);
  if (planned.status === 'gone') return null;
  return (
    <Column gap="sm" style={styles.list}>
      {planned.plan.exercises.map((exercise, index) => (
        <Row key={index}>
          {!isLargeText && <ExercisePicture exercise={exercise} size={size.touch} />}
          <Column fill>
            <Text preset="caption">{localize(exercise.title, language)}</Text>
          </Column>
          <Text preset="caption" color="muted">
            {formats.clock(exercise.durationSec)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg, paddingTop: 0 } });
