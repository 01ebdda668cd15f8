import {
  createPortDeBras,
  createSousSus,
  createTempsLieSide,
  createWaltzTombePasDeBourree,
  moveTo,
  sideBalances,
  tempsLieForward,
  forwardAndBackBalances,
  tenduToSide,
} from '../../choreography/basicSteps';
import { createDanceEntries, type Choreography } from '../../choreography/choreography';
import { toWaltzTime } from '../../choreography/stepModifiers';
import {
  arm,
  arms,
  at,
  createReach,
  fifthRightBehind,
  legs,
  mirror,
  mirrorStep,
  plieRightFront,
  spine,
  stand,
  step,
  through,
  withCounts,
  type Pose,
} from '../../poses';
import { bourreeCarriage, fifthCroise } from '../centre/poses';
import { stepAndCurtsy } from './steps';

const cambreLeft: Pose = { ...stand.fifth, ...arms(arm.overhead, arm.lowSide), ...spine({ right: -19 }) };

const cambresAndHandOnHeart = step('cambre', 4, [
  at(1, cambreLeft),
  through(1.75, { ...stand.fifth, ...arms(arm.side) }),
  at(2.5, { ...mirror(cambreLeft), ...legs(stand.fifth.rightLeg, stand.fifth.leftLeg) }),
  at(3.75, { ...stand.fifth, ...arms(arm.on('chest'), arm.lowSide) }),
]);

const partOne: Choreography = {
  id: 'homecoming-part-1',
  level: 'intermediate',
  phase: 'centre',
  bodyParts: ['legs', 'arms', 'feet'],
  cautions: ['knees', 'balance'],
  title: { en: 'Homecoming, part 1', nl: 'Thuiskomst, deel 1', ru: '«Возвращение», часть 1' },
  termIds: [
    'port-de-bras',
    'croise',
    'temps-lie',
    'balance',
    'tombe',
    'pas-de-bourree',
    'chasse',
    'arabesque',
    'sous-sus',
    'bourree',
    'soutenu',
  ],
  setup: {
    en: 'You are at the door of your old studio. Face the left corner, right foot in front.',
    nl: 'Je staat bij de deur van je oude studio. Kijk naar de linkerhoek, rechtervoet voor.',
    ru: 'Вы на пороге своего старого зала. Лицом в левый угол, правая нога впереди.',
  },
  easier: {
    en: 'Mark it with shallow bends, the arabesque on the floor and a low rise for the turn.',
    nl: 'Markeer het met ondiepe pliés, de arabesque op de vloer en een lage élevé voor de draai.',
    ru: 'Танцуйте вполноги: плие неглубокие, арабеск носком в пол, вместо поворота — подъём.',
  },
  music: { style: 'waltz', bpm: 120 },
  poster: 18.25,
  startPose: fifthCroise,
  phrases: [
    {
      call: {
        en: 'A full port de bras. Look round the room.',
        nl: 'Een hele port de bras. Kijk de zaal rond.',
        ru: 'Полное пор де бра. Оглядите зал.',
      },
      getSteps: () => [createPortDeBras(fifthCroise, 4)],
    },
    {
      call: {
        en: 'Temps lié forward, over the threshold.',
        nl: 'Temps lié naar voren, de drempel over.',
        ru: 'Тан лие вперёд, через порог.',
      },
      getSteps: () => [withCounts(tempsLieForward, 3), moveTo(createReach('side'))],
    },
    {
      call: {
        en: 'Balancé right and left. Tombé, pas de bourrée.',
        nl: 'Balancé rechts en links. Tombé, pas de bourrée.',
        ru: 'Балансе вправо и влево. Томбе, па де бурре.',
      },
      getSteps: () => [...sideBalances, ...createWaltzTombePasDeBourree(mirror(createReach('side')))],
    },
    {
      call: { en: 'The same, starting left.', nl: 'Hetzelfde, nu links beginnen.', ru: 'То же самое влево.' },
      getSteps: () => [...sideBalances, ...createWaltzTombePasDeBourree(fifthRightBehind)].map(mirrorStep),
    },
    {
      call: {
        en: 'Chassé right, a long arabesque, pas de bourrée.',
        nl: 'Chassé rechts, lange arabesque, pas de bourrée.',
        ru: 'Шассе вправо, долгий арабеск, па де бурре.',
      },
      easierCall: {
        en: 'Chassé right, arabesque on the floor, pas de bourrée.',
        nl: 'Chassé rechts, arabesque op de vloer, pas de bourrée.',
        ru: 'Шассе вправо, арабеск носком в пол, па де бурре.',
      },
      getSteps: ({ chasseArabesque }) => toWaltzTime(chasseArabesque),
    },
    {
      call: {
        en: 'Sous-sus, and drift left in bourrées.',
        nl: 'Sous-sus, en zweef met bourrées naar links.',
        ru: 'Су-сю, и плывите влево в сюиви.',
      },
      easierCall: {
        en: 'A low rise, and drift left in tiny steps.',
        nl: 'Hielen iets op, en met kleine pasjes naar links.',
        ru: 'Низкие полупальцы, и мелкими шажками влево.',
      },
      getSteps: ({ bourrees }) =>
        [
          createSousSus(bourreeCarriage, 1),
          withCounts(bourrees, 2),
          moveTo({ ...plieRightFront, ...arms(arm.lowSide) }, 1, { slides: ['rightLeg'] }),
        ].map(mirrorStep),
    },
    {
      call: {
        en: 'Open the left leg. Soutenu to the right.',
        nl: 'Open je linkerbeen. Soutenu naar rechts.',
        ru: 'Откройте левую ногу. Сутеню вправо.',
      },
      easierCall: {
        en: 'Open the left leg, close it behind and rise.',
        nl: 'Open je linkerbeen, sluit achter en omhoog.',
        ru: 'Откройте левую, закройте назад и поднимитесь.',
      },
      getSteps: ({ soutenu }) => [withCounts(soutenu, 3), moveTo(stand.fifth)],
    },
    {
      call: {
        en: 'Temps lié to the left. It is all still here.',
        nl: 'Temps lié naar links. Alles is er nog.',
        ru: 'Тан лие влево. Здесь всё как прежде.',
      },
      getSteps: () => [mirrorStep(createTempsLieSide(fifthRightBehind))],
    },
  ],
};

const partTwo: Choreography = {
  id: 'homecoming-part-2',
  level: 'intermediate',
  phase: 'turns',
  bodyParts: ['legs', 'arms', 'feet'],
  cautions: ['knees', 'balance'],
  title: { en: 'Homecoming, part 2', nl: 'Thuiskomst, deel 2', ru: '«Возвращение», часть 2' },
  termIds: ['balance', 'waltz-turn', 'tendu', 'pirouette', 'cambre', 'reverence'],
  setup: {
    en: 'Your body remembers, and the steps come back. Right foot in front, with room to your right.',
    nl: 'Je lichaam weet het nog: de passen komen terug. Rechtervoet voor, met rechts ruimte.',
    ru: 'Тело помнит, и движения возвращаются. Правая нога впереди, справа есть место.',
  },
  easier: {
    en: 'Take side steps for the waltz turns, and a flat-footed balance for each pirouette.',
    nl: 'Neem zijpassen voor de walsdraaien, en een balans op platte voet voor elke pirouette.',
    ru: 'Вместо вальсовых поворотов — приставные шаги, вместо пируэтов — равновесие на всей стопе.',
  },
  music: partOne.music,
  poster: 25,
  startPose: stand.fifth,
  phrases: [
    {
      call: {
        en: 'To the right corner: balancé forward and back.',
        nl: 'Naar de rechterhoek: balancé voor en achter.',
        ru: 'В правый угол: балансе вперёд и назад.',
      },
      getSteps: () => [...forwardAndBackBalances, moveTo(stand.fifth)],
    },
    {
      call: {
        en: 'Waltz turn to the right, and close behind.',
        nl: 'Walsdraai naar rechts, en sluit achter.',
        ru: 'Вальсовый поворот вправо, закройте назад.',
      },
      easierCall: {
        en: 'Two side steps to the right. Right foot behind.',
        nl: 'Twee zijpassen naar rechts. Rechts sluit achter.',
        ru: 'Два приставных шага вправо. Правая назад.',
      },
      getSteps: ({ waltzTurn }) => waltzTurn,
    },
    {
      call: {
        en: 'To the left corner: forward and back.',
        nl: 'Naar de linkerhoek: voor en achter.',
        ru: 'В левый угол: вперёд и назад.',
      },
      getSteps: () => [...forwardAndBackBalances.map(mirrorStep), moveTo(fifthRightBehind)],
    },
    {
      call: { en: 'Waltz turn to the left.', nl: 'Walsdraai naar links.', ru: 'Вальсовый поворот влево.' },
      easierCall: {
        en: 'Two side steps to the left.',
        nl: 'Twee zijpassen naar links.',
        ru: 'Два приставных шага влево.',
      },
      getSteps: ({ waltzTurn }) => waltzTurn.map(mirrorStep),
    },
    {
      call: {
        en: 'Tendu right, fourth, and pirouette en dehors.',
        nl: 'Tendu rechts, vierde, en pirouette en dehors.',
        ru: 'Тандю правой, четвёртая, пируэт ан деор.',
      },
      easierCall: {
        en: 'Tendu right, fourth, and balance, toes down.',
        nl: 'Tendu rechts, vierde, balans met je tenen neer.',
        ru: 'Тандю правой, четвёртая, равновесие с носком на полу.',
      },
      getSteps: ({ pirouetteFromFourth }) => [
        ...toWaltzTime([tenduToSide, pirouetteFromFourth]),
        moveTo(fifthRightBehind),
      ],
    },
    {
      call: { en: 'And with the left.', nl: 'En nu met links.', ru: 'И с левой ноги.' },
      getSteps: ({ pirouetteFromFourth }) => [
        ...toWaltzTime([tenduToSide, pirouetteFromFourth]).map(mirrorStep),
        moveTo(stand.fifth),
      ],
    },
    {
      call: {
        en: 'Bend left, bend right. A hand on your heart.',
        nl: 'Buig naar links, naar rechts. Hand op je hart.',
        ru: 'Наклон влево, наклон вправо. Руку к сердцу.',
      },
      getSteps: () => [cambresAndHandOnHeart],
    },
    {
      call: {
        en: 'Step right for your révérence. Welcome home.',
        nl: 'Stap rechts voor je révérence. Welkom thuis.',
        ru: 'Шаг вправо, реверанс. С возвращением.',
      },
      getSteps: () => [stepAndCurtsy],
    },
  ],
};

export const HOMECOMING = createDanceEntries(
  {
    id: 'homecoming',
    phase: 'turns',
    title: { en: 'Homecoming: the whole dance', nl: 'Thuiskomst: de hele dans', ru: '«Возвращение»: весь танец' },
    setup: {
      en: 'A waltz for a dancer who has come back. Face the left corner, right foot in front.',
      nl: 'Een wals voor wie terug is in de zaal. Kijk naar de linkerhoek, rechtervoet voor.',
      ru: 'Вальс для тех, кто вернулся в зал. Лицом в левый угол, правая нога впереди.',
    },
    easier: {
      en: 'Give the arms their full sweep, keep the legs low and leave out the turns.',
      nl: 'Geef je armen alle ruimte, houd je benen laag en laat de draaien weg.',
      ru: 'Руки танцуют в полную силу, ноги остаются у пола, а вращений нет.',
    },
    poster: 6,
  },
  [partOne, partTwo],
);
