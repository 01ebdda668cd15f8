import type { ExerciseEntry } from '../../entry';
import type { LessonHold } from '../../lesson';
import type { Movement } from '../../movement/movement';
import {
  alternating,
  at,
  chainSteps,
  createRightLegPose,
  fifthRightBehind,
  fondu,
  leg,
  legs,
  mirror,
  mirrorStep,
  plieRightBehind,
  plieRightFront,
  stand,
  type Pose,
  type Step,
} from '../../poses';
import { bourreeCarriage, bourreePose, crossedOnDemiPointe, echappe, quietArms } from '../centre/poses';
import { createBourree, createBourreeCrossing, createSteppedEchappe } from '../centre/steps';
import { KNEE_VIEW } from './views';

const tenduSide: Pose = { ...createRightLegPose(leg.tendu('side')), ...quietArms };
const smallSideStep: Pose = { ...legs(leg.standing(0.13)), ...quietArms, rise: 0.8 };
const sideAndFrontHolds: LessonHold[] = [
  {
    count: 3,
    say: {
      en: 'Side: a small step to the left, with both knees straight.',
      nl: 'Opzij: een stapje naar links, met beide knieën gestrekt.',
      ru: 'В сторону: маленький шаг левой, оба колена прямые.',
    },
  },
  {
    count: 4,
    view: KNEE_VIEW,
    say: {
      en: 'Front: close the right foot in front, and bend. Now it is the left foot’s turn.',
      nl: 'Voor: sluit rechts voor en buig. Nu is links aan de beurt.',
      ru: 'Вперёд: закройте правую спереди, в плие. Теперь очередь левой.',
    },
  },
];

const lowRiseInThird: Pose = {
  ...stand.third,
  ...legs(leg.standing(-0.04, 0.05), leg.standing(-0.04, -0.05)),
  ...bourreeCarriage,
  rise: 0.36,
};

/** With the right foot and then the left. `behind` is the first step, with the right foot behind. */
function createPasDeBourreeKeys(behind: Pose): Movement['keys'] {
  return alternating(8, [
    at(0, tenduSide),
    at(1, { ...tenduSide, plie: 35 }),
    at(2, { ...behind, ...quietArms }),
    at(3, smallSideStep, { steps: ['leftLeg'] }),
    at(4, { ...stand.third, ...fondu, ...quietArms }, { steps: ['rightLeg'], hold: 1 }),
    at(6.5, mirror(tenduSide)),
  ]);
}

/** From `closed`, with the right foot in front: to the right in `raised`, a change of feet, and back to the left. */
function createBourreesEachWay(closed: Pose, raised: Pose, pairCount: number): Step[] {
  const bourree = createBourree({ ...raised, plie: 4 }, pairCount);
  return [
    ...createBourreeCrossing(closed, raised, bourree),
    ...createBourreeCrossing(mirror(closed), mirror(raised), mirrorStep(bourree)),
  ];
}

export const DEMI_POINTE_STEP_LESSONS: ExerciseEntry[] = [
  {
    id: 'pas-de-bourree-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: pas de bourrée', nl: 'Uitleg: pas de bourrée', ru: 'Урок: па де бурре' },
    termIds: ['pas-de-bourree', 'demi-pointe', 'third-position'],
    setup: {
      en: 'Weight on the left leg, right foot pointed to the side.',
      nl: 'Gewicht op links, je rechtervoet gestrekt opzij.',
      ru: 'Вес на левой ноге, правая в стороне на носке.',
    },
    lesson: {
      watch: {
        say: {
          en: 'The bourrée was an old French dance. Its step is just three small ones: behind, side, front.',
          nl: 'De bourrée was een oude Franse dans. De pas bestaat uit drie stapjes: achter, opzij, voor.',
          ru: 'Бурре был старинным французским танцем. В его па всего три шажка: назад, в сторону, вперёд.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            view: 'feet',
            say: {
              en: 'Behind: cross the right foot behind the left, and step up onto demi-pointe.',
              nl: 'Achter: kruis rechts achter links en stap op de halve teen.',
              ru: 'Назад: поставьте правую за левую и поднимитесь на полупальцы.',
            },
          },
          ...sideAndFrontHolds,
        ],
      },
      mistake: {
        count: 3,
        pose: { ...smallSideStep, ...legs(leg.standing(0.33)), rise: 0.25, plie: 20 },
        say: {
          en: 'Do not stride out to the side. The last step will be late.',
          nl: 'Maak de stap opzij niet te groot. Dan komt de laatste te laat.',
          ru: 'Не шагайте в сторону широко: третий шаг опоздает.',
        },
        correction: {
          en: 'Keep your feet under you, no wider than your shoulders.',
          nl: 'Houd je voeten onder je, niet breder dan je schouders.',
          ru: 'Переступайте под собой, не шире плеч.',
        },
      },
      practice: {
        say: { en: 'Say it aloud as we go.', nl: 'Zeg het hardop mee.', ru: 'Пробуем. Говорите шаги вслух.' },
      },
    },
    cues: [
      {
        en: 'Bend, and the right goes behind, side, front.',
        nl: 'Buig, en rechts gaat achter, opzij, voor.',
        ru: 'Плие, и правая назад, в сторону, вперёд.',
      },
      {
        en: 'Bend, and the left: behind, side, front.',
        nl: 'Buig, en nu links: achter, opzij, voor.',
        ru: 'Плие, и левая назад, в сторону, вперёд.',
      },
      {
        en: 'The right foot again: tall, tall, and down.',
        nl: 'Weer met rechts: lang, lang en omlaag.',
        ru: 'Снова с правой: выше, выше и вниз.',
      },
      { en: 'Last one, small and neat.', nl: 'De laatste, klein en netjes.', ru: 'Последний раз, мелко и аккуратно.' },
    ],
    easier: {
      en: 'Take all three steps on flat feet, with only a slight bend.',
      nl: 'Zet alle drie de passen op je hele voet en buig maar licht.',
      ru: 'Делайте все три шага на всей стопе, лишь слегка сгибая колени.',
    },
    music: { style: 'tango', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'front',
      poster: 2,
      keys: createPasDeBourreeKeys(mirror(crossedOnDemiPointe)),
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createPasDeBourreeKeys(mirror(stand.third)), maxPlie: 34, maxRise: 0 },
      setup: {
        en: 'Point the right foot to the side. We step on flat feet.',
        nl: 'Strek je rechtervoet opzij. We stappen op de hele voet.',
        ru: 'Правая нога в стороне на носке. Шагаем на всей стопе.',
      },
      lesson: {
        breakdown: {
          holds: [
            {
              count: 2,
              view: 'feet',
              say: {
                en: 'Behind: cross the right foot behind the left, and stand on it.',
                nl: 'Achter: kruis rechts achter links en ga erop staan.',
                ru: 'Назад: поставьте правую за левую и перейдите на неё.',
              },
            },
            ...sideAndFrontHolds,
          ],
        },
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'bourree-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['balance'],
    title: { en: 'Lesson: bourrées', nl: 'Uitleg: bourrées', ru: 'Урок: сюиви' },
    termIds: ['bourree', 'sous-sus', 'tendu', 'fifth-position', 'demi-pointe'],
    setup: {
      en: 'Fifth, right foot in front, with room to your right.',
      nl: 'Vijfde positie, rechtervoet voor, met ruimte rechts van je.',
      ru: 'Пятая позиция, правая впереди. Справа нужно место.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Bourrées are a stream of tiny steps on the balls of the feet. This is how a swan glides across the stage.',
          nl: 'Bourrées zijn een stroom piepkleine pasjes op de halve teen. Zo glijdt een zwaan over het toneel.',
          ru: 'Сюиви значит непрерывный: это поток крошечных шагов на полупальцах. Так лебедь плывёт по сцене.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            say: {
              en: 'Lift your heels, with the legs crossed. The front foot will lead.',
              nl: 'Til je hielen op, met gekruiste benen. Je voorste voet leidt.',
              ru: 'Поднимите пятки, ноги скрещены. Ведёт та, что впереди.',
            },
          },
          {
            count: 3,
            view: 'feet',
            say: {
              en: 'The right foot moves a few centimetres, and the left hurries after it.',
              nl: 'Rechts gaat een paar centimeter opzij, en links haast zich erachteraan.',
              ru: 'Правая сдвигается на несколько сантиметров, левая спешит за ней.',
            },
          },
          {
            count: 7,
            say: {
              en: 'Lower, point the right foot, and close it behind to go back.',
              nl: 'Zak, strek rechts opzij en sluit achter om terug te gaan.',
              ru: 'Опуститесь, откройте правую и закройте назад: теперь обратно.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...bourreePose, ...legs(leg.standing(0.1, 0.045), leg.standing(0.1, -0.045)), rise: 0.55 },
        say: {
          en: 'Do not let the legs come apart. The glide turns into a waddle.',
          nl: 'Laat je benen niet uit elkaar gaan. Dan ga je waggelen.',
          ru: 'Не давайте ногам расходиться, иначе пойдёте вперевалку.',
        },
        correction: {
          en: 'Keep the thighs together, and let the back foot push you along.',
          nl: 'Houd je bovenbenen tegen elkaar en laat je achterste voet je voortduwen.',
          ru: 'Держите бёдра вместе, и пусть задняя стопа подгоняет переднюю.',
        },
      },
      practice: { say: { en: 'Your turn to glide.', nl: 'Nu mag jij zweven.', ru: 'Теперь плывёте вы.' } },
    },
    cues: [
      {
        en: 'Up, and tiny steps to the right. Change feet.',
        nl: 'Omhoog, en kleine pasjes naar rechts. Wissel.',
        ru: 'Вверх, и мелко вправо. Меняем ноги.',
      },
      {
        en: 'Up, and to the left. Point, and close in front.',
        nl: 'Omhoog, en naar links. Strek en sluit voor.',
        ru: 'Вверх, и влево. Носок, закрыли вперёд.',
      },
      {
        en: 'Right again, with your head quite level.',
        nl: 'Weer naar rechts, je hoofd op één hoogte.',
        ru: 'Снова вправо, голова на одной высоте.',
      },
      {
        en: 'And home, with no gap between the legs.',
        nl: 'En terug, zonder kier tussen je benen.',
        ru: 'И обратно, без просвета между ногами.',
      },
    ],
    easier: {
      en: 'Take slower steps in third, with the heels only just lifted.',
      nl: 'Neem langzamere pasjes in de derde, met je hielen net van de vloer.',
      ru: 'Переступайте медленнее, в третьей позиции, едва приподняв пятки.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      ...chainSteps(stand.fifth, createBourreesEachWay(stand.fifth, bourreePose, 6)),
      repeats: 2,
      view: 'front',
      poster: 4,
    },
    easierVariant: {
      cautions: [],
      movement: chainSteps(stand.third, createBourreesEachWay(stand.third, lowRiseInThird, 4)),
      setup: {
        en: 'Third, right foot in front. Your heels will stay low.',
        nl: 'Derde positie, rechtervoet voor. Je hielen blijven laag.',
        ru: 'Третья позиция, правая впереди. Пятки будут невысоко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'echappe-releve-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: { en: 'Lesson: échappé relevé', nl: 'Uitleg: échappé relevé', ru: 'Урок: эшаппе релеве' },
    termIds: ['echappe-releve', 'demi-plie', 'fifth-position', 'second-position', 'demi-pointe'],
    setup: {
      en: 'Fifth, right foot in front, left hand on a chair or wall.',
      nl: 'Vijfde, rechtervoet voor, linkerhand op een stoel of aan de muur.',
      ru: 'Пятая позиция, правая впереди, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Échappé means escaped. The feet slip out of a closed position, you rise, and they come home again.',
          nl: 'Échappé betekent ontsnapt. Je voeten glippen uit een gesloten positie, je komt omhoog, en ze keren terug.',
          ru: 'Эшаппе значит ускользнувший. Стопы уходят из закрытой позиции, вы поднимаетесь, и они возвращаются.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            say: {
              en: 'Bend, with both heels pressing into the floor.',
              nl: 'Buig, en druk beide hielen in de vloer.',
              ru: 'Плие. Обе пятки прижаты к полу.',
            },
          },
          {
            count: 2,
            view: 'feet',
            say: {
              en: 'Slide both feet out at once, equally far, onto demi-pointe.',
              nl: 'Schuif beide voeten tegelijk even ver uit, naar de halve teen.',
              ru: 'Обе стопы разом и поровну скользят в стороны, на полупальцы.',
            },
          },
          {
            count: 5,
            view: 'feet',
            say: {
              en: 'Slide them back into a plié, with the left foot in front this time.',
              nl: 'Schuif ze terug in een plié, nu met je linkervoet voor.',
              ru: 'Соберите их обратно в плие. Теперь впереди левая.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...echappe, plie: 34, rise: 0.6 },
        guides: ['legLine'],
        say: {
          en: 'Do not arrive with slack knees. The ankles will wobble.',
          nl: 'Kom niet aan met slappe knieën. Dan wiebelen je enkels.',
          ru: 'Не вставайте на полупальцы с мягкими коленями: стопы зашатаются.',
        },
        correction: {
          en: 'Stretch the knees fully, and stand over your first two toes.',
          nl: 'Strek je knieën helemaal en sta boven je eerste twee tenen.',
          ru: 'Дотяните колени и держите вес над первым и вторым пальцами.',
        },
      },
      practice: { say: { en: 'Let us try four.', nl: 'We proberen er vier.', ru: 'Попробуем четыре раза.' } },
    },
    cues: [
      {
        en: 'Bend, out, and stay. In, and stretch.',
        nl: 'Buig, uit en blijf. In, en strek.',
        ru: 'Плие, врозь, стоим. Собрали, встали.',
      },
      {
        en: 'Again. The right foot closes in front.',
        nl: 'Nog eens. Rechts sluit weer voor.',
        ru: 'Ещё раз. Правая закрывается вперёд.',
      },
      {
        en: 'Skim the floor, and pull up the knees.',
        nl: 'Scheer over de vloer en strek je knieën.',
        ru: 'Скользите по полу, колени подтянуты.',
      },
      {
        en: 'Last one. Heels right down to finish.',
        nl: 'De laatste. Eindig met je hielen neer.',
        ru: 'Последний. В конце пятки на пол.',
      },
    ],
    easier: {
      en: 'From third, step out with one foot and then rise.',
      nl: 'Stap vanuit de derde met één voet uit en kom dan omhoog.',
      ru: 'Из третьей позиции шагните одной ногой в сторону и только потом поднимитесь.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 2,
      keys: alternating(8, [
        at(0, stand.fifth),
        at(1, plieRightFront, { hold: 0.2 }),
        at(2, echappe, { hold: 2, slides: ['rightLeg', 'leftLeg'] }),
        at(5, plieRightBehind, { slides: ['rightLeg', 'leftLeg'] }),
        at(7, fifthRightBehind),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainSteps(stand.third, [createSteppedEchappe(stand.third), createSteppedEchappe(mirror(stand.third))]),
        barre: { grip: 'oneHand', chair: { right: -0.43, forward: 0.12, facing: -90 } },
        maxPlie: 32,
        stanceScale: 0.7,
        poster: 3,
      },
      setup: {
        en: 'Third, right foot in front, left hand on a chair or wall.',
        nl: 'Derde, rechtervoet voor, linkerhand op een stoel of aan de muur.',
        ru: 'Третья позиция, правая впереди, левая рука на стуле или стене.',
      },
      lesson: {
        watch: {
          say: {
            en: 'Échappé means escaped. We step one foot out of a closed position, rise, and bring it home again.',
            nl: 'Échappé betekent ontsnapt. We stappen met één voet uit, komen omhoog en sluiten weer.',
            ru: 'Эшаппе значит ускользнувший. Мы шагаем в сторону, поднимаемся и снова закрываем ногу.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 2,
              say: {
                en: 'From a small plié, step the right foot out to second.',
                nl: 'Stap uit een kleine plié met rechts naar de tweede.',
                ru: 'Из неглубокого плие шагните правой во вторую позицию.',
              },
            },
            {
              count: 3,
              view: 'feet',
              say: {
                en: 'With your weight on both feet, lift the heels.',
                nl: 'Til je hielen op, met je gewicht op beide voeten.',
                ru: 'Распределите вес на обе стопы и поднимите пятки.',
              },
            },
            {
              count: 7,
              say: {
                en: 'Lower them, and close the right foot behind.',
                nl: 'Laat ze zakken en sluit je rechtervoet achter.',
                ru: 'Опустите их и закройте правую ногу назад.',
              },
            },
          ],
        },
        mistake: { count: 3 },
      },
      cues: [
        {
          en: 'Bend, step, rise. Lower, and close behind.',
          nl: 'Buig, stap, omhoog. Zak en sluit achter.',
          ru: 'Плие, шаг, вверх. Вниз, закрыли назад.',
        },
        'same',
        {
          en: 'Step out, and pull up the knees.',
          nl: 'Stap uit en strek je knieën goed.',
          ru: 'Шаг в сторону, колени подтянуты.',
        },
        'same',
      ],
    },
  },
];
