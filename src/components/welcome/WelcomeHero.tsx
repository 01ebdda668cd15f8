import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import art from '../../../assets/covers/welcome.webp';
import { radius } from '../../theme/tokens';
import { PictureHeader } from '../common/PictureHeader';
import { Text } from '../common/Text';

export function WelcomeHero() {
  const { t } = useTranslation();
  const picture = (
    <View aria-hidden style={styles.frame}>
      <Image source={art} contentPosition={{ top: '25%' }} style={StyleSheet.absoluteFill} />
    </View>
  );
  return (
    <PictureHeader picture={picture}>
      <Text preset="display" role="heading" centered>
        {t('common.appName')}
      </Text>
      <Text preset="caption" color="muted" centered>
        {t('welcome.tagline')}
      </Text>
    </PictureHeader>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 5 / 3, borderRadius: radius.sheet, overflow: 'hidden' },
});
