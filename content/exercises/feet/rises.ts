import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, releve, stand, through, type Pose } from '../../poses';
import { parallelFlat, rightBallOfFoot } from './poses';

const toesLifted: Pose = {
  ...parallelFlat,
  ...legs({ ...parallelFlat.rightLeg, toes: -0.8, heel: -14 }),
  pelvis: { forward: 6 },
};

const weightOnLeft: Pose = { ...parallelFlat, weightOnRight: 0.1 };
const onTipsOfToes: Pose = { ...parallelFlat, rightLeg: { lift: 50, toward: 6, knee: 68, point: 1, floor: 'foot' } };

const firstHalfRise: Pose = { ...stand.first, rise: 0.5, ...arms(arm.front) };
const firstOnDemiPointe: Pose = { ...stand.first, ...releve, ...arms(arm.overhead) };

const secondArmsLow: Pose = { ...stand.second, ...arms(arm.lowSide) };
const secondOnDemiPointe: Pose = { ...stand.second, ...releve, ...arms(arm.allongeHigh) };
const secondHalfRise: Pose = { ...stand.second, rise: 0.5, ...arms(arm.allongeSide) };

const parallelArmsLow: Pose = { ...legs(leg.standingParallel(0.06)), ...arms(arm.allongeLow) };
const parallelOnDemiPointe: Pose = { ...parallelArmsLow, rise: 0.85 };
const tiptoeStep: Pose = { ...parallelOnDemiPointe, rightLeg: { lift: 46, knee: 64, point: 1 } };

export const RISES: ExerciseEntry[] = [
  {
    id: 'ball-point-ball-heel',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet'],
    cautions: [],
    isFree: true,
    title: { en: 'Ball, point, ball, heel', nl: 'Bal, punt, bal, hiel', ru: 'Полупальцы, носок, пятка' },
    aliases: ['foot roll', 'demi-pointe', 'voet afwikkelen', 'перекат через стопу'],
    termIds: ['parallel', 'demi-pointe', 'pointed-foot'],
    setup: {
      en: 'Parallel feet, weight on the left, both hands on a chair or wall.',
      nl: 'Voeten parallel, gewicht op links, handen aan een stoel of muur.',
      ru: 'Стопы параллельно, вес на левой, обе руки на стуле или стене.',
    },
    cues: [
      {
        en: 'Peel up the right heel, push to the tips of the toes, and roll back down.',
        nl: 'Til je rechterhiel op, duw door tot de puntjes van je tenen en rol terug.',
        ru: 'Поднимите правую пятку, перейдите на кончики пальцев и так же опуститесь.',
      },
      {
        en: 'The toes only touch. Never lean on them.',
        nl: 'Je tenen raken de vloer maar net. Leun er nooit op.',
        ru: 'Пальцы лишь касаются пола, веса на них нет.',
      },
      {
        en: 'Now the left: ball, point, ball and heel, with the ankle straight.',
        nl: 'Nu links: bal, punt, bal en hiel, met je enkel recht.',
        ru: 'Теперь левая: полупальцы, носок, полупальцы, пятка.',
      },
      {
        en: 'This is how a dancer lands without a sound.',
        nl: 'Zo leer je landen zonder geluid.',
        ru: 'Так в балете учатся приземляться беззвучно.',
      },
    ],
    easier: {
      en: 'Sit on the edge of a chair to do it.',
      nl: 'Ga ervoor op de rand van een stoel zitten.',
      ru: 'Выполняйте, сидя на краю стула.',
    },
    music: { style: 'tango', bpm: 96 },
    movement: {
      counts: 8,
      repeats: 4,
      twoSided: true,
      barre: { grip: 'bothHands', chair: { right: 0, forward: 0.45, facing: 0 } },
      view: { yaw: -90 },
      alternateView: 'feet',
      poster: 4,
      keys: [
        at(0, weightOnLeft, { hold: 0.75 }),
        at(2, rightBallOfFoot, { hold: 0.75 }),
        at(4, onTipsOfToes, { hold: 0.75 }),
        at(6, rightBallOfFoot, { hold: 0.75 }),
      ],
    },
  },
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
    termIds: ['rise', 'parallel'],
    setup: {
      en: 'Face a chair or wall and rest both hands on it. Feet parallel, under your hips.',
      nl: 'Leg beide handen op een stoelleuning of tegen de muur. Voeten parallel onder je heupen.',
      ru: 'Положите обе руки на спинку стула или на стену. Стопы параллельно, на ширине таза.',
    },
    cues: [
      {
        en: 'Rise onto the balls of your feet and lower. Then lift all ten toes.',
        nl: 'Kom op de bal van je voeten en zak. Til dan alle tien je tenen op.',
        ru: 'Поднимитесь на полупальцы и опуститесь. Затем поднимите все пальцы ног.',
      },
      {
        en: 'Press through the big toes, so that the ankles do not roll out.',
        nl: 'Houd druk op je grote tenen, zodat je enkels niet naar buiten zakken.',
        ru: 'Опирайтесь на большие пальцы, не заваливая стопы наружу.',
      },
      {
        en: 'A wobble is only your feet learning.',
        nl: 'Wiebelen mag: zo leren je voeten.',
        ru: 'Покачиваться нормально: так стопы учатся.',
      },
    ],
    easier: {
      en: 'Rise only halfway, and lift the toes of one foot at a time.',
      nl: 'Kom maar half omhoog en til de tenen van één voet tegelijk op.',
      ru: 'Поднимайтесь до середины, а пальцы отрывайте на каждой ноге по очереди.',
    },
    music: { style: 'march', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      barre: 'bothHands',
      view: { yaw: -70 },
      alternateView: 'feet',
      poster: 2,
      keys: [
        at(0, parallelFlat),
        at(2, { ...parallelFlat, ...releve }, { hold: 1 }),
        at(5, parallelFlat),
        at(6, toesLifted, { hold: 1 }),
      ],
    },
  },
  {
    id: 'slow-rises-in-first',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    isFree: true,
    title: { en: 'Slow rises in first', nl: 'Langzame élevés in de eerste', ru: 'Релеве по первой позиции' },
    aliases: ['élevé', 'relevé', 'heel raises', 'halve teen', 'подъём на полупальцы'],
    termIds: ['rise', 'first-position', 'demi-pointe'],
    setup: {
      en: 'Heels together, toes apart. Left hand on a chair or wall, right arm low.',
      nl: 'Hielen tegen elkaar, tenen naar buiten. Linkerhand op een stoel of aan de muur.',
      ru: 'Пятки вместе, носки врозь. Левая рука на стуле или стене, правая внизу.',
    },
    cues: [
      {
        en: 'Rise with straight knees as the free arm floats up. Stay, then open it and lower slowly.',
        nl: 'Kom met gestrekte knieën omhoog, je vrije arm zweeft mee. Blijf, open je arm en zak langzaam.',
        ru: 'Поднимитесь на прямых ногах, рука плывёт вверх. Задержитесь, раскройте её и медленно опуститесь.',
      },
      {
        en: 'Go straight up like a lift, without tipping forward.',
        nl: 'Ga recht omhoog, als een lift, zonder voorover te hellen.',
        ru: 'Растите строго вверх, не подаваясь вперёд.',
      },
      {
        en: 'Let the heels find each other again on the floor.',
        nl: 'Laat je hielen elkaar op de vloer weer vinden.',
        ru: 'Внизу пятки снова встречаются.',
      },
      {
        en: 'Lower your heels, and stay just as tall. Lovely.',
        nl: 'Je hielen zakken, maar je kruin blijft hoog. Mooi.',
        ru: 'Пятки опускаются, а макушка будто остаётся наверху. Красиво.',
      },
    ],
    easier: {
      en: 'Face the chair, hold it with both hands and rise halfway.',
      nl: 'Draai naar de stoel, houd hem met twee handen vast en kom half omhoog.',
      ru: 'Встаньте лицом к стулу, держитесь обеими руками и поднимайтесь невысоко.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 7,
      barre: 'oneHand',
      view: 'front',
      alternateView: 'feet',
      poster: 2,
      keys: [
        at(0, stand.first, { hold: 0.3 }),
        through(0.9, firstHalfRise),
        at(1.5, firstOnDemiPointe, { hold: 0.9 }),
        through(3.2, { ...firstHalfRise, ...arms(arm.side) }),
      ],
    },
  },
  {
    id: 'two-step-rises-in-second',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: [],
    title: { en: 'Staircase rises', nl: 'Trapje op in de tweede', ru: 'Релеве по ступенькам' },
    aliases: ['élevé à la seconde', 'rises in second', 'tweede positie', 'релеве по второй позиции'],
    termIds: ['rise', 'second-position', 'demi-pointe'],
    setup: {
      en: 'Feet apart and turned out, left hand on a chair or wall.',
      nl: 'Tweede positie, linkerhand op een stoel of aan de muur.',
      ru: 'Ноги врозь, носки наружу, левая рука на стуле или стене.',
    },
    cues: [
      {
        en: 'Rise halfway and stop. Now all the way. Halfway down, and to the floor.',
        nl: 'Kom half omhoog en stop. Nu helemaal. Half omlaag, en naar de vloer.',
        ru: 'Поднимитесь до середины, пауза. Теперь до конца. Снова середина, и на пол.',
      },
      {
        en: 'The free arm climbs with you, one level for each step.',
        nl: 'Je vrije arm klimt mee, bij elke trede een stukje.',
        ru: 'Свободная рука поднимается вместе с вами, ступенька за ступенькой.',
      },
      {
        en: 'Share the weight evenly and keep the knees straight.',
        nl: 'Verdeel je gewicht over beide voeten en houd je knieën gestrekt.',
        ru: 'Вес поровну на обеих ногах, колени вытянуты.',
      },
      {
        en: 'The middle step is the hardest, and you are holding it.',
        nl: 'De middelste trede is het zwaarst, en je houdt het vol.',
        ru: 'Средняя ступенька самая трудная, и вы её держите.',
      },
    ],
    easier: {
      en: 'Stay on the middle step and leave out the top one.',
      nl: 'Blijf op de middelste trede en sla de bovenste over.',
      ru: 'Оставайтесь на средней ступеньке, а верхнюю пропускайте.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
      barre: 'oneHand',
      view: 'front',
      poster: 4,
      alternateView: 'feet',
      keys: [
        at(0, secondArmsLow, { hold: 1 }),
        at(2, secondHalfRise, { hold: 1 }),
        at(4, secondOnDemiPointe, { hold: 1 }),
        at(6, secondHalfRise, { hold: 1 }),
      ],
    },
  },
  {
    id: 'tiptoe-steps',
    level: 'beginner',
    phase: 'releve',
    position: 'standing',
    bodyParts: ['feet', 'legs'],
    cautions: ['balance'],
    title: { en: 'Tiptoe steps', nl: 'Pasjes op halve teen', ru: 'Шаги на полупальцах' },
    aliases: ['demi-pointe walk', 'toe walking', 'op je tenen lopen', 'ходьба на носках'],
    termIds: ['rise', 'demi-pointe', 'parallel'],
    setup: {
      en: 'Feet close together, hands floating away from your hips.',
      nl: 'Voeten dicht bij elkaar, je handen zweven naast je heupen.',
      ru: 'Стопы рядом, руки чуть отведены в стороны.',
    },
    cues: [
      {
        en: 'Rise, and take four little steps on the spot: right, left, right, left. Lower.',
        nl: 'Kom omhoog en maak vier pasjes op de plaats: rechts, links, rechts, links. En zak.',
        ru: 'Поднимитесь и сделайте четыре шага на месте: правой, левой, правой, левой. Опуститесь.',
      },
      {
        en: 'The standing heel stays just as high when the other foot lifts.',
        nl: 'Je hiel blijft even hoog als je andere voet loskomt.',
        ru: 'Опорная пятка не проседает, когда вторая нога отрывается.',
      },
      {
        en: 'Quietly, as if someone were asleep next door.',
        nl: 'Zachtjes, alsof er hiernaast iemand slaapt.',
        ru: 'Тихо-тихо, будто за стеной кто-то спит.',
      },
      {
        en: 'Your ankles are getting steadier.',
        nl: 'Je enkels worden al steviger.',
        ru: 'Голеностоп держит всё увереннее.',
      },
    ],
    easier: {
      en: 'Hold a chair and keep the heels just off the floor.',
      nl: 'Houd een stoel vast en til je hielen maar net van de vloer.',
      ru: 'Держитесь за стул и лишь слегка отрывайте пятки.',
    },
    music: { style: 'polka', bpm: 90 },
    movement: {
      counts: 16,
      repeats: 4,
      view: { yaw: -55 },
      alternateView: 'feet',
      poster: 3,
      keys: [
        at(0, parallelArmsLow, { hold: 0.5 }),
        ...alternating(2, [at(2, parallelOnDemiPointe), at(3, tiptoeStep)]),
        ...alternating(2, [at(6, parallelOnDemiPointe), at(7, tiptoeStep)]),
        at(10, parallelOnDemiPointe, { hold: 1 }),
        at(13, parallelArmsLow, { hold: 3 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', maxRise: 0.4, view: { yaw: -42 } },
      setup: {
        en: 'Feet close together, left hand on a chair or wall.',
        nl: 'Voeten dicht bij elkaar, linkerhand op een stoel of aan de muur.',
        ru: 'Стопы рядом, левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Lift the heels a little, and step on the spot: right, left, right, left. Lower.',
          nl: 'Til je hielen een stukje op en stap op de plaats: rechts, links, rechts, links. En zak.',
          ru: 'Чуть приподнимите пятки и шагайте на месте: правой, левой, правой, левой. Опуститесь.',
        },
        {
          en: 'Your hand only steadies you. The feet do the carrying.',
          nl: 'Je hand geeft alleen houvast. Je voeten dragen je.',
          ru: 'Рука только страхует, а держат вас стопы.',
        },
        'same',
        'same',
      ],
    },
  },
];
