import type { ExerciseEntry } from '../../entry';
import { at, lie, through } from '../../poses';

export const BRIDGES: ExerciseEntry[] = [
  {
    id: 'rolling-bridge',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['hips', 'back', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Rolling bridge', nl: 'Rollende brug', ru: 'Плечевой мост' },
    aliases: ['glute bridge', 'bruggetje', 'ягодичный мостик'],
    setup: {
      en: 'Lie on your back, knees bent, feet hip-width apart.',
      nl: 'Lig op je rug, knieën gebogen, voeten op heupbreedte.',
      ru: 'Лягте на спину, колени согнуты, стопы на ширине таза.',
    },
    cues: [
      {
        en: 'Curl the tailbone and peel your back off the floor. Stay, then roll down.',
        nl: 'Kantel je bekken en rol je rug van de vloer. Blijf even en rol terug.',
        ru: 'Подкрутите копчик и плавно оторвите спину от пола. Задержитесь и опуститесь.',
      },
      {
        en: 'Stop at a straight line from shoulders to knees, with no weight on the neck.',
        nl: 'Stop bij een rechte lijn van schouders tot knieën, zonder druk op je nek.',
        ru: 'Поднимайтесь до прямой линии от плеч до колен, не опираясь на шею.',
      },
      {
        en: 'Lay the spine down like a string of pearls.',
        nl: 'Leg je wervels neer als een parelsnoer.',
        ru: 'Укладывайте позвонки, как нитку жемчуга.',
      },
    ],
    easier: {
      en: "Lift the hips only a hand's width.",
      nl: 'Til je heupen maar een handbreedte op.',
      ru: 'Поднимайте таз лишь на ширину ладони.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'side',
      poster: 3,
      keys: [
        at(0, lie.kneesBent),
        through(1, { ...lie.kneesBent, tuck: 12 }),
        at(3, lie.bridge, { hold: 2 }),
        through(7, { ...lie.kneesBent, tuck: 12 }),
      ],
    },
  },
];
