import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Filters } from '../../domain/search/filters';
import { joinFacts } from '../../i18n/joinFacts';
import { space } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

interface MatchCountProps {
  count: number;
  filters: Filters;
  onClear: () => void;
}

/** How many exercises are listed, and which filters made it so. */
export function MatchCount({ count, filters, onClear }: MatchCountProps) {
  const { t } = useTranslation();
  const active = [
    ...filters.bodyParts.map((part) => t(`common.bodyParts.${part}`)),
    ...filters.levels.map((level) => t(`common.levels.${level}`)),
    ...(filters.freeOnly ? [t('common.free')] : []),
  ];
  return (
    <Row>
      <View aria-live="polite" style={styles.words}>
        <Text preset="caption" color="muted">
          {joinFacts([t('common.exercises', { count }), ...active])}
        </Text>
      </View>
      {active.length > 0 && count > 0 && (
        <Button label={t('library.filters.clear')} onPress={onClear} variant="text" compact style={styles.clear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, clear: { margin: -space.md } });
