import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, lie, type Pose } from '../../poses';

const faceDown: Pose = { ...lie.onFront, ...arms(arm.resting([0.3, -1, 0.1], [0, 0, 1])) };

export const FACE_DOWN: ExerciseEntry[] = [
  {
    id: 'little-swan-lift',
    level: 'beginner',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['back', 'arms'],
    cautions: [],
    title: { en: 'Little swan', nl: 'Kleine zwaan', ru: 'Маленький лебедь' },
    aliases: ['back extension', 'dart', 'разгибание спины'],
    setup: {
      en: 'Lie face down with your arms by your sides.',
      nl: 'Lig op je buik met je armen langs je lichaam.',
      ru: 'Лягте на живот, руки вдоль тела.',
    },
    cues: [
      {
        en: 'Float your head, chest and arms off the floor. Stay, and melt down.',
        nl: 'Laat je hoofd, borst en armen van de vloer zweven. Blijf even en zak terug.',
        ru: 'Приподнимите голову, грудь и руки. Задержитесь и мягко опуститесь.',
      },
      {
        en: 'Look at the mat and leave your feet on the floor.',
        nl: 'Kijk naar de mat en laat je voeten op de vloer.',
        ru: 'Смотрите на коврик, стопы остаются на полу.',
      },
      {
        en: 'These are the muscles that hold you tall all day.',
        nl: 'Dit zijn de spieren die je de hele dag rechtop houden.',
        ru: 'Именно эти мышцы весь день держат вашу осанку.',
      },
    ],
    easier: {
      en: 'Leave your hands on the floor and let them help.',
      nl: 'Laat je handen op de vloer en duw een beetje mee.',
      ru: 'Оставьте ладони на полу и помогайте себе руками.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 5,
      view: 'side',
      poster: 3,
      keys: [at(0, faceDown, { hold: 1 }), at(3, lie.chestLifted(32), { hold: 2 })],
    },
  },
];
