import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../domain/search/textSearch';
import { space } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, placeholder, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      labelHidden
      placeholder={placeholder}
      role="searchbox"
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('library.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
