import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext';
import type { Exercise } from '../../domain/catalogue/exercise';
import type { Term } from '../../domain/catalogue/term';
import { localize } from '../../domain/language';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useLanguage } from '../../i18n/I18nProvider';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Titled } from '../common/Titled';
import { Touchable } from '../common/Touchable';
import { TermPicture } from './TermPicture';
import { TermSheet } from './TermSheet';

const THUMBNAIL_SIZE = 40;

/** The glossary terms that `exercise` uses. Each opens in a sheet above the preview, which stays mounted. */
export function ExerciseTerms({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { getTerm } = useCatalogue();
  const terms = exercise.termIds.flatMap((termId) => getTerm(termId) ?? []);
  const [selectedTerm, setSelectedTerm] = useState<Term | null>(null);
  if (terms.length === 0) return null;

  return (
    <Titled title={t('glossary.exerciseTerms')}>
      <Row gap="sm" wrap>
        {terms.map((term) => (
          <Touchable key={term.id} onPress={() => setSelectedTerm(term)} style={styles.chip}>
            <TermPicture term={term} style={styles.thumbnail} />
            <Text preset="label" color="accent" style={styles.name}>
              {localize(term.name, language)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {selectedTerm && <TermSheet term={selectedTerm} onClose={() => setSelectedTerm(null)} />}
    </Titled>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: radius.sm },
  name: { flexShrink: 1 },
}));
