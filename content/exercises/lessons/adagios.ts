import type { ExerciseEntry, Translations } from '../../entry';
import type { LessonHold } from '../../lesson';
import type { Movement } from '../../movement/movement';
import { at, leg, through, type Pose } from '../../poses';
import {
  createCouDePied,
  createExtension,
  createLowRetire,
  createRetire,
  createTendu,
  firstArmsSide,
  firstHandsOnHips,
  PROFILE_VIEW,
} from '../barre/poses';
import { PROFILE_BARRE } from './views';

const tenduFront = createTendu(firstHandsOnHips, 'front');
const tenduSide = createTendu(firstArmsSide, 'side');
const couDePied = createCouDePied(firstArmsSide, 'front');

/** The right leg half unfolded to the side, with its thigh at `lift` degrees. */
function createHalfExtension(lift: number): Pose {
  return { ...firstArmsSide, rightLeg: leg.attitude(70, lift) };
}

/** The right leg rises to `lift` degrees at the side, and folds to `folded`. */
function createEnveloppeKeys(lift: number, folded: Pose): Movement['keys'] {
  return [
    at(0, firstArmsSide),
    through(1, tenduSide),
    at(2.75, createExtension(firstArmsSide, 'side', lift), { hold: 0.5 }),
    through(4.25, createHalfExtension(lift + 2)),
    at(5.5, folded),
    through(7.1, couDePied),
  ];
}

/** `arrivalText` says where the toes meet the standing leg. */
function createEnveloppeHolds(arrivalText: Translations): LessonHold[] {
  return [
    {
      count: 2.75,
      say: {
        en: 'Slide the right leg to the side, and lift it straight.',
        nl: 'Schuif je rechterbeen opzij en til het gestrekt op.',
        ru: 'Выведите правую ногу в сторону и поднимите её прямой.',
      },
    },
    {
      count: 4.25,
      say: {
        en: 'Keep the knee up, and fold the lower leg in.',
        nl: 'Houd je knie hoog en vouw je onderbeen in.',
        ru: 'Удерживая колено, сгибайте ногу к себе.',
      },
    },
    { count: 5.5, say: arrivalText },
    {
      count: 8,
      guides: [],
      say: {
        en: 'Only now does the thigh lower, as the foot slides down.',
        nl: 'Nu pas zakt je bovenbeen, terwijl je voet omlaag glijdt.',
        ru: 'Лишь теперь бедро опускается, и стопа скользит вниз.',
      },
    },
  ];
}

export const ADAGIO_LESSONS: ExerciseEntry[] = [
  {
    id: 'releve-lent-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Lesson: relevé lent', nl: 'Uitleg: relevé lent', ru: 'Урок: релеве лян' },
    termIds: ['releve-lent', 'tendu', 'first-position'],
    setup: {
      en: 'Left hand on a chair or wall, and the feet in first.',
      nl: 'Linkerhand op een stoel of aan de muur, je voeten in de eerste.',
      ru: 'Левая рука на стуле или стене, стопы в первой позиции.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Relevé lent means raised slowly. Here it is the leg that rises, and the standing heel stays down. Watch: no swing at all.',
          nl: 'Relevé lent betekent langzaam geheven. Hier gaat je been omhoog, en je standhiel blijft staan. Kijk: zonder enige zwaai.',
          ru: 'Релеве лян — медленный подъём. Здесь поднимается нога, а опорная пятка стоит на полу. Смотрите: никакого маха.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.25,
            say: {
              en: 'Slide the right foot to a tendu in front.',
              nl: 'Schuif je rechtervoet naar een tendu voor.',
              ru: 'Выведите правую ногу вперёд на носок.',
            },
          },
          {
            count: 3.5,
            guides: ['legLine'],
            say: {
              en: 'Reach further, until the leg floats up. Low is plenty.',
              nl: 'Reik verder, tot je been opzweeft. Laag is ruim genoeg.',
              ru: 'Тяните её дальше, пока не всплывёт. Высоко не нужно.',
            },
          },
          {
            count: 3.5,
            view: PROFILE_VIEW,
            guides: ['plumbLine'],
            say: {
              en: 'Firm your belly, and keep breathing.',
              nl: 'Span je buik licht aan en adem door.',
              ru: 'Подтяните живот и продолжайте дышать.',
            },
          },
          {
            count: 8,
            say: {
              en: 'Lower just as slowly, touch with the toes, and close.',
              nl: 'Zak net zo langzaam, raak de vloer met je tenen, en sluit.',
              ru: 'Так же медленно опустите ногу на носок и закройте.',
            },
          },
        ],
      },
      mistake: {
        count: 3.5,
        pose: {
          ...createExtension(firstHandsOnHips, 'front', 58),
          pelvis: { forward: -20 },
          head: { forward: 14 },
          plie: 18,
        },
        view: PROFILE_VIEW,
        guides: ['plumbLine'],
        say: {
          en: 'Do not lean back to lever the leg up.',
          nl: 'Leun niet achterover om je been omhoog te krijgen.',
          ru: 'Не откидывайтесь назад, чтобы поднять ногу.',
        },
        correction: {
          en: 'Stay over a straight standing leg, and settle for less height.',
          nl: 'Blijf boven een gestrekt standbeen en til liever minder hoog.',
          ru: 'Стойте над прямой опорной ногой, пусть высота будет меньше.',
        },
      },
      practice: {
        say: { en: 'Lift it with me, unhurried.', nl: 'Til mee op, zonder haast.', ru: 'Поднимем вместе, не спеша.' },
      },
    },
    cues: [
      { en: 'Slide out, and let it float.', nl: 'Schuif uit, en laat het zweven.', ru: 'На носок, и нога всплывает.' },
      {
        en: 'Slowly to the floor, and close.',
        nl: 'Langzaam naar de vloer, en sluit.',
        ru: 'Медленно на пол, и закрыли.',
      },
      {
        en: 'Again: think long, not high.',
        nl: 'Nog eens: denk lang, niet hoog.',
        ru: 'Ещё раз: в длину, а не в высоту.',
      },
      { en: 'Set it down like a feather.', nl: 'Leg het neer als een veertje.', ru: 'Опустите её, как пёрышко.' },
    ],
    easier: {
      en: 'Lift the toes only a hand’s width from the floor.',
      nl: 'Til je tenen maar een handbreed van de vloer.',
      ru: 'Поднимайте носок лишь на ладонь от пола.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: PROFILE_BARRE,
      view: { yaw: -76, pitch: 3 },
      poster: 3.5,
      keys: [
        at(0, firstHandsOnHips),
        through(1.25, tenduFront),
        at(3.5, createExtension(firstHandsOnHips, 'front', 50), { hold: 1 }),
        through(6.75, tenduFront),
      ],
    },
  },
  {
    id: 'developpe-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Lesson: développé', nl: 'Uitleg: développé', ru: 'Урок: девлоппе' },
    termIds: ['developpe', 'retire', 'tendu', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall, right arm out.',
      nl: 'Eerste positie, linkerhand op een stoel of aan de muur, rechterarm opzij.',
      ru: 'Первая позиция, левая рука на стуле или стене, правая в стороне.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Développé means unfolded. Watch the leg draw up and open like a fern. It can go front or back too, but we begin to the side.',
          nl: 'Développé betekent ontvouwd. Kijk hoe het been zich opent als een varen. Het kan ook voor of achter, maar wij beginnen opzij.',
          ru: 'Девлоппе значит развёрнутый. Нога раскрывается, как лист папоротника. Можно и вперёд, и назад, но мы начнём в сторону.',
        },
      },
      breakdown: {
        guides: ['legLine'],
        holds: [
          {
            count: 2,
            say: {
              en: 'Draw the right toes up the leg, towards retiré.',
              nl: 'Trek je rechtertenen langs je been op, richting retiré.',
              ru: 'Ведите правый носок вверх по ноге, к ретире.',
            },
          },
          {
            count: 3.25,
            say: {
              en: 'Leave the knee where it is, and open the lower leg.',
              nl: 'Laat je knie waar hij is en open je onderbeen.',
              ru: 'Оставьте колено на месте и раскрывайте голень.',
            },
          },
          {
            count: 4.5,
            say: {
              en: 'Stretch all the way, out through the toes.',
              nl: 'Strek helemaal, tot in je tenen.',
              ru: 'Дотяните ногу до самых кончиков пальцев.',
            },
          },
          {
            count: 8,
            guides: [],
            say: {
              en: 'Lower the straight leg to a tendu, and close.',
              nl: 'Laat je gestrekte been zakken naar tendu, en sluit.',
              ru: 'Опустите прямую ногу на носок и закройте.',
            },
          },
        ],
      },
      mistake: {
        count: 3.25,
        pose: { ...firstArmsSide, rightLeg: { ...leg.extended(70, 38), knee: 24, point: 0.7 } },
        guides: ['legLine'],
        say: {
          en: 'Do not let the thigh sink while the leg opens.',
          nl: 'Laat je bovenbeen niet zakken terwijl je been opent.',
          ru: 'Не роняйте бедро, пока нога раскрывается.',
        },
        correction: {
          en: 'Choose a knee height that you can keep, and lift the foot from there.',
          nl: 'Kies een kniehoogte die je kunt houden en til je voet van daaruit op.',
          ru: 'Выберите высоту колена, которую удержите, и поднимайте только голень.',
        },
      },
      practice: {
        say: { en: 'Now unfold with me.', nl: 'Ontvouw nu met me mee.', ru: 'Теперь раскрываем вместе.' },
      },
    },
    cues: [
      {
        en: 'Draw up the leg, and unfold.',
        nl: 'Trek op langs je been, en ontvouw.',
        ru: 'Носок вверх по ноге, и раскрываем.',
      },
      {
        en: 'Stretch, lower it long, and close.',
        nl: 'Strek, laat lang zakken, en sluit.',
        ru: 'Дотянули, опустили прямую, закрыли.',
      },
      {
        en: 'Up again. The knee stays there.',
        nl: 'Weer op. Je knie blijft op zijn plek.',
        ru: 'Снова вверх. Колено остаётся на месте.',
      },
      {
        en: 'Show the line, and gently down.',
        nl: 'Laat de lijn zien, en rustig neer.',
        ru: 'Покажите линию, и спокойно вниз.',
      },
    ],
    easier: {
      en: 'Draw the foot only to the shin, and unfold it to the floor.',
      nl: 'Trek je voet maar tot je scheen op en ontvouw naar de vloer.',
      ru: 'Поднимайте стопу лишь до голени и раскрывайте ногу носком в пол.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 4.5,
      keys: [
        at(0, firstArmsSide),
        through(0.8, couDePied),
        through(2, { ...firstArmsSide, rightLeg: leg.toeAt(0.65, 'side') }),
        through(3.25, createHalfExtension(59)),
        at(4.5, createExtension(firstArmsSide, 'side', 59), { hold: 0.75 }),
        through(7, tenduSide),
      ],
    },
  },
  {
    id: 'enveloppe-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: { en: 'Lesson: enveloppé', nl: 'Uitleg: enveloppé', ru: 'Урок: анвелоппе' },
    termIds: ['enveloppe', 'releve-lent', 'retire', 'first-position'],
    setup: {
      en: 'Stand in first, left hand on a chair or wall. Open the right arm.',
      nl: 'Sta in de eerste, linkerhand op een stoel of aan de muur. Open je rechterarm.',
      ru: 'Первая позиция, левая рука на стуле или стене. Правую откройте.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Enveloppé means wrapped. It is a développé played backwards. Watch the leg go out straight, and come home folded.',
          nl: 'Enveloppé betekent ingevouwen: een développé achterstevoren. Kijk hoe het been gestrekt weggaat en gevouwen terugkomt.',
          ru: 'Анвелоппе значит свёрнутый. Это девлоппе наоборот. Смотрите: нога уходит прямой, а возвращается согнутой.',
        },
      },
      breakdown: {
        guides: ['legLine'],
        holds: createEnveloppeHolds({
          en: 'The toes arrive at the standing knee, in retiré.',
          nl: 'Je tenen komen bij de knie van je standbeen, in retiré.',
          ru: 'Носок приходит к опорному колену, в ретире.',
        }),
      },
      mistake: {
        count: 4.25,
        pose: { ...firstArmsSide, rightLeg: { ...leg.extended(70, 34), knee: 50, point: 0.5 } },
        guides: ['legLine'],
        say: {
          en: 'Do not let the leg collapse as soon as the knee bends.',
          nl: 'Laat je been niet inzakken zodra je knie buigt.',
          ru: 'Не бросайте ногу вниз, как только согнулось колено.',
        },
        correction: {
          en: 'Imagine the knee rests on a shelf until the foot is in.',
          nl: 'Stel je voor dat je knie op een plank ligt tot je voet er is.',
          ru: 'Колено будто лежит на полке, пока стопа не придёт к ноге.',
        },
      },
      practice: {
        say: { en: 'Fold it in with me.', nl: 'Vouw met me mee in.', ru: 'Сворачиваем вместе.' },
      },
    },
    cues: [
      {
        en: 'Out along the floor, and lift.',
        nl: 'Over de vloer naar buiten, en til op.',
        ru: 'По полу в сторону, и поднимаем.',
      },
      {
        en: 'Fold to the knee, and slide down.',
        nl: 'Vouw naar je knie, en glijd omlaag.',
        ru: 'Сгибаем к колену, и скользим вниз.',
      },
      {
        en: 'A long leg rises once more.',
        nl: 'Nog eens gaat je lange been op.',
        ru: 'Ещё раз поднимаем длинную ногу.',
      },
      { en: 'Gather it in, and close.', nl: 'Haal het naar je toe, en sluit.', ru: 'Собираем её к себе, и закрываем.' },
    ],
    easier: {
      en: 'Lift the leg low, and fold it in to the shin.',
      nl: 'Til je been laag op en vouw het in naar je scheen.',
      ru: 'Поднимайте ногу невысоко и приводите носок к голени.',
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createEnveloppeKeys(50, createLowRetire(firstArmsSide, 'side')) },
      setup: 'same',
      cues: [
        'same',
        {
          en: 'Fold to the shin, and slide down.',
          nl: 'Vouw naar je scheen, en glijd omlaag.',
          ru: 'Сгибаем к голени, и скользим вниз.',
        },
        'same',
        'same',
      ],
      lesson: {
        breakdown: {
          holds: createEnveloppeHolds({
            en: 'The toes arrive halfway up the standing shin.',
            nl: 'Je tenen komen halverwege je scheenbeen.',
            ru: 'Носок приходит к середине опорной голени.',
          }),
        },
        mistake: { pose: { ...firstArmsSide, rightLeg: { ...leg.extended(60, 22), knee: 44, point: 0.2 } } },
      },
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 4.25,
      keys: createEnveloppeKeys(66, createRetire(firstArmsSide, 'side')),
    },
  },
];
