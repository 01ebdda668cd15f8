import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Programme } from '../../domain/catalogue/programme';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { space } from '../../theme/tokens';
import type { Action } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsShortWindow } from '../common/windowLayout';

interface HeroCardProps {
  programme: Programme;
  badges?: ReactNode;
  overline: string;
  /** The line under the title. */
  summary: ReactNode;
  /** A look inside, offered in the picture's corner. */
  details?: Action;
  children: ReactNode;
}

/** The one large picture card that Home opens on. */
export function HeroCard({ programme, badges, overline, summary, details, children }: HeroCardProps) {
  const language = useLanguage();
  const sideBySide = useIsShortWindow();
  return (
    <Card padded={false}>
      <View style={sideBySide && styles.row}>
        <ProgrammeCover programme={programme} style={sideBySide && styles.halfCover}>
          {badges}
        </ProgrammeCover>
        <Column fill={sideBySide} style={styles.body}>
          <Column gap="xs" style={sideBySide && details && styles.besideDetails}>
            <Text preset="overline" color="accent">
              {overline}
            </Text>
            <Text preset="title" role="heading">
              {localize(programme.title, language)}
            </Text>
            {summary}
          </Column>
          {children}
        </Column>
        {details && <IconButton {...details} icon="list" variant="card" color="accent" style={styles.corner} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  halfCover: { width: '50%', aspectRatio: 'auto' },
  body: { padding: space.lg },
  besideDetails: { marginRight: space.xxl + space.md },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
