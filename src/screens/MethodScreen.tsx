import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import dancer from '../../assets/covers/posture.webp';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { PictureHeader } from '../components/common/PictureHeader';
import { COVER_ASPECT_RATIO } from '../components/common/ProgrammeCover';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { radius } from '../theme/tokens';

const PRINCIPLES = [
  { topic: 'order', icon: 'list-outline' },
  { topic: 'habit', icon: 'calendar-outline' },
  { topic: 'alignment', icon: 'body-outline' },
  { topic: 'music', icon: 'musical-notes-outline' },
  { topic: 'range', icon: 'leaf-outline' },
] as const;

export function MethodScreen() {
  const { t } = useTranslation();
  const picture = (
    <View aria-hidden style={styles.picture}>
      <Image source={dancer} style={StyleSheet.absoluteFill} />
    </View>
  );
  return (
    <Screen exit="back" title={t('settings.method.title')}>
      <PictureHeader picture={picture}>
        <Text preset="title" role="heading">
          {t('settings.method.headline')}
        </Text>
        <Text color="muted">{t('settings.method.introduction')}</Text>
      </PictureHeader>
      <ListGroup>
        {PRINCIPLES.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`settings.method.${topic}.title`)}
            subtitle={t(`settings.method.${topic}.body`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.card, overflow: 'hidden' },
});
