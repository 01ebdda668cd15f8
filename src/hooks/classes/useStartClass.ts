import { CommonActions, StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shouldAnnounceChanges, planClass } from '../../domain/classes/plan';
import type { ClassRequest } from '../../domain/classes/request';
import { showToast } from '../../services/toast';
import { getPlanningContext, getCurrentPremiumAccess } from '../../state/actions/planningContext';
import { useAppStore } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import type { Routes } from '../../types/routes';
import { useAppNavigation } from '../common/useAppNavigation';

interface StartOptions {
  /** The next screen takes the place of this one. */
  replace?: boolean;
  /** This screen has already shown how the class was fitted to the learner. */
  announced?: boolean;
}

/**
 * The one way to start a class. It reads the learner's state when called, not when drawn, so a purchase or a choice
 * made a moment earlier already counts.
 */
export function useStartClass(): (request: ClassRequest, options?: StartOptions) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();

  return (request, { replace, announced } = {}) => {
    const openScreen = <Route extends keyof Routes>(route: Route, params: Routes[Route]) =>
      navigation.dispatch(replace ? StackActions.replace(route, params) : CommonActions.navigate(route, params));

    const access = store.dispatch(getCurrentPremiumAccess());
    const planned = planClass(request, store.dispatch(getPlanningContext()));

    if (planned.status === 'gone') showToast(t('classes.gone.title'));
    else if (planned.status === 'locked' && access === 'unverified') showToast(t('classes.reconnect'));
    else if (planned.status === 'locked') openScreen('Paywall', { request });
    else if (!selectPreferences(store.getState()).safetyNoteRead) openScreen('SafetyNote', { request });
    else if (shouldAnnounceChanges(planned) && !announced) openScreen('ClassChanges', { request });
    else openScreen('Player', { plan: planned.plan });
  };
}
