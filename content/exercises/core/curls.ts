import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, lie, type Pose } from '../../poses';

const resting: Pose = { ...lie.kneesBent, ...arms(arm.behindHead) };
const twisted: Pose = {
  ...lie.curledUp,
  ...arms(arm.behindHead),
  rightLeg: leg.tabletop,
  upperBack: { forward: 36, turn: 26 },
};

export const CURLS: ExerciseEntry[] = [
  {
    id: 'diagonal-curl-to-the-knee',
    level: 'intermediate',
    phase: 'floor',
    position: 'lying',
    bodyParts: ['core'],
    cautions: ['back'],
    title: { en: 'Diagonal curl to the knee', nl: 'Schuin oprollen naar de knie', ru: 'Косое скручивание к колену' },
    aliases: ['oblique crunch', 'schuine buikspieren', 'пресс'],
    setup: {
      en: 'Lie on your back, knees bent, hands behind your head.',
      nl: 'Lig op je rug, knieën gebogen, handen achter je hoofd.',
      ru: 'Лягте на спину, колени согнуты, ладони под затылком.',
    },
    cues: [
      {
        en: 'Lift the right knee and curl your left ribs towards it. Lower, and change.',
        nl: 'Til je rechterknie op en draai je linkerribben ernaartoe. Zak en wissel.',
        ru: 'Поднимите правое колено и потянитесь к нему левым плечом. Опуститесь и смените.',
      },
      {
        en: 'Elbows stay wide. The hands carry the head and never pull it.',
        nl: 'Ellebogen blijven wijd. Je handen dragen je hoofd en trekken niet.',
        ru: 'Локти широко. Ладони поддерживают голову, но не тянут её.',
      },
      {
        en: 'Breathe out on the way up. You have more in you.',
        nl: 'Adem uit als je omhoogkomt. Je kunt er nog een paar.',
        ru: 'Выдыхайте на подъёме. Силы ещё есть.',
      },
    ],
    easier: {
      en: 'Leave your head down and lift only the knee.',
      nl: 'Laat je hoofd liggen en til alleen je knie op.',
      ru: 'Оставьте голову на полу и поднимайте только колено.',
    },
    music: { style: 'tango', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'side',
      poster: 2,
      keys: alternating(4, [at(0, resting), at(2, twisted, { hold: 0.5 })]),
    },
  },
];
