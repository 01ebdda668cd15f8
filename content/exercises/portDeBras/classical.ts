import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, legs, spine, stand, through, type Leg, type Pose } from '../../poses';
import { croise, gaze } from '../../poses/epaulement';
import { firstArmsSide } from './poses';

const fifthCroise: Pose = { ...stand.fifth, ...croise };
const croiseArmsFront: Pose = { ...fifthCroise, ...arms(arm.front), head: gaze.hands };
const croiseLeftArmHigh: Pose = { ...fifthCroise, ...arms(arm.side, arm.overhead) };
const cambreBack = { lowerBack: { forward: -12 }, upperBack: { forward: -30 }, head: { forward: -8, turn: 40 } };
const forwardBend = { pelvis: { forward: 58 }, ...spine({ forward: 28 }) };
/** With full turnout in croisé the knee would point at the camera, and its bend would not be visible. */
const lungeSupportingLeg: Leg = { ...leg.standing(0), turnout: 38 };
const leftTenduBack = legs(lungeSupportingLeg, leg.tendu('back'));
const rightTenduFront = legs(leg.tendu('front'), leg.standing(0));
const wideFourth = legs({ ...lungeSupportingLeg, stance: { out: -0.02, forward: 0.19 } }, leg.standing(-0.02, -0.19));

export const CLASSICAL_PORTS_DE_BRAS: ExerciseEntry[] = [
  {
    id: 'second-port-de-bras',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Second port de bras', nl: 'Tweede port de bras', ru: 'Второе пор де бра' },
    aliases: ['deuxième port de bras', 'Vaganova', 'Ваганова', '2 port de bras'],
    termIds: ['port-de-bras', 'fifth-position', 'arms-front'],
    setup: {
      en: 'Fifth position, right foot in front. Face the left corner, arms rounded before you.',
      nl: 'Vijfde positie, rechts voor. Draai naar de linkerhoek, armen rond voor je.',
      ru: 'Пятая позиция, правая впереди. Корпус в левый угол, руки перед собой.',
    },
    cues: [
      {
        en: 'Left arm up, right arm out. Open the left as the right rises. Lower the left, and let them meet in front.',
        nl: 'Links omhoog, rechts opzij. Open links terwijl rechts omhooggaat. Laat links zakken en breng ze voor je samen.',
        ru: 'Левая наверх, правая в сторону. Левая открывается, правая поднимается. Левая вниз, и руки встречаются.',
      },
      {
        en: 'Neither arm waits for the other. They arrive together.',
        nl: 'Geen arm wacht op de andere. Ze komen samen aan.',
        ru: 'Руки не ждут друг друга и приходят вместе.',
      },
      {
        en: 'Face the right corner. The right arm goes up first. Change arms, and bring them together.',
        nl: 'Draai naar de rechterhoek, je rechterarm gaat eerst. Wissel en breng ze samen.',
        ru: 'Корпус в правый угол, первой поднимается правая рука. Смените руки и соберите их.',
      },
      {
        en: 'Let the head join in, and it all becomes one phrase.',
        nl: 'Laat je hoofd meedoen, dan wordt het één geheel.',
        ru: 'Добавьте повороты головы, и всё сольётся в одну фразу.',
      },
    ],
    easier: {
      en: 'Face the front with your heels together, and pause in each shape.',
      nl: 'Sta recht naar voren in de eerste positie en wacht even in elke vorm.',
      ru: 'Встаньте анфас в первую позицию и задерживайтесь в каждом положении.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: 'front',
      poster: 2,
      keys: [
        at(0, croiseArmsFront),
        at(1.5, croiseLeftArmHigh, { hold: 0.5 }),
        at(4, { ...fifthCroise, ...arms(arm.overhead, arm.side), head: { turn: -22 } }),
        through(5.5, { ...fifthCroise, ...arms(arm.overhead, arm.low), upperBack: { right: -5 }, head: gaze.right }),
        at(7, croiseArmsFront, { hold: 1 }),
      ],
    },
  },
  {
    id: 'third-port-de-bras',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms', 'legs'],
    cautions: ['back'],
    title: { en: 'Third port de bras', nl: 'Derde port de bras', ru: 'Третье пор де бра' },
    aliases: ['troisième port de bras', 'cambré', 'Vaganova', 'перегиб корпуса'],
    termIds: ['port-de-bras', 'cambre', 'first-position'],
    setup: {
      en: 'First position, legs straight, arms open wide.',
      nl: 'Eerste positie, benen recht, armen wijd open.',
      ru: 'Первая позиция, колени вытянуты, руки раскрыты.',
    },
    cues: [
      {
        en: 'Breathe, and bow forward, gathering the arms. Come up with them overhead. Arch the upper back, and open as you return.',
        nl: 'Adem in, buig voorover en breng je armen samen. Kom overeind met je armen hoog. Buig je bovenrug achterover, kom terug en open.',
        ru: 'Вздох, наклон вперёд, руки собираются. Поднимитесь с руками над головой. Перегнитесь назад и, возвращаясь, раскройте их.',
      },
      {
        en: 'Going back, keep the hips over the feet and the hands ahead of your face.',
        nl: 'Achterover blijven je heupen boven je voeten en je handen in zicht.',
        ru: 'В перегибе таз остаётся над стопами, руки не уходят за голову.',
      },
      {
        en: 'Reach as far coming up as you did going down. Beautiful.',
        nl: 'Reik op weg omhoog net zo ver als op weg omlaag. Prachtig.',
        ru: 'Поднимайтесь так же широко, как наклонялись. Прекрасно.',
      },
    ],
    easier: {
      en: 'Bow halfway with soft knees, and only lift the chest instead of arching.',
      nl: 'Buig half, met zachte knieën, en til daarna alleen je borstbeen op.',
      ru: 'Наклоняйтесь неглубоко, чуть согнув колени, а вместо перегиба приподнимайте грудь.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: { yaw: 60, pitch: 5 },
      poster: 11,
      keys: [
        at(0, firstArmsSide),
        through(1, { ...stand.first, ...arms(arm.allongeSide), head: gaze.up }),
        through(2.5, { ...firstArmsSide, pelvis: { forward: 45 } }),
        at(4, {
          ...stand.first,
          ...arms({ ...arm.front, reach: [-0.03, 0.2, 1] }),
          ...forwardBend,
          pelvis: { forward: 78 },
        }),
        through(6, { ...stand.first, ...arms(arm.overhead), pelvis: { forward: 42 } }),
        through(8, { ...stand.first, ...arms(arm.overhead) }),
        at(10.5, { ...stand.first, ...arms(arm.overhead), ...cambreBack, head: gaze.upLeft }, { hold: 0.5 }),
        through(13, { ...stand.first, ...arms(arm.highSide), upperBack: { forward: -14 }, head: gaze.left }),
        at(15, firstArmsSide, { hold: 1 }),
      ],
    },
  },
  {
    id: 'fourth-port-de-bras',
    level: 'advanced',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms', 'core'],
    cautions: ['back'],
    title: { en: 'Fourth port de bras: the spiral', nl: 'Vierde port de bras: de spiraal', ru: 'Четвёртое пор де бра' },
    aliases: ['quatrième port de bras', 'Vaganova', 'Ваганова', '4 port de bras'],
    termIds: ['croise', 'port-de-bras', 'fifth-position', 'arms-low'],
    setup: {
      en: 'Fifth croisé, right foot in front, arms low.',
      nl: 'Vijfde positie croisé, rechtervoet voor, armen laag.',
      ru: 'Пятая позиция, эпольман круазе, правая нога впереди.',
    },
    cues: [
      {
        en: 'Left arm up, right arm out. Open the left and turn that shoulder back. Lengthen: right arm forward, left behind. Round them in front.',
        nl: 'Links omhoog, rechts opzij. Open links en draai die schouder weg. Verleng: rechts naar voren, links naar achteren. Sluit rond.',
        ru: 'Левая наверх, правая в сторону. Раскройте левую, уводя плечо назад. Аллонже: правая вперёд, левая назад. Соберите.',
      },
      {
        en: 'The spiral is in the upper back. Hips and knees hold their fifth.',
        nl: 'De spiraal zit in je bovenrug. Heupen en knieën blijven in de vijfde.',
        ru: 'Разворачивается верх спины, таз и колени держат позицию.',
      },
      {
        en: 'Now the right arm rises, opens and draws its shoulder back. Look over your left shoulder.',
        nl: 'Nu gaat je rechterarm omhoog en neemt je schouder mee naar achteren. Kijk naar links.',
        ru: 'Теперь правая поднимается, раскрывается и уводит плечо. Взгляд через левое плечо.',
      },
      {
        en: 'Keep the shoulders level, and make one long line from hand to hand.',
        nl: 'Houd je schouders op één hoogte en maak één lange lijn van hand tot hand.',
        ru: 'Плечи на одном уровне. Руки вытянуты в одну длинную линию.',
      },
    ],
    easier: {
      en: 'Stand in third and turn the shoulders half as far.',
      nl: 'Sta in de derde positie en draai je schouders half zo ver.',
      ru: 'Встаньте в третью позицию и разворачивайте плечи вполовину.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -6, pitch: 6 },
      poster: 9,
      keys: [
        at(0, fifthCroise),
        through(1.5, croiseArmsFront),
        at(3, croiseLeftArmHigh, { hold: 0.5 }),
        through(5.5, { ...fifthCroise, ...arms(arm.side), upperBack: { turn: -10, forward: -4 }, head: { turn: -15 } }),
        at(
          9,
          {
            ...fifthCroise,
            ...arms({ ...arm.allongeSide, reach: [0.45, -0.25, 1.2] }, { ...arm.allongeSide, reach: [0.9, 0.1, -0.8] }),
            lowerBack: { turn: -16, forward: -4 },
            upperBack: { turn: -34, forward: -10 },
            head: { turn: 66 },
          },
          { hold: 2 },
        ),
        through(12.5, { ...fifthCroise, ...arms(arm.front, arm.lowSide), upperBack: { turn: -15 } }),
        at(14, croiseArmsFront),
      ],
    },
  },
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
      view: 'front',
      poster: 3.5,
      keys: [
        at(0, croiseLeftArmHigh),
        through(1.5, { ...croiseArmsFront, ...forwardBend }),
        through(2.5, { ...croiseArmsFront, pelvis: { forward: 22 }, ...spine({ forward: 12, right: -28, turn: -20 }) }),
        through(3.5, { ...fifthCroise, ...arms(arm.overhead, arm.side), ...spine({ right: -38, forward: -10 }) }),
        through(4.75, { ...fifthCroise, ...arms(arm.overhead, arm.highSide), ...cambreBack }),
        through(6, { ...croiseLeftArmHigh, ...spine({ right: 32, forward: -12 }), head: gaze.right }),
        at(7.25, croiseLeftArmHigh, { hold: 0.75 }),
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
    termIds: ['croise', 'port-de-bras', 'cambre', 'pointed-foot'],
    setup: {
      en: 'Croisé on the right leg, left foot pointed behind, left arm overhead.',
      nl: 'Croisé op je rechterbeen, links in tendu achter, linkerarm hoog.',
      ru: 'Поза круазе назад: левая нога на носке, левая рука наверху.',
    },
    cues: [
      {
        en: 'Slide into a deep lunge and bow. Come up onto the back foot. Circle left, back and right, then step forward into the pose.',
        nl: 'Glijd in een diepe uitval en buig. Kom op je achterste voet. Cirkel links, achter, rechts, en stap naar voren in de pose.',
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
      en: 'Keep the lunge short and circle with both feet flat.',
      nl: 'Houd de uitval kort en cirkel met beide voeten plat op de vloer.',
      ru: 'Делайте растяжку короче, а круг выполняйте на двух ногах.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -16, pitch: 6 },
      poster: 3,
      keys: [
        at(0, { ...croiseLeftArmHigh, ...leftTenduBack }),
        through(1.5, { ...croiseLeftArmHigh, ...leftTenduBack, plie: 62, pelvis: { forward: 28 } }),
        at(3, {
          ...croiseLeftArmHigh,
          ...legs(lungeSupportingLeg, { ...leg.tendu('back'), lift: 50 }),
          rightArm: { ...arm.side, reach: [1, 0.1, 0.15] },
          plie: 88,
          pelvis: { forward: 52 },
          ...spine({ forward: 14 }),
        }),
        through(5, { ...croiseArmsFront, ...wideFourth, plie: 30, pelvis: { forward: 18 } }),
        through(6.5, { ...croiseArmsFront, ...rightTenduFront }),
        through(8.5, {
          ...fifthCroise,
          ...rightTenduFront,
          ...arms(arm.overhead, arm.side),
          ...spine({ right: -30, forward: -8 }),
        }),
        through(10.25, { ...fifthCroise, ...rightTenduFront, ...arms(arm.overhead, arm.highSide), ...cambreBack }),
        through(12, {
          ...croiseLeftArmHigh,
          ...rightTenduFront,
          ...spine({ right: 26, forward: -12 }),
          head: gaze.right,
        }),
        through(13.5, { ...croiseLeftArmHigh, ...wideFourth, plie: 40 }),
        at(15, { ...croiseLeftArmHigh, ...leftTenduBack }, { hold: 1 }),
      ],
    },
  },
];
