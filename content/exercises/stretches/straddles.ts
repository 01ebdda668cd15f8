import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, sit, spine, type Arm, type Pose } from '../../poses';

/** A hand that glides along the floor in front of her. `forward` is the arm's horizontal run per unit of drop. */
function createGlidingArm(forward: number): Arm {
  return { ...arm.fingertipsBeside, reach: [0.1 * forward, -1, forward], elbow: [1, 0, -0.4], wrist: -25 };
}

const narrowStraddle = sit.straddle(88);
const narrowStraddleHinge: Pose = {
  ...narrowStraddle,
  ...arms(createGlidingArm(0.6)),
  pelvis: { forward: 20 },
  ...spine({ forward: 8 }),
  head: { forward: -8 },
};

const wideStraddle = sit.straddle(122);
const straddleArmsSide: Pose = { ...wideStraddle, ...arms(arm.side) };
const straddleSideBend: Pose = {
  ...wideStraddle,
  ...arms(arm.on('leg'), { ...arm.overhead, reach: [-0.15, 1, 0.12], bend: 40 }),
  pelvis: { right: 10, forward: 6 },
  ...spine({ right: 43 }),
};
const wideStraddleHinge: Pose = {
  ...wideStraddle,
  ...arms(createGlidingArm(1.5)),
  pelvis: { forward: 44 },
  ...spine({ forward: 12 }),
  head: { forward: -10 },
};
const deeperStraddleHinge: Pose = { ...wideStraddleHinge, ...arms(createGlidingArm(1.8)), pelvis: { forward: 49 } };

const fullStraddle: Pose = { ...sit.straddle(148), ...arms(createGlidingArm(0.5)), pelvis: { forward: 14 } };
const pancake: Pose = {
  ...fullStraddle,
  ...arms({ ...createGlidingArm(5), wrist: -8 }),
  pelvis: { forward: 76 },
  ...spine({ forward: 8 }),
  head: { forward: -14 },
};

export const STRADDLES: ExerciseEntry[] = [
  {
    id: 'easy-straddle',
    level: 'beginner',
    phase: 'stretch',
    position: 'seated',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'First straddle', nl: 'Eerste spreidzit', ru: 'Ноги врозь сидя' },
    aliases: ['seated V', 'wide-legged seat', 'side split', 'разножка'],
    setup: {
      en: 'Sit with your legs open to about a right angle.',
      nl: 'Ga zitten en spreid je benen tot ongeveer een rechte hoek.',
      ru: 'Сядьте и разведите ноги примерно под прямым углом.',
    },
    cues: [
      {
        en: 'Grow tall, tip forward a little and rest your hands on the floor.',
        nl: 'Maak je lang, kantel iets naar voren en leg je handen op de vloer.',
        ru: 'Вытянитесь вверх, чуть наклонитесь и опустите руки на пол.',
      },
      {
        en: 'Your kneecaps keep looking at the ceiling.',
        nl: 'Je knieschijven blijven naar het plafond wijzen.',
        ru: 'Колени всё время смотрят в потолок.',
      },
      {
        en: 'If just sitting upright is a stretch, you are already doing it.',
        nl: 'Voel je al rek als je rechtop zit? Dan ben je goed bezig.',
        ru: 'Если тянет даже без наклона, упражнение уже работает.',
      },
    ],
    easier: {
      en: 'Sit on a firm cushion and put your hands behind you.',
      nl: 'Ga op een stevig kussen zitten en zet je handen achter je.',
      ru: 'Сядьте на плотную подушку и обопритесь руками сзади.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      view: { yaw: 22, pitch: 38 },
      poster: 8,
      keys: [at(0, narrowStraddle), at(2.5, narrowStraddleHinge, { hold: 11.5 })],
    },
  },
  {
    id: 'straddle-side-bend',
    level: 'intermediate',
    phase: 'stretch',
    position: 'seated',
    bodyParts: ['hips', 'back', 'legs'],
    cautions: ['hips', 'back'],
    title: { en: 'Straddle side bend', nl: 'Zijbuiging in spreidzit', ru: 'Боковой наклон, ноги врозь' },
    aliases: ['seated second', 'side stretch', 'наклон в разножке'],
    setup: {
      en: 'Sit in a wide straddle, with your arms open to the sides.',
      nl: 'Kom in een wijde spreidzit, armen opzij.',
      ru: 'Сядьте, широко разведите ноги и откройте руки в стороны.',
    },
    cues: [
      {
        en: 'Slide the right hand down its leg and arch the left arm over your head.',
        nl: 'Schuif je rechterhand over je been en buig je linkerarm over je hoofd.',
        ru: 'Правая ладонь скользит по ноге, левая рука дугой над головой.',
      },
      {
        en: 'Anchor the left hip, and keep your chest from turning to the floor.',
        nl: 'Je linkerbil blijft zitten en je borst draait niet naar de vloer.',
        ru: 'Левая ягодица прижата, грудь не заваливается к полу.',
      },
      {
        en: 'Lift out of the waist and pour over to the left, right arm above.',
        nl: 'Maak je taille lang en buig naar links, rechterarm boven je hoofd.',
        ru: 'Вытянитесь вверх и наклонитесь влево, правая рука над головой.',
      },
      {
        en: 'Even on the floor, this is dancing.',
        nl: 'Ook op de vloer is dit dansen.',
        ru: 'Даже на полу это остаётся танцем.',
      },
    ],
    easier: {
      en: 'Fold one leg in and bend towards the long one.',
      nl: 'Vouw één been in en buig naar je lange been.',
      ru: 'Согните одну ногу и наклоняйтесь к прямой.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: { yaw: 0, pitch: 24 },
      poster: 6,
      keys: [at(0, straddleArmsSide), at(2.5, straddleSideBend, { hold: 7.5 })],
    },
  },
  {
    id: 'straddle-forward-reach',
    level: 'intermediate',
    phase: 'deepStretch',
    position: 'seated',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'Straddle forward reach', nl: 'Naar voren in spreidzit', ru: 'Наклон вперёд, ноги врозь' },
    aliases: ['half pancake', 'wide-angle fold', 'side split', 'складка ноги врозь'],
    setup: {
      en: 'Open your legs as wide as you can while sitting upright.',
      nl: 'Spreid je benen zo ver als lukt met een rechte rug.',
      ru: 'Разведите ноги настолько, чтобы спина оставалась прямой.',
    },
    cues: [
      {
        en: 'Slide your hands away along the floor and let the pelvis follow.',
        nl: 'Schuif je handen over de vloer weg en laat je bekken meekantelen.',
        ru: 'Скользите ладонями по полу вперёд, таз наклоняется следом.',
      },
      {
        en: 'Stop where your back would start to round or your legs to roll in.',
        nl: 'Stop voordat je rug bol wordt of je benen naar binnen rollen.',
        ru: 'Остановитесь раньше, чем округлится спина или завалятся внутрь стопы.',
      },
      {
        en: 'Sit up, take a breath, and glide out again.',
        nl: 'Kom rechtop, haal adem en glijd opnieuw naar voren.',
        ru: 'Сядьте ровно, вдохните и снова уйдите вперёд.',
      },
      {
        en: 'The second time, you often gain a centimetre.',
        nl: 'De tweede keer krijg je vaak een centimeter cadeau.',
        ru: 'Второй подход часто дарит лишний сантиметр.',
      },
    ],
    easier: {
      en: 'Rest your forearms on a chair in front of you.',
      nl: 'Leg je onderarmen op een stoel voor je.',
      ru: 'Положите предплечья на стул перед собой.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 48,
      repeats: 1,
      view: { yaw: 40, pitch: 16 },
      poster: 10,
      keys: [
        at(0, wideStraddle),
        at(5, wideStraddleHinge, { hold: 20 }),
        at(28.5, wideStraddle),
        at(32, deeperStraddleHinge, { hold: 13 }),
      ],
    },
  },
  {
    id: 'pancake-stretch',
    level: 'advanced',
    phase: 'deepStretch',
    position: 'seated',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['hips', 'back'],
    title: { en: 'Pancake', nl: 'Platte spreidzit', ru: 'Складка ноги врозь' },
    aliases: ['flat straddle', 'upavistha konasana', 'side split', 'pannenkoek', 'блинчик'],
    setup: {
      en: 'Take your widest straddle, hands on the floor in front.',
      nl: 'Spreid je benen zo wijd als het gaat, handen voor je.',
      ru: 'Разведите ноги как можно шире, ладони на полу перед собой.',
    },
    cues: [
      {
        en: 'Travel forward on your hands: belly first, then ribs, then chest.',
        nl: 'Glijd op je handen naar voren: eerst je buik, dan je ribben, dan je borst.',
        ru: 'Уходите за руками вперёд: сначала живот, потом рёбра, потом грудь.',
      },
      {
        en: 'Keep turning the thighs back, so the feet do not fall forward.',
        nl: 'Blijf je bovenbenen uitdraaien, zodat je voeten niet naar voren vallen.',
        ru: 'Разворачивайте бёдра назад, чтобы стопы не падали вперёд.',
      },
      {
        en: 'Months of patient work are in this shape. Enjoy it.',
        nl: 'In deze houding zitten maanden geduld. Geniet ervan.',
        ru: 'За этой позой месяцы терпения. Насладитесь ею.',
      },
      {
        en: 'Take a last breath here, and let your arms push you up.',
        nl: 'Adem hier nog één keer, en duw jezelf met je armen op.',
        ru: 'Последний выдох внизу, и поднимайтесь, отталкиваясь руками.',
      },
    ],
    easier: {
      en: 'Lay your chest on a pile of pillows.',
      nl: 'Leg je borst op een stapel kussens.',
      ru: 'Лягте грудью на стопку подушек.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 20,
      repeats: 1,
      view: { yaw: 42, pitch: 24 },
      poster: 10,
      keys: [at(0, fullStraddle), at(4, pancake, { hold: 13 })],
    },
  },
];
