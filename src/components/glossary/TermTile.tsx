import { StyleSheet, View } from 'react-native';
import { getTermName, type Term } from '../../domain/glossary/glossary';
import { useLanguage } from '../../i18n/I18nProvider';
import { radius, space } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TermPicture } from './TermPicture';

export function TermTile({ term, onPress }: { term: Term; onPress: () => void }) {
  const language = useLanguage();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <TermPicture termId={term.id} />
      <View>
        <Text preset="label">{getTermName(term, language)}</Text>
        {language === 'ru' && (
          <Text preset="caption" color="muted">
            {term.french}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { gap: space.sm, borderRadius: radius.sm, outlineOffset: space.xxs } });
