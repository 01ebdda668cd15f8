import type { ExerciseEntry } from '../../entry';
import { arm, arms, at, leg, mirror, stand, through } from '../../poses';

const rightBehind = mirror(stand.fifth);

export const ADAGIOS: ExerciseEntry[] = [
  {
    id: 'developpe-to-arabesque',
    level: 'intermediate',
    phase: 'centre',
    position: 'standing',
    bodyParts: ['legs', 'back', 'core'],
    cautions: ['balance'],
    title: { en: 'Développé to arabesque', nl: 'Développé naar arabesque', ru: 'Девлоппе в арабеск' },
    aliases: ['développé derrière', 'arabesque', 'девелопе'],
    setup: {
      en: 'Fifth position, right foot behind, arms low.',
      nl: 'Vijfde positie, rechtervoet achter, armen laag.',
      ru: 'Пятая позиция, правая нога сзади, руки внизу.',
    },
    cues: [
      {
        en: 'Draw the toes up to the knee, unfold behind you and hold. Lower, and close.',
        nl: 'Trek je tenen op tot je knie, strek naar achteren en blijf. Laat zakken en sluit.',
        ru: 'Поднимите носок к колену, раскройте ногу назад и задержите. Опустите и закройте.',
      },
      {
        en: 'Lift your breastbone as the leg rises.',
        nl: 'Til je borstbeen op terwijl je been stijgt.',
        ru: 'Нога поднимается, а грудь не падает.',
      },
      {
        en: 'Pull up the standing knee and look past your fingertips.',
        nl: 'Strek je standbeen en kijk over je vingertoppen heen.',
        ru: 'Подтяните опорное колено, взгляд поверх пальцев.',
      },
      {
        en: 'A long line is worth more than a high one.',
        nl: 'Een lange lijn is meer waard dan een hoge.',
        ru: 'Длинная линия дороже высоты.',
      },
    ],
    easier: {
      en: 'Hold a chair and keep the toes on the floor behind you.',
      nl: 'Houd een stoel vast en laat je tenen achter je op de vloer.',
      ru: 'Держитесь за стул и оставляйте носок сзади на полу.',
    },
    music: { style: 'adagio', bpm: 72 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: 'otherSide',
      poster: 8,
      keys: [
        at(0, rightBehind, { hold: 1 }),
        through(2, { ...rightBehind, rightLeg: leg.couDePied('back') }),
        through(4, { ...rightBehind, rightLeg: leg.retire('back'), ...arms(arm.front) }),
        through(6, { ...stand.arabesque(55), rightLeg: leg.attitude('back', 60), ...arms(arm.offered) }),
        at(8, stand.arabesque(70), { hold: 3 }),
        at(14, { ...stand.arabesque(25), rightLeg: leg.tendu('back') }),
      ],
    },
  },
];
