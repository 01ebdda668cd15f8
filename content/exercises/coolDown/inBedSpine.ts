import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, lie, mirror, spine, through, type Pose } from '../../poses';
import { OVERHEAD_VIEW } from '../../poses/floorWork';
import { handsOnBelly, kneesTogether, slidingLeg, supineKneesRight, supineKneesUp } from './poses';

const armsVertical: Pose = { ...lie.onBack, ...arms(arm.forward) };
const armsOverhead: Pose = { ...lie.onBack, ...arms(arm.restingOverhead) };
const fullExtension: Pose = {
  ...lie.onBack,
  ...legs({ ...leg.long, point: -0.7 }),
  ...arms({ ...arm.restingOverhead, shrug: 0.5 }),
};

const legsLong: Pose = { ...handsOnBelly, ...legs(leg.long) };
const handsOnRibs: Pose = { ...lie.kneesBent, ...arms(arm.on('ribs')) };
const handOnChest: Pose = {
  ...lie.kneesBent,
  ...arms({ ...arm.on('chest'), elbow: [1, -0.8, -0.4] }, arm.on('belly')),
  hasClosedEyes: true,
};

const lateralFlexion: Pose = {
  ...armsOverhead,
  ...legs({ ...leg.long, lift: 14, toward: 90 }, { ...leg.long, lift: 17, toward: -90 }),
  ...arms({ ...arm.restingOverhead, reach: [0.05, 1, -0.1] }),
  ...spine({ right: 26 }),
};

const armsWide: Pose = { ...lie.kneesBent, ...kneesTogether, ...arms(arm.restingWide) };
const kneesLifted: Pose = { ...armsWide, ...legs({ lift: 80, toward: -3, knee: 105, point: 0.5 }) };
const fullTwist: Pose = { ...lie.twisted, rightLeg: leg.bent([-1, -0.3, -0.16], [0.1, -1, -0.16]), head: { turn: 40 } };
const halfTwist: Pose = { ...mirror(supineKneesRight), head: { turn: 36 } };

export const IN_BED_SPINE: ExerciseEntry[] = [
  {
    id: 'long-yawn-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['back', 'arms', 'legs'],
    cautions: [],
    title: { en: 'The long yawn', nl: 'Lekker uitrekken', ru: 'Потягивание в постели' },
    aliases: ['full-body stretch', 'uitrekken in bed', 'потягушки'],
    setup: {
      en: 'Lie on your back, with some room above your head.',
      nl: 'Ga languit op je rug liggen, met wat ruimte boven je hoofd.',
      ru: 'Вытянитесь на спине, оставив место за головой.',
    },
    cues: [
      {
        en: 'Take your arms over your head, push the heels away, then let it all go.',
        nl: 'Breng je armen boven je hoofd, duw je hielen weg en laat dan alles los.',
        ru: 'Вытяните руки за головой, потянитесь пятками, а потом расслабьтесь.',
      },
      {
        en: 'Once more, at half strength. Your back stays on the mattress.',
        nl: 'Nog eens, op halve kracht. Je rug blijft op het matras.',
        ru: 'Ещё раз, вполсилы. Спина остаётся на матрасе.',
      },
      {
        en: 'A last long reach. If a yawn comes, it is welcome.',
        nl: 'Rek je nog één keer uit. Moet je gapen? Ga je gang.',
        ru: 'Потянитесь напоследок. Захочется зевнуть, зевайте.',
      },
    ],
    easier: {
      en: 'Reach towards the ceiling instead of overhead.',
      nl: 'Reik naar het plafond in plaats van boven je hoofd.',
      ru: 'Тянитесь руками не за голову, а к потолку.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: 72, pitch: 22 },
      alternateView: OVERHEAD_VIEW,
      poster: 6,
      keys: [
        at(0, lie.onBack),
        through(2, armsVertical),
        at(4, fullExtension, { hold: 4 }),
        at(10, armsOverhead, { hold: 1 }),
        through(13, armsVertical),
        at(15, lie.onBack, { hold: 1 }),
      ],
    },
  },
  {
    id: 'head-rolls-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['back'],
    cautions: [],
    title: { en: 'Neck release in bed', nl: 'Nek ontspannen in bed', ru: 'Перекаты головы в постели' },
    aliases: ['head rolls', 'hoofd rollen', 'расслабление шеи'],
    setup: {
      en: 'Lie long and rest your hands on your belly.',
      nl: 'Ga languit liggen en leg je handen op je buik.',
      ru: 'Вытяните ноги и положите ладони на живот.',
    },
    cues: [
      {
        en: 'Let your head roll to the right, linger, and roll across to the left.',
        nl: 'Laat je hoofd naar rechts rollen, blijf even, en rol door naar links.',
        ru: 'Перекатите голову вправо, задержитесь и перекатите влево.',
      },
      {
        en: 'Do not lift it. The bed carries all its weight.',
        nl: 'Til het niet op. Het bed draagt het hele gewicht.',
        ru: 'Не приподнимайте её, пусть лежит всем весом.',
      },
      {
        en: 'Your forehead smooths out, and your jaw softens.',
        nl: 'Je voorhoofd wordt glad en je kaken ontspannen.',
        ru: 'Лоб разглаживается, челюсть разжимается.',
      },
    ],
    easier: {
      en: 'Turn only half as far.',
      nl: 'Draai maar half zo ver.',
      ru: 'Поворачивайте голову совсем немного.',
    },
    music: { style: 'lullaby', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 3,
      view: { yaw: 0, pitch: 68, closeUp: 'upperBody' },
      alternateView: 'above',
      poster: 6,
      keys: alternating(4, [through(0, legsLong), at(1.25, { ...legsLong, head: { turn: 55 } }, { hold: 1.5 })]),
    },
  },
  {
    id: 'crescent-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['back', 'core', 'arms'],
    cautions: [],
    title: { en: 'Crescent moon', nl: 'Maansikkel in bed', ru: 'Молодой месяц' },
    aliases: ['banana stretch', 'lying side stretch', 'banaan', 'банан'],
    setup: {
      en: 'Lie long, with your arms resting above your head.',
      nl: 'Ga languit liggen, armen boven je hoofd op het bed.',
      ru: 'Вытяните ноги, прямые руки положите за головой.',
    },
    cues: [
      {
        en: 'Slide your feet and your shoulders to the right, into one soft curve.',
        nl: 'Schuif je voeten en je schouders naar rechts, tot je in een boogje ligt.',
        ru: 'Сдвиньте стопы и плечи вправо, чтобы получилась мягкая дуга.',
      },
      {
        en: 'Both hips stay where they were, sunk into the bed.',
        nl: 'Je heupen blijven waar ze lagen, diep in het bed.',
        ru: 'Таз остаётся на месте и не перекатывается.',
      },
      {
        en: 'Now curve to the left, and let the right side open.',
        nl: 'Buig nu naar links en laat je rechterzij opengaan.',
        ru: 'Теперь изогнитесь влево, раскрывая правый бок.',
      },
      {
        en: 'The hurry of the day is slowly draining away.',
        nl: 'De drukte van de dag trekt langzaam weg.',
        ru: 'Дневная суета понемногу отступает.',
      },
    ],
    easier: {
      en: 'Leave your hands on your belly.',
      nl: 'Laat je handen op je buik liggen.',
      ru: 'Оставьте ладони на животе.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 24,
      repeats: 1,
      twoSided: true,
      view: { yaw: 0, pitch: 60 },
      alternateView: 'above',
      poster: 12,
      keys: [at(0, armsOverhead), at(5, lateralFlexion, { hold: 15 })],
    },
  },
  {
    id: 'sleepy-twist-in-bed',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['back', 'hips'],
    cautions: ['back', 'hips'],
    title: { en: 'Sleepy twist', nl: 'Draai voor het slapen', ru: 'Скручивание перед сном' },
    aliases: ['supine twist', 'liggende draai', 'скручивание лёжа'],
    setup: {
      en: 'Knees bent and together, arms spread out on the bed.',
      nl: 'Knieën gebogen en tegen elkaar, armen wijd op het bed.',
      ru: 'Колени согнуты и сведены, руки раскинуты в стороны.',
    },
    cues: [
      {
        en: 'Draw the knees up and lay them down on your left. Look to the right.',
        nl: 'Trek je knieën op en leg ze links van je neer. Kijk naar rechts.',
        ru: 'Подтяните колени и уложите их слева. Голову поверните вправо.',
      },
      {
        en: 'Keep both shoulders down, even if the knees do not land.',
        nl: 'Beide schouders blijven liggen, ook als je knieën het bed niet halen.',
        ru: 'Оба плеча лежат, даже если колени не достают до постели.',
      },
      {
        en: 'Carry the knees over to the right, and turn your face away from them.',
        nl: 'Breng je knieën naar rechts en draai je gezicht de andere kant op.',
        ru: 'Переложите колени вправо и отвернитесь от них.',
      },
      {
        en: 'Your back has held you up all day. Now it can rest.',
        nl: 'Je rug heeft je de hele dag gedragen. Nu mag hij rusten.',
        ru: 'Спина держала вас весь день. Теперь ей можно отдохнуть.',
      },
    ],
    easier: {
      en: 'Leave your feet on the bed and tip the knees only halfway.',
      nl: 'Laat je voeten op het bed staan en kantel je knieën maar tot halverwege.',
      ru: 'Оставьте стопы на постели и наклоняйте колени лишь наполовину.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: { yaw: 90, pitch: 58 },
      alternateView: { yaw: 120, pitch: 30 },
      poster: 14,
      keys: [at(0, armsWide), through(2, kneesLifted), at(6, fullTwist, { hold: 21 }), through(30, kneesLifted)],
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 0, pitch: 56 },
        poster: 8,
        keys: [
          through(0, supineKneesUp),
          at(5, halfTwist, { hold: 6 }),
          through(16, supineKneesUp),
          at(21, halfTwist, { hold: 6 }),
        ],
      },
      setup: {
        en: 'Knees bent, feet on the bed, arms a little out.',
        nl: 'Knieën gebogen, voeten op het bed, armen iets opzij.',
        ru: 'Колени согнуты, стопы на постели, руки свободны.',
      },
      cues: [
        {
          en: 'Tip the knees to the left and look to the right. Come back, and go again.',
          nl: 'Kantel je knieën naar links en kijk naar rechts. Kom terug, en nog eens.',
          ru: 'Наклоните колени влево, голову поверните вправо. Вернитесь и повторите.',
        },
        {
          en: 'Halfway is plenty. Both shoulders stay heavy.',
          nl: 'Halverwege is ruim genoeg. Beide schouders blijven zwaar.',
          ru: 'Половины пути достаточно. Оба плеча лежат.',
        },
        {
          en: 'Now tip the knees to the right, and look the other way.',
          nl: 'Kantel nu je knieën naar rechts en kijk de andere kant op.',
          ru: 'Теперь колени вправо, а взгляд в другую сторону.',
        },
        'same',
      ],
    },
  },
  {
    id: 'breathing-into-sleep',
    level: 'beginner',
    phase: 'inBed',
    position: 'lying',
    bodyParts: ['core', 'back'],
    cautions: [],
    title: { en: 'Breathing into sleep', nl: 'Ademen voor het slapen', ru: 'Дыхание перед сном' },
    aliases: ['belly breathing', 'buikademhaling', 'дыхание животом'],
    setup: {
      en: 'Get comfortable. Knees bent, hands on your ribs.',
      nl: 'Ga lekker liggen. Knieën gebogen, handen op je ribben.',
      ru: 'Устройтесь поудобнее. Колени согнуты, ладони на рёбрах.',
    },
    cues: [
      {
        en: 'Breathe in through your nose and feel the ribs widen under your hands.',
        nl: 'Adem in door je neus en voel je ribben breed worden onder je handen.',
        ru: 'Вдохните носом и почувствуйте, как рёбра расходятся под ладонями.',
      },
      {
        en: 'Right hand to your chest, left to your belly. Only the lower one rises.',
        nl: 'Rechterhand op je borst, linker op je buik. Alleen de onderste beweegt.',
        ru: 'Правую ладонь на грудь, левую на живот. Поднимается только нижняя.',
      },
      {
        en: 'No need to breathe deeply. Just let each breath leave slowly.',
        nl: 'Diep ademen hoeft niet. Laat de lucht gewoon langzaam gaan.',
        ru: 'Глубоко дышать не нужно. Просто не торопите выдох.',
      },
      {
        en: 'Let your legs slide down and your arms settle. Good night.',
        nl: 'Laat je benen wegglijden en je armen zakken. Welterusten.',
        ru: 'Вытяните ноги и опустите руки. Спокойной ночи.',
      },
    ],
    easier: {
      en: 'Lie however you like to fall asleep.',
      nl: 'Ga liggen zoals je het liefst in slaap valt.',
      ru: 'Лягте так, как вам удобнее засыпать.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 32,
      repeats: 1,
      view: { yaw: -70, pitch: 54 },
      alternateView: { yaw: -86, pitch: 14 },
      poster: 14,
      keys: [
        at(0, handsOnRibs, { hold: 8.25 }),
        at(9.75, handOnChest, { hold: 14.75 }),
        through(25, { ...handOnChest, ...legs(slidingLeg) }),
        at(26.5, { ...handOnChest, ...legs(leg.long) }),
        at(28, { ...lie.onBack, hasClosedEyes: true }, { hold: 4 }),
      ],
    },
  },
];
