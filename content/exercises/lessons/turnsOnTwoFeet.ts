import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  createRightLegPose,
  fifthRightBehind,
  leg,
  legs,
  link,
  mirror,
  mirrorStep,
  plieRightBehind,
  plieRightFront,
  stand,
  step,
  through,
  turnStep,
  withCounts,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { walkedTurnPose } from '../centre/poses';
import { createWalkedQuarterTurn, repeatToEachWall } from '../centre/steps';

const sousSus: Pose = { ...stand.sousSus, ...arms(arm.front), head: {} };
const halfwayRound: Pose = { ...sousSus, ...legs({ ...leg.standing(0.01), turnout: 40 }), facing: -90 };

/** Half a turn to the left, from fifth with the right foot in front to fifth with it behind. */
const detourne = step('detourne', 8, [
  at(1, plieRightFront),
  at(2, sousSus, { hold: 0.5, slides: ['rightLeg'] }),
  through(3.5, halfwayRound),
  at(4.5, mirror(sousSus), { turn: -180, hold: 1 }),
  at(6.5, plieRightBehind, { slides: ['leftLeg'] }),
  at(7.5, fifthRightBehind),
]);

const quarterTurnLeft = mirrorStep(createWalkedQuarterTurn(walkedTurnPose, 2));
const walkedDetourne = [
  link(2, [at(2, walkedTurnPose, { steps: ['rightLeg'] })]),
  quarterTurnLeft,
  quarterTurnLeft,
  link(2, [at(1.5, mirror(stand.third), { steps: ['leftLeg'] })]),
];

const soutenu = [withCounts(mirrorStep(turnStep.soutenu), 6), link(1, [at(1, fifthRightBehind)])];
const walkedSoutenu = [
  step('tendu', 2.5, [at(1.5, { ...createRightLegPose(leg.tendu('side')), plie: 30 }), at(2.5, walkedTurnPose)]),
  ...repeatToEachWall([withCounts(quarterTurnLeft, 1.125)]),
  link(0.5, [through(0.5, { ...stand.first, ...arms(arm.front) })]),
];

export const TURN_ON_TWO_FEET_LESSONS: ExerciseEntry[] = [
  {
    id: 'detourne-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: détourné', nl: 'Uitleg: détourné', ru: 'Урок: детурне' },
    termIds: ['detourne', 'sous-sus', 'spotting', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Take fifth position, with the right foot in front.',
      nl: 'Neem de vijfde positie, met je rechtervoet voor.',
      ru: 'Встаньте в пятую позицию, правая нога впереди.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Détourné means turned away. Half a turn brings the back foot to the front. It is how dancers change sides.',
          nl: 'Détourné betekent afgewend. Na een halve draai staat je achterste voet voor. Zo wisselen dansers van kant.',
          ru: 'Детурне значит отвернувшись. Пол-оборота, и задняя нога уже впереди. Так у станка меняют сторону.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            say: {
              en: 'Bend, and rise with the legs drawn tightly together.',
              nl: 'Buig, en kom omhoog met je benen strak tegen elkaar.',
              ru: 'Плие, и поднимитесь на полупальцы, плотно собрав ноги.',
            },
          },
          {
            count: 3.5,
            say: {
              en: 'The left foot is behind, so swivel to the left, on both feet.',
              nl: 'Je linkervoet staat achter, dus je draait linksom, op beide voeten.',
              ru: 'Сзади левая нога, значит, поворот влево, на обеих стопах.',
            },
          },
          {
            count: 6.5,
            say: {
              en: 'You face the back, left foot in front. Only now lower the heels.',
              nl: 'Je bent half rond, met links voor. Laat nu pas je hielen zakken.',
              ru: 'Вы стоите спиной, впереди левая. Только теперь опустите пятки.',
            },
          },
        ],
      },
      mistake: {
        count: 3.5,
        pose: {
          ...sousSus,
          ...legs({ ...leg.standing(-0.1, 0.06), turnout: 10 }, { ...leg.standing(-0.1, -0.06), turnout: 10 }),
          facing: 30,
          plie: 26,
          rise: 0.6,
          upperBack: { turn: 25, right: 8 },
          head: gaze.downRight,
        },
        say: {
          en: 'Do not turn towards the front foot. Your legs will tie in a knot.',
          nl: 'Draai niet naar je voorste voet. Dan raken je benen in de knoop.',
          ru: 'Не поворачивайтесь к передней ноге: ноги заплетутся.',
        },
        correction: {
          en: 'Always turn towards the back foot, and the legs unwind by themselves.',
          nl: 'Draai altijd naar je achterste voet, dan gaan je benen vanzelf mee.',
          ru: 'Всегда идите в сторону задней ноги, и ноги поменяются сами.',
        },
      },
      practice: {
        say: { en: 'Now you, away and back.', nl: 'Nu jij, heen en terug.', ru: 'Теперь вы, туда и обратно.' },
      },
    },
    cues: [
      {
        en: 'Bend, rise, turn to the left, and lower.',
        nl: 'Buig, omhoog, draai linksom en zak.',
        ru: 'Плие, вверх, поворот влево, и вниз.',
      },
      {
        en: 'Bend, rise, turn right, and here I am.',
        nl: 'Buig, omhoog, rechtsom, en daar ben ik weer.',
        ru: 'Плие, вверх, вправо, и вы снова ко мне лицом.',
      },
      {
        en: 'To the left. Stay high all the way.',
        nl: 'Linksom. Blijf de hele draai hoog.',
        ru: 'Влево. До конца на высоких полупальцах.',
      },
      {
        en: 'And right, with your chin level.',
        nl: 'En rechtsom, met je kin recht.',
        ru: 'И вправо, не опуская подбородка.',
      },
    ],
    easier: {
      en: 'From third, walk the half turn in four small steps, without swivelling.',
      nl: 'Loop de halve draai vanuit de derde in vier stapjes, zonder op je voeten te draaien.',
      ru: 'Из третьей позиции пройдите пол-оборота четырьмя шажками, не вращаясь на стопах.',
    },
    music: { style: 'march', bpm: 80 },
    movement: { ...chainSteps(stand.fifth, [detourne, mirrorStep(detourne)]), repeats: 2, view: 'front', poster: 3.2 },
    easierVariant: {
      cautions: ['balance'],
      movement: chainSteps(stand.third, [...walkedDetourne, ...walkedDetourne.map(mirrorStep)]),
      setup: {
        en: 'Take third position, with the right foot in front.',
        nl: 'Neem de derde positie, met je rechtervoet voor.',
        ru: 'Встаньте в третью позицию, правая нога впереди.',
      },
      lesson: {
        breakdown: {
          holds: [
            {
              count: 2,
              say: {
                en: 'Bring the feet side by side, with the heels just lifted.',
                nl: 'Zet je voeten naast elkaar, met je hielen net van de vloer.',
                ru: 'Поставьте стопы рядом и чуть приподнимите пятки.',
              },
            },
            {
              count: 4,
              say: {
                en: 'The left foot was behind, so go left, picking up each foot.',
                nl: 'Links stond achter, dus je gaat linksom. Til elke voet op.',
                ru: 'Сзади была левая, значит, идём влево, переступая.',
              },
            },
            {
              count: 7.5,
              say: {
                en: 'When you face the back, close the left foot in front.',
                nl: 'Ben je half rond, sluit dan je linkervoet voor.',
                ru: 'Оказавшись спиной, закройте левую ногу вперёд.',
              },
            },
          ],
        },
        mistake: {
          count: 2,
          pose: {
            ...walkedTurnPose,
            rise: 0,
            plie: 18,
            pelvis: { turn: -25 },
            upperBack: { turn: -25 },
            head: gaze.left,
          },
          say: {
            en: 'Do not twist round on planted feet. That wrings the knees.',
            nl: 'Draai niet weg terwijl je voeten vaststaan. Dat wringt je knieën.',
            ru: 'Не скручивайтесь на неподвижных стопах: пострадают колени.',
          },
          correction: {
            en: 'Keep shoulders, hips and toes facing one way, and let the steps turn you.',
            nl: 'Houd schouders, heupen en tenen in één richting en draai door te stappen.',
            ru: 'Плечи, таз и носки смотрят в одну сторону. Поворачивают вас шаги.',
          },
        },
      },
      cues: [
        {
          en: 'Feet together, step round to the left, and close.',
          nl: 'Voeten naast elkaar, stap linksom en sluit.',
          ru: 'Стопы рядом, шажки влево, закрыли.',
        },
        {
          en: 'Now round to the right, and here I am.',
          nl: 'Nu rechtsom, en daar ben ik weer.',
          ru: 'Теперь вправо, и вы снова ко мне лицом.',
        },
        {
          en: 'To the left. Each knee follows its toes.',
          nl: 'Linksom. Elke knie volgt de tenen.',
          ru: 'Влево. Колени идут за носками.',
        },
        'same',
      ],
    },
  },
  {
    id: 'soutenu-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Lesson: soutenu', nl: 'Uitleg: soutenu', ru: 'Урок: сутеню' },
    termIds: ['soutenu', 'sous-sus', 'spotting', 'tendu', 'fifth-position'],
    setup: {
      en: 'Right foot in front in fifth, with room for your arms.',
      nl: 'Rechtervoet voor in de vijfde, met ruimte voor je armen.',
      ru: 'Пятая позиция, правая впереди. Рукам нужно место.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Soutenu means sustained. The leg reaches out, gathers in, and carries you round in one smooth turn.',
          nl: 'Soutenu betekent aangehouden. Je been reikt uit, trekt aan en neemt je mee in één vloeiende draai.',
          ru: 'Сутеню значит выдержанный. Нога открывается, собирается и уводит вас в один плавный поворот.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 1.5,
            say: {
              en: 'Bend the left knee as the right foot slides out.',
              nl: 'Buig je linkerknie terwijl rechts opzij glijdt.',
              ru: 'Плие на левой, правая скользит в сторону.',
            },
          },
          {
            count: 2.7,
            say: {
              en: 'Draw it in front of the left, rising on both feet.',
              nl: 'Trek hem voor je linkervoet en kom op beide voeten omhoog.',
              ru: 'Подтяните её вперёд в пятую, поднимаясь на полупальцы.',
            },
          },
          {
            count: 4.8,
            say: {
              en: 'Swivel left, all the way round. The left foot ends in front.',
              nl: 'Draai linksom, helemaal rond. Je linkervoet eindigt voor.',
              ru: 'Сделайте полный поворот влево. Впереди окажется левая.',
            },
          },
        ],
      },
      mistake: {
        count: 2.7,
        pose: {
          ...sousSus,
          ...legs(leg.standing(0.13, 0.06), leg.standing(0.13, -0.06)),
          plie: 24,
          rise: 0.5,
          upperBack: { turn: -22 },
        },
        say: {
          en: 'Do not start turning while the feet are still apart.',
          nl: 'Begin niet te draaien als je voeten nog uit elkaar staan.',
          ru: 'Не начинайте поворот, пока ноги ещё не собраны.',
        },
        correction: {
          en: 'First draw the legs together, with straight knees. Then turn.',
          nl: 'Trek eerst je benen samen, met gestrekte knieën. Draai dan pas.',
          ru: 'Сначала соберите ноги и вытяните колени. Потом поворот.',
        },
      },
      practice: {
        say: {
          en: 'With me, one each way.',
          nl: 'Samen, naar elke kant één.',
          ru: 'Вместе, по одному в каждую сторону.',
        },
      },
    },
    cues: [
      {
        en: 'Right foot out, draw in, and turn left.',
        nl: 'Rechts uit, trek aan en draai linksom.',
        ru: 'Правая в сторону, собрали, поворот влево.',
      },
      {
        en: 'Left foot out, draw in, and turn right.',
        nl: 'Links uit, trek aan en draai rechtsom.',
        ru: 'Левая в сторону, собрали, поворот вправо.',
      },
      {
        en: 'Right again. Wide, then narrow.',
        nl: 'Weer rechts. Eerst wijd, dan smal.',
        ru: 'Снова правая. Широко, затем узко.',
      },
      {
        en: 'And left. Find me with your eyes.',
        nl: 'En links. Zoek mij met je ogen.',
        ru: 'И левая. Найдите меня взглядом.',
      },
    ],
    easier: {
      en: 'Bring the feet together, and walk round in little steps with low heels.',
      nl: 'Zet je voeten naast elkaar en loop in kleine pasjes rond, met lage hielen.',
      ru: 'Поставьте стопы рядом и обойдите круг шажками, невысоко подняв пятки.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'front',
      poster: 4.8,
      keys: alternating(8, chainSteps(stand.fifth, soutenu).keys),
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { keys: alternating(8, chainSteps(stand.first, walkedSoutenu).keys), poster: 1.5 },
      setup: {
        en: 'First position. We will walk this turn, on the spot.',
        nl: 'Eerste positie. We lopen deze draai, op de plaats.',
        ru: 'Первая позиция. Этот поворот мы пройдём шажками.',
      },
      lesson: {
        breakdown: {
          holds: [
            {
              count: 1.5,
              say: {
                en: 'Soften the left knee as the right foot slides out.',
                nl: 'Buig je linkerknie licht terwijl rechts opzij glijdt.',
                ru: 'Чуть согните левое колено, правая скользит в сторону.',
              },
            },
            {
              count: 2.5,
              say: {
                en: 'Draw it in beside the left, and just lift the heels.',
                nl: 'Trek hem naast je linkervoet en til je hielen iets op.',
                ru: 'Подтяните её к левой и слегка приподнимите пятки.',
              },
            },
            {
              count: 7,
              say: {
                en: 'Patter round to the left until you see me again.',
                nl: 'Trippel linksom tot je mij weer ziet.',
                ru: 'Переступайте влево, пока снова не увидите меня.',
              },
            },
          ],
        },
        mistake: { count: 2.5 },
      },
      cues: ['same', 'same', 'same', 'same'],
    },
  },
];
