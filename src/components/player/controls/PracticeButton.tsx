import { useTranslation } from 'react-i18next';
import { Icon } from '../../common/Icon';
import { getForegroundColor, LabelledButton } from './LabelledButton';

export function PracticeButton(props: { isTinted?: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <LabelledButton label={t('practice.open')} {...props}>
      <Icon name="repeat" color={getForegroundColor()} />
    </LabelledButton>
  );
}
