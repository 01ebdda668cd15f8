import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BODY_PARTS } from '../../domain/catalogue/vocabulary';
import { BODY_PART_PERIOD_DAYS } from '../../domain/progress/bodyParts';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectSecondsByBodyPart } from '../../state/selectors/progress';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { SectionHeader } from '../common/SectionHeader';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

export function BodyPartsSection() {
  const { t } = useTranslation();
  const formats = useFormats();
  const catalogue = useCatalogue();
  const seconds = useAppSelector((state) => selectSecondsByBodyPart(state, catalogue));
  const maxSeconds = Math.max(...Object.values(seconds));
  if (maxSeconds === 0) return null;

  const bodyParts = [...BODY_PARTS].sort((a, b) => seconds[b] - seconds[a]);
  return (
    <>
      <SectionHeader
        title={t('progress.bodyParts.title')}
        subtitle={t('progress.bodyParts.period', { count: BODY_PART_PERIOD_DAYS })}
      />
      <Card>
        {bodyParts.map((bodyPart) => {
          const name = t(`common.bodyParts.${bodyPart}`);
          const duration =
            seconds[bodyPart] > 0 ? formats.duration(seconds[bodyPart]) : t('common.units.min', { count: 0 });
          return (
            <Column key={bodyPart} gap="xs" accessible role="img" aria-label={`${name}: ${duration}`}>
              <Row style={styles.labels}>
                <Text preset="label">{name}</Text>
                <Text preset="caption" color="muted">
                  {duration}
                </Text>
              </Row>
              <View aria-hidden>
                <ProgressBar value={seconds[bodyPart] / maxSeconds} label={name} />
              </View>
            </Column>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ labels: { justifyContent: 'space-between' } });
