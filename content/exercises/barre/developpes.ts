import type { ExerciseEntry } from '../../entry';
import type { Key } from '../../movement/movement';
import { arm, at, leg, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  ATTITUDE_REAR_VIEW,
  ATTITUDE_VIEW,
  BENT_KNEE_VIEW,
  createAttitude,
  createCouDePied,
  createExtension,
  createLowAttitudeBack,
  createProfileAttitudeBack,
  createProfileAttitudeFront,
  createRetire,
  createTendu,
  fifthArmsFront,
  fifthArmsLowSide,
  fifthArmsSide,
  fifthBehind,
  firstArabesqueArm,
  firstArmsFront,
  headToHands,
  LIFTED_LEG_VIEW,
  PROFILE_VIEW,
  SEAT_HEIGHT_LEG_VIEW,
} from './poses';

/** The thigh is turned out far enough to lift the heel, so the shin slopes forward and across. */
const lowAttitudeFront: Pose = { ...firstArmsFront, rightLeg: { ...leg.extended(16, 58), knee: 62, turnout: 68 } };

/** Sixteen counts from first position: the leg lifts from a tendu to `front`, closes, and does the same to `back`. */
function createAttitudeKeys(front: Pose, back: Pose): [Key, ...Key[]] {
  return [
    at(0, stand.first),
    through(1.25, createTendu(stand.first, 'front')),
    at(3, front, { hold: 2 }),
    at(6.75, createTendu(firstArmsFront, 'front')),
    at(8, firstArmsFront),
    through(9.25, createTendu(firstArmsFront, 'back')),
    at(11, back, { hold: 2 }),
    at(14.75, createTendu(firstArabesqueArm, 'back')),
  ];
}

export const DEVELOPPES: ExerciseEntry[] = [
  {
    id: 'developpe-to-the-side',
    level: 'intermediate',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['hips'],
    title: { en: 'Développé to the side', nl: 'Développé opzij', ru: 'Девлоппе в сторону' },
    aliases: ['battement développé à la seconde', 'девелопе', 'батман девелоппе'],
    termIds: ['developpe', 'retire', 'fifth-position', 'a-la-seconde'],
    setup: {
      en: 'Stand in fifth, right foot in front. Left hand on a chair or wall, and let the right arm settle low.',
      nl: 'Sluit in de vijfde, rechts voor. Linkerhand aan stoel of muur, en laat je rechterarm zakken.',
      ru: 'Встаньте в пятую, правая впереди. Левую руку положите на стул или стену, правую опустите.',
    },
    cues: [
      {
        en: 'Draw the right toes to the knee. Unfold to the side with the arm. Hold, lower slowly, and close.',
        nl: 'Trek je rechtertenen naar je knie. Ontvouw opzij, samen met je arm. Blijf, laat rustig zakken en sluit.',
        ru: 'Правый носок к колену. Раскройте ногу в сторону вместе с рукой. Задержите, медленно опустите, закройте.',
      },
      {
        en: 'Aim a little in front of your shoulder, where the turnout holds.',
        nl: 'Richt iets vóór je schouder, waar je de uitdraai kunt houden.',
        ru: 'Ведите ногу чуть впереди линии плеч, чтобы не терять выворотность.',
      },
      {
        en: 'Lift the left knee first, and only then straighten. Both sides of the waist stay long.',
        nl: 'Til eerst je linkerknie op en strek dan pas. Je taille blijft aan beide kanten lang.',
        ru: 'Сначала поднимите левое колено, потом вытягивайте ногу. Оба бока длинные.',
      },
      {
        en: 'At the end, reach a little further. There is always more.',
        nl: 'Reik aan het eind nog een vingerbreedte verder. Er zit altijd meer in.',
        ru: 'В конце потянитесь ещё чуть дальше. Запас всегда есть.',
      },
    ],
    easier: {
      en: 'From third, lift the toes to mid shin and unfold low.',
      nl: 'Trek vanuit de derde je tenen tot halverwege je scheen en ontvouw laag.',
      ru: 'Из третьей позиции поднимайте носок до середины голени и раскрывайте ногу невысоко.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: 'front',
      alternateView: LIFTED_LEG_VIEW,
      poster: 8,
      keys: [
        at(0, stand.fifth, { hold: 0.5 }),
        through(2, createCouDePied(stand.fifth, 'front')),
        through(4, createRetire({ ...fifthArmsFront, ...headToHands }, 'front')),
        through(6, createAttitude(applyArms(stand.fifth, arm.offered), 'side', 78)),
        at(8, createExtension(fifthArmsSide, 'side', 80), { hold: 2.5 }),
        at(14, createTendu(applyArms(stand.fifth, arm.allongeSide), 'side')),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', maxRetire: 0.4, maxLegHeight: 48 },
      setup: {
        en: 'Stand in third, right foot in front. Left hand on a chair or wall, and let the right arm settle low.',
        nl: 'Sluit in de derde, rechts voor. Linkerhand aan stoel of muur, en laat je rechterarm zakken.',
        ru: 'Встаньте в третью, правая впереди. Левую руку положите на стул или стену, правую опустите.',
      },
      cues: [
        {
          en: 'Draw the right toes up the shin. Unfold low to the side with the arm. Hold, lower slowly, and close.',
          nl: 'Trek je rechtertenen op langs je scheen. Ontvouw laag opzij, samen met je arm. Blijf, laat zakken en sluit.',
          ru: 'Ведите правый носок по голени. Раскройте ногу невысоко в сторону вместе с рукой. Задержите, опустите, закройте.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'slow-enveloppe',
    level: 'intermediate',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Enveloppé', nl: 'Enveloppé', ru: 'Анвелоппе' },
    aliases: ['battement enveloppé', 'raccourci', 'анвлоппе', 'обратное девлоппе'],
    termIds: ['enveloppe', 'retire', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot in front, left hand on a chair or wall. This is a développé in reverse.',
      nl: 'Vijfde, rechts voor, linkerhand aan stoel of muur. Dit is een omgekeerde développé.',
      ru: 'Пятая, правая впереди, левая рука на стуле или стене. Это девлоппе наоборот.',
    },
    cues: [
      {
        en: 'Lift a straight leg front, bring the toes to the knee, and close behind. Lift it back, fold, and close in front.',
        nl: 'Til je been gestrekt voor op, breng je voet naar je knie en sluit achter. Til achter op, naar je knie en sluit voor.',
        ru: 'Прямая нога вперёд, носок к колену, закройте назад. Поднимите назад, к колену, закройте вперёд.',
      },
      {
        en: 'The thigh stays up as the foot comes in.',
        nl: 'Je bovenbeen blijft hoog als je voet naar binnen komt.',
        ru: 'Сгибая ногу, удерживайте бедро наверху.',
      },
      {
        en: 'Now the left. Gather the arm in with the leg, and open the knee to the side.',
        nl: 'Nu links. Haal je arm samen met je been naar binnen en open je knie opzij.',
        ru: 'Теперь левая. Собирайте руку вместе с ногой, а колено отводите в сторону.',
      },
      {
        en: 'As though you were drawing in a silk scarf. Lovely.',
        nl: 'Alsof je een zijden sjaal naar je toe haalt. Prachtig.',
        ru: 'Будто притягиваете к себе шёлковый шарф. Чудесно.',
      },
    ],
    easier: {
      en: 'From third, keep the leg low and fold it to the shin.',
      nl: 'Houd vanuit de derde je been laag en breng je voet naar je scheen.',
      ru: 'Из третьей позиции поднимайте ногу невысоко и приводите носок к голени.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: SEAT_HEIGHT_LEG_VIEW,
      alternateView: PROFILE_VIEW,
      poster: 4.4,
      keys: [
        at(0, stand.fifth),
        through(1.25, createTendu(fifthArmsLowSide, 'front')),
        at(3, createExtension(fifthArmsSide, 'front', 68), { hold: 0.5 }),
        at(5.5, createRetire(fifthArmsFront, 'side')),
        through(7, createCouDePied(stand.fifth, 'back')),
        at(8, fifthBehind),
        through(9.25, createTendu(fifthArmsLowSide, 'back')),
        at(11, createExtension(fifthArmsSide, 'back', 55), { hold: 0.5 }),
        at(13.5, createRetire(fifthArmsFront, 'side')),
        through(15, createCouDePied(stand.fifth, 'front')),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', maxRetire: 0.45, maxLegHeight: 44, view: BENT_KNEE_VIEW },
      setup: {
        en: 'Third, right foot in front, left hand on a chair or wall. This is a développé in reverse.',
        nl: 'Derde, rechts voor, linkerhand aan stoel of muur. Dit is een omgekeerde développé.',
        ru: 'Третья, правая впереди, левая рука на стуле или стене. Это девлоппе наоборот.',
      },
      cues: [
        {
          en: 'Lift a straight leg low in front, bring the toes to the shin, and close behind. Lift it back, fold, and close in front.',
          nl: 'Til je been laag voor op, breng je tenen naar je scheen en sluit achter. Til achter op, vouw in en sluit voor.',
          ru: 'Прямая нога невысоко вперёд, носок к голени, закройте назад. Поднимите назад, к голени, закройте вперёд.',
        },
        'same',
        'same',
        'same',
      ],
    },
  },
  {
    id: 'attitude-front-and-back',
    level: 'intermediate',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'back'],
    cautions: ['hips', 'back'],
    title: { en: 'Attitude front and back', nl: 'Attitude voor en achter', ru: 'Аттитюд вперёд и назад' },
    aliases: ['attitude devant', 'attitude derrière', 'атитюд'],
    termIds: ['attitude', 'first-position', 'devant', 'derriere'],
    setup: {
      en: 'In first, left hand on a chair or wall. In attitude the knee stays bent.',
      nl: 'In de eerste, linkerhand aan stoel of muur. In attitude is je knie gebogen.',
      ru: 'Первая позиция, левая рука на стуле или стене. В аттитюде нога согнута.',
    },
    cues: [
      {
        en: 'Point the right foot front, lift the leg with a bent knee, lower and close. Then the same behind, as the arm reaches.',
        nl: 'Strek rechts voor, til je been gebogen op, laat zakken en sluit. Dan hetzelfde achter, met een lange arm.',
        ru: 'Правая на носок вперёд, поднимите её, сгибая колено, опустите и закройте. Затем то же назад, вытягивая руку.',
      },
      {
        en: 'Behind you, lift the knee. Tip forward a little, chest open.',
        nl: 'Til achter je knie op. Hel iets voorover, borst open.',
        ru: 'Сзади колено вверх. Корпус чуть вперёд, грудь раскрыта.',
      },
      {
        en: 'Now the left leg. In front, turn the knee out and lift the heel. Close, and then lift it behind.',
        nl: 'Nu je linkerbeen. Draai voor je knie naar buiten en til je hiel op. Sluit, en til dan achter op.',
        ru: 'Теперь левая. Впереди разверните колено наружу и поднимите пятку. Закройте, затем поднимите ногу назад.',
      },
      {
        en: 'Stand like a statue on a fountain. It suits you.',
        nl: 'Sta als een beeld op een fontein. Het staat je goed.',
        ru: 'Замрите, как статуя. Вам очень идёт эта поза.',
      },
    ],
    easier: {
      en: 'Keep both attitudes low, with the foot no higher than the knee.',
      nl: 'Houd beide attitudes laag, met je voet niet hoger dan je knie.',
      ru: 'Оба аттитюда делайте невысокими, стопа не выше колена.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: ATTITUDE_VIEW,
      alternateView: ATTITUDE_REAR_VIEW,
      poster: 12,
      keys: createAttitudeKeys(
        createProfileAttitudeFront(firstArmsFront),
        createProfileAttitudeBack(firstArabesqueArm),
      ),
    },
    easierVariant: {
      cautions: [],
      movement: {
        alternateView: BENT_KNEE_VIEW,
        keys: createAttitudeKeys(lowAttitudeFront, createLowAttitudeBack(firstArabesqueArm)),
      },
      setup: 'same',
      cues: [
        {
          en: 'Point the right foot front, lift it a little with a bent knee, lower and close. Then just as low behind.',
          nl: 'Strek rechts voor, til je been gebogen een stukje op, laat zakken en sluit. Dan net zo laag achter.',
          ru: 'Правая на носок вперёд, немного поднимите её, сгибая колено, опустите и закройте. Затем так же невысоко назад.',
        },
        {
          en: 'Behind you, a small lift is enough. Keep the lower back long.',
          nl: 'Achter is een klein stukje genoeg. Houd je onderrug lang.',
          ru: 'Сзади достаточно небольшой высоты. Поясница остаётся длинной.',
        },
        'same',
        'same',
      ],
    },
  },
];
