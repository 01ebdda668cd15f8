import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, through, type Pose } from '../../poses';
import { createLeg, createSupinePose, VIEW_FROM_HEAD } from '../../poses/floorWork';
import { supineCouDePied, supineFirst, supineRetire } from './poses';

const flexedFirst = createSupinePose(createLeg({ point: -0.8, floor: 'foot' }));
const flexedHalfPlie = createSupinePose(createLeg({ abduction: -1.5, knee: 48, point: -0.8, floor: 'foot' }));
const flexedPlie = createSupinePose(createLeg({ abduction: -0.5, knee: 95, point: -0.8, floor: 'foot' }));
const verticalFirst = createSupinePose(createLeg({ flexion: 85, point: -0.8 }));
const verticalHalfPlie = createSupinePose(
  createLeg({ flexion: 82, abduction: -3, knee: 50, turnout: 54, point: -0.9 }),
);
const verticalPlie = createSupinePose(createLeg({ flexion: 76, abduction: -3, knee: 100, turnout: 58, point: -1 }));
const verticalReleve = createSupinePose(createLeg({ flexion: 85 }));

/** The legs are less turned out and never quite straight, with the hands behind the thighs. */
function createSupportedPliePose(knee: number, point = -0.8): Pose {
  const raisedLeg = createLeg({ flexion: 84 - knee / 5, abduction: -3, turnout: 40, knee, point });
  return { ...createSupinePose(raisedLeg), ...arms(arm.on('backOfThigh')) };
}

export const PLIES: ExerciseEntry[] = [
  {
    id: 'plie-on-the-back',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Plié lying down', nl: 'Plié op je rug', ru: 'Плие лёжа на спине' },
    aliases: ['barre au sol', 'frog slide', 'kikker', 'лягушка', 'партер'],
    termIds: ['demi-plie', 'first-position', 'flex'],
    setup: {
      en: 'Lie on your back, legs long, heels together, feet flexed in a V.',
      nl: 'Ga op je rug liggen, benen lang, hielen tegen elkaar, voeten geflext in een V.',
      ru: 'Лягте на спину. Ноги прямые, пятки вместе, носки врозь и на себя.',
    },
    cues: [
      {
        en: 'Slide your heels towards you as the knees open. Now push them away.',
        nl: 'Schuif je hielen naar je toe en open je knieën. Duw ze nu weer weg.',
        ru: 'Скользите пятками к себе, раскрывая колени. Теперь вытяните ноги.',
      },
      {
        en: 'The heels stay together, and the lower back does not arch.',
        nl: 'Je hielen blijven bij elkaar en je onderrug trekt niet hol.',
        ru: 'Пятки не расходятся, поясница не прогибается.',
      },
      {
        en: 'As you straighten, zip the inner thighs closed.',
        nl: 'Rits bij het strekken je bovenbenen tegen elkaar.',
        ru: 'Выпрямляя ноги, соединяйте бёдра, будто застёгиваете молнию.',
      },
      {
        en: 'Remember this long back. You will want it when you stand.',
        nl: 'Onthoud deze lange rug. Die neem je straks mee als je staat.',
        ru: 'Запомните эту ровную спину: стоя она должна быть такой же.',
      },
    ],
    easier: {
      en: 'Bend half as far and let the knees point more upwards.',
      nl: 'Buig half zo ver en laat je knieën meer omhoog wijzen.',
      ru: 'Сгибайте ноги наполовину и не разводите колени широко.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 6,
      view: { yaw: 20, pitch: 66 },
      alternateView: { yaw: 84, pitch: 16 },
      poster: 2,
      keys: [
        at(0, flexedFirst),
        through(0.875, flexedHalfPlie),
        at(1.75, flexedPlie, { hold: 0.25 }),
        through(2.875, flexedHalfPlie),
        at(3.75, flexedFirst, { hold: 0.25 }),
      ],
    },
  },
  {
    id: 'retire-on-the-back',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Retiré lying down', nl: 'Retiré op je rug', ru: 'Ретире лёжа на спине' },
    aliases: ['passé', 'barre au sol', 'пассе', 'партер'],
    termIds: ['retire', 'pointed-foot'],
    setup: {
      en: 'Lie on your back, legs long and turned out, toes pointed.',
      nl: 'Ga op je rug liggen, benen lang en uitgedraaid, voeten gestrekt.',
      ru: 'Лягте на спину. Ноги прямые и выворотные, стопы натянуты.',
    },
    cues: [
      {
        en: 'Draw the right toes up to the left knee, and slide them down. Change legs.',
        nl: 'Schuif je rechtervoet langs je been tot je knie, en terug. Wissel van been.',
        ru: 'Проведите правым носком до левого колена и обратно. Смените ногу.',
      },
      {
        en: 'Let the knee open only as far as both hips stay on the floor.',
        nl: 'Open je knie alleen zo ver dat beide heupen op de vloer blijven.',
        ru: 'Раскрывайте колено, лишь пока обе ягодицы лежат на полу.',
      },
      {
        en: 'Stretch the long leg as if you were standing on it.',
        nl: 'Strek je lange been alsof je erop staat.',
        ru: 'Прямую ногу тяните так, будто стоите на ней.',
      },
      {
        en: 'This is the shape of a pirouette, and you already have it.',
        nl: 'Dit is de houding van een pirouette, en die heb je nu al.',
        ru: 'Это положение для пируэта, и оно у вас уже есть.',
      },
    ],
    easier: {
      en: 'Draw the toes only to the middle of the shin.',
      nl: 'Trek je tenen maar tot halverwege je scheenbeen.',
      ru: 'Доводите носок только до середины голени.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: 8, pitch: 70 },
      alternateView: VIEW_FROM_HEAD,
      poster: 4,
      keys: alternating(8, [
        at(0, supineFirst),
        through(1.5, supineCouDePied),
        at(3.5, supineRetire, { hold: 1 }),
        through(6.5, supineCouDePied),
      ]),
    },
  },
  {
    id: 'plie-and-releve-on-the-ceiling',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Plié on the ceiling', nl: 'Plié tegen het plafond', ru: 'Плие с ногами вверх' },
    aliases: ['plié relevé', 'frog press', 'kikker', 'лягушка'],
    termIds: ['demi-plie', 'pointed-foot', 'flex'],
    setup: {
      en: 'Lie on your back, legs straight up, heels together, feet flexed.',
      nl: 'Ga op je rug liggen, benen recht omhoog, hielen tegen elkaar, voeten in flex.',
      ru: 'Лягте на спину, поднимите ноги. Пятки вместе, стопы на себя.',
    },
    cues: [
      {
        en: 'Bend the knees wide. Press up to straight. Point the feet, and flex.',
        nl: 'Buig je knieën naar buiten. Duw omhoog. Strek je voeten, en flex.',
        ru: 'Согните колени в стороны. Выжмите ноги вверх. Натяните стопы и сократите.',
      },
      {
        en: 'Your tailbone stays heavy, even at the deepest point.',
        nl: 'Je stuitje blijft zwaar, ook op het diepste punt.',
        ru: 'Копчик не отрывается от пола даже в самом глубоком плие.',
      },
      {
        en: 'Straighten the knees before you point, as if lifting the ceiling.',
        nl: 'Strek eerst je knieën helemaal, dan je voeten. Je tilt het hele plafond op.',
        ru: 'Сначала дотяните колени, потом стопы, будто приподнимаете потолок.',
      },
    ],
    easier: {
      en: 'Hold behind your thighs, bend less and keep the knees soft.',
      nl: 'Houd je dijen van achteren vast, buig minder diep en strek je knieën niet helemaal.',
      ru: 'Придерживайте бёдра руками, сгибайте ноги меньше и не выпрямляйте до конца.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 160, pitch: 18 },
      alternateView: { yaw: 95, pitch: 10 },
      poster: 2,
      keys: [
        at(0, verticalFirst),
        through(1, verticalHalfPlie),
        at(2, verticalPlie),
        through(3, verticalHalfPlie),
        at(4, verticalFirst),
        at(5, verticalReleve, { hold: 1.5 }),
        at(7.5, verticalFirst, { hold: 0.5 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, createSupportedPliePose(20)),
          at(2, createSupportedPliePose(76)),
          at(4, createSupportedPliePose(20)),
          at(5, createSupportedPliePose(20, 1), { hold: 1.5 }),
          at(7.5, createSupportedPliePose(20), { hold: 0.5 }),
        ],
      },
      setup: {
        en: 'On your back, legs up, heels together. Hold behind your thighs.',
        nl: 'Op je rug, benen omhoog, hielen tegen elkaar. Pak je dijen van achteren vast.',
        ru: 'Лягте на спину, ноги вверх, пятки вместе. Придерживайте бёдра сзади.',
      },
      cues: [
        {
          en: 'Bend the knees outwards. Press up until nearly straight. Point the feet, and flex.',
          nl: 'Buig je knieën naar buiten. Duw omhoog tot bijna gestrekt. Strek je voeten, en flex.',
          ru: 'Согните колени в стороны. Почти выпрямите ноги. Натяните стопы и сократите.',
        },
        'same',
        {
          en: 'Let your hands take some of the weight. Soft knees are welcome here.',
          nl: 'Laat je handen een deel van het gewicht dragen. Zachte knieën mogen hier.',
          ru: 'Пусть руки возьмут часть веса на себя. Мягкие колени здесь не ошибка.',
        },
      ],
    },
  },
];
