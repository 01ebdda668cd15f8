import type { ExerciseEntry } from '../../entry';
import { arm, at, mirror, stand, through } from '../../poses';
import { applyArms, createCouDePied, createLowRetire, createRetire, firstHandsOnHips } from '../barre/poses';

const couDePied = createCouDePied(firstHandsOnHips, 'front');
const retire = createRetire(firstHandsOnHips, 'front');
const third = applyArms(stand.third, arm.onHip);
const thirdRightBehind = mirror(third);
const passing = createRetire(third, 'side');

export const RETIRE_LESSONS: ExerciseEntry[] = [
  {
    id: 'retire-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    title: { en: 'Lesson: retiré', nl: 'Uitleg: retiré', ru: 'Урок: ретире' },
    termIds: ['retire', 'cou-de-pied', 'first-position'],
    setup: {
      en: 'Stand tall in first, left hand on a chair or wall.',
      nl: 'Sta lang in de eerste, linkerhand op een stoel of aan de muur.',
      ru: 'Вытянитесь в первой позиции, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Retiré means drawn up. Watch the toes climb the standing leg. One day you will turn a pirouette in this shape.',
          nl: 'Retiré betekent opgetrokken. Kijk hoe de tenen langs het standbeen klimmen. In deze houding draai je later een pirouette.',
          ru: 'Ретире значит подтянутый. Смотрите, как носок поднимается по опорной ноге. В этой позе потом делают пируэт.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            say: {
              en: 'Peel the right foot up to the ankle.',
              nl: 'Rol je rechtervoet op naar je enkel.',
              ru: 'Поднимите правую стопу к щиколотке.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Draw the toes up the shin, with the knee opening sideways.',
              nl: 'Trek je tenen langs je scheen op. Je knie opent opzij.',
              ru: 'Ведите носок вверх по голени, отводя колено в сторону.',
            },
          },
          {
            count: 3,
            guides: ['legLine'],
            say: {
              en: 'Stop just under the kneecap. Touch it, but do not lean on it.',
              nl: 'Stop net onder je knieschijf. Raak aan, maar leun er niet op.',
              ru: 'Остановитесь под самым коленом. Касайтесь, но не давите.',
            },
          },
          {
            count: 8,
            say: {
              en: 'Go down the same way, on a straight standing leg.',
              nl: 'Ga langs dezelfde weg omlaag, je standbeen gestrekt.',
              ru: 'Спуститесь тем же путём. Опорная нога прямая.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: { ...retire, pelvis: { right: -16 }, lowerBack: { right: 20 } },
        guides: ['hipLine'],
        say: {
          en: 'The hip likes to hitch up with the knee. Do not let it.',
          nl: 'Je heup wil met je knie mee omhoog. Laat dat niet toe.',
          ru: 'Таз норовит подняться за коленом. Не позволяйте ему.',
        },
        correction: {
          en: 'Drop that hip until both are level, even if the foot is lower.',
          nl: 'Laat die heup zakken, ook als je voet dan lager komt.',
          ru: 'Выровняйте таз, даже если стопа окажется ниже.',
        },
      },
      practice: {
        guides: ['hipLine'],
        say: { en: 'Draw it up with me.', nl: 'Trek met me mee op.', ru: 'Поднимаем вместе.' },
      },
    },
    cues: [
      {
        en: 'Ankle, shin, knee, and stay.',
        nl: 'Enkel, scheen, knie, en blijf.',
        ru: 'Щиколотка, голень, колено, стоим.',
      },
      {
        en: 'Slide down, and into first.',
        nl: 'Glijd omlaag, naar de eerste.',
        ru: 'Скользим вниз, в первую позицию.',
      },
      { en: 'Up again, over level hips.', nl: 'Weer op, met rechte heupen.', ru: 'Снова вверх, таз держим ровно.' },
      {
        en: 'The foot lowers, and you grow.',
        nl: 'Je voet zakt, en jij groeit.',
        ru: 'Стопа опускается, а вы растёте.',
      },
    ],
    easier: {
      en: 'Draw the toes only halfway up the shin.',
      nl: 'Trek je tenen maar tot halverwege je scheen op.',
      ru: 'Поднимайте носок только до середины голени.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 3,
      keys: [
        at(0, firstHandsOnHips),
        through(1, couDePied),
        through(2, createLowRetire(firstHandsOnHips, 'front')),
        at(3, retire, { hold: 1.5 }),
        through(6.5, couDePied),
        at(7.5, firstHandsOnHips, { hold: 0.5 }),
      ],
    },
  },
  {
    id: 'passe-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    title: { en: 'Lesson: passé', nl: 'Uitleg: passé', ru: 'Урок: пассе' },
    termIds: ['passe', 'retire', 'third-position'],
    setup: {
      en: 'Third position, right foot in front. Left hand on a chair or wall.',
      nl: 'Derde positie, rechtervoet voor. Linkerhand op een stoel of aan de muur.',
      ru: 'Третья позиция, правая впереди. Левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Passé means passed. Retiré is the shape, and passé the journey through it. Watch the front foot become the back one.',
          nl: 'Passé betekent gepasseerd. Retiré is de houding, passé de weg erdoor. Kijk hoe de voorste voet de achterste wordt.',
          ru: 'Пассе значит проходящий. Ретире — это поза, а пассе — путь через неё. Смотрите, как передняя нога становится задней.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 0.75,
            view: 'feet',
            say: {
              en: 'The right foot starts up the front of the leg.',
              nl: 'Je rechtervoet gaat voorlangs je been omhoog.',
              ru: 'Правая стопа поднимается по ноге спереди.',
            },
          },
          {
            count: 2,
            guides: ['legLine'],
            say: {
              en: 'At the top, the toes pass the side of the knee.',
              nl: 'Bovenaan passeren je tenen de zijkant van je knie.',
              ru: 'Наверху носок проходит сбоку от колена.',
            },
          },
          {
            count: 4,
            view: { yaw: -24, pitch: 12, closeUp: 'feet' },
            say: {
              en: 'Slide down behind the calf, and close at the back.',
              nl: 'Glijd achter je kuit omlaag en sluit achter.',
              ru: 'Спуститесь за икрой и закройте ногу назад.',
            },
          },
          {
            count: 8,
            say: {
              en: 'To return, go up behind, past the knee, and down in front.',
              nl: 'Terug ga je achterlangs op, langs je knie, en voor omlaag.',
              ru: 'Обратно: вверх сзади, мимо колена и вниз спереди.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...passing, rightLeg: { ...passing.rightLeg, toward: 0, turnout: -8 } },
        view: { yaw: -24 },
        guides: ['legLine'],
        say: {
          en: 'Do not let the knee swing inwards as the foot passes.',
          nl: 'Laat je knie bij het passeren niet naar binnen draaien.',
          ru: 'Не заворачивайте колено внутрь, пока переводите стопу.',
        },
        correction: {
          en: 'Hold the thigh open like a door. Only the foot changes sides.',
          nl: 'Houd je bovenbeen open als een deur. Alleen je voet wisselt.',
          ru: 'Бедро раскрыто, как дверь. Место меняет только стопа.',
        },
      },
      practice: {
        say: {
          en: 'Right foot in front, and join me.',
          nl: 'Rechtervoet voor, en doe mee.',
          ru: 'Правая впереди, и начинаем.',
        },
      },
    },
    cues: [
      {
        en: 'Up the front, pass, close behind.',
        nl: 'Voorlangs op, passeer, sluit achter.',
        ru: 'Вверх спереди, перевели, закрыли назад.',
      },
      {
        en: 'Up the back, pass, close in front.',
        nl: 'Achterlangs op, passeer, sluit voor.',
        ru: 'Вверх сзади, перевели, закрыли вперёд.',
      },
      {
        en: 'Again, knee wide, and to the back.',
        nl: 'Nog eens, knie wijd, en naar achteren.',
        ru: 'Ещё раз, колено в сторону, и назад.',
      },
      {
        en: 'Last one, and home to the front.',
        nl: 'De laatste, en weer terug naar voren.',
        ru: 'Последний раз, и возвращаемся вперёд.',
      },
    ],
    easier: {
      en: 'Pass the foot at the height of your calf.',
      nl: 'Laat je voet op kuithoogte passeren.',
      ru: 'Переводите стопу на высоте икры.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 2,
      keys: [
        at(0, third),
        through(0.75, createCouDePied(third, 'front')),
        at(2, passing),
        through(3.25, createCouDePied(third, 'back')),
        at(4, thirdRightBehind),
        through(4.75, createCouDePied(third, 'back')),
        at(6, passing),
        through(7.25, createCouDePied(third, 'front')),
      ],
    },
  },
];
