import type { ExerciseEntry } from '../../entry';
import {
  alternating,
  arm,
  arms,
  at,
  createRightLegPose,
  demiPlie,
  fondu,
  leg,
  legs,
  mirror,
  releve,
  stand,
  through,
  type Pose,
} from '../../poses';
import { gaze } from '../../poses/epaulement';

const firstOnDemiPointe: Pose = { ...stand.first, ...releve, ...arms(arm.side) };
const retire: Pose = { ...stand.fifth, rightLeg: leg.retire(), ...arms(arm.front) };
const piqueStep: Pose = {
  ...legs({ ...leg.standing(-0.03, 0.22), knee: 0, heel: 52 }, { ...leg.standing(-0.03, -0.22), knee: 25, heel: 25 }),
  ...arms(arm.front),
  weightOnRight: 0.6,
};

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
    termIds: ['cou-de-pied', 'aplomb'],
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
      en: 'Leave the tips of the toes on the floor, or touch a wall.',
      nl: 'Laat je teenpunten op de vloer of raak een muur aan.',
      ru: 'Оставьте носок на полу или коснитесь рукой стены.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
      poster: 2.5,
      keys: alternating(8, [
        at(0, stand.first, { hold: 0.5 }),
        at(2, { ...stand.first, rightLeg: leg.couDePied(), ...arms(arm.front) }, { hold: 1 }),
        at(5, { ...stand.first, rightLeg: leg.couDePied(), ...arms(arm.side) }, { hold: 1.5 }),
      ]),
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
    termIds: ['rise', 'first-position', 'demi-pointe'],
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
      en: 'Lift the heels only a little and keep looking ahead.',
      nl: 'Til je hielen maar een stukje op en blijf vooruit kijken.',
      ru: 'Поднимайтесь невысоко и смотрите только вперёд.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 3,
      view: 'front',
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
    termIds: ['retire', 'port-de-bras', 'fifth-position', 'arms-low'],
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
      en: 'Hold the toes at mid-shin and leave the arms in front.',
      nl: 'Houd je tenen halverwege je scheenbeen en je armen voor je.',
      ru: 'Держите носок у середины голени, а руки перед собой.',
    },
    music: { style: 'lullaby', bpm: 120 },
    movement: {
      counts: 8,
      repeats: 2,
      twoSided: true,
      view: 'front',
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
    termIds: ['pique', 'arabesque', 'fondu'],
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
      en: 'Step onto a flat foot and keep the back leg low.',
      nl: 'Stap op de hele voet en houd je achterste been laag.',
      ru: 'Шагайте на всю стопу и поднимайте ногу невысоко.',
    },
    music: { style: 'waltz', bpm: 120 },
    movement: {
      counts: 4,
      repeats: 3,
      twoSided: true,
      view: { yaw: 48, pitch: 5 },
      poster: 2,
      keys: [
        at(0, { ...createRightLegPose(leg.tendu('front')), ...arms(arm.lowSide) }),
        at(0.7, { ...createRightLegPose(leg.extended('front', 45)), ...fondu, ...arms(arm.front) }),
        through(1, piqueStep),
        at(1.4, { ...mirror(stand.arabesque(72)), ...releve }, { hold: 1.1 }),
        through(3, { ...piqueStep, ...arms(arm.offered) }),
        at(3.35, { ...createRightLegPose(leg.extended('front', 42)), ...fondu, ...arms(arm.offered) }),
      ],
    },
  },
];
