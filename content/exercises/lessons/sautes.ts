import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  demiPlie,
  jumpStep,
  leg,
  legs,
  releve,
  stand,
  withPose,
  type Pose,
  type Step,
} from '../../poses';
import { PROFILE_VIEW } from '../barre/poses';
import { steppedEchappeKeys } from '../jumps/easierSteps';
import { createSideToSideKeys, firstHandsOnHips, firstInAir, plieHandsOnHips } from '../jumps/poses';
import { KNEE_VIEW, ROLLED_KNEE_VIEW } from './views';

/** A second position that is narrow enough for the knees to reach the toes in a beginner's demi-plié. */
const narrowSecondLeg = leg.standing(0.15);
const narrowEchappe: Step = {
  ...jumpStep.echappe,
  keys: jumpStep.echappe.keys.map((key) =>
    key.count === 1 ? { ...key, pose: { ...key.pose, ...legs(narrowSecondLeg) } } : key,
  ),
};
const rolledKneesInSecond: Pose = {
  ...legs({ ...narrowSecondLeg, kneeIn: 52, ankleOut: -10 }),
  ...demiPlie,
  ...arms(arm.side),
  head: {},
};

export const SAUTE_LESSONS: ExerciseEntry[] = [
  {
    id: 'saute-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Lesson: sauté', nl: 'Uitleg: sauté', ru: 'Урок: соте' },
    termIds: ['saute', 'demi-plie', 'first-position'],
    setup: {
      en: 'First position, hands on your hips, on a floor that does not slip.',
      nl: 'Eerste positie, handen in je zij, op een vloer die niet glad is.',
      ru: 'Первая позиция, руки на поясе. Пол не должен скользить.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Sauté means jumped. Watch how each jump begins and ends in a plié.',
          nl: 'Sauté betekent gesprongen. Kijk: elke sprong begint en eindigt in een plié.',
          ru: 'Соте значит прыжок. Смотрите: он начинается с плие и в плие заканчивается.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Bend, with the heels down and the knees over the toes.',
              nl: 'Buig, met je hielen op de vloer en je knieën boven je tenen.',
              ru: 'Плие: пятки на полу, колени над носками.',
            },
          },
          {
            count: 1.5,
            guides: ['legLine'],
            say: {
              en: 'Push the floor away. Knees straight, toes pointed: that is high enough.',
              nl: 'Duw de vloer weg. Knieën en tenen gestrekt: hoger hoeft niet.',
              ru: 'Оттолкнитесь, вытяните колени и стопы. Выше и не нужно.',
            },
          },
          {
            count: 2,
            view: PROFILE_VIEW,
            guides: ['plumbLine'],
            say: {
              en: 'Land through toes, ball and heel, and bend, with your back upright.',
              nl: 'Land via tenen, bal en hiel, en buig door met een rechte rug.',
              ru: 'Приземляйтесь через пальцы на всю стопу и в плие. Спина прямая.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...firstHandsOnHips, rise: 0.45, head: { forward: 8 } },
        guides: ['legLine'],
        say: {
          en: 'Do not land on stiff legs. The jolt goes to your knees and back.',
          nl: 'Land niet op stijve benen. De klap gaat naar je knieën en rug.',
          ru: 'Не приземляйтесь на прямые ноги: это удар по коленям и спине.',
        },
        correction: {
          en: 'Put the heels down and bend. A good landing makes no sound.',
          nl: 'Zet je hielen neer en buig. Een goede landing hoor je niet.',
          ru: 'Опустите пятки и согните колени. Хорошего приземления не слышно.',
        },
      },
      practice: {
        say: {
          en: 'Four small jumps, with me.',
          nl: 'Vier kleine sprongen, samen.',
          ru: 'Четыре маленьких прыжка вместе.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, jump, land, and stretch. And another, just as small.',
        nl: 'Buig, spring, land en strek. En nog een, net zo klein.',
        ru: 'Плие, прыжок, плие, вытянулись. И ещё один, невысоко.',
      },
      {
        en: 'Now listen to your feet. Can you land more quietly?',
        nl: 'Luister nu naar je voeten. Kun je nog stiller landen?',
        ru: 'Прислушайтесь к стопам. Получится ещё тише?',
      },
    ],
    easier: {
      en: 'Hold a chair, and rise from a small plié instead of jumping.',
      nl: 'Houd een stoel vast en kom vanuit een kleine plié op de halve teen, zonder sprong.',
      ru: 'Держитесь за стул и вместо прыжка поднимайтесь из неглубокого плие на полупальцы.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        maxPlie: 32,
        poster: 3,
        keys: [
          at(0, firstHandsOnHips),
          at(2, plieHandsOnHips),
          at(3, { ...firstHandsOnHips, ...releve }, { hold: 1 }),
          at(5.5, plieHandsOnHips),
        ],
      },
      setup: {
        en: 'First position, with your left hand on a chair or wall.',
        nl: 'Eerste positie, met je linkerhand op een stoel of aan de muur.',
        ru: 'Первая позиция, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Bend, and push up. Roll down into the bend, and stretch.',
          nl: 'Buig, en duw op. Rol af naar je plié, en strek.',
          ru: 'Плие, и вверх. Через стопу в плие, и вытянулись.',
        },
        {
          en: 'Once more: quick on the way up, soft on the way down.',
          nl: 'Nog eens: vlug omhoog, en zacht weer omlaag.',
          ru: 'Ещё раз: вверх быстро, а вниз мягко.',
        },
      ],
      lesson: {
        watch: {
          say: {
            en: 'Sauté means jumped. You will learn its push with your toes on the floor.',
            nl: 'Sauté betekent gesprongen. Jij leert de afzet met je tenen op de vloer.',
            ru: 'Соте значит прыжок. Мы разучим толчок, не отрывая пальцев от пола.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 2,
              view: KNEE_VIEW,
              guides: ['kneeOverToes'],
              say: {
                en: 'Bend a little, with the knees over the toes.',
                nl: 'Buig een beetje, met je knieën boven je tenen.',
                ru: 'Слегка согните колени, направляя их к носкам.',
              },
            },
            {
              count: 3,
              guides: ['legLine'],
              say: {
                en: 'Push the floor away, until the knees straighten and the heels lift.',
                nl: 'Duw de vloer weg, tot je knieën strekken en je hielen loskomen.',
                ru: 'Надавите на пол: колени выпрямляются, пятки поднимаются.',
              },
            },
            {
              count: 5.5,
              view: PROFILE_VIEW,
              guides: ['plumbLine'],
              say: {
                en: 'Roll down through the feet and bend again, with your back upright.',
                nl: 'Rol af door je voeten en buig weer, met een rechte rug.',
                ru: 'Мягко опуститесь на всю стопу и в плие. Спина прямая.',
              },
            },
          ],
        },
        mistake: {
          count: 5.5,
          pose: { ...firstHandsOnHips, plie: 32, rise: 0.85 },
          view: 'feet',
          guides: [],
          say: {
            en: 'Do not leave the heels hovering when you bend again.',
            nl: 'Laat je hielen niet zweven als je weer buigt.',
            ru: 'Возвращаясь в плие, не оставляйте пятки на весу.',
          },
          correction: {
            en: 'Lay them on the floor, so the calves can let go.',
            nl: 'Zet ze op de vloer, dan kunnen je kuiten ontspannen.',
            ru: 'Поставьте их на пол, чтобы икры расслабились.',
          },
        },
        practice: {
          say: { en: 'Push up with me, twice.', nl: 'Duw twee keer met me op.', ru: 'Два подъёма вместе со мной.' },
        },
      },
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 1.5,
      keys: alternating(4, [
        at(0, firstHandsOnHips),
        at(1, plieHandsOnHips),
        at(1.5, firstInAir),
        at(2, plieHandsOnHips),
        at(3.5, firstHandsOnHips),
      ]),
    },
  },
  {
    id: 'echappe-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Lesson: échappé sauté', nl: 'Uitleg: échappé sauté', ru: 'Урок: прыжок эшаппе' },
    termIds: ['echappe', 'demi-plie', 'fifth-position', 'second-position'],
    setup: {
      en: 'Fifth position: right heel by the left toes. Or cross less, in third.',
      nl: 'Vijfde positie: rechterhiel bij je linkertenen. De derde mag ook.',
      ru: 'Пятая позиция: правая пятка у левого носка. Можно и третью.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Échappé means escaped. One jump opens the feet, and a second one closes them.',
          nl: 'Échappé betekent ontsnapt. Eén sprong opent je voeten, de tweede sluit ze.',
          ru: 'Эшаппе значит ускользнувший. Один прыжок раскрывает ноги, второй собирает.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.5,
            guides: ['legLine'],
            say: {
              en: 'From a plié, jump and open both legs equally.',
              nl: 'Spring vanuit je plié en open beide benen even ver.',
              ru: 'Из плие прыгните и раскройте обе ноги поровну.',
            },
          },
          {
            count: 2,
            view: KNEE_VIEW,
            guides: ['kneeOverToes'],
            say: {
              en: 'Land in second, in plié, as the arms open.',
              nl: 'Land in de tweede, in plié, terwijl je armen opengaan.',
              ru: 'Приземлитесь в плие по второй, руки в стороны.',
            },
          },
          {
            count: 2.5,
            say: {
              en: 'That same plié sends you straight up again.',
              nl: 'Diezelfde plié stuurt je meteen weer omhoog.',
              ru: 'Из того же плие сразу толкайтесь вверх.',
            },
          },
          {
            count: 3,
            view: 'feet',
            say: {
              en: 'Close on the way down, with the left foot in front.',
              nl: 'Sluit op weg naar beneden, met je linkervoet voor.',
              ru: 'Опускаясь, соберите ноги. Теперь впереди левая.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: rolledKneesInSecond,
        view: ROLLED_KNEE_VIEW,
        guides: ['kneeOverToes'],
        say: {
          en: 'Do not let the knees fall inwards in second position.',
          nl: 'Laat je knieën in de tweede positie niet naar binnen vallen.',
          ru: 'Во второй позиции не заваливайте колени внутрь.',
        },
        correction: {
          en: 'Aim them over the toes. If that is hard, open the feet less wide.',
          nl: 'Stuur ze boven je tenen. Lukt dat niet, open dan minder wijd.',
          ru: 'Направьте их к носкам. Если трудно, ставьте ноги поближе.',
        },
      },
      practice: {
        say: {
          en: 'Out and in with me, four times.',
          nl: 'Vier keer samen uit en in.',
          ru: 'Врозь и вместе, четыре раза.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, out, in, and stretch. Bend, out, in, right foot front.',
        nl: 'Buig, uit, in en strek. Buig, uit, in, rechts weer voor.',
        ru: 'Плие, врозь, вместе, встали. И снова, правая вперёд.',
      },
      {
        en: 'Heels down in second. The arms close with the feet.',
        nl: 'Hielen neer in de tweede. Je armen sluiten mee.',
        ru: 'Во второй пятки на пол. Руки закрываются с ногами.',
      },
    ],
    easier: {
      en: 'Step out to second, bend a little and step back to first, without jumping.',
      nl: 'Stap uit naar de tweede, buig een beetje en stap terug naar de eerste, zonder sprong.',
      ru: 'Без прыжка: шаг во вторую позицию, неглубокое плие и шаг обратно в первую.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, stanceScale: 0.65, everyPose: { head: {} }, poster: 2, keys: steppedEchappeKeys },
      setup: {
        en: 'First position, arms low, with room for a step each way.',
        nl: 'Eerste positie, armen laag, met ruimte voor een stap opzij.',
        ru: 'Первая позиция, руки внизу. Нужно место для шага вбок.',
      },
      cues: [
        {
          en: 'Right foot out, bend, and close. Left foot out, bend, close.',
          nl: 'Rechts uit, buig, en sluit. Nu links uit, buig, sluit.',
          ru: 'Правой в сторону, плие, закрыли. Левой, плие, закрыли.',
        },
        {
          en: 'Right again, and let the arms open. Now the left.',
          nl: 'Weer rechts, en laat je armen opengaan. Nu links.',
          ru: 'Снова правой, руки раскрываются. Теперь левой.',
        },
      ],
      lesson: {
        watch: {
          say: {
            en: 'Échappé means escaped: the feet open and close again. We will step it.',
            nl: 'Échappé betekent ontsnapt: je voeten gaan open en dicht. Wij stappen hem.',
            ru: 'Эшаппе значит ускользнувший: ноги расходятся и сходятся. Сделаем его шагом.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1,
              say: {
                en: 'Step the right foot out to second, as the arms start to lift.',
                nl: 'Stap met rechts naar de tweede en til je armen iets op.',
                ru: 'Шагните правой во вторую позицию, приподняв руки.',
              },
            },
            {
              count: 2,
              say: {
                en: 'Bend a little, with your weight on both feet. The arms open.',
                nl: 'Buig een beetje, met je gewicht op beide voeten. Je armen gaan open.',
                ru: 'Неглубокое плие, вес на обеих ногах. Руки раскрываются.',
              },
            },
            {
              count: 4,
              say: {
                en: 'Push off the right foot, and close it in first. The left goes next.',
                nl: 'Zet af met rechts en sluit in de eerste. Daarna mag links.',
                ru: 'Оттолкнитесь правой и закройте её в первую. Затем очередь левой.',
              },
            },
          ],
        },
        mistake: { pose: { ...rolledKneesInSecond, plie: 48 } },
      },
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 2.5,
      keys: createSideToSideKeys(withPose(narrowEchappe, { head: {} }), stand.fifth),
    },
  },
];
