import type { ExerciseEntry } from '../../entry';
import type { Key } from '../../movement/movement';
import { arm, arms, at, createRightLegPose, leg, mirror, stand, through, type Pose } from '../../poses';
import { croise, gaze } from '../../poses/epaulement';
import { fifthCroise } from './poses';

const fifthRightBehind = mirror(stand.fifth);
const arabesqueATerre: Pose = { ...stand.arabesque(25), rightLeg: leg.tendu('back') };
const attitudeCroisee: Pose = {
  ...mirror(stand.arabesque(70)),
  ...croise,
  facing: -50,
  leftLeg: { ...leg.attitude('back', 88), toward: 188, knee: 66, turnout: 58 },
  ...arms(arm.side, arm.overhead),
};

const HEEL_SHIFT_COUNT = 10;
const DEGREES_PER_HEEL_SHIFT = 360 / HEEL_SHIFT_COUNT;

/** An arabesque whose supporting leg has lost `turnoutLoss` degrees of turnout. */
function createPromenadePose(turnoutLoss: number): Pose {
  const arabesque = stand.arabesque(72);
  return { ...arabesque, leftLeg: { ...arabesque.leftLeg, turnout: 62 - turnoutLoss } };
}

/** One count of a promenade to the left: the body turns over the planted foot, then the heel lifts and catches up. */
function createHeelShiftKeys(startCount: number): Key[] {
  const halfShift = DEGREES_PER_HEEL_SHIFT / 2;
  return [
    through(startCount + 0.5, createPromenadePose(halfShift), { turn: -halfShift }),
    through(startCount + 0.75, { ...createPromenadePose(halfShift / 2), rise: 0.2 }, { turn: -halfShift / 2 }),
    through(startCount + 1, createPromenadePose(0), { turn: -halfShift / 2 }),
  ];
}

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
    termIds: ['developpe', 'croise', 'en-face', 'adagio', 'fifth-position', 'standing-leg', 'a-la-seconde'],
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
      en: 'Unfold to the floor and slide the toes round to the side.',
      nl: 'Ontvouw tot op de vloer en schuif je tenen naar opzij.',
      ru: 'Раскрывайте ногу носком в пол и ведите её по полу.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'front',
      poster: 6,
      keys: [
        at(0, fifthCroise),
        through(1.5, { ...fifthCroise, rightLeg: leg.couDePied() }),
        through(3, { ...fifthCroise, rightLeg: leg.retire(), ...arms(arm.front), head: gaze.hands }),
        through(4.5, { ...fifthCroise, rightLeg: leg.attitude('front', 78), ...arms(arm.front) }),
        at(6, { ...fifthCroise, rightLeg: leg.extended('front', 72), ...arms(arm.side, arm.overhead) }, { hold: 1 }),
        at(10, createRightLegPose(leg.extended('side', 72)), { hold: 1.5 }),
        at(14, { ...createRightLegPose(leg.tendu('side')), ...arms(arm.allongeSide) }),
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
    termIds: ['developpe', 'arabesque', 'fifth-position', 'arms-low', 'standing-leg'],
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
      en: 'Hold a chair and keep the toes on the floor behind you.',
      nl: 'Houd een stoel vast en laat je tenen achter je op de vloer.',
      ru: 'Держитесь за стул и оставляйте носок сзади на полу.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -48, pitch: 5 },
      poster: 8,
      keys: [
        at(0, fifthRightBehind, { hold: 1 }),
        through(2, { ...fifthRightBehind, rightLeg: leg.couDePied('back') }),
        through(4, { ...fifthRightBehind, rightLeg: leg.retire('back'), ...arms(arm.front) }),
        through(6, {
          ...stand.arabesque(65),
          rightLeg: { ...leg.attitude('back', 72), knee: 55 },
          ...arms(arm.offered),
        }),
        at(8, stand.arabesque(70), { hold: 3 }),
        at(14, { ...stand.arabesque(25), rightLeg: leg.tendu('back') }),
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
    termIds: ['attitude', 'croise', 'fondu', 'fifth-position'],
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
      en: 'Keep the attitude low, with the side hand on a chair.',
      nl: 'Houd de attitude laag en leg je vrije hand op een stoel.',
      ru: 'Делайте низкий аттитюд, положив свободную руку на стул.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'front',
      poster: 7,
      keys: [
        at(0, { ...fifthCroise, facing: -50 }),
        through(1.5, { ...fifthCroise, facing: -50, leftLeg: leg.couDePied('back') }),
        through(3, { ...fifthCroise, facing: -50, leftLeg: leg.retire('back'), ...arms(arm.front), head: gaze.hands }),
        at(5.5, attitudeCroisee, { hold: 3 }),
        at(
          11,
          {
            ...attitudeCroisee,
            leftLeg: leg.extended('back', 78),
            plie: 42,
            ...arms(arm.allongeSide, arm.allongeHigh),
            head: gaze.up,
          },
          { hold: 0.5 },
        ),
        at(14, { ...mirror(arabesqueATerre), ...croise, facing: -50, ...arms(arm.side) }),
      ],
    },
  },
  {
    id: 'promenade-in-arabesque',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'back', 'core', 'feet'],
    cautions: ['balance', 'back'],
    title: { en: 'Promenade in arabesque', nl: 'Promenade in arabesque', ru: 'Тур лян в арабеске' },
    aliases: ['tour lent', 'tour de promenade', 'тур лан', 'медленный поворот'],
    termIds: ['promenade', 'arabesque', 'pointed-foot'],
    setup: {
      en: 'Right foot pointed behind, left arm forward. Check that your leg has room all round.',
      nl: 'Rechtervoet in tendu achter, linkerarm voor. Kijk of je been rondom ruimte heeft.',
      ru: 'Правая нога сзади на носке, левая рука вперёд. Вокруг должно быть свободно.',
    },
    cues: [
      {
        en: 'Lift to arabesque. With tiny shifts of the heel, turn all the way round to the left. Hold, and lower.',
        nl: 'Til op tot arabesque. Draai met kleine hielbewegingen helemaal linksom. Blijf staan en laat zakken.',
        ru: 'Поднимите ногу в арабеск. Понемногу переводя пятку, сделайте полный круг влево. Задержитесь и опустите.',
      },
      {
        en: 'Turn in one piece. Do not leave the back leg behind.',
        nl: 'Draai als één geheel. Laat je been niet achterblijven.',
        ru: 'Поворачивается вся поза целиком, нога не отстаёт.',
      },
      {
        en: 'Left leg up, and round to the right. Keep your weight over the ball of the foot.',
        nl: 'Linkerbeen op en rechtsom. Houd je gewicht boven de bal van je voet.',
        ru: 'Левая нога вверх, круг вправо. Вес на подушечке стопы.',
      },
      {
        en: 'Calm and even, like the dancer on a music box.',
        nl: 'Kalm en gelijkmatig, als het danseresje op een speeldoos.',
        ru: 'Ровно и спокойно, как фигурка на музыкальной шкатулке.',
      },
    ],
    easier: {
      en: 'Let the back toes touch the floor after every quarter.',
      nl: 'Tik na elke kwartdraai met je tenen de vloer aan.',
      ru: 'После каждой четверти круга касайтесь носком пола.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'otherSide',
      poster: 7,
      keys: [
        at(0, arabesqueATerre),
        at(2, createPromenadePose(0)),
        ...Array.from({ length: HEEL_SHIFT_COUNT }, (_, index) => createHeelShiftKeys(2 + index)).flat(),
        at(13, createPromenadePose(0)),
        at(15, arabesqueATerre, { hold: 1 }),
      ],
    },
  },
  {
    id: 'slow-fouette-to-arabesque',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'back', 'core'],
    cautions: ['balance', 'hips', 'back'],
    title: { en: 'Adagio with a fouetté', nl: 'Adagio met fouetté', ru: 'Адажио с поворотом фуэте' },
    aliases: ['fouetté d’adage', 'grand fouetté', 'rotation', 'фуэтте'],
    termIds: ['fouette', 'arabesque', 'adagio', 'fifth-position'],
    setup: {
      en: 'Face the right wall in fifth, right foot in front.',
      nl: 'Sta in de vijfde naar de rechtermuur, rechtervoet voor.',
      ru: 'Пятая позиция лицом к правой стене, правая нога впереди.',
    },
    cues: [
      {
        en: 'Unfold the right leg in front. Leave it there and pivot left, through the side, into arabesque. Lower, and turn back to close.',
        nl: 'Ontvouw rechts naar voren. Laat je been daar en draai naar links, via opzij naar arabesque. Been omlaag, draai terug en sluit.',
        ru: 'Раскройте правую ногу вперёд. Оставьте её на месте и повернитесь влево до арабеска. Опустите, развернитесь обратно и закройте.',
      },
      {
        en: 'The foot stays on one spot in the air while the leg rotates in the hip.',
        nl: 'Je voet blijft op één plek in de lucht terwijl je been in je heup draait.',
        ru: 'Носок висит в одной точке, нога проворачивается в тазобедренном суставе.',
      },
      {
        en: 'Left leg to the left wall, and pivot right. Stay upright for as long as you can.',
        nl: 'Linkerbeen naar de linkermuur en draai naar rechts. Blijf zo lang mogelijk rechtop.',
        ru: 'Левая нога к левой стене, поворот вправо. Не наклоняйте корпус раньше времени.',
      },
      {
        en: 'Let the arabesque arrive as a surprise.',
        nl: 'Laat de arabesque als een verrassing komen.',
        ru: 'Пусть арабеск появится словно сам собой.',
      },
    ],
    easier: {
      en: 'Do the whole turn with the toes on the floor.',
      nl: 'Doe de hele draai met je tenen op de vloer.',
      ru: 'Выполняйте весь поворот носком в пол.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'front',
      poster: 7,
      keys: [
        at(0, { ...stand.fifth, facing: 80 }),
        through(2, { ...stand.fifth, facing: 80, rightLeg: leg.retire(), ...arms(arm.front) }),
        at(4, { ...createRightLegPose(leg.extended('front', 88)), facing: 80, ...arms(arm.overhead) }, { hold: 0.5 }),
        through(7, { ...createRightLegPose(leg.extended('side', 88)), ...arms(arm.overhead) }),
        at(9.5, { ...stand.arabesque(82), facing: -85 }, { hold: 1.5 }),
        at(12.5, { ...arabesqueATerre, facing: -85 }),
        through(13.75, createRightLegPose(leg.tendu('side'))),
        at(15, { ...createRightLegPose(leg.tendu('front')), facing: 80, ...arms(arm.lowSide) }),
      ],
    },
  },
  {
    id: 'centre-arabesque-penchee',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['back', 'legs', 'hips'],
    cautions: ['balance', 'back', 'hips'],
    title: { en: 'Penché without the barre', nl: 'Penché zonder barre', ru: 'Арабеск панше на середине' },
    aliases: ['arabesque penchée', 'penché', 'панше', 'пенше'],
    termIds: ['penche', 'arabesque'],
    setup: {
      en: 'Stand on the left leg in arabesque, with the right toes on the floor.',
      nl: 'Sta in arabesque op links, je rechtertenen op de vloer.',
      ru: 'Первый арабеск на левой ноге, правая носком в пол.',
    },
    cues: [
      {
        en: 'Lift the right leg, and let it go on rising until it tips you forward. Bring your back up first, then lower the leg.',
        nl: 'Til je rechterbeen op en laat het stijgen tot het je voorover kantelt. Richt eerst je rug op en laat dan je been zakken.',
        ru: 'Поднимайте правую ногу всё выше, пока она не наклонит корпус. Сначала верните спину, затем опустите ногу.',
      },
      {
        en: 'Keep the weight forward, off the heel.',
        nl: 'Houd je gewicht voor en hang niet op je hiel.',
        ru: 'Не уходите на пятку, вес ближе к пальцам.',
      },
      {
        en: 'The left leg leads. The chest resists all the way down.',
        nl: 'Je linkerbeen leidt. Houd je bovenlichaam zo lang mogelijk hoog.',
        ru: 'Ведёт левая нога, а спина до конца сопротивляется наклону.',
      },
      {
        en: 'Go only as far as you can come back from. That is mastery.',
        nl: 'Ga alleen zo diep dat je nog terug kunt. Dat is beheersing.',
        ru: 'Наклоняйтесь настолько, чтобы уверенно вернуться. В этом мастерство.',
      },
    ],
    easier: {
      en: 'Rest the front hand on a chair and tip only slightly.',
      nl: 'Leg je voorste hand op een stoel en kantel maar een beetje.',
      ru: 'Обопритесь рукой о спинку стула и наклоняйтесь слегка.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'otherSide',
      poster: 7.5,
      keys: [
        at(0, arabesqueATerre),
        through(3, stand.arabesque(80)),
        at(
          7,
          {
            ...stand.arabesque(122),
            pelvis: { forward: 92 },
            lowerBack: { forward: -22 },
            upperBack: { forward: -14 },
            head: { forward: -20 },
            leftArm: { ...arm.allongeFront, reach: [0.1, -0.4, 1], inRoom: true },
          },
          { hold: 1 },
        ),
        at(12, stand.arabesque(80), { hold: 0.5 }),
        at(15, arabesqueATerre, { hold: 1 }),
      ],
    },
  },
];
