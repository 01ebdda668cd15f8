import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import posture from '../../../assets/covers/posture.webp';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsShortWindow } from '../common/windowLayout';

/** The empty state of Progress. */
export function FirstClassCard() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const navigation = useAppNavigation();
  const picture = (
    <View aria-hidden>
      <Image source={posture} style={styles.picture} />
    </View>
  );
  return (
    <Card picture={!isShortWindow && picture}>
      <Column gap="xs">
        <Text preset="title" role="heading">
          {t('progress.empty.title')}
        </Text>
        <Text color="muted">{t('progress.empty.message')}</Text>
      </Column>
      <Button label={t('progress.empty.action')} onPress={() => navigation.navigate('Tabs', { screen: 'Home' })} />
    </Card>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 16 / 9 } });
