import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Term } from '../../domain/catalogue/term';
import { space } from '../../theme/tokens';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { TermPicture } from './TermPicture';

/** Keeps the meaning in view on a small phone. */
const MAX_PICTURE_SHARE_OF_HEIGHT = 0.3;
/** The sample pictures are 512 px wide and blur when shown larger. */
const MAX_PICTURE_SIZE = 300;

/** The picture, French name and meaning of `term`. */
export function TermDetails({ term }: { term: Term }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const pictureSize = Math.min(MAX_PICTURE_SIZE, height * MAX_PICTURE_SHARE_OF_HEIGHT, width - 2 * space.lg);
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({ picture: { alignSelf: 'center' } });
