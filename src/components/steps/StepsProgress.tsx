import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isStepMet, type StepProgress } from '../../domain/progress/steps';
import { space } from '../../theme/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

/** How many of `steps` are learned or practised, as text and as a bar. */
export function StepsProgress({ steps }: { steps: readonly StepProgress[] }) {
  const { t } = useTranslation();
  const metCount = steps.filter(isStepMet).length;
  if (steps.length === 0) return null;
  return (
    <Column gap="sm" style={styles.container}>
      <Text preset="caption" color="muted">
        {t('steps.metCount', { met: metCount, total: steps.length })}
      </Text>
      <ProgressBar value={metCount / steps.length} label={t('steps.title')} tone="success" />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: space.md } });
