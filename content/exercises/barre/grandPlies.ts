import type { ExerciseEntry } from '../../entry';
import { arm, at, grandPlie, grandPlieInSecond, leg, legs, stand, through, type Pose } from '../../poses';
import {
  applyArms,
  applyPlie,
  fifthArmsFront,
  fifthArmsSide,
  firstArmsFront,
  firstArmsLowSide,
  firstArmsSide,
  headRight,
  headToHands,
  secondArmsSide,
} from './poses';

const wideSecond: Pose = { ...secondArmsSide, ...legs(leg.standing(0.29)) };
const fourthArmsSide = applyArms(stand.fourth, arm.side);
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
      en: 'Take a generous second position and open the arms.',
      nl: 'Neem een ruime tweede positie en open je armen.',
      ru: 'Встаньте в широкую вторую позицию и раскройте руки.',
    },
    cues: [
      {
        en: 'Sink for four counts, lowering the arms. Come up for four as they pass overhead.',
        nl: 'Zak in vier tellen, armen omlaag. Kom in vier tellen omhoog en open ze bovenlangs.',
        ru: 'Четыре счёта вниз, руки опускаются. Четыре вверх, руки раскрываются через верх.',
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
      en: 'Hold a chair and go only halfway down.',
      nl: 'Houd een stoel vast en zak maar tot halverwege.',
      ru: 'Держитесь за стул и опускайтесь только до половины.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 4,
      view: 'front',
      poster: 3.4,
      keys: [
        at(0, wideSecond),
        through(2, { ...applyPlie(applyArms(wideSecond, arm.allongeLow)), ...headRight }),
        at(4, { ...applyArms(wideSecond, arm.low), ...grandPlieInSecond }),
        through(5.5, { ...applyPlie(applyArms(wideSecond, arm.front)), ...headToHands }),
        through(6.75, { ...applyArms(wideSecond, arm.overhead), plie: 18 }),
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
    termIds: ['grand-plie', 'demi-plie', 'first-position', 'arms-side', 'arms-low'],
    setup: {
      en: 'First position, arms wide, the spine long.',
      nl: 'Eerste positie, armen opzij, je rug lang.',
      ru: 'Первая позиция, руки в стороны, спина вытянута.',
    },
    cues: [
      {
        en: 'A demi-plié, and stretch. Now all the way down, arms low, and up as they come forward and open.',
        nl: 'Een demi-plié en strek. Nu helemaal omlaag, armen laag, en omhoog terwijl ze voorlangs openen.',
        ru: 'Деми-плие, и выпрямитесь. Теперь до конца вниз, руки опускаются, и наверх: руки вперёд и в стороны.',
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
      en: 'Make both bends demi-pliés, with a hand on a chair.',
      nl: 'Maak twee demi-pliés, met een hand op een stoel.',
      ru: 'Оба раза делайте деми-плие, держась за стул.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 12,
      repeats: 3,
      view: 'front',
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
    termIds: ['grand-plie', 'rise', 'demi-plie', 'fifth-position', 'arms-overhead', 'turnout'],
    setup: {
      en: 'Stand in fifth with the right foot in front, and open the arms.',
      nl: 'Sluit in de vijfde, rechts voor, en open je armen.',
      ru: 'Пятая позиция, правая нога впереди, руки раскрыты.',
    },
    cues: [
      {
        en: 'Down through demi to a full plié, and up. Rise with the arms overhead, stay, and open as you lower.',
        nl: 'Via demi naar grand plié en terug. Relevé met je armen hoog, blijf, en open ze als je zakt.',
        ru: 'Через деми в гран плие и наверх. На полупальцы, руки над головой. Постойте и опуститесь, раскрывая руки.',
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
      en: 'Use a chair, and stay in demi-plié before the rise.',
      nl: 'Gebruik een stoel en houd het vóór de relevé bij een demi-plié.',
      ru: 'Держитесь за стул и перед подъёмом делайте только деми-плие.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 12,
      repeats: 2,
      twoSided: true,
      view: 'front',
      poster: 9.5,
      keys: [
        at(0, fifthArmsSide, { slides: ['rightLeg'] }),
        through(1.75, { ...applyPlie(applyArms(stand.fifth, arm.allongeLow)), ...headRight }),
        at(3.5, { ...stand.fifth, ...grandPlie, ...headToHands }),
        through(5.5, applyPlie(fifthArmsFront)),
        through(7, fifthArmsFront),
        at(8, applyArms(stand.sousSus, arm.overhead), { hold: 2.5, slides: ['rightLeg'] }),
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
    termIds: ['grand-plie', 'cambre', 'fourth-position', 'arms-side'],
    setup: {
      en: 'A well-crossed fourth, right foot in front, arms wide.',
      nl: 'Een goed gekruiste vierde, rechts voor, armen opzij.',
      ru: 'Четвёртая позиция, правая впереди, руки раскрыты.',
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
      en: 'Take a demi-plié, then just lift the chest and eyes.',
      nl: 'Maak een demi-plié en til daarna alleen je borst en blik op.',
      ru: 'Сделайте деми-плие, а затем лишь поднимите грудь и взгляд.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      twoSided: true,
      view: { yaw: 38, pitch: 8 },
      poster: 12,
      keys: [
        at(0, fourthArmsSide),
        through(2, applyPlie(applyArms(stand.fourth, arm.allongeLow))),
        at(4, { ...stand.fourth, ...grandPlie, ...headToHands }),
        through(6, applyPlie(applyArms(stand.fourth, arm.front))),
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
  },
];
