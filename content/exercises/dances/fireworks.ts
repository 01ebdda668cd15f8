import { createPreparatoryPlie, createSousSus, moveTo, tenduToSide } from '../../choreography/basicSteps';
import { createDanceEntries, type Choreography } from '../../choreography/choreography';
import { withEnding } from '../../choreography/stepModifiers';
import {
  arm,
  arms,
  fifthRightBehind,
  link,
  linkingStep,
  mirror,
  mirrorStep,
  plieRightBehind,
  stand,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';

const finalPose: Pose = { ...mirror(stand.sousSus), ...arms(arm.allongeHigh), head: gaze.up };

const partOne: Choreography = {
  id: 'fireworks-part-1',
  level: 'advanced',
  phase: 'jumps',
  bodyParts: ['legs', 'feet', 'core'],
  cautions: ['knees', 'balance', 'jumps'],
  title: { en: 'Fireworks, part 1', nl: 'Vuurwerk, deel 1', ru: '«Фейерверк», часть 1' },
  termIds: [
    'demi-plie',
    'sissonne',
    'entrechat',
    'echappe',
    'sous-sus',
    'glissade',
    'jete',
    'temps-leve',
    'assemble',
    'tendu',
    'pirouette',
  ],
  setup: {
    en: 'The sparks: quick jumps and a bright finish. Right foot closed in front.',
    nl: 'De vonken: snelle sprongen en een stralend slot. Rechtervoet voor.',
    ru: 'Искры: быстрые прыжки и яркая точка. Правая нога впереди.',
  },
  easier: {
    en: 'Mark the jumps as steps and low rises, and hold a balance in place of the pirouette.',
    nl: 'Markeer de sprongen met stappen en lage élevés, en houd een balans in plaats van de pirouette.',
    ru: 'Наметьте прыжки шагами и невысокими подъёмами, а вместо пируэта удержите равновесие.',
  },
  easierVariant: {
    setup: {
      en: 'The sparks, as quick steps. Third position, right foot in front.',
      nl: 'De vonken, als snelle passen. Derde positie, rechtervoet voor.',
      ru: 'Искры — это быстрые шаги. Третья позиция, правая нога впереди.',
    },
  },
  music: { style: 'march', bpm: 80 },
  twoSided: true,
  poster: 9.55,
  startPose: stand.fifth,
  phrases: [
    {
      call: {
        en: 'Croisé: sissonne forward, back, two entrechats.',
        nl: 'Croisé: sissonne voor, achter, twee entrechats.',
        ru: 'Круазе: сиссон вперёд, назад, два антраша.',
      },
      easierCall: {
        en: 'Croisé: step forward, step back, and rise.',
        nl: 'Croisé: stap voor, stap achter, en omhoog.',
        ru: 'Круазе: шаг вперёд, шаг назад и подъём.',
      },
      getSteps: ({ sissonnesForwardAndBack, twoEntrechats }) => [
        createPreparatoryPlie(stand.fifth, 1),
        ...sissonnesForwardAndBack,
        ...twoEntrechats,
        moveTo(stand.fifth),
      ],
    },
    {
      call: {
        en: 'Sissonne right and left, échappé, sous-sus.',
        nl: 'Sissonne rechts en links, échappé, sous-sus.',
        ru: 'Сиссон вправо и влево, эшаппе, су-сю.',
        secondSide: {
          en: 'Sissonne left and right, échappé, sous-sus.',
          nl: 'Sissonne links en rechts, échappé, sous-sus.',
          ru: 'Сиссон влево и вправо, эшаппе, су-сю.',
        },
      },
      easierCall: {
        en: 'Glide right and left. Step out, close behind, rise.',
        nl: 'Glij rechts en links. Stap uit, sluit achter, omhoog.',
        ru: 'Скользите вправо, влево. Шаг вбок, закройте назад, вверх.',
        secondSide: {
          en: 'Glide left and right. Step out, close behind, rise.',
          nl: 'Glij links en rechts. Stap uit, sluit achter, omhoog.',
          ru: 'Скользите влево, вправо. Шаг вбок, закройте назад, вверх.',
        },
      },
      getSteps: ({ sissonneSide, echappe }) => [
        createPreparatoryPlie(stand.fifth, 1),
        sissonneSide,
        mirrorStep(sissonneSide),
        echappe,
        mirrorStep(createSousSus(arms(arm.allongeLow), 1)),
      ],
    },
    {
      call: {
        en: 'Glissade, jeté, temps levé, assemblé.',
        nl: 'Glissade, jeté, temps levé en assemblé.',
        ru: 'Глиссад, жете, тан леве, ассамбле.',
      },
      easierCall: {
        en: 'Glide. Brush, step, stretch, bend. Brush and rise.',
        nl: 'Glij. Veeg, stap, strek, buig. Veeg en omhoog.',
        ru: 'Скользите. Носок, шаг, вверх, плие. Носок, подъём.',
      },
      getSteps: ({ glissade, jete, tempsLeve, assemble }) => [
        moveTo(plieRightBehind, 1, { slides: ['leftLeg'] }),
        glissade,
        jete,
        tempsLeve,
        mirrorStep(assemble),
      ],
    },
    {
      call: {
        en: 'Back foot: tendu, fourth, double pirouette.',
        nl: 'Achterste voet: tendu, vierde, dubbele pirouette.',
        ru: 'С задней ноги: тандю, четвёртая, двойной пируэт.',
      },
      easierCall: {
        en: 'Back foot: tendu, fourth, and balance.',
        nl: 'Achterste voet: tendu, vierde, en balans.',
        ru: 'С задней ноги: тандю, четвёртая, равновесие.',
      },
      getSteps: ({ doublePirouette }) => [tenduToSide, doublePirouette, moveTo(fifthRightBehind)],
    },
  ],
};

const partTwo: Choreography = {
  id: 'fireworks-part-2',
  level: 'advanced',
  phase: 'jumps',
  bodyParts: ['legs', 'feet', 'core'],
  cautions: ['knees', 'balance', 'jumps'],
  title: { en: 'Fireworks, part 2', nl: 'Vuurwerk, deel 2', ru: '«Фейерверк», часть 2' },
  termIds: ['pique-turn', 'chaines', 'grand-jete', 'pas-de-bourree', 'tendu', 'pirouette', 'sous-sus'],
  setup: {
    en: 'The finale crosses the room three times. Right foot in front, with the floor clear on both sides.',
    nl: 'De finale steekt drie keer over. Rechtervoet voor, en maak de vloer aan beide kanten vrij.',
    ru: 'В финале вы трижды пересекаете комнату. Правая нога впереди, по бокам свободно.',
  },
  easier: {
    en: 'Cross with side steps in place of the turns, and slide into a floor arabesque in place of the leap.',
    nl: 'Steek over met zijpassen in plaats van draaien, en glij naar een arabesque op de vloer in plaats van te springen.',
    ru: 'Вместо вращений — приставные шаги, вместо прыжка — шассе в арабеск носком в пол.',
  },
  music: partOne.music,
  poster: 27.85,
  startPose: stand.fifth,
  phrases: [
    {
      call: {
        en: 'Lunge on the right, and pirouette en dedans.',
        nl: 'Uitval op rechts, en pirouette en dedans.',
        ru: 'Выпад на правую, и пируэт ан дедан.',
      },
      easierCall: {
        en: 'A small lunge on the right, and balance.',
        nl: 'Een kleine uitval op rechts, en balans.',
        ru: 'Небольшой выпад на правую и равновесие.',
      },
      getSteps: ({ pirouetteEnDedans }) => [
        ...pirouetteEnDedans,
        moveTo({ ...fifthRightBehind, ...arms(arm.side) }, 2),
        link(1),
      ],
    },
    {
      call: { en: 'Two piqué turns to the right.', nl: 'Twee piqué-draaien naar rechts.', ru: 'Два тура пике вправо.' },
      easierCall: {
        en: 'To the right: side, together, twice.',
        nl: 'Naar rechts: zij, sluit, twee keer.',
        ru: 'Вправо: два приставных шага.',
      },
      getSteps: ({ twoPiqueTurns }) => twoPiqueTurns,
    },
    {
      call: {
        en: 'Chaînés to the left, like a wheel of fire.',
        nl: 'Chaînés naar links, als een vuurrad.',
        ru: 'Шене влево, как огненное колесо.',
      },
      easierCall: {
        en: 'And to the left. The arms open and close.',
        nl: 'En naar links. Je armen openen en sluiten.',
        ru: 'И влево. Руки раскрываются и собираются.',
      },
      getSteps: ({ chaines }) => chaines.map(mirrorStep),
    },
    {
      call: {
        en: 'To the right: step, grand jeté, pas de bourrée, burst open.',
        nl: 'Naar rechts: stap, grand jeté, pas de bourrée, spat open.',
        ru: 'Вправо: шаг, гран жете, па де бурре — и залп.',
      },
      easierCall: {
        en: 'Chassé right, point behind, pas de bourrée, burst open.',
        nl: 'Chassé rechts, punt achter, pas de bourrée, spat open.',
        ru: 'Шассе вправо, носок назад, па де бурре — и залп.',
      },
      getSteps: ({ grandJete }) => [...grandJete, withEnding(linkingStep.pasDeBourree, finalPose)],
    },
  ],
};

export const FIREWORKS = createDanceEntries(
  {
    id: 'fireworks',
    phase: 'jumps',
    title: { en: 'Fireworks: the whole dance', nl: 'Vuurwerk: de hele dans', ru: '«Фейерверк»: весь танец' },
    setup: {
      en: 'A variation to show off in. The sparks to both sides, then the finale. Right foot in front.',
      nl: 'Een variatie om mee te schitteren. De vonken naar beide kanten, dan de finale. Rechtervoet voor.',
      ru: 'Вариация, в которой можно блеснуть. Искры в обе стороны, затем финал. Правая нога впереди.',
    },
    easier: {
      en: 'Walk through the variation in time with the music, with no jumps or turns.',
      nl: 'Loop de variatie op de muziek door, zonder sprongen of draaien.',
      ru: 'Пройдите вариацию под музыку шагами, без прыжков и вращений.',
    },
    poster: 96,
  },
  [partOne, partTwo],
);
