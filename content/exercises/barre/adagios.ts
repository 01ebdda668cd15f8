import type { ExerciseEntry } from '../../entry';
import { arm, at, leg, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  BENT_KNEE_VIEW,
  createAttitude,
  createCouDePied,
  createExtension,
  createRetire,
  createTendu,
  fifthArabesqueArm,
  fifthArmsFront,
  fifthArmsLowSide,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthBehind,
  fifthOverheadHeadRight,
  LIFTED_LEG_VIEW,
  passingFirst,
  PROFILE_VIEW,
} from './poses';

/* Straighter than attitudes, so that the foot does not cross the supporting leg when `maxLegHeight` lowers the thigh. */
const unfoldingFront: Pose = { ...fifthArmsFront, rightLeg: { ...leg.extended(20, 96), knee: 52, turnout: 58 } };
const unfoldingBack: Pose = {
  ...createExtension(fifthArmsFront, 'back', 74),
  rightLeg: { ...leg.extended(160, 76), knee: 48, turnout: 42 },
};

export const ADAGIOS: ExerciseEntry[] = [
  {
    id: 'developpe-en-croix',
    level: 'advanced',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['hips', 'back'],
    title: {
      en: 'Développé in three directions',
      nl: 'Développé in drie richtingen',
      ru: 'Девлоппе в трёх направлениях',
    },
    aliases: ['battement développé en croix', 'adage', 'девелопе крестом', 'адажио'],
    termIds: ['developpe', 'retire', 'arabesque', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot in front, left hand on a chair or wall. Breathe.',
      nl: 'Vijfde, rechts voor, linkerhand aan stoel of muur. Adem rustig in.',
      ru: 'Пятая, правая впереди, левая рука на стуле или стене. Вдохните.',
    },
    cues: [
      {
        en: 'Draw up and unfold to the front, right arm high. Lower, and close.',
        nl: 'Voet naar je knie en ontvouw naar voren, rechterarm hoog. Been omlaag en sluit.',
        ru: 'Через пассе раскройте ногу вперёд, правая рука вверх. Опустите и закройте.',
      },
      {
        en: 'To the side, lifting from under the thigh. Close behind.',
        nl: 'Opzij, til vanuit de onderkant van je been. Sluit achter.',
        ru: 'В сторону, словно бедро поддерживают снизу. Закройте назад.',
      },
      {
        en: 'And to arabesque, with the back lifted. Lower, then brush through and close in front.',
        nl: 'En naar arabesque, met een lange rug. Been omlaag, veeg door naar voren en sluit.',
        ru: 'И в арабеск, спина подтянута. Опустите, проведите ногу вперёд и закройте.',
      },
      {
        en: 'The left unfolds in front. Do not tuck the pelvis to gain height.',
        nl: 'Links ontvouwt naar voren. Kantel je bekken niet om hoger te komen.',
        ru: 'Левая раскрывается вперёд. Не подворачивайте таз ради высоты.',
      },
      {
        en: 'Knee high, then open to the side. Keep the neck easy.',
        nl: 'Knie hoog en dan opzij openen. Houd je nek ontspannen.',
        ru: 'Колено выше, и в сторону. Шея остаётся свободной.',
      },
      {
        en: 'Last, the arabesque. Fill every note, and bring the foot through to fifth.',
        nl: 'Tot slot de arabesque. Vul elke noot en breng je voet door naar de vijfde.',
        ru: 'Напоследок арабеск. Допойте каждую ноту и проведите ногу вперёд в пятую.',
      },
    ],
    easier: {
      en: 'From third, pass by the shin and unfold at half the height.',
      nl: 'Ga vanuit de derde langs je scheen en ontvouw op halve hoogte.',
      ru: 'Из третьей позиции ведите носок по голени и раскрывайте ногу вдвое ниже.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      barre: 'oneHand',
      view: LIFTED_LEG_VIEW,
      alternateView: PROFILE_VIEW,
      poster: 5.5,
      keys: [
        at(0, stand.fifth),
        through(1, createCouDePied(stand.fifth, 'front')),
        through(2.5, createRetire(fifthArmsFront, 'front')),
        through(3.75, unfoldingFront),
        at(5, createExtension(fifthOverheadHeadRight, 'front', 98), { hold: 1.5 }),
        through(8.75, createTendu(fifthArmsSide, 'front')),
        at(10, stand.fifth),
        through(11, createCouDePied(stand.fifth, 'front')),
        through(12.5, createRetire(fifthArmsFront, 'side')),
        through(13.75, createAttitude(applyArms(stand.fifth, { ...arm.front, reach: [-0.03, 0.3, 1] }), 'side', 110)),
        at(15, createExtension(fifthArmsOverhead, 'side', 108), { hold: 1.5 }),
        through(18.75, createTendu(fifthArmsSide, 'side')),
        at(20, fifthBehind),
        through(21, createCouDePied(stand.fifth, 'back')),
        through(22.5, createRetire(fifthArmsFront, 'back')),
        through(23.75, unfoldingBack),
        at(25, createExtension(fifthArabesqueArm, 'back', 86), { hold: 2 }),
        through(29, createTendu(fifthArmsSide, 'back')),
        through(30, passingFirst),
        at(31, createTendu(fifthArmsLowSide, 'front')),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', maxRetire: 0.35, maxLegHeight: 43, view: BENT_KNEE_VIEW },
      setup: {
        en: 'Third, right foot in front, left hand on a chair or wall. Breathe.',
        nl: 'Derde, rechts voor, linkerhand aan stoel of muur. Adem rustig in.',
        ru: 'Третья, правая впереди, левая рука на стуле или стене. Вдохните.',
      },
      cues: [
        {
          en: 'Toes up the shin, and unfold low to the front, right arm high. Lower, and close.',
          nl: 'Tenen langs je scheen en ontvouw laag naar voren, rechterarm hoog. Omlaag en sluit.',
          ru: 'Носок по голени, раскройте ногу невысоко вперёд, правая рука вверх. Опустите и закройте.',
        },
        {
          en: 'Low to the side, with level hips. Close behind.',
          nl: 'Laag opzij, je heupen op één hoogte. Sluit achter.',
          ru: 'Невысоко в сторону, таз ровный. Закройте назад.',
        },
        {
          en: 'And to a low arabesque, with a long waist. Lower, then brush through and close in front.',
          nl: 'En naar een lage arabesque, je taille lang. Been omlaag, veeg door naar voren en sluit.',
          ru: 'И в низкий арабеск, поясница длинная. Опустите, проведите ногу вперёд и закройте.',
        },
        'same',
        {
          en: 'Up the shin, then open to the side. Keep the neck easy.',
          nl: 'Langs je scheen en dan opzij openen. Houd je nek ontspannen.',
          ru: 'Носок по голени, и в сторону. Шея остаётся свободной.',
        },
        {
          en: 'Last, the low arabesque. Fill every note, and bring the foot through to third.',
          nl: 'Tot slot de lage arabesque. Vul elke noot en breng je voet door naar de derde.',
          ru: 'Напоследок низкий арабеск. Допойте каждую ноту и проведите ногу вперёд в третью.',
        },
      ],
    },
  },
  {
    id: 'grand-rond-de-jambe-adagio',
    level: 'advanced',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips', 'back'],
    title: { en: 'Slow grand rond de jambe', nl: 'Langzame grand rond de jambe', ru: 'Гран ронд де жамб девлоппе' },
    aliases: ["grand rond de jambe en l'air", 'grand rond de jambe développé', 'гранд рон де жамб', 'адажио'],
    termIds: ['grand-rond-de-jambe', 'developpe', 'arabesque', 'fifth-position', 'adagio'],
    setup: {
      en: 'Fifth, right foot in front, left hand on a chair or wall. Leave room.',
      nl: 'Vijfde, rechts voor, linkerhand aan stoel of muur. Houd ruimte vrij.',
      ru: 'Пятая, правая впереди, левая рука на стуле или стене. Вокруг свободно.',
    },
    cues: [
      {
        en: 'Unfold to the front. Carry the leg to the side, and on to arabesque. Lower, brush through and close.',
        nl: 'Ontvouw naar voren. Breng je been opzij en door naar arabesque. Been omlaag, veeg door en sluit.',
        ru: 'Девлоппе вперёд. Ведите ногу в сторону и дальше в арабеск. Опустите, проведите вперёд и закройте.',
      },
      {
        en: 'From side to back, tip forward only as much as the hip needs.',
        nl: 'Gaat je been naar achteren, kantel dan niet verder voorover dan nodig.',
        ru: 'Переводя ногу назад, подавайте корпус вперёд не больше, чем нужно.',
      },
      {
        en: 'The left leg travels now. Think of it rising a little at every corner.',
        nl: 'Nu gaat links rond. Stel je voor dat je been steeds iets stijgt.',
        ru: 'Теперь круг левой. На каждом переходе думайте: ещё чуть выше.',
      },
      {
        en: 'Trace the whole horizon. This is adagio at its grandest.',
        nl: 'Teken de hele horizon. Grootser wordt een adagio niet.',
        ru: 'Очертите весь горизонт. Это настоящее большое адажио.',
      },
    ],
    easier: {
      en: 'From third, carry the leg round with the foot at calf height.',
      nl: 'Breng vanuit de derde je been rond met je voet op kuithoogte.',
      ru: 'Из третьей позиции ведите ногу по кругу, стопа на уровне икры.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: LIFTED_LEG_VIEW,
      alternateView: PROFILE_VIEW,
      poster: 10.5,
      keys: [
        at(0, stand.fifth),
        through(0.9, createCouDePied(stand.fifth, 'front')),
        through(2, createRetire(fifthArmsFront, 'front')),
        through(3, unfoldingFront),
        at(4.25, createExtension(fifthArmsOverhead, 'front', 90), { hold: 0.5 }),
        through(7.25, createExtension(applyArms(stand.fifth, arm.highSide), 'side', 94)),
        at(10, createExtension(fifthArabesqueArm, 'back', 85), { hold: 1.5 }),
        through(13.5, createTendu(fifthArmsSide, 'back')),
        through(14.25, passingFirst),
        at(15, createTendu(fifthArmsLowSide, 'front')),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', maxRetire: 0.35, maxLegHeight: 43, view: BENT_KNEE_VIEW },
      setup: {
        en: 'Third, right foot in front, left hand on a chair or wall. Leave room.',
        nl: 'Derde, rechts voor, linkerhand aan stoel of muur. Houd ruimte vrij.',
        ru: 'Третья, правая впереди, левая рука на стуле или стене. Вокруг свободно.',
      },
      cues: [
        {
          en: 'Unfold low to the front. Carry the leg to the side, and on to a low arabesque. Lower, brush through and close.',
          nl: 'Ontvouw laag naar voren. Breng je been opzij en door naar een lage arabesque. Omlaag, veeg door en sluit.',
          ru: 'Раскройте ногу невысоко вперёд. Ведите в сторону и дальше в низкий арабеск. Опустите, проведите вперёд и закройте.',
        },
        'same',
        {
          en: 'The left leg travels now, at the same low height all the way round.',
          nl: 'Nu gaat links rond, de hele weg even laag.',
          ru: 'Теперь круг левой, всё время на одной небольшой высоте.',
        },
        {
          en: 'Slow and unbroken. That is what makes it adagio.',
          nl: 'Langzaam en zonder onderbreking. Dat maakt het een adagio.',
          ru: 'Медленно и непрерывно. В этом и есть адажио.',
        },
      ],
    },
  },
];
