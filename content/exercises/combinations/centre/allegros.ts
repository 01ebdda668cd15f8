import { createPreparatoryPlie, createSousSus, moveTo } from '../../../choreography/basicSteps';
import { createCombination } from '../../../choreography/choreography';
import type { ExerciseEntry } from '../../../entry';
import {
  arm,
  arms,
  at,
  createRightLegPose,
  fifthRightBehind,
  leg,
  link,
  mirrorStep,
  releve,
  stand,
  step,
} from '../../../poses';
import { gaze } from '../../../poses/epaulement';

export const CENTRE_ALLEGROS: ExerciseEntry[] = [
  createCombination({
    id: 'first-allegro-combination',
    level: 'beginner',
    phase: 'jumps',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'First allegro combination', nl: 'Eerste allegrocombinatie', ru: 'Первая комбинация аллегро' },
    termIds: ['allegro', 'demi-plie', 'saute', 'echappe', 'rise', 'tendu', 'changement'],
    setup: {
      en: 'First position, arms low. Let the heels come down in every plié.',
      nl: 'Eerste positie, armen laag. Zet in elke plié je hielen neer.',
      ru: 'Первая позиция, руки внизу. В каждом плие пятки на полу.',
    },
    easier: {
      en: 'Rise for the sautés, step the échappés, and change feet with a tendu.',
      nl: 'Kom omhoog voor de sautés, stap de échappés en wissel van voet met een tendu.',
      ru: 'Вместо соте — подъёмы, эшаппе — шагами, а ноги меняйте через тандю.',
    },
    music: { style: 'polka', bpm: 90 },
    twoSided: true,
    poster: 10.5,
    startPose: stand.first,
    phrases: [
      {
        call: {
          en: 'Plié, four sautés, and stretch.',
          nl: 'Plié, vier sautés, en strek.',
          ru: 'Плие, четыре соте, выпрямитесь.',
        },
        easierCall: {
          en: 'Plié, two low rises, and stretch.',
          nl: 'Plié, twee keer omhoog, en strek.',
          ru: 'Плие, два подъёма, выпрямитесь.',
        },
        getSteps: ({ fourSautes }) => [createPreparatoryPlie(stand.first, 2), ...fourSautes, moveTo(stand.first, 2)],
      },
      {
        call: {
          en: 'Two échappés: out, in, out, in.',
          nl: 'Twee échappés: uit, in, uit, in.',
          ru: 'Два эшаппе: врозь, вместе, врозь, вместе.',
        },
        easierCall: {
          en: 'Step out and in, with each foot.',
          nl: 'Stap uit en in, met elke voet.',
          ru: 'Шаг вбок и обратно, каждой ногой.',
        },
        getSteps: ({ echappeFromFirst }) => [
          createPreparatoryPlie(stand.first, 2),
          echappeFromFirst,
          mirrorStep(echappeFromFirst),
          moveTo(stand.first, 2),
        ],
      },
      {
        call: {
          en: 'Rise and lower. Tendu right, close in front.',
          nl: 'Omhoog en zak. Tendu rechts, sluit voor.',
          ru: 'Вверх и вниз. Тандю правой, закройте вперёд.',
          secondSide: {
            en: 'Rise and lower. Tendu left, close in front.',
            nl: 'Omhoog en zak. Tendu links, sluit voor.',
            ru: 'Вверх и вниз. Тандю левой, закройте вперёд.',
          },
        },
        getSteps: () => [
          step('rise', 4, [
            at(2, { ...stand.first, ...releve, ...arms(arm.front) }),
            at(4, { ...stand.first, ...arms(arm.side) }),
          ]),
          step('tendu', 4, [at(2, { ...createRightLegPose(leg.tendu('side')), head: gaze.right }), at(4, stand.fifth)]),
        ],
      },
      {
        call: {
          en: 'Three changements, and open the arms.',
          nl: 'Drie changements, en open je armen.',
          ru: 'Три шанжмана, и раскройте руки.',
        },
        easierCall: {
          en: 'Plié, tendu, close behind, and open the arms.',
          nl: 'Plié, tendu, sluit achter, en open je armen.',
          ru: 'Плие, тандю, закройте назад, раскройте руки.',
        },
        getSteps: ({ threeChangements }) => [
          createPreparatoryPlie(stand.fifth, 2),
          ...threeChangements,
          moveTo({ ...fifthRightBehind, ...arms(arm.lowSide) }, 2),
          link(1),
        ],
      },
    ],
  }),
  createCombination({
    id: 'glissade-assemble-combination',
    level: 'intermediate',
    phase: 'jumps',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: {
      en: 'Glissade and assemblé combination',
      nl: 'Combinatie met glissade en assemblé',
      ru: 'Комбинация с глиссадом и ассамбле',
    },
    termIds: ['allegro', 'demi-plie', 'glissade', 'assemble', 'changement', 'echappe', 'sous-sus'],
    setup: {
      en: 'Right foot closed behind, arms low. The back foot leads.',
      nl: 'Rechtervoet achter, armen laag. Je achterste voet begint.',
      ru: 'Правая нога сзади, руки внизу. Начинает задняя нога.',
    },
    easier: {
      en: 'Slide the feet along the floor in the same rhythm, with a low rise for each spring.',
      nl: 'Schuif je voeten in hetzelfde ritme over de vloer, met een lage élevé voor elke sprong.',
      ru: 'Скользите стопами по полу в том же ритме, а вместо прыжка чуть приподнимайтесь.',
    },
    music: { style: 'jig', bpm: 80 },
    twoSided: true,
    poster: 5.35,
    startPose: fifthRightBehind,
    phrases: [
      {
        call: {
          en: 'Plié, glissade, assemblé, and stretch.',
          nl: 'Plié, glissade, assemblé, en strek.',
          ru: 'Плие, глиссад, ассамбле, выпрямитесь.',
        },
        easierCall: {
          en: 'Plié, glide across, brush and rise.',
          nl: 'Plié, glij opzij, veeg en omhoog.',
          ru: 'Плие, шаг вбок, носок и подъём.',
        },
        getSteps: ({ glissade, assemble }) => [
          createPreparatoryPlie(fifthRightBehind, 2),
          glissade,
          assemble,
          moveTo(stand.fifth, 2),
        ],
      },
      {
        call: { en: 'And back the other way.', nl: 'En terug, de andere kant op.', ru: 'И обратно, с другой ноги.' },
        getSteps: ({ glissade, assemble }) => [
          createPreparatoryPlie(stand.fifth, 2),
          mirrorStep(glissade),
          mirrorStep(assemble),
          moveTo(fifthRightBehind, 2),
        ],
      },
      {
        call: {
          en: 'An assemblé with each foot, then échappé.',
          nl: 'Een assemblé met elke voet, dan échappé.',
          ru: 'Ассамбле с каждой ноги, затем эшаппе.',
        },
        easierCall: {
          en: 'Brush and rise with each foot. Step out and in.',
          nl: 'Veeg en omhoog met elke voet. Stap uit en in.',
          ru: 'Носок и подъём с каждой ноги. Шаг вбок и обратно.',
        },
        getSteps: ({ assemble, echappe }) => [
          createPreparatoryPlie(fifthRightBehind, 1),
          assemble,
          mirrorStep(assemble),
          mirrorStep(echappe),
          moveTo(stand.fifth),
        ],
      },
      {
        call: {
          en: 'Three changements, échappé, sous-sus.',
          nl: 'Drie changements, échappé, sous-sus.',
          ru: 'Три шанжмана, эшаппе, су-сю.',
        },
        easierCall: {
          en: 'Tendu, close behind. Step out and in, and rise.',
          nl: 'Tendu, sluit achter. Stap uit en in, en omhoog.',
          ru: 'Тандю, закройте назад. Шаг вбок, обратно и вверх.',
        },
        getSteps: ({ threeChangements, echappe }) => [
          createPreparatoryPlie(stand.fifth, 1),
          ...threeChangements,
          mirrorStep(echappe),
          createSousSus(arms(arm.front), 1),
          moveTo({ ...stand.fifth, ...arms(arm.lowSide) }, 1, { slides: ['rightLeg'] }),
        ],
      },
    ],
  }),
  createCombination({
    id: 'jete-and-sissonne-allegro',
    level: 'advanced',
    phase: 'jumps',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: {
      en: 'Allegro with jetés and sissonnes',
      nl: 'Allegro met jetés en sissonnes',
      ru: 'Аллегро с жете и сиссонами',
    },
    termIds: [
      'allegro',
      'demi-plie',
      'glissade',
      'jete',
      'temps-leve',
      'assemble',
      'entrechat',
      'sissonne',
      'pas-de-chat',
      'sous-sus',
    ],
    setup: {
      en: 'Right foot closed behind. Keep it small and quick, under your hips.',
      nl: 'Rechtervoet achter. Houd het klein en snel, onder je heupen.',
      ru: 'Правая нога сзади. Всё мелко, быстро и под собой.',
    },
    easier: {
      en: 'Mark the whole pattern without leaving the floor: brush, step and rise a little.',
      nl: 'Markeer het hele patroon zonder van de vloer te komen: veeg, stap en kom iets omhoog.',
      ru: 'Наметьте весь рисунок, не отрываясь от пола: носок, шаг и лёгкий подъём.',
    },
    music: { style: 'jig', bpm: 90 },
    twoSided: true,
    poster: 17.55,
    startPose: fifthRightBehind,
    phrases: [
      {
        call: {
          en: 'Glissade, jeté, temps levé, and jeté.',
          nl: 'Glissade, jeté, temps levé, en jeté.',
          ru: 'Глиссад, жете, тан леве и жете.',
        },
        easierCall: {
          en: 'Glide. Brush and step, twice.',
          nl: 'Glij. Veeg en stap, twee keer.',
          ru: 'Скользите. Носок и шаг, дважды.',
        },
        getSteps: ({ glissade, jete, tempsLeve }) => [
          createPreparatoryPlie(fifthRightBehind, 1),
          glissade,
          jete,
          tempsLeve,
          mirrorStep(jete),
        ],
      },
      {
        call: {
          en: 'Temps levé, assemblé, two entrechats.',
          nl: 'Temps levé, assemblé, twee entrechats.',
          ru: 'Тан леве, ассамбле, два антраша.',
        },
        easierCall: {
          en: 'Brush, close in front, and rise twice.',
          nl: 'Veeg, sluit voor, en twee keer omhoog.',
          ru: 'Носок, закройте вперёд и два подъёма.',
        },
        getSteps: ({ tempsLeve, assemble, twoEntrechats }) => [
          mirrorStep(tempsLeve),
          assemble,
          ...twoEntrechats,
          moveTo({ ...stand.fifth, ...arms(arm.lowSide) }, 2),
          link(1),
        ],
      },
      {
        call: {
          en: 'Sissonne forward, back and to the side.',
          nl: 'Sissonne voor, achter en opzij.',
          ru: 'Сиссон вперёд, назад и в сторону.',
        },
        easierCall: {
          en: 'Step and close: forward, back and side.',
          nl: 'Stap en sluit: voor, achter en opzij.',
          ru: 'Приставной шаг: вперёд, назад и вбок.',
        },
        getSteps: ({ sissonnesForwardAndBack, sissonneSide }) => [
          createPreparatoryPlie(stand.fifth, 1),
          ...sissonnesForwardAndBack,
          mirrorStep(sissonneSide),
          moveTo(stand.fifth),
        ],
      },
      {
        call: {
          en: 'A pas de chat each way, and sous-sus.',
          nl: 'Pas de chat naar elke kant, en sous-sus.',
          ru: 'Па де ша в обе стороны и су-сю.',
        },
        easierCall: {
          en: 'Glide once each way, and rise.',
          nl: 'Glij naar elke kant, en omhoog.',
          ru: 'Скользите в обе стороны, и подъём.',
        },
        getSteps: ({ pasDeChatChange }) => [
          createPreparatoryPlie(stand.fifth, 1),
          mirrorStep(pasDeChatChange),
          pasDeChatChange,
          createSousSus(arms(arm.overhead, arm.side), 2),
          moveTo({ ...stand.fifth, ...arms(arm.side) }, 1, { slides: ['rightLeg'] }),
        ],
      },
    ],
  }),
];
