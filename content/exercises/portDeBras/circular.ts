import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { arm, arms, at, leg, legs, spine, stand, through, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { cambreBack, fifthCroise, openFourthLegs } from './poses';

/** The arms and trunk at three points of a circle that goes to the left first. */
const circle = {
  left: { ...arms(arm.overhead, arm.side), ...spine({ right: -34, forward: -6 }) },
  back: { ...arms(arm.overhead), ...cambreBack, head: gaze.right },
  right: { ...arms(arm.side, arm.overhead), ...spine({ right: 32, forward: -6 }) },
};

function createCircleKeys(stance: Pose): Movement['keys'] {
  const leftArmHigh: Pose = { ...stance, ...arms(arm.side, arm.overhead) };
  const armsFront: Pose = { ...stance, ...arms({ ...arm.front, reach: [0, -0.1, 1] }) };
  return [
    at(0, leftArmHigh),
    through(1.5, { ...armsFront, pelvis: { forward: 56 }, ...spine({ forward: 24 }) }),
    through(2.5, { ...armsFront, pelvis: { forward: 22 }, ...spine({ forward: 12, right: -28, turn: -20 }) }),
    through(3.5, { ...stance, ...circle.left }),
    through(4.75, { ...stance, ...circle.back }),
    through(6, { ...stance, ...circle.right }),
    at(7.25, leftArmHigh, { hold: 0.75 }),
  ];
}

const grandPose: Pose = {
  ...legs(leg.standing(0), leg.tendu('back')),
  ...arms(arm.side, arm.overhead),
  head: { turn: -10 },
};
const rightTenduFront = legs(leg.tendu('front'), leg.standing(0));
const wideFourth = legs(leg.standing(-0.02, 0.19), leg.standing(-0.02, -0.19));
const shortStride: Pose = { ...grandPose, ...openFourthLegs };

export const CIRCULAR_PORTS_DE_BRAS: ExerciseEntry[] = [
  {
    id: 'circular-port-de-bras',
    level: 'advanced',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'core', 'arms'],
    cautions: ['back'],
    title: { en: 'Fifth port de bras: the circle', nl: 'Vijfde port de bras: de cirkel', ru: 'Пятое пор де бра' },
    aliases: ['cinquième port de bras', 'circular port de bras', 'port de bras en rond', 'круговое пор де бра'],
    termIds: ['croise', 'port-de-bras', 'cambre', 'fifth-position'],
    setup: {
      en: 'Fifth croisé, right foot in front. Left arm overhead, right arm wide.',
      nl: 'Vijfde croisé, rechts voor. Linkerarm hoog, rechterarm opzij.',
      ru: 'Круазе, правая нога впереди. Левая рука наверху, правая в сторону.',
    },
    cues: [
      {
        en: 'Bow forward and join the hands. Circle to the left, right arm rising. Arch back, pass to the right, and come up.',
        nl: 'Buig voorover, handen samen. Cirkel naar links, rechterarm omhoog. Ga achterlangs naar rechts en kom overeind.',
        ru: 'Наклон вперёд, руки встречаются. Корпус влево, правая рука наверх. Перегиб назад, вправо, и выпрямитесь.',
      },
      {
        en: 'Press the legs together, so that the hips do not circle too.',
        nl: 'Druk je benen tegen elkaar, dan draaien je heupen niet mee.',
        ru: 'Ноги плотно собраны, таз не кружит вместе с корпусом.',
      },
      {
        en: 'This time go forward, right, back and left.',
        nl: 'Deze keer naar voren, rechts, achter en links.',
        ru: 'Теперь круг в другую сторону: вперёд, вправо, назад, влево.',
      },
      {
        en: 'Keep breathing as you arch. The circle has no corners.',
        nl: 'Adem door als je achterover gaat. De cirkel heeft geen hoeken.',
        ru: 'Не задерживайте дыхание в перегибе. Круг выходит ровным.',
      },
    ],
    easier: {
      en: 'Stand with the feet apart and draw a small circle with the chest.',
      nl: 'Zet je voeten uit elkaar en teken een kleine cirkel met je borst.',
      ru: 'Поставьте ноги врозь и описывайте грудью небольшой круг.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: { yaw: 0, pitch: 2 },
      alternateView: { yaw: -45 },
      poster: 3.5,
      keys: createCircleKeys(fifthCroise),
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: -26 },
        alternateView: 'otherSide',
        trunkScale: 0.43,
        keys: createCircleKeys(stand.second),
      },
      setup: {
        en: 'Feet apart, facing front. Left arm overhead, right arm wide.',
        nl: 'Voeten uit elkaar. Linkerarm hoog, rechterarm opzij.',
        ru: 'Ноги врозь, корпус прямо. Левая рука наверху, правая в сторону.',
      },
      cues: [
        {
          en: 'Nod forward and join the hands. Lean left, right arm rising. Lift the chest, lean right, and come up.',
          nl: 'Buig licht voorover, handen samen. Leun naar links, rechterarm omhoog. Borstbeen op, naar rechts en terug.',
          ru: 'Лёгкий наклон, руки встречаются. Чуть влево, правая рука наверх. Грудь вверх, чуть вправо, и выпрямитесь.',
        },
        {
          en: 'Stand evenly on both feet, so that the hips stay still.',
          nl: 'Sta stevig op twee voeten, dan blijven je heupen stil.',
          ru: 'Вес поровну на обеих ногах, таз неподвижен.',
        },
        'same',
        {
          en: 'A small circle can be just as round. Keep breathing.',
          nl: 'Een kleine cirkel is net zo rond. Blijf ademen.',
          ru: 'Маленький круг тоже может быть ровным. Дышите.',
        },
      ],
    },
  },
  {
    id: 'grand-port-de-bras',
    level: 'advanced',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'legs', 'arms'],
    cautions: ['back', 'knees', 'hips', 'balance'],
    title: { en: 'Grand port de bras', nl: 'Grand port de bras', ru: 'Шестое пор де бра' },
    aliases: ['sixth port de bras', 'sixième port de bras', 'гран пор де бра', 'пор де бра с растяжкой'],
    termIds: ['port-de-bras', 'cambre', 'tendu', 'temps-lie'],
    setup: {
      en: 'On the right leg, left foot pointed behind, left arm overhead.',
      nl: 'Sta op je rechterbeen, links in tendu achter, linkerarm hoog.',
      ru: 'Опора на правой, левая сзади на носке, левая рука наверху.',
    },
    cues: [
      {
        en: 'Slide into a long lunge and bow. Come up onto the back foot. Circle left, back and right, then step forward into the pose.',
        nl: 'Glijd in een lange uitval en buig. Kom op je achterste voet. Cirkel links, achter, rechts, en stap naar voren in de pose.',
        ru: 'Растяжка на плие с наклоном. Перейдите на левую ногу. Корпус влево, назад и вправо, затем шаг вперёд в позу.',
      },
      {
        en: 'In the lunge, the front knee stays over the toes.',
        nl: 'In de uitval blijft je voorste knie boven je tenen.',
        ru: 'В растяжке опорное колено направлено на носок.',
      },
      {
        en: 'Lunge on the left. Shift back, circle right, back and left, and step forward.',
        nl: 'Uitval op links. Ga naar achteren, cirkel rechts, achter, links, en stap naar voren.',
        ru: 'Растяжка на левой. Переход назад, круг корпусом вправо, и шаг вперёд.',
      },
      {
        en: 'This is the biggest port de bras of all. Fill the room.',
        nl: 'Groter wordt een port de bras niet. Vul de kamer.',
        ru: 'Это самое широкое пор де бра. Заполните собой всю комнату.',
      },
    ],
    easier: {
      en: 'Keep both feet flat, with a short lunge and a small circle.',
      nl: 'Houd beide voeten plat, de uitval kort en de cirkel klein.',
      ru: 'Стойте на двух ногах, выпад делайте коротким, а круг небольшим.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: 40, pitch: 2 },
      alternateView: { yaw: 85 },
      poster: 3,
      keys: [
        at(0, grandPose),
        through(1.5, { ...grandPose, plie: 62, pelvis: { forward: 24 } }),
        at(3, {
          ...grandPose,
          leftLeg: { ...leg.tendu('back'), lift: 50 },
          ...arms({ ...arm.side, reach: [1, 0, -0.1] }, { ...arm.overhead, reach: [0.05, 0.8, 0.75] }),
          plie: 88,
          pelvis: { forward: 56 },
          ...spine({ forward: 24 }),
        }),
        through(5, { ...wideFourth, ...arms(arm.front), plie: 30, pelvis: { forward: 12 }, head: gaze.hands }),
        through(6.5, { ...rightTenduFront, ...arms(arm.front), head: gaze.hands }),
        through(8.5, { ...rightTenduFront, ...circle.left }),
        through(10.25, { ...rightTenduFront, ...circle.back, head: gaze.left }),
        through(12, { ...rightTenduFront, ...circle.right }),
        through(13.5, { ...grandPose, ...wideFourth, plie: 40 }),
        at(15, grandPose, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: ['balance'],
      movement: {
        view: { yaw: 18, pitch: 12 },
        alternateView: { yaw: 80 },
        trunkScale: 0.56,
        keys: [
          at(0, shortStride),
          at(3, {
            ...shortStride,
            rightLeg: { ...shortStride.rightLeg, knee: 32 },
            weightOnRight: 0.7,
            pelvis: { forward: 40 },
            ...spine({ forward: 10 }),
          }),
          through(6, { ...shortStride, ...arms(arm.front), head: gaze.hands }),
          through(8.5, { ...shortStride, ...circle.left }),
          through(10.5, { ...shortStride, ...arms(arm.overhead), upperBack: { forward: -30 }, head: gaze.upLeft }),
          through(12.5, { ...shortStride, ...circle.right }),
          at(15, shortStride, { hold: 1 }),
        ],
      },
      setup: {
        en: 'Right foot a step ahead, left arm overhead, right arm wide.',
        nl: 'Rechtervoet een stap naar voren, linkerarm hoog, rechter opzij.',
        ru: 'Правая нога на шаг впереди, левая рука наверху.',
      },
      cues: [
        {
          en: 'Soften the front knee and bow a little. Come up, hands together. Lean left, lift the chest, lean right, and stand tall.',
          nl: 'Buig je voorste knie licht en neig naar voren. Kom op, handen samen. Leun links, borstbeen op, leun rechts en terug.',
          ru: 'Смягчите переднее колено и слегка наклонитесь. Соберите руки. Чуть влево, грудь вверх, чуть вправо, и выпрямитесь.',
        },
        {
          en: 'Both heels stay down, and the front knee follows the toes.',
          nl: 'Beide hielen blijven staan en je voorste knie volgt je tenen.',
          ru: 'Обе пятки на полу, переднее колено направлено на носок.',
        },
        {
          en: 'Left foot ahead. Bow, come up, and circle right, up and left.',
          nl: 'Linkervoet voor. Buig, kom op en cirkel rechts, omhoog en links.',
          ru: 'Левая нога впереди. Наклон, затем вправо, вверх и влево.',
        },
        {
          en: 'The body moves a little, and the arms make it grand.',
          nl: 'Je romp beweegt weinig, je armen maken het groots.',
          ru: 'Корпус движется мало, а размах создают руки.',
        },
      ],
    },
  },
];
