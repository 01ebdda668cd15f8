import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { typography } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, as a search field does. */
  labelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** A unit or a clear button. */
  trailing?: ReactNode;
}

export function TextField({ label, labelHidden, error, icon, trailing, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!labelHidden && (
        <Text preset="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Text preset="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
