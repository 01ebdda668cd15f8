import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Term } from '../../domain/catalogue/term';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { space } from '../../theme/tokens';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TermPicture } from './TermPicture';

/** Keeps the meaning in view on a small phone. */
const MAX_PICTURE_SHARE_OF_HEIGHT = 0.36;
/** The sample pictures are 512 px wide and blur when shown larger. */
const MAX_PICTURE_SIZE = 300;

export function TermSheet({ term, onClose }: { term: Term; onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const name = localize(term.name, language);
  const pictureSize = Math.min(MAX_PICTURE_SIZE, height * MAX_PICTURE_SHARE_OF_HEIGHT, width - 2 * space.lg);
  return (
    <Sheet visible title={name} onClose={onClose}>
      <TermPicture term={term} style={[styles.picture, { width: pictureSize }]} />
      {term.french !== '' && (
        <Column gap="xxs">
          <Text preset="strong" color="accent" centered accessibilityLanguage="fr">
            {term.french}
          </Text>
          {term.pronunciation !== '' && (
            <Text preset="caption" color="muted" centered>
              {t('glossary.pronunciation', { pronunciation: term.pronunciation })}
            </Text>
          )}
        </Column>
      )}
      <Text>{term.meaning}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { alignSelf: 'center' } });
