import type { ExerciseEntry } from '../../entry';
import { sit, through, type Pose } from '../../poses';

const footAt = (point: number, wing: number): Pose => ({ ...sit.onHands, rightLeg: { lift: 102, point, wing } });

export const ANKLES: ExerciseEntry[] = [
  {
    id: 'seated-ankle-circles',
    level: 'beginner',
    phase: 'floor',
    position: 'seated',
    bodyParts: ['feet'],
    cautions: [],
    isFree: true,
    title: { en: 'Seated ankle circles', nl: 'Enkelcirkels in zit', ru: 'Круги стопой сидя' },
    aliases: ['ankle rolls', 'вращение стопой'],
    setup: {
      en: 'Sit leaning on your hands and lift the right leg a little.',
      nl: 'Zit, steun op je handen en til je rechterbeen iets op.',
      ru: 'Сядьте с опорой на руки и приподнимите правую ногу.',
    },
    cues: [
      {
        en: 'Point the foot, sweep it out, pull it back and bring it in.',
        nl: 'Strek je voet, draai naar buiten, trek hem op en draai naar binnen.',
        ru: 'Вытяните стопу, отведите наружу, на себя и внутрь.',
      },
      {
        en: 'Only the ankle moves. The knee is quiet.',
        nl: 'Alleen je enkel beweegt. Je knie blijft stil.',
        ru: 'Работает только голеностоп, колено спокойно.',
      },
      {
        en: 'Draw the roundest circle you can with this big toe. Slow is good.',
        nl: 'Teken met deze grote teen een zo rond mogelijke cirkel. Langzaam is goed.',
        ru: 'Рисуйте большим пальцем как можно более ровный круг. Спешить не нужно.',
      },
    ],
    easier: {
      en: 'Rest the calf on a rolled towel.',
      nl: 'Leg je kuit op een opgerolde handdoek.',
      ru: 'Положите голень на свёрнутое полотенце.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 4,
      repeats: 6,
      twoSided: true,
      view: 'side',
      poster: 2,
      start: sit.onHands,
      keys: [
        through(0, footAt(1, 0)),
        through(1, footAt(0.3, 28)),
        through(2, footAt(-1, 0)),
        through(3, footAt(0.3, -28)),
      ],
    },
  },
];
