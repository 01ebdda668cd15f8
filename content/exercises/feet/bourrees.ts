import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  fifthRightBehind,
  link,
  mirror,
  mirrorStep,
  stand,
  type Pose,
} from '../../poses';
import { bourreeCarriage, bourreePose } from '../centre/poses';
import { createBourree, createBourreeCrossing } from '../centre/steps';

const bourreeRight = createBourree({ ...bourreePose, plie: 4 }, 6);

const bourreeInFifth = chainSteps(stand.fifth, [
  ...createBourreeCrossing(stand.fifth, bourreePose, bourreeRight),
  ...createBourreeCrossing(fifthRightBehind, mirror(bourreePose), mirrorStep(bourreeRight)),
]);

const lowRiseInFirst: Pose = { ...stand.first, ...bourreeCarriage, rise: 0.48 };
const bourreeInFirst = chainSteps(stand.first, [
  link(2, [at(2, lowRiseInFirst)]),
  createBourree(lowRiseInFirst, 4),
  link(1, [at(1, { ...stand.first, ...arms(arm.lowSide) })]),
]);

export const BOURREES: ExerciseEntry[] = [
  {
    id: 'bourrees-side-to-side',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['balance'],
    title: { en: 'Gliding bourrées', nl: 'Glijdende bourrées', ru: 'Па де бурре сюиви' },
    aliases: ['pas de bourrée suivi', 'couru', 'bourrée', 'сюиви'],
    termIds: ['bourree', 'sous-sus', 'tendu', 'fifth-position', 'demi-pointe'],
    setup: {
      en: 'Fifth position, right foot in front, with a metre free on your right.',
      nl: 'Vijfde positie, rechts voor, met rechts van je een meter ruimte.',
      ru: 'Пятая позиция, правая впереди. Справа нужен метр свободного места.',
    },
    cues: [
      {
        en: 'Rise and travel right in tiny steps. Lower, point the right foot and change feet. Now go left.',
        nl: 'Kom omhoog en trippel naar rechts. Zak, strek rechts opzij en wissel van voet. Nu naar links.',
        ru: 'Поднимитесь и мелко переступайте вправо. Опуститесь, тандю правой со сменой ног. Теперь влево.',
      },
      {
        en: 'The second foot hurries after the first, so the legs stay crossed.',
        nl: 'Je tweede voet sluit meteen aan, zo blijven je benen gekruist.',
        ru: 'Вторая нога сразу догоняет первую, позиция не раскрывается.',
      },
      {
        en: 'The high arm shows the way. Supple knees keep your head from bobbing.',
        nl: 'Je hoge arm wijst de weg. Met soepele knieën wipt je hoofd niet op en neer.',
        ru: 'Поднятая рука указывает путь. Колени мягкие, голова не подпрыгивает.',
      },
      {
        en: 'Busy feet below, a calm swan above.',
        nl: 'Drukke voeten onder water, een kalme zwaan erboven.',
        ru: 'Ноги спешат, а лебедь плывёт спокойно.',
      },
    ],
    easier: {
      en: 'Take slower steps in first position, with low heels.',
      nl: 'Neem rustiger pasjes in de eerste positie, met je hielen laag.',
      ru: 'Переступайте медленнее, по первой позиции и на низких полупальцах.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'front',
      alternateView: 'feet',
      poster: 3.5,
      keys: bourreeInFifth.keys,
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { keys: alternating(8, bourreeInFirst.keys) },
      setup: {
        en: 'Heels together, toes apart, with a metre free on your right.',
        nl: 'Hielen tegen elkaar, tenen naar buiten, met rechts een meter ruimte.',
        ru: 'Пятки вместе, носки врозь. Справа нужен метр свободного места.',
      },
      cues: [
        {
          en: 'Lift the heels a little. Step and close to the right, four times, and lower. Now go left.',
          nl: 'Til je hielen iets op. Vier keer stap en sluit naar rechts, en zak. Nu naar links.',
          ru: 'Чуть поднимите пятки. Четыре приставных шажка вправо, и опуститесь. Теперь влево.',
        },
        {
          en: 'Each step is no wider than your own foot.',
          nl: 'Elk pasje is niet breder dan je eigen voet.',
          ru: 'Каждый шажок не шире вашей стопы.',
        },
        'same',
        'same',
      ],
    },
  },
];
