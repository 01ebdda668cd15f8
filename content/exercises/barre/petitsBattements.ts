import type { ExerciseEntry } from '../../entry';
import { arm, at, getArmAlong, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  createBeatOpening,
  createCouDePied,
  createDegage,
  createTendu,
  EN_CROIX_VIEW,
  fifthArmsFront,
  fifthArmsSide,
  firstArmsFront,
  headRight,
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
    cautions: ['balance'],
    title: { en: 'Slow petit battement', nl: 'Langzame petit battement', ru: 'Медленный пти батман' },
    aliases: ['petit battement sur le cou-de-pied', 'small beats', 'пти батман сюр ле ку-де-пье'],
    termIds: ['petit-battement', 'cou-de-pied', 'pointed-foot', 'first-position', 'arms-front'],
    setup: {
      en: 'First position, arms rounded in front of you.',
      nl: 'Eerste positie, je armen rond voor je.',
      ru: 'Первая позиция, руки округлены перед собой.',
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
      en: 'Hold a chair with both hands and watch the knee.',
      nl: 'Houd een stoel met twee handen vast en let op je knie.',
      ru: 'Держитесь за стул обеими руками и следите за коленом.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 14, pitch: 8 },
      poster: 2.5,
      alternateView: 'feet',
      keys: [
        at(0, firstArmsFront),
        at(1, createCouDePied(firstArmsFront, 'front'), { hold: 0.75 }),
        through(2.4, createBeatOpening(firstArmsFront)),
        at(3, createCouDePied(firstArmsFront, 'back'), { hold: 0.75 }),
        through(4.4, createBeatOpening(firstArmsFront)),
        at(5, createCouDePied(firstArmsFront, 'front'), { hold: 1 }),
        at(7, firstArmsFront, { hold: 1 }),
      ],
    },
  },
  {
    id: 'petits-battements-with-arms',
    level: 'intermediate',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'arms'],
    cautions: ['balance'],
    title: { en: 'Petits battements with arms', nl: 'Petits battements met armen', ru: 'Пти батман с работой рук' },
    aliases: ['petit battement sur le cou-de-pied', 'port de bras', 'пти батман с пор де бра'],
    termIds: ['petit-battement', 'cou-de-pied', 'fifth-position', 'arms-front'],
    setup: {
      en: 'Fifth position, arms in front. Lift the right foot to the ankle.',
      nl: 'Vijfde positie, armen voor. Til je rechtervoet naar je enkel.',
      ru: 'Пятая позиция, руки перед собой. Правую стопу на ку-де-пье.',
    },
    cues: [
      {
        en: 'Beat back and front without stopping, while the arms slowly open and close.',
        nl: 'Tik zonder stoppen achter en voor. Je armen gaan langzaam open en weer dicht.',
        ru: 'Переносите стопу назад и вперёд без остановки. Руки медленно раскрываются и собираются.',
      },
      {
        en: 'Do not let the beat of the foot get into the arms.',
        nl: 'Laat het ritme van je voet niet in je armen komen.',
        ru: 'Ритм стопы не должен отдаваться в руках.',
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
      en: 'Keep the arms still, with one hand on a chair.',
      nl: 'Houd je armen stil, met één hand op een stoel.',
      ru: 'Не двигайте руками и одной держитесь за стул.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      view: 'front',
      poster: 3,
      alternateView: 'feet',
      start: fifthArmsFront,
      keys: [
        at(0, createCouDePied(createOpeningArms(0), 'front')),
        through(0.5, createBeatOpening(createOpeningArms(0.05))),
        through(1, createCouDePied(createOpeningArms(0.15), 'back')),
        through(1.5, createBeatOpening(createOpeningArms(0.3))),
        through(2, createCouDePied(createOpeningArms(0.5), 'front')),
        through(2.5, createBeatOpening(createOpeningArms(0.7))),
        through(3, createCouDePied(createOpeningArms(0.85), 'back')),
        through(3.5, createBeatOpening(createOpeningArms(0.95))),
        at(4, createCouDePied(createOpeningArms(1), 'front')),
        through(4.5, createBeatOpening(createOpeningArms(0.95))),
        through(5, createCouDePied(createOpeningArms(0.85), 'back')),
        through(5.5, createBeatOpening(createOpeningArms(0.7))),
        through(6, createCouDePied(createOpeningArms(0.5), 'front')),
        through(6.5, createBeatOpening(createOpeningArms(0.3))),
        through(7, createCouDePied(createOpeningArms(0.15), 'back')),
        through(7.5, createBeatOpening(createOpeningArms(0.05))),
      ],
    },
  },
  {
    id: 'frappes-on-demi-pointe',
    level: 'advanced',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['knees', 'balance'],
    title: { en: 'Frappés on demi-pointe', nl: 'Frappés op halve teen', ru: 'Фраппе на полупальцах' },
    aliases: ['battement frappé sur la demi-pointe', 'double frappé', 'батман фраппе', 'дубль фраппе в плие'],
    termIds: ['frappe', 'rise', 'demi-plie', 'demi-pointe', 'fifth-position'],
    setup: {
      en: 'From fifth, rise on the left foot, with the right at the ankle.',
      nl: 'Kom vanuit de vijfde op links omhoog, rechts bij je enkel.',
      ru: 'Из пятой поднимитесь на полупальцы левой, правая на ку-де-пье.',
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
      en: 'Keep the standing heel down, or hold a chair.',
      nl: 'Houd je hiel op de vloer, of pak een stoel vast.',
      ru: 'Оставьте опорную пятку на полу или держитесь за стул.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: EN_CROIX_VIEW,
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
        through(8.4, createBeatOpening(demiPointeArmsSide)),
        at(8.8, createCouDePied(demiPointeArmsSide, 'front')),
        at(
          10,
          { ...applyPlie(createTendu(applyArms(stand.fifth, arm.allongeLow), 'side')), ...headRight },
          { hold: 2.5 },
        ),
        at(14, createCouDePied(demiPointeArmsSide, 'front'), { hold: 2 }),
      ],
    },
  },
];
