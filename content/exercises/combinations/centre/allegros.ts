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
          en: 'Plié, and two échappés: out, in, out, in.',
          nl: 'Plié, en twee échappés: uit, in, uit, in.',
          ru: 'Плие и два эшаппе: врозь, вместе, врозь, вместе.',
        },
        easierCall: {
          en: 'Plié, then step out and in with each foot.',
          nl: 'Plié, stap dan uit en in met elke voet.',
          ru: 'Плие, затем шаг вбок и обратно каждой ногой.',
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
          en: 'Plié, three changements, and open the arms.',
          nl: 'Plié, drie changements, en open je armen.',
          ru: 'Плие, три шанжмана, и раскройте руки.',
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
      en: 'Keep the rhythm, with slides, steps and low rises in place of the jumps.',
      nl: 'Houd het ritme aan, met glijpassen, stappen en lage élevés in plaats van sprongen.',
      ru: 'Держите тот же ритм, а вместо прыжков скользите, шагайте и чуть приподнимайтесь.',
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
          en: 'Brush and rise with each foot. Step out, close behind.',
          nl: 'Veeg en omhoog met elke voet. Stap uit, sluit achter.',
          ru: 'Носок и подъём с каждой ноги. Шаг вбок, закройте назад.',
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
          en: 'Tendu, close behind. Other foot out, behind, and rise.',
          nl: 'Tendu, sluit achter. Andere voet uit, achter, omhoog.',
          ru: 'Тандю, закройте назад. Другой вбок, назад — и вверх.',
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
          en: 'Glide. Brush, step, stretch, bend. Brush, step.',
          nl: 'Glij. Veeg, stap, strek, buig. Veeg, stap.',
          ru: 'Скользите. Носок, шаг, вверх, плие. Носок, шаг.',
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
          en: 'Stretch, bend. Brush and rise, then rise again.',
          nl: 'Strek, buig. Veeg en omhoog, en weer omhoog.',
          ru: 'Выпрямитесь, плие. Носок, подъём, ещё подъём.',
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
          en: 'Sissonne forward and back in croisé, then to the left.',
          nl: 'Sissonne voor en achter in croisé, dan naar links.',
          ru: 'Сиссон вперёд и назад на круазе, затем влево.',
          secondSide: {
            en: 'Sissonne forward and back in croisé, then to the right.',
            nl: 'Sissonne voor en achter in croisé, dan naar rechts.',
            ru: 'Сиссон вперёд и назад на круазе, затем вправо.',
          },
        },
        easierCall: {
          en: 'Step and close: forward, back and to the left.',
          nl: 'Stap en sluit: voor, achter en naar links.',
          ru: 'Приставной шаг: вперёд, назад и влево.',
          secondSide: {
            en: 'Step and close: forward, back and to the right.',
            nl: 'Stap en sluit: voor, achter en naar rechts.',
            ru: 'Приставной шаг: вперёд, назад и вправо.',
          },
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
          en: 'Back foot: pas de chat each way, closing behind. Sous-sus.',
          nl: 'Achterste voet: twee pas de chat, sluit achter. Sous-sus.',
          ru: 'С задней: па де ша в обе стороны, закрывая назад. Су-сю.',
        },
        easierCall: {
          en: 'Back foot: glide each way, closing behind. Then rise.',
          nl: 'Achterste voet: glij heen en terug, sluit achter. Omhoog.',
          ru: 'С задней: скользите в обе стороны, закрывая назад. Подъём.',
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
