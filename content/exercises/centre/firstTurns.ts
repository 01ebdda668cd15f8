import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  chainSteps,
  createRightLegPose,
  fondu,
  leg,
  link,
  mirrorStep,
  stand,
  step,
  through,
  turnStep,
  withCounts,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';
import { spottedQuarterTurnKeys, spottedTurnKeys, threeSideStepKeys, threeStepTurnKeys } from './phrases';
import { walkedTurnPose } from './poses';
import { createWalkedQuarterTurn, repeatToEachWall } from './steps';

const tenduSide: Pose = { ...createRightLegPose(leg.tendu('side')), ...arms(arm.lowSide) };
const firstPlie: Pose = { ...stand.first, plie: 48 };

const swivelledQuarterWithTendu = step('tendu', 4, [
  through(0.75, { ...tenduSide, rightLeg: leg.demiTendu('side'), rise: 0.25 }, { turn: 45 }),
  at(1.5, tenduSide, { turn: 45 }),
  at(3, firstPlie),
  at(4, stand.first),
]);

const walkedQuarterWithTendu = [
  createWalkedQuarterTurn(stand.first, 2),
  step('tendu', 6, [at(2, tenduSide, { hold: 0.5 }), at(4, firstPlie), at(5.5, stand.first)]),
];
const walkedSoutenu = [
  step('tendu', 2, [at(1, { ...tenduSide, ...fondu, ...arms(arm.side), head: gaze.right }), at(2, walkedTurnPose)]),
  ...repeatToEachWall([mirrorStep(createWalkedQuarterTurn(walkedTurnPose, 0.625))]),
  link(1, [at(0.75, { ...stand.first, ...arms(arm.side), head: {} })]),
];

export const FIRST_TURNS: ExerciseEntry[] = [
  {
    id: 'learning-to-spot',
    level: 'beginner',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['core', 'back', 'feet'],
    cautions: ['balance'],
    title: { en: 'Learning to spot', nl: 'Leren spotten', ru: 'Учимся держать точку' },
    aliases: ['spotting', 'turns', 'draaien', 'точка', 'вращения'],
    termIds: ['spotting'],
    setup: {
      en: 'Feet together, hands on your hips. Fix your eyes on one spot.',
      nl: 'Voeten bij elkaar, handen in je zij. Kijk naar één punt.',
      ru: 'Стопы вместе, руки на поясе. Смотрите в одну точку.',
    },
    cues: [
      {
        en: 'Step round to the right and keep your eyes on the spot. Now whip the head round and find it again.',
        nl: 'Stap rechtsom en blijf naar je punt kijken. Draai dan vlug je hoofd en vind het terug.',
        ru: 'Переступая, поворачивайтесь вправо, взгляд на точке. Теперь быстро поверните голову и найдите её снова.',
      },
      {
        en: 'Keep the chin level, as if it slid along a shelf.',
        nl: 'Houd je kin op één hoogte, je hoofd kantelt niet.',
        ru: 'Подбородок на одной высоте, голову не наклоняйте.',
      },
      {
        en: 'Round to the left. Look, look, look, and there it is.',
        nl: 'Nu linksom. Kijk, kijk, kijk, en daar is het weer.',
        ru: 'Теперь влево. Смотрим, смотрим, и снова нашли.',
      },
      {
        en: 'If you feel dizzy, sit one out. It eases with practice.',
        nl: 'Duizelig? Sla er een over. Met oefenen wordt het minder.',
        ru: 'Закружилась голова? Пропустите круг. Со временем станет легче.',
      },
    ],
    easier: {
      en: 'Turn only a quarter and back, with your eyes on the spot.',
      nl: 'Draai een kwart heen en terug, met je ogen op je punt.',
      ru: 'Поворачивайтесь на четверть и обратно, не теряя точку.',
    },
    music: { style: 'march', bpm: 90 },
    movement: {
      counts: 12,
      repeats: 2,
      twoSided: true,
      view: 'front',
      alternateView: 'back',
      poster: 2,
      keys: spottedTurnKeys,
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: spottedQuarterTurnKeys,
        poster: 3,
      },
      setup: 'same',
      cues: [
        {
          en: 'Turn to the right in two small steps, and leave your eyes on the spot. Stay. Now turn back.',
          nl: 'Draai in twee stapjes naar rechts en blijf naar je punt kijken. Blijf even. En draai terug.',
          ru: 'Двумя шагами повернитесь вправо, оставив взгляд на точке. Задержитесь. И вернитесь обратно.',
        },
        'same',
        {
          en: 'Now to the left. The body turns, and the face stays.',
          nl: 'Nu naar links. Je lichaam draait, je gezicht blijft.',
          ru: 'Теперь влево. Корпус поворачивается, а лицо остаётся.',
        },
        {
          en: 'Go only as far as your neck finds easy. Every turn begins like this.',
          nl: 'Ga zo ver als je nek prettig vindt. Zo begint elke draai.',
          ru: 'Поворачивайтесь, пока шее удобно. Так начинается любое вращение.',
        },
      ],
    },
  },
  {
    id: 'quarter-turns-with-tendu',
    level: 'beginner',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance'],
    title: { en: 'Quarter turns with a tendu', nl: 'Kwartdraaien met tendu', ru: 'Повороты на четверть круга' },
    aliases: ['battement tendu en tournant', 'quart de tour', 'тандю ан турнан'],
    termIds: ['tendu', 'demi-plie', 'first-position'],
    setup: {
      en: 'Heels together, arms low. You will face each wall in turn.',
      nl: 'Hielen tegen elkaar, armen laag. Je draait steeds naar de volgende muur.',
      ru: 'Пятки вместе, руки внизу. Повернёмся по очереди к каждой стене.',
    },
    cues: [
      {
        en: 'Turn a quarter to the right as the right foot points out. Close, bend and stretch. On to the next wall.',
        nl: 'Draai een kwart naar rechts en strek je rechtervoet opzij. Sluit, buig en strek. En weer een kwart.',
        ru: 'Четверть круга вправо, правая нога в сторону на носок. Закройте, плие, выпрямитесь. И к следующей стене.',
      },
      {
        en: 'Lighten the standing heel and swivel on the ball.',
        nl: 'Til de hiel van je standbeen iets op en draai op de bal van je voet.',
        ru: 'Чуть приподнимите опорную пятку и поворачивайтесь на подушечке.',
      },
      {
        en: 'To the left, with the left foot. Shoulders and hips turn together.',
        nl: 'Naar links, met je linkervoet. Schouders en heupen draaien samen.',
        ru: 'Влево, с левой ноги. Плечи и бёдра поворачиваются вместе.',
      },
      {
        en: 'Greet each wall with your eyes. That is a whole turn done.',
        nl: 'Groet elke muur met je ogen. Zo ben je helemaal rond.',
        ru: 'Встречайте каждую стену взглядом. Вот и целый круг.',
      },
    ],
    easier: {
      en: 'Step round to each wall first, and then point the foot.',
      nl: 'Draai eerst met stapjes naar de muur en strek dan pas je voet.',
      ru: 'Сначала повернитесь переступая, а потом вытяните ногу.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: -20, pitch: 14 },
      alternateView: { yaw: -154, pitch: 14 },
      poster: 13.5,
      keys: chainSteps(stand.first, repeatToEachWall([swivelledQuarterWithTendu])).keys,
    },
    easierVariant: {
      cautions: ['balance'],
      movement: {
        ...chainSteps(stand.first, repeatToEachWall(walkedQuarterWithTendu)),
        maxPlie: 32,
        poster: 28,
        view: { yaw: -10, pitch: 16 },
      },
      setup: 'same',
      cues: [
        {
          en: 'Walk a quarter turn to the right. Point the right foot out, close, bend and stretch. On to the next wall.',
          nl: 'Stap een kwart naar rechts. Strek je rechtervoet opzij, sluit, buig en strek. En weer een kwart.',
          ru: 'Переступите на четверть круга вправо. Правая в сторону на носок, закройте, плие, выпрямитесь. И дальше.',
        },
        {
          en: 'Finish turning before the foot slides out.',
          nl: 'Maak eerst de draai af, dan pas schuift je voet uit.',
          ru: 'Сначала закончите поворот, потом выводите ногу.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'three-step-turn',
    level: 'beginner',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'core', 'feet'],
    cautions: ['balance'],
    title: { en: 'Three-step turn', nl: 'Draai in drie stappen', ru: 'Поворот на трёх шагах' },
    aliases: ['walking turn', 'chaînés preparation', 'driepasdraai', 'подготовка к шене'],
    termIds: ['three-step-turn', 'spotting'],
    setup: {
      en: 'Point the right foot to the side. You need three steps of room that way.',
      nl: 'Strek je rechtervoet opzij. Je hebt aan die kant drie stappen ruimte nodig.',
      ru: 'Правая нога в стороне на носке. Справа нужно место на три шага.',
    },
    cues: [
      {
        en: 'Step right, step to face the back, step to face the front, and point. Now go left.',
        nl: 'Stap naar rechts, stap half rond, stap weer half rond, en strek. Nu naar links.',
        ru: 'Шаг вправо, шаг спиной ко мне, шаг лицом, и носок в сторону. Теперь влево.',
      },
      {
        en: 'Arms open, close, open. Look where you are going, not at your feet.',
        nl: 'Armen open, dicht, open. Kijk waar je heen gaat, niet naar je voeten.',
        ru: 'Руки открыли, собрали, открыли. Смотрите, куда идёте, а не под ноги.',
      },
      {
        en: 'Just walk along a line, heels slightly lifted, and you are turning.',
        nl: 'Je loopt over een lijn, hielen iets van de vloer, en kijk: je draait.',
        ru: 'Вы шагаете по прямой на низких полупальцах, а выходит вращение.',
      },
    ],
    easier: {
      en: 'Go side, together, side, without the turn.',
      nl: 'Stap opzij, sluit aan en stap opzij, zonder draai.',
      ru: 'Делайте приставной шаг без поворота.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'back',
      poster: 1.35,
      keys: threeStepTurnKeys,
    },
    easierVariant: {
      cautions: [],
      movement: {
        poster: 5,
        keys: threeSideStepKeys,
      },
      setup: 'same',
      cues: [
        {
          en: 'Step right, bring the feet together, step right again, and point. Now go left.',
          nl: 'Stap naar rechts, sluit aan, stap nog eens naar rechts, en strek. Nu naar links.',
          ru: 'Шаг вправо, приставьте ногу, ещё шаг вправо, и носок в сторону. Теперь влево.',
        },
        'same',
        {
          en: 'Heels just off the floor. This is the rhythm, and the turn can wait.',
          nl: 'Hielen iets van de vloer. Dit is het ritme, de draai komt later.',
          ru: 'Пятки чуть приподняты. Ритм уже есть, а поворот подождёт.',
        },
      ],
    },
  },
  {
    id: 'soutenu-en-tournant',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Soutenu turn', nl: 'Soutenu en tournant', ru: 'Сутеню ан турнан' },
    aliases: ['soutenu en tournant', 'assemblé soutenu', 'détourné', 'сотеню'],
    termIds: ['soutenu', 'spotting', 'fifth-position', 'demi-pointe'],
    setup: {
      en: 'Fifth position with the right foot in front. This turn stays on the spot.',
      nl: 'Vijfde positie, rechtervoet voor. Deze draai blijft op de plaats.',
      ru: 'Пятая позиция, правая впереди. Поворот выполняется на месте.',
    },
    cues: [
      {
        en: 'Bend and slide the right foot out. Close it in front on demi-pointe and swivel left, until the left is in front. Then the other way.',
        nl: 'Plié, schuif rechts opzij. Sluit voor op halve teen en draai linksom tot links voor staat. Dan andersom.',
        ru: 'Плие, правая в сторону. Закройте её вперёд на полупальцах и повернитесь влево, меняя ноги. Затем вправо.',
      },
      {
        en: 'Squeeze the legs into one before you start to turn.',
        nl: 'Maak van je benen één geheel voor je gaat draaien.',
        ru: 'Сначала плотно соберите ноги, потом поворачивайтесь.',
      },
      {
        en: 'Show the finish for a moment, then melt.',
        nl: 'Blijf boven even staan en zak dan zacht in plié.',
        ru: 'На миг задержитесь наверху и мягко опуститесь.',
      },
    ],
    easier: {
      en: 'Keep the arms in front and get round with little steps.',
      nl: 'Houd je armen voor je en trippel rond.',
      ru: 'Держите руки перед собой и поворачивайтесь мелкими шагами.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 3,
      view: 'front',
      alternateView: 'back',
      poster: 2.8,
      keys: alternating(4, chainSteps(stand.fifth, [withCounts(mirrorStep(turnStep.soutenu), 3.5)]).keys),
    },
    easierVariant: {
      cautions: ['balance'],
      movement: {
        counts: 12,
        keys: alternating(6, chainSteps(stand.first, walkedSoutenu).keys),
        maxPlie: 32,
        poster: 1,
      },
      setup: {
        en: 'First position, arms low. You will walk this turn on the spot.',
        nl: 'Eerste positie, armen laag. Je loopt deze draai op de plaats.',
        ru: 'Первая позиция, руки внизу. Поворачиваться будем шагами на месте.',
      },
      cues: [
        {
          en: 'Bend a little and slide the right foot out. Close, and walk round to the left in little steps. Open the arms. Then the other way.',
          nl: 'Buig licht en schuif rechts opzij. Sluit en trippel linksom. Open je armen. Dan andersom.',
          ru: 'Лёгкое плие, правая в сторону. Закройте и мелкими шагами повернитесь влево. Раскройте руки. Затем вправо.',
        },
        {
          en: 'Pick up each foot, so that the knees never twist.',
          nl: 'Til elke voet even op, dan wringen je knieën niet.',
          ru: 'Каждый раз отрывайте стопу, чтобы колени не скручивались.',
        },
        {
          en: 'Find the front with your eyes, and show the finish.',
          nl: 'Zoek met je ogen de voorkant en laat het slot zien.',
          ru: 'Найдите взглядом точку впереди и покажите финал.',
        },
      ],
    },
  },
];
