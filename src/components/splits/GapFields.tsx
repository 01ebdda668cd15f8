import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_GAP_MM } from '../../domain/records/personalRecords';
import { LENGTH_UNITS } from '../../domain/records/preferences';
import { GAP_FIELDS_BY_SPLIT } from '../../domain/splits/gaps';
import type { SplitsCheckForm } from '../../hooks/splits/useSplitsCheckForm';
import { useFormats } from '../../i18n/I18nProvider';
import { SegmentedControl } from '../common/SegmentedControl';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

const MIN_FIELD_WIDTH = 130;
const MAX_INPUT_LENGTH = 24;
/** Fractions of an inch need a space and a slash, which the decimal pad lacks. */
const KEYBOARD_TYPES = { cm: 'decimal-pad', in: 'numbers-and-punctuation' } as const;

export function GapFields({ form }: { form: SplitsCheckForm }) {
  const { t } = useTranslation();
  const { split, unit } = form;
  const limit = useFormats().length(MAX_GAP_MM, unit);
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      <Row wrap style={styles.fields}>
        {GAP_FIELDS_BY_SPLIT[split].map((field) => {
          const error = form.errors[field];
          return (
            <View key={field} style={[styles.field, { flexBasis }]}>
              <TextField
                label={t(split === 'side' ? 'tracker.gap' : `tracker.fields.${field}`)}
                value={form.getText(field)}
                onChangeText={(text) => form.setText(field, text)}
                error={error && t(`tracker.errors.${error}`, { limit })}
                keyboardType={KEYBOARD_TYPES[unit]}
                enterKeyHint="done"
                autoCorrect={false}
                selectTextOnFocus
                maxLength={MAX_INPUT_LENGTH}
                trailing={<Text color="muted">{t(`tracker.unitSymbols.${unit}`)}</Text>}
              />
            </View>
          );
        })}
      </Row>
      <SegmentedControl
        label={t('tracker.unit')}
        options={LENGTH_UNITS.map((value) => ({ value, label: t(`tracker.unitNames.${value}`) }))}
        value={unit}
        onChange={form.setUnit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
