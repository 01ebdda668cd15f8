import type { ExerciseEntry } from '../../entry';
import { arm, at, lie, plank } from '../../poses';

export const PLANKS: ExerciseEntry[] = [
  {
    id: 'side-plank-with-arm-overhead',
    level: 'advanced',
    phase: 'floor',
    position: 'kneeling',
    bodyParts: ['core', 'arms'],
    cautions: [],
    title: { en: 'Side plank with port de bras', nl: 'Zijplank met port de bras', ru: 'Боковая планка с пор де бра' },
    aliases: ['side plank', 'планка'],
    setup: {
      en: 'Lie on your left side, propped on the forearm.',
      nl: 'Lig op je linkerzij en steun op je onderarm.',
      ru: 'Лягте на левый бок с опорой на предплечье.',
    },
    cues: [
      {
        en: 'Hips up. Sweep the top arm over your head and back to the ceiling.',
        nl: 'Heupen omhoog. Zwaai je bovenste arm over je hoofd en terug naar het plafond.',
        ru: 'Таз вверх. Проведите верхнюю руку за голову и верните к потолку.',
      },
      {
        en: 'Push the floor away, so that the shoulder does not sink.',
        nl: 'Duw de vloer weg, zodat je schouder niet inzakt.',
        ru: 'Отталкивайте пол, не проваливаясь в плече.',
      },
      {
        en: 'Make one line from your ankles to your crown.',
        nl: 'Maak één lijn van je enkels tot je kruin.',
        ru: 'Выстройте одну линию от стоп до макушки.',
      },
      {
        en: 'Strong below and soft above. Nearly there.',
        nl: 'Sterk van onder, zacht van boven. Je bent er bijna.',
        ru: 'Опора сильная, рука мягкая. Осталось немного.',
      },
    ],
    easier: {
      en: 'Bend your knees and rest the lower one on the floor.',
      nl: 'Buig je knieën en laat de onderste op de vloer.',
      ru: 'Согните ноги и опирайтесь на нижнее колено.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 3,
      twoSided: true,
      view: 'side',
      poster: 4,
      start: lie.onElbow,
      keys: [
        at(0, plank.sideOnForearm, { hold: 1 }),
        at(4, { ...plank.sideOnForearm, rightArm: arm.overhead }, { hold: 1 }),
      ],
    },
  },
];
