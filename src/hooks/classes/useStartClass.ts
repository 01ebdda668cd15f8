import { CommonActions, StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StartRequest } from '../../domain/classes/start';
import { showToast } from '../../services/toast';
import { startClass } from '../../state/actions/startClass';
import { useAppDispatch } from '../../state/hooks';
import type { Routes } from '../../types/routes';
import { useAppNavigation } from '../common/useAppNavigation';

interface StartOptions {
  /** The next screen replaces the current one. */
  replace?: boolean;
  /** The current screen has already shown how the class was adapted. */
  announced?: boolean;
}

/** Dispatches `startClass`, and opens the screen for its result. */
export function useStartClass(): (request: StartRequest, options?: StartOptions) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  return (request, { replace, announced } = {}) => {
    const openScreen = <Route extends keyof Routes>(route: Route, params: Routes[Route]) =>
      navigation.dispatch(replace ? StackActions.replace(route, params) : CommonActions.navigate(route, params));

    const result = dispatch(startClass(request, { isAnnounced: announced }));
    switch (result.type) {
      case 'busy':
        return;
      case 'gone':
        return showToast(t('classes.gone.title'));
      case 'unverified':
        return showToast(t('classes.reconnect'));
      case 'locked':
        return openScreen('Paywall', result);
      case 'conflict':
        return openScreen('InterruptedClass', result);
      case 'safetyNote':
        return openScreen('SafetyNote', result);
      case 'changes':
        return openScreen('ClassChanges', result);
      case 'complete':
        return openScreen('Summary', result);
      case 'play':
        return openScreen('Player', result);
    }
  };
}
