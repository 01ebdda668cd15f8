import type { ExerciseEntry } from '../../entry';
import { arm, arms, chainSteps, jumpStep, plieRightFront, stand, type Pose } from '../../poses';
import { PROFILE_VIEW } from '../barre/poses';
import { createStandingBeats } from '../jumps/easierSteps';
import { createTwoJumpKeys } from '../jumps/poses';

const hunchedTrunk: Partial<Pose> = {
  pelvis: { forward: 10 },
  upperBack: { forward: 26 },
  head: { forward: 32 },
  ...arms({ ...arm.low, inRoom: true, shrug: 0.7 }),
};

export const ENTRECHAT_LESSONS: ExerciseEntry[] = [
  {
    id: 'entrechat-lesson',
    kind: 'lesson',
    level: 'advanced',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Lesson: entrechat quatre', nl: 'Uitleg: entrechat quatre', ru: 'Урок: антраша катр' },
    termIds: ['entrechat', 'batterie', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'A well-crossed fifth, right foot in front, arms low.',
      nl: 'Een goed gekruiste vijfde, rechtervoet voor, armen laag.',
      ru: 'Плотная пятая позиция, правая впереди, руки внизу.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Entrechat means interwoven. In one jump, the front foot beats behind and returns.',
          nl: 'Entrechat betekent gevlochten. In één sprong slaat je voorste voet achter en terug.',
          ru: 'Антраша значит переплетённый. За один прыжок нога заносится назад и возвращается.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.36,
            guides: ['legLine'],
            say: {
              en: 'Jump straight up, and open both legs a little, sideways.',
              nl: 'Spring recht omhoog en open beide benen een beetje, opzij.',
              ru: 'Прыгните прямо вверх и чуть раскройте ноги в стороны.',
            },
          },
          {
            count: 1.5,
            guides: ['legLine'],
            say: {
              en: 'Cross from the thighs, with the right behind. That is the beat.',
              nl: 'Kruis vanuit je bovenbenen, met rechts achter. Dat is de slag.',
              ru: 'Скрестите их от бедра, правая сзади. Это и есть заноска.',
            },
          },
          {
            count: 1.64,
            guides: ['legLine'],
            say: {
              en: 'The legs rebound, still straight.',
              nl: 'Je benen veren open, nog gestrekt.',
              ru: 'Ноги отскакивают, колени прямые.',
            },
          },
          {
            count: 2,
            view: 'feet',
            say: {
              en: 'Land in plié, with the right in front again.',
              nl: 'Land in plié, met rechts weer voor.',
              ru: 'Приземлитесь в плие, правая снова впереди.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...plieRightFront, ...hunchedTrunk },
        view: PROFILE_VIEW,
        guides: ['plumbLine'],
        say: {
          en: 'Do not hunch over to see whether your feet have crossed.',
          nl: 'Duik niet in elkaar om te zien of je voeten wel kruisen.',
          ru: 'Не сутультесь, чтобы проверить, скрестились ли стопы.',
        },
        correction: {
          en: 'Look ahead, with quiet shoulders and a tall back.',
          nl: 'Kijk vooruit, met rustige schouders en een lange rug.',
          ru: 'Смотрите вперёд, опустите плечи и держите спину прямой.',
        },
      },
      practice: {
        say: {
          en: 'Four with me, one at a time.',
          nl: 'Vier samen, één voor één.',
          ru: 'Четыре раза вместе, по одному.',
        },
      },
    },
    cues: [
      {
        en: 'Plié, back, front, and stretch. Again: back, front, stretch.',
        nl: 'Plié, achter, voor, en strek. Weer: achter, voor, strek.',
        ru: 'Плие, назад, вперёд, и встали. Снова: назад, вперёд.',
      },
      {
        en: 'Both legs beat equally. Keep it small and quick.',
        nl: 'Beide benen slaan evenveel. Klein en snel werkt het best.',
        ru: 'Обе ноги работают поровну. Мелко и быстро.',
      },
    ],
    easier: {
      en: 'Mark the beats along the floor in third, closing behind and in front, and finish with a rise.',
      nl: 'Markeer de slagen over de vloer in de derde, achter en voor, en eindig op de halve teen.',
      ru: 'Наметьте заноску по полу в третьей позиции, назад и вперёд, и закончите подъёмом на полупальцы.',
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainSteps(stand.third, [createStandingBeats(stand.third)]),
        maxRise: 0.48,
        maxPlie: 32,
        poster: 1,
      },
      setup: {
        en: 'Third position, right foot in front, arms low.',
        nl: 'Derde positie, rechtervoet voor, armen laag.',
        ru: 'Третья позиция, правая впереди, руки внизу.',
      },
      cues: [
        {
          en: 'Out, behind, out, in front. Rise, and lower.',
          nl: 'Uit, achter, uit, voor. Kom op, en zak.',
          ru: 'Открыли, назад, открыли, вперёд. Вверх, и вниз.',
        },
        {
          en: 'Slide out lightly, and close from the thigh. And up.',
          nl: 'Schuif licht uit en sluit vanuit je bovenbeen. En op.',
          ru: 'Открывайте легко, закрывайте от бедра. И вверх.',
        },
      ],
      lesson: {
        watch: {
          say: {
            en: 'Entrechat means interwoven. We trace its beats on the floor: behind, then in front.',
            nl: 'Entrechat betekent gevlochten. Wij doen de slagen over de vloer: achter, dan voor.',
            ru: 'Антраша значит переплетённый. Мы наметим заноску по полу: назад, потом вперёд.',
          },
        },
        breakdown: {
          view: 'feet',
          holds: [
            {
              count: 1,
              say: {
                en: 'Slide the right foot out to the side.',
                nl: 'Schuif je rechtervoet rustig opzij.',
                ru: 'Мягко отведите правую ногу в сторону.',
              },
            },
            {
              count: 2,
              say: {
                en: 'Close it behind, with straight knees. That is the beat.',
                nl: 'Sluit hem achter, met gestrekte knieën. Dat is de slag.',
                ru: 'Закройте её назад, колени прямые. Это и есть заноска.',
              },
            },
            {
              count: 4,
              say: {
                en: 'Open again, and close in front in a small plié.',
                nl: 'Open weer en sluit voor, in een kleine plié.',
                ru: 'Снова откройте и закройте вперёд, в небольшое плие.',
              },
            },
            {
              count: 5,
              view: 'front',
              say: {
                en: 'Rise, with the legs pressed together.',
                nl: 'Kom omhoog, met je benen tegen elkaar.',
                ru: 'Поднимитесь, прижав ноги друг к другу.',
              },
            },
          ],
        },
        mistake: { count: 4, pose: { ...stand.third, plie: 32, ...hunchedTrunk } },
        practice: {
          say: { en: 'Trace it with me, twice.', nl: 'Doe het twee keer met me mee.', ru: 'Наметим вместе, два раза.' },
        },
      },
    },
    music: { style: 'polka', bpm: 80 },
    movement: { counts: 8, repeats: 2, view: 'front', poster: 1.5, keys: createTwoJumpKeys(jumpStep.entrechat) },
  },
];
