import { createPreparatoryPlie, createSousSus, moveTo } from '../../choreography/basicSteps';
import { createDanceEntries, type Choreography } from '../../choreography/choreography';
import { arm, arms, at, link, mirrorStep, plieRightFront, releve, stand, step, through, type Pose } from '../../poses';
import { bourreeCarriage } from '../centre/poses';
import { firstPlie } from '../jumps/poses';

/** The arms stop in each shape while the head tilts from side to side. */
const clockworkPortDeBras = step('port-de-bras', 8, [
  at(1, { ...stand.fifth, ...arms(arm.front), head: { right: 14 } }, { hold: 1 }),
  at(3, { ...stand.fifth, ...arms(arm.overhead), head: { right: -14 } }, { hold: 1 }),
  at(5, { ...stand.fifth, ...arms(arm.side), head: { right: 14 } }, { hold: 1 }),
  at(7, { ...stand.fifth, head: {} }),
]);

/** Towards a corner, since a forward bend does not show from the front. */
const bow: Pose = {
  ...stand.first,
  ...arms(arm.allongeLow),
  facing: -42,
  pelvis: { forward: 30 },
  head: { forward: 14 },
};

const releveAndBow = [
  step('releve', 4, [
    at(1, firstPlie),
    through(1.5, { ...stand.first, ...arms(arm.front) }),
    at(2, { ...stand.first, ...releve, ...arms(arm.overhead) }, { hold: 1 }),
    at(4, { ...firstPlie, ...arms(arm.side) }),
  ]),
  link(4, [at(1, { ...stand.first, ...arms(arm.lowSide), head: { right: 14 } }, { hold: 0.5 }), at(3.5, bow)]),
];

const partOne: Choreography = {
  id: 'music-box-part-1',
  level: 'beginner',
  phase: 'centre',
  bodyParts: ['legs', 'feet', 'arms'],
  cautions: ['knees', 'balance'],
  title: { en: 'The Music Box, part 1', nl: 'De speeldoos, deel 1', ru: '«Музыкальная шкатулка», часть 1' },
  termIds: ['port-de-bras', 'demi-plie', 'chasse', 'arabesque', 'pas-de-bourree', 'sous-sus', 'bourree', 'detourne'],
  setup: {
    en: 'The lid opens and the doll wakes. Right foot closed in front, arms low.',
    nl: 'Het deksel gaat open en de pop ontwaakt. Rechtervoet voor, armen laag.',
    ru: 'Крышка открыта, кукла оживает. Правая нога впереди, руки внизу.',
  },
  easier: {
    en: 'Keep the arabesque on the floor, rise low, and turn only your head and shoulders.',
    nl: 'Houd de arabesque op de vloer en je hielen laag, en draai alleen je hoofd en schouders.',
    ru: 'Арабеск носком в пол, полупальцы низкие, а поворачиваются только голова и плечи.',
  },
  music: { style: 'polka', bpm: 72 },
  twoSided: true,
  poster: 12,
  startPose: stand.fifth,
  phrases: [
    {
      call: {
        en: 'Clockwork arms: front, up, open, down.',
        nl: 'Poppenarmen: voor, hoog, open, laag.',
        ru: 'Руки как у куклы: вперёд, вверх, в стороны, вниз.',
        secondSide: {
          en: 'The arms again: tick, tock, tick, tock.',
          nl: 'Weer de armen: tik, tak, tik, tak.',
          ru: 'Снова руки: тик-так, тик-так.',
        },
      },
      getSteps: () => [clockworkPortDeBras],
    },
    {
      call: {
        en: 'Chassé right to arabesque. Pas de bourrée.',
        nl: 'Chassé rechts naar arabesque. Pas de bourrée.',
        ru: 'Шассе вправо в арабеск. Па де бурре.',
        secondSide: {
          en: 'Chassé left to arabesque. Pas de bourrée.',
          nl: 'Chassé links naar arabesque. Pas de bourrée.',
          ru: 'Шассе влево в арабеск. Па де бурре.',
        },
      },
      easierCall: {
        en: 'Chassé right, point behind. Pas de bourrée.',
        nl: 'Chassé rechts, punt achter. Pas de bourrée.',
        ru: 'Шассе вправо, носок назад. Па де бурре.',
        secondSide: {
          en: 'Chassé left, point behind. Pas de bourrée.',
          nl: 'Chassé links, punt achter. Pas de bourrée.',
          ru: 'Шассе влево, носок назад. Па де бурре.',
        },
      },
      getSteps: ({ chasseArabesque }) => chasseArabesque,
    },
    {
      call: {
        en: 'Sous-sus, and bourrées back the way you came.',
        nl: 'Sous-sus, en met bourrées weer terug.',
        ru: 'Су-сю и сюиви обратно.',
      },
      easierCall: {
        en: 'A low rise, and tiny side steps to your place.',
        nl: 'Hielen iets op, en met zijpasjes terug.',
        ru: 'Низкие полупальцы и мелкие шажки обратно.',
      },
      getSteps: ({ bourrees }) =>
        [
          createSousSus(bourreeCarriage, 2),
          bourrees,
          moveTo({ ...plieRightFront, ...arms(arm.lowSide) }, 1, { slides: ['rightLeg'] }),
          moveTo(stand.fifth),
        ].map(mirrorStep),
    },
    {
      call: {
        en: 'Sous-sus. Détourné to the right, and back again.',
        nl: 'Sous-sus. Détourné naar rechts, en weer terug.',
        ru: 'Су-сю. Детурне вправо и обратно.',
        secondSide: {
          en: 'Sous-sus. Détourné to the left, and back again.',
          nl: 'Sous-sus. Détourné naar links, en weer terug.',
          ru: 'Су-сю. Детурне влево и обратно.',
        },
      },
      easierCall: {
        en: 'Rise, look over your shoulder, and look front.',
        nl: 'Omhoog, kijk over je schouder, en weer voor.',
        ru: 'Поднимитесь, взгляд через плечо и снова вперёд.',
      },
      getSteps: ({ twoDetournes }) => twoDetournes.map(mirrorStep),
    },
  ],
};

const partTwo: Choreography = {
  id: 'music-box-part-2',
  level: 'beginner',
  phase: 'jumps',
  bodyParts: ['legs', 'feet', 'arms'],
  cautions: ['knees', 'balance', 'jumps'],
  title: { en: 'The Music Box, part 2', nl: 'De speeldoos, deel 2', ru: '«Музыкальная шкатулка», часть 2' },
  termIds: ['three-step-turn', 'demi-plie', 'saute', 'echappe', 'releve'],
  setup: {
    en: 'The doll steps off her stand. Right foot in front, with three steps of room to your right.',
    nl: 'De pop stapt van haar voetstuk. Rechtervoet voor, met rechts drie passen ruimte.',
    ru: 'Кукла сходит с подставки. Правая нога впереди, справа место на три шага.',
  },
  easier: {
    en: 'Step sideways in place of the turns, and rise or step in place of the jumps.',
    nl: 'Stap opzij in plaats van te draaien, en kom omhoog of stap uit in plaats van te springen.',
    ru: 'Вместо поворотов — шаги в сторону, вместо прыжков — подъёмы и шаги.',
  },
  music: partOne.music,
  poster: 21.5,
  startPose: stand.fifth,
  phrases: [
    {
      call: {
        en: 'Point, and a three-step turn to the right.',
        nl: 'Punt, en draai in drie passen naar rechts.',
        ru: 'Носок в сторону, поворот в три шага вправо.',
      },
      easierCall: {
        en: 'To the right: point, side, together, side.',
        nl: 'Naar rechts: punt, zij, sluit, zij.',
        ru: 'Вправо: носок, шаг, приставить, шаг.',
      },
      getSteps: ({ threeStepTurn }) => [threeStepTurn, moveTo(stand.first, 2)],
    },
    {
      call: {
        en: 'And to the left. Close in first.',
        nl: 'En naar links. Sluit in de eerste.',
        ru: 'И влево. Закройте в первую.',
      },
      getSteps: ({ threeStepTurn }) => [mirrorStep(threeStepTurn), moveTo(stand.first, 2)],
    },
    {
      call: {
        en: 'Plié, four sautés and an échappé.',
        nl: 'Plié, vier sautés en een échappé.',
        ru: 'Плие, четыре соте и эшаппе.',
      },
      easierCall: {
        en: 'Plié, two rises, then step out and in.',
        nl: 'Plié, twee keer omhoog, stap uit en in.',
        ru: 'Плие, два подъёма, шаг в сторону и обратно.',
      },
      getSteps: ({ fourSautes, echappeFromFirst }) => [
        createPreparatoryPlie(stand.first, 1),
        ...fourSautes,
        echappeFromFirst,
        moveTo(stand.first),
      ],
    },
    {
      call: {
        en: 'One last relevé. The spring runs down, and you bow.',
        nl: 'Nog één relevé. De veer loopt af, en je buigt.',
        ru: 'Последнее релеве. Завод кончается — поклон.',
      },
      easierCall: {
        en: 'One last low rise. The spring runs down, and you bow.',
        nl: 'Nog één keer omhoog. De veer loopt af, en je buigt.',
        ru: 'Последний подъём. Завод кончается — поклон.',
      },
      getSteps: () => releveAndBow,
    },
  ],
};

export const MUSIC_BOX = createDanceEntries(
  {
    id: 'music-box',
    phase: 'jumps',
    title: {
      en: 'The Music Box: the whole dance',
      nl: 'De speeldoos: de hele dans',
      ru: '«Музыкальная шкатулка»: весь танец',
    },
    setup: {
      en: 'You are a clockwork doll. Part one to both sides, then part two. Right foot in front.',
      nl: 'Je bent een opwindpop. Deel één naar beide kanten, dan deel twee. Rechtervoet voor.',
      ru: 'Вы — заводная кукла. Первая часть в обе стороны, затем вторая. Правая нога впереди.',
    },
    easier: {
      en: 'This doll neither turns nor jumps: she steps, and rises just a little.',
      nl: 'Deze pop draait en springt niet: ze stapt, en komt maar een beetje omhoog.',
      ru: 'Эта кукла не кружится и не прыгает: она шагает и чуть приподнимается.',
    },
    poster: 3,
  },
  [partOne, partTwo],
);
