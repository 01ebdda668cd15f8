import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  createLeftLegPose,
  createRightLegPose,
  fifthRightBehind,
  leg,
  legs,
  link,
  linkingStep,
  mirror,
  stand,
  through,
  withCounts,
  type Pose,
} from '../../poses';
import { pasDeBasqueKeys } from '../centre/phrases';
import { fifthCroise, handsOnHips, secondPlie } from '../centre/poses';

const leftTenduSide: Pose = { ...createLeftLegPose(leg.tendu('side')), head: {} };

/**
 * A pas de basque to each side, and three walks back to where they began. `stepLength` is in metres, and `secondStepOut`
 * is the stance of the walk that recovers the ground to her right.
 */
function createPasDeBasqueAndReturn(secondStepOut: number, stepLength: number): Movement['keys'] {
  const createStride = (out: number): Pose => ({
    ...stand.fourth,
    ...legs(leg.standing(out, stepLength / 2), leg.standing(out, -stepLength / 2)),
  });
  return [
    ...pasDeBasqueKeys,
    at(8, fifthCroise),
    through(8.7, createStride(0.02), { steps: ['leftLeg'] }),
    through(9.35, mirror(createStride(secondStepOut)), { steps: ['rightLeg'] }),
    through(10, createStride(0.02), { steps: ['leftLeg'] }),
    at(11, fifthCroise, { steps: ['rightLeg'], hold: 1 }),
  ];
}

export const GLIDING_STEP_LESSONS: ExerciseEntry[] = [
  {
    id: 'temps-lie-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: ['knees'],
    title: { en: 'Lesson: temps lié', nl: 'Uitleg: temps lié', ru: 'Урок: тан лие' },
    termIds: ['temps-lie', 'tendu', 'demi-plie', 'first-position', 'second-position'],
    setup: {
      en: 'First position, with a step of room to your right.',
      nl: 'Eerste positie, met rechts van je een stap ruimte.',
      ru: 'Первая позиция. Справа нужно место на один шаг.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Temps lié means linked movement. Watch the weight pour from one leg into the other.',
          nl: 'Temps lié betekent verbonden beweging. Kijk hoe het gewicht van het ene been in het andere vloeit.',
          ru: 'Тан лие значит слитное движение. Смотрите, как вес перетекает с одной ноги на другую.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1,
            say: {
              en: 'Point the right foot. You are standing on the left leg alone.',
              nl: 'Strek je rechtervoet opzij. Je staat helemaal op links.',
              ru: 'Правая нога в сторону на носок. Весь вес на левой.',
            },
          },
          {
            count: 2,

            say: {
              en: 'Lower that heel and bend both knees. Your weight is in the middle.',
              nl: 'Zet die hiel neer en buig beide knieën. Je gewicht is in het midden.',
              ru: 'Опустите пятку и согните оба колена. Теперь вес посередине.',
            },
          },
          {
            count: 3,
            say: {
              en: 'Stretch up on the right leg. The left foot points, and is free to close.',
              nl: 'Strek op je rechterbeen. Links is nu vrij en kan aansluiten.',
              ru: 'Вырастайте на правой ноге. Левая на носке, её легко закрыть.',
            },
          },
        ],
      },
      mistake: {
        count: 3,
        pose: {
          ...leftTenduSide,
          ...legs(leg.standing(0.26), { ...leg.standing(0.26), heel: 30, knee: 25, isKneeFree: true }),
          weightOnRight: 0.4,
          lowerBack: { right: -7 },
        },
        view: 'back',
        guides: ['plumbLine'],
        say: {
          en: 'Do not stop halfway, leaning on the foot that should point.',
          nl: 'Blijf niet halverwege hangen, met gewicht op je vrije voet.',
          ru: 'Не застревайте на полпути, опираясь на свободную ногу.',
        },
        correction: {
          en: 'Carry your hips over the standing foot, until you could lift the other.',
          nl: 'Breng je heupen boven je standvoet, tot je de andere kunt optillen.',
          ru: 'Перенесите таз на опорную ногу, чтобы другую можно было поднять.',
        },
      },
      practice: {
        say: { en: 'Join me, there and back.', nl: 'Doe mee, heen en terug.', ru: 'Давайте вместе, туда и обратно.' },
      },
    },
    cues: [
      {
        en: 'Point right, bend, stretch across, and close.',
        nl: 'Strek rechts, buig, ga over en sluit.',
        ru: 'Правая на носок, плие, переход, закрыли.',
      },
      {
        en: 'Point left, bend, and back to your place.',
        nl: 'Strek links, buig, en terug naar je plek.',
        ru: 'Левая на носок, плие, и вернулись на место.',
      },
      {
        en: 'To the right again, in one smooth curve.',
        nl: 'Weer naar rechts, in één vloeiende boog.',
        ru: 'Снова вправо, одной плавной дугой.',
      },
      {
        en: 'And left. Take all your weight with you.',
        nl: 'En naar links. Neem al je gewicht mee.',
        ru: 'И влево. Забирайте весь вес с собой.',
      },
    ],
    easier: {
      en: 'Take a shorter step, through a very shallow plié.',
      nl: 'Neem een kortere stap, door een heel ondiepe plié.',
      ru: 'Шагайте короче, через совсем неглубокое плие.',
    },
    music: { style: 'waltz', bpm: 144 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'front',
      poster: 2,
      keys: alternating(4, [
        at(0, stand.first),
        at(1, { ...createRightLegPose(leg.tendu('side')), ...arms(arm.lowSide), head: {} }),
        through(2, { ...secondPlie, head: {} }),
        at(3, leftTenduSide),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 30, stanceScale: 0.8 },
      setup: {
        en: 'First position. Keep the step short and the bend slight.',
        nl: 'Eerste positie. Houd de stap kort en buig maar licht.',
        ru: 'Первая позиция. Шаг будет коротким, а плие лёгким.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'chasse-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'hips'],
    cautions: ['knees'],
    title: { en: 'Lesson: chassé', nl: 'Uitleg: chassé', ru: 'Урок: шассе' },
    termIds: ['chasse', 'demi-plie', 'fifth-position', 'second-position'],
    setup: {
      en: 'Fifth position, right foot in front, arms low.',
      nl: 'Vijfde positie, rechtervoet voor, armen laag.',
      ru: 'Пятая позиция, правая нога впереди, руки внизу.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Chassé means chased. One foot slides away along the floor, and the other comes after it.',
          nl: 'Chassé betekent gejaagd. De ene voet glijdt weg over de vloer, en de andere gaat erachteraan.',
          ru: 'Шассе происходит от слова гнаться. Одна стопа ускользает по полу, а другая её догоняет.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.5,
            say: {
              en: 'The bend comes first, before either foot moves.',
              nl: 'Je buigt eerst, nog voor er een voet beweegt.',
              ru: 'Сначала плие. Обе стопы пока на месте.',
            },
          },
          {
            count: 3.25,
            view: { yaw: 0, pitch: 12 },
            guides: ['travelPath'],
            say: {
              en: 'Stay down and slide the whole right foot out, with weight on it.',
              nl: 'Blijf laag en schuif je hele rechtervoet opzij, met gewicht erop.',
              ru: 'Не вставая, скользите всей правой стопой в сторону, с весом.',
            },
          },
          {
            count: 5,
            say: {
              en: 'Now stretch onto the right leg. The left points, then closes in front.',
              nl: 'Strek nu op je rechterbeen. Links wijst opzij en sluit dan voor.',
              ru: 'Теперь встаньте на правую. Левая на носке, затем закроется вперёд.',
            },
          },
        ],
      },
      mistake: {
        count: 3.25,
        pose: { ...legs(leg.standing(0.2)), ...arms(arm.front) },
        say: {
          en: 'Do not straighten the knees too soon. The glide becomes a stiff step.',
          nl: 'Strek je knieën niet te vroeg. Dan wordt het glijden een stijve stap.',
          ru: 'Не выпрямляйте колени раньше времени: скольжения не получится.',
        },
        correction: {
          en: 'Stay in your plié until the foot has stopped sliding.',
          nl: 'Blijf in je plié tot je voet klaar is met glijden.',
          ru: 'Оставайтесь в плие, пока стопа не закончит скользить.',
        },
      },
      practice: { say: { en: 'Now glide with me.', nl: 'Glijd nu met me mee.', ru: 'Теперь скользим вместе.' } },
    },
    cues: [
      {
        en: 'Bend, slide right, stretch, and close in front.',
        nl: 'Buig, glijd naar rechts, strek en sluit voor.',
        ru: 'Плие, скользим вправо, встали, закрыли вперёд.',
      },
      {
        en: 'Bend, slide left, stretch, and close.',
        nl: 'Buig, glijd naar links, strek en sluit.',
        ru: 'Плие, скользим влево, встали, закрыли.',
      },
      {
        en: 'Down, along, and only then up.',
        nl: 'Omlaag, opzij, en dan pas omhoog.',
        ru: 'Вниз, в сторону, и только потом вверх.',
      },
      {
        en: 'Once more. Polish the floor with your sole.',
        nl: 'Nog één keer. Poets de vloer met je zool.',
        ru: 'Ещё раз. Словно натираете пол стопой.',
      },
    ],
    easier: {
      en: 'Start from third, bend only slightly and make the slide short.',
      nl: 'Begin in de derde, buig maar licht en glijd een klein stukje.',
      ru: 'Начинайте из третьей позиции, приседайте чуть-чуть и скользите недалеко.',
    },
    music: { style: 'adagio', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'front',
      poster: 3.25,
      keys: alternating(
        8,
        chainSteps(stand.fifth, [
          withCounts(linkingStep.chasseSide, 5),
          link(0.5),
          link(1.5, [at(1.5, fifthRightBehind)]),
        ]).keys,
      ),
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 33, closeIn: 'third', stanceScale: 0.8 },
      setup: {
        en: 'Third position, right foot in front. Bend only a little.',
        nl: 'Derde positie, rechtervoet voor. Buig maar een beetje.',
        ru: 'Третья позиция, правая впереди. Приседайте неглубоко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'pas-de-basque-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'arms'],
    cautions: ['knees'],
    title: { en: 'Lesson: pas de basque', nl: 'Uitleg: pas de basque', ru: 'Урок: па де баск' },
    termIds: ['pas-de-basque', 'demi-plie', 'croise', 'fifth-position'],
    setup: {
      en: 'Face the left corner in fifth, right foot in front.',
      nl: 'Sta in de vijfde naar de linkerhoek, rechtervoet voor.',
      ru: 'Пятая позиция, правая впереди, корпус к левому углу.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Pas de basque comes from Basque folk dance. It circles, crosses over and glides to the other corner.',
          nl: 'De pas de basque komt uit de Baskische volksdans. Je cirkelt, stapt over en glijdt naar de andere hoek.',
          ru: 'Па де баск пришло из танцев басков. Дуга, переход с ноги на ногу и скольжение к другому углу.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 0.65,
            say: {
              en: 'Bend the left knee and slide the right foot forward.',
              nl: 'Buig je linkerknie en schuif je rechtervoet naar voren.',
              ru: 'Плие на левой, правая скользит вперёд на носок.',
            },
          },
          {
            count: 1.2,
            view: { yaw: 0, pitch: 12 },
            say: {
              en: 'Circle it to the side, as you turn to face me.',
              nl: 'Cirkel hem opzij en draai intussen naar mij toe.',
              ru: 'Ведите её по дуге в сторону, поворачиваясь ко мне.',
            },
          },
          {
            count: 2.1,
            say: {
              en: 'Move onto it, and draw the left foot through first.',
              nl: 'Stap erop over en haal links door de eerste positie.',
              ru: 'Перейдите на неё и ведите левую через первую позицию.',
            },
          },
          {
            count: 3.2,
            say: {
              en: 'Glide to the right corner, stretch, and close behind.',
              nl: 'Glijd naar de rechterhoek, strek en sluit achter.',
              ru: 'Скользите к правому углу, встаньте и закройте правую назад.',
            },
          },
        ],
      },
      mistake: {
        count: 2.1,
        pose: stand.first,
        say: {
          en: 'Do not bob up as the feet pass through first.',
          nl: 'Wip niet omhoog als je door de eerste positie gaat.',
          ru: 'Не выскакивайте из плие, проходя первую позицию.',
        },
        correction: {
          en: 'Keep the knees bent, as if under a low ceiling.',
          nl: 'Houd je knieën gebogen, als onder een laag plafond.',
          ru: 'Держите колени согнутыми, как под низким потолком.',
        },
      },
      practice: {
        say: {
          en: 'Together now, right foot first.',
          nl: 'Nu samen, rechts begint.',
          ru: 'Теперь вместе, с правой ноги.',
        },
      },
    },
    cues: [
      {
        en: 'Circle right, across, glide through, and close.',
        nl: 'Cirkel rechts, stap over, glijd door en sluit.',
        ru: 'Дуга правой, переход, скользим, закрыли.',
      },
      {
        en: 'Circle left, across, and to the other corner.',
        nl: 'Cirkel links, stap over, en naar de andere hoek.',
        ru: 'Дуга левой, переход, и к другому углу.',
      },
      {
        en: 'Take three small steps back to your place.',
        nl: 'Loop in drie stapjes terug naar je plek.',
        ru: 'Тремя шажками вернитесь назад, на место.',
      },
      {
        en: 'Right again. Low, low, and now tall.',
        nl: 'Weer rechts. Laag, laag, en nu lang.',
        ru: 'Снова правой. Внизу, внизу, и выросли.',
      },
      {
        en: 'And left, with no stop along the way.',
        nl: 'En links, zonder onderweg te stoppen.',
        ru: 'И левой, без единой остановки.',
      },
      {
        en: 'Beautifully smooth. And step back.',
        nl: 'Mooi vloeiend. En stap weer terug.',
        ru: 'Очень плавно. И снова отойдите назад.',
      },
    ],
    easier: {
      en: 'Work from third, with a slight bend and your hands on your hips.',
      nl: 'Werk vanuit de derde, met een lichte buiging en je handen op je heupen.',
      ru: 'Танцуйте из третьей позиции, с лёгким плие и руками на поясе.',
    },
    music: { style: 'waltz', bpm: 160 },
    movement: {
      counts: 12,
      repeats: 2,
      view: 'front',
      poster: 1.2,
      keys: createPasDeBasqueAndReturn(0.13, 0.237),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: createPasDeBasqueAndReturn(0.095, 0.215),
        maxPlie: 32,
        closeIn: 'third',
        everyPose: handsOnHips,
      },
      setup: {
        en: 'Face the left corner in third, right foot in front.',
        nl: 'Sta in de derde naar de linkerhoek, rechtervoet voor.',
        ru: 'Третья позиция, правая впереди, корпус к левому углу.',
      },
      cues: ['same', 'same', 'same', 'same', 'same', 'same'],
    },
  },
];
