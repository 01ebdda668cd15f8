import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, demiPlie, stand, through, type Arm, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { firstArmsSide, ROUNDED_ARMS_VIEW, secondArmsSide, UPPER_BODY_REAR_VIEW } from './poses';

const firstArmsLifted: Pose = { ...stand.first, ...arms({ ...arm.side, reach: [1, 0.04, 0.18] }) };
const secondDemiSeconde: Pose = { ...stand.second, ...arms(arm.lowSide), head: {} };
const hipHinge: Pose = { ...stand.parallel, plie: 30, pelvis: { forward: 32 } };
const hingeElbowsBent: Pose = { ...hipHinge, ...arms(arm.bent([0.18, -1, -0.65], [0, -0.5, 1], [-1, 0, 0])) };
const hingeArmsBack: Pose = { ...hipHinge, ...arms(arm.bent([0.18, -1, -0.65], [0.18, -1, -0.55], [-1, 0, 0])) };
const plieHandsOnShoulders: Pose = { ...stand.second, ...demiPlie, ...arms(arm.fingertipsOnShoulder) };
const crossedOverhead: Arm = { ...arm.overhead, reach: [-0.3, 1, 0.16], bend: 42, wrist: 0 };
const rotatedOutwards: Arm = {
  reach: [1, 0, 0.05],
  bend: 18,
  elbow: [0, -1, -0.4],
  palm: [0, 1, 0],
  wrist: -12,
  shoulderForward: -0.5,
};
const rotatedInwards: Arm = {
  reach: [1, -0.15, 0.1],
  bend: 22,
  elbow: [0, 1, -0.7],
  palm: [0, -0.3, -1],
  wrist: 25,
  shoulderForward: 0.3,
};

/** Long arms in front. `slope` is the wrists' height per unit of forward reach, and a negative `out` crosses them. */
function createArmBeatPose(slope: number, out: number, rightAbove = 0): Pose {
  const createArm = (offset: number): Arm => ({
    ...arm.allongeFront,
    reach: [out * Math.hypot(1, slope), slope + offset, 1],
  });
  return { ...stand.first, ...arms(createArm(rightAbove), createArm(-rightAbove)), head: {} };
}

export const ARM_STRENGTH: ExerciseEntry[] = [
  {
    id: 'holding-the-arms-wide',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Holding the arms wide', nl: 'Armen opzij houden', ru: 'Держим руки в стороны' },
    aliases: ['bras à la seconde', 'second position arms', 'arm pulses', 'вторая позиция рук'],
    termIds: ['arms-side', 'arms-front'],
    setup: {
      en: 'Open your arms in a long curve, just below the shoulders.',
      nl: 'Open je armen in een lange boog, net onder schouderhoogte.',
      ru: 'Раскройте руки длинной дугой чуть ниже плеч.',
    },
    cues: [
      {
        en: 'Three tiny lifts. Then close the arms in front, and open again.',
        nl: 'Til je armen drie keer een stukje op. Sluit ze voor je en open weer.',
        ru: 'Трижды чуть приподнимите руки. Соберите их перед собой и снова раскройте.',
      },
      {
        en: 'Do not let the elbows droop. A raindrop should run from shoulder to finger.',
        nl: 'Laat je ellebogen niet hangen. Een druppel rolt van schouder naar vinger.',
        ru: 'Локти не провисают: капля должна скатиться от плеча к пальцам.',
      },
      {
        en: 'That warmth is your arms getting stronger. Stay with it.',
        nl: 'Voel je het gloeien? Zo worden je armen sterk. Hou vol.',
        ru: 'Чувствуете тепло? Так руки набирают силу. Ещё немного.',
      },
    ],
    easier: {
      en: 'Lower the arms for a moment after each round.',
      nl: 'Laat je armen na elke ronde even zakken.',
      ru: 'После каждого повтора ненадолго опускайте руки.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: ROUNDED_ARMS_VIEW,
      alternateView: UPPER_BODY_REAR_VIEW,
      poster: 0.5,
      keys: [
        at(0, firstArmsSide),
        at(0.5, firstArmsLifted),
        at(1, firstArmsSide),
        at(1.5, firstArmsLifted),
        at(2, firstArmsSide),
        at(2.5, firstArmsLifted),
        at(3, firstArmsSide, { hold: 0.5 }),
        at(5.5, { ...stand.first, ...arms(arm.front) }),
        at(7.5, firstArmsSide, { hold: 0.5 }),
      ],
    },
  },
  {
    id: 'climbing-arm-beats',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'core'],
    cautions: [],
    title: { en: 'Beats for the arms', nl: 'Kruisen en klimmen', ru: 'Скрещивания рук' },
    aliases: ['batterie', 'arm scissors', 'armen scharen', 'ножницы руками'],
    setup: {
      en: 'Heels together. Reach both arms forward and down, palms to the floor.',
      nl: 'Hielen tegen elkaar. Strek je armen schuin omlaag naar voren.',
      ru: 'Пятки вместе. Вытяните руки вперёд и вниз, ладонями к полу.',
    },
    cues: [
      {
        en: 'Cross the wrists low, and open. At the chest, and open. Cross overhead. Open wide and float down.',
        nl: 'Kruis je polsen laag, en open. Op borsthoogte, en open. Kruis boven je hoofd. Open wijd en laat zakken.',
        ru: 'Скрестите запястья внизу и разведите. Перед грудью, и разведите. Над головой. Раскройте руки и опустите.',
      },
      {
        en: 'Change the top hand each time, and do not lean back as you climb.',
        nl: 'Wissel steeds je bovenste hand en hang niet achterover.',
        ru: 'Сверху то одна рука, то другая. Не отклоняйтесь назад.',
      },
      {
        en: 'Crisp on the way up, soft on the way down. Good.',
        nl: 'Pittig omhoog, zacht omlaag. Zo ja.',
        ru: 'Вверх чётко, вниз мягко. Вот так.',
      },
    ],
    easier: {
      en: 'Make all three crossings below shoulder height.',
      nl: 'Kruis alle drie de keren onder schouderhoogte.',
      ru: 'Все три раза скрещивайте руки ниже плеч.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: { yaw: 0, pitch: 12, closeUp: 'upperBody' },
      alternateView: { yaw: 62 },
      poster: 5,
      keys: [
        at(0, createArmBeatPose(-1.4, 0.2)),
        at(1, createArmBeatPose(-1.1, -0.36, 0.14)),
        at(2, createArmBeatPose(-0.5, 0.55)),
        at(3, createArmBeatPose(-0.22, -0.4, -0.08)),
        at(4, createArmBeatPose(0.8, 0.55)),
        at(5, { ...stand.first, ...arms(crossedOverhead, { ...crossedOverhead, reach: [-0.3, 1, 0.34] }) }),
        through(6, { ...stand.first, ...arms(arm.allongeHigh) }),
        through(7, { ...stand.first, ...arms(arm.allongeSide) }),
      ],
    },
  },
  {
    id: 'tail-feather-presses',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Tail feathers', nl: 'Staartveren', ru: 'Ласточкин хвост' },
    aliases: ['triceps', 'kickback', 'bras en arrière', 'трицепс', 'разгибание рук'],
    setup: {
      en: 'Feet parallel, knees soft. Tip forward and draw your bent elbows back.',
      nl: 'Voeten parallel, knieën los. Kantel naar voren, gebogen ellebogen naar achteren.',
      ru: 'Стопы параллельно, колени мягкие. Наклонитесь и отведите согнутые локти назад.',
    },
    cues: [
      {
        en: 'Straighten the arms behind you, lift them a little, lower, and bend.',
        nl: 'Strek je armen naar achteren, til ze iets op, laat zakken en buig.',
        ru: 'Выпрямите руки назад, чуть приподнимите, верните и согните.',
      },
      {
        en: 'The elbows stay high, and the neck continues the line of your back.',
        nl: 'Je ellebogen blijven hoog en je nek ligt in het verlengde van je rug.',
        ru: 'Локти не падают, шея продолжает линию спины.',
      },
      {
        en: 'These are the muscles that hold every port de bras. Good work.',
        nl: 'Deze spieren dragen elke port de bras. Goed bezig.',
        ru: 'Эти мышцы держат руки в любом пор де бра. Отлично.',
      },
    ],
    easier: {
      en: 'Stay upright and leave out the extra lift.',
      nl: 'Blijf rechtop en sla het optillen over.',
      ru: 'Стойте прямо и только разгибайте руки.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 10,
      view: 'side',
      alternateView: { yaw: 40, closeUp: 'upperBody' },
      poster: 2,
      keys: [
        at(0, hingeElbowsBent),
        at(1, hingeArmsBack),
        at(2, {
          ...hipHinge,
          ...arms({ ...arm.bent([0.2, -1, -1.1], [0.2, -1, -1], [-1, 0, 0]), shoulderForward: -0.7 }),
          upperBack: { forward: -5 },
        }),
        at(3, hingeArmsBack),
      ],
    },
  },
  {
    id: 'unfolding-arms-in-plie',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'legs', 'back'],
    cautions: ['knees'],
    title: { en: 'Développé for the arms', nl: 'Développé voor je armen', ru: 'Девлоппе для рук' },
    aliases: ['développé des bras', 'shoulder press', 'жим руками в плие'],
    termIds: ['demi-plie', 'second-position'],
    setup: {
      en: 'Demi-plié in second. Fingertips on your shoulders, elbows wide.',
      nl: 'Demi-plié in de tweede. Vingertoppen op je schouders, ellebogen wijd.',
      ru: 'Деми-плие по второй позиции. Пальцы на плечах, локти в стороны.',
    },
    cues: [
      {
        en: 'Unfold the arms sideways, and fold. Unfold them high as the legs stretch, and sink again.',
        nl: 'Vouw je armen opzij open, en terug. Vouw ze hoog open, strek je benen, en zak weer.',
        ru: 'Раскройте руки в стороны и согните. Раскройте вверх, вытягивая колени, и снова в плие.',
      },
      {
        en: 'Keep the elbows up, level with the shoulders.',
        nl: 'Houd je ellebogen op schouderhoogte.',
        ru: 'Держите локти высоко, не роняйте их.',
      },
      {
        en: 'Move as if through honey. The resistance is all your own.',
        nl: 'Beweeg als door stroop. De weerstand maak je zelf.',
        ru: 'Двигайтесь тягуче, словно в воде: сопротивление вы создаёте сами.',
      },
    ],
    easier: {
      en: 'Stand a little narrower and only soften the knees.',
      nl: 'Sta iets smaller en buig je knieën maar licht.',
      ru: 'Поставьте ноги чуть ближе и лишь слегка сгибайте колени.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      alternateView: 'diagonal',
      poster: 0,
      keys: [
        at(0, plieHandsOnShoulders),
        at(1.5, { ...plieHandsOnShoulders, ...arms(rotatedOutwards), head: gaze.right }, { hold: 0.5 }),
        at(3.5, plieHandsOnShoulders, { hold: 0.5 }),
        at(
          5.5,
          { ...stand.second, ...arms({ ...arm.highSide, bend: 12, elbow: [1, -0.8, -0.2] }), head: gaze.up },
          { hold: 0.75 },
        ),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 28, stanceScale: 0.8 },
      setup: {
        en: 'Feet apart, knees just soft. Fingertips on your shoulders.',
        nl: 'Voeten uit elkaar, knieën licht gebogen. Vingers op je schouders.',
        ru: 'Ноги врозь, колени чуть согнуты. Пальцы на плечах.',
      },
      cues: [
        {
          en: 'Unfold the arms sideways, and fold. Unfold them high as you grow tall, then soften the knees.',
          nl: 'Vouw je armen opzij open, en terug. Vouw ze hoog open, maak je lang en veer weer licht door.',
          ru: 'Раскройте руки в стороны и согните. Раскройте вверх, вырастая, и снова смягчите колени.',
        },
        {
          en: 'If the shoulders tire, let the elbows sit a little lower.',
          nl: 'Worden je schouders moe, houd je ellebogen dan iets lager.',
          ru: 'Если плечи устали, держите локти чуть ниже.',
        },
        'same',
      ],
    },
  },
  {
    id: 'arm-spirals-with-a-rise',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back', 'feet'],
    cautions: ['knees'],
    title: { en: 'Arm spirals', nl: 'Armspiralen', ru: 'Спирали руками' },
    aliases: ['rotation des bras', 'rotator cuff', 'armen indraaien', 'вращение рук'],
    termIds: ['second-position', 'demi-plie', 'rise'],
    setup: {
      en: 'Second position, with the arms out at shoulder height.',
      nl: 'Tweede positie, je armen opzij op schouderhoogte.',
      ru: 'Вторая позиция, руки в стороны на высоте плеч.',
    },
    cues: [
      {
        en: 'Bend the knees and roll the arms in, palms back. Roll them out, palms up, and rise.',
        nl: 'Plié, en draai je armen in, palmen naar achteren. Draai ze uit, palmen omhoog, en relevé.',
        ru: 'Согните колени и поверните руки ладонями назад. Разверните ладонями вверх, и на полупальцы.',
      },
      {
        en: 'Turn the whole arm from the shoulder, not just the wrist.',
        nl: 'Draai je hele arm vanuit je schouder, niet alleen je pols.',
        ru: 'Вращается вся рука от плеча, а не одно запястье.',
      },
      {
        en: 'Reach wider with each spiral. You are nearly there.',
        nl: 'Reik met elke spiraal verder. Je bent er bijna.',
        ru: 'С каждой спиралью руки всё длиннее. Осталось чуть-чуть.',
      },
    ],
    easier: {
      en: 'Slope the arms down, with straight legs and flat feet.',
      nl: 'Houd je armen schuin omlaag, je benen recht en je voeten plat.',
      ru: 'Опустите руки пониже, не приседайте и не отрывайте пятки.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      view: 'front',
      alternateView: UPPER_BODY_REAR_VIEW,
      poster: 3,
      keys: [
        at(0, secondArmsSide),
        at(1, { ...stand.second, plie: 45, ...arms(rotatedInwards), upperBack: { forward: 8 }, head: {} }),
        through(2, secondArmsSide),
        at(
          2.75,
          { ...stand.second, rise: 0.9, ...arms(rotatedOutwards), upperBack: { forward: -8 }, head: gaze.up },
          { hold: 0.5 },
        ),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 0, closeUp: 'upperBody' },
        keys: [
          at(0, secondDemiSeconde),
          at(1, {
            ...stand.second,
            ...arms({ ...rotatedInwards, reach: [0.75, -1.1, 0.2], bend: 42, elbow: [1, 1, 0], shoulderForward: 0.8 }),
            upperBack: { forward: 12 },
            head: { forward: 10 },
          }),
          through(2, secondDemiSeconde),
          at(
            2.75,
            {
              ...stand.second,
              ...arms({ ...rotatedOutwards, reach: [1, -0.75, 0.1], palm: [0.5, 1, 0.7] }),
              head: gaze.up,
            },
            { hold: 0.5 },
          ),
        ],
      },
      setup: {
        en: 'Second position, arms sloping down to the sides.',
        nl: 'Tweede positie, je armen schuin omlaag.',
        ru: 'Вторая позиция, руки в стороны и вниз.',
      },
      cues: [
        {
          en: 'Roll the arms in until the palms face back. Roll them out, palms up, and lift your chest.',
          nl: 'Draai je armen in, palmen naar achteren. Draai ze uit, palmen omhoog, en til je borstbeen op.',
          ru: 'Поверните руки ладонями назад. Разверните ладонями вверх и приподнимите грудь.',
        },
        'same',
        'same',
      ],
    },
  },
];
