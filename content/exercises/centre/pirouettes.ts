import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import {
  arm,
  arms,
  at,
  chainSteps,
  createLeftLegPose,
  createRightLegPose,
  fifthRightBehind,
  leg,
  link,
  lungePreparation,
  mirror,
  plieRightFront,
  retireOnDemiPointe,
  stand,
  step,
  through,
  turnStep,
  type Pose,
} from '../../poses';
import { supportedBalance } from './phrases';
import { fifthPreparation } from './poses';

const fifthArmsFront: Pose = { ...fifthRightBehind, ...arms(arm.front) };
const tenduSide = createRightLegPose(leg.tendu('side'));

/** A long fourth with the back knee straight, which cannot be mistaken for a closed position. */
const longFourth: Pose = { ...mirror(lungePreparation), ...arms(arm.front, arm.side) };
const halfTurn = turnStep.pirouetteFromFourth(180);
const tenduBack: Pose = { ...tenduSide, rightLeg: leg.tendu('back'), head: {} };
const halfTurnFromLunge = [
  { ...halfTurn, keys: halfTurn.keys.with(0, at(0.75, longFourth, { hold: 0.25 })) },
  link(1.5, [at(1.5, fifthArmsFront)]),
];
const halfPirouette = [step('tendu', 2.5, [at(1.25, tenduSide), at(2.5, tenduBack)]), ...halfTurnFromLunge];
const pirouetteFromFifth = [
  link(1),
  turnStep.pirouetteFromFifth(),
  step('tendu', 3, [at(1.25, tenduSide), at(2.5, fifthPreparation)]),
];

/** The lunge faces the open corner: in croisé, the front knee points at the camera and the shins overlap. */
const enDedansKeys: Movement['keys'] = [
  at(0, createLeftLegPose(leg.tendu('side'))),
  at(0.9, { ...lungePreparation, facing: 42 }, { hold: 0.35 }),
  through(1.55, { ...mirror(retireOnDemiPointe), leftLeg: leg.lowRetire('side'), ...arms(arm.highSide) }, { turn: 50 }),
  at(2.2, { ...mirror(retireOnDemiPointe), ...arms(arm.overhead) }, { turn: 310, hold: 0.15 }),
  at(2.8, { ...mirror(plieRightFront), ...arms(arm.highSide) }),
  at(3.4, { ...mirror(stand.fifth), ...arms(arm.side) }),
];

export const PIROUETTES: ExerciseEntry[] = [
  {
    id: 'half-pirouettes-from-fourth',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: {
      en: 'Half pirouettes from fourth',
      nl: 'Halve pirouettes uit de vierde',
      ru: 'Полупируэты из четвёртой позиции',
    },
    aliases: ['demi-pirouette en dehors', 'préparation', 'half turn', 'препарасьон', 'подготовка к пируэту'],
    termIds: [
      'pirouette',
      'spotting',
      'retire',
      'tendu',
      'en-dehors',
      'fourth-position',
      'fifth-position',
      'preparation',
    ],
    setup: {
      en: 'Right foot behind in fifth, both arms rounded before you.',
      nl: 'Vijfde positie, rechts achter, beide armen rond voor je.',
      ru: 'Пятая позиция, правая сзади, обе руки перед собой.',
    },
    cues: [
      {
        en: 'Right foot side, then back into a lunge. Up, and half a turn right. Close behind. Once more to face the front.',
        nl: 'Tendu rechts, naar achteren in een uitval. Omhoog, een halve draai rechtsom. Sluit achter. Nog eens en je bent terug.',
        ru: 'Правая в сторону и назад, в широкую четвёртую. Вверх, полповорота вправо. Закройте назад. И ещё раз.',
      },
      {
        en: 'Finish the turn up there before the heel comes down.',
        nl: 'Maak de draai boven af, voor je hiel neerkomt.',
        ru: 'Закончите поворот наверху и лишь потом опускайте пятку.',
      },
      {
        en: 'Left foot, turning left. In fourth, keep your weight over the front leg.',
        nl: 'Linkervoet, linksom. Houd in de vierde je gewicht op je voorste been.',
        ru: 'С левой ноги, влево. В четвёртой вес ближе к опорной ноге.',
      },
      {
        en: 'Two clean halves, and a whole one is not far off.',
        nl: 'Twee nette helften, en een hele is niet ver meer.',
        ru: 'Две чистые половины, и до целого пируэта недалеко.',
      },
    ],
    easier: {
      en: 'Hold a chair, and balance on a low rise instead of turning.',
      nl: 'Houd een stoel vast en balanceer op een lage halve teen in plaats van te draaien.',
      ru: 'Держитесь за стул и вместо поворота стойте на низких полупальцах.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -32, pitch: 15 },
      alternateView: { yaw: -145 },
      poster: 3.5,
      keys: chainSteps(fifthArmsFront, [...halfPirouette, ...halfPirouette]).keys,
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainSteps(fifthArmsFront, [step('tendu', 2.5, [at(2, tenduBack)]), ...halfTurnFromLunge]),
        ...supportedBalance,
        barre: { grip: 'bothHands', chair: { right: 0, forward: 0.46, facing: 0 } },
        stanceScale: 0.75,
        view: { yaw: -90 },
        alternateView: { yaw: -165 },
      },
      setup: {
        en: 'Right foot behind in third, both hands on a chair or wall.',
        nl: 'Rechts achter in de derde, beide handen aan stoel of muur.',
        ru: 'Третья позиция, правая сзади. Руки на стуле или стене.',
      },
      cues: [
        {
          en: 'Slide the right foot back and soften the front knee. Rise halfway with the toes at the shin. Close behind.',
          nl: 'Schuif rechts naar achteren en buig je voorste knie licht. Kom half omhoog, tenen tegen je scheen. Sluit achter.',
          ru: 'Правая скользит назад, переднее колено мягкое. Приподнимитесь, носок у голени. Закройте назад.',
        },
        {
          en: 'Be quite still up there before the heel comes down.',
          nl: 'Sta boven even helemaal stil voor je hiel neerkomt.',
          ru: 'Замрите наверху и лишь потом опускайте пятку.',
        },
        {
          en: 'Now the left foot. In fourth, keep your weight over the front leg.',
          nl: 'Nu je linkervoet. Houd in de vierde je gewicht op je voorste been.',
          ru: 'Теперь с левой ноги. В четвёртой вес ближе к передней ноге.',
        },
        {
          en: 'A pirouette is this balance with a turn added.',
          nl: 'Een pirouette is deze balans met een draai erbij.',
          ru: 'Пируэт и есть это равновесие, только с поворотом.',
        },
      ],
    },
  },
  {
    id: 'pirouette-en-dehors-from-fifth',
    level: 'advanced',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: {
      en: 'Pirouette en dehors from fifth',
      nl: 'Pirouette en dehors uit de vijfde',
      ru: 'Пируэт ан деор из пятой позиции',
    },
    aliases: ['pirouette', 'turn', 'пируэт', 'тур'],
    termIds: ['pirouette', 'spotting', 'retire', 'tendu', 'en-dehors', 'fifth-position', 'preparation'],
    setup: {
      en: 'Right foot in front, right arm rounded, left arm wide.',
      nl: 'Rechtervoet voor, rechterarm rond, linkerarm opzij.',
      ru: 'Правая нога впереди, правая рука перед собой, левая в сторону.',
    },
    cues: [
      {
        en: 'Bend, spring up with the toes at the knee, and turn right. Close behind. Tendu, and close in front.',
        nl: 'Buig, veer op met je tenen bij je knie en draai rechtsom. Sluit achter. Tendu, en sluit voor.',
        ru: 'Плие, подъём с носком у колена и поворот вправо. Закройте назад. Тандю, и закройте вперёд.',
      },
      {
        en: 'Your eyes leave last and come back first.',
        nl: 'Je hoofd vertrekt als laatste en is als eerste terug.',
        ru: 'Взгляд уходит последним и возвращается первым.',
      },
      {
        en: 'Now to the left. Push from both feet, without winding up the arms.',
        nl: 'Nu linksom. Zet af met beide voeten, zonder met je armen uit te halen.',
        ru: 'Теперь влево. Толкайтесь двумя ногами, без замаха руками.',
      },
      {
        en: 'Think of going up, and the turn will come.',
        nl: 'Denk omhoog, dan komt de draai vanzelf.',
        ru: 'Стремитесь вверх, и поворот получится сам.',
      },
    ],
    easier: {
      en: 'Hold a chair, and rise halfway from third without turning.',
      nl: 'Houd een stoel vast en kom vanuit de derde half omhoog, zonder te draaien.',
      ru: 'Держитесь за стул и невысоко поднимайтесь из третьей позиции, без поворота.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 22 },
      alternateView: 'back',
      poster: 3.75,
      keys: chainSteps(fifthPreparation, pirouetteFromFifth).keys,
    },
    easierVariant: {
      cautions: [],
      movement: { ...supportedBalance, everyPose: { head: {} }, view: 'front', alternateView: 'otherSide' },
      setup: {
        en: 'Third, right foot in front. Left hand on a chair or wall, right arm rounded.',
        nl: 'Derde, rechts voor. Linkerhand aan een stoel of muur, rechterarm rond.',
        ru: 'Третья, правая впереди. Левая рука на стуле или стене, правая перед собой.',
      },
      cues: [
        {
          en: 'Bend a little, and rise halfway with the right toes at the shin. Close behind. Tendu, and close in front.',
          nl: 'Buig licht en kom half omhoog, rechtertenen tegen je scheen. Sluit achter. Tendu, en sluit voor.',
          ru: 'Лёгкое плие, приподнимитесь, правый носок у голени. Закройте назад. Тандю, и закройте вперёд.',
        },
        {
          en: 'Fix your eyes on one spot straight ahead.',
          nl: 'Houd je ogen op één punt recht voor je.',
          ru: 'Держите взглядом одну точку прямо перед собой.',
        },
        {
          en: 'Now the left toes lift. Push from both feet at once.',
          nl: 'Nu gaan je linkertenen omhoog. Zet met twee voeten tegelijk af.',
          ru: 'Теперь поднимается левый носок. Толкайтесь сразу двумя ногами.',
        },
        {
          en: 'Straight up and still: the heart of every pirouette.',
          nl: 'Recht omhoog en stil: de kern van elke pirouette.',
          ru: 'Строго вверх и замереть: в этом суть пируэта.',
        },
      ],
    },
  },
  {
    id: 'pirouette-en-dedans-from-fourth',
    level: 'advanced',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: { en: 'Pirouette en dedans', nl: 'Pirouette en dedans', ru: 'Пируэт ан дедан' },
    aliases: ['inside pirouette', 'inward turn', 'tour en dedans', 'тур ан дедан'],
    termIds: ['pirouette', 'spotting', 'retire', 'en-dedans', 'fourth-position', 'arms-overhead', 'preparation'],
    setup: {
      en: 'Stand on the right leg, left foot pointed to the side, arms wide.',
      nl: 'Sta op rechts, je linkervoet in tendu opzij, armen wijd.',
      ru: 'Опора на правой ноге, левая в стороне на носке, руки раскрыты.',
    },
    cues: [
      {
        en: 'Left foot back into a lunge. Spring up and turn right, arms overhead. Close the left in front.',
        nl: 'Links naar achteren in een uitval. Veer op en draai rechtsom, armen hoog. Sluit links voor.',
        ru: 'Левая назад, в широкую четвёртую. Поворот вправо, руки наверх. Закройте левую вперёд.',
      },
      {
        en: 'Bring the toes to the knee at once, and keep that knee open.',
        nl: 'Breng je tenen meteen naar je knie en houd die knie open.',
        ru: 'Носок сразу к колену, и не заворачивайте бедро.',
      },
      {
        en: 'Lunge on the left leg and turn left, with the ribs closed.',
        nl: 'Uitval op je linkerbeen en draai linksom. Steek je ribben niet uit.',
        ru: 'Плие на левой, поворот влево. Не выпячивайте рёбра.',
      },
      {
        en: 'Whatever the turn does, finish like a soloist.',
        nl: 'Hoe de draai ook gaat, eindig als een solist.',
        ru: 'Каким бы ни вышел пируэт, заканчивайте как на сцене.',
      },
    ],
    easier: {
      en: 'Hold a chair, and step from a short lunge into a low balance, with no turn.',
      nl: 'Houd een stoel vast en kom uit een korte uitval in een lage balans, zonder draai.',
      ru: 'Держитесь за стул и из короткого выпада вставайте на низкие полупальцы, без поворота.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: 'front',
      alternateView: 'back',
      poster: 2.25,
      keys: enDedansKeys,
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...supportedBalance,
        stanceScale: 0.9,
        everyPose: { head: {} },
        alternateView: { yaw: 40 },
      },
      setup: {
        en: 'Right hand on a chair or wall. Stand on the right leg, left foot pointed to the side.',
        nl: 'Rechterhand op een stoel of aan de muur. Sta op rechts, je linkervoet in tendu opzij.',
        ru: 'Правая рука на стуле или стене. Опора на правой ноге, левая в стороне на носке.',
      },
      cues: [
        {
          en: 'Left foot back, front knee soft. Rise halfway, toes at the shin, arm overhead. Close in front.',
          nl: 'Links naar achteren, voorste knie zacht. Kom half op, tenen aan je scheen, arm hoog. Sluit voor.',
          ru: 'Левая назад, переднее колено мягкое. Приподнимитесь, носок у голени, рука наверх. Закройте вперёд.',
        },
        {
          en: 'Bring all your weight onto the front foot as you go up.',
          nl: 'Neem bij het omhoogkomen al je gewicht mee naar je voorste voet.',
          ru: 'Поднимаясь, перенесите весь вес на переднюю ногу.',
        },
        {
          en: 'Right foot back now. Keep the ribs closed under the arm.',
          nl: 'Nu rechts naar achteren. Houd je ribben laag onder je arm.',
          ru: 'Теперь назад идёт правая. Рука наверху, а рёбра собраны.',
        },
        {
          en: 'Close calmly, and finish like a soloist.',
          nl: 'Sluit rustig en eindig als een solist.',
          ru: 'Спокойно закройте ногу и закончите как на сцене.',
        },
      ],
    },
  },
];
