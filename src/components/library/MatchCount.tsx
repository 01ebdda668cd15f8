import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localize } from '../../domain/language';
import type { Filters } from '../../domain/search/filters';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useLanguage } from '../../i18n/I18nProvider';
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

/** The number of listed exercises, and the active filters. */
export function MatchCount({ count, filters, onClear }: MatchCountProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const step = useCatalogue().terms.find(({ id }) => id === filters.stepId);
  const filterLabels = [
    ...filters.kinds.map((kind) => t(`library.kinds.${kind}`)),
    ...(step ? [localize(step.name, language)] : []),
    ...filters.bodyParts.map((part) => t(`common.bodyParts.${part}`)),
    ...filters.levels.map((level) => t(`common.levels.${level}`)),
    ...(filters.freeOnly ? [t('common.free')] : []),
  ];
  return (
    <Row>
      <View aria-live="polite" style={styles.summary}>
        <Text preset="caption" color="muted">
          {joinFacts([t('common.exercises', { count }), ...filterLabels])}
        </Text>
      </View>
      {filterLabels.length > 0 && count > 0 && (
        <Button label={t('library.filters.clear')} onPress={onClear} variant="text" compact style={styles.clear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 }, clear: { margin: -space.md } });
