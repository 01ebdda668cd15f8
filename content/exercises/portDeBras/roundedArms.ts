import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, spine, stand, through, type Pose } from '../../poses';
import { secondArmsSide, UPPER_BODY_PROFILE_VIEW } from './poses';

const secondHandsOnHips: Pose = { ...stand.second, ...arms(arm.onHip) };

export const ROUNDED_ARMS: ExerciseEntry[] = [
  {
    id: 'full-circle-port-de-bras',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Port de bras in a full circle', nl: 'Port de bras in een hele cirkel', ru: 'Первое пор де бра' },
    aliases: ['port de bras', 'first port de bras', 'пор де бра по кругу'],
    termIds: ['port-de-bras', 'arms-low', 'arms-front', 'arms-overhead', 'arms-side'],
    setup: {
      en: 'Heels together. Round your arms low in front of you.',
      nl: 'Hielen tegen elkaar. Houd je armen laag en rond voor je.',
      ru: 'Пятки вместе. Округлите руки внизу перед собой.',
    },
    cues: [
      {
        en: 'Lift the arms in front, carry them overhead, open wide and float down.',
        nl: 'Til je armen naar voren, breng ze boven je hoofd, open wijd en laat ze zakken.',
        ru: 'Поднимите руки перед собой, затем над головой, раскройте и плавно опустите.',
      },
      {
        en: 'As the hands rise, the shoulders stay down.',
        nl: 'Je handen gaan omhoog, je schouders blijven laag.',
        ru: 'Кисти поднимаются, а плечи остаются внизу.',
      },
      {
        en: 'Let your eyes follow the right hand. Now you are dancing.',
        nl: 'Volg je rechterhand met je ogen. Nu dans je.',
        ru: 'Провожайте взглядом правую кисть. Вы уже танцуете.',
      },
    ],
    easier: {
      en: 'Open the arms from chest height without going overhead.',
      nl: 'Open je armen op borsthoogte, zonder boven je hoofd te gaan.',
      ru: 'Раскрывайте руки на уровне груди, не поднимая над головой.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 3,
      view: { yaw: -18, pitch: 2 },
      alternateView: UPPER_BODY_PROFILE_VIEW,
      poster: 4,
      keys: [
        at(0, stand.first, { hold: 0.5 }),
        through(2, { ...stand.first, ...arms(arm.front), head: { forward: 6, right: -6 } }),
        at(4, { ...stand.first, ...arms(arm.overhead), head: { forward: -8 } }),
        through(5, { ...stand.first, ...arms(arm.highSide), head: { turn: 42, forward: -10 } }),
        through(6, { ...stand.first, ...arms(arm.side), head: { turn: 56 } }),
        through(7, { ...stand.first, ...arms(arm.allongeLow), head: { turn: 44, forward: 12 } }),
      ],
    },
  },
  {
    id: 'side-bend-port-de-bras',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms'],
    cautions: ['back'],
    title: {
      en: 'Port de bras with a side bend',
      nl: 'Port de bras met zijbuiging',
      ru: 'Пор де бра с наклоном в сторону',
    },
    aliases: ['cambré de côté', 'камбре', 'перегиб в сторону'],
    termIds: ['port-de-bras', 'cambre', 'second-position', 'arms-overhead'],
    setup: {
      en: 'Feet wide and turned out, arms open to the sides.',
      nl: 'Voeten wijd en uitgedraaid, armen opzij.',
      ru: 'Стопы широко и выворотно, руки раскрыты.',
    },
    cues: [
      {
        en: 'Right arm overhead, and bend to the left. Come up, and change arms.',
        nl: 'Rechterarm omhoog en buig naar links. Kom terug en wissel van arm.',
        ru: 'Правая рука вверх, наклон влево. Вернитесь и смените руку.',
      },
      {
        en: 'Grow before you bend, and keep your hips in the middle.',
        nl: 'Maak je eerst lang en houd je heupen in het midden.',
        ru: 'Сначала вытянитесь вверх, таз остаётся по центру.',
      },
      {
        en: 'Breathe into the open ribs and enjoy the length.',
        nl: 'Adem naar je flank en voel hoe lang die wordt.',
        ru: 'Вдохните поглубже и почувствуйте, как вытягивается бок.',
      },
    ],
    easier: {
      en: 'Put the lower hand on your hip and bend only a little.',
      nl: 'Zet je onderste hand in je zij en buig maar een beetje.',
      ru: 'Поставьте нижнюю руку на пояс и наклоняйтесь совсем немного.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'back',
      poster: 4,
      keys: alternating(8, [
        at(0, secondArmsSide),
        through(1, { ...secondArmsSide, rightArm: arm.highSide }),
        through(2, { ...secondArmsSide, rightArm: arm.overhead }),
        at(4, { ...secondArmsSide, ...arms(arm.overhead, arm.low), ...spine({ right: -40 }) }, { hold: 1 }),
        through(6.75, { ...secondArmsSide, ...arms(arm.highSide, arm.lowSide), ...spine({ right: -10 }) }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: alternating(8, [
          at(0, secondHandsOnHips),
          through(1.25, { ...secondHandsOnHips, rightArm: arm.side }),
          through(2.5, { ...secondHandsOnHips, rightArm: arm.highSide }),
          at(4, { ...secondHandsOnHips, rightArm: arm.overhead, ...spine({ right: -18 }) }, { hold: 1 }),
          through(6.75, { ...secondHandsOnHips, rightArm: arm.side }),
        ]),
      },
      setup: {
        en: 'Feet wide, toes a little out, hands on your hips.',
        nl: 'Voeten wijd en iets uitgedraaid, handen in je zij.',
        ru: 'Стопы широко, носки врозь, руки на поясе.',
      },
      cues: [
        {
          en: 'Right arm overhead, and lean a little to the left. Hand back to your hip, and change.',
          nl: 'Rechterarm omhoog en buig een beetje naar links. Hand terug in je zij en wissel.',
          ru: 'Правая рука вверх, лёгкий наклон влево. Верните руку на пояс и смените сторону.',
        },
        'same',
        'same',
      ],
    },
  },
];
