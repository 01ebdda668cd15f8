import { useTranslation } from 'react-i18next';
import { usePremiumAccess } from '../../hooks/subscription/useEntitlement';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface StartButtonProps {
  /** Replaces "Start" while `locked` is false. */
  label?: string;
  locked: boolean;
  onPress: () => void;
}

/** A subscriber who has been offline too long is asked to reconnect, never to buy again. */
export function StartButton({ label, locked, onPress }: StartButtonProps) {
  const { t } = useTranslation();
  const access = usePremiumAccess();
  if (!locked) return <Button icon="play" label={label ?? t('common.actions.start')} onPress={onPress} />;
  if (access === 'unverified') return <Notice icon="cloud-offline-outline" message={t('classes.reconnect')} />;
  return <Button icon="lock-open" label={t('classes.unlock')} onPress={onPress} />;
}
