import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { alternating, arm, arms, at, leg, spine, stand, through, type Pose } from '../../poses';
import { curtsy, footBehind } from './poses';

const firstArmsSide: Pose = { ...stand.first, ...arms(arm.side) };

/** In degrees. Turned this far, the standing leg does not hide the back leg from the front camera. */
const CURTSY_FACING = -6;
const croiseFootBehind: Pose = {
  ...footBehind,
  leftLeg: leg.tendu(220),
  facing: CURTSY_FACING,
  head: { turn: -CURTSY_FACING },
};
const croiseCurtsy: Pose = {
  ...curtsy,
  leftLeg: { ...curtsy.leftLeg, toward: 228, lift: 24 },
  pelvis: { forward: 22 },
  upperBack: { forward: 10 },
  head: { forward: 14 },
  facing: CURTSY_FACING,
};

const rightArmDemiBras: Pose = { ...stand.first, rightArm: arm.offered };
const rightArmSecond: Pose = { ...stand.first, rightArm: arm.side, head: { turn: 32 } };
const handOnHeart: Pose = { ...stand.first, ...arms(arm.on('chest'), arm.lowSide) };
const bow: Pose = { ...handOnHeart, pelvis: { forward: 16 }, ...spine({ forward: 14 }), head: { forward: 20 } };

const tenduFrontArmsFirst: Pose = { ...stand.first, rightLeg: leg.tendu('front'), ...arms(arm.front) };
const tenduSideArmHigh: Pose = {
  ...stand.first,
  rightLeg: leg.tendu('side'),
  ...arms(arm.overhead, arm.side),
  head: { turn: 14, forward: -6 },
};
const tenduBackAllonge: Pose = {
  ...stand.first,
  rightLeg: leg.tendu('back'),
  ...arms(arm.allongeHigh, arm.allongeSide),
  upperBack: { forward: -8 },
  head: { turn: 22, forward: -12 },
};
const deepCurtsy: Pose = {
  ...stand.first,
  plie: 78,
  rightLeg: { ...leg.tendu(186), lift: 36, knee: 40, turnout: 30 },
  ...arms({ ...arm.allongeLow, reach: [1, -0.7, 0] }),
  pelvis: { forward: 26 },
  ...spine({ forward: 10 }),
  head: { forward: 16 },
};
const shallowCurtsy: Pose = {
  ...deepCurtsy,
  plie: 32,
  rightLeg: { ...leg.demiTendu(182), lift: 20, knee: 34, turnout: 30, point: 0.4 },
  pelvis: { forward: 12 },
};

function createGrandeReverenceKeys(bowPose: Pose): Movement['keys'] {
  return alternating(8, [
    at(0, stand.first),
    at(1, tenduFrontArmsFirst),
    through(2, tenduSideArmHigh),
    at(3, tenduBackAllonge, { hold: 0.75 }),
    at(5.25, bowPose, { hold: 0.5 }),
    at(7, { ...firstArmsSide, rightLeg: leg.tendu('back') }),
  ]);
}

export const REVERENCES: ExerciseEntry[] = [
  {
    id: 'step-and-curtsy',
    level: 'beginner',
    phase: 'reverence',
    position: 'standing',
    bodyParts: ['legs', 'arms'],
    cautions: [],
    isFree: true,
    title: { en: 'Révérence with a curtsy', nl: 'Révérence met een zijstap', ru: 'Реверанс с шагом' },
    aliases: ['révérence', 'bow', 'поклон'],
    termIds: ['reverence'],
    setup: {
      en: 'Heels together, arms low. It is time to say thank you.',
      nl: 'Hielen tegen elkaar, armen laag. Tijd om te bedanken.',
      ru: 'Пятки вместе, руки внизу. Пора поблагодарить за урок.',
    },
    cues: [
      {
        en: 'Step to the right, point the left foot behind, bend and bow your head.',
        nl: 'Stap naar rechts, zet je linkervoet achter, zak iets en buig je hoofd.',
        ru: 'Шаг вправо, левая нога назад на носок. Присядьте и склоните голову.',
      },
      {
        en: 'Rise and close. Now step to the left, right foot behind.',
        nl: 'Kom omhoog en sluit. Stap nu naar links, rechtervoet achter.',
        ru: 'Выпрямитесь, пятки вместе. Теперь шаг влево, правая назад.',
      },
      {
        en: 'Weight on the front foot. Thank yourself for dancing today.',
        nl: 'Gewicht op je voorste voet. Bedank jezelf voor deze les.',
        ru: 'Вес на передней ноге. Поблагодарите себя за этот урок.',
      },
    ],
    easier: {
      en: 'Stay on both feet and make a small bend.',
      nl: 'Blijf op twee voeten staan en buig een klein beetje.',
      ru: 'Останьтесь на двух ногах и слегка присядьте.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 16,
      repeats: 1,
      view: 'front',
      alternateView: { yaw: 70 },
      poster: 5,
      keys: alternating(8, [
        at(0, stand.first),
        through(1, { ...stand.first, rightLeg: leg.tendu('side'), ...arms(arm.lowSide) }),
        through(2, { ...stand.second, plie: 25, ...arms(arm.side) }),
        at(3, croiseFootBehind),
        at(4.5, croiseCurtsy, { hold: 0.5 }),
        at(6.5, croiseFootBehind),
      ]),
    },
  },
  {
    id: 'hand-on-heart-bow',
    level: 'beginner',
    phase: 'reverence',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Révérence from the heart', nl: 'Révérence met de hand op het hart', ru: 'Поклон от сердца' },
    aliases: ['révérence', 'bow', 'buiging', 'реверанс'],
    termIds: ['reverence'],
    setup: {
      en: 'First position, arms low. Picture a full theatre.',
      nl: 'Eerste positie, armen laag. Stel je een volle zaal voor.',
      ru: 'Первая позиция, руки внизу. Представьте полный зал.',
    },
    cues: [
      {
        en: 'Open the right arm, then the left. Right hand to your heart, and bow.',
        nl: 'Open je rechterarm, dan je linker. Rechterhand op je hart, en buig.',
        ru: 'Откройте правую руку, затем левую. Правую ладонь к сердцу, и поклон.',
      },
      {
        en: 'Take your time coming up. Then begin again with the left arm.',
        nl: 'Kom zonder haast omhoog. Begin dan opnieuw met je linkerarm.',
        ru: 'Выпрямляйтесь не спеша. Затем всё сначала, с левой руки.',
      },
      {
        en: 'Left hand to your heart. This applause is yours.',
        nl: 'Linkerhand op je hart. Dit applaus is voor jou.',
        ru: 'Левую ладонь к сердцу. Эти аплодисменты для вас.',
      },
    ],
    easier: {
      en: 'Do it seated, with a nod for the bow.',
      nl: 'Doe het zittend, met een knikje als buiging.',
      ru: 'Выполняйте сидя, а вместо поклона кивните.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 16,
      repeats: 1,
      view: 'front',
      alternateView: { yaw: -70 },
      poster: 5.5,
      keys: alternating(8, [
        at(0, stand.first),
        through(0.75, rightArmDemiBras),
        at(1.5, rightArmSecond),
        through(2.25, { ...firstArmsSide, leftArm: arm.offered }),
        at(3, { ...firstArmsSide, head: { turn: -32 } }),
        at(4.25, handOnHeart),
        at(5.5, bow, { hold: 0.5 }),
        at(7.25, handOnHeart),
      ]),
    },
  },
  {
    id: 'grande-reverence',
    level: 'intermediate',
    phase: 'reverence',
    position: 'standing',
    bodyParts: ['legs', 'arms', 'back'],
    cautions: ['knees', 'balance'],
    title: { en: 'Grande révérence', nl: 'Grande révérence', ru: 'Большой реверанс' },
    aliases: ['stage curtsy', 'bow', 'diepe buiging', 'сценический поклон'],
    termIds: ['reverence', 'rond-de-jambe', 'allonge'],
    setup: {
      en: 'Stand in first position for your curtain call.',
      nl: 'Sta in de eerste positie, klaar voor het slotapplaus.',
      ru: 'Встаньте в первую позицию. Ваш выход на поклон.',
    },
    cues: [
      {
        en: 'Circle the right foot from front to back as that arm rises.',
        nl: 'Cirkel je rechtervoet van voor naar achter en hef die arm.',
        ru: 'Правым носком круг спереди назад, правая рука поднимается.',
      },
      {
        en: 'Sink and bow, arms low, weight on the front leg. Rise and close.',
        nl: 'Zak en buig, armen laag, gewicht voor. Kom omhoog en sluit.',
        ru: 'Присядьте в поклоне, руки вниз, вес впереди. И вернитесь в позицию.',
      },
      {
        en: 'The left foot draws its circle. Look up to the balcony.',
        nl: 'Nu tekent je linkervoet de cirkel. Kijk op naar het balkon.',
        ru: 'Теперь круг рисует левая нога. Взгляд на галёрку.',
      },
      {
        en: 'And down, one last time. Beautifully danced.',
        nl: 'En nog één keer omlaag. Prachtig gedanst.',
        ru: 'И последний поклон. Вы прекрасно танцевали.',
      },
    ],
    easier: {
      en: 'Keep the bend shallow and put the ball of the back foot down.',
      nl: 'Buig minder diep en zet de bal van je achterste voet neer.',
      ru: 'Приседайте неглубоко и опирайтесь на подушечку задней стопы.',
    },
    music: { style: 'waltz', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 1,
      view: { yaw: -46, pitch: 2 },
      alternateView: 'otherSide',
      poster: 5.25,
      keys: createGrandeReverenceKeys(deepCurtsy),
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { keys: createGrandeReverenceKeys(shallowCurtsy) },
      setup: 'same',
      cues: [
        'same',
        {
          en: 'Steady yourself on the back foot, bend a little and bow. Straighten and close.',
          nl: 'Steun op de bal van je achterste voet en buig een beetje. Strek en sluit.',
          ru: 'Обопритесь на подушечку задней стопы, чуть присядьте в поклоне. И в позицию.',
        },
        'same',
        'same',
      ],
    },
  },
];
