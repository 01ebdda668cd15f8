import type { ExerciseEntry } from '../../entry';
import {
  arm,
  arms,
  at,
  createRightLegPose,
  fifthRightBehind,
  leg,
  mirror,
  stand,
  through,
  type Leg,
  type Pose,
} from '../../poses';
import { croise, gaze } from '../../poses/epaulement';
import { arabesqueATerre, fifthCroise } from './poses';

const attitudeCroisee: Pose = {
  ...mirror(stand.arabesque(70)),
  ...croise,
  leftLeg: { ...leg.attitude('back', 68), toward: 188, knee: 76, turnout: 70 },
  ...arms(arm.side, arm.overhead),
};
const thirdRightBehind = mirror(stand.third);
const halfUnfoldedLeg: Leg = { lift: 56, toward: 16, knee: 48, turnout: 35, point: 1 };

export const ADAGIOS: ExerciseEntry[] = [
  {
    id: 'centre-adagio-croise-and-side',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['balance', 'hips'],
    title: { en: 'Little adagio in the centre', nl: 'Klein adagio in het midden', ru: 'Маленькое адажио на середине' },
    aliases: ['adage', 'développé croisé devant', 'à la seconde', 'demi-rond', 'девлоппе', 'девелопе'],
    termIds: ['developpe', 'croise', 'en-face', 'adagio', 'fifth-position', 'a-la-seconde'],
    setup: {
      en: 'Face the left corner in fifth, with the right foot in front.',
      nl: 'Sta in de vijfde naar de linkerhoek, rechts voor.',
      ru: 'Пятая позиция, корпус в левый угол, правая нога впереди.',
    },
    cues: [
      {
        en: 'Draw the right foot up and unfold it in front, left arm high. Face me and carry the leg to the side. Lower, and close.',
        nl: 'Rechtervoet naar je knie en ontvouw naar voren, linkerarm hoog. Draai naar mij en breng je been opzij. Laat zakken en sluit.',
        ru: 'Правый носок к колену, раскройте ногу вперёд, левая рука наверх. Повернитесь анфас, нога в сторону. Опустите и закройте.',
      },
      {
        en: 'Choose a height at which the standing knee stays straight.',
        nl: 'Kies een hoogte waarbij je standbeen gestrekt blijft.',
        ru: 'Выберите высоту, на которой опорное колено не сгибается.',
      },
      {
        en: 'Unfold the left leg towards the right corner, then open it like a door.',
        nl: 'Ontvouw je linkerbeen naar de rechterhoek en open het als een deur.',
        ru: 'Раскройте левую ногу к правому углу и отведите её в сторону.',
      },
      {
        en: 'The legs work hard, but your face gives nothing away.',
        nl: 'Je benen werken hard, je gezicht verraadt niets.',
        ru: 'Ногам трудно, но по лицу этого не видно.',
      },
    ],
    easier: {
      en: 'Face the front, hold a chair, and keep the leg low.',
      nl: 'Sta recht naar voren, pak een stoel vast en houd je been laag.',
      ru: 'Встаньте анфас, держитесь за стул и раскрывайте ногу невысоко.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'front',
      alternateView: 'back',
      poster: 6,
      keys: [
        at(0, fifthCroise),
        through(1.5, { ...fifthCroise, rightLeg: leg.couDePied() }),
        through(3, { ...fifthCroise, rightLeg: leg.retire(), ...arms(arm.front), head: gaze.hands }),
        through(4.5, { ...fifthCroise, rightLeg: leg.attitude('front', 72), ...arms(arm.front) }),
        at(6, { ...fifthCroise, rightLeg: leg.extended('front', 72), ...arms(arm.side, arm.overhead) }, { hold: 1 }),
        at(10, { ...createRightLegPose(leg.extended('side', 72)), head: {} }, { hold: 1.5 }),
        at(14, { ...createRightLegPose(leg.tendu('side')), ...arms(arm.allongeSide) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        view: { yaw: -25, pitch: 8 },
        alternateView: { yaw: 6 },
        keys: [
          at(0, stand.third),
          through(1.5, { ...stand.third, rightLeg: leg.couDePied() }),
          through(3, { ...stand.third, rightLeg: leg.lowRetire(), head: {} }),
          through(4.5, { ...stand.third, rightLeg: halfUnfoldedLeg, ...arms(arm.lowSide), head: {} }),
          at(6, { ...stand.third, rightLeg: leg.extended('front', 50), ...arms(arm.side), head: {} }, { hold: 1 }),
          at(10, { ...stand.third, rightLeg: leg.extended('side', 48), ...arms(arm.side), head: {} }, { hold: 1.5 }),
          at(14, { ...stand.third, rightLeg: leg.tendu('side'), ...arms(arm.allongeSide) }),
        ],
      },
      setup: {
        en: 'Left hand on a chair or wall. Face the front in third, right foot in front.',
        nl: 'Linkerhand op een stoel of aan de muur. Sta in de derde recht naar voren, rechts voor.',
        ru: 'Левая рука на стуле или стене. Третья позиция анфас, правая нога впереди.',
      },
      cues: [
        {
          en: 'Draw the right foot up the shin and unfold it low in front. Carry the leg to the side. Lower, and close.',
          nl: 'Rechtervoet langs je scheen omhoog, ontvouw laag naar voren. Breng je been opzij. Laat zakken en sluit.',
          ru: 'Правый носок к голени, раскройте ногу невысоко вперёд. Отведите её в сторону. Опустите и закройте.',
        },
        'same',
        {
          en: 'Unfold the left leg low in front, then open it like a door.',
          nl: 'Ontvouw je linkerbeen laag naar voren en open het als een deur.',
          ru: 'Раскройте левую ногу невысоко вперёд и отведите её в сторону.',
        },
        'same',
      ],
    },
  },
  {
    id: 'developpe-to-arabesque',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'back', 'core'],
    cautions: ['balance', 'back'],
    title: { en: 'Développé to arabesque', nl: 'Développé naar arabesque', ru: 'Девлоппе в арабеск' },
    aliases: ['développé derrière', 'arabesque', 'девелопе'],
    termIds: ['developpe', 'arabesque', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot behind, arms low.',
      nl: 'Vijfde positie, rechtervoet achter, armen laag.',
      ru: 'Пятая позиция, правая нога сзади, руки внизу.',
    },
    cues: [
      {
        en: 'Draw the right toes up to the knee, unfold behind you and hold. Lower, and close.',
        nl: 'Trek je rechtertenen op tot je knie, strek naar achteren en blijf. Laat zakken en sluit.',
        ru: 'Поднимите правый носок к колену, раскройте ногу назад и задержите. Опустите и закройте.',
      },
      {
        en: 'Lift your breastbone as the leg rises.',
        nl: 'Til je borstbeen op terwijl je been stijgt.',
        ru: 'Нога поднимается, а корпус не падает вперёд.',
      },
      {
        en: 'Now the left leg. Pull up the standing knee and look past your fingertips.',
        nl: 'Nu je linkerbeen. Strek je standbeen en kijk over je vingertoppen heen.',
        ru: 'Теперь левая. Подтяните опорное колено, взгляд поверх пальцев.',
      },
      {
        en: 'A long line is worth more than a high one.',
        nl: 'Een lange lijn is meer waard dan een hoge.',
        ru: 'Длинная линия важнее высоты.',
      },
    ],
    easier: {
      en: 'Hold a chair, and unfold the leg low behind you.',
      nl: 'Houd een stoel vast en strek je been laag naar achteren.',
      ru: 'Держитесь за стул и раскрывайте ногу назад невысоко.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -94 },
      alternateView: { yaw: -25 },
      poster: 8,
      keys: [
        at(0, fifthRightBehind, { hold: 1 }),
        through(2, { ...fifthRightBehind, rightLeg: leg.couDePied('back') }),
        through(4, { ...fifthRightBehind, rightLeg: leg.retire('back'), ...arms(arm.front) }),
        through(6, {
          ...stand.arabesque(58),
          rightLeg: { ...leg.extended(160, 58), knee: 58, turnout: 62 },
          ...arms(arm.front),
        }),
        at(8, stand.arabesque(75), { hold: 3 }),
        at(14, { ...stand.arabesque(25), rightLeg: leg.tendu('back') }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        view: { yaw: -115 },
        alternateView: { yaw: -165 },
        keys: [
          at(0, thirdRightBehind, { hold: 1 }),
          through(2, { ...thirdRightBehind, rightLeg: leg.couDePied('back') }),
          at(4, { ...thirdRightBehind, rightLeg: leg.lowRetire('back') }),
          through(6, { ...stand.arabesque(30), rightLeg: { ...leg.extended(150, 26), knee: 40, turnout: 45 } }),
          at(8, stand.arabesque(43), { hold: 3 }),
          at(14, arabesqueATerre),
        ],
      },
      setup: {
        en: 'Third, right foot behind. Hands on a chair or wall.',
        nl: 'Derde, rechts achter. Handen aan stoel of muur.',
        ru: 'Третья позиция, правая сзади. Руки на стуле или стене.',
      },
      cues: [
        {
          en: 'Draw the right toes up to the calf, unfold low behind you and hold. Lower, and close.',
          nl: 'Trek je rechtertenen op tot je kuit, strek laag naar achteren en blijf. Laat zakken en sluit.',
          ru: 'Поднимите правый носок к икре, невысоко раскройте ногу назад и задержите. Опустите и закройте.',
        },
        {
          en: 'Keep your waist long, with no pinch in the lower back.',
          nl: 'Houd je taille lang, zonder knik in je onderrug.',
          ru: 'Талия вытянута, поясница не зажимается.',
        },
        {
          en: 'Now the left leg. Pull up the standing knee and look far ahead.',
          nl: 'Nu je linkerbeen. Strek je standbeen en kijk ver vooruit.',
          ru: 'Теперь левая. Подтяните опорное колено и смотрите вдаль.',
        },
        'same',
      ],
    },
  },
  {
    id: 'attitude-croisee',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'hips', 'legs'],
    cautions: ['balance', 'back', 'hips', 'knees'],
    title: { en: 'Attitude croisée', nl: 'Attitude croisée', ru: 'Аттитюд круазе' },
    aliases: ['attitude derrière', 'attitude allongée', 'атитюд'],
    termIds: ['attitude', 'croise', 'fondu', 'allonge', 'fifth-position'],
    setup: {
      en: 'Fifth croisé with the right foot in front. The back leg works.',
      nl: 'Vijfde croisé, rechtervoet voor. Je achterste been werkt.',
      ru: 'Пятая позиция круазе, правая впереди. Работает нога, стоящая сзади.',
    },
    cues: [
      {
        en: 'Draw the left foot up and carry the bent leg behind you, left arm high. Hold. Lengthen it in fondu, lower, and close.',
        nl: 'Linkervoet naar je knie, breng je gebogen been naar achteren, linkerarm hoog. Blijf. Strek het in fondu en sluit.',
        ru: 'Левый носок к колену, отведите согнутую ногу назад, левая рука наверх. Держите. Вытяните её на плие и закройте.',
      },
      {
        en: 'Lift the whole thigh. Do not just kick up the heel.',
        nl: 'Til je hele bovenbeen op, niet alleen je hiel.',
        ru: 'Поднимайте всё бедро, колено не провисает.',
      },
      {
        en: 'Right leg and right arm now. Keep the thigh well behind you.',
        nl: 'Nu je rechterbeen en rechterarm. Houd je bovenbeen goed achter je.',
        ru: 'Теперь правая нога и правая рука. Заведите бедро за спину.',
      },
      {
        en: 'Spiral upwards, like a statue about to fly.',
        nl: 'Groei omhoog, als een beeld dat gaat vliegen.',
        ru: 'Стремитесь ввысь, как статуя, готовая взлететь.',
      },
    ],
    easier: {
      en: 'Hold a chair, keep the attitude low and leave out the fondu.',
      nl: 'Houd een stoel vast, maak de attitude laag en laat de fondu weg.',
      ru: 'Держитесь за стул и делайте низкий аттитюд, без плие.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -5 },
      alternateView: { yaw: -49 },
      poster: 7,
      keys: [
        at(0, fifthCroise),
        through(1.5, { ...fifthCroise, leftLeg: leg.couDePied('back') }),
        through(3, { ...fifthCroise, leftLeg: leg.retire('back'), ...arms(arm.front), head: gaze.hands }),
        at(5.5, attitudeCroisee, { hold: 3 }),
        at(
          11,
          {
            ...attitudeCroisee,
            leftLeg: leg.extended('back', 78),
            plie: 52,
            ...arms(arm.allongeSide, arm.allongeHigh),
            head: gaze.up,
          },
          { hold: 0.5 },
        ),
        at(14, { ...mirror(arabesqueATerre), ...croise, ...arms(arm.side) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: { grip: 'oneHand', hand: 'left' },
        maxLegHeight: 43,
        maxRetire: 0.4,
        maxPlie: 0,
        closeIn: 'third',
        view: { yaw: -15 },
        alternateView: { yaw: -50 },
      },
      setup: {
        en: 'Left hand on a chair or wall. Third croisé, right foot in front. The back leg works.',
        nl: 'Linkerhand op een stoel of aan de muur. Derde croisé, rechts voor. Je achterste been werkt.',
        ru: 'Левая рука на стуле или стене. Третья позиция круазе, правая впереди. Работает левая нога.',
      },
      cues: [
        {
          en: 'Draw the left foot to the calf and carry the bent leg low behind you, right arm wide. Hold. Lengthen it, and close.',
          nl: 'Linkervoet naar je kuit, breng je gebogen been laag naar achteren, rechterarm opzij. Blijf. Strek het uit en sluit.',
          ru: 'Левый носок к икре, невысоко отведите согнутую ногу назад, правая рука в сторону. Держите. Вытяните ногу и закройте.',
        },
        {
          en: 'The knee moves back only as far as your waist stays long.',
          nl: 'Je knie gaat maar zo ver naar achteren dat je taille lang blijft.',
          ru: 'Отводите колено, лишь пока поясница остаётся длинной.',
        },
        {
          en: 'Now the right leg goes behind. Stand tall on the left.',
          nl: 'Nu gaat je rechterbeen naar achteren. Sta lang op links.',
          ru: 'Теперь назад идёт правая нога. Вытянитесь на левой.',
        },
        'same',
      ],
    },
  },
];
