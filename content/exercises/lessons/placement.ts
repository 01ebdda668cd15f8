import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { arm, arms, at, legs, spine, stand, through, type Pose } from '../../poses';
import { applyArms, createDemiTendu, firstArmsSide, firstHandsOnHips } from '../barre/poses';

const atEase: Pose = {
  ...stand.parallel,
  plie: 24,
  upperBack: { forward: 22 },
  head: { forward: -2 },
  ...arms({ ...arm.hanging, inRoom: true, shoulderForward: 0.5 }),
};
const lengthened: Pose = {
  ...stand.parallel,
  upperBack: { forward: -2 },
  ...arms({ ...arm.hanging, shrug: -0.4, shoulderForward: -0.3 }),
};
const placed: Pose = { ...applyArms(lengthened, arm.low), head: { forward: -3 } };

const feetTogether = applyArms(stand.together, arm.onHip);
const slidingOut = createDemiTendu(firstHandsOnHips, 'side');
/** Shows the angle between the feet. */
const FEET_FROM_ABOVE = { yaw: 0, pitch: 30, closeUp: 'feet' } as const;

const armOverhead = applyArms(stand.first, arm.overhead);
const backCambre: Pose = {
  ...armOverhead,
  lowerBack: { forward: -6 },
  upperBack: { forward: -30 },
  head: { forward: 4, turn: 40 },
};
/** The spine bends just under 20° in these two, and the head and arm continue its curve. */
const lowSideCambre: Pose = {
  ...armOverhead,
  rightArm: { ...arm.overhead, reach: [-0.1, 1, 0.2] },
  lowerBack: { right: -10 },
  upperBack: { right: -9 },
  head: { right: -14 },
};
const lowBackCambre: Pose = { ...backCambre, upperBack: { forward: -13 }, head: { forward: -10, turn: 40 } };
const collapsedCambre: Pose = {
  ...armOverhead,
  plie: 26,
  pelvis: { forward: -12 },
  lowerBack: { forward: -24 },
  head: { forward: -36 },
};
/** As near profile as the raised arm allows without hiding her face. */
const BACK_BEND_VIEW = { yaw: -58, pitch: 2 };

function createCambreKeys(side: Pose, back: Pose): Movement['keys'] {
  return [
    at(0, firstArmsSide),
    at(1, armOverhead),
    at(2.5, side, { hold: 0.25 }),
    at(4, armOverhead),
    at(5.5, back, { hold: 0.25 }),
    through(7, armOverhead),
  ];
}

export const PLACEMENT_LESSONS: ExerciseEntry[] = [
  {
    id: 'stance-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['back', 'core'],
    cautions: [],
    isFree: true,
    title: { en: 'Lesson: ballet stance', nl: 'Uitleg: basishouding', ru: 'Урок: постановка корпуса' },
    termIds: ['stance', 'parallel', 'aplomb', 'arms-low'],
    setup: {
      en: 'Stand with your feet under your hips, toes forward.',
      nl: 'Sta met je voeten onder je heupen, tenen naar voren.',
      ru: 'Поставьте стопы на ширину таза, носки вперёд.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Watch her relax, and then grow. Head, ribs and hips line up over the feet. Dancers call this plumb line aplomb.',
          nl: 'Kijk hoe ze ontspant en dan groeit. Hoofd, ribben en heupen komen boven de voeten. Die loodlijn heet aplomb.',
          ru: 'Смотрите: она расслабляется и вырастает. Голова, рёбра и таз встают над стопами, как по отвесу. Это апломб.',
        },
      },
      breakdown: {
        guides: ['plumbLine'],
        holds: [
          {
            count: 1.5,
            say: {
              en: 'Go soft. Heels down, weight over the balls of the feet.',
              nl: 'Ontspan. Hielen neer, gewicht op de bal van je voeten.',
              ru: 'Расслабьтесь. Пятки на полу, вес ближе к подушечкам.',
            },
          },
          {
            count: 3.5,
            say: {
              en: 'Straighten the knees gently, tailbone pointing down.',
              nl: 'Strek rustig je knieën. Je stuitje wijst omlaag.',
              ru: 'Мягко выпрямите колени и направьте копчик в пол.',
            },
          },
          {
            count: 5.5,
            say: {
              en: 'Lift the crown of your head, as if by a thread.',
              nl: 'Til je kruin op, alsof er een draadje aan trekt.',
              ru: 'Потянитесь макушкой вверх, словно за ниточкой.',
            },
          },
          {
            count: 7,
            view: 'front',
            guides: ['shoulderLine'],
            say: {
              en: 'Round the arms. The shoulders stay low and wide.',
              nl: 'Maak je armen rond, je schouders laag en breed.',
              ru: 'Округлите руки. Плечи опущены и расправлены.',
            },
          },
        ],
      },
      mistake: {
        count: 7,
        pose: {
          ...placed,
          pelvis: { forward: 34 },
          lowerBack: { forward: -30 },
          upperBack: { forward: -10 },
          ...arms({ ...arm.low, inRoom: true }),
        },
        guides: ['plumbLine'],
        say: {
          en: 'Do not hollow the back and push the seat out.',
          nl: 'Trek je rug niet hol, met je billen naar achteren.',
          ru: 'Не прогибайте поясницу и не отставляйте таз назад.',
        },
        correction: {
          en: 'Breathe out, soften the ribs and let the tailbone drop.',
          nl: 'Adem uit, ontspan je ribben en laat je stuitje zakken.',
          ru: 'Выдохните, опустите рёбра и копчик.',
        },
      },
      practice: {
        guides: ['plumbLine'],
        say: {
          en: 'Now build it with me, twice.',
          nl: 'Bouw het nu twee keer mee op.',
          ru: 'Теперь вместе, два раза.',
        },
      },
    },
    cues: [
      {
        en: 'Let go. Long knees, tailbone down.',
        nl: 'Laat los. Knieën lang, stuitje omlaag.',
        ru: 'Отпустили. Колени прямые, копчик вниз.',
      },
      {
        en: 'Crown up, and round the arms.',
        nl: 'Kruin omhoog, en maak je armen rond.',
        ru: 'Макушка вверх, и округлили руки.',
      },
      {
        en: 'Once more, from the floor upwards.',
        nl: 'Nog een keer, van de vloer naar boven.',
        ru: 'Ещё раз выстраиваемся снизу вверх.',
      },
      {
        en: 'And tall. Every step starts from here.',
        nl: 'En lang. Van hieruit begint elke pas.',
        ru: 'Выросли. Так начинается любое движение.',
      },
    ],
    easier: {
      en: 'Keep the knees a little soft, and let the arms hang.',
      nl: 'Houd je knieën een beetje los en laat je armen hangen.',
      ru: 'Оставьте колени чуть мягкими, а руки просто опустите.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 2,
      view: 'side',
      poster: 7,
      keys: [
        at(0, placed),
        at(1.5, atEase),
        at(3.5, { ...atEase, plie: 0 }),
        at(5.5, lengthened),
        at(7, placed, { hold: 1 }),
      ],
    },
  },
  {
    id: 'turnout-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Lesson: turnout', nl: 'Uitleg: uitdraai', ru: 'Урок: выворотность' },
    termIds: ['turnout', 'first-position', 'second-position'],
    setup: {
      en: 'Feet together, toes forward. Left hand on a chair or wall.',
      nl: 'Voeten naast elkaar, tenen naar voren. Linkerhand op een stoel of aan de muur.',
      ru: 'Стопы вместе, носки вперёд. Левая рука на стуле или стене.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Watch first. Turnout means that the whole leg turns outwards, from the hip. It gives you your first two positions of the feet.',
          nl: 'Kijk eerst. Bij uitdraai draait je hele been naar buiten, vanuit de heup. Zo ontstaan je eerste twee voetposities.',
          ru: 'Сначала посмотрите. Выворотность — это разворот всей ноги наружу, от бедра. Из неё получаются две первые позиции.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            say: {
              en: 'Turn the thighs outwards, and let the toes follow.',
              nl: 'Draai je bovenbenen naar buiten. Je tenen gaan mee.',
              ru: 'Разверните бёдра наружу, и носки разойдутся сами.',
            },
          },
          {
            count: 2,
            view: FEET_FROM_ABOVE,
            say: {
              en: 'Heels together, in an easy V. This is first position.',
              nl: 'Hielen samen, in een kleine V. Dit is de eerste positie.',
              ru: 'Пятки вместе, носки врозь, без усилия. Это первая позиция.',
            },
          },
          {
            count: 6,
            say: {
              en: 'Slide the right foot out to shoulder width. Second position.',
              nl: 'Schuif rechts opzij tot schouderbreedte. De tweede positie.',
              ru: 'Отставьте правую ногу на ширину плеч. Это вторая позиция.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: {
          ...firstHandsOnHips,
          ...legs({ ...stand.first.rightLeg, turnout: 90, kneeIn: 84, ankleOut: -14 }),
          plie: 20,
        },
        view: FEET_FROM_ABOVE,
        exemptFrom: ['joints'],
        guides: ['footPath'],
        say: {
          en: 'Never force the feet wider than the knees can turn.',
          nl: 'Forceer je voeten nooit verder open dan je knieën.',
          ru: 'Не разворачивайте стопы силой, дальше коленей.',
        },
        correction: {
          en: 'Turn out less, until knees and toes point the same way.',
          nl: 'Draai minder uit, tot knieën en tenen dezelfde kant op wijzen.',
          ru: 'Уменьшите разворот: колено и носок смотрят в одну сторону.',
        },
      },
      practice: {
        say: { en: 'Feet together, and join in.', nl: 'Voeten samen, en doe mee.', ru: 'Стопы вместе, и пробуем.' },
      },
    },
    cues: [
      {
        en: 'Turn out to first. Slide to second.',
        nl: 'Draai uit naar de eerste. Schuif naar de tweede.',
        ru: 'Разворот в первую. Скользим во вторую.',
      },
      {
        en: 'Back to first, and toes together.',
        nl: 'Terug naar de eerste, en tenen bij elkaar.',
        ru: 'Обратно в первую, и носки вместе.',
      },
      {
        en: 'First. And second, weight on both feet.',
        nl: 'De eerste. En de tweede, op beide voeten.',
        ru: 'Первая. И вторая, вес на обеих ногах.',
      },
      {
        en: 'And home. Your own V is enough.',
        nl: 'En weer terug. Je eigen V is genoeg.',
        ru: 'И обратно. Вашего разворота достаточно.',
      },
    ],
    easier: {
      en: 'Make a narrower V, and take a smaller step to second.',
      nl: 'Maak een smallere V en neem een kleinere stap naar de tweede.',
      ru: 'Разведите носки поменьше и сделайте вторую позицию поуже.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 12,
      repeats: 2,
      barre: 'oneHand',
      view: { yaw: 0, pitch: 10 },
      poster: 6,
      keys: [
        at(0, feetTogether, { hold: 0.25 }),
        at(2, firstHandsOnHips, { hold: 0.75 }),
        at(4.5, slidingOut),
        at(6, applyArms(stand.second, arm.onHip), { hold: 0.75 }),
        at(8.25, slidingOut),
        at(9.75, firstHandsOnHips, { hold: 0.5 }),
      ],
    },
  },
  {
    id: 'cambre-lesson',
    kind: 'lesson',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: { en: 'Lesson: cambré', nl: 'Uitleg: cambré', ru: 'Урок: камбре' },
    termIds: ['cambre', 'first-position', 'arms-overhead'],
    setup: {
      en: 'Heels together, left hand on a chair or wall, right arm out.',
      nl: 'Hielen samen, linkerhand op een stoel of aan de muur, rechterarm opzij.',
      ru: 'Пятки вместе, левая рука на стуле или стене, правая в стороне.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Cambré means arched. Watch the upper body curve to the side and then back, like a reed, while the hips stay over the feet.',
          nl: 'Cambré betekent gebogen. Kijk hoe het bovenlijf als riet opzij en naar achteren buigt. De heupen blijven boven de voeten.',
          ru: 'Камбре — это перегиб корпуса. Смотрите: он клонится в сторону и назад, как тростник, а таз остаётся над стопами.',
        },
      },
      breakdown: {
        view: 'front',
        holds: [
          {
            count: 1,
            say: {
              en: 'Raise the arm, and grow taller before you bend.',
              nl: 'Til je arm op en word lang voordat je buigt.',
              ru: 'Поднимите руку и сначала вытянитесь вверх.',
            },
          },
          {
            count: 2.5,
            guides: ['hipLine'],
            say: {
              en: 'Curve up and over to the left, keeping both sides long.',
              nl: 'Buig in een boog naar links en houd beide flanken lang.',
              ru: 'Наклонитесь дугой влево, не сжимая левый бок.',
            },
          },
          {
            count: 4,
            say: { en: 'Come all the way upright.', nl: 'Kom helemaal rechtop.', ru: 'Полностью выпрямитесь.' },
          },
          {
            count: 5.5,
            view: BACK_BEND_VIEW,
            say: {
              en: 'Look right and lift the breastbone. Only the upper back bends.',
              nl: 'Kijk naar rechts en til je borst op. Alleen je bovenrug buigt.',
              ru: 'Взгляд вправо, грудь вверх. Прогиб только под лопатками.',
            },
          },
        ],
      },
      mistake: {
        count: 5.5,
        pose: collapsedCambre,
        view: BACK_BEND_VIEW,
        guides: ['plumbLine'],
        say: {
          en: 'Do not sag into the waist and drop the head back.',
          nl: 'Zak niet in je onderrug, met je hoofd in je nek.',
          ru: 'Не проваливайтесь в пояснице и не роняйте голову.',
        },
        correction: {
          en: 'Keep legs and neck long. Bend less, higher up.',
          nl: 'Houd benen en nek lang. Buig minder, en hoger.',
          ru: 'Вытяните ноги и шею. Прогиб меньше, но выше.',
        },
      },
      practice: {
        say: { en: 'Try it gently with me.', nl: 'Doe rustig mee.', ru: 'Пробуем, без спешки.' },
      },
    },
    cues: [
      {
        en: 'Arm up, over to the left, and upright.',
        nl: 'Arm omhoog, buig naar links, en rechtop.',
        ru: 'Рука вверх, наклон влево, и прямо.',
      },
      {
        en: 'Chest to the ceiling, return, and open.',
        nl: 'Borst naar het plafond, terug, en open.',
        ru: 'Грудь к потолку, вернулись, открыли руку.',
      },
      {
        en: 'Breathe in to grow, and out to curve.',
        nl: 'Adem in en groei, adem uit en buig opzij.',
        ru: 'На вдохе растём, на выдохе наклон.',
      },
      {
        en: 'Up and back, and finish taller.',
        nl: 'Omhoog en naar achteren, en eindig lang.',
        ru: 'Вверх и назад, и снова во весь рост.',
      },
    ],
    easier: {
      en: 'Make both curves half as deep.',
      nl: 'Maak beide buigingen half zo diep.',
      ru: 'Делайте оба наклона вдвое меньше.',
    },
    easierVariant: {
      cautions: [],
      movement: { keys: createCambreKeys(lowSideCambre, lowBackCambre) },
      setup: {
        en: 'Left hand on a chair or wall. Your bends will be small.',
        nl: 'Linkerhand op een stoel of aan de muur. Je buigt maar een beetje.',
        ru: 'Левая рука на стуле или стене. Наклоны будут небольшими.',
      },
      cues: [
        'same',
        {
          en: 'Lift the chest a little, return, and open.',
          nl: 'Til je borst iets op, terug, en open.',
          ru: 'Грудь чуть вверх, вернулись, открыли руку.',
        },
        'same',
        'same',
      ],
    },
    music: { style: 'waltz', bpm: 144 },
    movement: {
      counts: 8,
      repeats: 2,
      barre: 'oneHand',
      view: { yaw: -35 },
      poster: 2.5,
      keys: createCambreKeys({ ...armOverhead, ...spine({ right: -33 }) }, backCambre),
    },
  },
];
