import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getNativePickerProps, type TimePickerProps } from './timePickerProps';

/** The inline wheels of iOS. */
export function TimePicker(props: TimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      {...getNativePickerProps(props)}
      display="spinner"
      themeVariant={scheme}
      textColor={colors.text}
      accessibilityLabel={t('reminders.time')}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
