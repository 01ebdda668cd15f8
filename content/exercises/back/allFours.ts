import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, kneel, seatedOnChair, sit, spine, stand, through, type Pose } from '../../poses';

const spinalFlexion: Pose = {
  ...kneel.allFours,
  pelvis: { forward: -36 },
  ...spine({ forward: 72 }),
  head: { forward: 20 },
};
const spinalExtension: Pose = {
  ...kneel.allFours,
  pelvis: { forward: 20 },
  ...spine({ forward: -42 }),
  head: { forward: -42 },
};

const birdDog: Pose = { ...kneel.allFours, rightArm: arm.up, leftLeg: { lift: 0, point: 1 } };
const birdDogPassing: Pose = {
  ...kneel.allFours,
  rightArm: { ...arm.straight([0.1, 0.7, 1], [-1, 0, 0]), bend: 40 },
  leftLeg: { lift: 48, knee: 62, point: 1 },
};

/** Asymmetric, so that the camera changes sides with her and shows the threaded arm on both. */
const weightOnLeftHand: Pose = { ...kneel.allFours, rightArm: { ...arm.fingertipsDown, bend: 60 } };
const twistArmRaised: Pose = {
  ...kneel.allFours,
  ...spine({ turn: 56 }),
  rightArm: arm.straight([1, 0, -0.1], [0, 0, 1]),
};
const twistArmPassing: Pose = { ...kneel.allFours, rightArm: arm.bent([1, 0, 0.4], [-0.7, 0, 0.7], [-1, 0, 0]) };
const twistArmUnder: Pose = {
  ...kneel.allFours,
  pelvis: { forward: 14 },
  ...spine({ forward: 10, turn: -54 }),
  ...arms(
    { ...arm.straight([-1, -0.3, 0], [0, 1, 0]), inRoom: true },
    { ...arm.palmDown, bend: 70, elbow: [1, 0, -0.4] },
  ),
};

const kneelingArmsLow: Pose = { ...kneel.tall, ...arms(arm.low, arm.on('lowerBack')) };
const kneelingArmOverhead: Pose = { ...kneelingArmsLow, rightArm: arm.overhead };
const kneelingCambre: Pose = {
  ...kneelingArmOverhead,
  lowerBack: { forward: -20 },
  upperBack: { forward: -36 },
  head: { forward: -8, turn: -25 },
};

const hingeAtChair: Pose = { ...stand.parallel, plie: 8, pelvis: { forward: 42 } };
const standingBirdDog: Pose = {
  ...hingeAtChair,
  pelvis: { forward: 37 },
  offBarre: 'right',
  rightArm: arm.up,
  leftLeg: { lift: 40, toward: 180, point: 1 },
};

const seatedNeedleStart: Pose = {
  ...sit.onChair,
  ...arms({ ...arm.on('knee'), elbow: [1, 0.2, 0] }),
  pelvis: { forward: 24 },
};
const seatedNeedleOpen: Pose = {
  ...seatedNeedleStart,
  ...spine({ turn: 24 }),
  head: { turn: 30, forward: -12 },
  rightArm: arm.straight([1, 0.6, 0], [0, 0, 1]),
};
const seatedNeedlePassing: Pose = {
  ...seatedNeedleStart,
  rightArm: arm.bent([0.6, -0.7, 0.5], [-1, -0.1, 0.35], [0, 1, 0]),
};
const seatedNeedleUnder: Pose = {
  ...seatedNeedleStart,
  pelvis: { forward: 16 },
  ...spine({ forward: 10, turn: -24 }),
  head: { turn: -24, forward: 8 },
  ...arms(
    { ...arm.bent([-0.8, -0.65, 0.5], [-1, -0.45, -0.12], [0, 1, 0]), shoulderForward: 1 },
    { ...arm.on('knee'), elbow: [1, 0.4, 0.4], shoulderForward: 1 },
  ),
};

const seatedArmLow: Pose = { ...kneelingArmsLow, ...seatedOnChair, rightArm: sit.onChair.rightArm };
const seatedArmOverhead: Pose = { ...seatedArmLow, rightArm: arm.overhead };
const seatedCambre: Pose = {
  ...seatedArmOverhead,
  rightArm: { ...arm.overhead, reach: [0.09, 1, 0] },
  pelvis: { forward: -4 },
  upperBack: { forward: -19 },
  head: { forward: -16, turn: -12 },
};

export const ALL_FOURS: ExerciseEntry[] = [
  {
    id: 'cat-and-cow',
    level: 'beginner',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['back', 'core'],
    cautions: ['knees', 'wrists'],
    isFree: true,
    title: { en: 'Cat and cow', nl: 'Kat en koe', ru: 'Кошка и корова' },
    aliases: ['cat stretch', 'holle en bolle rug', 'кошечка'],
    setup: {
      en: 'On all fours, hands under shoulders, knees under hips.',
      nl: 'Op handen en knieën, handen onder je schouders, knieën onder je heupen.',
      ru: 'Встаньте на четвереньки: ладони под плечами, колени под тазом.',
    },
    cues: [
      {
        en: 'Breathe out and round your back. Breathe in and let it dip, looking ahead.',
        nl: 'Adem uit en maak je rug bol. Adem in, maak hem hol en kijk vooruit.',
        ru: 'На выдохе округлите спину. На вдохе прогнитесь и посмотрите вперёд.',
      },
      {
        en: 'Keep the elbows straight and start each wave at the tailbone.',
        nl: 'Houd je ellebogen gestrekt en begin elke golf bij je stuitje.',
        ru: 'Не сгибайте локти и начинайте каждую волну от копчика.',
      },
      {
        en: 'Your spine moves more freely with every breath.',
        nl: 'Met elke ademhaling beweegt je rug vrijer.',
        ru: 'С каждым вдохом позвоночник движется свободнее.',
      },
    ],
    easier: {
      en: 'Do it on a chair, with your hands on your thighs.',
      nl: 'Doe het op een stoel, met je handen op je bovenbenen.',
      ru: 'Выполняйте сидя на стуле, ладони на бёдрах.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      alternateView: { yaw: 35, pitch: 20 },
      poster: 2,
      keys: [through(0, kneel.allFours), at(2, spinalFlexion, { hold: 0.5 }), at(6, spinalExtension, { hold: 0.5 })],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        keys: [
          through(0, sit.onChair),
          at(2, { ...sit.onChair, pelvis: { forward: -20 }, ...spine({ forward: 50 }) }, { hold: 0.5 }),
          at(6, { ...sit.onChair, pelvis: { forward: 14 }, ...spine({ forward: -30 }) }, { hold: 0.5 }),
        ],
      },
      setup: {
        en: 'Sit on the front of a chair, feet flat, hands on your thighs.',
        nl: 'Zit voor op een stoel, voeten plat, handen op je bovenbenen.',
        ru: 'Сядьте на край стула, стопы на полу, ладони на бёдрах.',
      },
      cues: [
        {
          en: 'Breathe out and round your back. Breathe in and lift the chest, looking a little up.',
          nl: 'Adem uit en maak je rug bol. Adem in, til je borst op en kijk iets omhoog.',
          ru: 'На выдохе округлите спину. На вдохе поднимите грудь и взгляд.',
        },
        {
          en: 'Roll back and forth over your sitting bones. The spine follows.',
          nl: 'Rol over je zitbotten naar achter en naar voren. Je rug volgt.',
          ru: 'Перекатывайтесь на седалищных костях назад и вперёд, спина следует за тазом.',
        },
        'same',
      ],
    },
  },
  {
    id: 'bird-dog-reach',
    level: 'intermediate',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['back', 'core', 'hips'],
    cautions: ['knees', 'wrists'],
    title: { en: 'Long diagonal', nl: 'Lange diagonaal', ru: 'Диагональ на четвереньках' },
    aliases: ['bird dog', 'quadruped reach', 'arm en been strekken', 'рука и нога'],
    setup: {
      en: 'Come onto hands and knees, with your back level.',
      nl: 'Kom op handen en knieën, je rug vlak.',
      ru: 'Встаньте на четвереньки, спина ровная.',
    },
    cues: [
      {
        en: 'Stretch the right arm and the left leg away. Hold, return, and take the other pair.',
        nl: 'Strek je rechterarm en je linkerbeen uit. Houd vast, kom terug en wissel.',
        ru: 'Вытяните правую руку и левую ногу. Задержитесь, вернитесь и смените стороны.',
      },
      {
        en: 'Think longer, not higher, or the lower back will sag.',
        nl: 'Reik in de lengte, niet in de hoogte, anders zakt je onderrug door.',
        ru: 'Тянитесь в длину, а не вверх, иначе провиснет поясница.',
      },
      {
        en: 'A cup of tea could stand on your pelvis.',
        nl: 'Er kan een kopje thee op je bekken blijven staan.',
        ru: 'На крестце могла бы стоять чашка чая.',
      },
      {
        en: 'This steadiness will hold up your arabesque.',
        nl: 'Op deze stabiliteit bouw je straks je arabesque.',
        ru: 'На этой устойчивости будет держаться ваш арабеск.',
      },
    ],
    easier: {
      en: 'Stand and lean on the back of a chair, reaching one arm and the opposite leg away.',
      nl: 'Sta voorover met je handen op een stoelleuning, en strek een arm en het andere been uit.',
      ru: 'Выполняйте стоя, в наклоне к спинке стула: вытягивайте руку и противоположную ногу.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'side',
      alternateView: { yaw: 48, pitch: 30 },
      poster: 4,
      keys: alternating(8, [
        at(0, kneel.allFours, { hold: 0.5 }),
        through(1.75, birdDogPassing),
        at(3, birdDog, { hold: 2.5 }),
        through(6.75, birdDogPassing),
      ]),
    },
    easierVariant: {
      cautions: [],
      position: 'standing',
      movement: {
        barre: { grip: 'bothHands', chair: { right: 0, forward: 0.6, facing: 0 } },
        alternateView: { yaw: -65, pitch: 14 },
        keys: alternating(8, [at(0, hingeAtChair, { hold: 0.5 }), at(3, standingBirdDog, { hold: 2.5 })]),
      },
      setup: {
        en: 'Lean forward, hands on a chair or a wall.',
        nl: 'Leun voorover, handen op een stoel of muur.',
        ru: 'Наклонитесь, руки на стуле или стене.',
      },
      cues: [
        'same',
        'same',
        {
          en: 'One hand always keeps hold, and both hips stay level.',
          nl: 'Eén hand houdt steeds vast, en je heupen blijven even hoog.',
          ru: 'Одна рука всегда на опоре, таз не перекашивается.',
        },
        'same',
      ],
    },
  },
  {
    id: 'thread-the-needle-and-open',
    level: 'intermediate',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['back', 'arms'],
    cautions: ['knees', 'wrists', 'back'],
    title: { en: 'Thread the needle', nl: 'Draad door de naald', ru: 'Нитка в иголку' },
    aliases: ['quadruped rotation', 'thoracic twist', 'draaien op handen en knieën', 'скручивание на четвереньках'],
    setup: {
      en: 'On all fours, with your weight on the left hand.',
      nl: 'Op handen en knieën, je gewicht op je linkerhand.',
      ru: 'На четвереньках перенесите вес на левую ладонь.',
    },
    cues: [
      {
        en: 'Open the right arm to the ceiling, then thread it under the left.',
        nl: 'Open je rechterarm naar het plafond en rijg hem dan onder je linker door.',
        ru: 'Раскройте правую руку к потолку, затем проденьте её под левой.',
      },
      {
        en: 'Your hips stay above your knees.',
        nl: 'Je heupen blijven boven je knieën.',
        ru: 'Таз остаётся над коленями.',
      },
      {
        en: 'Left arm up, and through. Let the supporting elbow bend.',
        nl: 'Linkerarm op, en erdoor. Laat je steunarm buigen.',
        ru: 'Левая вверх и под правую. Опорный локоть сгибается.',
      },
      {
        en: 'Stitch by stitch, your back loosens up.',
        nl: 'Steek voor steek wordt je rug losser.',
        ru: 'Стежок за стежком спина становится свободнее.',
      },
    ],
    easier: {
      en: 'Sit on a chair, lean on one knee and turn half as far.',
      nl: 'Ga op een stoel zitten, steun op één knie en draai half zo ver.',
      ru: 'Сядьте на стул, обопритесь рукой о колено и поворачивайтесь вдвое меньше.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 32, pitch: 14 },
      alternateView: { yaw: 72, pitch: 12 },
      poster: 1,
      keys: [
        at(0, weightOnLeftHand),
        through(0.45, twistArmPassing),
        at(1.1, twistArmRaised, { hold: 0.25 }),
        through(2, twistArmPassing),
        at(2.7, twistArmUnder, { hold: 0.3 }),
        through(3.6, twistArmPassing),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        view: { yaw: 22, pitch: 10 },
        alternateView: { yaw: -24, pitch: 10 },
        keys: [
          at(0, seatedNeedleStart),
          at(1.1, seatedNeedleOpen, { hold: 0.25 }),
          through(2, seatedNeedlePassing),
          at(2.7, seatedNeedleUnder, { hold: 0.3 }),
          through(3.55, seatedNeedlePassing),
        ],
      },
      setup: {
        en: 'Sit on a chair and lean forward, hands on your knees.',
        nl: 'Ga op een stoel zitten en leun naar voren, handen op je knieën.',
        ru: 'Сядьте на стул и наклонитесь вперёд, ладони на коленях.',
      },
      cues: [
        {
          en: 'Open the right arm out and up, then thread it under the left.',
          nl: 'Open je rechterarm schuin omhoog en rijg hem dan onder je linker door.',
          ru: 'Раскройте правую руку в сторону и вверх, затем проденьте под левой.',
        },
        {
          en: 'Both sitting bones stay on the seat.',
          nl: 'Beide zitbotten blijven op de zitting.',
          ru: 'Таз не отрывается от сиденья.',
        },
        {
          en: 'Left arm out, and through. A small turn is enough.',
          nl: 'Linkerarm open, en erdoor. Een kleine draai is genoeg.',
          ru: 'Левая в сторону и под правую. Хватит небольшого поворота.',
        },
        'same',
      ],
    },
  },
  {
    id: 'kneeling-cambre-back',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['back', 'core', 'hips'],
    cautions: ['knees', 'back'],
    title: { en: 'Kneeling cambré', nl: 'Cambré op de knieën', ru: 'Перегиб назад на коленях' },
    aliases: ['cambré derrière', 'kneeling backbend', 'achteroverbuiging', 'камбре'],
    termIds: ['cambre'],
    setup: {
      en: 'Kneel tall, with the left hand on your lower back.',
      nl: 'Kniel rechtop, je linkerhand op je onderrug.',
      ru: 'Встаньте на колени, левая ладонь на пояснице.',
    },
    cues: [
      {
        en: 'Lift the right arm overhead and arch back under it. Come up, and open.',
        nl: 'Breng je rechterarm boven je hoofd en buig achterover. Kom rechtop, en open.',
        ru: 'Поднимите правую руку и перегнитесь назад. Вернитесь и раскройте руку.',
      },
      {
        en: 'The thighs stay upright and the belly lifted.',
        nl: 'Je bovenbenen blijven rechtop, je buik blijft stevig.',
        ru: 'Бёдра вертикальны, живот подтянут.',
      },
      {
        en: 'Left arm. Lift up before you go back, and never sink into the waist.',
        nl: 'Linkerarm. Eerst omhoog, dan pas achterover. Zak niet in je onderrug.',
        ru: 'Левая рука. Сначала вверх, потом назад, не садясь в поясницу.',
      },
      {
        en: 'Keep breathing in the arch. It is a glorious line.',
        nl: 'Adem door in de boog. Wat een prachtige lijn.',
        ru: 'В перегибе дышите. Великолепная линия.',
      },
    ],
    easier: {
      en: 'Sit on a chair and arch only behind the shoulder blades.',
      nl: 'Ga op een stoel zitten en buig alleen bij je schouderbladen.',
      ru: 'Сядьте на стул и прогибайтесь только под лопатками.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: 46, pitch: 8 },
      alternateView: 'side',
      poster: 8,
      keys: [
        at(0, kneelingArmsLow),
        through(1.5, { ...kneelingArmsLow, rightArm: arm.front }),
        through(3.5, kneelingArmOverhead),
        at(7, kneelingCambre, { hold: 1.5 }),
        at(12, kneelingArmOverhead),
        through(14, { ...kneelingArmsLow, rightArm: arm.side }),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        view: { yaw: 62, pitch: 6 },
        alternateView: { yaw: 20, pitch: 6 },
        keys: [
          at(0, seatedArmLow),
          through(1.5, { ...seatedArmLow, rightArm: arm.front }),
          through(3.5, seatedArmOverhead),
          at(7, seatedCambre, { hold: 1.5 }),
          at(12, seatedArmOverhead),
          through(14, { ...seatedArmLow, rightArm: arm.side }),
        ],
      },
      setup: {
        en: 'Sit on a chair, left hand on your lower back.',
        nl: 'Zit op een stoel, linkerhand op je onderrug.',
        ru: 'Сядьте на стул, левая ладонь на пояснице.',
      },
      cues: [
        {
          en: 'Lift the right arm overhead and tilt your breastbone up. Come upright, and open.',
          nl: 'Breng je rechterarm omhoog en richt je borstbeen op. Kom rechtop, en open.',
          ru: 'Поднимите правую руку и направьте грудь вверх. Вернитесь и раскройте руку.',
        },
        {
          en: 'Your waist stays still under your hand.',
          nl: 'Onder je hand blijft je onderrug stil.',
          ru: 'Поясница под ладонью неподвижна.',
        },
        'same',
        'same',
      ],
    },
  },
];
