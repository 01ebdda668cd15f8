import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { ListRow } from '../common/ListRow';

export function SavedLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <ListRow icon="heart-outline" title={t('saved.contents')} onPress={() => navigation.navigate('Saved')} />;
}
