import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, lie, through, type Arm, type Pose } from '../../poses';
import { createLeg, OVERHEAD_VIEW } from '../../poses/floorWork';
import { createBracedSideLyingPose, createSideLyingPose } from './poses';

/** Points towards her head as well as forward, so that a camera in front of her shows the bent elbow. */
const diagonalForearm: Arm = {
  ...lie.onElbow.leftArm,
  ...arm.bent([0, -1, -0.15], [0.7, -0.04, -0.75], [0, -1, 0]),
  fingers: 0,
};

function createLiftPose(lift: number, point: number): Pose {
  return createSideLyingPose({ lift, toward: 85, turnout: 40, point });
}

function createBattementPose(lift: number): Pose {
  return {
    ...lie.onElbow,
    ...arms(arm.overhead, diagonalForearm),
    rightLeg: { lift, toward: 78, turnout: 70, point: 1 },
  };
}

function createLowBattementPose(lift: number): Pose {
  return createBracedSideLyingPose({ lift, toward: 82, turnout: 40, point: 1 });
}

export const SIDE_LYING: ExerciseEntry[] = [
  {
    id: 'side-lying-leg-lifts',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Side-lying leg lifts', nl: 'Been heffen in zijlig', ru: 'Подъёмы ноги лёжа на боку' },
    aliases: ['side leg raise', 'отведение ноги'],
    termIds: ['pointed-foot', 'flex'],
    setup: {
      en: 'Lie on your left side, head on your arm, legs long.',
      nl: 'Ga op je linkerzij liggen, hoofd op je arm, benen lang.',
      ru: 'Лягте на левый бок, голова на руке, ноги вытянуты.',
    },
    cues: [
      {
        en: 'Lift the top leg with a pointed foot. Flex, and press it down.',
        nl: 'Til je bovenste been op met gestrekte voet. Flex, en duw het omlaag.',
        ru: 'Поднимите верхнюю ногу с вытянутым носком. Стопа на себя, и опустите.',
      },
      {
        en: 'Keep one hip stacked above the other.',
        nl: 'Houd je heupen recht boven elkaar.',
        ru: 'Не заваливайте таз назад.',
      },
      {
        en: 'Reach the leg away from you before it lifts.',
        nl: 'Maak je been eerst lang en til het dan op.',
        ru: 'Сначала потянитесь ногой вдаль, потом поднимайте.',
      },
      {
        en: 'That warmth in the outer hip is strength on its way.',
        nl: 'Wordt de zijkant van je heup warm? Daar word je sterker.',
        ru: 'Чувствуете тепло в бедре? Значит, мышцы крепнут.',
      },
    ],
    easier: {
      en: 'Bend the bottom knee for a wider base.',
      nl: 'Buig je onderste knie voor meer steun.',
      ru: 'Согните нижнюю ногу для устойчивости.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: 'side',
      alternateView: OVERHEAD_VIEW,
      poster: 1.5,
      keys: [
        at(0, createLiftPose(-6, 1)),
        at(1.5, createLiftPose(42, 1)),
        at(2, createLiftPose(42, -1)),
        at(3.5, createLiftPose(-6, -1)),
      ],
    },
  },
  {
    id: 'side-lying-cloche',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs', 'core'],
    cautions: [],
    title: { en: 'Side-lying pendulum', nl: 'Slinger in zijlig', ru: 'Маятник лёжа на боку' },
    aliases: ['battement en cloche', 'balançoire', 'side kick', 'балансуар'],
    termIds: ['en-cloche', 'flex'],
    setup: {
      en: 'Lie on your left side and raise the top leg to hip height.',
      nl: 'Ga op je linkerzij liggen en til je bovenste been tot heuphoogte.',
      ru: 'Лягте на левый бок и поднимите верхнюю ногу на высоту таза.',
    },
    cues: [
      {
        en: 'Swing the leg forward with a flexed foot. Point, and sweep it back.',
        nl: 'Zwaai je been naar voren met je voet in flex. Strek je voet en ga naar achter.',
        ru: 'Ведите ногу вперёд, стопа на себя. Натяните носок и уведите назад.',
      },
      {
        en: 'Go only a little way behind, so that your back does not arch.',
        nl: 'Ga maar een klein stukje naar achter, zodat je rug niet hol trekt.',
        ru: 'Назад совсем немного, чтобы не прогнуться в пояснице.',
      },
      {
        en: 'Forward and back at one height, as if along a table.',
        nl: 'Heen en weer op één hoogte, alsof je over een tafel veegt.',
        ru: 'Вперёд и назад на одной высоте, словно по столу.',
      },
      {
        en: 'Each swing prepares both halves of your split.',
        nl: 'Elke zwaai bereidt beide helften van je spagaat voor.',
        ru: 'Каждый мах готовит к шпагату обе стороны бедра: заднюю и переднюю.',
      },
    ],
    easier: {
      en: 'Bend both knees and make the swing smaller.',
      nl: 'Buig beide knieën en maak de zwaai kleiner.',
      ru: 'Согните обе ноги и уменьшите размах.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 2,
      repeats: 4,
      twoSided: true,
      view: { yaw: 76, pitch: 56 },
      alternateView: { yaw: -165, pitch: 20 },
      poster: 0.6,
      keys: [
        through(0, createSideLyingPose(createLeg({ flexion: 8, abduction: 4, turnout: 5, point: 0.3 }))),
        at(0.6, createSideLyingPose(createLeg({ flexion: 62, abduction: 4, turnout: 5, point: -1 }))),
        at(1.6, createSideLyingPose(createLeg({ flexion: -20, abduction: 4, turnout: 5 }))),
      ],
    },
  },
  {
    id: 'side-lying-developpe',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: { en: 'Side-lying développé', nl: 'Développé in zijlig', ru: 'Девлоппе лёжа на боку' },
    aliases: ['développé à la seconde', 'barre au sol', 'девелопе в сторону'],
    termIds: ['developpe', 'retire', 'a-la-seconde'],
    setup: {
      en: 'Lie on your left side, legs long, the top one turned out.',
      nl: 'Ga op je linkerzij liggen, benen lang, het bovenste uitgedraaid.',
      ru: 'Лягте на левый бок. Ноги прямые, верхняя развёрнута.',
    },
    cues: [
      {
        en: 'Draw the toes up to the knee. Unfold to the ceiling, and lower a long leg.',
        nl: 'Schuif je voet tot je knie. Strek naar het plafond en laat je been gestrekt zakken.',
        ru: 'Проведите носок до колена. Раскройте ногу к потолку и опустите прямой.',
      },
      {
        en: 'Lift the knee first, and leave it there while the leg opens.',
        nl: 'Til eerst je knie op en laat hem daar terwijl je been opent.',
        ru: 'Сначала поднимите колено и не роняйте его, раскрывая ногу.',
      },
      {
        en: 'Retiré, and unfold. Keep the top hip away from your ribs.',
        nl: 'Retiré, en strek uit. Trek je bovenste heup niet naar je ribben.',
        ru: 'Ретире, и раскройте. Не подтягивайте таз к рёбрам.',
      },
      {
        en: 'Enjoy the height. The floor does the balancing for you.',
        nl: 'Geniet van de hoogte. De vloer houdt je wel in balans.',
        ru: 'Наслаждайтесь высотой: равновесие держать не нужно.',
      },
    ],
    easier: {
      en: 'Draw the toes only to the calf, and unfold on a low diagonal.',
      nl: 'Schuif je tenen maar tot je kuit en strek laag en schuin uit.',
      ru: 'Ведите носок только до икры и раскрывайте ногу невысоко.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'side',
      alternateView: { yaw: 130, pitch: 14 },
      poster: 3.25,
      keys: [
        at(0, createLiftPose(-6, 1)),
        through(1, createSideLyingPose(leg.couDePied('side'))),
        at(2, createSideLyingPose(leg.retire('side'))),
        through(3.25, createSideLyingPose({ lift: 92, toward: 72, turnout: 72, knee: 75, point: 1 })),
        at(4.5, createSideLyingPose(leg.extended('side', 86)), { hold: 0.5 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        poster: 4.5,
        keys: [
          at(0, createLiftPose(-6, 1)),
          through(1, createSideLyingPose(leg.couDePied('side'))),
          at(2, createSideLyingPose(leg.toeAt(0.35, 'side'))),
          through(3.25, createSideLyingPose({ lift: 50, toward: 66, turnout: 55, knee: 55, point: 1 })),
          at(4.5, createSideLyingPose(leg.extended('side', 42)), { hold: 0.5 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Draw the toes up to the calf. Unfold on a low diagonal, and lower a long leg.',
          nl: 'Schuif je voet tot je kuit. Strek laag en schuin uit en laat je been gestrekt zakken.',
          ru: 'Проведите носок до икры. Раскройте ногу невысоко и опустите прямой.',
        },
        'same',
        {
          en: 'Fold, and unfold low. Your hips stay one above the other.',
          nl: 'Buig, en strek laag uit. Je heupen blijven boven elkaar.',
          ru: 'Согните и невысоко раскройте. Таз не откатывается назад.',
        },
        {
          en: 'Low and smooth is a real développé too.',
          nl: 'Laag en vloeiend is ook een echte développé.',
          ru: 'Невысокое и плавное девлоппе — тоже настоящее.',
        },
      ],
    },
  },
  {
    id: 'side-lying-grand-battement',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: ['hips'],
    title: {
      en: 'Grand battement on the elbow',
      nl: 'Grand battement op je elleboog',
      ru: 'Гран батман с опорой на локоть',
    },
    aliases: ['grand battement à la seconde', 'side kicks', 'гранд батман', 'махи в сторону'],
    termIds: ['grand-battement', 'a-la-seconde'],
    setup: {
      en: 'Lie on your left side, up on the forearm, right arm overhead.',
      nl: 'Ga op je linkerzij liggen, steun op je onderarm, rechterarm boven je hoofd.',
      ru: 'Лягте на левый бок, опора на предплечье, правая рука над головой.',
    },
    cues: [
      {
        en: 'One small kick, and close. One high kick, and lower with control.',
        nl: 'Eén kleine zwaai, en sluit. Eén hoge zwaai, en beheerst omlaag.',
        ru: 'Маленький бросок, закройте. Большой бросок, и плавно вниз.',
      },
      {
        en: 'Press the forearm down and keep your lower ribs off the floor.',
        nl: 'Duw je onderarm in de vloer en houd je onderste ribben opgetild.',
        ru: 'Давите предплечьем в пол, нижний бок не провисает.',
      },
      {
        en: 'Low, then high. Aim the kneecap at your shoulder.',
        nl: 'Laag, dan hoog. Richt je knieschijf op je schouder.',
        ru: 'Низко, потом высоко. Направляйте колено к плечу.',
      },
      {
        en: 'Quick on the way up, proud on the way down.',
        nl: 'Fel omhoog, trots omlaag.',
        ru: 'Вверх — стремительно, вниз — с достоинством.',
      },
    ],
    easier: {
      en: 'Lie all the way down, bend the bottom knee and keep both kicks low.',
      nl: 'Ga helemaal liggen, buig je onderste knie en houd beide zwaaien laag.',
      ru: 'Лягте на бок полностью, согните нижнюю ногу и делайте оба броска невысоко.',
    },
    music: { style: 'march', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      view: { yaw: 68, pitch: 12 },
      alternateView: { yaw: 130, pitch: 14 },
      poster: 5,
      keys: [
        at(0, createBattementPose(-8)),
        at(1, createBattementPose(35)),
        at(2, createBattementPose(-8), { hold: 2 }),
        at(5, createBattementPose(88)),
        at(7, createBattementPose(-8), { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        view: { yaw: 80, pitch: 28 },
        keys: [
          at(0, createLowBattementPose(-5)),
          at(1, createLowBattementPose(18)),
          at(2, createLowBattementPose(-5), { hold: 2 }),
          at(5, createLowBattementPose(44)),
          at(7, createLowBattementPose(-5), { hold: 1 }),
        ],
      },
      setup: {
        en: 'Lie on your left side, head on your arm, bottom knee bent.',
        nl: 'Ga op je linkerzij liggen, hoofd op je arm, onderste knie gebogen.',
        ru: 'Лягте на левый бок, голова на руке, нижняя нога согнута.',
      },
      cues: [
        {
          en: 'One tiny kick, and close. One a little higher, and lower with control.',
          nl: 'Eén heel kleine zwaai, en sluit. Eén iets hoger, en beheerst omlaag.',
          ru: 'Совсем маленький бросок, закройте. Чуть повыше, и плавно вниз.',
        },
        {
          en: 'Steady yourself with the front hand, so that you do not roll.',
          nl: 'Steun met je hand voor je op de vloer, zodat je niet wegrolt.',
          ru: 'Придерживайтесь ладонью за пол, чтобы не заваливаться.',
        },
        {
          en: 'Small, then bigger, with a straight knee and a pointed foot.',
          nl: 'Klein, dan groter, met een gestrekte knie en voet.',
          ru: 'Поменьше, потом побольше. Колено и стопа натянуты.',
        },
        'same',
      ],
    },
  },
];
