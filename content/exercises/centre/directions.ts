import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  createRightLegPose,
  fondu,
  leg,
  legs,
  mirror,
  plieRightFront,
  stand,
  through,
  type Pose,
} from '../../poses';
import { croise, efface, gaze } from '../../poses/epaulement';
import { narrowSecondOnDemiPointe } from './poses';

const thirdCroise: Pose = { ...stand.third, ...croise };
const thirdCroiseArmsFront: Pose = { ...thirdCroise, ...arms(arm.front), head: gaze.hands };
const profileArabesque: Pose = { ...mirror(stand.arabesque(50)), facing: 70 };

export const DIRECTIONS: ExerciseEntry[] = [
  {
    id: 'croise-front-and-back',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'arms', 'back'],
    cautions: [],
    title: { en: 'Croisé: your first poses', nl: 'Croisé: je eerste poses', ru: 'Позы круазе' },
    aliases: ['croisé devant', 'croisé derrière', 'круазе', 'круазэ'],
    termIds: ['croise', 'tendu', 'epaulement', 'third-position', 'devant', 'derriere'],
    setup: {
      en: 'Turn to the left corner of the room, with the right foot in front.',
      nl: 'Draai naar de linkerhoek van de kamer, je rechtervoet voor.',
      ru: 'Повернитесь к левому углу комнаты, правая нога впереди.',
    },
    cues: [
      {
        en: 'Point the right foot forward, left arm high. Close. Point the left foot back, right arm high. Close.',
        nl: 'Strek je rechtervoet naar voren, linkerarm hoog. Sluit. Linkervoet naar achteren, rechterarm hoog. Sluit.',
        ru: 'Правая нога вперёд на носок, левая рука наверх. Закройте. Левая нога назад, правая рука наверх. Закройте.',
      },
      {
        en: 'The hips face the corner. Only your head turns to the screen.',
        nl: 'Je heupen wijzen naar de hoek, alleen je hoofd draait naar het scherm.',
        ru: 'Корпус смотрит в угол, к экрану повёрнуто только лицо.',
      },
      {
        en: 'Face the right corner. Left foot forward, then the right foot back.',
        nl: 'Draai naar de rechterhoek. Linkervoet naar voren, dan je rechter naar achteren.',
        ru: 'Повернитесь к правому углу. Левая нога вперёд, затем правая назад.',
      },
      {
        en: 'Hold each pose as if for a photograph.',
        nl: 'Sta in elke pose stil als voor een foto.',
        ru: 'Замрите в каждой позе, как для фотографии.',
      },
    ],
    easier: {
      en: 'Keep your hands on your hips and learn the feet first.',
      nl: 'Houd je handen in je zij en oefen eerst het voetenwerk.',
      ru: 'Держите руки на поясе и сначала выучите движение ног.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: 'front',
      alternateView: 'back',
      poster: 2,
      keys: [
        at(0, thirdCroise),
        through(0.8, thirdCroiseArmsFront),
        at(
          1.75,
          { ...thirdCroise, rightLeg: leg.tendu('front'), ...arms(arm.side, arm.overhead), upperBack: { forward: -5 } },
          { hold: 0.75 },
        ),
        through(3.25, { ...thirdCroise, ...arms(arm.side) }),
        at(4, thirdCroise),
        through(4.8, thirdCroiseArmsFront),
        at(
          5.75,
          {
            ...thirdCroise,
            leftLeg: leg.tendu('back'),
            ...arms(arm.overhead, arm.side),
            pelvis: { forward: 6 },
            upperBack: { forward: -8, right: -5 },
            head: { turn: 28, right: -8 },
          },
          { hold: 0.75 },
        ),
        through(7.25, { ...thirdCroise, ...arms(arm.side) }),
      ],
    },
  },
  {
    id: 'efface-to-ecarte',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'back', 'arms'],
    cautions: ['balance'],
    title: { en: 'Effacé and écarté', nl: 'Effacé en écarté', ru: 'Позы эффасе и экарте' },
    aliases: ['effacé devant', 'écarté devant', 'ouvert', 'эфасе', 'экартэ'],
    termIds: ['efface', 'ecarte', 'tendu', 'epaulement', 'fifth-position'],
    setup: {
      en: 'Face the front in fifth, right foot in front.',
      nl: 'Sta recht naar voren in de vijfde, rechts voor.',
      ru: 'Пятая позиция анфас, правая нога впереди.',
    },
    cues: [
      {
        en: 'Face the right corner and point the foot to it, left arm high. Leave it there, turn to the left corner and change arms. Close.',
        nl: 'Draai naar de rechterhoek, tendu voor, linkerarm hoog. Laat je voet staan, draai naar links en wissel je armen. Sluit.',
        ru: 'Корпус и носок в правый угол, левая рука наверх. Не сдвигая носка, повернитесь влево и смените руки. Закройте.',
      },
      {
        en: 'Ease the standing heel round, so that the knee does not twist.',
        nl: 'Neem de hiel van je standbeen mee, dan wringt je knie niet.',
        ru: 'Переводите опорную пятку, чтобы не скручивать колено.',
      },
      {
        en: 'Left foot to the left corner: effacé. Turn away from it and look up: écarté.',
        nl: 'Linkervoet naar de linkerhoek: effacé. Draai ervan weg en kijk omhoog: écarté.',
        ru: 'Левая нога в левый угол: эффасе. Поворот от неё, взгляд к кисти: экарте.',
      },
      {
        en: 'The first pose is soft and the second is grand. Enjoy both.',
        nl: 'De eerste pose is zacht, de tweede groots. Geniet van allebei.',
        ru: 'Первая поза нежная, вторая торжественная. Покажите разницу.',
      },
    ],
    easier: {
      en: 'Work from third with one hand on a chair.',
      nl: 'Werk vanuit de derde, met één hand op een stoel.',
      ru: 'Выполняйте из третьей позиции, держась одной рукой за стул.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 12,
      repeats: 2,
      twoSided: true,
      view: 'front',
      alternateView: 'back',
      poster: 7.5,
      keys: [
        at(0, stand.fifth),
        through(1.25, { ...stand.fifth, ...arms(arm.front), head: gaze.hands }),
        at(
          3,
          {
            ...createRightLegPose(leg.tendu('front')),
            ...efface,
            ...arms(arm.side, arm.overhead),
            upperBack: { forward: -10 },
          },
          { hold: 1.5 },
        ),
        at(
          7,
          {
            ...createRightLegPose(leg.tendu('side')),
            facing: -38,
            ...arms(arm.overhead, arm.side),
            upperBack: { right: -8 },
            head: { turn: 55, forward: -14 },
          },
          { hold: 1.5 },
        ),
        through(10.5, { ...stand.fifth, ...arms(arm.allongeSide) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', closeIn: 'third' },
      setup: {
        en: 'Third position, right foot in front, left hand on a chair or wall.',
        nl: 'Derde positie, rechts voor, linkerhand op een stoel of aan de muur.',
        ru: 'Третья позиция, правая впереди. Левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Face the right corner and point the foot to it, arm wide. Leave it there, turn to the left corner and lift the arm. Close.',
          nl: 'Draai naar de rechterhoek, tendu voor, arm opzij. Laat je voet staan, draai naar links en til je arm op. Sluit.',
          ru: 'Корпус и носок в правый угол, рука в сторону. Не сдвигая носка, повернитесь влево, рука наверх. Закройте.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'chasse-arabesque-pas-de-bourree',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'back', 'feet'],
    cautions: ['balance', 'knees'],
    title: { en: 'Chassé to first arabesque', nl: 'Chassé naar de eerste arabesque', ru: 'Шассе в первый арабеск' },
    aliases: ['chassé', 'première arabesque', 'pas de bourrée', 'enchaînement', 'па шассе'],
    termIds: ['chasse', 'arabesque', 'fondu', 'pas-de-bourree', 'fifth-position'],
    setup: {
      en: 'Right foot in front in fifth, with a metre of room to your right.',
      nl: 'Vijfde positie, rechts voor, met rechts van je een meter ruimte.',
      ru: 'Пятая позиция, правая впереди. Справа оставьте метр свободным.',
    },
    cues: [
      {
        en: 'Slide to the right and lift into arabesque. Fondu, then step back, side, front. Now slide to the left.',
        nl: 'Glijd naar rechts en til op in arabesque. Fondu, en stap achter, opzij, voor. Glijd nu naar links.',
        ru: 'Скользните вправо и поднимите ногу в арабеск. Плие, па де бурре: назад, в сторону, вперёд. Теперь влево.',
      },
      {
        en: 'Arrive over the standing foot before the back leg leaves the floor.',
        nl: 'Kom eerst boven je standbeen en til dan pas je been op.',
        ru: 'Сначала полностью перейдите на опорную ногу, потом поднимайте другую.',
      },
      {
        en: 'Three steps you know, and together they are a dance.',
        nl: 'Drie bekende passen, en samen zijn ze een dans.',
        ru: 'Три знакомых движения, а вместе уже танец.',
      },
    ],
    easier: {
      en: 'Keep the arabesque on the floor and step on flat feet.',
      nl: 'Houd de arabesque op de vloer en stap op de hele voet.',
      ru: 'Делайте арабеск носком в пол и переступайте на всей стопе.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 3,
      view: 'front',
      alternateView: 'back',
      poster: 2,
      keys: alternating(4, [
        at(0, plieRightFront),
        through(
          0.6,
          { ...plieRightFront, ...legs(leg.standing(0.2, 0.045), leg.standing(0.2, -0.045)), ...arms(arm.front) },
          { slides: ['rightLeg'] },
        ),
        through(1.2, { ...mirror(stand.arabesque(25)), leftLeg: leg.tendu('back'), facing: 70 }),
        at(1.75, profileArabesque, { hold: 0.45 }),
        at(2.6, { ...profileArabesque, ...fondu }),
        at(3, { ...stand.sousSus, ...arms(arm.side) }),
        at(3.33, narrowSecondOnDemiPointe, { steps: ['rightLeg'] }),
        at(3.7, mirror(plieRightFront), { steps: ['leftLeg'] }),
      ]),
      start: stand.fifth,
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { maxPlie: 33, maxRise: 0, maxLegHeight: 'floor', closeIn: 'third' },
      setup: {
        en: 'Right foot in front in third, with a metre of room to your right.',
        nl: 'Derde positie, rechts voor, met rechts van je een meter ruimte.',
        ru: 'Третья позиция, правая впереди. Справа оставьте метр свободным.',
      },
      cues: [
        {
          en: 'Slide to the right and point the left foot behind. Soften, then walk back, side, front. Now slide to the left.',
          nl: 'Glijd naar rechts en strek links achter je. Buig licht en loop achter, opzij, voor. Glijd nu naar links.',
          ru: 'Скользните вправо, левая сзади на носке. Лёгкое плие и три шага: назад, в сторону, вперёд. Теперь влево.',
        },
        {
          en: 'All your weight is on the front foot. The back toes only touch.',
          nl: 'Al je gewicht staat op je voorste voet. Je achterste tenen raken alleen de vloer.',
          ru: 'Весь вес на передней ноге, носок сзади лишь касается пола.',
        },
        'same',
      ],
    },
  },
];
