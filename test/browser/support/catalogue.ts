import {
  getCoverId,
  formatPianoId,
  getPosterId,
  getTermPictureId,
  getVideoId,
  getVoiceId,
} from '../../../content/mediaIds';
import { indexEdition } from '../../../src/domain/catalogue/catalogue';
import { createEdition, type AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import { LANGUAGES } from '../../../src/domain/language';
import { createAuthoredTerm } from '../../support/builders';

export const EXERCISE_SEC = 10;
export const WITHOUT_DUTCH_VOICE = 'tendu-2';

/** Each step comes in numbered versions, so `plie-3` has the title "Demi-plié 3". */
const STEPS = [
  ['march', ['March', 'Marcheren', 'Марш'], 'warmUp', 'standing', ['legs', 'hips']],
  ['plie', ['Demi-plié', 'Demi-plié', 'Деми-плие'], 'plie', 'standing', ['legs', 'hips']],
  ['tendu', ['Tendu', 'Battement tendu', 'Батман тандю'], 'tendu', 'standing', ['legs', 'feet']],
  ['rise', ['Rise', 'Relevé', 'Релеве'], 'releve', 'standing', ['feet', 'legs']],
  ['arms', ['Arm circle', 'Armcirkel', 'Круг руками'], 'portDeBras', 'standing', ['arms', 'back']],
  ['balance', ['Balance', 'Balans', 'Равновесие'], 'centre', 'standing', ['legs', 'core']],
  ['bridge', ['Bridge', 'Bruggetje', 'Мостик'], 'floor', 'lying', ['hips', 'core']],
  ['curl', ['Curl', 'Oprollen', 'Скручивание'], 'floor', 'lying', ['core', 'back']],
  ['twist', ['Twist', 'Draaiing', 'Поворот'], 'stretch', 'seated', ['back']],
  ['fold', ['Forward fold', 'Vooroverbuiging', 'Складка'], 'stretch', 'seated', ['legs', 'hips']],
  ['butterfly', ['Butterfly', 'Vlinder', 'Бабочка'], 'stretch', 'seated', ['hips', 'legs']],
];

/** Of every step, versions 1 to 8 are free with no cautions, and 9 to 12 are premium. */
const VERSIONS = [
  ...Array(8).fill({ level: 'beginner', isFree: true, cautions: [] }),
  { level: 'beginner', isFree: false, cautions: ['knees'] },
  { level: 'beginner', isFree: false, cautions: ['hips'] },
  { level: 'intermediate', isFree: false, cautions: ['back', 'wrists'] },
  { level: 'advanced', isFree: false, cautions: ['balance', 'jumps'] },
];

const words = (en, nl, ru) => ({ en, nl, ru });

function getExercises([step, names, phase, position, bodyParts], stepIndex) {
  const piano = { style: 'march', bpm: 120, preparationCounts: 4, sideCounts: 12, changeCounts: 0 };
  return VERSIONS.map((version, index) => {
    const id = `${step}-${index + 1}`;
    const spoken = LANGUAGES.filter((language) => id !== WITHOUT_DUTCH_VOICE || language !== 'nl');
    return {
      id,
      title: words(...names.map((name) => `${name} ${index + 1}`)),
      aliases: [],
      setup: words('Grow tall.', 'Maak je lang.', 'Вытянитесь.'),
      easier: words('Make it smaller.', 'Maak het kleiner.', 'Уменьшите амплитуду.'),
      cues: [
        { atSec: 4, text: words('Breathe out.', 'Adem uit.', 'Выдохните.') },
        { atSec: 7, text: words('Well done.', 'Goed zo.', 'Отлично.') },
      ],
      bodyParts,
      phase,
      position,
      ...version,
      durationSec: EXERCISE_SEC,
      twoSided: false,
      sides: [{ fromSec: 2, toSec: 8 }],
      metre: '4/4',
      tempoBpm: piano.bpm,
      videoId: getVideoId(id),
      posterId: getPosterId(id),
      voiceTrackIds: Object.fromEntries(spoken.map((language) => [language, getVoiceId(id, language)])),
      musicTrackId: formatPianoId({ ...piano, piece: 1 + (stepIndex % 2), durationSec: EXERCISE_SEC }),
    };
  });
}

const classOf = (steps, version) => steps.map((step) => `${step}-${version}`);

/** Five exercises a day. The second is premium and marked for knees; the rest are free, in the day's version. */
function planOf(days, [first, second, ...rest]) {
  return Array.from({ length: days }, (_, index) => {
    const version = (index % 8) + 1;
    return [`${first}-${version}`, `${second}-9`, ...classOf(rest, version)];
  });
}

const PROGRAMMES = [
  {
    id: 'splits-14',
    kind: 'goal',
    title: words('Splits in 14 days', 'Spagaat in 14 dagen', 'Шпагат за 14 дней'),
    interest: 'splits',
    split: 'front',
    plan: planOf(14, ['march', 'plie', 'tendu', 'fold', 'butterfly']),
  },
  {
    id: 'posture-14',
    kind: 'goal',
    title: words('Better posture in 14 days', 'Een betere houding in 14 dagen', 'Красивая осанка за 14 дней'),
    interest: 'posture',
    plan: planOf(14, ['march', 'rise', 'arms', 'curl', 'twist']),
  },
  {
    id: 'ballet-2',
    kind: 'goal',
    title: words('Ballet in a weekend', 'Ballet in een weekend', 'Балет за выходные'),
    interest: 'ballet',
    isFree: true,
    plan: planOf(2, ['march', 'plie', 'tendu', 'rise', 'arms']),
  },
  {
    id: 'morning',
    kind: 'special',
    title: words('Morning routine', 'Ochtendroutine', 'Утренняя разминка'),
    timeOfDay: 'morning',
    isFree: true,
    plan: [classOf(['march', 'arms', 'twist'], 1)],
  },
  {
    id: 'bedtime',
    kind: 'special',
    title: words('Bedtime stretch', 'Stretchen voor het slapen', 'Растяжка перед сном'),
    timeOfDay: 'evening',
    plan: [classOf(['twist', 'fold', 'butterfly'], 10)],
  },
];

export const FIXTURE: AuthoredCatalogue = {
  exercises: STEPS.flatMap(getExercises),
  programmes: PROGRAMMES.map((programme, index) => ({
    description: words('A short, calm class.', 'Een korte, rustige les.', 'Короткое спокойное занятие.'),
    coverId: getCoverId(programme.id),
    level: 'beginner',
    days: programme.plan.length,
    minutesPerDay: 1,
    rank: index + 1,
    interest: null,
    split: null,
    timeOfDay: null,
    isFree: false,
    published: true,
    dayTitles: [],
    ...programme,
  })),
  terms: [
    createAuthoredTerm({
      id: 'first-position',
      name: words('First position', 'Eerste positie', 'Первая позиция'),
      pictureId: getTermPictureId('first-position'),
    }),
  ],
};

/** The fixture as the app holds it in English, for looking things up. */
export const CATALOGUE = indexEdition(createEdition(FIXTURE, 'en'));
