import {
  createPreparatoryPlie,
  createSousSus,
  createWalk,
  croiseDerriere,
  moveTo,
  tenduToSide,
} from '../../choreography/basicSteps';
import { createDanceEntries, type Choreography } from '../../choreography/choreography';
import { withFacing } from '../../choreography/stepModifiers';
import {
  arm,
  arms,
  at,
  fifthRightBehind,
  leg,
  link,
  mirrorStep,
  plieRightFront,
  spine,
  stand,
  step,
  through,
  withCounts,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';

/** In degrees. */
const PROWL_FACING = 32;

const watchingFoot: Pose = { ...fifthRightBehind, ...arms(arm.allongeLow), head: gaze.downLeft };

/** With the left foot, to the side. */
const pasDeCheval = step('pas-de-cheval', 3, [
  at(1, { ...watchingFoot, leftLeg: leg.couDePied() }),
  through(1.55, { ...watchingFoot, leftLeg: { ...leg.degage('side'), knee: 25 } }),
  at(2, { ...watchingFoot, leftLeg: leg.tendu('side') }),
  at(3, { ...fifthRightBehind, ...arms(arm.side) }),
]);

const sideCambre = step('cambre', 5, [
  at(2, { ...fifthRightBehind, ...arms(arm.overhead, arm.low), ...spine({ right: -19 }) }, { hold: 1 }),
  at(5, { ...fifthRightBehind, ...arms(arm.side) }),
]);

const slowWalk = withCounts(createWalk('front'), 3);

const partOne: Choreography = {
  id: 'rooftop-cat-part-1',
  level: 'intermediate',
  phase: 'jumps',
  bodyParts: ['legs', 'feet'],
  cautions: ['knees', 'balance', 'jumps'],
  title: { en: 'Rooftop Cat, part 1', nl: 'Kat op het dak, deel 1', ru: '«Кошка на крыше», часть 1' },
  termIds: ['pas-de-cheval', 'cambre', 'demi-plie', 'glissade', 'assemble', 'pas-de-chat', 'sous-sus'],
  setup: {
    en: 'The cat stretches and goes hunting. Right foot closed behind, arms low.',
    nl: 'De kat rekt zich uit en gaat op jacht. Rechtervoet achter, armen laag.',
    ru: 'Кошка потягивается и выходит на охоту. Правая нога сзади, руки внизу.',
  },
  easier: {
    en: 'Creep through it: each jump becomes a slide or a step with a low rise.',
    nl: 'Sluip erdoorheen: elke sprong wordt een glijpas of een stap met lage hielen.',
    ru: 'Крадитесь: каждый прыжок становится скольжением или шагом на низких полупальцах.',
  },
  music: { style: 'tango', bpm: 80 },
  twoSided: true,
  poster: 26.05,
  startPose: fifthRightBehind,
  phrases: [
    {
      call: {
        en: 'Paw with the left foot, close, and bend that way.',
        nl: 'Krab met links, sluit, en buig naar die kant toe.',
        ru: 'Царапните пол левой, закройте. Наклон влево.',
        secondSide: {
          en: 'Now the right paw, close, and bend that way.',
          nl: 'Nu je rechterpoot, sluit, en buig die kant op.',
          ru: 'Теперь правая лапка, закройте. Наклон вправо.',
        },
      },
      getSteps: () => [pasDeCheval, sideCambre],
    },
    {
      call: {
        en: 'Plié. Back foot: glissade, assemblé.',
        nl: 'Plié. Achterste voet: glissade, assemblé.',
        ru: 'Плие. С задней ноги: глиссад, ассамбле.',
      },
      easierCall: {
        en: 'Plié. Back foot: glide across, brush and rise.',
        nl: 'Plié. Achterste voet: glij opzij, veeg en omhoog.',
        ru: 'Плие. С задней ноги: шаг, носок в сторону, подъём.',
      },
      getSteps: ({ glissade, assemble }) => [
        createPreparatoryPlie(fifthRightBehind, 2),
        glissade,
        assemble,
        moveTo(stand.fifth, 2),
      ],
    },
    {
      call: {
        en: 'The other way, without a sound.',
        nl: 'De andere kant op, zonder geluid.',
        ru: 'В другую сторону, совсем бесшумно.',
      },
      getSteps: ({ glissade, assemble }) => [
        createPreparatoryPlie(stand.fifth, 2),
        mirrorStep(glissade),
        mirrorStep(assemble),
        moveTo(fifthRightBehind, 2),
      ],
    },
    {
      call: {
        en: 'Pounce: pas de chat, close behind. Sous-sus, look back.',
        nl: 'Sla toe: pas de chat, sluit achter. Sous-sus, kijk om.',
        ru: 'Бросок: па де ша, закройте назад. Су-сю, оглянитесь.',
      },
      easierCall: {
        en: 'Step sideways, close behind. Rise, and look back.',
        nl: 'Stap opzij, sluit achter. Omhoog, en kijk om.',
        ru: 'Шаг вбок, закройте назад. Поднимитесь и оглянитесь.',
      },
      getSteps: ({ pasDeChatChange }) => [
        createPreparatoryPlie(fifthRightBehind, 1),
        pasDeChatChange,
        createSousSus({ ...arms(arm.overhead, arm.allongeLow), head: { turn: -55 } }, 3),
        moveTo({ ...plieRightFront, ...arms(arm.side, arm.lowSide) }, 1, { slides: ['rightLeg'] }),
        moveTo(stand.fifth),
      ],
    },
  ],
};

const partTwo: Choreography = {
  id: 'rooftop-cat-part-2',
  level: 'intermediate',
  phase: 'jumps',
  bodyParts: ['legs', 'feet', 'core'],
  cautions: ['knees', 'balance', 'jumps'],
  title: { en: 'Rooftop Cat, part 2', nl: 'Kat op het dak, deel 2', ru: '«Кошка на крыше», часть 2' },
  termIds: ['ballet-walk', 'soutenu', 'tendu', 'pirouette', 'demi-plie', 'pas-de-chat'],
  setup: {
    en: 'The cat walks the ridge and chases her tail. Right foot closed behind, with room ahead.',
    nl: 'De kat loopt over de nok en jaagt op haar staart. Rechtervoet achter, met ruimte voor je.',
    ru: 'Кошка идёт по коньку и ловит свой хвост. Правая нога сзади, впереди есть место.',
  },
  easier: {
    en: 'Rise in place of the soutenu, balance with your toes down for the pirouette, and step the pas de chat.',
    nl: 'Kom omhoog in plaats van de soutenu, balanceer met je tenen op de vloer en stap de pas de chat.',
    ru: 'Вместо сутеню — подъём, вместо пируэта — равновесие с носком на полу, вместо па де ша — шаг.',
  },
  music: partOne.music,
  poster: 21,
  startPose: fifthRightBehind,
  phrases: [
    {
      call: {
        en: 'Prowl to the right corner: right, left, close in front.',
        nl: 'Sluip naar de rechterhoek: rechts, links, sluit voor.',
        ru: 'Крадитесь в правый угол: правой, левой, закройте вперёд.',
      },
      getSteps: () => [
        ...withFacing(PROWL_FACING, [slowWalk, mirrorStep(slowWalk)]),
        link(2, [
          through(1, { ...stand.fifth, rightLeg: leg.couDePied('side'), ...arms(arm.lowSide) }),
          at(2, stand.fifth),
        ]),
      ],
    },
    {
      call: {
        en: 'Left foot out, and soutenu to the right.',
        nl: 'Linkervoet uit, en soutenu naar rechts.',
        ru: 'Левая в сторону, и сутеню вправо.',
      },
      easierCall: {
        en: 'Left foot out, draw it in and rise.',
        nl: 'Linkervoet uit, trek hem bij en omhoog.',
        ru: 'Левая в сторону, подтяните её и поднимитесь.',
      },
      getSteps: ({ soutenu }) => [withCounts(soutenu, 6), moveTo(stand.fifth, 2)],
    },
    {
      call: {
        en: 'Tendu right, plié in fifth, and one pirouette.',
        nl: 'Tendu rechts, plié in de vijfde, en één pirouette.',
        ru: 'Тандю правой, плие в пятой и один пируэт.',
      },
      easierCall: {
        en: 'Tendu right, plié, and balance with the toes down.',
        nl: 'Tendu rechts, plié, en balanceer, tenen op de vloer.',
        ru: 'Тандю правой, плие и равновесие, носок на полу.',
      },
      getSteps: ({ pirouetteFromFifth }) => [tenduToSide, pirouetteFromFifth, moveTo(fifthRightBehind, 2)],
    },
    {
      call: {
        en: 'Pas de chat right, close behind. Point back, left arm up.',
        nl: 'Pas de chat rechts, sluit achter. Punt achter, arm op.',
        ru: 'Па де ша вправо, левую назад. На носок её, руку вверх.',
      },
      easierCall: {
        en: 'Step right, close behind. Point back, left arm up.',
        nl: 'Stap rechts, sluit achter. Punt achter, arm op.',
        ru: 'Шаг вправо, левую назад. На носок её, руку вверх.',
      },
      getSteps: ({ pasDeChatChange }) => [
        createPreparatoryPlie(fifthRightBehind, 2),
        pasDeChatChange,
        link(4, [at(2, { ...croiseDerriere, rightArm: arm.onHip })]),
      ],
    },
  ],
};

export const ROOFTOP_CAT = createDanceEntries(
  {
    id: 'rooftop-cat',
    phase: 'jumps',
    title: {
      en: 'Rooftop Cat: the whole dance',
      nl: 'Kat op het dak: de hele dans',
      ru: '«Кошка на крыше»: весь танец',
    },
    setup: {
      en: 'A sly tango by night. Part one to both sides, then part two. Right foot behind.',
      nl: 'Een sluwe tango bij nacht. Deel één naar beide kanten, dan deel twee. Rechtervoet achter.',
      ru: 'Лукавое ночное танго. Первая часть в обе стороны, затем вторая. Правая нога сзади.',
    },
    easier: {
      en: 'Keep your paws on the roof: steps for the jumps, and balances for the turns.',
      nl: 'Houd je poten op het dak: stappen in plaats van sprongen, balansen in plaats van draaien.',
      ru: 'Лапки остаются на крыше: шаги вместо прыжков, равновесие вместо вращений.',
    },
    poster: 95,
  },
  [partOne, partTwo],
);
