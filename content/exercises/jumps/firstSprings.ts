import type { ExerciseEntry } from '../../entry';
import { air, arm, arms, at, demiPlie, releve, stand, type Pose } from '../../poses';
import { steppedDiagonalPointKeys } from './easierSteps';
import { springPointKeys } from './poses';

const handsOnHips = arms(arm.onHip);
const parallelStand: Pose = { ...stand.parallel, ...handsOnHips };
const parallelPlie: Pose = { ...parallelStand, plie: 45, pelvis: { forward: 8 } };
const parallelInAir: Pose = { ...air.parallel, ...handsOnHips };
const secondStand: Pose = { ...stand.second, ...arms(arm.lowSide) };
const secondPlie: Pose = { ...secondStand, ...demiPlie };
const secondInAir: Pose = { ...air.second, ...arms(arm.lowSide) };

const parallelRise: Pose = { ...parallelStand, ...releve };
const secondRise: Pose = { ...secondStand, ...releve };

export const FIRST_SPRINGS: ExerciseEntry[] = [
  {
    id: 'first-springs-in-parallel',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['jumps', 'knees'],
    title: { en: 'From a rise to a spring', nl: 'Van veren naar springen', ru: 'От полупальцев к прыжку' },
    aliases: ['sauté en sixième', 'parallel jumps', 'sprongetjes', 'трамплинные прыжки', 'соте по шестой'],
    termIds: ['demi-plie', 'rise', 'saute', 'parallel'],
    setup: {
      en: 'Feet parallel under your hips, hands on your waist.',
      nl: 'Voeten parallel onder je heupen, handen in je zij.',
      ru: 'Стопы параллельно на ширине таза, руки на поясе.',
    },
    cues: [
      {
        en: 'Bend and rise. Bend and spring. Land softly, and stand tall.',
        nl: 'Buig en kom op je tenen. Buig en spring. Land zacht en strek.',
        ru: 'Плие, на полупальцы. Плие, прыжок. Мягко вниз, и выпрямитесь.',
      },
      {
        en: 'The heels touch down every time, with the knees pointing straight ahead.',
        nl: 'Je hielen komen elke keer neer en je knieën wijzen recht vooruit.',
        ru: 'Каждый раз ставьте пятки на пол, колени смотрят вперёд.',
      },
      {
        en: 'A jump is just a rise that keeps going. You have it.',
        nl: 'Een sprong is gewoon een relevé die doorgaat. Je hebt het door.',
        ru: 'Прыжок просто продолжает подъём. У вас получается.',
      },
    ],
    easier: {
      en: 'Make both of them rises, with your hands on a chair.',
      nl: 'Kom beide keren alleen op je tenen, met je handen op een stoel.',
      ru: 'Оба раза только поднимайтесь на полупальцы, держась за стул.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: -65 },
      alternateView: 'front',
      poster: 4.5,
      keys: [
        at(0, parallelStand),
        at(1, parallelPlie),
        at(2, parallelRise, { hold: 0.75 }),
        at(4, parallelPlie),
        at(4.5, parallelInAir),
        at(5, parallelPlie),
        at(6.5, parallelStand, { hold: 1.5 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        maxPlie: 32,
        alternateView: 'feet',
        poster: 2,
        keys: [
          at(0, parallelStand),
          at(1, parallelPlie),
          at(2, parallelRise, { hold: 0.75 }),
          at(4, parallelPlie),
          at(5, parallelRise, { hold: 0.75 }),
          at(7, parallelStand, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Feet parallel under your hips, both hands on a chair or wall.',
        nl: 'Voeten parallel, beide handen op een stoel of tegen de muur.',
        ru: 'Стопы параллельно на ширине таза, обе руки на стуле или стене.',
      },
      cues: [
        {
          en: 'Bend a little and rise. Bend and rise again. Lower, and stand tall.',
          nl: 'Buig licht en kom op je tenen. En nog een keer. Zak, en sta lang.',
          ru: 'Маленькое плие, на полупальцы. И ещё раз. Опуститесь и стойте прямо.',
        },
        'same',
        {
          en: 'Push the floor away as if you meant to leave it.',
          nl: 'Duw de vloer weg alsof je wilt opstijgen.',
          ru: 'Отталкивайтесь от пола так, будто хотите взлететь.',
        },
      ],
    },
  },
  {
    id: 'sautes-in-second',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'hips'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Two sautés in second', nl: 'Twee sautés in de tweede', ru: 'Соте по второй позиции' },
    aliases: ['temps levé sauté à la seconde', 'wide jumps', 'сотэ', 'тан леве соте'],
    termIds: ['saute', 'demi-plie', 'second-position'],
    setup: {
      en: 'Feet apart and turned out, arms held low and open.',
      nl: 'Voeten uit elkaar en uitgedraaid, armen laag opzij.',
      ru: 'Ноги врозь, носки наружу, руки невысоко в стороны.',
    },
    cues: [
      {
        en: 'Bend, jump, jump, and stay down. Stretch the knees and breathe.',
        nl: 'Buig, spring, spring en blijf laag. Strek je knieën en adem door.',
        ru: 'Плие, прыжок, прыжок, остались внизу. Вытяните колени и передохните.',
      },
      {
        en: 'Land in your own footprints, without letting the feet creep wider.',
        nl: 'Land in je eigen voetafdrukken, niet steeds wijder.',
        ru: 'Приземляйтесь в свои следы, ноги не разъезжаются.',
      },
      {
        en: 'The first landing throws you into the second jump. Enjoy the bounce.',
        nl: 'De eerste landing geeft je de tweede sprong cadeau. Veer maar.',
        ru: 'Первое приземление само даёт толчок. Пружиньте с удовольствием.',
      },
    ],
    easier: {
      en: 'Hold a chair, bend a little and rise twice, without leaving the floor.',
      nl: 'Houd een stoel vast, buig licht en kom twee keer op je tenen, zonder los te komen.',
      ru: 'Держитесь за стул и дважды поднимитесь из неглубокого плие на полупальцы.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      alternateView: 'side',
      poster: 1.5,
      keys: [
        at(0, secondStand),
        at(1, secondPlie),
        at(1.5, secondInAir),
        at(2, secondPlie),
        at(2.5, secondInAir),
        at(3, secondPlie, { hold: 1 }),
        at(6, secondStand, { hold: 2 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        maxPlie: 33,
        alternateView: 'feet',
        poster: 2,
        keys: [
          at(0, secondStand),
          at(1, secondPlie),
          at(2, secondRise),
          at(3, secondPlie),
          at(4, secondRise),
          at(5, secondPlie),
          at(6.5, secondStand, { hold: 1.5 }),
        ],
      },
      setup: {
        en: 'Feet apart and turned out, left hand on a chair or wall.',
        nl: 'Voeten uit elkaar, linkerhand aan stoel of muur.',
        ru: 'Ноги врозь, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Bend and rise, bend and rise, and bend. Stretch the knees and breathe.',
          nl: 'Buig en op, buig en op, en buig. Strek je knieën en adem door.',
          ru: 'Плие и вверх, плие и вверх, и плие. Вытяните колени и передохните.',
        },
        {
          en: 'Keep the bend shallow, with the knees opening over the toes.',
          nl: 'Houd de plié ondiep en open je knieën boven je tenen.',
          ru: 'Приседайте неглубоко, направляя колени к носкам.',
        },
        {
          en: 'Each bend feeds the next rise. That is the bounce of a sauté.',
          nl: 'Elke plié veert door naar boven. Zo voelt een sauté.',
          ru: 'Каждое плие само ведёт наверх. Так и пружинит соте.',
        },
      ],
    },
  },
  {
    id: 'spring-points',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Spring points', nl: 'Wisselsprongetjes met tendu', ru: 'Перескоки с ногой на носок' },
    aliases: ['petits jetés pointés', 'spring points', 'wisselsprong', 'подскоки'],
    termIds: ['spring-points', 'demi-plie', 'first-position'],
    setup: {
      en: 'Stand in a small first position with your hands on your hips.',
      nl: 'Sta in een kleine eerste positie, je handen in je zij.',
      ru: 'Свободная первая позиция, руки на поясе.',
    },
    cues: [
      {
        en: 'Bend. Spring and point the right foot in front, then the left. Spring together, and stretch.',
        nl: 'Buig. Spring, rechts voor. Spring, links voor. Spring dicht en strek.',
        ru: 'Плие. Прыжок, правая вперёд на носок. Прыжок, левая. Прыжок на обе, и выпрямитесь.',
      },
      {
        en: 'The back knee bends to catch you. The front toes carry nothing.',
        nl: 'Je standbeen veert en vangt je op. Je voorste tenen dragen niets.',
        ru: 'Опорное колено пружинит, а носок лишь касается пола.',
      },
      {
        en: 'Tilt your head to the foot, and show off your shoes.',
        nl: 'Kantel je hoofd naar je voet en laat je schoenen zien.',
        ru: 'Склоните голову к ноге, покажите красивый носок.',
      },
    ],
    easier: {
      en: 'Hold a chair, and point one foot at a time from a small plié.',
      nl: 'Houd een stoel vast en strek vanuit een kleine plié om de beurt een voet.',
      ru: 'Держитесь за стул и из маленького плие по очереди выводите ноги на носок.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'otherSide',
      alternateView: 'front',
      poster: 2,
      keys: springPointKeys,
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        maxPlie: 33,
        view: { yaw: 0, pitch: 12 },
        alternateView: 'feet',
        keys: steppedDiagonalPointKeys,
      },
      setup: {
        en: 'A small first position, with your left hand on a chair or wall.',
        nl: 'Een kleine eerste positie, linkerhand op een stoel of aan de muur.',
        ru: 'Свободная первая позиция, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Bend a little. Point the right foot to the corner and close. Point the left and close. Stretch.',
          nl: 'Buig een beetje. Strek rechts schuin naar voren en sluit. Strek links en sluit. Kom omhoog.',
          ru: 'Чуть присядьте. Правую на носок по диагонали и закройте. Левую, и закройте. Выпрямитесь.',
        },
        {
          en: 'The standing knee stays soft, and the front toes only touch.',
          nl: 'Je standbeen blijft zacht gebogen, je voorste tenen tikken alleen aan.',
          ru: 'Опорное колено остаётся мягким, на носке впереди веса нет.',
        },
        'same',
      ],
    },
  },
];
