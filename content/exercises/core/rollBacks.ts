import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, lie, sit, through, type Arm, type Leg, type Pose } from '../../poses';
import { createCurlPose, createRollBackPose } from '../../poses/floorWork';

const legsLong = legs({ ...leg.along(-3), point: 1 });
const adductedLeg: Leg = { ...leg.long, lift: 3, toward: -90, point: 1 };
/** `arm.front` with the shoulder blades spread, aimed in the room so that it stays level as the chest curls. */
const armReachingForward: Arm = { ...arm.front, reach: [-0.03, 0.03, 1], inRoom: true, shoulderForward: 0.8 };
const sittingTall = createRollBackPose(5);
const halfRollBack: Pose = {
  ...createRollBackPose(75),
  ...arms(armReachingForward),
  lowerBack: { forward: 34 },
  upperBack: { forward: 40 },
  head: { forward: 26 },
};
const tallHoldingThighs: Pose = { ...sittingTall, ...arms(arm.on('backOfThigh')) };
const smallRollBack: Pose = {
  ...createRollBackPose(42),
  ...arms(armReachingForward),
  lowerBack: { forward: 12 },
  upperBack: { forward: 17.5 },
  head: { forward: 30 },
};
const curlOverKnees: Pose = { ...smallRollBack, pelvis: { forward: -2 }, head: { forward: 18 } };
const longCurl: Pose = { ...createCurlPose(adductedLeg), ...arms(arm.front) };
const longRollBack: Pose = {
  ...createRollBackPose(66),
  ...legsLong,
  ...arms(armReachingForward),
  lowerBack: { forward: 38 },
  upperBack: { forward: 44 },
  head: { forward: 26 },
};

export const ROLL_BACKS: ExerciseEntry[] = [
  {
    id: 'half-roll-back',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['core', 'back'],
    cautions: ['back'],
    title: { en: 'Half roll-back', nl: 'Half terugrollen', ru: 'Откат назад сидя' },
    aliases: ['C-curve', 'roll-down', 'buikspieren', 'пресс'],
    setup: {
      en: 'Sit tall with bent knees and flat feet. Round your arms in front.',
      nl: 'Ga rechtop zitten, knieën gebogen, voeten plat. Maak je armen rond voor je.',
      ru: 'Сядьте прямо, колени согнуты, стопы на полу. Округлите руки перед собой.',
    },
    cues: [
      {
        en: 'Tuck your tailbone and roll halfway back. Stay. Come up and sit tall.',
        nl: 'Kantel je bekken en rol half naar achteren. Houd even vast, en kom weer rechtop.',
        ru: 'Подкрутите копчик и откатитесь наполовину. Задержитесь. Вернитесь и выпрямитесь.',
      },
      {
        en: 'Make a round letter C, with the navel drawing back.',
        nl: 'Maak een ronde letter C en trek je navel naar achter.',
        ru: 'Спина круглая, как буква С, пупок уходит внутрь.',
      },
      {
        en: 'If your feet want to lift, you have gone far enough.',
        nl: 'Willen je voeten loskomen, dan ben je ver genoeg.',
        ru: 'Если стопы начинают отрываться, дальше не нужно.',
      },
      {
        en: 'A little trembling is only the muscles learning.',
        nl: 'Een beetje trillen hoort erbij: je spieren leren.',
        ru: 'Лёгкая дрожь не страшна: так мышцы учатся.',
      },
    ],
    easier: {
      en: 'Hold behind your thighs and roll only a little way back.',
      nl: 'Houd de achterkant van je dijen vast en rol maar een klein stukje terug.',
      ru: 'Держитесь за бёдра снизу и откатывайтесь совсем недалеко.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      alternateView: { yaw: 40, pitch: 24 },
      poster: 3,
      keys: [at(0, sittingTall), at(3, halfRollBack, { hold: 1 }), at(7, sittingTall, { hold: 1 })],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, tallHoldingThighs),
          at(3, { ...smallRollBack, ...arms(arm.on('backOfThigh')) }, { hold: 1 }),
          at(7, tallHoldingThighs, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Sit tall with bent knees and flat feet. Hold behind your thighs.',
        nl: 'Ga rechtop zitten, knieën gebogen, voeten plat. Pak je dijen van achteren vast.',
        ru: 'Сядьте прямо, колени согнуты, стопы на полу. Обхватите бёдра снизу.',
      },
      cues: [
        {
          en: 'Tuck your tailbone and roll a little way back. Stay. Let your arms help you up.',
          nl: 'Kantel je bekken en rol een klein stukje terug. Blijf even. Je armen helpen je omhoog.',
          ru: 'Подкрутите копчик и немного откатитесь. Задержитесь. Вернитесь, помогая себе руками.',
        },
        {
          en: 'Draw the navel in, and keep your shoulders wide.',
          nl: 'Trek je navel in en houd je schouders breed.',
          ru: 'Втяните пупок, плечи остаются широкими.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'roll-up-with-port-de-bras',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core', 'back', 'arms'],
    cautions: ['back'],
    title: {
      en: 'Roll-up with port de bras',
      nl: 'Oprollen tot zit met port de bras',
      ru: 'Подъём в сед с пор де бра',
    },
    aliases: ['roll-up', 'sit-up', 'pilates', 'пресс'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Lie on your back, legs long and together, arms rounded overhead.',
      nl: 'Ga op je rug liggen, benen lang en gesloten, armen rond boven je hoofd.',
      ru: 'Лягте на спину, ноги вытянуты вместе, округлые руки за головой.',
    },
    cues: [
      {
        en: 'Arms forward, and roll up to sit. Arms overhead, and open. Now roll slowly down.',
        nl: 'Armen naar voren en rol op tot zit. Armen omhoog, en open. Rol nu langzaam af.',
        ru: 'Руки вперёд, и круглой спиной поднимитесь в сед. Руки вверх и в стороны. Медленно ложитесь.',
      },
      {
        en: 'Keep your heels heavy. Breathe out to come up, without a swing.',
        nl: 'Houd je hielen op de vloer. Kom omhoog op een uitademing, zonder zwaai.',
        ru: 'Пятки прижаты к полу. Поднимайтесь на выдохе, без рывка.',
      },
      {
        en: 'On the way down, the waist touches before the ribs do.',
        nl: 'Bij het afrollen raakt eerst je taille de vloer, dan pas je ribben.',
        ru: 'На пути вниз сначала ложится поясница, потом рёбра.',
      },
      {
        en: 'Arrive at the top as if the curtain had just gone up.',
        nl: 'Kom boven aan alsof het doek net opengaat.',
        ru: 'Садитесь так, будто только что поднялся занавес.',
      },
    ],
    easier: {
      en: 'Stay seated with bent knees, and roll only a little way back.',
      nl: 'Blijf zitten met gebogen knieën en rol maar een stukje naar achteren.',
      ru: 'Оставайтесь сидеть с согнутыми ногами и откатывайтесь лишь немного.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 5,
      view: { yaw: 66, pitch: 5 },
      alternateView: { yaw: 20, pitch: 24 },
      poster: 4,
      keys: [
        at(0, { ...lie.onBack, ...legs(adductedLeg), ...arms(arm.overhead) }),
        through(2.5, longCurl),
        through(4, longRollBack),
        at(6.5, { ...sit.long, ...legsLong, ...arms(arm.overhead) }),
        at(8.5, { ...sit.long, ...legsLong, ...arms(arm.side) }),
        through(11.5, longRollBack),
        through(13.5, longCurl),
      ],
    },
    easierVariant: {
      cautions: [],
      position: 'seated',
      movement: {
        poster: 10,
        keys: [
          at(0, sittingTall),
          at(3.5, smallRollBack, { hold: 1 }),
          at(7.5, curlOverKnees),
          at(10, { ...sittingTall, ...arms(arm.overhead) }),
          at(13, { ...sittingTall, ...arms(arm.side) }),
        ],
      },
      setup: {
        en: 'Sit up with your knees bent, feet flat and arms rounded in front.',
        nl: 'Zit rechtop, knieën gebogen, voeten plat en armen rond voor je.',
        ru: 'Сядьте, согните ноги и поставьте стопы. Округлите руки перед собой.',
      },
      cues: [
        {
          en: 'Roll a little way back, then curl towards your knees. Sit tall, arms up, and open.',
          nl: 'Rol een stukje terug en buig dan naar je knieën. Zit rechtop, armen omhoog, en open.',
          ru: 'Немного откатитесь и склонитесь к коленям. Сядьте прямо, руки вверх и в стороны.',
        },
        {
          en: 'Both feet stay planted. Breathe out to bring yourself up.',
          nl: 'Beide voeten blijven staan. Adem uit om omhoog te komen.',
          ru: 'Обе стопы стоят на полу. Возвращайтесь наверх с выдохом.',
        },
        {
          en: 'Start from the tailbone, and stop while it still feels easy.',
          nl: 'Begin bij je stuitje en stop zolang het nog makkelijk voelt.',
          ru: 'Начинайте с копчика и остановитесь, пока вам ещё легко.',
        },
        'same',
      ],
    },
  },
];
