import {
  createBalancePreparation,
  createWaltzSteps,
  createWaltzTombePasDeBourree,
  croiseDerriere,
  forwardAndBackBalances,
  moveTo,
  sideBalances,
  tempsLieForward,
  tenduToSide,
} from '../../../choreography/basicSteps';
import { createCombination } from '../../../choreography/choreography';
import { toWaltzTime, withFacing } from '../../../choreography/stepModifiers';
import type { ExerciseEntry } from '../../../entry';
import {
  arm,
  arms,
  at,
  createReach,
  demiPlie,
  fifthRightBehind,
  linkingStep,
  mirror,
  mirrorStep,
  releve,
  stand,
  step,
  withCounts,
  type Pose,
} from '../../../poses';
import { fifthCroise } from '../../centre/poses';

/** In degrees. */
const CORNER_FACING = 44;

const armsLowSide: Pose = { ...stand.first, ...arms(arm.lowSide) };

const twoBalances = [createBalancePreparation(stand.first), ...sideBalances];
const plieAndRise = [
  step('demi-plie', 1, [at(1, { ...stand.first, ...demiPlie })]),
  step('rise', 3, [at(1, { ...stand.first, ...releve, ...arms(arm.front) }, { hold: 1 }), at(3, armsLowSide)]),
];
const waltzToCorner = withFacing(CORNER_FACING, [...createWaltzSteps('front'), moveTo(armsLowSide)]);
const waltzFromCorner = [
  ...withFacing(CORNER_FACING, createWaltzSteps('back')),
  moveTo(stand.first, 1, { steps: ['leftLeg'] }),
];

export const CENTRE_WALTZES: ExerciseEntry[] = [
  createCombination({
    id: 'first-waltz-combination',
    level: 'beginner',
    phase: 'centre',
    bodyParts: ['legs', 'feet'],
    cautions: ['knees', 'balance'],
    title: { en: 'First waltz combination', nl: 'Eerste walscombinatie', ru: 'Первая вальсовая комбинация' },
    termIds: ['balance', 'demi-plie', 'rise', 'waltz-step'],
    setup: {
      en: 'Heels together and arms low, with three steps of room ahead.',
      nl: 'Hielen bij elkaar, armen laag, met drie passen ruimte voor je.',
      ru: 'Пятки вместе, руки внизу, впереди место на три шага.',
    },
    easier: {
      en: 'Keep the down and the up of the waltz small, and the toes on the floor.',
      nl: 'Houd het laag en hoog van de wals klein, en je tenen op de vloer.',
      ru: 'Пусть «вниз» и «вверх» в вальсе будут небольшими, а носки скользят по полу.',
    },
    music: { style: 'waltz', bpm: 96 },
    poster: 2.7,
    startPose: stand.first,
    phrases: [
      {
        call: {
          en: 'Open and point. Balancé right, and left.',
          nl: 'Open en punt. Balancé rechts, en links.',
          ru: 'Руки в стороны, носок. Балансе вправо и влево.',
        },
        getSteps: () => twoBalances,
      },
      {
        call: {
          en: 'Close in a plié, rise, and lower.',
          nl: 'Sluit in plié, omhoog, en zak.',
          ru: 'Закройте в плие, на полупальцы и вниз.',
        },
        easierCall: {
          en: 'Close with soft knees, and rise a little.',
          nl: 'Sluit met zachte knieën, en kom iets omhoog.',
          ru: 'Закройте, смягчив колени, и чуть поднимитесь.',
        },
        getSteps: () => plieAndRise,
      },
      {
        call: {
          en: 'Right foot, right corner: two waltz steps.',
          nl: 'Rechtervoet, rechterhoek: twee walspassen.',
          ru: 'С правой в правый угол: два вальсовых шага.',
        },
        getSteps: () => waltzToCorner,
      },
      {
        call: {
          en: 'Right foot behind: two waltz steps back.',
          nl: 'Rechts naar achteren: twee walspassen terug.',
          ru: 'С правой назад: два вальсовых шага.',
        },
        getSteps: () => waltzFromCorner,
      },
      {
        call: {
          en: 'Now point left. Balancé left, and right.',
          nl: 'Punt nu links. Balancé links, en rechts.',
          ru: 'Теперь левая. Балансе влево и вправо.',
        },
        getSteps: () => twoBalances.map(mirrorStep),
      },
      {
        call: { en: 'Plié, and float up.', nl: 'Plié, en zweef omhoog.', ru: 'Плие, и легко вверх.' },
        getSteps: () => plieAndRise,
      },
      {
        call: {
          en: 'Left foot, left corner: down, up, up.',
          nl: 'Linkervoet, linkerhoek: laag, hoog, hoog.',
          ru: 'С левой в левый угол: вниз, вверх, вверх.',
        },
        getSteps: () => waltzToCorner.map(mirrorStep),
      },
      {
        call: {
          en: 'Left foot behind, and waltz back to your place.',
          nl: 'Links naar achteren, en wals terug naar je plek.',
          ru: 'С левой назад, вальсом на своё место.',
        },
        getSteps: () => waltzFromCorner.map(mirrorStep),
      },
    ],
  }),
  createCombination({
    id: 'waltz-with-turns',
    level: 'intermediate',
    phase: 'centre',
    bodyParts: ['legs', 'feet', 'arms'],
    cautions: ['knees', 'balance'],
    title: { en: 'Waltz with turns', nl: 'Wals met draaien', ru: 'Вальс с поворотами' },
    termIds: ['balance', 'tombe', 'pas-de-bourree', 'waltz-turn', 'chasse', 'arabesque', 'temps-lie', 'soutenu'],
    setup: {
      en: 'Right foot closed in front, arms low. Leave a metre free on each side.',
      nl: 'Rechtervoet voor, armen laag. Houd aan elke kant een meter vrij.',
      ru: 'Правая нога впереди, руки внизу. Оставьте по метру с каждой стороны.',
    },
    easier: {
      en: 'Leave out the turns: side steps for the waltz turn, a low rise for the soutenu, and toes on the floor.',
      nl: 'Laat de draaien weg: zijpassen voor de walsdraai, een lage élevé voor de soutenu, tenen op de vloer.',
      ru: 'Делайте приставные шаги и невысокий подъём вместо поворотов, носки на полу.',
    },
    music: { style: 'waltz', bpm: 120 },
    twoSided: true,
    poster: 22.25,
    startPose: stand.fifth,
    phrases: [
      {
        call: {
          en: 'Open the front foot. A balancé to each side.',
          nl: 'Open je voorste voet. Balancé naar elke kant.',
          ru: 'Откройте переднюю ногу. Балансе в обе стороны.',
        },
        getSteps: () => [createBalancePreparation(stand.fifth), ...sideBalances],
      },
      {
        call: {
          en: 'Tombé, pas de bourrée, there and back.',
          nl: 'Tombé, pas de bourrée, heen en terug.',
          ru: 'Томбе, па де бурре, туда и обратно.',
        },
        getSteps: () => [
          ...createWaltzTombePasDeBourree(mirror(createReach('side'))),
          ...createWaltzTombePasDeBourree(fifthRightBehind).map(mirrorStep),
        ],
      },
      {
        call: {
          en: 'Front foot, effacé: balancé forward and back.',
          nl: 'Voorste voet, effacé: balancé voor en achter.',
          ru: 'На эффасе: балансе вперёд и назад.',
        },
        getSteps: () => [...forwardAndBackBalances, moveTo(stand.fifth)],
      },
      {
        call: {
          en: 'Same foot: a waltz turn, and close it behind.',
          nl: 'Zelfde voet: walsdraai, en sluit hem achter.',
          ru: 'С той же ноги вальсовый поворот, закройте назад.',
        },
        easierCall: {
          en: 'Same foot: two side steps, and close it behind.',
          nl: 'Zelfde voet: twee zijpassen, en sluit hem achter.',
          ru: 'С той же ноги два приставных шага, закройте назад.',
        },
        getSteps: ({ waltzTurn }) => waltzTurn,
      },
      {
        call: {
          en: 'The other foot: forward and back.',
          nl: 'Je andere voet: voor en achter.',
          ru: 'С другой ноги: вперёд и назад.',
        },
        getSteps: () => [...forwardAndBackBalances.map(mirrorStep), moveTo(fifthRightBehind)],
      },
      {
        call: {
          en: 'Front foot: chassé to arabesque, and pas de bourrée.',
          nl: 'Voorste voet: chassé naar arabesque, en pas de bourrée.',
          ru: 'С передней ноги: шассе в арабеск и па де бурре.',
        },
        easierCall: {
          en: 'Front foot: chassé, point behind, and pas de bourrée.',
          nl: 'Voorste voet: chassé, punt achter, en pas de bourrée.',
          ru: 'С передней ноги: шассе, носок назад, па де бурре.',
        },
        getSteps: ({ chasseArabesque }) => toWaltzTime(chasseArabesque).map(mirrorStep),
      },
      {
        call: {
          en: 'Back foot out, cross it in front, and a slow soutenu.',
          nl: 'Achterste voet uit, kruis voor, en een trage soutenu.',
          ru: 'Задняя нога в сторону, закройте вперёд — и сутеню.',
        },
        easierCall: {
          en: 'Back foot out, draw it in, and a low rise.',
          nl: 'Achterste voet uit, trek bij, en iets omhoog.',
          ru: 'Задняя нога в сторону, подтяните, чуть вверх.',
        },
        getSteps: ({ soutenu }) => [withCounts(soutenu, 3), moveTo(fifthCroise)],
      },
      {
        call: {
          en: 'Finish with a temps lié forward in croisé.',
          nl: 'Eindig met een temps lié naar voren in croisé.',
          ru: 'В конце — тан лие вперёд на круазе.',
        },
        getSteps: () => [tempsLieForward],
      },
    ],
  }),
  createCombination({
    id: 'grand-waltz',
    level: 'advanced',
    phase: 'centre',
    bodyParts: ['legs', 'feet', 'back'],
    cautions: ['knees', 'balance', 'jumps', 'back'],
    title: { en: 'Grand waltz', nl: 'Grote wals', ru: 'Большой вальс' },
    termIds: [
      'balance',
      'tombe',
      'pas-de-bourree',
      'tendu',
      'pirouette',
      'waltz-turn',
      'pique',
      'arabesque',
      'grand-jete',
      'chaines',
      'soutenu',
    ],
    setup: {
      en: 'Right foot closed in front. Start at the left of your space: this one travels.',
      nl: 'Rechtervoet voor. Begin links in je ruimte, want deze wals reist.',
      ru: 'Правая нога впереди. Встаньте левее: этому вальсу нужен простор.',
    },
    easier: {
      en: 'Keep the sweep of the arms, with side steps, balances and floor arabesques for the turns and the leap.',
      nl: 'Houd de zwier in je armen, met zijpassen, balansen en arabesques op de vloer voor de draaien en de sprong.',
      ru: 'Сохраните размах рук, а вращения и прыжок замените шагами, равновесием и арабеском носком в пол.',
    },
    music: { style: 'waltz', bpm: 120 },
    twoSided: true,
    poster: 18,
    startPose: stand.fifth,
    phrases: [
      {
        call: {
          en: 'Open the front foot, and two wide balancés.',
          nl: 'Open je voorste voet, en twee ruime balancés.',
          ru: 'Откройте переднюю ногу, два широких балансе.',
        },
        easierCall: {
          en: 'Open the front foot, and two easy balancés.',
          nl: 'Open je voorste voet, en twee kalme balancés.',
          ru: 'Откройте переднюю ногу, два спокойных балансе.',
        },
        getSteps: () => [createBalancePreparation(stand.fifth), ...sideBalances],
      },
      {
        call: {
          en: 'Straight into a waltz turn. Close behind.',
          nl: 'Meteen een walsdraai. Sluit achter.',
          ru: 'Сразу вальсовый поворот. Закройте назад.',
        },
        easierCall: {
          en: 'Two side steps. The leading foot closes behind.',
          nl: 'Twee zijpassen. Je eerste voet sluit achter.',
          ru: 'Два приставных шага. Ведущую закройте назад.',
        },
        getSteps: ({ waltzTurn }) => waltzTurn,
      },
      {
        call: {
          en: 'Open the front foot. Tombé, pas de bourrée.',
          nl: 'Open je voorste voet. Tombé, pas de bourrée.',
          ru: 'Откройте переднюю. Томбе, па де бурре.',
        },
        getSteps: () =>
          [createBalancePreparation(stand.fifth), ...createWaltzTombePasDeBourree(fifthRightBehind)].map(mirrorStep),
      },
      {
        call: {
          en: 'Back foot: tendu, fourth, double pirouette.',
          nl: 'Achterste voet: tendu, vierde, dubbele pirouette.',
          ru: 'С задней ноги: тандю, четвёртая, двойной пируэт.',
        },
        easierCall: {
          en: 'Back foot: tendu, fourth, a flat-footed balance.',
          nl: 'Achterste voet: tendu, vierde, balans op platte voet.',
          ru: 'С задней: тандю, четвёртая, равновесие на всей стопе.',
        },
        getSteps: ({ doublePirouette }) =>
          toWaltzTime([tenduToSide, doublePirouette, moveTo({ ...fifthRightBehind, ...arms(arm.side) })]).map(
            mirrorStep,
          ),
      },
      {
        call: {
          en: 'Front foot: piqué arabesque. Hold. Pas de bourrée.',
          nl: 'Voorste voet: piqué arabesque. Blijf. Pas de bourrée.',
          ru: 'С передней: пике в арабеск. Держите. Па де бурре.',
        },
        easierCall: {
          en: 'Chassé, arabesque on the floor, pas de bourrée.',
          nl: 'Chassé, arabesque op de vloer, pas de bourrée.',
          ru: 'Шассе, арабеск носком в пол, па де бурре.',
        },
        getSteps: ({ piqueArabesque }) => toWaltzTime(piqueArabesque),
      },
      {
        call: {
          en: 'The other way: step, grand jeté, pas de bourrée.',
          nl: 'Terug: stap, grand jeté, pas de bourrée.',
          ru: 'Обратно: шаг, гран жете, па де бурре.',
        },
        easierCall: {
          en: 'The same the other way.',
          nl: 'Hetzelfde, de andere kant op.',
          ru: 'То же в другую сторону.',
        },
        getSteps: ({ grandJete }) => toWaltzTime([...grandJete, linkingStep.pasDeBourree]).map(mirrorStep),
      },
      {
        call: {
          en: 'Chaînés back across the room.',
          nl: 'Chaînés terug door de kamer.',
          ru: 'Шене обратно через комнату.',
        },
        easierCall: {
          en: 'Side, together, side, together, back across.',
          nl: 'Zij, sluit, zij, sluit, weer terug.',
          ru: 'Два приставных шага обратно.',
        },
        getSteps: ({ chaines }) => toWaltzTime(chaines),
      },
      {
        call: {
          en: 'Back foot out, soutenu, and pose in croisé.',
          nl: 'Achterste voet uit, soutenu, en pose in croisé.',
          ru: 'Задняя в сторону, сутеню и поза круазе.',
        },
        easierCall: {
          en: 'Back foot out and in, a low rise, and pose.',
          nl: 'Achterste voet uit en in, iets omhoog, en pose.',
          ru: 'Задняя вбок и обратно, подъём и поза.',
        },
        getSteps: ({ soutenu }) => [withCounts(soutenu, 3), moveTo(croiseDerriere)],
      },
    ],
  }),
];
