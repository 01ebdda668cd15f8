import type { ExerciseEntry } from '../../entry';
import {
  at,
  chainSteps,
  createRightLegPose,
  leg,
  link,
  retireOnDemiPointe,
  step,
  turnStep,
  type Step,
} from '../../poses';
import { supportedBalance } from '../centre/phrases';
import { fifthPreparation } from '../centre/poses';

/** Eight counts from and to `fifthPreparation`. */
function createPirouetteAndTendu(degrees: number): Step[] {
  return [
    link(1),
    turnStep.pirouetteFromFifth(degrees),
    step('tendu', 3, [at(1.25, createRightLegPose(leg.tendu('side'))), at(2.5, fifthPreparation)]),
  ];
}

export const PIROUETTE_LESSONS: ExerciseEntry[] = [
  {
    id: 'pirouette-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: pirouette', nl: 'Uitleg: pirouette', ru: 'Урок: пируэт' },
    termIds: ['pirouette', 'releve', 'retire', 'spotting', 'tendu', 'en-dehors', 'fifth-position'],
    setup: {
      en: 'Fifth, right foot in front. Right arm rounded, left wide.',
      nl: 'Vijfde, rechtervoet voor. Rechterarm rond, linker opzij.',
      ru: 'Пятая, правая нога впереди. Правая рука округлена, левая в стороне.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Pirouette means a spinning top. It is a balance that turns. Watch the balance alone, and then with the turn.',
          nl: 'Pirouette betekent tol. Het is een balans die draait. Kijk eerst naar de balans alleen, en dan met de draai.',
          ru: 'Пируэт значит волчок. Это равновесие с поворотом. Смотрите: сначала только равновесие, потом с поворотом.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            say: {
              en: 'Bend on both feet, with your heels down and shoulders square.',
              nl: 'Buig op beide voeten, hielen neer en schouders recht.',
              ru: 'Плие на двух ногах. Пятки на полу, плечи ровно.',
            },
          },
          {
            count: 3.75,
            say: {
              en: 'Push up, right toes to the knee, and close the arms.',
              nl: 'Duw omhoog, rechtertenen naar je knie, en sluit je armen.',
              ru: 'Толчок вверх, правый носок к колену, руки собраны.',
            },
          },
          {
            count: 10.55,
            say: {
              en: 'To turn, do the same, and follow your right knee.',
              nl: 'Voor de draai doe je hetzelfde: volg je rechterknie.',
              ru: 'В повороте всё так же: идите за правым коленом.',
            },
          },
          {
            count: 11.75,
            say: {
              en: 'Spot the front, and arrive before you come down.',
              nl: 'Spot naar voren, en kom rond voordat je zakt.',
              ru: 'Найдите точку и довернитесь, не опуская пятку.',
            },
          },
        ],
      },
      mistake: {
        count: 3.75,
        pose: {
          ...retireOnDemiPointe,
          pelvis: { forward: -8 },
          lowerBack: { forward: -14 },
          upperBack: { forward: -12 },
          head: { forward: -8 },
        },
        view: 'otherSide',
        guides: ['plumbLine'],
        say: {
          en: 'Do not throw your shoulders back. You will fall out backwards.',
          nl: 'Gooi je schouders niet naar achteren. Dan val je achterover.',
          ru: 'Не откидывайте плечи: вас потянет назад.',
        },
        correction: {
          en: 'Close your ribs, and stay over the ball of the standing foot.',
          nl: 'Sluit je ribben en blijf boven de bal van je standvoet.',
          ru: 'Соберите рёбра и оставайтесь над подушечкой опорной стопы.',
        },
      },
      practice: {
        say: {
          en: 'Try it. Half a turn is a fine start.',
          nl: 'Nu jij. Een halve draai is al mooi.',
          ru: 'Пробуем. Для начала хватит и половины.',
        },
      },
    },
    cues: [
      {
        en: 'Bend, and balance. Close behind, point, and in front.',
        nl: 'Buig, en balans. Sluit achter, strek, en voor.',
        ru: 'Плие, и стоим. Закрыли назад, тандю, вперёд.',
      },
      {
        en: 'Now bend, and turn. Close, and change feet.',
        nl: 'Nu buigen, en draai. Sluit en wissel.',
        ru: 'Теперь плие, и поворот. Закрыли, сменили.',
      },
      {
        en: 'The balance again, straight up.',
        nl: 'Weer de balans, recht omhoog.',
        ru: 'Снова равновесие, точно вверх.',
      },
      {
        en: 'And the turn. Find me with your eyes. Well done.',
        nl: 'En de draai. Vind mij met je blik. Goed zo.',
        ru: 'И поворот. Взгляд на меня. Молодец.',
      },
    ],
    easier: {
      en: 'Hold a chair, and learn the balance on a low rise, without the turn.',
      nl: 'Houd een stoel vast en leer de balans op een lage halve teen, zonder draai.',
      ru: 'Держитесь за стул и учите равновесие на низких полупальцах, без поворота.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      ...chainSteps(fifthPreparation, [...createPirouetteAndTendu(0), ...createPirouetteAndTendu(360)]),
      repeats: 2,
      view: 'front',
      poster: 3.75,
    },
    easierVariant: {
      cautions: [],
      movement: supportedBalance,
      setup: {
        en: 'Third, right foot in front, left hand on a chair or wall.',
        nl: 'Derde, rechtervoet voor, linkerhand op een stoel of aan de muur.',
        ru: 'Третья позиция, правая впереди, левая рука на стуле или стене.',
      },
      lesson: {
        watch: {
          say: {
            en: 'Pirouette means a spinning top. Inside every pirouette is a quiet balance, and that is what we will learn.',
            nl: 'Pirouette betekent tol. In elke pirouette zit een stille balans, en die gaan wij leren.',
            ru: 'Пируэт значит волчок. В основе любого пируэта лежит спокойное равновесие. Его мы и разучим.',
          },
        },
        breakdown: {
          holds: [
            {
              count: 2,
              say: {
                en: 'Bend a little on both feet, with your shoulders square.',
                nl: 'Buig een beetje op beide voeten, met rechte schouders.',
                ru: 'Чуть присядьте на двух ногах, плечи ровно.',
              },
            },
            {
              count: 3.75,
              say: {
                en: 'Rise halfway, and bring the right toes to the shin.',
                nl: 'Kom half omhoog en breng je rechtertenen naar je scheenbeen.',
                ru: 'Поднимитесь невысоко, правый носок к голени.',
              },
            },
            {
              count: 5,
              say: {
                en: 'Close softly behind. A tendu brings the foot to the front again.',
                nl: 'Sluit zacht achter. Met een tendu komt je voet weer voor.',
                ru: 'Мягко закройте назад. Через тандю нога вернётся вперёд.',
              },
            },
          ],
        },
        practice: {
          say: { en: 'Let us balance four times.', nl: 'We balanceren vier keer.', ru: 'Постоим так четыре раза.' },
        },
      },
      cues: [
        'same',
        {
          en: 'Bend, and up. Be still, then close.',
          nl: 'Buig, en omhoog. Sta stil, en sluit.',
          ru: 'Плие, и вверх. Замерли, закрыли.',
        },
        'same',
        {
          en: 'Last one, with your eyes on one spot.',
          nl: 'De laatste, met je blik op één punt.',
          ru: 'Последний раз, взгляд в одну точку.',
        },
      ],
    },
  },
];
