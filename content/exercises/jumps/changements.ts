import type { ExerciseEntry } from '../../entry';
import { air, alternating, arm, arms, at, leg, legs, stand, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { fifthRightBehind, plieRightBehind, plieRightFront } from './poses';

const legsPassingInAir: Pose = { ...air.first, ...legs(leg.extended(90, 1)) };
const beatRightBehind: Pose = { ...air.fifth, ...legs(leg.extended(243, 8), leg.extended(-63, 8)) };

export const CHANGEMENTS: ExerciseEntry[] = [
  {
    id: 'changements-in-threes',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Changements', nl: 'Changements', ru: 'Шанжман де пье' },
    aliases: ['changement de pieds', 'petit changement', 'шажман'],
    termIds: ['changement', 'fifth-position', 'arms-low'],
    setup: {
      en: 'Stand in fifth, right foot in front, and round the arms low.',
      nl: 'Sluit in de vijfde met rechts voor, je armen laag en rond.',
      ru: 'Встаньте в пятую, правая впереди. Руки округлены внизу.',
    },
    cues: [
      {
        en: 'Bend, and change, change, change feet. Stretch, and let the arms breathe.',
        nl: 'Plié, en wissel, wissel, wissel van voet. Strek en laat je armen ademen.',
        ru: 'Плие, и три прыжка со сменой ног. Вытяните колени, вздох руками.',
      },
      {
        en: 'The feet pass close to each other, and the hips do not swivel.',
        nl: 'Je voeten gaan vlak langs elkaar en je heupen draaien niet mee.',
        ru: 'Стопы проходят рядом, таз не крутится.',
      },
      {
        en: 'Busy below, serene above. Just so.',
        nl: 'Snelle voeten, een kalm bovenlijf. Precies zo.',
        ru: 'Ноги трудятся, а корпус безмятежен. Именно так.',
      },
    ],
    easier: {
      en: 'Do one changement from third, and rest for the other two.',
      nl: 'Doe één changement vanuit de derde en sla de andere twee over.',
      ru: 'Делайте один шанжман из третьей позиции вместо трёх.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      poster: 1.65,
      keys: alternating(8, [
        at(0, stand.fifth),
        at(1, plieRightFront),
        at(1.5, legsPassingInAir),
        at(2, plieRightBehind),
        at(2.5, legsPassingInAir),
        at(3, plieRightFront),
        at(3.5, legsPassingInAir),
        at(4, plieRightBehind),
        at(6, { ...fifthRightBehind, ...arms(arm.allongeLow), head: gaze.left }),
      ]),
    },
  },
  {
    id: 'travelling-soubresauts',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Soubresauts', nl: 'Soubresauts', ru: 'Субресо' },
    aliases: ['soubresaut', 'sauté en cinquième', 'па субресо', 'собресо'],
    termIds: ['soubresaut', 'fifth-position'],
    setup: {
      en: 'A tight fifth, right foot in front, with a little room ahead.',
      nl: 'Een dichte vijfde, rechts voor, met wat ruimte voor je.',
      ru: 'Плотная пятая позиция, правая впереди. Оставьте перед собой немного места.',
    },
    cues: [
      {
        en: 'Bend, jump forward with the feet glued together, and stretch. Bend, jump back, and stretch.',
        nl: 'Plié, spring vooruit met je voeten tegen elkaar, strek. Plié, spring terug, strek.',
        ru: 'Плие, прыжок вперёд, не разнимая ног, выпрямитесь. Плие, прыжок назад.',
      },
      {
        en: 'No daylight between the ankles.',
        nl: 'Geen streepje licht tussen je enkels.',
        ru: 'Стопы сомкнуты плотно, без просвета.',
      },
      {
        en: 'The left foot stays in front now. Both heels land at once.',
        nl: 'Nu blijft links voor. Beide hielen landen tegelijk.',
        ru: 'Теперь впереди левая. Обе пятки приходят на пол разом.',
      },
      {
        en: 'Fly in one piece, like an arrow.',
        nl: 'Vlieg als één geheel, als een pijl.',
        ru: 'Летите собранно, как стрела.',
      },
    ],
    easier: {
      en: 'Spring up to demi-pointe in fifth without leaving the floor.',
      nl: 'Veer op naar halve teen in de vijfde, zonder los te komen.',
      ru: 'Поднимайтесь на полупальцы в пятой, не отрываясь от пола.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'otherDiagonal',
      poster: 1.5,
      keys: [
        at(0, stand.fifth),
        at(1, plieRightFront),
        at(1.5, { ...air.fifth, ...arms(arm.front), upperBack: { forward: -6 } }),
        at(2, { ...plieRightFront, ...arms(arm.front) }, { travel: { forward: 0.25 } }),
        at(3.5, { ...stand.fifth, ...arms(arm.side), head: gaze.right }, { hold: 0.5 }),
        at(5, { ...plieRightFront, ...arms(arm.allongeSide), head: gaze.right }),
        at(5.5, { ...air.fifth, ...arms(arm.allongeSide), head: gaze.right }),
        at(6, { ...plieRightFront, ...arms(arm.allongeLow) }, { travel: { forward: -0.25 } }),
        at(7, stand.fifth, { hold: 1 }),
      ],
    },
  },
  {
    id: 'entrechat-quatre',
    level: 'advanced',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'hips'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Entrechat quatre', nl: 'Entrechat quatre', ru: 'Антраша катр' },
    aliases: ['batterie', 'beats', 'entrechat 4', 'заноски', 'антраша-катр'],
    termIds: ['entrechat', 'batterie', 'fifth-position'],
    setup: {
      en: 'Right foot in front in fifth. The arms stay low and quiet.',
      nl: 'Rechts voor in de vijfde. Je armen blijven laag en stil.',
      ru: 'Пятая позиция, правая впереди. Руки внизу и спокойны.',
    },
    cues: [
      {
        en: 'Jump, beat the right foot behind, and land with it in front. Then one changement, and the left foot beats.',
        nl: 'Spring, kruis rechts achter en land met rechts voor. Dan één changement, en nu met links.',
        ru: 'Прыжок, правая заносится назад и возвращается вперёд. Затем шанжман, и заноска левой.',
      },
      {
        en: 'Beat with the thighs, sideways. Both legs work, and the knees stay straight.',
        nl: 'Kruis vanuit je bovenbenen. Beide benen werken, je knieën blijven gestrekt.',
        ru: 'Заноска идёт от бёдер, работают обе ноги, колени натянуты.',
      },
      {
        en: 'It needs speed more than height. Make it sparkle.',
        nl: 'Snelheid telt meer dan hoogte. Laat het sprankelen.',
        ru: 'Здесь важнее быстрота, чем высота. Добавьте блеска!',
      },
    ],
    easier: {
      en: 'Jump in fifth without the beat.',
      nl: 'Spring in de vijfde zonder te kruisen.',
      ru: 'Прыгайте по пятой позиции без заноски.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      poster: 1.5,
      alternateView: 'feet',
      keys: alternating(8, [
        at(0, stand.fifth),
        at(1, plieRightFront),
        at(1.36, legsPassingInAir),
        at(1.5, beatRightBehind),
        at(1.64, legsPassingInAir),
        at(2, plieRightFront),
        at(3, stand.fifth, { hold: 1 }),
        at(5, plieRightFront),
        at(5.5, legsPassingInAir),
        at(6, plieRightBehind),
        at(7, fifthRightBehind),
      ]),
    },
  },
];
