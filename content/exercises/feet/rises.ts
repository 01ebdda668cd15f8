import type { ExerciseEntry } from '../../entry';
import { alternating, arm, arms, at, leg, legs, releve, stand, type Pose } from '../../poses';
import { parallelFlat } from './poses';

const toesLifted: Pose = {
  ...parallelFlat,
  ...legs({ ...parallelFlat.rightLeg, toes: -0.8, heel: -14 }),
  pelvis: { forward: 6 },
};

const weightOnLeft: Pose = { ...parallelFlat, weightOnRight: 0.1 };
/** The foot bears no weight: pinned as a `sole`, its rising heel would push the pelvis off the standing leg. */
const onBallOfFoot: Pose = {
  ...parallelFlat,
  rightLeg: { lift: 30, toward: 10, knee: 52, point: 0.5, toes: -1, floor: 'foot' },
};
const onTipsOfToes: Pose = { ...parallelFlat, rightLeg: { lift: 36, toward: 8, knee: 62, point: 1, floor: 'foot' } };

const firstOnDemiPointe: Pose = { ...stand.first, ...releve, ...arms(arm.front) };

const secondArmsLow: Pose = { ...stand.second, ...arms(arm.lowSide) };
const secondOnDemiPointe: Pose = { ...stand.second, ...releve, ...arms(arm.allongeHigh) };
const secondHalfRise: Pose = { ...stand.second, rise: 0.5, ...arms(arm.allongeSide) };

const parallelArmsLow: Pose = { ...legs(leg.standingParallel(0.06)), ...arms(arm.allongeLow) };
const parallelOnDemiPointe: Pose = { ...parallelArmsLow, rise: 0.85 };
const tiptoeStep: Pose = { ...parallelOnDemiPointe, rightLeg: { lift: 34, knee: 66, point: 1 } };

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
    termIds: ['parallel'],
    setup: {
      en: 'Parallel feet, with your weight on the left.',
      nl: 'Voeten parallel, je gewicht op links.',
      ru: 'Стопы параллельно, вес на левой ноге.',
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
      view: { yaw: 58, pitch: 5 },
      poster: 4,
      alternateView: 'feet',
      keys: [
        at(0, weightOnLeft, { hold: 0.75 }),
        at(2, onBallOfFoot, { hold: 0.75 }),
        at(4, onTipsOfToes, { hold: 0.75 }),
        at(6, onBallOfFoot, { hold: 0.75 }),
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
      alternateView: 'feet',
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
    termIds: ['rise', 'first-position', 'arms-low', 'demi-pointe'],
    setup: {
      en: 'Heels together, toes apart, arms rounded and low.',
      nl: 'Hielen tegen elkaar, tenen naar buiten, armen rond en laag.',
      ru: 'Пятки вместе, носки врозь, округлые руки внизу.',
    },
    cues: [
      {
        en: 'Rise with straight knees as the arms float forward. Stay, and lower slowly.',
        nl: 'Kom met gestrekte knieën omhoog, je armen zweven naar voren. Blijf, en zak langzaam.',
        ru: 'Поднимитесь на прямых ногах, руки идут вперёд. Задержитесь и медленно опуститесь.',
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
      en: 'Rest your hands on a chair and rise halfway.',
      nl: 'Leg je handen op een stoel en kom half omhoog.',
      ru: 'Положите руки на спинку стула и поднимайтесь невысоко.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 7,
      view: { yaw: 18, pitch: 5 },
      poster: 2,
      alternateView: 'feet',
      keys: [at(0, stand.first, { hold: 0.4 }), at(1.5, firstOnDemiPointe, { hold: 1 })],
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
    termIds: ['rise', 'turnout', 'second-position'],
    setup: {
      en: 'Feet shoulder-width apart and turned out.',
      nl: 'Voeten op schouderbreedte en uitgedraaid.',
      ru: 'Стопы на ширине плеч, носки развёрнуты.',
    },
    cues: [
      {
        en: 'Rise halfway and stop. Now all the way. Halfway down, and to the floor.',
        nl: 'Kom half omhoog en stop. Nu helemaal. Half omlaag, en naar de vloer.',
        ru: 'Поднимитесь до середины, пауза. Теперь до конца. Снова середина, и на пол.',
      },
      {
        en: 'The arms climb with you, one level for each step.',
        nl: 'Je armen klimmen mee, bij elke trede een stukje.',
        ru: 'Руки поднимаются вместе с вами, ступенька за ступенькой.',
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
      en: 'Keep your fingertips on a wall and skip the top step.',
      nl: 'Houd je vingertoppen tegen een muur en sla de bovenste trede over.',
      ru: 'Касайтесь пальцами стены и пропускайте верхнюю ступеньку.',
    },
    music: { style: 'march', bpm: 72 },
    movement: {
      counts: 8,
      repeats: 6,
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
    termIds: ['rise', 'demi-pointe'],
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
      view: { yaw: 55, pitch: 5 },
      poster: 3,
      alternateView: 'feet',
      keys: [
        at(0, parallelArmsLow, { hold: 0.5 }),
        ...alternating(2, [at(2, parallelOnDemiPointe), at(3, tiptoeStep)]),
        ...alternating(2, [at(6, parallelOnDemiPointe), at(7, tiptoeStep)]),
        at(10, parallelOnDemiPointe, { hold: 1 }),
        at(13, parallelArmsLow, { hold: 3 }),
      ],
    },
  },
];
