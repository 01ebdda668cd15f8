import type { ExerciseEntry } from '../../entry';
import { at, through, type Pose } from '../../poses';
import { createLeg, VIEW_FROM_HEAD } from '../../poses/floorWork';
import { createBracedSupinePose, createWorkingLegPose, supineCouDePied, supineFirst, supineRetire } from './poses';

const legLong = createBracedSupinePose(createLeg({ abduction: 2, floor: 'foot' }));
const toesDrawnIn = createBracedSupinePose(
  createLeg({ flexion: 8, abduction: 2, knee: 85, turnout: 32, floor: 'foot' }),
);
const kneeDrawnIn = createBracedSupinePose(createLeg({ flexion: 42, abduction: 4, knee: 115, turnout: 28 }));
const lowDevant = createBracedSupinePose(createLeg({ flexion: 62, abduction: 2 }));

function createDevantPose(flexion: number): Pose {
  return createWorkingLegPose(createLeg({ flexion }));
}

export const EXTENSIONS: ExerciseEntry[] = [
  {
    id: 'developpe-on-the-back',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Développé lying down', nl: 'Développé op je rug', ru: 'Девлоппе лёжа на спине' },
    aliases: ['développé devant', 'barre au sol', 'девелопе', 'партер'],
    termIds: ['developpe', 'devant'],
    setup: {
      en: 'Lie on your back, left foot flat, right leg long and turned out.',
      nl: 'Ga op je rug liggen, linkervoet plat, rechterbeen lang en uitgedraaid.',
      ru: 'Лягте на спину. Левая стопа на полу, правая нога вытянута выворотно.',
    },
    cues: [
      {
        en: 'Draw the right knee in. Unfold the leg upwards, and lower it straight.',
        nl: 'Trek je rechterknie in. Strek je been schuin omhoog en laat het gestrekt zakken.',
        ru: 'Подтяните правое колено. Раскройте ногу вверх и опустите прямой.',
      },
      {
        en: 'Choose a height at which the knee can really straighten.',
        nl: 'Kies een hoogte waarop je knie echt kan strekken.',
        ru: 'Выберите высоту, на которой колено выпрямляется полностью.',
      },
      {
        en: 'Fold the left, and unfold. Your back stays quiet as the leg goes down.',
        nl: 'Buig links, en strek uit. Je rug blijft stil terwijl je been zakt.',
        ru: 'Согните левую и раскройте. Нога опускается, поясница не прогибается.',
      },
      {
        en: 'One smooth line, with no corners. That is adagio.',
        nl: 'Eén vloeiende lijn, zonder hoeken. Dat is adagio.',
        ru: 'Одна плавная линия, без углов. Это и есть адажио.',
      },
    ],
    easier: {
      en: 'Unfold lower, and bend the knee again on the way down.',
      nl: 'Strek lager uit en buig je knie weer bij het zakken.',
      ru: 'Раскрывайте ногу ниже, а опускайте согнутой.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'otherSide',
      alternateView: VIEW_FROM_HEAD,
      poster: 4,
      keys: [at(0, legLong), through(1.25, toesDrawnIn), through(2.25, kneeDrawnIn), at(4, lowDevant, { hold: 1 })],
    },
  },
  {
    id: 'enveloppe-on-the-back',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    title: { en: 'Enveloppé lying down', nl: 'Enveloppé op je rug', ru: 'Анвелоппе лёжа на спине' },
    aliases: ['raccourci', 'reverse développé', 'barre au sol', 'анвлоппе', 'анвелопе'],
    termIds: ['enveloppe', 'retire', 'first-position'],
    setup: {
      en: 'Lie on your back in first position, with long, pointed feet.',
      nl: 'Ga op je rug liggen in de eerste positie, met lange, gestrekte voeten.',
      ru: 'Лягте на спину, ноги в первой позиции, стопы натянуты.',
    },
    cues: [
      {
        en: 'Raise the right leg straight. Bring the toes to the left knee, and slide down.',
        nl: 'Hef je rechterbeen gestrekt. Breng je tenen naar je linkerknie en glijd omlaag.',
        ru: 'Поднимите прямую правую ногу. Приведите носок к левому колену и скользите вниз.',
      },
      {
        en: 'The knee opens sideways as it folds. Do not let it drop in.',
        nl: 'Je knie opent opzij terwijl je buigt. Laat hem niet naar binnen vallen.',
        ru: 'Сгибая ногу, уводите колено в сторону, не заворачивайте его внутрь.',
      },
      {
        en: 'The left leg rises turned out, then folds in to the knee.',
        nl: 'Je linkerbeen gaat uitgedraaid omhoog, dan komt je voet naar je knie.',
        ru: 'Левая нога поднимается выворотно, затем носок приходит к колену.',
      },
      {
        en: 'Gather it in slowly, as if it were a length of silk.',
        nl: 'Haal het langzaam binnen, als een lange zijden sjaal.',
        ru: 'Сгибайте ногу не спеша, будто сворачиваете шёлковую ленту.',
      },
    ],
    easier: {
      en: 'Lift the leg only halfway, and bring the toes to your calf.',
      nl: 'Hef je been maar tot halverwege en breng je tenen naar je kuit.',
      ru: 'Поднимайте ногу лишь наполовину, а носок приводите к икре.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: 'above',
      alternateView: VIEW_FROM_HEAD,
      poster: 1.25,
      keys: [
        at(0, supineFirst),
        at(1.25, createDevantPose(85), { hold: 0.25 }),
        at(2.6, supineRetire, { hold: 0.2 }),
        through(3.45, supineCouDePied),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { legScale: 0.55, maxRetire: 0.5, maxTurnout: 40 },
      setup: 'same',
      cues: [
        {
          en: 'Raise the right leg halfway. Bring the toes to the left calf, and slide down.',
          nl: 'Hef je rechterbeen tot halverwege. Breng je tenen naar je linkerkuit en glijd omlaag.',
          ru: 'Поднимите правую ногу невысоко. Приведите носок к левой икре и скользите вниз.',
        },
        'same',
        {
          en: 'The left leg rises a little way, then folds in to the calf.',
          nl: 'Je linkerbeen gaat een stukje omhoog, dan komt je voet naar je kuit.',
          ru: 'Левая нога немного поднимается, затем носок приходит к икре.',
        },
        'same',
      ],
    },
  },
  {
    id: 'grand-battement-on-the-back',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Grand battement lying down', nl: 'Grand battement op je rug', ru: 'Гран батман лёжа на спине' },
    aliases: ['grand battement devant', 'leg kicks', 'beenzwaai', 'гранд батман', 'махи ногой'],
    termIds: ['grand-battement', 'devant'],
    setup: {
      en: 'Lie on your back, legs turned out, palms pressing the floor.',
      nl: 'Ga op je rug liggen, benen uitgedraaid, handpalmen stevig op de vloer.',
      ru: 'Лягте на спину, ноги выворотны, ладони прижаты к полу.',
    },
    cues: [
      {
        en: 'Throw the right leg up, and lower it slowly. Up, and slowly down.',
        nl: 'Gooi je rechterbeen op en laat het rustig zakken. Op, en rustig neer.',
        ru: 'Бросок правой ногой вверх, и медленно вниз. Вверх, и медленно вниз.',
      },
      {
        en: 'Both knees stay straight, and the hip stays on the floor.',
        nl: 'Beide knieën blijven gestrekt en je heup blijft op de vloer.',
        ru: 'Оба колена натянуты, таз не отрывается от пола.',
      },
      {
        en: 'Now the left flies up. Land the heel without a sound.',
        nl: 'Nu vliegt links omhoog. Leg je hiel geluidloos neer.',
        ru: 'Теперь взлетает левая. Кладите пятку беззвучно.',
      },
      {
        en: 'Light and free. Height comes by itself.',
        nl: 'Licht en vrij. De hoogte komt vanzelf.',
        ru: 'Легко и свободно. Высота придёт сама.',
      },
    ],
    easier: {
      en: 'Stand the other foot on the floor and kick lower.',
      nl: 'Zet je andere voet op de vloer en zwaai lager.',
      ru: 'Поставьте вторую стопу на пол и делайте бросок ниже.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: 'otherSide',
      alternateView: { yaw: 150, pitch: 18 },
      poster: 1,
      keys: [at(0, supineFirst), at(1, createDevantPose(102)), at(3, supineFirst, { hold: 1 })],
    },
    easierVariant: {
      cautions: [],
      movement: { keys: [at(0, legLong), at(1, lowDevant), at(3, legLong, { hold: 1 })] },
      setup: {
        en: 'Lie on your back, left knee bent, right leg long and turned out.',
        nl: 'Ga op je rug liggen, linkerknie gebogen, rechterbeen lang en uitgedraaid.',
        ru: 'Лягте на спину. Левая нога согнута, правая вытянута выворотно.',
      },
      cues: [
        {
          en: 'Swing the right leg up, just past the other knee. Lower it slowly.',
          nl: 'Zwaai je rechterbeen op, net voorbij je andere knie. Laat het rustig zakken.',
          ru: 'Бросок правой ногой чуть выше второго колена. Опускайте медленно.',
        },
        {
          en: 'The working knee stays straight, and your back stays quiet.',
          nl: 'De knie van je zwaaibeen blijft gestrekt en je rug blijft stil.',
          ru: 'Колено рабочей ноги натянуто, поясница неподвижна.',
        },
        {
          en: 'Right foot flat, and the left leg swings. Lay the heel down softly.',
          nl: 'Rechtervoet plat, en nu zwaait links. Leg je hiel zacht neer.',
          ru: 'Правая стопа на полу, бросок делает левая. Кладите пятку мягко.',
        },
        'same',
      ],
    },
  },
];
