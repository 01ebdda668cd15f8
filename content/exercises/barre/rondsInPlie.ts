import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, spine, stand, through } from '../../poses';
import {
  applyArms,
  applyPlie,
  createTendu,
  firstArmsFront,
  firstArmsLowSide,
  firstArmsSide,
  headToHands,
  LIFTED_LEG_VIEW,
  passingFirst,
  PROFILE_VIEW,
  SHALLOW_PLIE,
  STRAIGHT_LEG_VIEW,
} from './poses';

const plieTenduFront = applyPlie(createTendu(firstArmsFront, 'front'));
const firstArmsOverhead = applyArms(stand.first, arm.overhead);
const tenduBackArmOverhead = createTendu(firstArmsOverhead, 'back');

export const RONDS_IN_PLIE: ExerciseEntry[] = [
  {
    id: 'rond-de-jambe-in-plie',
    level: 'intermediate',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'legs'],
    cautions: ['knees'],
    title: { en: 'Rond de jambe in plié', nl: 'Rond de jambe in plié', ru: 'Ронд де жамб на плие' },
    aliases: ['rond de jambe en fondu', 'préparation', 'rond de jambe par terre', 'рон де жамб на плие'],
    termIds: ['rond-de-jambe', 'demi-plie', 'en-dehors', 'first-position'],
    setup: {
      en: 'Start in first, left hand on a chair or wall, right arm low. The left leg will bend.',
      nl: 'Begin in de eerste, linkerhand aan stoel of muur. Je linkerbeen gaat buigen.',
      ru: 'Первая позиция, левая рука на стуле или стене, правая внизу. Плие будет на левой ноге.',
    },
    cues: [
      {
        en: 'Bend and reach front. Sweep round to the back, opening the arm. Stretch, one quicker circle, and close.',
        nl: 'Buig en reik naar voren. Ga rond naar achteren, arm open. Strek, één snellere cirkel en sluit.',
        ru: 'Плие, носок вперёд. Ведите назад, раскрывая руку. Выпрямитесь, один круг быстрее, и закройте.',
      },
      {
        en: 'The bent knee stays over its toes while the other leg travels.',
        nl: 'Je gebogen knie blijft boven je tenen terwijl je andere been rondgaat.',
        ru: 'Пока нога идёт по кругу, опорное колено остаётся над носком.',
      },
      {
        en: 'Bend on the right and circle the left. Stay at one level until it is behind you.',
        nl: 'Plié op rechts en cirkel met links. Blijf in plié tot je voet achter is.',
        ru: 'Плие на правой, круг левой. Не поднимайтесь, пока носок не придёт назад.',
      },
      {
        en: 'One wide circle, one neat one. Use all the floor you have.',
        nl: 'Eén wijde cirkel, één kleine. Gebruik alle ruimte die je hebt.',
        ru: 'Один круг широкий, другой собранный. Не жалейте места.',
      },
    ],
    easier: {
      en: 'Keep the plié small, and go half as fast.',
      nl: 'Houd de plié klein en ga half zo snel.',
      ru: 'Приседайте неглубоко и двигайтесь вдвое медленнее.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      barre: 'oneHand',
      view: STRAIGHT_LEG_VIEW,
      alternateView: 'otherSide',
      poster: 2,
      keys: [
        at(0, stand.first),
        at(1, { ...plieTenduFront, ...headToHands }),
        through(2, applyPlie(createTendu(firstArmsSide, 'side'))),
        at(3, applyPlie(createTendu(firstArmsSide, 'back'))),
        at(4, createTendu(firstArmsSide, 'back')),
        through(4.5, passingFirst),
        through(5, createTendu(firstArmsSide, 'front')),
        through(5.75, createTendu(firstArmsSide, 'side')),
        at(6.5, createTendu(firstArmsSide, 'back'), { hold: 0.25 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: SHALLOW_PLIE, slowdown: 2 },
      setup: 'same',
      cues: [
        {
          en: 'Soften the left knee and point front. Sweep slowly round to the back, opening the arm, and stretch.',
          nl: 'Buig links een beetje en strek rechts voor. Ga langzaam rond naar achteren, arm open, en strek.',
          ru: 'Чуть согните левую, носок вперёд. Медленно ведите его назад, раскрывая руку, и выпрямитесь.',
        },
        {
          en: 'Now one circle on a straight leg, and close.',
          nl: 'Nu één cirkel op een gestrekt standbeen, en sluit.',
          ru: 'Теперь один круг на прямой ноге, и закройте.',
        },
        'same',
        {
          en: 'Tall again for the second circle. Draw it just as smoothly.',
          nl: 'Weer lang voor de tweede cirkel. Teken hem net zo vloeiend.',
          ru: 'На втором круге снова тянитесь вверх. Ведите так же плавно.',
        },
      ],
    },
  },
  {
    id: 'rond-de-jambe-with-port-de-bras',
    level: 'intermediate',
    phase: 'rondDeJambe',
    position: 'standing',
    bodyParts: ['hips', 'back', 'legs'],
    cautions: ['knees', 'back'],
    title: {
      en: 'Rond de jambe with port de bras',
      nl: 'Rond de jambe met port de bras',
      ru: 'Ронд де жамб с пор де бра',
    },
    aliases: ['rond de jambe par terre', 'cambré', 'обводка', 'рон де жамб с наклоном'],
    termIds: ['rond-de-jambe', 'demi-plie', 'port-de-bras', 'cambre', 'first-position'],
    setup: {
      en: 'In first, left hand on a chair or wall, right arm open.',
      nl: 'In de eerste, linkerhand aan stoel of muur, rechterarm open.',
      ru: 'Первая позиция, левая рука на стуле или стене, правая раскрыта.',
    },
    cues: [
      {
        en: 'Plié, point the right foot front and bow. Come up, circle to the back, and arch under the right arm. Close.',
        nl: 'Plié, strek rechts voor en buig erover. Kom omhoog, cirkel naar achteren en buig achterover, rechterarm hoog. Sluit.',
        ru: 'Плие, правая вперёд, наклон к ней. Поднимитесь, круг назад и перегиб с правой рукой наверху. Закройте.',
      },
      {
        en: 'Fold from the hips, and keep your weight off the pointed foot.',
        nl: 'Buig vanuit je heupen en steun niet op je gestrekte voet.',
        ru: 'Наклоняйтесь с вытянутой спиной и не опирайтесь на вытянутый носок.',
      },
      {
        en: 'Bow over the left leg, carry it round, and lift the chest under the left arm.',
        nl: 'Buig over je linkerbeen, breng het rond en buig achterover, linkerarm hoog.',
        ru: 'Наклон к левой ноге, обведите её назад и перегнитесь, левая рука наверху.',
      },
      {
        en: 'Breathe out as you bow, and in as you rise. Make it generous.',
        nl: 'Adem uit als je buigt, en in als je omhoogkomt. Maak het groot.',
        ru: 'Вниз на выдохе, вверх на вдохе. Широко и свободно.',
      },
    ],
    easier: {
      en: 'Keep the plié small, only nod towards the foot, and stay upright at the back.',
      nl: 'Houd de plié klein, knik alleen naar je voet en blijf achter rechtop.',
      ru: 'Приседайте неглубоко, лишь склоните голову к стопе и не прогибайтесь назад.',
    },
    music: { style: 'waltz', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      barre: { grip: 'oneHand', chair: { right: -0.52, forward: 0.32, facing: -90 } },
      view: LIFTED_LEG_VIEW,
      alternateView: PROFILE_VIEW,
      poster: 2,
      keys: [
        at(0, firstArmsSide),
        through(1, applyPlie(createTendu(firstArmsSide, 'front'))),
        at(2, {
          ...plieTenduFront,
          pelvis: { forward: 38 },
          ...spine({ forward: 22 }),
          ...arms({ ...arm.front, reach: [-0.03, 0.35, 1] }),
        }),
        through(3.25, plieTenduFront),
        through(4, createTendu(firstArmsOverhead, 'side')),
        through(4.75, tenduBackArmOverhead),
        at(6, {
          ...tenduBackArmOverhead,
          lowerBack: { forward: -14 },
          upperBack: { forward: -24 },
          head: { forward: -8, turn: 30 },
        }),
        through(7, tenduBackArmOverhead),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: SHALLOW_PLIE,
        keys: [
          at(0, firstArmsSide),
          through(1, applyPlie(createTendu(firstArmsLowSide, 'front'))),
          at(2, { ...plieTenduFront, upperBack: { forward: 10 }, head: { forward: 16 } }),
          through(3.25, createTendu(firstArmsFront, 'front')),
          through(4.25, createTendu(firstArmsOverhead, 'side')),
          at(5.5, tenduBackArmOverhead, { hold: 1 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'A small plié, point the right foot front and nod to it. Stretch, and circle to the back as the arm lifts. Close.',
          nl: 'Kleine plié, strek rechts voor en knik naar je voet. Strek en cirkel naar achteren, arm omhoog. Sluit.',
          ru: 'Лёгкое плие, правая вперёд, склоните к ней голову. Выпрямитесь, круг назад, рука вверх. Закройте.',
        },
        {
          en: 'Only the head and shoulders bow. The waist stays long.',
          nl: 'Alleen je hoofd en schouders buigen. Je taille blijft lang.',
          ru: 'Склоняются только голова и плечи, талия остаётся длинной.',
        },
        {
          en: 'Nod to the left foot, carry it round, and grow tall under the left arm.',
          nl: 'Knik naar je linkervoet, breng hem rond en maak je lang onder je linkerarm.',
          ru: 'Кивок к левой стопе, обведите её назад и вытянитесь, левая рука наверху.',
        },
        {
          en: 'Breathe out as you nod, and in as the arm floats up.',
          nl: 'Adem uit als je knikt, en in als je arm omhoog zweeft.',
          ru: 'Склоняйте голову на выдохе, поднимайте руку на вдохе.',
        },
      ],
    },
  },
];
