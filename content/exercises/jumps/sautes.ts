import type { ExerciseEntry } from '../../entry';
import { air, alternating, arm, arms, at, demiPlie, stand, type Pose } from '../../poses';
import { plieRightBehind, plieRightFront } from './poses';

const firstHandsOnHips: Pose = { ...stand.first, ...arms(arm.onHip) };
const firstPlie: Pose = { ...firstHandsOnHips, ...demiPlie };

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
      en: 'Rise onto the balls of the feet instead of jumping.',
      nl: 'Kom op de bal van je voeten in plaats van te springen.',
      ru: 'Вместо прыжка поднимайтесь на полупальцы.',
    },
    music: { style: 'polka', bpm: 96 },
    movement: {
      counts: 4,
      repeats: 12,
      view: 'front',
      poster: 1.5,
      keys: [
        at(0, firstHandsOnHips),
        at(1, firstPlie),
        at(1.5, { ...air.first, ...arms(arm.onHip) }),
        at(2, firstPlie),
        at(3, firstHandsOnHips),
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
    termIds: ['echappe', 'fifth-position', 'arms-low'],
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
  },
];
