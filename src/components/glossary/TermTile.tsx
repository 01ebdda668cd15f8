import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Term } from '../../domain/catalogue/term';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { radius, space } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TermPicture } from './TermPicture';

/** Limits the picture when large text leaves the grid one column. */
const MAX_PICTURE_WIDTH = 180;

export function TermTile({ term, note, onPress }: { term: Term; note?: ReactNode; onPress: () => void }) {
  const language = useLanguage();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <TermPicture term={term} style={styles.picture} />
      <View>
        <Text preset="label">{localize(term.name, language)}</Text>
        {language === 'ru' && term.french !== '' && (
          <Text preset="caption" color="muted">
            {term.french}
          </Text>
        )}
        {note}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.sm, borderRadius: radius.sm, outlineOffset: space.xxs },
  picture: { maxWidth: MAX_PICTURE_WIDTH },
});
