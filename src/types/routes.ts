import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ClassChoice } from '../domain/builder/choice';
import type { Split } from '../domain/catalogue/vocabulary';
import type { Exercise } from '../domain/catalogue/exercise';
import type { Variant } from '../domain/catalogue/variant';
import type { ClassRequest } from '../domain/classes/request';
import type { BegunClass, StartRequest } from '../domain/classes/start';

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
  BuiltClass: { choice: ClassChoice };
  ClassPreview: { request: ClassRequest };
  /** Says how a class was fitted to the learner before it plays. */
  ClassChanges: { request: StartRequest };
  /** Asks whether to resume the interrupted class, or to end it and start `request`. */
  InterruptedClass: BegunClass & { request: ClassRequest };
  /** The learner's own classes and favourites. */
  Saved: undefined;
  SavedClass: { classId: string };
  /** Edits a saved class, or names a new one that begins with these exercises. */
  ClassEditor: { classId: string } | { exerciseIds: string[]; name: string };
  HiddenExercises: undefined;
  Glossary: undefined;
  /** Lists the steps in `termIds`, or every step. */
  Steps: { termIds: string[] } | undefined;
  Step: { termId: string };
  /** With a request, the note stands before that class. */
  SafetyNote: { request: ClassRequest } | undefined;
  Player: BegunClass;
  /** Opened only from a preview or a class that is already playing `exercise`, so access has been checked. */
  Practice: { exercise: Exercise; variant: Variant; positionSec: number };
  /** `nextRequest` is the class for which this one was ended. */
  Summary: BegunClass & { nextRequest?: ClassRequest };
  /** `request` starts once the learner has subscribed. */
  Paywall: { request: StartRequest } | undefined;
  ReminderSetup: { afterEnrolling: true } | undefined;
  Downloads: undefined;
  /** Edits the measurement of `date`, or adds one. `split` is shown first. */
  SplitsCheck: { date: string; split?: Split };
  Milestones: undefined;
  Settings: undefined;
  Sound: undefined;
  Method: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof Routes> = StackScreenProps<Routes, Route>;
