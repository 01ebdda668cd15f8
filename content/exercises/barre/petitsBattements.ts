import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, getArmAlong, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  BEAT_VIEW,
  BENT_KNEE_VIEW,
  createBeatBehind,
  createCouDePied,
  createDegage,
  createSmallBeatOpening,
  createTendu,
  fifthArmsFront,
  fifthArmsSide,
  firstHandsOnHips,
  headRight,
  SHALLOW_PLIE,
  STRAIGHT_LEG_VIEW,
} from './poses';

const demiPointeArmsSide = applyRise(fifthArmsSide);

/** Fifth position with the arms between rounded in front, at `openness` 0, and wide, at `openness` 1. */
function createOpeningArms(openness: number): Pose {
  return applyArms(stand.fifth, getArmAlong([arm.front, arm.side], openness));
}

export const PETITS_BATTEMENTS: ExerciseEntry[] = [
  {
    id: 'slow-petit-battement',
    level: 'beginner',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'hips'],
    cautions: [],
    title: { en: 'Slow petit battement', nl: 'Langzame petit battement', ru: 'Медленный пти батман' },
    aliases: ['petit battement sur le cou-de-pied', 'small beats', 'пти батман сюр ле ку-де-пье'],
    termIds: ['petit-battement', 'cou-de-pied', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall.',
      nl: 'Eerste positie, linkerhand aan stoel of muur.',
      ru: 'Первая позиция, левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Right toes in front of the ankle. Open a little, and behind. Open, in front, and close.',
        nl: 'Rechtertenen voor je enkel. Open een beetje, en erachter. Open, ervoor en sluit.',
        ru: 'Правый носок перед щиколоткой. Чуть в сторону и назад. В сторону, вперёд, и закройте.',
      },
      {
        en: 'The lower leg swings like a little gate. The knee stays put.',
        nl: 'Je onderbeen zwaait als een hekje. Je knie blijft op zijn plek.',
        ru: 'Голень ходит, как маленький маятник, колено на месте.',
      },
      {
        en: 'Left toes: front, behind, front, and down. Keep the foot pointed.',
        nl: 'Linkertenen: voor, achter, voor en neer. Houd je voet gestrekt.',
        ru: 'Левый носок: спереди, сзади, спереди и вниз. Стопа вытянута.',
      },
      {
        en: 'Be precise first, and speed will follow. You are doing well.',
        nl: 'Eerst precies, dan komt de snelheid vanzelf. Het gaat goed.',
        ru: 'Сначала точность, скорость придёт потом. Всё идёт хорошо.',
      },
    ],
    easier: {
      en: 'Change the foot only once, then put it down and rest.',
      nl: 'Wissel je voet maar één keer, zet hem dan neer en rust.',
      ru: 'Переносите стопу только один раз, затем поставьте её и отдохните.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: 0, pitch: 8 },
      alternateView: BEAT_VIEW,
      poster: 2.5,
      keys: [
        at(0, firstHandsOnHips),
        at(1, createCouDePied(firstHandsOnHips, 'front'), { hold: 0.75 }),
        through(2.4, createSmallBeatOpening(firstHandsOnHips)),
        at(3, createBeatBehind(firstHandsOnHips), { hold: 0.75 }),
        through(4.4, createSmallBeatOpening(firstHandsOnHips)),
        at(5, createCouDePied(firstHandsOnHips, 'front'), { hold: 1 }),
        at(7, firstHandsOnHips, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, firstHandsOnHips),
          at(1.5, createCouDePied(firstHandsOnHips, 'front'), { hold: 0.75 }),
          through(3.1, createSmallBeatOpening(firstHandsOnHips)),
          at(4, createBeatBehind(firstHandsOnHips), { hold: 1 }),
          at(6.25, firstHandsOnHips, { hold: 1.75 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Right toes in front of the ankle. Open a little, take them behind, and close.',
          nl: 'Rechtertenen voor je enkel. Open een beetje, breng ze erachter en sluit.',
          ru: 'Правый носок перед щиколоткой. Чуть в сторону, перенесите назад и закройте.',
        },
        'same',
        {
          en: 'Left toes: front, behind, and down. Rest on both feet each time.',
          nl: 'Linkertenen: voor, achter en neer. Rust steeds even op twee voeten.',
          ru: 'Левый носок: спереди, сзади и вниз. Каждый раз отдыхайте на двух ногах.',
        },
        'same',
      ],
    },
  },
  {
    id: 'petits-battements-with-arms',
    level: 'intermediate',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'arms'],
    cautions: [],
    title: { en: 'Petits battements with arms', nl: 'Petits battements met armen', ru: 'Пти батман с работой рук' },
    aliases: ['petit battement sur le cou-de-pied', 'port de bras', 'пти батман с пор де бра'],
    termIds: ['petit-battement', 'cou-de-pied', 'port-de-bras', 'fifth-position'],
    setup: {
      en: 'Fifth, left hand on a chair or wall. Right foot to the ankle.',
      nl: 'Vijfde, linkerhand aan stoel of muur. Rechtervoet naar je enkel.',
      ru: 'Пятая, левая рука на стуле или стене. Правую стопу на ку-де-пье.',
    },
    cues: [
      {
        en: 'Beat back and front without stopping, while the right arm slowly opens and closes.',
        nl: 'Tik zonder stoppen achter en voor. Je rechterarm gaat langzaam open en weer dicht.',
        ru: 'Переносите стопу назад и вперёд без остановки. Правая рука медленно раскрывается и возвращается.',
      },
      {
        en: 'Do not let the beat of the foot get into the arm.',
        nl: 'Laat het ritme van je voet niet in je arm komen.',
        ru: 'Ритм стопы не должен отдаваться в руке.',
      },
      {
        en: 'The left foot beats now. Hold the thigh open, and free the knee.',
        nl: 'Nu tikt je linkervoet. Houd je bovenbeen open en je knie los.',
        ru: 'Теперь работает левая. Бедро отведено, колено не зажато.',
      },
      {
        en: 'Two speeds in one body. That is real coordination.',
        nl: 'Twee snelheden in één lichaam. Dat is pas coördinatie.',
        ru: 'Два темпа в одном теле. Вот это координация.',
      },
    ],
    easier: {
      en: 'From third, beat at half the speed and leave the arm still.',
      nl: 'Tik vanuit de derde half zo snel en houd je arm stil.',
      ru: 'Из третьей позиции переносите стопу вдвое медленнее, рука неподвижна.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -4, pitch: 6 },
      alternateView: BEAT_VIEW,
      poster: 3,
      start: fifthArmsFront,
      keys: [
        at(0, createCouDePied(createOpeningArms(0), 'front')),
        through(0.5, createSmallBeatOpening(createOpeningArms(0.05))),
        at(1, createBeatBehind(createOpeningArms(0.15))),
        through(1.5, createSmallBeatOpening(createOpeningArms(0.3))),
        at(2, createCouDePied(createOpeningArms(0.5), 'front')),
        through(2.5, createSmallBeatOpening(createOpeningArms(0.7))),
        at(3, createBeatBehind(createOpeningArms(0.85))),
        through(3.5, createSmallBeatOpening(createOpeningArms(0.95))),
        at(4, createCouDePied(createOpeningArms(1), 'front')),
        through(4.5, createSmallBeatOpening(createOpeningArms(0.95))),
        at(5, createBeatBehind(createOpeningArms(0.85))),
        through(5.5, createSmallBeatOpening(createOpeningArms(0.7))),
        at(6, createCouDePied(createOpeningArms(0.5), 'front')),
        through(6.5, createSmallBeatOpening(createOpeningArms(0.3))),
        at(7, createBeatBehind(createOpeningArms(0.15))),
        through(7.5, createSmallBeatOpening(createOpeningArms(0.05))),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', slowdown: 2, everyPose: arms(arm.lowSide) },
      setup: {
        en: 'Third, left hand on a chair or wall. Right foot to the ankle.',
        nl: 'Derde, linkerhand aan stoel of muur. Rechtervoet naar je enkel.',
        ru: 'Третья, левая рука на стуле или стене. Правую стопу к щиколотке.',
      },
      cues: [
        {
          en: 'Take the foot behind the ankle and in front again, at an even pace. The arm rests low.',
          nl: 'Breng je voet achter je enkel en weer ervoor, in een gelijk tempo. Je arm blijft laag.',
          ru: 'Ровно переносите стопу за щиколотку и снова вперёд. Рука спокойно приоткрыта.',
        },
        'same',
        'same',
        {
          en: 'Steady as a clock. The arm can join in another day.',
          nl: 'Regelmatig als een klok. Je arm doet een andere keer mee.',
          ru: 'Ровно, как часы. Руку подключите в другой раз.',
        },
      ],
    },
  },
  {
    id: 'frappes-on-demi-pointe',
    level: 'advanced',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['knees'],
    title: { en: 'Frappés on demi-pointe', nl: 'Frappés op halve teen', ru: 'Фраппе на полупальцах' },
    aliases: ['battement frappé sur la demi-pointe', 'double frappé', 'батман фраппе', 'дубль фраппе в плие'],
    termIds: ['frappe', 'releve', 'demi-plie', 'cou-de-pied', 'demi-pointe', 'fifth-position'],
    setup: {
      en: 'Left hand on a chair or wall. Rise, with the right foot at the ankle.',
      nl: 'Linkerhand aan stoel of muur. Kom omhoog, rechtervoet bij je enkel.',
      ru: 'Левая рука на стуле или стене. На полупальцы, правая на ку-де-пье.',
    },
    cues: [
      {
        en: 'Strike front, side and back. Then a double, ending in plié with the toes to the side. Rise again.',
        nl: 'Sla uit: voor, opzij en achter. Dan een dubbele, die eindigt in plié met je tenen opzij. Weer omhoog.',
        ru: 'Удар вперёд, в сторону, назад. Затем двойное, в плие, носком в пол в сторону. И снова наверх.',
      },
      {
        en: 'The standing heel stays high through all three strikes.',
        nl: 'De hiel van je standbeen blijft bij alle drie de frappés hoog.',
        ru: 'На всех трёх ударах опорная пятка остаётся высокой.',
      },
      {
        en: 'Up on the right, and the left strikes. Hold your centre so that nothing shakes.',
        nl: 'Omhoog op rechts, links slaat uit. Houd je romp stevig, dan schudt er niets.',
        ru: 'Опора на правой, работает левая. Соберите корпус, чтобы он не вздрагивал.',
      },
      {
        en: 'Sharp up there, soft in the plié. Enjoy the contrast.',
        nl: 'Fel daarboven, zacht in de plié. Geniet van het contrast.',
        ru: 'Наверху остро, в плие мягко. Играйте этим контрастом.',
      },
    ],
    easier: {
      en: 'Go half as fast, with the standing heel down and a small plié.',
      nl: 'Ga half zo snel, met de hiel van je standbeen neer en een kleine plié.',
      ru: 'Двигайтесь вдвое медленнее, на всей стопе и с неглубоким плие.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: STRAIGHT_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 2,
      start: fifthArmsSide,
      keys: [
        at(0, createCouDePied(demiPointeArmsSide, 'front')),
        at(1, createDegage(demiPointeArmsSide, 'front'), { sharp: true, hold: 0.5 }),
        at(2, createCouDePied(demiPointeArmsSide, 'front')),
        at(3, createDegage(demiPointeArmsSide, 'side'), { sharp: true, hold: 0.5 }),
        at(4, createCouDePied(demiPointeArmsSide, 'back'), { hold: 0.45 }),
        at(5, createDegage(demiPointeArmsSide, 'back'), { hold: 2 }),
        at(8, createCouDePied(demiPointeArmsSide, 'back')),
        through(8.4, createSmallBeatOpening(demiPointeArmsSide)),
        at(8.8, createCouDePied(demiPointeArmsSide, 'front')),
        at(
          10,
          { ...applyPlie(createTendu(applyArms(stand.fifth, arm.allongeLow), 'side')), ...headRight },
          { hold: 2.5 },
        ),
        at(14, createCouDePied(demiPointeArmsSide, 'front'), { hold: 2 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxRise: 0, maxPlie: SHALLOW_PLIE, slowdown: 2, closeIn: 'third', view: BENT_KNEE_VIEW },
      setup: {
        en: 'Left hand on a chair or wall. Lift the right foot to the ankle.',
        nl: 'Linkerhand aan stoel of muur. Til je rechtervoet naar je enkel.',
        ru: 'Левая рука на стуле или стене. Поднимите правую стопу к щиколотке.',
      },
      cues: [
        {
          en: 'Strike front, side and back, on a flat foot. Then a double, to the side in a small plié. Stretch again.',
          nl: 'Sla voor, opzij en achter, op de hele voet. Dan een dubbele, opzij in een kleine plié. Strek weer.',
          ru: 'На всей стопе: удар вперёд, в сторону, назад. Затем двойное в сторону, в лёгкое плие. И выпрямитесь.',
        },
        {
          en: 'Keep your weight over the front of the foot, with the heel down.',
          nl: 'Houd je gewicht boven je voorvoet, met je hiel op de vloer.',
          ru: 'Вес ближе к подушечке стопы, но пятка остаётся на полу.',
        },
        {
          en: 'Stand on the right, and the left strikes. Hold your centre so that nothing shakes.',
          nl: 'Sta op rechts, links slaat uit. Houd je romp stevig, dan schudt er niets.',
          ru: 'Стойте на правой, работает левая. Соберите корпус, чтобы он не вздрагивал.',
        },
        {
          en: 'Sharp in the strikes, soft in the plié. Enjoy the contrast.',
          nl: 'Fel in de frappés, zacht in de plié. Geniet van het contrast.',
          ru: 'В ударах остро, в плие мягко. Играйте этим контрастом.',
        },
      ],
    },
  },
];
