import type { ExerciseEntry } from '../../entry';
import type { Limb } from '../../movement/movement';
import type { Simplification } from '../../movement/simplification';
import {
  arm,
  arms,
  at,
  chainSteps,
  createReach,
  createRightLegPose,
  leanRight,
  leg,
  legs,
  link,
  linkingStep,
  mirror,
  mirrorStep,
  stand,
  through,
  withPose,
  type Pose,
  type Step,
} from '../../poses';
import { quietArms } from '../centre/poses';
import { withToesOnFloor } from '../centre/steps';

const first: Pose = { ...stand.first, ...arms(arm.lowSide), head: {} };

const tenduSide: Pose = { ...createRightLegPose(leg.tendu('side')), head: {} };
const { balanceSide, waltzStep, waltzStepBack, waltzTurn } = linkingStep;

/** One bar: she waits in `startPose`, and reaches on its last beat. */
function createUpbeat(startPose: Pose, reach: Pose): Step {
  return link(1, [at(0.45, startPose), through(1, reach)]);
}

/** The same waltz, ending in first position instead of reaching for another bar. */
function withClosing(waltz: Step, closingLeg: Limb): Step {
  return { ...waltz, keys: waltz.keys.with(-1, at(waltz.counts, first, { steps: [closingLeg] })) };
}

/** `steps` with shallow bends, low heels and the free foot on the floor. */
function createLowWaltz(startPose: Pose, steps: Step[]): Simplification {
  return {
    ...chainSteps(startPose, steps.map(withToesOnFloor)),
    maxPlie: 30,
    maxRise: 0.48,
    maxLegHeight: 'floor',
    stanceScale: 0.75,
  };
}

const waltzForwardAndBack = [
  createUpbeat(first, createReach('front')),
  waltzStep,
  withClosing(mirrorStep(waltzStep), 'rightLeg'),
  createUpbeat(first, createReach('back')),
  waltzStepBack,
  withClosing(mirrorStep(waltzStepBack), 'rightLeg'),
].map((waltz) => withPose(waltz, quietArms));

const fourBalances = [
  createUpbeat(tenduSide, createReach('side')),
  balanceSide,
  mirrorStep(balanceSide),
  balanceSide,
  mirrorStep(balanceSide),
  link(1, [at(0.5, tenduSide)]),
];

/** A waltz turn, and three walks of `stepLength` metres that go back and to the right, to where it began. */
function createWaltzTurnAndReturn(stepLength: number): Step[] {
  const createStride = (out: number): Pose => ({
    ...first,
    ...legs(leg.standing(out, -stepLength / 2), leg.standing(out, stepLength / 2)),
    plie: 12,
  });
  const walkBack = link(3, [
    at(0.5, first),
    through(1.1, createStride(0.1), { steps: ['rightLeg'] }),
    through(1.7, mirror(createStride(0.02)), { steps: ['leftLeg'] }),
    through(2.3, createStride(0.1), { steps: ['rightLeg'] }),
    at(3, first, { steps: ['leftLeg'] }),
  ]);
  return [createUpbeat(first, createReach('front')), withClosing(waltzTurn, 'rightLeg'), walkBack].map((current) =>
    withPose(current, quietArms),
  );
}

const PROFILE_YAW = 85;

export const WALTZ_LESSONS: ExerciseEntry[] = [
  {
    id: 'waltz-step-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: waltz step', nl: 'Uitleg: walspas', ru: 'Урок: вальсовый шаг' },
    termIds: ['waltz-step', 'demi-pointe', 'first-position'],
    setup: {
      en: 'Heels together, with three steps of room ahead of you.',
      nl: 'Hielen tegen elkaar, met drie stappen ruimte voor je.',
      ru: 'Пятки вместе. Впереди нужно место на три шага.',
    },
    lesson: {
      watch: {
        say: {
          en: 'A waltz counts in threes, and you step on every beat: down, up, up. Here are two forwards, and two back.',
          nl: 'Een wals telt in drieën, en je stapt op elke tel: laag, hoog, hoog. Kijk, twee vooruit en twee terug.',
          ru: 'Вальс считают на три, и на каждый счёт есть шаг: вниз, вверх, вверх. Вот два вперёд и два назад.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.13,
            say: {
              en: 'One: the longest step, onto the right foot, with a soft knee.',
              nl: 'Eén: de langste stap, op rechts, met een zachte knie.',
              ru: 'Раз: самый длинный шаг, правой ногой, колено мягкое.',
            },
          },
          {
            count: 1.44,
            say: {
              en: 'Two: a short step past it, onto the ball of the left foot.',
              nl: 'Twee: een korte stap erlangs, op de bal van je linkervoet.',
              ru: 'Два: короткий шаг левой вперёд, на полупальцы.',
            },
          },
          {
            count: 1.72,
            say: {
              en: 'Three: another on the right. Now the left is free to begin.',
              nl: 'Drie: nog zo een op rechts. Nu is links vrij om te beginnen.',
              ru: 'Три: такой же шаг правой. Следующий такт начнёт левая.',
            },
          },
        ],
      },
      mistake: {
        count: 1.44,
        pose: {
          ...first,
          ...legs(leg.standing(0, -0.08), leg.standing(0, 0.08)),
          plie: 44,
          rise: 0.4,
          pelvis: { forward: 8 },
        },
        view: { yaw: -12 },
        guides: ['legLine'],
        say: {
          en: 'Do not creep through two and three on bent knees.',
          nl: 'Sluip niet met gebogen knieën door tel twee en drie.',
          ru: 'Не крадитесь на согнутых коленях на счёт два и три.',
        },
        correction: {
          en: 'Bend on one only. Stretch both knees for the two short steps.',
          nl: 'Buig alleen op één. Strek beide knieën voor de twee korte passen.',
          ru: 'Плие только на раз. На двух коротких шагах колени прямые.',
        },
      },
      practice: { say: { en: 'Shall we waltz?', nl: 'Zullen we walsen?', ru: 'Потанцуем?' } },
    },
    cues: [
      {
        en: 'Right foot ready to go forward. Down, up, up. Down, up, up.',
        nl: 'Rechts klaar om vooruit te gaan. Laag, hoog, hoog. Laag, hoog, hoog.',
        ru: 'Приготовились, с правой вперёд. Вниз, вверх, вверх. Вниз, вверх, вверх.',
      },
      {
        en: 'Now reach the right foot back. One, two, three. One, two, three.',
        nl: 'Reik nu met rechts naar achteren. Eén, twee, drie. Eén, twee, drie.',
        ru: 'Теперь с правой ноги назад. Раз, два, три. Раз, два, три.',
      },
      {
        en: 'And forwards once again. Long, short, short. Long, short, short.',
        nl: 'En nog een keer naar voren. Lang, kort, kort. Lang, kort, kort.',
        ru: 'И ещё раз идём вперёд. Длинный шаг, два коротких. И снова.',
      },
      {
        en: 'Back to your place, tall on two and three.',
        nl: 'Terug naar je plek, lang op twee en drie.',
        ru: 'Назад на место. На два и три растите вверх.',
      },
    ],
    easier: {
      en: 'Take short steps, with a slight bend and the heels close to the floor.',
      nl: 'Neem korte passen, buig licht en houd je hielen dicht bij de vloer.',
      ru: 'Шагайте коротко, чуть сгибая колени и невысоко поднимая пятки.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: { ...chainSteps(first, waltzForwardAndBack), repeats: 2, view: { yaw: PROFILE_YAW }, poster: 1.13 },
    easierVariant: {
      cautions: [],
      movement: createLowWaltz(first, waltzForwardAndBack),
      setup: {
        en: 'Heels together, with room ahead. Keep it small and low.',
        nl: 'Hielen samen, met ruimte voor je. Houd alles klein.',
        ru: 'Пятки вместе, впереди свободно. Шаги будут небольшими.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'balance-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'arms'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: balancé', nl: 'Uitleg: balancé', ru: 'Урок: балансе' },
    termIds: ['balance', 'demi-pointe', 'arms-side'],
    setup: {
      en: 'Open your arms and point the right foot to the side.',
      nl: 'Open je armen en strek je rechtervoet opzij.',
      ru: 'Раскройте руки, правая нога в стороне на носке.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Balancé means rocked. It is a waltz that swings from side to side: down, up, down.',
          nl: 'Balancé betekent gewiegd. Het is een wals die heen en weer schommelt: laag, hoog, laag.',
          ru: 'Балансе значит покачивание. Это вальс из стороны в сторону: вниз, вверх, вниз.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.13,
            say: {
              en: 'One: step out to the right, into a soft knee.',
              nl: 'Eén: stap naar rechts, in een zachte knie.',
              ru: 'Раз: шаг вправо, на мягкое колено.',
            },
          },
          {
            count: 1.42,
            view: 'back',
            say: {
              en: 'Two: step onto the ball of the left foot, close behind the right.',
              nl: 'Twee: stap op de bal van je linkervoet, vlak achter rechts.',
              ru: 'Два: шаг на полупальцы левой, сразу за правой стопой.',
            },
          },
          {
            count: 1.7,
            say: {
              en: 'Three: sink onto the right again. That frees the left to go left.',
              nl: 'Drie: zak weer op rechts. Zo komt links vrij voor de andere kant.',
              ru: 'Три: снова опуститесь на правую. Левая свободна для шага влево.',
            },
          },
        ],
      },
      mistake: {
        count: 1.42,
        pose: {
          ...legs(leg.standing(-0.06, 0.15), leg.standing(-0.06, -0.15)),
          ...leanRight,
          plie: 30,
          weightOnRight: 0.15,
          pelvis: { forward: 10 },
        },
        view: { yaw: -55, pitch: 8, closeUp: 'feet' },
        say: {
          en: 'Do not drop onto the back heel. You get stuck there, and miss the beat.',
          nl: 'Zak niet op je achterste hiel. Dan zit je vast en mis je de tel.',
          ru: 'Не садитесь на пятку задней ноги: застрянете и опоздаете.',
        },
        correction: {
          en: 'Keep that foot close and its heel up, so that it lifts you for a moment.',
          nl: 'Houd die voet dichtbij en de hiel omhoog, zodat hij je even optilt.',
          ru: 'Ставьте её близко и на полупальцы, чтобы она на миг вас приподняла.',
        },
      },
      practice: {
        say: {
          en: 'Four with me, then a breath.',
          nl: 'Vier met mij, dan even rust.',
          ru: 'Четыре со мной, потом передышка.',
        },
      },
    },
    cues: [
      {
        en: 'Get ready to go to the right. Right, behind, right. Left, behind, left.',
        nl: 'Maak je klaar, we gaan naar rechts. Rechts, achter, rechts. Links, achter, links.',
        ru: 'Приготовились, идём вправо. Правой, назад, правой. Левой, назад, левой.',
      },
      {
        en: 'Down, up, down. Down, up, down. And rest.',
        nl: 'Laag, hoog, laag. Laag, hoog, laag. En rust.',
        ru: 'Вниз, вверх, вниз. Вниз, вверх, вниз. Отдых.',
      },
      {
        en: 'Four more. Let your body lean the way you are going.',
        nl: 'Nog vier. Laat je lichaam meebuigen naar de kant waar je heen gaat.',
        ru: 'Ещё четыре. Пусть корпус наклоняется туда, куда вы шагаете.',
      },
      {
        en: 'Light on the back foot. That is it.',
        nl: 'Licht op je achterste voet. Zo ja.',
        ru: 'На заднюю ногу легко. Вот так.',
      },
    ],
    easier: {
      en: 'Rock gently, with small steps and the toes always on the floor.',
      nl: 'Wieg zachtjes, met kleine passen en je tenen steeds op de vloer.',
      ru: 'Покачивайтесь мягко, небольшими шагами, не отрывая носков от пола.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: { ...chainSteps(tenduSide, fourBalances), repeats: 2, view: 'front', poster: 1.7 },
    easierVariant: {
      cautions: [],
      movement: { ...createLowWaltz(tenduSide, fourBalances), closeIn: 'third' },
      setup: {
        en: 'Arms open, right foot to the side. The knees hardly bend.',
        nl: 'Armen open, rechtervoet opzij. Je knieën buigen amper.',
        ru: 'Руки раскрыты, правая в стороне. Колени едва сгибаются.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
  {
    id: 'waltz-turn-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: waltz turn', nl: 'Uitleg: walsdraai', ru: 'Урок: вальсовый поворот' },
    termIds: ['waltz-turn', 'waltz-step', 'spotting', 'demi-pointe'],
    setup: {
      en: 'First position, with two long steps of room ahead.',
      nl: 'Eerste positie, met twee grote stappen ruimte voor je.',
      ru: 'Первая позиция. Впереди нужно место на два больших шага.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Two waltz steps make one whole turn. The first starts forwards and the second backwards, along one line.',
          nl: 'Twee walspassen maken één hele draai. De eerste begint vooruit, de tweede achteruit, over één lijn.',
          ru: 'Два вальсовых шага дают полный поворот. Первый идёт лицом, второй спиной, по одной линии.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.13,
            say: {
              en: 'Step forward and down on the right foot.',
              nl: 'Stap laag naar voren op rechts.',
              ru: 'Шаг правой вперёд, в плие.',
            },
          },
          {
            count: 1.72,
            say: {
              en: 'Up, up: left, right, making half a turn to the right.',
              nl: 'Hoog, hoog: links, rechts, met een halve draai rechtsom.',
              ru: 'Вверх, вверх: левой, правой, и пол-оборота вправо.',
            },
          },
          {
            count: 2.13,
            say: {
              en: 'Step backwards and down on the left.',
              nl: 'Stap laag naar achteren op links.',
              ru: 'Шаг левой назад, снова в плие.',
            },
          },
          {
            count: 2.72,
            say: {
              en: 'Right, left, still turning right, and you are round.',
              nl: 'Rechts, links, verder rechtsom, en je bent rond.',
              ru: 'Правой, левой, опять вправо, и поворот закончен.',
            },
          },
        ],
      },
      mistake: {
        count: 1.44,
        pose: { ...legs(leg.standing(0.27)), ...arms(arm.lowSide), plie: 22, rise: 0.4 },
        view: 'front',
        say: {
          en: 'Do not stride on the turning steps. They swing you off your line.',
          nl: 'Maak de draaipassen niet groot. Dan zwaai je van je lijn af.',
          ru: 'Не шагайте широко в повороте: вас унесёт с линии.',
        },
        correction: {
          en: 'Travel on one. Turn on two and three, with the feet under you.',
          nl: 'Verplaats je op één. Draai op twee en drie, je voeten onder je.',
          ru: 'Продвигайтесь на раз, а на два и три переступайте под собой.',
        },
      },
      practice: { say: { en: 'Now turn with me.', nl: 'Draai nu met me mee.', ru: 'Теперь кружимся вместе.' } },
    },
    cues: [
      {
        en: 'The right foot gets ready. Forward, turn, turn. Backward, turn, turn.',
        nl: 'Rechts maakt zich klaar. Vooruit, draai, draai. Achter, draai, draai.',
        ru: 'Приготовили правую ногу. Вперёд, два, три. Спиной, два, три.',
      },
      {
        en: 'Close, and walk back to your place.',
        nl: 'Sluit, en loop terug naar je plek.',
        ru: 'Закройте ноги и отойдите на место.',
      },
      {
        en: 'Once more, and let it swing. Down, up, up, and down, up, up.',
        nl: 'Nog eens, en laat het zwieren. Laag, hoog, hoog, en laag, hoog, hoog.',
        ru: 'Ещё раз, свободно и легко. Вниз, вверх, вверх, и вниз, вверх, вверх.',
      },
      {
        en: 'Lovely. Step back, and let your head settle.',
        nl: 'Mooi. Stap terug en kom even bij.',
        ru: 'Прекрасно. Вернитесь назад и переведите дух.',
      },
    ],
    easier: {
      en: 'Walk the turn in short steps, with low heels and hardly a bend.',
      nl: 'Loop de draai in korte passen, met lage hielen en bijna zonder te buigen.',
      ru: 'Пройдите поворот короткими шагами, на низких полупальцах и почти без плие.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      ...chainSteps(first, createWaltzTurnAndReturn(0.435)),
      repeats: 2,
      view: { yaw: PROFILE_YAW },
      poster: 2,
    },
    easierVariant: {
      cautions: ['balance'],
      movement: createLowWaltz(first, createWaltzTurnAndReturn(0.48)),
      setup: {
        en: 'First position, with room ahead. Keep your heels low.',
        nl: 'Eerste positie, met ruimte voor je. Houd je hielen laag.',
        ru: 'Первая позиция, впереди свободно. Пятки держите низко.',
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
];
