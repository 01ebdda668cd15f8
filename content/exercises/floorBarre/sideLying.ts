import type { ExerciseEntry } from '../../entry';
import { at, lie, type Pose } from '../../poses';

const topLeg = (lift: number, point: number): Pose => ({
  ...lie.onSide,
  rightLeg: { lift, toward: 85, turnout: 40, point },
});

export const SIDE_LYING: ExerciseEntry[] = [
  {
    id: 'side-lying-leg-lifts',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Side-lying leg lifts', nl: 'Been heffen in zijlig', ru: 'Подъёмы ноги лёжа на боку' },
    aliases: ['side leg raise', 'отведение ноги'],
    setup: {
      en: 'Lie on your left side, head on your arm, legs long.',
      nl: 'Lig op je linkerzij, hoofd op je arm, benen lang.',
      ru: 'Лягте на левый бок, голова на руке, ноги вытянуты.',
    },
    cues: [
      {
        en: 'Lift the top leg with a pointed foot. Flex, and press it down.',
        nl: 'Til je bovenste been op met gestrekte voet. Flex, en duw het omlaag.',
        ru: 'Поднимите верхнюю ногу с вытянутым носком. Стопа на себя, и опустите.',
      },
      {
        en: 'Keep one hip stacked above the other.',
        nl: 'Houd je heupen recht boven elkaar.',
        ru: 'Не заваливайте таз назад.',
      },
      {
        en: 'Reach the leg away from you before it lifts.',
        nl: 'Maak je been eerst lang en til het dan op.',
        ru: 'Сначала потянитесь ногой вдаль, потом поднимайте.',
      },
      {
        en: 'That warmth in the outer hip is strength on its way.',
        nl: 'Die warmte opzij van je heup is kracht in wording.',
        ru: 'Тепло сбоку бедра значит, что мышцы крепнут.',
      },
    ],
    easier: {
      en: 'Bend the bottom knee for a wider base.',
      nl: 'Buig je onderste knie voor meer steun.',
      ru: 'Согните нижнюю ногу для устойчивости.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: 'side',
      poster: 1.5,
      keys: [at(0, topLeg(-6, 1)), at(1.5, topLeg(42, 1)), at(2, topLeg(42, -1)), at(3.5, topLeg(-6, -1))],
    },
  },
];
