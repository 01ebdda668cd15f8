import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import front from '../../../assets/guides/front-split.webp';
import side from '../../../assets/guides/side-split.webp';
import type { Split } from '../../domain/catalogue/vocabulary';
import { radius, space } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Titled } from '../common/Titled';
import { useIsShortWindow } from '../common/windowLayout';

const PICTURES: Record<Split, number> = { front, side };

export function MeasuringPicture({ split }: { split: Split }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <Image
      source={PICTURES[split]}
      accessible
      accessibilityLabel={t('tracker.guide.picture')}
      style={[styles.picture, isShortWindow && styles.smallPicture]}
    />
  );
}

export function MeasuringSteps({ split }: { split: Split }) {
  const { t } = useTranslation();
  const steps = [t('tracker.guide.warmUp'), t(`tracker.guide.${split}`), t('tracker.guide.measure')];
  return (
    <Card>
      <Titled title={t('tracker.guide.title')}>
        {steps.map((step, index) => (
          <Row key={step} accessible style={styles.step}>
            <Text preset="heading" color="accent" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.stepText}>{step}</Text>
          </Row>
        ))}
      </Titled>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 9 / 5, borderRadius: radius.card },
  smallPicture: { width: '45%', alignSelf: 'center' },
  step: { alignItems: 'baseline' },
  stepNumber: { minWidth: space.md },
  stepText: { flex: 1 },
});
