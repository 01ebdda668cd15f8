import type { Language } from '../domain/language';
import { account } from './strings/account';
import { builder } from './strings/builder';
import { classes } from './strings/classes';
import { common } from './strings/common';
import { downloads } from './strings/downloads';
import { feedback } from './strings/feedback';
import { glossary } from './strings/glossary';
import { goals } from './strings/goals';
import { goEasy } from './strings/goEasy';
import { home } from './strings/home';
import { interruption } from './strings/interruption';
import { library } from './strings/library';
import { paywall } from './strings/paywall';
import { player } from './strings/player';
import { practice } from './strings/practice';
import { progress } from './strings/progress';
import { reminders } from './strings/reminders';
import { safety } from './strings/safety';
import { saved } from './strings/saved';
import { settings } from './strings/settings';
import { sound } from './strings/sound';
import { specials } from './strings/specials';
import { steps } from './strings/steps';
import { summary } from './strings/summary';
import { tracker } from './strings/tracker';
import { welcome } from './strings/welcome';

const areas = {
  account,
  builder,
  classes,
  common,
  downloads,
  feedback,
  glossary,
  goals,
  goEasy,
  home,
  interruption,
  library,
  paywall,
  player,
  practice,
  progress,
  reminders,
  safety,
  saved,
  settings,
  sound,
  specials,
  steps,
  summary,
  tracker,
  welcome,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

/** Every text of one language, by area. */
export function getStrings(language: Language) {
  return Object.fromEntries(Object.entries(areas).map(([area, strings]) => [area, strings[language]]));
}
