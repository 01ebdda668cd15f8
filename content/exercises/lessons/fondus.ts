import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { arm, at, demiPlie, fondu, leg, legs, stand, through, type Pose } from '../../poses';
import { applyArms, createCouDePied, createHalfFondu, createTendu, firstHandsOnHips } from '../barre/poses';

const couDePiedFront = createCouDePied(firstHandsOnHips, 'front');
const tenduSide = createTendu(firstHandsOnHips, 'side');

const third = applyArms(stand.third, arm.onHip);
const coupeOnLeft: Pose = { ...createCouDePied(third, 'front'), ...demiPlie };
const coupeOnRight: Pose = { ...third, leftLeg: leg.couDePied('back'), ...demiPlie };
const coupeTransfer: Pose = { ...third, rise: 0.5 };

/** `plie` is the deepest bend of the standing knee, in degrees. */
function createFonduKeys(plie: number): Movement['keys'] {
  const halfFondu = { ...createHalfFondu(firstHandsOnHips), plie: plie * 0.55 };
  return [
    at(0, tenduSide),
    through(1.75, halfFondu),
    at(3.5, { ...couDePiedFront, plie }),
    through(5.5, halfFondu),
    at(7.5, tenduSide, { hold: 0.5 }),
  ];
}

export const FONDU_LESSONS: ExerciseEntry[] = [
  {
    id: 'cou-de-pied-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'fondu',
    position: 'standing',
    bodyParts: ['feet', 'hips'],
    cautions: [],
    title: { en: 'Lesson: cou-de-pied', nl: 'Uitleg: cou-de-pied', ru: 'Урок: ку-де-пье' },
    termIds: ['cou-de-pied', 'pointed-foot', 'first-position'],
    setup: {
      en: 'Take first position, left hand on a chair or wall.',
      nl: 'Neem de eerste positie, linkerhand op een stoel of aan de muur.',
      ru: 'Займите первую позицию, левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Cou-de-pied means the neck of the foot. Watch the toes come to rest at the ankle, first in front and then behind.',
          nl: 'Cou-de-pied betekent de hals van de voet. Kijk hoe de tenen bij de enkel komen, eerst voor en dan achter.',
          ru: 'Ку-де-пье дословно значит шейка стопы. Смотрите, как носок приходит к щиколотке, сначала спереди, потом сзади.',
        },
      },
      breakdown: {
        view: 'feet',
        holds: [
          {
            count: 1.5,
            say: {
              en: 'Point the right foot, little toe just above the left ankle.',
              nl: 'Strek je rechtervoet, de kleine teen net boven je linkerenkel.',
              ru: 'Натяните правую стопу, мизинец чуть выше левой щиколотки.',
            },
          },
          {
            count: 1.5,
            view: 'front',
            guides: ['hipLine'],
            say: {
              en: 'The knee opens sideways, and the hips stay level.',
              nl: 'Je knie opent opzij en je heupen blijven recht.',
              ru: 'Колено смотрит в сторону, таз ровный.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Put it down: toes, then heel.',
              nl: 'Zet neer: tenen, dan hiel.',
              ru: 'Опустите: носок, потом пятка.',
            },
          },
          {
            count: 5.5,
            say: {
              en: 'Now bring it behind the ankle, with the knee just as open.',
              nl: 'Breng hem nu achter je enkel, met je knie net zo open.',
              ru: 'Теперь за щиколотку. Колено раскрыто так же.',
            },
          },
        ],
      },
      mistake: {
        count: 1.5,
        pose: { ...couDePiedFront, rightLeg: { ...couDePiedFront.rightLeg, wing: -36 } },
        view: { yaw: -48, pitch: 8, closeUp: 'feet' },
        guides: ['legLine'],
        say: {
          en: 'Do not let the foot curve inwards like a sickle.',
          nl: 'Laat je voet niet als een sikkel naar binnen krullen.',
          ru: 'Не скашивайте стопу внутрь, серпом.',
        },
        correction: {
          en: 'Bring the heel forward, so shin and toes make one line.',
          nl: 'Breng je hiel naar voren: scheen en tenen vormen één lijn.',
          ru: 'Подайте пятку вперёд: голень и носок на одной линии.',
        },
      },
      practice: {
        say: { en: 'Find both places with me.', nl: 'Zoek beide plekken mee op.', ru: 'Найдём оба положения вместе.' },
      },
    },
    cues: [
      {
        en: 'In front of the ankle, and down.',
        nl: 'Voor je enkel, en weer neer.',
        ru: 'К щиколотке спереди, и на пол.',
      },
      { en: 'Behind the ankle, and down.', nl: 'Achter je enkel, en weer neer.', ru: 'К щиколотке сзади, и на пол.' },
      { en: 'Front again, heel forward.', nl: 'Weer voor, hiel naar voren.', ru: 'Снова спереди, пяткой вперёд.' },
      { en: 'And behind, knee still open.', nl: 'En achter, je knie blijft open.', ru: 'И сзади, колено раскрыто.' },
    ],
    easier: {
      en: 'Leave the tips of the toes on the floor.',
      nl: 'Laat de puntjes van je tenen op de vloer.',
      ru: 'Оставьте кончики пальцев на полу.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: { yaw: 0, pitch: 6 },
      poster: 1.5,
      keys: [
        at(0, firstHandsOnHips),
        at(1.5, couDePiedFront, { hold: 1.25 }),
        at(4, firstHandsOnHips),
        at(5.5, createCouDePied(firstHandsOnHips, 'back'), { hold: 1.25 }),
      ],
    },
  },
  {
    id: 'coupe-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'fondu',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['knees'],
    title: { en: 'Lesson: coupé', nl: 'Uitleg: coupé', ru: 'Урок: купе' },
    termIds: ['coupe', 'cou-de-pied', 'demi-plie', 'third-position'],
    setup: {
      en: 'Left hand on a chair or wall. Right heel at the middle of the left foot.',
      nl: 'Linkerhand op een stoel of aan de muur. Rechterhiel midden voor je linkervoet.',
      ru: 'Левая рука на стуле или стене. Правая пятка у середины левой стопы.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Coupé means cut. Watch one foot cut the other away and take its place. It frees a leg for the next step.',
          nl: 'Coupé betekent gesneden. Kijk hoe de ene voet de plek van de andere inneemt. Zo komt een been vrij voor de volgende pas.',
          ru: 'Купе значит подбивание. Смотрите: одна стопа встаёт на место другой и освобождает её для следующего шага.',
        },
      },
      breakdown: {
        view: 'feet',
        holds: [
          {
            count: 1.5,
            say: {
              en: 'Bend the left knee, with the right foot at its ankle.',
              nl: 'Buig je linkerknie, met je rechtervoet voor de enkel.',
              ru: 'Согните левое колено, правая стопа у щиколотки.',
            },
          },
          {
            count: 2.75,
            say: {
              en: 'Step onto the ball of the right foot, close in front.',
              nl: 'Stap op de bal van je rechtervoet, vlak voor je linker.',
              ru: 'Встаньте на подушечку правой, вплотную перед левой.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Sink onto it, and the left lifts behind. That is a coupé.',
              nl: 'Zak erop, en links komt achter los. Dat is een coupé.',
              ru: 'Опуститесь на неё, а левая поднимется сзади. Это купе.',
            },
          },
          {
            count: 6.5,
            say: {
              en: 'Now the left cuts under, and the right is free again.',
              nl: 'Nu stapt links erachter, en rechts is weer vrij.',
              ru: 'Теперь левая подбивает сзади, и правая снова свободна.',
            },
          },
        ],
      },
      mistake: {
        count: 2.75,
        pose: { ...coupeTransfer, ...legs(leg.standing(0.15, 0.05), leg.standing(0.15, -0.05)) },
        view: 'front',
        guides: ['legLine'],
        say: {
          en: 'A wide step carries you off your spot.',
          nl: 'Met een wijde stap raak je van je plek.',
          ru: 'Широкий шаг уводит вас с места.',
        },
        correction: {
          en: 'Step directly under you, touching the other foot.',
          nl: 'Zet je voet recht onder je, tegen de andere aan.',
          ru: 'Ставьте стопу точно под себя, вплотную к другой.',
        },
      },
      practice: {
        say: { en: 'Change feet with me.', nl: 'Wissel met me mee.', ru: 'Меняем ноги вместе.' },
      },
    },
    cues: [
      {
        en: 'Lift the right foot, and step onto it.',
        nl: 'Til je rechtervoet op, en stap erop.',
        ru: 'Поднимите правую, и встаньте на неё.',
      },
      {
        en: 'Back onto the left, and close.',
        nl: 'Terug op je linkervoet, en sluit.',
        ru: 'Обратно на левую, и закройте.',
      },
      { en: 'Lift again, and cut over.', nl: 'Til weer op, en stap ervoor.', ru: 'Снова подняли, подбили спереди.' },
      {
        en: 'Cut under, all on one spot.',
        nl: 'Stap erachter, alles op één plek.',
        ru: 'Подбили сзади, не сходя с места.',
      },
    ],
    easier: {
      en: 'Only soften the standing knee as you change feet.',
      nl: 'Buig de knie van je standbeen maar licht bij het wisselen.',
      ru: 'Меняя ноги, лишь слегка смягчайте опорное колено.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, maxRise: 0.35 },
      setup: {
        en: 'Left hand on a chair or wall, right foot in front. Keep the bends small.',
        nl: 'Linkerhand op een stoel of aan de muur, rechtervoet voor. Buig maar een beetje.',
        ru: 'Левая рука на стуле или стене, правая стопа впереди. Приседайте неглубоко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
    music: { style: 'tango', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 4,
      keys: [
        at(0, third),
        at(1.5, coupeOnLeft, { hold: 0.25 }),
        through(2.75, coupeTransfer),
        at(4, coupeOnRight, { hold: 0.25 }),
        through(5.25, coupeTransfer),
        at(6.5, coupeOnLeft),
      ],
    },
  },
  {
    id: 'fondu-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'fondu',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees'],
    title: { en: 'Lesson: fondu', nl: 'Uitleg: fondu', ru: 'Урок: фондю' },
    termIds: ['fondu', 'cou-de-pied', 'standing-leg'],
    setup: {
      en: 'Left hand on a chair or wall. Point the right foot to the side.',
      nl: 'Linkerhand op een stoel of aan de muur. Strek je rechtervoet opzij.',
      ru: 'Левая рука на стуле или стене. Правая нога в стороне на носке.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Fondu means melted. Watch both knees bend together, and stretch together.',
          nl: 'Fondu betekent gesmolten. Kijk hoe beide knieën samen buigen en samen strekken.',
          ru: 'Фондю значит тающий. Смотрите: оба колена вместе сгибаются и вместе выпрямляются.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 3.5,
            say: {
              en: 'Bend the left knee while the right foot comes to the ankle.',
              nl: 'Buig je linkerknie terwijl je rechtervoet naar de enkel komt.',
              ru: 'Сгибайте левое колено, а правую стопу ведите к щиколотке.',
            },
          },
          {
            count: 3.5,
            view: { yaw: 0, pitch: 12 },
            guides: ['kneeOverToes'],
            say: {
              en: 'It is a plié on one leg: heel down, knee over the toes.',
              nl: 'Het is een plié op één been: hiel neer, knie boven je tenen.',
              ru: 'Это плие на одной ноге: пятка на полу, колено над носком.',
            },
          },
          {
            count: 5.5,
            guides: ['footPath'],
            say: {
              en: 'Start to come up, and open the right leg at the same pace.',
              nl: 'Kom omhoog en open je rechterbeen in hetzelfde tempo.',
              ru: 'Начните подниматься и в том же темпе открывайте правую.',
            },
          },
          {
            count: 7.5,
            say: {
              en: 'Both knees are straight at the very same moment.',
              nl: 'Beide knieën zijn precies tegelijk gestrekt.',
              ru: 'Оба колена выпрямляются в один и тот же миг.',
            },
          },
        ],
      },
      mistake: {
        count: 3.5,
        pose: {
          ...couDePiedFront,
          ...fondu,
          leftLeg: { ...couDePiedFront.leftLeg, kneeIn: 16 },
          pelvis: { right: 14 },
          lowerBack: { right: -20 },
        },
        guides: ['hipLine'],
        say: {
          en: 'Do not sit into the standing hip as you bend.',
          nl: 'Ga bij het buigen niet in je standheup hangen.',
          ru: 'Приседая, не оседайте на опорное бедро.',
        },
        correction: {
          en: 'Lift out of that hip, and keep the pelvis level.',
          nl: 'Til jezelf uit die heup en houd je bekken recht.',
          ru: 'Подтянитесь над опорной ногой и выровняйте таз.',
        },
      },
      practice: {
        say: { en: 'Now melt with me, twice.', nl: 'Smelt nu twee keer mee.', ru: 'Теперь таем вместе, дважды.' },
      },
    },
    cues: [
      {
        en: 'Melt down, foot to the ankle. And stretch both legs.',
        nl: 'Smelt omlaag, voet naar je enkel. En strek beide benen.',
        ru: 'Таем вниз, стопа идёт к щиколотке. И вытянули обе ноги.',
      },
      {
        en: 'Both knees bend, ever so smoothly. And both arrive.',
        nl: 'Beide knieën buigen, heel vloeiend. En komen samen aan.',
        ru: 'Оба колена сгибаются, очень плавно. И разом прямые.',
      },
    ],
    easier: {
      en: 'Melt only a little way into the standing knee.',
      nl: 'Smelt maar een klein stukje door de knie van je standbeen.',
      ru: 'Сгибайте опорное колено совсем немного.',
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createFonduKeys(34) },
      setup: {
        en: 'Left hand on a chair or wall, right foot pointed to the side. The bend stays small.',
        nl: 'Linkerhand op een stoel of aan de muur, rechtervoet gestrekt opzij. De buiging blijft klein.',
        ru: 'Левая рука на стуле или стене, правая нога в стороне на носке. Плие будет неглубоким.',
      },
      cues: ['same', 'same'],
    },
    music: { style: 'tango', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: 'front',
      poster: 3.5,
      keys: createFonduKeys(demiPlie.plie),
    },
  },
];
