import type { ExerciseEntry } from '../../entry';
import { air, alternating, arm, arms, at, demiPlie, plieRightBehind, plieRightFront, stand } from '../../poses';
import { steppedEchappeKeys } from './easierSteps';
import { firstHandsOnHips, plieHandsOnHips } from './poses';

export const SAUTES: ExerciseEntry[] = [
  {
    id: 'single-sautes-in-first',
    level: 'beginner',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Single sautés in first', nl: 'Losse sautés in de eerste positie', ru: 'Соте по первой позиции' },
    aliases: ['temps levé sauté', 'jump', 'соте', 'сотэ'],
    termIds: ['saute', 'demi-plie', 'first-position'],
    setup: {
      en: 'Heels together, toes apart, hands on your hips.',
      nl: 'Hielen tegen elkaar, tenen naar buiten, handen in je zij.',
      ru: 'Пятки вместе, носки врозь, руки на поясе.',
    },
    cues: [
      {
        en: 'Bend, jump, land in plié, and stretch.',
        nl: 'Buig, spring, land in plié en strek.',
        ru: 'Плие, прыжок, снова плие, и выпрямитесь.',
      },
      {
        en: 'Land through toes, ball and heel, with the knees over the feet.',
        nl: 'Land via tenen, bal en hiel, met je knieën boven je voeten.',
        ru: 'Приземляйтесь с носка на пятку, колени над стопами.',
      },
      {
        en: 'Small and silent is just right.',
        nl: 'Klein en geluidloos is precies goed.',
        ru: 'Невысоко и бесшумно: именно так и нужно.',
      },
    ],
    easier: {
      en: 'Hold a chair, and rise onto the balls of the feet instead of jumping.',
      nl: 'Houd een stoel vast en kom op de bal van je voeten in plaats van te springen.',
      ru: 'Держитесь за стул и вместо прыжка поднимайтесь на полупальцы.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 12,
      view: 'front',
      alternateView: 'side',
      poster: 1.5,
      keys: [
        at(0, firstHandsOnHips),
        at(1, plieHandsOnHips),
        at(1.5, { ...air.first, ...arms(arm.onHip) }),
        at(2, plieHandsOnHips),
        at(3, firstHandsOnHips),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', riseForJump: true, maxPlie: 33, slowdown: 2, alternateView: 'feet' },
      setup: {
        en: 'Heels together, toes apart, left hand on a chair or wall.',
        nl: 'Hielen tegen elkaar, linkerhand aan stoel of muur.',
        ru: 'Пятки вместе, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'A small bend, rise, lower into the bend, and stretch.',
          nl: 'Buig een beetje, kom omhoog, zak terug in plié en strek.',
          ru: 'Неглубокое плие, на полупальцы, снова плие, и выпрямитесь.',
        },
        {
          en: 'Your toes never leave the floor. Set the heels down without a sound.',
          nl: 'Je tenen blijven op de vloer. Zet je hielen geluidloos neer.',
          ru: 'Пальцы не отрываются от пола. Опускайте пятки бесшумно.',
        },
        {
          en: 'This is the very strength that a jump is made of.',
          nl: 'Dit is precies de kracht waar een sprong uit bestaat.',
          ru: 'Именно из этой силы и вырастает прыжок.',
        },
      ],
    },
  },
  {
    id: 'echappe-saute-changing-feet',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Échappé sauté', nl: 'Échappé sauté', ru: 'Прыжок эшаппе' },
    aliases: ['pas échappé', 'эшаппе', 'эшапе'],
    termIds: ['echappe', 'demi-plie', 'fifth-position', 'second-position'],
    setup: {
      en: 'Fifth position, right foot in front, arms low.',
      nl: 'Vijfde positie, rechtervoet voor, armen laag.',
      ru: 'Пятая позиция, правая нога впереди, руки внизу.',
    },
    cues: [
      {
        en: 'Bend, jump the feet apart, jump them together with the other foot in front, and stretch.',
        nl: 'Buig, spring open, spring dicht met de andere voet voor, en strek.',
        ru: 'Плие, прыжок во вторую, прыжок в пятую со сменой ног, и вытяните колени.',
      },
      {
        en: 'In the wide landing, do not let the knees roll in.',
        nl: 'Laat je knieën bij de wijde landing niet naar binnen vallen.',
        ru: 'Во второй позиции не заваливайте колени внутрь.',
      },
      {
        en: 'Stay light. The floor gives you the next jump.',
        nl: 'Blijf licht. De vloer geeft je de volgende sprong.',
        ru: 'Прыгайте легко: пол сам подбрасывает вас.',
      },
    ],
    easier: {
      en: 'Step out and in instead of jumping.',
      nl: 'Stap open en dicht in plaats van te springen.',
      ru: 'Вместо прыжков делайте шаг в сторону и обратно.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      alternateView: 'feet',
      poster: 2.5,
      keys: alternating(4, [
        at(0, stand.fifth),
        at(1, plieRightFront),
        at(1.5, { ...air.fifth, ...arms(arm.front) }),
        at(2, { ...stand.second, ...demiPlie, ...arms(arm.side) }),
        at(2.5, { ...air.second, ...arms(arm.allongeSide) }),
        at(3, plieRightBehind),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 32,
        slowdown: 2,
        poster: 2,
        keys: steppedEchappeKeys,
      },
      setup: {
        en: 'First position: heels together, arms low.',
        nl: 'Eerste positie: hielen tegen elkaar, armen laag.',
        ru: 'Первая позиция: пятки вместе, руки внизу.',
      },
      cues: [
        {
          en: 'Point the right foot out, step into a small bend, point and close. Then the left.',
          nl: 'Strek rechts opzij, stap in een kleine plié, strek en sluit. Dan links.',
          ru: 'Правую на носок в сторону, шаг в небольшое плие, на носок и закройте. Теперь левой.',
        },
        {
          en: 'In the wide bend, keep each knee over its foot.',
          nl: 'Houd in de wijde plié elke knie boven je voet.',
          ru: 'В широком плие каждое колено остаётся над стопой.',
        },
        {
          en: 'The arms open as the feet do. That is the shape of an échappé.',
          nl: 'Je armen openen met je voeten mee. Dat is de vorm van een échappé.',
          ru: 'Руки раскрываются вслед за ногами. Это и есть рисунок эшаппе.',
        },
      ],
    },
  },
];
