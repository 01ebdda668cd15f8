import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, legs, releve, stand, type Pose } from '../../poses';

const flat: Pose = { ...stand.parallel, ...arms(arm.onHip) };
const toesLifted: Pose = { ...flat, ...legs({ ...flat.rightLeg, toes: -0.8, heel: -6 }) };

export const RISES: ExerciseEntry[] = [
  {
    id: 'rises-and-toe-lifts',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Rises and toe lifts', nl: 'Hielen op, tenen op', ru: 'Подъём пяток и пальцев' },
    aliases: ['élevé', 'relevé', 'calf raise', 'релеве', 'полупальцы'],
    setup: {
      en: 'Feet parallel under your hips, hands on your waist.',
      nl: 'Voeten parallel onder je heupen, handen in je zij.',
      ru: 'Стопы параллельно, на ширине таза, руки на поясе.',
    },
    cues: [
      {
        en: 'Rise onto the balls of your feet and lower. Then lift all ten toes.',
        nl: 'Kom op de bal van je voeten en zak. Til dan alle tien je tenen op.',
        ru: 'Поднимитесь на полупальцы и опуститесь. Затем поднимите все пальцы ног.',
      },
      {
        en: 'Press through the big toes, so that the ankles do not roll out.',
        nl: 'Duw door je grote tenen, zodat je enkels niet naar buiten zakken.',
        ru: 'Опирайтесь на большие пальцы, не заваливая стопы наружу.',
      },
      {
        en: 'A wobble is only your feet learning.',
        nl: 'Wiebelen mag: zo leren je voeten.',
        ru: 'Покачиваться нормально: так стопы учатся.',
      },
    ],
    easier: {
      en: 'Keep both hands on a wall.',
      nl: 'Houd beide handen tegen een muur.',
      ru: 'Держитесь обеими руками за стену.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'diagonal',
      poster: 2,
      feetInset: true,
      keys: [at(0, flat), at(2, { ...flat, ...releve }, { hold: 1 }), at(5, flat), at(6, toesLifted, { hold: 1 })],
    },
  },
];
