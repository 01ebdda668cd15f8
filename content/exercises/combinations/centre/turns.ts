import { createPreparatoryPlie, createSousSus, moveTo, tenduToSide } from '../../../choreography/basicSteps';
import { createCombination } from '../../../choreography/choreography';
import type { ExerciseEntry } from '../../../entry';
import {
  arm,
  arms,
  createLeftLegPose,
  createReach,
  createRightLegPose,
  fifthRightBehind,
  fondu,
  leg,
  link,
  linkingStep,
  mirrorStep,
  plieRightFront,
  stand,
  withCounts,
} from '../../../poses';

export const CENTRE_TURNS: ExerciseEntry[] = [
  createCombination({
    id: 'first-turns-combination',
    level: 'beginner',
    phase: 'turns',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'First turning combination', nl: 'Eerste draaicombinatie', ru: 'Первая комбинация поворотов' },
    termIds: ['three-step-turn', 'demi-plie', 'sous-sus', 'detourne'],
    setup: {
      en: 'Right foot in front, with three steps of room to your right. Pick a spot to look at.',
      nl: 'Rechtervoet voor, met rechts drie passen ruimte. Kies een punt om naar te kijken.',
      ru: 'Правая нога впереди, справа место на три шага. Выберите точку для взгляда.',
    },
    easier: {
      en: 'Go side, together, side, and practise the head of the détourné without turning.',
      nl: 'Stap zij, sluit, zij, en oefen het hoofd van de détourné zonder te draaien.',
      ru: 'Идите приставным шагом, а в детурне поворачивайте только голову и плечи.',
    },
    music: { style: 'march', bpm: 72 },
    twoSided: true,
    poster: 12,
    startPose: stand.fifth,
    phrases: [
      {
        call: {
          en: 'Front foot: three-step turn. Close the other in front.',
          nl: 'Voorste voet: draai in drie passen. Sluit voor.',
          ru: 'С передней ноги поворот в три шага. Закройте вперёд.',
        },
        easierCall: {
          en: 'Front foot: side, together, side. Close in front.',
          nl: 'Voorste voet: zij, sluit, zij. Sluit voor.',
          ru: 'С передней: шаг, приставить, шаг. Закройте вперёд.',
        },
        getSteps: ({ threeStepTurn }) => [threeStepTurn, moveTo(fifthRightBehind, 2)],
      },
      {
        call: {
          en: 'Plié, sous-sus, and find your spot.',
          nl: 'Plié, sous-sus, en zoek je punt.',
          ru: 'Плие, су-сю, и найдите свою точку.',
        },
        easierCall: {
          en: 'Soften, rise a little, and find your spot.',
          nl: 'Veer in, kom iets omhoog, en zoek je punt.',
          ru: 'Чуть присядьте, приподнимитесь и найдите свою точку.',
        },
        getSteps: () =>
          [
            createPreparatoryPlie(stand.fifth, 2),
            createSousSus({ ...arms(arm.front), head: {} }, 4),
            moveTo({ ...plieRightFront, ...arms(arm.lowSide) }, 1, { slides: ['rightLeg'] }),
            moveTo(stand.fifth),
          ].map(mirrorStep),
      },
      {
        call: {
          en: 'Up again. Détourné towards the back foot, twice.',
          nl: 'Weer op. Twee détournés, naar je achterste voet.',
          ru: 'Снова вверх. Два детурне, к задней ноге.',
        },
        easierCall: {
          en: 'Up again. Look over your shoulder, and back.',
          nl: 'Weer op. Kijk over je schouder, en terug.',
          ru: 'Снова вверх. Взгляд через плечо и обратно.',
        },
        getSteps: ({ twoDetournes }) => twoDetournes.map(mirrorStep),
      },
      {
        call: {
          en: 'Three-step turn back to your place. Close behind.',
          nl: 'Draai in drie passen terug naar je plek. Sluit achter.',
          ru: 'Поворот в три шага на своё место. Закройте назад.',
        },
        easierCall: {
          en: 'Side, together, side, to your place. Close behind.',
          nl: 'Zij, sluit, zij, terug naar je plek. Sluit achter.',
          ru: 'Шаг, приставить, шаг — на своё место. Закройте назад.',
        },
        getSteps: ({ threeStepTurn }) => [mirrorStep(threeStepTurn), moveTo(fifthRightBehind, 2)],
      },
    ],
  }),
  createCombination({
    id: 'pirouette-and-soutenu-combination',
    level: 'intermediate',
    phase: 'turns',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: {
      en: 'Pirouette and soutenu combination',
      nl: 'Combinatie met pirouette en soutenu',
      ru: 'Комбинация с пируэтом и сутеню',
    },
    termIds: ['tendu', 'releve', 'retire', 'pas-de-bourree', 'pirouette', 'soutenu'],
    setup: {
      en: 'Right foot closed in front, arms low. Balance comes first.',
      nl: 'Rechtervoet voor, armen laag. Eerst komt de balans.',
      ru: 'Правая нога впереди, руки внизу. Сначала — равновесие.',
    },
    easier: {
      en: 'Balance on a flat foot with the other toes down, and rise on two feet in place of the soutenu.',
      nl: 'Balanceer op een platte voet met je andere tenen op de vloer, en kom voor de soutenu op twee voeten omhoog.',
      ru: 'Держите равновесие на всей стопе, не отрывая другой носок, а вместо сутеню поднимитесь на двух ногах.',
    },
    music: { style: 'tango', bpm: 72 },
    twoSided: true,
    poster: 5,
    startPose: stand.fifth,
    phrases: [
      {
        call: {
          en: 'Tendu side, plié, relevé in retiré. Close behind.',
          nl: 'Tendu opzij, plié, relevé in retiré. Sluit achter.',
          ru: 'Тандю вбок, плие, релеве в ретире. Закройте назад.',
        },
        easierCall: {
          en: 'Tendu side, plié, balance, toes down. Close behind.',
          nl: 'Tendu opzij, plié, balans, tenen neer. Sluit achter.',
          ru: 'Тандю вбок, плие, баланс носком в пол. Закройте назад.',
        },
        getSteps: ({ releveInRetire }) => [tenduToSide, releveInRetire, moveTo(fifthRightBehind, 2)],
      },
      {
        call: {
          en: 'Same foot out, and pas de bourrée.',
          nl: 'Zelfde voet uit, en pas de bourrée.',
          ru: 'Та же нога в сторону, и па де бурре.',
        },
        getSteps: () =>
          [
            moveTo({ ...createLeftLegPose(leg.tendu('side')), ...fondu }, 2),
            withCounts(linkingStep.pasDeBourree, 3),
            moveTo(fifthRightBehind, 2),
            link(1),
          ].map(mirrorStep),
      },
      {
        call: {
          en: 'Tendu, plié, and now turn en dehors. Close behind.',
          nl: 'Tendu, plié, en draai nu en dehors. Sluit achter.',
          ru: 'Тандю, плие — и пируэт ан деор. Закройте назад.',
        },
        easierCall: {
          en: 'Tendu, plié, and the same balance. Close behind.',
          nl: 'Tendu, plié, en dezelfde balans. Sluit achter.',
          ru: 'Тандю, плие, снова равновесие. Закройте назад.',
        },
        getSteps: ({ pirouetteFromFifth }) => [tenduToSide, pirouetteFromFifth, moveTo(fifthRightBehind, 2)],
      },
      {
        call: {
          en: 'Same foot out, and soutenu the other way.',
          nl: 'Zelfde voet uit, en soutenu de andere kant op.',
          ru: 'Та же нога вбок, и сутеню в другую сторону.',
        },
        easierCall: {
          en: 'Same foot out, close it behind, and rise.',
          nl: 'Zelfde voet uit, sluit achter, en omhoog.',
          ru: 'Та же нога вбок, закройте назад, поднимитесь.',
        },
        getSteps: ({ soutenu }) => [mirrorStep(withCounts(soutenu, 6)), moveTo(fifthRightBehind, 2)],
      },
    ],
  }),
  createCombination({
    id: 'pirouettes-piques-and-chaines',
    level: 'advanced',
    phase: 'turns',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance', 'knees'],
    title: {
      en: 'Pirouettes, piqués and chaînés',
      nl: 'Pirouettes, piqués en chaînés',
      ru: 'Пируэты, туры пике и шене',
    },
    termIds: ['tombe', 'pas-de-bourree', 'tendu', 'pirouette', 'pique-turn', 'chaines'],
    setup: {
      en: 'Right foot closed in front. Clear the floor to each side.',
      nl: 'Rechtervoet voor. Maak de vloer aan beide kanten vrij.',
      ru: 'Правая нога впереди. Освободите место с обеих сторон.',
    },
    easier: {
      en: 'Hold each pirouette as a balance with the toes down, and travel in side steps.',
      nl: 'Houd elke pirouette als balans met je tenen op de vloer, en reis met zijpassen.',
      ru: 'Вместо пируэтов держите равновесие с носком на полу, а продвигайтесь приставными шагами.',
    },
    music: { style: 'polka', bpm: 80 },
    twoSided: true,
    poster: 8.6,
    startPose: stand.fifth,
    phrases: [
      {
        call: {
          en: 'Tombé right, pas de bourrée, fourth, double en dehors.',
          nl: 'Tombé rechts, pas de bourrée, vierde, dubbel en dehors.',
          ru: 'Томбе вправо, па де бурре, четвёртая, двойной ан деор.',
          secondSide: {
            en: 'Tombé left, pas de bourrée, fourth, double en dehors.',
            nl: 'Tombé links, pas de bourrée, vierde, dubbel en dehors.',
            ru: 'Томбе влево, па де бурре, четвёртая, двойной ан деор.',
          },
        },
        easierCall: {
          en: 'Front foot: tombé, pas de bourrée, fourth, balance.',
          nl: 'Voorste voet: tombé, pas de bourrée, vierde, balans.',
          ru: 'С передней: томбе, па де бурре, четвёртая, равновесие.',
        },
        getSteps: ({ doublePirouette }) => [
          moveTo(createReach('side')),
          linkingStep.tombeSide,
          linkingStep.pasDeBourree,
          moveTo(createRightLegPose(leg.tendu('side'))),
          doublePirouette,
        ],
      },
      {
        call: {
          en: 'Lunge on the front foot, and turn en dedans.',
          nl: 'Uitval op je voorste voet, en draai en dedans.',
          ru: 'Выпад на переднюю ногу, пируэт ан дедан.',
        },
        easierCall: {
          en: 'A small lunge on the front foot, and balance.',
          nl: 'Kleine uitval op je voorste voet, en balans.',
          ru: 'Небольшой выпад вперёд и равновесие.',
        },
        getSteps: ({ pirouetteEnDedans }) => [
          ...pirouetteEnDedans.map(mirrorStep),
          moveTo({ ...stand.fifth, ...arms(arm.side) }),
        ],
      },
      {
        call: { en: 'Two piqué turns back across.', nl: 'Twee piqué-draaien terug.', ru: 'Два тура пике обратно.' },
        easierCall: {
          en: 'Two side steps back across.',
          nl: 'Twee zijpassen terug.',
          ru: 'Два приставных шага обратно.',
        },
        getSteps: ({ twoPiqueTurns }) => twoPiqueTurns.map(mirrorStep),
      },
      {
        call: {
          en: 'Chaînés the other way, and stop dead.',
          nl: 'Chaînés de andere kant op, en sta stil.',
          ru: 'Шене в другую сторону, и точка.',
        },
        easierCall: {
          en: 'Two the other way, and close.',
          nl: 'Twee de andere kant op, en sluit.',
          ru: 'Два в другую сторону, и закройте.',
        },
        getSteps: ({ chaines }) => chaines,
      },
    ],
  }),
];
