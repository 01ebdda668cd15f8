import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ClassRequest } from '../../domain/classes/request';
import { useWouldResume } from '../../hooks/classes/useInterruptedClass';
import { Notice } from '../common/Notice';

/** Says in a preview that `request` will not start from its beginning. */
export function ResumeNotice({ request }: { request: ClassRequest }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return useWouldResume(request) && isFocused && <Notice icon="play-forward" message={t('interruption.willResume')} />;
}
