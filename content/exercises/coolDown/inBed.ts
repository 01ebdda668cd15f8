import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, lie, through, type Pose } from '../../poses';
import { OVERHEAD_VIEW } from '../../poses/floorWork';
import { handsOnBelly, kneesTogether, slidingLeg, supineKneesRight, supineKneesUp } from './poses';

const kneeToChest: Pose = {
  ...lie.kneesBent,
  rightLeg: { lift: 128, knee: 128, point: 0.5 },
  ...arms(arm.on('shin', 'right')),
};

const thighHeld: Pose = {
  ...lie.kneesBent,
  rightLeg: { lift: 104, knee: 115, point: 0.4 },
  ...arms(arm.on('backOfThigh', 'right')),
};
const raisedLegFlexed: Pose = { ...thighHeld, rightLeg: { lift: 100, knee: 38, point: -0.8 } };
const raisedLegRelaxed: Pose = { ...thighHeld, rightLeg: { lift: 100, knee: 42, point: 0.7 } };

const butterflyClosed: Pose = { ...handsOnBelly, ...kneesTogether };
const supineButterfly: Pose = {
  ...handsOnBelly,
  ...legs({ ...leg.bent([0.68, -0.66, 0.3], [-0.72, -0.6, -0.34]), point: 0.4, floor: 'foot' }),
};
const longDiamond: Pose = {
  ...handsOnBelly,
  ...legs({ ...leg.bent([0.42, -0.89, 0.18], [-0.47, -0.86, -0.2]), point: 0.4, floor: 'foot' }),
};

export const IN_BED: ExerciseEntry[] = [
  {
    id: 'knee-hug-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['back', 'hips'],
    cautions: [],
    title: { en: 'Knee hug in bed', nl: 'Knie omarmen in bed', ru: 'Колено к груди в постели' },
    aliases: ['knee to chest', 'knie naar de borst'],
    setup: {
      en: 'Lie on your back with both knees bent.',
      nl: 'Ga op je rug liggen, knieën gebogen.',
      ru: 'Лягте на спину и согните обе ноги.',
    },
    cues: [
      {
        en: 'Draw the right knee towards you and hold it with both hands.',
        nl: 'Trek je rechterknie naar je toe en houd hem met beide handen vast.',
        ru: 'Подтяните правое колено и обнимите его руками.',
      },
      {
        en: 'Leave your head and shoulders heavy on the bed.',
        nl: 'Laat je hoofd en schouders zwaar op het bed liggen.',
        ru: 'Голова и плечи расслаблены и лежат на постели.',
      },
      {
        en: 'Gather in the left knee, without pulling hard.',
        nl: 'Haal je linkerknie naar je toe, zonder hard te trekken.',
        ru: 'Обнимите левое колено, не притягивая его силой.',
      },
      {
        en: 'There is nothing more to do today.',
        nl: 'Vandaag hoef je niets meer.',
        ru: 'На сегодня все дела закончены.',
      },
    ],
    easier: {
      en: 'Hold behind the thigh instead of the knee.',
      nl: 'Houd de achterkant van je bovenbeen vast in plaats van je knie.',
      ru: 'Держитесь не за колено, а под бедром.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 12,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: { ...OVERHEAD_VIEW, yaw: -90 },
      poster: 5,
      keys: [at(0, lie.kneesBent), at(2, kneeToChest, { hold: 8 })],
    },
  },
  {
    id: 'knee-sways-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['hips', 'back'],
    cautions: [],
    title: { en: 'Reeds in the wind', nl: 'Riet in de wind', ru: 'Камыш на ветру' },
    aliases: ['knee sways', 'knieën wiegen', 'покачивание коленями'],
    setup: {
      en: 'On your back, knees bent, feet a little apart on the bed.',
      nl: 'Op je rug, knieën gebogen, voeten iets uit elkaar.',
      ru: 'Лёжа на спине, поставьте стопы на постель чуть врозь.',
    },
    cues: [
      {
        en: 'Sway your knees slowly to the right, and back across to the left.',
        nl: 'Wieg je knieën langzaam naar rechts en weer terug naar links.',
        ru: 'Медленно качните колени вправо и обратно, влево.',
      },
      {
        en: 'Halfway down is far enough. The feet just roll onto their edges.',
        nl: 'Halverwege is ver genoeg. Je voeten rollen alleen op hun rand.',
        ru: 'Хватит и половины пути. Стопы лишь перекатываются на ребро.',
      },
      {
        en: 'Let the music do the rocking.',
        nl: 'Laat de muziek het wiegen overnemen.',
        ru: 'Пусть музыка сама вас укачивает.',
      },
    ],
    easier: {
      en: 'Move only a hand’s width each way.',
      nl: 'Beweeg maar een handbreedte naar elke kant.',
      ru: 'Отклоняйте колени всего на ширину ладони.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 5,
      view: { yaw: 8, pitch: 54 },
      alternateView: { yaw: 72, pitch: 22 },
      poster: 1,
      keys: alternating(2, [through(0, supineKneesUp), at(1, supineKneesRight)]),
    },
  },
  {
    id: 'tired-legs-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['legs', 'feet'],
    cautions: [],
    title: { en: 'For tired legs', nl: 'Voor vermoeide benen', ru: 'Для уставших ног' },
    aliases: ['ankle pumps', 'leg stretch in bed', 'been omhoog in bed', 'нога вверх в постели'],
    setup: {
      en: 'Knees bent. Hold the right thigh with both hands.',
      nl: 'Knieën gebogen. Pak je rechterbovenbeen met beide handen vast.',
      ru: 'Колени согнуты. Обхватите правое бедро руками.',
    },
    cues: [
      {
        en: 'Float the foot up. Slowly draw the toes towards you and let them go.',
        nl: 'Breng je voet omhoog. Trek langzaam je tenen naar je toe en ontspan weer.',
        ru: 'Поднимите стопу. Медленно тяните носок на себя и отпускайте.',
      },
      {
        en: 'Leave the knee soft. Tonight is not for pulling.',
        nl: 'Houd je knie licht gebogen. Vanavond forceren we niets.',
        ru: 'Колено мягкое. Вечером усилия ни к чему.',
      },
      {
        en: 'The left foot drifts up, and waves just as slowly.',
        nl: 'Je linkervoet gaat omhoog en wuift net zo langzaam.',
        ru: 'Теперь левая стопа: так же неспешно, на себя и от себя.',
      },
      {
        en: 'All of today’s steps are behind you.',
        nl: 'Alle stappen van vandaag zijn gezet.',
        ru: 'Все сегодняшние шаги уже позади.',
      },
    ],
    easier: {
      en: 'Leave both legs lying on the bed and move only the feet.',
      nl: 'Laat beide benen op het bed liggen en beweeg alleen je voeten.',
      ru: 'Оставьте ноги лежать на постели и двигайте только стопами.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: -115, pitch: 34 },
      poster: 6,
      keys: [
        at(0, thighHeld),
        at(3, raisedLegRelaxed),
        at(6, raisedLegFlexed),
        at(9, raisedLegRelaxed),
        at(12, raisedLegFlexed),
        at(15, raisedLegRelaxed),
        at(18, raisedLegFlexed),
        at(21, raisedLegRelaxed),
      ],
    },
  },
  {
    id: 'butterfly-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'Sleeping butterfly', nl: 'Slapende vlinder', ru: 'Спящая бабочка' },
    aliases: ['reclined butterfly', 'liggende vlinder', 'бабочка лёжа'],
    setup: {
      en: 'Knees bent, feet together, hands on your belly.',
      nl: 'Knieën gebogen, voeten bij elkaar, handen op je buik.',
      ru: 'Колени согнуты, стопы вместе, ладони на животе.',
    },
    cues: [
      {
        en: 'Let your knees sink apart until the soles meet.',
        nl: 'Laat je knieën uit elkaar zakken tot je voetzolen elkaar raken.',
        ru: 'Дайте коленям разойтись, чтобы подошвы соединились.',
      },
      {
        en: 'If it pulls, move the feet further from you.',
        nl: 'Trekt het, schuif je voeten dan verder van je af.',
        ru: 'Если тянет, отодвиньте стопы от себя.',
      },
      {
        en: 'Your legs grow heavy and warm.',
        nl: 'Je benen worden zwaar en warm.',
        ru: 'Ноги становятся тяжёлыми и тёплыми.',
      },
      {
        en: 'Very slowly, fold your wings and bring the knees together.',
        nl: 'Vouw heel langzaam je vleugels dicht: knieën naar elkaar.',
        ru: 'Очень медленно сложите крылья: сведите колени.',
      },
    ],
    easier: {
      en: 'Slide the feet far away, so that the knees open only a little.',
      nl: 'Schuif je voeten ver van je af, zodat je knieën maar een beetje opengaan.',
      ru: 'Отодвиньте стопы подальше, чтобы колени раскрылись совсем немного.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 20,
      repeats: 1,
      view: { yaw: 76, pitch: 58 },
      alternateView: { yaw: 88, pitch: 16 },
      poster: 8,
      keys: [at(0, butterflyClosed), at(3, supineButterfly, { hold: 13 }), at(19, butterflyClosed, { hold: 1 })],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, butterflyClosed),
          through(0.5, { ...handsOnBelly, ...legs(slidingLeg) }),
          at(3, longDiamond, { hold: 13 }),
          through(18.5, { ...handsOnBelly, ...legs(slidingLeg) }),
          at(19, butterflyClosed, { hold: 1 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Slide your feet away, and let the knees roll open into a long diamond.',
          nl: 'Schuif je voeten weg en laat je knieën openrollen tot een lange ruit.',
          ru: 'Отодвиньте стопы и дайте коленям разойтись в длинный ромб.',
        },
        {
          en: 'Nothing should pull. The bed carries your legs.',
          nl: 'Er hoeft niets te trekken. Het bed draagt je benen.',
          ru: 'Нигде не должно тянуть. Ноги просто лежат.',
        },
        'same',
        'same',
      ],
    },
  },
];
