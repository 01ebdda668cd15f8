import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, sit, spine, through, type Pose } from '../../poses';
import { createSoftStraddle } from './poses';

const softKnees: Pose = {
  ...sit.long,
  ...legs({ lift: 100, knee: 26, point: -0.3, floor: 'foot' }),
  ...arms(arm.on('thigh')),
};
const softKneesHinge: Pose = {
  ...softKnees,
  ...arms(arm.on('leg')),
  pelvis: { forward: 26 },
  ...spine({ forward: 8 }),
  head: { forward: -12 },
};

const oneLegLong: Pose = {
  ...sit.oneLegFolded,
  leftLeg: { ...leg.bent([0.77, 0.14, 0.62], [-0.97, -0.22, 0.04]), point: 0.3, floor: 'foot' },
  ...arms(arm.on('thigh', 'right')),
};
const oneLegHinge: Pose = {
  ...oneLegLong,
  rightLeg: { ...leg.along(12), point: -0.5 },
  ...arms(arm.on('leg', 'right')),
  pelvis: { forward: 28 },
  ...spine({ forward: 14, right: 8, turn: 10 }),
  head: { forward: -14 },
};

const armsOverhead: Pose = { ...sit.long, ...arms(arm.overhead) };
const armsFirst: Pose = { ...sit.long, ...arms(arm.front) };
const pike: Pose = {
  ...sit.long,
  ...arms(arm.on('ankle')),
  pelvis: { forward: 56 },
  ...spine({ forward: 34 }),
};

const bentKnees = createSoftStraddle(0, 50);
const bentKneesArmsFirst: Pose = { ...bentKnees, ...arms({ ...arm.front, reach: [0, -0.12, 1] }) };
const bentKneesHinge: Pose = {
  ...bentKnees,
  ...arms(arm.on('leg')),
  pelvis: { forward: 20 },
  ...spine({ forward: 8 }),
  head: { forward: -8 },
};

export const SEATED_FOLDS: ExerciseEntry[] = [
  {
    id: 'soft-knee-seated-fold',
    level: 'beginner',
    phase: 'stretch',
    position: 'seated',
    bodyParts: ['legs', 'back'],
    cautions: [],
    title: { en: 'Gentle seated fold', nl: 'Zachte buiging in langzit', ru: 'Мягкая складка' },
    aliases: ['seated forward bend', 'toe touch', 'vooroverbuigen', 'складка'],
    setup: {
      en: 'Sit with both legs in front and the knees slightly bent.',
      nl: 'Ga zitten, benen voor je, knieën een beetje gebogen.',
      ru: 'Сядьте, вытяните ноги вперёд и чуть согните колени.',
    },
    cues: [
      {
        en: 'Lean from the hips and slide your hands along your shins.',
        nl: 'Leun vanuit je heupen naar voren en schuif je handen over je schenen.',
        ru: 'Наклонитесь с ровной спиной, скользя ладонями по голеням.',
      },
      {
        en: 'Think belly to thighs, rather than nose to knees.',
        nl: 'Breng je buik naar je benen, niet je neus naar je knieën.',
        ru: 'Тянитесь животом к бёдрам, а не носом к коленям.',
      },
      {
        en: 'Sit up tall, then go forward a second time.',
        nl: 'Kom rechtop en ga voor de tweede keer naar voren.',
        ru: 'Выпрямитесь и наклонитесь во второй раз.',
      },
      {
        en: 'Touching your toes is not the point. This is plenty.',
        nl: 'Je tenen hoef je niet te halen. Dit is ruim genoeg.',
        ru: 'Доставать до стоп не обязательно, этого уже хватает.',
      },
    ],
    easier: {
      en: 'Bend the knees more, and lean only a little.',
      nl: 'Buig je knieën verder en leun maar een klein stukje.',
      ru: 'Согните колени сильнее и наклоняйтесь совсем немного.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      view: 'side',
      alternateView: { yaw: 40, pitch: 20 },
      poster: 8,
      keys: [
        at(0, softKnees),
        at(3, softKneesHinge, { hold: 13.25 }),
        at(18.25, softKnees),
        at(20.25, softKneesHinge, { hold: 10 }),
      ],
    },
  },
  {
    id: 'seated-single-leg-fold',
    level: 'beginner',
    phase: 'stretch',
    position: 'seated',
    bodyParts: ['legs', 'back', 'hips'],
    cautions: [],
    title: { en: 'Fold over one leg', nl: 'Buigen over één been', ru: 'Наклон к одной ноге сидя' },
    aliases: ['head to knee', 'janu sirsasana', 'hamstring stretch'],
    setup: {
      en: 'Sit with the right leg long and the left foot resting against it.',
      nl: 'Ga zitten, rechterbeen gestrekt, linkervoet ertegen.',
      ru: 'Сядьте: правая нога прямая, левая стопа у её бедра.',
    },
    cues: [
      {
        en: 'Pull the right toes up and walk both hands down that leg.',
        nl: 'Trek je tenen op en loop met beide handen langs je rechterbeen.',
        ru: 'Правый носок на себя. Скользите ладонями по ноге к стопе.',
      },
      {
        en: 'The hands only rest. Do not haul yourself down.',
        nl: 'Je handen rusten alleen, trek jezelf niet omlaag.',
        ru: 'Руки просто лежат, не притягивайте себя силой.',
      },
      {
        en: 'Turn your chest to the left leg and lean out along it.',
        nl: 'Draai je borst naar je linkerbeen en leun erlangs naar voren.',
        ru: 'Разверните грудь к левой ноге и потянитесь вдоль неё.',
      },
      {
        en: 'Wait a little, and the muscle lets go by itself.',
        nl: 'Wacht even, dan geeft de spier vanzelf mee.',
        ru: 'Немного подождите, и мышца расслабится сама.',
      },
    ],
    easier: {
      en: 'Soften the long knee, and move the folded foot further from you.',
      nl: 'Buig je lange been iets en leg je andere voet verder van je af.',
      ru: 'Чуть согните прямую ногу, а стопу согнутой отодвиньте подальше.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 1,
      twoSided: true,
      view: { yaw: 40, pitch: 34 },
      alternateView: { yaw: -85, pitch: 12 },
      poster: 4,
      keys: [at(0, oneLegLong), at(1.5, oneLegHinge, { hold: 5.5 })],
    },
  },
  {
    id: 'full-pike-fold',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'seated',
    bodyParts: ['legs', 'back'],
    cautions: ['back'],
    title: { en: 'Full pike', nl: 'Diepe buiging in langzit', ru: 'Полная складка' },
    aliases: ['pike stretch', 'paschimottanasana', 'складка'],
    setup: {
      en: 'Sit with the legs together, knees straight and feet pointed.',
      nl: 'Ga zitten, benen gesloten, knieën en voeten gestrekt.',
      ru: 'Сядьте, ноги вместе, колени и стопы вытянуты.',
    },
    cues: [
      {
        en: 'Carry the arms overhead, then lay yourself along your legs and hold the ankles.',
        nl: 'Breng je armen omhoog, leg je romp op je benen en pak je enkels.',
        ru: 'Поднимите руки над головой, лягте на ноги и возьмитесь за щиколотки.',
      },
      {
        en: 'Ease off if it pulls right under the sitting bones.',
        nl: 'Ga iets terug als het vlak onder je zitbotten trekt.',
        ru: 'Если тянет прямо под седалищными костями, приподнимитесь.',
      },
      {
        en: 'Let your neck go, and breathe into the back of your ribs.',
        nl: 'Ontspan je nek en adem naar de achterkant van je ribben.',
        ru: 'Расслабьте шею и направляйте вдох под лопатки.',
      },
      {
        en: 'Reach forward, rise with a long back and lower the arms.',
        nl: 'Reik naar voren, kom met een lange rug omhoog en laat je armen zakken.',
        ru: 'Потянитесь вперёд, поднимитесь с прямой спиной и опустите руки.',
      },
    ],
    easier: {
      en: 'Bend the knees, keep the arms low and lean only until your hands rest on your shins.',
      nl: 'Buig je knieën, houd je armen laag en leun tot je handen op je schenen rusten.',
      ru: 'Согните колени, не поднимайте руки и наклоняйтесь, лишь пока ладони не лягут на голени.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 40,
      repeats: 1,
      view: 'side',
      alternateView: { yaw: 42, pitch: 20 },
      poster: 16,
      keys: [
        at(0, sit.long),
        through(1.5, armsFirst),
        at(3, armsOverhead),
        at(8, pike, { hold: 24 }),
        at(36, armsOverhead),
        through(38, { ...sit.long, ...arms(arm.side) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, bentKnees),
          at(3, bentKneesArmsFirst),
          at(8, bentKneesHinge, { hold: 24 }),
          at(36, bentKneesArmsFirst),
        ],
      },
      setup: {
        en: 'Sit with the legs together and the knees comfortably bent.',
        nl: 'Ga zitten, benen gesloten en je knieën ruim gebogen.',
        ru: 'Сядьте, ноги вместе, колени удобно согнуты.',
      },
      cues: [
        {
          en: 'Round the arms in front, then lean with a long back and rest your hands on your shins.',
          nl: 'Rond je armen voor je, leun met een lange rug en leg je handen op je schenen.',
          ru: 'Округлите руки перед собой, наклонитесь с ровной спиной и положите ладони на голени.',
        },
        'same',
        {
          en: 'Keep your neck in line, and breathe into the back of your ribs.',
          nl: 'Houd je nek in lijn en adem naar de achterkant van je ribben.',
          ru: 'Шея продолжает линию спины. Направляйте вдох под лопатки.',
        },
        {
          en: 'Sit up slowly, and let your hands return to your thighs.',
          nl: 'Kom langzaam rechtop en leg je handen terug op je bovenbenen.',
          ru: 'Медленно выпрямитесь и верните ладони на бёдра.',
        },
      ],
    },
  },
];
