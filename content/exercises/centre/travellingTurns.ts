import type { ExerciseEntry } from '../../entry';
import type { Movement } from '../../movement/movement';
import { arm, arms, fondu, leg, legs, link, through, turnStep, withCounts } from '../../poses';
import { createCrossingKeys } from './phrases';
import { doubleChaines, lowChaines } from './steps';

const piqueTurn = withCounts(turnStep.piqueTurn, 2.5);

/** Two turns each way. The step out advances by `stepForward` metres, which cancels the drift of the two coupés. */
function createPiqueTurnKeys(stepForward: number): Movement['keys'] {
  const openLegs = legs(leg.standing(0.17, stepForward / 2), leg.standing(0.17, -stepForward / 2));
  const stepOut = link(1, [through(1, { ...openLegs, ...fondu, ...arms(arm.side) })]);
  return createCrossingKeys([piqueTurn, piqueTurn, stepOut]);
}

export const TRAVELLING_TURNS: ExerciseEntry[] = [
  {
    id: 'slow-chaines',
    level: 'intermediate',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['feet', 'core', 'legs'],
    cautions: ['balance', 'knees'],
    title: { en: 'Slow chaînés', nl: 'Langzame chaînés', ru: 'Шене в медленном темпе' },
    aliases: ['tours chaînés déboulés', 'chaines', 'petits tours', 'шэнэ', 'туры шене'],
    termIds: ['chaines', 'spotting', 'demi-pointe'],
    setup: {
      en: 'Clear two metres to your right. Point the right foot there, and look that way.',
      nl: 'Maak rechts twee meter vrij. Wijs er met je rechtervoet heen en kijk die kant op.',
      ru: 'Освободите два метра справа. Направьте туда правый носок и взгляд.',
    },
    cues: [
      {
        en: 'Bend, step up, and turn right: half, half, half, half. Step out and settle. Then come back to the left.',
        nl: 'Plié, stap op halve teen en draai rechtsom: half, half, half, half. Stap uit en kom tot rust. Dan terug naar links.',
        ru: 'Плие, шаг на полупальцы, и вправо по полкруга: раз, два, три, четыре. Шаг, остановка. Затем обратно влево.',
      },
      {
        en: 'Keep the heels close. Wide steps throw you off the line.',
        nl: 'Houd je hielen dicht bij elkaar. Met grote stappen raak je van je lijn.',
        ru: 'Пятки рядом: широкий шаг уводит с линии.',
      },
      {
        en: 'Find the side wall every time. Make every link of the chain the same.',
        nl: 'Zoek elke keer de zijmuur. Maak elke halve draai even groot.',
        ru: 'Ловите взглядом боковую стену. Цепочка выходит ровной.',
      },
    ],
    easier: {
      en: 'Do two slow half turns each way, with low heels.',
      nl: 'Doe twee langzame halve draaien per kant, met je hielen laag.',
      ru: 'Делайте по два медленных полуповорота на низких полупальцах.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'back',
      poster: 4,
      keys: createCrossingKeys([doubleChaines]),
    },
    easierVariant: {
      cautions: ['balance'],
      movement: {
        keys: createCrossingKeys([withCounts(lowChaines, 6)]),
        maxPlie: 33,
        maxRise: 0.35,
        maxLegHeight: 'floor',
        poster: 5.5,
      },
      setup: 'same',
      cues: [
        {
          en: 'Step out with low heels, and turn right: half, and half. Step and settle. Then come back to the left.',
          nl: 'Stap uit met lage hielen en draai rechtsom: half, en half. Stap en kom tot rust. Dan terug naar links.',
          ru: 'Шаг на низкие полупальцы, и вправо: полкруга, ещё полкруга. Шаг, остановка. Затем обратно влево.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'pique-turns',
    level: 'advanced',
    phase: 'turns',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'core'],
    cautions: ['balance', 'knees'],
    title: { en: 'Piqué turns', nl: 'Tours piqués', ru: 'Туры пике' },
    aliases: ['tours piqués en dedans', 'posé turns', 'тур пике', 'пике ан дедан'],
    termIds: ['pique-turn', 'spotting', 'retire', 'demi-pointe'],
    setup: {
      en: 'Point the right foot side, right arm rounded. You need two metres that way.',
      nl: 'Rechtervoet in tendu, rechterarm rond. Je hebt opzij twee meter nodig.',
      ru: 'Правая нога на носке, правая рука перед собой. Справа нужно два метра.',
    },
    cues: [
      {
        en: 'Step up on the right and turn, left toes behind the knee. Down, and again. Step out, then two to the left.',
        nl: 'Prik op rechts en draai, linkertenen achter je knie. Neer, en nog eens. Stap uit, dan twee naar links.',
        ru: 'Шаг на правую и поворот, левый носок под коленом сзади. Плие, и ещё раз. Остановка, и два тура влево.',
      },
      {
        en: 'Step well out onto a straight leg. Do not climb up through a bent knee.',
        nl: 'Stap ver uit op een gestrekt been. Je knie buigt daarbij niet.',
        ru: 'Шагайте широко, сразу на натянутую ногу. Колено не сгибается.',
      },
      {
        en: 'Eyes to the side wall, sharp and bright. You are flying.',
        nl: 'Zoek met je ogen steeds vlug de zijmuur. Je vliegt.',
        ru: 'Точка на боковой стене, голова быстрая. Блестяще.',
      },
    ],
    easier: {
      en: 'Step sideways onto a low rise with the foot at the ankle, and leave out the turn.',
      nl: 'Stap opzij op een lage halve teen, je voet bij je enkel, en laat de draai weg.',
      ru: 'Шагайте в сторону на низкие полупальцы, носок у щиколотки, без поворота.',
    },
    music: { style: 'polka', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'back',
      poster: 2.6,
      keys: createPiqueTurnKeys(0.16),
    },
    easierVariant: {
      cautions: ['balance'],
      movement: {
        keys: createPiqueTurnKeys(0.2),
        turnScale: 0,
        maxPlie: 33,
        maxRise: 0.4,
        maxRetire: 0.06,
        closeIn: 'third',
        maxLegHeight: 'floor',
      },
      setup: 'same',
      cues: [
        {
          en: 'Step onto the right, heel just lifted, left toes behind the ankle. Down, and again. Then two to the left.',
          nl: 'Stap op rechts, hiel net los, linkertenen achter je enkel. Neer, en nog eens. Dan twee naar links.',
          ru: 'Шаг на правую, пятка чуть поднята, левый носок сзади у щиколотки. Вниз, и ещё раз. Затем два влево.',
        },
        {
          en: 'The knee is straight before it takes your weight.',
          nl: 'Je knie is gestrekt voordat je gewicht erop komt.',
          ru: 'Колено вытянуто раньше, чем на него придёт вес.',
        },
        {
          en: 'Look where you are going. A turn grows out of this very step.',
          nl: 'Kijk waar je heen gaat. Uit deze stap groeit later de draai.',
          ru: 'Смотрите по ходу движения. Из этого шага потом вырастет тур.',
        },
      ],
    },
  },
];
