import type { ExerciseEntry } from '../../entry';
import { jumpStep } from '../../poses';
import { steppedAssembleKeys, steppedGlissadeKeys } from './easierSteps';
import { createSideToSideKeys } from './poses';

export const BRUSHED_JUMPS: ExerciseEntry[] = [
  {
    id: 'glissades-side-to-side',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet'],
    cautions: ['jumps', 'knees', 'balance'],
    title: { en: 'Glissades', nl: 'Glissades', ru: 'Глиссад' },
    aliases: ['pas glissade', 'glissade dessus', 'glissade changée', 'па глиссад', 'глиссе'],
    termIds: ['glissade', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Fifth position, right foot behind, with a long step of room to the right.',
      nl: 'Vijfde positie, rechts achter, met rechts een grote stap ruimte.',
      ru: 'Пятая позиция, правая сзади. Справа нужно место на широкий шаг.',
    },
    cues: [
      {
        en: 'Bend, slide the right foot out, glide onto it and close the left behind. Stretch, and go left.',
        nl: 'Plié, schuif rechts uit, spring laag opzij en sluit links achter. Strek, en naar links.',
        ru: 'Плие, правая скользит в сторону, перелёт, левая закрывается назад. Выпрямитесь, и влево.',
      },
      {
        en: 'Do not forget the second foot. Point it, and close it quickly.',
        nl: 'Vergeet je tweede voet niet. Strek hem en sluit vlug.',
        ru: 'Не забывайте о второй ноге: дотяните её и быстро закройте.',
      },
      {
        en: 'Skim the floor, like a stone over water.',
        nl: 'Scheer over de vloer, als een steentje over het water.',
        ru: 'Скользите низко, как камешек по воде.',
      },
    ],
    easier: {
      en: 'Hold a chair: point, step across and close, with no spring.',
      nl: 'Houd een stoel vast: strek, stap over en sluit, zonder sprong.',
      ru: 'Держась за стул, вытяните ногу, перейдите на неё и закройте, без прыжка.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      alternateView: 'back',
      poster: 2.12,
      keys: createSideToSideKeys(jumpStep.glissadeChangee),
    },
    easierVariant: {
      cautions: [],
      movement: {
        barre: 'bothHands',
        maxPlie: 32,
        maxRise: 0.45,
        slowdown: 2,
        view: 'back',
        alternateView: 'feet',
        stanceScale: 0.6,
        keys: steppedGlissadeKeys,
      },
      setup: {
        en: 'First position, both hands on a chair or wall, with a step of room to the right.',
        nl: 'Eerste positie, beide handen op een stoel of tegen de muur. Houd rechts een stap ruimte.',
        ru: 'Первая позиция, обе руки на стуле или стене. Справа нужно место на один шаг.',
      },
      cues: [
        {
          en: 'Bend and slide the right foot out. Step over on a low rise, and slide the left in. Stretch, and go left.',
          nl: 'Buig en schuif rechts uit. Stap over op lage halve teen en schuif links aan. Strek, en naar links.',
          ru: 'Плие, правая скользит в сторону. Перейдите через низкие полупальцы, закройте левую. Теперь влево.',
        },
        {
          en: 'Show the second foot pointed before it closes.',
          nl: 'Laat je tweede voet gestrekt zien voordat hij sluit.',
          ru: 'Покажите вытянутый носок второй ноги, прежде чем её закрыть.',
        },
        {
          en: 'Down, over and down, as if across a little bridge.',
          nl: 'Laag, eroverheen en laag, als over een bruggetje.',
          ru: 'Вниз, через верх и вниз, словно по маленькому мостику.',
        },
      ],
    },
  },
  {
    id: 'assembles-over',
    level: 'intermediate',
    phase: 'jumps',
    position: 'standing',
    bodyParts: ['legs', 'feet', 'hips'],
    cautions: ['jumps', 'knees'],
    title: { en: 'Assemblés', nl: 'Assemblés', ru: 'Ассамбле' },
    aliases: ['pas assemblé', 'assemblé dessus', 'assemblé over', 'па ассамбле', 'асамбле'],
    termIds: ['assemble', 'demi-plie', 'fifth-position'],
    setup: {
      en: 'Stand in fifth with the right foot behind and the arms low.',
      nl: 'Sta in de vijfde, je rechtervoet achter, armen laag.',
      ru: 'Встаньте в пятую позицию, правая нога сзади, руки внизу.',
    },
    cues: [
      {
        en: 'Bend, brush the right foot out and jump. Land on both feet, right in front. Stretch. Now the left.',
        nl: 'Plié, veeg je rechtervoet opzij en spring. Land op twee voeten, rechts voor. Strek. Nu links.',
        ru: 'Плие, бросок правой в сторону и прыжок. На две ноги, правая впереди. Выпрямитесь. Теперь левой.',
      },
      {
        en: 'Go straight up. The leg comes back to you, so do not chase it.',
        nl: 'Spring recht omhoog. Je been komt naar jou terug, ga er niet achteraan.',
        ru: 'Прыгайте строго вверх, не улетайте за ногой.',
      },
      {
        en: 'Two feet, one quiet sound. That is an assemblé.',
        nl: 'Twee voeten, één zacht geluid. Dat is een assemblé.',
        ru: 'Две ноги, один тихий звук. Это и есть ассамбле.',
      },
    ],
    easier: {
      en: 'Brush out in plié, then draw the feet together on a rise.',
      nl: 'Veeg uit in plié en trek je voeten samen op halve teen.',
      ru: 'Выведите ногу на плие и соберите ноги на полупальцах.',
    },
    music: { style: 'polka', bpm: 80 },
    movement: {
      counts: 8,
      repeats: 6,
      view: 'front',
      alternateView: 'back',
      poster: 2.35,
      keys: createSideToSideKeys(jumpStep.assemble),
    },
    easierVariant: {
      cautions: [],
      movement: {
        maxPlie: 32,
        maxRise: 0.48,
        slowdown: 2,
        alternateView: 'feet',
        poster: 1.5,
        keys: steppedAssembleKeys,
      },
      setup: {
        en: 'Stand in first position with the arms rounded and low.',
        nl: 'Sta in de eerste positie, je armen rond en laag.',
        ru: 'Встаньте в первую позицию, округлые руки внизу.',
      },
      cues: [
        {
          en: 'Bend and brush the right foot out. Draw it in as you rise, and lower on both feet. Now the left.',
          nl: 'Buig en veeg rechts opzij. Trek hem bij terwijl je omhoogkomt, en zak op twee voeten. Nu links.',
          ru: 'Плие, правая скользит в сторону. Поднимаясь, соберите ноги и опуститесь на обе. Теперь левая.',
        },
        {
          en: 'Stay over the standing leg, and let the other one come to it.',
          nl: 'Blijf boven je standbeen en laat het andere been ernaartoe komen.',
          ru: 'Оставайтесь над опорной ногой: вторая сама приходит к ней.',
        },
        {
          en: 'One leg joins the other. That is what assemblé means.',
          nl: 'Het ene been komt bij het andere. Dat betekent assemblé.',
          ru: 'Одна нога приходит к другой. Это и значит «ассамбле».',
        },
      ],
    },
  },
];
