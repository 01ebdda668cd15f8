import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import art from '../../../assets/covers/welcome.webp';
import { radius } from '../../theme/tokens';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

export function WelcomeHero() {
  const { t } = useTranslation();
  return (
    <>
      <View aria-hidden style={styles.frame}>
        <Image source={art} contentPosition="center" style={StyleSheet.absoluteFill} />
      </View>
      <Column gap="xxs">
        <Text preset="display" role="heading" centered>
          {t('common.appName')}
        </Text>
        <Text preset="caption" color="muted" centered>
          {t('welcome.tagline')}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.sheet, overflow: 'hidden' },
});
