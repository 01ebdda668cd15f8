import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, createRightLegPose, leg, stand, through, type Pose } from '../../poses';
import { gaze } from '../../poses/epaulement';
import { createPromenadeKeys } from '../centre/phrases';
import { arabesqueATerre } from '../centre/poses';

const lowArabesque = stand.arabesque(50);
const twistedShoulders = { lowerBack: { turn: -15 }, upperBack: { turn: -32, right: -10 }, head: gaze.left };

/** In degrees: she faces one side wall before a fouetté, and the other after it. */
const PROFILE_FACING = 85;
const tenduToRightWall: Pose = {
  ...createRightLegPose(leg.tendu('front')),
  ...arms(arm.lowSide),
  facing: PROFILE_FACING,
};
const arabesqueToLeftWall: Pose = { ...stand.arabesque(60), facing: -PROFILE_FACING };
const tenduBack: Pose = { ...arabesqueATerre, facing: -PROFILE_FACING };
const divingTrunk = { pelvis: { forward: 42 }, lowerBack: {}, upperBack: { forward: 8 }, head: { forward: 8 } };

export const SLOW_TURN_LESSONS: ExerciseEntry[] = [
  {
    id: 'promenade-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'back', 'core', 'feet'],
    cautions: ['balance', 'back'],
    title: { en: 'Lesson: promenade', nl: 'Uitleg: promenade', ru: 'Урок: тур лян' },
    termIds: ['promenade', 'arabesque', 'standing-leg'],
    setup: {
      en: 'Point the right foot behind you, and reach the left arm forward.',
      nl: 'Strek je rechtervoet naar achteren en je linkerarm naar voren.',
      ru: 'Правая нога сзади на носке, левая рука вытянута вперёд.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Promenade means a stroll. The standing heel takes you slowly round, and the pose does not change at all.',
          nl: 'Promenade betekent wandeling. De hiel van je standbeen brengt je langzaam rond, en je pose verandert niet.',
          ru: 'Тур лян значит медленный поворот. Пятка опорной ноги ведёт вас по кругу, а поза совсем не меняется.',
        },
      },
      breakdown: {
        holds: [
          {
            count: 2,
            say: {
              en: 'Find your arabesque, with your weight over the ball of the left foot.',
              nl: 'Zoek je arabesque, met je gewicht op de bal van je linkervoet.',
              ru: 'Встаньте в арабеск. Вес над подушечкой левой стопы.',
            },
          },
          {
            count: 2.75,
            view: { yaw: 0, closeUp: 'feet' },
            say: {
              en: 'Barely lift the heel, move it a little, and put it down.',
              nl: 'Til je hiel net op, verschuif hem een stukje en zet hem neer.',
              ru: 'Едва приподнимите пятку, чуть сдвиньте и опустите.',
            },
          },
          {
            count: 7,
            say: {
              en: 'Go on to the left, one shift for each count.',
              nl: 'Ga zo door linksom, één stukje per tel.',
              ru: 'Продолжайте влево, по одному сдвигу на счёт.',
            },
          },
        ],
      },
      mistake: {
        count: 2,
        pose: { ...lowArabesque, ...twistedShoulders },
        view: { yaw: -40, pitch: 8 },
        say: {
          en: 'Do not steer with your shoulders. The pose twists apart.',
          nl: 'Stuur niet met je schouders. Dan draait je pose uit elkaar.',
          ru: 'Не поворачивайте себя плечами: поза развалится.',
        },
        correction: {
          en: 'Shoulders, hips and leg stay in one piece. Only the heel works.',
          nl: 'Schouders, heupen en been blijven één geheel. Alleen je hiel werkt.',
          ru: 'Плечи, таз и нога остаются одним целым. Работает только пятка.',
        },
      },
      practice: { say: { en: 'Take a stroll with me.', nl: 'Wandel met me mee.', ru: 'Пройдём круг вместе.' } },
    },
    cues: [
      {
        en: 'Arabesque, and round to the left. Heel, heel, heel. Keep the standing knee straight.',
        nl: 'Arabesque, en linksom. Hiel, hiel, hiel. Houd je standknie gestrekt.',
        ru: 'Арабеск, и влево. Пятка, пятка, пятка. Опорное колено прямое.',
      },
      {
        en: 'Once more. Look out over your fingertips, and let the room go by.',
        nl: 'Nog een keer. Kijk over je vingertoppen en laat de kamer voorbijglijden.',
        ru: 'Ещё раз. Смотрите поверх пальцев, и пусть комната плывёт мимо.',
      },
    ],
    easier: {
      en: 'Keep the back toes on the floor, where they draw a circle.',
      nl: 'Houd je achterste tenen op de vloer, waar ze een cirkel tekenen.',
      ru: 'Оставьте носок задней ноги на полу: он чертит круг.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: { counts: 16, repeats: 2, view: 'otherSide', poster: 2, keys: createPromenadeKeys(lowArabesque, 50) },
    easierVariant: {
      cautions: ['balance'],
      movement: { keys: createPromenadeKeys(arabesqueATerre, 42) },
      setup: {
        en: 'Left arm forward, right toes behind. They stay on the floor.',
        nl: 'Linkerarm voor, rechtertenen achter. Ze blijven op de vloer.',
        ru: 'Левая рука вперёд, правый носок сзади. Он останется на полу.',
      },
      lesson: { mistake: { pose: { ...arabesqueATerre, ...twistedShoulders } } },
      cues: ['same', 'same'],
    },
  },
  {
    id: 'fouette-lesson',
    kind: 'lesson',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'back', 'core'],
    cautions: ['balance', 'hips', 'back'],
    title: { en: 'Lesson: fouetté', nl: 'Uitleg: fouetté', ru: 'Урок: фуэте' },
    termIds: ['fouette', 'arabesque', 'a-la-seconde'],
    setup: {
      en: 'Face the right wall, and point the right foot towards it.',
      nl: 'Draai naar de rechtermuur en strek je rechtervoet ernaartoe.',
      ru: 'Встаньте лицом к правой стене, правая нога впереди на носке.',
    },
    lesson: {
      watch: {
        say: {
          en: 'Fouetté means whipped. The leg stays where it is and you turn away from it, so that front becomes back.',
          nl: 'Fouetté betekent gezweept. Je been blijft waar het is en jij draait ervan weg: voor wordt achter.',
          ru: 'Фуэте значит хлёсткий. Нога остаётся на месте, а вы отворачиваетесь, и она оказывается сзади.',
        },
      },
      breakdown: {
        guides: ['legLine'],
        holds: [
          {
            count: 2,
            say: {
              en: 'Stretch the leg towards that wall. It will point there throughout.',
              nl: 'Strek je been naar die muur. Daar blijft het steeds naar wijzen.',
              ru: 'Вытяните ногу к этой стене. Туда она и будет смотреть всё время.',
            },
          },
          {
            count: 5,
            say: {
              en: 'Ease the standing heel round until you face me. The leg is now to the side.',
              nl: 'Schuif je standhiel rond tot je mij aankijkt. Je been is nu opzij.',
              ru: 'Сдвигая опорную пятку, повернитесь ко мне. Нога теперь в стороне.',
            },
          },
          {
            count: 8,
            say: {
              en: 'Go on to the left wall. The thigh rolls over in the hip, into arabesque.',
              nl: 'Draai door naar de linkermuur. Je been rolt in de heup naar arabesque.',
              ru: 'Дальше, к левой стене. Бедро проворачивается в суставе: арабеск.',
            },
          },
        ],
      },
      mistake: {
        count: 8,
        pose: { ...arabesqueToLeftWall, ...divingTrunk, rightLeg: { ...leg.extended('back', 36), knee: 20 } },
        say: {
          en: 'Do not dive forward as you turn away from the leg.',
          nl: 'Duik niet naar voren als je van je been wegdraait.',
          ru: 'Не ныряйте корпусом вперёд, отворачиваясь от ноги.',
        },
        correction: {
          en: 'Lift your breastbone, and keep reaching back through the toes.',
          nl: 'Til je borstbeen op en blijf met je tenen naar achteren reiken.',
          ru: 'Поднимите грудь и продолжайте тянуться носком назад.',
        },
      },
      practice: { say: { en: 'Now slowly, with me.', nl: 'Nu langzaam, met mij.', ru: 'Теперь медленно, со мной.' } },
    },
    cues: [
      {
        en: 'The leg is in front. Turn, and it is side. Turn, and it is behind. Hold. Now pivot back, toes on the floor.',
        nl: 'Je been is voor. Draai, en het is opzij. Draai, en het is achter. Blijf. Draai nu terug, tenen op de vloer.',
        ru: 'Нога впереди. Поворот, и она в стороне. Поворот, и она сзади. Держим. Теперь обратно, носок на полу.',
      },
      {
        en: 'Again. Imagine that someone is holding your foot, and grow taller as you turn away. And come back.',
        nl: 'Nog eens. Stel je voor dat iemand je voet vasthoudt, en groei terwijl je wegdraait. En kom terug.',
        ru: 'Ещё раз. Представьте, что стопу кто-то держит, и растите вверх, отворачиваясь. И вернитесь.',
      },
    ],
    easier: {
      en: 'Turn away from the leg with its toes resting on the floor.',
      nl: 'Draai van je been weg terwijl je tenen op de vloer rusten.',
      ru: 'Отворачивайтесь от ноги, оставив её носок на полу.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      view: 'front',
      poster: 5,
      keys: [
        at(0, tenduToRightWall),
        at(2, { ...tenduToRightWall, rightLeg: leg.extended('front', 60), ...arms(arm.front) }, { hold: 0.5 }),
        through(5, { ...createRightLegPose(leg.extended('side', 60)), ...arms(arm.overhead), rise: 0.15, head: {} }),
        at(8, arabesqueToLeftWall, { hold: 1.5 }),
        at(11, tenduBack),
        through(13, { ...createRightLegPose(leg.tendu('side')), rise: 0.15 }),
        at(15, tenduToRightWall, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: ['balance'],
      movement: { maxLegHeight: 'floor' },
      setup: {
        en: 'Face the right wall and point the right foot. It stays on the floor.',
        nl: 'Draai naar de rechtermuur en strek rechts. Die blijft op de vloer.',
        ru: 'Лицом к правой стене, правый носок впереди. Он останется на полу.',
      },
      lesson: { mistake: { pose: { ...tenduBack, ...divingTrunk } } },
      cues: ['same', 'same'],
    },
  },
];
