import type { ExerciseEntry } from '../../entry';
import type { Barre } from '../../movement/barre';
import type { Movement } from '../../movement/movement';
import { at, leg, through, type Leg, type Pose } from '../../poses';
import { createExtension, createTendu, firstHandsOnHips, PROFILE_VIEW, STRAIGHT_LEG_VIEW } from '../barre/poses';

const tenduFront = createTendu(firstHandsOnHips, 'front');
const tenduSide = createTendu(firstHandsOnHips, 'side');
const tenduBack = createTendu(firstHandsOnHips, 'back');

/** High enough to show a curve that the foot draws in a horizontal plane. */
const CIRCLE_VIEW = { yaw: -40, pitch: 24 };
/** Shows the height of a leg to the back, and the chest above it. */
const BACK_LEG_VIEW = { yaw: -64, pitch: 4 };
/** Frontal enough that the leg does not point at the camera when it is to the side. */
const GRAND_ROND_VIEW = { yaw: -31, pitch: 5 };
/** At arm's length and ahead of her, so that the front foot stays clear of it from `GRAND_ROND_VIEW`. */
const GRAND_ROND_BARRE: Barre = { grip: 'oneHand', chair: { right: -0.56, forward: 0.34, facing: -90 } };

/** One oval en dehors with the thigh at `lift` degrees. The right leg passes through `backArc`, `folded` and `frontArc`. */
function createOvalKeys(lift: number, backArc: Leg, folded: Leg, frontArc: Leg): Movement['keys'] {
  const extension = createExtension(firstHandsOnHips, 'side', lift);
  const createPose = (rightLeg: Leg): Pose => ({ ...extension, rightLeg });
  return [
    at(0, tenduSide),
    at(1.5, extension, { hold: 0.5 }),
    through(3, createPose(backArc)),
    through(4, createPose(folded)),
    through(5, createPose(frontArc)),
    at(6, extension, { hold: 0.75 }),
  ];
}

export const ROND_LESSONS: ExerciseEntry[] = [
  {
    id: 'rond-de-jambe-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    title: { en: 'Lesson: rond de jambe', nl: 'Uitleg: rond de jambe', ru: 'Урок: ронд де жамб' },
    termIds: ['rond-de-jambe', 'tendu', 'en-dehors', 'en-dedans', 'first-position'],
    setup: {
      en: 'First position, with the left hand on a chair or wall.',
      nl: 'Eerste positie, met je linkerhand op een stoel of aan de muur.',
      ru: 'Первая позиция, левой рукой держитесь за стул или стену.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Rond de jambe means circle of the leg. Watch the toes draw a half circle on the floor, like a pair of compasses: one way, then the other.',
          nl: 'Rond de jambe betekent cirkel van het been. Kijk hoe de tenen als een passer een halve cirkel op de vloer tekenen, heen en terug.',
          ru: 'Ронд де жамб — это круг ногой. Смотрите: носок, как циркуль, чертит на полу полукруг, сначала в одну сторону, потом в другую.',
        },
      },
      breakdown: {
        view: CIRCLE_VIEW,
        guides: ['footPath'],
        holds: [
          {
            count: 1,
            say: {
              en: 'Slide the right foot forward, heel first.',
              nl: 'Schuif rechts naar voren, je hiel voorop.',
              ru: 'Выведите правую вперёд, начиная с пятки.',
            },
          },
          {
            count: 3,
            say: {
              en: 'Circle past the side to the back. That is en dehors, outwards.',
              nl: 'Cirkel via opzij naar achteren: en dehors, naar buiten.',
              ru: 'Ведите её через сторону назад. Это ан деор, наружу.',
            },
          },
          {
            count: 4,
            view: 'front',
            guides: [],
            say: {
              en: 'Come into first, with the heel down.',
              nl: 'Kom naar de eerste, met je hiel neer.',
              ru: 'Вернитесь в первую, опустив пятку.',
            },
          },
          {
            count: 7,
            say: {
              en: 'Now back, side and front. That is en dedans, inwards.',
              nl: 'Nu achter, opzij en voor: en dedans, naar binnen.',
              ru: 'Теперь назад, в сторону и вперёд. Это ан дедан, внутрь.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: { ...tenduBack, pelvis: { forward: 8, turn: 46, right: -12 }, lowerBack: { right: 8 } },
        view: { yaw: -14, pitch: 12 },
        guides: ['hipLine'],
        say: {
          en: 'Do not let the hips swing round after the leg.',
          nl: 'Laat je heupen niet achter je been aan draaien.',
          ru: 'Не разворачивайте таз вслед за ногой.',
        },
        correction: {
          en: 'Keep both hip bones facing front, like headlights.',
          nl: 'Richt beide heupen naar voren, als koplampen.',
          ru: 'Обе косточки таза смотрят вперёд, как фары.',
        },
      },
      practice: {
        say: { en: 'Draw it with me.', nl: 'Teken met me mee.', ru: 'Чертим вместе.' },
      },
    },
    cues: [
      {
        en: 'To the front, round to the back, and first.',
        nl: 'Naar voren, rond naar achteren, en eerste.',
        ru: 'Вперёд, по дуге назад, и в первую.',
      },
      {
        en: 'To the back, round to the front, and first.',
        nl: 'Naar achteren, rond naar voren, en eerste.',
        ru: 'Назад, по дуге вперёд, и в первую.',
      },
      {
        en: 'Outwards again, the toes on the floor.',
        nl: 'Weer naar buiten, je tenen aan de vloer.',
        ru: 'Снова наружу, носок не покидает пола.',
      },
      {
        en: 'And inwards, under quiet hips.',
        nl: 'En naar binnen, onder stille heupen.',
        ru: 'И внутрь, а таз остаётся на месте.',
      },
    ],
    easier: {
      en: 'Draw a smaller curve, with the ball of the foot on the floor.',
      nl: 'Teken een kleinere boog, met de bal van je voet op de vloer.',
      ru: 'Чертите дугу поменьше, скользя подушечкой стопы.',
    },
    music: { style: 'waltz', bpm: 144 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: STRAIGHT_LEG_VIEW,
      poster: 2.4,
      keys: [
        at(0, firstHandsOnHips),
        at(1, tenduFront),
        through(2, tenduSide),
        at(3, tenduBack),
        at(4, firstHandsOnHips),
        at(5, tenduBack),
        through(6, tenduSide),
        at(7, tenduFront),
      ],
    },
  },
  {
    id: 'rond-de-jambe-en-l-air-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['legs', 'hips'],
    cautions: ['knees', 'hips'],
    title: {
      en: "Lesson: rond de jambe en l'air",
      nl: "Uitleg: rond de jambe en l'air",
      ru: 'Урок: ронд де жамб ан лер',
    },
    termIds: ['rond-de-jambe-en-l-air', 'releve-lent', 'en-l-air', 'en-dehors'],
    setup: {
      en: 'Left hand on a chair or wall, right toes out to the side.',
      nl: 'Linkerhand op een stoel of aan de muur, rechts in tendu opzij.',
      ru: 'Левая рука на стуле или стене, правый носок в стороне.',
    },
    lesson: {
      watch: {
        say: {
          en: 'The name means circle of the leg in the air. Watch: the thigh stays still, and the toes draw a narrow oval.',
          nl: 'De naam betekent cirkel van het been in de lucht. Kijk: het bovenbeen blijft stil en de tenen tekenen een smal ovaal.',
          ru: 'Название значит круг ногой в воздухе. Смотрите: бедро неподвижно, а носок рисует узкий овал.',
        },
      },
      breakdown: {
        guides: ['legLine'],
        holds: [
          {
            count: 1.5,
            say: {
              en: 'Lift the straight leg to a height that you can hold.',
              nl: 'Til je gestrekte been zo hoog als je het kunt houden.',
              ru: 'Поднимите прямую ногу на высоту, которую удержите.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Bend the knee, and bring the toes in towards the calf.',
              nl: 'Buig je knie en breng je tenen naar je kuit.',
              ru: 'Согните колено и приведите носок к икре.',
            },
          },
          {
            count: 6,
            view: { yaw: -14, pitch: 32 },
            guides: ['footPath'],
            say: {
              en: 'In at the back, out at the front, without twisting the knee.',
              nl: 'Achterlangs in, voorlangs uit, zonder je knie te verdraaien.',
              ru: 'Сзади внутрь, спереди наружу, не скручивая колено.',
            },
          },
          {
            count: 8,
            guides: [],
            say: {
              en: 'Finish with a straight knee, and only then lower.',
              nl: 'Eindig met een gestrekte knie, en zak dan pas.',
              ru: 'Закончите с прямым коленом и лишь тогда опустите ногу.',
            },
          },
        ],
      },
      mistake: {
        count: 4,
        pose: { ...firstHandsOnHips, rightLeg: { ...leg.extended(4, 32), knee: 88, turnout: 0 } },
        view: { yaw: -24, pitch: 6 },
        guides: ['legLine'],
        say: {
          en: 'Do not let the thigh drop and roll inwards.',
          nl: 'Laat je bovenbeen niet zakken en indraaien.',
          ru: 'Не роняйте бедро и не заворачивайте его внутрь.',
        },
        correction: {
          en: 'Pin the knee in the air. Only the lower leg moves.',
          nl: 'Zet je knie vast in de lucht. Alleen je scheen beweegt.',
          ru: 'Закрепите колено в воздухе и двигайте только голенью.',
        },
      },
      practice: {
        say: { en: 'Two slow ovals, together.', nl: 'Twee trage ovalen, samen.', ru: 'Два медленных овала.' },
      },
    },
    cues: [
      {
        en: 'Lift to the side, and in to the calf.',
        nl: 'Til opzij op, en in naar je kuit.',
        ru: 'Подняли в сторону, и ведём к икре.',
      },
      { en: 'Round and out, and lower.', nl: 'Rond en uit, en laat zakken.', ru: 'Дугой наружу, и опустили.' },
      {
        en: 'Up again, and hold the thigh there.',
        nl: 'Weer op, en houd je bovenbeen daar.',
        ru: 'Снова вверх, и бедро замерло.',
      },
      {
        en: 'Stretch fully, then toes down.',
        nl: 'Strek helemaal, dan tenen neer.',
        ru: 'Дотянули колено, и носок на пол.',
      },
    ],
    easier: {
      en: 'Hold the thigh low, and draw a smaller oval.',
      nl: 'Houd je bovenbeen laag en teken een kleiner ovaal.',
      ru: 'Держите бедро невысоко и рисуйте овал поменьше.',
    },
    easierVariant: {
      cautions: ['knees'],
      movement: {
        keys: createOvalKeys(46, { ...leg.extended(70, 48), knee: 52, turnout: 48 }, leg.toeAt(0.35, 'side'), {
          ...leg.extended(64, 49),
          knee: 52,
          turnout: 70,
        }),
      },
      setup: {
        en: 'Left hand on a chair or wall, right toes out. The leg stays low.',
        nl: 'Linkerhand op een stoel of aan de muur, rechts opzij. Werk laag.',
        ru: 'Левая рука на стуле или стене, правый носок в стороне. Работаем низко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: { yaw: -6, pitch: 6 },
      poster: 5,
      keys: createOvalKeys(
        62,
        { ...leg.extended('side', 62), knee: 66, turnout: 60 },
        { ...leg.extended('side', 62), knee: 116, turnout: 82 },
        { ...leg.extended('side', 62), knee: 66, turnout: 108 },
      ),
    },
  },
  {
    id: 'grand-rond-de-jambe-lesson',
    kind: 'lesson',
    level: 'advanced',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: ['hips', 'back'],
    title: { en: 'Lesson: grand rond de jambe', nl: 'Uitleg: grand rond de jambe', ru: 'Урок: гран ронд де жамб' },
    termIds: ['grand-rond-de-jambe', 'releve-lent', 'en-dehors', 'first-position'],
    setup: {
      en: 'Feet in first, left hand on a chair or wall.',
      nl: 'Eerste positie, linkerhand op een stoel of aan de muur.',
      ru: 'Первая позиция, левая рука лежит на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'This is the big circle of the leg. Watch the half circle that you know from the floor, carried through the air at one height.',
          nl: 'Dit is de grote cirkel van het been. Kijk: de halve cirkel die je van de vloer kent, gaat nu op één hoogte door de lucht.',
          ru: 'Это большой круг ногой. Смотрите: знакомый вам полукруг по полу теперь проходит по воздуху, на одной высоте.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            view: PROFILE_VIEW,
            say: {
              en: 'Lift the right leg in front, turned out.',
              nl: 'Til je rechterbeen uitgedraaid voor je op.',
              ru: 'Выворотно поднимите правую ногу вперёд.',
            },
          },
          {
            count: 3.75,
            view: { yaw: -8, pitch: 20 },
            guides: ['footPath'],
            say: {
              en: 'Carry it to the side, with the knee facing up.',
              nl: 'Draag het naar opzij, met je knie naar boven.',
              ru: 'Отведите её в сторону, коленом вверх.',
            },
          },
          {
            count: 5.5,
            view: BACK_LEG_VIEW,
            guides: ['legLine'],
            say: {
              en: 'As it goes behind, the pelvis tips a little. Chest up.',
              nl: 'Naar achteren kantelt je bekken iets mee. Borst hoog.',
              ru: 'Нога идёт назад, таз чуть наклоняется. Грудь поднята.',
            },
          },
        ],
      },
      mistake: {
        count: 5.5,
        pose: {
          ...firstHandsOnHips,
          rightLeg: { ...leg.extended(170, 52), turnout: 0, knee: 22 },
          pelvis: { forward: 42 },
          upperBack: { forward: 8 },
        },
        view: BACK_LEG_VIEW,
        guides: ['legLine'],
        say: {
          en: 'At the back, do not let the leg turn in and the chest fall.',
          nl: 'Draai je been achter niet in, en laat je borst niet vallen.',
          ru: 'Не заворачивайте ногу сзади и не роняйте корпус.',
        },
        correction: {
          en: 'Keep turning the thigh out, and lift the breastbone.',
          nl: 'Blijf je bovenbeen uitdraaien en til je borstbeen op.',
          ru: 'Сохраняйте выворотность и тянитесь грудью вверх.',
        },
      },
      practice: {
        say: { en: 'Carry it round with me.', nl: 'Draag het mee rond.', ru: 'Ведём круг вместе.' },
      },
    },
    cues: [
      {
        en: 'Lift to the front, and open to the side.',
        nl: 'Til voor op, en open naar opzij.',
        ru: 'Поднимаем вперёд, и ведём в сторону.',
      },
      {
        en: 'On to the back, lower, and close.',
        nl: 'Door naar achteren, zak, en sluit.',
        ru: 'Дальше назад, опускаем и закрываем.',
      },
      {
        en: 'Again, as if round the rim of a table.',
        nl: 'Nog eens, als langs de rand van een tafel.',
        ru: 'Ещё раз, словно по краю круглого стола.',
      },
      {
        en: 'Reach far behind you, and come down.',
        nl: 'Reik ver achter je, en kom dan omlaag.',
        ru: 'Потянитесь далеко назад, и вниз.',
      },
    ],
    easier: {
      en: 'Carry the leg round with the foot at shin height.',
      nl: 'Draag je been rond met je voet op scheenhoogte.',
      ru: 'Ведите ногу по кругу так, чтобы стопа была на высоте голени.',
    },
    easierVariant: {
      cautions: [],
      movement: { maxLegHeight: 43 },
      setup: {
        en: 'Left hand on a chair or wall. Your circle stays low.',
        nl: 'Linkerhand op een stoel of aan de muur. Je cirkel blijft laag.',
        ru: 'Левая рука на стуле или стене. Круг будет невысоким.',
      },
      cues: [
        'same',
        'same',
        {
          en: 'Again, skimming just above the floor.',
          nl: 'Nog eens, zwevend vlak boven de vloer.',
          ru: 'Ещё раз, проплывая невысоко над полом.',
        },
        'same',
      ],
    },
    music: { style: 'waltz', bpm: 144 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: GRAND_ROND_BARRE,
      view: GRAND_ROND_VIEW,
      poster: 3.75,
      keys: [
        at(0, firstHandsOnHips),
        through(0.7, tenduFront),
        at(2, createExtension(firstHandsOnHips, 'front', 76)),
        through(2.9, { ...firstHandsOnHips, rightLeg: leg.extended(35, 76) }),
        through(3.75, createExtension(firstHandsOnHips, 'side', 76)),
        through(4.6, { ...createExtension(firstHandsOnHips, 'back', 50), rightLeg: leg.extended(130, 76) }),
        at(5.5, createExtension(firstHandsOnHips, 'back', 74), { hold: 0.4 }),
        through(7.3, tenduBack),
      ],
    },
  },
];
