import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  demiPlie,
  leg,
  legs,
  mirror,
  plieRightFront,
  releve,
  stand,
  through,
  type Leg,
  type Pose,
} from '../../poses';
import { echappe, secondArmsSide } from '../centre/poses';
import { createSteppedEchappe } from '../centre/steps';

const firstPlie: Pose = { ...stand.first, ...demiPlie, ...arms(arm.lowSide) };

const sousSusArmsOverhead: Pose = { ...stand.sousSus, ...arms(arm.overhead) };
const sousSusArmsSide: Pose = { ...stand.sousSus, ...arms(arm.side) };

const deepSecondPlie: Pose = { ...legs(leg.standing(0.27)), ...arms(arm.side), plie: 76 };
const shallowSecondPlie: Pose = { ...secondArmsSide, plie: 24 };

/** From `plie`, lifts the right heel, the left and then both. `lift` is the heel and knee angle of a lifted leg. */
function createHeelLiftKeys(plie: Pose, lift: Pick<Leg, 'heel' | 'knee'>): Movement['keys'] {
  const liftedLeg = { ...plie.rightLeg, ...lift };
  return [
    at(0, { ...plie, plie: 0 }),
    at(2, plie),
    at(3.5, { ...plie, rightLeg: liftedLeg }),
    at(5, plie),
    at(6.5, { ...plie, leftLeg: liftedLeg }),
    at(8, plie),
    at(10, { ...plie, ...legs(liftedLeg), ...arms(arm.overhead) }, { hold: 2 }),
    at(14, plie),
  ];
}

export const RELEVES: ExerciseEntry[] = [
  {
    id: 'plie-roll-to-releve',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: { en: 'Plié, arch, rise', nl: 'Plié, wreef, omhoog', ru: 'Перекат из плие на полупальцы' },
    aliases: ['forced arch', 'plié relevé', 'roll through', 'плие-релеве'],
    termIds: ['demi-plie', 'rise', 'first-position', 'demi-pointe'],
    setup: {
      en: 'First position, with your left hand on a chair or wall.',
      nl: 'Eerste positie, linkerhand op een stoel of aan de muur.',
      ru: 'Первая позиция, левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Plié. Stay low and lift the heels. Stretch the knees up there, and lower.',
        nl: 'Plié. Blijf laag en til je hielen op. Strek daarboven je knieën, en zak.',
        ru: 'Плие. Оставаясь внизу, поднимите пятки. Вытяните колени и опуститесь.',
      },
      {
        en: 'Press the insteps out over the second toes.',
        nl: 'Duw je wreef naar voren, recht boven je tweede teen.',
        ru: 'Выводите подъём точно над вторым пальцем.',
      },
      {
        en: 'The heels do not drop while the knees straighten.',
        nl: 'Je hielen zakken niet terwijl je knieën strekken.',
        ru: 'Пока колени вытягиваются, пятки не опускаются.',
      },
      {
        en: 'Four clear parts, each as smooth as the last.',
        nl: 'Vier duidelijke delen, allemaal even vloeiend.',
        ru: 'Четыре отдельных движения, и все одинаково плавные.',
      },
    ],
    easier: {
      en: 'Bend only a little, and lift the heels halfway.',
      nl: 'Buig maar een beetje en til je hielen half op.',
      ru: 'Сгибайте колени совсем немного, а пятки поднимайте до середины.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      barre: { grip: 'oneHand', chair: { right: -0.5, forward: 0.22, facing: -90 } },
      view: 'front',
      alternateView: 'feet',
      poster: 4,
      keys: [
        at(0, stand.first, { hold: 0.25 }),
        at(2, firstPlie, { hold: 0.25 }),
        at(4, { ...firstPlie, plie: 72, rise: 1, ...arms(arm.front) }, { hold: 0.25 }),
        at(6, { ...stand.first, ...releve, ...arms(arm.side) }, { hold: 0.25 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, maxRise: 0.6 },
      setup: 'same',
      cues: [
        {
          en: 'A small plié. Peel the heels halfway up. Stretch the knees there, and lower.',
          nl: 'Een kleine plié. Til je hielen half op. Strek daar je knieën, en zak.',
          ru: 'Маленькое плие. Приподнимите пятки до середины. Вытяните колени и опуститесь.',
        },
        {
          en: 'Knees and ankles point the same way as your second toes.',
          nl: 'Je knieën en enkels wijzen dezelfde kant op als je tweede teen.',
          ru: 'Колено и подъём смотрят туда же, куда второй палец.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'sous-sus-from-fifth',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['knees'],
    title: { en: 'Sous-sus', nl: 'Sous-sus', ru: 'Релеве по пятой позиции' },
    aliases: ['sus-sous', 'relevé in fifth', 'relevé in de vijfde', 'су-сю'],
    termIds: ['sous-sus', 'demi-plie', 'fifth-position', 'demi-pointe'],
    setup: {
      en: 'Fifth position, right foot in front. Left hand on a chair or wall, right arm low.',
      nl: 'Vijfde positie, rechts voor. Linkerhand op een stoel of aan de muur, rechterarm laag.',
      ru: 'Пятая позиция, правая нога впереди. Левая рука на стуле или стене, правая внизу.',
    },
    cues: [
      {
        en: 'Plié, and draw both feet together on demi-pointe. Arm up, open, and down.',
        nl: 'Plié, en trek je voeten op halve teen naar elkaar. Arm op, open en omlaag.',
        ru: 'Плие, и соберите ноги на полупальцах. Рука вверх, в сторону, и опуститесь.',
      },
      {
        en: 'Close every gap between the thighs.',
        nl: 'Laat geen kiertje tussen je bovenbenen.',
        ru: 'Между бёдрами не остаётся просвета.',
      },
      {
        en: 'Left foot in front. Both feet move in equally, under your centre.',
        nl: 'Links voor. Beide voeten komen even ver naar het midden.',
        ru: 'Левая впереди. Обе стопы одинаково подтягиваются к центру.',
      },
      {
        en: 'Two legs, one slender column. Just so.',
        nl: 'Twee benen, één slanke zuil. Precies zo.',
        ru: 'Две ноги как одна струна. Именно так.',
      },
    ],
    easier: {
      en: 'Bend a little in third, and rise without moving the feet.',
      nl: 'Buig licht in de derde positie en kom omhoog zonder je voeten te verplaatsen.',
      ru: 'Из неглубокого плие поднимайтесь по третьей позиции, не сдвигая стопы.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      barre: 'oneHand',
      view: { yaw: -15 },
      alternateView: 'feet',
      poster: 3,
      keys: [
        at(0, stand.fifth),
        at(1.25, plieRightFront),
        through(2, { ...stand.sousSus, ...arms(arm.front) }, { slides: ['rightLeg', 'leftLeg'] }),
        at(3, sousSusArmsOverhead, { hold: 1.5 }),
        through(5.75, sousSusArmsSide),
        at(7, plieRightFront, { slides: ['rightLeg', 'leftLeg'] }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, closeIn: 'third' },
      setup: {
        en: 'Third position: right heel against the middle of the left foot. Left hand on a chair or wall.',
        nl: 'Derde positie: rechterhiel tegen het midden van je linkervoet. Linkerhand op een stoel of aan de muur.',
        ru: 'Третья позиция: правая пятка у середины левой стопы. Левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'A small plié, and rise just where you stand. Arm up, open, and down.',
          nl: 'Een kleine plié, en kom omhoog waar je staat. Arm op, open en omlaag.',
          ru: 'Неглубокое плие, и поднимитесь на месте. Рука вверх, в сторону, и опуститесь.',
        },
        {
          en: 'Draw the inner thighs towards each other.',
          nl: 'Trek je bovenbenen naar elkaar toe.',
          ru: 'Подтяните бёдра друг к другу.',
        },
        {
          en: 'Left foot in front. Press up evenly through both feet.',
          nl: 'Links voor. Duw je met beide voeten even sterk omhoog.',
          ru: 'Левая впереди. Поднимайтесь, одинаково опираясь на обе стопы.',
        },
        'same',
      ],
    },
  },
  {
    id: 'echappe-releve-changing-feet',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: { en: 'Échappé relevé', nl: 'Échappé relevé', ru: 'Эшаппе на полупальцы' },
    aliases: ['échappé sur les demi-pointes', 'échappé changé', 'па эшаппе', 'эшапе'],
    termIds: ['echappe-releve', 'demi-plie', 'fifth-position', 'second-position', 'demi-pointe'],
    setup: {
      en: 'Stand in fifth, right foot in front, with your left hand on a chair or wall.',
      nl: 'Sta in de vijfde, rechtervoet voor, je linkerhand op een stoel of aan de muur.',
      ru: 'Пятая позиция, правая нога впереди. Левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Slide both feet out to second on demi-pointe. Close in plié with the other foot in front.',
        nl: 'Glijd met beide voeten naar de tweede op halve teen. Sluit in plié, andere voet voor.',
        ru: 'Скользните во вторую позицию на полупальцы. Вернитесь в плие, поменяв ноги.',
      },
      {
        en: 'The toes skim the floor. It is a slide, not a jump.',
        nl: 'Je tenen scheren over de vloer. Je glijdt, je springt niet.',
        ru: 'Пальцы скользят по полу, прыгать не нужно.',
      },
      {
        en: 'Put the heels right down in every plié.',
        nl: 'Zet in elke plié je hielen echt neer.',
        ru: 'В каждом плие обязательно ставьте пятки.',
      },
      {
        en: 'Out like a spark, in like velvet.',
        nl: 'Fel naar buiten, fluweelzacht terug.',
        ru: 'Наверх остро, вниз мягко.',
      },
    ],
    easier: {
      en: 'Step out to second with one foot, and rise once you are there.',
      nl: 'Stap met één voet naar de tweede en kom daarna pas omhoog.',
      ru: 'Переходите во вторую позицию шагом и только потом поднимайтесь.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      barre: 'oneHand',
      view: 'front',
      alternateView: 'feet',
      poster: 1,
      start: stand.fifth,
      keys: alternating(4, [
        at(0, plieRightFront, { hold: 0.25 }),
        at(1, echappe, { hold: 1.25, slides: ['rightLeg', 'leftLeg'] }),
        at(3.25, mirror(plieRightFront), { slides: ['rightLeg', 'leftLeg'] }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainSteps(stand.third, [createSteppedEchappe(stand.third), createSteppedEchappe(mirror(stand.third))]),
        stanceScale: 0.8,
        view: { yaw: -12 },
        maxPlie: 32,
        poster: 3,
      },
      setup: {
        en: 'Third position, right foot in front, with your left hand on a chair or wall.',
        nl: 'Derde positie, rechtervoet voor, je linkerhand op een stoel of aan de muur.',
        ru: 'Третья позиция, правая нога впереди. Левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Bend a little and step the right foot out. Rise, lower, and close behind. Next time, close in front.',
          nl: 'Buig licht en stap uit met rechts. Omhoog, omlaag, en sluit achter. De keer erna sluit je voor.',
          ru: 'Маленькое плие, шаг правой во вторую. Вверх, вниз, и закройте назад. В следующий раз вперёд.',
        },
        {
          en: 'Share your weight between both feet before the heels lift.',
          nl: 'Verdeel eerst je gewicht over twee voeten en til dan je hielen op.',
          ru: 'Сначала распределите вес на обе ноги, потом отрывайте пятки.',
        },
        {
          en: 'Both knees are quite straight at the top.',
          nl: 'Boven zijn allebei je knieën helemaal gestrekt.',
          ru: 'Наверху оба колена полностью вытянуты.',
        },
        {
          en: 'Open and tall: that is the picture of an échappé.',
          nl: 'Open en lang: zo ziet een échappé eruit.',
          ru: 'Ноги врозь, сами тянетесь вверх: так выглядит эшаппе.',
        },
      ],
    },
  },
  {
    id: 'heel-lifts-in-deep-second',
    level: 'advanced',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'hips'],
    cautions: ['knees', 'hips'],
    title: { en: 'Heel lifts in a deep second', nl: 'Hielen heffen in diepe tweede', ru: 'Полупальцы в глубоком плие' },
    aliases: ['forced arch in second', 'plié à la seconde', 'плие по второй позиции'],
    termIds: ['demi-plie', 'second-position', 'demi-pointe'],
    setup: {
      en: 'Wide second, left hand on a chair or wall.',
      nl: 'Wijde tweede, één hand aan stoel of muur.',
      ru: 'Широкая вторая, рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Plié. Lift the right heel, then the left, then both with the arm up. Lower and stretch.',
        nl: 'Plié. Til je rechterhiel op, je linker, dan allebei met je arm hoog. Zak en strek.',
        ru: 'Плие. Правая пятка вверх, левая, затем обе, рука над головой. Опустите и выпрямитесь.',
      },
      {
        en: 'Your head stays at one level while the heels work.',
        nl: 'Je hoofd blijft op één hoogte terwijl je hielen werken.',
        ru: 'Пока работают стопы, голова остаётся на одной высоте.',
      },
      {
        en: 'Keep the knees open over the toes, tailbone down.',
        nl: 'Houd je knieën open boven je tenen, stuitje omlaag.',
        ru: 'Колени раскрыты над носками, копчик смотрит вниз.',
      },
      {
        en: 'Trembling thighs are working thighs. Stay with it.',
        nl: 'Trillen je benen? Dan werken ze. Houd vol.',
        ru: 'Бёдра дрожат, значит, работают. Держитесь.',
      },
    ],
    easier: {
      en: 'Stand narrower, bend only a little and lift the heels halfway.',
      nl: 'Sta smaller, buig maar een beetje en til je hielen half op.',
      ru: 'Поставьте ноги ближе, приседайте слегка и поднимайте пятки невысоко.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      barre: 'oneHand',
      view: { yaw: -18 },
      alternateView: 'feet',
      poster: 10,
      keys: createHeelLiftKeys(deepSecondPlie, { heel: 52, knee: 87 }),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: createHeelLiftKeys(shallowSecondPlie, { heel: 34, knee: 35 }),
        view: 'front',
      },
      setup: {
        en: 'Easy second, left hand on a chair or wall.',
        nl: 'Smalle tweede, hand aan stoel of muur.',
        ru: 'Неширокая вторая, рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Soften the knees. Lift the right heel, the left, then both with the arm up. Lower and stretch.',
          nl: 'Buig licht. Til je rechterhiel op, je linker, dan allebei met je arm hoog. Zak en strek.',
          ru: 'Смягчите колени. Правая пятка вверх, левая, затем обе, рука наверх. Опустите и выпрямитесь.',
        },
        'same',
        'same',
        {
          en: 'The calves do the work here, and the knees stay comfortable.',
          nl: 'Je kuiten doen het werk, je knieën hebben er geen last van.',
          ru: 'Здесь трудятся икры, а коленям должно быть удобно.',
        },
      ],
    },
  },
];
