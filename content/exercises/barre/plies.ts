import type { ExerciseEntry } from '../../entry';
import { arm, at, spine, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  applyPlie,
  firstArmsFront,
  firstArmsLowSide,
  firstArmsSide,
  headRight,
  headToHands,
  secondArmsSide,
} from './poses';

const thirdArmsSide: Pose = { ...applyArms(stand.third, arm.side), ...headRight };
const fourthArmsSide = applyArms(stand.fourth, arm.side);

export const PLIES: ExerciseEntry[] = [
  {
    id: 'demi-plie-in-first',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: [],
    isFree: true,
    title: { en: 'Demi-plié in first', nl: 'Demi-plié in de eerste positie', ru: 'Деми-плие по первой позиции' },
    aliases: ['demi-plié', 'knee bend', 'плие', 'полуприседание'],
    termIds: ['demi-plie', 'first-position', 'arms-low'],
    setup: {
      en: 'Heels together, toes apart, arms low and round.',
      nl: 'Hielen tegen elkaar, tenen naar buiten, armen laag en rond.',
      ru: 'Пятки вместе, носки врозь, округлые руки внизу.',
    },
    cues: [
      {
        en: 'Bend the knees for two counts as the arms open, and stretch for two.',
        nl: 'Buig je knieën in twee tellen, open je armen, en strek in twee.',
        ru: 'На два счёта согните колени, приоткрывая руки, и на два выпрямите.',
      },
      {
        en: 'Send your knees out over your toes, and keep the heels down.',
        nl: 'Houd je knieën boven je tenen en je hielen op de vloer.',
        ru: 'Направляйте колени к носкам, пятки остаются на полу.',
      },
      {
        en: 'Slide your back down an imaginary wall.',
        nl: 'Glijd met je rug langs een denkbeeldige muur.',
        ru: 'Спина словно скользит вдоль стены.',
      },
      {
        en: 'Lovely. Come up a little taller every time.',
        nl: 'Mooi. Maak je elke keer iets langer.',
        ru: 'Прекрасно. Каждый раз вырастайте чуть выше.',
      },
    ],
    easier: {
      en: 'Hold the back of a chair and bend half as far.',
      nl: 'Houd een stoelleuning vast en buig half zo diep.',
      ru: 'Держитесь за спинку стула и приседайте вдвое меньше.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      view: 'front',
      poster: 2,
      keys: [at(0, stand.first), at(2, applyPlie(firstArmsLowSide))],
    },
  },
  {
    id: 'demi-plie-in-second',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    title: { en: 'Demi-plié in second', nl: 'Demi-plié in de tweede positie', ru: 'Деми-плие по второй позиции' },
    aliases: ['demi-plié à la seconde', 'wide knee bend', 'плие', 'полуприседание'],
    termIds: ['demi-plie', 'second-position', 'arms-side'],
    setup: {
      en: 'Feet a little wider than your hips, toes out, arms wide.',
      nl: 'Voeten iets breder dan je heupen, tenen naar buiten, armen opzij.',
      ru: 'Стопы на ширине плеч, носки врозь, руки в стороны.',
    },
    cues: [
      {
        en: 'Bend and let the arms sink. Stretch as they come forward and open.',
        nl: 'Buig en laat je armen zakken. Strek, breng ze naar voren en open.',
        ru: 'Присядьте, опуская руки. Вырастая, поднимите их перед собой и раскройте.',
      },
      {
        en: 'Your tailbone points straight down, between the heels.',
        nl: 'Je stuitje wijst recht omlaag, tussen je hielen.',
        ru: 'Копчик направлен в пол, таз не уходит назад.',
      },
      {
        en: 'Keep the little toes on the floor, so the knees stay wide.',
        nl: 'Houd je kleine tenen op de vloer, dan blijven je knieën open.',
        ru: 'Прижмите мизинцы к полу, тогда колени не завалятся внутрь.',
      },
      {
        en: 'Good. Let it flow like one slow breath.',
        nl: 'Goed zo. Maak het vloeiend, als één rustige ademhaling.',
        ru: 'Хорошо. Всё слитно, как спокойный выдох и вдох.',
      },
    ],
    easier: {
      en: 'Stand narrower, with both hands on a chair.',
      nl: 'Ga smaller staan, met beide handen op een stoel.',
      ru: 'Поставьте стопы ближе и положите обе руки на спинку стула.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 4,
      view: 'front',
      poster: 1.4,
      keys: [
        at(0, secondArmsSide),
        through(1, { ...applyArms(stand.second, arm.allongeLow), plie: 36 }),
        at(2, applyPlie(stand.second)),
        through(3, { ...applyArms(stand.second, arm.front), plie: 30 }),
      ],
    },
  },
  {
    id: 'demi-plie-with-port-de-bras',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Demi-plié with port de bras', nl: 'Demi-plié met port de bras', ru: 'Деми-плие с пор де бра' },
    aliases: ['plié with arms', 'plié met armen', 'плие с руками'],
    termIds: ['demi-plie', 'port-de-bras', 'first-position'],
    setup: {
      en: 'Stand in first, with the arms resting low in an oval.',
      nl: 'Sta in de eerste positie, je armen laag in een ovaal.',
      ru: 'Встаньте в первую позицию, руки овалом внизу.',
    },
    cues: [
      {
        en: 'Bend, arms forward. Stretch, arms up. Bend, arms open. Stretch, arms down.',
        nl: 'Buig, armen voor. Strek, armen hoog. Buig, armen open. Strek, armen laag.',
        ru: 'Плие, руки вперёд. Выпрямитесь, руки вверх. Плие, руки в стороны. Выпрямитесь, руки вниз.',
      },
      {
        en: 'The shoulders stay low while the hands go up.',
        nl: 'Je schouders blijven laag als je handen omhooggaan.',
        ru: 'Кисти идут вверх, а плечи остаются внизу.',
      },
      {
        en: 'Let knees and arms arrive together, with the heels heavy.',
        nl: 'Laat knieën en armen tegelijk aankomen. Je hielen blijven staan.',
        ru: 'Ноги и руки заканчивают движение вместе, пятки не отрываются.',
      },
      {
        en: 'Follow your hands with your eyes. Now you are dancing.',
        nl: 'Volg je handen met je ogen. Nu ben je aan het dansen.',
        ru: 'Провожайте кисти взглядом. Вот вы уже и танцуете.',
      },
    ],
    easier: {
      en: 'Move one arm and rest the other hand on a chair.',
      nl: 'Beweeg één arm en leg je andere hand op een stoel.',
      ru: 'Работайте одной рукой, а другой держитесь за стул.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 4,
      view: 'front',
      poster: 6,
      keys: [
        at(0, stand.first),
        at(2, { ...applyPlie(firstArmsFront), ...headToHands }),
        at(4, { ...applyArms(stand.first, arm.overhead), head: { forward: -8 } }),
        at(6, { ...applyPlie(firstArmsSide), ...headRight }),
      ],
    },
  },
  {
    id: 'demi-plie-in-third',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    title: { en: 'Demi-plié in third', nl: 'Demi-plié in de derde positie', ru: 'Деми-плие по третьей позиции' },
    aliases: ['demi-plié en troisième', 'third position', 'плие'],
    termIds: ['demi-plie', 'third-position', 'arms-side'],
    setup: {
      en: 'Right heel against the middle of the left foot, arms wide.',
      nl: 'Rechterhiel tegen het midden van je linkervoet, armen opzij.',
      ru: 'Правая пятка у середины левой стопы, руки в стороны.',
    },
    cues: [
      {
        en: 'Bend and lower the right arm. Stretch, bringing it forward and out.',
        nl: 'Buig en laat je rechterarm zakken. Strek en breng hem voorlangs weer opzij.',
        ru: 'Плие, правая рука вниз. Выпрямляясь, ведите её вперёд и в сторону.',
      },
      {
        en: 'Give the back foot as much weight as the front one.',
        nl: 'Geef je achterste voet evenveel gewicht als je voorste.',
        ru: 'Опирайтесь на обе ноги одинаково.',
      },
      {
        en: 'Left foot in front, and the left arm circles. Both hips face forward.',
        nl: 'Linkervoet voor, je linkerarm gaat rond. Beide heupen wijzen naar voren.',
        ru: 'Впереди левая нога, круг делает левая рука. Таз не разворачивайте.',
      },
      {
        en: 'Open a diamond between your knees. Just like that.',
        nl: 'Maak een ruit tussen je knieën. Precies zo.',
        ru: 'Между коленями раскрывается ромб. Именно так.',
      },
    ],
    easier: {
      en: 'Cross the feet less, and keep the bend shallow.',
      nl: 'Kruis je voeten minder en buig maar een beetje.',
      ru: 'Поставьте стопы свободнее и приседайте неглубоко.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      view: 'front',
      poster: 2.7,
      alternateView: 'feet',
      keys: [
        at(0, thirdArmsSide),
        at(2, { ...applyPlie(thirdArmsSide), rightArm: arm.low, head: { forward: 8, turn: 12 } }),
        through(3, { ...thirdArmsSide, plie: 30, rightArm: arm.front, ...headToHands }),
      ],
    },
  },
  {
    id: 'demi-plie-in-fourth-with-side-bend',
    level: 'intermediate',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['knees', 'back'],
    title: {
      en: 'Plié in fourth with a side bend',
      nl: 'Plié in de vierde met zijbuiging',
      ru: 'Плие по четвёртой с наклоном',
    },
    aliases: ['demi-plié en quatrième', 'cambré de côté', 'деми-плие', 'камбре'],
    termIds: ['demi-plie', 'cambre', 'fourth-position', 'arms-side', 'turnout'],
    setup: {
      en: 'Fourth position, right foot a short step in front, arms wide.',
      nl: 'Vierde positie, rechtervoet een kleine stap voor, armen opzij.',
      ru: 'Четвёртая позиция, правая нога впереди, руки в стороны.',
    },
    cues: [
      {
        en: 'One demi-plié, and stretch. Lift the right arm, bend to the left, and return.',
        nl: 'Eén demi-plié en strek. Rechterarm omhoog, buig naar links en kom terug.',
        ru: 'Деми-плие, и вытяните колени. Правая рука вверх, наклон влево, и вернитесь.',
      },
      {
        en: 'Sink midway between the feet, with the back knee turned out.',
        nl: 'Zak midden tussen je voeten en houd je achterste knie uitgedraaid.',
        ru: 'Опускайтесь точно между стопами, оба колена раскрыты.',
      },
      {
        en: 'After this plié the left arm lifts, and you bend to the right.',
        nl: 'Na deze plié gaat je linkerarm omhoog en buig je naar rechts.',
        ru: 'Теперь после плие поднимается левая рука, наклон вправо.',
      },
      {
        en: 'Go up and over, and enjoy the room between your ribs.',
        nl: 'Ga eerst omhoog, dan opzij, en geniet van de ruimte tussen je ribben.',
        ru: 'Сначала вверх, потом в сторону. Почувствуйте, как вытягивается бок.',
      },
    ],
    easier: {
      en: 'Stand in third and keep the side bend small.',
      nl: 'Sta in de derde en houd de zijbuiging klein.',
      ru: 'Встаньте в третью позицию и наклоняйтесь совсем немного.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: { yaw: 4, pitch: 14 },
      poster: 6,
      keys: [
        at(0, fourthArmsSide),
        at(2, { ...applyPlie(stand.fourth), ...headToHands }),
        through(3, { ...applyArms(stand.fourth, arm.front), plie: 28 }),
        at(4, applyArms(stand.fourth, arm.overhead, arm.side)),
        at(
          5.5,
          {
            ...applyArms(stand.fourth, arm.overhead, arm.low),
            ...spine({ right: -34 }),
            head: { right: -8, turn: -25 },
          },
          { hold: 0.5 },
        ),
        through(7.25, applyArms(stand.fourth, arm.highSide, arm.lowSide)),
      ],
    },
  },
];
