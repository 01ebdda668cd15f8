import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useMarkedExercises } from '../../hooks/library/useMark';
import { ListRow } from '../common/ListRow';

export function HiddenLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useMarkedExercises('hiddenExercises').length;
  return (
    <ListRow
      icon="eye-off-outline"
      title={t('classes.hidden.title')}
      subtitle={count > 0 ? t('common.exercises', { count }) : undefined}
      onPress={() => navigation.navigate('HiddenExercises')}
    />
  );
}
