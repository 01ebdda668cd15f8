import type { ExerciseEntry } from '../../entry';
import type { LessonHold } from '../../lesson';
import { arm, arms } from '../../poses';
import { spottedQuarterTurnKeys, spottedTurnKeys, threeSideStepKeys, threeStepTurnKeys } from '../centre/phrases';
import { createSpottingPose, sideStep } from '../centre/poses';

const spotHold: LessonHold = {
  count: 0,
  say: {
    en: 'Choose something small straight ahead, at eye level.',
    nl: 'Kies iets kleins recht voor je, op ooghoogte.',
    ru: 'Выберите что-нибудь небольшое перед собой, на уровне глаз.',
  },
};
const firstStepHold: LessonHold = {
  count: 1,
  say: {
    en: 'One: step right, heels just lifted. Open your arms, look right.',
    nl: 'Eén: stap en kijk naar rechts, hielen iets op, armen open.',
    ru: 'Раз: шаг и взгляд вправо, пятки приподняты, руки раскрыты.',
  },
};

export const FIRST_TURN_LESSONS: ExerciseEntry[] = [
  {
    id: 'spotting-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['core', 'back', 'feet'],
    cautions: ['balance'],
    title: { en: 'Lesson: spotting', nl: 'Uitleg: spotten', ru: 'Урок: как держать точку' },
    termIds: ['spotting'],
    setup: {
      en: 'Stand with your feet together and your hands on your hips.',
      nl: 'Sta met je voeten bij elkaar en je handen op je heupen.',
      ru: 'Поставьте стопы вместе, руки на пояс.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Spotting is how dancers turn without getting so dizzy. The head leaves last, and arrives first.',
          nl: 'Door te spotten worden dansers minder duizelig. Het hoofd vertrekt als laatste en komt als eerste aan.',
          ru: 'Чтобы голова меньше кружилась, танцовщики держат точку. Лицо уходит последним, а приходит первым.',
        },
      },
      breakdown: {
        holds: [
          spotHold,
          {
            count: 2,
            say: {
              en: 'Step round to the right, and leave your eyes on that spot.',
              nl: 'Stap rechtsom en laat je blik op dat punt.',
              ru: 'Переступайте вправо, а взгляд оставьте на этой точке.',
            },
          },
          {
            count: 6,
            say: {
              en: 'When you lose it, turn your head quickly and find it over the other shoulder.',
              nl: 'Raak je het kwijt, draai dan vlug je hoofd en vind het over je andere schouder.',
              ru: 'Когда она пропадёт, быстро найдите её через другое плечо.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...createSpottingPose(0, 0), head: { forward: 32 }, upperBack: { forward: 8 } },
        // A mistake is drawn without the turn that precedes its key, so the camera supplies it.
        view: 'side',
        say: {
          en: 'Do not let your eyes drop and drift round with your body.',
          nl: 'Laat je blik niet zakken en met je lichaam meedwalen.',
          ru: 'Не опускайте взгляд и не давайте ему плыть вместе с корпусом.',
        },
        correction: {
          en: 'Keep your chin level, and really see your spot.',
          nl: 'Houd je kin recht en kijk echt naar je punt.',
          ru: 'Держите подбородок ровно и смотрите прямо на свою точку.',
        },
      },
      practice: {
        say: {
          en: 'Try it. Stop if you feel dizzy.',
          nl: 'Probeer het. Stop als je duizelig wordt.',
          ru: 'Пробуем. Закружится голова, остановитесь.',
        },
      },
    },
    cues: [
      {
        en: 'Look, look, look, and find it again. Let the body catch up.',
        nl: 'Kijk, kijk, kijk, en vind het terug. Je lichaam volgt.',
        ru: 'Смотрим, смотрим, и снова нашли. Корпус догоняет.',
      },
      {
        en: 'Once more. Slow feet, and a quick head.',
        nl: 'Nog een keer. Langzame voeten, een snel hoofd.',
        ru: 'Ещё раз. Ноги медленно, голова быстро.',
      },
    ],
    easier: {
      en: 'Turn just a quarter and back, while your eyes stay on the spot.',
      nl: 'Draai maar een kwart en weer terug, terwijl je blik op het punt blijft.',
      ru: 'Повернитесь только на четверть и обратно, не сводя глаз с точки.',
    },
    music: { style: 'march', bpm: 80 },
    movement: { counts: 12, repeats: 2, view: 'front', poster: 2, keys: spottedTurnKeys },
    easierVariant: {
      cautions: [],
      movement: { keys: spottedQuarterTurnKeys, poster: 3 },
      setup: 'same',
      lesson: {
        watch: {
          say: {
            en: 'Spotting is how dancers turn without getting so dizzy. The body moves, and the eyes stay put.',
            nl: 'Door te spotten worden dansers minder duizelig. Het lichaam draait, en de blik blijft staan.',
            ru: 'Чтобы голова меньше кружилась, танцовщики держат точку. Корпус уходит, а взгляд остаётся.',
          },
        },
        breakdown: {
          holds: [
            spotHold,
            {
              count: 3,
              say: {
                en: 'Turn right in two small steps, and leave your eyes on that spot.',
                nl: 'Draai in twee stapjes naar rechts en laat je blik op dat punt.',
                ru: 'Повернитесь вправо за два шажка, а взгляд оставьте на точке.',
              },
            },
            {
              count: 9,
              say: {
                en: 'Step back again. Your face has not moved at all.',
                nl: 'Stap weer terug. Je gezicht is niet van richting veranderd.',
                ru: 'Вернитесь обратно. Лицо всё время смотрело вперёд.',
              },
            },
          ],
        },
        mistake: { count: 3 },
      },
      cues: [
        {
          en: 'Step, step, and keep looking. Stay a moment, and come back.',
          nl: 'Stap, stap, en blijf kijken. Wacht even en kom terug.',
          ru: 'Шаг, шаг, взгляд на месте. Задержитесь и вернитесь.',
        },
        {
          en: 'Once more, only as far as your neck likes.',
          nl: 'Nog een keer, zo ver als je nek prettig vindt.',
          ru: 'Ещё раз, насколько удобно шее.',
        },
      ],
    },
  },
  {
    id: 'three-step-turn-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance'],
    title: { en: 'Lesson: three-step turn', nl: 'Uitleg: draai in drie passen', ru: 'Урок: поворот в три шага' },
    termIds: ['three-step-turn', 'spotting'],
    setup: {
      en: 'Point the right foot, with three steps of room on that side.',
      nl: 'Strek je rechtervoet opzij, met daar drie stappen ruimte.',
      ru: 'Правая нога в стороне. Справа нужно место на три шага.',
    },
    lesson: {
      watch: {
        say: {
          en: 'This turn is simply three steps along a line. Watch it go to the right, and back to the left.',
          nl: 'Deze draai is gewoon drie stappen over een lijn. Kijk, eerst naar rechts en dan terug naar links.',
          ru: 'Этот поворот состоит из трёх простых шагов по линии. Смотрите: вправо, и обратно влево.',
        },
      },
      breakdown: {
        view: { yaw: 0, pitch: 12 },
        guides: ['travelPath'],
        holds: [
          firstStepHold,
          {
            count: 2.5,
            say: {
              en: 'Two: turn right and step on the left foot. You face the back, arms closed.',
              nl: 'Twee: draai rechtsom en stap op links. Je staat achterstevoren, armen dicht.',
              ru: 'Два: пол-оборота вправо и шаг левой. Руки собраны.',
            },
          },
          {
            count: 4,
            say: {
              en: 'Three: take the right shoulder back, and step on to face the front.',
              nl: 'Drie: neem je rechterschouder naar achteren en stap door tot je rond bent.',
              ru: 'Три: правое плечо уходит назад, шаг правой, и вы снова лицом вперёд.',
            },
          },
        ],
      },
      mistake: {
        count: 1,
        pose: {
          ...sideStep,
          ...arms(arm.lowSide),
          weightOnRight: 0.7,
          pelvis: { forward: 8 },
          upperBack: { forward: 16 },
          head: { forward: 35, turn: 15 },
        },
        say: {
          en: 'Do not watch your feet. It tips you forward and off your line.',
          nl: 'Kijk niet naar je voeten. Dan kantel je naar voren en van je lijn af.',
          ru: 'Не смотрите под ноги: вас потянет вперёд и собьёт с линии.',
        },
        correction: {
          en: 'Stand tall, and look at the wall you are travelling to.',
          nl: 'Maak je lang en kijk naar de muur waar je heen gaat.',
          ru: 'Вытянитесь и смотрите на ту стену, к которой идёте.',
        },
      },
      practice: { say: { en: 'Walk it with me.', nl: 'Loop met me mee.', ru: 'Пройдём вместе.' } },
    },
    cues: [
      {
        en: 'Step right, face the back, face the front, and point.',
        nl: 'Stap rechts, halve draai, halve draai, en strek.',
        ru: 'Шаг вправо, спиной, лицом, и носок.',
      },
      {
        en: 'Now left, and turn to the left.',
        nl: 'Nu naar links, en draai linksom.',
        ru: 'Теперь влево, через левое плечо.',
      },
      {
        en: 'To the right. Arms open, close, open.',
        nl: 'Naar rechts. Armen open, dicht, open.',
        ru: 'Вправо. Руки раскрыли, собрали, раскрыли.',
      },
      {
        en: 'And back, with your eyes on the wall.',
        nl: 'En terug, met je blik op de muur.',
        ru: 'И обратно, взгляд на стену.',
      },
    ],
    easier: {
      en: 'Learn the rhythm and the arms with side steps, and leave out the turn.',
      nl: 'Leer het ritme en de armen met zijstappen, en laat de draai weg.',
      ru: 'Разучите ритм и руки на приставных шагах, без поворота.',
    },
    music: { style: 'tango', bpm: 80 },
    movement: { counts: 16, repeats: 2, view: 'front', poster: 1, keys: threeStepTurnKeys },
    easierVariant: {
      cautions: [],
      movement: { keys: threeSideStepKeys, poster: 5 },
      setup: 'same',
      lesson: {
        watch: {
          say: {
            en: 'This turn is three steps along a line. We learn its rhythm and arms, and stay facing the front.',
            nl: 'Deze draai is drie stappen over een lijn. Wij leren het ritme en de armen, nog zonder te draaien.',
            ru: 'Этот поворот состоит из трёх шагов по линии. Мы разучим ритм и руки, не поворачиваясь.',
          },
        },
        breakdown: {
          holds: [
            firstStepHold,
            {
              count: 2.5,
              say: {
                en: 'Two: bring the left foot in, and round the arms in front.',
                nl: 'Twee: sluit links aan en maak je armen rond voor je.',
                ru: 'Два: приставьте левую и округлите руки перед собой.',
              },
            },
            {
              count: 4,
              say: {
                en: 'Three: step right again, and open the arms.',
                nl: 'Drie: stap weer naar rechts en open je armen.',
                ru: 'Три: ещё шаг вправо, руки снова раскрываются.',
              },
            },
          ],
        },
      },
      cues: [
        {
          en: 'Step right, together, step right, and point.',
          nl: 'Stap rechts, sluit aan, stap rechts, en strek.',
          ru: 'Шаг вправо, вместе, шаг вправо, и носок.',
        },
        { en: 'Now the same to the left.', nl: 'Nu hetzelfde naar links.', ru: 'Теперь то же самое влево.' },
        'same',
        'same',
      ],
    },
  },
];
