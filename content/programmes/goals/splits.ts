import type { ProgrammeEntry } from '../entry';

export const SPLITS_GOAL: ProgrammeEntry = {
  id: 'splits-14',
  kind: 'goal',
  level: 'beginner',
  minutesPerDay: 5,
  interest: 'splits',
  split: 'front',
  coverExerciseId: 'low-supported-split',
  coverStyle: { dancerId: 'young', room: 'studio', palette: 'dawn' },
  title: { en: 'Splits in 14 days', nl: 'Spagaat in 14 dagen', ru: 'Шпагат за 14 дней' },
  description: {
    en: 'Five minutes a day: a minute of movement, stretches for the front and back leg, and a split with your hands on the floor. Two weeks will bring you closer. A full split usually takes months, so repeat the course as often as you like.',
    nl: 'Vijf minuten per dag: een minuut bewegen, rekken voor je voorste en achterste been, en een spagaat met je handen op de vloer. In twee weken kom je dichterbij. Voor een volledige spagaat heb je meestal maanden nodig, dus herhaal de reeks zo vaak je wilt.',
    ru: 'Пять минут в день: минута разминки, растяжка передней и задней поверхности бедра и шпагат с опорой на руки. За две недели вы станете ближе к цели. На полный шпагат обычно уходят месяцы, поэтому повторяйте курс сколько захотите.',
  },
  plan: [
    // Week 1: each leg's stretch separately, then the high split.
    ['marching-on-the-spot', 'standing-hamstring-stretch', 'low-lunge', 'half-split', 'high-supported-split'],
    ['heels-to-seat', 'standing-quad-stretch', 'standing-hip-flexor-stretch', 'half-split', 'high-supported-split'],
    [
      'heel-digs-with-a-reach',
      'standing-hip-flexor-stretch',
      'lying-hamstring-stretch',
      'seated-single-leg-fold',
      'high-supported-split',
      'hug-and-rock',
    ],
    // Light day.
    [
      'waltz-sway',
      'wide-half-fold',
      'butterfly-stretch',
      'lying-hamstring-stretch',
      'lying-figure-four',
      'hug-and-rock',
    ],
    ['open-the-gate', 'standing-hamstring-stretch', 'prone-quad-stretch', 'low-lunge', 'high-supported-split'],
    [
      'sit-back-and-reach-up',
      'standing-quad-stretch',
      'standing-hip-flexor-stretch',
      'lying-hamstring-stretch',
      'high-supported-split',
    ],
    ['easy-leg-swings', 'wide-half-fold', 'low-lunge', 'half-split', 'high-supported-split'],
    // Week 2: deeper lunges and the two-stage split.
    ['tap-back-and-reach', 'pyramid-stretch', 'crescent-lunge', 'half-split', 'high-supported-split'],
    ['step-and-touch', 'knee-hugs-with-a-rise', 'lunge-to-half-split', 'lizard-lunge', 'high-supported-split'],
    [
      'heels-to-seat',
      'standing-hamstring-stretch',
      'standing-hip-flexor-stretch',
      'lunge-to-half-split',
      'low-supported-split',
    ],
    // Light day.
    ['standing-hip-circles', 'standing-hip-flexor-stretch', 'soft-knee-seated-fold', 'lying-figure-four', 'final-rest'],
    ['heel-digs-with-a-reach', 'pyramid-stretch', 'crescent-lunge', 'pigeon-stretch', 'high-supported-split'],
    ['open-the-gate', 'hamstring-scoops', 'half-split', 'lizard-lunge', 'low-supported-split'],
    ['easy-leg-swings', 'knee-hugs-with-a-rise', 'crescent-lunge', 'half-split', 'low-supported-split'],
  ],
};
