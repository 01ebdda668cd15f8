import type { ExerciseEntry } from '../../entry';
import {
  air,
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  fifthRightBehind,
  jumpStep,
  leg,
  legs,
  link,
  mirror,
  mirrorStep,
  plieRightBehind,
  plieRightFront,
  stand,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { createStandingBeats, createSteppedChangement } from './easierSteps';
import { thirdPlie, thirdRise } from './poses';

const legsPassingInAir: Pose = { ...air.first, ...legs(leg.extended(90, 1)) };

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
    termIds: ['changement', 'demi-plie', 'fifth-position'],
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
      en: 'Rise a little in third, and change feet with a small step instead of a jump.',
      nl: 'Kom in de derde een stukje omhoog en wissel met een stapje in plaats van een sprong.',
      ru: 'Приподнимитесь в третьей позиции и поменяйте ноги шажком, без прыжка.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'feet',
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
    easierVariant: {
      cautions: [],
      movement: {
        ...chainSteps(stand.third, [stand.third, mirror(stand.third)].map(createSteppedChangement)),
        maxPlie: 32,
        maxRise: 0.48,
        poster: 2,
      },
      setup: {
        en: 'Third position: the right heel against the middle of the left foot. Arms low.',
        nl: 'Derde positie: rechterhiel tegen het midden van je linkervoet. Armen laag.',
        ru: 'Третья позиция: правая пятка у середины левой стопы. Руки внизу.',
      },
      cues: [
        {
          en: 'Bend, rise, and take the right foot behind into plié. Stretch. Next time, bring it to the front.',
          nl: 'Buig, kom omhoog en zet rechts achter in plié. Strek. De volgende keer gaat rechts weer voor.',
          ru: 'Плие, приподнимитесь и переставьте правую назад, в плие. Выпрямитесь. Затем так же вперёд.',
        },
        'same',
        {
          en: 'Down, up, and the other foot is in front. That is a changement.',
          nl: 'Omlaag, omhoog, en je andere voet staat voor. Dat is een changement.',
          ru: 'Вниз, вверх, и впереди уже другая нога. Это и есть шанжман.',
        },
      ],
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
    termIds: ['soubresaut', 'demi-plie', 'fifth-position'],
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
      en: 'Hold a chair, and rise in third without leaving the floor.',
      nl: 'Houd een stoel vast en kom in de derde omhoog, zonder los te komen.',
      ru: 'Держитесь за стул и поднимайтесь на полупальцы в третьей позиции.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: -30 },
      alternateView: 'diagonal',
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
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        maxPlie: 33,
        view: { yaw: -12 },
        alternateView: 'otherSide',
        poster: 2,
        keys: [
          at(0, stand.third),
          at(1, thirdPlie),
          at(2, { ...thirdRise, ...arms(arm.front) }, { hold: 0.75 }),
          at(4, { ...thirdPlie, ...arms(arm.side) }),
          at(5, { ...thirdRise, ...arms(arm.allongeSide) }, { hold: 0.75 }),
          at(7, { ...thirdPlie, ...arms(arm.allongeLow) }),
        ],
      },
      setup: {
        en: 'A snug third, right foot in front. Left hand on a chair or wall.',
        nl: 'Derde positie, rechts voor. Linkerhand aan stoel of muur.',
        ru: 'Третья позиция, правая впереди. Левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Bend, and rise with the arm in front. Bend, and rise with the arm wide. Bend and stretch.',
          nl: 'Buig, en omhoog met je arm voor. Buig, en omhoog met je arm wijd. Buig en strek.',
          ru: 'Плие, вверх, рука перед собой. Плие, вверх, рука в сторону. Плие, и выпрямитесь.',
        },
        {
          en: 'Pull both knees straight on the way up.',
          nl: 'Strek beide knieën terwijl je omhoogkomt.',
          ru: 'Поднимаясь, вытягивайте оба колена.',
        },
        {
          en: 'Left foot in front. Both heels lift and lower as one.',
          nl: 'Links voor. Je hielen gaan samen op en neer.',
          ru: 'Впереди левая. Пятки идут вверх и вниз одновременно.',
        },
        {
          en: 'Shoot up in one piece, like an arrow.',
          nl: 'Schiet als één geheel omhoog, als een pijl.',
          ru: 'Стремитесь вверх собранно, как стрела.',
        },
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
    termIds: ['entrechat', 'changement', 'batterie', 'demi-plie', 'fifth-position'],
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
      en: 'Mark the beat with one foot along the floor, and rise a little instead of jumping.',
      nl: 'Kruis met één voet over de vloer en kom een beetje omhoog in plaats van te springen.',
      ru: 'Наметьте заноску одной ногой по полу, а вместо прыжка чуть приподнимитесь.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      poster: 1.5,
      alternateView: 'feet',
      keys: alternating(8, [
        ...chainSteps(stand.fifth, [link(1, [at(1, plieRightFront)]), jumpStep.entrechat]).keys,
        at(3, stand.fifth, { hold: 1 }),
        at(5, plieRightFront),
        at(5.5, legsPassingInAir),
        at(6, plieRightBehind),
        at(7, fifthRightBehind),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainSteps(stand.third, [
          createStandingBeats(stand.third),
          mirrorStep(createStandingBeats(mirror(stand.third))),
        ]),
        maxRise: 0.48,
        maxPlie: 32,
        poster: 1,
      },
      setup: {
        en: 'Right foot in front in third. The arms stay low and quiet.',
        nl: 'Rechts voor in de derde. Je armen blijven laag en stil.',
        ru: 'Третья позиция, правая впереди. Руки внизу и спокойны.',
      },
      cues: [
        {
          en: 'Right foot out and behind, out and in front. Rise, and lower. Then the left: in front, and behind.',
          nl: 'Rechts uit en achter, uit en voor. Omhoog, en zak. Dan links: eerst voor, dan achter.',
          ru: 'Правая в сторону и назад, в сторону и вперёд. Вверх и вниз. Затем левая: вперёд и назад.',
        },
        {
          en: 'Slide out lightly, and let the inner thigh bring the leg back.',
          nl: 'Schuif licht uit en sluit vanuit de binnenkant van je been.',
          ru: 'Отводите ногу легко, а возвращайте внутренней стороной бедра.',
        },
        {
          en: 'In the air, this same pattern becomes an entrechat.',
          nl: 'In de lucht wordt ditzelfde patroon een entrechat.',
          ru: 'В воздухе этот же рисунок и станет антраша.',
        },
      ],
    },
  },
];
