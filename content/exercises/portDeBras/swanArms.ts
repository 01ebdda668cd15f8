import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, demiPlie, leg, legs, spine, stand, through, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { createFallingSwanArm, createRisingSwanArm, swanArm, UPPER_BODY_REAR_VIEW } from './poses';

const thirdHandOnShoulder: Pose = { ...stand.third, ...arms(swanArm.low, arm.on('shoulder', 'right')) };
const swanLunge: Pose = {
  ...legs(leg.tendu('back'), { ...leg.standing(0), knee: 60 }),
  ...arms(swanArm.crossedAbove, swanArm.crossedBelow),
  pelvis: { forward: 32 },
  ...spine({ forward: 22 }),
};
const tenduBack: Pose = { ...stand.arabesque(25), rightLeg: leg.tendu('back'), ...arms(swanArm.low) };

export const SWAN_ARMS: ExerciseEntry[] = [
  {
    id: 'low-swan-arms',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'First swan arms', nl: 'Je eerste zwanenarmen', ru: 'Лебединые руки: первые взмахи' },
    aliases: ['bras de cygne', 'swan lake', 'zwanenmeer', 'лебединое озеро', 'крылья'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Stand tall with your heels together and your arms by your sides.',
      nl: 'Sta rechtop, hielen tegen elkaar, armen langs je lichaam.',
      ru: 'Встаньте прямо, пятки вместе, руки вдоль тела.',
    },
    cues: [
      {
        en: 'The elbows lift your arms to shoulder height. Soften them, and press the air down.',
        nl: 'Je ellebogen tillen je armen tot schouderhoogte. Laat ze zakken en duw de lucht omlaag.',
        ru: 'Поднимайте руки до плеч, начиная с локтей. Опускайте, мягко надавливая ладонями на воздух.',
      },
      {
        en: 'Elbow, wrist, fingers, in that order. The neck stays long.',
        nl: 'Elleboog, pols, vingers, in die volgorde. Je nek blijft lang.',
        ru: 'Сначала локоть, потом запястье, потом пальцы. Шея длинная.',
      },
      {
        en: 'Feel the wings grow from your shoulder blades.',
        nl: 'Voel hoe je vleugels bij je schouderbladen beginnen.',
        ru: 'Почувствуйте: крылья растут от самых лопаток.',
      },
    ],
    easier: {
      en: 'Lift only as high as your waist.',
      nl: 'Til je armen maar tot je middel.',
      ru: 'Поднимайте руки только до талии.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 10,
      view: 'front',
      alternateView: UPPER_BODY_REAR_VIEW,
      poster: 1.75,
      keys: [
        at(0, { ...stand.first, ...arms(swanArm.low) }),
        through(1, { ...stand.first, ...arms(createRisingSwanArm(-0.7)) }),
        through(2, { ...stand.first, ...arms(createRisingSwanArm(0.1)), head: { forward: -6 } }),
        through(3, { ...stand.first, ...arms(createFallingSwanArm(-0.35)) }),
      ],
    },
  },
  {
    id: 'one-swan-wing',
    level: 'beginner',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'One wing', nl: 'Eén vleugel', ru: 'Одно крыло' },
    aliases: ['bras de cygne', 'swan arm', 'zwanenarm', 'лебединая рука'],
    termIds: ['port-de-bras'],
    setup: {
      en: 'Right foot in front. Lay your left hand on your right shoulder.',
      nl: 'Rechtervoet voor. Leg je linkerhand op je rechterschouder.',
      ru: 'Правая нога впереди. Левую ладонь положите на правое плечо.',
    },
    cues: [
      {
        en: 'Float the right arm up sideways, above your head. Let the elbow draw it down.',
        nl: 'Laat je rechterarm zijwaarts opstijgen tot boven je hoofd. Je elleboog trekt hem weer omlaag.',
        ru: 'Правая рука взлетает через сторону выше головы. Вниз её ведёт локоть.',
      },
      {
        en: 'Under your hand, the shoulder stays quiet.',
        nl: 'Voel onder je hand dat je schouder rustig blijft.',
        ru: 'Проверяйте ладонью: плечо не тянется к уху.',
      },
      {
        en: 'Change hands. The left wing rises, and your eyes go with it.',
        nl: 'Wissel van hand. Je linkervleugel gaat omhoog en je blik gaat mee.',
        ru: 'Смените руки. Поднимается левое крыло, взгляд следует за ним.',
      },
      {
        en: 'Come down as slowly as a feather.',
        nl: 'Laat je arm dalen, zo langzaam als een veertje.',
        ru: 'Опускайте руку медленно, как падает пёрышко.',
      },
    ],
    easier: {
      en: 'Stop wherever the shoulder still feels free.',
      nl: 'Ga zo hoog als je schouder prettig vindt.',
      ru: 'Поднимайте руку, пока плечу удобно.',
    },
    music: { style: 'lullaby', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: 'front',
      alternateView: UPPER_BODY_REAR_VIEW,
      poster: 2,
      keys: [
        at(0, thirdHandOnShoulder),
        through(1, { ...thirdHandOnShoulder, rightArm: createRisingSwanArm(-0.1), head: gaze.right }),
        through(2, {
          ...thirdHandOnShoulder,
          rightArm: createRisingSwanArm(1.8),
          upperBack: { right: -9 },
          head: gaze.upRight,
        }),
        through(3, { ...thirdHandOnShoulder, rightArm: createFallingSwanArm(0), head: gaze.right }),
      ],
    },
  },
  {
    id: 'full-swan-wings',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back', 'feet'],
    cautions: ['balance'],
    title: { en: 'Swan in flight', nl: 'Vliegende zwaan', ru: 'Полёт лебедя' },
    aliases: ['bras de cygne', 'swan arms', 'zwanenarmen', 'лебединые руки'],
    termIds: ['port-de-bras', 'demi-plie', 'rise', 'first-position'],
    setup: {
      en: 'First position, with room to spread your arms.',
      nl: 'Eerste positie, met ruimte om je armen te spreiden.',
      ru: 'Первая позиция. Проверьте, хватает ли места рукам.',
    },
    cues: [
      {
        en: 'Rise as the wings sweep up, wrists back to back. Sink into plié as they press down.',
        nl: 'Kom op halve teen, vleugels omhoog, polsen naar elkaar. Duw je vleugels omlaag en zak in plié.',
        ru: 'На полупальцы, крылья вверх, запястья друг к другу. Крылья вниз, и в плие.',
      },
      {
        en: 'Arms and legs arrive together. Do not let the hands rush ahead.',
        nl: 'Armen en benen komen tegelijk aan. Je handen lopen niet voor.',
        ru: 'Руки и ноги приходят одновременно, кисти не торопятся.',
      },
      {
        en: 'Lean on the air. It will carry you.',
        nl: 'Leun op de lucht. Die draagt je.',
        ru: 'Обопритесь на воздух, он вас удержит.',
      },
    ],
    easier: {
      en: 'Leave the heels down, and bend the knees only slightly.',
      nl: 'Laat je hielen staan en buig je knieën maar licht.',
      ru: 'Не отрывайте пятки и лишь слегка сгибайте колени.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 7,
      view: 'front',
      alternateView: 'back',
      poster: 2,
      start: { ...stand.first, ...arms(swanArm.low) },
      keys: [
        at(0, { ...stand.first, ...demiPlie, ...arms(swanArm.low), head: { forward: 12 } }),
        through(1, { ...stand.first, ...arms(createRisingSwanArm(0)) }),
        at(2, { ...stand.first, rise: 1, ...arms(swanArm.high), head: gaze.up }),
        through(3, { ...stand.first, ...arms(createFallingSwanArm(0.15)) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxRise: 0, maxPlie: 30 },
      setup: 'same',
      cues: [
        {
          en: 'Grow tall as the wings sweep up, wrists back to back. Soften the knees as they press down.',
          nl: 'Maak je lang, vleugels omhoog, polsen naar elkaar. Duw ze omlaag en veer licht door je knieën.',
          ru: 'Вытянитесь, крылья вверх, запястья друг к другу. Крылья вниз, колени мягкие.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'rippling-arms',
    level: 'intermediate',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    title: { en: 'Rippling arms', nl: 'Golvende armen', ru: 'Волна руками' },
    aliases: ['ondulation des bras', 'arm wave', 'swan arms', 'лебединые руки'],
    termIds: ['port-de-bras', 'second-position'],
    setup: {
      en: 'Feet in second, arms long to the sides, palms down.',
      nl: 'Voeten in de tweede positie, armen lang opzij, handpalmen omlaag.',
      ru: 'Ноги во второй позиции, руки в стороны ладонями вниз.',
    },
    cues: [
      {
        en: 'The right arm rises as the left one sinks. Pass the wave across your back.',
        nl: 'Je rechterarm golft op, je linker zakt. Geef de golf door over je rug.',
        ru: 'Правая рука поднимается, левая опускается. Передавайте волну через спину.',
      },
      {
        en: 'Roll the elbow up, then down, so it is more than a flap of the hand.',
        nl: 'Rol je elleboog omhoog en omlaag. Alleen wapperen is niet genoeg.',
        ru: 'Поворачивайте локоть то вверх, то вниз, не машите одной кистью.',
      },
      {
        en: 'The shoulders are warm by now. Keep the water moving.',
        nl: 'Je schouders zijn nu warm. Houd het water in beweging.',
        ru: 'Плечи уже разогрелись, но волна не останавливается.',
      },
    ],
    easier: {
      en: 'Ripple at half the speed, with the arms sloping down.',
      nl: 'Golf half zo snel, met je armen schuin omlaag.',
      ru: 'Держите руки ниже и ведите волну вдвое медленнее.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 4,
      repeats: 8,
      view: 'front',
      alternateView: UPPER_BODY_REAR_VIEW,
      poster: 0.5,
      start: { ...stand.second, ...arms(arm.allongeSide) },
      keys: alternating(2, [
        through(0, { ...stand.second, ...arms(createRisingSwanArm(-0.25), createFallingSwanArm(0)) }),
        through(1, {
          ...stand.second,
          ...arms({ ...createRisingSwanArm(0.3), bend: 16 }, { ...createFallingSwanArm(-0.45), bend: 16 }),
          upperBack: { right: -7 },
          head: { turn: 22, right: -5 },
        }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        slowdown: 2,
        start: { ...stand.second, ...arms(arm.allongeLow) },
        keys: alternating(2, [
          through(0, { ...stand.second, ...arms(createRisingSwanArm(-1), createFallingSwanArm(-0.75)) }),
          through(1, {
            ...stand.second,
            ...arms({ ...createRisingSwanArm(-0.4), bend: 16 }, { ...createFallingSwanArm(-1.5), bend: 16 }),
            head: { turn: 22 },
          }),
        ]),
      },
      setup: {
        en: 'Feet in second, arms low and away from your sides.',
        nl: 'Voeten in de tweede positie, armen laag en los van je lichaam.',
        ru: 'Ноги во второй позиции, руки невысоко в стороны.',
      },
      cues: [
        'same',
        'same',
        {
          en: 'The hands stay below your shoulders. Calm water today.',
          nl: 'Je handen blijven onder je schouders. Het water is kalm vandaag.',
          ru: 'Кисти остаются ниже плеч. Сегодня на озере тихо.',
        },
      ],
    },
  },
  {
    id: 'swan-arabesque',
    level: 'advanced',
    phase: 'portDeBras',
    position: 'standing',
    bodyParts: ['back', 'arms', 'legs'],
    cautions: ['balance', 'back', 'knees'],
    title: { en: 'Odette takes wing', nl: 'Odette slaat haar vleugels uit', ru: 'Взлёт Одетты' },
    aliases: ['bras de cygne', 'swan lake', 'zwanenmeer', 'лебединое озеро', 'arabesque'],
    termIds: ['arabesque', 'port-de-bras', 'demi-plie'],
    setup: {
      en: 'Stand on the left leg with the right foot pointed behind.',
      nl: 'Sta op je linkerbeen, rechtervoet in tendu achter.',
      ru: 'Встаньте на левую ногу, правая сзади на носке.',
    },
    cues: [
      {
        en: 'Bend and bow over crossed wrists. Grow, wings overhead. Sweep them back into arabesque, and lower.',
        nl: 'Plié, buig over je gekruiste polsen. Richt je op, vleugels hoog. Sla ze naar achteren in arabesque, en laat zakken.',
        ru: 'Плие, склонитесь, скрестив запястья. Вырастайте, крылья вверх. Отведите их назад в арабеске и опустите.',
      },
      {
        en: 'The breastbone leads, so the lower back stays long.',
        nl: 'Je borstbeen leidt, zo blijft je onderrug lang.',
        ru: 'Стремитесь грудью вверх, не проваливайтесь в пояснице.',
      },
      {
        en: 'Fold over the right leg now. Rise, and fly with the left leg behind you.',
        nl: 'Buig nu over je rechterbeen. Richt je op en vlieg, met je linkerbeen achter.',
        ru: 'Теперь склонитесь над правой ногой. Поднимитесь и летите, левая нога назад.',
      },
      {
        en: 'First hide, then break free. Tell the story.',
        nl: 'Eerst verberg je je, dan breek je los. Vertel het verhaal.',
        ru: 'Сначала спрячьтесь, потом вырвитесь на волю.',
      },
    ],
    easier: {
      en: 'Make the bow small, and keep the back toes on the floor.',
      nl: 'Maak de buiging klein en laat je achterste tenen op de vloer.',
      ru: 'Склоняйтесь неглубоко и оставляйте носок на полу.',
    },
    music: { style: 'lullaby', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: { yaw: -52, pitch: 2 },
      alternateView: { yaw: -85 },
      poster: 5.5,
      keys: [
        at(0, tenduBack),
        at(1.5, swanLunge, { hold: 0.5 }),
        through(3.5, { ...tenduBack, ...arms(swanArm.high), head: gaze.up }),
        through(4.25, { ...stand.arabesque(50), ...arms(createFallingSwanArm(0.6)), head: gaze.up }),
        at(5, { ...stand.arabesque(75), ...arms(swanArm.back), head: { forward: -18 } }, { hold: 1.5 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        keys: [
          at(0, tenduBack),
          at(
            1.5,
            {
              ...swanLunge,
              leftLeg: { ...swanLunge.leftLeg, knee: 30 },
              pelvis: { forward: 16 },
              ...spine({ forward: 14 }),
            },
            { hold: 0.5 },
          ),
          through(3.5, { ...tenduBack, ...arms(swanArm.high), head: gaze.up }),
          through(4.25, { ...tenduBack, ...arms(createFallingSwanArm(0.6)), head: gaze.up }),
          at(5, { ...tenduBack, ...arms({ ...swanArm.back, reach: [1, -0.2, -0.4] }), head: gaze.up }, { hold: 1.5 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Soften the knee and nod over crossed wrists. Grow, wings overhead. Open them back, toes on the floor.',
          nl: 'Veer licht door en kijk naar je gekruiste polsen. Vleugels hoog, dan naar achteren. Je tenen blijven staan.',
          ru: 'Смягчите колено, скрестите запястья. Крылья вверх, затем назад. Носок остаётся на полу.',
        },
        'same',
        {
          en: 'Stand on the right leg, left toes behind. Bow a little, and spread your wings.',
          nl: 'Sta op rechts, linkertenen achter. Buig een beetje en spreid je vleugels.',
          ru: 'Встаньте на правую, левая сзади на носке. Склонитесь и расправьте крылья.',
        },
        'same',
      ],
    },
  },
];
