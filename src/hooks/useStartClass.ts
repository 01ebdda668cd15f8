import { CommonActions, StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common/Toast';
import { useServices } from '../context/ServicesContext';
import { needsAnnouncing, planClass } from '../domain/classes/plan';
import type { ClassRequest } from '../domain/classes/request';
import { premiumAccess } from '../domain/entitlement';
import { useAppStore } from '../state/hooks';
import { selectCircumstances } from '../state/selectors/classes';
import { selectPreferences, selectUid } from '../state/selectors/learner';
import { useAppNavigation, type Routes } from './routes';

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
  const { serverData, clock } = useServices();

  return (request, { replace, announced } = {}) => {
    const go = <Route extends keyof Routes>(route: Route, params: Routes[Route]) =>
      navigation.dispatch(replace ? StackActions.replace(route, params) : CommonActions.navigate(route, params));

    const state = store.getState();
    const access = premiumAccess(serverData.entitlement(selectUid(state)), clock.now());
    const planned = planClass(request, selectCircumstances(state, serverData.catalogue(), access === 'open'));

    if (planned.status === 'gone') showToast(t('classes.gone.title'));
    else if (planned.status === 'locked' && access === 'unverified') showToast(t('classes.reconnect'));
    else if (planned.status === 'locked') go('Paywall', { request });
    else if (!selectPreferences(state).safetyNoteRead) go('SafetyNote', { request });
    else if (needsAnnouncing(planned) && !announced) go('ClassChanges', { request });
    else go('Player', { plan: planned.plan });
  };
}
