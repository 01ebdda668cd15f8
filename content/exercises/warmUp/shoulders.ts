import type { ExerciseEntry } from '../../entry';
import { arm, arms, stand, through, type Pose } from '../../poses';

const shouldersAt = (shrug: number, shoulderForward: number): Pose => ({
  ...stand.parallel,
  ...arms({ ...arm.hanging, shrug, shoulderForward }),
  upperBack: { forward: 5 * shoulderForward },
});

export const SHOULDERS: ExerciseEntry[] = [
  {
    id: 'backward-shoulder-rolls',
    level: 'beginner',
    phase: 'warmUp',
    position: 'standing',
    bodyParts: ['arms', 'back'],
    cautions: [],
    isFree: true,
    title: { en: 'Shoulder rolls', nl: 'Schouders rollen', ru: 'Круги плечами' },
    aliases: ['shoulder circles', 'вращение плечами'],
    setup: {
      en: 'Stand easily and let your arms hang heavy.',
      nl: 'Sta ontspannen en laat je armen zwaar hangen.',
      ru: 'Встаньте удобно, руки расслаблены и опущены.',
    },
    cues: [
      {
        en: 'Bring the shoulders forward, up to your ears, back and down.',
        nl: 'Breng je schouders naar voren, naar je oren, naar achteren en omlaag.',
        ru: 'Ведите плечи вперёд, вверх к ушам, назад и вниз.',
      },
      {
        en: 'Your head stays still, with the chin level.',
        nl: 'Je hoofd blijft stil, je kin recht.',
        ru: 'Голова неподвижна, подбородок не тянется вперёд.',
      },
      {
        en: 'Each circle leaves your neck a little longer.',
        nl: 'Na elke cirkel is je nek een beetje langer.',
        ru: 'С каждым кругом шея становится чуть длиннее.',
      },
    ],
    easier: {
      en: 'Sit on a chair and make the circles smaller.',
      nl: 'Ga op een stoel zitten en maak de cirkels kleiner.',
      ru: 'Сядьте на стул и уменьшите круги.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 4,
      repeats: 8,
      view: 'diagonal',
      poster: 2,
      keys: [
        through(0, shouldersAt(-0.3, 0)),
        through(1, shouldersAt(0.4, 1)),
        through(2, shouldersAt(1, 0)),
        through(3, shouldersAt(0.4, -1)),
      ],
    },
  },
];
