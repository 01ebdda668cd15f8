import type { ExerciseEntry } from '../../entry';
import type { Barre } from '../../movement/barre';
import { arm, at, grandPlie, grandPlieInSecond, leg, legs, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  applyPlie,
  applyRise,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  firstArmsFront,
  firstArmsLowSide,
  firstArmsSide,
  headRight,
  headToHands,
  PROFILE_VIEW,
  secondArmsSide,
  SHALLOW_PLIE,
} from './poses';

/** Further out than the automatic placement, so that the left knee and elbow have room in a grand plié. */
export const GRAND_PLIE_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.54, forward: 0.2, facing: -90 } };

const wideSecond: Pose = { ...secondArmsSide, ...legs(leg.standing(0.29)) };
const fourthArmsSide = applyArms(stand.fourth, arm.side);
const fourthArmsFront = applyArms(stand.fourth, { ...arm.front, staysCentred: true });
const fourthRightArmOverhead = applyArms(stand.fourth, arm.overhead, arm.side);

export const GRAND_PLIES: ExerciseEntry[] = [
  {
    id: 'grand-plie-in-second',
    level: 'intermediate',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    title: { en: 'Grand plié in second', nl: 'Grand plié in de tweede positie', ru: 'Гран плие по второй позиции' },
    aliases: ['grand plié à la seconde', 'deep knee bend', 'гранд плие', 'глубокое приседание'],
    termIds: ['grand-plie', 'second-position'],
    setup: {
      en: 'Take a generous second position, left hand on a chair or wall, right arm open.',
      nl: 'Neem een ruime tweede, je linkerhand aan stoel of muur, je rechterarm open.',
      ru: 'Широкая вторая позиция. Левая рука на стуле или стене, правая раскрыта.',
    },
    cues: [
      {
        en: 'Sink for four counts, lowering the arm. Come up for four as it passes overhead.',
        nl: 'Zak in vier tellen, arm omlaag. Kom in vier tellen omhoog en open hem bovenlangs.',
        ru: 'Четыре счёта вниз, рука опускается. Четыре вверх, рука раскрывается через верх.',
      },
      {
        en: 'In second the heels never leave the floor.',
        nl: 'In de tweede blijven je hielen altijd op de vloer.',
        ru: 'Во второй позиции пятки всё время на полу.',
      },
      {
        en: 'Stop with the hips above the knees, and the chest upright.',
        nl: 'Stop met je heupen hoger dan je knieën, je rug rechtop.',
        ru: 'Таз не опускается ниже колен, корпус прямой.',
      },
      {
        en: 'Push the floor away. Feel how strong your legs are.',
        nl: 'Duw de vloer weg. Voel hoe sterk je benen zijn.',
        ru: 'Отталкивайтесь от пола. Почувствуйте, какие сильные у вас ноги.',
      },
    ],
    easier: {
      en: 'Stand a little narrower and keep the bend shallow.',
      nl: 'Ga iets smaller staan en buig maar ondiep.',
      ru: 'Поставьте стопы чуть ближе и приседайте неглубоко.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 4,
      barre: GRAND_PLIE_BARRE,
      view: 'front',
      alternateView: 'otherSide',
      poster: 3.4,
      keys: [
        at(0, wideSecond),
        through(2, { ...applyPlie(applyArms(wideSecond, arm.allongeLow)), ...headRight }),
        at(4, { ...applyArms(wideSecond, arm.low), ...grandPlieInSecond }),
        through(5.5, { ...applyPlie(applyArms(wideSecond, arm.front)), ...headToHands }),
        through(6.75, { ...applyArms(wideSecond, arm.overhead), plie: 18 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        stanceScale: 0.8,
        keys: [
          at(0, wideSecond),
          through(2, { ...applyArms(wideSecond, arm.allongeLow), plie: 22, ...headRight }),
          at(4, { ...applyArms(wideSecond, arm.low), plie: SHALLOW_PLIE }),
          through(5.5, { ...applyArms(wideSecond, arm.front), plie: 24, ...headToHands }),
          through(6.75, { ...applyArms(wideSecond, arm.overhead), plie: 10 }),
        ],
      },
      setup: {
        en: 'Take a comfortable second position, left hand on a chair or wall, right arm open.',
        nl: 'Neem een gewone tweede, je linkerhand aan stoel of muur, je rechterarm open.',
        ru: 'Удобная вторая позиция. Левая рука на стуле или стене, правая раскрыта.',
      },
      cues: [
        {
          en: 'Spread a small bend over four counts, lowering the arm. Stretch for four as it passes overhead.',
          nl: 'Verdeel een kleine buiging over vier tellen, arm omlaag. Strek in vier en open hem bovenlangs.',
          ru: 'Растяните небольшое плие на четыре счёта, опуская руку. Четыре вверх, рука раскрывается через верх.',
        },
        'same',
        {
          en: 'Stay high, where your knees feel at ease, with the chest upright.',
          nl: 'Blijf hoog, waar je knieën het prettig vinden, met je rug rechtop.',
          ru: 'Оставайтесь на высоте, где коленям удобно. Корпус прямой.',
        },
        'same',
      ],
    },
  },
  {
    id: 'grand-plie-in-first',
    level: 'intermediate',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['knees'],
    title: { en: 'Grand plié in first', nl: 'Grand plié in de eerste positie', ru: 'Гран плие по первой позиции' },
    aliases: ['grand plié en première', 'full knee bend', 'гранд плие', 'глубокое приседание'],
    termIds: ['grand-plie', 'demi-plie', 'first-position'],
    setup: {
      en: 'First position, the spine long. Left hand on a chair or wall, right arm wide.',
      nl: 'Eerste positie, je rug lang. Linkerhand aan stoel of muur, rechterarm opzij.',
      ru: 'Первая позиция, спина вытянута. Левая рука на стуле или стене, правая в сторону.',
    },
    cues: [
      {
        en: 'A demi-plié, and stretch. Now all the way down, arm low, and up as it comes forward and opens.',
        nl: 'Een demi-plié en strek. Nu helemaal omlaag, arm laag, en omhoog terwijl hij voorlangs opent.',
        ru: 'Деми-плие, и выпрямитесь. Теперь до конца вниз, рука опускается, и наверх: рука вперёд и в сторону.',
      },
      {
        en: 'In the deep bend, let the heels lift only when they must.',
        nl: 'Laat in de diepe buiging je hielen pas los als het echt moet.',
        ru: 'В глубоком плие отрывайте пятки как можно позже.',
      },
      {
        en: 'Never sit at the bottom. Press the heels down, then straighten.',
        nl: 'Ga beneden niet zitten. Druk eerst je hielen neer en strek dan.',
        ru: 'Внизу не сидите. Сначала опустите пятки, затем выпрямляйте колени.',
      },
      {
        en: 'One even speed, down and up. Beautifully calm.',
        nl: 'Eén gelijk tempo, omlaag en omhoog. Mooi rustig.',
        ru: 'Вниз и вверх в одном темпе. Спокойно и красиво.',
      },
    ],
    easier: {
      en: 'Make both bends shallow, the second one twice as slow.',
      nl: 'Buig beide keren maar een beetje, de tweede keer twee keer zo langzaam.',
      ru: 'Оба раза приседайте неглубоко, во второй раз вдвое медленнее.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 12,
      repeats: 3,
      barre: GRAND_PLIE_BARRE,
      view: 'front',
      alternateView: 'otherSide',
      poster: 8,
      keys: [
        at(0, firstArmsSide),
        at(2, applyPlie(firstArmsLowSide)),
        at(4, { ...applyArms(stand.first, arm.allongeSide), ...headRight }),
        through(6, applyPlie(applyArms(stand.first, arm.allongeLow))),
        at(8, { ...stand.first, ...grandPlie, ...headToHands }),
        through(10, applyPlie(firstArmsFront)),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: SHALLOW_PLIE,
        keys: [
          at(0, firstArmsSide),
          at(2, applyPlie(firstArmsLowSide)),
          at(4, { ...applyArms(stand.first, arm.allongeSide), ...headRight }),
          through(6, { ...applyArms(stand.first, arm.allongeLow), plie: 22 }),
          at(8, { ...applyPlie(stand.first), ...headToHands }),
          through(10, { ...firstArmsFront, plie: 22 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'A small plié, and stretch. Now the same depth slowly, arm low, and up as it comes forward and opens.',
          nl: 'Een kleine plié en strek. Nu even diep maar langzaam, arm laag, en omhoog terwijl hij voorlangs opent.',
          ru: 'Небольшое плие, и выпрямитесь. Теперь такое же, но медленно, рука вниз. И наверх: рука вперёд и в сторону.',
        },
        {
          en: 'Both heels stay on the floor in both bends.',
          nl: 'Je hielen blijven bij beide pliés op de vloer.',
          ru: 'В обоих плие пятки остаются на полу.',
        },
        {
          en: 'Do not pause at the lowest point. Begin to grow again at once.',
          nl: 'Stop niet op het laagste punt. Kom meteen weer omhoog.',
          ru: 'В нижней точке не задерживайтесь, сразу вырастайте обратно.',
        },
        'same',
      ],
    },
  },
  {
    id: 'grand-plie-in-fifth-with-rise',
    level: 'advanced',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['knees', 'hips', 'balance'],
    title: {
      en: 'Grand plié in fifth with a rise',
      nl: 'Grand plié in de vijfde met relevé',
      ru: 'Гран плие по пятой с релеве',
    },
    aliases: ['grand plié en cinquième', 'relevé', 'гранд плие'],
    termIds: ['grand-plie', 'rise', 'sous-sus', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot in front. Left hand on a chair or wall, right arm open.',
      nl: 'Vijfde positie, rechts voor. Linkerhand aan stoel of muur, rechterarm open.',
      ru: 'Пятая позиция, правая впереди. Левая рука на стуле или стене, правая раскрыта.',
    },
    cues: [
      {
        en: 'Down through demi to a full plié, and up. Rise, let go and lift both arms. Open them and lower.',
        nl: 'Via demi naar grand plié en terug. Relevé, laat los en breng beide armen hoog. Open ze en zak.',
        ru: 'Через деми в гран плие и наверх. На полупальцы, отпустите опору, руки над головой. Раскройте их и опуститесь.',
      },
      {
        en: 'Keep both thighs turning out, the back one most of all.',
        nl: 'Blijf beide bovenbenen uitdraaien, vooral het achterste.',
        ru: 'Держите выворотность обоих бёдер, особенно у ноги сзади.',
      },
      {
        en: 'Left foot in front. Stay upright all the way down, and put the heels down on the way up.',
        nl: 'Links voor. Blijf tot beneden rechtop en zet op weg omhoog je hielen neer.',
        ru: 'Левая впереди. Корпус прямой до самого низа, по пути вверх поставьте пятки.',
      },
      {
        en: 'At the top, draw the legs together and enjoy the stillness.',
        nl: 'Trek boven je benen naar elkaar toe en blijf heel stil staan.',
        ru: 'Наверху соберите ноги и замрите. Очень хорошо.',
      },
    ],
    easier: {
      en: 'Take a shallow plié in third, and keep holding on as you rise.',
      nl: 'Maak een kleine plié in de derde en blijf vasthouden in de relevé.',
      ru: 'Делайте неглубокое плие в третьей позиции и не отпускайте опору на полупальцах.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 12,
      repeats: 2,
      twoSided: true,
      barre: GRAND_PLIE_BARRE,
      view: 'front',
      alternateView: 'otherSide',
      poster: 9.5,
      keys: [
        at(0, fifthArmsSide, { slides: ['rightLeg'] }),
        through(1.75, { ...applyPlie(applyArms(stand.fifth, arm.allongeLow)), ...headRight }),
        at(3.5, { ...stand.fifth, ...grandPlie, ...headToHands }),
        through(5.5, applyPlie(fifthArmsFront)),
        through(7, { ...fifthArmsFront, offBarre: true }),
        at(8, { ...applyArms(stand.sousSus, arm.overhead), offBarre: true }, { hold: 2, slides: ['rightLeg'] }),
        through(11, { ...applyArms(stand.sousSus, arm.side), offBarre: true }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: SHALLOW_PLIE,
        closeIn: 'third',
        keys: [
          at(0, fifthArmsSide),
          through(1.75, { ...applyArms(stand.fifth, arm.allongeLow), plie: 22, ...headRight }),
          at(3.5, { ...applyPlie(stand.fifth), ...headToHands }),
          through(6.5, fifthArmsFront),
          at(8, applyRise(fifthArmsOverhead), { hold: 2 }),
        ],
      },
      setup: {
        en: 'Third, right foot in front. Left hand on a chair or wall, right arm open.',
        nl: 'Derde positie, rechts voor. Linkerhand aan stoel of muur, rechterarm open.',
        ru: 'Третья позиция, правая впереди. Левая рука на стуле или стене, правая раскрыта.',
      },
      cues: [
        {
          en: 'A slow, shallow plié, and stretch. Rise with the right arm overhead, stay, and open it as you lower.',
          nl: 'Een langzame, kleine plié en strek. Relevé met je rechterarm hoog, blijf, en open hem als je zakt.',
          ru: 'Медленное неглубокое плие, и выпрямитесь. На полупальцы, правая рука вверх. Постойте и опуститесь, раскрывая её.',
        },
        'same',
        {
          en: 'Left foot in front. The heels stay down in the plié, and your right hand keeps its hold.',
          nl: 'Links voor. In de plié blijven je hielen staan, en je rechterhand blijft vasthouden.',
          ru: 'Левая впереди. В плие пятки на полу, правая рука всё время на опоре.',
        },
        'same',
      ],
    },
  },
  {
    id: 'grand-plie-in-fourth-with-cambre',
    level: 'advanced',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back'],
    cautions: ['knees', 'hips', 'back'],
    title: {
      en: 'Grand plié in fourth with cambré',
      nl: 'Grand plié in de vierde met cambré',
      ru: 'Гран плие по четвёртой с перегибом',
    },
    aliases: ['grand plié en quatrième', 'cambré en arrière', 'backbend', 'гранд плие', 'камбре'],
    termIds: ['grand-plie', 'cambre', 'fourth-position'],
    setup: {
      en: 'Fourth, right foot front. Left hand on a chair or wall.',
      nl: 'Vierde, rechts voor. Linkerhand aan stoel of muur.',
      ru: 'Четвёртая, правая впереди. Левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Four counts down and four up. Take the right arm overhead, arch back, recover and open.',
        nl: 'Vier tellen omlaag, vier omhoog. Rechterarm boven je hoofd, buig achterover, kom terug en open.',
        ru: 'Четыре счёта вниз, четыре вверх. Правая рука над головой, перегиб назад, выпрямитесь и раскройте руку.',
      },
      {
        en: 'Lift the breastbone to arch, and keep the hips over your feet.',
        nl: 'Til je borstbeen op voor de cambré en houd je heupen boven je voeten.',
        ru: 'Начинайте перегиб с верха спины, таз остаётся над стопами.',
      },
      {
        en: 'Down again, with the weight exactly between the feet. This time the left arm goes up.',
        nl: 'Weer omlaag, je gewicht precies tussen je voeten. Straks gaat je linkerarm omhoog.',
        ru: 'Снова вниз, вес точно между стопами. На этот раз вверх пойдёт левая рука.',
      },
      {
        en: 'Look to the left and breathe into the arch. There is no hurry.',
        nl: 'Kijk naar links en adem door in de buiging. Je hebt alle tijd.',
        ru: 'Поверните голову влево и дышите в перегибе. Спешить некуда.',
      },
    ],
    easier: {
      en: 'Take a shallow plié in a short fourth, then just lift the chest and eyes.',
      nl: 'Maak een kleine plié in een korte vierde en til daarna alleen je borst en blik op.',
      ru: 'Сделайте неглубокое плие в узкой четвёртой, а затем лишь поднимите грудь и взгляд.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      barre: GRAND_PLIE_BARRE,
      view: PROFILE_VIEW,
      alternateView: { yaw: -6, pitch: 14 },
      poster: 12,
      keys: [
        at(0, fourthArmsSide),
        through(2, applyPlie(applyArms(stand.fourth, arm.allongeLow))),
        at(4, { ...stand.fourth, ...grandPlie, ...headToHands }),
        through(6, applyPlie(fourthArmsFront)),
        at(8, fourthRightArmOverhead, { hold: 0.5 }),
        at(
          11.5,
          {
            ...fourthRightArmOverhead,
            lowerBack: { forward: -16 },
            upperBack: { forward: -32 },
            head: { forward: -8, turn: 35 },
          },
          { hold: 0.5 },
        ),
        at(14.5, fourthRightArmOverhead),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: SHALLOW_PLIE,
        stanceScale: 0.75,
        keys: [
          at(0, stand.fourth),
          at(4, { ...applyPlie(stand.fourth), ...headToHands }),
          at(8, fourthArmsFront, { hold: 0.5 }),
          at(11.5, { ...fourthArmsFront, upperBack: { forward: -18 }, head: { forward: -14 } }, { hold: 0.5 }),
          at(14.5, fourthArmsFront),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'A shallow plié, and slowly up as the right arm rounds in front. Lift the chest and eyes, and recover.',
          nl: 'Een kleine plié, en langzaam omhoog met je rechterarm rond voor. Til borst en blik op, en kom terug.',
          ru: 'Неглубокое плие и медленно вверх, правая рука перед собой. Поднимите грудь и взгляд, и вернитесь.',
        },
        {
          en: 'Only the breastbone tips up. Your lower back stays long.',
          nl: 'Alleen je borstbeen kantelt omhoog. Je onderrug blijft lang.',
          ru: 'Вверх раскрывается только грудь, поясница остаётся длинной.',
        },
        {
          en: 'A small bend again, with your weight between the feet. Now the left arm comes forward.',
          nl: 'Weer een kleine plié, je gewicht tussen je voeten. Nu komt je linkerarm naar voren.',
          ru: 'Снова небольшое плие, вес между стопами. Теперь вперёд идёт левая рука.',
        },
        {
          en: 'Look up past your hand and take a full breath. There is no hurry.',
          nl: 'Kijk over je hand omhoog en adem diep in. Je hebt alle tijd.',
          ru: 'Посмотрите вверх, поверх кисти, и глубоко вдохните. Спешить некуда.',
        },
      ],
    },
  },
];
