import type { ExerciseEntry } from '../../entry';
import type { Key } from '../../movement/movement';
import { arm, at, leg, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  createExtension,
  createTendu,
  fifthArmsSide,
  fifthBehindArmsSide,
  firstArmsFront,
  firstArmsLowSide,
  firstArmsSide,
  passingFirst,
  PROFILE_VIEW,
  rondAtCalf,
  rondBackArc,
  rondExtended,
  rondFrontArc,
} from './poses';

const lowExtension = createExtension(fifthArmsSide, 'side', 44);
const lowBackArc: Pose = { ...lowExtension, rightLeg: { ...leg.extended(70, 48), knee: 52, turnout: 40 } };
const lowFrontArc: Pose = { ...lowExtension, rightLeg: { ...leg.extended(60, 50), knee: 52, turnout: 72 } };

/** Seven counts from `startCount`: one oval that stops at each point, then two that flow. */
function createRondKeys(startCount: number, inwardArc: Pose, outwardArc: Pose): Key[] {
  return [
    through(startCount + 0.5, createTendu(fifthArmsSide, 'side')),
    at(startCount + 1, rondExtended, { hold: 0.25 }),
    at(startCount + 1.75, inwardArc, { hold: 0.25 }),
    at(startCount + 2.5, rondAtCalf, { hold: 0.25 }),
    at(startCount + 3.25, outwardArc, { hold: 0.25 }),
    at(startCount + 4, rondExtended),
    ...[startCount + 4, startCount + 5].flatMap((count) => [
      through(count + 0.3, inwardArc),
      through(count + 0.5, rondAtCalf),
      through(count + 0.7, outwardArc),
      at(count + 1, rondExtended),
    ]),
    at(startCount + 7, createTendu(fifthArmsSide, 'side')),
  ];
}

/** Seven counts from `startCount`: one low oval that stops at each point. */
function createLowRondKeys(startCount: number, inwardArc: Pose, outwardArc: Pose): Key[] {
  return [
    at(startCount + 1, lowExtension, { hold: 0.25 }),
    at(startCount + 2, inwardArc, { hold: 0.25 }),
    at(startCount + 3, { ...fifthArmsSide, rightLeg: leg.toeAt(0.3, 'side') }, { hold: 0.25 }),
    at(startCount + 4, outwardArc, { hold: 0.25 }),
    at(startCount + 5, lowExtension, { hold: 1 }),
    at(startCount + 7, createTendu(fifthArmsSide, 'side')),
  ];
}

export const RONDS_EN_L_AIR: ExerciseEntry[] = [
  {
    id: 'rond-de-jambe-off-the-floor',
    level: 'intermediate',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: [],
    title: { en: 'Rond de jambe at 45 degrees', nl: 'Rond de jambe op 45 graden', ru: 'Ронд де жамб на 45 градусов' },
    aliases: ['demi-grand rond de jambe', 'rond de jambe en dehors', 'рон де жамб на воздух'],
    termIds: ['rond-de-jambe', 'releve-lent', 'en-l-air', 'first-position'],
    setup: {
      en: 'Stand in first, left hand on a chair or wall. This circle is drawn in the air.',
      nl: 'Sta in de eerste, linkerhand aan stoel of muur. Deze cirkel teken je in de lucht.',
      ru: 'Первая позиция, левая рука на стуле или стене. Этот круг чертим в воздухе.',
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
      en: 'Skim round just above the floor.',
      nl: 'Blijf de hele cirkel vlak boven de vloer.',
      ru: 'Ведите носок над самым полом.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -33, pitch: 9 },
      alternateView: PROFILE_VIEW,
      poster: 5.3,
      keys: [
        at(0, stand.first),
        through(1, createTendu(firstArmsFront, 'front')),
        at(2, createExtension(firstArmsFront, 'front', 48)),
        through(3.5, createExtension(firstArmsSide, 'side', 48)),
        at(5, createExtension(applyArms(stand.first, arm.allongeSide), 'back', 45), { hold: 0.75 }),
        through(6.75, createTendu(firstArmsLowSide, 'back')),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxLegHeight: 36 },
      setup: 'same',
      cues: [
        {
          en: 'Lift the right toes just off the floor in front. Carry them side, then back. Lower and close.',
          nl: 'Til je rechtertenen voor net van de vloer. Breng ze opzij en naar achteren. Zet neer en sluit.',
          ru: 'Чуть оторвите правый носок от пола впереди. Ведите в сторону и назад. Опустите и закройте.',
        },
        {
          en: 'Keep one height, as if the toes were brushing over grass.',
          nl: 'Blijf op één hoogte, alsof je tenen over het gras strijken.',
          ru: 'Держите одну высоту, будто носок задевает траву.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'rond-de-jambe-en-l-air',
    level: 'advanced',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: ['knees', 'hips'],
    title: { en: "Rond de jambe en l'air", nl: "Rond de jambe en l'air", ru: 'Ронд де жамб ан лер' },
    aliases: ["rond en l'air", 'en dehors', 'en dedans', 'рон де жамб анлер', 'круг в воздухе'],
    termIds: ['rond-de-jambe-en-l-air', 'fifth-position', 'en-dehors', 'en-dedans'],
    setup: {
      en: 'Fifth, right foot in front. Left hand on a chair or wall.',
      nl: 'Vijfde, rechts voor. Linkerhand aan stoel of muur, rechterarm opzij.',
      ru: 'Пятая, правая впереди. Левая рука на стуле или стене, правая раскрыта.',
    },
    cues: [
      {
        en: 'Right leg side. Mark the oval: slightly back, to the calf, forward, and out. Now two flowing, and close behind.',
        nl: 'Rechterbeen opzij. Teken het ovaal: iets naar achteren, naar je kuit, naar voren en uit. Nu twee vloeiend, sluit achter.',
        ru: 'Правая в сторону. Овал по точкам: чуть назад, к икре, вперёд и в сторону. Теперь два слитно, закройте назад.',
      },
      {
        en: 'The other way: forward, to the calf, back, and out. The thigh is still, and only the lower leg draws.',
        nl: 'Nu andersom: naar voren, naar je kuit, naar achteren en uit. Je bovenbeen blijft stil, alleen je onderbeen tekent.',
        ru: 'Теперь обратно: вперёд, к икре, назад и в сторону. Бедро неподвижно, овал рисует только голень.',
      },
      {
        en: 'Left leg, en dehors: back, calf, forward, out, then two flowing. Stretch fully, without snapping the knee.',
        nl: 'Links, en dehors: achter, kuit, voor, uit, en dan twee vloeiend. Strek helemaal, zonder ruk in je knie.',
        ru: 'Левая, ан деор: назад, к икре, вперёд, в сторону, затем два слитно. Дотягивайте колено, но без рывка.',
      },
      {
        en: 'And en dedans, starting forward. Show the long line after every circle. Strong work.',
        nl: 'En nu en dedans, eerst naar voren. Laat na elke cirkel de lange lijn zien. Sterk gedaan.',
        ru: 'И ан дедан, начиная вперёд. После каждого круга покажите длинную линию. Отличная работа.',
      },
    ],
    easier: {
      en: 'From third, keep the thigh lower and mark one slow oval each way.',
      nl: 'Houd vanuit de derde je been lager en teken één langzaam ovaal per richting.',
      ru: 'Из третьей позиции держите бедро ниже и рисуйте по одному медленному овалу в каждую сторону.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -12, pitch: 6 },
      alternateView: 'otherSide',
      poster: 2.5,
      keys: [
        at(0, fifthArmsSide),
        ...createRondKeys(0, rondBackArc, rondFrontArc),
        at(8, fifthBehindArmsSide),
        ...createRondKeys(8, rondFrontArc, rondBackArc),
      ],
    },
    easierVariant: {
      cautions: ['knees'],
      movement: {
        closeIn: 'third',
        poster: 3,
        keys: [
          at(0, fifthArmsSide),
          ...createLowRondKeys(0, lowBackArc, lowFrontArc),
          at(8, fifthBehindArmsSide),
          ...createLowRondKeys(8, lowFrontArc, lowBackArc),
        ],
      },
      setup: {
        en: 'Third, right foot in front. Left hand on a chair or wall.',
        nl: 'Derde, rechts voor. Linkerhand aan stoel of muur, rechterarm opzij.',
        ru: 'Третья, правая впереди. Левая рука на стуле или стене, правая раскрыта.',
      },
      cues: [
        {
          en: 'Right leg low to the side. Slowly take the toes a little back, in to the calf, forward, and out. Close behind.',
          nl: 'Rechterbeen laag opzij. Breng je tenen rustig iets naar achteren, naar je kuit, naar voren en uit. Sluit achter.',
          ru: 'Правая невысоко в сторону. Медленно ведите носок чуть назад, к икре, вперёд и в сторону. Закройте назад.',
        },
        'same',
        {
          en: 'Left leg, one slow oval: back, calf, forward, and out. Straighten the knee gently.',
          nl: 'Links, één langzaam ovaal: achter, kuit, voor en uit. Strek je knie zacht.',
          ru: 'Левая, один медленный овал: назад, к икре, вперёд и в сторону. Колено выпрямляйте мягко.',
        },
        {
          en: 'And the reverse, starting forward. A small, even oval is all it takes.',
          nl: 'En terug, eerst naar voren. Een klein, gelijkmatig ovaal is genoeg.',
          ru: 'И обратно, начиная вперёд. Достаточно маленького ровного овала.',
        },
      ],
    },
  },
  {
    id: 'grand-rond-de-jambe-jete',
    level: 'advanced',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips', 'back'],
    title: { en: 'Grand rond de jambe jeté', nl: 'Grand rond de jambe jeté', ru: 'Гран ронд де жамб жете' },
    aliases: ['rond de jambe jeté en dehors', 'thrown leg circle', 'гранд рон де жамб жете'],
    termIds: ['grand-rond-de-jambe', 'attitude'],
    setup: {
      en: 'Left hand on a chair or wall, right foot pointed behind. Check the room around you.',
      nl: 'Linkerhand aan stoel of muur, rechts gestrekt achter. Kijk of je rondom ruimte hebt.',
      ru: 'Левая рука на стуле или стене, правая нога сзади на носке. Вокруг должно быть свободно.',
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
        en: 'Throw the left. The hip moves freely, and the back stays long.',
        nl: 'Gooi met links. Je heup beweegt vrij, je rug blijft lang.',
        ru: 'Бросок левой. Нога в суставе свободна, спина вытянута.',
      },
      {
        en: 'Paint a big rainbow, and finish it without a sound.',
        nl: 'Schilder een grote regenboog en eindig zonder geluid.',
        ru: 'Нарисуйте большую радугу и закончите её беззвучно.',
      },
    ],
    easier: {
      en: 'Swing the whole circle low, with the foot below the knee.',
      nl: 'Zwaai de hele cirkel laag, met je voet onder kniehoogte.',
      ru: 'Ведите весь круг низко, стопа не выше колена.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -35, pitch: 6 },
      alternateView: PROFILE_VIEW,
      poster: 2,
      keys: [
        at(0, createTendu(firstArmsSide, 'back'), { hold: 0.5 }),
        through(1, passingFirst),
        through(1.5, { ...firstArmsSide, rightLeg: { ...leg.extended(34, 64), knee: 62, turnout: 70 } }),
        through(2, createExtension(firstArmsSide, 'side', 112)),
        through(2.4, { ...createExtension(firstArmsSide, 'back', 50), rightLeg: leg.extended(130, 88) }),
        through(2.9, createExtension(firstArmsSide, 'back', 64)),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxLegHeight: 42 },
      setup: 'same',
      cues: [
        {
          en: 'Brush through to the front with a soft knee. Swing the leg low round the side, and point behind.',
          nl: 'Veeg met een losse knie door naar voren. Zwaai je been laag rond en eindig in tendu achter.',
          ru: 'Через первую вперёд с мягким коленом. Невысоко обведите ногу через сторону и поставьте на носок сзади.',
        },
        {
          en: 'The knee straightens as the leg opens to the side.',
          nl: 'Je knie strekt terwijl je been naar opzij opent.',
          ru: 'Колено вытягивается, пока нога идёт в сторону.',
        },
        {
          en: 'Swing the left. Keep it low and loose, and the back still.',
          nl: 'Zwaai met links. Laag en los, en je rug blijft stil.',
          ru: 'Круг левой. Низко и свободно, спина спокойна.',
        },
        {
          en: 'Stir one wide, easy circle, and finish it without a sound.',
          nl: 'Roer één ruime, makkelijke cirkel en eindig zonder geluid.',
          ru: 'Опишите широкий лёгкий круг и закончите его беззвучно.',
        },
      ],
    },
  },
];
