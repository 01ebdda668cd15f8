import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { Card } from '../common/Card';

export function BuildCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card
      header={{ title: t('home.build.title'), subtitle: t('home.build.subtitle'), icon: 'options-outline' }}
      onPress={() => navigation.navigate('Builder')}
    />
  );
}
