import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Exercise } from '../../domain/catalogue/exercise';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Titled } from '../common/Titled';

export function ExerciseInstructions({ exercise: { setup, cues, easier } }: { exercise: Exercise }) {
  const { t } = useTranslation();
  // The timed cues may open with the set-up, and say the same again on the second side.
  const pointers = [...new Set(cues.map(({ text }) => text))].filter((text) => text !== setup);
  return (
    <>
      {setup !== '' && (
        <Titled title={t('library.sheet.setup')}>
          <Text>{setup}</Text>
        </Titled>
      )}
      {pointers.length > 0 && (
        <Titled title={t('library.sheet.cues')}>
          {pointers.map((text) => (
            <Row key={text} gap="sm" style={styles.pointer}>
              <Text color="accent" aria-hidden>
                •
              </Text>
              <Text style={styles.words}>{text}</Text>
            </Row>
          ))}
        </Titled>
      )}
      {easier !== '' && (
        <Card>
          <Titled title={t('library.sheet.easier')}>
            <Text>{easier}</Text>
          </Titled>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pointer: { alignItems: 'flex-start' }, words: { flex: 1 } });
