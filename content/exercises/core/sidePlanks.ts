import type { ExerciseEntry } from '../../entry';
import { arm, at, legs, lie, plank, type Pose } from '../../poses';
import { OVERHEAD_VIEW } from '../../poses/floorWork';

const sideHipDown: Pose = {
  ...lie.onElbow,
  ...legs(
    { lift: 12, toward: -80, turnout: 8, knee: 85, point: 0.8 },
    { lift: 2, toward: 85, knee: 85, point: 0.8, floor: 'knee' },
  ),
};
const sideWaistLowered: Pose = { ...sideHipDown, rightArm: arm.side };
const sideWaistLifted: Pose = {
  ...sideHipDown,
  rightLeg: { ...sideHipDown.rightLeg, lift: 23 },
  rightArm: arm.overhead,
  pelvis: { right: 38 },
  lowerBack: {},
  upperBack: { right: -8 },
  head: {},
};

export const SIDE_PLANKS: ExerciseEntry[] = [
  {
    id: 'side-hip-lifts-on-the-knee',
    level: 'beginner',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'hips', 'arms'],
    cautions: ['knees'],
    title: { en: 'Side hip lifts', nl: 'Heup heffen opzij', ru: 'Боковая планка с колена' },
    aliases: ['half side plank', 'zijplank', 'косые мышцы'],
    setup: {
      en: 'Lie on your left side, up on the forearm, knees bent, feet behind you.',
      nl: 'Ga op je linkerzij liggen, steun op je onderarm en buig je knieën, voeten naar achter.',
      ru: 'Лягте на левый бок с опорой на предплечье, колени согнуты, стопы сзади.',
    },
    cues: [
      {
        en: 'Lift your hips and float the top arm overhead. Lower them together.',
        nl: 'Til je heupen op en breng je bovenste arm boven je hoofd. Laat ze samen zakken.',
        ru: 'Поднимите таз, верхняя рука дугой над головой. Опустите их вместе.',
      },
      {
        en: 'Keep the elbow under the shoulder, and the shoulder far from your ear.',
        nl: 'Houd je elleboog onder je schouder en je schouder ver van je oor.',
        ru: 'Локоть точно под плечом, плечо далеко от уха.',
      },
      {
        en: 'Up again, with the hips pressing forward in line with your knees.',
        nl: 'Weer omhoog, met je heupen naar voren, in lijn met je knieën.',
        ru: 'Снова вверх. Таз подаётся вперёд, на линию колен.',
      },
      {
        en: 'Feel the underside of your waist carry you. It grows stronger each time.',
        nl: 'Voel hoe je onderste zij je draagt. Die wordt elke keer sterker.',
        ru: 'Почувствуйте, как вас держит нижний бок. С каждым разом он крепче.',
      },
    ],
    easier: {
      en: 'Leave your hip on the floor and lift only your waist and the top arm.',
      nl: 'Laat je heup op de vloer en til alleen je taille en je bovenste arm op.',
      ru: 'Оставьте таз на полу, поднимайте только нижний бок и верхнюю руку.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 52, pitch: 20 },
      alternateView: { yaw: 84, pitch: 4 },
      poster: 3,
      keys: [at(0, sideWaistLowered), at(3, { ...plank.sideOnKnee, rightArm: arm.overhead }, { hold: 2 })],
    },
    easierVariant: {
      cautions: [],
      position: 'lying',
      movement: { keys: [at(0, sideWaistLowered), at(3, sideWaistLifted, { hold: 2 })] },
      setup: 'same',
      cues: [
        {
          en: 'Hip down. Lift your lower ribs as the top arm floats overhead. And soften.',
          nl: 'Je heup blijft liggen. Til je onderste ribben op, arm boven je hoofd. En ontspan.',
          ru: 'Таз на полу. Подтяните нижние рёбра вверх, рука над головой. И отпустите.',
        },
        'same',
        {
          en: 'Press the forearm down and grow long from hip to fingertips.',
          nl: 'Duw je onderarm omlaag en word lang van je heup tot je vingers.',
          ru: 'Надавите предплечьем в пол и вытянитесь от бедра до кончиков пальцев.',
        },
        'same',
      ],
    },
  },
  {
    id: 'side-plank-with-arm-overhead',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'arms'],
    cautions: [],
    title: { en: 'Side plank with port de bras', nl: 'Zijplank met port de bras', ru: 'Боковая планка с пор де бра' },
    aliases: ['side plank', 'планка'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Lie on your left side, propped on the forearm.',
      nl: 'Ga op je linkerzij liggen, op je onderarm.',
      ru: 'Лягте на левый бок с опорой на предплечье.',
    },
    cues: [
      {
        en: 'Hips up. Sweep the top arm over your head and back to the ceiling.',
        nl: 'Heupen omhoog. Zwaai je bovenste arm over je hoofd en terug naar het plafond.',
        ru: 'Таз вверх. Проведите верхнюю руку дугой над головой и верните к потолку.',
      },
      {
        en: 'Push the floor away, so that the shoulder does not sink.',
        nl: 'Duw de vloer weg, zodat je schouder niet inzakt.',
        ru: 'Отталкивайте пол, не проваливаясь в плече.',
      },
      {
        en: 'Make one line from your ankles to your crown.',
        nl: 'Maak één lijn van je enkels tot je kruin.',
        ru: 'Выстройте одну линию от стоп до макушки.',
      },
      {
        en: 'Strong below and soft above. Nearly there.',
        nl: 'Sterke romp, zachte arm. Je bent er bijna.',
        ru: 'Опора сильная, рука мягкая. Осталось немного.',
      },
    ],
    easier: {
      en: 'Bend your knees and rest the lower one on the floor.',
      nl: 'Buig je knieën en laat de onderste op de vloer.',
      ru: 'Согните ноги и опирайтесь на нижнее колено.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 62, pitch: 12 },
      alternateView: OVERHEAD_VIEW,
      poster: 4,
      start: lie.onElbow,
      keys: [
        at(0, plank.sideOnForearm, { hold: 1 }),
        at(4, { ...plank.sideOnForearm, rightArm: arm.overhead }, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: ['knees'],
      movement: {
        view: { yaw: 55, pitch: 2 },
        start: sideHipDown,
        keys: [
          at(0, plank.sideOnKnee, { hold: 1 }),
          at(4, { ...plank.sideOnKnee, rightArm: arm.overhead }, { hold: 1 }),
        ],
      },
      setup: {
        en: 'On your left side and forearm, knees bent.',
        nl: 'Op je linkerzij en onderarm, knieën gebogen.',
        ru: 'На левом боку и предплечье, колени согнуты.',
      },
      cues: [
        'same',
        'same',
        {
          en: 'The lower knee stays down. Make one line from there to your crown.',
          nl: 'Je onderste knie blijft op de vloer. Maak van daaruit één lijn tot je kruin.',
          ru: 'Нижнее колено на полу. От него до макушки одна прямая.',
        },
        'same',
      ],
    },
  },
];
