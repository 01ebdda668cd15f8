import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import dancer from '../../../assets/covers/ballet.webp';
import { useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const BENEFITS = ['goals', 'specials', 'library', 'downloads'] as const;

/** At 100% text size. With less room than this, the text wraps below the picture. */
const MIN_TEXT_WIDTH = 184;

export function PremiumHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={[styles.picture, { backgroundColor: colors.tint }]}>
        <Image source={dancer} style={StyleSheet.absoluteFill} />
      </View>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.panel, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <Text preset="heading" color="onGradient" role="heading">
          {t('paywall.headline')}
        </Text>
        <Column gap="sm">
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap="sm">
              <Icon name="checkmark" size="sm" color="onGradient" />
              <Text preset="caption" color="onGradient" style={styles.benefit}>
                {t(`paywall.benefits.${benefit}`)}
              </Text>
            </Row>
          ))}
        </Column>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.sheet, overflow: 'hidden' },
  picture: { flexGrow: 1, flexBasis: 100, minHeight: 220 },
  panel: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
  benefit: { flex: 1 },
});
