import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  demiPlie,
  leg,
  legs,
  mirror,
  plieRightFront,
  releve,
  stand,
  through,
  type Pose,
} from '../../poses';
import { liftHeel } from './poses';

const firstPlie: Pose = { ...stand.first, ...demiPlie, ...arms(arm.lowSide) };

const sousSusArmsOverhead: Pose = { ...stand.sousSus, ...arms(arm.overhead) };
const sousSusArmsSide: Pose = { ...stand.sousSus, ...arms(arm.side) };

const echappe: Pose = { ...stand.second, ...releve, ...arms(arm.side) };

const secondPlie: Pose = { ...legs(leg.standing(0.3)), ...arms(arm.side), plie: 76 };
const rightHeelLifted: Pose = { ...secondPlie, rightLeg: liftHeel(secondPlie.rightLeg, 92) };
const bothHeelsLifted: Pose = { ...secondPlie, ...legs(rightHeelLifted.rightLeg), ...arms(arm.overhead) };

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
    termIds: ['demi-plie', 'rise', 'first-position'],
    setup: {
      en: 'First position, with your weight over all ten toes.',
      nl: 'Eerste positie, je gewicht boven al je tenen.',
      ru: 'Первая позиция, вес распределён на все пальцы.',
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
      en: 'Use a shallow plié with both hands on a chair.',
      nl: 'Maak een kleine plié met beide handen op een stoel.',
      ru: 'Делайте неглубокое плие, держась обеими руками за стул.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      poster: 4,
      alternateView: 'feet',
      keys: [
        at(0, stand.first, { hold: 0.25 }),
        at(2, firstPlie, { hold: 0.25 }),
        at(4, { ...firstPlie, plie: 72, rise: 1, ...arms(arm.front) }, { hold: 0.25 }),
        at(6, { ...stand.first, ...releve, ...arms(arm.side) }, { hold: 0.25 }),
      ],
    },
  },
  {
    id: 'sous-sus-from-fifth',
    level: 'intermediate',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['knees', 'balance'],
    title: { en: 'Sous-sus', nl: 'Sous-sus', ru: 'Релеве по пятой позиции' },
    aliases: ['sus-sous', 'relevé in fifth', 'relevé in de vijfde', 'су-сю'],
    termIds: ['sous-sus', 'demi-plie', 'fifth-position', 'arms-low', 'demi-pointe'],
    setup: {
      en: 'Fifth position, right foot in front, arms low.',
      nl: 'Vijfde positie, rechts voor, armen laag.',
      ru: 'Пятая позиция, правая впереди, руки в подготовительном положении.',
    },
    cues: [
      {
        en: 'Plié, and draw both feet together on demi-pointe. Arms up, open, and down.',
        nl: 'Plié, en trek je voeten op halve teen naar elkaar. Armen op, open en omlaag.',
        ru: 'Плие, и соберите ноги на полупальцах. Руки вверх, в стороны, и опуститесь.',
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
      en: 'Rise in third without moving the feet.',
      nl: 'Kom in de derde positie omhoog zonder je voeten te verplaatsen.',
      ru: 'Поднимайтесь по третьей позиции, не сдвигая стопы.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: { yaw: 15, pitch: 5 },
      poster: 3,
      alternateView: 'feet',
      keys: [
        at(0, stand.fifth),
        at(1.25, plieRightFront),
        through(2, { ...stand.sousSus, ...arms(arm.front) }, { slides: ['rightLeg', 'leftLeg'] }),
        at(3, sousSusArmsOverhead, { hold: 1.5 }),
        through(5.75, sousSusArmsSide),
        at(7, plieRightFront, { slides: ['rightLeg', 'leftLeg'] }),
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
      en: 'Stand in fifth, right foot in front, ready to plié.',
      nl: 'Sta in de vijfde, rechtervoet voor, klaar voor een plié.',
      ru: 'Пятая позиция, правая нога впереди. Начинаем с деми-плие.',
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
      en: 'Step out one foot at a time, and rise once you are there.',
      nl: 'Stap voet voor voet uit en kom daarna pas omhoog.',
      ru: 'Переходите во вторую позицию шагом и только потом поднимайтесь.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      poster: 1,
      start: stand.fifth,
      keys: alternating(4, [
        at(0, plieRightFront, { hold: 0.25 }),
        at(1, echappe, { hold: 1.25, slides: ['rightLeg', 'leftLeg'] }),
        at(3.25, mirror(plieRightFront), { slides: ['rightLeg', 'leftLeg'] }),
      ]),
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
    termIds: ['demi-plie', 'second-position', 'arms-side'],
    setup: {
      en: 'A wide second position, arms to the side.',
      nl: 'Een wijde tweede positie, armen opzij.',
      ru: 'Широкая вторая позиция, руки в стороны.',
    },
    cues: [
      {
        en: 'Plié. Lift the right heel, then the left, then both with the arms up. Lower and stretch.',
        nl: 'Plié. Til je rechterhiel op, je linker, dan allebei met je armen hoog. Zak en strek.',
        ru: 'Плие. Правая пятка вверх, левая, затем обе, руки над головой. Опустите и выпрямитесь.',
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
      en: 'Bend less, and lift only one heel at a time.',
      nl: 'Buig minder diep en til steeds maar één hiel op.',
      ru: 'Приседайте не так глубоко и поднимайте пятки только по одной.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 4,
      view: 'front',
      poster: 10,
      keys: [
        at(0, { ...secondPlie, plie: 0 }),
        at(2, secondPlie),
        at(3.5, rightHeelLifted),
        at(5, secondPlie),
        at(6.5, mirror(rightHeelLifted)),
        at(8, secondPlie),
        at(10, bothHeelsLifted, { hold: 2 }),
        at(14, secondPlie),
      ],
    },
  },
];
