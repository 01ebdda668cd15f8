import {
  createBalancePreparation,
  createPortDeBras,
  createTempsLieSide,
  createWalk,
  createWaltzSteps,
  moveTo,
  sideBalances,
} from '../../choreography/basicSteps';
import { createDanceEntries, type Choreography } from '../../choreography/choreography';
import { withFacing, withTransforms } from '../../choreography/stepModifiers';
import {
  arm,
  arms,
  at,
  createRightLegPose,
  demiPlie,
  leg,
  linkingStep,
  mirror,
  mirrorStep,
  releve,
  stand,
  step,
  through,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { stepAndCurtsy } from './steps';

/** In degrees. Both parts travel along the diagonal to the front left corner. */
const DIAGONAL_FACING = -40;

const armsLowSide: Pose = { ...stand.first, ...arms(arm.lowSide) };

const tenduAndPlie = [
  step('tendu', 2, [
    through(0.5, { ...stand.first, rightLeg: leg.demiTendu('side'), rightArm: arm.frontCentred }),
    at(1, { ...stand.first, rightLeg: leg.tendu('side'), rightArm: arm.side, head: gaze.right }, { hold: 0.3 }),
    at(2, { ...stand.first, rightArm: arm.side }),
  ]),
  step('demi-plie', 2, [at(1, { ...stand.first, ...demiPlie }), at(2, stand.first)]),
];

const riseWithPortDeBras = step('rise', 4, [
  at(1, { ...stand.first, ...demiPlie }),
  through(1.5, { ...stand.first, ...arms(arm.front) }),
  at(2, { ...stand.first, ...releve, ...arms(arm.overhead), head: gaze.up }, { hold: 0.4 }),
  at(3.2, { ...stand.first, ...arms(arm.side) }),
  at(4, stand.first),
]);

/** The right foot points, and she travels to the left. */
const pointAndPasDeBourree = [
  moveTo({ ...createRightLegPose(leg.tendu('side')), plie: 35, ...arms(arm.allongeLow), head: gaze.right }),
  withTransforms(mirrorStep(linkingStep.pasDeBourree), { closeIn: 'third', maxPlie: 45 }),
  moveTo(stand.third),
];

const partOne: Choreography = {
  id: 'first-light-part-1',
  level: 'beginner',
  phase: 'centre',
  bodyParts: ['legs', 'arms', 'feet'],
  cautions: ['knees', 'balance'],
  title: { en: 'First Light, part 1', nl: 'Ochtendlicht, deel 1', ru: '«Рассвет», часть 1' },
  termIds: ['port-de-bras', 'demi-plie', 'rise', 'tendu', 'temps-lie', 'ballet-walk'],
  setup: {
    en: 'The first half of your dance: the day wakes. Heels together, arms low.',
    nl: 'De eerste helft van je dans: de dag ontwaakt. Hielen bij elkaar, armen laag.',
    ru: 'Первая половина танца: день просыпается. Пятки вместе, руки внизу.',
  },
  easier: {
    en: 'Bend only a little, keep the rises low and take short steps.',
    nl: 'Buig maar een beetje, til je hielen niet hoog op en neem kleine passen.',
    ru: 'Приседайте чуть-чуть, поднимайтесь невысоко и делайте короткие шаги.',
  },
  music: { style: 'waltz', bpm: 96 },
  poster: 9,
  startPose: stand.first,
  phrases: [
    {
      call: {
        en: 'The arms rise like the sun, open and lower.',
        nl: 'Je armen komen op als de zon, openen en zakken.',
        ru: 'Руки восходят, как солнце, раскрываются — и вниз.',
      },
      getSteps: () => [createPortDeBras(stand.first, 4)],
    },
    {
      call: {
        en: 'Demi-plié and stretch. Rise and lower.',
        nl: 'Demi-plié en strek. Omhoog en zak.',
        ru: 'Деми-плие, выпрямитесь. На полупальцы и вниз.',
      },
      easierCall: {
        en: 'A small plié, then a low rise.',
        nl: 'Een kleine plié, dan je hielen iets omhoog.',
        ru: 'Неглубокое плие, затем чуть поднимите пятки.',
      },
      getSteps: () => [
        step('demi-plie', 2, [at(1, { ...armsLowSide, ...demiPlie }), at(2, stand.first)]),
        step('rise', 2, [at(1, { ...stand.first, ...releve, ...arms(arm.allongeLow) }), at(2, stand.first)]),
      ],
    },
    {
      call: {
        en: 'Tendu right, opening one curtain. Close and plié.',
        nl: 'Tendu rechts: open een gordijn. Sluit en plié.',
        ru: 'Тандю вправо: откройте штору. Затем плие.',
      },
      getSteps: () => tenduAndPlie,
    },
    {
      call: {
        en: 'Tendu left, the other curtain. And plié.',
        nl: 'Tendu links: het andere gordijn. En plié.',
        ru: 'Тандю влево: вторая штора. И плие.',
      },
      getSteps: () => tenduAndPlie.map(mirrorStep),
    },
    {
      call: {
        en: 'Temps lié to the right: point, bend, across.',
        nl: 'Temps lié naar rechts: punt, buig, erover.',
        ru: 'Тан лие вправо: носок, плие, переход.',
      },
      getSteps: () => [createTempsLieSide(stand.first)],
    },
    {
      call: { en: 'And temps lié to the left.', nl: 'En temps lié naar links.', ru: 'И тан лие влево.' },
      getSteps: () => [mirrorStep(createTempsLieSide(stand.first))],
    },
    {
      call: {
        en: 'Walk to the left corner: right foot, left foot, close.',
        nl: 'Loop naar de linkerhoek: rechtervoet, linkervoet, sluit.',
        ru: 'Лицом в левый угол. Шаг правой, левой, закройте.',
      },
      getSteps: () =>
        withFacing(DIAGONAL_FACING, [
          moveTo(armsLowSide, 1, { steps: ['rightLeg'] }),
          createWalk('front'),
          mirrorStep(createWalk('front')),
          moveTo(armsLowSide),
        ]),
    },
    {
      call: {
        en: 'Face front. Plié, rise with the arms high, and open.',
        nl: 'Kijk naar voren. Plié, omhoog met hoge armen, en open.',
        ru: 'Лицом вперёд. Плие, на полупальцы, руки вверх.',
      },
      getSteps: () => [riseWithPortDeBras],
    },
  ],
};

const partTwo: Choreography = {
  id: 'first-light-part-2',
  level: 'beginner',
  phase: 'centre',
  bodyParts: ['legs', 'arms', 'feet'],
  cautions: ['knees', 'balance'],
  title: { en: 'First Light, part 2', nl: 'Ochtendlicht, deel 2', ru: '«Рассвет», часть 2' },
  termIds: ['pas-de-bourree', 'balance', 'waltz-step', 'ballet-walk', 'demi-plie', 'rise', 'reverence'],
  setup: {
    en: 'The second half, where the waltz begins. Heels together, with room behind you.',
    nl: 'De tweede helft: nu begint de wals. Hielen bij elkaar, met ruimte achter je.',
    ru: 'Вторая половина: начинается вальс. Пятки вместе, оставьте место сзади.',
  },
  easier: {
    en: 'Waltz with soft knees and low heels, and let the toes stay on the floor.',
    nl: 'Wals met zachte knieën en lage hielen, en laat je tenen op de vloer.',
    ru: 'Вальсируйте на мягких коленях и низких полупальцах, не отрывая носков от пола.',
  },
  music: partOne.music,
  poster: 10.7,
  startPose: stand.first,
  phrases: [
    {
      call: {
        en: 'Point right. Pas de bourrée: behind, side, front.',
        nl: 'Punt rechts. Pas de bourrée: achter, zij, voor.',
        ru: 'Правая на носок. Па де бурре: назад, вбок, вперёд.',
      },
      getSteps: () => pointAndPasDeBourree,
    },
    {
      call: {
        en: 'Point left: behind, side, front.',
        nl: 'Punt links: achter, zij, voor.',
        ru: 'Левая на носок: назад, вбок, вперёд.',
      },
      getSteps: () => pointAndPasDeBourree.map(mirrorStep),
    },
    {
      call: {
        en: 'Open the arms. Four balancés, starting right.',
        nl: 'Open je armen. Vier balancés, eerst naar rechts.',
        ru: 'Откройте руки. Четыре балансе, сначала вправо.',
      },
      easierCall: {
        en: 'Open the arms. Four small balancés, starting right.',
        nl: 'Open je armen. Vier kleine balancés, eerst rechts.',
        ru: 'Откройте руки. Четыре маленьких балансе, с правой.',
      },
      getSteps: () => [
        createBalancePreparation(mirror(stand.third)),
        ...sideBalances,
        ...sideBalances,
        moveTo({ ...armsLowSide, ...demiPlie }),
        moveTo(armsLowSide),
      ],
    },
    {
      call: {
        en: 'Face the left corner. Walk back: right, left, right.',
        nl: 'Kijk naar de linkerhoek. Achteruit: rechts, links, rechts.',
        ru: 'Лицом в левый угол. Шаги назад: правой, левой, правой.',
      },
      getSteps: () =>
        withFacing(DIAGONAL_FACING, [
          createWalk('back'),
          mirrorStep(createWalk('back')),
          createWalk('back'),
          moveTo(armsLowSide),
        ]),
    },
    {
      call: {
        en: 'Right foot forward: two waltz steps. Down, up, up.',
        nl: 'Rechts naar voren: twee walspassen. Laag, hoog, hoog.',
        ru: 'С правой вперёд два вальсовых шага: вниз, вверх, вверх.',
      },
      getSteps: () => withFacing(DIAGONAL_FACING, [...createWaltzSteps('front'), moveTo(armsLowSide)]),
    },
    {
      call: {
        en: 'Face front. Plié and rise: the sun is up.',
        nl: 'Kijk naar voren. Plié en omhoog: de zon is op.',
        ru: 'Лицом вперёд. Плие и вверх: солнце взошло.',
      },
      getSteps: () => [riseWithPortDeBras],
    },
    {
      call: {
        en: 'Step to the right, and curtsy.',
        nl: 'Stap naar rechts en maak je révérence.',
        ru: 'Шаг вправо и реверанс.',
      },
      getSteps: () => [stepAndCurtsy],
    },
  ],
};

export const FIRST_LIGHT = createDanceEntries(
  {
    id: 'first-light',
    phase: 'centre',
    title: { en: 'First Light: the whole dance', nl: 'Ochtendlicht: de hele dans', ru: '«Рассвет»: весь танец' },
    setup: {
      en: 'A slow waltz for the start of a day. Heels together, arms low. You know every step.',
      nl: 'Een langzame wals voor een nieuwe dag. Hielen bij elkaar, armen laag. Je kent elke pas.',
      ru: 'Медленный вальс нового дня. Пятки вместе, руки внизу. Все шаги вам знакомы.',
    },
    easier: {
      en: 'Dance it all with shallow bends, low rises and short steps.',
      nl: 'Dans alles met ondiepe pliés, lage hielen en kleine passen.',
      ru: 'Танцуйте с неглубокими плие, на низких полупальцах и короткими шагами.',
    },
    poster: 30,
  },
  [partOne, partTwo],
);
