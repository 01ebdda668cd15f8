import type { ExerciseEntry } from '../../entry';
import { arm, at, chainSteps, link, stand, step, through, type Pose, type Step } from '../../poses';
import {
  applyArms,
  applyRise,
  BENT_KNEE_VIEW,
  createAttitude,
  createCouDePied,
  createExtension,
  createLowRetire,
  createProfileAttitudeBack,
  createRetire,
  createTendu,
  fifthArabesqueArm,
  fifthArmsFront,
  fifthArmsOverhead,
  fifthArmsSide,
  fifthBehind,
  fifthBehindArmsSide,
  fifthOverheadHeadRight,
  firstArmsFront,
  firstArmsSide,
  headToHands,
  LIFTED_LEG_VIEW,
  PROFILE_VIEW,
  unfoldingBack,
  unfoldingFront,
  type LegDirection,
} from '../barre/poses';
import {
  backBendStep,
  BEGINNER_VIEW,
  chainOnDiagonal,
  closingStep,
  closingThroughFirstStep,
  EACH_SIDE_AT_BARRE,
  firstAllonge,
  firstHeadRight,
  getDiagonalView,
  lowArabesqueArmOverhead,
  plieWithArmStep,
  riseWithArmStep,
} from './barreSteps';

const UNFOLDING_POSES: Record<LegDirection, Pose> = {
  front: unfoldingFront,
  side: createAttitude(fifthArmsFront, 'side', 86),
  back: unfoldingBack,
};

/** Four counts from and to first position. */
function releveLentStep(open: Pose, direction: LegDirection, lift: number): Step {
  return step('releve-lent', 4, [
    through(0.8, createTendu(open, direction)),
    at(1.8, createExtension(open, direction, lift), { hold: 0.5 }),
    through(3.2, createTendu(open, direction)),
    at(4, firstArmsSide),
  ]);
}

/** Four counts from and to first position. `raised` gives the arm of the held pose. */
function lowRetireStep(raised: Pose): Step {
  return step('retire', 4, [
    through(0.7, createCouDePied(stand.first, 'front')),
    through(1.3, createLowRetire(firstArmsFront, 'front')),
    at(1.9, createLowRetire(raised, 'front'), { hold: 0.6 }),
    through(3.3, createCouDePied(firstArmsSide, 'front')),
    at(4, firstArmsSide),
  ]);
}

/** Five counts from fifth, ending with the leg held. */
function developpeStep(open: Pose, direction: LegDirection, lift: number): Step {
  const placement = direction === 'back' ? 'back' : 'front';
  return step('developpe', 5, [
    through(0.9, createCouDePied(stand.fifth, placement)),
    at(2, createRetire({ ...fifthArmsFront, ...headToHands }, placement)),
    through(3, UNFOLDING_POSES[direction]),
    at(4, createExtension(open, direction, lift)),
  ]);
}

/** Lowers the foot from the knee, down the front of the supporting leg. */
const closingFromRetire = link(3, [through(1.75, createCouDePied(fifthArmsSide, 'front')), at(3, stand.fifth)]);

const arabesque = createExtension(fifthArabesqueArm, 'back', 86);
const attitude = createProfileAttitudeBack(fifthOverheadHeadRight);
const penche: Pose = {
  ...createExtension(applyArms(stand.fifth, { ...arm.allongeFront, reach: [-0.1, 0.35, 1] }), 'back', 114),
  pelvis: { forward: 78 },
  lowerBack: { forward: -22 },
  upperBack: { forward: -14 },
  head: { forward: -20 },
};

/** `heldPose` is the attitude, or what replaces it in the easier variant. */
function chainIntermediateAdagio(heldPose: Pose) {
  return chainOnDiagonal(stand.fifth, [
    developpeStep(fifthOverheadHeadRight, 'front', 84),
    closingStep(fifthArmsSide, 'front', 3),
    developpeStep(fifthArmsSide, 'side', 82),
    closingStep(fifthBehindArmsSide, 'side', 3),
    developpeStep(fifthArabesqueArm, 'back', 74),
    closingStep(fifthBehindArmsSide, 'back', 3),
    step('passe', 5, [
      through(1, createCouDePied(fifthBehind, 'back')),
      through(2.25, createRetire(fifthArmsFront, 'back')),
      at(3.5, createRetire(fifthArmsOverhead, 'side')),
    ]),
    closingFromRetire,

    step('releve-lent', 4, [
      through(1.5, createTendu(fifthArmsFront, 'front')),
      at(3.5, createExtension(fifthArmsFront, 'front', 70)),
    ]),
    step('rond-de-jambe', 4, [at(3, createExtension(fifthArmsSide, 'side', 74))]),
    step('enveloppe', 3, [at(2.5, createRetire(fifthArmsFront, 'side'))]),
    step('attitude', 5, [at(3, heldPose)]),
    step('arabesque', 4, [at(2.5, createExtension(fifthArabesqueArm, 'back', 74))]),
    closingThroughFirstStep(stand.fifth),
    backBendStep(stand.fifth, 8),
  ]);
}

/** The easier variant replaces the penché, in `arabesqueStep`, and the attitude, in `heldPose`. */
function chainAdvancedAdagio(arabesqueStep: Step, heldPose: Pose) {
  return chainOnDiagonal(stand.fifth, [
    developpeStep(fifthOverheadHeadRight, 'front', 98),
    step('fondu', 3, [
      at(1.5, { ...createExtension(fifthOverheadHeadRight, 'front', 98), plie: 45 }),
      at(3, createExtension(fifthOverheadHeadRight, 'front', 98)),
    ]),
    step('grand-rond-de-jambe', 8, [
      at(3, createExtension(applyArms(stand.fifth, arm.highSide), 'side', 96)),
      at(6.5, arabesque),
    ]),
    arabesqueStep,
    step('attitude', 8, [at(3, heldPose), at(5, applyRise(heldPose))]),

    step('arabesque', 4, [at(2.5, arabesque)]),
    closingThroughFirstStep(stand.fifth),
    developpeStep(fifthArmsOverhead, 'side', 108),
    link(3),
    step('enveloppe', 5, [at(2.5, createRetire(fifthArmsOverhead, 'front'))]),
    closingFromRetire,
    riseWithArmStep(stand.fifth, 8),
  ]);
}

export const BARRE_ADAGIO_COMBINATIONS: ExerciseEntry[] = [
  {
    id: 'adagio-combination-beginner',
    kind: 'combination',
    level: 'beginner',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'core'],
    cautions: [],
    title: {
      en: 'A quiet adagio of slow lifts',
      nl: 'Een rustig adagio met relevé lent',
      ru: 'Тихое адажио с релеве лян',
    },
    termIds: ['releve-lent', 'retire', 'cou-de-pied', 'demi-plie', 'rise', 'adagio', 'first-position'],
    setup: {
      en: 'First position, left hand on a chair or wall. There is no hurry.',
      nl: 'Eerste positie, linkerhand op een stoel of muur. Je hebt alle tijd.',
      ru: 'Первая позиция, левая рука на стуле или стене. Спешить некуда.',
    },
    cues: [
      {
        count: 0,
        en: 'Slide to the front, lift a little, lower and close.',
        nl: 'Schuif naar voren, til iets op, zak en sluit.',
        ru: 'Носок вперёд, приподнимите ногу, опустите, закройте.',
      },
      {
        count: 4,
        en: 'Draw the toes up your shin, and down again.',
        nl: 'Trek je tenen langs je scheen omhoog, en weer omlaag.',
        ru: 'Проведите носком вверх по голени, и обратно.',
      },
      {
        count: 8,
        en: 'Lift to the side. The hips stay level.',
        nl: 'Til je been opzij. Je heupen blijven even hoog.',
        ru: 'Поднимите ногу в сторону. Таз ровный.',
      },
      {
        count: 12,
        en: 'Plié, and let the arm breathe.',
        nl: 'Plié, en laat je arm meeademen.',
        ru: 'Плие, рука дышит вместе с вами.',
      },
      {
        count: 16,
        en: 'A low lift behind. Keep the waist long.',
        nl: 'Til je been laag naar achter. Houd je taille lang.',
        ru: 'Невысоко назад. Не оседайте в пояснице.',
      },
      {
        count: 20,
        en: 'Toes up the shin, this time with the arm overhead.',
        nl: 'Tenen langs je scheen, nu met je arm boven je hoofd.',
        ru: 'Носок вверх по голени, теперь рука над головой.',
      },
      { count: 24, en: 'Another soft plié.', nl: 'Nog een zachte plié.', ru: 'Ещё одно мягкое плие.' },
      {
        count: 28,
        en: 'Rise, and enjoy the height.',
        nl: 'Kom omhoog en geniet van je lengte.',
        ru: 'На полупальцы. Почувствуйте, как вы выросли.',
      },
    ],
    easier: {
      en: 'Leave your toes on the floor, and bring the foot only to the ankle.',
      nl: 'Laat je tenen op de vloer en breng je voet alleen tot je enkel.',
      ru: 'Оставляйте носок на полу, а стопу поднимайте только до щиколотки.',
    },
    music: { style: 'lullaby', bpm: 96 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: BEGINNER_VIEW,
      alternateView: PROFILE_VIEW,
      poster: 22,
      ...chainSteps(firstArmsSide, [
        releveLentStep(firstHeadRight, 'front', 48),
        lowRetireStep(firstArmsFront),
        releveLentStep(firstArmsSide, 'side', 48),
        plieWithArmStep(firstArmsSide, 4),

        releveLentStep(firstAllonge, 'back', 42),
        lowRetireStep(applyArms(stand.first, arm.overhead)),
        plieWithArmStep(firstArmsSide, 4),
        riseWithArmStep(firstArmsSide, 4),
      ]),
    },
  },
  {
    id: 'adagio-combination-intermediate',
    kind: 'combination',
    level: 'intermediate',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back', 'core'],
    cautions: ['hips', 'back'],
    title: { en: 'Adagio with three développés', nl: 'Adagio met drie développés', ru: 'Адажио с тремя девлоппе' },
    termIds: [
      'developpe',
      'passe',
      'releve-lent',
      'rond-de-jambe',
      'enveloppe',
      'attitude',
      'arabesque',
      'cambre',
      'adagio',
    ],
    setup: {
      en: 'Face a corner in fifth, right foot front. Left hand on a chair or wall.',
      nl: 'Vijfde, rechts voor, schuin in de kamer. Linkerhand op een stoel of muur.',
      ru: 'Пятая, правая впереди, лицом в угол комнаты. Левая рука на стуле или стене.',
    },
    cues: [
      {
        count: 0,
        en: 'Développé front, with the arm overhead.',
        nl: 'Développé voor, met je arm hoog.',
        ru: 'Девлоппе вперёд, рука над головой.',
      },
      {
        count: 8,
        en: 'To the side, and close behind.',
        nl: 'Opzij, en sluit achter.',
        ru: 'В сторону, и закройте назад.',
      },
      { count: 16, en: 'Unfold to arabesque.', nl: 'Vouw open naar arabesque.', ru: 'Раскройте ногу в арабеск.' },
      {
        count: 24,
        en: 'A slow passé, closing in front.',
        nl: 'Een langzame passé, sluit voor.',
        ru: 'Медленное пассе, закройте вперёд.',
      },
      {
        count: 32,
        en: 'Lift a straight leg front, and carry it to the side.',
        nl: 'Til je been gestrekt voor op en breng het opzij.',
        ru: 'Поднимите прямую ногу вперёд и отведите в сторону.',
      },
      {
        count: 40,
        en: 'Fold it in, and take it back to attitude.',
        nl: 'Vouw het in en breng het naar attitude achter.',
        ru: 'Согните её и отведите назад в аттитюд.',
      },
      {
        count: 48,
        en: 'Stretch the leg, lower, and brush through to close.',
        nl: 'Strek je been, zak, veeg door en sluit.',
        ru: 'Вытяните ногу, опустите, проведите вперёд и закройте.',
      },
      {
        count: 56,
        en: 'The arm lifts into a cambré back.',
        nl: 'Je arm gaat omhoog, naar een cambré achterover.',
        ru: 'Рука поднимается, и камбре назад.',
      },
    ],
    easier: {
      en: 'Unfold from the shin to a low leg, close in third, and only lift the chest in the cambré.',
      nl: 'Vouw vanaf je scheen open naar een laag been, sluit in de derde en til in de cambré alleen je borst op.',
      ru: 'Раскрывайте ногу от голени и невысоко, закрывайте в третью, в камбре лишь приподнимите грудь.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: getDiagonalView(LIFTED_LEG_VIEW),
      alternateView: getDiagonalView(PROFILE_VIEW),
      poster: 4.5,
      ...chainIntermediateAdagio(attitude),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainIntermediateAdagio(lowArabesqueArmOverhead),
        closeIn: 'third',
        maxRetire: 0.35,
        maxLegHeight: 38,
        trunkScale: 0.5,
        view: getDiagonalView(BENT_KNEE_VIEW),
      },
      setup: {
        en: 'Third, right foot front, right arm low. Left hand on a chair or wall.',
        nl: 'Derde, rechts voor, rechterarm laag. Linkerhand op een stoel of muur.',
        ru: 'Третья, правая нога впереди, рука внизу. Левая рука на стуле или стене.',
      },
      cues: [
        {
          count: 0,
          en: 'A low développé front, arm overhead.',
          nl: 'Een lage développé voor, arm hoog.',
          ru: 'Невысокое девлоппе вперёд, рука вверх.',
        },
        'same',
        'same',
        'same',
        'same',
        {
          count: 40,
          en: 'Fold it in, and unfold low to the back.',
          nl: 'Vouw het in en strek het laag naar achter.',
          ru: 'Согните её и невысоко раскройте назад.',
        },
        {
          count: 48,
          en: 'Arm forward. Lower, and brush through to close.',
          nl: 'Arm naar voren. Zak, veeg door en sluit.',
          ru: 'Руку вперёд. Ногу опустите, проведите и закройте.',
        },
        {
          count: 56,
          en: 'The arm lifts, and the chest lifts with it.',
          nl: 'Je arm gaat omhoog, en je borst gaat mee.',
          ru: 'Рука поднимается, и грудь тянется за ней.',
        },
      ],
    },
  },
  {
    id: 'adagio-combination-advanced',
    kind: 'combination',
    level: 'advanced',
    phase: 'adagio',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'back', 'core'],
    cautions: ['knees', 'hips', 'back'],
    title: { en: 'Grand adagio at the barre', nl: 'Groot adagio aan de barre', ru: 'Большое адажио у станка' },
    termIds: [
      'developpe',
      'fondu',
      'grand-rond-de-jambe',
      'arabesque',
      'penche',
      'attitude',
      'enveloppe',
      'rise',
      'adagio',
    ],
    setup: {
      en: 'Fifth, right foot front, left hand on a chair or wall. Face a corner, for room.',
      nl: 'Vijfde, rechts voor, linkerhand op een stoel of muur. Sta diagonaal, voor de ruimte.',
      ru: 'Пятая, правая впереди, левая рука на стуле или стене. Встаньте по диагонали комнаты.',
    },
    cues: [
      {
        count: 0,
        en: 'Développé front, and plié under it.',
        nl: 'Développé voor, en plié op je standbeen.',
        ru: 'Девлоппе вперёд, и плие на опорной.',
      },
      {
        count: 8,
        en: 'Carry it to the side, and on to arabesque.',
        nl: 'Breng je been opzij, en door naar arabesque.',
        ru: 'Ведите ногу в сторону, и дальше в арабеск.',
      },
      {
        count: 16,
        en: 'Penché: the rising leg tips you. Come up back first.',
        nl: 'Penché: je been begint, je rug brengt je terug.',
        ru: 'Панше: наклон начинает нога, подъём начинает спина.',
      },
      {
        count: 24,
        en: 'Bend to attitude, and rise.',
        nl: 'Buig naar attitude, en kom op halve teen.',
        ru: 'Согните в аттитюд, и на полупальцы.',
      },
      {
        count: 32,
        en: 'Lengthen, lower, and close in front.',
        nl: 'Strek uit, laat zakken en sluit voor.',
        ru: 'Вытяните, опустите и закройте вперёд.',
      },
      {
        count: 40,
        en: 'Développé to the side, and hold it.',
        nl: 'Développé opzij, en houd vast.',
        ru: 'Девлоппе в сторону, и держите.',
      },
      {
        count: 48,
        en: 'Enveloppé, without dropping the knee. Close.',
        nl: 'Enveloppé, laat je knie niet zakken. Sluit.',
        ru: 'Анвелоппе, не роняя колена. Закройте.',
      },
      {
        count: 56,
        en: 'Rise on both feet, and let the arm finish the phrase.',
        nl: 'Omhoog op twee voeten, je arm maakt de zin af.',
        ru: 'На полупальцы, и пусть рука допоёт фразу.',
      },
    ],
    easier: {
      en: 'Keep the leg low and the standing heel down, and rest your toes on the floor in place of the penché.',
      nl: 'Houd je been laag en je standhiel op de vloer, en zet je tenen neer in plaats van de penché.',
      ru: 'Нога невысоко, опорная пятка на полу, а вместо панше опустите носок на пол.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      ...EACH_SIDE_AT_BARRE,
      view: getDiagonalView(LIFTED_LEG_VIEW),
      alternateView: getDiagonalView(PROFILE_VIEW),
      poster: 20,
      ...chainAdvancedAdagio(step('penche', 8, [at(3.5, penche, { hold: 1 }), at(8, arabesque)]), attitude),
    },
    easierVariant: {
      cautions: [],
      movement: {
        ...chainAdvancedAdagio(
          step('arabesque', 8, [at(2, createTendu(fifthArabesqueArm, 'back'), { hold: 3.5 }), at(8, arabesque)]),
          lowArabesqueArmOverhead,
        ),
        closeIn: 'third',
        maxPlie: 28,
        maxRise: 0,
        maxRetire: 0.35,
        maxLegHeight: 43,
        everyPose: { facing: 0 },
        view: BENT_KNEE_VIEW,
        alternateView: PROFILE_VIEW,
      },
      setup: {
        en: 'Third, right foot front, left hand on a chair or wall. The leg stays low.',
        nl: 'Derde, rechts voor, linkerhand op een stoel of muur. Je been blijft laag.',
        ru: 'Третья, правая впереди, левая рука на стуле или стене. Нога идёт невысоко.',
      },
      cues: [
        'same',
        'same',
        {
          count: 16,
          en: 'Rest the toes on the floor, then lift again.',
          nl: 'Laat je tenen op de vloer rusten en til weer op.',
          ru: 'Опустите носок на пол, затем снова поднимите.',
        },
        {
          count: 24,
          en: 'Keep the leg there, and lift the arm.',
          nl: 'Houd je been daar en til je arm op.',
          ru: 'Ногу оставьте, руку поднимите.',
        },
        'same',
        'same',
        {
          count: 48,
          en: 'Fold the foot in to your shin, and close.',
          nl: 'Vouw je voet in naar je scheen, en sluit.',
          ru: 'Приведите стопу к голени, и закройте.',
        },
        {
          count: 56,
          en: 'Stand tall, and let the arm finish the phrase.',
          nl: 'Sta lang, je arm maakt de zin af.',
          ru: 'Вытянитесь, и пусть рука допоёт фразу.',
        },
      ],
    },
  },
];
