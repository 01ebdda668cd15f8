import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;
/** As in both systems' own navigation bars, a header's text grows less than the page's. */
const MAX_TEXT_SCALE = 1.3;

interface TitleProps {
  title?: string;
  /** Icon buttons at the far end. */
  actions?: ReactNode;
}

export interface TopBarProps extends TitleProps {
  exit: keyof typeof EXIT_ICONS;
  /** Goes back unless told otherwise. */
  onExit?: () => void;
}

/** The fixed bar of a screen that can be left. */
export function TopBar({ title, actions, exit, onExit }: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon={EXIT_ICONS[exit]}
        label={t(`common.actions.${exit}`)}
        onPress={onExit ?? (() => navigation.goBack())}
      />
      <Column fill>
        {title ? (
          <Text preset="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

export interface LargeTitleProps extends TitleProps {
  overline?: string;
  subtitle?: string;
}

/** The title of a tab, which scrolls away with its content. */
export function LargeTitle({ title, overline, subtitle, actions }: LargeTitleProps) {
  return (
    <Row gap="sm" style={styles.large}>
      <Column gap="xxs" fill>
        {overline ? (
          <Text preset="overline" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text preset="display" role="heading">
          {title}
        </Text>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs },
  large: { minHeight: size.touch },
});
