import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, lie, type Pose } from '../../poses';
import {
  armWide,
  createPronePose,
  lowSphinx,
  PRONE_DIAGONAL_VIEW,
  proneArmsBeside,
  proneArmsOverhead,
  proneArmsWide,
  retractedArm,
} from './poses';

const diagonalLift: Pose = {
  ...lie.chestLifted(14),
  ...arms(arm.straight([0.2, 1, -0.14], [0, 0, 1]), { ...proneArmsOverhead.leftArm, reach: [0.25, 1, 0.45] }),
  leftLeg: { lift: 11, toward: 180, point: 1 },
};

const littleSwan: Pose = { ...lie.chestLifted(32), ...arms(arm.straight([0.25, -1, -0.6], [0, 0, 1])) };

const sphinx: Pose = { ...lie.sphinx, head: { forward: -32 } };
const sphinxSunk: Pose = {
  ...lie.sphinx,
  ...arms({ ...arm.forearmDown, shrug: 1, shoulderForward: -1 }),
  pelvis: { forward: -8 },
  upperBack: { forward: 4 },
  head: { forward: 38 },
};

const hoverArmsWide: Pose = { ...lie.chestLifted(40), ...arms(armWide) };
const proneTwist: Pose = {
  ...hoverArmsWide,
  lowerBack: { forward: -22, turn: 10 },
  upperBack: { forward: -20, turn: 28 },
  head: { turn: 40 },
  leftArm: { ...arm.resting([1, -0.4, 0], [0, -1, 0]), inRoom: true },
};

const hoverArmsOverhead: Pose = {
  ...lie.chestLifted(22),
  ...arms({ ...arm.straight([0.35, 1, 0.1], [0, 0, 1]), elbow: [1, -0.4, 0] }),
};
const hoverElbowsDrawn: Pose = { ...lie.chestLifted(36), ...arms(retractedArm) };

const lowSphinxSunk: Pose = {
  ...lowSphinx,
  ...arms({ ...lowSphinx.rightArm, shrug: 1, shoulderForward: -1 }),
  upperBack: { forward: 4 },
  head: { forward: 26 },
};

const lowTwist: Pose = {
  ...lowSphinx,
  lowerBack: { forward: -9, turn: 6 },
  upperBack: { forward: -9, turn: 18 },
  pelvis: { forward: -14 },
  head: { forward: -8, turn: 40 },
  rightArm: arm.straight([1, 0, 0.1], [0, 0, 1]),
};

const proneElbowsDrawn = createPronePose({
  ...arm.bent([0.7, -0.75, 0.2], [0.4, 1, 0.05], [0, 0, 1]),
  floor: 'resting',
});

export const FACE_DOWN: ExerciseEntry[] = [
  {
    id: 'little-swan-lift',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Little swan', nl: 'Kleine zwaan', ru: 'Маленький лебедь' },
    aliases: ['back extension', 'dart', 'разгибание спины'],
    setup: {
      en: 'Lie face down with your arms by your sides.',
      nl: 'Ga op je buik liggen, armen langs je lichaam.',
      ru: 'Лягте на живот, руки вдоль тела.',
    },
    cues: [
      {
        en: 'Float your head, chest and arms off the floor. Stay, and melt down.',
        nl: 'Til je hoofd, borst en armen van de vloer. Blijf even en zak terug.',
        ru: 'Приподнимите голову, грудь и руки. Задержитесь и мягко опуститесь.',
      },
      {
        en: 'Look at the mat and leave your feet on the floor.',
        nl: 'Kijk naar de mat en laat je voeten op de vloer.',
        ru: 'Смотрите на коврик, стопы остаются на полу.',
      },
      {
        en: 'These are the muscles that hold you tall all day.',
        nl: 'Dit zijn de spieren die je de hele dag rechtop houden.',
        ru: 'Именно эти мышцы весь день держат вашу осанку.',
      },
    ],
    easier: {
      en: 'Leave your hands on the floor and let them help.',
      nl: 'Laat je handen op de vloer en duw een beetje mee.',
      ru: 'Оставьте ладони на полу и помогайте себе руками.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'side',
      alternateView: PRONE_DIAGONAL_VIEW,
      poster: 3,
      keys: [at(0, proneArmsBeside, { hold: 1 }), at(3, littleSwan, { hold: 2 })],
    },
  },
  {
    id: 'face-down-diagonal-lifts',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Opposite arm and leg', nl: 'Kruislings heffen op je buik', ru: 'Рука и нога лёжа на животе' },
    aliases: ['alternating superman', 'slow swimming', 'buiklig', 'разноимённые подъёмы'],
    setup: {
      en: 'Lie on your front with your arms long past your head.',
      nl: 'Ga op je buik liggen, armen lang voorbij je hoofd.',
      ru: 'Лягте на живот и вытяните руки вперёд.',
    },
    cues: [
      {
        en: 'Lift the right arm and the left leg a little. Lower them, and lift the other two.',
        nl: 'Til je rechterarm en linkerbeen een stukje op. Leg ze neer en wissel.',
        ru: 'Приподнимите правую руку и левую ногу. Опустите и поднимите другую пару.',
      },
      {
        en: 'Your head rises with the arm, still looking down.',
        nl: 'Je hoofd komt met je arm mee, je blik blijft omlaag.',
        ru: 'Голова поднимается вместе с рукой, взгляд в пол.',
      },
      {
        en: 'Both hip bones stay on the mat, so you do not roll.',
        nl: 'Beide heupen blijven op de mat, zodat je niet rolt.',
        ru: 'Таз прижат к коврику, с боку на бок не перекатывайтесь.',
      },
      {
        en: 'A few centimetres are enough to build a strong back.',
        nl: 'Een paar centimeter is genoeg voor een sterke rug.',
        ru: 'Для сильной спины хватит и нескольких сантиметров.',
      },
    ],
    easier: {
      en: 'Rest your forehead on your hands and lift only the legs.',
      nl: 'Leg je voorhoofd op je handen en til alleen je benen om de beurt op.',
      ru: 'Положите лоб на ладони и поднимайте по очереди только ноги.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: { yaw: 84, pitch: 4 },
      alternateView: PRONE_DIAGONAL_VIEW,
      poster: 2,
      keys: alternating(4, [at(0, proneArmsOverhead, { hold: 0.25 }), at(1.5, diagonalLift, { hold: 1.25 })]),
    },
  },
  {
    id: 'sphinx-sink-and-grow',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'The sphinx wakes', nl: 'De sfinx ontwaakt', ru: 'Сфинкс просыпается' },
    aliases: ['sphinx press', 'scapular push', 'sfinx', 'поза сфинкса'],
    setup: {
      en: 'Lie on your front, propped on your forearms.',
      nl: 'Ga op je buik liggen en steun op je onderarmen.',
      ru: 'Лягте на живот и обопритесь на предплечья.',
    },
    cues: [
      {
        en: 'Let your head and chest sink. Then press the forearms down and grow a long neck.',
        nl: 'Laat je hoofd en borst zakken. Duw dan je onderarmen in de mat en maak je nek lang.',
        ru: 'Опустите голову и грудь. Затем упритесь предплечьями в пол и вытяните шею.',
      },
      {
        en: 'Draw your chest forward between the arms, away from the waist.',
        nl: 'Trek je borst tussen je armen door naar voren, weg van je taille.',
        ru: 'Тяните грудь вперёд между рук, подальше от поясницы.',
      },
      {
        en: 'Look straight ahead, with no need to tip the chin up.',
        nl: 'Kijk recht vooruit, je kin hoeft niet omhoog.',
        ru: 'Смотрите перед собой, не задирая подбородок.',
      },
      {
        en: 'There is the long neck of a dancer.',
        nl: 'Daar is je zwanenhals.',
        ru: 'Вот она, лебединая шея.',
      },
    ],
    easier: {
      en: 'Move the elbows further forward to lessen the arch.',
      nl: 'Zet je ellebogen verder naar voren, dan is de boog kleiner.',
      ru: 'Поставьте локти дальше вперёд, чтобы уменьшить прогиб.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 5,
      view: 'side',
      alternateView: { yaw: 35, pitch: 12 },
      poster: 3,
      keys: [at(0, sphinx), at(1.2, sphinxSunk, { hold: 0.2 }), at(2.7, sphinx, { hold: 1.3 })],
    },
    easierVariant: {
      cautions: [],
      movement: { keys: [at(0, lowSphinx), at(1.2, lowSphinxSunk, { hold: 0.2 }), at(2.7, lowSphinx, { hold: 1.3 })] },
      setup: {
        en: 'On your front, on your forearms, elbows well ahead of your shoulders.',
        nl: 'Op je buik, op je onderarmen, je ellebogen ruim voor je schouders.',
        ru: 'Лёжа на животе, обопритесь на предплечья, локти далеко впереди.',
      },
      cues: [
        'same',
        'same',
        {
          en: 'Look at the mat just beyond your hands.',
          nl: 'Kijk naar de mat, net voorbij je handen.',
          ru: 'Смотрите на коврик чуть дальше ладоней.',
        },
        'same',
      ],
    },
  },
  {
    id: 'face-down-elbow-pulls',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'Hover and pull', nl: 'Zweven en trekken', ru: 'Тяга локтями лёжа' },
    aliases: ['prone W', 'lat pull', 'ellebogen naar je zij', 'сведение лопаток лёжа'],
    setup: {
      en: 'Face down, with your arms stretched ahead.',
      nl: 'Op je buik, je armen naar voren gestrekt.',
      ru: 'Лёжа на животе, вытяните руки перед собой.',
    },
    cues: [
      {
        en: 'Lift your arms and chest. Pull the elbows towards your ribs, reach out again, and rest.',
        nl: 'Til je armen en borst op. Trek je ellebogen naar je ribben, strek weer uit en rust.',
        ru: 'Поднимите руки и грудь. Подтяните локти к рёбрам, снова вытянитесь и лягте.',
      },
      {
        en: 'Do not let the hands drop below the elbows.',
        nl: 'Laat je handen niet onder je ellebogen zakken.',
        ru: 'Кисти не опускаются ниже локтей.',
      },
      {
        en: 'Press your feet down and keep the back of the neck long.',
        nl: 'Druk je voeten in de mat en houd je nek lang.',
        ru: 'Прижмите стопы к полу и не заламывайте шею.',
      },
      {
        en: 'These muscles carry your arms in every port de bras.',
        nl: 'Deze spieren dragen je armen in elke port de bras.',
        ru: 'Эти мышцы держат руки в каждом пор де бра.',
      },
    ],
    easier: {
      en: 'Leave your forehead down and slide the arms along the floor.',
      nl: 'Laat je voorhoofd liggen en schuif je armen over de vloer.',
      ru: 'Не поднимайте голову и скользите руками по полу.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 84, pitch: 56 },
      alternateView: 'side',
      poster: 4,
      keys: [
        at(0, proneArmsOverhead, { hold: 1 }),
        at(2, hoverArmsOverhead),
        at(4, hoverElbowsDrawn, { hold: 0.75 }),
        at(6.5, hoverArmsOverhead),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { keys: [at(0, proneArmsOverhead, { hold: 1 }), at(4, proneElbowsDrawn, { hold: 0.75 })] },
      setup: 'same',
      cues: [
        {
          en: 'Stay down. Slide the elbows along the floor towards your ribs, and reach out again.',
          nl: 'Blijf liggen. Schuif je ellebogen over de vloer naar je ribben, en strek weer uit.',
          ru: 'Не поднимаясь, подтяните локти по полу к рёбрам и снова вытяните руки.',
        },
        {
          en: 'The shoulder blades draw down with the elbows.',
          nl: 'Je schouderbladen glijden met je ellebogen mee.',
          ru: 'Лопатки скользят вниз вслед за локтями.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'face-down-lift-and-turn',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'core'],
    cautions: ['back'],
    title: { en: 'Lift and look round', nl: 'Optillen en omkijken', ru: 'Подъём корпуса с поворотом' },
    aliases: ['back extension with rotation', 'rugstrekken met draai', 'гиперэкстензия с поворотом'],
    setup: {
      en: 'Lie face down with your arms out to the sides.',
      nl: 'Ga op je buik liggen, met je armen opzij.',
      ru: 'Лягте на живот, руки в стороны.',
    },
    cues: [
      {
        en: 'Lift chest and arms. Turn the right arm up and look at it. Level out and lower. Now the left.',
        nl: 'Til borst en armen op. Draai je rechterarm omhoog en kijk hem na. Terug en zak. Nu links.',
        ru: 'Поднимите грудь и руки. Правая рука вверх, взгляд за ней. Обратно, и лягте. Теперь левая.',
      },
      {
        en: 'It is the ribs that turn. The lower hand just touches the floor.',
        nl: 'Het zijn je ribben die draaien. Je onderste hand raakt net de vloer.',
        ru: 'Поворачивается грудная клетка. Нижняя рука лишь касается пола.',
      },
      {
        en: 'Your legs lie quiet and heavy.',
        nl: 'Je benen liggen stil en zwaar.',
        ru: 'Ноги спокойно лежат на полу.',
      },
      {
        en: 'Here is the strength behind épaulement.',
        nl: 'Dit is de kracht achter je épaulement.',
        ru: 'Из этой силы вырастает эпольман.',
      },
    ],
    easier: {
      en: 'Lean on your forearms, and open one arm at a time with a small turn.',
      nl: 'Steun op je onderarmen en open één arm tegelijk, met een kleine draai.',
      ru: 'Обопритесь на предплечья и раскрывайте руки по очереди, слегка поворачиваясь.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: -24, pitch: 16 },
      alternateView: { yaw: -75, pitch: 12 },
      poster: 4,
      keys: alternating(8, [
        at(0, proneArmsWide, { hold: 0.5 }),
        at(2, hoverArmsWide),
        at(3.75, proneTwist, { hold: 0.75 }),
        at(6.25, hoverArmsWide),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { keys: alternating(8, [at(0, lowSphinx, { hold: 1 }), at(3.75, lowTwist, { hold: 1.5 })]) },
      setup: {
        en: 'Lie on your front, on your forearms, elbows well ahead.',
        nl: 'Op je buik, op je onderarmen, ellebogen ver naar voren.',
        ru: 'Лёжа на животе, обопритесь на локти далеко впереди.',
      },
      cues: [
        {
          en: 'Open the right arm to the side and look along it. Put it back, and open the left.',
          nl: 'Open je rechterarm opzij en kijk erlangs. Zet hem terug en open je linker.',
          ru: 'Отведите правую руку в сторону и посмотрите на неё. Верните и отведите левую.',
        },
        {
          en: 'The other forearm stays down and takes your weight.',
          nl: 'Je andere onderarm blijft liggen en draagt je gewicht.',
          ru: 'Другое предплечье лежит на полу и служит опорой.',
        },
        'same',
        'same',
      ],
    },
  },
];
