import type { ExerciseEntry } from '../../entry';
import { at, leg, through, type Pose } from '../../poses';
import { createSmallBeatOpening, createCouDePied, createTendu, firstHandsOnHips } from '../barre/poses';

const tenduSide = createTendu(firstHandsOnHips, 'side');
const couDePiedFront = createCouDePied(firstHandsOnHips, 'front');
const couDePiedBack = createCouDePied(firstHandsOnHips, 'back');
const beatOpening = createSmallBeatOpening(firstHandsOnHips);
const smallOpening: Pose = { ...beatOpening, rightLeg: { ...beatOpening.rightLeg, knee: 68 } };

export const FRAPPE_LESSONS: ExerciseEntry[] = [
  {
    id: 'frappe-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: [],
    title: { en: 'Lesson: frappé', nl: 'Uitleg: frappé', ru: 'Урок: фраппе' },
    termIds: ['frappe', 'cou-de-pied'],
    setup: {
      en: 'Left hand on a chair or wall, right foot in a tendu to the side.',
      nl: 'Linkerhand op een stoel of aan de muur, rechtervoet in tendu opzij.',
      ru: 'Левая рука на стуле или стене, правая нога в сторону на носок.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Frappé means struck. The foot darts out from the ankle, as quick as in a jump.',
          nl: 'Frappé betekent geslagen. De voet schiet weg van de enkel, zo snel als bij een sprong.',
          ru: 'Фраппе значит удар. Стопа выстреливает от щиколотки, быстро, как в прыжке.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            view: 'feet',
            say: {
              en: 'Bend the knee, and bring the foot in front of your ankle.',
              nl: 'Buig je knie en breng je voet voor je enkel.',
              ru: 'Согните колено и приведите стопу к щиколотке спереди.',
            },
          },
          {
            count: 1,
            guides: ['legLine'],
            say: {
              en: 'Notice where your thigh is. The knee will work like a hinge.',
              nl: 'Voel waar je bovenbeen is. Je knie werkt straks als een scharnier.',
              ru: 'Запомните, где бедро. Колено сработает как шарнир.',
            },
          },
          {
            count: 3,
            guides: ['footPath'],
            say: {
              en: 'Shoot the lower leg out, low, until the toes meet the floor.',
              nl: 'Schiet je onderbeen laag uit, tot je tenen de vloer raken.',
              ru: 'Выбросьте голень в сторону, низко, носком в пол.',
            },
          },
          {
            count: 3,
            guides: ['legLine'],
            say: {
              en: 'Stop it with your muscles. Never snap the knee.',
              nl: 'Rem af met je spieren. Laat je knie nooit doorklappen.',
              ru: 'Остановите ногу мышцами, без рывка в колене.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: {
          ...firstHandsOnHips,
          rightLeg: { ...leg.extended('side', 68), knee: 34, point: 0.3 },
          pelvis: { right: -6 },
        },
        exemptFrom: ['joints'],
        guides: ['legLine'],
        say: {
          en: 'If the thigh flies up, the strike turns into a kick.',
          nl: 'Vliegt je bovenbeen omhoog, dan wordt de slag een schop.',
          ru: 'Если бедро подлетает, вместо удара выходит пинок.',
        },
        correction: {
          en: 'Keep the thigh quiet, and aim at one spot on the floor.',
          nl: 'Houd je bovenbeen rustig en mik op één plek op de vloer.',
          ru: 'Держите бедро спокойно и цельтесь в одну точку на полу.',
        },
      },
      practice: {
        say: { en: 'Two strikes, with me.', nl: 'Twee slagen, met mij mee.', ru: 'Два удара, вместе со мной.' },
      },
    },
    cues: [
      {
        en: 'To the ankle. Wait for it, and strike.',
        nl: 'Naar je enkel. Wacht nog even, en sla.',
        ru: 'К щиколотке. Чуть подождали, и удар.',
      },
      {
        en: 'In again, thigh quiet, and strike.',
        nl: 'Weer in, je bovenbeen stil, en sla.',
        ru: 'Снова к ноге, бедро на месте, и удар.',
      },
    ],
    easier: {
      en: 'Open the leg smoothly, and add the speed later.',
      nl: 'Open je been vloeiend. De snelheid komt later.',
      ru: 'Открывайте ногу плавно, а скорость добавите потом.',
    },
    music: { style: 'polka', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 2,
      keys: [
        at(0, tenduSide),
        through(0.6, beatOpening),
        at(1, couDePiedFront, { hold: 1.55 }),
        through(2.75, beatOpening),
        at(3, tenduSide, { hold: 1 }),
      ],
    },
  },
  {
    id: 'petit-battement-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'frappe',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: [],
    title: { en: 'Lesson: petit battement', nl: 'Uitleg: petit battement', ru: 'Урок: пти батман' },
    termIds: ['petit-battement', 'cou-de-pied', 'first-position'],
    setup: {
      en: 'Begin in first, with the left hand on a chair or wall.',
      nl: 'Begin in de eerste, met je linkerhand op een stoel of aan de muur.',
      ru: 'Начните из первой позиции, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Petit battement means small beat. Watch the foot flit round the ankle.',
          nl: 'Petit battement betekent kleine slag. Kijk hoe de voet om de enkel heen tikt.',
          ru: 'Пти батман значит маленький удар. Смотрите, как стопа снуёт у щиколотки.',
        },
      },
      breakdown: {
        view: 'feet',
        holds: [
          {
            count: 1,
            say: {
              en: 'Lift the right foot to cou-de-pied in front.',
              nl: 'Til je rechtervoet naar cou-de-pied voor.',
              ru: 'Поднимите правую стопу на ку-де-пье спереди.',
            },
          },
          {
            count: 2,
            say: {
              en: 'Open from the knee, just enough to clear the standing leg.',
              nl: 'Open vanuit je knie, net genoeg om langs je standbeen te gaan.',
              ru: 'Отведите голень ровно настолько, чтобы обойти опорную ногу.',
            },
          },
          {
            count: 2.5,
            say: {
              en: 'Touch behind the ankle, at the same height.',
              nl: 'Tik achter je enkel, op dezelfde hoogte.',
              ru: 'Коснитесь щиколотки сзади, на той же высоте.',
            },
          },
          {
            count: 4,
            view: 'front',
            guides: ['legLine'],
            say: {
              en: 'And to the front. The shin swings from a still thigh.',
              nl: 'En weer voor. Je onderbeen slingert aan een stil bovenbeen.',
              ru: 'И снова вперёд. Голень качается, а бедро неподвижно.',
            },
          },
        ],
      },
      mistake: {
        count: 2.5,
        pose: { ...couDePiedBack, rightLeg: { ...leg.extended(0, 26), knee: 74, turnout: 0 } },
        view: { yaw: -24, pitch: 6 },
        guides: ['legLine'],
        say: {
          en: 'Do not let the knee flap forward when the foot goes behind.',
          nl: 'Laat je knie niet naar voren klappen als je voet achter komt.',
          ru: 'Не заворачивайте колено вперёд, когда стопа идёт назад.',
        },
        correction: {
          en: 'Hold the knee out to the side, and slow down until it stays.',
          nl: 'Houd je knie opzij, en vertraag tot hij daar blijft.',
          ru: 'Держите колено в стороне. Если не выходит, сбавьте темп.',
        },
      },
      practice: {
        say: { en: 'Try it, light and small.', nl: 'Probeer het, licht en klein.', ru: 'Попробуйте, легко и мелко.' },
      },
    },
    cues: [
      {
        en: 'Front, and back, and front. Now back, front, and close.',
        nl: 'Voor, en achter, en voor. Nu achter, voor, en sluit.',
        ru: 'Спереди, сзади, и спереди. Сзади, спереди, и закрыли.',
      },
      {
        en: 'Once more. Let the lower leg hang loose from the knee.',
        nl: 'Nog een keer. Laat je onderbeen los aan je knie hangen.',
        ru: 'Ещё раз. Пусть голень свободно качается под коленом.',
      },
    ],
    easier: {
      en: 'Make only the two slow beats, then rest the foot.',
      nl: 'Doe alleen de twee langzame tikken en zet je voet dan neer.',
      ru: 'Сделайте только два медленных переноса и опустите стопу.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: { yaw: 0, pitch: 8 },
      poster: 2.5,
      keys: [
        at(0, firstHandsOnHips),
        at(1, couDePiedFront, { hold: 0.5 }),
        through(2, smallOpening),
        at(2.5, couDePiedBack, { hold: 0.5 }),
        through(3.5, smallOpening),
        at(4, couDePiedFront),
        through(4.5, smallOpening),
        at(5, couDePiedBack),
        through(5.5, smallOpening),
        at(6, couDePiedFront, { hold: 0.25 }),
        at(7.25, firstHandsOnHips, { hold: 0.75 }),
      ],
    },
  },
];
