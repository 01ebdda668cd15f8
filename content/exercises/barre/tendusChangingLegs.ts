import type { ExerciseEntry } from '../../entry';
import { arm, at, mirror, stand } from '../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  createTendu,
  fifthArmsLowSide,
  fifthArmsSide,
  fifthBehindArmsSide,
  fifthLeftArmForward,
  PROFILE_VIEW,
  SHALLOW_PLIE,
  STRAIGHT_LEG_VIEW,
} from './poses';

const leftTenduBack = mirror(createTendu(fifthLeftArmForward, 'back'));
const fourthPlie = applyPlie(stand.fourth);
/** For keys on even counts, which are the downbeats in 2/4 because key counts start at 0. */
const ACCENTED_CLOSE = { sharp: true, hold: 0.5 } as const;

export const TENDUS_CHANGING_LEGS: ExerciseEntry[] = [
  {
    id: 'tendu-through-fourth-with-rise',
    level: 'advanced',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['knees'],
    title: {
      en: 'Tendu through fourth with a rise',
      nl: 'Tendu via de vierde met relevé',
      ru: 'Тандю через четвёртую с релеве',
    },
    aliases: ['battement tendu', 'transfer of weight', 'relevé en quatrième', 'тандю с переходом'],
    termIds: ['tendu', 'releve', 'demi-plie', 'fourth-position', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot front, left hand on a chair or wall. Leave a step free ahead.',
      nl: 'Vijfde, rechts voor, linkerhand aan stoel of muur. Houd een stap ruimte voor je.',
      ru: 'Пятая, правая впереди, левая рука на стуле или стене. Оставьте место для шага.',
    },
    cues: [
      {
        en: 'Tendu front, plié in fourth, rise, plié, and point the left foot back. Return through fourth and close.',
        nl: 'Tendu voor, plié in de vierde, relevé, plié en strek links achter. Via de vierde terug en sluit.',
        ru: 'Тандю вперёд, плие в четвёртой, релеве, плие, левая на носок сзади. Через четвёртую обратно, закройте.',
      },
      {
        en: 'Carry the whole body across, shoulders above hips.',
        nl: 'Neem je hele lichaam mee, schouders boven je heupen.',
        ru: 'Переносите корпус целиком, плечи точно над тазом.',
      },
      {
        en: 'The left foot leads. Press both heels forward as you rise in fourth.',
        nl: 'Je linkervoet begint. Duw in de relevé beide hielen naar voren.',
        ru: 'Начинает левая. На полупальцах подавайте обе пятки вперёд.',
      },
      {
        en: 'Arrive on each leg as if you could stay there all day.',
        nl: 'Kom op elk been aan alsof je er de hele dag kunt blijven staan.',
        ru: 'Приходите на ногу так, будто можете простоять на ней весь день.',
      },
    ],
    easier: {
      en: 'Keep the pliés shallow, and stretch the knees in fourth in place of the rise.',
      nl: 'Houd de pliés klein en strek in de vierde alleen je knieën, zonder relevé.',
      ru: 'Приседайте неглубоко, а вместо релеве просто вытягивайте колени в четвёртой позиции.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      barre: { grip: 'oneHand', hand: 'left', chair: { right: -0.46, forward: 0.42, facing: -90 } },
      view: PROFILE_VIEW,
      alternateView: STRAIGHT_LEG_VIEW,
      poster: 5,
      keys: [
        at(0, stand.fifth),
        at(1, createTendu(stand.fifth, 'front'), { hold: 0.5 }),
        at(3, fourthPlie),
        at(4.5, applyRise(applyArms(stand.fourth, arm.front)), { hold: 1 }),
        at(7, fourthPlie),
        at(8.5, leftTenduBack, { hold: 1.5 }),
        at(11.5, fourthPlie),
        at(13, createTendu(applyArms(stand.fifth, arm.offered), 'front'), { hold: 1 }),
        at(15, stand.fifth, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: SHALLOW_PLIE, maxRise: 0, closeIn: 'third' },
      setup: {
        en: 'Third, right foot front, left hand on a chair or wall. Leave a step free ahead.',
        nl: 'Derde, rechts voor, linkerhand aan stoel of muur. Houd een stap ruimte voor je.',
        ru: 'Третья, правая впереди, левая рука на стуле или стене. Оставьте место для шага.',
      },
      cues: [
        {
          en: 'Tendu front, a small plié in fourth, stretch, plié, and point the left foot back. Return through fourth and close.',
          nl: 'Tendu voor, kleine plié in de vierde, strek, plié en tendu links achter. Via de vierde terug en sluit.',
          ru: 'Тандю вперёд, лёгкое плие в четвёртой, выпрямитесь, плие, левая на носок сзади. Через четвёртую обратно, закройте.',
        },
        'same',
        {
          en: 'The left foot leads. In fourth, both heels stay on the floor.',
          nl: 'Je linkervoet begint. In de vierde blijven beide hielen op de vloer.',
          ru: 'Начинает левая. В четвёртой обе пятки остаются на полу.',
        },
        'same',
      ],
    },
  },
  {
    id: 'quick-tendus-changing-legs',
    level: 'advanced',
    phase: 'tendu',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['knees'],
    title: { en: 'Quick tendus, changing legs', nl: 'Snelle tendus met beenwissel', ru: 'Быстрые тандю со сменой ног' },
    aliases: ['battements tendus', 'accent in', 'тандю в темпе'],
    termIds: ['tendu', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'A tight fifth, right foot in front, left hand on a chair or wall.',
      nl: 'Een strakke vijfde, rechts voor, linkerhand aan stoel of muur.',
      ru: 'Плотная пятая, правая впереди, левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Two front with the right, two back with the left. Two side with the right, closing back, then front. Plié.',
        nl: 'Twee voor met rechts, twee achter met links. Twee opzij met rechts, sluit achter en voor. Plié.',
        ru: 'Два вперёд правой, два назад левой. Два в сторону правой, закрывая назад и вперёд. Плие.',
      },
      {
        en: 'The accent is in. Show a complete fifth every time.',
        nl: 'Het accent is naar binnen. Laat elke keer een gesloten vijfde zien.',
        ru: 'Акцент в позицию. Каждый раз показывайте точную пятую.',
      },
      {
        en: 'Left to the front, right to the back, left to the side. Change legs without rocking.',
        nl: 'Links voor, rechts achter, links opzij. Wissel van been zonder te wiegen.',
        ru: 'Левая вперёд, правая назад, левая в сторону. Меняйте ноги, не раскачиваясь.',
      },
      {
        en: 'Busy feet and a calm face. You have the speed.',
        nl: 'Vlugge voeten, een kalm gezicht. Je kunt dit tempo aan.',
        ru: 'Стопы быстрые, лицо спокойное. Этот темп вам по силам.',
      },
    ],
    easier: {
      en: 'Work from third at half the speed, and leave out the plié.',
      nl: 'Werk half zo snel vanuit de derde en laat de plié weg.',
      ru: 'Работайте из третьей позиции, вдвое медленнее и без плие.',
    },
    music: { style: 'polka', bpm: 120 },
    movement: {
      counts: 16,
      repeats: 3,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -43, pitch: 12 },
      alternateView: 'otherSide',
      poster: 5.25,
      keys: [
        at(0, fifthArmsSide, { hold: 0.5 }),
        at(1.25, createTendu(fifthArmsSide, 'front')),
        at(2, fifthArmsSide, ACCENTED_CLOSE),
        at(3.25, createTendu(fifthArmsSide, 'front')),
        at(4, fifthArmsSide, ACCENTED_CLOSE),
        at(5.25, mirror(createTendu(fifthArmsSide, 'back'))),
        at(6, fifthArmsSide, ACCENTED_CLOSE),
        at(7.25, mirror(createTendu(fifthArmsSide, 'back'))),
        at(8, fifthArmsSide, ACCENTED_CLOSE),
        at(9.25, createTendu(fifthArmsSide, 'side')),
        at(10, fifthBehindArmsSide, ACCENTED_CLOSE),
        at(11.25, createTendu(fifthArmsSide, 'side')),
        at(12, fifthArmsSide, ACCENTED_CLOSE),
        at(14, applyPlie(fifthArmsLowSide)),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        closeIn: 'third',
        poster: 6,
        keys: [
          at(0, fifthArmsSide),
          at(2, createTendu(fifthArmsSide, 'front')),
          at(4, fifthArmsSide),
          at(6, mirror(createTendu(fifthArmsSide, 'back'))),
          at(8, fifthArmsSide),
          at(10, createTendu(fifthArmsSide, 'side')),
          at(12, fifthBehindArmsSide),
          at(14, createTendu(fifthArmsSide, 'side')),
        ],
      },
      setup: {
        en: 'Third position, right foot in front, left hand on a chair or wall.',
        nl: 'Derde positie, rechts voor, linkerhand aan stoel of muur.',
        ru: 'Третья позиция, правая впереди, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'One front with the right, one back with the left. Two side with the right, closing back, then front.',
          nl: 'Eén voor met rechts, één achter met links. Twee opzij met rechts, sluit achter en dan voor.',
          ru: 'Одно вперёд правой, одно назад левой. Два в сторону правой, закрывая назад, затем вперёд.',
        },
        {
          en: 'Stand on both feet each time you close, and then change legs.',
          nl: 'Sta na elke sluiting op twee voeten en wissel dan van been.',
          ru: 'Закрыв позицию, встаньте на обе стопы и лишь потом меняйте ногу.',
        },
        'same',
        {
          en: 'Tidy feet and a calm face. The speed will come.',
          nl: 'Nette voeten, een kalm gezicht. Het tempo komt nog wel.',
          ru: 'Стопы аккуратные, лицо спокойное. Скорость ещё придёт.',
        },
      ],
    },
  },
];
