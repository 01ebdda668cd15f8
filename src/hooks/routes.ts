import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ClassAttempt } from '../domain/classes/attempt';
import type { ClassPlan, ClassRequest } from '../domain/classes/request';

export type TabRoutes = {
  Home: undefined;
  Goals: undefined;
  Library: undefined;
  Progress: undefined;
};

export type Routes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  GoalDetail: { programmeId: string };
  Specials: undefined;
  Builder: undefined;
  ClassPreview: { request: ClassRequest };
  /** With a plan, the note stands before that class. */
  SafetyNote: { plan: ClassPlan } | undefined;
  /** With an attempt, the class goes on from where that stopped. */
  Player: { plan: ClassPlan; attempt?: ClassAttempt };
  Summary: { plan: ClassPlan; attempt: ClassAttempt };
  /** `wanted` starts once the learner has subscribed. */
  Paywall: { wanted: ClassRequest } | undefined;
  ReminderSetup: { afterEnrolling: true } | undefined;
  Settings: undefined;
};

export type ScreenProps<Route extends keyof Routes> = StackScreenProps<Routes, Route>;

export const useAppNavigation = () => useNavigation<StackNavigationProp<Routes>>();
