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
    termIds: ['demi-plie', 'first-position'],
    setup: {
      en: 'Heels together, toes apart. Rest your left hand on a chair. A wall will do.',
      nl: 'Hielen tegen elkaar, tenen naar buiten. Linkerhand op een stoel of aan de muur.',
      ru: 'Пятки вместе, носки врозь. Левая рука на спинке стула. Подойдёт и стена.',
    },
    cues: [
      {
        en: 'Bend the knees for two counts as the right arm opens, and stretch for two.',
        nl: 'Buig je knieën in twee tellen, open je rechterarm, en strek in twee.',
        ru: 'На два счёта согните колени, приоткрывая правую руку, и на два выпрямите.',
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
      en: 'Bend only half as far.',
      nl: 'Buig maar half zo diep.',
      ru: 'Приседайте вдвое меньше.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 6,
      barre: 'oneHand',
      view: 'front',
      alternateView: 'otherSide',
      poster: 2,
      keys: [at(0, stand.first), at(2, applyPlie(firstArmsLowSide))],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 30 },
      setup: 'same',
      cues: [
        {
          en: 'Soften the knees just a little as the right arm opens, then stretch.',
          nl: 'Buig je knieën maar een klein beetje, open je rechterarm, en strek weer.',
          ru: 'Совсем немного согните колени, приоткрывая правую руку, и выпрямите.',
        },
        'same',
        'same',
        'same',
      ],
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
    termIds: ['demi-plie', 'second-position'],
    setup: {
      en: 'Feet a little wider than your hips, toes out. Left hand on a chair or wall, right arm wide.',
      nl: 'Voeten iets breder dan je heupen, tenen naar buiten. Linkerhand aan stoel of muur, rechterarm opzij.',
      ru: 'Стопы на ширине плеч, носки врозь. Левая рука на стуле или стене, правая открыта в сторону.',
    },
    cues: [
      {
        en: 'Bend and let the arm sink. Stretch as it comes forward and opens.',
        nl: 'Buig en laat je arm zakken. Strek, breng hem naar voren en open.',
        ru: 'Присядьте, опуская руку. Вырастая, поднимите её перед собой и раскройте.',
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
      en: 'Stand narrower and keep the bend shallow.',
      nl: 'Ga smaller staan en buig niet diep.',
      ru: 'Поставьте стопы ближе и приседайте неглубоко.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 4,
      barre: { grip: 'oneHand', chair: { right: -0.51, forward: 0.2, facing: -90 } },
      view: 'front',
      alternateView: 'otherSide',
      poster: 1.4,
      keys: [
        at(0, secondArmsSide),
        through(1, { ...applyArms(stand.second, arm.allongeLow), plie: 36 }),
        at(2, applyPlie(stand.second)),
        through(3, { ...applyArms(stand.second, arm.front), plie: 30 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, stanceScale: 0.75 },
      setup: {
        en: 'Feet under your hips, toes out. Left hand on a chair or wall, right arm wide.',
        nl: 'Voeten op heupbreedte, tenen naar buiten. Linkerhand aan stoel of muur, rechterarm opzij.',
        ru: 'Стопы на ширине таза, носки врозь. Левая рука на стуле или стене, правая открыта в сторону.',
      },
      cues: [
        {
          en: 'Make a small bend as the arm sinks. Stretch, and bring it forward and open.',
          nl: 'Buig een klein stukje terwijl je arm zakt. Strek, en open hem voorlangs.',
          ru: 'Слегка присядьте, опуская руку. Выпрямляясь, проведите её вперёд и в сторону.',
        },
        'same',
        'same',
        'same',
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
      en: 'In first, left hand on a chair or wall.',
      nl: 'In de eerste, linkerhand aan stoel of muur.',
      ru: 'Первая позиция, левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Bend, right arm forward. Stretch, arm up. Bend, arm open. Stretch, arm down.',
        nl: 'Buig, rechterarm voor. Strek, arm hoog. Buig, arm open. Strek, arm laag.',
        ru: 'Плие, правая рука вперёд. Выпрямитесь, рука вверх. Плие, рука в сторону. Выпрямитесь, рука вниз.',
      },
      {
        en: 'The shoulder stays low while the hand goes up.',
        nl: 'Je schouder blijft laag als je hand omhooggaat.',
        ru: 'Кисть идёт вверх, а плечо остаётся внизу.',
      },
      {
        en: 'Now the left arm: forward, up, open and down. Let it arrive together with the knees.',
        nl: 'Nu je linkerarm: voor, hoog, open en laag. Laat arm en knieën tegelijk aankomen.',
        ru: 'Теперь левая рука: вперёд, вверх, в сторону и вниз. Рука и колени заканчивают движение вместе.',
      },
      {
        en: 'Follow your hand with your eyes. Now you are dancing.',
        nl: 'Volg je hand met je ogen. Nu ben je aan het dansen.',
        ru: 'Провожайте кисть взглядом. Вот вы уже и танцуете.',
      },
    ],
    easier: {
      en: 'Bend less, and keep the arm below the shoulder.',
      nl: 'Buig minder diep en houd je arm onder schouderhoogte.',
      ru: 'Приседайте меньше и не поднимайте руку выше плеча.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: 'front',
      alternateView: { yaw: -70, pitch: 4 },
      poster: 6,
      keys: [
        at(0, stand.first),
        at(2, { ...applyPlie(firstArmsFront), ...headToHands }),
        at(4, { ...applyArms(stand.first, arm.overhead), head: { forward: -8 } }),
        at(6, { ...applyPlie(firstArmsSide), ...headRight }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 32,
        keys: [
          at(0, stand.first),
          at(2, { ...applyPlie(firstArmsFront), ...headToHands }),
          at(4, { ...firstArmsSide, ...headRight }),
          at(6, applyPlie(firstArmsLowSide)),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'A small bend, right arm forward. Stretch, arm open. Bend and stretch again as it floats down.',
          nl: 'Kleine plié, rechterarm voor. Strek, arm open. Buig en strek nog eens terwijl hij zakt.',
          ru: 'Небольшое плие, правая рука вперёд. Выпрямитесь, рука в сторону. Ещё одно плие, и рука плавно опускается.',
        },
        {
          en: 'Keep the elbow round, and a little lower than the shoulder.',
          nl: 'Houd je elleboog rond en iets lager dan je schouder.',
          ru: 'Локоть округлый и чуть ниже плеча.',
        },
        {
          en: 'Now the left arm: forward, open, and slowly down. The heels stay heavy.',
          nl: 'Nu je linkerarm: voor, open en langzaam omlaag. Je hielen blijven staan.',
          ru: 'Теперь левая рука: вперёд, в сторону и медленно вниз. Пятки не отрываются.',
        },
        'same',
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
    termIds: ['demi-plie', 'third-position'],
    setup: {
      en: 'Right heel against the middle of the left foot. Left hand on a chair or wall.',
      nl: 'Rechterhiel tegen het midden van je linkervoet. Linkerhand aan stoel of muur.',
      ru: 'Правая пятка у середины левой стопы. Левой рукой держитесь за стул или стену.',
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
      en: 'Turn the feet out less, and keep the bend shallow.',
      nl: 'Draai je voeten minder uit en buig maar een beetje.',
      ru: 'Меньше разворачивайте стопы и приседайте неглубоко.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 4,
      twoSided: true,
      barre: 'oneHand',
      view: 'front',
      alternateView: 'feet',
      poster: 2.7,
      keys: [
        at(0, thirdArmsSide),
        at(2, { ...applyPlie(thirdArmsSide), rightArm: arm.low, head: { forward: 8, turn: 12 } }),
        through(3, { ...thirdArmsSide, plie: 30, rightArm: arm.front, ...headToHands }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 30, maxTurnout: 38 },
      setup: 'same',
      cues: [
        {
          en: 'Bend only a little and lower the right arm. Stretch as it comes forward and out.',
          nl: 'Buig maar een beetje en laat je rechterarm zakken. Strek en open hem voorlangs.',
          ru: 'Чуть присядьте, правая рука вниз. Выпрямляясь, ведите её вперёд и в сторону.',
        },
        'same',
        'same',
        {
          en: 'A narrow diamond is enough, as long as the knees follow the toes.',
          nl: 'Een smalle ruit is genoeg, zolang je knieën je tenen volgen.',
          ru: 'Хватит и узкого ромба, лишь бы колени шли за носками.',
        },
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
    termIds: ['demi-plie', 'cambre', 'fourth-position'],
    setup: {
      en: 'Fourth position, right foot a short step in front. Left hand on a chair or wall, right arm wide.',
      nl: 'Vierde positie, rechtervoet een kleine stap voor. Linkerhand aan stoel of muur, rechterarm opzij.',
      ru: 'Четвёртая позиция, правая нога впереди. Левая рука на стуле или стене, правая открыта в сторону.',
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
      en: 'Shorten the fourth, and halve both the plié and the side bend.',
      nl: 'Maak je vierde kleiner en buig half zo ver, in de plié en opzij.',
      ru: 'Сузьте четвёртую позицию, а плие и наклон делайте вдвое меньше.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -24, pitch: 10 },
      alternateView: 'otherSide',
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
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 30, maxTurnout: 38, stanceScale: 0.75, trunkScale: 0.5, view: { yaw: -5, pitch: 14 } },
      setup: 'same',
      cues: [
        {
          en: 'A shallow plié, and stretch. Lift the right arm, lean a little to the left, and return.',
          nl: 'Een kleine plié en strek. Rechterarm omhoog, buig een beetje naar links en kom terug.',
          ru: 'Неглубокое плие, и вытяните колени. Правая рука вверх, лёгкий наклон влево, и вернитесь.',
        },
        'same',
        {
          en: 'After this plié the left arm lifts. Reach more up than over.',
          nl: 'Na deze plié gaat je linkerarm omhoog. Reik meer omhoog dan opzij.',
          ru: 'После этого плие поднимается левая рука. Тянитесь больше вверх, чем в сторону.',
        },
        {
          en: 'Even a small curve makes room between your ribs.',
          nl: 'Ook een kleine boog geeft ruimte tussen je ribben.',
          ru: 'Даже небольшой наклон приятно вытягивает бок.',
        },
      ],
    },
  },
];
