import type { ExerciseEntry } from '../../entry';
import {
  arm,
  arms,
  at,
  chainSteps,
  jumpStep,
  link,
  mirror,
  plieRightBehind,
  plieRightFront,
  stand,
  withCounts,
  type Pose,
  type Step,
} from '../../poses';
import { PROFILE_VIEW } from '../barre/poses';
import { createSteppedChangement } from '../jumps/easierSteps';
import { createSideToSideKeys, createTwoJumpKeys, thirdPlie } from '../jumps/poses';

const forwardLean: Partial<Pose> = {
  pelvis: { forward: 32 },
  head: { forward: 6 },
  ...arms({ ...arm.low, inRoom: true }),
};
const twistedTrunk: Partial<Pose> = {
  pelvis: { turn: 18 },
  lowerBack: { turn: 10 },
  upperBack: { turn: 20, right: 10 },
};

/** `createSteppedChangement` in four counts, without its closing port de bras. */
function createShortChangement(closed: Pose): Step {
  const footwork = createSteppedChangement(closed).keys.filter(({ count }) => count <= 4);
  return withCounts(link(5, [...footwork, at(5, mirror(closed))]), 4);
}

export const CHANGEMENT_LESSONS: ExerciseEntry[] = [
  {
    id: 'soubresaut-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Lesson: soubresaut', nl: 'Uitleg: soubresaut', ru: 'Урок: субресо' },
    termIds: ['soubresaut', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Cross the right foot in front, in fifth, or only halfway, in third.',
      nl: 'Kruis je rechtervoet voor, in de vijfde, of maar half, in de derde.',
      ru: 'Правая стопа перед левой: в пятой позиции или, наполовину, в третьей.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Soubresaut means a sudden spring. Watch the legs stay together, as if they were one.',
          nl: 'Soubresaut is een plotselinge sprong. Kijk: de benen blijven samen, als één been.',
          ru: 'Субресо значит внезапный скачок. Смотрите: ноги в воздухе сливаются в одну.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            say: {
              en: 'Bend, with as much weight on the back foot as on the front.',
              nl: 'Buig, met evenveel gewicht op je achterste als je voorste voet.',
              ru: 'Плие, вес поровну на обеих ногах.',
            },
          },
          {
            count: 1.5,
            say: {
              en: 'Spring, and squeeze the thighs together, one foot behind the other.',
              nl: 'Spring en druk je benen tegen elkaar, de ene voet achter de andere.',
              ru: 'Прыгните и прижмите ноги друг к другу, стопа за стопой.',
            },
          },
          {
            count: 1.5,
            view: PROFILE_VIEW,
            guides: ['plumbLine'],
            say: {
              en: 'You are one line, from head to toes.',
              nl: 'Je bent één lijn, van kruin tot tenen.',
              ru: 'Одна линия от макушки до носков.',
            },
          },
          {
            count: 2,
            view: 'feet',
            say: {
              en: 'Land softly. The right foot is still in front.',
              nl: 'Land zacht. Je rechtervoet staat nog steeds voor.',
              ru: 'Мягко приземлитесь. Правая по-прежнему впереди.',
            },
          },
        ],
      },
      mistake: {
        count: 1,
        pose: { ...plieRightFront, ...forwardLean },
        view: PROFILE_VIEW,
        guides: ['plumbLine'],
        say: {
          en: 'Do not tip forward in the plié to heave yourself up.',
          nl: 'Duik in je plié niet voorover om vaart te maken.',
          ru: 'В плие не наклоняйтесь вперёд для разгона.',
        },
        correction: {
          en: 'Keep your shoulders over your hips. The legs do the pushing.',
          nl: 'Houd je schouders boven je heupen. Je benen doen het werk.',
          ru: 'Держите плечи над тазом. Толкают только ноги.',
        },
      },
      practice: {
        say: {
          en: 'Try four, with a rest after each.',
          nl: 'Probeer er vier, met steeds even rust.',
          ru: 'Четыре прыжка, с паузой после каждого.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, legs together, land, stretch. Same foot in front.',
        nl: 'Buig, benen samen, land, strek. Dezelfde voet voor.',
        ru: 'Плие, ноги вместе, плие, встали. Впереди та же нога.',
      },
      {
        en: 'Straight up, like an arrow. No daylight between the legs.',
        nl: 'Recht omhoog, als een pijl. Geen kiertje tussen je benen.',
        ru: 'Прямо вверх, как стрела. Между ногами ни просвета.',
      },
    ],
    easier: {
      en: 'Hold a chair, and rise in third with the legs pressed together instead of jumping.',
      nl: 'Houd een stoel vast en kom in de derde op de halve teen, benen tegen elkaar, zonder sprong.',
      ru: 'Держитесь за стул и вместо прыжка поднимайтесь на полупальцы в третьей позиции, собрав ноги.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'oneHand',
        maxPlie: 32,
        poster: 3,
        keys: [
          at(0, stand.third),
          at(2, thirdPlie),
          at(3, stand.sousSus, { hold: 1.5, slides: ['rightLeg', 'leftLeg'] }),
          at(6, thirdPlie, { slides: ['rightLeg', 'leftLeg'] }),
        ],
      },
      setup: {
        en: 'Third position, right foot in front. Left hand on a chair or wall.',
        nl: 'Derde positie, rechts voor. Linkerhand op een stoel of aan de muur.',
        ru: 'Третья позиция, правая впереди. Левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Bend, and up, legs together. Lower softly, and stretch.',
          nl: 'Buig, en op, benen samen. Zak zacht, en strek.',
          ru: 'Плие, и вверх, ноги вместе. Мягко вниз, и встали.',
        },
        {
          en: 'Again, and zip up the thighs. Stay tall coming down.',
          nl: 'Nog eens, rits je benen dicht. Blijf lang als je zakt.',
          ru: 'Ещё раз, соберите бёдра. Опускайтесь с прямой спиной.',
        },
      ],
      lesson: {
        watch: {
          say: {
            en: 'Soubresaut is a sudden spring with the legs together. We make its shape in a rise.',
            nl: 'Soubresaut is een sprong met je benen samen. Wij maken die vorm op de halve teen.',
            ru: 'Субресо: это скачок с собранными ногами. Мы найдём ту же линию на полупальцах.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 2,
              say: {
                en: 'Make a small plié, with your weight on both feet.',
                nl: 'Maak een kleine plié, met je gewicht op beide voeten.',
                ru: 'Небольшое плие, вес на обеих ногах.',
              },
            },
            {
              count: 3,
              say: {
                en: 'Push up onto the balls of the feet, and draw the legs together.',
                nl: 'Duw op naar de bal van je voeten en trek je benen naar elkaar toe.',
                ru: 'Поднимитесь на полупальцы и подтяните ноги друг к другу.',
              },
            },
            {
              count: 6,
              view: 'feet',
              say: {
                en: 'Lower into the plié. The right foot is still in front.',
                nl: 'Zak terug in je plié. Je rechtervoet staat nog steeds voor.',
                ru: 'Опуститесь в плие. Правая по-прежнему впереди.',
              },
            },
          ],
        },
        mistake: { count: 2, pose: { ...stand.third, plie: 32, ...forwardLean } },
        practice: {
          say: {
            en: 'Try two, without hurrying.',
            nl: 'Probeer er twee, zonder haast.',
            ru: 'Попробуем два раза, не спеша.',
          },
        },
      },
    },
    music: { style: 'polka', bpm: 96 },
    movement: { counts: 8, repeats: 2, view: 'front', poster: 1.5, keys: createTwoJumpKeys(jumpStep.soubresaut) },
  },
  {
    id: 'changement-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Lesson: changement', nl: 'Uitleg: changement', ru: 'Урок: шанжман' },
    termIds: ['changement', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Stand in fifth or third, right foot in front, arms low and round.',
      nl: 'Sta in de vijfde of derde, rechtervoet voor, armen laag en rond.',
      ru: 'Встаньте в пятую или третью, правая впереди, руки округлены внизу.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Changement means change. Watch the feet: after each jump, the other one is in front.',
          nl: 'Changement betekent wissel. Let op de voeten: na elke sprong staat de andere voor.',
          ru: 'Шанжман значит перемена. Следите за стопами: после прыжка впереди другая нога.',
        },
      },
      breakdown: {
        view: 'feet',
        holds: [
          {
            count: 1,
            say: {
              en: 'Bend, with the right foot in front and both heels down.',
              nl: 'Buig, met rechts voor en beide hielen op de vloer.',
              ru: 'Плие: правая впереди, обе пятки на полу.',
            },
          },
          {
            count: 1.5,
            view: 'front',
            guides: ['legLine'],
            say: {
              en: 'In the air the legs are side by side, open just enough to pass.',
              nl: 'In de lucht zijn je benen naast elkaar, net open genoeg om te wisselen.',
              ru: 'В воздухе ноги рядом. Раскройте их ровно настолько, чтобы поменять.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Land in plié on the same spot, with the left foot in front.',
              nl: 'Land in plié op dezelfde plek, nu met links voor.',
              ru: 'Приземлитесь в плие на то же место, левая впереди.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...plieRightBehind, ...twistedTrunk },
        guides: ['shoulderLine', 'hipLine'],

        say: {
          en: 'Do not twist your body to get the feet across.',
          nl: 'Draai je lijf niet mee om je voeten te kruisen.',
          ru: 'Не крутите корпусом, чтобы поменять ноги.',
        },
        correction: {
          en: 'Hips and shoulders face the front. Only the legs change.',
          nl: 'Heupen en schouders blijven naar voren. Alleen je benen wisselen.',
          ru: 'Таз и плечи смотрят вперёд. Меняются только ноги.',
        },
      },
      practice: {
        say: {
          en: 'Change with me, four times.',
          nl: 'Wissel vier keer met me mee.',
          ru: 'Поменяем ноги четыре раза.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, change: left foot front. Bend, change: right foot front.',
        nl: 'Buig en wissel: links voor. Buig en wissel: rechts voor.',
        ru: 'Плие, смена: впереди левая. Плие, смена: впереди правая.',
      },
      {
        en: 'Keep the change small, and your shoulders still.',
        nl: 'Houd de wissel klein en je schouders stil.',
        ru: 'Меняйте ноги без размаха, плечи спокойны.',
      },
    ],
    easier: {
      en: 'Change the feet in third with a small step on a low rise, without jumping.',
      nl: 'Wissel je voeten in de derde met een stapje op lage halve teen, zonder sprong.',
      ru: 'Меняйте ноги в третьей позиции шажком на низких полупальцах, без прыжка.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainSteps(stand.third, [stand.third, mirror(stand.third)].map(createShortChangement)),
        maxPlie: 32,
        maxRise: 0.48,
        poster: 1.6,
      },
      setup: {
        en: 'Stand in third, right foot in front, arms low and round.',
        nl: 'Sta in de derde, rechtervoet voor, armen laag en rond.',
        ru: 'Встаньте в третью, правая впереди, руки округлены внизу.',
      },
      cues: ['same', 'same'],
      lesson: {
        watch: {
          say: {
            en: 'Changement means change. It is a jump, but we change the feet on a low rise.',
            nl: 'Changement betekent wissel. Het is een sprong, maar wij wisselen op lage halve teen.',
            ru: 'Шанжман значит перемена. Это прыжок, но мы сменим ноги на низких полупальцах.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 1.6,
              say: {
                en: 'From a small plié, stretch the knees and lift the heels a little.',
                nl: 'Strek vanuit een kleine plié je knieën en til je hielen iets op.',
                ru: 'Из небольшого плие вытяните колени и приподнимите пятки.',
              },
            },
            {
              count: 2.4,
              say: {
                en: 'Bring the right foot beside the left.',
                nl: 'Zet je rechtervoet naast je linker.',
                ru: 'Поставьте правую стопу рядом с левой.',
              },
            },
            {
              count: 3.2,
              say: {
                en: 'Tuck it behind, and lower into plié. Now the left is in front.',
                nl: 'Zet hem achter en zak in plié. Nu staat links voor.',
                ru: 'Уберите её назад и опуститесь в плие. Теперь впереди левая.',
              },
            },
          ],
        },
        mistake: { count: 3.2, pose: { ...mirror(stand.third), plie: 32, ...twistedTrunk } },
      },
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 1.5,
      keys: createSideToSideKeys(jumpStep.changement, stand.fifth),
    },
  },
];
