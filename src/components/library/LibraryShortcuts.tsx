import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

const BUTTON_PROPS = { variant: 'secondary', compact: true, grow: true } as const;

/** One row high, so that the exercise list stays in view on a small phone. */
export function LibraryShortcuts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" wrap>
      <Button
        {...BUTTON_PROPS}
        icon="heart-outline"
        label={t('saved.title')}
        aria-label={`${t('saved.title')}: ${t('saved.contents')}`}
        onPress={() => navigation.navigate('Saved')}
      />
      <Button
        {...BUTTON_PROPS}
        icon="book-outline"
        label={t('glossary.title')}
        onPress={() => navigation.navigate('Glossary')}
      />
    </Row>
  );
}
