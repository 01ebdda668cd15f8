import type { ExerciseEntry } from '../../entry';
import { at, stand, through, type Pose } from '../../poses';
import {
  createAttitude,
  createExtension,
  createTendu,
  fifthArmsSide,
  fifthBehindArmsSide,
  fifthRightArmForward,
  firstArmsFront,
  firstArmsLowSide,
  firstArmsSide,
  passingFirst,
} from './poses';

/** The right thigh stays at the side, and `knee` and `turnout`, in degrees, move the foot round its oval. */
function createRondEnLAir(knee: number, turnout: number): Pose {
  const extension = createExtension(fifthArmsSide, 'side', 68);
  return { ...extension, rightLeg: { ...extension.rightLeg, knee, turnout } };
}

const rondExtended = createRondEnLAir(0, 78);
const rondBackArc = createRondEnLAir(64, 54);
const rondAtCalf = createRondEnLAir(114, 80);
const rondFrontArc = createRondEnLAir(64, 106);

export const RONDS_EN_L_AIR: ExerciseEntry[] = [
  {
    id: 'rond-de-jambe-off-the-floor',
    level: 'intermediate',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['balance'],
    title: { en: 'Rond de jambe at 45 degrees', nl: 'Rond de jambe op 45 graden', ru: 'Ронд де жамб на 45 градусов' },
    aliases: ['demi-grand rond de jambe', 'rond de jambe en dehors', 'рон де жамб на воздух'],
    termIds: ['rond-de-jambe', 'first-position', 'arms-low', 'standing-leg', 'en-l-air'],
    setup: {
      en: 'Stand in first, arms low. This circle is drawn in the air.',
      nl: 'Sta in de eerste, armen laag. Deze cirkel teken je in de lucht.',
      ru: 'Первая позиция, руки внизу. Этот круг чертим в воздухе.',
    },
    cues: [
      {
        en: 'Lift the right leg in front, to calf height. Carry it side, then back. Lower the toes and close.',
        nl: 'Til rechts voor op tot kuithoogte. Breng je been opzij en naar achteren. Tenen neer en sluit.',
        ru: 'Невысоко поднимите правую вперёд. Ведите в сторону и назад. На носок, и закройте.',
      },
      {
        en: 'Keep one height, as if the foot slid round a low table.',
        nl: 'Blijf op één hoogte, alsof je voet over een lage tafel glijdt.',
        ru: 'Держите одну высоту, будто стопа скользит по низкому столику.',
      },
      {
        en: 'The left leg goes round. Keep its knee facing out as it passes behind.',
        nl: 'Je linkerbeen gaat rond. Houd je knie uitgedraaid op weg naar achteren.',
        ru: 'Круг левой. Уводя ногу назад, сохраняйте выворотность.',
      },
      {
        en: 'The standing leg is working just as hard. Stand tall on it.',
        nl: 'Je standbeen werkt net zo hard. Blijf er trots op staan.',
        ru: 'Опорная нога трудится не меньше. Стойте на ней гордо.',
      },
    ],
    easier: {
      en: 'Hold a chair and skim just above the floor.',
      nl: 'Houd een stoel vast en blijf vlak boven de vloer.',
      ru: 'Держитесь за стул и ведите носок над самым полом.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: { yaw: 44, pitch: 8 },
      poster: 5.3,
      keys: [
        at(0, stand.first),
        through(1, createTendu(firstArmsFront, 'front')),
        at(2, createExtension(firstArmsFront, 'front', 48)),
        through(3.5, createExtension(firstArmsSide, 'side', 48)),
        at(5, createExtension(fifthRightArmForward, 'back', 45), { hold: 0.75 }),
        through(6.75, createTendu(firstArmsLowSide, 'back')),
      ],
    },
  },
  {
    id: 'rond-de-jambe-en-l-air',
    level: 'advanced',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['knees', 'hips', 'balance'],
    title: { en: "Rond de jambe en l'air", nl: "Rond de jambe en l'air", ru: 'Ронд де жамб ан лер' },
    aliases: ["rond en l'air", 'en dehors', 'en dedans', 'рон де жамб анлер', 'круг в воздухе'],
    termIds: ['rond-de-jambe-en-l-air', 'fifth-position', 'en-dehors', 'en-dedans'],
    setup: {
      en: 'Fifth, right foot in front. The arms stay wide throughout.',
      nl: 'Vijfde, rechts voor. Je armen blijven de hele tijd opzij.',
      ru: 'Пятая, правая впереди. Руки всё время раскрыты.',
    },
    cues: [
      {
        en: 'Right leg side. Circle the toes in to the calf, forward and out, twice, and close behind. Then two the other way.',
        nl: 'Rechterbeen opzij. Cirkel je tenen naar je kuit en voorlangs uit, twee keer. Sluit achter. Dan twee andersom.',
        ru: 'Правая в сторону. Носок к икре, дугой вперёд и в сторону, два раза, закройте назад. Затем два круга обратно.',
      },
      {
        en: 'The thigh is still. Only the lower leg draws the oval.',
        nl: 'Je bovenbeen blijft stil. Alleen je onderbeen tekent het ovaal.',
        ru: 'Бедро неподвижно, овал рисует только голень.',
      },
      {
        en: 'Left leg: two en dehors, close, two en dedans. Stretch fully, without snapping the knee.',
        nl: 'Links: twee en dehors, sluit, twee en dedans. Strek helemaal, zonder ruk in je knie.',
        ru: 'Левая: два ан деор, закройте, два ан дедан. Дотягивайте колено, но без рывка.',
      },
      {
        en: 'Show the long line after every circle. Strong work.',
        nl: 'Laat na elke cirkel de lange lijn zien. Sterk gedaan.',
        ru: 'После каждого круга покажите длинную линию. Отличная работа.',
      },
    ],
    easier: {
      en: 'Hold a chair, lower the thigh and circle once each way.',
      nl: 'Houd een stoel vast, houd je been lager en cirkel één keer per richting.',
      ru: 'Держитесь за стул, опустите бедро ниже и делайте по одному кругу.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: { yaw: 12, pitch: 26 },
      poster: 1.35,
      keys: [
        at(0, fifthArmsSide),
        through(0.5, createTendu(fifthArmsSide, 'side')),
        at(1, rondExtended),
        through(1.3, rondBackArc),
        through(1.5, rondAtCalf),
        through(1.7, rondFrontArc),
        at(2, rondExtended),
        through(2.3, rondBackArc),
        through(2.5, rondAtCalf),
        through(2.7, rondFrontArc),
        at(3, rondExtended, { hold: 0.25 }),
        through(3.65, createTendu(fifthArmsSide, 'side')),
        at(4, fifthBehindArmsSide),
        through(4.5, createTendu(fifthArmsSide, 'side')),
        at(5, rondExtended),
        through(5.3, rondFrontArc),
        through(5.5, rondAtCalf),
        through(5.7, rondBackArc),
        at(6, rondExtended),
        through(6.3, rondFrontArc),
        through(6.5, rondAtCalf),
        through(6.7, rondBackArc),
        at(7, rondExtended, { hold: 0.25 }),
        through(7.65, createTendu(fifthArmsSide, 'side')),
      ],
    },
  },
  {
    id: 'grand-rond-de-jambe-jete',
    level: 'advanced',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips', 'balance', 'back'],
    title: { en: 'Grand rond de jambe jeté', nl: 'Grand rond de jambe jeté', ru: 'Гран ронд де жамб жете' },
    aliases: ['rond de jambe jeté en dehors', 'thrown leg circle', 'гранд рон де жамб жете'],
    termIds: ['grand-rond-de-jambe', 'attitude', 'arms-side'],
    setup: {
      en: 'Point the right foot behind, arms wide. Check the room around you.',
      nl: 'Strek rechts achter, armen opzij. Kijk of je rondom ruimte hebt.',
      ru: 'Правая сзади на носке, руки в стороны. Проверьте, свободно ли вокруг.',
    },
    cues: [
      {
        en: 'Brush through to a low front attitude. Throw the leg up and round, and lower it to a point behind.',
        nl: 'Veeg door naar een lage attitude voor. Gooi je been omhoog en rond, en eindig in tendu achter.',
        ru: 'Через первую в невысокий аттитюд вперёд. Бросок вверх и по кругу, опустите на носок сзади.',
      },
      {
        en: 'The knee straightens on the way up. The top of the arc is at the side.',
        nl: 'Je knie strekt op weg omhoog. Het hoogste punt ligt opzij.',
        ru: 'Колено вытягивается на взлёте. Вершина дуги сбоку.',
      },
      {
        en: 'Throw the left. The hip moves freely, and the back stays still.',
        nl: 'Gooi met links. Je heup beweegt vrij, je rug blijft stil.',
        ru: 'Бросок левой. Нога в суставе свободна, спина спокойна.',
      },
      {
        en: 'Paint a big rainbow, and finish it without a sound.',
        nl: 'Schilder een grote regenboog en eindig zonder geluid.',
        ru: 'Нарисуйте большую радугу и закончите её беззвучно.',
      },
    ],
    easier: {
      en: 'Use a chair and keep the whole circle below the hip.',
      nl: 'Gebruik een stoel en houd de hele cirkel onder heuphoogte.',
      ru: 'Держитесь за стул и ведите весь круг ниже уровня таза.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      view: { yaw: 42, pitch: 6 },
      poster: 1.5,
      keys: [
        at(0, createTendu(firstArmsSide, 'back')),
        through(0.5, passingFirst),
        through(1, createAttitude(firstArmsSide, 'front', 62)),
        through(1.5, createExtension(firstArmsSide, 'side', 102)),
        through(2.1, createExtension(firstArmsSide, 'back', 68)),
        at(3, createTendu(firstArmsSide, 'back'), { hold: 1 }),
      ],
    },
  },
];
