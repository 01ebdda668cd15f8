import type { ExerciseEntry } from '../../entry';
import { arm, at, stand } from '../../poses';
import { applyArms, createTendu, fifthArmsLowSide, firstArmsLowSide, firstHandsOnHips } from './poses';

const parallelHandsOnHips = applyArms(stand.together, arm.onHip);

export const POSITIONS_OF_THE_FEET: ExerciseEntry[] = [
  {
    id: 'first-and-second-position',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['hips', 'legs', 'feet'],
    cautions: [],
    isFree: true,
    title: { en: 'First and second position', nl: 'Eerste en tweede positie', ru: 'Первая и вторая позиции ног' },
    aliases: ['première position', 'seconde position', 'turnout', 'uitdraai', 'voetposities', 'выворотность'],
    termIds: ['second-position', 'turnout', 'first-position'],
    setup: {
      en: 'Feet together, toes forward, hands on your hips.',
      nl: 'Voeten tegen elkaar, tenen naar voren, handen in je zij.',
      ru: 'Стопы вместе, носки вперёд, руки на поясе.',
    },
    cues: [
      {
        en: 'Turn the toes out: first. Right foot side, heel down: second. Point, close, and toes together.',
        nl: 'Draai uit: eerste. Strek rechts opzij, hiel neer: tweede. Strek, sluit en tenen bij elkaar.',
        ru: 'Носки врозь: первая. Правую в сторону, на всю стопу: вторая. На носок, закройте, носки вместе.',
      },
      {
        en: 'Turn out from the hips, only as far as the knees can follow.',
        nl: 'Draai uit vanuit je heupen, niet verder dan je knieën meegaan.',
        ru: 'Разворачивайте ноги от бедра: колени смотрят туда же, куда носки.',
      },
      {
        en: 'Open to first, and let the left foot find second. Stand evenly on both.',
        nl: 'Open naar de eerste en zet nu links in de tweede. Verdeel je gewicht over beide voeten.',
        ru: 'Снова первая, и во вторую идёт левая нога. Вес поровну на обеих стопах.',
      },
      {
        en: 'A small V is plenty. Every dancer started right here.',
        nl: 'Een kleine V is genoeg. Zo is elke danser begonnen.',
        ru: 'Небольшого разворота достаточно. С этого начинали все танцовщики.',
      },
    ],
    easier: {
      en: 'Hold a chair and simply step sideways into second.',
      nl: 'Houd een stoel vast en stap gewoon opzij naar de tweede.',
      ru: 'Держитесь за стул и переходите во вторую позицию простым шагом.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      view: { yaw: 0, pitch: 10 },
      poster: 6,
      alternateView: 'feet',
      keys: [
        at(0, parallelHandsOnHips, { hold: 0.5 }),
        at(2, firstHandsOnHips, { hold: 1 }),
        at(4.5, createTendu(firstHandsOnHips, 'side')),
        at(6, applyArms(stand.second, arm.onHip), { hold: 2 }),
        at(10, createTendu(firstHandsOnHips, 'side')),
        at(12, firstHandsOnHips, { hold: 2 }),
      ],
    },
  },
  {
    id: 'five-positions-of-the-feet',
    level: 'beginner',
    phase: 'plie',
    position: 'standing',
    bodyParts: ['legs', 'hips', 'feet'],
    cautions: [],
    title: { en: 'The five positions of the feet', nl: 'De vijf voetposities', ru: 'Пять позиций ног' },
    aliases: [
      'positions des pieds',
      'third position',
      'fourth position',
      'fifth position',
      'vijfde positie',
      'пятая позиция',
    ],
    termIds: ['first-position', 'second-position', 'fourth-position', 'fifth-position', 'third-position'],
    setup: {
      en: 'Heels together in first, arms a little out. The right foot moves.',
      nl: 'Hielen tegen elkaar, armen iets opzij. Je rechtervoet beweegt.',
      ru: 'Первая позиция, руки приоткрыты. Работает правая нога.',
    },
    cues: [
      {
        en: 'Point to the side and lower into second. Point again, and close heel to arch: third.',
        nl: 'Strek opzij en zet neer in de tweede. Strek weer en sluit halverwege je andere voet: derde.',
        ru: 'Носок в сторону, встаньте во вторую. Снова на носок, и пятку к середине стопы: третья.',
      },
      {
        en: 'Point front and lower into fourth. Point, and close heel towards toes: fifth. Then side, and back to first.',
        nl: 'Strek voor en zet neer in de vierde. Strek en sluit je hiel bij je tenen: vijfde. Dan opzij en terug in de eerste.',
        ru: 'Носок вперёд, встаньте в четвёртую. На носок, и пятку к пальцам: пятая. Затем в сторону и в первую.',
      },
      {
        en: 'The left foot now: out to second, then in to third. Both knees stay straight.',
        nl: 'Nu je linkervoet: opzij naar de tweede, dan sluiten in de derde. Je knieën blijven gestrekt.',
        ru: 'Теперь левая: в сторону, во вторую, затем в третью. Оба колена вытянуты.',
      },
      {
        en: 'Forward to fourth, and in to fifth, only as tight as is comfortable. Finish in first. Now you know all five.',
        nl: 'Naar voren in de vierde en sluit in de vijfde, zonder te forceren. Eindig in de eerste. Nu ken je ze alle vijf.',
        ru: 'Вперёд, в четвёртую, и в пятую, насколько удобно. Закончите в первой. Теперь вы знаете все пять.',
      },
    ],
    easier: {
      en: 'Keep a hand on a chair and use third in place of fifth.',
      nl: 'Leg een hand op een stoel en neem de derde in plaats van de vijfde.',
      ru: 'Держитесь за стул и вместо пятой позиции вставайте в третью.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      view: { yaw: 6, pitch: 22 },
      poster: 19,
      alternateView: 'feet',
      keys: [
        at(0, firstArmsLowSide),
        at(1.5, createTendu(firstArmsLowSide, 'side')),
        at(3, applyArms(stand.second, arm.lowSide), { hold: 3 }),
        at(8, createTendu(firstArmsLowSide, 'side')),
        at(10, applyArms(stand.third, arm.lowSide), { hold: 5 }),
        at(17, createTendu(firstArmsLowSide, 'front')),
        at(18.5, applyArms(stand.fourth, arm.lowSide), { hold: 2 }),
        at(22, createTendu(firstArmsLowSide, 'front')),
        at(24, fifthArmsLowSide, { hold: 3 }),
        at(29, createTendu(firstArmsLowSide, 'side')),
        at(31, firstArmsLowSide, { hold: 1 }),
      ],
    },
  },
];
