import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, lie, through, type Pose } from '../../poses';
import { createLeg, VIEW_FROM_HEAD } from '../../poses/floorWork';
import {
  createBracedSideLyingPose,
  createBracedSupinePose,
  createSideLyingPose,
  createWorkingLegPose,
  supineCouDePied,
  supineFirst,
  supineRetire,
} from './poses';

function createCirclePose(flexion: number, abduction: number): Pose {
  return createBracedSupinePose(createLeg({ flexion, abduction, turnout: 40 }));
}

function spreadArms(pose: Pose): Pose {
  return { ...pose, ...arms(arm.restingWide) };
}

export const RONDS: ExerciseEntry[] = [
  {
    id: 'leg-circles-on-the-back',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: [],
    title: { en: 'Circles on the ceiling', nl: 'Cirkels op het plafond', ru: 'Круги ногой лёжа' },
    aliases: ['rond de jambe', 'single leg circles', 'beencirkels', 'ронд де жамб', 'рон де жамб'],
    termIds: ['en-dehors'],
    setup: {
      en: 'Lie on your back, left knee bent, right leg up towards the ceiling.',
      nl: 'Ga op je rug liggen, linkerknie gebogen, rechterbeen naar het plafond.',
      ru: 'Лягте на спину, левую ногу согните, правую поднимите к потолку.',
    },
    cues: [
      {
        en: 'Circle the right leg out to the side, down, in, and back to the top.',
        nl: 'Cirkel je rechterbeen naar buiten, omlaag, naar binnen en weer omhoog.',
        ru: 'Ведите правую ногу по кругу: в сторону, вниз, к центру и наверх.',
      },
      {
        en: 'If your pelvis rocks, make the circle smaller.',
        nl: 'Wiebelt je bekken, maak de cirkel dan kleiner.',
        ru: 'Если таз раскачивается, уменьшите круг.',
      },
      {
        en: 'The left toes draw now: outwards, down, and round.',
        nl: 'Nu tekent je linkervoet: naar buiten, omlaag en rond.',
        ru: 'Теперь рисует левый носок: наружу, вниз и по кругу.',
      },
      {
        en: 'Each circle is a little rounder than the last.',
        nl: 'Elke cirkel wordt iets ronder dan de vorige.',
        ru: 'С каждым разом круг выходит всё ровнее.',
      },
    ],
    easier: {
      en: 'Bend the leg and draw the circles with your knee.',
      nl: 'Buig je been en teken de cirkels met je knie.',
      ru: 'Согните ногу и рисуйте круги коленом.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 2,
      repeats: 4,
      twoSided: true,
      view: { yaw: -160, pitch: 6 },
      alternateView: 'otherSide',
      poster: 0.5,
      keys: [
        through(0, createCirclePose(78, 10)),
        through(0.5, createCirclePose(58, 30)),
        through(1, createCirclePose(36, 14)),
        through(1.5, createCirclePose(56, 0)),
      ],
    },
  },
  {
    id: 'grand-rond-de-jambe-on-the-back',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips'],
    title: { en: 'Grand rond lying down', nl: 'Grand rond op je rug', ru: 'Гран ронд лёжа на спине' },
    aliases: ['grand rond de jambe en dehors', 'barre au sol', 'гран ронд де жамб', 'гранд рон де жамб'],
    termIds: ['grand-rond-de-jambe', 'developpe', 'first-position'],
    setup: {
      en: 'Lie on your back in first position, arms wide on the floor.',
      nl: 'Ga op je rug liggen in de eerste positie, armen wijd op de vloer.',
      ru: 'Лягте на спину, ноги в первой позиции, руки в стороны.',
    },
    cues: [
      {
        en: 'Right toes to the knee. Unfold to the ceiling. Open to the side, and sweep round to close.',
        nl: 'Rechtervoet naar je knie. Strek naar het plafond. Open opzij en cirkel terug.',
        ru: 'Правый носок к колену. Раскройте ногу вверх. Отведите в сторону и по дуге закройте.',
      },
      {
        en: 'Anchor the left hip as the leg opens. It must not lift.',
        nl: 'Veranker je linkerheup terwijl je been opent. Die komt niet los.',
        ru: 'Нога уходит в сторону, а левая половина таза прижата к полу.',
      },
      {
        en: 'Unfold the left, and carry it out. Skim the floor without touching it.',
        nl: 'Strek links omhoog en open opzij. Blijf vlak boven de vloer.',
        ru: 'Раскройте левую и ведите в сторону, над самым полом, не касаясь его.',
      },
      {
        en: 'Take up all the room you have. This is your whole range, under control.',
        nl: 'Neem alle ruimte. Dit is je hele bereik, en jij houdt de controle.',
        ru: 'Рисуйте круг во всю ширину. Амплитуда полная, и вы ею владеете.',
      },
    ],
    easier: {
      en: 'Bend the other knee and open only halfway to the floor.',
      nl: 'Buig je andere knie en open maar tot halverwege de vloer.',
      ru: 'Согните вторую ногу и отводите рабочую лишь на полпути к полу.',
    },
    music: { style: 'lullaby', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 38, pitch: 36 },
      alternateView: VIEW_FROM_HEAD,
      poster: 2.75,
      keys: [
        at(0, spreadArms(supineFirst)),
        through(0.45, spreadArms(supineCouDePied)),
        through(0.85, spreadArms(supineRetire)),
        at(1.6, spreadArms(createWorkingLegPose(createLeg({ flexion: 105 }))), { hold: 0.2 }),
        through(2.75, spreadArms(createWorkingLegPose({ lift: 92, toward: 70, turnout: 95, point: 1 }))),
        through(3.35, spreadArms(createWorkingLegPose({ lift: 45, toward: 76, turnout: 72, point: 1 }))),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 136, pitch: 18 },
        alternateView: { yaw: 178, pitch: 30 },
        keys: [
          at(0, spreadArms(createBracedSupinePose(createLeg({ abduction: 2, turnout: 40, floor: 'foot' })))),
          through(
            0.85,
            spreadArms(createBracedSupinePose(createLeg({ flexion: 42, abduction: 4, knee: 110, turnout: 25 }))),
          ),
          at(1.6, spreadArms(createCirclePose(76, 2)), { hold: 0.2 }),
          through(2.6, spreadArms(createCirclePose(54, 36))),
          through(3.3, spreadArms(createCirclePose(20, 24))),
        ],
      },
      setup: {
        en: 'Lie on your back, left knee bent, right leg long, arms wide.',
        nl: 'Ga op je rug liggen, linkerknie gebogen, rechts lang, armen wijd.',
        ru: 'Лягте на спину, левую ногу согните, руки в стороны.',
      },
      cues: [
        {
          en: 'Right knee in, and unfold upwards. Open halfway to the side, and circle down.',
          nl: 'Rechterknie in en strek omhoog. Open tot halverwege opzij en cirkel omlaag.',
          ru: 'Правое колено к себе, раскройте ногу вверх. Немного в сторону, и по дуге вниз.',
        },
        'same',
        {
          en: 'Right foot flat. Unfold the left, and carry it only halfway out.',
          nl: 'Rechtervoet plat. Strek links omhoog en open maar tot halverwege.',
          ru: 'Правая стопа на полу. Раскройте левую и отводите лишь наполовину.',
        },
        {
          en: 'The right size is the one that leaves your pelvis still.',
          nl: 'De cirkel is groot genoeg zolang je bekken stil blijft liggen.',
          ru: 'Хорош тот круг, при котором таз остаётся неподвижным.',
        },
      ],
    },
  },
  {
    id: 'side-lying-grand-rond',
    level: 'advanced',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips'],
    title: { en: 'Side-lying grand rond', nl: 'Grand rond in zijlig', ru: 'Гран ронд лёжа на боку' },
    aliases: ["grand rond de jambe en l'air", 'big leg circles', 'гран ронд де жамб', 'гранд рон де жамб'],
    termIds: ['grand-rond-de-jambe'],
    setup: {
      en: 'Lie long on your left side, right hand on the floor in front.',
      nl: 'Ga languit op je linkerzij liggen, rechterhand voor je op de vloer.',
      ru: 'Вытянитесь на левом боку, правая ладонь на полу перед собой.',
    },
    cues: [
      {
        en: 'Carry the top leg forward, up to the ceiling, round to the back, and close.',
        nl: 'Breng je bovenste been naar voren, naar het plafond, rond naar achter, en sluit.',
        ru: 'Ведите верхнюю ногу вперёд, к потолку, по дуге назад, и закройте.',
      },
      {
        en: 'As the leg goes behind, lengthen your waist and keep the ribs in.',
        nl: 'Gaat je been naar achter, maak dan je taille lang en houd je ribben in.',
        ru: 'Когда нога уходит назад, не прогибайтесь и не выпячивайте рёбра.',
      },
      {
        en: 'Front, side, arabesque. Let the thigh turn over in the hip.',
        nl: 'Voor, opzij, arabesque. Laat je bovenbeen meedraaien in je heup.',
        ru: 'Вперёд, в сторону, в арабеск. Дайте бедру провернуться в суставе.',
      },
      {
        en: 'Your shoulders know nothing about it. Keep them that calm.',
        nl: 'Je schouders merken er niets van. Blijf zo mooi rustig.',
        ru: 'Плечи в движении не участвуют. Сохраняйте это спокойствие.',
      },
    ],
    easier: {
      en: 'Bend the bottom leg and halve the circle.',
      nl: 'Buig je onderste been en maak de cirkel half zo groot.',
      ru: 'Согните нижнюю ногу и уменьшите круг вдвое.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      view: { yaw: -158, pitch: 26 },
      alternateView: { yaw: 90, pitch: 42 },
      poster: 5,
      keys: [
        at(0, lie.onSide),
        through(2, createSideLyingPose(createLeg({ flexion: 78, abduction: 6 }))),
        through(3.75, createSideLyingPose({ lift: 88, toward: 84, turnout: 80, point: 1 })),
        through(5, createSideLyingPose({ lift: 62, toward: 125, turnout: 55, point: 1 })),
        through(6.25, createSideLyingPose(createLeg({ flexion: -36, abduction: 6, turnout: 35 }))),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, createBracedSideLyingPose(createLeg({ abduction: -5, turnout: 25 }))),
          through(2, createBracedSideLyingPose(createLeg({ flexion: 42, abduction: 8, turnout: 35 }))),
          through(3.75, createBracedSideLyingPose(createLeg({ flexion: 16, abduction: 38, turnout: 40 }))),
          through(5, createBracedSideLyingPose(createLeg({ flexion: -10, abduction: 28, turnout: 35 }))),
          through(6.25, createBracedSideLyingPose(createLeg({ flexion: -18, abduction: 8, turnout: 25 }))),
        ],
      },
      setup: {
        en: 'Lie on your left side, bottom knee bent, right hand on the floor.',
        nl: 'Ga op je linkerzij liggen, onderste knie gebogen, hand op de vloer.',
        ru: 'Лягте на левый бок, нижняя нога согнута, ладонь на полу.',
      },
      cues: [
        {
          en: 'Draw a small circle with the top leg: forward, up, a little behind, and close.',
          nl: 'Teken een kleine cirkel met je bovenste been: voor, omhoog, iets naar achter, en sluit.',
          ru: 'Нарисуйте верхней ногой небольшой круг: вперёд, вверх, чуть назад, и закройте.',
        },
        'same',
        {
          en: 'Front, side and back, keeping it low and round.',
          nl: 'Voor, opzij en achter. Houd de cirkel laag en rond.',
          ru: 'Вперёд, в сторону, назад. Круг невысокий и ровный.',
        },
        'same',
      ],
    },
  },
];
