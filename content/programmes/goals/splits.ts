import type { GoalEntry } from '../entry';

export const SPLITS_GOAL: GoalEntry = {
  id: 'splits-14',
  kind: 'goal',
  level: 'beginner',
  minutesPerDay: 5,
  interest: 'splits',
  split: 'front',
  nextProgrammeId: 'front-splits-28',
  coverExerciseId: 'low-supported-split',
  coverStyle: { dancerId: 'young', room: 'studio', palette: 'dawn' },
  title: { en: 'Splits in 14 days', nl: 'Spagaat in 14 dagen', ru: 'Шпагат за 14 дней' },
  description: {
    en: 'Five minutes a day: a minute of movement, stretches for the front and back leg, and a split with your hands on the floor. Two weeks will bring you closer. A full split usually takes months, so repeat the course as often as you like.',
    nl: 'Vijf minuten per dag: een minuut bewegen, rekken voor je voorste en achterste been, en een spagaat met je handen op de vloer. In twee weken kom je dichterbij. Voor een volledige spagaat heb je meestal maanden nodig, dus herhaal de reeks zo vaak je wilt.',
    ru: 'Пять минут в день: минута разминки, растяжка передней и задней поверхности бедра и шпагат с опорой на руки. За две недели вы станете ближе к цели. На полный шпагат обычно уходят месяцы, поэтому повторяйте курс сколько захотите.',
  },
  days: [
    // Week 1: each leg's stretch separately, then the high split.
    {
      title: { en: 'Your starting point', nl: 'Je vertrekpunt', ru: 'Точка отсчёта' },
      exerciseIds: [
        'marching-on-the-spot',
        'standing-hamstring-stretch',
        'low-lunge',
        'half-split',
        'high-supported-split',
      ],
    },
    {
      title: {
        en: 'The back leg: thigh and hip',
        nl: 'Het achterste been: dij en heup',
        ru: 'Задняя нога: передняя поверхность бедра',
      },
      exerciseIds: [
        'heels-to-seat',
        'standing-quad-stretch',
        'standing-hip-flexor-stretch',
        'half-split',
        'high-supported-split',
      ],
    },
    {
      title: {
        en: 'The front leg: hamstrings',
        nl: 'Het voorste been: hamstrings',
        ru: 'Передняя нога: задняя поверхность бедра',
      },
      exerciseIds: [
        'heel-digs-with-a-reach',
        'standing-hip-flexor-stretch',
        'lying-hamstring-stretch',
        'seated-single-leg-fold',
        'high-supported-split',
        'hug-and-rock',
      ],
    },
    // Light day.
    {
      title: { en: 'A day off from the split', nl: 'Een dag zonder spagaat', ru: 'День без шпагата' },
      exerciseIds: [
        'waltz-sway',
        'wide-half-fold',
        'butterfly-stretch',
        'lying-hamstring-stretch',
        'lying-figure-four',
        'hug-and-rock',
      ],
    },
    {
      title: { en: 'Sinking into the lunge', nl: 'Wegzakken in de uitvalspas', ru: 'Опускаемся в выпад' },
      exerciseIds: [
        'open-the-gate',
        'standing-hamstring-stretch',
        'prone-quad-stretch',
        'low-lunge',
        'high-supported-split',
      ],
    },
    {
      title: { en: 'Both legs in turn', nl: 'Beide benen om de beurt', ru: 'Обе ноги по очереди' },
      exerciseIds: [
        'sit-back-and-reach-up',
        'standing-quad-stretch',
        'standing-hip-flexor-stretch',
        'lying-hamstring-stretch',
        'high-supported-split',
      ],
    },
    {
      title: {
        en: 'Lunge, half split, high split',
        nl: 'Uitvalspas, halve spagaat, hoge spagaat',
        ru: 'Выпад, полушпагат, высокий шпагат',
      },
      exerciseIds: ['easy-leg-swings', 'wide-half-fold', 'low-lunge', 'half-split', 'high-supported-split'],
    },
    // Week 2: deeper lunges and the two-stage split.
    {
      title: {
        en: 'A lunge with the arms overhead',
        nl: 'Een uitvalspas met je armen omhoog',
        ru: 'Выпад с поднятыми руками',
      },
      exerciseIds: ['tap-back-and-reach', 'pyramid-stretch', 'crescent-lunge', 'half-split', 'high-supported-split'],
    },
    {
      title: { en: 'Meet the lizard', nl: 'Maak kennis met de hagedis', ru: 'Знакомство с «ящерицей»' },
      exerciseIds: [
        'step-and-touch',
        'knee-hugs-with-a-rise',
        'lunge-to-half-split',
        'lizard-lunge',
        'high-supported-split',
      ],
    },
    {
      title: { en: 'Your first low split', nl: 'Je eerste lage spagaat', ru: 'Ваш первый низкий шпагат' },
      exerciseIds: [
        'heels-to-seat',
        'standing-hamstring-stretch',
        'standing-hip-flexor-stretch',
        'lunge-to-half-split',
        'low-supported-split',
      ],
    },
    // Light day.
    {
      title: {
        en: 'Soft stretches and a long rest',
        nl: 'Zacht rekken en lang rusten',
        ru: 'Мягкая растяжка и долгий отдых',
      },
      exerciseIds: [
        'standing-hip-circles',
        'standing-hip-flexor-stretch',
        'soft-knee-seated-fold',
        'lying-figure-four',
        'final-rest',
      ],
    },
    {
      title: { en: 'Meet the pigeon', nl: 'Maak kennis met de duif', ru: 'Знакомство с «голубем»' },
      exerciseIds: [
        'heel-digs-with-a-reach',
        'pyramid-stretch',
        'crescent-lunge',
        'pigeon-stretch',
        'high-supported-split',
      ],
    },
    {
      title: {
        en: 'From the lizard to the low split',
        nl: 'Van de hagedis naar de lage spagaat',
        ru: 'От «ящерицы» к низкому шпагату',
      },
      exerciseIds: ['open-the-gate', 'hamstring-scoops', 'half-split', 'lizard-lunge', 'low-supported-split'],
    },
    {
      title: {
        en: 'See how far you have come',
        nl: 'Kijk hoe ver je bent gekomen',
        ru: 'Посмотрите, как вы продвинулись',
      },
      exerciseIds: ['easy-leg-swings', 'knee-hugs-with-a-rise', 'crescent-lunge', 'half-split', 'low-supported-split'],
    },
  ],
};
