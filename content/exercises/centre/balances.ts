import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  createRightLegPose,
  createTransfer,
  demiPlie,
  leg,
  mirror,
  releve,
  stand,
  through,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';

const firstOnDemiPointe: Pose = { ...stand.first, ...releve, ...arms(arm.side), head: {} };
const couDePied: Pose = { ...stand.first, rightLeg: leg.couDePied(), head: {} };
const retire: Pose = { ...stand.fifth, rightLeg: leg.retire(), ...arms(arm.front) };
const piqueStep: Pose = { ...createTransfer('demiPointe', 0, 0.44), ...arms(arm.front) };

export const BALANCES: ExerciseEntry[] = [
  {
    id: 'centre-balance-at-the-ankle',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['feet', 'core', 'legs'],
    cautions: ['balance'],
    title: { en: 'Finding your aplomb', nl: 'Je aplomb vinden', ru: 'Апломб: устойчивость' },
    aliases: ['aplomb', 'sur le cou-de-pied', 'one-leg balance', 'evenwicht', 'равновесие', 'ку-де-пье'],
    termIds: ['cou-de-pied', 'aplomb', 'first-position'],
    setup: {
      en: 'Heels together. Choose a spot at eye level to look at.',
      nl: 'Hielen tegen elkaar. Kies een punt op ooghoogte.',
      ru: 'Пятки вместе. Выберите точку на уровне глаз.',
    },
    cues: [
      {
        en: 'Peel the right foot up to the ankle. Stay, and open the arms. Put it down, and change to the left.',
        nl: 'Breng je rechtervoet naar je enkel. Blijf staan en open je armen. Zet neer, en nu links.',
        ru: 'Поднимите правый носок к щиколотке. Постойте, раскрывая руки. Поставьте ногу, теперь левая.',
      },
      {
        en: 'Spread the standing toes instead of gripping, and grow out of that hip.',
        nl: 'Klauw niet met je tenen en hang niet in je heup.',
        ru: 'Не цепляйтесь пальцами за пол и не садитесь на опорное бедро.',
      },
      {
        en: 'Wobbling is fine. That is how ankles get strong.',
        nl: 'Wiebelen mag. Zo worden je enkels sterk.',
        ru: 'Покачиваться не страшно: так стопа и учится.',
      },
    ],
    easier: {
      en: 'Keep one hand on a chair.',
      nl: 'Houd één hand op een stoel.',
      ru: 'Держитесь одной рукой за стул.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'otherSide',
      poster: 2.5,
      keys: alternating(8, [
        at(0, { ...stand.first, head: {} }, { hold: 0.5 }),
        at(2, { ...couDePied, ...arms(arm.front) }, { hold: 1 }),
        at(5, { ...couDePied, ...arms(arm.side) }, { hold: 1.5 }),
      ]),
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand' },
      setup: {
        en: 'Heels together, left hand on a chair or wall. Look straight ahead.',
        nl: 'Hielen tegen elkaar, linkerhand aan een stoel of muur. Kijk recht vooruit.',
        ru: 'Пятки вместе, левая рука на стуле или стене. Смотрите прямо перед собой.',
      },
      cues: [
        {
          en: 'Peel the right foot up to the ankle. Stay, and open the free arm. Put it down, and change to the left.',
          nl: 'Breng je rechtervoet naar je enkel. Blijf staan en open je vrije arm. Zet neer, en nu links.',
          ru: 'Поднимите правый носок к щиколотке. Постойте, раскрывая свободную руку. Поставьте ногу, теперь левая.',
        },
        'same',
        {
          en: 'Each time, see how little you need that hand.',
          nl: 'Voel elke keer hoe weinig je die hand nodig hebt.',
          ru: 'С каждым разом опирайтесь на руку всё меньше.',
        },
      ],
    },
  },
  {
    id: 'demi-pointe-balance-with-head-turns',
    level: 'beginner',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['feet', 'core', 'legs'],
    cautions: ['balance'],
    title: { en: 'Rise and look around', nl: 'Omhoog en rondkijken', ru: 'Равновесие с поворотом головы' },
    aliases: ['équilibre', 'relevé', 'demi-pointe', 'balans', 'релеве', 'полупальцы'],
    termIds: ['rise', 'demi-plie', 'first-position', 'demi-pointe'],
    setup: {
      en: 'Stand in first position, within reach of a wall if you like.',
      nl: 'Sta in de eerste positie, gerust in de buurt van een muur.',
      ru: 'Встаньте в первую позицию, можно недалеко от стены.',
    },
    cues: [
      {
        en: 'Bend, and rise. Open the arms. Look right, look left, look front, and lower slowly.',
        nl: 'Plié en kom omhoog. Open je armen. Kijk naar rechts, naar links, naar voren, en zak rustig.',
        ru: 'Плие, и на полупальцы. Раскройте руки. Взгляд вправо, влево, прямо. Медленно опуститесь.',
      },
      {
        en: 'Keep the weight over the big and second toes, so the ankles do not roll out.',
        nl: 'Houd je gewicht boven je grote en tweede teen, dan zwik je niet naar buiten.',
        ru: 'Вес на большом и втором пальцах, не заваливайтесь на мизинец.',
      },
      {
        en: 'If the heels come down early, simply go up again.',
        nl: 'Komen je hielen te vroeg neer, ga dan gewoon weer omhoog.',
        ru: 'Опустились раньше времени? Просто поднимитесь снова.',
      },
    ],
    easier: {
      en: 'Hold a chair and lift the heels only halfway.',
      nl: 'Houd een stoel vast en til je hielen maar half op.',
      ru: 'Держитесь за стул и поднимайте пятки только до середины.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      alternateView: 'feet',
      poster: 8,
      keys: [
        at(0, stand.first),
        at(1.5, { ...stand.first, ...demiPlie }),
        at(3.5, { ...firstOnDemiPointe, ...arms(arm.front) }),
        at(5.5, firstOnDemiPointe),
        at(7.5, { ...firstOnDemiPointe, head: gaze.right }, { hold: 0.5 }),
        at(10, { ...firstOnDemiPointe, head: gaze.left }, { hold: 0.5 }),
        at(12, { ...firstOnDemiPointe, ...arms(arm.allongeSide) }),
        at(15, stand.first, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', maxPlie: 32, maxRise: 0.55 },
      setup: {
        en: 'Stand in first position, with your left hand on a chair or wall.',
        nl: 'Sta in de eerste positie, je linkerhand op een stoel of aan de muur.',
        ru: 'Встаньте в первую позицию, левую руку положите на стул или на стену.',
      },
      cues: [
        {
          en: 'Bend a little, and rise halfway. Open the arm. Look right, look left, look front, and lower slowly.',
          nl: 'Buig licht en kom half omhoog. Open je arm. Kijk naar rechts, naar links, naar voren, en zak rustig.',
          ru: 'Лёгкое плие, и приподнимитесь. Раскройте руку. Взгляд вправо, влево, прямо. Медленно опуститесь.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'centre-retire-with-port-de-bras',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['core', 'legs', 'hips', 'feet'],
    cautions: ['balance'],
    title: { en: 'Retiré with port de bras', nl: 'Retiré met port de bras', ru: 'Ретире с пор де бра' },
    aliases: ['retiré', 'passé', 'équilibre', 'balance', 'пассе', 'равновесие'],
    termIds: ['retire', 'port-de-bras', 'fifth-position'],
    setup: {
      en: 'Stand in fifth with the right foot in front and the arms low.',
      nl: 'Sta in de vijfde, rechts voor, je armen laag.',
      ru: 'Пятая позиция, правая впереди, руки в подготовительном положении.',
    },
    cues: [
      {
        en: 'Draw the right toes to the knee. Keep them there as the arms go overhead and open. Close in front.',
        nl: 'Trek je rechtertenen op tot je knie. Blijf zo terwijl je armen omhooggaan en openen. Sluit voor.',
        ru: 'Правый носок к колену. Держите его, пока руки идут наверх и раскрываются. Закройте вперёд.',
      },
      {
        en: 'The toes touch the knee but never lean on it.',
        nl: 'Je tenen raken je knie, maar leunen er niet op.',
        ru: 'Носок касается колена, но не опирается на него.',
      },
      {
        en: 'Left toes up. The knee opens, and the hips stay level.',
        nl: 'Linkertenen omhoog. Je knie opent, je heupen blijven waterpas.',
        ru: 'Левый носок вверх. Колено в сторону, таз ровный.',
      },
      {
        en: 'Push the floor away and let the stillness come.',
        nl: 'Duw de vloer weg, dan komt de rust vanzelf.',
        ru: 'Растите от пола вверх, и устойчивость придёт.',
      },
    ],
    easier: {
      en: 'Hold a chair, and lift the toes only to mid-shin.',
      nl: 'Houd een stoel vast en til je tenen maar tot halverwege je scheenbeen.',
      ru: 'Держитесь за стул и поднимайте носок только до середины голени.',
    },
    music: { style: 'lullaby', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: 'front',
      alternateView: 'otherSide',
      poster: 4,
      keys: [
        at(0, stand.fifth),
        through(0.75, { ...stand.fifth, rightLeg: leg.couDePied() }),
        at(2, retire),
        at(3.5, { ...retire, ...arms(arm.overhead) }, { hold: 1 }),
        at(6, { ...retire, ...arms(arm.side) }),
        through(7.25, { ...stand.fifth, rightLeg: leg.couDePied(), ...arms(arm.allongeLow) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { barre: 'oneHand', maxRetire: 0.45, closeIn: 'third' },
      setup: {
        en: 'Stand in third, right foot in front, with your left hand on a chair or wall.',
        nl: 'Sta in de derde, rechts voor, je linkerhand op een stoel of aan de muur.',
        ru: 'Третья позиция, правая впереди. Левая рука на стуле или стене.',
      },
      cues: [
        {
          en: 'Draw the right toes halfway up the shin. Stay as the arm goes overhead and opens. Close in front.',
          nl: 'Trek je rechtertenen op tot halverwege je scheen. Blijf zo, je arm gaat omhoog en opent. Sluit voor.',
          ru: 'Правый носок до середины голени. Держите его, пока рука идёт наверх и в сторону. Закройте вперёд.',
        },
        {
          en: 'The toes rest on the shin as lightly as a leaf.',
          nl: 'Je tenen rusten zo licht als een blaadje tegen je scheen.',
          ru: 'Носок касается голени легко, как листок.',
        },
        'same',
        'same',
      ],
    },
  },
  {
    id: 'pique-arabesque-balance',
    level: 'advanced',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['feet', 'legs', 'back'],
    cautions: ['balance', 'knees', 'back'],
    title: { en: 'Piqué arabesque', nl: 'Piqué arabesque', ru: 'Пике в арабеск' },
    aliases: ['posé arabesque', 'piqué en arabesque', 'пике арабеск'],
    termIds: ['pique', 'arabesque', 'fondu', 'demi-pointe'],
    setup: {
      en: 'Point the right foot in front, with one long step of room ahead.',
      nl: 'Rechtervoet in tendu voor. Je hebt één grote stap ruimte nodig.',
      ru: 'Правая нога впереди на носке. Нужно место на один широкий шаг.',
    },
    cues: [
      {
        en: 'Fondu, and step up onto the right leg in arabesque. Stay. Fall softly back onto the left.',
        nl: 'Fondu, en prik op je rechterbeen in arabesque. Blijf. Val zacht terug op links.',
        ru: 'Фондю, и шаг правой на полупальцы, в арабеск. Задержитесь. Мягко сойдите назад на левую.',
      },
      {
        en: 'Straighten the knee before you step.',
        nl: 'Je knie is al gestrekt voor je stapt.',
        ru: 'Колено натянуто ещё до шага.',
      },
      {
        en: 'Onto the left. Push until your hips are directly over the foot.',
        nl: 'Op links. Zet af tot je heupen boven je voet staan.',
        ru: 'Шаг на левую. Толкнитесь так, чтобы таз оказался над стопой.',
      },
      {
        en: 'Steal one more moment up there.',
        nl: 'Blijf nog één tel langer boven.',
        ru: 'Задержитесь наверху ещё на мгновение.',
      },
    ],
    easier: {
      en: 'Step onto a flat foot and leave the back toes on the floor.',
      nl: 'Stap op de hele voet en laat je achterste tenen op de vloer.',
      ru: 'Шагайте на всю стопу и оставляйте носок сзади на полу.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 93 },
      alternateView: { yaw: 30 },
      poster: 2,
      keys: [
        at(0, { ...createRightLegPose(leg.tendu('front')), ...arms(arm.lowSide) }),
        at(0.7, { ...createRightLegPose(leg.extended('front', 50)), plie: 58, ...arms(arm.front) }),
        through(1, piqueStep),
        at(1.4, { ...mirror(stand.arabesque(72)), ...releve }, { hold: 1.1 }),
        through(3, { ...piqueStep, ...arms(arm.offered) }),
        at(3.35, { ...createRightLegPose(leg.extended('front', 48)), plie: 58, ...arms(arm.offered) }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { maxPlie: 32, maxRise: 0, maxTurnout: 28, maxLegHeight: 'floor', stanceScale: 0.8 },
      setup: 'same',
      cues: [
        {
          en: 'Bend a little and step onto the right, left toes pointed behind. Stay. Step softly back onto the left.',
          nl: 'Buig licht en stap op rechts, je linkertenen gestrekt achter. Blijf. Stap zacht terug op links.',
          ru: 'Лёгкое плие и шаг на правую, левая сзади на носке. Задержитесь. Мягко вернитесь на левую.',
        },
        'same',
        'same',
        {
          en: 'Stretch from fingertips to toes. That is an arabesque.',
          nl: 'Reik van je vingertoppen tot je tenen. Dat is een arabesque.',
          ru: 'Тянитесь от кончиков пальцев до носка. Это уже арабеск.',
        },
      ],
    },
  },
];
