import type { ExerciseEntry } from '../../entry';
import { arm, at, stand } from '../../poses';
import { applyArms, createDemiTendu, createTendu, firstHandsOnHips, SECOND_POSITION_BARRE } from './poses';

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
    termIds: ['first-position', 'second-position', 'turnout'],
    setup: {
      en: 'Feet together, toes forward. Left hand on a chair or wall, right on your hip.',
      nl: 'Voeten tegen elkaar. Linkerhand op een stoel of aan de muur, rechterhand in je zij.',
      ru: 'Стопы вместе, носки вперёд. Левая рука на стуле или стене, правая на поясе.',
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
      en: 'Turn out less, and slide into a narrower second without pointing.',
      nl: 'Draai minder uit en schuif zonder te strekken naar een smallere tweede.',
      ru: 'Разворачивайте стопы меньше и скользите в неширокую вторую, не вытягивая носок.',
    },
    music: { style: 'adagio', bpm: 80 },
    movement: {
      counts: 16,
      repeats: 2,
      twoSided: true,
      barre: SECOND_POSITION_BARRE,
      view: { yaw: 0, pitch: 10 },
      alternateView: 'feet',
      poster: 6,
      keys: [
        at(0, parallelHandsOnHips, { hold: 0.5 }),
        at(2, firstHandsOnHips, { hold: 1 }),
        at(4.5, createTendu(firstHandsOnHips, 'side')),
        at(6, applyArms(stand.second, arm.onHip), { hold: 2 }),
        at(10, createTendu(firstHandsOnHips, 'side')),
        at(12, firstHandsOnHips, { hold: 2 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxTurnout: 30,
        stanceScale: 0.8,
        keys: [
          at(0, parallelHandsOnHips, { hold: 0.5 }),
          at(2, firstHandsOnHips, { hold: 1 }),
          at(4.5, createDemiTendu(firstHandsOnHips, 'side')),
          at(6, applyArms(stand.second, arm.onHip), { hold: 2 }),
          at(10, createDemiTendu(firstHandsOnHips, 'side')),
          at(12, firstHandsOnHips, { hold: 2 }),
        ],
      },
      setup: 'same',
      cues: [
        {
          en: 'Open the toes a little: first. Slide the right foot out and stand on it: second. Slide it in, and toes together.',
          nl: 'Tenen iets naar buiten: eerste. Schuif rechts opzij en ga erop staan: tweede. Schuif terug, tenen bij elkaar.',
          ru: 'Носки чуть врозь: первая. Правая скользит в сторону, встаньте на неё: вторая. Верните её, носки вместе.',
        },
        'same',
        'same',
        'same',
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
    termIds: ['first-position', 'second-position', 'third-position', 'fourth-position', 'fifth-position'],
    setup: {
      en: 'Stand in first, left hand on a chair or wall. The right foot moves.',
      nl: 'Eerste positie, linkerhand aan stoel of muur. Je rechtervoet beweegt.',
      ru: 'Первая позиция, левая рука на стуле или стене. Работает правая нога.',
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
      en: 'Turn out less, take smaller steps, and use third in place of fifth.',
      nl: 'Draai minder uit, zet kleinere stappen en neem de derde in plaats van de vijfde.',
      ru: 'Разворот меньше, шаги короче, а вместо пятой позиции третья.',
    },
    music: { style: 'adagio', bpm: 60 },
    movement: {
      counts: 32,
      repeats: 1,
      twoSided: true,
      barre: SECOND_POSITION_BARRE,
      view: { yaw: -14, pitch: 25 },
      alternateView: { yaw: 0, pitch: 32, closeUp: 'feet' },
      poster: 19,
      keys: [
        at(0, firstHandsOnHips),
        at(1.5, createTendu(firstHandsOnHips, 'side')),
        at(3, applyArms(stand.second, arm.onHip), { hold: 3 }),
        at(8, createTendu(firstHandsOnHips, 'side')),
        at(10, applyArms(stand.third, arm.onHip), { hold: 5 }),
        at(17, createTendu(firstHandsOnHips, 'front')),
        at(18.5, applyArms(stand.fourth, arm.onHip), { hold: 2 }),
        at(22, createTendu(firstHandsOnHips, 'front')),
        at(24, applyArms(stand.fifth, arm.onHip), { hold: 3 }),
        at(29, createTendu(firstHandsOnHips, 'side')),
        at(31, firstHandsOnHips, { hold: 1 }),
      ],
    },
    easierVariant: {
      cautions: [],
      movement: { closeIn: 'third', maxTurnout: 35, stanceScale: 0.75 },
      setup: 'same',
      cues: [
        'same',
        {
          en: 'Point front and lower into a short fourth. Point, and close in third again. Then side, and back to first.',
          nl: 'Strek voor en zet neer in een kleine vierde. Strek en sluit weer in de derde. Dan opzij en terug in de eerste.',
          ru: 'Носок вперёд, встаньте в узкую четвёртую. На носок, и снова в третью. Затем в сторону и в первую.',
        },
        'same',
        {
          en: 'Forward to fourth, in to third, and finish in first. Whenever a class asks for fifth, your third will do.',
          nl: 'Naar voren in de vierde, sluit in de derde en eindig in de eerste. In plaats van de vijfde mag je altijd de derde nemen.',
          ru: 'Вперёд, в четвёртую, затем в третью, и закончите в первой. Пятую позицию всегда можно заменить третьей.',
        },
      ],
    },
  },
];
