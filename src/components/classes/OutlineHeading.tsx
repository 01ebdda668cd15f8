import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OutlineEntry } from '../../domain/classes/outline';
import { getClassDurationSec } from '../../domain/classes/plan';
import { useFormats } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectRestSec } from '../../state/selectors/classes';
import { space } from '../../theme/tokens';
import { Text } from '../common/Text';

export function OutlineHeading({ entry: { section, exercises } }: { entry: OutlineEntry }) {
  const { t } = useTranslation();
  const duration = useFormats().duration(getClassDurationSec(exercises, useAppSelector(selectRestSec)));
  return (
    <Text preset="overline" color="accent" role="heading" style={styles.heading}>
      {joinFacts([t(`classes.sections.${section}`), duration])}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xl, paddingHorizontal: space.lg } });
